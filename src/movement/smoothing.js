import { bisectCenter, deviation, mean, pairs, range } from "d3-array";
import { clamp } from "../utils/clamp";

const NEIGHBOURS = 6;
// An average cuts peaks off and a parabola shifts lopsided ones. A quartic follows both.
const DEGREE = 4;

// In radians of the movement's own rhythm. A wave keeps over 99% of its height.
const WIDTH = 0.6;

/** Over how many samples to smooth a run of `{ value }`: a slow movement can bear more than a quick one. */
export function widthFor(run) {
  const steps = pairs(run, (a, b) => (b.value - a.value) ** 2);
  const samplesPerRadian = deviation(run, ({ value }) => value) / Math.sqrt(mean(steps));
  return clamp(WIDTH * samplesPerRadian || Infinity, 0.6, 2);
}

/**
 * Smooths and interpolates in one step: the value at `timeMs` of a polynomial fitted to the samples on both sides of
 * it, so nothing is delayed. `vectors[i]` is the list of numbers seen at `times[i]`.
 */
export default function smoothAt({ times, vectors, width }, timeMs) {
  const centre = bisectCenter(times, timeMs);
  const near = range(Math.max(0, centre - NEIGHBOURS), Math.min(times.length, centre + NEIGHBOURS + 1));
  const [from, to] = [Math.max(0, centre - 2), Math.min(times.length - 1, centre + 2)];
  const widthMs = (width * (times[to] - times[from])) / (to - from);
  const offsets = near.map((index) => (times[index] - timeMs) / widthMs);
  const weights = offsets.map((offset) => Math.exp(-(offset ** 2) / 2) + 1e-9);
  const dot = (a, b) => weights.reduce((total, weight, at) => total + weight * a[at] * b[at], 0);

  // Least squares through Forsythe's orthogonal polynomials, which needs no matrix.
  const shares = near.map(() => 0);
  let lower = { values: shares.slice(), here: 0, norm: 1 };
  let basis = { values: near.map(() => 1), here: 1 };
  for (let degree = 0; degree <= Math.min(DEGREE, near.length - 1); degree++) {
    const { values, here } = basis;
    const norm = dot(values, values);
    values.forEach((value, at) => (shares[at] += (weights[at] * value * here) / norm));
    const raised = values.map((value, at) => value * offsets[at]);
    const [a, b] = [dot(raised, values) / norm, norm / lower.norm];
    basis = {
      values: raised.map((value, at) => value - a * values[at] - b * lower.values[at]),
      here: -a * here - b * lower.here,
    };
    lower = { values, here, norm };
  }
  return vectors[centre].map((_, axis) =>
    near.reduce((total, index, at) => total + shares[at] * vectors[index][axis], 0),
  );
}
