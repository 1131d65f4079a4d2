import { group } from "d3-array";
import { identityOf } from "../../measure/named/catalog";
import { formerKey, withEdit } from "../../model/history";
import { rebuiltIdsOf } from "../rebuildStorage";
import { settled } from "../settleVisits";

// Which of two records keeps a place that holds one. Each rule changes `next`, the records as they will be, and gives
// the backup's records that stay out. `ours`, `theirs` and `next` each have a Map of records by id for every table.

// As a share of the photo.
const SAME_SPOT = 0.05;

const hasLeft = (record, parent) => formerKey(record) in (parent?.former ?? {});
const byField = (records, key) => group(records.values(), (record) => record[key]);
const measuredIn = ({ measurements }) => new Set([...measurements.values()].map(({ mediaId }) => mediaId));

/** Notes a record that lost its place, as the database's triggers do, so that the other phone follows this outcome. */
function noteLeft(parents, id, record, value) {
  const parent = parents.get(id);
  parents.set(id, { ...parent, former: { [formerKey(record)]: value, ...parent.former } });
}

/** A photo that was taken out of its visit here and deleted stays away while another fills its view. */
export function keepRetakes({ ours, next }) {
  const byVisit = byField(next.media, "visitId");
  const isFilled = ({ visitId, view }) =>
    byVisit.get(visitId).some((one) => one.view === view && ours.media.has(one.id));
  const retaken = [...next.media.values()].filter(
    (photo) => !ours.media.has(photo.id) && hasLeft(photo, ours.visits.get(photo.visitId)) && isFilled(photo),
  );
  // What somebody wrote on it may be news to this phone.
  const out = retaken.filter(({ label, note }) => !label && !note);
  for (const { id } of out) next.media.delete(id);
  return out;
}

/** Of two photos in one view this phone's stays, unless the backup replaced it. The other goes to the Library. */
export function settleViews({ ours, theirs, next }) {
  const measuredIds = measuredIn(next);
  for (const [visitId, photos] of byField(next.media, "visitId")) {
    const visit = next.visits.get(visitId);
    if (!visit) continue;
    const wasIn = (photo) => ours.media.get(photo.id)?.visitId === visitId;
    const isNew = (photo) => !wasIn(photo) && !hasLeft(photo, ours.visits.get(visitId));
    const replacementOf = (photo) =>
      hasLeft(photo, theirs.visits.get(visitId)) && photos.find((other) => other.view === photo.view && isNew(other));
    const preferred = new Set(photos.filter(wasIn).map((photo) => (replacementOf(photo) || photo).id));

    const rivals = photos.map((photo) => ({ ...photo, measured: measuredIds.has(photo.id) }));
    const { startedAt, photos: staying } = settled(visit, rivals, preferred);
    next.visits.set(visitId, { ...visit, startedAt });
    for (const photo of photos) {
      const stays = staying.some(({ id }) => id === photo.id);
      next.media.set(photo.id, { ...photo, ...(stays ? { personId: visit.personId } : { visitId: null }) });
      if (!stays) noteLeft(next.visits, visitId, photo, true);
    }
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
