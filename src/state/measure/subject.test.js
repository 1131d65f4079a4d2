import createTestStorage from "../../../test/createTestStorage";
import openMeasure, { figureAt } from "../../../test/openMeasure";
import { identityOf, namedMeasurement } from "../../measure/named/catalog";
import { analyzePosture } from "../../measure/named/proposals";
import { readingsOf } from "../../measure/readings";
import { viewpointOf } from "../../viewpoint/viewpointOf";
import { isViewInDoubt } from "../../visits/doubts";
import { canSave, hasUnsaved, knownView, offersLandmarks } from "./selectors";

const front = figureAt(0, { view: "front", pose: { shoulderLevel: 9 } });
const side = figureAt(0, { view: "right", pose: { trunkLean: 12 } });
const couple = [figureAt(-0.3, { view: "right" }), figureAt(0.3, { view: "left" })];
const RIGHT_LEG = ["right_hip", "right_knee", "right_ankle"];

let library;
beforeAll(async () => {
  library = await createTestStorage();
});

async function open(people, { photo, ...options } = {}) {
  const { id } = photo ?? (await library.addPhoto());
  const work = await openMeasure(library, id, { people, ...options });
  return { ...work, reopen: (more) => open(people, { photo: { id }, ...more }) };
}

async function analyzed(people, view) {
  const work = await open(people);
  await work.press("analyze");
  if (view) work.chooseView(view);
  return work;
}

async function tapPerson(work, person) {
  work.askForPerson();
  work.tap(...person.spots("left_hip"));
  await work.settle();
}

const contentOf = (measurements) =>
  Object.fromEntries(measurements.map((one) => [identityOf(one), [one.view, one.points, one.viewpoint]]));

