import { groups, sort } from "d3-array";
import once from "lodash/once";
import { detectedPoints, isSure, withMeasuredJoints } from "../body/landmarks";
import { changeBetween } from "../change/changeBetween";
import { canMatch, matchItems } from "../compare/pairs";
import { saveProblem } from "../measure/angles";
import { needsReference, needsScale } from "../measure/kinds";
import { HAND, placedBy } from "../measure/method";
import { identityOf, isDetectable, namedMeasurement } from "../measure/named/catalog";
import { isStanding, proposeMeasurement } from "../measure/named/proposals";
import { VIEWS } from "../measure/named/views";
import { readingsOf } from "../measure/readings";
import { isViewInDoubt } from "./doubts";
import { placeOf } from "./places";

// A follow-up measures as the earlier visit did, since the gap between two methods would pass for a change.
// `earlier` is what `earlierViews` gives, and `current` is a `{ photo, measurements }` of the follow-up.

const isByHand = (point) => placedBy(point) === HAND;

export const hasHandWork = ({ points }) => points.some(isByHand);

/** A photo's named measurements by identity. Of two, the one saved last counts. */
function byIdentity(measurements) {
  const named = sort(measurements, ({ updatedAt }) => updatedAt).filter(({ name }) => name);
  return new Map(named.map((measurement) => [identityOf(measurement), measurement]));
}

/** Angles beyond the standing list are followed if the user chose them, which a photo given every angle does not show. */
function isFollowed({ measurement, photo }) {
  const { name, view } = measurement;
  if (!name) return true;
  const isWanted = isStanding(name) || Boolean(photo.analysis?.outcome);
  return view === photo.view && (hasHandWork(measurement) || (isWanted && isDetectable(name, view)));
}

/**
 * For each place, the `{ photo, measurements }` of the latest visit before `visit` that measured it. `measured` is the
 * person's `{ measurement, photo }`, newest photo first.
 */
export function earlierViews(measured, { id, startedAt }) {
  const before = measured.filter(
    ({ measurement, photo }) =>
      photo.visitId &&
      photo.visitId !== id &&
      (!startedAt || photo.capturedAt < startedAt) &&
      !photo.undated &&
      !isViewInDoubt(photo) &&
      isFollowed({ measurement, photo }),
  );
  function latestOf(own) {
    const [{ photo }] = own;
    const last = own.filter((one) => one.photo.id === photo.id).map(({ measurement }) => measurement);
    // Hand work that was left undone last time must not pass to detection now.
    const older = groups(own, ({ measurement }) => identityOf(measurement))
      .filter(([, [newest]]) => newest.measurement.name && newest.photo.id !== photo.id)
      .map(([, [{ measurement }]]) => measurement)
      .filter(({ name, view, points }) => isDetectable(name, view) && points.every(isByHand));
    return { photo, measurements: [...last, ...older] };
  }
  return Object.fromEntries(
    groups(before, ({ photo }) => placeOf(photo)).map(([place, own]) => [place, latestOf(own)]),
  );
}

/** Whether every earlier measurement of the same thing is read in the picture's plane, and `isAlike` otherwise. */
function wasUncorrected(naming, photo, earlier, isAlike) {
  const before = [naming.view, VIEWS[naming.view].opposite]
    .map((view) => byIdentity(earlier[placeOf({ ...photo, view })]?.measurements ?? []).get(identityOf(naming)))
    .filter((one) => one && isAlike(one));
  return before.length > 0 && before.every(({ viewpoint }) => !viewpoint);
}

/** A measurement with the photo's viewpoint, unless only that would set it apart from the earlier ones. */
function correctedAsBefore(measurement, viewpoint, photo, earlier) {
  const [way = HAND] = measurement.points.map(placedBy);
  const isAlike = ({ points }) => (way === HAND ? points.every(isByHand) : points.map(placedBy).includes(way));
  return {
    ...measurement,
    viewpoint: wasUncorrected(measurement, photo, earlier, isAlike) ? null : (viewpoint ?? null),
  };
}

function repeatPlain({ kind, reference, ownName, side, points }, { landmarks, viewpoint }, photo) {
  const names = points.map(({ landmark }) => landmark);
  const measurement = {
    kind,
    reference,
    ownName,
    side,
    points: detectedPoints(names, landmarks, photo),
    ...(needsScale({ kind }) && { viewpoint }),
  };
  return measurement.points.every(isSure) && !saveProblem(measurement, photo) ? measurement : null;
}

/**
 * What detection gives a visit's photo, from its `posture` by `analyzePosture`: the standing list and what the user
 * added to it last time, less what was placed wholly by hand then. Gives `{ measurements, incomplete }`.
 */
