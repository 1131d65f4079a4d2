import { distance, toRadians } from "../geometry";
import { angleSpans, KINDS } from "../kinds";

const heading = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);
const turnFrom = (start, end) => Math.atan2(Math.sin(end - start), Math.cos(end - start));

const SIDES = {
  vertex([a, b, c], { measurement, reading }) {
    // A joint that reads 0° when straight is measured from where the limb would continue.
    const fromStraight =
      Boolean(measurement.name) && Math.abs(Math.abs(reading.value) + reading.geometric - 180) < 1e-6;
    return { at: 1, start: fromStraight ? heading(a, b) : heading(b, a), end: heading(b, c), guide: fromStraight };
  },
  tilt([a, b], { measurement, photo }) {
    const level = measurement.name ? toRadians(photo.levelDeg ?? 0) : 0;
    const axis = (measurement.reference === "vertical" ? Math.PI / 2 : 0) - level;
    const end = heading(a, b);
    return { at: 0, start: Math.cos(end - axis) >= 0 ? axis : axis + Math.PI, end, guide: true };
  },
  between: ([a, b, c, d]) => ({ at: 2, start: heading(a, b), end: heading(c, d), guide: true }),
};

/**
 * The opening that each reading measures, given the measurement's points in output units: the point at its tip, the
 * heading of its first side, its turn, the room for an arc, and whether the first side is a guide and not a line.
 */
export function wedgesOf(measurement, photo, placed, readings) {
  return angleSpans(measurement).map((span, index) => {
    const corners = span.map((pointIndex) => placed[pointIndex]);
    const context = { measurement, photo, reading: readings[index] };
    const { at, start, end, guide } = SIDES[KINDS[measurement.kind].form](corners, context);
    const arms = guide ? [corners[at + 1]] : [corners[at - 1], corners[at + 1]];
    const room = Math.min(...arms.map((arm) => distance(corners[at], arm)));
    return { pointIndex: span[at], heading: start, turn: turnFrom(start, end), room, guide };
  });
}
