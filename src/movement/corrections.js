// All three in radians, roughly: how unlike two poses of a measurement's lines are.
const SAME_POSE = 1e-3;
const ANOTHER_REPETITION = 0.08;
const UNRELATED_POSE = 0.5;
const REPETITION_MS = 1500;

/** Of two values and then some points' x and y: those points, moved to their centre and scaled to a length of 1. */
function shapeOf([, , ...vector]) {
  const centre = [0, 0];
  vector.forEach((value, index) => (centre[index % 2] += (2 * value) / vector.length));
  const centred = vector.map((value, index) => value - centre[index % 2]);
  const size = Math.hypot(...centred);
  return centred.map((value) => value / size);
}

/**
 * The quick model errs alike on like poses, so what the precise one corrects at an anchor holds wherever the body is
 * posed the same, as through a hold. From `{ timeMs, quick, precise }` anchors, gives `correct(vector, timeMs)`.
 * Its inverse-distance weights are exact and flat at each anchor, so a peak there stays where it is.
 */
export default function correctionFrom(anchors) {
  const shapes = anchors.map(({ quick }) => shapeOf(quick));

  return (vector, timeMs) => {
    const shape = shapeOf(vector);
    const shift = vector.map(() => 0);
    let total = UNRELATED_POSE ** -4;
    anchors.forEach(({ timeMs: anchorMs, quick, precise }, index) => {
      const inPose = Math.hypot(...shape.map((value, axis) => value - shapes[index][axis]));
      const inTime = ANOTHER_REPETITION * Math.min(1, Math.abs(timeMs - anchorMs) / REPETITION_MS);
      const weight = Math.hypot(SAME_POSE, inPose, inTime) ** -4;
      total += weight;
      quick.forEach((value, axis) => (shift[axis] += weight * (precise[axis] - value)));
    });
    return vector.map((value, axis) => value + shift[axis] / total);
  };
}
