import { THREE_SQUATS } from "../../../dev/video/exercise";
import { analyze } from "../../../test/figureClip";
import { resultOf } from "../../movement/results";
import createDialogStore from "../createDialogStore";
import createMovementStore from "./createMovementStore";

const SQUAT_THEN_REST = { ...THREE_SQUATS, seconds: 4, repetitions: THREE_SQUATS.repetitions.slice(0, 1) };

/** A store on a clip that is on the charts, resting three seconds in. */
async function setUp(scene = {}, test = "squat") {
  const source = await analyze(SQUAT_THEN_REST, () => scene);
  const saved = [{ ...source.track, result: resultOf(source.track, test, source) }];
  const dialogs = createDialogStore();
  const trackPose = jest.spyOn(source.device.pose, "trackPose");
  const app = {
    device: { ...source.device, screen: { keepAwake: () => () => {} } },
    storage: { tracks: { save: async (id, track) => saved.push(track) } },
    dialogs: dialogs.getState().actions,
  };
  const playback = { clip: source.clip, store: { getState: () => ({ frame: 90 }) }, goTo() {}, pause() {} };
  const movement = createMovementStore(app, playback, { id: "video", track: saved[0] }).getState();
  return { movement, source, video: { ...source.video, turnDeg: 0 }, saved, dialogs, trackPose };
}

test("the charts follow a new level, and nothing is written while they are right", async () => {
  const { movement, source, video, saved } = await setUp({ yawDeg: 45, figure: { rollDeg: 10 } }, "forward_bend");
  await movement.rechart(video);
  const levelled = { ...video, levelDeg: 10, levelSource: "line" };
  await movement.rechart(levelled);
  expect(saved).toHaveLength(2);
  expect(saved[1].result).toEqual(resultOf(source.track, "forward_bend", { ...source, video: levelled }));
});

test("another analysis stays on the charts, or says that it has left them", async () => {
  const { movement, video, saved, dialogs } = await setUp();
  movement.setUp();
  await movement.start(video);
  expect([saved[1].result, dialogs.getState().shownToast]).toEqual([saved[0].result, null]);
  movement.setUp();
  movement.startHere();
  await movement.start(video);
  expect(saved[2].result).toBeNull();
  expect(dialogs.getState().shownToast.text).toMatch(/^Taken off the charts/);
});

test("another analysis follows the same person, unless someone is tapped", async () => {
  const { movement, source, video, trackPose } = await setUp();
  const [x, y] = source.track.samples[0].joints.right_hip;
  movement.setUp();
  await movement.start(video);
  expect(trackPose.mock.calls[0][1].near).toEqual({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

  trackPose.mockClear();
  movement.setUp();
  movement.pickPerson({ x: 0.9, y: 0.2 });
  await movement.start(video);
  expect(trackPose.mock.calls[0][1].near).toEqual({ x: 0.9, y: 0.2 });
});
