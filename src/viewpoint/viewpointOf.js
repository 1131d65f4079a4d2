import { mean, median, sum } from "d3-array";
import mapValues from "lodash/mapValues";
import { bodyOf, isSure, landmarksByName, torsoLength } from "../body/landmarks";
import { toDegrees } from "../measure/geometry";
import { isUpright, viewsOf } from "../measure/named/orientation";
import { VIEWS } from "../measure/named/views";
import { clamp } from "../utils/clamp";
import { bearingOf, castOntoBody, fovDegOf, focalPxOf, levelled } from "./camera";

export const TORSOS_PER_STATURE = 3.2;
// Of a photo that does not record its camera, and may be cropped: taken from 2.5 m, a little below the shoulders.
const USUAL = { stature: 0.68, torsosAboveHips: 0.65, widestFovDeg: 67 };
const MOST_TURN_DEG = 40;

/** The camera as the photo records it and otherwise as it usually stands, for a body with its `hips` at that point. */
export function cameraFor(photo, hips, torsoPx) {
  const usualFovDeg = fovDegOf(photo, (TORSOS_PER_STATURE * torsoPx) / USUAL.stature);
  const fovDeg = photo.fovDeg ?? Math.min(usualFovDeg, USUAL.widestFovDeg);
  const horizon = levelled(hips, photo).y - USUAL.torsosAboveHips * torsoPx;
  const pitchDeg = photo.pitchDeg ?? toDegrees(Math.atan(horizon / focalPxOf(photo, fovDeg)));
  return { pitchDeg, fovDeg, assumed: ![photo.pitchDeg, photo.fovDeg].every(Number.isFinite) };
}

// As a body turns, a nearer landmark slides past a further one.
//   apart  how much nearer it is, in statures
//   lag    how far behind the other the model puts it on someone who stands square
//   sd     the cue's error in degrees. For the feet it is well above the model's, as nobody sets them down evenly
function cuesFor(view) {
  const nearAndMid = (parts) => parts.map((part) => [`${view}_${part}`, `mid_${part}`]);
  const toes = { pairs: [["mid_foot_index", "mid_heel"]], apart: 0.13, sd: 3 };
  if (view === "front") return [toes, { pairs: [["nose", "mid_ear"]], apart: 0.077, sd: 4.5 }];
  if (view === "back") return [{ ...toes, apart: -0.11, sd: 4 }];
  return [
    { pairs: nearAndMid(["ankle", "heel", "foot_index"]), apart: 0.061, lag: 0.0015, sd: 2.6 },
    { pairs: nearAndMid(["shoulder", "hip"]), apart: 0.078, lag: 0.0025, sd: 4.5 },
  ];
}

// How far from square people stand when they try.
const STANCE_SD_DEG = 6;
// A cue this far from the others comes from a stride or a glance aside.
const ODD_CUE_DEG = 10;
// Builds differ, so a large turn is known less well.
const BUILD_SD = 0.12;

/** How far the body is turned from the line of sight, from its `places` in a plane that faces the camera. */
function turnOf(places, view, facing, bearingDeg, stanceSdDeg) {
  const seen = cuesFor(view).flatMap(({ pairs, apart, lag = 0, sd }) => {
    const slide = mean(pairs, ([near, far]) => places[far]?.x - places[near]?.x) - facing * lag;
    return Number.isNaN(slide) ? [] : { degrees: toDegrees(Math.asin(clamp(slide / apart, -1, 1))), sd };
  });
  const cues = [...seen, { degrees: -bearingDeg, sd: stanceSdDeg }];
  const middle = median(cues, ({ degrees }) => degrees);
  const weightOf = ({ degrees, sd }) => 1 / (sd * sd * (1 + ((degrees - middle) / ODD_CUE_DEG) ** 4));
  const weight = sum(cues, weightOf);
  const degrees = sum(cues, (cue) => weightOf(cue) * cue.degrees) / weight;
  return {
    turnDeg: bearingDeg + clamp(degrees, -MOST_TURN_DEG, MOST_TURN_DEG),
    turnSdDeg: Math.min(Math.hypot(1 / Math.sqrt(weight), BUILD_SD * degrees), MOST_TURN_DEG / 2),
  };
}

// How far the lowest point of a foot's outline stands out toward the camera, in statures: its toes, heel or outer edge.
const SOLE_DEPTH = { front: 0.104, back: 0.01, left: 0.082, right: 0.082 };

/** From the crown to the floor, in the viewpoint's rough statures. Null unless both ends are seen. */
function tallOf(byName, photo, view, viewpoint) {
  const sole = byName[VIEWS[view].plane === "frontal" ? "mid_sole" : `${view}_sole`];
  const cast = castOntoBody(photo, viewpoint);
  return isSure(sole) && isSure(byName.crown) ? cast(sole, SOLE_DEPTH[view]).y - cast(byName.crown).y : null;
}

/** The near ankle, or the middle between the two. */
function feetOf(byName, view) {
  const ankle = byName[VIEWS[view].plane === "frontal" ? "mid_ankle" : `${view}_ankle`];
  return ankle ? { x: ankle.x, y: ankle.y } : null;
}

// From higher up, someone seen in profile lies on their side.
const STEEPEST_PITCH_DEG = 50;

/**
 * Where the camera stood against a body that is seen from `view`. Null unless the plane that it shows is vertical. The
 * smaller `stanceSdDeg` is, the more the person is trusted to stand square.
 */
export function viewpointOf(landmarks, photo, view, { stanceSdDeg = STANCE_SD_DEG } = {}) {
  const byName = landmarksByName(landmarks);
  const middle = byName.mid_hip ?? byName.mid_shoulder;
  const torsoPx = torsoLength(bodyOf(landmarks, photo));
  const upright = isUpright(landmarks, photo);
  const inProfile = VIEWS[view].plane === "sagittal" && !(Math.abs(photo.pitchDeg) > STEEPEST_PITCH_DEG);
  if (!middle || torsoPx <= 1 || !(upright || inProfile)) return null;

  const centre = { x: middle.x, y: middle.y };
  const usual = cameraFor(photo, byName.mid_hip ?? { ...centre, y: centre.y + torsoPx / photo.height }, torsoPx);
  // Only an upright body hints at how high the camera was held, or at how far it is turned.
  const camera = upright ? usual : { ...usual, pitchDeg: photo.pitchDeg ?? 0 };
  const bearingDeg = bearingOf(photo, { ...camera, centre, turnDeg: 0 });
  function placesAt(stature) {
    const cast = castOntoBody(photo, { ...camera, centre, turnDeg: bearingDeg, stature });
    return mapValues(byName, (point) => cast(point));
  }
  const stature = TORSOS_PER_STATURE * torsoLength(placesAt(1), 0);
  const facing = VIEWS[viewsOf(landmarks, photo).sagittal].mirror;
  const turn = turnOf(upright ? placesAt(stature) : {}, view, facing, bearingDeg, stanceSdDeg);
  const viewpoint = { ...camera, centre, stature, ...turn };
  const tall = upright && tallOf(byName, photo, view, viewpoint);
  return tall ? { ...viewpoint, tall, feet: feetOf(byName, view) } : viewpoint;
}
