import { mean, sort } from "d3-array";
import { midpoint } from "../measure/geometry";
import { LANDMARKS } from "./landmarks";
import { isInside } from "./region";

const JOINTS = ["shoulder", "elbow", "wrist", "hip", "knee", "ankle"];
// In a side view about half of the joints are hidden, and a photo of the legs holds only six.
const JOINTS_JUDGED = 6;

export const pairOf = ({ points }, part) =>
  ["left", "right"].map((side) => points[LANDMARKS.indexOf(`${side}_${part}`)]);

export const middleOf = (sighting, part) => midpoint(...pairOf(sighting, part));

export const jointsOf = (sighting) => JOINTS.flatMap((part) => pairOf(sighting, part));

/** The joints inside the photo that the model saw best. */
export function clearestJoints(sighting, photo) {
  const shown = jointsOf(sighting).filter((point) => isInside(point, photo));
  return sort(shown, ({ heat }) => -heat).slice(0, JOINTS_JUDGED);
}

/** How clearly a sighting shows a body, from 0 to 1. */
export function clarityOf(sighting, photo) {
  const joints = clearestJoints(sighting, photo);
  return joints.length < 2
    ? 0
    : Math.min(
        sighting.presence,
        mean(joints, ({ heat }) => heat),
      );
}

/** A sighting's points as the app knows them: named, in fractions of the photo, and with no confidence outside it. */
export const toLandmarks = ({ points }, photo) =>
  points.map((point, index) => ({
    landmark: LANDMARKS[index],
    x: point.x / photo.width,
    y: point.y / photo.height,
    confidence: isInside(point, photo) ? (point.confidence ?? point.visibility) : 0,
  }));
