import { oppositeOf } from "../../body/landmarks";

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

/**
 * Names how landmarks were made, and is stored with them. Values of two pipelines are never compared, so give a new
 * name to any change that moves the points.
 */
export const PIPELINES = { refined: "blazepose-2", quick: "blazepose-2-quick" };
