import { distance, distanceToSegment } from "../measure/geometry";
import { covers } from "./placement";
import { toOutput } from "./steps";

const LINE_REACH = 14;
const LABEL_REACH = 10;

/** Which of `places` (fractions of the photo) is drawn nearest to `at`, within `reach`; null for none. */
export function nearestWithin(places, box, at, reach) {
  "worklet";
  let nearest = null;
  let limit = reach;
  for (const place of places) {
    const { x, y } = toOutput(place, box);
    const gap = Math.hypot(x - at.x, y - at.y);
    if (gap <= limit) {
      nearest = place;
      limit = gap;
    }
  }
  return nearest;
}

/** The id of the measurement in `shapes` whose label or line lies under `at`, or null. */
export function measurementAt(shapes, at) {
  let best = { id: null, gap: LINE_REACH };
  for (const { id, labels, lines, points } of shapes) {
    const gap = Math.min(
      ...labels.filter((label) => covers(label, at, LABEL_REACH)).map((label) => (covers(label, at) ? 0 : LABEL_REACH)),
      ...lines.map((line) => distanceToSegment(at, line)),
      ...points.map((point) => distance(at, point)),
    );
    if (gap <= best.gap) best = { id, gap };
  }
  return best.id;
}
