import { group } from "d3-array";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import pick from "lodash/pick";
import { among } from "./sql";

// What adding, changing and deleting photos means for their visits. Each runs inside the caller's transaction.

const HOLDS_NOTHING = "note IS NULL AND NOT EXISTS (SELECT 1 FROM media WHERE visitId = visits.id)";

/** A frame shows whoever its video shows, on that day. One that was given a person or date of its own keeps it. */
async function patchFrames(sql, stamps, video, next) {
  const changed = ["personId", "capturedAt"].filter((key) => next[key] !== video[key]);
  for (const frame of await sql.select("media", [["sourceVideoId = ?", video.id]])) {
    const inherited = changed.filter((key) => frame[key] === video[key]);
    if (inherited.length > 0) await patchMedia(sql, stamps, [frame], pick(next, inherited));
  }
}

/** Applies a patch to media records, and keeps each one's person, visit, frames and saved images in agreement. */
export async function patchMedia(sql, stamps, records, patch) {
  const visit = patch.visitId ? await sql.require("visits", patch.visitId) : null;
  for (const record of records) {
    const next = stamps.edited(record, {
      ...(patch.capturedAt && { undated: false }),
      ...patch,
      ...(visit?.personId && { personId: visit.personId }),
    });
    if (next.personId !== record.personId) {
      if (!visit) next.visitId = null;
      const images = await sql.select("images", [["sourceMediaId = ? AND personId IS ?", record.id, record.personId]]);
      const moved = images.map((image) => stamps.edited(image, { personId: next.personId }));
      await sql.put("images", moved);
    }
    await sql.put("media", [next]);
    if (record.type === "video") await patchFrames(sql, stamps, record, next);
  }
}

/**
 * Patches some photos of a visit. A visit is one person on one day, so it follows a corrected date, and a change of
 * person unless that would take photos away from somebody.
 */
async function patchInVisit(sql, stamps, visit, chosen, patch) {
  const isChosen = ({ id }) => chosen.some((photo) => photo.id === id);
  const others = (await sql.select("media", [["visitId = ?", visit.id]])).filter((photo) => !isChosen(photo));
  const { personId = visit.personId, capturedAt } = patch;
  const follows = personId === visit.personId ? capturedAt : !visit.personId || others.length === 0;
  if (!follows || "visitId" in patch) return patchMedia(sql, stamps, chosen, patch);

  const onTheDay = (time) =>
    capturedAt ? addDays(time, differenceInCalendarDays(capturedAt, time)).toISOString() : time;
  await sql.put("visits", [stamps.edited(visit, { personId, startedAt: onTheDay(visit.startedAt) })]);
  const together = { visitId: visit.id, personId };
  for (const photo of others) {
    await patchMedia(sql, stamps, [photo], { ...together, capturedAt: onTheDay(photo.capturedAt) });
  }
  return patchMedia(sql, stamps, chosen, { ...patch, ...together });
}

/** Applies a patch to media records, and to the visits that must follow them. */
export async function patchWithVisits(sql, stamps, records, patch) {
  for (const [visitId, chosen] of group(records, (record) => record.visitId)) {
    const visit = await sql.find("visits", visitId);
    await (visit ? patchInVisit(sql, stamps, visit, chosen, patch) : patchMedia(sql, stamps, chosen, patch));
  }
}

/** A new record as it is to be stored. If its visit was deleted meanwhile, the photo is kept without one. */
export async function joinVisit(sql, stamps, record) {
  const visit = await sql.find("visits", record.visitId);
  return { ...record, visitId: visit?.id, personId: visit?.personId ?? record.personId };
}

/** Deletes the visits that these deleted records left with neither a photo nor a note. */
export function removeEmptiedVisits(sql, removed) {
  const visitIds = removed.map(({ visitId }) => visitId);
  const [theirs, ids] = among("id", visitIds);
  return sql.remove("visits", [`${theirs} AND ${HOLDS_NOTHING}`, ids]);
}
