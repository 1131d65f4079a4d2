/** A failure whose message is written for the user: it names the cause and what to do. `code` is for callers. */
export class UserError extends Error {
  constructor(message, { code, cause } = {}) {
    super(message, { cause });
    this.name = "UserError";
    this.code = code;
  }
}

/** The user stopped the work; nothing is shown for it. */
export class CancelledError extends Error {
  constructor() {
    super("Cancelled");
    this.name = "CancelledError";
  }
}

// React Native's AbortSignal has no throwIfAborted.
export function throwIfCancelled(signal) {
  if (signal?.aborted) throw new CancelledError();
}

export const STORAGE_FULL = "Storage is full, so nothing was saved. Free some space on this device and try again.";

// How SQLite, Android and iOS word it.
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

export const isDiskFull = (error) => !(error instanceof UserError) && DISK_FULL.test(error?.message);

/** What to tell the user about any failure. An unforeseen one keeps its own words, which help in a fault report. */
export function messageFor(error) {
  if (error instanceof UserError) return error.message;
  return isDiskFull(error) ? STORAGE_FULL : `Something went wrong. Please try again. (${error?.message ?? error})`;
}
