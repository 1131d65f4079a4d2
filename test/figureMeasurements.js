import { bodyPointsOf, namedMeasurement } from "../src/measure/named/catalog";
import { landmarksByName } from "../src/body/landmarks";

/** A named measurement on stickers at the drawn figure's true points. */
export function placedOnFigure(naming, figure) {
  const byName = landmarksByName(figure.landmarks);
  const measurement = namedMeasurement(naming);
  const points = bodyPointsOf(measurement).map(({ part, side }) => {
    const { x, y } = byName[side ? `${side}_${part.replace("tragus", "ear")}` : part];
    return { x, y, source: "manual", sticker: true };
  });
  return { ...measurement, points };
}

/** The angles of a lying knee that is bent so far with the heel on the couch. */
export const heelSlide = (kneeFlexion) => ({ kneeFlexion, hipFlexion: kneeFlexion / 2 });
