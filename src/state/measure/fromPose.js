import { distance, toPixels } from "../../measure/geometry";
import { detectedPoint } from "../../body/landmarks";
import { identityOf, turnedRound } from "../../measure/named/catalog";
import { analyzePosture, proposeMeasurement } from "../../measure/named/proposals";
import { NAMED } from "../../measure/named/table";
import { VIEWS } from "../../measure/named/views";
import { change, select, selectedOf } from "./sheet";

// How a detected pose changes a sheet.

/** The detected landmarks as the sheet's view reads them, with what they propose. */
export const poseOf = (sheet, found, photo) => analyzePosture(found, photo, { view: sheet.chosenView ?? undefined });

const isManual = (point) => point?.source === "manual";
const keepManual = (points, before = []) =>
  points.map((point, index) => (isManual(before[index]) ? before[index] : point));

/** Fills what is left of the selected named measurement. The sheet is unchanged where the pose cannot. */
export function fillSelected(sheet, pose, photo) {
  const selected = selectedOf(sheet);
  const proposal = proposeMeasurement(selected, pose.landmarks, photo);
  return proposal ? change(sheet, selected.id, { points: keepManual(proposal.points, selected.points) }) : sheet;
}

const isClose = (point, detected, photo) =>
  distance(toPixels(point, photo), toPixels(detected, photo)) < detected.torsoPx / 2;

/** Corrects the view, also of what was measured on that person under the wrong one: it decides the signs and sides. */
export function withView(sheet, view, found, photo) {
  const { ids, view: wrong } = sheet.analysis;
  const isOnBody = (point) => isManual(point) || found.some((landmark) => isClose(landmark, point, photo));
  function corrected(one) {
    if (one.view !== wrong || view === wrong || ids.includes(one.id) || !NAMED[one.name].views.includes(view))
      return one;
    if (one.points.every(isManual)) return { ...one, view };
    return view === VIEWS[wrong].opposite && one.points.every(isOnBody) ? turnedRound(one) : one;
  }
  return { ...sheet, chosenView: view, measurements: sheet.measurements.map(corrected) };
}

// The same measurement of another person in the photo is no repeat.
const repeats = (proposal, measurement, photo) =>
  identityOf(measurement) === identityOf(proposal) &&
  measurement.points.some((point) => isClose(point, proposal.points[0], photo));

export const withoutProposals = (sheet) => ({
  ...sheet,
  analysis: null,
  measurements: sheet.measurements.filter(({ id }) => !sheet.analysis?.ids.includes(id)),
});

/** Puts the pose's proposals in place of any earlier ones, keeping what the user has moved, deleted or measured. */
export function propose(sheet, pose, photo, create) {
  const { ids = [], dismissed = [] } = sheet.analysis ?? {};
  const others = withoutProposals(sheet).measurements;
  const earlier = sheet.measurements.filter(({ id, view }) => ids.includes(id) && view === pose.view);

  const fresh = pose.measurements
    .filter((proposal) => !dismissed.includes(identityOf(proposal)))
    .filter((proposal) => !others.some((measurement) => repeats(proposal, measurement, photo)))
    .map((proposal) => {
      const before = earlier.find((one) => identityOf(one) === identityOf(proposal));
      return before ? { ...before, points: keepManual(proposal.points, before.points) } : create(proposal);
    });
  const adjusted = earlier.filter((one) => one.points.some(isManual) && !fresh.some(({ id }) => id === one.id));
  const proposals = [...fresh, ...adjusted];

  const analysis = {
    ids: proposals.map(({ id }) => id),
    dismissed,
    view: pose.view,
    warnings: pose.warnings,
    possible: pose.measurements.length,
  };
  const next = { ...sheet, measurements: [...others, ...proposals], analysis };
  const keepsSelection = proposals.length === 0 || (sheet.analysis && selectedOf(next)?.points.length > 0);
  return keepsSelection ? next : select(next, proposals[0].id);
}

/** Moves the unsaved points that still sit on the landmarks found `before` to those found `after`. */
export function follow(sheet, { photo, saved, ...found }) {
  const [before, after] = [found.before, found.after].map((landmarks) => poseOf(sheet, landmarks, photo).landmarks);
  function moved(point) {
    const was = point.landmark && detectedPoint(point.landmark, before, photo);
    return (was && was.x === point.x && was.y === point.y && detectedPoint(point.landmark, after, photo)) || point;
  }
  const measurements = sheet.measurements.map((one) =>
    saved[one.id] === one ? one : { ...one, points: one.points.map(moved) },
  );
  return { ...sheet, measurements };
}
