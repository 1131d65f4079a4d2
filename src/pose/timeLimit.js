import { CancelledError, throwIfCancelled } from "../utils/errors";

// The answer is due within 10 s; the rest is for a late timer and for drawing it.
export const TIME_LIMIT_MS = 9700;

/**
 * Makes `detectPose(uri, { onFirst, near, signal })` from a detector, which reports `onFirst(landmarks)` and then
 * `onBetter(() => landmarks)`. At the limit it resolves with the best of those, or with none.
 */
export function withTimeLimit(detect) {
  return async (uri, { onFirst, near, signal } = {}) => {
    throwIfCancelled(signal);
    const work = new AbortController();
    let first = [];
    let better, timer, cancel;

    const stopped = new Promise((resolve, reject) => {
      timer = setTimeout(() => {
        const latest = better?.() ?? [];
        resolve(latest.length > 0 ? latest : first);
      }, TIME_LIMIT_MS);
      cancel = () => reject(new CancelledError());
      signal?.addEventListener("abort", cancel);
    });

    const progress = {
      onFirst(landmarks) {
        first = landmarks;
        if (!work.signal.aborted) onFirst?.(landmarks);
      },
      onBetter: (soFar) => (better = soFar),
    };

    try {
      return await Promise.race([detect(uri, { ...progress, near, signal: work.signal }), stopped]);
    } finally {
      work.abort();
      clearTimeout(timer);
      signal?.removeEventListener("abort", cancel);
    }
  };
}
