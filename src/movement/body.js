import { least } from "d3-array";
import { oppositeOf, partOf } from "../body/landmarks";
import { JOINTS, jointsOf } from "../body/parts";

// A "body" is one frame's landmarks as they are stored: `{ left_knee: [x, y, confidence], … }`, in fractions.

/** The parts whose left and right the model confuses together. */
export const LIMBS = ["leg", "arm", "head"].map(jointsOf);

const rounded = (value) => Math.round(value * 1e4) / 1e4;

export function toBody(landmarks) {
  const kept = landmarks.filter(({ landmark }) => landmark === "nose" || JOINTS.includes(partOf(landmark)));
  return Object.fromEntries(kept.map(({ landmark, x, y, confidence }) => [landmark, [x, y, confidence].map(rounded)]));
}

export const toLandmarks = (body, names = Object.keys(body)) =>
  names.map((landmark) => {
    const [x, y, confidence] = body[landmark];
    return { landmark, x, y, confidence };
  });

/** The body in a track that is nearest in time. */
export const bodyNear = ({ samples }, timeMs) =>
  least(samples, (sample) => (sample.body ? Math.abs(sample.timeMs - timeMs) : Infinity)).body;

export function withSidesSwapped(body, parts) {
  const names = Object.keys(body);
  return Object.fromEntries(names.map((name) => [parts.includes(partOf(name)) ? oppositeOf(name) : name, body[name]]));
}
