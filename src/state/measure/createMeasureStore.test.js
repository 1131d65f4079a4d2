import fc from "fast-check";
import { drawFigure } from "../../../dev/figure";
import { KINDS } from "../../measure/kinds";
import { identityOf, namedMeasurement } from "../../measure/named/catalog";
import { shownReadings } from "../../measure/readings";
import { LANDMARKS } from "../../pose/blazePose/landmarks";
import createMeasureStore from "./createMeasureStore";
import nextStep from "./nextStep";
import { offersLandmarks, savable, selected, unsaved } from "./selectors";

const photo = { id: "photo", width: 1200, height: 1600, levelDeg: null };
const at = (x, y) => ({ x, y, source: "manual" });
const detect = (options) => drawFigure(options).landmarks.filter(({ landmark }) => LANDMARKS.includes(landmark));
const front = detect({ view: "front", pose: { shoulderLevel: 4 } });
const side = detect({ view: "right" });
const shifted = (landmarks, dx) => landmarks.map((point) => ({ ...point, x: point.x + dx }));
const xOf = (landmarks, name) => landmarks.find(({ landmark }) => landmark === name).x;

function open(options) {
  let lastId = 0;
  const store = createMeasureStore({ photo, measurements: [], createId: () => `m${++lastId}`, ...options });
  const { actions } = store.getState();
  return {
    ...actions,
    state: store.getState,
    current: () => selected(store.getState()),
    all: () => store.getState().sheet.measurements,
    placeAngle: () => [at(0.2, 0.2), at(0.2, 0.5), at(0.7, 0.5)].forEach(actions.place),
    save() {
      const sent = savable(store.getState());
      actions.markSaved(
        sent,
        sent.map((one) => ({ ...one })),
      );
    },
  };
}

test("undo and redo step through each placement and drag, and undoing an edit leaves nothing unsaved", () => {
  const work = open();
  work.placeAngle();
  work.drop(1, at(0.3, 0.5));
  work.undo();
  expect(work.current().points[1].x).toBe(0.2);
  work.undo();
  expect(work.current().points).toHaveLength(2);
  work.redo();
  work.redo();
  expect(work.current().points[1].x).toBe(0.3);

  work.save();
  work.nudge(0, 1, 0);
  expect(work.current().points[0].x * photo.width).toBeCloseTo(241);
  expect(unsaved(work.state())).toHaveLength(1);
  work.undo();
  expect(unsaved(work.state())).toEqual([]);
});

test("a draft changes kind with its points, while a saved measurement is left alone", () => {
  const work = open();
  work.placeAngle();
  work.chooseKind("tilt");
  expect(work.all()).toMatchObject([{ kind: "tilt", reference: "vertical", points: { length: 3 } }]);
  work.save();
  work.chooseKind("angle");
  expect(work.all()).toMatchObject([{ kind: "tilt" }, { kind: "angle", reference: null, points: [] }]);
});

test("a point moved while its measurement is being written stays unsaved", () => {
  const work = open();
  work.placeAngle();
  const sent = savable(work.state());
  work.drop(0, at(0.1, 0.1));
  work.markSaved(sent, [{ ...sent[0] }]);
  expect(unsaved(work.state())).toMatchObject([{ points: { 0: { x: 0.1 } } }]);
});

test("the refined pose moves picked points, also in the history, but not one that the user has moved", () => {
  const work = open();
  work.offer(shifted(side, 0.01));
  ["right_hip", "right_knee", "right_ankle"].forEach(work.pick);
  work.drop(1, at(0.6, 0.7));
  work.refine(side);
  expect(work.current().points.map(({ x }) => x)).toEqual([xOf(side, "right_hip"), 0.6, xOf(side, "right_ankle")]);
  work.undo();
  expect(work.current().points[1]).toMatchObject({ x: xOf(side, "right_knee"), source: "pose" });
});

test("refining proposals keeps the moved points, the deletions and the selection", () => {
  const work = open();
  work.analyze(shifted(front, 0.01));
  const [head, shoulders] = work.all();
  work.remove(head);
  work.select(shoulders.id);
  work.drop(0, at(0.3, 0.3));
  work.refine(front);
  expect(work.all().map(({ name }) => name)).not.toContain("head_tilt");
  expect(work.current()).toMatchObject({ id: shoulders.id, points: [{ x: 0.3 }, { x: xOf(front, "left_shoulder") }] });
});

test("proposals go when the closer look finds nobody, and another person inherits no moved point", () => {
  const work = open();
  work.analyze(front);
  work.drop(0, at(0.3, 0.3));
  work.analyze(shifted(front, 0.25), { anotherPerson: true });
  expect(work.all().flatMap(({ points }) => points.map(({ source }) => source))).not.toContain("manual");
  work.refine([]);
  expect(unsaved(work.state())).toEqual([]);
});

test("correcting the view swaps left and right, and analysing again repeats nothing that is saved", () => {
  const work = open();
  const shoulders = () =>
    shownReadings(
      work.all().find(({ name }) => name === "shoulder_level"),
      photo,
      0,
    )[0].text;
  work.analyze(front);
  expect(shoulders()).toBe("Right shoulder lower 4°");
  work.correctView("back");
  expect(shoulders()).toBe("Left shoulder lower 4°");
  work.save();
  work.analyze(front);
  expect(work.all()).toHaveLength(6);
  expect(nextStep(work.state()).text).toBe("Nothing more to propose for this view");
});

