import { clamp } from "../utils/clamp";

export const MAX_STRETCH_MS = 60000;
const MIN_STRETCH_MS = 1000;

/** As much of the video as can be analyzed, beginning at `timeMs` if enough of it follows. */
export function longestStretch(timeMs, durationMs) {
  const fromMs = clamp(durationMs - MAX_STRETCH_MS, 0, Math.floor(timeMs));
  return startingAt({ toMs: durationMs }, fromMs, durationMs);
}

/** Moves the start, and the end only where the stretch would become too long or too short. */
export function startingAt(stretch, timeMs, durationMs) {
  const fromMs = Math.max(0, Math.floor(Math.min(timeMs, durationMs - MIN_STRETCH_MS)));
  const wanted = stretch.toMs - fromMs < MIN_STRETCH_MS ? durationMs : stretch.toMs;
  return { fromMs, toMs: Math.min(wanted, fromMs + MAX_STRETCH_MS) };
}

export function endingAt(stretch, timeMs, durationMs) {
  const toMs = Math.min(durationMs, Math.ceil(Math.max(timeMs, MIN_STRETCH_MS)));
  const wanted = toMs - stretch.fromMs < MIN_STRETCH_MS ? 0 : stretch.fromMs;
  return { fromMs: Math.max(wanted, Math.ceil(toMs - MAX_STRETCH_MS)), toMs };
}
