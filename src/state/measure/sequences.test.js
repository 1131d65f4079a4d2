import fc from "fast-check";
import pick from "lodash/pick";
import createTestStorage from "../../../test/createTestStorage";
import openMeasure, { figureAt } from "../../../test/openMeasure";
import { landmarksByName } from "../../body/landmarks";
import { trialOf } from "../../bodyTests/catalog";
import { TESTS } from "../../bodyTests/table";
import { namingsFor } from "../../measure/named/catalog";
import { analyzePosture, landmarkNamesOf } from "../../measure/named/proposals";
import { VIEWS } from "../../measure/named/views";
import { allOf, isManual } from "./draft";
import { isMeasuring, knownView, savable } from "./selectors";

const PEOPLE = [figureAt(-0.25, { view: "front" }), figureAt(0.28, { view: "left" })];
const JOINTS = ["left_ear", "left_shoulder", "right_shoulder", "left_hip", "left_knee", "right_knee", "left_ankle"];
const TRIALS = [trialOf("knee_flexion", "left"), trialOf("shoulder_abduction", "right"), { position: "lying" }];

const nth = (list, n) => list[n % list.length];
const spotFor = (n) => ({ ...nth(PEOPLE, n).spots(nth(JOINTS, n))[0], y: 0.15 + (n % 71) / 100 });
const keysOf = (points) => [...new Set(points.map(({ x, y }) => `${x} ${y}`))].sort();
const handWorkOf = ({ draft }) =>
  keysOf(
    allOf(draft)
      .flatMap(({ points, spare = [] }) => [...points, ...spare])
      .filter(isManual),
  );

const hasKinds = (work) => ["edit", "pick"].includes(work.state().mode.type);
const hasPoints = (work) => isMeasuring(work.state()) && work.current().points.length > 0;
const indexFor = (work, n) => n % work.current().points.length;

// What a user can do. `may` is what that asks for: to add a point, to move one, another view, or anything in the draft.
const STEPS = {
  tap: { may: "add", weight: 4, run: (work, n) => work.tap(spotFor(n)) },
  threeTaps: { may: "add", weight: 2, run: (work, n) => work.tap(...[0, 20, 40].map((more) => spotFor(n + more))) },
  doubleTap: {
    async run(work, n) {
      work.tap(spotFor(n));
      if (n % 2) await work.finish();
      work.takeTapBack();
    },
  },
  drag: {
    may: "move",
    weight: 3,
    when: hasPoints,
    async run(work, n) {
      const [{ id }, index] = [work.current(), indexFor(work, n)];
      const place = { x: work.current().points[index].x + 0.011, y: work.current().points[index].y - 0.003 };
      const drop = work.hold(index);
      await nth([work.first, work.finish, work.settle], n)();
      drop(place);
      expect(work.all().find((one) => one.id === id).points[index]).toMatchObject(place);
    },
  },
  nudge: { may: "move", when: hasPoints, run: (work, n) => work.nudge(indexFor(work, n), 1, 0) },
  kind: {
    weight: 2,
    when: hasKinds,
    run: (work, n) => work.chooseKind(nth(["angle", "consecutive", "tilt", "distance"], n)),
  },
  reference: { when: hasKinds, run: (work, n) => work.chooseReference(nth(["horizontal", "vertical"], n)) },
  named: {
    may: "view",
    weight: 2,
    when: hasKinds,
    run: (work, n) =>
      work.startNamed(nth(namingsFor((n % 5 && knownView(work.state())) || nth(Object.keys(VIEWS), n)), n)),
  },
  view: {
    may: "view",
    weight: 3,
    when: (work) => work.state().draft.view,
    run: (work, n) => work.chooseView(nth(Object.keys(VIEWS), n)),
  },
  trial: {
    may: "view",
    writes: true,
    weight: 2,
    run: (work, n) => void work.chooseTrial(nth(TRIALS, n)),
  },
  own: { when: hasKinds, run: (work) => work.startOwn({ ownName: "Heel", kind: "line", reference: "vertical" }) },
  name: { writes: true, when: hasPoints, run: (work) => void work.nameSelected({ ownName: "Wrist", side: "left" }) },
  select: { weight: 2, run: (work, n) => work.select(nth(work.all(), n).id) },
  pick: { run: (work, n) => work.pick(nth(JOINTS, n)) },
  detectPose: { run: (work) => work.detectPose() },
  analyze: { weight: 3, run: (work) => work.analyze() },
  anotherPerson: {
    weight: 3,
    run(work, n) {
      work.askForPerson();
      if (work.state().mode.type === "person") work.tap(spotFor(n));
    },
  },
  first: { weight: 2, run: (work) => work.first() },
  finish: { weight: 5, run: (work) => work.finish() },
  miss: { run: (work, n) => (n % 2 ? work.finish([]) : work.fail(new Error("no model"))) },
  level: { when: (work) => work.state().photo.levelDeg === null, run: (work) => work.chooseLevel() },
  cancel: {
    weight: 2,
    run: (work, n) => (n % 2 && work.step().id === "levelled" ? work.finishLevel() : work.cancel()),
  },
  undo: { may: "anything", weight: 2, run: (work) => work.undo() },
  redo: { may: "anything", run: (work) => work.redo() },
  remove: { may: "anything", writes: true, run: (work) => work.press("remove") },
  save: {
    may: "anything",
    writes: true,
    weight: 4,
    when: (work) => isMeasuring(work.state()),
    run: (work) => work.press("save"),
  },
  reopen: { may: "anything", run: () => {} },
};

