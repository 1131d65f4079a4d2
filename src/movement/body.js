import { least } from "d3-array";
import mapValues from "lodash/mapValues";
import { oppositeOf, partOf } from "../body/landmarks";
import { JOINTS, jointsOf } from "../body/parts";
import { turnedPoint } from "../video/turn";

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

/** A track on its video turned by `turnDeg`. It is stored as it lies on the file, so that Rotate leaves it true. */
export function turnedTrack(track, turnDeg) {
  if (!turnDeg) return track;
  function turned([across, down, confidence]) {
    const { x, y } = turnedPoint({ x: across, y: down }, turnDeg);
    return [x, y, confidence].map(rounded);
  }
  const turnAll = (samples) => samples.map(({ timeMs, body }) => ({ timeMs, body: body && mapValues(body, turned) }));
  return { ...track, samples: turnAll(track.samples), anchors: turnAll(track.anchors) };
}

export function withSidesSwapped(body, parts) {
  const names = Object.keys(body);
  return Object.fromEntries(names.map((name) => [parts.includes(partOf(name)) ? oppositeOf(name) : name, body[name]]));
}
