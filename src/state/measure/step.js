import { isSure } from "../../body/landmarks";
import { trialTitle } from "../../bodyTests/catalog";
import { TESTS } from "../../bodyTests/table";
import { POINTS_OVERLAP, pointsOverlap } from "../../measure/angles";
import { KINDS, needsScale } from "../../measure/kinds";
import { levelLineProblem } from "../../measure/level";
import { promptsOf } from "../../measure/named/catalog";
import { PRECISION_NOTE } from "../../measure/precision";
import { scaleOf } from "../../measure/scale";
import { NAMED } from "../../measure/named/table";
import { VIEWS } from "../../measure/named/views";
import { doubtText } from "../../visits/doubts";
import { askingAlike, isAsked, isComplete, nextIndexOf } from "./draft";
import { QUESTIONS } from "./questions";
import {
  canSave,
  isSaved,
  needsView,
  offersLandmarks,
  savable,
  selected,
  shownTrial,
  takesPoint,
  testDoubtOf,
} from "./selectors";
import { offersOf } from "./subject";

const placing = (id, text) => ({ id, tone: "placing", text });
const editing = (id, text) => ({ id, tone: "editing", text });
const caution = (id, text) => ({ id, tone: "caution", text });

/** Steps that stand in for the next one until the next edit. */
export const NOTICES = {
  noPose: caution("news", "No pose found — place points manually"),
  nobodyThere: caution("notice", "Nobody was found there. Choose again and tap their trunk."),
  unclear: caution("point", "These points were not detected clearly. Place them by hand."),
  byHandOnly: caution("point", "Detection cannot find these points. Tap them as the diagram shows."),
  otherView: caution("view", "The photo seems to show another view. Check it."),
  snapped: editing("notice", "Moved to the sticker’s centre"),
  precision: editing("news", `Saved. ${PRECISION_NOTE}`),
};

const CURVE_HINT = NAMED.upper_back_curve.summary;
const HEIGHT_UNUSABLE = "Their full height does not show here.";

const ANGLE_STEPS = [
  "Tap point 1 of 3: one end of the angle",
  "Tap point 2 of 3: the corner",
  "Tap point 3 of 3: the other end",
];

const LINE_STARTS = { level: "Tap one end of a door frame or plumb line", scale: "Tap one end of a known length" };

function lineStep({ mode: { type, line }, photo, pointIndex }) {
  if (pointIndex !== null) return editing("nudge", null);
  if (line.length === 0) return placing("line", LINE_STARTS[type]);
  if (line.length === 1) return placing("line", "Tap its other end");
  const problem = levelLineProblem(line, photo);
  return problem ? caution("line", problem) : editing("line", "Drag or tap either end to fine-tune it");
}

/** Asks for one particular point, if the selected measurement waits for one. */
function pointStep(state, measurement) {
  if (!takesPoint(state)) return null;
  const index = nextIndexOf(measurement);
  if (!measurement.name) {
    const count = measurement.earlier?.points.length;
    return index < count ? placing("point", `Tap point ${index + 1} of ${count}, as last time`) : null;
  }
  const { label, text } = promptsOf(measurement)[index];
  if (!isAsked(measurement)) return placing("point", text);
  const { length } = askingAlike(state.draft, measurement);
  const ask = length > 1 ? `Tap it to finish ${length} measurements.` : "Tap where it is.";
  const why = isSure(measurement.points[index]) ? "by hand, as on the other photo" : "not seen clearly";
  return placing("point", `${label} ${why}. ${ask}`);
}

function doubtStep(state) {
  if (needsView(state)) {
    const reason = state.draft.view ? "This photo’s view is in doubt." : "These measurements differ in their view.";
    return caution("view", `${reason} Choose the right one.`);
  }
  if (testDoubtOf(state)) return caution("trial", doubtText(testDoubtOf(state)));
  const question = QUESTIONS.reduce((found, questionOf) => found ?? questionOf(state), null);
  return question && caution(question.aboutView ? "view" : "notice", question.hint);
}

const isCalled = (name) => (one) => one.name === name;

