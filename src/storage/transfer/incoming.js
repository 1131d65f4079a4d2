import { notingRestore } from "../backups";
import { cleanVideo } from "../cleanVideos";
import { parseFileName, pendingPath } from "../paths";
import { among } from "../sql";
import planMerge from "./planMerge";

/** Merges in a backup's checked records. */
export default function createIncoming({ device, database, vault }) {
  /** The `files` and `tracks` that are needed from the backup, and the `changes` that it would make. */
  async function plan(manifest) {
    const { files: offered, rows, changes } = await database.read((sql) => planMerge(sql, manifest));
    const uris = await Promise.all(offered.map(({ to }) => vault.uriOf(to)));
    const files = offered.filter((_, index) => !uris[index]);
    return { files, tracks: rows.tracks, changes: { ...changes, repaired: files.filter(({ known }) => known).length } };
  }

  async function writeFiles(manifest, source) {
    const { files } = await plan(manifest);
    await source.prepare(files.map(({ from }) => from));
    for (const { from, to } of files) {
      await device.files.move(await source.extract(from), pendingPath(to));
      const { type, role } = parseFileName(to);
      if (type === "video" && !role) await cleanVideo(device.files, pendingPath(to));
    }
  }

  async function writeRows(sql, { rows, replaced }, source) {
    const { tracks, ...others } = rows;
    // A frame can come before its video.
    await sql.exec("PRAGMA defer_foreign_keys = ON");
    for (const [table, list] of Object.entries(others)) await sql.put(table, list);
    for (const stamps of tracks) {
      const here = await sql.find("tracks", stamps.id);
      const track = here?.updatedAt === stamps.updatedAt ? here.track : await source.readTrack(stamps.id);
      await sql.put("tracks", [{ ...stamps, track }]);
    }
    for (const [table, ids] of Object.entries(replaced)) {
      if (ids.length > 0) await vault.takeAway(sql, await sql.remove(table, among("id", ids)));
    }
  }

  return {
    plan,

    /**
     * All or nothing. `source.prepare(names)` is told which files are needed and may refuse, `source.extract(name)`
     * gives one as a temporary file, `source.readTrack(id)` gives a video's track, and `source.finish()` is the last
     * chance to refuse.
     */
    merge: (manifest, source) =>
      vault.add(
        () => writeFiles(manifest, source),
        async (sql) => {
          // Planned again, since a record may have been edited while the files were copied.
          const { changes, ...planned } = await planMerge(sql, manifest);
          await notingRestore(sql, manifest, () => writeRows(sql, planned, source));
          await source.finish();
          return changes;
        },
      ),
  };
}
