import trialScene, { kneeBend } from "../../../dev/figure/trialScene";
import createVisitApp, { setDay } from "../../../test/createVisitApp";
import { backUp, restoreZip } from "../../../test/storage/backupFiles";
import { trialOf } from "../../bodyTests/catalog";
import { trialFields } from "../../bodyTests/guess";
import { inTakingOrder, isInRound, PHOTO_TESTS, PLACES, placesOfTest, ROUND } from "../../visits/places";
import questionAbout from "../../visits/questions";

const [BENT, STRAIGHT, LEFT_BENT] = [
  "knee_flexion.right:right",
  "knee_extension.right:right",
  "knee_flexion.left:left",
];
const KNEE = [BENT, STRAIGHT];
const knee = (degrees, place = BENT) => trialScene(PLACES[place], kneeBend(degrees));
const resultsOf = ({ values }) =>
  values.filter(({ value }) => value.isResult).map(({ value }) => `${value.title} ${Math.round(value.value)}`);

let app, maya;

async function visit(plan, ...scenes) {
  const camera = await app.open({ personId: maya, plan });
  await camera.take(...scenes);
  return camera;
}

const answersAt = (camera) => questionAbout(camera.state().flawed[0], camera.state().visit).answers;
const answerAt = (camera, label) =>
  camera.answer(
    camera.state().flawed[0].photo,
    answersAt(camera).find((one) => one.label === label),
  );

beforeEach(async () => {
  setDay(1);
  app = await createVisitApp();
  maya = (await app.storage.people.add({ name: "Maya" })).id;
});

test("every test, done as it is taught, is measured in its own place without a question", async () => {
  const plan = inTakingOrder(PHOTO_TESTS.flatMap(placesOfTest));
  const camera = await visit(plan, ...plan.map((place) => (isInRound(place) ? place : trialScene(PLACES[place]))));
  const { places } = await app.review(camera.id());
  expect(places.map(({ place, problems, measurements }) => [place, problems, measurements.length > 0])).toEqual(
    plan.map((place) => [place, [], true]),
  );
  expect(plan.map((place) => PLACES[place].position).join(" ")).toMatch(/^(standing )+(sitting )+(lying ?)+$/);
}, 60000);

test("Repeat takes last time's tests, and each looks back to its own photo", async () => {
  const first = await app.review((await visit(["right", ...KNEE], "right", knee(72), knee(8))).id());
  setDay(8);
  const next = await app.review((await visit(undefined, "right", knee(112), knee(3))).id());
  expect(resultsOf(next)).toEqual(["Right knee flexion 112", "Right knee extension 3"]);
  expect(next.places.map(({ earlier }) => earlier.photo.id)).toEqual(first.places.map(({ photo }) => photo.id));
  const knees = next.values.filter(({ value }) => value.name === "knee_angle");
  expect(knees.map(({ sincePrevious }) => Math.round(sincePrevious.difference))).toEqual([0, 40, -5]);
});

test("Repeat leaves out what was skipped, but not what an interruption left", async () => {
  await app.visit(maya, "front", "right");
  setDay(8);
  expect((await visit(undefined, "front")).state().visit.plan).toEqual(["front", "right"]);
  setDay(15);
  app.answers = ["Start a new visit"];
  expect((await visit()).state().visit.plan).toEqual(["front", "right"]);
});

test("a test can be added to a finished visit", async () => {
  const visitId = await app.visit(maya, "front");
  const camera = await app.open({ visitId, plan: ["front", BENT] });
  expect(await app.storage.visits.list({ unfinished: true })).toHaveLength(1);
  await camera.take(knee(90));
  expect(await app.review(visitId)).toMatchObject({
    states: "measured measured",
    visit: { finishedAt: expect.any(String) },
  });
});

