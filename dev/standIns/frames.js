// expo-video and expo-video-thumbnails cannot extract frames in a browser. This seeks a hidden <video> instead.
// The command line serves this file as it is, so it imports nothing.

const LAST_FRAME_MS = 33;
const LATE_FRAME_MS = 1000;

function nextEvent(video, name) {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error(video.error.message));
    if (video.error) return fail();
    video[`on${name}`] = resolve;
    video.onerror = fail;
  });
}

function shownSpan(video) {
  const frame = new VideoFrame(video);
  const span = { start: frame.timestamp / 1e6, end: (frame.timestamp + frame.duration) / 1e6 };
  frame.close();
  return span;
}

function seek(video, seconds) {
  video.currentTime = seconds;
  return nextEvent(video, "seeked");
}

// On a busy machine "seeked" comes before the new frame does. No new one comes where a frame outlasts its stated length.
async function showFrameAt(video, seconds) {
  const before = shownSpan(video);
  await seek(video, seconds);
  const deadline = performance.now() + LATE_FRAME_MS;
  const isStale = ({ start, end }) => start === before.start && (seconds < start || seconds >= end);
  while (isStale(shownSpan(video)) && performance.now() < deadline)
    await new Promise((resume) => setTimeout(resume, 4));
}

// Chromium caches every video frame that is drawn directly, by the hundreds of megabytes, but not a copy of one.
async function drawFrame(video, context, { width, height }, turnDeg) {
  const frame = new VideoFrame(video);
  const { rotation, flip, visibleRect } = frame;
  const copy = new ImageData(visibleRect.width, visibleRect.height);
  await frame.copyTo(copy.data, { format: "RGBA" }).finally(() => frame.close());
  const bitmap = await createImageBitmap(copy);
  const [across, down] = (rotation + turnDeg) % 180 ? [height, width] : [width, height];
  context.translate(width / 2, height / 2);
  context.rotate((turnDeg * Math.PI) / 180);
  if (flip) context.scale(-1, 1);
  context.rotate((rotation * Math.PI) / 180);
  context.drawImage(bitmap, -across / 2, -down / 2, across, down);
  bitmap.close();
}

async function photograph(video, longSide, turnDeg) {
  const scale = Math.min(1, longSide / Math.max(video.videoWidth, video.videoHeight));
  const sides = [video.videoWidth, video.videoHeight].map((side) => Math.round(side * scale));
  const [width, height] = turnDeg % 180 ? sides.reverse() : sides;
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true });
  context.imageSmoothingQuality = "medium";
  await drawFrame(video, context, { width, height }, turnDeg);
  // toBlob waits for the page to fall idle, which can take a second.
  return { uri: canvas.toDataURL("image/jpeg", 0.95), width, height, release() {} };
}

async function open(uri) {
  const video = Object.assign(document.createElement("video"), { muted: true, preload: "auto", src: uri });
  await nextEvent(video, "loadeddata");
  // MediaRecorder states no length, and a variable frame rate can overrun the stated one. On reaching the end the
  // browser corrects it, but only to where the last frame starts.
  const stated = video.duration;
  await seek(video, Number.MAX_SAFE_INTEGER);

  return {
    durationMs: video.duration * 1000 + (video.duration === stated ? 0 : LAST_FRAME_MS),
    frameRate: null,
    async grab(timeMs, { longSide = Infinity, turnDeg = 0 } = {}) {
      await showFrameAt(video, timeMs / 1000);
      return photograph(video, longSide, turnDeg);
    },
    close() {
      video.removeAttribute("src");
      video.load();
    },
  };
}

async function poster(uri) {
  const reader = await open(uri);
  return reader.grab(0).finally(reader.close);
}

export const frames = { open, poster };
