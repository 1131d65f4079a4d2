import { drawFigure } from "../../../dev/figure";
import createVisitApp, { landmarksIn, onDay, setDay } from "../../../test/createVisitApp";
import { placedOnFigure } from "../../../test/figureMeasurements";
import addToVisit from "./addToVisit";
import adoptLatePhoto from "./adoptLatePhoto";
import assignRecords from "./assignRecords";

const ROUND = ["front", "right", "back", "left"];
const head = (forwardHead) => ({ view: "right", pose: { forwardHead } });
const dayOf = (time) => new Date(time).getDate();
const daysOf = ({ startedAt, photos }) => [startedAt, ...photos.map(({ capturedAt }) => capturedAt)].map(dayOf);

let app, storage, maya;
const photoCount = () => storage.library.count({ type: "photo" });

beforeEach(async () => {
  setDay(1);
  app = await createVisitApp();
  ({ storage } = app);
  maya = (await storage.people.add({ name: "Maya" })).id;
});

test("a visit is stored from its first photo on, with the views skipped before it", async () => {
  const camera = await app.open();
  await camera.skip();
  expect(await storage.visits.list()).toEqual([]);
  await camera.take("right");
  expect((await app.review(camera.id())).states).toBe("skipped measured open open");
  expect(await storage.visits.list({ unfinished: true })).toHaveLength(1);
  await camera.take("back", "left");
  expect(await storage.visits.list({ unfinished: true })).toEqual([]);
  expect(app.asked).toEqual([]);
});

describe("detection that starts on the camera's own file", () => {
  let looked;

  /** Takes a photo that shows `stored`, where the camera's file shows `early`. */
  async function take(camera, early, stored) {
    looked = [];
    app.device.pose.detectPose = async (uri) => {
      looked.push(uri.includes("shots/") ? "shot" : "record");
      return landmarksIn(looked.at(-1) === "shot" ? early : stored);
    };
    async function shoot(fields) {
      const { id, uri } = await app.shoot(stored, fields);
      await app.device.files.copy(uri, `shots/${id}.jpg`);
      app.stores.analysis.getState().startOnShot({ id, path: `shots/${id}.jpg` });
      return storage.media.get(id);
    }
    await (
      await camera.state().fill(shoot, "camera")
    ).finding;
  }

  const FRONT = { view: "front" };

  test("is the only one, for a retake too", async () => {
    const camera = await app.open();
    for (const place of [null, "front"]) {
      await camera.state().retake(place);
      await take(camera, FRONT, FRONT);
      expect([looked, (await app.review(camera.id())).states]).toEqual([["shot"], "measured open open open"]);
    }
  });

  test("is made again after a failure", async () => {
    const camera = await app.open();
    await take(camera, { failure: "The file has gone" }, FRONT);
    expect([looked, (await app.review(camera.id())).states]).toEqual([["shot", "record"], "measured open open open"]);
  });

  test("never stands for another photo", async () => {
    const camera = await app.open();
    const { detectPose } = app.device.pose;
    app.device.pose.detectPose = async () => landmarksIn({ view: "left" });
    await app.stores.analysis.getState().startOnShot({ id: "unsaved", path: "shots/unsaved.jpg" });
    app.device.pose.detectPose = detectPose;
    await camera.take("front");
    expect((await app.review(camera.id())).states).toBe("measured open open open");
  });
});

