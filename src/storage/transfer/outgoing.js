import { among, where } from "../sql";

// Roughly what a row takes as JSON, besides the columns that can be long.
const ROW_BYTES = 850;

const bytesIn = (...texts) => texts.map((text) => `ifnull(length(CAST(${text} AS BLOB)), 0)`).join(" + ");
const rowBytes = (...columns) => `${ROW_BYTES} + ${bytesIn("json_quote(r.note)", "r.history", ...columns)}`;
const familyOf = (photo) => `${photo}.sourceVideoId, ${photo}.visitId, ${photo}.id`;

// People and visits come last, since most have gone into a part with their photos by then.
const OUTLINE = `
  SELECT id, type, personId, visitId, coalesce(${familyOf("r")}) AS family,
    bytes + ifnull((SELECT length(track) FROM tracks WHERE id = r.id), 0) AS bytes,
    ${rowBytes("analysis", "former")} +
    (SELECT total(${ROW_BYTES / 2} + ${bytesIn("points", "viewpoint", "history")}) FROM measurements WHERE mediaId = r.id)
    AS jsonBytes
  FROM media r
  UNION ALL
  SELECT r.id, 'image', r.personId, NULL, coalesce(${familyOf("p")}, r.id), r.bytes, ${rowBytes("snapshot")}
  FROM images r LEFT JOIN media p ON p.id = r.sourceMediaId
  UNION ALL
  SELECT r.id, 'typed', ifnull(v.personId, r.personId), r.visitId, ifnull(r.visitId, r.id), 0, ${ROW_BYTES}
  FROM typed r LEFT JOIN visits v ON v.id = r.visitId
  UNION ALL
  SELECT id, 'visit', personId, NULL, id, 0, ${rowBytes("former")} FROM visits r
  UNION ALL
  SELECT id, 'person', id, NULL, id, 0, ${rowBytes("pins", "json_quote(reportNote)")} FROM people r`;

/** Reads records out for a backup. A scope is `{ personId, videos }`; without a person it covers everyone. */
export default function createOutgoing({ database, vault }) {
  const fromOutline = (columns, { personId, videos }) => {
    const { clause, params } = where([personId && ["personId = ?", personId], !videos && ["type != 'video'"]]);
    return database.read((sql) => sql.all(`SELECT ${columns} FROM (${OUTLINE}) ${clause}`, params));
  };

  return {
    uriOf: vault.uriOf,

    /** The sizes of every record in scope. A video or visit, its photos and their saved images share a `family`. */
    outline: (scope) => fromOutline("*", scope),

    /** About how many `bytes` a backup of this person or of everyone takes, and how many of them are `videoBytes`. */
    async sizes(personId) {
      const totals = "total(bytes + jsonBytes) AS bytes, total(bytes * (type = 'video')) AS videoBytes";
      return (await fromOutline(totals, { personId, videos: true }))[0];
    },

    /** The records with these ids, by table, with their measurements and the stamps of their tracks. */
    collect: (ids, { withSettings }) =>
      database.read(async (sql) => {
        const chosen = [among("id", ids)];
        const { clause, params } = where(chosen);
        return {
          people: await sql.select("people", chosen),
          visits: await sql.select("visits", chosen),
          media: await sql.select("media", chosen),
          measurements: await sql.select("measurements", [among("mediaId", ids)]),
          images: await sql.select("images", chosen),
          typed: await sql.select("typed", chosen),
          tracks: await sql.all(`SELECT id, updatedAt, history FROM tracks ${clause}`, params),
          settings: withSettings ? await sql.select("settings") : [],
        };
      }),
  };
}
