import { range } from "d3-array";
import { failureOf } from "../pose/detect";
import { throwIfCancelled, UserError } from "../utils/errors";
import { jointsNear } from "./joints";
import { mainNaming } from "./namings";
import createFollower from "./createFollower";
import curveOf from "./curve";
import settle from "./settle";
import { withSidesOf } from "./sides";
import { MAX_STRETCH_MS } from "./stretch";

export const NOBODY = "Nobody was found in this video. The whole body should be in view, in good light.";

// A phone seeks for every frame that it reads, which costs more than looking at it.
const READS_PER_SECOND = 8;
const SWEEP_STEP_MS = 200;
const FRAME_SIDE = 720;

// A failed model or Skia must not read as an empty video.
function explain(error) {
  throw error instanceof UserError ? error : new UserError(failureOf(error).cause, { cause: error });
}

async function readPicture(pixels, clip, frame) {
  const file = await clip.grab(frame, { longSide: FRAME_SIDE });
  const photo = await pixels.open(file.uri).finally(file.release);
  try {
    const { width, height } = photo;
    return { width, height, data: photo.readRect({ x: 0, y: 0, width, height }) };
  } finally {
    photo.close();
  }
}

/**
 * Follows one person from `fromMs` to `toMs`: a sweep with the quick model, then the precise one where the main angle
 * turns. Gives the track (model/track.js). `onProgress(share, trackSoFar)` gets a function, as a track takes work to make.
 */
export default async function trackMovement({ pose, pixels }, clip, video, options) {
  const { fromMs, toMs, near, signal, onProgress, chooseAngle = mainNaming } = options;
  if (toMs - fromMs > MAX_STRETCH_MS) throw new UserError("Choose a stretch of at most 60 seconds.");
  const { timeline } = clip;
  const { follow, pipeline } = createFollower(pose, { near, signal });
  const samples = [];
  const anchors = [];

  function trackSoFar() {
    const settled = settle(samples, video);
    return settled && { fromMs, toMs, ...settled, anchors: [] };
  }

  /** Reads each frame while the model looks at the one before. */
  async function look(frames, into, [fromShare, toShare], how) {
    const read = (index) => index < frames.length && readPicture(pixels, clip, frames[index]);
    let picture = await read(0);
    for (const [index, frame] of frames.entries()) {
      const timeMs = timeline.startOf(frame);
      const [joints, next] = await Promise.all([follow(picture, timeMs, how), read(index + 1)]);
      throwIfCancelled(signal);
      picture = next;
      into.push({ timeMs, joints });
      onProgress?.(fromShare + ((toShare - fromShare) * (index + 1)) / frames.length, trackSoFar);
    }
  }

  const sweep = [...new Set([...range(fromMs, toMs - SWEEP_STEP_MS / 2, SWEEP_STEP_MS), toMs].map(timeline.frameAt))];
  await look(sweep, samples, [0, 0.7]).catch(explain);
  const track = trackSoFar();
  if (!track) throw new UserError(NOBODY, { code: "nobody" });

  const naming = chooseAngle(track, video);
  const { repetitions, minimum, maximum } = curveOf(track, naming, { video, timeline });
  const turns = new Set([maximum, minimum, ...repetitions].flatMap((turn) => turn?.frame ?? []));
  const spare = Math.max(0, Math.floor((READS_PER_SECOND * (toMs - fromMs)) / 1000) - sweep.length);
  await look(
    [...turns].slice(0, spare).sort((a, b) => a - b),
    anchors,
    [0.7, 1],
    { precise: true },
  ).catch(explain);

  const aligned = ({ timeMs, joints }) => ({ timeMs, joints: withSidesOf(jointsNear(track, timeMs), joints, video) });
  return { ...track, naming, pipeline: pipeline(), anchors: anchors.filter(({ joints }) => joints).map(aligned) };
}
