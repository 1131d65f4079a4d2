import { mean, ticks } from "d3-array";
import { formOf, segmentsOf } from "../measure/kinds";
import { shownReadings } from "../measure/readings";
import { BLACK, WHITE } from "./palette";
import { covers } from "./placement";
import { locate } from "./steps";

// A label is { width, height, plates, texts }, laid out from its own top left corner. Texts are centred on `x`.

// Widths of Inter Bold in ems, so that labels can be laid out where no text can be measured.
const WIDTHS = { ".": 0.3, "°": 0.46, " ": 0.26, "\u00A0": 0.26, i: 0.28, m: 0.92 };
const textWidth = (text, fontSize) => [...text].reduce((sum, char) => sum + (WIDTHS[char] ?? 0.66), 0) * fontSize;
const HALF_CAP_HEIGHT = 0.364;

const text = (content, x, height, fontSize, fill) => ({
  text: content,
  x,
  y: height / 2 + HALF_CAP_HEIGHT * fontSize,
  fontSize,
  fill,
});

function disc(size, stroke, strokeWidth) {
  const [edge, side] = [strokeWidth / 2, size - strokeWidth];
  return { x: edge, y: edge, width: side, height: side, rx: side / 2, fill: BLACK, stroke, strokeWidth };
}

/** A measurement's number alone, for a quiet measurement. */
function numberLabel(number, color, scale, size = 21 * scale) {
  const texts = [text(String(number), size / 2, size, 12 * scale, WHITE)];
  return { role: "number", width: size, height: size, plates: [disc(size, color, 1.5 * scale)], texts };
}

/** The number disc over a chip with the value. Black text passes AA on every colour of the palette. */
function badgeLabel(number, value, color, scale) {
  const { height, plates, texts } = numberLabel(number, color, scale, 24 * scale);
  const valueWidth = textWidth(value, 13 * scale);
  const valueStart = height + 4 * scale;
  const width = valueStart + valueWidth + 6 * scale;
  const chip = { x: height / 2, y: scale, width: width - height / 2, height: 22 * scale, rx: 6 * scale, fill: color };
  return {
    role: "badge",
    width,
    height,
    plates: [chip, ...plates],
    texts: [...texts, text(value, valueStart + valueWidth / 2, height, 13 * scale, BLACK)],
  };
}

/** A point's place in the order: light and square, so that it is not taken for a measurement's number. */
function pointLabel(index, scale) {
  const [width, height] = [13 * scale, 15 * scale];
  const plates = [{ x: 0, y: 0, width, height, rx: 4 * scale, fill: WHITE, fillOpacity: 0.85 }];
  return {
    role: "point",
    width,
    height,
    plates,
    texts: [text(String(index + 1), width / 2, height, 12 * scale, BLACK)],
  };
}

/** A measurement's labels where they stand, with the values that it has now. */
export function withFiguresOf({ measurement, number, color }, labels, photo, { decimals, scale }) {
  const readings = shownReadings(measurement, photo, decimals);
  return labels.map((label) =>
    readings[label.nth] ? { ...label, ...badgeLabel(number, readings[label.nth].valueText, color, scale) } : label,
  );
}

const REACH = { point: 9, badge: 12, badgePastPoint: 27, badgeBesideLine: 20, number: 18 };
const SHARES = ticks(0, 1, 50);
const HEADING_STEP = Math.PI / 6;
const [RIGHT, UP, LEFT] = [0, -Math.PI / 2, Math.PI];

// Opposite the lines that meet at a point, where a label hides least.
function clearHeading(index, placed, segments) {
  const sum = { x: 0, y: 0 };
  for (const segment of segments.filter((ends) => ends.includes(index))) {
    const other = placed[segment[0] + segment[1] - index];
    const heading = Math.atan2(placed[index].y - other.y, placed[index].x - other.x);
    sum.x += Math.cos(heading);
    sum.y += Math.sin(heading);
  }
  // In steps, so that a nudge does not make labels swim around their points.
  return Math.round(Math.atan2(sum.y, sum.x) / HEADING_STEP) * HEADING_STEP;
}

/**
 * A measurement's labels, and where each would best stand: `reach` away `from` its anchor, on a `heading`, and
 * nearer to its `line`, if it has one, than to any of its `rivals`.
 * `middleX` is the middle of everything measured, which is usually the body; quiet numbers stand away from it.
 */
export function labelWishes(
  annotation,
  { points, placed, readings, marks },
  { box, bounds, scale, pointNumbers, middleX },
) {
  const { measurement, number, color, quiet } = annotation;
  const wish = (label, index, reach, heading, anchor = points[index]) => ({
    label: { ...label, key: `${number}/${label.role}${index}`, anchor },
    from: locate(anchor, box),
    heading: heading ?? clearHeading(index, placed, segmentsOf(measurement)),
    reach: reach * scale,
  });

  if (quiet) {
    const index = Math.floor(points.length / 2);
    return [wish(numberLabel(number, color, scale), index, REACH.number, points[index].x < middleX ? LEFT : RIGHT)];
  }

  const badges = marks.map(({ tip: { index } }, nth) => {
    const label = { ...badgeLabel(number, readings[nth].valueText, color, scale), nth };
    if (!formOf(measurement).onLine) return wish(label, index, pointNumbers ? REACH.badgePastPoint : REACH.badge);
    // The value belongs to a line and not to a point, so its badge stands beside the middle of what shows of that line.
    const along = (share) => ({ ...points[index], toward: points[index + 1], share });
    const shows = (share) => covers(bounds, locate(along(share), box));
    const share = shows(0) && shows(1) ? 0.5 : (mean(SHARES.filter(shows)) ?? 0.5);
    const [a, b] = [placed[index], placed[index + 1]];
    const steep = Math.abs(b.y - a.y) > Math.abs(b.x - a.x);
    const rivals = segmentsOf(measurement).flatMap(([from, to]) =>
      from === index ? [] : [[placed[from], placed[to]]],
    );
    return { ...wish(label, index, REACH.badgeBesideLine, steep ? LEFT : UP, along(share)), line: [a, b], rivals };
  });
  const numbers = pointNumbers ? points.map((_, index) => wish(pointLabel(index, scale), index, REACH.point)) : [];
  return [...badges, ...numbers];
}
