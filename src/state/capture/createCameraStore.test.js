import { createStore } from "zustand";
import { drawFigure } from "../../../dev/figure";
import { gravityAt } from "../../../dev/standIns/gravityAt";
import { placedOnFigure } from "../../../test/figureMeasurements";
import { levelFromRoll } from "../../measure/level";
import { readingsOf } from "../../measure/readings";
import { CancelledError } from "../../utils/errors";
import createCameraStore from "./createCameraStore";

function setUp(settings, freeBytes = 64e9) {
  let report, finishRecording;
  let timeMs = 0;
  const device = {
    motion: { watchGravity: (listener) => ((report = listener), () => {}) },
    haptics: { success: jest.fn() },
    sounds: { play: jest.fn() },
    files: { freeBytes: async () => freeBytes },
  };
  const preview = {
    takePhoto: jest.fn(async () => ({ uri: "photo.jpg" })),
    record: jest.fn(() => new Promise((resolve) => (finishRecording = resolve))),
    uprightAtDeg: () => null,
    stopRecording: () => finishRecording({ uri: "video.mp4" }),
  };
  const store = createCameraStore(device, {
    settings: createStore(() => ({ cameraFacing: "back", guideShow: true, ...settings })),
    shots: createStore(() => ({ take: async ({ fields }, capture) => ({ fields, file: await capture() }) })),
  });
  store.getState().attachPreview(preview);
  store.getState().watchAttitude();
  const hold = (rollDeg, pitchDeg = 0) => report({ ...gravityAt({ rollDeg, pitchDeg }), timeMs: (timeMs += 2000) });
  const { shoot, record } = store.getState();
  const shutter = { takePhoto: () => shoot(), record: (signal) => record({}, signal) };
  return { ...store.getState(), ...shutter, state: store.getState, device, preview, hold };
}

beforeEach(() => jest.useFakeTimers());

test("a double tap takes one photo", async () => {
  const { perform, takePhoto, preview } = setUp();
  await Promise.all([perform(takePhoto), perform(takePhoto)]);
  expect(preview.takePhoto).toHaveBeenCalledTimes(1);
});

test("the timer beeps each second, and the roll stored is the one at the shutter", async () => {
  const { perform, countDown, takePhoto, hold, state, device } = setUp();
  hold(8);
  const shot = perform((signal) => countDown(3, signal).then(takePhoto));
  await jest.advanceTimersByTimeAsync(1000);
  expect(state().secondsLeft).toBe(2);
  hold(1);
  await jest.advanceTimersByTimeAsync(2000);
  hold(20);
  expect((await shot).fields).toMatchObject({ camera: "back", deviceRollDeg: expect.closeTo(1) });
  expect(device.sounds.play.mock.calls.flat()).toEqual(["tick", "tick", "tick", "go"]);
  expect(device.haptics.success).not.toHaveBeenCalled();
});

test("an interrupted timer takes nothing", async () => {
  const { perform, countDown, takePhoto, interrupt, preview, state } = setUp();
  const shot = perform((signal) => countDown(10, signal).then(takePhoto));
  interrupt();
  await expect(shot).rejects.toThrow(CancelledError);
  await jest.runAllTimersAsync();
  expect(preview.takePhoto).not.toHaveBeenCalled();
  expect(state()).toMatchObject({ phase: "idle", secondsLeft: null });
});

test("a recording outlives a double tap, ends before the disk is full, and is kept when interrupted", async () => {
  const { perform, record, stop, interrupt, preview, state } = setUp({}, 1e9);
  const recording = perform(record);
  await jest.advanceTimersByTimeAsync(200);
  await stop();
  expect(state().phase).toBe("recording");
  await interrupt();
  expect((await recording).file.uri).toBe("video.mp4");
  expect(preview.record).toHaveBeenCalledWith({ maxBytes: 850e6 });
});

test("with no room, a recording is refused before it starts", async () => {
  const { perform, record, preview } = setUp({}, 50e6);
  await expect(perform(record)).rejects.toThrow("Storage is full");
  expect(preview.record).not.toHaveBeenCalled();
});

test("a phone lying flat, or without an accelerometer, stores no roll", async () => {
  const { takePhoto, hold } = setUp();
  expect((await takePhoto()).fields.deviceRollDeg).toBeNull();
  hold(2, 85);
  expect((await takePhoto()).fields.deviceRollDeg).toBeNull();
});

describe.each(["back", "front"])("the figure shot with the %s camera", (cameraFacing) => {
  const pose = { shoulderLevel: 2, hipLevel: -1.5, trunkLean: 4 };

  test.each([
    ["shoulder_level", "front"],
    ["hip_level", "back"],
    ["trunk_lean", "right"],
    ["trunk_lean", "left"],
  ])("gives the same levelled %s from the %s at −3°, 0° and +3°", async (name, view) => {
    const valueOn = (figure, level) =>
      readingsOf(placedOnFigure({ name, side: null, view }, figure), { ...figure, ...level })[0].value;
    const truth = valueOn(drawFigure({ view, pose }));

    for (const rollDeg of [-3, 0, 3]) {
      const { hold, takePhoto } = setUp({ cameraFacing });
      hold(rollDeg);
      const figure = drawFigure({ view, pose, rollDeg, camera: cameraFacing });
      expect(valueOn(figure, levelFromRoll((await takePhoto()).fields))).toBeCloseTo(truth, 2);
      expect(Math.abs(valueOn(figure) - truth)).toBeCloseTo(Math.abs(rollDeg), 2);
    }
  });
});

test("a video takes the roll that the phone has once it is propped up", async () => {
  const { perform, record, interrupt, hold } = setUp();
  hold(20);
  const recording = perform(record);
  await jest.advanceTimersByTimeAsync(0);
  [12, 3, 3, 3, 3, -15].forEach((rollDeg) => hold(rollDeg));
  await interrupt();
  expect((await recording).fields.deviceRollDeg).toBeCloseTo(3, 1);
});
