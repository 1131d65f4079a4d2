import { BACKED_UP_UNTIL } from "../backups";
import { pendingPath } from "../paths";
import planMerge from "./planMerge";

/** Merges in a backup's checked records. */
export default function createIncoming({ device, database, vault }) {
  /** The files that are not here yet, and how many records are added or updated and missing files repaired. */
  async function plan(records) {
    const { files: offered, added, updated } = await database.read((sql) => planMerge(sql, records));
    const uris = await Promise.all(offered.map(({ to }) => vault.uriOf(to)));
    const files = offered.filter((_, index) => !uris[index]);
    return { files, added, updated, repaired: files.filter(({ known }) => known).length };
  }

  async function writeFiles(records, source) {
    const { files } = await plan(records);
    await source.prepare(files.map(({ from }) => from));
    for (const { from, to } of files) await device.files.move(await source.extract(from), pendingPath(to));
  }

  async function writeRows(sql, records, source) {
    // Planned again, since a record may have been edited while the files were copied.
    const { rows, added, updated } = await planMerge(sql, records);
    const { tracks, ...others } = rows;
    if (added > 0 && !(await sql.first("SELECT path FROM files LIMIT 1"))) {
      await sql.put("settings", [{ id: BACKED_UP_UNTIL, value: records.createdAt }]);
    }
    // A frame can come before its video.
    await sql.exec("PRAGMA defer_foreign_keys = ON");
    for (const [table, list] of Object.entries(others)) await sql.put(table, list);
    for (const track of tracks) await sql.put("tracks", [{ ...track, track: await source.readTrack(track.id) }]);
    await source.finish();
    return { added, updated };
  }

  return {
    plan,

    /**
     * All or nothing. `source.prepare(names)` is told which files are needed and may refuse, `source.extract(name)`
     * gives one as a temporary file, `source.readTrack(id)` gives a video's track, and `source.finish()` is the last
     * chance to refuse.
     */
    merge: (records, source) =>
      vault.add(
        () => writeFiles(records, source),
        (sql) => writeRows(sql, records, source),
      ),
  };
}
