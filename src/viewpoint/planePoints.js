import { PARTS } from "../body/parts";
import { directionTo, moved, rotated } from "../measure/geometry";
import { bodyPointsOf } from "../measure/named/catalog";
import { VIEWS } from "../measure/named/views";
import { castOntoBody, levelled } from "./camera";

// In statures. A model sees the shoulder partly as a place on the trunk, and a face in profile as flat, so its points
// slide as if they lay this much nearer the midline.
const DETECTED_DEEPER = { shoulder: 0.037, ear: 0.032, eye_outer: 0.032 };
// It marks hips and ankles outside the joints' centres, by which every knee would seem to point inward.
const DETECTED_TOO_WIDE = { hip: 0.003, ankle: 0.003 };
// A raised arm turns about a point further out and lower than the model's shoulder. In profile it is read against the
// line down the chest's side, which passes behind the hip.
const ARM_PIVOT = { outward: 0.015, down: 0.008, behindHip: 0.015 };

/** How far a part stands out toward the camera, in statures. From the front or back, all lie about in one plane. */
function depthOf({ source }, { part, side }, { name, view }) {
  const toward = { [view]: 1, [VIEWS[view].opposite]: -1 }[side] ?? 0;
  // An arm swings in the plane of its shoulder, and the model sees the trunk under a raised arm as flat.
  const holder = PARTS[part].limb === "arm" || (source === "pose" && name === "shoulder_angle") ? "shoulder" : part;
  return toward * ((PARTS[holder].out ?? 0) - ((source === "pose" && DETECTED_DEEPER[holder]) || 0));
}

/** The joint that a detected point stands for, among all of its measurement's `places`. */
function jointAt(place, { part, side }, { name, view }, places) {
  const { mirror, plane } = VIEWS[view];
  if (plane === "frontal") {
    const isPivot = name === "shoulder_abduction" && part === "shoulder";
    const outward = { x: mirror * ({ left: -1, right: 1 }[side] ?? 0), y: 0 };
    return moved(place, outward, isPivot ? ARM_PIVOT.outward : -(DETECTED_TOO_WIDE[part] ?? 0));
  }
  if (name !== "shoulder_angle" || places.length < 3) return place;
  const up = directionTo(places[0], places[1]);
  if (part === "hip") return moved(place, rotated(up, -90 * mirror), ARM_PIVOT.behindHip);
  return part === "shoulder" ? moved(place, up, -ARM_PIVOT.down) : place;
}

/**
 * A named measurement's points as its angles are read from them: level, and in the body's own plane if it has a
 * `viewpoint`. Only their directions mean anything.
 */
export function planePointsOf(measurement, photo) {
  const { points, viewpoint } = measurement;
  if (!viewpoint) return points.map((point) => levelled(point, photo));
  const cast = castOntoBody(photo, viewpoint);
  const parts = bodyPointsOf(measurement);
  const places = points.map((point, index) => cast(point, depthOf(point, parts[index], measurement)));
  return places.map((place, index) =>
    points[index].source === "pose" ? jointAt(place, parts[index], measurement, places) : place,
  );
}
