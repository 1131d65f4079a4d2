import { sort } from "d3-array";
import { LANDMARKS, oppositeOf, partOf, sideOf } from "./landmarks";

const MAIN_PARTS = ["ear", "shoulder", "elbow", "wrist", "hip", "knee", "ankle", "heel", "foot_index"];

/**
 * Landmarks in the order to list them: the main joints from head to toe, then the rest. When the `view` is "left" or
 * "right", those of the other side are marked `far` and follow the near ones.
 */
export function offerOrder(landmarks, view) {
  const marked = landmarks.map((point) => ({ ...point, far: !!view && sideOf(oppositeOf(point.landmark)) === view }));
  return sort(
    marked,
    ({ landmark }) => !MAIN_PARTS.includes(partOf(landmark)),
    ({ far }) => far,
    ({ landmark }) => LANDMARKS.indexOf(landmark),
  );
}
