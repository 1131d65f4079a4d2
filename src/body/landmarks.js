import { sort } from "d3-array";
import { distance, midpoint, toPixels } from "../measure/geometry";
import { capitalise } from "../utils/capitalise";
import { JOINTS, PARTS, SIZED_BONES } from "./parts";

export const SURE_CONFIDENCE = 0.5;

export const isSure = (point) => point?.confidence >= SURE_CONFIDENCE;

/** The same landmark on the other side of the body. */
export const oppositeOf = (landmark) => landmark.replace(/left|right/, (side) => (side === "left" ? "right" : "left"));

/** "left", "right", or null on the midline. */
export const sideOf = (landmark) => landmark.match(/left|right/)?.[0] ?? null;

/** Its key in PARTS: "knee" for "left_knee". */
export const partOf = (landmark) => landmark.replace(/^(left|right|mid)_|_(left|right)$/, "");

export const isOnFace = (landmark) => Boolean(PARTS[partOf(landmark)]?.face);

export const isOnOutline = (landmark) => Boolean(PARTS[partOf(landmark)]?.outline);

/** The name that users read: "Left knee", "Mid-hips". */
export function displayNameOf(landmark) {
  const { noun } = PARTS[partOf(landmark)];
  if (landmark.startsWith("mid_")) return `Mid-${noun}s`;
  return capitalise([sideOf(landmark), noun].filter(Boolean).join(" "));
}

/**
 * Landmarks in the order to list them: the main joints from head to toe, then the rest. When the `view` is "left" or
 * "right", those of the other side are marked `far` and follow the near ones.
 */
export function offerOrder(landmarks, view) {
  const marked = landmarks
    .filter(({ landmark }) => !isOnOutline(landmark))
    .map((point) => ({ ...point, far: !!view && sideOf(oppositeOf(point.landmark)) === view }));
  return sort(
    marked,
    ({ landmark }) => !JOINTS.includes(partOf(landmark)),
    ({ far }) => far,
    ({ landmark }) => Object.keys(PARTS).indexOf(partOf(landmark)),
    ({ landmark }) => landmark,
  );
}

/** Landmarks by name, with a `mid_` one halfway between each left and right pair. */
export function landmarksByName(landmarks) {
  const byName = Object.fromEntries(landmarks.map((point) => [point.landmark, point]));
  for (const left of landmarks.filter(({ landmark }) => landmark.startsWith("left_"))) {
    const right = byName[oppositeOf(left.landmark)];
    if (!right) continue;
    const landmark = left.landmark.replace("left", "mid");
    const confidence = Math.min(left.confidence, right.confidence);
    byName[landmark] = { landmark, ...midpoint(left, right), confidence, pipeline: left.pipeline };
  }
  return byName;
}

/** The same in pixels. A landmark outside the photo is absent. */
export const bodyOf = (landmarks, photo) =>
  landmarksByName(landmarks.map((point) => ({ ...point, ...toPixels(point, photo) })));

/** The body's scale as a torso's length in pixels. Foreshortening only shortens, so the longest estimate is taken. */
export const torsoLength = (body, least = 1) =>
  Math.max(
    least,
    ...SIZED_BONES.map(({ ends: [a, b], torsos }) => (body[a] && body[b] ? distance(body[a], body[b]) / torsos : 0)),
  );

/** Measurement points for landmarks (`left_knee`) or midpoints (`mid_hip`); null for one that was not found. */
export function detectedPoints(names, landmarks, photo) {
  const byName = landmarksByName(landmarks);
  const torsoPx = Math.round(torsoLength(bodyOf(landmarks, photo)));
  return names.map((landmark) => {
    if (!byName[landmark]) return null;
    const { x, y, confidence, pipeline } = byName[landmark];
    return { x, y, source: "pose", landmark, confidence, torsoPx, ...(pipeline && { pipeline }) };
  });
}

export const detectedPoint = (name, landmarks, photo) => detectedPoints([name], landmarks, photo)[0];

/** A photo's measurements with their detected points as its `landmarks`, for when no pose is at hand. */
export function withMeasuredJoints({ photo, measurements = [] }) {
  const joints = measurements.flatMap(({ points }) => points).filter(({ landmark }) => landmark);
  return { photo, measurements, landmarks: joints.map((joint) => ({ ...joint, confidence: 1 })) };
}
