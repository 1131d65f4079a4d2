/** Keeps an extracted frame as a photo of its own, which outlives the video. A frame has no level correction. */
export default function storeFrame(storage, video, { picture, timeMs }, { view } = {}) {
  const { id, capturedAt, label, personId, camera } = video;
  const fields = { sourceVideoId: id, sourceTimeMs: Math.round(timeMs), capturedAt, label, personId, camera, view };
  return storage.media.addPhoto({ uri: picture.uri }, fields);
}
