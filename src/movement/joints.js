import { least } from "d3-array";
import mapValues from "lodash/mapValues";
import { oppositeOf, partOf } from "../body/landmarks";
import { JOINTS, jointsOf } from "../body/parts";
import { wrap } from "../measure/geometry";
import { VIEWS } from "../measure/named/views";
import { turnedPoint } from "../video/turn";

// "Joints" are one frame's landmarks as they are stored: `{ left_knee: [x, y, confidence, depth], … }` (model/track.js).

/** The parts whose left and right the model confuses together. It can hang each leg from the other one's hip. */
export const LIMBS = [["hip"], jointsOf("leg").slice(1), jointsOf("arm"), jointsOf("head")];

export const rounded = (value) => Math.round(value * 1e4) / 1e4;

export function toJoints(landmarks) {
  const kept = landmarks.filter(({ landmark }) => landmark === "nose" || JOINTS.includes(partOf(landmark)));
  const numbersOf = ({ x, y, confidence, depth }) => [x, y, confidence, depth].filter(Number.isFinite).map(rounded);
  return Object.fromEntries(kept.map((point) => [point.landmark, numbersOf(point)]));
}

export const toLandmarks = (joints, names = Object.keys(joints)) =>
  names.map((landmark) => {
    const [x, y, confidence] = joints[landmark];
    return { landmark, x, y, confidence };
  });

/** The unbroken stretches of `items` for which `keyOf` gives the same thing, leaving out those that it gives nothing. */
export function runsOf(items, keyOf) {
  const runs = [];
  items.map(keyOf).forEach((key, index, keys) => {
    if (key && key !== keys[index - 1]) runs.push([]);
    if (key) runs.at(-1).push(items[index]);
  });
  return runs;
}

/** How the person stands to the camera through a track. One of the first release knows of no turn. */
export const stintsOf = (track) => track.stints ?? [track];

export const stintAt = (track, timeMs) =>
  stintsOf(track).findLast(({ fromMs }) => fromMs <= timeMs) ?? stintsOf(track)[0];

export const isFaceOn = ({ square, view }) => square && VIEWS[view].plane === "frontal";

/** The samples of a stint in which the person is seen. */
export const samplesIn = (track, stint) =>
  track.samples.filter(({ timeMs, joints }) => joints && stintAt(track, timeMs) === stint);

/** The joints in a track that are nearest in time. */
export const jointsNear = ({ samples }, timeMs) =>
  least(samples, (sample) => (sample.joints ? Math.abs(sample.timeMs - timeMs) : Infinity)).joints;

/** A track on its video turned by `turnDeg`. It is stored as it lies on the file, so that Rotate leaves it true. */
export function turnedTrack(track, turnDeg) {
  if (!turnDeg) return track;
  function turned([across, down, ...rest]) {
    const { x, y } = turnedPoint({ x: across, y: down }, turnDeg);
    return [x, y, ...rest].map(rounded);
  }
  const turnAll = (samples) =>
    samples.map(({ timeMs, joints }) => ({ timeMs, joints: joints && mapValues(joints, turned) }));
  const stoodUp = (part) =>
    Number.isFinite(part.lyingDeg) ? { ...part, lyingDeg: wrap(part.lyingDeg - turnDeg, 360) } : part;
  return {
    ...stoodUp(track),
    stints: track.stints?.map(stoodUp),
    samples: turnAll(track.samples),
    anchors: turnAll(track.anchors),
  };
}

export function withSidesSwapped(joints, parts) {
  const names = Object.keys(joints);
  return Object.fromEntries(
    names.map((name) => [parts.includes(partOf(name)) ? oppositeOf(name) : name, joints[name]]),
  );
}
