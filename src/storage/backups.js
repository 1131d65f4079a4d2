import { subMonths } from "date-fns/subMonths";
import { where } from "./sql";

const LAST = "lastBackup";
export const BACKED_UP_UNTIL = "backedUpUntil";

const bothLists = (query) => `${query("media")} UNION ALL ${query("images")}`;

function sizesOf(sql, personId) {
  const { clause, params } = where([personId && ["personId = ?", personId]]);
  return sql.first(
    `SELECT total(bytes) AS bytes, total(bytes * (type = 'video')) AS videoBytes
     FROM (SELECT personId, type, bytes FROM media UNION ALL SELECT personId, 'image', bytes FROM images) ${clause}`,
    params,
  );
}

/** What is known here about backups. */
export default function createBackups({ database }) {
  return {
    /** The `bytes` of all records, the sizes of the `chosen` person's (or everyone's), and the `last` backup or null. */
    status: (personId) =>
      database.read(async (sql) => {
        const all = await sizesOf(sql);
        return {
          bytes: all.bytes,
          hasRecords: all.bytes > 0 || Boolean(await sql.first("SELECT id FROM people LIMIT 1")),
          chosen: personId ? await sizesOf(sql, personId) : all,
          last: (await sql.find("settings", LAST))?.value ?? null,
        };
      }),

    /** Whether a record has gone a month without being in a backup of everyone. */
    isDue: (now = new Date()) =>
      database.read(async (sql) => {
        const span = [(await sql.find("settings", BACKED_UP_UNTIL))?.value ?? "", subMonths(now, 1).toISOString()];
        const waiting = bothLists((table) => `SELECT id FROM ${table} WHERE createdAt > ? AND createdAt <= ?`);
        return Boolean(await sql.first(`${waiting} LIMIT 1`, [...span, ...span]));
      }),

    noteMade: ({ at, everyone, videos }) =>
      database.write((sql) =>
        sql.put("settings", [
          { id: LAST, value: { at, everyone, videos } },
          ...(everyone ? [{ id: BACKED_UP_UNTIL, value: at }] : []),
        ]),
      ),
  };
}
