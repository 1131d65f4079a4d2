import { extent, sum } from "d3-array";
import { plusMinusOf } from "../measure/precision";

/** For each value of a measurement, its share of the ± of a change. Two shares add in quadrature. */
export const noiseOf = (measurement, photo) => plusMinusOf(measurement, photo);

/** One value from the `{ value, noise }` of opposite views, and whether they `disagree` by more than they should. */
export function combineViews(readings) {
  const weight = sum(readings, ({ noise }) => noise ** -2);
  const value = sum(readings, (reading) => reading.value * reading.noise ** -2) / weight;
  const [low, high] = extent(readings, (reading) => reading.value);
  const surprise = (high - low) / Math.hypot(...readings.map(({ noise }) => noise));
  return { value, noise: Math.max(1, surprise) / Math.sqrt(weight), disagree: surprise > 1.5 };
}
