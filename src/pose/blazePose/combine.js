import { median, sum } from "d3-array";
import { distance } from "../../measure/geometry";
import { landmarksByName, torsoLength } from "../../body/landmarks";
import { LANDMARKS, OPPOSITE } from "./landmarks";

const FIRST_OF_LEGS = LANDMARKS.indexOf("left_hip");
// A point is as likely sure as not when the views scatter it by this many torsos, given a full heatmap peak.
const DOUBTFUL_SPREAD = 0.115;

/** A view that has left and right the wrong way round, above or below the waist, is brought into line with the rest. */
function withSidesAgreed(views) {
  const usual = LANDMARKS.map((_, index) => ({
    x: median(views, ({ points }) => points[index].x),
    y: median(views, ({ points }) => points[index].y),
  }));
  return views.map((view) => {
    const swapped = OPPOSITE.map((index) => view.points[index]);
    function agreed(start, end) {
      const offBy = (points) => sum(points.slice(start, end), (point, index) => distance(point, usual[start + index]));
      return (offBy(swapped) < offBy(view.points) ? swapped : view.points).slice(start, end);
    }
    return { ...view, points: [...agreed(0, FIRST_OF_LEGS), ...agreed(FIRST_OF_LEGS)] };
  });
}

/** One sighting from several of the same body, each with a `weight`. Its points gain a `confidence`. */
export function combine(sightings) {
  const views = withSidesAgreed(sightings);
  const total = sum(views, ({ weight }) => weight);
  const blend = (valueOf) => sum(views, (view) => view.weight * valueOf(view)) / total;
  const points = LANDMARKS.map((landmark, index) => {
    const of = (key) => blend((view) => view.points[index][key]);
    return { landmark, x: of("x"), y: of("y"), heat: of("heat"), visibility: of("visibility") };
  });

  // The model calls most wrong points visible. Disagreement between views and a weak peak give them away.
  const torso = torsoLength(landmarksByName(points));
  function withConfidence(point, index) {
    const spread = Math.sqrt(blend((view) => distance(view.points[index], point) ** 2)) / torso;
    const doubt = spread / (DOUBTFUL_SPREAD * Math.max(point.heat, 0.01) ** 2);
    return { ...point, spread, confidence: Math.min(point.visibility, 1 / (1 + doubt * doubt)) };
  }

  return { ...views[0], presence: blend(({ presence }) => presence), points: points.map(withConfidence) };
}
