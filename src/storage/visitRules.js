import isMatch from "lodash/isMatch";
import pick from "lodash/pick";
import { levelOfVideo } from "../measure/level";
import { withPlaceTraded, withWordOn } from "../visits/doubts";
import { movedTo, placeOf } from "../visits/places";
import { isOnDayOf, isUndated } from "../visits/plan";
import { among } from "./sql";

// A visit is one person on one day, with one photo a place. Every edit of a photo or a visit passes through here, inside
// the caller's transaction. Records that arrive whole, by a migration or a restore, pass through settleVisits.

const HOLDS_NOTHING = `note IS NULL AND NOT EXISTS (SELECT 1 FROM media WHERE visitId = visits.id)
  AND NOT EXISTS (SELECT 1 FROM typed WHERE visitId = visits.id)`;

export const photosIn = (sql, visitId) => sql.select("media", [["visitId = ?", visitId]], "ORDER BY createdAt");

/** Deletes the visits that these records, as they were before they went, left with no photo, reading or note. */
export function removeEmptiedVisits(sql, gone) {
  const visitIds = gone.map(({ visitId }) => visitId);
  const [theirs, ids] = among("id", visitIds);
  return sql.remove("visits", [`${theirs} AND ${HOLDS_NOTHING}`, ids]);
}

/** A frame has its video's person, date and level. One that has a visit, or any of those of its own, keeps it. */
async function editFrames(sql, stamps, video, next) {
  const changed = ["personId", "capturedAt", "undated"].filter((key) => next[key] !== video[key]);
  const [level, nextLevel] = [video, next].map(levelOfVideo);
  for (const frame of await sql.select("media", [["sourceVideoId = ? AND visitId IS NULL", video.id]])) {
    const inherited = changed.filter((key) => frame[key] === video[key]);
    const following = {
      ...pick(next, inherited),
      ...(isMatch(frame, level) && !isMatch(frame, nextLevel) && nextLevel),
    };
    if (!isMatch(frame, following)) await editRecord(sql, stamps, frame, following);
  }
}

/** Edits one photo or video, and the saved images and frames that follow it. */
async function editRecord(sql, stamps, record, patch) {
  const next = stamps.edited(record, { ...(patch.capturedAt && { undated: false }), ...patch });
  if (next.personId !== record.personId) {
    const images = await sql.select("images", [["sourceMediaId = ? AND personId IS ?", record.id, record.personId]]);
    const moved = images.map((image) => stamps.edited(image, { personId: next.personId }));
    await sql.put("images", moved);
  }
  await sql.put("media", [next]);
  if (record.type === "video") await editFrames(sql, stamps, record, next);
}

/** Edits a visit. Its photos follow it to another person or day. */
export async function patchVisit(sql, stamps, id, patch) {
  const visit = await sql.require("visits", id);
  const next = stamps.edited(visit, patch);
  await sql.put("visits", [next]);
  function moved(time) {
    const shifted = new Date(Date.parse(time) + Date.parse(next.startedAt) - Date.parse(visit.startedAt));
    return isOnDayOf(next, shifted) ? shifted.toISOString() : next.startedAt;
  }
  // A follow-up measures as the earlier visit did, so a visit that becomes one is due again.
  const earlier = "SELECT id FROM visits WHERE personId = ? AND startedAt < ?";
  const isDue = next.personId !== visit.personId && (await sql.first(earlier, [next.personId, next.startedAt]));
  for (const photo of await photosIn(sql, visit.id)) {
    const due = isDue && photo.analysis?.outcome === "found" && { analysis: { ...photo.analysis, measuredAs: null } };
    const dated = patch.startedAt && {
      capturedAt: photo.undated ? next.startedAt : moved(photo.capturedAt),
      undated: false,
    };
    const following = { personId: next.personId, ...dated, ...due };
    if (!isMatch(photo, following)) await editRecord(sql, stamps, photo, following);
  }
  return next;
}

/**
 * Makes room for a photo in its place of a visit, and gives the fields with which it belongs there. The photo that had
 * the place leaves the visit. The newcomer takes the visit's date, unless it `datesVisit` or the visit has none.
 */
async function admit(sql, stamps, visit, photo, { datesVisit } = {}) {
  const photos = await photosIn(sql, visit.id);
  const replaced = photos.find((one) => placeOf(one) === placeOf(photo));
  if (replaced) await editRecord(sql, stamps, replaced, { visitId: null });

  const taken = {
    ...(!visit.personId && photo.personId && { personId: photo.personId }),
    ...(!photo.undated && (datesVisit || isUndated({ photos })) && { startedAt: photo.capturedAt }),
  };
  const joined = Object.keys(taken).length > 0 ? await patchVisit(sql, stamps, visit.id, taken) : visit;
  return {
    visitId: joined.id,
    personId: joined.personId,
    capturedAt: isOnDayOf(joined, photo.capturedAt) ? photo.capturedAt : joined.startedAt,
    undated: Boolean(photo.undated) && photos.every(({ undated }) => undated),
  };
}

/** A photo that moves to a filled place trades it for its own, so that correcting both of a swapped pair loses neither. */
async function vacate(sql, stamps, photo, place) {
  const other = (await photosIn(sql, photo.visitId)).find((one) => placeOf(one) === place);
  if (!other) return;
  const measured = await sql.first("SELECT id FROM measurements WHERE mediaId = ? AND name IS NOT NULL", [other.id]);
  const left = placeOf(photo);
  await editRecord(sql, stamps, other, { ...movedTo(other, left), analysis: withPlaceTraded(other, left, measured) });
}

/** Brings a record's visit in line with a patch, and gives the fields that the record needs besides. */
async function patchAround(sql, stamps, record, patch, options) {
  const next = { ...record, ...patch };
  if (!next.visitId || !next.view) return { visitId: null };
  const visit = await sql.require("visits", next.visitId);
  if (visit.id !== record.visitId) return admit(sql, stamps, visit, next, options);

  const movedBy = Date.parse(next.capturedAt) - Date.parse(record.capturedAt);
  const following = {
    ...(next.personId !== record.personId && { personId: next.personId }),
    ...(patch.capturedAt && { startedAt: new Date(Date.parse(visit.startedAt) + movedBy).toISOString() }),
  };
  if (Object.keys(following).length > 0) await patchVisit(sql, stamps, visit.id, following);
  if (placeOf(next) !== placeOf(record)) await vacate(sql, stamps, record, placeOf(next));
  return {};
}

/**
 * Edits photos and videos. A photo takes its whole visit along to another person or day, unless the patch also takes
 * it out with `visitId: null`. A view or test that comes without an `analysis` is the user's word, and answers a doubt.
 */
export async function patchWithVisits(sql, stamps, records, patch, options) {
  for (const { id, visitId } of records) {
    // Editing one photo of a visit can change the others.
    const record = await sql.require("media", id);
    const isAnswer = (patch.view || patch.testBy === "user") && (record.analysis || record.visitId);
    const answered = isAnswer && { analysis: withWordOn(record, patch) };
    const around = await patchAround(sql, stamps, record, patch, options);
    const current = visitId ? await sql.require("media", id) : record;
    await editRecord(sql, stamps, current, { ...answered, ...patch, ...around });
  }
  await removeEmptiedVisits(sql, records);
}

/** A new record as it is to be stored. If its visit was deleted meanwhile, the photo is kept without one. */
export async function joinVisit(sql, stamps, record) {
  const visit = record.view && (await sql.find("visits", record.visitId));
  return { ...record, ...(visit ? await admit(sql, stamps, visit, record) : { visitId: null }) };
}
