import { range } from "d3-array";
import chunk from "lodash/chunk";
import { openFile } from "../utils/binaryFile";
import blankingsOf from "../video/blankings";

const MOST_ZEROS = 65536;
const WRITES_A_CALL = 500;

const DUE = "videoCleaningDue";

/** Call where videos become records without passing through `cleanVideo`. */
export const noteCleaningDue = (sql) =>
  sql.exec(`INSERT OR IGNORE INTO settings SELECT '${DUE}', 'true' FROM media WHERE type = 'video' LIMIT 1`);

/**
 * Blanks the location, device and author in the video at this path, in place, so that it needs no room. If that is
 * interrupted the video still plays, and doing it again finishes it.
 */
export async function cleanVideo(files, path) {
  const zeros = new Uint8Array(MOST_ZEROS);
  const writes = ((await blankingsOf(await openFile(files, path))) ?? []).flatMap(({ start, end, bytes }) =>
    bytes
      ? { offset: start, bytes }
      : range(start, end, MOST_ZEROS).map((offset) => ({ offset, bytes: zeros.subarray(0, end - offset) })),
  );
  for (const some of chunk(writes, WRITES_A_CALL)) await files.overwrite(path, some);
}

/** Gives the function that cleans the videos that an earlier version stored. After one success it has nothing to do. */
export function createVideoCleaning({ device: { files }, database }) {
  async function cleanAll() {
    if (!(await database.read((sql) => sql.find("settings", DUE)))) return;
    const videos = await database.read((sql) => sql.all("SELECT fileUri FROM media WHERE type = 'video'"));
    const isThere = async (path) => (await files.sizeOf(path)) !== null;
    const failures = [];
    for (const { fileUri } of videos) {
      // File calls on a phone never leave the JavaScript thread, so this lets taps through.
      await new Promise((resolve) => setTimeout(resolve));
      await cleanVideo(files, fileUri).catch(async (error) => (await isThere(fileUri)) && failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
    await database.read((sql) => sql.remove("settings", ["id = ?", DUE]));
  }

  let running = null;
  return () => (running ??= cleanAll().finally(() => (running = null)));
}
