const MICROSECONDS = 1e6;

/** The bytes of an MP4 with one track. A sample is `{ data, timestamp, duration, key }`, its times in microseconds. */
export default function muxMp4(samples, track) {
  const duration = samples.at(-1).timestamp + samples.at(-1).duration;
  const movie = require("mp4box").createFile();
  const id = movie.addTrack({ ...track, timescale: MICROSECONDS, duration, media_duration: duration });
  for (const { data, timestamp, key, ...sample } of samples) {
    movie.addSample(id, data, { duration: sample.duration, cts: timestamp, dts: timestamp, is_sync: key });
  }
  return new Uint8Array(movie.getBuffer().buffer);
}
