import { extent } from "d3-array";

// A swing counts when it clears both the detector's wobble and a fair share of the whole movement.
const LEAST_SWING_DEG = 10;
const LEAST_SWING_SHARE = 0.25;
const RESTING_SHARE = 0.2;

/** The points that the curve rises to and falls from by `swing`, or by a little where the clip cuts that short. */
function peaksOf(points, sign, swing) {
  const peaks = [];
  let floor = Infinity;
  const needed = () => (floor === sign * points[0].value ? LEAST_SWING_DEG : swing);
  let peak = null;
  for (const point of points) {
    const height = sign * point.value;
    floor = Math.min(floor, height);
    if (peak ? height > sign * peak.value : height >= floor + needed()) peak = point;
    else if (peak && height <= sign * peak.value - swing) {
      peaks.push(peak);
      [peak, floor] = [null, height];
    }
  }
  const last = points[points.length - 1];
  const cutShort = peak && sign * peak.value - floor >= swing && sign * (peak.value - last.value) >= LEAST_SWING_DEG;
  return cutShort ? [...peaks, peak] : peaks;
}

/**
 * A repetition leaves the resting position and comes back. Gives the furthest of the `{ value }` points in each, and
 * `sign`: 1 where those are maxima, −1 where they are minima. Rest is the end of the range nearer to neutral, unless
 * the clip both starts and ends at the other, as when someone stands up from a chair and sits down again.
 */
export default function findRepetitions(points) {
  if (points.length === 0) return { sign: 1, peaks: [] };
  const [low, high] = extent(points, ({ value }) => value);
  const [outward, far] = high >= -low ? [1, high] : [-1, low];
  const isFar = ({ value }) => Math.abs(value - far) < RESTING_SHARE * (high - low);
  const sign = isFar(points[0]) && isFar(points[points.length - 1]) ? -outward : outward;
  return { sign, peaks: peaksOf(points, sign, Math.max(LEAST_SWING_DEG, LEAST_SWING_SHARE * (high - low))) };
}
