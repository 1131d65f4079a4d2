import { saveProblem } from "../angles";
import { readingsOf } from "../readings";
import { detectedPoints, isSure, oppositeOf, partOf } from "../../body/landmarks";
import { jointsOf } from "../../body/parts";
import { namingsOf } from "../../bodyTests/catalog";
import { raisesOtherLeg } from "../../bodyTests/guess";
import { STANDING_POSTURE, TESTS } from "../../bodyTests/table";
import { viewpointOf } from "../../viewpoint/viewpointOf";
import { bodyPointsOf, namingsFor, isDetectable, isFarLimb, namedMeasurement } from "./catalog";
import { isSquare, isUpright, viewOf } from "./orientation";
import { NAMED } from "./table";
import { VIEWS } from "./views";

export const NOT_SQUARE = "The person is not square to the camera, which distorts the angles.";
export const NOT_UPRIGHT = "Tilts are left out, as the person is not upright.";

const HIDDEN_BACK = {
  hair: "Hair, a hood or a collar hides the back’s curve. Put the hair up, or take the hood off.",
  arm: "An arm hides the back’s curve. Hold the arms a little forward.",
  chair: "A chair may hide the back’s curve. Stand up, or place its points by hand.",
  turn: "The back’s curve shows only side-on. Turn until the shoulders are in line.",
  other: "The back’s curve is not clear. Take off any bag, and stand before a plain wall.",
};

/** What to change, where `hiddenBy` makes the outline that should be the back's. */
export const hiddenBackText = (hiddenBy) => HIDDEN_BACK[hiddenBy] ?? null;

/** What hides one of a naming's points, if anything. Such a point is not asked for, as nobody can see it. */
export const hiderOf = (naming, landmarks) =>
  landmarks.find(({ landmark, hiddenBy }) => hiddenBy && landmarkNamesOf(naming).includes(landmark))?.hiddenBy;

/** The landmarks, or midpoints of two, that fill a detectable naming. */
export const landmarkNamesOf = (naming) =>
  bodyPointsOf(naming).map(({ part, side }) => (side ? `${side}_${part}` : part));

/** Whether a standing visit proposes the measurement. */
export const isStanding = (name) => TESTS[STANDING_POSTURE].measures.includes(name);

/** A naming with the model's points, sure or not. Null where it lacks one. */
function filled(naming, landmarks, photo) {
  if (!isDetectable(naming.name, naming.view) || hiderOf(naming, landmarks)) return null;
  const empty = namedMeasurement(naming);
  const measurement = { ...empty, points: detectedPoints(landmarkNamesOf(empty), landmarks, photo) };
  return measurement.points.every(Boolean) && !saveProblem(measurement, photo) ? measurement : null;
}

const unsureIn = ({ points }) => points.flatMap((point, index) => (isSure(point) ? [] : [index]));

/** A `{ name, side, view }` filled from landmarks, or null unless the model has all its points and is sure of them. */
export function proposeMeasurement(naming, landmarks, photo) {
  const measurement = filled(naming, landmarks, photo);
  return measurement?.points.every(isSure) ? measurement : null;
}

function suitsPose(measurement, photo) {
  const { proposedUpTo = Infinity } = NAMED[measurement.name];
  return readingsOf(measurement, photo).every(({ value }) => Math.abs(value) <= proposedUpTo);
}

const swapSides = (landmarks, isSwapped = () => true) =>
  landmarks.map((point) => (isSwapped(point) ? { ...point, landmark: oppositeOf(point.landmark) } : point));

const isBelowHip = ({ landmark }) => jointsOf("leg").indexOf(partOf(landmark)) > 0;

/**
 * The `measurements` that suit the view and have sure points, all with the body's `viewpoint`, and the `incomplete`
 * ones, whose point at `askIndex` is only a guess. `view` is the user's correction, a `trial` with a test asks for that
 * test's list, and `standing` for a standing visit's. The `landmarks` that come back agree with both: a model that took
 * a back for a front has also taken left for right, and it can take a raised near leg for the far one.
 */
export function analyzePosture(found, photo, { view: chosenView, standing = false, trial } = {}) {
  const detectedView = viewOf(found, photo);
  const view = chosenView ?? detectedView;
  const facing = view === VIEWS[detectedView].opposite ? swapSides(found) : found;
  const landmarks = raisesOtherLeg(trial, facing, photo, view) ? swapSides(facing, isBelowHip) : facing;
  // Only a posture has to be upright.
  const upright = isUpright(landmarks, photo) || Boolean(trial?.test && !TESTS[trial.test].posture);
  const viewpoint = viewpointOf(landmarks, photo, view);
  const general = namingsFor(view)
    .filter(({ name }) => (standing ? isStanding(name) : !NAMED[name].standingOnly))
    .filter((naming) => !isFarLimb(naming));
  const namings = (trial?.test ? namingsOf(trial, view) : general).filter(
    ({ name }) => upright || !NAMED[name].reference,
  );
  const hiddenBy = namings.map((naming) => hiderOf(naming, landmarks)).find(Boolean) ?? null;
  const candidates = namings
    .flatMap((naming) => filled(naming, landmarks, photo) ?? [])
    .map((measurement) => ({ ...measurement, viewpoint }))
    .filter((measurement) => suitsPose(measurement, photo));
  const withUnsure = (count) => candidates.filter((measurement) => unsureIn(measurement).length === count);
  const incomplete = withUnsure(1).map((measurement) => ({ measurement, askIndex: unsureIn(measurement)[0] }));
  const square = found.length === 0 || isSquare(landmarks, photo, view);
  const warnings = [!square && NOT_SQUARE, !upright && NOT_UPRIGHT, hiddenBackText(hiddenBy)].filter(Boolean);
  return { view, detectedView, landmarks, viewpoint, measurements: withUnsure(0), incomplete, hiddenBy, warnings };
}
