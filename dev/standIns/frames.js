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

async function photograph(video, longSide) {
  const scale = Math.min(1, longSide / Math.max(video.videoWidth, video.videoHeight));
  const width = Math.round(video.videoWidth * scale);
  const height = Math.round(video.videoHeight * scale);
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true });
  context.imageSmoothingQuality = "medium";
  context.drawImage(video, 0, 0, width, height);
  // toBlob waits for the page to fall idle, which can take a second.
  const jpeg = await (await fetch(canvas.toDataURL("image/jpeg", 0.95))).blob();
  const uri = URL.createObjectURL(jpeg);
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
