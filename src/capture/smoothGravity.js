const RESTING_TIME_CONSTANT_MS = 160;
// About 2° of turn. A smaller change is taken for tremor and averaged; a larger one is followed at once.
const TREMOR_G = 0.035;

/** The next estimate of gravity from the last one (null at first) and a sample { x, y, z, timeMs }. */
export function smoothGravity(estimate, sample) {
  if (!estimate) return sample;
  const change = Math.hypot(sample.x - estimate.x, sample.y - estimate.y, sample.z - estimate.z);
  const timeConstant = RESTING_TIME_CONSTANT_MS / (1 + (change / TREMOR_G) ** 2);
  const weight = 1 - Math.exp(-Math.abs(sample.timeMs - estimate.timeMs) / timeConstant);
  const blend = (axis) => estimate[axis] + weight * (sample[axis] - estimate[axis]);
  return { x: blend("x"), y: blend("y"), z: blend("z"), timeMs: sample.timeMs };
}
