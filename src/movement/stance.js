import { extent, least, mean, quantile } from "d3-array";
import { SURE_CONFIDENCE } from "../body/landmarks";
import { levelled } from "../viewpoint/camera";
import { runsOf } from "./joints";

// What the legs carry, for someone seen from the front or back. Lengths are in standing legs.

const SIDES = ["left", "right"];
const FEET_LEVEL = 0.06;
const SWING_PER_SECOND = 0.45;
// A thigh that points at the camera has no line to measure from.
const LEAST_THIGH = 0.13;
// A knee bend of about 100°. Any deeper, the 2° to which a turn is known would pass for over 5° of valgus.
const MOST_DROP = 0.38;

/** For each sample that shows them, both legs' `{ hip, knee, ankle }` as a level camera sees them. */
function legsIn(samples, video) {
  const seen = samples.filter(({ joints }) => SIDES.some((side) => joints?.[`${side}_ankle`][2] >= SURE_CONFIDENCE));
  const placeOf = ([x, y]) => levelled({ x, y }, video);
  const heightOf = ({ joints }) =>
    Math.max(...SIDES.map((side) => placeOf(joints[`${side}_ankle`]).y - placeOf(joints[`${side}_hip`]).y));
  const length = quantile(seen, 0.9, heightOf);
  const scaled = ({ x, y }) => ({ x: x / length, y: y / length });
  const legOf = (joints, side) =>
    Object.fromEntries(["hip", "knee", "ankle"].map((part) => [part, scaled(placeOf(joints[`${side}_${part}`]))]));
  return seen.map(({ timeMs, joints }) => ({ timeMs, left: legOf(joints, "left"), right: legOf(joints, "right") }));
}

/** How far a foot strays through some moments. */
export const travelOf = (moments, side) =>
  Math.hypot(...["x", "y"].map((axis) => extent(moments, (legs) => legs[side].ankle[axis]).reduce((a, b) => b - a)));

/**
 * For each sample that shows the legs: the sides that are `standing`, those of them whose line can be `aligned`, and
 * how far the hips have `dropped` toward those feet.
 */
export default function stanceOf(samples, video) {
  const moments = legsIn(samples, video).map((legs, index) => ({ ...legs, index, standing: SIDES }));
  const around = (first, last) => moments.slice(Math.max(0, first.index - 1), last.index + 2);

  // On a step the standing foot is the higher one, so the one that stayed put comes before the one that is lower.
  for (const apart of runsOf(moments, ({ left, right }) => Math.abs(left.ankle.y - right.ankle.y) > FEET_LEVEL)) {
    const travels = SIDES.map((side) => travelOf(around(apart[0], apart.at(-1)), side));
    const still = SIDES.find((_, index) => travels[1 - index] > Math.max(FEET_LEVEL / 2, 2 * travels[index]));
    for (const legs of apart) legs.standing = [still ?? least(SIDES, (side) => -legs[side].ankle.y)];
  }

  return moments.map((legs) => {
    const near = around(legs, legs);
    const speeds = SIDES.map((side) => (1000 * travelOf(near, side)) / (near.at(-1).timeMs - near[0].timeMs));
    const swinging = SIDES.find((_, index) => speeds[index] > SWING_PER_SECOND + speeds[1 - index]);
    const standing = legs.standing.filter((side) => side !== swinging);
    const dropped = 1 - mean(legs.standing, (side) => legs[side].ankle.y) + mean(SIDES, (side) => legs[side].hip.y);
    const hasLine = (side) => dropped < MOST_DROP && legs[side].knee.y - legs[side].hip.y > LEAST_THIGH;
    return { ...legs, standing, dropped, aligned: standing.filter(hasLine) };
  });
}