describe("a visit is one day", () => {
  test("a retake weeks later starts a new visit, so that an improvement is charted as one", async () => {
    const first = await app.visit(maya, "front", head(30));
    setDay(22);
    app.answers = ["Start a new visit"];
    const camera = await app.open({ visitId: first, place: "right" });
    await camera.take("front", head(4));

    expect((await storage.visits.list()).map(daysOf)).toEqual([
      [22, 22, 22],
      [1, 1, 1],
    ]);
    const { sincePrevious } = (await app.review(camera.id())).named("head_position");
    expect(sincePrevious.verdict).toBe("changed");
    expect(sincePrevious.difference).toBeLessThan(-20);
  });

  test("an unfinished visit is resumed unasked on its own day only", async () => {
    const camera = await app.open({ personId: maya });
    await camera.take("front");
    expect((await app.open({ personId: maya })).state()).toMatchObject({ place: "right", visit: { id: camera.id() } });
    expect(app.asked).toEqual([]);

    setDay(22);
    expect(await app.open({ visitId: camera.id() })).toBeNull();
    app.answers = ["Start a new visit"];
    expect((await app.open({ personId: maya })).state()).toMatchObject({ place: "front", visit: { personId: maya } });
    expect(await storage.visits.list({ unfinished: true })).toEqual([]);
  });

  test.each([
    ["All from 20 Mar 2026", [[20, 20, 20]], 2],
    ["All from 5 Mar 2026", [[5, 5, 5]], 2],
    [
      "Both: start a new visit",
      [
        [20, 20],
        [5, 5],
      ],
      2,
    ],
    ["Cancel", [[20, 20]], 1],
  ])("a photo of another day is asked about: %s", async (answer, days, photos) => {
    setDay(20);
    const camera = await app.open({ personId: maya });
    await camera.take("front");
    app.answers = [answer];
    await camera.import("right", { capturedAt: onDay(5) });
    expect(app.asked).toEqual(["Which day is right?"]);
    expect((await storage.visits.list({ personId: maya })).map(daysOf)).toEqual(days);
    expect(await photoCount()).toBe(photos);
  });

  test("a camera that was left open overnight asks, but one that runs past midnight does not", async () => {
    jest.setSystemTime(new Date(2026, 2, 1, 23, 59, 45));
    const camera = await app.open();
    await camera.take("front", "right");
    expect(app.asked).toEqual([]);
    setDay(2);
    await camera.take("back");
    expect(app.asked).toEqual(["Which day is right?"]);
    expect([camera.state().place, await photoCount()]).toEqual(["back", 3]);
  });

  test("a wrong first photo does not date the visit for good", async () => {
    setDay(20);
    const camera = await app.open();
    await camera.import("front", { capturedAt: onDay(2) });
    app.answers = ["Continue the old visit", "All from 20 Mar 2026", "Delete it"];
    await (await app.open({ visitId: camera.id(), place: "front" })).take("front");
    expect((await storage.visits.list()).map(daysOf)).toEqual([[20, 20]]);
  });

  test("photos without a date take their visit's, and count only once it has one", async () => {
    setDay(20);
    const camera = await app.open({ personId: maya });
    await camera.import("front", { undated: true });
    expect((await app.review(camera.id())).values).toEqual([]);
    await camera.import("right", { capturedAt: onDay(5) });
    await camera.import("back", { undated: true });

    const { visit, named } = await app.review(camera.id());
    expect([daysOf(visit), app.asked]).toEqual([[5, 5, 5, 5], []]);
    expect(named("shoulder_level").value.sources).toHaveLength(2);
  });

  test("photos without a date do not take that of a photo from weeks after their import", async () => {
    await (await app.open({ personId: maya })).import("front", { undated: true });
    setDay(22);
    app.answers = ["Continue the old visit"];
    await (await app.open({ personId: maya })).take("right");
    expect(app.asked).toEqual(["Start a new visit?", "Which day is right?"]);
  });
});

describe("a retake", () => {
  const retake = async (visitId, place, ...scenes) => {
    const camera = await app.open({ visitId, place });
    await camera.take(...scenes);
    return camera;
  };

  test("replaces today's photo without a question, and keeps its label and note", async () => {
    const visitId = await app.visit(maya, "front");
    const words = { label: "Barefoot", note: "Left heel hurts" };
    const old = (await app.review(visitId)).front.photo;
    await storage.media.update(old.id, words);
    expect((await retake(visitId, "front", "front")).state().place).toBeNull();
    expect((await storage.library.page({})).items).toMatchObject([{ ...words, visitId }]);
    expect([await storage.media.get(old.id), app.asked]).toEqual([null, []]);
  });

  test.each([
    ["Keep it in the Library", { visitId: null }],
    ["Cancel", { visitId: expect.any(String) }],
  ])("in an old visit does not delete its baseline unasked: %s", async (answer, fate) => {
    const visitId = await app.visit(maya, "front");
    const baseline = (await app.review(visitId)).front;
    setDay(22);
    app.answers = ["Continue the old visit", "All from 22 Mar 2026", answer];
    await retake(visitId, "front", "front");
    expect(await storage.media.get(baseline.photo.id)).toMatchObject({
      ...fate,
      capturedAt: baseline.photo.capturedAt,
    });
    expect(await storage.measurements.forMedia(baseline.photo.id)).toEqual(baseline.measurements);
  });

  test("asks before it costs points that were placed by hand", async () => {
    const visitId = await app.visit(maya, "front");
    const mediaId = (await app.review(visitId)).front.photo.id;
    await storage.measurements.save([
      { ...placedOnFigure({ name: "pelvic_level", view: "front" }, drawFigure()), mediaId },
    ]);
    await retake(visitId, "front", "front");
    expect(app.asked).toEqual(["Keep the replaced photo?"]);
    expect((await app.review(visitId)).front.photo.id).toBe(mediaId);
  });

  test("with nobody in view leaves the Front as it is, and the follow-up shows its changes", async () => {
    const shoulders = (shoulderLevel) => ({ view: "front", pose: { shoulderLevel } });
    const visitId = await app.visit(maya, shoulders(12));
    const { photo } = (await app.review(visitId)).front;
    app.answers = ["Take another"];
    expect((await retake(visitId, "front", null)).state().place).toBe("front");
    expect([(await app.review(visitId)).front.photo, await photoCount()]).toEqual([photo, 1]);

    setDay(8);
    const { named } = await app.review(await app.visit(maya, shoulders(0)));
    expect(named("shoulder_level").sincePrevious.verdict).toBe("changed");
  });

  test("that shows the other side fills that view if it is empty, and else costs no photo", async () => {
    const visitId = await app.visit(maya, "front", "right");
    await retake(visitId, "right", "left");
    const before = await app.review(visitId);
    expect(before.states).toBe("measured measured skipped measured");
    app.answers = ["Keep the earlier photo"];
    await retake(visitId, "right", "left");
    expect((await app.review(visitId)).visit.photos).toEqual(before.visit.photos);
  });
});

