import { mean, sort } from "d3-array";
import isEqual from "lodash/isEqual";
import { detectedPoint, detectedPoints, isSure, landmarksByName, oppositeOf } from "../../body/landmarks";
import { trialKey } from "../../bodyTests/catalog";
import { guessTrial } from "../../bodyTests/guess";
import { distance } from "../../measure/geometry";
import { needsScale, takesViewpoint } from "../../measure/kinds";
import { agreedView, identityOf } from "../../measure/named/catalog";
import inView, { withSidesSwapped } from "../../measure/named/inView";
import { liesOn, liesOnOtherLeg } from "../../measure/named/onBody";
import { viewOf } from "../../measure/named/orientation";
import { analyzePosture, landmarkNamesOf, proposeMeasurement } from "../../measure/named/proposals";
import { VIEWS } from "../../measure/named/views";
import {
  allOf,
  changeEach,
  isAsked,
  isComplete,
  isManual,
  isWork,
  select,
  selectedOf,
  withoutProposals,
} from "./draft";
import { trialFor, viewForTrial } from "./trial";

// A photo has one view and one subject. These rules keep a draft's named measurements in line with both.

const isNamedWork = (one) => Boolean(one.name) && isWork(one);

const analyses = new WeakMap();

/**
 * The landmarks as a view reads them, with the trial that they suggest as `guess`, and what they propose for a `trial`.
 * Every edit asks, so each answer is kept.
 */
export function analysisOf({ landmarks }, photo, view, trial) {
  if (analyses.get(landmarks)?.photo !== photo) analyses.set(landmarks, { photo, answers: {} });
  function analyze() {
    const posture = analyzePosture(landmarks, photo, { view: view ?? undefined, trial });
    return { ...posture, guess: guessTrial(posture.landmarks, photo, posture.view) };
  }
  return (analyses.get(landmarks).answers[`${view} ${trial && trialKey(trial)}`] ??= analyze());
}

/** Whether these can be the landmarks of the person whom the named measurements are on. */
export function isSubject(landmarks, draft, photo) {
  const named = draft.measurements.filter(({ name, points }) => name && points.length > 0);
  return named.length === 0 || named.some((one) => liesOn(one, landmarks, photo));
}

/** The draft's pose if it is the subject's, or else null. Plain angles can be picked on anybody. */
export const subjectOf = (draft, photo) =>
  draft.pose && isSubject(draft.pose.landmarks, draft, photo) ? draft.pose : null;

/** Where to look for the subject among several people. */
export function subjectSpotOf(draft) {
  const { points } = draft.measurements.filter(({ name, points }) => name && points.length > 0).pop();
  return { x: mean(points, ({ x }) => x), y: mean(points, ({ y }) => y) };
}

/** How the draft's pose is read: in the photo's view if it is the subject's, and otherwise as it was detected. */
export const readPose = (draft, photo) => analysisOf(draft.pose, photo, subjectOf(draft, photo) && draft.view);

/** The photo's trial, with the subject's pose taken into account. */
export function guessedTrial(draft, photo) {
  const pose = draft.view && subjectOf(draft, photo);
  return trialFor(draft, photo, pose && analysisOf(pose, photo, draft.view).guess);
}

/** The draft's pose as the photo's trial reads it, which can also tell one leg from the other. */
export const offersOf = (draft, photo, view = draft.view) =>
  analysisOf(draft.pose, photo, view, guessedTrial(draft, photo));

/** The view that named measurements and a place in a visit agree on. A view that neither holds is forgotten. */
export const heldView = (measurements, photo) =>
  agreedView([...measurements.filter(({ name }) => name), ...(photo.visitId ? [photo] : [])]);

/** A visit's photo keeps its view, unless another person in it plainly shows another: a back passes for a front. */
function likelyView({ landmarks, tapped }, draft, photo) {
  const detected = viewForTrial(viewOf(landmarks, photo), draft, photo);
  const filed = heldView([], photo);
  const bothFrontal = [detected, filed].every((view) => VIEWS[view]?.plane === "frontal");
  return filed && (!tapped || bothFrontal) ? filed : detected;
}

