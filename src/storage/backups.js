import { min, range, union } from "d3-array";
import { subMonths } from "date-fns/subMonths";

// The keys are declared in model/settings.js.
const noted = async (sql, id) => (await sql.find("settings", id))?.value ?? null;
const note = (sql, values) =>
  sql.put(
    "settings",
    Object.entries(values).flatMap(([id, value]) => (value ? { id, value } : [])),
  );

const inBothLists = (query) => ["media", "images"].map((table) => `(${query(table)})`).join(" + ");

async function addedBetween(sql, after, until = "9999") {
  const count = inBothLists((table) => `SELECT count(*) FROM ${table} WHERE createdAt > ? AND createdAt <= ?`);
  return (await sql.first(`SELECT ${count} AS total`, [after, until, after, until])).total;
}

const partsLeft = ({ parts, done }) => range(1, parts + 1).filter((part) => !done.includes(part));

/** What would be known of a backup once this part of it is restored. `alone` says that the phone had nothing else. */
async function progressWith(sql, { createdAt, part, parts }) {
  const all = await noted(sql, "restoredParts");
  const { done = [], alone = !(await sql.first("SELECT path FROM files LIMIT 1")) } = all?.[createdAt] ?? {};
  return { all, progress: { parts, alone, done: [...union(done, [part])] } };
}

/** Call in the restore's transaction, before its rows are written. On a new phone, that backup is the last one. */
export async function noteRestored(sql, manifest) {
  const { all, progress } = await progressWith(sql, manifest);
  const isLastBackup = progress.alone && partsLeft(progress).length === 0 && !(await noted(sql, "backedUpUntil"));
  // The other phone's clock may have been ahead.
  const at = min([manifest.createdAt, new Date().toISOString()]);
  await note(sql, {
    restoredParts: manifest.parts > 1 && { ...all, [manifest.createdAt]: progress },
    backedUpUntil: isLastBackup && at,
    lastFullBackup: isLastBackup && manifest.full && at,
  });
}

/** What is known here about backups. */
export default function createBackups({ database }) {
  return {
    /**
     * The `bytes` that all records take; the last `full` backup with the records `added` since, or null; a `partial` one
     * made after it, or null; and the `unfinished` restores, each with the parts `left`.
     */
    status: () =>
      database.read(async (sql) => {
        const { fileBytes, rowBytes, people } = await sql.first(
          `SELECT ${inBothLists((table) => `SELECT total(bytes) FROM ${table}`)} AS fileBytes,
             (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS rowBytes,
             (SELECT count(*) FROM people) AS people`,
        );
        const [at, last] = [await noted(sql, "lastFullBackup"), await noted(sql, "lastBackup")];
        return {
          bytes: fileBytes + rowBytes,
          hasRecords: fileBytes + people > 0,
          full: at && { at, added: await addedBetween(sql, at) },
          partial: last?.everyone && last.videos ? null : last,
          unfinished: Object.entries((await noted(sql, "restoredParts")) ?? {})
            .map(([createdAt, progress]) => ({ createdAt, parts: progress.parts, left: partsLeft(progress) }))
            .filter(({ left }) => left.length > 0),
        };
      }),

    /** Whether a record has gone a month without being in a backup of everyone. */
    isDue: (now = new Date()) =>
      database.read(async (sql) => {
        const since = (await noted(sql, "backedUpUntil")) ?? "";
        return (await addedBetween(sql, since, subMonths(now, 1).toISOString())) > 0;
      }),

    noteMade: ({ at, everyone, videos }) =>
      database.write((sql) =>
        note(sql, {
          lastBackup: { at, everyone, videos },
          backedUpUntil: everyone && at,
          lastFullBackup: everyone && videos && at,
        }),
      ),

    /** The numbers of a backup's parts that are still to restore after this one. */
    partsAfter: (manifest) => database.read(async (sql) => partsLeft((await progressWith(sql, manifest)).progress)),

    /** Stops asking for the rest of the backup that was made at this time. */
    forgetParts: (createdAt) =>
      database.write(async (sql) => {
        const { [createdAt]: forgotten, ...restoredParts } = await noted(sql, "restoredParts");
        await note(sql, { restoredParts });
      }),
  };
}
