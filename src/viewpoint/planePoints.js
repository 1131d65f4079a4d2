import { PARTS } from "../body/parts";
import { directionTo, moved, rotated } from "../measure/geometry";
import { bodyPointsOf } from "../measure/named/catalog";
import { NAMED } from "../measure/named/table";
import { VIEWS } from "../measure/named/views";
import { castOntoBody, levelled } from "./camera";

// In statures. A model sees the shoulder partly as a place on the trunk, and a face in profile as flat, so its points
// slide as if they lay this much nearer the midline.
const DETECTED_DEEPER = { shoulder: 0.037, ear: 0.032, eye_outer: 0.032 };
// It marks hips and ankles outside the joints' centres, by which every knee would seem to point inward.
const JOINTS_AT = { hip: { outward: -0.003 }, ankle: { outward: -0.003 } };

/** How far a part stands out toward the camera, in statures. From the front or back, all lie about in one plane. */
function depthOf({ source }, { part, side }, { name, view }) {
  const toward = { [view]: 1, [VIEWS[view].opposite]: -1 }[side] ?? 0;
  // An arm swings in the plane of its shoulder.
  const holder = PARTS[part].limb === "arm" ? "shoulder" : (source === "pose" && NAMED[name].flatAt) || part;
  return toward * ((PARTS[holder].out ?? 0) - ((source === "pose" && DETECTED_DEEPER[holder]) || 0));
}

/** The joint that a detected point stands for, among all of its measurement's `places`. */
function jointAt(place, { part, side }, { name, view }, places) {
  const { mirror, plane } = VIEWS[view];
  const { outward = 0, down = 0, behind = 0 } = NAMED[name].jointsAt?.[part] ?? JOINTS_AT[part] ?? {};
  if (plane === "frontal") return moved(place, { x: mirror * ({ left: -1, right: 1 }[side] ?? 0), y: 0 }, outward);
  if (!(down || behind) || places.length < 2) return place;
  const up = directionTo(places[0], places[1]);
  return moved(moved(place, up, -down), rotated(up, -90 * mirror), behind);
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
