import { bisectRight, range } from "d3-array";
import { clamp } from "../utils/clamp";

const USUAL_FRAME_RATE = 30;
// Players round their clock to the millisecond, which can fall just short of the frame on screen.
const CLOCK_SLACK_MS = 1;

/** Frame numbers and times of a video whose frames start at the ascending `startsMs`. */
export function createTimeline(startsMs, durationMs) {
  const last = startsMs.length - 1;
  const nearestTo = (frame) => clamp(frame, 0, last);
  const lengthOf = (frame) => Math.max(0, (startsMs[frame + 1] ?? durationMs) - startsMs[frame]);

  return {
    last,
    durationMs,
    nearestTo,
    startOf: (frame) => startsMs[frame],
    frameAt: (timeMs) => nearestTo(bisectRight(startsMs, timeMs + CLOCK_SLACK_MS) - 1),
    // iOS and browsers give the frame that covers a time, Android the one that starts nearest to it.
    // A quarter of the way in, they agree.
    seekTimeOf: (frame) => startsMs[frame] + lengthOf(frame) / 4,
  };
}

/** For a file that does not list its frames. */
export function steadyTimeline(durationMs, frameRate) {
  const frameMs = 1000 / (frameRate || USUAL_FRAME_RATE);
  const count = Math.max(1, Math.round(durationMs / frameMs));
  const startsMs = range(count).map((frame) => frame * frameMs);
  return createTimeline(startsMs, durationMs);
}