test.each([
  ["back", front],
  ["left", side],
])("correcting the view to %s after saving gives what correcting it before would have", (view, landmarks) => {
  const [before, after] = [open(), open()];
  for (const work of [before, after]) work.analyze(landmarks);
  after.save();
  after.analyze(landmarks);
  for (const work of [before, after]) work.correctView(view);

  const byIdentity = (work) => Object.fromEntries(work.all().map((one) => [identityOf(one), [one.view, one.points]]));
  expect(byIdentity(after)).toEqual(byIdentity(before));
  expect(savable(after.state()).map(({ id }) => id)).toEqual(Object.keys(after.state().saved));
});

test("a corrected view holds when the photo is opened again, and leaves another person's measurements alone", () => {
  const first = open();
  first.analyze(shifted(front, -0.25));
  first.correctView("back");
  const work = open({ measurements: first.all().map((one) => ({ ...one, id: `saved ${one.id}` })) });
  work.analyze(shifted(front, -0.25));
  expect(work.state().sheet.analysis.view).toBe("back");

  work.analyze(shifted(detect({ view: "back" }), 0.25), { anotherPerson: true });
  work.correctView("front");
  expect(unsaved(work.state()).map(({ id }) => id)).toEqual(work.state().sheet.analysis.ids);
});

test("a snap to a sticker leaves the prompt for the next point in view", () => {
  const work = open();
  work.startNamed({ name: "pelvic_tilt", view: "right" });
  const tap = at(0.4, 0.5);
  work.place(tap);
  work.snap(tap, { x: 0.41, y: 0.5 });
  expect(nextStep(work.state()).text).toMatch(/^Tap the right ASIS/);
});

test("detection fills a joint angle but never a bony point", () => {
  const work = open();
  work.startNamed({ name: "craniovertebral_angle", view: "right" });
  work.offer(side);
  expect([work.current().points, offersLandmarks(work.state())]).toEqual([[], false]);
  expect(nextStep(work.state()).text).toMatch(/cannot find bony points/);
  work.startNamed({ name: "knee_angle", side: "right", view: "right" });
  work.fillNamed();
  expect(work.current().points.map(({ landmark }) => landmark)).toEqual(["right_hip", "right_knee", "right_ankle"]);
});

test("prompted measurements follow one another as each is saved or skipped", () => {
  const names = ["craniovertebral_angle", "thoracic_curve", "pelvic_tilt"];
  const work = open({ prompts: names.map((name) => namedMeasurement({ name, view: "right" })) });
  expect(nextStep(work.state()).text).toMatch(/^Tap the C7/);
  work.placeAngle();
  work.save();
  expect(work.current().name).toBe("thoracic_curve");
  work.remove(work.current());
  expect(work.all().map(({ name }) => name)).toEqual(["craniovertebral_angle", "pelvic_tilt"]);
});

test("no order of actions loses a saved measurement, the selection or the way back", () => {
  const fraction = fc.integer({ min: 0, max: 10 }).map((step) => step / 10);
  const point = fc.tuple(fraction, fraction).map(([x, y]) => at(x, y));
  const STEPS = {
    place: (work, place) => work.place(place),
    placeAngle: (work) => work.placeAngle(),
    startAt: (work, place) => work.startAt(place),
    drop: (work, place) => work.current().points.length > 0 && work.drop(0, place),
    tilt: (work) => work.chooseKind("tilt"),
    angle: (work) => work.chooseKind("angle"),
    named: (work) => work.startNamed({ name: "hip_level", view: "front" }),
    selectFirst: (work) => work.select(work.all()[0].id),
    remove: (work) => work.remove(work.current()),
    offer: (work) => work.offer(front),
    analyze: (work) => work.analyze(front),
    refine: (work, { x }) => work.refine(x > 0.5 ? side : x > 0 ? shifted(front, 0.01) : []),
    correctView: (work) => work.state().sheet.analysis && work.correctView("back"),
    save: (work) => work.save(),
    undo: (work) => work.undo(),
    redo: (work) => work.redo(),
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), point), { maxLength: 30, size: "max" });
  fc.assert(
    fc.property(steps, (list) => {
      const work = open();
      for (const [name, place] of list) {
        STEPS[name](work, place);
        const { sheet, saved, past, pointIndex } = work.state();
        const ids = sheet.measurements.map(({ id }) => id);
        expect(ids).toEqual(expect.arrayContaining([sheet.selectedId, ...Object.keys(saved)]));
        expect(new Set(ids).size).toBe(ids.length);
        expect(sheet.measurements.filter(({ kind, points }) => points.length > KINDS[kind].maxPoints)).toEqual([]);
        expect(pointIndex ?? -1).toBeLessThan(work.current().points.length);
        expect(nextStep(work.state()).text).toBeTruthy();
        if (past.length === 0) continue;
        work.undo();
        work.redo();
        expect(work.state().sheet).toBe(sheet);
      }
    }),
    { numRuns: 40 },
  );
});