/** Turns what can be turned to the draft's view, sets aside the work that does not fit, and brings back what does. */
export function fitted(draft) {
  const { view, strangers } = draft;
  const measurements = [];
  const aside = [];
  // In the order of saving, so that what returns has its number again.
  for (const one of draft.aside.length > 0 ? sort(allOf(draft), ({ createdAt }) => createdAt) : draft.measurements) {
    const turned = one.name && view ? inView(one, view) : one;
    if (turned && !(one.name && strangers.includes(one.id))) measurements.push(turned);
    else if (isWork(one)) aside.push(one);
  }
  return { ...draft, measurements, aside };
}

/** Makes the person of a pose the subject. Only a tap on somebody sets the measurements of others aside. */
export function withSubject(draft, pose, photo) {
  const work = allOf(draft).filter(isNamedWork);
  const elsewhere = pose.tapped && work.filter((one) => !liesOn(one, pose.landmarks, photo));
  const strangers = elsewhere ? elsewhere.map(({ id }) => id) : draft.strangers;
  const theirs = work.filter(({ id }) => !strangers.includes(id));
  const isFirm = draft.viewChosen || theirs.some((one) => draft.measurements.includes(one));
  // Their work can lie aside in two views that were both tried. A dispute from storage is the user's to settle.
  const theirView = () => agreedView(theirs) ?? (draft.view && theirs[theirs.length - 1].view);
  const view = (isFirm ? draft.view : null) ?? (theirs.length > 0 ? theirView() : likelyView(pose, draft, photo));
  return fitted({ ...draft, pose, strangers, view });
}

/** Gives a function that tells whether a plain measurement's landmarks are named for the wrong side in `view`. */
function sideCheckFor(view, draft, photo) {
  const pose = subjectOf(draft, photo);
  if (!pose) return () => VIEWS[view].opposite === draft.view;
  const named = landmarksByName(analysisOf(pose, photo, view).landmarks);
  const gap = (points) => mean(points, (point) => named[point.landmark] && distance(point, named[point.landmark]));
  return (one) => liesOn(one, pose.landmarks, photo) && gap(withSidesSwapped(one.points)) < gap(one.points);
}

export const onOtherLeg = (one) => ({ ...one, side: oppositeOf(one.side) });

/** Whether points placed by hand lie on the other leg than the one that their measurement is named for. */
export const isOnWrongLeg = (one, draft, photo) =>
  isComplete(one) &&
  one.points.every(isManual) &&
  liesOnOtherLeg(one, offersOf(draft, photo, one.view).landmarks, photo);

/** The user's word on the view, from which every side and sign follows. */
export function withView(draft, view, photo) {
  const next = fitted({ ...draft, view, viewChosen: true });
  if (view === draft.view) return next;
  const pose = subjectOf(next, photo);
  const hasWrongSides = sideCheckFor(view, draft, photo);
  return changeEach(next, (one) => {
    if (!one.name) return hasWrongSides(one) ? { ...one, points: withSidesSwapped(one.points) } : one;
    // Someone who knew the right leg from the left had only the view wrong.
    return pose && isOnWrongLeg(one, next, photo) ? onOtherLeg(one) : one;
  });
}

/** Renews the untouched proposals from the draft's pose, and adds those that are neither there nor `dismissed`. */
export function withProposals(draft, photo, { dismissed, create }) {
  if (!draft.view) return withoutProposals(draft);
  const { measurements, incomplete } = offersOf(draft, photo);
  const asked = incomplete.map(({ measurement, askIndex }) => ({ ...measurement, askIndex }));
  const offers = new Map([...measurements, ...asked].map((one) => [identityOf(one), { ...one, proposed: true }]));
  const unwanted = dismissed.flatMap((one) => inView(one, draft.view) ?? []);
  for (const one of [...draft.measurements.filter(isNamedWork), ...unwanted]) offers.delete(identityOf(one));

  const renewed = draft.measurements.flatMap((one) => {
    if (!one.proposed) return one;
    const offer = offers.get(identityOf(one));
    offers.delete(identityOf(one));
    return offer ? create(offer, one.id) : [];
  });
  const next = { ...draft, measurements: [...renewed, ...Array.from(offers.values(), (offer) => create(offer))] };
  // A point that has become unsure is asked for, unless the user has gone on to something else.
  const isIdle = !selectedOf(next) || selectedOf(draft) === draft.measurements.find(({ proposed }) => proposed);
  const waiting = isIdle && !draft.measurements.some(isAsked) && next.measurements.find(isAsked);
  return waiting ? select(next, waiting.id) : next;
}

const spotsOf = ({ points }) => points.map(({ x, y }) => `${x} ${y}`).sort();

