import { POINTS_OVERLAP, pointsOverlap } from "../../measure/angles";
import { KINDS } from "../../measure/kinds";
import { levelLineProblem } from "../../measure/level";
import { promptsOf } from "../../measure/named/catalog";
import { isSaved, offersLandmarks, selected, unsaved } from "./selectors";
import { hasRoom, isComplete } from "./sheet";

const placing = (text) => ({ tone: "placing", text });
const editing = (text) => ({ tone: "editing", text });
const caution = (text) => ({ tone: "caution", text });

const ANGLE_STEPS = [
  "Tap point 1 of 3: one end of the angle",
  "Tap point 2 of 3: the corner",
  "Tap point 3 of 3: the other end",
];

function levelStep({ levelLine, photo }) {
  if (levelLine.length === 0) return placing("Tap one end of a door frame or plumb line");
  if (levelLine.length === 1) return placing("Tap its other end");
  const problem = levelLineProblem(levelLine, photo);
  return problem ? caution(problem) : editing("Levelled. Drag either end to fine-tune.");
}

function analysisStep(state) {
  const { ids, warnings, possible } = state.sheet.analysis;
  if (possible === 0) return caution("No measurement has clear points in this view");
  if (warnings.length > 0) return caution(warnings[0]);
  if (ids.length === 0)
    return editing(unsaved(state).length > 0 ? "Check the view, then save" : "Nothing more to propose for this view");
  return editing(`${ids.length} proposed. Check the view, then adjust any or save all.`);
}

function placingStep(state, measurement) {
  const { name, kind, points, earlier } = measurement;
  const { minPoints, maxPoints } = KINDS[kind];
  const next = points.length + 1;
  if (name) return placing(promptsOf(measurement)[points.length].text);
  if (next <= earlier?.points.length) return placing(`Tap point ${next} of ${earlier.points.length}, as last time`);
  if (isComplete(measurement)) return placing(`Save, or tap to add point ${next}`);
  const count = `point ${next} of ${minPoints === maxPoints ? minPoints : `${minPoints}–${maxPoints}`}`;
  if (offersLandmarks(state)) return placing(`Tap a landmark for ${count}`);
  return placing(kind === "angle" ? ANGLE_STEPS[points.length] : `Tap ${count}`);
}

/** The hint for the state of a measure store, as { tone, text }. */
export default function nextStep(state) {
  const { mode, detecting, notice, sheet, photo } = state;
  const measurement = selected(state);
  if (mode === "level") return levelStep(state);
  if (mode === "person") return placing("Tap the person to measure");
  if (detecting && !detecting.refining) return editing("Finding the pose…");
  if (pointsOverlap(measurement, photo)) return caution(POINTS_OVERLAP);
  // The ring shows a snap, so the prompt for the next point need not give way.
  const isPrompting = Boolean(measurement.name || measurement.earlier) && hasRoom(measurement);
  if (notice && !(isPrompting && "snappedIndex" in notice)) return notice;
  if (sheet.analysis && !offersLandmarks(state) && !isPrompting) return analysisStep(state);
  if (isSaved(state, measurement)) return editing("Saved. Tap the photo to start another.");
  return hasRoom(measurement) ? placingStep(state, measurement) : editing("Drag a point to adjust it, then save");
}
