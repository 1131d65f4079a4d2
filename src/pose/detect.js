import { CancelledError, throwIfCancelled } from "../utils/errors";
import withDeadline from "../utils/withDeadline";
import { PIPELINES } from "./blazePose/landmarks";

/** The `pipeline` of the landmarks of a detection that ran to its end. */
export const PIPELINE = PIPELINES.refined;

// The answer is due within 10 s; the rest is for a late timer and for drawing it.
export const TIME_LIMIT_MS = 9700;

class TimedOutError extends Error {}

/**
 * Makes `detectPose(uri, { onFirst, onOutline, near, everyLook, limitMs, signal })` from a search, which reports
 * `onFirst(landmarks)` and then `onBetter(() => landmarks)`. At the limit it gives the best of those, marked `rough`, or
 * fails if there are none.
 */
export function withTimeLimit(search) {
  return async (uri, { onFirst, signal, limitMs = TIME_LIMIT_MS, ...options } = {}) => {
    throwIfCancelled(signal);
    const work = new AbortController();
    let first = [];
    let better = () => [];

    const progress = {
      onFirst(landmarks) {
        first = landmarks;
        if (!work.signal.aborted) onFirst?.(landmarks);
      },
      onBetter: (soFar) => (better = soFar),
    };

    function onLate() {
      const best = [better(), first].find((landmarks) => landmarks.length > 0);
      if (!best) throw new TimedOutError();
      return best.map((landmark) => ({ ...landmark, rough: true }));
    }

    const searching = search(uri, { ...options, ...progress, signal: work.signal });
    return withDeadline(searching, { ms: limitMs, onLate, signal }).finally(() => work.abort());
  };
}

/** Why a call to the pose service gave nothing: its `outcome`, and the `cause` as a sentence. A cancel is rethrown. */
export function failureOf(error) {
  if (error instanceof CancelledError) throw error;
  return error instanceof TimedOutError
    ? { outcome: "timedOut", cause: "Detection took longer than 10 seconds." }
    : { outcome: "failed", cause: `Detection could not run (${error?.message ?? error}).` };
}

/**
 * The one way to look for a pose: `{ outcome, landmarks, rough, cause }`. The outcome is "found", "nobody", "timedOut"
 * or "failed", and the last two have a `cause`. A pose is `rough` if time ran out before it was refined.
 */
export default async function detect(pose, uri, options) {
  try {
    const landmarks = await pose.detectPose(uri, options);
    const rough = landmarks.some((landmark) => landmark.rough);
    return { outcome: landmarks.length > 0 ? "found" : "nobody", landmarks, rough, cause: null };
  } catch (error) {
    return { ...failureOf(error), landmarks: [], rough: false };
  }
}

const MISSING = { outcome: "failed", landmarks: [], rough: false, cause: "The photo’s file is missing." };

/**
 * As `detect`, for photos that are measured unwatched. They get every look, since stopping early adds up to a seventh to
 * the noise of a change, and a second try, since loading the models can use up a first one's time.
 */
export async function detectInFull(pose, uri, options) {
  if (!uri) return MISSING;
  const attempt = () => detect(pose, uri, { ...options, everyLook: true });
  const first = await attempt();
  if (!first.rough && first.outcome !== "timedOut") return first;
  const again = await attempt();
  return again.outcome === "found" || !first.rough ? again : first;
}
