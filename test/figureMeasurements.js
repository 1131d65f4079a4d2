import { bodyPointsOf, namedMeasurement } from "../src/measure/named/catalog";
import { landmarksByName } from "../src/body/landmarks";

// For the parts that the figure does not mark.
const NEAREST = {
  ...{ tragus: "ear", ribs: "shoulder", waist: "psis", flank: "hip" },
  ...{ neck_base: "c7", upper_back: "thoracic_apex", lower_back: "t12", sacrum: "mid_psis" },
};

/** A named measurement on stickers at the drawn figure's true points. */
export function placedOnFigure(naming, figure) {
  const byName = landmarksByName(figure.landmarks);
  const measurement = namedMeasurement(naming);
  const points = bodyPointsOf(measurement).map(({ part, side }) => {
    const { x, y } = byName[[side, NEAREST[part] ?? part].filter(Boolean).join("_")];
    return { x, y, source: "manual", sticker: true };
  });
  return { ...measurement, points };
}

/** The angles of a lying knee that is bent so far with the heel on the couch. */
export const heelSlide = (kneeFlexion) => ({ kneeFlexion, hipFlexion: kneeFlexion / 2 });
