import { least } from "d3-array";
import { LANDMARKS, oppositeOf, partOf } from "../pose/landmarks";

// A "body" is one frame's landmarks as they are stored: `{ left_knee: [x, y, confidence], … }`, in fractions.

/** The parts whose left and right the model confuses together. */
export const LIMBS = [["hip", "knee", "ankle", "heel", "foot_index"], ["shoulder", "elbow", "wrist"], ["ear"]];
const KEPT = LANDMARKS.filter((name) => name === "nose" || LIMBS.flat().includes(partOf(name)));

const rounded = (value) => Math.round(value * 1e4) / 1e4;

export function toBody(landmarks) {
  const kept = landmarks.filter(({ landmark }) => KEPT.includes(landmark));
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
