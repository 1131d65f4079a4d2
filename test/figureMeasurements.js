import { bodyPointsOf, namedMeasurement } from "../src/measure/named/catalog";
import { landmarksByName } from "../src/body/landmarks";

/** A named measurement as a perfect hand would place it on the drawn figure. */
export function placedOnFigure(choice, figure) {
  const byName = landmarksByName(figure.landmarks);
  const measurement = namedMeasurement(choice);
  const points = bodyPointsOf(measurement).map(({ part, side }) => {
    const { x, y } = byName[side ? `${side}_${part.replace("tragus", "ear")}` : part];
    return { x, y, source: "manual" };
  });
  return { ...measurement, points };
}
