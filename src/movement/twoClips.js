import { median } from "d3-array";
import { bodyOf, torsoLength } from "../body/landmarks";
import { changeBetween } from "../change/changeBetween";
import { formatNumber, formatPlusMinus, shownDifference } from "../measure/format";
import { SIDES } from "../measure/named/views";
import { readingsOf } from "../measure/readings";
import curveOf from "./curve";
import { isFaceOn, jointsNear, stintAt, toLandmarks } from "./joints";
import { isWellSeen, leadingSide, namingsIn, sameAngleIn } from "./namings";
import { differenceText, durationText, furthestOf, rangeOf, turnText, withColors } from "./summary";

// Two analyzed videos. A "clip" is `{ track, source }`, and a pair of anything is `[left, right]`.

/** The first clip's angles that the second has too, on either side. */
export function sharedNamings([left, right]) {
  const names = namingsIn(right.track).map(({ name }) => name);
  return namingsIn(left.track).filter(({ name }) => names.includes(name));
}

/** The angle to open on: the `chosen` one, or else the one that either clip is about. */
export function openingNaming(clips, chosen) {
  const shared = sharedNamings(clips);
  const [{ track, source }] = clips;
  const wanted = [chosen, ...clips.map((clip) => clip.track.naming), shared[0]].find((one) =>
    shared.some(({ name }) => name === one?.name),
  );
  return sameAngleIn(track, wanted) ?? leadingSide(track, wanted.name, source.video);
}

/** A clip's curve of the naming or, where it shows only the other limb at work, of that one. */
function curveLike(naming, { track, source }) {
  const own = sameAngleIn(track, naming);
  const same = own && curveOf(track, own, source);
  if (same && (!naming.side || (isWellSeen(same) && same.repetitions.length > 0))) return same;
  return curveOf(track, leadingSide(track, naming.name, source.video), source);
}

export const curvesFor = ([left, right], naming) =>
  withColors([curveOf(left.track, naming, left.source), curveLike(naming, right)]);

/**
 * The point at which a curve is lined up: the repetition at `index`, or else the furthest, of those with a duration to
 * compare if there are any. Null if the curve has no point.
 */
export function momentOf(curve, index) {
  const timed = curve.repetitions.filter(({ durationMs }) => durationMs);
  return curve.repetitions[index] ?? furthestOf(timed.length > 0 ? { ...curve, repetitions: timed } : curve) ?? null;
}

/** The second curve on the first one's clock, cut to the first one's stretch. */
export function shifted(curve, offsetMs, { fromMs, toMs }) {
  const points = curve.points.map((point) => ({ ...point, timeMs: point.timeMs - offsetMs }));
  return { ...curve, points: points.filter(({ timeMs }) => fromMs <= timeMs && timeMs <= toMs) };
}

export const COLUMNS = ["Extreme", "Range", "Duration", "Repetitions"];

const signed = (value, decimals) => `${value > 0 ? "+" : ""}${formatNumber(value, decimals)}`;

/** For each curve at its moment, and then for right less left: a `title`, and texts in the order of COLUMNS. */
export function tableOf(curves, moments, decimals) {
  const [left, right] = curves.map((curve, index) => {
    const turn = moments[index] ?? { value: null };
    const ends = turn.sign ? { [turn.sign > 0 ? "maximum" : "minimum"]: turn } : {};
    return {
      turn,
      range: rangeOf({ ...curve, ...ends }, decimals),
      ms: turn.durationMs,
      count: curve.repetitions.length,
    };
  });
  const own = [left, right].map(({ turn, range, ms, count }) => ({
    title: SIDES[turn.side] ?? "",
    cells: [turnText(turn, decimals), turnText(range, decimals), durationText(ms), String(count)],
  }));
  const cells = [
    ...["turn", "range"].map((key) => differenceText(left[key], right[key], decimals)),
    left.ms && right.ms ? `${signed(shownDifference(left.ms / 1000, right.ms / 1000, 1), 1)} s` : durationText(null),
    signed(right.count - left.count, 0),
  ];
  return [...own, { title: "Difference", cells }];
}

/** "No clear difference in peak (±5.0°)" where two measured peaks lie within what two takes may differ by, else null. */
export function peaksText(curves, moments, decimals) {
  if (moments.some((turn) => !turn || turn.value === null || turn.partial || turn.circle || turn.plusMinus))
    return null;
  const readings = curves.map(({ at, video, naming }, index) => {
    const { measurement, value } = at(moments[index].timeMs);
    return { ...readingsOf(measurement, video)[naming.index], value };
  });
  const { verdict, plusMinus } = changeBetween(...readings, decimals);
  return verdict === "tooSmall" ? `No clear difference in peak (${formatPlusMinus(plusMinus, decimals)})` : null;
}

/**
 * Where the second video lies over the first, in fractions of that one, so that the bodies are of one size and stand on
 * one spot at their moments. It is `mirrored` if they face opposite ways.
 */
export function overlayOf(clips, moments) {
  const [left, right] = clips.map(({ track, source: { video } }, index) => {
    const timeMs = moments[index]?.timeMs ?? track.fromMs;
    const bodyIn = (joints) => bodyOf(toLandmarks(joints), video);
    const size = median(track.samples, ({ joints }) => (joints ? torsoLength(bodyIn(joints)) : undefined));
    return { video, size, feet: bodyIn(jointsNear(track, timeMs)).mid_ankle, stint: stintAt(track, timeMs) };
  });
  const scale = left.size / right.size;
  const mirrored =
    ![left.stint, right.stint].some(isFaceOn) && left.stint.facing.sagittal !== right.stint.facing.sagittal;
  return {
    x: (left.feet.x - scale * (mirrored ? right.video.width - right.feet.x : right.feet.x)) / left.video.width,
    y: (left.feet.y - scale * right.feet.y) / left.video.height,
    width: (scale * right.video.width) / left.video.width,
    height: (scale * right.video.height) / left.video.height,
    mirrored,
  };
}
