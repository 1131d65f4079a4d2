import { Mutex } from "async-mutex";
import { openFile } from "../utils/binaryFile";
import { CancelledError } from "../utils/errors";
import { readMp4Index } from "./mp4Index";
import { createTimeline, steadyTimeline } from "./timeline";
import unplayable from "./unplayable";

/**
 * A video read frame by frame: its `timeline`, `grab(frame, { longSide, turnDeg })`, which gives a JPEG as
 * `{ uri, width, height, release() }`, and `close()`. Failures are UserErrors that name the cause.
 */
export default async function openClip({ files, frames }, uri) {
  const file = await openFile(files, uri);
  // The phone may well play a file whose index we cannot follow.
  const index = await readMp4Index(file).catch(() => null);
  const refuse = async (cause) => {
    throw unplayable({ size: file.size, index, freeBytes: await files.freeBytes() }, cause);
  };

  if (index && !index.codec) await refuse();
  const reader = await frames.open(uri).catch(refuse);
  const { durationMs, frameRate } = reader;
  const startsMs = index?.startsMs.filter((start) => start < durationMs);
  const timeline = startsMs?.length ? createTimeline(startsMs, durationMs) : steadyTimeline(durationMs, frameRate);

  const decoder = new Mutex();
  let closed = false;
  return {
    timeline,
    recordedAt: index?.recordedAt,
    grab: (frame, options) =>
      decoder.runExclusive(() => {
        if (closed) throw new CancelledError();
        return reader.grab(timeline.seekTimeOf(frame), options).catch(refuse);
      }),
    poster: () => frames.poster(uri).catch(refuse),
    close() {
      closed = true;
      return decoder.runExclusive(reader.close);
    },
  };
}
