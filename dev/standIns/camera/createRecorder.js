import { temporaryUri } from "../files";

const FRAME_MS = 1000 / 30;

/** The recording half of a camera: films `canvas` while `paint(elapsedMs)` draws each frame on it. */
export default function createRecorder(canvas, paint) {
  let rolling = false;
  return {
    async record() {
      const format = MediaRecorder.isTypeSupported("video/mp4") ? "mp4" : "webm";
      const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: `video/${format}` });
      const recorded = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
      const startedAt = performance.now();
      // A recorder that is stopped before it has encoded a frame gives an empty file.
      let encoding = false;
      recorder.onstart = () => (encoding = true);
      rolling = true;
      recorder.start();
      while (rolling || !encoding) {
        await Promise.all([paint(performance.now() - startedAt), new Promise((next) => setTimeout(next, FRAME_MS))]);
      }
      recorder.stop();
      return { uri: temporaryUri(await recorded, `recording.${format}`) };
    },

    stopRecording() {
      rolling = false;
    },
  };
}
