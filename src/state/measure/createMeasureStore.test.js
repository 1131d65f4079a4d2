import createTestStorage from "../../../test/createTestStorage";
import openMeasure, { figureAt } from "../../../test/openMeasure";
import { namedMeasurement } from "../../measure/named/catalog";
import { SECOND_TAP_MS } from "../../utils/doubleTap";
import { canSave, hasUnsaved, offersLandmarks } from "./selectors";

const at = (x, y) => ({ x, y });
const FIVE = [at(0.1, 0.1), at(0.1, 0.3), at(0.3, 0.3), at(0.3, 0.5), at(0.1, 0.6)];
const THREE = FIVE.slice(0, 3);
const OTHER_THREE = [at(0.8, 0.1), at(0.8, 0.3), at(0.9, 0.5)];
const front = figureAt(0, { view: "front" });
const side = figureAt(0, { view: "right" });

let library;
beforeAll(async () => {
  library = await createTestStorage();
});
const open = async (options) => openMeasure(library, (await library.addPhoto()).id, options);

describe("placing by hand", () => {
  test("only the actions can change the store", async () => {
    expect((await open()).store.setState).toBeUndefined();
  });

  test("undo and redo step through each placement and drag, and undoing an edit leaves nothing unsaved", async () => {
    const work = await open();
    work.tap(...THREE);
    work.drag(1, at(0.2, 0.4));
    work.undo();
    expect(work.current().points).toMatchObject(THREE);
    work.undo();
    expect(work.current().points).toHaveLength(2);
    work.redo();
    work.redo();
    expect(work.current().points[1]).toMatchObject(at(0.2, 0.4));

    await work.press("save");
    work.nudge(0, 1, 0);
    expect(work.current().points[0].x * work.state().photo.width).toBeCloseTo(31);
    expect(hasUnsaved(work.state())).toBe(true);
    work.undo();
    expect(hasUnsaved(work.state())).toBe(false);
  });

  test("Horizontal after a saved vertical Tilt starts a second one", async () => {
    const work = await open();
    work.chooseKind("tilt");
    work.tap(...THREE);
    await work.press("save");
    work.chooseReference("horizontal");
    work.tap(...OTHER_THREE);
    await work.press("save");
    expect(await work.stored()).toMatchObject([
      { kind: "tilt", reference: "vertical", points: THREE },
      { kind: "tilt", reference: "horizontal", points: OTHER_THREE },
    ]);
  });

  test("a saved Tilt takes no further points, even after a nudge", async () => {
    const work = await open();
    work.chooseKind("tilt");
    work.tap(...THREE);
    await work.press("save");
    work.nudge(0, 1, 0);
    work.tap(...OTHER_THREE);
    expect(work.all()[0].points).toHaveLength(3);
  });

  test("changing the kind and back keeps points 4 and 5", async () => {
    const work = await open();
    work.chooseKind("consecutive");
    work.tap(...FIVE);
    work.chooseKind("angle");
    expect(work.all()).toMatchObject([{ kind: "angle", points: THREE }]);
    work.chooseKind("tilt");
    expect(work.all()).toMatchObject([{ kind: "tilt", reference: "vertical", points: FIVE }]);
  });

  test("a point moved while its measurement is being written stays unsaved", async () => {
    const work = await open();
    work.tap(...THREE);
    const stop = library.storage.subscribe(() => work.drag(0, at(0.2, 0.2)));
    await work.press("save");
    stop();
    expect([work.current().points[0], (await work.stored())[0].points[0]]).toMatchObject([at(0.2, 0.2), THREE[0]]);
    expect(canSave(work.state())).toBe(true);
  });

  test("a snap to a sticker is one undo, and leaves the prompt for the next point in view", async () => {
    const work = await open({ findSticker: async (point) => ({ ...point, x: 0.41, sticker: true }) });
    work.startNamed({ name: "pelvic_tilt", view: "right" });
    work.tap(at(0.4, 0.5));
    await work.settle();
    expect(work.current().points).toMatchObject([{ x: 0.41, sticker: true }]);
    expect(work.step().text).toMatch(/^Tap the right ASIS/);
    work.undo();
    expect(work.current().points).toMatchObject([{ x: 0.4 }]);
  });

  test("prompted measurements follow one another as each is saved or skipped, and can replace a saved one", async () => {
    const names = ["craniovertebral_angle", "thoracic_curve", "pelvic_tilt"];
    const prompts = names.map((name) => namedMeasurement({ name, view: "right" }));
    const work = await open({ prompts });
    expect(work.step().text).toMatch(/^Tap the C7/);
    work.tap(...side.spots("c7", "right_ear"));
    await work.press("save");
    expect(work.current().name).toBe("thoracic_curve");
    await work.press("remove");
    expect(work.all().map(({ name }) => name)).toEqual(["craniovertebral_angle", "pelvic_tilt"]);

    const [{ id, mediaId }] = await work.stored();
    const again = await openMeasure(library, mediaId, { prompts: [{ ...prompts[0], id }] });
    again.tap(at(0.4, 0.3), at(0.5, 0.2));
    await again.press("save");
    expect(await again.stored()).toMatchObject([{ points: [at(0.4, 0.3), at(0.5, 0.2)] }]);
  });

  test("what is saved or deleted elsewhere shows, beside the work in progress", async () => {
    const work = await open();
    const elsewhere = await openMeasure(library, work.state().photo.id);
    work.tap(THREE[0]);
    elsewhere.tap(...OTHER_THREE);
    await elsewhere.press("save");
    work.receive(await work.read());
    expect(work.all()).toMatchObject([{ points: [THREE[0]] }, { points: OTHER_THREE }]);
    await elsewhere.press("remove", "Delete");
    work.receive(await work.read());
    expect(work.all()).toMatchObject([{ points: [THREE[0]] }]);
  });

  test("a save brings back no deleted measurement unseen, but keeps hand work that is still on the screen", async () => {
    const work = await open();
    work.tap(...THREE);
    await work.press("save");
    work.drag(1, at(0.2, 0.4));
    await library.storage.measurements.remove(work.current().id);
    await work.press("save", "OK");
    expect(await work.stored()).toEqual([]);

    await work.press("save");
    expect(await work.stored()).toMatchObject([{ points: [THREE[0], at(0.2, 0.4), THREE[2]] }]);
  });
});

