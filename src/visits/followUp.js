import uniqBy from "lodash/uniqBy";
import { saveProblem } from "../measure/angles";
import { detectedPoints, isSure } from "../measure/named/body";
import { identityOf } from "../measure/named/catalog";
import { proposeMeasurement } from "../measure/named/proposals";

const isDetected = ({ source }) => source === "pose";

const namedAmong = (measurements) =>
  uniqBy(
    measurements.filter(({ name }) => name),
    identityOf,
  );

function repeatPlain({ kind, reference, points }, landmarks, photo) {
  const names = points.map(({ landmark }) => landmark);
  const measurement = { kind, reference, points: detectedPoints(names, landmarks, photo) };
  return measurement.points.every(isSure) && !saveProblem(measurement, photo) ? measurement : null;
}

/**
 * The earlier measurements that detection can repeat on a new photo. One that was placed wholly by hand is left to the
 * hand again: the model's joints lie elsewhere than palpated points, and the gap would pass for a change.
 */
export function repeatMeasurements(earlier, landmarks, photo) {
  const named = namedAmong(earlier.filter(({ points }) => points.some(isDetected)));
  return [
    ...named.map((choice) => proposeMeasurement(choice, landmarks, photo)),
    ...earlier.filter(({ name }) => !name).map((plain) => repeatPlain(plain, landmarks, photo)),
  ].filter(Boolean);
}

/** The earlier named measurements that the new photo still lacks, as `{ name, side, view }`. */
export function stillToPlace(earlier, current) {
  const present = new Set(current.map(identityOf));
  return namedAmong(earlier)
    .filter((measurement) => !present.has(identityOf(measurement)))
    .map(({ name, side, view }) => ({ name, side, view }));
}
