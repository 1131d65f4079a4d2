import { group } from "d3-array";
import differenceBy from "lodash/differenceBy";
import differenceWith from "lodash/differenceWith";
import isEqual from "lodash/isEqual";
import partition from "lodash/partition";
import { valuesOf } from "../model/fields";
import { VISIT } from "../model/records";
import { awaitingAnalysis, awaitsAnalysis, isViewInDoubt, problemsOf, withDoubtsAccepted } from "../visits/doubts";
import { movedTo } from "../visits/places";
import { openPlaces } from "../visits/plan";
import { putMeasurements } from "./measurements";
import { cleanNew, cleanPatch } from "./records";
import shownWith from "./shownWith";
import { among, amongIds } from "./sql";
import { keepTypedOf, putTyped } from "./typed";
import { patchVisit, patchWithVisits, photosIn } from "./visitRules";

async function withMeasurements(sql, photos) {
  const ids = photos.map(({ id }) => id);
  const all = await sql.select("measurements", [among("mediaId", ids)], "ORDER BY createdAt, id");
  const byPhoto = group(all, ({ mediaId }) => mediaId);
  return photos.map((photo) => ({ photo, measurements: byPhoto.get(photo.id) ?? [] }));
}

const measuredIn = async (sql, visitId) => withMeasurements(sql, await photosIn(sql, visitId));

const MAY_HAVE_PROBLEMS = "json_array_length(analysis, '$.doubts') OR json_extract(analysis, '$.outcome') != 'found'";

