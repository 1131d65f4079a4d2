import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import groupBy from "lodash/groupBy";
import pick from "lodash/pick";
import { fileColumns, pendingPath } from "./paths";
import writePhoto, { writeThumbnail } from "./photoFile/writePhoto";
import { cleanFields } from "./records";
import { requireRoom } from "./space";
import { among } from "./sql";

const EDITABLE = ["label", "note", "capturedAt", "personId", "visitId", "view", "levelDeg", "levelSource"];
const AT_CAPTURE = [...EDITABLE, "camera", "deviceRollDeg", "overlaysBaked", "sourceVideoId", "sourceTimeMs"];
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
    const next = stamps.edited(record, { ...patch, ...(visit?.personId && { personId: visit.personId }) });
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

export default function createMedia({ device, database, vault, stamps }) {
  async function add(fields, writeFiles) {
    const given = cleanFields(fields, AT_CAPTURE);
    const id = device.ids.create();
    return vault.addRecord(
      "media",
      () => writeFiles(id),
      async (sql, { takenAt, ...written }) => {
        const record = { ...given, ...written, ...stamps.created(id) };
        record.capturedAt ??= takenAt ?? record.createdAt;
        record.overlaysBaked = { grid: false, guide: false, ...record.overlaysBaked };
        // A link to something that was deleted meanwhile is dropped, so that the photo itself is kept.
        const visit = await sql.find("visits", record.visitId);
        record.visitId = visit?.id;
        record.personId = visit?.personId ?? (await sql.find("people", record.personId))?.id;
        record.sourceVideoId = (await sql.find("media", record.sourceVideoId))?.id;
        return record;
      },
    );
  }

  return {
    get: (id) => database.read(async (sql) => vault.resolve(await sql.find("media", id))),

    /** Stores a normalised copy of the picture at `asset.uri`, which is left where it is. */
    addPhoto: (asset, fields = {}) =>
      add(fields, async (id) => ({ type: "photo", ...(await writePhoto(device, asset, fileColumns(id, "photo"))) })),

    /** Moves the video at `uri` into storage, so that even a large one is never read or held twice. */
    addVideo: ({ uri, posterUri, width, height, durationMs }, fields = {}) =>
      add(fields, async (id) => {
        await requireRoom(device.files);
        const columns = fileColumns(id, "video", uri);
        const thumbnail = await writeThumbnail(device, posterUri, columns);
        const bytes = thumbnail.bytes + (await device.files.sizeOf(uri));
        await device.files.move(uri, pendingPath(columns.fileUri));
        return { type: "video", ...columns, bytes, width, height, durationMs: Math.round(durationMs) };
      }),

    update: (ids, patch) =>
      database.write(async (sql) => {
        const clean = cleanFields(patch, EDITABLE);
        const records = await sql.select("media", [among("id", ids)]);
        for (const group of Object.values(groupBy(records, "visitId"))) {
          const visit = await sql.find("visits", group[0].visitId);
          await (visit ? patchInVisit(sql, stamps, visit, group, clean) : patchMedia(sql, stamps, group, clean));
        }
      }),

    /** Deletes records with their measurements, tracks and files. Saved images and frames stay, unlinked. */
    remove: (ids) =>
      vault.remove(async (sql) => {
        const removed = await sql.remove("media", among("id", ids));
        const [theirs, visitIds] = among(
          "id",
          removed.map(({ visitId }) => visitId),
        );
        await sql.remove("visits", [`${theirs} AND ${HOLDS_NOTHING}`, visitIds]);
        return removed;
      }),
  };
}
