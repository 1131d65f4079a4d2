import { least, mean, median, range, sum } from "d3-array";
import { clamp } from "../utils/clamp";
import { LIMBS, withSidesSwapped } from "./joints";

// In units of the distance between the limbs, by 4 of which a flip jolts them.
const SWITCH_COST = 2;
const OVERRULE_COST = 0.15;
// A flip must also stand out from the jolts that this clip is full of.
const USUAL_JOLTS = 3;
const SIGHT_WEIGHT = 0.2;

/** How each left part lies from its right twin, as one long vector. Swapping the sides negates it. */
const spreadOf = (joints, parts, { width, height }) =>
  parts.flatMap((part) => {
    const [left, right] = [joints[`left_${part}`], joints[`right_${part}`]];
    return left && right ? [(left[0] - right[0]) * width, (left[1] - right[1]) * height] : [0, 0];
  });

/** How much better the left parts are seen than the right, weighed as pixels. It tells limbs apart where they overlap. */
const sightOf = (joints, parts, { height }) =>
  SIGHT_WEIGHT * height * (mean(parts, (part) => joints[`left_${part}`]?.[2] - joints[`right_${part}`]?.[2]) ?? 0);

const dot = (a, b) => sum(a, (value, axis) => value * b[axis]);

/** A swing obeys next = rhythm × last − earlier. The rhythm is 2 for limbs at rest, and falls with a quicker stride. */
function rhythmOf(spreads) {
  const rhythms = spreads
    .slice(1, -1)
    .map((last, at) => (dot(spreads[at], last) + dot(spreads[at + 2], last)) / dot(last, last));
  return clamp(median(rhythms) ?? 2, -2, 2);
}

/** For each sample 1 or −1 (swapped): the cheapest way through, by Viterbi's algorithm over the last two signs. */
function smoothestSigns(spreads, sights) {
  const sizes = spreads.map((spread) => Math.hypot(...spread));
  const usualSight = median(sights);
  const rhythm = rhythmOf(spreads);
  const joltAt = (index, sign, last, earlier) =>
    Math.hypot(
      ...spreads[index].map(
        (value, axis) => sign * value - rhythm * last * spreads[index - 1][axis] + earlier * spreads[index - 2][axis],
      ),
    );
  const usual = median(range(2, spreads.length), (index) => joltAt(index, 1, 1, 1)) ?? 0;

  function stepCost(index, sign, { sign: last, before }) {
    let cost = Math.abs(sign * sights[index] - usualSight);
    if (sign < 0) cost += OVERRULE_COST * sizes[index];
    if (index > 0 && sign !== last)
      cost += SWITCH_COST * Math.max(sizes[index], sizes[index - 1]) + USUAL_JOLTS * usual;
    // A flip at either end has a neighbour on one side only, so that jolt counts twice.
    const weight = index === 2 || index === spreads.length - 1 ? 2 : 1;
    return index < 2 ? cost : cost + weight * joltAt(index, sign, last, before.sign);
  }

  let paths = [{ sign: 1, cost: 0 }];
  spreads.forEach((_, index) => {
    const cheapest = (sign, last) =>
      least(
        paths
          .filter((before) => before.sign === last)
          .map((before) => ({ sign, before, cost: before.cost + stepCost(index, sign, before) })),
        ({ cost }) => cost,
      );
    paths = [cheapest(1, 1), cheapest(1, -1), cheapest(-1, 1), cheapest(-1, -1)].filter(Boolean);
  });

  const signs = [];
  for (let path = least(paths, ({ cost }) => cost); path.before; path = path.before) signs.unshift(path.sign);
  return signs;
}

/**
 * Undoes the model's left-right flips in an unbroken run of samples. A flip is a jump that no limb could make, whereas
 * legs that cross in a stride keep their rhythm. Which leg is the left one goes by the majority of frames.
 */
export function steadySides(run, video) {
  return LIMBS.reduce((samples, parts) => {
    const spreads = samples.map(({ joints }) => spreadOf(joints, parts, video));
    const sights = samples.map(({ joints }) => sightOf(joints, parts, video));
    const signs = smoothestSigns(spreads, sights);
    return samples.map((sample, index) =>
      signs[index] < 0 ? { ...sample, joints: withSidesSwapped(sample.joints, parts) } : sample,
    );
  }, run);
}

/** `joints` with left and right named as in `reference`, a sighting of about the same moment. */
export const withSidesOf = (reference, joints, video) =>
  LIMBS.reduce((aligned, parts) => {
    const sidesOf = (one) => [...spreadOf(one, parts, video), sightOf(one, parts, video)];
    return dot(sidesOf(aligned), sidesOf(reference)) < 0 ? withSidesSwapped(aligned, parts) : aligned;
  }, joints);
