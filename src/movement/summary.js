import { greatest, mean } from "d3-array";
import {
  formatAngle,
  formatNumber,
  formatPlusMinus,
  formatSigned,
  roundAngle,
  shownDifference,
} from "../measure/format";
import { namedMeasurement } from "../measure/named/catalog";
import { signWordsOf } from "../measure/named/signed";
import { SIDES } from "../measure/named/views";
import { plusMinusOf } from "../measure/precision";
import { annotationsOf } from "../overlay/annotations";
import curveOf, { SIDE_LEAN } from "./curve";
import { isWellSeen, otherSideOf, turnsRound } from "./namings";

const NONE = "–";

/** The curves to show for a naming, each with its colour: its own, then the other side's if that was seen well too. */
export function curvesOf(track, naming, source) {
  const other = otherSideOf(naming) && curveOf(track, otherSideOf(naming), source);
  const showsBoth = other && (isWellSeen(other) || (turnsRound(track) && other.repetitions.length > 0));
  return withColors([curveOf(track, naming, source), ...(showsBoth ? [other] : [])]);
}

export function withColors(curves) {
  const entries = annotationsOf(curves.map((curve) => namedMeasurement(curve.naming)));
  return curves.map((curve, index) => ({ ...curve, color: entries[index].color, dashed: index > 0 }));
}

/** The repetition that goes furthest or, without any, the curve's extreme. */
export const furthestOf = ({ repetitions, sign, minimum, maximum }) =>
  greatest(repetitions, ({ value }) => sign * value) ?? (sign < 0 ? minimum : maximum);

/** A point of a curve as text. An estimate is "≈ 92°", and an extreme that may be hidden only a bound: "≥ 96°". */
export function turnText({ value, sign, partial, plusMinus, circle }, decimals) {
  if (value === null) return NONE;
  if (circle) return formatAngle(360, 0);
  if (partial) return `${sign > 0 ? "≥" : "≤"} ${formatAngle(value - sign * (plusMinus ?? 0), 0)}`;
  return plusMinus ? `≈ ${formatAngle(value, 0)}` : formatAngle(value, decimals);
}

export const durationText = (durationMs) => (durationMs ? `${formatNumber(durationMs / 1000, 1)} s` : NONE);

export const meanDurationOf = ({ repetitions }) => mean(repetitions, ({ durationMs }) => durationMs) ?? null;

/** From a curve's minimum to its maximum as they are shown, in the shape of a point. */
export function rangeOf({ minimum, maximum, circling }, decimals) {
  if (!minimum) return { value: null };
  if (circling) return { value: 360, circle: true };
  const [partial, plusMinus] = ["partial", "plusMinus"].map((key) => maximum[key] || minimum[key]);
  return {
    value: shownDifference(minimum.value, maximum.value, partial || plusMinus ? 0 : decimals),
    sign: 1,
    partial,
    plusMinus,
  };
}

/** The second point less the first. A bound has no difference, and estimates have none inside their ±. */
export function differenceText(first, second, decimals) {
  if ([first, second].some(({ value, partial, circle }) => value === null || partial || circle)) return NONE;
  const plusMinus = Math.hypot(first.plusMinus ?? 0, second.plusMinus ?? 0);
  if (!plusMinus) return formatSigned(shownDifference(first.value, second.value, decimals), decimals);
  const difference = shownDifference(first.value, second.value, 0);
  return Math.abs(difference) > plusMinus ? `≈ ${formatSigned(difference, 0)}` : "Unclear";
}

export const FIGURE_NAMES = ["Minimum", "Maximum", "Range", "Repetitions"];

/** A curve's figures as text, in the order of FIGURE_NAMES. */
export function figuresOf(curve, decimals) {
  const { minimum, maximum, circling, repetitions } = curve;
  if (!minimum) return FIGURE_NAMES.map(() => NONE);
  const ends = [minimum, maximum].map((turn) => (circling ? NONE : turnText(turn, decimals)));
  return [...ends, turnText(rangeOf(curve, decimals), decimals), String(repetitions.length)];
}

const plusMinusAtEnds = ({ naming, video, at, minimum, maximum }) =>
  [minimum, maximum].map(({ timeMs }) => plusMinusOf(at(timeMs).measurement, video)[naming.index]);

