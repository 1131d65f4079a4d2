import { Platform } from "react-native";
import blankMp4 from "../../test/blankMp4";
import createTestStorage, { createTestDevice } from "../../test/createTestStorage";
import { cacheFile, disk, resetDisk } from "../../test/phone/expoFileSystem";
import { held } from "../../test/phone/expoImage";
import { film, frameNumberIn, UPRIGHT } from "../../test/phone/expoVideo";
import createPlayback from "../state/video/createPlayback";
import openClip from "../video/openClip";
import storeVideo, { storeFrame } from "../state/video/storeVideo";
import { files } from "./files";
import { frames } from "./frames";
import { resizer } from "./resizer";
import { player } from "./player";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-file-system", () => require("../../test/phone/expoFileSystem"));
jest.mock("expo-image", () => require("../../test/phone/expoImage"));
jest.mock("expo-image-manipulator", () => require("../../test/phone/expoImageManipulator"));
jest.mock("expo-video", () => require("../../test/phone/expoVideo"));
jest.mock("expo-video-thumbnails", () => require("../../test/phone/expoVideo"));

// 240, then 60, then 20 frames a second.
const LENGTHS = [240, 60, 20].flatMap((rate) => Array(12).fill(1000 / rate));
const cached = () => [...disk.entries.keys()].filter((uri) => /cache/i.test(uri));
const startApp = () => createTestStorage({ ...createTestDevice({ files }), resizer, frames, player });

async function openViewer() {
  const app = await startApp();
  const video = await storeVideo(app, film(LENGTHS), { label: "Squats" });
  const playback = createPlayback(app.device, video.uri, await openClip(app.device, video.uri));
  return { ...app, video, playback, native: playback.player.native, state: playback.store.getState };
}

describe.each(["ios", "android"])("on %s", (system) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", system);
    resetDisk();
    held.clear();
  });
  afterEach(() => expect({ references: held.size, files: cached() }).toEqual({ references: 0, files: [] }));

  test("each step shows the next frame, from the first to the last, as the rate changes", async () => {
    const { video, playback } = await openViewer();
    expect(video).toMatchObject({ ...UPRIGHT, durationMs: 850 });
    for (const frame of [...LENGTHS.keys(), 35]) {
      expect(await frameNumberIn((await playback.settledStill()).picture.uri)).toBe(frame);
      playback.step(1);
    }
    await playback.close();
  });

  test("after a burst of steps, the frame that is saved is the one on screen", async () => {
    const { storage, video, playback, state } = await openViewer();
    for (let step = 0; step < 25; step++) playback.step(1);
    const photo = await storeFrame(storage, video, await playback.settledStill());
    expect(photo).toMatchObject({ ...UPRIGHT, sourceVideoId: video.id, sourceTimeMs: 300, levelDeg: null });
    expect([await frameNumberIn(state().still.picture.uri), await frameNumberIn(photo.uri)]).toEqual([25, 25]);
    await playback.close();
  });

  test("small frames are exact too", async () => {
    const { playback } = await openViewer();
    const small = await playback.clip.grab(17, { longSide: 30 });
    expect([small.width, small.height, await frameNumberIn(small.uri)]).toEqual([20, 30, 17]);
    small.release();
    await playback.close();
  });

  test("a speed does not start playback, a scrub does not block it, and it ends on a still", async () => {
    const { playback, native, state } = await openViewer();
    await playback.settledStill();
    // The player gets ready on a timer, which the still may have beaten.
    await new Promise((resolve) => setTimeout(resolve));
    playback.setSpeed(0.25);
    expect(native.playing).toBe(false);
    playback.scrubTo(24);
    playback.step(0);
    playback.play();
    native.elapse(0.4);
    expect(state()).toMatchObject({ motion: "playing", frame: 26, still: null });

    native.elapse(10);
    expect(state()).toMatchObject({ motion: null, frame: 35 });
    playback.play();
    expect(state()).toMatchObject({ motion: "playing", frame: 0 });
    await playback.close();
  });

  test.each([
    ["stored as HEVC", blankMp4([40], { type: "hvc1" }).bytes],
    ["partly copied", blankMp4([40]).bytes.subarray(0, 90)],
    ["empty", new Uint8Array()],
  ])("a file that is %s is refused, and leaves nothing", async (cause, bytes) => {
    const app = await startApp();
    await expect(storeVideo(app, cacheFile("ImagePicker", "mov", bytes))).rejects.toThrow(cause);
    expect([await app.storage.library.count({ type: "video" }), disk.entries.size]).toEqual([0, 0]);
  });
});
