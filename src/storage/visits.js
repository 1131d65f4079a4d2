import groupBy from "lodash/groupBy";
import { valuesOf } from "../model/fields";
import { VISIT } from "../model/records";
import { cleanNew, cleanPatch } from "./records";
import { among } from "./sql";
import { patchMedia } from "./visitRules";

export default function createVisits({ database, vault, stamps }) {
  const read = (conditions, limit = -1) =>
    database.read(async (sql) => {
      const visits = await sql.select("visits", conditions, `ORDER BY startedAt DESC, id LIMIT ${Number(limit)}`);
      const ids = visits.map(({ id }) => id);
      const media = await sql.select("media", [among("visitId", ids)], "ORDER BY createdAt");
      const photos = groupBy(await Promise.all(media.map(vault.resolve)), "visitId");
      return visits.map((visit) => ({ ...visit, photos: photos[visit.id] ?? [] }));
    });

  return {
    get: async (id) => (await read([["id = ?", id ?? null]]))[0] ?? null,

    /** Newest first, each with its `photos`. A `personId` of null gives the visits that belong to nobody. */
    list: ({ personId, unfinished, limit } = {}) =>
      read([personId !== undefined && ["personId IS ?", personId], unfinished && ["finishedAt IS NULL"]], limit),

    add: (fields = {}) =>
      database.write(async (sql) => {
        const created = stamps.created();
        const visit = valuesOf(VISIT, { startedAt: created.createdAt, ...cleanNew(VISIT, fields), ...created });
        await sql.put("visits", [visit]);
        return { ...visit, photos: [] };
      }),

    /** A visit that is given to another person takes its photos along. */
    update: (id, patch) =>
      database.write(async (sql) => {
        const before = await sql.require("visits", id);
        const visit = stamps.edited(before, cleanPatch(VISIT, patch));
        await sql.put("visits", [visit]);
        if (visit.personId === before.personId) return;
        const photos = await sql.select("media", [["visitId = ?", id]]);
        await patchMedia(sql, stamps, photos, { visitId: id, personId: visit.personId });
      }),

    /** Its photos stay in the Library. */
    remove: (id) => vault.remove((sql) => sql.remove("visits", ["id = ?", id])),
  };
}
