import { Mutex } from "async-mutex";
import { filesOf } from "../model/records";
import { mediaPath, PENDING_FOLDER, pendingPath, shotPath, SHOTS_FOLDER } from "./paths";
import { explainIfFull } from "./space";
import { among } from "./sql";

// For tidying that the next save, deletion or start repeats: its failure must not undo a finished commit.
const retriedLater = () => {};

/**
 * Keeps files and rows in step. A file that is being added or deleted waits in the pending folder, and one rule
 * settles it after a commit, a rollback or a crash: it goes to the media folder if a row names it, and else is deleted.
 * A fresh recording, of which there is no other copy, waits in the shots folder instead, and is never deleted from there.
 */
export default function createVault({ files, resizer }, database, compaction) {
  const turn = new Mutex();

  async function settlePending(sql) {
    const pending = (await files.list(PENDING_FOLDER)).map(mediaPath);
    const shots = (await files.list(SHOTS_FOLDER)).map(mediaPath);
    const paths = [...pending, ...shots];
    if (paths.length === 0) return;
    const named = new Set((await sql.select("files", [among("path", paths)])).map(({ path }) => path));
    for (const path of pending) {
      const settling = named.has(path) ? files.move(pendingPath(path), path) : files.remove(pendingPath(path));
      await settling.catch(retriedLater);
    }
    for (const path of shots) if (named.has(path)) await files.move(shotPath(path), path).catch(retriedLater);
  }
  const settle = (sql) => settlePending(sql).catch(retriedLater);

  async function clearTraces() {
    await files.clearTemporary().catch(retriedLater);
    await resizer.clearCache().catch(retriedLater);
  }

  const uriOf = async (path) =>
    (await files.uriOf(path)) ?? (await files.uriOf(pendingPath(path))) ?? files.uriOf(shotPath(path));

  /** Adds the URIs that a screen can show; each is null when its file is missing. */
  async function resolve(record, find = uriOf) {
    if (!record) return null;
    const [uri, thumbnailUri, cleanUri] = await Promise.all(filesOf(record).map(find));
    return { ...record, uri, thumbnailUri, ...(record.cleanFile && { cleanUri }), missing: uri === null };
  }

  /** `writeFiles` fills the pending folder; `writeRows` gets its result, inside a transaction. */
  const add = (writeFiles, writeRows) =>
    turn.runExclusive(async () => {
      const written = await writeFiles().catch(async (error) => {
        await database.read(settle);
        throw explainIfFull(error);
      });
      return database.write((sql) => writeRows(sql, written), { afterwards: settle });
    });

  /** Gives up the files of records that this transaction has deleted. */
  async function takeAway(sql, records) {
    for (const path of records.flatMap(filesOf)) {
      if ((await files.sizeOf(path)) !== null) await files.move(path, pendingPath(path));
    }
    await compaction.noteDue(sql);
  }

  return {
    add,
    takeAway,
    uriOf,
    resolve: (record) => resolve(record),

    async tidy() {
      await database.read(settle);
      await clearTraces();
    },

    /** Adds the one record that `describe` gives, and gives it resolved. Once it is committed, nothing fails. */
    async addRecord(table, writeFiles, describe) {
      const stored = await add(writeFiles, async (sql, written) => {
        const record = await describe(sql, written);
        await sql.put(table, [record]);
        return sql.find(table, record.id);
      });
      return resolve(stored, (path) => uriOf(path).catch(() => null));
    },

    /** `deleteRows` gives the deleted records. If one of their files cannot be taken away, nothing is deleted. */
    remove: (deleteRows) =>
      turn.runExclusive(async () => {
        await database.write(async (sql) => takeAway(sql, await deleteRows(sql)), { afterwards: settle });
        await clearTraces();
      }),
  };
}
