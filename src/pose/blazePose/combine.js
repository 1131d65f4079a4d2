import { median, sum } from "d3-array";
import { distance } from "../../measure/geometry";
import { landmarksByName, torsoLength } from "../../body/landmarks";
import { clamp } from "../../utils/clamp";
import { LANDMARKS, OPPOSITE } from "./landmarks";

const FIRST_OF_LEGS = LANDMARKS.indexOf("left_hip");
// A point is as likely sure as not when the looks scatter it by this many torsos, given a full heatmap peak.
// Hips and legs under clothes have broad peaks even when they are right, and their long lines forgive more.
const DOUBTFUL_SPREAD = { upper: 0.115, legs: 0.2 };
// A look that cannot tell two legs apart puts their points halfway between them, where its heatmap is colder than this.
const COLD_LEG = 0.2;

const trustIn = ({ heat }, index) => (index < FIRST_OF_LEGS ? 1 : clamp(heat / COLD_LEG, 0.05, 1) ** 2);

/** A look that has left and right the wrong way round, above or below the waist, is brought into line with the rest. */
function withSidesAgreed(looks) {
  const usual = LANDMARKS.map((_, index) => ({
    x: median(looks, ({ points }) => points[index].x),
    y: median(looks, ({ points }) => points[index].y),
  }));
  return looks.map((look) => {
    const swapped = OPPOSITE.map((index) => look.points[index]);
    function agreed(start, end) {
      const offBy = (points) => sum(points.slice(start, end), (point, index) => distance(point, usual[start + index]));
      return (offBy(swapped) < offBy(look.points) ? swapped : look.points).slice(start, end);
    }
    return { ...look, points: [...agreed(0, FIRST_OF_LEGS), ...agreed(FIRST_OF_LEGS)] };
  });
}

/** One sighting from several of the same body, each with a `weight`. Its points gain a `confidence`. */
export function combine(sightings) {
  const looks = withSidesAgreed(sightings);
  const total = sum(looks, ({ weight }) => weight);
  const blend = (valueOf) => sum(looks, (look) => look.weight * valueOf(look)) / total;
  function blendAt(index, valueOf) {
    const trusted = (of) => blend(({ points }) => trustIn(points[index], index) * of(points[index]));
    return trusted(valueOf) / trusted(() => 1);
  }
  const points = LANDMARKS.map((landmark, index) => {
    const of = (key) => blend((look) => look.points[index][key]);
    const [x, y] = ["x", "y"].map((key) => blendAt(index, (point) => point[key]));
    return { landmark, x, y, heat: of("heat"), depth: of("depth"), visibility: of("visibility") };
  });

  // The model calls most wrong points visible. Disagreement between looks and a weak peak give them away.
  const torso = torsoLength(landmarksByName(points));
  function withConfidence(point, index) {
    const spread = Math.sqrt(blendAt(index, (seen) => distance(seen, point) ** 2)) / torso;
    const doubt =
      spread / (DOUBTFUL_SPREAD[index < FIRST_OF_LEGS ? "upper" : "legs"] * Math.max(point.heat, 0.01) ** 2);
    return { ...point, spread, confidence: Math.min(point.visibility, 1 / (1 + doubt * doubt)) };
  }

  return { ...looks[0], presence: blend(({ presence }) => presence), points: points.map(withConfidence) };
}
