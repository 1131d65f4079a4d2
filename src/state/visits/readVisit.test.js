import createVisitApp, { setDay } from "../../../test/createVisitApp";
import { outdatedPhotos } from "../../change/detectAgain";
import { historyOf } from "../../change/history";
import { refinablePairs } from "../../change/refining";
import { outlineViews } from "../../compare/outlines";
import { PIPELINE } from "../../pose/detect";
import { withFiles } from "../change/analyzeAgain";
import { readEarlier } from "./readVisit";

let app, personId;
beforeEach(async () => {
  setDay(1);
  app = await createVisitApp();
  personId = (await app.storage.people.add({ name: "Maya" })).id;
});

/** A visit of the right side on each day from the first, and their reviews. */
async function visitsOf(scenes) {
  const reviews = [];
  for (const scene of scenes) {
    setDay(reviews.length + 1);
    const camera = await app.open({ personId, plan: ["right"] });
    await camera.take(scene);
    reviews.push(await app.review(camera.id()));
  }
  return reviews;
}

function changePoints({ right }, name, change) {
  const measurement = right.measurements.find((one) => one.name === name);
  return app.storage.measurements.save([{ ...measurement, points: measurement.points.map(change) }]);
}

test("a visit looks back to the same from a few photos as from the whole past", async () => {
  const reviews = await visitsOf(["right", "right", "right", "right", "front", null, "right"]);
  await changePoints(reviews[0], "trunk_lean", ({ x, y }) => ({ x, y, source: "manual" }));
  const later = reviews.slice(1).flatMap(({ right }) => right.measurements);
  await app.storage.measurements.remove(later.filter(({ name }) => name === "trunk_lean").map(({ id }) => id));

  for (const { visit } of reviews) {
    const { right } = await app.review(visit.id);
    expect((await readEarlier(app.storage, visit)).right).toEqual(right.earlier);
  }
  const read = await app.storage.measurements.withPhotos({ personId, lastBefore: reviews.at(-1).visit });
  expect([...new Set(read.map(({ photo }) => photo.visitId))]).toEqual([3, 0].map((at) => reviews[at].visit.id));
});

test("a review looks only for the files that it shows, and still leads to the older photos", async () => {
  const reviews = await visitsOf(Array(5).fill("right"));
  const uriOf = jest.spyOn(app.device.files, "uriOf");
  const review = await app.review(reviews.at(-1).visit.id);
  const shown = reviews.slice(-2).flatMap(({ right: { photo } }) => [photo.fileUri, photo.thumbnailFile]);
  expect(uriOf.mock.calls.flat().sort()).toEqual(shown.sort());
  expect(refinablePairs(review.named("head_position").sinceFirst)).toHaveLength(1);
  expect(outlineViews(historyOf(review.measured).flat())).toHaveLength(1);
});

test("a review offers to analyze older photos again only where their file is there", async () => {
  const [lost, kept, latest] = await visitsOf(Array(3).fill("right"));
  for (const one of [lost, kept]) await changePoints(one, "trunk_lean", (point) => ({ ...point, pipeline: "older" }));
  await app.device.files.remove(lost.right.photo.fileUri);
  const { measured } = await app.review(latest.visit.id);
  const offered = await withFiles(app.storage, outdatedPhotos(historyOf(measured), PIPELINE));
  expect(offered.map(({ photo }) => photo.uri)).toEqual([kept.right.photo.uri]);
});
