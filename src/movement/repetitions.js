import { extent, greatest, least, median, pairs } from "d3-array";
import { clamp } from "../utils/clamp";

// A swing counts when it clears both the detector's wobble and a fair share of the whole movement.
export const WOBBLE_DEG = 5;
export const LEAST_SWING_DEG = 2 * WOBBLE_DEG;
const LEAST_SWING_SHARE = 0.25;
const RESTING_SHARE = 0.2;
// Of the top speed on the way there. Anything slower has arrived.
const STOPPED_SHARE = 0.3;
// Nobody gets up from rest more quickly, so such a clip begins in mid-swing.
const LEAST_RISE_MS = 650;
const SPEED_MS = [100, 400];

/** Whether the movement has come to a stop at the last of the points, which may run either way in time. */
function hasStopped(points) {
  const overMs = clamp(Math.abs(points.at(-1).timeMs - points[0].timeMs) / 7, ...SPEED_MS);
  const speeds = points.map((point, index) => {
    const before = points.slice(0, index).findLast(({ timeMs }) => Math.abs(point.timeMs - timeMs) >= overMs);
    return before ? Math.abs((point.value - before.value) / (point.timeMs - before.timeMs)) : 0;
  });
  return speeds.at(-1) < STOPPED_SHARE * Math.max(...speeds);
}

/** The furthest point of every swing, also of those that an end of the clip cuts short. */
function peaksOf(points, sign, swing) {
  const peaks = [];
  let [floor, peak] = [Infinity, points[0]];
  for (const point of points) {
    const height = sign * point.value;
    floor = Math.min(floor, height);
    if (peak ? height > sign * peak.value : height >= floor + swing) peak = point;
    else if (peak && height <= sign * peak.value - swing) {
      peaks.push(peak);
      [peak, floor] = [null, height];
    }
  }
  return peak && sign * peak.value >= floor + swing ? [...peaks, peak] : peaks;
}

/** Rest is the end of the range nearer to neutral, unless the clip starts at rest at the other, as on a chair. */
function signOf(points, [low, high], swing) {
  const [outward, far, near] = high >= -low ? [1, high, low] : [-1, low, high];
  const isAt = (end, { value }) => Math.abs(value - end) < RESTING_SHARE * (high - low);
  const [first] = peaksOf(points, -outward, swing);
  if (!first || !isAt(far, points[0])) return outward;
  const leaving = points.slice(0, points.indexOf(first) + 1);
  const goesFurther = leaving.some(({ value }) => outward * (value - points[0].value) >= LEAST_SWING_DEG);
  const rested = first.timeMs - points[0].timeMs >= LEAST_RISE_MS && hasStopped(leaving.reverse());
  return !goesFurther && (rested || isAt(near, points.at(-1))) ? -outward : outward;
}

const timeBetween = (a, b, value) => a.timeMs + ((b.timeMs - a.timeMs) * (a.value - value)) / (a.value - b.value);

/** When a swing along `points`, from its peak to where it rests, is over. The slow last tenth is lost in wobble. */
function endOf(points, sign) {
  const [peak, rest] = [points[0], least(points, ({ value }) => sign * value)];
  function timeAt(share) {
    const level = rest.value + share * (peak.value - rest.value);
    const [a, b] = pairs(points).find(([, next]) => sign * next.value <= sign * level);
    return timeBetween(a, b, level);
  }
  // As a smooth swing would run out.
  const timeMs = timeAt(0.1) + 0.69 * (timeAt(0.1) - timeAt(0.5));
  return least([timeMs, points.at(-1).timeMs], (one) => Math.abs(one - peak.timeMs));
}

