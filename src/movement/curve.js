import { greatest, groups, least, range } from "d3-array";
import { VIEWS } from "../measure/named/views";
import { runsOf, stintAt } from "./joints";
import findRepetitions, { findCircles, WOBBLE_DEG } from "./repetitions";
import smoothAt, { widthFor } from "./smoothing";
import stanceOf, { travelOf } from "./stance";
import traceOf, { namingIn } from "./trace";

const POINTS_FOR_A_ROUND_CURVE = 200;
// So that a drop of a twentieth of the leg, which takes a knee bend of about 35°, is the least that counts.
const DEGREES_PER_DROP = 200;
// In legs. Hips also sink in the picture as someone walks away.
const PLANTED = 0.2;
// An extreme that lasts this long before a gap has been seen.
const HELD_MS = 600;

export const SIDE_LEAN = { name: "trunk_side_lean", side: null, view: "front", index: 0 };

const isSeen = ({ value }) => value !== null;

function framesToPlot({ samples }, timeline) {
  const sampled = samples.map(({ timeMs }) => timeline.frameAt(timeMs));
  const parts = Math.max(1, Math.floor(POINTS_FOR_A_ROUND_CURVE / sampled.length));
  return sampled.flatMap((frame, index) => {
    const next = sampled[index + 1] ?? frame + 1;
    return range(frame, next, Math.ceil((next - frame) / parts));
  });
}

/** The lowest moment of each squat or step-down of someone seen from the front or back, with the `standing` legs. */
export function bottomsOf(track, { video, timeline }) {
  return groups(track.samples, ({ timeMs }) => stintAt(track, timeMs)).flatMap(([stint, samples]) => {
    if (!namingIn(stint, SIDE_LEAN)) return [];
    const stance = stanceOf(samples, video).map((legs) => ({ ...legs, value: DEGREES_PER_DROP * legs.dropped }));
    const times = stance.map(({ timeMs }) => timeMs);
    const run = { times, vectors: stance.map(({ value }) => [value]), width: widthFor(stance) };
    return findRepetitions(stance, 1).peaks.flatMap(({ index, value, standing, durationMs }) => {
      const upright = stance.findLastIndex((legs) => legs.index < index && legs.value < value / 3);
      const descent = stance.slice(Math.max(0, upright), index + 1);
      if (!standing.some((side) => travelOf(descent, side) < PLANTED)) return [];
      const [first, last] = [index - 1, index + 1].map((near) => timeline.frameAt(times[near] ?? times[index]));
      const frame = greatest(range(first, last + 1), (one) => smoothAt(run, timeline.startOf(one))[0]);
      return { frame, standing, durationMs };
    });
  });
}

/**
 * Everything that is shown of one angle in a track. `points`, `minimum`, `maximum`, each of the `repetitions` and an
 * `unfinished` one are `{ frame, timeMs, value }`, the value null in a gap, with the `side` that it was read on and the
 * `plusMinus` of an estimate. An extreme is `partial` if the true one may lie in a gap or past the end of the clip.
 */
export default function curveOf(track, naming, source) {
  const { video, timeline } = source;
  const at = traceOf(track, naming, video);
  function pointAt(frame) {
    const timeMs = timeline.startOf(frame);
    const { value = null, measurement } = at(timeMs) ?? {};
    return {
      frame,
      timeMs,
      value,
      side: measurement?.side,
      view: measurement?.view,
      plusMinus: measurement?.estimate?.plusMinus,
    };
  }
  const sampled = framesToPlot(track, timeline).map(pointAt);
  const seen = sampled.filter(isSeen);
  const curve = { naming, video, at, points: sampled, coverage: seen.length / (sampled.length || 1), repetitions: [] };
  if (seen.length === 0) return { ...curve, minimum: null, maximum: null };

  // The turn itself usually lies between two samples.
  function turnNear(point, sign) {
    const index = sampled.findIndex(({ frame }) => frame === point.frame);
    const [before = point, after = point] = [sampled[index - 1], sampled[index + 1]];
    function runsIntoGap(step) {
      let at = index;
      while (sampled[at] && isSeen(sampled[at]) && sign * (point.value - sampled[at].value) < WOBBLE_DEG) at += step;
      return sampled[at]?.value === null && Math.abs(sampled[at].timeMs - point.timeMs) < HELD_MS;
    }
    const between = range(before.frame + 1, after.frame).map(pointAt);
    const turn = greatest([point, ...between].filter(isSeen), ({ value }) => sign * value);
    return { ...point, ...turn, sign, partial: [-1, 1].some(runsIntoGap) };
  }

  const found = findRepetitions(seen);
  const { sign } = found;
  const circles = findCircles(seen);
  const swings = found.peaks.map((peak) => turnNear(peak, sign));
  const cutShort = found.unfinished && { ...found.unfinished, sign, partial: true };

  function extremeOf(way) {
    const others = way === sign ? [...swings, ...(cutShort ? [cutShort] : [])] : [];
    const furthest = (points) => least(points, ({ value }) => -way * value);
    const turn = furthest([turnNear(furthest(seen), way), ...others]);
    return {
      ...turn,
      partial: turn.partial || swings.some(({ partial }) => partial && way === sign) || turn.frame === cutShort?.frame,
    };
  }

  // Face on, a squat bends nothing that the camera sees, so each angle is read where the hips are lowest.
  const bottoms = VIEWS[naming.view].plane === "frontal" ? bottomsOf(track, source) : [];
  const leanAt = bottoms.length > 0 && traceOf(track, SIDE_LEAN, video);
  const atBottoms = bottoms
    .filter(({ standing }) => naming.name !== "knee_alignment" || standing.includes(naming.side))
    .map((bottom) => ({
      ...bottom,
      ...pointAt(bottom.frame),
      lean: leanAt(timeline.startOf(bottom.frame))?.value ?? null,
    }));

  const isTurn = (gap) =>
    stintAt(track, gap[0].timeMs) !== stintAt(track, (sampled[sampled.indexOf(gap.at(-1)) + 1] ?? gap[0]).timeMs);
  const repetitions = leanAt ? atBottoms : (circles ?? swings);
  const [minimum, maximum] = [-1, 1].map(extremeOf);
  const byFrame = new Map([...sampled, ...repetitions, minimum, maximum].map((point) => [point.frame, point]));
  return {
    ...{ ...curve, sign, repetitions, minimum, maximum },
    points: [...byFrame.values()].sort((a, b) => a.frame - b.frame),
    unfinished: repetitions === swings ? cutShort : undefined,
    circling: Boolean(circles),
    hasOnlyTurnGaps: runsOf(sampled, (point) => !isSeen(point)).every(isTurn),
  };
}