describe("one view", () => {
  test("correcting it swaps left and right, and analysing again repeats nothing that is saved", async () => {
    const work = await analyzed([front]);
    expect(work.wordsOf(work.named("shoulder_level"))).toMatch(/^Right shoulder lower/);
    work.chooseView("back");
    expect(work.wordsOf(work.named("shoulder_level"))).toMatch(/^Left shoulder lower/);
    await work.press("save");
    const again = await work.reopen();
    await again.press("analyze");
    expect([again.state().photo.view, again.step().text]).toEqual(["back", "Nothing more to propose for this photo"]);
  });

  test.each([
    ["left", "right", side, []],
    ["back", "front", front, []],
    ["front", "right", side, ["Remove and save"]],
  ])(
    "%s saved by mistake and later corrected to %s gives what that would have at once",
    async (wrong, view, person, answers) => {
      const mistaken = await analyzed([person], wrong);
      await mistaken.press("save");
      const work = await mistaken.reopen();
      await work.press("analyze");
      work.chooseView(view);
      await work.press("save", ...answers);

      const expected = (await analyzed([person])).all();
      const { photo, measurements } = await work.read();
      expect([photo.view, measurements.length, contentOf(measurements)]).toEqual([
        view,
        expected.length,
        contentOf(expected),
      ]);
    },
  );

  test("it can be corrected without Analyze, and where nobody is found", async () => {
    const mistaken = await analyzed([front], "back");
    await mistaken.press("save");
    const work = await open([], { photo: mistaken.state().photo });
    work.chooseView("front");
    await work.press("save");
    expect(work.wordsOf((await work.stored()).find(({ name }) => name === "shoulder_level"))).toMatch(
      /^Right shoulder lower/,
    );
  });

  test("a knee with all three points nudged stays on its leg", async () => {
    const work = await analyzed([front], "back");
    const { id } = work.named("knee_alignment", "left");
    work.select(id);
    for (const index of [0, 1, 2]) work.nudge(index, 0, 1);
    work.chooseView("front");
    await work.press("save");
    const knees = (await work.stored()).filter(({ name }) => name === "knee_alignment");
    expect(knees.map(({ side }) => side).sort()).toEqual(["left", "right"]);
    expect(knees.find((one) => one.id === id)).toMatchObject({
      side: "right",
      points: front.spots(...RIGHT_LEG).map(({ x }) => ({ x })),
    });
  });

  test.each(["left", "right"])(
    "a right leg placed by hand as the %s one from the back ends as the right one",
    async (named) => {
      const work = await open([front]);
      work.startNamed({ name: "knee_alignment", side: named, view: "back" });
      work.tap(...front.spots(...RIGHT_LEG));
      await work.settle();
      work.chooseView("front");
      await work.press("save");
      expect(await work.stored()).toMatchObject([{ side: "right", view: "front" }]);
    },
  );

  test("a knee placed on the other leg is questioned before it is saved", async () => {
    const work = await open([front]);
    work.startNamed({ name: "knee_alignment", side: "left", view: "front" });
    work.tap(...front.spots(...RIGHT_LEG));
    await work.press("save", "Save as right");
    expect(await work.stored()).toMatchObject([{ side: "right", view: "front" }]);
  });

  test("the landmarks of a plain angle change sides with it", async () => {
    const work = await open([front]);
    await work.press("detectPose");
    RIGHT_LEG.forEach(work.pick);
    await work.press("analyze");
    work.chooseView("back");
    expect(work.all()[0].points[1]).toMatchObject({ landmark: "left_knee", ...front.spots("right_knee")[0] });
  });

  test.each(["back", "right", "left"])(
    "a look at %s and back keeps points corrected by hand, and deletions",
    async (view) => {
      const work = await analyzed([front]);
      work.select(work.named("knee_alignment", "left").id);
      await work.press("remove");
      work.select(work.named("shoulder_level").id);
      work.drag(0, { x: 0.4, y: 0.3 });
      const before = contentOf(work.all());
      work.chooseView(view);
      work.chooseView("front");
      expect(contentOf(work.all())).toEqual(before);
    },
  );

  test("hand work that the new view has no name for goes only when the user says so", async () => {
    const work = await analyzed([side], "front");
    work.select(work.named("trunk_side_lean").id);
    work.drag(0, { x: 0.5, y: 0.5 });
    await work.press("save");
    const [{ id, points }, before] = [work.current(), await work.read()];
    await work.press("analyze");
    work.chooseView("right");
    expect(await work.press("save", "Cancel")).toBe(false);
    expect(await work.read()).toEqual(before);

    await work.press("save", "Keep my points");
    const [kept, ...rest] = await work.stored();
    expect(kept).toMatchObject({ id, points, name: null, view: null, viewpoint: null });
    expect(new Set(rest.map(({ view }) => view))).toEqual(new Set(["right"]));
  });

  test("Cancel takes back a view that was only tried", async () => {
    const work = await analyzed([front]);
    await work.press("save");
    for (const view of ["back", "left"]) {
      await work.press("analyze");
      work.chooseView(view);
      work.cancel();
      expect([work.all(), hasUnsaved(work.state())]).toEqual([await work.stored(), false]);
    }
  });

  test("nothing is written while one saved measurement cannot follow", async () => {
    const work = await analyzed([front]);
    await work.press("save");
    const before = await work.read();
    work.drag(0, work.current().points[1]);
    work.chooseView("back");
    await work.press("save");
    expect([work.dialog().message, await work.read()]).toEqual(["Points overlap", before]);
  });

  test.each([
    ["deleting the odd one", (work) => work.press("remove", "Delete"), 1],
    ["choosing one", (work) => work.chooseView("right"), 0],
  ])(
    "two views stored for one person are settled by %s, and nothing is proposed before",
    async (_, settle, deleted) => {
      const photo = await library.addPhoto();
      const stored = ["left", "right"].map(
        (view, index) => analyzePosture(side.landmarks, photo, { view }).measurements[index],
      );
      await library.storage.measurements.save(stored.map((one) => ({ ...one, mediaId: photo.id })));
      const work = await open([side], { photo });
      await work.press("analyze");
      expect([work.step().id, work.all()]).toEqual(["view", await work.stored()]);
      await settle(work);
      await work.press("save");
      expect(contentOf(await work.stored())).toEqual(contentOf((await analyzed([side])).all().slice(deleted)));
    },
  );

  test("it is forgotten with the last measurement that held it", async () => {
    const work = await open([]);
    work.startNamed({ name: "trunk_lean", view: "left" });
    work.tap(...side.spots("right_hip", "right_shoulder"));
    await work.press("save");
    expect(work.state().photo.view).toBe("left");
    await work.press("remove", "Delete");
    expect([knownView(work.state()), (await work.read()).photo.view]).toEqual([null, null]);
  });

  test.each([[[]], [[side]]])(
    "a craniovertebral angle under the wrong side is questioned before it is saved",
    async (people) => {
      const work = await open(people);
      work.startNamed({ name: "craniovertebral_angle", view: "left" });
      work.tap(...side.spots("c7", "right_ear"));
      expect(work.step()).toMatchObject({ id: "view", tone: "caution" });
      await work.press("save", "Change to Right side");
      const { photo, measurements } = await work.read();
      expect([photo.view, measurements[0].view]).toEqual(["right", "right"]);
      expect(readingsOf(measurements[0], photo)[0].value).toBeLessThan(60);
    },
  );

  test("so is a lean, whose points alone cannot tell", async () => {
    const work = await open([side]);
    work.startNamed({ name: "trunk_lean", view: "left" });
    work.tap(...side.spots("right_hip", "right_shoulder"));
    await work.press("save", "Change to Right side");
    expect(work.wordsOf((await work.stored())[0])).toMatch(/^Trunk leans forward/);
  });
});

