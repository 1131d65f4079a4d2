import { nearestWithin } from "../../overlay/hit";
import { movedBox } from "../../overlay/viewport";
import { clamp } from "../../utils/clamp";

// What the fingers on a stage mean. The stock pan and pinch swallow the movement that activates them, which would let
// the photo or a point slip from under the finger, so this follows the fingers' positions.
// Each step gives { state } and what changed: `box`, `drag`, or `event` ("grab", "drop", "putBack", "tap", "doubleTap",
// "rest").

const GRAB_REACH = 26;
const SLOP = { point: 4, photo: 9 };
const HOLD_MS = 250;
export const DOUBLE_TAP_MS = 280;
const DOUBLE_TAP_REACH = 20;

export const NO_TOUCH = { fingers: [], mode: "none", start: null, handle: null, lastTap: null };

function gapBetween(a, b) {
  "worklet";
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function gripOf(fingers) {
  "worklet";
  const a = fingers[0];
  const b = fingers[1] ?? a;
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, span: Math.max(1, gapBetween(a, b)) };
}

export function fingersDown(state, touches, { box, handles, now }) {
  "worklet";
  const fingers = state.fingers.filter(({ id }) => !touches.some((touch) => touch.id === id)).concat(touches);
  if (fingers.length > 1) {
    // A pinch's first finger can land on a point and slide before the second is down.
    const event = state.mode === "drag" ? (now - state.start.time < HOLD_MS ? "putBack" : "drop") : null;
    return { state: { ...state, fingers, mode: "view" }, drag: null, event };
  }
  const start = { x: touches[0].x, y: touches[0].y, time: now };
  const handle = nearestWithin(handles, box, start, GRAB_REACH);
  return { state: { ...state, fingers, mode: "undecided", start, handle }, drag: handle };
}

export function fingersMove(state, touches, { box, fit, now }) {
  "worklet";
  if (state.mode === "none") return { state };
  const { start, handle } = state;
  const fingers = state.fingers.map((finger) => touches.find(({ id }) => id === finger.id) ?? finger);

  if (state.mode === "undecided") {
    // A point that has been held for a moment is being fine-tuned, and follows the smallest move.
    const pointSlop = now - start.time > HOLD_MS ? 0.5 : SLOP.point;
    if (gapBetween(fingers[0], start) < (handle ? pointSlop : SLOP.photo)) return { state };
  }

  if (state.mode === "view" || !handle) {
    const from = gripOf(state.fingers);
    const to = gripOf(fingers);
    return { state: { ...state, fingers, mode: "view" }, box: movedBox(box, fit, from, to, to.span / from.span) };
  }
  const x = clamp(handle.x + (fingers[0].x - start.x) / box.width, 0, 1);
  const y = clamp(handle.y + (fingers[0].y - start.y) / box.height, 0, 1);
  const event = state.mode === "undecided" ? "grab" : null;
  return { state: { ...state, fingers, mode: "drag" }, drag: { ...handle, x, y }, event };
}

export function fingersUp(state, touches, { cancelled }) {
  "worklet";
  const fingers = cancelled ? [] : state.fingers.filter(({ id }) => !touches.some((touch) => touch.id === id));
  if (fingers.length > 0) return { state: { ...state, fingers } };
  if (state.mode === "drag") return { state: NO_TOUCH, drag: null, event: "drop" };
  if (state.mode !== "undecided" || cancelled) return { state: NO_TOUCH, drag: null, event: "rest" };

  const { start, lastTap } = state;
  if (lastTap && start.time - lastTap.time < DOUBLE_TAP_MS && gapBetween(start, lastTap) < DOUBLE_TAP_REACH) {
    return { state: NO_TOUCH, drag: null, event: "doubleTap" };
  }
  return { state: { ...NO_TOUCH, lastTap: { ...start, time: Infinity } }, drag: null, event: "tap" };
}

/** The wait for a second tap runs from the frame after the first, so a slow frame cannot split a double tap. */
export function tapDrawn(state, now) {
  "worklet";
  return state.lastTap ? { ...state, lastTap: { ...state.lastTap, time: now } } : state;
}
