import muxMp4 from "../dev/video/muxMp4";

/** An MP4 with a true index and meaningless pictures, whose frames last `lengthsMs`: `{ bytes, startsMs, durationMs }`. */
export default function blankMp4(lengthsMs, { frameBytes = 16, ...track } = {}) {
  let elapsed = 0;
  const samples = lengthsMs.map((length) => {
    const duration = Math.round(length * 1000);
    elapsed += duration;
    return { data: new Uint8Array(frameBytes), timestamp: elapsed - duration, duration, key: true };
  });
  const startsMs = samples.map(({ timestamp }) => timestamp / 1000);
  return { bytes: muxMp4(samples, track), startsMs, durationMs: elapsed / 1000 };
}
