import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { Platform } from "react-native";
import withDeadline from "../utils/withDeadline";

const QUALITY = 0.95;
const LOAD_LIMIT_MS = 20000;

/** An upright JPEG in the cache, until it is released. */
const asFrame = ({ uri, width, height }) => ({
  uri,
  width,
  height,
  release() {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
});

function untilLoaded(player) {
  let subscription;
  const loaded = new Promise((resolve, reject) => {
    const check = ({ status, error }) => {
      if (status === "readyToPlay") resolve();
      if (status === "error") reject(new Error(error?.message));
    };
    subscription = player.addListener("statusChange", check);
    check({ status: player.status });
  });
  const onLate = () => Promise.reject(new Error("The video did not load."));
  return withDeadline(loaded, { ms: LOAD_LIMIT_MS, onLate }).finally(() => subscription.remove());
}

async function grabWithPlayer(player, timeMs, { longSide, turnDeg }) {
  const bounds = longSide ? { maxWidth: longSide, maxHeight: longSide } : undefined;
  const [thumbnail] = await player.generateThumbnailsAsync([timeMs / 1000], bounds);
  let context, image;
  try {
    context = ImageManipulator.manipulate(thumbnail);
    if (turnDeg) context.rotate(turnDeg);
    image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  } finally {
    [image, context, thumbnail].forEach((reference) => reference?.release());
  }
}

async function open(uri) {
  const player = createVideoPlayer(uri);
  try {
    await untilLoaded(player);
  } catch (error) {
    player.release();
    throw error;
  }

  return {
    durationMs: player.duration * 1000,
    frameRate: player.videoTrack?.frameRate ?? null,
    // expo-video-thumbnails cannot shrink or turn a frame, and on Android it gives the nearest keyframe instead.
    grab: async (timeMs, { longSide, turnDeg } = {}) =>
      asFrame(
        Platform.OS === "ios" && !longSide && !turnDeg
          ? await getThumbnailAsync(uri, { time: Math.round(timeMs), quality: QUALITY })
          : await grabWithPlayer(player, timeMs, { longSide, turnDeg }),
      ),
    close: () => player.release(),
  };
}

const poster = async (uri) => asFrame(await getThumbnailAsync(uri, { time: 0, quality: QUALITY }));

export const frames = { open, poster };
