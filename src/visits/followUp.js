import uniqBy from "lodash/uniqBy";
import { saveProblem } from "../measure/angles";
import { canMatch, matchItems } from "../compare/pairs";
import { detectedPoints, isSure, withMeasuredJoints } from "../body/landmarks";
import { identityOf, namedMeasurement, promptsOf } from "../measure/named/catalog";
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

// Below, `earlier` and `current` are a view at two visits, each as `{ photo, measurements }`.

export const pairsBetween = (earlier, current) => matchItems(...[earlier, current].map(withMeasuredJoints)).pairs;

/** The earlier measurements that the new photo still lacks, without points. A plain one has its `earlier` ones to show. */
export function stillToPlace(earlier, current) {
  const paired = pairsBetween(earlier, current).flatMap(({ left, right }) => [left, right]);
  const isSingle = (measurement) => !paired.includes(measurement);
  const lackedBy = (others) => (measurement) => !others.some((other) => canMatch(other, measurement));
  const named = namedAmong(earlier.measurements).filter(lackedBy(current.measurements));
  const plain = earlier.measurements
    .filter((measurement) => !measurement.name && isSingle(measurement))
    .filter(lackedBy(current.measurements.filter(isSingle)));
  return [
    ...named.map(namedMeasurement),
    ...plain.map(({ kind, reference, points }) => ({
      kind,
      reference,
      points: [],
      earlier: { photo: earlier.photo, points },
    })),
  ];
}

/** The labels of the points that were corrected by hand last time, and now lie where detection put them. */
export function stillToCheck(earlier, current) {
  const labels = pairsBetween(earlier, current)
    .filter(({ left }) => left.name)
    .flatMap(({ left, right }) =>
      promptsOf(right).filter((_, index) => !isDetected(left.points[index]) && isDetected(right.points[index])),
    )
    .map(({ label }) => label);
  return [...new Set(labels)];
}
