import isEqual from "lodash/isEqual";
import { withEdit } from "../model/history";
import { MEDIA } from "../model/records";
import { cleanVideo } from "./cleanVideos";
import { fileColumns, pendingPath } from "./paths";
import writePhoto, { writeThumbnail } from "./photoFile/writePhoto";
import { cleanNew, cleanPatch } from "./records";
import shownWith from "./shownWith";
import { requireRoom } from "./space";
import { among } from "./sql";
import { joinVisit, patchWithVisits, removeEmptiedVisits } from "./visitRules";

/**
 * The same person's record of a pending photo, if it is stored already. One file always gives the same JPEG. Dates tell
 * two photos apart only where both came from their files.
 */
async function findTwin(sql, files, photo) {
  const alike = await sql.select("media", [
    ["personId IS ? AND type = 'photo'", photo.personId ?? null],
    ["bytes = ? AND width = ? AND height = ?", photo.bytes, photo.width, photo.height],
    photo.sourceVideoId && ["sourceVideoId = ? AND sourceTimeMs = ?", photo.sourceVideoId, photo.sourceTimeMs],
    // A photo has one view, so a frame that is measured in both planes is kept for each.
    photo.sourceVideoId && photo.view && ["ifnull(view, ?) = ?", photo.view, photo.view],
  ]);
  const fitsDate = (other) => photo.undated || other.history?.capturedAt || other.capturedAt === photo.capturedAt;
  for (const other of alike.filter(fitsDate)) {
    const stored = await files.read(other.thumbnailFile).catch(() => null);
    const same = isEqual(stored, await files.read(pendingPath(photo.thumbnailFile)));
    if (same && (await files.sizeOf(other.fileUri))) return other;
  }
  return null;
}

export default function createMedia({ device, database, vault, stamps }) {
  /** A file from the camera comes with its `shot` (shots.js), whose id the record takes so that no retry doubles it. */
  async function add(fields, { shot, once }, writeFiles) {
    const given = cleanNew(MEDIA, fields);
    const id = shot?.id ?? device.ids.create();
    const stored = await vault.addRecord(
      "media",
      () => writeFiles(id),
      async (sql, { takenAt, fovDeg, ...written }) => {
        const record = { ...given, ...written, ...stamps.created(id) };
        record.capturedAt ??= takenAt ?? record.createdAt;
        record.undated &&= !takenAt;
        record.fovDeg ??= fovDeg;
        record.overlaysBaked = { ...MEDIA.overlaysBaked.default, ...record.overlaysBaked };
        // A link to something that was deleted meanwhile is dropped, so that the photo itself is kept.
        record.personId = (await sql.find("people", record.personId))?.id;
        record.sourceVideoId = (await sql.find("media", record.sourceVideoId))?.id;
        // Where a twin stands in, no row names the new files, so the vault deletes them.
        return (once && (await findTwin(sql, device.files, record))) || joinVisit(sql, stamps, record);
      },
    );
    return stored.id === id ? stored : { ...stored, repeated: true };
  }

  return {
    get: (id) =>
      database.read(async (sql) => {
        const [record = null] = await shownWith(sql, await sql.select("media", [["id = ?", id ?? null]]));
        return vault.resolve(record);
      }),

    /** The `uri` and `thumbnailUri` of these records by id, for those that were read without. */
    urisOf: (ids) =>
      database.read(async (sql) => {
        const records = await Promise.all((await sql.select("media", [among("id", ids)])).map(vault.resolve));
        return Object.fromEntries(records.map(({ id, uri, thumbnailUri }) => [id, { uri, thumbnailUri }]));
      }),

    /**
     * Stores a normalised copy of the picture at `asset.uri`, which is left where it is. With `once`, a photo that the
     * person already has is given back instead, marked `repeated`.
     */
    addPhoto: (asset, fields = {}, { once } = {}) =>
      add(fields, { shot: asset.shot, once }, async (id) => ({
        type: "photo",
        ...(await writePhoto(device, asset, fileColumns(id, "photo"))),
      })),

    /** Moves the video at `uri` into storage, so that even a large one is never read or held twice. */
    addVideo: ({ uri, shot, posterUri, width, height, durationMs, takenAt }, fields = {}) =>
      add(fields, { shot }, async (id) => {
        await requireRoom(device.files);
        const columns = fileColumns(id, "video", shot?.path ?? uri);
        const thumbnail = await writeThumbnail(device, posterUri, columns);
        const bytes = thumbnail.bytes + (await device.files.sizeOf(uri));
        if (!shot) await device.files.move(uri, pendingPath(columns.fileUri));
        await cleanVideo(device.files, shot?.path ?? pendingPath(columns.fileUri));
        return { type: "video", ...columns, bytes, width, height, durationMs: Math.round(durationMs), takenAt };
      }),

    update: (ids, patch) =>
      database.write(async (sql) => {
        const records = await sql.select("media", [among("id", ids)]);
        await patchWithVisits(sql, stamps, records, cleanPatch(MEDIA, patch));
      }),

    /** Deletes records with their measurements, tracks and files. Saved images and frames stay, unlinked. */
    remove: (ids) =>
      vault.remove(async (sql) => {
        const removed = await sql.remove("media", among("id", ids));
        await removeEmptiedVisits(sql, removed);
        return removed;
      }),
  };
}

/** A video's tracked landmarks, as one JSON document. */
export function createTracks({ database, stamps }) {
  return {
    get: (mediaId) => database.read(async (sql) => (await sql.find("tracks", mediaId))?.track ?? null),

    /** `[{ video, result }]` for the person's videos that are filed under a test. */
    results: (personId) =>
      database.read(async (sql) => {
        const rows = await sql.all(
          "SELECT media.*, track -> 'result' AS track FROM media JOIN tracks USING (id) WHERE personId = ?",
          [personId],
        );
        return rows.flatMap(({ track: result, ...video }) => (result ? { video, result } : []));
      }),

    save: (mediaId, track) =>
      database.write(async (sql) => {
        const { id } = await sql.require("media", mediaId);
        const before = await sql.first("SELECT id, updatedAt, history FROM tracks WHERE id = ?", [id]);
        const fresh = stamps.created(id);
        await sql.put("tracks", [{ ...(before ? withEdit(before, { updatedAt: fresh.updatedAt }) : fresh), track }]);
      }),
  };
}
