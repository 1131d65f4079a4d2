import { landmarksByName } from "../body/landmarks";
import { distance } from "../measure/geometry";
import { isUpright } from "../measure/named/orientation";
import { castOntoBody } from "./camera";

// A phone's main camera.
const USUAL_FOV_DEG = 67;
// From the ankle to the ear, in statures.
const CHAIN = { joints: ["mid_ankle", "mid_knee", "mid_hip", "mid_shoulder", "mid_ear"], statures: 0.89 };

/** Where the camera stood against an upright body that is whole in the photo (see camera.js), or null. */
export function viewpointOf(landmarks, photo) {
  const byName = landmarksByName(landmarks);
  const chain = CHAIN.joints.map((name) => byName[name]);
  if (!chain.every(Boolean) || !isUpright(landmarks, photo)) return null;
  const { x, y } = byName.mid_hip;
  const facing = { pitchDeg: photo.pitchDeg ?? 0, fovDeg: photo.fovDeg ?? USUAL_FOV_DEG, turnDeg: 0, centre: { x, y } };
  const places = chain.map((point) => castOntoBody(photo, { ...facing, stature: 1 })(point));
  const length = places.slice(1).reduce((total, place, index) => total + distance(place, places[index]), 0);
  return { ...facing, stature: length / CHAIN.statures };
}