/** Left against right, where both ranges are measured: "The left range is 12.0° less than the right (89%)". */
export function sidesText(curves, decimals) {
  const ranges = curves.map((curve) => ({ ...rangeOf(curve, decimals), side: curve.naming.side }));
  if (ranges.length < 2 || ranges.some(({ value, partial, plusMinus }) => !value || partial || plusMinus)) return null;
  const [less, more] = ranges.sort((a, b) => a.value - b.value);
  // The model errs differently on a near and a far limb, so none of the four ends' ± drops out.
  const plusMinus = Math.hypot(...curves.flatMap(plusMinusAtEnds));
  if (more.value - less.value <= plusMinus) return `No clear left–right gap (${formatPlusMinus(plusMinus, decimals)})`;
  const [gap, percent] = [formatAngle(more.value - less.value, decimals), Math.round((100 * less.value) / more.value)];
  return `${SIDES[less.side]} range is ${gap} less than ${more.side} (${percent}%)`;
}

/** A value with the words for its sign: "Knee valgus 12.0°". */
export function inWords({ name, index }, value, decimals) {
  if (value === null) return NONE;
  const shown = roundAngle(value, decimals);
  const words = signWordsOf(name, index)[shown === 0 ? "zero" : shown > 0 ? "positive" : "negative"];
  return `${words} ${formatAngle(Math.abs(shown), decimals)}`;
}

/**
 * The moments of a curve that are worth a jump, each with a short `title`, a spoken `name` and `lines` of text: the
 * repetitions, or the curve's two extremes where nothing repeats.
 */
export function momentsOf({ naming, repetitions, unfinished, minimum, maximum }, decimals) {
  const moment = (turn, name, title = name) => ({ ...turn, name, title, lines: [turnText(turn, decimals)] });
  const counted = repetitions.map((turn, index) => {
    const details = [naming.nearer && SIDES[turn.side], turn.durationMs && durationText(turn.durationMs)].filter(
      Boolean,
    );
    const one = moment(turn, `Repetition ${index + 1}`, [`Rep ${index + 1}`, ...details].join(" · "));
    if (!turn.standing) return { ...one, details };
    const own = turn.value === null ? "Not clear at this depth" : inWords(naming, turn.value, decimals);
    const lean = naming.name === SIDE_LEAN.name || turn.lean === null ? [] : [inWords(SIDE_LEAN, turn.lean, decimals)];
    return { ...one, details, lines: [own, ...lean] };
  });
  if (unfinished) return [...counted, moment(unfinished, "Unfinished")];
  return counted.length > 0 || !minimum ? counted : [moment(minimum, "Minimum"), moment(maximum, "Maximum")];
}

const MOST_MARKERS = 12;

/** What the chart takes, on the screen and in the PDF. */
export function chartOf({ fromMs, toMs }, curves) {
  const place = ({ timeMs, value, plusMinus }) => ({ x: Math.max(timeMs, fromMs) / 1000, value, plusMinus });
  const markers = curves[0].repetitions.map((turn, index) => ({ ...place(turn), label: index + 1 }));
  return {
    axis: "seconds",
    domain: [fromMs / 1000, toMs / 1000],
    series: curves.map(({ color, dashed, points }) => ({ color, dashed, points: points.map(place) })),
    markers: markers.filter(
      ({ label, value }) => value !== null && (markers.length <= MOST_MARKERS || label % 5 === 0),
    ),
  };
}

/** The one thing that a reader most needs to know before trusting a curve, or null. */
export function cautionFor({ coverage, naming, points, hasOnlyTurnGaps }) {
  if (coverage === 0) return "This angle was not seen clearly. Choose another.";
  const { plusMinus } = points.find((point) => point.plusMinus) ?? {};
  if (plusMinus) return `Estimated to ${formatPlusMinus(plusMinus, 0)}. Film side-on to measure.`;
  if (coverage === 1) return null;
  if (hasOnlyTurnGaps) return "Gaps: the person turned.";
  return naming.name === "knee_alignment"
    ? "Gaps: the leg was lifted, too bent or unclear."
    : "Gaps: a joint was unclear.";
}
