import { isSure, offerOrder } from "../../body/landmarks";
import { trialKey } from "../../bodyTests/catalog";
import { trialOn } from "../../bodyTests/guess";
import { saveProblem } from "../../measure/angles";
import { levelLineProblem } from "../../measure/level";
import { nearestWithin } from "../../overlay/hit";
import { toOutput } from "../../overlay/steps";
import { doubtsOf, isAboutTest, isAboutView } from "../../visits/doubts";
import { allOf, hasRoom, isAsked, isComplete, isWork, nextIndexOf, selectedOf } from "./draft";
import { guessedTrial, isNewlyNamed, readPose, withSubject } from "./subject";
import { trialFor } from "./trial";

export const selected = ({ draft }) => selectedOf(draft);

export const isSaved = ({ saved }, measurement) => saved[measurement.id] === measurement;

/** Whether the mode is one in which the measurements show and can be edited. */
export const isMeasuring = ({ mode }) => !mode.from;

/** A stored measurement takes no further points, so that the next one cannot grow out of it. */
export const takesPoint = (state) => hasRoom(selected(state)) && !state.saved[state.draft.selectedId];

/** The point that a visit wants placed by hand next, where detection is sure of its place. Else null. */
export function sureSpotOf(state) {
  const one = selected(state);
  if (!one.prompt || !isMeasuring(state) || !takesPoint(state)) return null;
  const point = (isAsked(one) ? one : state.saved[one.prompt.id])?.points[nextIndexOf(one)];
  return point?.source === "pose" && isSure(point) ? point : null;
}

export const isFinished = (measurement, photo) => !isAsked(measurement) && !saveProblem(measurement, photo);

export const savable = (state) =>
  state.draft.measurements.filter((one) => !isSaved(state, one) && isFinished(one, state.photo));

/** Whether a visit has yet to hear of its photo's view: a corrected one, or the answer to its doubt. */
export const hasViewForVisit = ({ draft: { view, viewChosen }, photo }) =>
  Boolean(photo.visitId && view) && (view !== photo.view || (viewChosen && doubtsOf(photo).some(isAboutView)));

export const isReviewing = ({ mode }) => (mode.from ?? mode).type === "review";

/** The trial that the chip shows. A pose speaks only where Save would store its word. */
export function shownTrial(state) {
  const { draft, photo, saved } = state;
  const isGuessing = isReviewing(state) || draft.measurements.some((one) => isNewlyNamed(one, saved));
  return isGuessing ? guessedTrial(draft, photo) : trialFor(draft, photo);
}

/** The photo with that trial, saved or not, by which it has a plumb line or none. */
export function photoInTrial(state) {
  const { test, position } = shownTrial(state);
  return { ...state.photo, test, position };
}

/** A visit's doubt about the photo's test, until the user has chosen one. */
export const testDoubtOf = ({ draft, photo }) => (draft.trial ? undefined : doubtsOf(photo).find(isAboutTest));

/** Whether Analyze has found another trial for the stored measurements. */
function hasNewGuess(state) {
  const stored = Object.values(state.saved);
  if (!isReviewing(state) || !stored.some(({ name }) => name)) return false;
  const trial = shownTrial(state);
  return Boolean(trial.testBy) && trialKey(trial) !== trialKey(trialOn(state.photo, stored));
}

/** Whether the selected measurement can be given a name of the user's own. Two points of a Tilt then make a line. */
export function isNameable(state) {
  const one = selected(state);
  return !one.name && (isComplete(one) || (one.kind === "tilt" && one.points.length === 2));
}

export const canSave = (state) =>
  savable(state).length > 0 ||
  state.draft.aside.some(({ id }) => state.saved[id]) ||
  hasViewForVisit(state) ||
  Boolean(state.draft.trial) ||
  hasNewGuess(state);

/** The user's points that a save would leave out. */
export const unfinished = (state) =>
  state.draft.measurements.filter((one) => isWork(one) && !isSaved(state, one) && !isFinished(one, state.photo));

export const hasMarkedLine = ({ mode, photo }) => mode.line?.length === 2 && !levelLineProblem(mode.line, photo);

export const hasUnsaved = (state) =>
  canSave(state) || hasMarkedLine(state) || allOf(state.draft).some((one) => isWork(one) && !isSaved(state, one));

/** Named measurements ask for particular points, so landmarks are offered only to the plain kinds. */
export const offersLandmarks = (state) => state.mode.type === "pick" && !selected(state).name && takesPoint(state);

/** The `{ landmarks, view }` that can be picked from now, or null. */
export const offeredPose = (state) => (offersLandmarks(state) ? readPose(state.draft, state.photo) : null);

/**
 * Those of them that can be told apart with the photo at this size. So a tap on a crowded spot gets the main joint or
 * the near limb, and zooming in brings out the rest.
 */
export function shownLandmarks({ landmarks, view }, box, spacing = 15) {
  const shown = [];
  for (const landmark of offerOrder(landmarks, view)) {
    if (!nearestWithin(shown, box, toOutput(landmark, box), spacing)) shown.push(landmark);
  }
  return shown;
}

/** Whether the user has to say which view the photo shows: its measurements disagree, or its visit is unsure. */
export const needsView = ({ draft, photo }) =>
  draft.view ? doubtsOf(photo).some(isAboutView) && !draft.viewChosen : draft.measurements.some(({ name }) => name);

/** The view in which a new named measurement would be made, or null if it has to be asked for. */
export function knownView(state) {
  const { draft, photo } = state;
  if (needsView(state)) return null;
  return (draft.pose ? withSubject(draft, draft.pose, photo) : draft).view;
}
