import { least, sum } from "d3-array";
import { LIMBS, withSidesSwapped } from "./body";

// Both in units of the distance between the limbs. A true flip jolts them by 4, a running stride by under 1.
const SWITCH_COST = 2;
const OVERRULE_COST = 0.02;

/** How each left part lies from its right twin, as one long vector. Swapping the sides negates it. */
const spreadOf = (body, parts, { width, height }) =>
  parts.flatMap((part) => {
    const [left, right] = [body[`left_${part}`], body[`right_${part}`]];
    return left && right ? [(left[0] - right[0]) * width, (left[1] - right[1]) * height] : [0, 0];
  });

/** For each sample 1 or −1 (swapped): the cheapest way through, by Viterbi's algorithm over the last two signs. */
function smoothestSigns(spreads, times) {
  const sizes = spreads.map((spread) => Math.hypot(...spread));

  function stepCost(index, sign, { sign: last, before }) {
    const overrule = sign < 0 ? OVERRULE_COST * sizes[index] : 0;
    if (index === 0) return overrule;
    const change = sign === last ? 0 : SWITCH_COST * Math.max(sizes[index], sizes[index - 1]);
    // The first step has no speed to go by, so it is expected to stay put.
    const earlier = Math.max(0, index - 2);
    const pace = index > 1 ? Math.min(1, (times[index] - times[index - 1]) / (times[index - 1] - times[earlier])) : 0;
    const jolt = spreads[index].map(
      (value, axis) =>
        sign * value - (1 + pace) * last * spreads[index - 1][axis] + pace * before.sign * spreads[earlier][axis],
    );
    // Nothing follows the last sample to be jolted back, so its jolt counts twice.
    return overrule + change + Math.hypot(...jolt) * (index === spreads.length - 1 ? 2 : 1);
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
 * legs that cross in a stride keep their speed. Which leg is the left one goes by the majority of frames.
 */
export function steadySides(run, video) {
  const times = run.map(({ timeMs }) => timeMs);
  return LIMBS.reduce((samples, parts) => {
    const spreads = samples.map(({ body }) => spreadOf(body, parts, video));
    const signs = smoothestSigns(spreads, times);
    return samples.map((sample, index) =>
      signs[index] < 0 ? { ...sample, body: withSidesSwapped(sample.body, parts) } : sample,
    );
  }, run);
}

/** `body` with left and right named as in `reference`, a sighting of about the same moment. */
export const withSidesOf = (reference, body, video) =>
  LIMBS.reduce((aligned, parts) => {
    const wanted = spreadOf(reference, parts, video);
    const agreement = sum(spreadOf(aligned, parts, video), (value, axis) => value * wanted[axis]);
    return agreement < 0 ? withSidesSwapped(aligned, parts) : aligned;
  }, body);
