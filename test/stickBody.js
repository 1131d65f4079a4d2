import fc from "fast-check";
import { cos, rotate, sin } from "../dev/figure/warps";
import { between } from "./measurements";

// A body of bare joints, seen through a pinhole. Nothing here comes from src, so tests can hold the two together.
const STATURE_M = 1.7;
const YAW_DEG = { front: 0, right: 90, back: 180, left: -90 };
const SIZE = { width: 1080, height: 1440 };
const tan = (degrees) => sin(degrees) / cos(degrees);

/** In statures: to the body's left, up and forward. An `outlined` one also has its crown and the soles that show. */
function jointsOf({ headDeg = 0, trunkDeg = 0, shoulderDeg = 0, outlined }, view) {
  const chest = 0.3125 * tan(trunkDeg);
  const ears = chest + 0.115 * tan(headDeg);
  const sideOf = (side, out) => [
    [`${side}_ear`, [0.04 * out, 0.9325, ears]],
    [`${side}_shoulder`, [0.105 * out, 0.8175 + 0.105 * out * tan(shoulderDeg), chest]],
    [`${side}_hip`, [0.05 * out, 0.505, 0]],
    [`${side}_knee`, [0.055 * out, 0.275, 0]],
    [`${side}_ankle`, [0.06 * out, 0.045, 0]],
    [`${side}_heel`, [0.06 * out, 0.015, -0.025]],
    [`${side}_foot_index`, [0.07 * out, 0.015, 0.1]],
  ];
  const sole = (out) => [0.082 * out, 0, { front: 0.104, back: -0.01 }[view] ?? 0];
  const ends = outlined ? Object.entries({ crown: [0, 1, ears], left_sole: sole(1), right_sole: sole(-1) }) : [];
  return [["nose", [0, 0.925, ears + 0.075]], ...sideOf("left", 1), ...sideOf("right", -1), ...ends];
}

/** Ways to hold a phone that keep the whole body in the picture. */
export const handHeld = fc.record({
  turnDeg: between(-8, 8),
  distance: between(2.2, 3.2),
  lift: between(1, 1.4),
  aside: between(-0.3, 0.3),
  pitchDeg: between(-12, -4),
  rollDeg: between(-3, 3),
});

/** The `landmarks` and `photo` of a body that is turned `turnDeg` to its own right. Lengths are in metres. */
export default function stickBody(view, posture = {}, held = {}) {
  const { turnDeg = 0, distance = 2.4, lift = 1.2, aside = 0, pitchDeg = -7, rollDeg = 0, fovDeg = 67 } = held;
  const focalPx = SIZE.height / 2 / tan(fovDeg / 2);
  const landmarks = jointsOf(posture, view).map(([landmark, place]) => {
    const [left, up, forward] = place.map((statures) => statures * STATURE_M);
    const [nearer, right] = rotate([forward, left], YAW_DEG[view] - turnDeg);
    const [depth, above] = rotate([distance - nearer, up - lift], -pitchDeg);
    const [x, y] = rotate([right - aside, above], rollDeg).map((metres) => (focalPx * metres) / depth);
    return { landmark, x: 0.5 + x / SIZE.width, y: 0.5 - y / SIZE.height, confidence: 1 };
  });
  return {
    landmarks: landmarks.filter(({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1),
    photo: { ...SIZE, pitchDeg, fovDeg, levelDeg: rollDeg, levelSource: "sensor" },
  };
}