describe("leaving", () => {
  test("Back during a save waits for it, and asks nothing", async () => {
    const work = await open();
    work.tap(...THREE);
    work.save();
    expect([await work.mayLeave(), work.dialog()]).toEqual([true, undefined]);
    expect(await work.stored()).toHaveLength(1);
  });

  test("one stray point leaves Save and leave on offer, and says that it is left out", async () => {
    const work = await open();
    work.tap(...THREE);
    work.chooseKind("angle");
    work.tap(at(0.9, 0.9));
    const leaving = work.mayLeave();
    expect(work.dialog().message).toMatch(/leaves out the unfinished/);
    await work.answer("Save and leave");
    expect(await leaving).toBe(true);
    expect(await work.stored()).toMatchObject([{ points: THREE }]);
  });

  test("closing the screen stops the detector", async () => {
    const work = await open({ late: true });
    work.analyze();
    work.close();
    expect(work.searches[0].signal.aborted).toBe(true);
  });
});

describe("double taps", () => {
  test("the second half of the one that opened the photo places nothing", async () => {
    const work = await open({ openedAt: 0 });
    work.clock.now = 300;
    work.tap(THREE[0]);
    work.clock.now = SECOND_TAP_MS;
    work.tap(THREE[1]);
    expect(work.current().points).toMatchObject([THREE[1]]);
  });

  test("one on the bin deletes one proposal", async () => {
    const work = await open({ people: [front] });
    await work.press("analyze");
    const { length } = work.all();
    for (const time of [0, 200]) {
      work.clock.now = time;
      await work.press("remove");
    }
    expect(work.all()).toHaveLength(length - 1);
    work.clock.now = 1000;
    await work.press("remove");
    expect(work.all()).toHaveLength(length - 2);
  });

  test("one on the photo leaves no point, and loses no detection that arrived between its halves", async () => {
    const work = await open({ people: [front], late: true });
    work.analyze();
    work.tap(THREE[0]);
    await work.finish();
    work.takeTapBack();
    expect(work.step().id).toBe("review");
    expect(work.all().filter(({ name }) => !name)).toEqual([]);
  });
});

