import { formatAngle, shownDifference } from "../measure/format";
import { namedMeasurement } from "../measure/named/catalog";
import { NOT_SQUARE } from "../measure/named/proposals";
import { annotationsOf } from "../overlay/annotations";
import { isWellSeen, otherSideOf } from "./namings";
import curveOf from "./curve";

/** The curves to show for a naming, each with its colour: its own, then the other side's if that was seen well too. */
export function curvesOf(track, naming, source) {
  const other = naming.side && curveOf(track, otherSideOf(naming), source);
  const curves = [curveOf(track, naming, source), ...(other && isWellSeen(other) ? [other] : [])];
  const entries = annotationsOf(curves.map((curve) => namedMeasurement(curve.naming)));
  return curves.map((curve, index) => ({ ...curve, color: entries[index].color, dashed: index > 0 }));
}

export const FIGURE_NAMES = ["Minimum", "Maximum", "Range", "Repetitions"];

/** A curve's figures as text, in the order of FIGURE_NAMES. The range is that of the values as shown. */
export function figuresOf({ minimum, maximum, repetitions }, decimals) {
  if (!minimum) return FIGURE_NAMES.map(() => "–");
  const angles = [minimum.value, maximum.value, shownDifference(minimum.value, maximum.value, decimals)];
  return [...angles.map((value) => formatAngle(value, decimals)), String(repetitions.length)];
}

/** An extreme as text. Next to a gap it is only a bound: "≥ 96.0°". */
export const turnText = ({ value, sign, partial }, decimals) =>
  `${partial ? (sign > 0 ? "≥ " : "≤ ") : ""}${formatAngle(value, decimals)}`;

const MOST_MARKERS = 12;

/** What the chart takes, on the screen and in the PDF. */
export function chartOf({ fromMs, toMs }, curves) {
  const place = ({ timeMs, value }) => ({ x: Math.max(timeMs, fromMs) / 1000, value });
  const markers = curves[0].repetitions.map((turn, index) => ({ ...place(turn), label: index + 1 }));
  return {
    axis: "seconds",
    domain: [fromMs / 1000, toMs / 1000],
    series: curves.map(({ color, dashed, points }) => ({ color, dashed, points: points.map(place) })),
    markers: markers.filter(({ label }) => markers.length <= MOST_MARKERS || label % 5 === 0),
  };
}

/** The one thing that a reader most needs to know before trusting a curve, or null. */
export function cautionFor(track, { coverage, naming }) {
  if (coverage === 0) return "This angle was not seen clearly. Choose another.";
  if (!track.square || naming.view !== track.view) return NOT_SQUARE;
  return coverage < 1 ? "Gaps are where the joints were not seen clearly." : null;
}
