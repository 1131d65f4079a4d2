import { drawFigure } from "../../../dev/figure";
import { rightAngleOn } from "../../../test/createTestStorage";
import createVisitApp, { landmarksIn, setDay } from "../../../test/createVisitApp";
import { placedOnFigure } from "../../../test/figureMeasurements";
import inView from "../../measure/named/inView";
import { proposeMeasurement } from "../../measure/named/proposals";
import { doubtText } from "../../visits/doubts";
import questionAbout from "../../visits/questions";

const ALL_MEASURED = "measured measured measured measured";
// Her right shoulder is the lower one, whichever way she stands.
const uneven = (view, more) => ({ view, pose: { shoulderLevel: 8 }, ...more });
const round = (...views) => views.map((view) => uneven(view));
const shouldersOn = ({ named }) =>
  named("shoulder_level")?.value.sources.map(({ reading }) => Math.sign(reading.value));

let app, maya;

async function answer(visitId, view, label) {
  const review = await app.review(visitId);
  const reply = questionAbout(review[view], review.visit).answers.find((one) => one.label === label);
  await app.stores.analysis.getState().answer(review[view].photo, reply);
  return app.review(visitId);
}

const beforeSharing = async (visitId) =>
  (
    await app.storage.visits.photosInDoubt({
      mediaIds: (await app.storage.visits.get(visitId)).photos.map(({ id }) => id),
    })
  ).map(({ photo }) => photo.view);

beforeEach(async () => {
  setDay(1);
  app = await createVisitApp();
  maya = (await app.storage.people.add({ name: "Maya" })).id;
});

describe("front and back", () => {
  test.each([
    ["front", "right", "back", "left"],
    ["front", "left", "back", "right"],
    ["back", "left", "front", "right"],
    ["back", "right", "front", "left"],
  ])("are settled by the order of turns, however slow detection is: %s, %s, %s, %s", async (...views) => {
    const waiting = await app.visit(null, ...round(...views));

    const { detectPose } = app.device.pose;
    let release;
    const released = new Promise((resolve) => (release = resolve));
    app.device.pose.detectPose = (uri) => released.then(() => detectPose(uri));
    const hurried = await app.open();
    for (const scene of round(...views)) await hurried.state().fill((fields) => app.shoot(scene, fields), "camera");
    release();
    await app.idle();

    for (const review of [await app.review(waiting), await app.review(hurried.id())]) {
      expect(review.states).toBe(ALL_MEASURED);
      expect(review.visit.photos.map(({ view }) => view)).toEqual(views);
      expect(shouldersOn(review)).toEqual([1, 1]);
    }
  });

  test("a doubt outlives a restart, counts for nothing, comes up before sharing, and goes once answered", async () => {
    const visitId = await app.visit(maya, uneven("back"));
    app = await app.restart();
    const doubted = await app.review(visitId);
    expect([doubted.states, doubted.values]).toEqual(["unsureView skipped skipped skipped", []]);
    expect(await beforeSharing(visitId)).toEqual(["front"]);
    const measurementIds = [doubted.front.measurements[0].id];
    expect(await app.storage.visits.photosInDoubt({ measurementIds })).toHaveLength(1);

    await answer(visitId, "front", "It is the back");
    app = await app.restart();
    const answered = await app.review(visitId);
    expect([answered.states, shouldersOn(answered)]).toEqual(["open skipped measured skipped", [1]]);
    expect(await beforeSharing(visitId)).toEqual([]);
  });

  test("the user's word outranks a model that takes a back for a front, also when it looks again", async () => {
    const visitId = await app.visit(maya, ...round("front", "right"), uneven("back", { mistaken: true }), "left");
    expect((await app.review(visitId)).states).toBe("measured measured unsureView measured");
    const { back } = await answer(visitId, "back", "It is the back");
    await app.stores.analysis.getState().analyze(back.photo);
    const review = await app.review(visitId);
    expect([review.states, shouldersOn(review)]).toEqual([ALL_MEASURED, [1, 1]]);
  });

  test("a back that passed for the front is caught by the turns, and one answer moves both photos", async () => {
    const visitId = await app.visit(maya, uneven("back", { mistaken: true }), ...round("left", "front", "right"));
    expect((await app.review(visitId)).states).toBe("unsureView measured unsureView measured");
    expect((await answer(visitId, "front", "It is the back")).states).toBe(ALL_MEASURED);
    expect(shouldersOn(await app.review(visitId))).toEqual([1, 1]);
  });

  test("of two fronts, the one that is left over cannot push out the one that was confirmed", async () => {
    const { back, visit } = await answer(await app.visit(maya, "front", "right", "front"), "back", "It is the front");
    expect(questionAbout(back, visit).answers.map(({ label }) => label)).toEqual(["Retake", "It is the back"]);
  });

  test("a view that is confirmed in Measure answers the doubt", async () => {
    const visitId = await app.visit(maya, uneven("front", { mistaken: true }));
    await app.storage.measurements.revise((await app.review(visitId)).front.photo.id, { view: "front" });
    expect([await beforeSharing(visitId), shouldersOn(await app.review(visitId))]).toEqual([[], [1]]);
  });

  test("a view that is corrected in Measure trades places, and the other photo waits with its hand work", async () => {
    const visitId = await app.visit(
      maya,
      ...["back", "right", "front"].map((view) => uneven(view, { mistaken: true })),
    );
    const { front, back } = await app.review(visitId);
    const pelvis = placedOnFigure({ name: "pelvic_level", view: "back" }, drawFigure({ view: "back" }));
    await app.storage.measurements.save([{ ...pelvis, mediaId: back.photo.id }]);
    const save = front.measurements.map((one) => inView(one, "back"));
    await app.storage.measurements.revise(front.photo.id, { save, view: "back" });

    const traded = await app.review(visitId);
    expect([traded.front.photo.id, traded.states]).toEqual([back.photo.id, "unsureView measured measured skipped"]);
    expect(shouldersOn(traded)).toEqual([1]);
    const answered = await answer(visitId, "front", "It is the front");
    expect(shouldersOn(answered)).toEqual([1, 1]);
    expect(answered.front.measurements.find(({ name }) => name === "pelvic_level").view).toBe("front");
  });
});

