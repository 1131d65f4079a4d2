import keyBy from "lodash/keyBy";
import memoize from "lodash/memoize";
import { computeAngles, saveProblem } from "../measure/angles";
import { needsReference } from "../measure/kinds";
import cleanValue from "../model/cleanValue";
import { valuesOf } from "../model/fields";
import { formerKey } from "../model/history";
import { MEASURED } from "../model/records";
import { UserError } from "../utils/errors";
import { recordSearch } from "./search";
import shownWith from "./shownWith";
import { among, amongIds, anyOf, where, within } from "./sql";
import { patchWithVisits } from "./visitRules";

const VIEWS_DIFFER = "This photo has been measured in another view meanwhile. Check the view, then save again.";

/** A measurement's own fields with fresh angles. Refuses one that is not valid on the photo. */
export function checkedFields(measurement, photo) {
  const problem = saveProblem(measurement, photo);
  if (problem) throw new UserError(problem, { code: "invalidMeasurement" });
  return {
    ...valuesOf(MEASURED, measurement),
    reference: needsReference(measurement.kind) ? measurement.reference : null,
    ownName: measurement.name ? null : cleanValue(measurement.ownName ?? null, "name", MEASURED.ownName),
    angles: computeAngles(measurement, photo),
  };
}

/** Whether this is a copy of a stored measurement that has been deleted since it was read. */
const wasDeleted = (measurement, photo) =>
  measurement.id && measurement.createdAt && formerKey(measurement) in (photo.former ?? {});

/** Saves measurements inside the caller's transaction, and gives them back with their ids and angles. */
export async function putMeasurements(sql, stamps, measurements) {
  const photoOf = memoize((id) => sql.require("media", id));
  const ids = measurements.map(({ id }) => id);
  const stored = keyBy(await sql.select("measurements", [among("id", ids)]), "id");
  const saved = [];
  for (const measurement of measurements) {
    const photo = await photoOf(measurement.mediaId);
    const fields = { mediaId: photo.id, ...checkedFields(measurement, photo) };
    const before = stored[measurement.id];
    if (!before && wasDeleted(measurement, photo)) {
      throw new UserError("A measurement has been deleted meanwhile, so nothing was saved.", { code: "deleted" });
    }
    saved.push(before ? stamps.edited(before, fields) : { ...stamps.created(measurement.id), ...fields });
  }
  await sql.put("measurements", saved);
  return saved;
}

const onPhoto = (sql, mediaId) => sql.select("measurements", [["mediaId = ?", mediaId]], "ORDER BY createdAt, id");

const JOINED = "FROM media p JOIN measurements m ON m.mediaId = p.id";
const NEWEST_FIRST = "ORDER BY p.capturedAt DESC, p.createdAt DESC, p.id DESC, m.createdAt, m.id";

// All that decides whether, and in which place, `earlierViews` looks back to a measurement.
const ALIKE = `p.view, p.position, p.test, p.testSide, p.analysis -> 'doubts', p.analysis -> 'outcome',
  m.name, m.side, m.view, instr(m.points, '"manual"') > 0`;

const PLACE = ['"view"', "position", "test", "testSide"];
/** A follow-up looks back over at most this many photos of each place. */
export const LOOKS_BACK = 10;

/** The photos on which a person's earlier visits last had each sort of measurement. */
function lastOfEach(personId, { id = null, startedAt }) {
  const inVisits = "personId = ? AND visitId IS NOT NULL";
  const { clause, params } = where([
    [`${inVisits} AND visitId IS NOT ? AND NOT undated`, personId, id],
    ...PLACE.map((column) => [`${column} IS place.${column}`]),
    startedAt && ["capturedAt < ?", startedAt],
  ]);
  const newest = `SELECT p.id, max(p.capturedAt || p.createdAt || p.id)
    FROM (SELECT DISTINCT ${PLACE} FROM media WHERE ${inVisits}) place
    CROSS JOIN media p ON p.rowid IN (SELECT rowid FROM media ${clause} ORDER BY capturedAt DESC LIMIT ${LOOKS_BACK})
    CROSS JOIN measurements m ON m.mediaId = p.id
    GROUP BY ${ALIKE}`;
  return [`p.id IN (SELECT id FROM (${newest}))`, personId, ...params];
}

