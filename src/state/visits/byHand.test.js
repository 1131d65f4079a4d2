import trialScene, { kneeBend } from "../../../dev/figure/trialScene";
import { rightAngleOn } from "../../../test/createTestStorage";
import createVisitApp, { setDay } from "../../../test/createVisitApp";
import { unmatchedPoints } from "../../change/refining";
import { titleOf } from "../../measure/readings";
import { PLACES } from "../../visits/places";

const KNEE = ["knee_flexion.right:right", "knee_extension.right:right"];

let app, personId;
beforeEach(async () => {
  setDay(1);
  app = await createVisitApp();
  personId = (await app.storage.people.add({ name: "Maya" })).id;
});

/** Presses the camera's keypad, and saves `degrees` in its dialog or, without any, cancels. */
async function type(camera, degrees) {
  const typing = camera.state().type();
  const { reading, save, onAnswer } = app.stores.dialogs.getState().open.at(-1).props;
  onAnswer(degrees !== undefined && (await save({ ...reading, degrees })));
  await typing;
}

test("readings alone make a finished visit, whose tests Repeat takes again", async () => {
  const camera = await app.open({ personId, plan: KNEE });
  await type(camera);
  expect([camera.state().place, await app.storage.visits.list()]).toEqual([KNEE[0], []]);
  await type(camera, 72);
  await type(camera, 8);
  const { states, visit } = await app.review(camera.id());
  expect([states, Boolean(visit.finishedAt)]).toEqual(["typed typed", true]);

  setDay(8);
  const next = await app.open({ personId });
  await next.take(trialScene(PLACES[KNEE[0]], kneeBend(112)));
  await type(next, 3);
  expect((await app.review(next.id())).states).toBe("measured typed");
});

test("the user's own measurements return by name: placed ones are asked for, and picked ones detected", async () => {
  async function visitOn(day) {
    setDay(day);
    const camera = await app.open({ personId, plan: ["right"] });
    await camera.take("right");
    return (await app.review(camera.id())).right;
  }
  const { photo, measurements } = await visitOn(1);
  const { points } = measurements.find(({ name }) => name === "knee_angle");
  await app.storage.measurements.save([
    rightAngleOn(photo, { ownName: "Wrist", side: "left" }),
    rightAngleOn(photo, { ownName: "Leg", points }),
  ]);

  const second = await visitOn(8);
  expect(second.asBefore).toMatchObject([{ ownName: "Wrist", side: "left", earlier: { photo: { id: photo.id } } }]);
  expect(second.measurements.map(titleOf)).toContain("Leg");
  expect((await visitOn(15)).asBefore).toEqual([]);
});

describe("what a follow-up has by hand is asked for on the earlier photo", () => {
  async function visitOn(day, degrees, unsure) {
    setDay(day);
    const camera = await app.open({ personId, plan: [KNEE[0]] });
    await camera.take({ ...trialScene(PLACES[KNEE[0]], kneeBend(degrees)), unsure });
    return app.review(camera.id());
  }
  const byHand = ({ x, y }) => ({ x, y, source: "manual" });
  function place({ id: mediaId }, { askIndex, points, ...measurement }) {
    const placed = askIndex === undefined ? points.map(byHand) : points.with(askIndex, byHand(points[askIndex]));
    return app.storage.measurements.save([{ ...measurement, mediaId, points: placed }]);
  }
  const kneeIn = ({ measurements }) => measurements.find(({ name }) => name === "knee_angle");
  const changeAt = async ({ id }) => (await app.review(id)).named("knee_angle").sincePrevious;

  test("where detection was unsure of a point, which gives the change", async () => {
    const first = await visitOn(1, 72);
    const { visit, places } = await visitOn(8, 112, ["right_ankle"]);

    await place(places[0].photo, places[0].unsure[0]);
    const due = unmatchedPoints(await changeAt(visit));
    expect(due).toMatchObject([{ photo: { visitId: first.visit.id }, measurement: { askIndex: 2 } }]);
    await place(due[0].photo, due[0].measurement);
    const matched = await changeAt(visit);
    expect([matched.verdict, Math.round(matched.difference), unmatchedPoints(matched)]).toEqual(["changed", 40, []]);
  });

  test("where it missed the whole measurement", async () => {
    const { id, ...knee } = kneeIn((await visitOn(1, 72)).places[0]);
    const { visit, places } = await visitOn(8, 72, ["right_knee", "right_ankle"]);
    expect(kneeIn(places[0])).toBeUndefined();

    await place(places[0].photo, knee);
    for (const askIndex of [0, 1, 2]) {
      const due = unmatchedPoints(await changeAt(visit));
      expect(due).toMatchObject([{ measurement: { id, askIndex } }]);
      await place(due[0].photo, due[0].measurement);
    }
    expect((await changeAt(visit)).verdict).toBe("tooSmall");
  });

  test("but not where the user chose to place every point", async () => {
    await visitOn(1, 72);
    const { visit, places } = await visitOn(8, 112);
    await place(places[0].photo, kneeIn(places[0]));
    const change = await changeAt(visit);
    expect([change.verdict, unmatchedPoints(change)]).toEqual(["otherMethod", []]);
  });
});
