import createTestStorage, { rightAngleOn } from "../../../test/createTestStorage";
import openMeasure, { figureAt } from "../../../test/openMeasure";
import { trialOf, trialTitle } from "../../bodyTests/catalog";
import { countedValues } from "../../change/values";
import { titleOf } from "../../measure/readings";
import { hasUnsaved, shownTrial } from "./selectors";

const standing = figureAt(0, { view: "right" });
const elbowBent = figureAt(0, { view: "right", pose: { elbowFlexion: 120 } });
const headOnly = { landmarks: standing.landmarks.map((one) => ({ ...one, confidence: one.y < 0.35 ? 1 : 0.1 })) };

let library;
beforeAll(async () => {
  library = await createTestStorage();
});

async function open(person, id) {
  const photoId = id ?? (await library.addPhoto({ capturedAt: "2026-03-02T10:00:00.000Z" })).id;
  const work = await openMeasure(library, photoId, { people: person ? [person] : [] });
  async function charted() {
    const { photo, measurements } = await work.read();
    return countedValues(measurements.map((measurement) => ({ measurement, photo }))).map(({ title }) => title);
  }
  const chip = () => shownTrial(work.state()).position && trialTitle(shownTrial(work.state()));
  return { ...work, chip, charted, titles: () => work.all().map(titleOf), reopen: () => open(person, photoId) };
}

describe("the photo's test", () => {
  test("Analyze guesses it, proposes its measurements, and stores it with them", async () => {
    const work = await open(elbowBent);
    await work.press("analyze");
    expect([work.chip(), work.titles()]).toEqual(["Right elbow flexion", ["Right elbow angle"]]);
    work.cancel();
    expect([work.chip(), hasUnsaved(work.state())]).toEqual([null, false]);

    await work.press("analyze");
    await work.press("save");
    expect((await work.read()).photo).toMatchObject({ test: "elbow_flexion", testSide: "right", testBy: "pose" });
    await work.press("remove", "Delete");
    expect((await work.read()).photo).toMatchObject({ test: null, position: null, testBy: null });
  });

  test("the user's choice is stored at once, and outlasts every guess and deletion", async () => {
    const chosen = await open(standing);
    await chosen.chooseTrial(trialOf("knee_extension", "right"));
    const work = await chosen.reopen();
    await work.press("analyze");
    await work.press("save");
    expect(await work.charted()).toEqual(["Right knee extension"]);
    await work.press("remove", "Delete");
    expect((await work.read()).photo).toMatchObject({ test: "knee_extension", testBy: "user" });
  });

  test("a choice during Analyze changes the proposals, keeps an adjusted one, and can be undone", async () => {
    const work = await open(elbowBent);
    await work.press("analyze");
    work.chooseTrial(trialOf("knee_extension", "right"));
    expect(work.titles()).toEqual(["Right knee angle"]);
    work.undo();
    work.nudge(0, 1, 0);
    work.chooseTrial(trialOf("knee_extension", "right"));
    expect([work.titles(), await work.stored()]).toEqual([["Right elbow angle", "Right knee angle"], []]);
  });

  test.each([false, true])("its side follows a corrected view (chosen by the user: %s)", async (byUser) => {
    const first = await open(elbowBent);
    await first.press("analyze");
    first.chooseView("left");
    if (byUser) first.chooseTrial(trialOf("elbow_flexion", "left"));
    await first.press("save");
    expect(await first.charted()).toEqual(["Left elbow flexion"]);

    const work = await first.reopen();
    work.chooseView("front");
    work.chooseView("right");
    await work.settle();
    await work.press("save");
    expect(await work.charted()).toEqual(["Right elbow flexion"]);
  });

  test("a visit's test outranks the guess, and choosing it again answers the visit's doubt", async () => {
    const knee = trialOf("knee_extension", "right");
    const analysis = { doubts: [{ code: "otherTest", shows: "elbow_flexion.right:right" }] };
    const { id: visitId } = await library.storage.visits.add();
    const work = await open(
      elbowBent,
      (await library.addPhoto({ visitId, view: "right", ...knee, testBy: "user", analysis })).id,
    );
    await work.press("analyze");
    await work.press("save");
    expect([work.step().text, await work.charted()]).toEqual([
      "This looks like another test: right elbow flexion.",
      [],
    ]);
    await work.chooseTrial(knee);
    expect([work.step().id, await work.charted()]).toEqual(["saved", ["Right knee extension"]]);
  });

  test("one that the pose does not tell is asked for, and charted only once it is known", async () => {
    const work = await open(headOnly);
    await work.press("analyze");
    work.select(work.named("head_position").id);
    expect(work.step().id).toBe("trial");
    await work.press("save");
    expect(await work.charted()).toEqual([]);
    await work.chooseTrial(trialOf("seated_desk"));
    expect(await work.charted()).toEqual(["Head position, seated at a desk"]);
  });
});

test("an estimate from a video has no point to move", async () => {
  const photo = await library.addPhoto();
  await library.storage.measurements.save([rightAngleOn(photo, { estimate: { value: 70, plusMinus: 9 } })]);
  const work = await open(null, photo.id);
  work.drag(0, { x: 0.5, y: 0.5 });
  expect([hasUnsaved(work.state()), work.step().text]).toEqual([false, expect.stringMatching(/^Estimated/)]);
});

describe("the user's own measurement", () => {
  const SPOTS = rightAngleOn({}).points;

  test("a saved angle takes a name and loses it again, and its points stay", async () => {
    const work = await open();
    work.tap(...SPOTS);
    await work.press("save");
    const [{ points }] = await work.stored();
    await work.nameSelected({ ownName: "=Wrist'; --", side: "left" });
    expect([await work.charted(), hasUnsaved(work.state())]).toEqual([["=Wrist'; --, left"], false]);
    await work.nameSelected({ ownName: null });
    expect(await work.stored()).toMatchObject([{ ownName: null, side: null, points }]);
  });

  test("two points of a Tilt become a line once they are named", async () => {
    const work = await open();
    work.chooseKind("tilt");
    work.tap(...SPOTS.slice(0, 2));
    work.nameSelected({ ownName: "Heel", side: null });
    work.chooseKind("angle");
    await work.press("save");
    expect(await work.stored()).toMatchObject([{ kind: "line", reference: "vertical", ownName: "Heel", angles: [0] }]);
  });
});
