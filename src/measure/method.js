import { bySpan } from "./kinds";

// How a value was made. A model puts its joints elsewhere than a hand or another model does, and correcting for the
// viewpoint moves a value too, so the gap between two methods would pass for a change in the person.
//   placedBy   for each of its points, HAND or the pipeline that detected it. One point corrected by hand already
//              removes the model's bias there, so a partly corrected value is like only one with the same points corrected
//   corrected  whether it is read in the body's own plane

export const HAND = "hand";
// Points from the first release do not name their pipeline.
const UNNAMED_PIPELINE = "unnamed";

/** A finger and a sticker aim at the same spot, and differ only in their ±. */
export const placedBy = ({ source, pipeline }) => (source === "pose" ? (pipeline ?? UNNAMED_PIPELINE) : HAND);

/** The method of each of a measurement's values. Plain points may be tapped in either order, so theirs is ignored. */
export const methodsOf = (measurement) =>
  bySpan(measurement, measurement.points.map(placedBy)).map((ways) => ({
    placedBy: measurement.name ? ways : ways.sort(),
    corrected: Boolean(measurement.name && measurement.viewpoint),
  }));

/** Equal for values that were made alike. */
export const methodKey = (method) => [...method.placedBy, method.corrected].join();

export const isSameMethod = (a, b) => methodKey(a.method) === methodKey(b.method);

/** How many of a value's points were placed by hand, from 0 for none to 1 for all. */
export const shareByHand = (method) => method.placedBy.filter((way) => way === HAND).length / method.placedBy.length;

/**
 * What sets two unlike methods apart: "hand" (one is wholly placed, the other wholly detected), "points" (not the same
 * points are placed), "pipeline" or "viewpoint". The first two take a hand to mend, the others a new analysis.
 */
export function methodGapOf(a, b) {
  if (Math.abs(shareByHand(a) - shareByHand(b)) === 1) return "hand";
  if (a.placedBy.some((way, index) => (way === HAND) !== (b.placedBy[index] === HAND))) return "points";
  return a.placedBy.some((way, index) => way !== b.placedBy[index]) ? "pipeline" : "viewpoint";
}
