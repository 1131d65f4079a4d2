import { imageSearch, recordSearch } from "./search";
import { among, where } from "./sql";

const PAGE_SIZE = 60;

// Photos and videos are listed by when they were taken, measurement images by when they were saved.
const MEDIA = {
  table: "media",
  order: ["capturedAt", "createdAt", "id"],
  columns: "capturedAt AS date, (SELECT count(*) FROM measurements WHERE mediaId = r.id) AS measurementCount",
};
const IMAGES = { table: "images", order: ["createdAt", "id"], columns: "createdAt AS date, 'image' AS type" };

const listOf = ({ type }) => (type === "image" ? IMAGES : MEDIA);

const matching = ({ type = "photo", personId, search, undated, ids }) => [
  ids && among("id", ids),
  undated && [type === "image" ? "false" : "undated = 1"],
  type !== "image" && ["type = ?", type],
  personId && ["personId = ?", personId],
  ...(type === "image" ? imageSearch : recordSearch)(search),
];

/** The Library's three lists. A filter is `{ type: "photo" | "video" | "image", personId, search, undated, ids }`. */
export default function createLibrary({ database, vault }) {
  return {
    /** Newest first. */
    page: ({ limit = PAGE_SIZE, offset = 0, ...filter }) =>
      database.read(async (sql) => {
        const { table, order, columns } = listOf(filter);
        const { clause, params } = where(matching(filter));
        const newestFirst = `ORDER BY ${order.map((column) => `${column} DESC`)}`;
        // The inner query runs on an index alone, so rows that are skipped cost next to nothing.
        const rows = await sql.all(
          `SELECT *, ${columns}, (SELECT name FROM people WHERE id = r.personId) AS personName
           FROM ${table} r
           WHERE rowid IN (SELECT rowid FROM ${table} ${clause} ${newestFirst} LIMIT ? OFFSET ?) ${newestFirst}`,
          [...params, limit, offset],
        );
        return { items: await Promise.all(rows.map(vault.resolve)) };
      }),

    count: (filter) =>
      database.read(async (sql) => {
        const { clause, params } = where(matching(filter));
        return (await sql.first(`SELECT count(*) AS total FROM ${listOf(filter).table} ${clause}`, params)).total;
      }),
  };
}
