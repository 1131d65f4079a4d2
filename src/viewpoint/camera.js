import { toPixels, toRadians } from "../measure/geometry";

// A viewpoint says where the camera stood against the body:
//   pitchDeg, fovDeg  the camera, as the photo records it or as assumed
//   turnDeg           how far the body's plane is turned from facing the camera; positive brings its right edge nearer
//   centre            a point of the body's midline, in fractions of the photo
//   stature           the person's height, in distances from the camera to that point

/** The ray through a point of the photo, with the camera's roll and pitch taken out: `x` right, `y` down, `z` ahead. */
export function rayThrough(point, photo, { pitchDeg, fovDeg }) {
  const focal = Math.max(photo.width, photo.height) / 2 / Math.tan(toRadians(fovDeg / 2));
  const { x, y } = levelled(point, photo);
  const [down, ahead] = turned(y, focal, pitchDeg);
  return { x, y: down, z: ahead };
}

/** A point in pixels from the photo's middle, as a level camera would have seen it. */
export function levelled(point, photo) {
  const fromMiddle = toPixels({ x: point.x - 0.5, y: point.y - 0.5 }, photo);
  const [x, y] = turned(fromMiddle.x, fromMiddle.y, photo.levelDeg ?? 0);
  return { x, y };
}

function turned(a, b, degrees) {
  const [cos, sin] = [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];
  return [a * cos - b * sin, a * sin + b * cos];
}

/**
 * Gives a function that finds a point of the photo on the body: `{ x, y }` in the body's plane, in statures from its
 * centre. `depth` is how far the point stands out of that plane toward the camera, in statures.
 */
export function castOntoBody(photo, viewpoint) {
  function rayOnBody(point) {
    const ray = rayThrough(point, photo, viewpoint);
    const [x, z] = turned(ray.x, ray.z, viewpoint.turnDeg);
    return { x, y: ray.y, z };
  }
  const toCentre = rayOnBody(viewpoint.centre);
  const scale = 1 / (Math.hypot(toCentre.x, toCentre.z) * viewpoint.stature);

  return (point, depth = 0) => {
    const ray = rayOnBody(point);
    const reach = (scale * toCentre.z - depth) / ray.z;
    return { x: reach * ray.x - scale * toCentre.x, y: reach * ray.y - scale * toCentre.y };
  };
}
