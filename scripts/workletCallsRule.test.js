/** @jest-environment node */
const path = require("node:path");
const { RuleTester } = require("eslint");
const rule = require("./workletCallsRule");

const filename = path.join(__dirname, "../src/example.js");
const accepted = (code) => ({ code, filename });
const refused = (code, messageId = "ordinary") => ({ code, filename, errors: [{ messageId }] });

new RuleTester().run("worklet-calls", rule, {
  valid: [
    'import { clamp } from "./utils/clamp"; useAnimatedStyle(() => ({ opacity: clamp(Math.abs(1), 0, 1) }));',
    'import { scheduleOnRN } from "react-native-worklets"; (save) => Gesture.Tap().onEnd(() => scheduleOnRN(save));',
    'function half(x) { "worklet"; return x / 2; } (size) => useDerivedValue(() => half(size.get()));',
    "(save) => Gesture.Tap().onEnd(() => save()).runOnJS(true);",
  ].map(accepted),
  invalid: [
    refused('import { distance } from "./measure/geometry"; useAnimatedStyle(() => ({ width: distance() }));'),
    refused("(save) => Gesture.Pan().minDistance(1).onUpdate(() => save());"),
    refused('const half = (x) => x / 2; function all(list) { "worklet"; return list.map(half); }'),
    refused("(store) => useDerivedValue(() => store.getState());"),
    refused('function a() { "worklet"; b(); } function b() { "worklet"; }', "later"),
  ],
});
