import { TESTS } from "../bodyTests/table";
import { midpoint, moved } from "../measure/geometry";
import { bodyPointsOf } from "../measure/named/catalog";
import { planeOf } from "../measure/named/views";
import { downwardAt } from "../viewpoint/camera";
import { BLACK, WHITE } from "./palette";
import { lineTo, moveTo } from "./steps";

/** The ankle that is measured, or the middle of the two, so that the line follows a point that the user has moved. */
function measuredFeet(named) {
  const ankles = Object.fromEntries(
    named.flatMap((one) =>
      bodyPointsOf(one).flatMap(({ part, side }, at) =>
        part === "ankle" && one.points[at] ? [[side, one.points[at]]] : [],
      ),
    ),
  );
  const [{ view }] = named;
  return planeOf({ view }) === "sagittal"
    ? ankles[view]
    : ankles.left && ankles.right && midpoint(ankles.left, ankles.right);
}

/** The two ends, on the photo's edges, of the true vertical through a standing person's feet. Null for anyone else. */
export function plumbLineOf(measurements, photo) {
  const named = measurements.filter(({ name }) => name);
  const viewpoint = named.find((one) => one.viewpoint)?.viewpoint;
  const stands = photo.position ? photo.position === "standing" : viewpoint?.feet;
  if (named.length === 0 || !stands || photo.type === "video" || (photo.test && !TESTS[photo.test].posture))
    return null;
  const feet = measuredFeet(named) ?? viewpoint?.feet;
  if (!feet) return null;

  const down = downwardAt(feet, photo, photo.fovDeg ?? viewpoint?.fovDeg);
  const toEdge = (way) =>
    way *
    Math.min(
      ...["x", "y"].map(
        (axis) => (way * down[axis] > 0 ? 1 - feet[axis] : feet[axis]) / (Math.abs(down[axis]) || 1e-9),
      ),
    );
  return [-1, 1].map((way) => moved(feet, down, toEdge(way)));
}

/** It is dashed in white over black, so that it shows on any wall and is not taken for a measurement. */
export function plumbStrokes(measurements, photo, scale) {
  const ends = photo.plumbLine !== false && plumbLineOf(measurements, photo);
  if (!ends) return [];
  const stroke = (role, paint) => ({
    key: role,
    role,
    steps: [moveTo(ends[0]), lineTo(ends[1])],
    paint: { fill: "none", ...paint },
  });
  return [
    stroke("plumbShade", { stroke: BLACK, strokeWidth: 2.5 * scale, strokeOpacity: 0.35 }),
    stroke("plumb", { stroke: WHITE, strokeWidth: 1.25 * scale, strokeDasharray: [6 * scale, 4 * scale] }),
  ];
}
