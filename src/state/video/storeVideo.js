import openClip from "../../video/openClip";

async function probe(device, uri) {
  const clip = await openClip(device, uri);
  try {
    // A file that was cut short still opens, and fails only at its end.
    (await clip.grab(clip.timeline.last)).release();
    return {
      poster: await clip.poster(),
      durationMs: Math.round(clip.timeline.durationMs),
      takenAt: clip.recordedAt,
    };
  } finally {
    await clip.close();
  }
}

/** Moves `{ uri, shot }` into the records and gives its record. The pictures in it never pass through JavaScript. */
export async function addVideoFile({ device, storage }, file, fields) {
  const { poster, ...facts } = await probe(device, file.uri);
  // The size that players report ignores the file's own rotation; an extracted frame has it.
  const video = { ...file, ...facts, posterUri: poster.uri, width: poster.width, height: poster.height };
  return storage.media.addVideo(video, fields).finally(poster.release);
}

/** Stores a picked copy. One that cannot be played or stored is deleted, and the error names the cause. */
export default async function storeVideo(app, uri, fields) {
  try {
    return await addVideoFile(app, { uri }, fields);
  } catch (error) {
    await app.device.files.remove(uri);
    throw error;
  }
}

/** Keeps an extracted frame as a photo of its own, which outlives the video. A frame has no level correction. */
export function storeFrame(storage, video, { picture, timeMs }, { view } = {}) {
  const { id, capturedAt, undated, label, personId, camera } = video;
  const source = { sourceVideoId: id, sourceTimeMs: Math.round(timeMs) };
  const fields = { ...source, capturedAt, undated, label, personId, camera, view };
  return storage.media.addPhoto({ uri: picture.uri }, fields);
}
