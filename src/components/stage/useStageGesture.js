import { useEffect, useReducer } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { fingersDown, fingersMove, fingersUp, NO_TOUCH, tapDrawn } from "./touches";

function stageGesture({ touch, undrawn, box, drag, fit, handles, report }) {
  // Each finger can report its move apart, and more often than the screen is drawn.
  function drawNextFrame(next) {
    "worklet";
    const isWaiting = undrawn.get() !== null;
    undrawn.set(next);
    if (isWaiting) return;
    requestAnimationFrame(() => {
      box.set(undrawn.get());
      undrawn.set(null);
    });
  }

  function advance(step, changedTouches, cancelled) {
    "worklet";
    const before = touch.get();
    const held = drag.get();
    const from = undrawn.get() ?? box.get();
    const next = step(before, changedTouches, { box: from, fit, handles, now: Date.now(), cancelled });
    touch.set(next.state);
    if (next.box) drawNextFrame(next.box);
    if (next.drag !== undefined && next.event !== "drop") drag.set(next.drag);
    const event = next.event ?? (next.state.mode === "drag" ? "drag" : null);
    if (event === "tap") requestAnimationFrame(() => touch.set(tapDrawn(touch.get(), Date.now())));
    if (event) scheduleOnRN(report, event, { at: before.start, box: next.box ?? from, point: next.drag ?? held });
  }

  return Gesture.Manual()
    .onTouchesDown(({ changedTouches, allTouches }) => {
      "worklet";
      // A finger whose lift was never reported must not turn every later touch into a pinch.
      if (allTouches.length === changedTouches.length) touch.set({ ...NO_TOUCH, lastTap: touch.get().lastTap });
      advance(fingersDown, changedTouches);
    })
    .onTouchesMove(({ changedTouches }, manager) => {
      "worklet";
      advance(fingersMove, changedTouches);
      if (touch.get().mode !== "undecided" && !touch.get().claimed) {
        touch.set({ ...touch.get(), claimed: true });
        manager.activate();
      }
    })
    .onTouchesUp(({ changedTouches }, manager) => {
      "worklet";
      advance(fingersUp, changedTouches);
      if (touch.get().fingers.length === 0) manager.end();
    })
    .onTouchesCancelled(({ changedTouches }) => {
      "worklet";
      if (touch.get().fingers.length > 0) advance(fingersUp, changedTouches, true);
    });
}

/** Moves the shared `box` and `drag` on the UI thread, and tells `report(event, { at, box, point })` what happened. */
export default function useStageGesture(stage) {
  const touch = useSharedValue(NO_TOUCH);
  const undrawn = useSharedValue(null);
  const [drops, countDrop] = useReducer((count) => count + 1, 0);
  const { drag } = stage;

  // A dropped point is let go only once React has drawn it there, or it would spring back for a frame or two.
  useEffect(() => {
    if (drops === 0) return;
    scheduleOnUI(() => {
      "worklet";
      const { mode } = touch.get();
      if (mode === "none" || mode === "view") drag.set(null);
    });
  }, [drops, touch, drag]);

  function report(event, details) {
    stage.report(event, details);
    if (event === "drop") countDrop();
  }
  return stageGesture({ ...stage, touch, undrawn, report });
}