describe("a visit's photo", () => {
  async function inVisit(view, analysis) {
    const visit = await library.storage.visits.add();
    const photo = await library.addPhoto({ visitId: visit.id, view });
    if (analysis) await library.storage.media.update(photo.id, { analysis });
    return open([front], { photo });
  }

  test("is analysed in its own view, and a correction reaches the visit", async () => {
    const work = await inVisit("back");
    await work.press("analyze");
    expect(work.state().draft.view).toBe("back");
    work.chooseView("front");
    await work.press("save");
    expect((await library.storage.visits.get(work.state().photo.visitId)).photos).toMatchObject([{ view: "front" }]);
  });

  test("keeps a doubt about its view until the user chooses one, even the same", async () => {
    const work = await inVisit("back", { outcome: "found", doubts: [{ code: "unsureView" }] });
    await work.press("analyze");
    await work.press("save");
    expect([isViewInDoubt((await work.read()).photo), work.step().id]).toEqual([true, "view"]);
    work.chooseView("back");
    await work.press("save");
    expect([isViewInDoubt((await work.read()).photo), work.step().id]).toEqual([false, "saved"]);
  });
});

describe("one subject", () => {
  test("another person gets their own view and none of the first one's points, which return with them", async () => {
    const work = await analyzed(couple, "right");
    work.nudge(0, 1, 0);
    const adjusted = work.current();
    await tapPerson(work, couple[1]);
    expect(work.state().draft.view).toBe("left");
    expect(work.all().flatMap(({ points }) => points.filter(({ x }) => x < 0.5))).toEqual([]);
    await tapPerson(work, couple[0]);
    expect(work.all()).toContainEqual(adjusted);
  });

  test("saving another person asks before the first goes, and they are the one found from then on", async () => {
    const work = await analyzed(couple);
    await work.press("save");
    await work.press("analyze");
    await tapPerson(work, couple[1]);
    await work.press("save", "Remove and save");

    const again = await work.reopen();
    await again.press("analyze");
    expect(again.state().draft).toMatchObject({ view: "left", pose: { landmarks: couple[1].landmarks } });
    expect(canSave(again.state())).toBe(false);
  });

  test("a plain angle can be picked on another person, whose view a named one then takes", async () => {
    const work = await analyzed(couple);
    await work.press("save");
    const before = await work.stored();
    work.detectPose();
    work.pick("left_hip");
    await tapPerson(work, couple[1]);
    ["left_knee", "left_ankle"].forEach(work.pick);
    await work.press("save");
    expect(await work.stored()).toMatchObject([
      ...before,
      { points: couple[1].spots("left_hip", "left_knee", "left_ankle") },
    ]);
    expect(knownView(work.state())).toBe("left");
  });

  test("a named measurement placed on another person is questioned before it is saved", async () => {
    const work = await analyzed(couple);
    await work.press("save");
    work.startNamed({ name: "craniovertebral_angle", view: "right" });
    work.tap(...couple[1].spots("c7", "left_ear"));
    await work.press("save", "Keep as plain angles");
    expect((await work.stored()).at(-1)).toMatchObject({ kind: "line", name: null });
  });

  test("a photo stored with two people in two views opens whole, and stays so until the user decides", async () => {
    const photo = await library.addPhoto();
    const both = couple.flatMap(({ landmarks }) => analyzePosture(landmarks, photo).measurements.slice(0, 2));
    await library.storage.measurements.save(both.map((one) => ({ ...one, viewpoint: null, mediaId: photo.id })));
    const work = await open(couple, { photo });
    const before = await work.read();
    expect([work.all(), hasUnsaved(work.state()), work.step().id]).toEqual([before.measurements, false, "view"]);

    await work.press("analyze");
    await tapPerson(work, couple[1]);
    work.cancel();
    work.chooseKind("angle");
    work.tap(...front.spots(...RIGHT_LEG));
    await work.press("save");
    expect(await work.read()).toMatchObject({
      photo: before.photo,
      measurements: [...before.measurements, { kind: "angle" }],
    });

    await work.press("analyze");
    await tapPerson(work, couple[1]);
    await work.press("save", "Remove and save");
    expect(await work.read()).toMatchObject({
      photo: { view: "left" },
      measurements: { ...before.measurements.slice(2) },
    });
  });
});