describe("a photo of something else counts for nothing until it is explained", () => {
  test("the two ends of a range in the wrong order", async () => {
    const camera = await visit(KNEE, knee(3), knee(112));
    expect(await app.review(camera.id())).toMatchObject({ states: "otherTest otherTest", values: [] });
    await answerAt(camera, "It is right knee extension");
    expect(resultsOf(await app.review(camera.id()))).toEqual(["Right knee flexion 112", "Right knee extension 3"]);
    expect(camera.state()).toMatchObject({ place: null, flawed: [] });
  });

  test("a knee that hardly bends", async () => {
    const camera = await visit(KNEE, knee(25));
    await answerAt(camera, "It is right knee flexion");
    await app.stores.analysis.getState().analyze(camera.state().visit.photos[0]);
    expect(resultsOf(await app.review(camera.id()))).toEqual(["Right knee flexion 25"]);
  });

  test("the other knee, after which the right one is asked for again", async () => {
    const camera = await visit([BENT], knee(100, LEFT_BENT));
    await answerAt(camera, "It is left knee flexion");
    expect([resultsOf(await app.review(camera.id())), camera.state().place]).toEqual([["Left knee flexion 100"], BENT]);
  });

  test("someone seated in a standing visit", async () => {
    const camera = await visit(["right"], trialScene(PLACES["seated_desk:right"]));
    expect((await app.review(camera.id())).values).toEqual([]);
    await answerAt(camera, "It is seated at a desk");
    const { values, named } = await app.review(camera.id());
    expect(new Set(values.map(({ value }) => value.test))).toEqual(new Set(["seated_desk"]));
    expect([named("hip_position"), named("elbow_angle")]).toEqual([undefined, expect.anything()]);
  });

  test.each([
    ["behind an armrest", { unsure: ["left_hip", "right_hip"] }, {}],
    ["behind a desk", { unsure: ["left_knee", "right_knee", "left_ankle", "right_ankle"] }, {}],
    ["and looking down", {}, { neckFlexion: 45 }],
    ["with the feet drawn in", {}, { kneeFlexion: 120 }],
  ])("someone seated %s", async (_, hidden, angles) => {
    const seated = { ...trialScene(PLACES["seated_desk:right"], angles), ...hidden };
    const camera = await visit(["right"], seated);
    expect((await app.review(camera.id())).values).toEqual([]);
    expect(answersAt(camera).map(({ label }) => label)).toContain("It is seated at a desk");
    setDay(8);
    expect((await visit(["seated_desk:right"], seated)).state().flawed).toEqual([]);
  });

  test("but not someone standing whose hips are hidden", async () => {
    const camera = await visit(["right"], { view: "right", unsure: ["left_hip", "right_hip"] });
    expect(camera.state().flawed).toEqual([]);
  });
});

test("a test that either side shows is taken from the side that is shown, and so again next time", async () => {
  const camera = await visit(["forward_bend:right"], trialScene(PLACES["forward_bend:left"]));
  expect(camera.state()).toMatchObject({ place: null, flawed: [] });
  setDay(8);
  expect((await visit()).state().place).toBe("forward_bend:left");
});

test("a test that is corrected in Measure trades places, and the other photo is asked about", async () => {
  const camera = await visit(KNEE, knee(112), knee(3));
  const [bent, straight] = camera.state().visit.photos;
  await app.storage.media.update(bent.id, trialFields(trialOf("knee_extension", "right"), "user"));
  await app.stores.analysis.getState().catchUp(await app.storage.visits.get(camera.id()));
  const review = await app.review(camera.id());
  expect([review[BENT].photo.id, review.states]).toEqual([straight.id, "otherTest measured"]);
});

test("a retake and a restore touch only their own place, though others have the same view", async () => {
  const camera = await visit([...ROUND.slice(0, 2), ...KNEE], "front", "right", knee(90), knee(3));
  const [backup] = await backUp(app);
  await (await app.open({ visitId: camera.id(), place: BENT })).take(knee(112));
  await restoreZip(app, backup);
  const review = await app.review(camera.id());
  expect(resultsOf(review)).toEqual(["Right knee flexion 112", "Right knee extension 3"]);
  expect([review.visit.photos.length, await app.storage.library.count({ type: "photo" })]).toEqual([4, 4]);
});

test("a photo that has left its visit and lost its view can still be given a test, and backed up", async () => {
  const [{ id }] = (await visit(KNEE, knee(90))).state().visit.photos;
  await app.storage.media.update(id, { visitId: null, view: null });
  await app.storage.media.update(id, trialFields(trialOf("hip_flexion", "right"), "user"));
  const other = await createVisitApp();
  await restoreZip(other, (await backUp(app))[0]);
  expect(await other.storage.media.get(id)).toMatchObject({ test: "hip_flexion" });
});
