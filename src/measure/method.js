import { bySpan } from "./kinds";

// How a value was made. A model puts its joints elsewhere than a hand or another model does, and correcting for the
// viewpoint moves a value too, so the gap between two methods would pass for a change in the person.
//   placedBy   for each of its points, HAND or the pipeline that detected it. One point corrected by hand already
//              removes the model's bias there, so a partly corrected value is like only one with the same points corrected
//   corrected  whether it is read in the body's own plane
//   setting    for the user's own measurement, its photo's test and view where they are not the usual ones
//   scale      for a distance, what gave its scale

export const HAND = "hand";
// Points from the first release do not name their pipeline.
const UNNAMED_PIPELINE = "unnamed";

const GONIOMETER = "goniometer";

/** The method of a reading that was taken on the body and typed in. It has no points. */
export const TYPED_METHOD = { placedBy: [GONIOMETER], corrected: false };

export const isTyped = ({ method }) => method?.placedBy[0] === GONIOMETER;

/** A title that says so if its value was typed. */
export const markedTitle = (title, value) => (isTyped(value) ? `${title} (goniometer)` : title);

/** The method of a value that was worked out from a whole video. Detecting its frame again would not renew it. */
export const ESTIMATED_METHOD = { placedBy: ["estimate"], corrected: false };

export const isEstimated = ({ method }) => method?.placedBy[0] === ESTIMATED_METHOD.placedBy[0];

/** A finger and a sticker aim at the same spot, and differ only in their ±. */
export const placedBy = ({ source, pipeline }) => (source === "pose" ? (pipeline ?? UNNAMED_PIPELINE) : HAND);

/** The method of each of a measurement's values. Plain points may be tapped in either order, so theirs is ignored. */
export const methodsOf = (measurement) =>
  bySpan(measurement, measurement.points.map(placedBy)).map((ways) => ({
    placedBy: measurement.name ? ways : ways.sort(),
    corrected: Boolean(measurement.name && measurement.viewpoint),
  }));

/** Equal for values that were made alike. */
export const methodKey = (method) => [...method.placedBy, method.corrected, method.setting, method.scale].join();

export const isSameMethod = (a, b) => methodKey(a.method) === methodKey(b.method);

/** How many of a value's points were placed by hand, from 0 for none to 1 for all. */
export const shareByHand = (method) => method.placedBy.filter((way) => way === HAND).length / method.placedBy.length;

/**
 * What sets two unlike methods apart: "hand" (one is wholly placed, the other wholly detected), "points" (not the same
 * points are placed), "pipeline" or "viewpoint". The first two take a hand to mend, the others a new analysis. Nothing
 * mends "typed", "scale" and "setting".
 */
export function methodGapOf(a, b) {
  if ([a, b].some((method) => isTyped({ method }))) return "typed";
  if (a.scale !== b.scale) return "scale";
  if (a.setting !== b.setting) return "setting";
  if (Math.abs(shareByHand(a) - shareByHand(b)) === 1) return "hand";
  if (a.placedBy.some((way, index) => (way === HAND) !== (b.placedBy[index] === HAND))) return "points";
  return a.placedBy.some((way, index) => way !== b.placedBy[index]) ? "pipeline" : "viewpoint";
}