export default function createVisits({ database, vault, stamps }) {
  const read = (conditions, { limit = -1, uris = true } = {}) =>
    database.read(async (sql) => {
      const visits = await sql.select("visits", conditions, `ORDER BY startedAt DESC, id LIMIT ${Number(limit)}`);
      const ids = visits.map(({ id }) => id);
      const media = await shownWith(sql, await sql.select("media", [among("visitId", ids)], "ORDER BY createdAt"));
      const photos = group(uris ? await Promise.all(media.map(vault.resolve)) : media, ({ visitId }) => visitId);
      const typed = group(
        await sql.select("typed", [among("visitId", ids)], "ORDER BY createdAt"),
        (one) => one.visitId,
      );
      return visits.map((visit) => ({
        ...visit,
        photos: photos.get(visit.id) ?? [],
        typed: typed.get(visit.id) ?? [],
      }));
    });

  async function create(sql, fields) {
    const created = stamps.created();
    const visit = valuesOf(VISIT, { startedAt: created.createdAt, ...cleanNew(VISIT, fields), ...created });
    await sql.put("visits", [visit]);
    return visit;
  }

  // Until its photos are measured a visit stays unfinished, so that the Library leads back to it after a restart.
  async function finishIfDone(sql, id) {
    const visit = await sql.find("visits", id);
    if (!visit || visit.finishedAt) return;
    const photos = await photosIn(sql, id);
    const typed = await sql.select("typed", [["visitId = ?", id]]);
    if (openPlaces({ ...visit, photos, typed }).length > 0 || photos.some(awaitsAnalysis)) return;
    await patchVisit(sql, stamps, id, { finishedAt: new Date().toISOString() });
  }

  async function putAnalysis(sql, photoId, decide) {
    const visitId = (await sql.find("media", photoId))?.visitId;
    if (!visitId) return null;
    const [[own], others] = partition(await measuredIn(sql, visitId), ({ photo }) => photo.id === photoId);
    const { measurements, ...patch } = decide(own, others);
    const dropped = differenceBy(own.measurements, measurements, "id").map(({ id }) => id);
    if (dropped.length > 0) await sql.remove("measurements", among("id", dropped));
    const changed = differenceWith(measurements, own.measurements, isEqual);
    await putMeasurements(
      sql,
      stamps,
      changed.map((one) => ({ ...one, mediaId: photoId })),
    );
    await patchWithVisits(sql, stamps, [own.photo], patch);
    await finishIfDone(sql, visitId);
    return measuredIn(sql, visitId);
  }

  return {
    get: async (id) => (await read([["id = ?", id ?? null]]))[0] ?? null,

    /**
     * Newest first, each with its `photos` and `typed` readings. A `personId` of null gives nobody's visits. With `uris`
     * false, no file is looked for.
     */
    list: ({ personId, unfinished, ...options } = {}) =>
      read([personId !== undefined && ["personId IS ?", personId], unfinished && ["finishedAt IS NULL"]], options),

    /** Of a person's visits before this one, when the `nth` from the start and the `nth` from the end began, or null. */
    nthBefore: ({ personId, startedAt }, nth) =>
      database.read(async (sql) => {
        const nthIn = (order) =>
          sql.first(
            `SELECT startedAt FROM visits WHERE personId = ? AND startedAt < ? ORDER BY startedAt ${order} LIMIT 1 OFFSET ?`,
            [personId, startedAt, nth - 1],
          );
        const [early, late] = [await nthIn("ASC"), await nthIn("DESC")];
        return early && { early: Date.parse(early.startedAt), late: Date.parse(late.startedAt) };
      }),

    /** Each of these photos as a `{ photo, measurements }`. */
    withMeasurements: (photos) => database.read((sql) => withMeasurements(sql, photos)),

    add: (fields = {}) => database.write(async (sql) => ({ ...(await create(sql, fields)), photos: [] })),

    /** A visit takes its photos along to another person or day. */
    update: (id, patch) =>
      database.write(async (sql) => {
        await patchVisit(sql, stamps, id, cleanPatch(VISIT, patch));
      }),

    /** Leaves places out on purpose. A visit with none left to take is finished. */
    skip: (id, places) =>
      database.write(async (sql) => {
        const visit = await sql.require("visits", id);
        await patchVisit(sql, stamps, id, { skipped: [...new Set([...visit.skipped, ...places])] });
        await finishIfDone(sql, id);
      }),

    /** Gives a visit another plan. Those of its places that have no photo are open, also if they were skipped. */
    replan: (id, plan) =>
      database.write(async (sql) => {
        await patchVisit(sql, stamps, id, { ...cleanPatch(VISIT, { plan }), skipped: [], finishedAt: null });
        await finishIfDone(sql, id);
      }),

    /**
     * Puts a stored photo in a place of `visit`, which is added if it is not stored, and gives the visit's id. The photo
     * that had the place goes to the Library. With `datesVisit` the visit moves to the photo's day, else the reverse.
     */
    place: ({ id, personId, plan, skipped }, photoId, place, { datesVisit } = {}) =>
      database.write(async (sql) => {
        const photo = await sql.require("media", photoId);
        const fields = {
          personId: (await sql.find("people", personId))?.id,
          plan,
          skipped,
          startedAt: photo.capturedAt,
        };
        const visit = (await sql.find("visits", id)) ?? (await create(sql, fields));
        const patch = { visitId: visit.id, ...movedTo(photo, place), analysis: awaitingAnalysis(place) };
        await patchWithVisits(sql, stamps, [photo], patch, { datesVisit });
        return visit.id;
      }),

    /** Saves a goniometer reading in `visit`, which is added if it is not stored, and gives the visit's id. */
    saveReading: ({ id, personId, plan, skipped }, reading) =>
      database.write(async (sql) => {
        const visit = id
          ? await sql.require("visits", id)
          : await create(sql, { personId: (await sql.find("people", personId))?.id, plan, skipped });
        await putTyped(sql, stamps, { ...reading, visitId: visit.id });
        await finishIfDone(sql, visit.id);
        return visit.id;
      }),

    /**
     * Stores the `{ view, analysis, measurements }` that `decide(own, others)` gives for a photo, from the visit's
     * `{ photo, measurements }` as they are at that moment. Gives those afterwards, or null if it is in no visit.
     * Nothing outside that visit changes, and listeners are told which photo was `analyzed`.
     */
    saveAnalysis: (photoId, decide) =>
      database.write((sql) => putAnalysis(sql, photoId, decide), { change: { analyzed: photoId } }),

    acceptDoubts: (photoId, codes) =>
      database.write(async (sql) => {
        const photo = await sql.require("media", photoId);
        await patchWithVisits(sql, stamps, [photo], { analysis: withDoubtsAccepted(photo, codes) });
      }),

    /** The `{ photo, measurements }` with a doubt to answer, among these photos or these measurements' photos. */
    photosInDoubt: ({ mediaIds, measurementIds }) =>
      database.read(async (sql) => {
        const [listed, ids] = mediaIds ? amongIds("media", mediaIds) : amongIds("measurements", measurementIds);
        const chosen = [mediaIds ? listed : `id IN (SELECT mediaId FROM measurements WHERE ${listed})`, ids];
        const photos = await sql.select("media", [chosen, [MAY_HAVE_PROBLEMS]], "ORDER BY capturedAt DESC");
        const isOpen = (one) => (one.photo.visitId ? problemsOf(one).length > 0 : isViewInDoubt(one.photo));
        return (await withMeasurements(sql, photos)).filter(isOpen);
      }),

    /** Its photos stay in the Library, and its goniometer readings with its person. */
    remove: (id) =>
      vault.remove(async (sql) => {
        await keepTypedOf(sql, stamps, id);
        return sql.remove("visits", ["id = ?", id]);
      }),
  };
}