/** From leaving rest to being back, or null where either lies outside the clip. */
function durationOf(points, peaks, index, sign) {
  const [from = 0, at, to = points.length] = [-1, 0, 1].map((step) => peaks[index + step]?.index);
  const ways = [points.slice(from, at + 1).reverse(), points.slice(at, to + 1)];
  const falls = ways.map((way) => greatest(way.map(({ value }) => sign * (points[at].value - value))));
  const isCut = (way, side) => !peaks[index + 2 * side - 1] && falls[side] < (1 - RESTING_SHARE / 2) * falls[1 - side];
  return ways.some(isCut) || Math.min(...falls) <= 0 ? null : endOf(ways[1], sign) - endOf(ways[0], sign);
}

/**
 * The repetitions among `{ timeMs, value }` points: the `peaks`, which are the furthest point of each with its
 * `durationMs`, and `sign`, 1 where those are maxima and −1 where they are minima. A last one counts once it has
 * arrived, whether or not it comes back. If the clip ends before that, it is `unfinished`.
 */
export default function findRepetitions(seen, givenSign) {
  if (seen.length === 0) return { sign: 1, peaks: [] };
  const points = seen.map((point, index) => ({ ...point, index }));
  const [low, high] = extent(points, ({ value }) => value);
  const swing = Math.max(
    LEAST_SWING_DEG + (median(points, ({ plusMinus }) => plusMinus) ?? 0),
    LEAST_SWING_SHARE * (high - low),
  );
  const sign = givenSign ?? signOf(points, [low, high], swing);
  const beyond = (a, b) => sign * (a.value - b.value);

  const all = peaksOf(points, sign, swing);
  if (all.length === 0) return { sign, peaks: [] };
  const [start, end, last] = [points[0], points.at(-1), all.at(-1)];
  const shortfallOf = (peak, others) => median(others, (other) => beyond(other, peak));
  const shortfall = shortfallOf(last, all.slice(0, -1));

  function hasArrived() {
    const rest = least(points.slice(all.at(-2)?.index ?? 0), ({ value }) => sign * value);
    const leaving = points.findLastIndex((point) => beyond(point, rest) < WOBBLE_DEG);
    return beyond(last, end) >= WOBBLE_DEG || hasStopped(points.slice(leaving)) || shortfall < WOBBLE_DEG;
  }

  const unfinished = hasArrived() ? undefined : seen[last.index];
  // A clip that begins at the far end, and stops just short of it, holds whole repetitions. It saw the first extreme.
  const isWhole =
    unfinished &&
    shortfall < WOBBLE_DEG + LEAST_SWING_DEG + beyond(end, points.at(-2)) &&
    shortfallOf(all[0], all.slice(1)) < WOBBLE_DEG;
  const missedFirst = beyond(all[0], start) < LEAST_SWING_DEG && !isWhole;
  const peaks = all.map((peak, index) => ({ ...seen[peak.index], durationMs: durationOf(points, all, index, sign) }));
  return { sign, peaks: peaks.slice(missedFirst ? 1 : 0, unfinished && -1), unfinished };
}

/** For a limb that goes round and round, whose values run on past 360°: the points at which it passes overhead. */
export function findCircles(points) {
  const [low, high] = extent(points, ({ value }) => value);
  if (!(high - low > 330)) return null;
  const turnOf = ({ value }) => Math.round(value / 360);
  const passes = pairs(points).filter(([a, b]) => turnOf(a) !== turnOf(b));
  const hasBeenDown = (from, to) =>
    points.some(({ timeMs, value }) => from.timeMs < timeMs && timeMs < to.timeMs && Math.abs(value - to.value) > 90);
  const tops = passes
    .map(([a, b]) => ({ ...b, overheadMs: timeBetween(a, b, 180 * (turnOf(a) + turnOf(b))) }))
    .filter((point, index, each) => index === 0 || hasBeenDown(each[index - 1], point));
  return tops.map((point, index) => {
    const other = tops[index - 1] ?? tops[index + 1];
    return { ...point, circle: true, durationMs: other ? Math.abs(point.overheadMs - other.overheadMs) : null };
  });
}