test("the same side shown twice gives one value, and the missing side is asked for", async () => {
  const camera = await app.open({ personId: maya });
  await camera.take("front", { view: "right", pose: { forwardHead: 25 } }, "back", "right");
  const { states, named } = await app.review(camera.id());
  expect(states).toBe("measured measured measured otherView");
  expect(named("head_position")).toMatchObject({ sincePrevious: null, value: { sources: [{}] } });

  const [flawed] = camera.state().flawed;
  await camera.answer(flawed.photo, questionAbout(flawed, camera.state().visit).answers[0]);
  expect(camera.state().place).toBe("left");
  await camera.take("left");
  expect(camera.state()).toMatchObject({ place: null, flawed: [], checking: 0 });
  expect((await app.review(camera.id())).states).toBe(ALL_MEASURED);
});

test.each([
  ["cutOff", { y: 0.9 }],
  ["small", { scale: 0.15 }],
  ["notUpright", { turnDeg: 50, scale: 0.6 }],
  ["otherTest", { turnDeg: 90, scale: 0.6 }],
])("a photo that is %s is brought up at the camera, and not again once it is kept", async (code, scene) => {
  const camera = await app.open();
  await camera.take({ view: "front", ...scene });
  const [flawed] = camera.state().flawed;
  expect(flawed.problems.map((problem) => problem.code)).toContain(code);

  await camera.answer(flawed.photo, questionAbout(flawed, camera.state().visit).answers.at(-1));
  await app.stores.analysis.getState().analyze(flawed.photo);
  expect(camera.state()).toMatchObject({ place: "right", flawed: [] });
  expect(await beforeSharing(camera.id())).toEqual([]);
});

test("an empty photo is in doubt until points are placed on it", async () => {
  const visitId = await app.visit(maya, null);
  const { front } = await app.review(visitId);
  expect(doubtText(front.problems[0])).toMatch("No pose found — place points manually");
  expect(await beforeSharing(visitId)).toEqual(["front"]);
  await app.storage.measurements.save([rightAngleOn(front.photo)]);
  expect(await beforeSharing(visitId)).toEqual([]);
});

