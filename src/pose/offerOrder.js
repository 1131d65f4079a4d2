import { LANDMARKS, partOf } from "./landmarks";

const MAIN_PARTS = ["ear", "shoulder", "elbow", "wrist", "hip", "knee", "ankle", "heel", "foot_index"];

/** Landmarks in the order to list them: the main joints head to toe, a side view's far ones next, then the rest. */
export function offerOrder(landmarks) {
  const group = ({ landmark, far }) => (MAIN_PARTS.includes(partOf(landmark)) ? 0 : 2) + (far ? 1 : 0);
  const place = ({ landmark }) => LANDMARKS.indexOf(landmark);
  return [...landmarks].sort((a, b) => group(a) - group(b) || place(a) - place(b));
}
