import { among, where } from "../sql";

// Roughly what a row takes as JSON, besides its note and points.
const ROW_CHARACTERS = 700;

/** Reads records out for a backup. A scope is `{ personId, videos }`; without a person it covers everyone. */
export default function createOutgoing({ database, vault }) {
  return {
    uriOf: vault.uriOf,

    /** The sizes of every record in scope. A video, its frames and their saved images share a `family`. */
    outline: ({ personId, videos }) =>
      database.read(async (sql) => {
        const theirs = personId && ["r.personId = ?", personId];
        const media = where([theirs, !videos && ["type = 'photo'"]]);
        const images = where([theirs]);
        return sql.all(
          `SELECT id, type, ifnull(sourceVideoId, id) AS family,
             bytes + ifnull((SELECT length(track) FROM tracks WHERE id = r.id), 0) AS bytes,
             ${ROW_CHARACTERS} + ifnull(length(note), 0) +
             (SELECT total(${ROW_CHARACTERS} + length(points)) FROM measurements WHERE mediaId = r.id) AS characters
           FROM media r ${media.clause}
           UNION ALL
           SELECT r.id, 'image', coalesce(p.sourceVideoId, p.id, r.id), r.bytes,
             ${ROW_CHARACTERS} + ifnull(length(r.note), 0) + length(snapshot)
           FROM images r LEFT JOIN media p ON p.id = r.sourceMediaId ${images.clause}`,
          [...media.params, ...images.params],
        );
      }),

    /** The records with these ids and all that they need. `withRest` adds what belongs to no record. */
    collect: (ids, { personId, withRest }) =>
      database.read(async (sql) => {
        const linked = (records, key) =>
          !withRest &&
          among(
            "id",
            records.map((record) => record[key]),
          );
        const media = await sql.select("media", [among("id", ids)]);
        const images = await sql.select("images", [among("id", ids)]);
        const visits = await sql.select("visits", [linked(media, "visitId"), personId && ["personId = ?", personId]]);
        const owners = linked([...media, ...images, ...visits], "personId");
        const tracked = where([among("id", ids)]);
        return {
          people: await sql.select("people", [owners, personId && ["id = ?", personId]]),
          visits,
          media,
          measurements: await sql.select("measurements", [among("mediaId", ids)]),
          images,
          tracks: await sql.all(`SELECT id, updatedAt FROM tracks ${tracked.clause}`, tracked.params),
          settings: withRest && !personId ? await sql.select("settings") : [],
        };
      }),
  };
}
