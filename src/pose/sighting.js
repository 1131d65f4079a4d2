import { LANDMARKS, partOf } from "./landmarks";
import { mean } from "./maths";
import { isInside } from "./region";

const LIMB_JOINTS = ["shoulder", "elbow", "wrist", "hip", "knee", "ankle"];
const IS_LIMB_JOINT = LANDMARKS.map((name) => LIMB_JOINTS.includes(partOf(name)));

/** How clearly a sighting shows a body, 0 to 1: the mean heatmap peak of the limb joints inside the photo. */
export function clarityOf({ points, presence }, photo) {
  const joints = points.filter((point, index) => IS_LIMB_JOINT[index] && isInside(point, photo));
  return joints.length < 4 || presence < 0.5 ? 0 : mean(joints.map(({ heat }) => heat));
}

/** A sighting's points as the app knows them: named, and in fractions of the photo. */
export const toLandmarks = ({ points }, photo) =>
  points.map((point, index) => ({
    landmark: LANDMARKS[index],
    x: point.x / photo.width,
    y: point.y / photo.height,
    confidence: isInside(point, photo) ? (point.confidence ?? point.visibility) : 0,
  }));
