import { UserError } from "../utils/errors";

// Kept free so that the database can still commit, and a deletion is still possible, after a large save.
const RESERVE_BYTES = 20e6;

// How SQLite, Android and iOS word it.
const FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

const storageFull = (cause) =>
  new UserError("Storage is full, so nothing was saved. Free some space on this device and try again.", {
    code: "storageFull",
    cause,
  });

export const roomLeft = async (files) => Math.max(0, (await files.freeBytes()) - RESERVE_BYTES);

export async function requireRoom(files, bytes = 1) {
  if ((await roomLeft(files)) < bytes) throw storageFull();
}

/** Gives a system's "disk full" error in the user's words, and any other error as it is. */
export const explainIfFull = (error) =>
  !(error instanceof UserError) && FULL.test(error?.message) ? storageFull(error) : error;