describe("a visit is one person", () => {
  const update = (records, patch) =>
    storage.media.update(
      records.map(({ id }) => id),
      patch,
    );
  const assign = (records, personId) =>
    assignRecords({ storage, update, dialogs: app.stores.dialogs.getState().actions }, records, personId);

  test("assigning its photos one by one moves it whole", async () => {
    const visitId = await app.visit(maya, ...ROUND);
    const tom = (await storage.people.add({ name: "Tom" })).id;
    app.answers = ["Assign the whole visit"];
    for (const { id } of (await storage.visits.get(visitId)).photos) await assign([await storage.media.get(id)], tom);
    expect(app.asked).toHaveLength(1);
    expect(await storage.visits.get(visitId)).toMatchObject({
      personId: tom,
      photos: ROUND.map(() => ({ personId: tom })),
    });
  });

  test("a photo that was taken out can be put back from the Library, after a question, with its values", async () => {
    const visitId = await app.visit(maya, ...ROUND);
    const tom = (await storage.people.add({ name: "Tom" })).id;
    const { back } = await app.review(visitId);
    app.answers = ["Take out of the visit", "Move"];
    await assign([back.photo], tom);
    const { visit, states } = await app.review(visitId);
    expect([visit.personId, states]).toEqual([maya, "measured measured open measured"]);

    const photo = await storage.media.get(back.photo.id);
    await (
      await addToVisit(app, { visit, place: "back", photo, source: "library" })
    ).analyzed;
    expect((await app.review(visitId)).back).toMatchObject({
      photo: { personId: maya },
      measurements: back.measurements,
    });
    expect(app.answers).toEqual([]);
  });
});

test("a view that a restart left unmeasured keeps its visit unfinished, and is measured when that is opened", async () => {
  const camera = await app.open({ personId: maya });
  await camera.take("front", "right", "back");
  app.device.pose.detectPose = () => new Promise(() => {});
  await camera.state().fill((fields) => app.shoot("left", fields), "camera");

  app = await app.restart();
  const [visit] = await app.storage.visits.list({ unfinished: true });
  expect((await app.review(visit.id)).states).toBe("measured measured measured taken");
  const detectPose = jest.spyOn(app.device.pose, "detectPose");
  await Promise.all([visit, visit].map(app.stores.analysis.getState().catchUp));
  expect((await app.review(visit.id)).states).toBe("measured measured measured measured");
  expect(detectPose).toHaveBeenCalledTimes(1);
  expect(await app.storage.visits.list({ unfinished: true })).toEqual([]);
});

test("a photo that is stored late joins its visit only where its view is still empty", async () => {
  const visitId = await app.visit(maya, "front");
  for (const view of ["front", "right"]) {
    const photo = await app.shoot(view, { personId: maya, view });
    for (const again of [photo, photo]) await adoptLatePhoto(app, again, { visitId, personId: maya, place: view });
  }
  await app.idle();
  expect([(await app.review(visitId)).states, await photoCount()]).toEqual(["measured measured skipped skipped", 3]);

  await adoptLatePhoto(app, await app.shoot("front"), { personId: maya, place: "front" });
  expect(await storage.visits.list({ personId: maya })).toHaveLength(2);
});
