import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { fingersDown, fingersMove, fingersUp, NO_TOUCH, tapDrawn } from "./touches";

function stageGesture({ touch, box, drag, fit, handles, report }) {
  function advance(step, changedTouches, cancelled) {
    "worklet";
    const before = touch.get();
    const held = drag.get();
    const next = step(before, changedTouches, { box: box.get(), fit, handles, now: Date.now(), cancelled });
    touch.set(next.state);
    if (next.box) box.set(next.box);
    if (next.drag !== undefined) drag.set(next.drag);
    const event = next.event ?? (next.state.mode === "drag" ? "drag" : null);
    if (event === "tap") requestAnimationFrame(() => touch.set(tapDrawn(touch.get(), Date.now())));
    if (event) scheduleOnRN(report, event, { at: before.start, box: box.get(), point: next.drag ?? held });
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
  return stageGesture({ ...stage, touch });
}
