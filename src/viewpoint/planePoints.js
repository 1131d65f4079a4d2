import { PARTS } from "../body/parts";
import { bodyPointsOf } from "../measure/named/catalog";
import { VIEWS } from "../measure/named/views";
import { castOntoBody, levelled } from "./camera";

/** How far a part stands out toward the camera, in statures. From the front or back, all lie about in one plane. */
export function depthOf({ part, side }, view) {
  const toward = { [view]: 1, [VIEWS[view].opposite]: -1 }[side] ?? 0;
  return toward * (PARTS[part].out ?? 0);
}

/**
 * A named measurement's points as its angles are read from them: level, and in the body's own plane if it has a
 * `viewpoint`. Only their directions mean anything.
 */
export function planePointsOf(measurement, photo) {
  const { points, viewpoint, view } = measurement;
  if (!viewpoint) return points.map((point) => levelled(point, photo));
  const cast = castOntoBody(photo, viewpoint);
  const parts = bodyPointsOf(measurement);
  return points.map((point, index) => cast(point, depthOf(parts[index], view)));
}
