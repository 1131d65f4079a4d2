import muxMp4 from "./muxMp4";

/** An H.264 MP4 blob whose every frame is drawn by `paint(canvas, seconds)`, with a keyframe each second as on phones. */
export default async function encodeClip({ width, height, frameRate, seconds, loops = 1 }, paint) {
  const samples = [];
  let avcDecoderConfigRecord;
  const encoder = new VideoEncoder({
    output(chunk, { decoderConfig }) {
      avcDecoderConfigRecord ??= decoderConfig.description;
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      samples.push({ data, timestamp: chunk.timestamp, duration: chunk.duration, key: chunk.type === "key" });
    },
    // The next call on the encoder throws as well.
    error: console.error,
  });
  encoder.configure({ codec: "avc1.420020", width, height, framerate: frameRate, bitrate: 3e6 });

  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const startOf = (index) => Math.round((index * 1e6) / frameRate);
  for (let index = 0; index < Math.round(seconds * frameRate); index++) {
    await paint(canvas, index / frameRate);
    const frame = new VideoFrame(canvas, { timestamp: startOf(index), duration: startOf(index + 1) - startOf(index) });
    encoder.encode(frame, { keyFrame: index % frameRate === 0 });
    frame.close();
    if (encoder.encodeQueueSize > 4) await new Promise((resolve) => (encoder.ondequeue = resolve));
  }
  await encoder.flush();
  encoder.close();
  const looped = Array.from({ length: loops }).flatMap((_, loop) =>
    samples.map((sample) => ({ ...sample, timestamp: sample.timestamp + loop * seconds * 1e6 })),
  );
  return new Blob([muxMp4(looped, { width, height, avcDecoderConfigRecord })], { type: "video/mp4" });
}
