import { group } from "d3-array";
import { addMilliseconds } from "date-fns/addMilliseconds";
import partition from "lodash/partition";
import { identityOf } from "../../measure/named/catalog";
import { formerKey, withEdit } from "../../model/history";
import { placeOf } from "../../visits/places";
import { rebuiltIdsOf } from "../rebuildStorage";
import { settled } from "../settleVisits";

// Which of two records keeps a place that holds one. Each rule changes `next`, the records as they will be, and gives
// the backup's records that stay out. `ours`, `theirs` and `next` each have a Map of records by id for every table.

// As a share of the photo.
const SAME_SPOT = 0.05;

const hasLeft = (record, parent) => formerKey(record) in (parent?.former ?? {});
const isRival = (one, other) => placeOf(one) === placeOf(other);
const byField = (records, key) => group(records.values(), (record) => record[key]);
const measuredIn = ({ measurements }) => new Set([...measurements.values()].map(({ mediaId }) => mediaId));

/** Notes a record that lost its place, as the database's triggers do, so that the other phone follows this outcome. */
function noteLeft(parents, id, record, value) {
  const parent = parents.get(id);
  parents.set(id, { ...parent, former: { [formerKey(record)]: value, ...parent.former } });
}

/** A photo that only one phone has moves with its visit to the day that the other gave it, unless it left it there. */
export function followVisitDates({ ours, theirs, next }) {
  for (const [id, photo] of next.media) {
    const [holder, other] = ours.media.has(id) ? [ours, theirs] : [theirs, ours];
    const [before, after] = [holder, next].map(({ visits }) => Date.parse(visits.get(photo.visitId)?.startedAt));
    const shiftMs = after - before;
    if (!shiftMs || other.media.has(id) || hasLeft(photo, other.visits.get(photo.visitId))) continue;
    next.media.set(id, withEdit(photo, { capturedAt: addMilliseconds(photo.capturedAt, shiftMs).toISOString() }));
  }
}

/**
 * Of two photos in one place this phone's stays, unless the backup replaced it. The other goes to the Library, or stays
 * out if it was retaken here.
 */
export function settleViews({ ours, theirs, next }) {
  const measuredIds = measuredIn(next);
  const joinsOf = (photo) => photo.history?.visitId?.length ?? 0;
  const wasPutBack = (photo) => joinsOf(photo) > joinsOf(ours.media.get(photo.id) ?? photo);
  const out = [];
  for (const [visitId, photos] of byField(next.media, "visitId")) {
    const [visit, ourVisit, theirVisit] = [next, ours, theirs].map(({ visits }) => visits.get(visitId));
    if (!visit) continue;
    const wasIn = (photo) => ours.media.get(photo.id)?.visitId === visitId;
    const isReturning = (photo) => !wasIn(photo) && hasLeft(photo, ourVisit) && !wasPutBack(photo);
    const replacementOf = (photo) =>
      hasLeft(photo, theirVisit) && photos.find((one) => isRival(one, photo) && !wasIn(one) && !isReturning(one));
    const preferred = new Set(photos.filter(wasIn).map((photo) => (replacementOf(photo) || photo).id));

    // Photos that were taken out for their date must not take the visit back to it.
    const isOfTheDay = (photo) => settled(visit, [photo], preferred).startedAt === visit.startedAt;
    const rivals = photos
      .filter((photo) => !isReturning(photo) || isOfTheDay(photo))
      .map((photo) => ({ ...photo, measured: measuredIds.has(photo.id) }));
    const { startedAt, photos: staying } = settled(visit, rivals, preferred);
    next.visits.set(visitId, { ...visit, startedAt });

    for (const photo of photos) {
      const holder = staying.find((one) => isRival(one, photo));
      // What somebody wrote on a retaken photo may be news to this phone.
      const isRetaken = holder && isReturning(photo) && !ours.media.has(photo.id) && !photo.label && !photo.note;
      if (holder?.id === photo.id) {
        next.media.set(photo.id, { ...photo, personId: visit.personId });
      } else if (isRetaken) {
        next.media.delete(photo.id);
        out.push(photo);
      } else {
        next.media.set(photo.id, { ...photo, visitId: null });
        noteLeft(next.visits, visitId, photo, true);
      }
    }
  }
  return out;
}

/** As when its last photo is taken out by hand, a visit that is left with no photo, reading or note goes. */
export function dropEmptiedVisits({ ours, theirs, next }) {
  const [here, there, left] = [ours, theirs, next].map(({ media }) => byField(media, "visitId"));
  const typed = byField(next.typed, "visitId");
  for (const [id, { note }] of next.visits) {
    if ((here.has(id) || there.has(id)) && !left.has(id) && !typed.has(id) && !note) next.visits.delete(id);
  }
}

