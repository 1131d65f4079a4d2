import { drawFigure } from "../../../dev/figure";
import createTestStorage from "../../../test/createTestStorage";
import { head } from "../../../test/measuredFigure";
import { detectAgain, outdatedPhotos } from "../../change/detectAgain";
import { historyOf, latestChanges } from "../../change/history";
import { readingsOf } from "../../measure/readings";
import { shiftOf } from "../../measure/shifts";
import { PIPELINE } from "../../pose/detect";
import { CancelledError, throwIfCancelled } from "../../utils/errors";
import { viewpointOf } from "../../viewpoint/viewpointOf";
import analyzeAgain from "./analyzeAgain";

const FIGURE = drawFigure({ view: "left", pose: { forwardHead: 20 } });
const LANDMARKS = FIGURE.landmarks.map((landmark) => ({ ...landmark, confidence: 1, pipeline: PIPELINE }));
const BACK = ["neck_base", "upper_back", "lower_back", "sacrum"].map((landmark, row) => ({
  ...{ landmark, x: 0.54 + 0.02 * (row % 2), y: 0.25 + 0.08 * row, confidence: 1, pipeline: PIPELINE },
}));

/** One posture at several visits: the last analyzed by this version, and each earlier one as `older` says. */
async function personWith(...older) {
  const { storage, addPhoto } = await createTestStorage();
  const { id: personId } = await storage.people.add({ name: "Ada" });
  for (const [index, by] of [...older, PIPELINE].entries()) {
    const { measurement, photo } = head(index + 1, "left", 20, { by });
    const visit = await storage.visits.add({ personId, startedAt: photo.capturedAt });
    const { id: mediaId } = await addPhoto({ visitId: visit.id, view: "left", capturedAt: photo.capturedAt });
    const viewpoint = by === PIPELINE ? viewpointOf(LANDMARKS, FIGURE, "left") : null;
    await storage.measurements.save([{ ...measurement, id: undefined, mediaId, viewpoint }]);
  }
  const measured = () => storage.measurements.withPhotos({ personId });
  const outdated = async () => outdatedPhotos(historyOf(await measured()), PIPELINE);
  return {
    storage,
    personId,
    measured,
    outdated,
    change: async () => latestChanges(historyOf(await measured())[0], 1).sinceFirst,
    analyze: async (detectPose, task) => analyzeAgain({ pose: { detectPose }, storage }, await outdated(), task),
  };
}

test("older photos become comparable, and are then offered no more", async () => {
  const ada = await personWith("old", [undefined, undefined]);
  expect((await ada.change()).verdict).toBe("otherMethod");
  expect(await ada.outdated()).toHaveLength(2);
  expect(await ada.analyze(async () => LANDMARKS)).toEqual([]);
  expect(await ada.change()).toMatchObject({ verdict: "tooSmall", difference: 0 });
  expect(await ada.outdated()).toEqual([]);
});

test("older standing photos gain the back's curves, once", async () => {
  const ada = await personWith("old");
  await ada.analyze(async () => [...LANDMARKS, ...BACK]);
  const names = (await ada.measured()).map(({ measurement }) => measurement.name);
  expect(names.sort()).toEqual(["head_position", "head_position", "lower_back_curve", "upper_back_curve"]);
  expect(await ada.outdated()).toEqual([]);
});

test("a height brings older photos on offer even with no newer one, and they then have lengths", async () => {
  const { storage, personId, ...ada } = await personWith("old", "old");
  await storage.media.remove((await ada.measured())[0].photo.id);
  expect(await ada.outdated()).toEqual([]);

  await storage.people.update(personId, { heights: [{ cm: 170 }] });
  const shifts = async () => historyOf(await ada.measured())[0].map((value) => shiftOf(value)?.unit.id);
  expect(await shifts()).toEqual([undefined, undefined]);
  expect(await ada.analyze(async () => [...LANDMARKS, ...FIGURE.ends])).toEqual([]);
  expect(await shifts()).toEqual(["cm", "cm"]);
  expect(await ada.outdated()).toEqual([]);
});

test("a distance between detected points keeps the scale of its person’s height", () => {
  const photo = { ...FIGURE, heightCm: 170 };
  const viewpoint = viewpointOf([...LANDMARKS, ...FIGURE.ends], FIGURE, "left");
  const shin = LANDMARKS.filter(({ landmark }) => ["left_knee", "left_ankle"].includes(landmark));
  const points = shin.map((point) => ({ ...point, source: "pose", pipeline: "old" }));
  const before = { kind: "distance", ownName: "Shin", points, viewpoint };
  const again = detectAgain(before, { landmarks: LANDMARKS, viewpoint }, photo);
  expect(readingsOf(again, photo)).toMatchObject([{ value: expect.closeTo(readingsOf(before, photo)[0].value) }]);
});

test("points placed by hand stay, and gain the viewpoint", async () => {
  const ada = await personWith("hand", ["old", "hand"]);
  const byHand = async () =>
    (await ada.measured()).flatMap(({ measurement }) => measurement.points.filter(({ source }) => source === "manual"));
  const before = await byHand();
  await ada.analyze(async () => LANDMARKS);
  expect(before).toHaveLength(3);
  expect(await byHand()).toEqual(before);
  expect((await ada.measured()).filter(({ measurement }) => !measurement.viewpoint)).toEqual([]);
});

test.each([
  ["finds nobody", async () => [], /not found again/, 0],
  ["finds someone else", async () => LANDMARKS.map((one) => ({ ...one, x: one.x + 0.3 })), /not found again/, 0],
  ["is unsure", async () => LANDMARKS.map((one) => ({ ...one, confidence: 0.3 })), /not found again/, 0],
  ["is rough", async () => LANDMARKS.map((one) => ({ ...one, rough: true })), /ran out of time/, 1],
  ["fails", () => Promise.reject(new Error("no model")), /no model/, 1],
])("a detection that %s moves nothing, and says why", async (_, detectPose, cause, stillOffered) => {
  const ada = await personWith("old");
  const stored = async () => (await ada.measured()).map(({ measurement }) => measurement);
  const before = await stored();
  expect(await ada.analyze(detectPose)).toEqual([expect.stringMatching(cause)]);
  expect(await stored()).toEqual(before);
  expect(await ada.outdated()).toHaveLength(stillOffered);
});

test("a cancel keeps the photos that were done, and leaves the rest on offer", async () => {
  const ada = await personWith("old", "old", "old");
  const controller = new AbortController();
  async function detectPose(uri, { signal }) {
    throwIfCancelled(signal);
    controller.abort();
    return LANDMARKS;
  }
  await expect(ada.analyze(detectPose, { signal: controller.signal })).rejects.toThrow(CancelledError);
  expect(await ada.outdated()).toHaveLength(2);
  expect((await ada.change()).verdict).toBe("tooSmall");
});
