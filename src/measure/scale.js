import { TESTS } from "../bodyTests/table";
import { castOntoBody, levelled } from "../viewpoint/camera";
import { LENGTH_UNITS } from "./format";
import { distance, midpoint, moved, toPixels } from "./geometry";

// A photo has a scale from a `knownLength` that is marked on it, or else from its person's `heightCm`, where a
// measurement's viewpoint says how `tall` they stand in it.

// How far a scale may be off, as a share: in all, and in the part that differs between two photos. Hair and shoes add
// to a height. Nothing says how far a known length lay from the body's plane.
const HEIGHT_SLACK = { share: 0.03, drift: 0.02 };
const KNOWN_LENGTH_OFF_PLANE = 0.05;
// Both taps together, as a share of the photo's long side.
const TAPS_SLACK = 0.004;
// A body's height in distances to the camera, for a picture that does not tell.
const USUAL_STATURE = 0.68;

export const lengthUnitOf = (photo) => LENGTH_UNITS[photo.lengthUnit ?? "cm"];

/** As `castOntoBody`, but in the picture's own plane where there is no viewpoint. */
export function castOntoPlane(photo, viewpoint) {
  if (viewpoint) return castOntoBody(photo, viewpoint);
  return (point, depth = 0) => moved({ x: 0, y: 0 }, levelled(point, photo), 1 - depth * USUAL_STATURE);
}

/**
 * How many `cm` one unit of `castOntoPlane` is, with the `share` and `drift` by which that may be off and the point
 * `at` which it was taken. Lengths can be compared only if their scales have the same `key`. Null without a scale.
 */
export function scaleOf(photo, viewpoint) {
  const { knownLength, heightCm, heightsKey = heightCm } = photo;
  if (knownLength) {
    const cast = castOntoPlane(photo, viewpoint);
    const { from, to } = knownLength;
    const size = distance(toPixels(from, photo), toPixels(to, photo)) / Math.max(photo.width, photo.height);
    const share = Math.hypot(KNOWN_LENGTH_OFF_PLANE, TAPS_SLACK / size);
    if (size > 0)
      return {
        key: "known length",
        title: "known length",
        cm: knownLength.cm / distance(cast(from), cast(to)),
        share,
        drift: share,
        at: midpoint(from, to),
      };
  }
  // A bent neck or a raised arm moves the top of the outline.
  if (!heightCm || !viewpoint?.tall || (photo.test && !TESTS[photo.test].posture)) return null;
  // The heights of someone who grows are one scale. A saved image keeps its own, which may have been corrected since.
  const names = { key: `heights ${heightsKey}`, title: `height ${heightCm} cm` };
  return { ...names, cm: heightCm / viewpoint.tall, ...HEIGHT_SLACK, at: viewpoint.centre };
}