/** Lets the detector finish and answers each question, never with a falsehood about who is who. Gives the answers. */
async function answerAll(work, n) {
  const answers = [];
  while (work.state().saving || work.dialog()) {
    expect(answers.length).toBeLessThan(12);
    const labels = work.dialog()?.buttons.map(({ label }) => label);
    answers.push(
      labels &&
        nth(
          labels.filter((label) => label !== "Same person"),
          n + answers.length,
        ),
    );
    await (labels ? work.answer(answers.at(-1)) : work.finish());
  }
  return answers.filter(Boolean);
}

function expectStoredAsAsked(before, after, { moved, viewAsked, answers, deletedId }) {
  const gave = (...labels) => answers.some((answer) => labels.includes(answer));
  for (const was of before.measurements) {
    const now = after.measurements.find(({ id }) => id === was.id);
    if (!now) {
      expect(
        gave("Remove and save", "Keep my points") ? Boolean(was.name) : gave("Delete") && was.id === deletedId,
      ).toBe(true);
      continue;
    }
    expect([now.kind, now.reference, now.points.length]).toEqual([was.kind, was.reference, was.points.length]);
    if (!moved.has(was.id)) expect(keysOf(now.points)).toEqual(keysOf(was.points));
    if (now.name !== was.name) expect(gave("Keep my points", "Keep as plain angles")).toBe(true);
    else if (now.view === was.view) expect(now.viewpoint).toEqual(was.viewpoint);
    if (now.name && !viewAsked) expect([now.view, now.side]).toEqual([was.view, was.side]);
  }
}

function expectOneViewAndSubject(measurements, view, photo) {
  const named = measurements.filter(({ name }) => name);
  expect(named.filter((one) => one.view !== view)).toEqual([]);
  const detected = named.filter(({ points }) => points.length > 0 && !points.some(isManual));
  const isOf = (person) => {
    const joints = landmarksByName(analyzePosture(person.landmarks, photo, { view }).landmarks);
    return detected.every((one) =>
      landmarkNamesOf(one).every(
        (name, index) => name === one.points[index].landmark && Math.abs(joints[name].x - one.points[index].x) < 0.005,
      ),
    );
  };
  expect(detected.length === 0 || PEOPLE.some(isOf)).toBe(true);
}

test("no sequence changes the user's work unasked, or leaves a photo with two views or two subjects", async () => {
  const library = await createTestStorage();
  const anyStep = fc.constantFrom(...Object.keys(STEPS).flatMap((name) => Array(STEPS[name].weight ?? 1).fill(name)));
  const sequences = fc.array(fc.tuple(fc.noBias(anyStep), fc.noBias(fc.nat(999))), { maxLength: 60, size: "max" });

  await fc.assert(
    fc.asyncProperty(sequences, async (sequence) => {
      const { id } = await library.addPhoto();
      const open = () => openMeasure(library, id, { people: PEOPLE, late: true });
      let work = await open();
      let stored = await work.read();
      let asked = { moved: new Set(), viewAsked: false };

      for (const [name, n] of sequence) {
        const { may, writes, when, run } = STEPS[name];
        if (when && !when(work)) continue;
        const [handWork, selectedId] = [handWorkOf(work.state()), work.current().id];
        work.clock.now += 1000;
        await run(work, n);
        await work.settle();
        const answers = await answerAll(work, n);
        if (may === "move") asked.moved.add(selectedId);
        asked.viewAsked ||= may === "view" || answers.some((answer) => answer.startsWith("Change to"));

        const { draft, photo, saved, pointIndex, past } = work.state();
        const lost = handWork.filter((key) => !handWorkOf(work.state()).includes(key));
        if (may !== "anything") expect(lost.length).toBeLessThanOrEqual(may === "move" ? 1 : 0);
        if (!may || may === "view") expect(handWorkOf(work.state())).toEqual(handWork);

        const now = await work.read();
        if (writes) {
          expectStoredAsAsked(stored, now, { ...asked, answers, deletedId: selectedId });
          expectOneViewAndSubject(now.measurements, now.photo.view, photo);
          expect(Boolean(now.photo.view)).toBe(now.measurements.some((one) => one.name));
          const { test, view } = now.photo;
          if (test && view) expect(TESTS[test].views).toContain(view);
          const isUsers = stored.photo.testBy === "user" && !asked.viewAsked;
          if (isUsers) expect(now.photo).toMatchObject(pick(stored.photo, ["test", "testSide", "position", "testBy"]));
        } else expect(now.measurements).toEqual(stored.measurements);
        stored = now;

        const ids = allOf(draft).map((one) => one.id);
        expect(ids).toEqual(expect.arrayContaining([draft.selectedId, ...Object.keys(saved)]));
        expect(new Set(ids).size).toBe(ids.length);
        expect(draft.measurements.filter((one) => one.name && one.view !== draft.view)).toEqual([]);
        expect(draft.measurements.filter((one) => one.viewpoint && !one.name && one.kind !== "distance")).toEqual([]);
        expect(pointIndex ?? -1).toBeLessThan(work.current().points.length);
        expect(work.step().id).toBeTruthy();
        if (past.length > 0 && n % 3 === 0) {
          work.undo();
          work.redo();
          expect(work.state().draft).toEqual(draft);
        }

        const isSaved = name === "save" && !answers.some((answer) => ["Cancel", "OK"].includes(answer));
        if (isSaved && !work.state().search && work.state().mode.type === "edit")
          expect(savable(work.state())).toEqual([]);
        if (name === "reopen") {
          work.close();
          work = await open();
        }
        if (name === "reopen" || (isSaved && past.length === 0)) {
          asked = {
            moved: new Set(work.all().flatMap((one) => (one === work.state().saved[one.id] ? [] : one.id))),
            viewAsked: false,
          };
        }
      }
      work.close();
    }),
    { numRuns: Number(process.env.RUNS ?? 40), interruptAfterTimeLimit: 60000 },
  );
}, 600000);