describe("the viewpoint", () => {
  const viewpointIn = (work, person, view) => viewpointOf(person.landmarks, work.state().photo, view);

  test("of a hand-placed measurement is found quietly, and Save waits for it", async () => {
    const work = await open([side], { late: true });
    work.startNamed({ name: "trunk_lean", view: "right" });
    await work.first();
    expect([work.step().id, work.current().points, offersLandmarks(work.state())]).toEqual(["point", [], false]);
    work.tap(...side.spots("right_hip", "right_shoulder"));
    await work.press("save");
    expect(work.step().id).toBe("wait");
    await work.finish();
    expect(await work.stored()).toEqual([work.current()]);
    expect(work.current().viewpoint).toEqual({ ...viewpointIn(work, side, "right") });
    expect(work.step().text).toMatch(/corrected for viewpoint/);
  });

  test("is that of the person under the points", async () => {
    const work = await open(couple);
    work.startNamed({ name: "trunk_lean", view: "left" });
    await work.settle();
    work.tap(...couple[1].spots("left_hip", "left_shoulder"));
    await work.press("save");
    expect(await work.stored()).toMatchObject([{ viewpoint: { ...viewpointIn(work, couple[1], "left") } }]);
  });

  test("comes from a sibling where the detector fails, and is left out where there is neither", async () => {
    const first = await analyzed([side]);
    await first.press("save");
    for (const [work, viewpoint] of [
      [await first.reopen({ late: true }), { ...first.current().viewpoint }],
      [await open([side], { late: true }), null],
    ]) {
      work.startNamed({ name: "craniovertebral_angle", view: "right" });
      await work.fail(new Error("no model"));
      work.tap(...side.spots("c7", "right_ear"));
      await work.press("save");
      expect((await work.stored()).at(-1)).toMatchObject({ name: "craniovertebral_angle", viewpoint });
    }
  });

  test("is left out where a visit asks for the method of its earlier photo", async () => {
    const prompts = [{ ...namedMeasurement({ name: "trunk_lean", view: "right" }), viewpoint: null }];
    const work = await open([side], { prompts });
    work.tap(...side.spots("right_hip", "right_shoulder"));
    await work.press("save");
    expect(await work.stored()).toMatchObject([{ viewpoint: null }]);
  });

  test("is never given to a measurement that was saved without one", async () => {
    const photo = await library.addPhoto();
    const [proposal] = analyzePosture(front.landmarks, photo).measurements;
    const [{ id }] = await library.storage.measurements.save([{ ...proposal, viewpoint: null, mediaId: photo.id }]);
    const work = await open([front], { photo });
    await work.press("analyze");
    work.select(id);
    work.nudge(0, 1, 0);
    work.chooseView("back");
    await work.press("save");
    const [old, ...added] = await work.stored();
    expect(old).toMatchObject({ id, view: "back", viewpoint: null });
    expect(new Set(added.map(({ viewpoint }) => Boolean(viewpoint)))).toEqual(new Set([true]));
  });
});
