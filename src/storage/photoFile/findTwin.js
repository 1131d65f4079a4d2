import isEqual from "lodash/isEqual";
import { pendingPath } from "../paths";

/**
 * The same person's record of a pending photo, if it is stored already. One file always gives the same JPEG. An undated
 * copy matches any date, since its twin may have been dated by hand.
 */
export default async function findTwin(sql, files, photo) {
  const alike = await sql.select("media", [
    ["personId IS ? AND type = 'photo'", photo.personId ?? null],
    ["bytes = ? AND width = ? AND height = ?", photo.bytes, photo.width, photo.height],
    !photo.undated && ["capturedAt = ?", photo.capturedAt],
  ]);
  for (const other of alike) {
    const stored = await files.read(other.thumbnailFile).catch(() => null);
    const same = isEqual(stored, await files.read(pendingPath(photo.thumbnailFile)));
    if (same && (await files.sizeOf(other.fileUri))) return other;
  }
  return null;
}
