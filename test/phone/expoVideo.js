// expo-video and expo-video-thumbnails, with the habits of their iOS and Android sources.
// A frame is a flat grey that tells its number.
import { leastIndex } from "d3-array";
import { Platform, View } from "react-native";
import sharp from "sharp";
import blankMp4 from "../blankMp4";
import { cacheFile, File } from "./expoFileSystem";
import { bitmapOf, held, reference } from "./expoImage";

export const UPRIGHT = { width: 60, height: 90 };
const GREY_PER_FRAME = 6;
const KEYFRAME_EVERY = 30;
const films = new Map();
const keyOf = (uri) => Buffer.from(new File(uri).bytesSync()).toString("base64");

/** The URI of a playable video, stored sideways, whose frames last `lengthsMs`. Any other file fails to load. */
export function film(lengthsMs) {
  const made = blankMp4(lengthsMs);
  const uri = cacheFile("ImagePicker", "mp4", made.bytes);
  films.set(keyOf(uri), made);
  return uri;
}

export async function frameNumberIn(uri) {
  const { channels } = await sharp(Buffer.from(new File(uri).bytesSync())).stats();
  return Math.round(channels[0].mean / GREY_PER_FRAME);
}

function picture(frame, maxHeight = Infinity) {
  const grey = frame * GREY_PER_FRAME;
  const height = Math.min(maxHeight, UPRIGHT.height);
  const width = Math.round((height * UPRIGHT.width) / UPRIGHT.height);
  return sharp({ create: { width, height, channels: 3, background: { r: grey, g: grey, b: grey } } });
}

const keyframeBefore = (frame) => frame - (frame % KEYFRAME_EVERY);

function frameFor({ startsMs, durationMs }, timeMs) {
  if (Platform.OS === "android") return leastIndex(startsMs, (start) => Math.abs(start - timeMs));
  const covering = startsMs.findLastIndex((start) => start <= timeMs);
  return timeMs < durationMs ? covering : keyframeBefore(covering);
}

export async function getThumbnailAsync(uri, { time }) {
  if (!Number.isInteger(time)) throw new Error("Cannot cast 'time' to Int64");
  const frame = frameFor(films.get(keyOf(uri)), time);
  const jpeg = await picture(Platform.OS === "android" ? keyframeBefore(frame) : frame)
    .jpeg()
    .toBuffer();
  return { uri: cacheFile("VideoThumbnails", "jpg", jpeg), ...UPRIGHT };
}

export const VideoView = View;

export function createVideoPlayer(uri) {
  const source = films.get(keyOf(uri));
  const listeners = new Set();
  const player = reference({
    status: "loading",
    playing: false,
    duration: 0,
    currentTime: 0,
    timeUpdateEventInterval: 0,
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    play: () => setPlaying(!(Platform.OS === "android" && player.scrubbingModeOptions?.scrubbingModeEnabled)),
    pause: () => setPlaying(false),
    async generateThumbnailsAsync(times, { maxHeight } = {}) {
      if (player.status !== "readyToPlay") return [];
      const frames = times.map((seconds) => frameFor(source, seconds * 1000));
      return Promise.all(frames.map(async (frame) => reference(await bitmapOf(picture(frame, maxHeight)))));
    },

    /** Not in the library: lets time pass. */
    elapse(seconds) {
      if (player.playing) player.currentTime = Math.min(player.duration, player.currentTime + seconds * rate);
      if (player.timeUpdateEventInterval) emit("timeUpdate", { currentTime: player.currentTime });
      if (player.currentTime === player.duration) setPlaying(false);
    },
  });

  const emit = (event, payload) => listeners.forEach(({ name, listener }) => name === event && listener(payload));

  function setPlaying(isPlaying) {
    if (!held.has(player)) throw new Error("Cannot use shared object that was already released");
    if (player.playing === isPlaying) return;
    player.playing = isPlaying;
    emit("playingChange", { isPlaying });
  }

  let rate = 1;
  Object.defineProperty(player, "playbackRate", {
    get: () => rate,
    set(value) {
      rate = value;
      if (Platform.OS === "ios") setPlaying(true);
    },
  });

  setTimeout(() => {
    player.status = source ? "readyToPlay" : "error";
    player.duration = (source?.durationMs ?? 0) / 1000;
    player.videoTrack = source && { frameRate: null, size: { width: UPRIGHT.height, height: UPRIGHT.width } };
    emit("statusChange", { status: player.status, error: source ? undefined : { message: "Source error" } });
  });
  return player;
}
