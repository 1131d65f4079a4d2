import { least } from "d3-array";
import { area, line } from "d3-shape";
import { clamp } from "../utils/clamp";
import { DEGREES } from "../measure/format";
import { distance } from "../measure/geometry";
import { BLACK, WHITE } from "../overlay/palette";
import { LETTER_WIDTH, valueAxis, xAxis } from "./axes";

/** The room around the plot. The x domain spans exactly the width between `left` and `right`. */
export const PLOT_INSETS = { left: 44, right: 12, top: 8, bottom: 22 };

const FONT_SIZE = 12;
const DOT_RADIUS = 4;
const WORDS_HEIGHT = 21;

const path = (d, paint) => ({
  tag: "path",
  d,
  fill: "none",
  strokeLinecap: "round",
  strokeLinejoin: "round",
  ...paint,
});
const label = (text, x, y, textAnchor) => ({
  tag: "text",
  text,
  x,
  y,
  textAnchor,
  fontSize: FONT_SIZE,
  fill: BLACK,
  fillOpacity: 0.72,
});

const SYMBOLS = {
  circle: ({ x, y }, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`,
  diamond: ({ x, y }, r) => `M${x} ${y - 1.2 * r}L${x + 1.2 * r} ${y}L${x} ${y + 1.2 * r}L${x - 1.2 * r} ${y}Z`,
};

const strokeOf = ({ color, dashed }) => ({ stroke: color, strokeWidth: 2, ...(dashed && { strokeDasharray: "2 5" }) });

function dotsMark({ color, dashed, symbol = "circle" }, places, radius = DOT_RADIUS) {
  // Where dots are crowded, white rims would hide the line.
  const rim = radius < DOT_RADIUS ? color : WHITE;
  const paint = dashed ? { fill: WHITE, stroke: color, strokeWidth: 1.5 } : { fill: color, stroke: rim };
  return path(places.map((place) => SYMBOLS[symbol](place, radius)).join(""), paint);
}

/** A series' line and dot in a box of 24 by 12, for a legend. */
export const swatchMarks = (series) => [path("M1 6H23", strokeOf(series)), dotsMark(series, [{ x: 12, y: 6 }])];

const hasValue = ({ value }) => Number.isFinite(value);
const limitsOf = ({ value, plusMinus = 0 }) => [value - plusMinus, value + plusMinus];

function bandMark({ color, dashed, points }, x, y) {
  const [low, high] = [0, 1].map((end) => (point) => y(limitsOf(point)[end]));
  const band = area((point) => x(point.x), low, high).defined((point) => hasValue(point) && point.plusMinus > 0);
  // A lone point's band has no width, so it is stroked as a bar.
  const paint = points.length === 1 ? { stroke: color, strokeWidth: 12, strokeLinejoin: "bevel" } : { fill: color };
  return path(band.digits(1)(points), { ...paint, opacity: dashed ? 0.06 : 0.12 });
}

function axisMarks({ x, y, plot, width, words }) {
  function inside({ at, text }) {
    const half = (LETTER_WIDTH * text.length) / 2;
    return clamp(at, half, width - half);
  }
  return [
    ...y.ticks.flatMap(({ value, at, text }) => [
      path(`M${plot.left - 6} ${at}H${width}`, { stroke: BLACK, strokeOpacity: value === 0 ? 0.4 : 0.08 }),
      label(text, plot.left - 10, at + 4, "end"),
    ]),
    ...x.ticks.flatMap((tick) => [
      path(`M${tick.at} ${plot.bottom}v4`, { stroke: BLACK, strokeOpacity: 0.4 }),
      label(tick.text, inside(tick), plot.bottom + 17, "middle"),
    ]),
    words.above && label(`↑ ${words.above} (+)`, 0, FONT_SIZE + 2, "start"),
    words.below && label(`↓ ${words.below} (−)`, 0, plot.bottom + WORDS_HEIGHT + 16, "start"),
  ];
}

/** Two goals are named at opposite ends, since they are often the same number. */
function goalMarks({ value, color, text }, index, { y, plot }) {
  const [x, anchor] = index === 0 ? [plot.left, "start"] : [plot.right, "end"];
  return [
    path(`M${plot.left} ${y.scale(value)}H${plot.right}`, { stroke: color, strokeWidth: 1.5, strokeDasharray: "7 5" }),
    label(text, x, y.scale(value) + (y.scale(value) < FONT_SIZE + 4 ? FONT_SIZE + 3 : -4), anchor),
  ];
}

/**
 * A chart as plain SVG `marks`, which the screen and the PDF both draw, and the places of its `dots`.
 *
 * - `series`: `{ color, dashed?, symbol?, points: [{ x, value, plusMinus? }] }`, in x order. A null value is a gap.
 * - `axis`: "date", with a dot on every point, or "seconds", with none. `domain` defaults to the points' own.
 * - `markers`: `{ x, value, label, color? }`, drawn as numbered discs.
 * - `goals`: `{ value, color, text }`, drawn as dashed levels.
 * - `signWords`: `{ positive, negative }`, written at the ends of the value axis that its values reach.
 */
export function chartShapes({ series, width, height, axis = "date", domain, signWords, unit = DEGREES, ...extras }) {
  const { markers = [], goals = [] } = extras;
  const points = series.flatMap((one) => one.points);
  const limits = [...points.filter(hasValue), ...markers, ...goals].flatMap(limitsOf);
  const words = {
    above: limits.some((value) => value > 0) && signWords?.positive,
    below: limits.some((value) => value < 0) && signWords?.negative,
  };
  const plot = {
    left: PLOT_INSETS.left,
    right: width - PLOT_INSETS.right,
    top: PLOT_INSETS.top + (words.above ? WORDS_HEIGHT : 0),
    bottom: height - PLOT_INSETS.bottom - (words.below ? WORDS_HEIGHT : 0),
  };
  const xs = points.map((point) => point.x);
  const x = xAxis(axis, xs, [plot.left, plot.right], domain);
  const y = valueAxis(limits, [plot.bottom, plot.top], unit);
  const placeOf = (point) => ({ x: x.scale(point.x), y: y.scale(point.value), point });
  const curve = line(
    (point) => x.scale(point.x),
    (point) => y.scale(point.value),
  )
    .defined(hasValue)
    .digits(1);
  const dots = series.map((one) => (axis === "date" ? one.points.filter(hasValue).map(placeOf) : []));
  const dotRadius = (count) => clamp((plot.right - plot.left) / count / 2.5, 1, DOT_RADIUS);

  const marks = [
    ...axisMarks({ x, y, plot, width, words }),
    ...series.map((one) => bandMark(one, x.scale, y.scale)),
    ...goals.flatMap((goal, index) => goalMarks(goal, index, { y, plot })),
    ...series.map((one) => path(curve(one.points), strokeOf(one))),
    // The first series ends up on top, as it is the one that a tap on coinciding dots finds.
    ...series.map((one, index) => dotsMark(one, dots[index], dotRadius(dots[index].length))).reverse(),
    ...markers
      .map(placeOf)
      .flatMap((place) => [
        path(SYMBOLS.circle(place, 8), { fill: WHITE, stroke: place.point.color ?? series[0].color, strokeWidth: 2 }),
        label(String(place.point.label), place.x, place.y + 4, "middle"),
      ]),
  ];
  return { marks: marks.filter((mark) => mark && (mark.d || mark.text)), dots: dots.flat(), plot };
}

/** The dot nearest to a touch, if one lies within `reach`. */
export function dotNear(dots, touch, reach) {
  const nearest = least(dots, (dot) => distance(dot, touch));
  return nearest && distance(nearest, touch) <= reach ? nearest : null;
}
