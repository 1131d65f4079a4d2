import { segmentsOf } from "../kinds";
import { readingsOf } from "../readings";
import { badgeLabel, numberLabel, pointLabel } from "./labels";
import { covers, createPlacer } from "./placement";
import { handlesOf, pathData, toOutput } from "./steps";
import { strokesOf } from "./strokes";
import { wedgesOf } from "./wedges";

// Labels are placed in this order, so the first get the best places.
const LABEL_ROLES = ["badge", "point", "number"];

// Opposite the lines that meet at a point, where a label hides least.
function clearHeading(index, placed, segments) {
  const sum = { x: 0, y: 0 };
  for (const segment of segments.filter((ends) => ends.includes(index))) {
    const other = placed[segment[0] + segment[1] - index];
    const heading = Math.atan2(placed[index].y - other.y, placed[index].x - other.x);
    sum.x += Math.cos(heading);
    sum.y += Math.sin(heading);
  }
  return Math.atan2(sum.y, sum.x);
}

function sketch(entry, photo, { box, scale, decimals, pointNumbers }) {
  const { measurement, number, color, quiet } = entry;
  const points = handlesOf(measurement);
  const placed = points.map((point) => toOutput(point, box));
  const segments = segmentsOf(measurement);
  const readings = quiet ? [] : readingsOf(measurement, photo, decimals);
  const wedges = quiet ? [] : wedgesOf(measurement, photo, placed, readings);

  const wish = (label, index, reach) => ({
    label: { ...label, key: `${number}/${label.role}${index}`, anchor: points[index] },
    from: placed[index],
    heading: clearHeading(index, placed, segments),
    reach: reach * scale,
  });
  const wishes = wedges.map(({ pointIndex }, index) =>
    wish(badgeLabel(number, readings[index].valueText, color, scale), pointIndex, pointNumbers ? 27 : 12),
  );
  if (quiet) wishes.push(wish(numberLabel(number, color, scale), Math.floor(points.length / 2), 8));
  else if (pointNumbers) wishes.push(...points.map((_, index) => wish(pointLabel(index, scale), index, 9)));

  return {
    id: measurement.id,
    quiet,
    points: placed,
    lines: segments.map((ends) => ends.map((index) => placed[index])),
    wishes,
    labels: [],
    strokes: strokesOf(entry, points, wedges, scale).map((stroke) => ({ ...stroke, d: pathData(stroke.steps, box) })),
  };
}

/**
 * Turns `overlayEntries` into plain shapes: one { id, strokes, labels } for each measurement with points, quiet ones
 * first. Draw every stroke (`d`, `paint`), then every label (`plates` and `texts`, moved to its `x` and `y`).
 *
 * - `box`: the rectangle that the whole photo fills in the output
 * - `scale`: output units per point of line width and type size
 * - `bounds`: the part of `box` that labels must stay in; `taken`: rectangles that they must avoid
 */
export function overlayShapes(entries, photo, options) {
  const { scale = 1, decimals = 1, pointNumbers = true, taken } = options;
  const box = { x: 0, y: 0, ...options.box };
  const bounds = options.bounds ?? box;
  const sketches = [...entries.filter(({ quiet }) => quiet), ...entries.filter(({ quiet }) => !quiet)]
    .filter(({ measurement }) => measurement.points.length > 0)
    .map((entry) => sketch(entry, photo, { box, scale, decimals, pointNumbers }));

  const points = sketches.flatMap((one) => one.points);
  const place = createPlacer({ bounds, points, lines: sketches.flatMap(({ lines }) => lines), scale, taken });
  for (const role of LABEL_ROLES) {
    for (const { wishes, labels } of sketches) {
      for (const wish of wishes) {
        const rect = wish.label.role === role && covers(bounds, wish.from, scale) && place(wish.label, wish);
        if (rect) labels.push({ ...wish.label, ...rect, dx: rect.x - wish.from.x, dy: rect.y - wish.from.y });
      }
    }
  }
  return sketches.map(({ wishes, ...shape }) => shape);
}
