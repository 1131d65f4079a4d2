import { rotated, toDegrees, toPixels, toRadians } from "../measure/geometry";

// A pinhole camera and an upright body. src/model/point.js says what a viewpoint holds.

const halfSide = ({ width, height }) => Math.max(width, height) / 2;

export const focalPxOf = (photo, fovDeg) => halfSide(photo) / Math.tan(toRadians(fovDeg / 2));

export const fovDegOf = (photo, focalPx) => 2 * toDegrees(Math.atan(halfSide(photo) / focalPx));

/** A point in pixels from the photo's middle, as a level camera would have seen it. */
export const levelled = (point, photo) =>
  rotated(toPixels({ x: point.x - 0.5, y: point.y - 0.5 }, photo), photo.levelDeg ?? 0);

/** The ray through a point of the photo, in the body's axes: `x` along its plane, `y` down and `z` into it. */
export function rayThrough(point, photo, { pitchDeg, fovDeg, turnDeg }) {
  const level = levelled(point, photo);
  const { x: down, y: ahead } = rotated({ x: level.y, y: focalPxOf(photo, fovDeg) }, pitchDeg);
  const { x, y: z } = rotated({ x: level.x, y: ahead }, turnDeg);
  return { x, y: down, z };
}

/** Which way a weight hangs at a point, in fractions of the photo. Under a recorded pitch, verticals converge. */
export function downwardAt(point, photo, fovDeg) {
  const { x, y } = levelled(point, photo);
  const slope = Math.tan(toRadians(photo.pitchDeg ?? 0));
  const lean = fovDeg ? (x * slope) / (y * slope + focalPxOf(photo, fovDeg)) : 0;
  const down = rotated({ x: lean, y: 1 }, -(photo.levelDeg ?? 0));
  return { x: down.x / photo.width, y: down.y / photo.height };
}

/** How far to the right of square the camera looks at the body: they are turned that far toward their own left. */
export function bearingOf(photo, viewpoint) {
  const { x, z } = rayThrough(viewpoint.centre, photo, viewpoint);
  return toDegrees(Math.atan2(x, z));
}

/**
 * Gives a function that finds a point of the photo on the body: `{ x, y }` in the body's plane, in statures from its
 * centre. `depth` is how far the point stands out of that plane toward the camera, in statures.
 */
export function castOntoBody(photo, viewpoint) {
  const toCentre = rayThrough(viewpoint.centre, photo, viewpoint);
  const scale = 1 / (Math.hypot(toCentre.x, toCentre.z) * viewpoint.stature);

  return (point, depth = 0) => {
    const ray = rayThrough(point, photo, viewpoint);
    const reach = (scale * toCentre.z - depth) / ray.z;
    return { x: reach * ray.x - scale * toCentre.x, y: reach * ray.y - scale * toCentre.y };
  };
}