function reviewStep(state) {
  const { draft, photo, saved } = state;
  const { measurements, warnings, detectedView } = offersOf(draft, photo);
  const proposals = savable(state).filter(({ id, name }) => name && !saved[id]);
  // Models take a back for a front, but they are sure of which way a profile points.
  const { plane, opposite } = VIEWS[draft.view];
  if (plane === "sagittal" && detectedView === opposite)
    return caution("review", "The person seems to face the other way. Check the view.");
  if (measurements.length + proposals.length === 0)
    return caution("review", "No measurement has clear points in this view");
  if (!shownTrial(state).position) return caution("trial", "The test is not clear, and charts need it.");
  if (warnings.length > 0) return caution("review", warnings[0]);
  if (selected(state).kind === "curve") return editing("review", CURVE_HINT);
  if (proposals.length === 0)
    return editing(
      "review",
      canSave(state) ? "Check the test and view, then save" : "Nothing more to propose for this photo",
    );
  const lacksPelvis = proposals.some(isCalled("shoulder_level")) && !draft.measurements.some(isCalled("pelvic_level"));
  const advice = lacksPelvis ? "For the hips, place Pelvic level by hand." : "Adjust any point, then save.";
  return editing("review", `Check the test and view. ${advice}`);
}

/** What to do while the photo lacks the number that its test is done for, or null. */
function unmeasuredText(state) {
  const trial = shownTrial(state);
  const isDue =
    trial.test && !TESTS[trial.test].posture && !state.draft.measurements.some(isCalled(TESTS[trial.test].measures[0]));
  return isDue ? `${trialTitle(trial)}: tap Analyze, or Named to place it` : null;
}

function plainStep(state, measurement) {
  const { kind, points } = measurement;
  const { minPoints, maxPoints } = KINDS[kind];
  const next = points.length + 1;
  if (isComplete(measurement)) return placing("place", `Save, or tap to add point ${next}`);
  const isUntouched = points.length === 0 && kind === "angle" && !measurement.ownName && !offersLandmarks(state);
  if (isUntouched && unmeasuredText(state)) return placing("place", unmeasuredText(state));
  const count = minPoints === maxPoints ? minPoints : `${minPoints}–${maxPoints}`;
  if (offersLandmarks(state)) return placing("place", `Tap a landmark for point ${next} of ${count}`);
  return placing("place", kind === "angle" ? ANGLE_STEPS[points.length] : `Tap point ${next} of ${count}`);
}

function restingStep(state, measurement) {
  if (measurement.estimate) return editing("saved", "Estimated from the video, so its points cannot be moved.");
  if (measurement.kind === "curve") return editing(isSaved(state, measurement) ? "saved" : "adjust", CURVE_HINT);
  const corrected = Boolean(measurement.viewpoint);
  if (!isSaved(state, measurement)) {
    const text = corrected
      ? "Corrected for viewpoint. Adjust a point, or save."
      : "Drag a point to adjust it, then save";
    return editing("adjust", text);
  }
  if (unmeasuredText(state)) return editing("saved", unmeasuredText(state));
  return editing("saved", corrected ? "Saved, corrected for viewpoint" : "Saved. Tap the photo to start another.");
}

/**
 * The step that the user is at, as `{ id, tone, text, cause? }`. The panel shows the controls that go with its id:
 * line, person, nudge, search, wait, news, notice, point, view, trial, scale, review, place, adjust or saved.
 */
export default function stepOf(state) {
  const { mode, search, saving, notice, pointIndex, photo } = state;
  const measurement = selected(state);
  if (mode.line) return lineStep(state);
  if (mode.type === "person") return placing("person", "Tap the person to measure");

  const overlap = !isAsked(measurement) && pointsOverlap(measurement, photo);
  if (pointIndex !== null) return overlap ? caution("nudge", POINTS_OVERLAP) : editing("nudge", null);
  if (search && search.purpose !== "quiet" && !search.quick) return editing("search", "Finding the pose…");
  if (saving === "waiting" && search) return editing("wait", "Taking a closer look before saving…");
  if (overlap) return caution("notice", POINTS_OVERLAP);

  if (needsScale(measurement) && !scaleOf(photo, measurement.viewpoint)) {
    if (!search || !photo.heightCm)
      return caution("scale", photo.heightCm ? HEIGHT_UNUSABLE : "A distance needs a scale.");
    if (isComplete(measurement)) return editing("wait", "Finding the scale…");
  }

  const point = pointStep(state, measurement);
  // The ring shows a snap, so the prompt for the next point need not give way.
  if (notice && !(point && notice.snapped)) return notice;
  if (point) return point;
  if (takesPoint(state) && measurement.points.length > 0) return plainStep(state, measurement);
  const doubt = doubtStep(state);
  if (doubt) return doubt;
  if (mode.type === "review") return reviewStep(state);
  return takesPoint(state) ? plainStep(state, measurement) : restingStep(state, measurement);
}
