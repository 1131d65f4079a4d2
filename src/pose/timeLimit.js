import { CancelledError, throwIfCancelled } from "../utils/errors";

// The answer is due within 10 s; the rest is for a late timer and for drawing it.
export const TIME_LIMIT_MS = 9700;

/**
 * Makes `detectPose(uri, { onFirst, near, signal })` from a detector that calls `onProgress(landmarks)` whenever it
 * has something better. At the limit it resolves with the latest of those, or with none.
 */
export function withTimeLimit(detect) {
  return async (uri, { onFirst, near, signal } = {}) => {
    throwIfCancelled(signal);
    const work = new AbortController();
    let best = null;
    let timer, cancel;

    function onProgress(landmarks) {
      if (work.signal.aborted) return;
      if (!best) onFirst?.(landmarks);
      best = landmarks;
    }

    const stopped = new Promise((resolve, reject) => {
      timer = setTimeout(() => resolve(best ?? []), TIME_LIMIT_MS);
      cancel = () => reject(new CancelledError());
      signal?.addEventListener("abort", cancel);
    });

    try {
      return await Promise.race([detect(uri, { near, onProgress, signal: work.signal }), stopped]);
    } finally {
      work.abort();
      clearTimeout(timer);
      signal?.removeEventListener("abort", cancel);
    }
  };
}