describe("level", () => {
  const DOOR_FRAME = [at(0.1, 0.1), at(0.14, 0.9)];

  test("Done refuses a line that is missing or too short", async () => {
    const work = await open();
    await work.press("chooseLevel");
    for (const end of [at(0.1, 0.1), at(0.11, 0.15)]) {
      work.tap(end);
      expect(await work.press("finishLevel")).toBe(false);
      expect(work.step().id).toBe("line");
    }
    expect(work.step().text).toBe("Place the two points further apart");
    expect((await work.read()).photo.levelDeg).toBeNull();
  });

  test.each([
    ["cancel", [], null],
    ["finishLevel", [], expect.closeTo(2.15)],
    ["mayLeave", ["Save and leave"], expect.closeTo(2.15)],
  ])("a usable line shows at once, and %s settles it", async (action, answers, levelDeg) => {
    const work = await open();
    await work.press("chooseLevel");
    work.tap(...DOOR_FRAME);
    expect([work.state().photo.levelDeg, (await work.read()).photo.levelDeg]).toEqual([expect.closeTo(2.15), null]);
    await work.press(action, ...answers);
    expect([work.state().photo, (await work.read()).photo]).toMatchObject([{ levelDeg }, { levelDeg }]);
    expect(work.step().id).toBe("place");
  });
});

describe("detection", () => {
  test.each([
    ["nobody", (work) => work.finish([]), null],
    ["a failure", (work) => work.fail(new Error("no model")), "Detection could not run (no model)."],
  ])("after %s, points can be placed by hand", async (_, end, cause) => {
    for (const action of ["detectPose", "analyze"]) {
      const work = await open({ late: true });
      work[action]();
      await end(work);
      expect(work.step()).toMatchObject({ text: "No pose found — place points manually", cause });
      work.tap(...THREE);
      expect(await work.press("save")).toBe(true);
    }
  });

  test.each(["detectPose", "analyze"])("a late result of %s waits for the end of a drag", async (action) => {
    const work = await open({ people: [front], late: true });
    work.tap(...THREE);
    work[action]();
    const drop = work.hold(1);
    await work.first();
    await work.finish();
    expect(work.state().mode.type).toBe("edit");
    drop(at(0.2, 0.4));
    await work.settle();
    expect(work.state().draft.pose.landmarks).toEqual(front.landmarks);
    expect(work.current().points).toMatchObject([THREE[0], at(0.2, 0.4), THREE[2]]);
  });

  test("the refined pose moves picked points, also in the history, but not one that the user has moved", async () => {
    const work = await open({ people: [side], late: true });
    const leg = ["right_hip", "right_knee", "right_ankle"];
    const [hip, knee, ankle] = side.spots(...leg);
    work.detectPose();
    await work.first();
    leg.forEach(work.pick);
    work.drag(1, at(0.6, 0.7));
    await work.finish();
    expect(work.current().points).toMatchObject([hip, at(0.6, 0.7), ankle]);
    work.undo();
    expect(work.current().points[1]).toMatchObject({ ...knee, source: "pose" });
  });

  test("refining keeps moved points, deletions and the selection, and Save waits for it", async () => {
    const work = await open({ people: [front], late: true });
    work.analyze();
    await work.first();
    work.select(work.named("head_tilt").id);
    await work.press("remove");
    work.select(work.named("shoulder_level").id);
    work.drag(0, at(0.4, 0.3));
    await work.press("save");
    expect(await work.stored()).toEqual([]);
    await work.finish();
    expect((await work.stored()).map(({ name }) => name)).not.toContain("head_tilt");
    expect(await work.stored()).toContainEqual(work.current());
    expect(work.current().points).toMatchObject([at(0.4, 0.3), ...front.spots("left_shoulder")]);
  });

  test("when the closer look finds nobody, only a proposal that was adjusted stays", async () => {
    const work = await open({ people: [front], late: true });
    work.analyze();
    await work.first();
    work.drag(0, at(0.45, 0.15));
    await work.finish([]);
    expect(work.all()).toMatchObject([{ points: { 0: at(0.45, 0.15) } }]);
    expect(work.step().text).toMatch(/^No pose found/);
  });

  test("Analyze can be stopped while it searches, and cancelled once it has proposed", async () => {
    const work = await open({ people: [front], late: true });
    work.tap(...THREE);
    const before = work.all();
    work.analyze();
    work.stopSearch();
    await work.finish();
    expect([work.searches[0].signal.aborted, work.all()]).toEqual([true, before]);

    work.analyze();
    await work.finish();
    work.chooseView("back");
    work.cancel();
    expect([work.step().id, work.state().draft.view, work.all()]).toEqual(["adjust", null, before]);
    work.undo();
    expect([work.step().id, work.state().draft.view]).toEqual(["review", "back"]);
  });

  test("the detector runs once for Analyze and Detect pose together", async () => {
    const work = await open({ people: [front] });
    await work.press("analyze");
    await work.press("save");
    work.detectPose();
    expect([offersLandmarks(work.state()), work.searches.length]).toEqual([true, 1]);
  });

  test("Detect pose fills a joint angle, but never bony points or Hip level", async () => {
    const work = await open({ people: [side] });
    work.startNamed({ name: "craniovertebral_angle", view: "right" });
    await work.press("detectPose");
    expect([work.current().points, offersLandmarks(work.state())]).toEqual([[], false]);
    expect(work.step().text).toMatch(/^Detection cannot find these points/);
    work.startNamed({ name: "knee_angle", side: "right", view: "right" });
    expect(work.current().points.map(({ landmark }) => landmark)).toEqual(["right_hip", "right_knee", "right_ankle"]);

    const facing = await open({ people: [front] });
    await facing.press("detectPose");
    facing.startNamed({ name: "hip_level", view: "front" });
    expect(facing.current().points).toEqual([]);
  });
});

