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

/**
 * Moves a picked or recorded file into the records and gives its media record. The pictures in it never pass through
 * JavaScript. A file that cannot be played or stored is deleted, and the error names the cause.
 */
export default async function storeVideo({ device, storage }, uri, fields) {
  try {
    const { poster, durationMs, takenAt } = await probe(device, uri);
    // The size that players report ignores rotation; an extracted frame is upright.
    const video = { uri, posterUri: poster.uri, width: poster.width, height: poster.height, durationMs, takenAt };
    return await storage.media.addVideo(video, fields).finally(poster.release);
  } catch (error) {
    await device.files.remove(uri);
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