const isSameThing = (one, other) => one.name !== null && identityOf(one) === identityOf(other);

// A corrected view makes every named measurement anew, and a plain one is known only by where it lies.
function isRemake(one, other) {
  if (one.name || other.name) return Boolean(one.name && other.name) && one.view !== other.view;
  const isNear = (point, at) => Math.hypot(point.x - other.points[at].x, point.y - other.points[at].y) < SAME_SPOT;
  return one.kind === other.kind && one.points.length === other.points.length && one.points.every(isNear);
}

// Without a history it is from database 1, which did not note what was replaced.
const isNewHandWork = ({ history, points }) => history !== null && points.some(({ source }) => source !== "pose");

const movesOf = ({ history }) => history?.points ?? [];

/** Whether it was deleted from this copy of its photo by someone who had seen every move of its points. */
const wasDeleted = (one, photo) =>
  hasLeft(one, photo) && movesOf(one).every((version) => photo.former[formerKey(one)].includes(version));

/** A measurement that one phone deleted and made again is not kept beside the new one. */
export function keepRemeasured({ ours, theirs, next }) {
  const isHere = ({ id }) => ours.measurements.has(id);
  const isShared = (one) => isHere(one) && theirs.measurements.has(one.id);
  const isReplaced = (old, photo, others) =>
    wasDeleted(old, photo) && others.some((one) => isSameThing(one, old) || (!isShared(one) && isRemake(one, old)));

  const out = [];
  for (const [mediaId, all] of byField(next.measurements, "mediaId")) {
    const [ourPhoto, theirPhoto] = [ours, theirs].map(({ media }) => media.get(mediaId));
    const arriving = all.filter((one) => !isHere(one));
    const fresh = arriving.filter((one) => !wasDeleted(one, ourPhoto));
    const outdated = all.filter((one) => isHere(one) && !isShared(one) && isReplaced(one, theirPhoto, fresh));
    const staying = all.filter((one) => isHere(one) && !outdated.includes(one));
    const isDouble = (one) => !isNewHandWork(one) && staying.some((other) => isSameThing(one, other));
    const refused = arriving.filter((one) => isReplaced(one, ourPhoto, staying) || isDouble(one));

    for (const { id } of [...outdated, ...refused]) next.measurements.delete(id);
    for (const one of refused) noteLeft(next.media, mediaId, one, movesOf(one));
    out.push(...refused);
  }
  return out;
}

/** A visit, or a person's day, holds one goniometer reading of a test. This phone's stays. */
export function keepRetyped({ ours, next }) {
  const placeOf = ({ visitId, personId, takenAt, test, testSide }) =>
    [visitId ?? `${personId} ${new Date(takenAt).toDateString()}`, test, testSide].join();
  const [here, arriving] = partition([...next.typed.values()], ({ id }) => ours.typed.has(id));
  const filled = new Set(here.map(placeOf));
  const out = arriving.filter((one) => filled.has(placeOf(one)));
  for (const { id } of out) next.typed.delete(id);
  return out;
}

/** What Analyze found on a rebuilt photo, knowing neither its view nor its camera, gives way to the real record's. */
export function dropRebuiltProposals({ ours, theirs, next }) {
  for (const [mediaId, all] of byField(next.measurements, "mediaId")) {
    const sideWhere = (rebuilt) => [ours, theirs].find(({ media }) => media.get(mediaId)?.rebuilt === rebuilt);
    const real = sideWhere(false);
    if (!real || !sideWhere(true)) continue;
    const { view } = real.media.get(mediaId);
    const [known, found] = partition(
      all.filter(({ name }) => name),
      ({ id }) => real.measurements.has(id),
    );
    for (const one of found) {
      if (!isNewHandWork(one) && (known.length > 0 || (view && view !== one.view))) next.measurements.delete(one.id);
    }
  }
}

/**
 * The plain photos that Rebuild made of a measurement image give way to the image. One that has been worked on, or
 * whose file the backup lacks, stays and belongs to the image's person.
 */
export function dropRebuiltImages({ theirs, next }, missing) {
  const measuredIds = measuredIn(next);
  for (const { id: imageId, personId } of next.images.values()) {
    for (const [file, id] of Object.entries(rebuiltIdsOf(imageId))) {
      const photo = next.media.get(id);
      if (!photo) continue;
      const isUsed = photo.label || photo.note || photo.visitId || measuredIds.has(id);
      if (!isUsed && !missing.has(theirs.images.get(imageId)?.[file])) next.media.delete(id);
      else if (!photo.history?.personId) next.media.set(id, withEdit(photo, { personId }));
    }
  }
}
