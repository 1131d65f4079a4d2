import { least } from "d3-array";
import mapValues from "lodash/mapValues";
import { oppositeOf, partOf } from "../body/landmarks";
import { JOINTS, jointsOf } from "../body/parts";
import { turnedPoint } from "../video/turn";

// "Joints" are one frame's landmarks as they are stored: `{ left_knee: [x, y, confidence], … }`, in fractions.

/** The parts whose left and right the model confuses together. */
export const LIMBS = ["leg", "arm", "head"].map(jointsOf);

const rounded = (value) => Math.round(value * 1e4) / 1e4;

export function toJoints(landmarks) {
  const kept = landmarks.filter(({ landmark }) => landmark === "nose" || JOINTS.includes(partOf(landmark)));
  return Object.fromEntries(kept.map(({ landmark, x, y, confidence }) => [landmark, [x, y, confidence].map(rounded)]));
}

export const toLandmarks = (joints, names = Object.keys(joints)) =>
  names.map((landmark) => {
    const [x, y, confidence] = joints[landmark];
    return { landmark, x, y, confidence };
  });

/** The joints in a track that are nearest in time. */
export const jointsNear = ({ samples }, timeMs) =>
  least(samples, (sample) => (sample.joints ? Math.abs(sample.timeMs - timeMs) : Infinity)).joints;

/** A track on its video turned by `turnDeg`. It is stored as it lies on the file, so that Rotate leaves it true. */
export function turnedTrack(track, turnDeg) {
  if (!turnDeg) return track;
  function turned([across, down, confidence]) {
    const { x, y } = turnedPoint({ x: across, y: down }, turnDeg);
    return [x, y, confidence].map(rounded);
  }
  const turnAll = (samples) =>
    samples.map(({ timeMs, joints }) => ({ timeMs, joints: joints && mapValues(joints, turned) }));
  return { ...track, samples: turnAll(track.samples), anchors: turnAll(track.anchors) };
}

export function withSidesSwapped(joints, parts) {
  const names = Object.keys(joints);
  return Object.fromEntries(
    names.map((name) => [parts.includes(partOf(name)) ? oppositeOf(name) : name, joints[name]]),
  );
}
