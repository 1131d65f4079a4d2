// From the shutter to the record, on the phone's own services over mocks of the native libraries.
import { render, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createStore } from "zustand";
import { createTestDevice } from "../../../test/createTestStorage";
import { isInBackground, resetAppState, sendAppTo } from "../../../test/phone/appState";
import { lens, resetLens, whiteCornerIn } from "../../../test/phone/expoCamera";
import { disk, resetDisk } from "../../../test/phone/expoFileSystem";
import { encoder } from "../../../test/phone/expoImageManipulator";
import { hand, hold } from "../../../test/phone/expoSensors";
import { decoder } from "../../../test/phone/expoVideo";
import { expectWhole } from "../../../test/storage/inspectStorage";
import createSqlJsDatabase from "../../../test/storage/sqlJsDatabase";
import { camera } from "../../device/camera";
import { files } from "../../device/files";
import { frames } from "../../device/frames";
import { motion } from "../../device/motion";
import { resizer } from "../../device/resizer";
import openStorage from "../../storage/openStorage";
import openClip from "../../video/openClip";
import createDialogStore from "../createDialogStore";
import createCameraStore from "./createCameraStore";
import createShotStore from "./createShotStore";

jest.mock("expo-camera", () => require("../../../test/phone/expoCamera"));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-file-system", () => require("../../../test/phone/expoFileSystem"));
jest.mock("expo-image", () => require("../../../test/phone/expoImage"));
jest.mock("expo-image-manipulator", () => require("../../../test/phone/expoImageManipulator"));
jest.mock("expo-sensors", () => require("../../../test/phone/expoSensors"));
jest.mock("expo-video", () => require("../../../test/phone/expoVideo"));
jest.mock("expo-video-thumbnails", () => require("../../../test/phone/expoVideo"));

// A 26 mm equivalent on a 4:3 sensor.
const FOV_DEG = 67.3;
const easel = { broken: false };
const soon = (check) => waitFor(check, { interval: 2, timeout: 20000 });

/** Calls `onStep()` before each call to the service. If it gives a promise, the call waits for that. */
function inSteps(service, onStep) {
  const step =
    (call) =>
    async (...args) => {
      await onStep();
      return call(...args);
    };
  return Object.fromEntries(Object.entries(service).map(([name, part]) => [name, part.call ? step(part) : part]));
}

async function startApp({ database = createSqlJsDatabase(), onStep = () => {}, ...settings } = {}) {
  const device = {
    ...createTestDevice(),
    ...{ camera, motion, haptics: { success() {} } },
    files: inSteps(files, onStep),
    frames: inSteps(frames, onStep),
    resizer: inSteps(resizer, onStep),
    database: { ...database, open: async () => inSteps(await database.open(), onStep) },
  };
  async function flatten(_, { uri }) {
    await onStep();
    if (easel.broken || isInBackground()) throw new Error("Drawing the image took too long.");
    return { uri: await files.copyToTemporary(uri, "flattened.jpg") };
  }
  const storage = await openStorage(device);
  const stores = {
    dialogs: createDialogStore(),
    flatten: createStore(() => ({ flatten })),
    settings: createStore(() => ({ cameraFacing: "back", gridSave: false, guideSave: false, ...settings })),
  };
  const onLatePhoto = jest.fn();
  const onVisitShot = jest.fn(async ({ id, path }) => ({
    bytes: await files.sizeOf(path),
    record: await storage.media.get(id),
  }));
  stores.shots = createShotStore({ device, storage, stores }, { onVisitShot, onLatePhoto });
  const { watch, retry, discard } = stores.shots.getState();
  const stop = watch();

  // A retry of nothing ends after the work before it, and start-up queues its own retries a moment later.
  async function idle() {
    await retry({});
    await new Promise(setImmediate);
    await retry({});
  }
  await idle();

  async function openCamera(mode) {
    const store = createCameraStore(device, stores);
    const { attachPreview, markReady, watchAttitude, shoot, record } = store.getState();
    const facing = stores.settings.getState().cameraFacing;
    const view = render(<camera.Preview ref={attachPreview} mode={mode} facing={facing} onReady={markReady} />);
    await soon(() => expect(store.getState().status).toBe("ready"));
    const stopWatching = watchAttitude();
    hold(hand.rollDeg, hand.pitchDeg);

    function film(fields, end = () => lens.mounted.stopRecording()) {
      store.subscribe(({ phase }, before) => phase === "recording" && before.phase === "idle" && setImmediate(end));
      return record(fields);
    }
    const close = () => [stopWatching(), view.unmount()];
    return { capture: mode === "photo" ? shoot : film, close };
  }

  async function capture(mode, ...args) {
    const opened = await openCamera(mode);
    return opened.capture(...args).finally(opened.close);
  }

  function restart() {
    stop();
    sendAppTo("active");
    return startApp({ database: createSqlJsDatabase(database.takeFile()) });
  }

  const waiting = () => stores.shots.getState().waiting;
  return {
    device,
    storage,
    stores,
    onVisitShot,
    onLatePhoto,
    openCamera,
    capture,
    restart,
    idle,
    retry,
    discard,
    waiting,
  };
}

