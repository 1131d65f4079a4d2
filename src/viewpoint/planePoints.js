import { PARTS } from "../body/parts";
import { bodyPointsOf } from "../measure/named/catalog";
import { VIEWS } from "../measure/named/views";
import { castOntoBody, levelled } from "./camera";

// A model sees the shoulder partly as a place on the trunk, so its point slides less than the joint does.
const DETECTED_DEPTH = { shoulder: 0.65 };
// In statures. It marks hips and ankles outside the joints' centres, by which every knee would seem to point inward.
const DETECTED_TOO_WIDE = { hip: 0.003, ankle: 0.003 };

/** How far a part stands out toward the camera, in statures. From the front or back, all lie about in one plane. */
function depthOf({ source }, { part, side }, view) {
  const toward = { [view]: 1, [VIEWS[view].opposite]: -1 }[side] ?? 0;
  return toward * (PARTS[part].out ?? 0) * ((source === "pose" && DETECTED_DEPTH[part]) || 1);
}

/** How far to the right of its joint a point lies in the picture, in statures. */
function offsetOf({ source }, { part, side }, view) {
  if (source !== "pose" || VIEWS[view].plane !== "frontal") return 0;
  return VIEWS[view].mirror * ({ left: -1, right: 1 }[side] ?? 0) * (DETECTED_TOO_WIDE[part] ?? 0);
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
  return points.map((point, index) => {
    const { x, y } = cast(point, depthOf(point, parts[index], view));
    return { x: x - offsetOf(point, parts[index], view), y };
  });
}
