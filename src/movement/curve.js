import { greatest, least, range } from "d3-array";
import findRepetitions from "./repetitions";
import traceOf from "./trace";

const POINTS_FOR_A_ROUND_CURVE = 200;

const isSeen = ({ value }) => value !== null;

function framesToPlot({ samples }, timeline) {
  const sampled = samples.map(({ timeMs }) => timeline.frameAt(timeMs));
  const parts = Math.max(1, Math.floor(POINTS_FOR_A_ROUND_CURVE / sampled.length));
  return sampled.flatMap((frame, index) => {
    const next = sampled[index + 1] ?? frame + 1;
    return range(frame, next, Math.ceil((next - frame) / parts));
  });
}

/**
 * Everything that is shown of one angle in a track. `points`, `minimum`, `maximum` and each of the `repetitions` are
 * `{ frame, timeMs, value }`, the value null in a gap. A repetition is `partial` if a gap may hide its true extreme.
 */
export default function curveOf(track, naming, { video, timeline }) {
  const at = traceOf(track, naming, video);
  function pointAt(frame) {
    const timeMs = timeline.startOf(frame);
    return { frame, timeMs, value: at(timeMs)?.value ?? null };
  }
  const sampled = framesToPlot(track, timeline).map(pointAt);
  const seen = sampled.filter(isSeen);
  const curve = { naming, at, points: sampled, coverage: seen.length / (sampled.length || 1), repetitions: [] };
  if (seen.length === 0) return { ...curve, minimum: null, maximum: null };

  // The turn itself usually lies between two samples.
  function turnNear(point, sign) {
    const index = sampled.indexOf(point);
    const [before = point, after = point] = [sampled[index - 1], sampled[index + 1]];
    const between = range(before.frame + 1, after.frame).map(pointAt);
    const turn = greatest([point, ...between].filter(isSeen), ({ value }) => sign * value);
    return { ...turn, sign, partial: ![before, after].every(isSeen) };
  }

  const { sign, peaks } = findRepetitions(seen);
  const repetitions = peaks.map((peak) => turnNear(peak, sign));
  const byValue = ({ value }) => value;
  const minimum = least([turnNear(least(seen, byValue), -1), ...repetitions], byValue);
  const maximum = greatest([turnNear(greatest(seen, byValue), 1), ...repetitions], byValue);
  const byFrame = new Map([...sampled, ...repetitions, minimum, maximum].map((point) => [point.frame, point]));
  const points = [...byFrame.values()].sort((a, b) => a.frame - b.frame);
  return { ...curve, points, sign, repetitions, minimum, maximum };
}
