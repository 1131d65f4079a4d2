import { saveProblem } from "../angles";
import { readingsOf } from "../readings";
import { detectedPoints, isSure, oppositeOf } from "../../body/landmarks";
import { bodyPointsOf, namingsFor, isDetectable, isFarLimb, namedMeasurement } from "./catalog";
import { isSquare, isUpright, viewOf } from "./orientation";
import { NAMED } from "./table";
import { VIEWS } from "./views";

export const NOT_SQUARE = "The person is not square to the camera, which distorts the angles.";
export const NOT_UPRIGHT = "Tilts are left out, as the person is not upright.";

/** The landmarks, or midpoints of two, that fill a detectable choice. */
export const landmarkNamesOf = (choice) => bodyPointsOf(choice).map(({ part, side }) => `${side}_${part}`);

/** A `{ name, side, view }` filled from landmarks, or null unless the model has all its points and is sure of them. */
export function proposeMeasurement(choice, landmarks, photo) {
  if (!isDetectable(choice.name)) return null;
  const empty = namedMeasurement(choice);
  const points = detectedPoints(landmarkNamesOf(empty), landmarks, photo);
  const measurement = { ...empty, points };
  return points.every(isSure) && !saveProblem(measurement, photo) ? measurement : null;
}

function suitsPose(measurement, photo) {
  const { proposedUpTo = Infinity } = NAMED[measurement.name];
  return readingsOf(measurement, photo).every(({ value }) => Math.abs(value) <= proposedUpTo);
}

const swapSides = (landmarks) => landmarks.map((point) => ({ ...point, landmark: oppositeOf(point.landmark) }));

/**
 * Every measurement that suits the view and has sure points. `view` is the user's correction. The `landmarks` that
 * come back agree with it: a model that took a back for a front has also taken left for right.
 */
export function analyzePosture(found, photo, { view: chosenView } = {}) {
  const detectedView = viewOf(found, photo);
  const view = chosenView ?? detectedView;
  const landmarks = view === VIEWS[detectedView].opposite ? swapSides(found) : found;
  const upright = isUpright(landmarks, photo);
  const measurements = namingsFor(view)
    .filter((choice) => !isFarLimb(choice) && (upright || !NAMED[choice.name].reference))
    .map((choice) => proposeMeasurement(choice, landmarks, photo))
    .filter((measurement) => measurement && suitsPose(measurement, photo));
  const square = found.length === 0 || isSquare(landmarks, photo, view);
  const warnings = [!square && NOT_SQUARE, !upright && NOT_UPRIGHT].filter(Boolean);
  return { view, detectedView, landmarks, measurements, warnings };
}