export function followUp(posture, photo, earlier) {
  const before = earlier[placeOf({ ...photo, view: posture.view })]?.measurements ?? [];
  const named = byIdentity(before);
  const isForDetection = (naming) => !named.get(identityOf(naming))?.points.every(isByHand);
  const listed = new Set(posture.measurements.map(identityOf));
  const added = [...named.values()]
    .filter((measurement) => !listed.has(identityOf(measurement)))
    .map((naming) => proposeMeasurement(naming, posture.landmarks, photo));
  const plain = before.filter(({ name }) => !name).map((one) => repeatPlain(one, posture, photo));
  return {
    measurements: [
      ...[...posture.measurements, ...added]
        .filter((measurement) => measurement && isForDetection(measurement))
        .map((measurement) => correctedAsBefore(measurement, posture.viewpoint, photo, earlier)),
      ...plain.filter(Boolean),
    ],
    incomplete: posture.incomplete.filter(({ measurement }) => isForDetection(measurement)),
  };
}

/** A view's plain measurements at two visits, paired by where they lie on the body. */
const plainPairs = (before, current) =>
  matchItems(...[before, current].map(withMeasuredJoints)).pairs.filter(({ left }) => !left.name);

/** Gives the function from a plain measurement to the change in each of its values, against its pair `before`. */
export function plainChanges(current, before, decimals) {
  const pairs = once(() => plainPairs(before, current));
  return (measurement) => {
    // A plain tilt changes in two ways, in the picture and levelled, and only Compare has room for both.
    if (!before || measurement.name || needsReference(measurement.kind)) return [];
    const pair = pairs().find(({ right, doubtful }) => right === measurement && !doubtful);
    if (!pair) return [];
    const then = readingsOf(pair.left, before.photo);
    if (then.length === 0) return [];
    if (pair.reversed) then.reverse();
    return readingsOf(measurement, current.photo).map((now, index) => changeBetween(then[index], now, decimals));
  };
}

function namedToPlace(earlier, { photo, measurements }) {
  const present = byIdentity(measurements.filter(({ view }) => view === photo.view));
  return [...byIdentity(earlier[placeOf(photo)].measurements)].flatMap(([identity, before]) => {
    const now = present.get(identity);
    const afresh = correctedAsBefore(namedMeasurement(before), photo.analysis?.viewpoint, photo, earlier);
    // A hand cannot find an outline that is hidden either.
    const isHidden = before.kind === "curve" && photo.analysis?.hiddenBy && !hasHandWork(before);
    if (!now) return isHidden ? [] : [afresh];
    const isDue = before.points.map((point, index) => isByHand(point) && !isByHand(now.points[index]));
    if (isDue.every(Boolean)) return [{ ...afresh, id: now.id }];
    return isDue.includes(true) ? [{ ...now, askIndex: isDue.indexOf(true) }] : [];
  });
}

function plainToPlace(before, current) {
  const paired = plainPairs(before, current).flatMap(({ left, right }) => [left, right]);
  const hasNamesake = (one) => one.ownName && current.measurements.map(identityOf).includes(identityOf(one));
  const isSingle = (measurement) => !measurement.name && !paired.includes(measurement) && !hasNamesake(measurement);
  return before.measurements
    .filter((one) => isSingle(one) && !current.measurements.some((other) => isSingle(other) && canMatch(other, one)))
    .map(({ kind, reference, ownName, side, points }) => ({
      ...{ kind, reference, ownName, side },
      points: [],
      earlier: { photo: before.photo, points },
    }));
}

/**
 * What a visit's photo still needs from a hand, as Measure takes it: `unsure` measurements, which lack one point, and
 * those to place `asBefore`. One with an `askIndex` needs only that point; one with an `id` replaces a detected one.
 */
export function stillToPlace(earlier, current) {
  const { photo, measurements } = current;
  if (isViewInDoubt(photo)) return { unsure: [], asBefore: [] };
  const present = byIdentity(measurements.filter(({ view }) => view === photo.view));
  const unsure = (photo.analysis?.incomplete ?? [])
    .filter((one) => one.view === photo.view && !present.has(identityOf(one)))
    .map((one) => correctedAsBefore({ ...namedMeasurement(one), ...one }, photo.analysis.viewpoint, photo, earlier));
  const isOffered = (one) => unsure.some((other) => identityOf(other) === identityOf(one));
  const before = earlier[placeOf(photo)];
  const asBefore = before ? [...namedToPlace(earlier, current), ...plainToPlace(before, current)] : [];
  return { unsure, asBefore: asBefore.filter((one) => !isOffered(one)) };
}