/** Takes back what Analyze did since `before`. A proposal that was adjusted stays, and so do its view and subject. */
export function withoutAnalysis(draft, before) {
  const kept = withoutProposals(draft);
  const earlier = new Map(allOf(before).map((one) => [one.id, one]));
  if (allOf(kept).some(({ id, name }) => name && !earlier.has(id))) return kept;

  const restored = allOf(kept).map((one) => {
    const was = earlier.get(one.id);
    if (was?.kind === one.kind && was.reference === one.reference && isEqual(spotsOf(one), spotsOf(was))) return was;
    return one.name ? { ...inView(one, was.view), side: was.side } : one;
  });
  const { view, viewChosen, strangers } = before;
  const pose = before.pose ?? (draft.pose?.tapped ? null : draft.pose && { ...draft.pose, offered: false });
  const isAside = ({ id }) => kept.aside.some((one) => one.id === id);
  const lists = { measurements: restored.filter((one) => !isAside(one)), aside: restored.filter(isAside) };
  return fitted({ ...kept, ...lists, view, viewChosen, strangers, pose });
}

/** A named measurement with the points that were not placed by hand taken from the pose; null if two are unclear. */
export function filledFrom(draft, { askIndex, ...measurement }, photo) {
  const { landmarks } = offersOf(draft, photo, measurement.view);
  const detected =
    proposeMeasurement(measurement, landmarks, photo)?.points ??
    detectedPoints(landmarkNamesOf(measurement), landmarks, photo);
  const points = detected.map((point, index) =>
    isManual(measurement.points[index]) ? measurement.points[index] : point,
  );
  const unclear = points.filter((point) => !isManual(point) && !isSure(point));
  if (unclear.length === 0) return { ...measurement, points };
  return unclear.length === 1 && unclear[0] ? { ...measurement, points, askIndex: points.indexOf(unclear[0]) } : null;
}

/** A measurement whose points that still sit on the landmarks `before` have moved to the same ones `after`. */
export function followed(measurement, { before, after }, photo) {
  const points = measurement.points.map((point) => {
    const was = point.landmark && detectedPoint(point.landmark, before, photo);
    return (was && was.x === point.x && was.y === point.y && detectedPoint(point.landmark, after, photo)) || point;
  });
  return { ...measurement, points };
}

/** Whether a named measurement is new, or stored in another view. */
export const isNewlyNamed = (one, saved) => Boolean(one.name) && one.view !== saved[one.id]?.view;

/** One that a visit has detected but for one point comes with its viewpoint. */
const bringsViewpoint = ({ prompt, view }) =>
  prompt?.askIndex !== undefined && prompt.viewpoint !== undefined && prompt.view === view;

/** Whether a measurement waits for the subject's viewpoint. A distance takes its scale and its plane from that. */
export const wantsViewpoint = (one, saved) =>
  (isNewlyNamed(one, saved) && !bringsViewpoint(one)) || (needsScale(one) && !saved[one.id]);

/**
 * Gives each new named measurement the subject's viewpoint, so that the number shown is the number saved. A stored one
 * keeps its own, or its lack of one, and so does one that a visit asks for by its earlier method. Only a corrected view
 * has theirs worked out again.
 */
export function withViewpoints(draft, saved, photo) {
  const pose = subjectOf(draft, photo);
  const sibling = draft.measurements.find((one) => one.name && !isNewlyNamed(one, saved) && saved[one.id].viewpoint);
  function viewpointFor(one) {
    const given = saved[one.id] ?? (one.prompt?.viewpoint === undefined ? null : one.prompt);
    if (given && (!given.viewpoint || given.view === one.view)) return given.viewpoint;
    if (sibling?.view === one.view) return saved[sibling.id].viewpoint;
    return (pose && analysisOf(pose, photo, one.view).viewpoint) ?? given?.viewpoint ?? null;
  }
  const forDistance = () =>
    (saved[sibling?.id]?.viewpoint.tall
      ? saved[sibling.id].viewpoint
      : pose && analysisOf(pose, photo, draft.view).viewpoint) ?? null;
  return changeEach(draft, (one) => {
    if (!takesViewpoint(one)) return one.viewpoint ? { ...one, viewpoint: null } : one;
    const viewpoint = one.name ? viewpointFor(one) : wantsViewpoint(one, saved) ? forDistance() : one.viewpoint;
    return viewpoint === one.viewpoint ? one : { ...one, viewpoint };
  });
}
