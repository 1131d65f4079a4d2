import { range } from "d3-array";
import fc from "fast-check";
import { rightAngleOn } from "../../../test/createTestStorage";
import createVisitApp, { onDay, setDay } from "../../../test/createVisitApp";
import { outdatedPhotos } from "../../change/detectAgain";
import { historyOf, visitChanges } from "../../change/history";
import { refinablePairs } from "../../change/refining";
import { outlineViews } from "../../compare/outlines";
import { PIPELINE } from "../../pose/detect";
import { LOOKS_BACK } from "../../storage/measurements";
import { earlierViews } from "../../visits/followUp";
import { withFiles } from "../change/analyzeAgain";
import { readEarlier, readReview } from "./readVisit";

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

  const whole = await app.storage.measurements.withPhotos({ personId, uris: false });
  for (const { visit } of reviews.slice(1)) {
    expect((await readEarlier(app.storage, visit)).right).toMatchObject(earlierViews(whole, visit).right);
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

describe("while the last photo is with the detector", () => {
  /** Takes a sixth visit's only photo, and does `meanwhile` once its past has been read. */
  async function takeLast(meanwhile) {
    const reviews = await visitsOf(Array(5).fill("right"));
    setDay(6);
    const camera = await app.open({ personId, plan: ["right"] });
    const { detectPose } = app.device.pose;
    app.device.pose.detectPose = async (uri) => {
      const { readAhead } = app.stores.analysis.getState();
      while (!(await readAhead.of(camera.id()))) await new Promise(setImmediate);
      await meanwhile(reviews);
      return detectPose(uri);
    };
    await camera.take("right");
    return camera.id();
  }
  const changesIn = ({ measured, typed, visit }) => visitChanges(measured, visit.id, 1, typed);
  const sizesIn = (review) =>
    changesIn(review).map(({ sinceFirst, sincePrevious }) => [sinceFirst, sincePrevious].map((one) => one.difference));

  test("the past is read, so that the review needs none of it afterwards", async () => {
    let withPhotos;
    const visitId = await takeLast(() => (withPhotos = jest.spyOn(app.storage.measurements, "withPhotos")));
    const review = await app.review(visitId);
    expect(withPhotos).not.toHaveBeenCalled();
    expect(review.states).toBe("measured");
    expect(changesIn(review)).toEqual(changesIn(await readReview(app.storage, visitId)));
  });

  test("an edit of the past still counts", async () => {
    const leaning = (point) => ({ ...point, x: point.x + 0.1 * (1 - point.y) });
    const visitId = await takeLast((reviews) => changePoints(reviews.at(-1), "trunk_lean", leaning));
    const review = await app.review(visitId);
    expect(Math.abs(review.named("trunk_lean").sincePrevious.difference)).toBeGreaterThan(2);
    expect(sizesIn(review)).toEqual(sizesIn(await readReview(app.storage, visitId)));
  });
});

test("a measurement's readings are worked out once, however often its history is", async () => {
  const [{ measured }] = await visitsOf(["right"]);
  const [first, again] = [measured, [...measured]].map((list) => historyOf(list)[0][0].sources[0].reading);
  expect(again).toBe(first);
});

describe("a long past", () => {
  const KNEE = { test: "knee_flexion", testSide: "right" };
  const eachPoint = (change) => (one) => ({ ...one, points: one.points.map(change) });
  const WAYS = {
    detected: (one) => one,
    byHand: eachPoint(({ x, y }) => ({ x, y, source: "manual" })),
    older: eachPoint((point) => ({ ...point, pipeline: "older" })),
    left: () => [],
  };

  /** Copies an analyzed visit to some hours after the first day, with its first three measurements made in these `ways`. */
  async function copyOf({ photo, measurements }, owner, { hours, ways, lean = 0, isLoose, isTyped, isOwn }) {
    const { storage } = app;
    const capturedAt = new Date(Date.parse(onDay(1)) + hours * 3600e3).toISOString();
    const visit = isLoose
      ? null
      : await storage.visits.add({ personId: owner, plan: ["right"], startedAt: capturedAt });
    const copy = await app.addPhoto("right", { ...photo, personId: owner, visitId: visit?.id, capturedAt });
    const leaning = eachPoint((point) => ({ ...point, x: point.x + lean * (1 - point.y) }));
    const named = ways.flatMap((way, index) => WAYS[way](leaning(measurements[index])));
    const own = isOwn ? [rightAngleOn(copy, { ownName: "Wrist" })] : [];
    await storage.measurements.save([...named.map((one) => ({ ...one, id: undefined, mediaId: copy.id })), ...own]);
    if (visit && isTyped) await storage.typed.save({ ...KNEE, visitId: visit.id, degrees: 90 + 200 * lean });
    return visit;
  }

  test("gives each review the changes that all of it gives", async () => {
    const [{ right }] = await visitsOf(["right"]);
    const seldom = fc.constantFrom(false, false, false, true);
    const occasion = fc.record({
      gap: fc.constantFrom(1, 15, 24, 30, 200, 200),
      ways: fc.tuple(...[40, 5, 0].map((n) => fc.constantFrom(...Array(n).fill("detected"), ...Object.keys(WAYS)))),
      lean: fc.constantFrom(0, 0.2),
      ...{ isLoose: seldom, isTyped: seldom, isOwn: seldom },
    });
    const told = (changes) =>
      changes.map(({ value, sinceFirst, sincePrevious }) => [
        ...[value.key, value.value, value.method],
        ...[sinceFirst, sincePrevious].map((one) => one && [one.earlier.occasion, one.difference, one.verdict]),
      ]);

    const verdicts = new Set();
    for (const past of fc.sample(fc.noBias(fc.array(occasion, { minLength: 20, maxLength: 20 })), 5)) {
      const { id: owner } = await app.storage.people.add({ name: "Tom" });
      const visits = [];
      let hours = 0;
      for (const one of past) visits.push(await copyOf(right, owner, { ...one, hours: (hours += one.gap) }));
      const measured = await app.storage.measurements.withPhotos({ personId: owner, uris: false });
      const typed = await app.storage.typed.list({ personId: owner });
      for (const { id } of visits.filter(Boolean)) {
        const { values } = await app.review(id);
        expect(told(values)).toEqual(told(visitChanges(measured, id, 1, typed)));
        values.forEach(({ sinceFirst }) => verdicts.add(sinceFirst?.verdict));
      }
    }
    expect([...verdicts]).toEqual(expect.arrayContaining(["held", "changed", "tooSmall", "otherMethod"]));
  });

  test("is read only at its ends, and hand work that was long left undone is no longer asked for", async () => {
    const [{ right }] = await visitsOf(["right"]);
    await app.storage.measurements.save([WAYS.byHand(right.measurements[0])]);
    const reviews = [];
    for (const week of range(1, LOOKS_BACK + 2)) {
      const ways = right.measurements.map((_, index) => (index === 0 ? "left" : "detected"));
      reviews.push(await app.review((await copyOf(right, personId, { hours: 168 * week, ways })).id));
    }
    const [lastAsked, latest] = reviews.slice(-2);
    expect(new Set(latest.measured.map(({ photo }) => photo.visitId)).size).toBe(5);
    expect([lastAsked, latest].map((review) => review.right.asBefore.length)).toEqual([1, 0]);
  });
});
