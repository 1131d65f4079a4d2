import { differencesOf } from "../compare/differences";
import { canMatch } from "../compare/pairs";
import { needsReference } from "../measure/kinds";
import { pairsBetween } from "./followUp";

function pairOf(right, { earlier, ...current }) {
  if (right.name) return { left: earlier.measurements.findLast((other) => canMatch(other, right)), right };
  // A plain tilt changes in two ways, in the picture and levelled, and only Compare has room for both.
  if (needsReference(right.kind)) return null;
  return pairsBetween(earlier, current).find((pair) => pair.right === right && !pair.doubtful);
}

/** A measurement of a review's slot against the same one at the earlier visit, as `differencesOf` gives it, or []. */
export default function changesOf(measurement, slot, decimals) {
  const pair = slot.earlier && pairOf(measurement, slot);
  return pair?.left ? differencesOf(pair, slot.earlier.photo, slot.photo, decimals) : [];
}