const matching = ({ ids, personId, visitId, search, own, lastBefore, since, until, names }) => [
  ...recordSearch(search, "p"),
  ids && amongIds("measurements", ids, "m"),
  own && ["m.ownName IS NOT NULL AND p.personId IS ?", personId ?? null],
  personId && (lastBefore ? lastOfEach(personId, lastBefore) : ["p.personId = ?", personId]),
  visitId && ["p.visitId = ?", visitId],
  ...within("p.capturedAt", { since, until }),
  // Until a photo has a position, all of its measurements tell its test.
  names && anyOf([among("m.name", names), ["m.ownName IS NOT NULL OR p.position IS NULL"]]),
  !ids && !visitId && !lastBefore && ["p.type = 'photo'"],
];

export default function createMeasurements({ database, vault, stamps }) {
  return {
    /** In the order in which they were first saved. */
    forMedia: (mediaId) => database.read((sql) => onPhoto(sql, mediaId)),

    /** Saves all or none, and gives them back with their ids and angles. */
    save: (measurements) => database.write((sql) => putMeasurements(sql, stamps, measurements)),

    /**
     * Saves some of a photo's measurements, removes others by id, and sets its `view` and `trial` fields if they are
     * given, all or nothing. Gives the `photo` and its `measurements` as they then are.
     */
    async revise(mediaId, { save = [], remove = [], view, trial }) {
      let revised;
      async function write(sql) {
        const removed = await sql.remove("measurements", among("id", remove));
        await putMeasurements(sql, stamps, save);
        const measurements = await onPhoto(sql, mediaId);
        const viewed = view !== undefined && { view };
        if (viewed && measurements.some((one) => one.name && one.view !== view)) throw new UserError(VIEWS_DIFFER);
        if (viewed || trial) {
          await patchWithVisits(sql, stamps, [await sql.require("media", mediaId)], { ...viewed, ...trial });
        }
        const [photo] = await shownWith(sql, [await sql.require("media", mediaId)]);
        revised = { photo, measurements };
        return removed;
      }
      await (remove.length > 0 ? vault.remove(write) : database.write(write));
      return revised;
    },

    remove: (ids) => vault.remove((sql) => sql.remove("measurements", among("id", ids))),

    /**
     * `[{ measurement, photo }]`, newest photo first. With `uris` false, no file is looked for. `own` gives those that
     * the user named, of that person or of nobody. `lastBefore` a visit keeps to the photos that it may look back to,
     * `since` and `until` to those of a time, and `names` to what their values and the user's own are made from.
     */
    withPhotos: ({ uris = true, ...filter } = {}) =>
      database.read(async (sql) => {
        const { clause, params } = where(matching(filter));
        const measurements = await sql.all(`SELECT m.* ${JOINED} ${clause} ${NEWEST_FIRST}`, params);
        const mediaIds = measurements.map(({ mediaId }) => mediaId);
        const photos = await shownWith(sql, await sql.select("media", [among("id", mediaIds)]));
        const byId = keyBy(uris ? await Promise.all(photos.map(vault.resolve)) : photos, "id");
        return measurements.map((measurement) => ({ measurement, photo: byId[measurement.mediaId] }));
      }),

    /** `[{ id, mediaId }]` for what `withPhotos` would give, in its order, without reading the records. */
    outline: ({ limit = -1, ...filter } = {}) =>
      database.read(async (sql) => {
        const { clause, params } = where(matching(filter));
        return sql.all(`SELECT m.id, m.mediaId ${JOINED} ${clause} ${NEWEST_FIRST} LIMIT ?`, [...params, limit]);
      }),

    count: (filter = {}) =>
      database.read(async (sql) => {
        const { clause, params } = where(matching(filter));
        // Only photos are measured, so without a filter there is nothing to join.
        const rows = params.length > 0 ? `${JOINED} ${clause}` : "FROM measurements";
        return (await sql.first(`SELECT count(*) AS total ${rows}`, params)).total;
      }),
  };
}
