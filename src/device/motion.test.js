import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";
import { motion as standIn } from "../../dev/standIns/motion";
import { simulation } from "../../dev/simulation";
import { attitudeOf } from "../capture/attitude";
import { motion } from "./motion";

jest.mock("expo-sensors", () => require("../../test/phone/expoSensors"));
afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", "upright", [0, -1, 0], 0, 0],
  ["android", "upright", [0, 1, 0], 0, 0],
  ["ios", "turned clockwise", [0.087, -0.996, 0], 5, 0],
  ["android", "turned clockwise", [-0.087, 0.996, 0], 5, 0],
  ["ios", "with its screen toward the ceiling", [0, -0.985, -0.174], 0, 10],
  ["android", "with its screen toward the ceiling", [0, 0.985, 0.174], 0, 10],
])("%s, held %s", (os, _, [x, y, z], rollDeg, pitchDeg) => {
  jest.replaceProperty(Platform, "OS", os);
  const listener = jest.fn();
  const stop = motion.watchGravity(listener);
  Accelerometer.emit({ x, y, z, timestamp: 2.5 });
  stop();
  Accelerometer.emit({ x, y, z, timestamp: 3 });

  expect(listener).toHaveBeenCalledTimes(1);
  const [gravity] = listener.mock.lastCall;
  expect(gravity.timeMs).toBe(2500);
  expect(attitudeOf(gravity)).toMatchObject({
    rollDeg: expect.closeTo(rollDeg, 1),
    pitchDeg: expect.closeTo(pitchDeg, 1),
  });
  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(33);
});

test("the stand-in reports in the same terms", async () => {
  simulation.setState({ rollDeg: 5, pitchDeg: 0 });
  let stop;
  const gravity = await new Promise((resolve) => (stop = standIn.watchGravity(resolve)));
  stop();
  expect(gravity).toMatchObject({ x: expect.closeTo(0.087), y: expect.closeTo(-0.996), timeMs: expect.any(Number) });
});
