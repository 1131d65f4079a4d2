import { oppositeOf } from "../body/landmarks";

export { isSure, oppositeOf, SURE_CONFIDENCE } from "../body/landmarks";

const bothSides = (part) => [`left_${part}`, `right_${part}`];
const eye = (side) => [`${side}_eye_inner`, `${side}_eye`, `${side}_eye_outer`];
const BODY_PARTS = [
  "shoulder",
  "elbow",
  "wrist",
  "pinky",
  "index",
  "thumb",
  "hip",
  "knee",
  "ankle",
  "heel",
  "foot_index",
];

/** BlazePose's 33 landmarks, in the order of the model's output. Left and right are the subject's own. */
export const LANDMARKS = [
  "nose",
  ...eye("left"),
  ...eye("right"),
  ...bothSides("ear"),
  "mouth_left",
  "mouth_right",
  ...BODY_PARTS.flatMap(bothSides),
];

/** For each landmark, the index of its twin on the other side. */
export const OPPOSITE = LANDMARKS.map((name) => LANDMARKS.indexOf(oppositeOf(name)));

/** "left", "right", or null for the nose. */
export const sideOf = (landmark) => landmark.match(/left|right/)?.[0] ?? null;

/** The name without its side: "knee" for "left_knee". */
export const partOf = (landmark) => landmark.replace(/^(left|right)_|_(left|right)$/, "");

const PART_NAMES = {
  eye_inner: "inner eye",
  eye_outer: "outer eye",
  mouth: "mouth corner",
  pinky: "little finger",
  index: "index finger",
  foot_index: "toe",
};

/** The name that users read: "Left knee". */
export function displayNameOf(landmark) {
  const part = partOf(landmark);
  const words = [sideOf(landmark), PART_NAMES[part] ?? part].filter(Boolean).join(" ");
  return words[0].toUpperCase() + words.slice(1);
}