describe("one unsure point", () => {
  const hidden = (point) => (point.landmark === "right_hip" ? { ...point, confidence: 0.3 } : point);
  const people = [{ landmarks: side.landmarks.map(hidden) }];
  const [hip] = side.spots("right_hip");

  test("is asked for once, and finishes every measurement that lacked it", async () => {
    const work = await open({ people });
    await work.press("analyze");
    expect(work.step()).toMatchObject({ id: "point", text: expect.stringMatching(/^Right hip not seen clearly/) });
    work.tap(at(hip.x + 0.02, hip.y));
    work.drag(
      work.current().points.findIndex(({ source }) => source === "manual"),
      hip,
    );
    await work.press("save");
    const byName = Object.fromEntries((await work.stored()).map((one) => [one.name, one.points]));
    const placed = { ...hip, source: "manual" };
    expect(byName).toMatchObject({ trunk_lean: [placed, { source: "pose" }], knee_angle: { 0: placed } });
  });

  test("is asked for too when only the closer look doubts it", async () => {
    const work = await open({ people: [side], late: true });
    work.analyze();
    await work.first();
    await work.finish(people[0].landmarks);
    expect(work.step().text).toMatch(/^Right hip not seen clearly/);
  });

  test("is never saved as it was guessed", async () => {
    const work = await open({ people });
    await work.press("analyze");
    work.nudge(1, 1, 0);
    await work.press("save");
    const points = (await work.stored()).flatMap((one) => one.points);
    expect(points.length).toBeGreaterThan(0);
    expect(points.filter(({ landmark }) => landmark === "right_hip")).toEqual([]);
  });

  test("is asked for in a measurement chosen by name, and when a visit's review sends for it", async () => {
    const work = await open({ people });
    await work.press("detectPose");
    work.startNamed({ name: "knee_angle", side: "right", view: "right" });
    expect(work.step().text).toBe("Right hip not seen clearly. Tap where it is.");

    const sent = await open({ prompts: [{ ...work.current(), id: undefined }] });
    expect([sent.step().text, hasUnsaved(sent.state())]).toEqual([work.step().text, false]);
    sent.tap(hip);
    expect(sent.state().answered).toBe(false);
    await sent.press("save");
    expect(sent.state().answered).toBe(true);
    const { viewpoint, points } = work.current();
    expect(await sent.stored()).toMatchObject([{ viewpoint, points: [{ source: "manual" }, ...points.slice(1)] }]);
  });
});

test("a sure point that a visit asks for is not called unclear, and is saved without waiting for a detection", async () => {
  const work = await open({ people: [side] });
  await work.press("detectPose");
  work.startNamed({ name: "knee_angle", side: "right", view: "right" });
  const sent = await open({ prompts: [{ ...work.current(), askIndex: 2 }], people: [side], late: true });
  expect(sent.step().text).toBe("Right ankle by hand, as on the other photo. Tap where it is.");
  sent.tap(...side.spots("right_ankle"));
  expect(sent.state().search).toBeNull();
  await sent.press("save");
  const { viewpoint } = work.current();
  expect(await sent.stored()).toMatchObject([{ viewpoint, points: { 2: { source: "manual" } } }]);
});
