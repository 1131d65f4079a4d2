import trialScene from "../../../dev/figure/trialScene";
import createVisitApp, { setDay } from "../../../test/createVisitApp";
import { PLACES } from "../../visits/places";
import runHandsFree from "./runHandsFree";

const ALL_MEASURED = "measured measured measured measured";

/** A hands-free visit of someone who shows these scenes in turn, and then leaves the room. */
async function handsFreeWith(plan, shown) {
  setDay(1);
  const app = await createVisitApp();
  const { session, id } = await app.open({ plan });
  const [heard, said, waits] = [[], [], []];
  await runHandsFree({
    session,
    camera: {
      getState: () => ({ countDown: (seconds, signal, cues) => waits.push(seconds) && heard.push(...cues, "go") }),
    },
    shoot: (fields) => app.shoot(shown.shift(), fields),
    sounds: { play: (name) => heard.push(name) },
    say: (words) => said.push(words),
  });
  expect([app.asked, shown]).toEqual([[], []]);
  const photos = await app.storage.library.count({ type: "photo" });
  return {
    heard: heard.join(" "),
    said,
    waits,
    photos,
    states: (await app.review(id())).states,
    ...session.getState(),
  };
}

const handsFree = (...shown) => handsFreeWith(undefined, shown);

test.each([
  ["front", "right", "back", "left"],
  ["front", "left", "back", "right"],
  ["back", "left", "front", "right"],
  ["back", "right", "front", "left"],
])("works however the person starts and turns: %s, %s, %s, %s", async (...views) => {
  expect(await handsFree(...views)).toMatchObject({ heard: "go turn go turn go turn go done", states: ALL_MEASURED });
});

test("says what to change, takes the view again, and keeps only the good photo", async () => {
  const [cutOff, small] = [
    { view: "back", y: 0.9 },
    { view: "left", scale: 0.15 },
  ];
  expect(await handsFree(null, "front", "front", "right", cutOff, "back", small, "left")).toMatchObject({
    heard: "go again go turn go again go turn go again go turn go again go done",
    said: [
      ...["Face the camera, arms relaxed", "Step into the picture"],
      ...["Right shoulder toward the camera", "Right shoulder toward the camera"],
      ...["Turn your back to the camera", "The feet are cut off. Stand further back, or aim the camera lower."],
      ...["Left shoulder toward the camera", "Too small in the photo. Stand closer to the camera.", "Finished"],
    ],
    states: ALL_MEASURED,
    photos: 4,
  });
});

test("does not finish while a side is missing", async () => {
  const { heard, said, flawed } = await handsFree("front", "right", "back", "right", "right", "right");
  expect(heard).not.toMatch("done");
  expect(said.at(-1)).toMatch("Not finished");
  expect(flawed).toMatchObject([{ photo: { view: "left" } }]);
});

test("goes back for a front or back that the turns left in doubt", async () => {
  expect(await handsFree("front", "right", "front", "left", "back")).toMatchObject({
    heard: "go turn go turn go turn go turn go done",
    states: ALL_MEASURED,
  });
});

test("stops asking for what the room does not allow, and a worse try costs no photo", async () => {
  const cutOff = (view) => ({ view, y: 0.9 });
  const { heard, states } = await handsFree(
    ...["front", "front"].map(cutOff),
    null,
    ...["right", "back", "left"].map(cutOff),
  );
  expect([heard, states]).toEqual(["go again go again go turn go turn go turn go done", "cutOff cutOff cutOff cutOff"]);
});

test("ends, with its photos, if it never finds anybody or detection cannot run", async () => {
  expect(await handsFree()).toMatchObject({ states: "nobody nobody nobody nobody", photos: 4 });
  const { heard, states } = await handsFree(...Array(4).fill({ failure: "No model" }));
  expect([heard, states]).toEqual(["go turn go turn go turn go done", "failed failed failed failed"]);
});

test("says each test's instruction, leaves time to lie down, and waits for someone who is still standing", async () => {
  const plan = ["knee_flexion.right:right", "knee_extension.right:right"];
  const [bend, straighten] = [/^Lie on your back.*bend your right knee/, /straighten your right knee/].map((words) =>
    expect.stringMatching(words),
  );
  expect(
    await handsFreeWith(["right", ...plan], ["right", "right", ...plan.map((place) => trialScene(PLACES[place]))]),
  ).toMatchObject({
    heard: "go go again go go done",
    said: ["Right shoulder toward the camera", bend, bend, straighten, "Finished"],
    waits: [10, 20, 15, 12],
    states: "measured measured measured",
  });
});
