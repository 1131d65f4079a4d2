import { toDegrees } from "../measure/geometry";

// Gravity is { x, y, z } in g, pointing at the ground: x to the screen's right, y to its top, z out of it.

const LEVEL_LIMIT_DEG = 3;
const LEAN_LIMIT_DEG = 5;
const PORTRAIT_LIMIT_DEG = 45;
// Past this pitch too little of gravity lies in the screen's plane for roll to be trusted.
const FLAT_LIMIT_DEG = 30;
// Up to this one it still tells which edge is up. Android turns photos by the same limit.
const QUARTER_LIMIT_DEG = 63;

// Limits are judged to the tenth that is shown, so a guide reading 3.0° is never amber.
const exceeds = (degrees, limit) => Math.abs(degrees) >= limit + 0.05;

/**
 * How the phone is held. Roll is clockwise as seen facing the screen, and null when the phone lies flat.
 * Pitch is positive when the screen turns toward the ceiling. `quarterDeg` is the nearest quarter turn of roll, and stays
 * as it was `before` while the phone points at the floor or the ceiling.
 */
export function attitudeOf({ x, y, z }, before) {
  const pitchDeg = toDegrees(Math.atan2(-z, Math.hypot(x, y)));
  const rollDeg = toDegrees(Math.atan2(x, -y));
  const quarterDeg = exceeds(pitchDeg, QUARTER_LIMIT_DEG) ? (before?.quarterDeg ?? 0) : 90 * Math.round(rollDeg / 90);
  return { rollDeg: exceeds(pitchDeg, FLAT_LIMIT_DEG) ? null : rollDeg, pitchDeg, quarterDeg };
}

/** "level", "tilted" or "notUpright". */
export function guideStatus({ rollDeg }) {
  if (rollDeg === null || exceeds(rollDeg, PORTRAIT_LIMIT_DEG)) return "notUpright";
  return exceeds(rollDeg, LEVEL_LIMIT_DEG) ? "tilted" : "level";
}

export function leanHint(attitude) {
  if (guideStatus(attitude) === "notUpright" || !exceeds(attitude.pitchDeg, LEAN_LIMIT_DEG)) return null;
  return attitude.pitchDeg > 0
    ? "Leaning forward: bring the top toward you"
    : "Leaning back: tip the top away from you";
}

/** Gives a function that is true once per arrival at level. A hand that wavers around the limit arrives only once. */
export function watchForLevel() {
  let wasClearlyOff = false;
  return (attitude) => {
    if (attitude.rollDeg === null || exceeds(attitude.rollDeg, LEVEL_LIMIT_DEG + 0.5)) wasClearlyOff = true;
    if (!wasClearlyOff || guideStatus(attitude) !== "level") return false;
    wasClearlyOff = false;
    return true;
  };
}

const RESTING_TIME_CONSTANT_MS = 160;
// About 2° of turn. A smaller change is taken for tremor and averaged; a larger one is followed at once.
const TREMOR_G = 0.035;

/** The next estimate of gravity from the last one (null at first) and a sample { x, y, z, timeMs }. */
export function smoothGravity(estimate, sample) {
  if (!estimate) return sample;
  const change = Math.hypot(sample.x - estimate.x, sample.y - estimate.y, sample.z - estimate.z);
  const timeConstant = RESTING_TIME_CONSTANT_MS / (1 + (change / TREMOR_G) ** 2);
  const weight = 1 - Math.exp(-Math.abs(sample.timeMs - estimate.timeMs) / timeConstant);
  const blend = (axis) => estimate[axis] + weight * (sample[axis] - estimate[axis]);
  return { x: blend("x"), y: blend("y"), z: blend("z"), timeMs: sample.timeMs };
}
