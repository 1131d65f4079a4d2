// expo-video and expo-video-thumbnails, with the habits of their iOS and Android sources.
// A frame is a flat grey that tells its number.
import { leastIndex } from "d3-array";
import { Platform, View } from "react-native";
import sharp from "sharp";
import blankMp4 from "../blankMp4";
import { isInBackground } from "./appState";
import { cacheFile, File } from "./expoFileSystem";
import { bitmapOf, held, reference } from "./expoImage";

export const UPRIGHT = { width: 60, height: 90 };
const GREY_PER_FRAME = 6;
const KEYFRAME_EVERY = 30;
const films = new Map();
// A film is known by all of its bytes but the handler's and encoder's names, which are blanked when it is stored.
const keyOf = (uri) =>
  Buffer.from(new File(uri).bytesSync())
    .toString("latin1")
    .replace(/hdlr[^]*?stts/, "");

/** The next `failures` frames fail to decode, however good their video. So do all that are asked for in the background. */
export const decoder = { failures: 0 };

/**
 * The URI of a playable video, stored sideways, whose frames last `lengthsMs` and show the picture `still`, if given.
 * Any other file fails to load.
 */
export function film(lengthsMs, { still, folder = "ImagePicker", extension = "mp4" } = {}) {
  const made = { ...blankMp4(lengthsMs), still };
  const uri = cacheFile(folder, extension, made.bytes);
  films.set(keyOf(uri), made);
  return uri;
}

export async function frameNumberIn(uri) {
  const { channels } = await sharp(Buffer.from(new File(uri).bytesSync())).stats();
  return Math.round(channels[0].mean / GREY_PER_FRAME);
}

function picture({ still }, frame, maxHeight = Infinity) {
  if (isInBackground() || decoder.failures-- > 0) throw new Error("Failed to generate thumbnail");
  if (still) return sharp(still);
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
  const source = films.get(keyOf(uri));
  const frame = frameFor(source, time);
  const { data, info } = await picture(source, Platform.OS === "android" ? keyframeBefore(frame) : frame)
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return { uri: cacheFile("VideoThumbnails", "jpg", data), width: info.width, height: info.height };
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
      return Promise.all(frames.map(async (frame) => reference(await bitmapOf(picture(source, frame, maxHeight)))));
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