/** The one record, whole, with nothing left over from its capture. */
async function onlyRecord(app) {
  await app.idle();
  const { media } = await expectWhole(app);
  expect([media.length, app.waiting(), await files.list("shots"), await camera.listFiles()]).toEqual([1, [], [], []]);
  return app.storage.media.get(media[0].id);
}

async function whiteCornerOf({ device }, video) {
  const clip = await openClip(device, video.uri);
  return whiteCornerIn((await clip.grab(0, { turnDeg: video.turnDeg })).uri);
}

function resetPhone() {
  [resetDisk, resetLens, resetAppState].forEach((reset) => reset());
  Object.assign(hand, { rollDeg: 0, pitchDeg: 0, screenRotation: 0 });
  easel.broken = encoder.diskFills = false;
  decoder.failures = 0;
}

describe.each(["ios", "android"])("on %s", (system) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", system);
    resetPhone();
  });

  describe.each(["back", "front"])("the %s camera", (cameraFacing) => {
    const sign = cameraFacing === "front" ? -1 : 1;

    test.each([0, 90, 180, -90])("held at %d°, gives an upright photo and video", async (quarterDeg) => {
      const app = await startApp({ cameraFacing });
      // The screen leans toward the ceiling, so the back camera looks down and the front one up.
      hold(quarterDeg - 2, 10);
      const photo = await app.capture("photo");
      expect(photo).toMatchObject({
        width: quarterDeg % 180 ? 80 : 60,
        levelDeg: expect.closeTo(-2 * sign),
        pitchDeg: expect.closeTo(-10 * sign),
        fovDeg: expect.closeTo(FOV_DEG, 1),
      });
      expect(await whiteCornerIn(photo.uri)).toBe("top left");

      const video = await app.capture("video");
      expect(video.turnDeg).toBe(system === "ios" ? 0 : (sign * quarterDeg + 360) % 360);
      expect(await whiteCornerOf(app, video)).toBe("top left");
    });
  });

  test.each([40, 80])(
    "a landscape video stays upright when tipped %d° toward someone on the floor",
    async (pitchDeg) => {
      const app = await startApp();
      hold(-90);
      const { capture } = await app.openCamera("video");
      hold(-90, pitchDeg);
      expect(await whiteCornerOf(app, await capture())).toBe("top left");
    },
  );

  test("a tablet that is built landscape films upright in portrait", async () => {
    const app = await startApp();
    hand.screenRotation = 90;
    hold(-90);
    const video = await app.capture("video");
    expect([video.turnDeg, await whiteCornerOf(app, video)]).toEqual([0, "top left"]);
  });

  test("a photo taken on the diagonal, which may be saved either way up, has no level", async () => {
    hold(47);
    expect(await (await startApp()).capture("photo")).toMatchObject({
      deviceRollDeg: expect.closeTo(47),
      levelDeg: null,
    });
  });

  test("the field of view outlives saved lines, and is empty where the camera does not name its lens", async () => {
    const app = await startApp({ gridSave: true });
    expect(await app.capture("photo")).toMatchObject({ width: 60, fovDeg: expect.closeTo(FOV_DEG, 1) });
    lens.equivalentMm = 0;
    expect((await app.capture("photo")).fovDeg).toBeNull();
  });

  describe.each([
    ["a failed decode of a good video", "video", () => (decoder.failures = 1), "could not read the recording"],
    ["a failed bake", "photo", () => (easel.broken = true), "too long"],
    ["a disk that fills while resizing", "photo", () => (encoder.diskFills = true), /is kept/],
    ["full storage", "photo", () => (disk.freeBytes = 1e6), "Storage is full"],
  ])("%s loses nothing", (_, type, breakIt, words) => {
    async function failOnce() {
      const app = await startApp({ gridSave: true });
      const { id: personId } = await app.storage.people.add({ name: "Ada" });
      breakIt();
      await expect(app.capture(type, { personId })).rejects.toThrow(words);
      expect([(await expectWhole(app)).media, app.waiting().length]).toEqual([[], 1]);
      Object.assign(disk, { freeBytes: 64e9 });
      easel.broken = encoder.diskFills = false;
      return { app, saved: { type, personId, undated: false, overlaysBaked: { grid: type === "photo" } } };
    }

    test("when the app next comes to the front", async () => {
      const { app, saved } = await failOnce();
      // Deleting any record empties the cache.
      await files.clearTemporary();
      sendAppTo("active");
      expect(await onlyRecord(app)).toMatchObject(saved);
      expect(app.stores.dialogs.getState().shownToast.text).toMatch(/saved$/);
    });

    test("after a restart", async () => {
      const { app, saved } = await failOnce();
      expect(await onlyRecord(await app.restart())).toMatchObject(saved);
    });
  });

  test("a photo whose lines cannot be drawn waits through restarts, until it is saved without or discarded", async () => {
    const first = await startApp({ gridSave: true });
    easel.broken = true;
    for (const view of ["front", "back"]) await first.capture("photo", { view }, { view }).catch(() => {});
    const app = await first.restart();
    const [front, back] = app.waiting();
    await app.retry(front, { overlaysBaked: { grid: false, guide: false } });
    await app.discard(back);
    const photo = await onlyRecord(app);
    expect(photo).toMatchObject({ view: "front", overlaysBaked: { grid: false } });
    expect(app.onLatePhoto.mock.calls).toEqual([[photo, { view: "front" }]]);
  });

  test("only a visit's photo is offered for detection, as a whole file and before it is a record", async () => {
    const app = await startApp();
    await app.capture("photo", {});
    await app.capture("photo", {}, { place: "front" });
    const offered = await Promise.all(app.onVisitShot.mock.results.map(({ value }) => value));
    expect(offered.map(({ bytes, record }) => [bytes > 0, record])).toEqual([[true, null]]);
  });

  test("a recording that ends in an error is saved as far as it got", async () => {
    const app = await startApp();
    await app.capture("video", {}, () => lens.mounted.recording.reject(new Error("Video recording failed")));
    expect((await onlyRecord(app)).type).toBe("video");
  });

  test("a photo that the camera could not write leaves nothing", async () => {
    const app = await startApp();
    lens.diskFull = true;
    await expect(app.capture("photo")).rejects.toThrow("storage is full");
    expect([app.waiting(), disk.entries.size]).toEqual([[], 0]);
  });

  test("a photo is saved though there was no room for its note", async () => {
    const app = await startApp();
    disk.freeBytes = 0;
    await app.capture("photo").catch(() => {});
    await files.remove(`shots/${app.waiting()[0].id}.json`);
    disk.freeBytes = 64e9;
    expect((await onlyRecord(await app.restart())).type).toBe("photo");
  });

  describe.each(["photo", "video"])("at each step of a %s", (type) => {
    /** Runs a capture once for each of its steps, with `strike()` at that step. `recover` gives the app to inspect. */
    async function atEachStep(strike, recover) {
      let at = 0;
      for (let struck = true; struck; at += 1) {
        resetPhone();
        hold(90);
        let [left, onStruck] = [Infinity];
        const onStep = () => {
          if (left-- !== 0) return undefined;
          onStruck(true);
          return strike();
        };
        const app = await startApp({ gridSave: true, onStep });
        const { capture, close } = await app.openCamera(type);
        // A recording's first step only asks whether there is room to start.
        left = type === "video" ? at + 1 : at;
        const striking = new Promise((resolve) => (onStruck = resolve));
        const capturing = capture({ label: "Kept" });
        struck = await Promise.race([striking, capturing.then(() => false)]);
        left = Infinity;
        const record = await onlyRecord(await recover(app, capturing));
        close();

        // The first three steps write the note.
        if (at < 3) continue;
        expect(record).toMatchObject({ type, label: "Kept" });
        expect(
          await (type === "video" ? whiteCornerOf({ device: { files, frames } }, record) : whiteCornerIn(record.uri)),
        ).toBe("top left");
      }
      expect(at).toBeGreaterThan(20);
    }

    test("going to the background only delays the record", () =>
      atEachStep(
        () => sendAppTo("background"),
        async (app, capturing) => {
          await new Promise((resume) => setTimeout(resume, 20));
          sendAppTo("active");
          await capturing;
          return app;
        },
      ));

    test("a failure gives one record by the next start", () =>
      atEachStep(
        () => Promise.reject(new Error("Injected fault")),
        (app, capturing) => Promise.allSettled([capturing]).then(app.restart),
      ));

    test("being killed gives one record at the next start", () =>
      atEachStep(
        () => new Promise(() => {}),
        async (app) => {
          // The camera finishes its file by itself.
          await soon(() => expect([...disk.entries.keys()].some((uri) => /\.(jpg|mov|mp4)$/.test(uri))).toBe(true));
          return app.restart();
        },
      ));
  });
});
