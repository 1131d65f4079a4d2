import { min, range, union } from "d3-array";
import { subMonths } from "date-fns/subMonths";
import { TABLES } from "../model/records";

// Noted in the settings table:
//   lastBackup      when the last backup was made, and what it covered
//   lastFullBackup  when everything was last backed up, and the records' state then
//   restoredParts   for each backup in parts, by its time: { parts, done }
//   backedUpUntil   records added before this are in a backup of everyone
const noted = async (sql, id) => (await sql.find("settings", id))?.value ?? null;
const note = (sql, values) =>
  sql.put(
    "settings",
    Object.entries(values).flatMap(([id, value]) => (value ? { id, value } : [])),
  );

const inBothLists = (query) => ["media", "images"].map((table) => `(${query(table)})`).join(" + ");

const STATES = Object.keys(TABLES)
  .filter((table) => TABLES[table].updatedAt)
  .map(
    (table) =>
      `(SELECT count(*) || ':' || ifnull(sum(CAST(unixepoch(updatedAt, 'subsec') * 1000 AS INT)), 0) FROM ${table})`,
  );

/** A text that differs once any record has been added, saved or deleted, whatever the clock said. */
const stateOf = async (sql) => (await sql.first(`SELECT ${STATES.join(" || ' ' || ")} AS state`)).state;

const partsLeft = ({ parts, done }) => range(1, parts + 1).filter((part) => !done.includes(part));

/** What would be known of a backup once this part of it is restored. `alone` says that the phone had nothing else. */
async function progressWith(sql, { createdAt, part, parts }) {
  const all = await noted(sql, "restoredParts");
  const { done = [], alone = !(await sql.first("SELECT path FROM files LIMIT 1")) } = all?.[createdAt] ?? {};
  return { all, progress: { parts, alone, done: [...union(done, [part])] } };
}

/** Runs `writeRows` and ticks off that part of its backup. On a new phone, that backup is then the last one. */
export async function notingRestore(sql, manifest, writeRows) {
  const { all, progress } = await progressWith(sql, manifest);
  await writeRows();
  const isLastBackup = progress.alone && partsLeft(progress).length === 0 && !(await noted(sql, "backedUpUntil"));
  // The other phone's clock may have been ahead.
  const at = min([manifest.createdAt, new Date().toISOString()]);
  await note(sql, {
    restoredParts: manifest.parts > 1 && { ...all, [manifest.createdAt]: progress },
    backedUpUntil: isLastBackup && at,
    lastFullBackup: isLastBackup && manifest.full && { at, state: await stateOf(sql) },
  });
}

/** What is known here about backups. */
export default function createBackups({ database }) {
  return {
    /**
     * The `bytes` that all records take, of which `videoBytes`; the last `full` backup and whether it `isCurrent` (null
     * if that is not known); a `partial` one made after it; and the `unfinished` restores, each with the parts `left`.
     * A `quick` one leaves `isCurrent` unknown, since that takes a pass over every record.
     */
    status: ({ quick } = {}) =>
      database.read(async (sql) => {
        const { fileBytes, videoBytes, rowBytes, people } = await sql.first(
          `SELECT ${inBothLists((table) => `SELECT total(bytes) FROM ${table}`)} AS fileBytes,
             (SELECT total(bytes) FROM media WHERE type = 'video') AS videoBytes,
             (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS rowBytes,
             (SELECT count(*) FROM people) AS people`,
        );
        const [full, last] = [await noted(sql, "lastFullBackup"), await noted(sql, "lastBackup")];
        return {
          bytes: fileBytes + rowBytes,
          videoBytes,
          hasRecords: fileBytes + people > 0,
          full: full && { at: full.at, isCurrent: full.state && !quick ? full.state === (await stateOf(sql)) : null },
          partial: last?.everyone && last.videos ? null : last,
          unfinished: Object.entries((await noted(sql, "restoredParts")) ?? {})
            .map(([createdAt, progress]) => ({ createdAt, parts: progress.parts, left: partsLeft(progress) }))
            .filter(({ left }) => left.length > 0),
        };
      }),

    /** Whether a record has gone a month without being in a backup of everyone. */
    isDue: (now = new Date()) =>
      database.read(async (sql) => {
        const span = [(await noted(sql, "backedUpUntil")) ?? "", subMonths(now, 1).toISOString()];
        const any = (table) => `SELECT EXISTS (SELECT 1 FROM ${table} WHERE createdAt > ? AND createdAt <= ?)`;
        return (await sql.first(`SELECT ${inBothLists(any)} AS waiting`, [...span, ...span])).waiting > 0;
      }),

    noteMade: ({ at, everyone, videos }) =>
      database.write(async (sql) =>
        note(sql, {
          lastBackup: { at, everyone, videos },
          backedUpUntil: everyone && at,
          lastFullBackup: everyone && videos && { at, state: await stateOf(sql) },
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
