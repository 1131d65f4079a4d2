import { difference, quantile, range, sort } from "d3-array";
import uniqWith from "lodash/uniqWith";
import { wrap } from "../measure/geometry";
import { failureOf } from "../pose/detect";
import { throwIfCancelled, UserError } from "../utils/errors";
import { jointsNear } from "./joints";
import { isSameNaming, liveliest, mainNaming, namingsIn } from "./namings";
import createFollower from "./createFollower";
import curveOf from "./curve";
import mended from "./mend";
import settle from "./settle";
import { withSidesOf } from "./sides";
import { MAX_STRETCH_MS } from "./stretch";
import { sightingsIn } from "./trace";

export const NOBODY = "Nobody was found in this video. The whole body should be in view, in good light.";

// A phone seeks for every frame that it reads, which costs more than looking at it.
const SWEEP_STEP_MS = 200;
// At 150 a minute, even steps can all land on the same angle. A look in between gives that away.
const PROBE_STEP_MS = 1600;
const FINEST_STEP_MS = 70;
// A sample stands this far out from its neighbours where a repetition has fewer than eight.
const SHARP = { share: 0.16, degrees: 12 };
const ANCHORS_PER_SECOND = 0.75;
const LEAST_ANCHORS = 5;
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

/** The index of each sample after which an angle turns too sharply for the samples to follow it. */
function sharpTurnsOf(track, naming, video) {
  const read = sightingsIn(track, naming, video);
  const seen = track.samples.map((sample, index) => ({ ...read(sample), index })).filter((one) => one.measurement);
  const [low, high] = [0.05, 0.95].map((share) => quantile(seen, share, ({ value }) => value));
  return seen.slice(1, -1).flatMap(({ timeMs, value }, at) => {
    const [before, after] = [seen[at], seen[at + 2]];
    const share = (timeMs - before.timeMs) / (after.timeMs - before.timeMs);
    const standsOut = (1 - share) * wrap(value - before.value, 360) + share * wrap(value - after.value, 360);
    const wobble = SHARP.degrees * (before.naming.estimated ? 2 : 1);
    return Math.abs(standsOut) > Math.max(wobble, SHARP.share * (high - low)) ? range(before.index, after.index) : [];
  });
}

/** The frames halfway between samples, wherever either side of a joint needs them. */
function framesToAdd(track, naming, { video, timeline }) {
  const sides = namingsIn(track).filter(({ name }) => name === naming.name);
  return uniqWith([naming, ...liveliest(track, sides, video)], isSameNaming)
    .flatMap((one) => sharpTurnsOf(track, one, video))
    .map((index) => [track.samples[index].timeMs, track.samples[index + 1].timeMs])
    .filter(([from, to]) => to - from > FINEST_STEP_MS)
    .map(([from, to]) => Math.floor((timeline.frameAt(from) + timeline.frameAt(to)) / 2));
}

const timeOf = ({ timeMs }) => timeMs;

/**
 * Follows one person from `fromMs` to `toMs`: a sweep with the quick model, closer looks wherever the main angle needs
 * them, and the precise model where it turns. Gives the track (model/track.js). `onProgress(share, trackSoFar)` gets a
 * function, as a track takes work to make.
 */
export default async function trackMovement({ pose, pixels }, clip, video, options) {
  const { fromMs, toMs, near, signal, onProgress, chooseAngle = mainNaming } = options;
  if (toMs - fromMs > MAX_STRETCH_MS) throw new UserError("Choose a stretch of at most 60 seconds.");
  const { timeline } = clip;
  const { follow, pipeline } = createFollower(pose, { near, signal });
  const samples = [];
  const anchors = [];

  function trackSoFar() {
    const settled = settle(sort(samples, timeOf), video);
    return settled && { fromMs, toMs, ...settled, anchors: [] };
  }

  /** Reads each frame that is new while the model looks at the one before. Gives whether there were any. */
  async function look(wanted, into, [fromShare, toShare], how) {
    const frames = sort(difference(wanted, into.map(timeOf).map(timeline.frameAt)));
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
    return frames.length > 0;
  }

  const sweep = [
    ...range(fromMs, toMs - SWEEP_STEP_MS / 2, SWEEP_STEP_MS),
    ...range(fromMs + 2.5 * SWEEP_STEP_MS, toMs, PROBE_STEP_MS),
    toMs,
  ];
  await look(sweep.map(timeline.frameAt), samples, [0, 0.55]).catch(explain);
  const source = { video, timeline };

  async function lookCloser(shareLeft) {
    const swept = trackSoFar();
    if (!swept) throw new UserError(NOBODY, { code: "nobody" });
    const naming = chooseAngle(mended(swept, video), source);
    const shares = [0.75 - shareLeft, 0.75 - shareLeft / 2];
    const hasGrown = await look(framesToAdd(swept, naming, source), samples, shares).catch(explain);
    return hasGrown ? lookCloser(shareLeft / 2) : { ...swept, naming };
  }

  const track = await lookCloser(0.2);
  const { repetitions, minimum, maximum } = curveOf(mended(track, video), track.naming, source);
  const measured = [maximum, minimum, ...repetitions].filter((turn) => turn && !turn.plusMinus);
  const turns = new Set(measured.map(({ frame }) => frame));
  const spare = Math.max(LEAST_ANCHORS, (ANCHORS_PER_SECOND * (toMs - fromMs)) / 1000);
  await look([...turns].slice(0, spare), anchors, [0.75, 1], { precise: true }).catch(explain);

  const aligned = ({ timeMs, joints }) => ({ timeMs, joints: withSidesOf(jointsNear(track, timeMs), joints, video) });
  const seen = anchors.filter(({ joints }) => joints);
  return mended({ ...track, pipeline: pipeline(), anchors: seen.map(aligned) }, video);
}
