import { oppositeOf } from "../../body/landmarks";
import { bodyPointsOf } from "./catalog";
import { NAMED } from "./table";
import { VIEWS } from "./views";

/** The same points, with those that were detected named for the other side of the body. */
export const withSidesSwapped = (points) =>
  points.map((point) => (point.landmark ? { ...point, landmark: oppositeOf(point.landmark) } : point));

/**
 * What a named measurement's points measure if the photo shows `view`, or null if it cannot be measured from there.
 * Taking a view for its opposite also takes left for right. No point moves, and the `viewpoint` is left as it is.
 */
export default function inView(measurement, view) {
  if (measurement.view === view) return measurement;
  if (VIEWS[view].opposite !== measurement.view || !NAMED[measurement.name].views.includes(view)) return null;
  const { side, askIndex } = measurement;
  const turned = { ...measurement, view, side: side && oppositeOf(side), points: withSidesSwapped(measurement.points) };
  // A line across the body runs from the right to the left.
  const [first, second] = bodyPointsOf(measurement);
  if (first.part !== second.part) return turned;
  return { ...turned, points: turned.points.reverse(), ...(askIndex !== undefined && { askIndex: 1 - askIndex }) };
}
