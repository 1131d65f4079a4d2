// expo-video and expo-video-thumbnails cannot extract frames in a browser. This seeks a hidden <video> instead.

const LAST_FRAME_MS = 33;

function nextEvent(video, name) {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error(video.error.message));
    if (video.error) return fail();
    video[`on${name}`] = resolve;
    video.onerror = fail;
  });
}

function seek(video, seconds) {
  video.currentTime = seconds;
  return nextEvent(video, "seeked");
}

// Chromium caches every video frame that is drawn directly, by the hundreds of megabytes, but not a copy of one.
async function drawFrame(video, context, width, height) {
  const frame = new VideoFrame(video);
  const { rotation, visibleRect } = frame;
  const copy = new ImageData(visibleRect.width, visibleRect.height);
  await frame.copyTo(copy.data, { format: "RGBA" }).finally(() => frame.close());
  const bitmap = await createImageBitmap(copy);
  const [across, down] = rotation % 180 ? [height, width] : [width, height];
  context.translate(width / 2, height / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.drawImage(bitmap, -across / 2, -down / 2, across, down);
  bitmap.close();
}

async function photograph(video, longSide) {
  const scale = Math.min(1, longSide / Math.max(video.videoWidth, video.videoHeight));
  const width = Math.round(video.videoWidth * scale);
  const height = Math.round(video.videoHeight * scale);
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true });
  context.imageSmoothingQuality = "medium";
  await drawFrame(video, context, width, height);
  // toBlob waits for the page to fall idle, which can take a second.
  const text = atob(canvas.toDataURL("image/jpeg", 0.95).split(",")[1]);
  const jpeg = new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
  const uri = URL.createObjectURL(new Blob([jpeg], { type: "image/jpeg" }));
  return { uri, width, height, release: () => URL.revokeObjectURL(uri) };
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
    async grab(timeMs, { longSide = Infinity } = {}) {
      await seek(video, timeMs / 1000);
      return photograph(video, longSide);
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
