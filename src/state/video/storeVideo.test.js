import { THREE_SQUATS } from "../../../dev/video/exercise";
import createTestStorage from "../../../test/createTestStorage";
import { analyze } from "../../../test/figureClip";
import isUsableTrack from "../../backup/isUsableTrack";
import { countedValues } from "../../change/values";
import { shownReadings } from "../../measure/readings";
import curveOf from "../../movement/curve";
import { resultOf } from "../../movement/results";
import { storeAngle } from "./storeVideo";

const ONE_SQUAT = { ...THREE_SQUATS, seconds: 2.1 };

async function setUp(scene, { naming, ...level } = {}) {
  const { storage, addVideo, pictureUri } = await createTestStorage();
  const clip = await analyze(ONE_SQUAT, () => scene);
  const { id: personId } = await storage.people.add({ name: "Ada" });
  const video = { ...(await addVideo({ personId })), ...clip.video, ...level };
  const curve = curveOf(clip.track, naming ?? clip.track.naming, { ...clip, video });
  const picture = { uri: await pictureUri(clip.video) };
  const save = ({ timeMs = curve.maximum.timeMs, result } = {}) =>
    storeAngle(storage, video, { picture, timeMs }, { track: { ...clip.track, result }, curves: [curve] });
  return { storage, clip, video, curve, save };
}

test("the saved angle is the curve's own, levelled as the video is, and never counts as standing", async () => {
  const naming = { name: "trunk_lean", side: null, view: "right", index: 0 };
  const { storage, curve, save } = await setUp(
    { figure: { rollDeg: 6 } },
    { naming, levelDeg: 6, levelSource: "sensor" },
  );
  await save();
  expect(curve.maximum.value).toBeCloseTo(85 * 0.37, 0);
  expect(countedValues(await storage.measurements.withPhotos())).toMatchObject([
    { value: expect.closeTo(curve.maximum.value, 6), test: null, plane: "sagittal" },
  ]);
});

test("saving again adds nothing, and leaves a corrected point alone", async () => {
  const { storage, save } = await setUp({});
  const { measurement } = await save();
  expect((await save()).outcome).toBe("repeated");
  const points = measurement.points.with(0, { x: 0.3, y: 0.5, source: "manual" });
  await storage.measurements.save([{ ...measurement, points }]);
  expect((await save()).outcome).toBe("corrected");
  expect(await storage.measurements.withPhotos()).toMatchObject([{ measurement: { id: measurement.id, points } }]);
});

test("saving again leaves a level that was marked on the frame alone", async () => {
  const { storage, save } = await setUp({}, { levelDeg: 6, levelSource: "line" });
  const { photo } = await save();
  await storage.media.update(photo.id, { levelDeg: 2, levelSource: "line" });
  expect((await save()).outcome).toBe("repeated");
  expect((await storage.media.get(photo.id)).levelDeg).toBe(2);
});

test.each([
  ["knee_flexion", "maximum"],
  ["knee_extension", "minimum"],
  ["squat", "maximum"],
])("a frame of a clip of %s is that test's result only at the curve's %s", async (test, end) => {
  const { storage, curve, save } = await setUp({});
  const halfway = curve.points.find(({ value }) => value > 45);
  for (const { timeMs } of [curve.minimum, halfway, curve.maximum]) await save({ timeMs, result: { test } });
  const filed = (await storage.measurements.withPhotos()).filter(({ photo }) => photo.test === test);
  expect(filed.map(({ photo }) => photo.sourceTimeMs)).toEqual([Math.round(curve[end].timeMs)]);
});

test("an estimate keeps its value, its mark and its ±, and is not charted as seen from the side", async () => {
  const { storage, curve, save } = await setUp({ yawDeg: 30 });
  const { measurement, photo } = await save();
  expect(shownReadings(measurement, photo, 1)).toMatchObject([
    { text: `Knee flexion ≈ ${Math.round(curve.maximum.value)}° (estimate)`, plusMinusText: "±15°" },
  ]);
  expect(countedValues(await storage.measurements.withPhotos())).toMatchObject([{ plane: "estimated", noise: 15 }]);
});

test("a clip that is filed under a test is listed for its person, and a backup takes its track", async () => {
  const { storage, clip, video } = await setUp({});
  await storage.tracks.save(video.id, clip.track);
  expect(await storage.tracks.results(video.personId)).toEqual([]);
  const track = { ...clip.track, result: resultOf(clip.track, "squat", clip) };
  await storage.tracks.save(video.id, track);
  expect(await storage.tracks.results(video.personId)).toMatchObject([
    { video: { id: video.id }, result: track.result },
  ]);
  expect(isUsableTrack(track)).toBe(true);
});