test("a detection that failed names its cause, also after a restart, and can be tried again", async () => {
  const scene = { view: "front", failure: "The model did not load" };
  const visitId = await app.visit(maya, scene);
  app = await app.restart();
  expect(doubtText((await app.review(visitId)).front.problems[0])).toMatch(/^No pose found.*The model did not load/);
  delete scene.failure;
  expect((await answer(visitId, "front", "Try again")).states).toBe("measured skipped skipped skipped");
});

test("a detection that ran out of time is tried once more, and rough points are owned up to and replaced", async () => {
  const rough = landmarksIn({ view: "front", x: 0.51 }).map((point) => ({ ...point, rough: true }));
  const detectPose = jest.spyOn(app.device.pose, "detectPose").mockResolvedValueOnce(rough);
  const { front: exact } = await app.review(await app.visit(null, "front"));
  expect(exact.problems).toEqual([]);

  detectPose.mockResolvedValueOnce(rough).mockResolvedValueOnce(rough);
  const visitId = await app.visit(null, "front");
  expect((await app.review(visitId)).front.problems).toEqual([{ code: "rough" }]);
  const { front } = await answer(visitId, "front", "Try again");
  expect(front.measurements.map(({ points }) => points)).toEqual(exact.measurements.map(({ points }) => points));
});

describe("a follow-up", () => {
  const namesOn = ({ measurements }) => measurements.map(({ name, side }) => `${name} ${side}`);

  test("of a cropped photo has every angle, and can be compared in those that they share", async () => {
    const whole = await app.review(await app.visit(null, "front"));
    const cropped = await app.review(await app.visit(maya, uneven("front", { y: 1.1 })));
    expect(cropped.front.measurements).toHaveLength(2);
    setDay(8);
    const next = await app.review(await app.visit(maya, "front"));
    expect(namesOn(next.front)).toEqual(namesOn(whole.front));
    expect(next.named("shoulder_level").sincePrevious.verdict).toBe("changed");
  });

  test.each(["before", "afterwards"])(
    "that is assigned %s never sets detected points against placed ones",
    async (when) => {
      const naming = { name: "head_position", side: null, view: "right" };
      const byHand = placedOnFigure(naming, drawFigure({ view: "right", pose: { forwardHead: 9.4 } }));
      const { right: first } = await app.review(await app.visit(maya, "front", "right"));
      const elbow = proposeMeasurement(
        { name: "elbow_angle", side: "right", view: "right" },
        landmarksIn(naming),
        first.photo,
      );
      await app.storage.measurements.save([byHand, elbow].map((one) => ({ ...one, mediaId: first.photo.id })));

      setDay(8);
      const visitId = await app.visit(when === "before" ? maya : null, "front", "right");
      await app.storage.visits.update(visitId, { personId: maya });
      await app.stores.analysis.getState().catchUp(await app.storage.visits.get(visitId));
      const { right, named } = await app.review(visitId);
      expect(named("head_position")?.sincePrevious.verdict).toBe(when === "before" ? undefined : "otherMethod");
      expect(named("elbow_angle").sincePrevious.verdict).toBe("tooSmall");
      expect(right.asBefore).toMatchObject([{ ...naming, points: [] }]);

      await app.storage.measurements.save([{ ...right.asBefore[0], points: byHand.points, mediaId: right.photo.id }]);
      const placed = await app.review(visitId);
      expect(placed.named("head_position").sincePrevious).toMatchObject({ verdict: "tooSmall", difference: 0 });
      expect(placed.right.asBefore).toEqual([]);
    },
  );

  test("looks back, for each view, to the person's latest earlier photo that counts", async () => {
    const tom = (await app.storage.people.add({ name: "Tom" })).id;
    const first = await app.visit(maya, "front", "right");
    setDay(8);
    const second = await app.visit(maya, "front", null);
    await app.visit(tom, "front", "right", "back");
    setDay(15);
    await app.visit(maya, "back");
    setDay(22);
    const lookedBackTo = async (id) => (await app.review(id)).places.map(({ earlier }) => earlier?.photo.visitId);
    expect(await lookedBackTo(await app.visit(maya, "front"))).toEqual([second, first, undefined, undefined]);
    expect(await lookedBackTo(second)).toEqual([first, first, undefined, undefined]);
  });
});
