import { toRadians } from "../measure/geometry";
import { angleSpans, KINDS } from "../measure/kinds";

const FORMS = {
  vertex([a, b, c], { measurement, reading }) {
    // A joint that reads 0° when straight is measured from where the limb would continue.
    const guided = Boolean(measurement.name) && Math.abs(Math.abs(reading.value) + reading.geometric - 180) < 1e-6;
    return { tip: b, toward: c, along: guided ? [a, b] : [b, a], guided };
  },
  tilt([a, b], { measurement, photo }) {
    const level = measurement.name ? toRadians(photo.levelDeg ?? 0) : 0;
    return { tip: a, toward: b, axis: (measurement.reference === "vertical" ? Math.PI / 2 : 0) - level, guided: true };
  },
  between: ([a, b, c, d]) => ({ tip: c, toward: d, along: [a, b], guided: true }),
};

/**
 * The opening that each reading measures. One side runs from its `tip` `toward` a point. The other runs `along` two
 * points or on an `axis`; where no line of the measurement shows that side, the wedge is `guided` by a dashed one.
 */
export const wedgesOf = (measurement, photo, points, readings) =>
  angleSpans(measurement).map((span, index) =>
    FORMS[KINDS[measurement.kind].form](
      span.map((pointIndex) => points[pointIndex]),
      { measurement, photo, reading: readings[index] },
    ),
  );
