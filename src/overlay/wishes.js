import { mean, ticks } from "d3-array";
import { formOf, segmentsOf } from "../measure/kinds";
import { badgeLabel, numberLabel, pointLabel } from "./labels";
import { covers } from "./placement";
import { locate } from "./steps";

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
  // In steps, so that labels hold still during a drag instead of swimming around their points.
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
    const label = badgeLabel(number, readings[nth].valueText, color, scale);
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
