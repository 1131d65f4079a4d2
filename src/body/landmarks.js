import { distance, midpoint, toPixels } from "../measure/geometry";

export const SURE_CONFIDENCE = 0.5;

export const isSure = (point) => point?.confidence >= SURE_CONFIDENCE;

/** The same landmark on the other side of the body. */
export const oppositeOf = (landmark) => landmark.replace(/left|right/, (side) => (side === "left" ? "right" : "left"));

/** Landmarks by name, with a `mid_` one halfway between each left and right pair. */
export function landmarksByName(landmarks) {
  const byName = Object.fromEntries(landmarks.map((point) => [point.landmark, point]));
  for (const left of landmarks.filter(({ landmark }) => landmark.startsWith("left_"))) {
    const right = byName[oppositeOf(left.landmark)];
    if (!right) continue;
    const landmark = left.landmark.replace("left", "mid");
    byName[landmark] = { landmark, ...midpoint(left, right), confidence: Math.min(left.confidence, right.confidence) };
  }
  return byName;
}

/** The same in pixels. A landmark outside the photo is absent. */
export const bodyOf = (landmarks, photo) =>
  landmarksByName(landmarks.map((point) => ({ ...point, ...toPixels(point, photo) })));

// Usual adult lengths, in torsos.
const PROPORTIONS = [
  ["mid_hip", "mid_shoulder", 1],
  ["left_shoulder", "right_shoulder", 0.8],
  ...["left", "right"].flatMap((side) => [
    [`${side}_hip`, `${side}_knee`, 0.85],
    [`${side}_knee`, `${side}_ankle`, 0.85],
    [`${side}_shoulder`, `${side}_elbow`, 0.6],
    [`${side}_shoulder`, `${side}_ear`, 0.55],
  ]),
];

/** The body's scale as a torso's length in pixels. Foreshortening only shortens, so the longest estimate is taken. */
export const torsoLength = (body) =>
  Math.max(1, ...PROPORTIONS.map(([a, b, torsos]) => (body[a] && body[b] ? distance(body[a], body[b]) / torsos : 0)));

/** Measurement points for landmarks (`left_knee`) or midpoints (`mid_hip`); null for one that was not found. */
export function detectedPoints(names, landmarks, photo) {
  const byName = landmarksByName(landmarks);
  const torsoPx = Math.round(torsoLength(bodyOf(landmarks, photo)));
  return names.map((landmark) => {
    if (!byName[landmark]) return null;
    const { x, y, confidence } = byName[landmark];
    return { x, y, source: "pose", landmark, confidence, torsoPx };
  });
}

export const detectedPoint = (name, landmarks, photo) => detectedPoints([name], landmarks, photo)[0];

/** A photo's measurements with their detected points as its `landmarks`, for when no pose is at hand. */
export function withMeasuredJoints({ photo, measurements = [] }) {
  const joints = measurements.flatMap(({ points }) => points).filter(({ landmark }) => landmark);
  return { photo, measurements, landmarks: joints.map((joint) => ({ ...joint, confidence: 1 })) };
}
