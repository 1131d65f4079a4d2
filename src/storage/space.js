import { CancelledError, isDiskFull, STORAGE_FULL, UserError } from "../utils/errors";

// Kept free so that the database can still commit, and a deletion is still possible, after a large save.
const RESERVE_BYTES = 20e6;

const storageFull = (cause) => new UserError(STORAGE_FULL, { code: "storageFull", cause });

/** The free space that saving so many bytes needs. */
export const withReserve = (bytes) => bytes + RESERVE_BYTES;

export const roomLeft = async (files) => Math.max(0, (await files.freeBytes()) - RESERVE_BYTES);

export async function requireRoom(files, bytes = 1) {
  if ((await roomLeft(files)) < bytes) throw storageFull();
}

/** Gives a system's "disk full" error in the user's words, and any other error as it is. */
export const explainIfFull = (error) => (isDiskFull(error) ? storageFull(error) : error);

/** Runs `write`. Printing and the photo library fail without saying why, so after a failure the disk is asked. */
export async function blamingFullDisk(files, write) {
  try {
    return await write();
  } catch (error) {
    if (!(error instanceof UserError || error instanceof CancelledError)) await requireRoom(files);
    throw error;
  }
}
