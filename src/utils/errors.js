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

/** What to tell the user about any failure. An unforeseen one keeps its own words, which help in a fault report. */
export const messageFor = (error) =>
  error instanceof UserError ? error.message : `Something went wrong. Please try again. (${error?.message ?? error})`;
