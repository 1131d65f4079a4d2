import Papa from "papaparse";
import { drawFigure } from "../../../dev/figure";
import createTestStorage, { plainJpeg } from "../../../test/createTestStorage";
import openMeasure, { figureAt } from "../../../test/openMeasure";
import { historyOf, latestChanges } from "../../change/history";
import { aimOf, goalText, pinOf, withPin } from "../../change/pins";
import { heightFor, withHeight } from "../../measure/heights";
import { readingsOf } from "../../measure/readings";
import { shiftOf } from "../../measure/shifts";
import measurementsCsv from "../../reports/measurementsCsv";

const scene = { view: "right", pose: { forwardHead: 20 } };
const people = [{ landmarks: [...figureAt(0, scene).landmarks, ...drawFigure(scene).ends] }];
const upright = (from, to) => [from, to].map((y) => ({ x: 0.5, y }));

let library;
let storage;
beforeEach(async () => {
  library = await createTestStorage();
  ({ storage } = library);
});

async function open(person, options, fields) {
  const { id } = await library.addPhoto();
  await storage.media.update(id, { personId: person?.id, ...fields });
  return openMeasure(library, id, options);
}

async function markKnownLength(work, ends, cm) {
  const lastDialog = () => work.dialogs.getState().open.at(-1)?.props;
  work.chooseScale();
  await work.answer();
  lastDialog()?.onAnswer(lastDialog().options.find(({ title }) => title === "Tap a known length").value);
  await work.settle();
  work.tap(...ends);
  work.finishLine();
  if (cm) await lastDialog().save(cm);
  lastDialog().onAnswer(Boolean(cm));
  await work.answer();
}

async function measureDistance(work, ends, own) {
  if (own) work.startOwn({ kind: "distance", reference: null, ...own });
  else work.chooseKind("distance");
  work.tap(...ends);
  await work.press("save");
}

test("a distance asks for a scale, keeps its points meanwhile, and then follows the known length", async () => {
  const work = await open();
  await measureDistance(work, upright(0.4, 0.6));
  expect([work.step().id, readingsOf(work.current(), work.state().photo)]).toEqual(["scale", []]);

  await markKnownLength(work, upright(0.1, 0.9), 100);
  expect([work.step().id, work.wordsOf(work.current())]).toEqual(["saved", "25.0\u00A0cm"]);
});

test("a known length that is not typed leaves its line to be finished or cancelled", async () => {
  const work = await open();
  await markKnownLength(work, upright(0.1, 0.9), null);
  expect(work.state().mode).toMatchObject({ type: "scale", line: upright(0.1, 0.9) });
  work.cancel();
  expect(work.state()).toMatchObject({ mode: { type: "edit" }, photo: { knownLength: null, levelDeg: null } });
});

test("a height scales a distance once the person is found, and stops when it is removed", async () => {
  const ada = await storage.people.add({ name: "Ada", heights: [{ cm: 170 }] });
  const work = await open(ada, { people });
  await measureDistance(work, upright(0.13, 0.91));
  const [{ value, plusMinus }] = readingsOf((await work.stored())[0], work.state().photo);
  expect(Math.abs(value - 170)).toBeLessThan(Math.min(plusMinus, 9));

  await storage.people.update(ada.id, { heights: [] });
  await work.answer();
  expect(work.step().id).toBe("scale");
});

test("a corrected height moves all of a person's lengths together, and leaves a saved image as it was", async () => {
  const ada = await storage.people.add({ name: "Ada", heights: [{ cm: 150 }] });
  const work = await open(ada, { people });
  await work.press("analyze");
  await work.press("save");
  const shifts = async () =>
    historyOf(await storage.measurements.withPhotos({ personId: ada.id })).flatMap(
      ([one]) => shiftOf(one)?.value ?? [],
    );
  const renderUri = await library.device.files.writeTemporary("render.jpg", await plainJpeg({ width: 30, height: 40 }));
  const { id } = await storage.images.add({
    renderUri,
    photo: work.state().photo,
    measurement: work.named("head_position"),
  });
  const before = await shifts();
  expect(before).toHaveLength(3);

  await storage.people.update(ada.id, { heights: [{ cm: 180 }] });
  await storage.settings.update({ lengthUnit: "in" });
  expect(await shifts()).toEqual(before.map((cm) => expect.closeTo((1.2 * cm) / 2.54)));
  const { snapshot } = await storage.images.get(id);
  expect(shiftOf(readingsOf(snapshot, snapshot)[0]).value).toBeCloseTo(before[0]);
});

test("a new height leaves older photos' lengths alone, and a distance then shows the growth", async () => {
  const ada = await storage.people.add({ name: "Ada", heights: [{ cm: 120 }] });
  for (const capturedAt of ["2023-03-02T12:00", "2026-03-09T08:00"]) {
    await measureDistance(await open(ada, { people }, { capturedAt }), upright(0.5, 0.9), { ownName: "Leg" });
  }
  const legs = async () => historyOf(await storage.measurements.withPhotos({ personId: ada.id }))[0];
  const [{ value }] = await legs();

  const heights = withHeight(ada.heights, { cm: 150, from: new Date("2026-03-09T17:00") });
  await storage.people.update(ada.id, { heights });
  expect(await legs()).toMatchObject([{ value }, { value: expect.closeTo(1.25 * value) }]);
  expect(latestChanges(await legs(), 1).sinceFirst.verdict).toBe("changed");
  expect(heightFor(heights, { capturedAt: new Date().toISOString(), undated: true })).toBeUndefined();
});

test("the back's two curves stay joined where a saved point of both is dragged", async () => {
  const work = await open();
  const back = [0.46, 0.44, 0.46, 0.44].map((x, row) => ({ x, y: 0.25 + 0.08 * row }));
  for (const [start, name] of ["upper_back_curve", "lower_back_curve"].entries()) {
    work.startNamed({ name, view: "right" });
    work.tap(...back.slice(start, start + 3));
  }
  await work.press("save");
  work.drag(0, { x: 0.43, y: 0.33 });
  expect(work.named("upper_back_curve").points).toMatchObject([back[0], { x: 0.43 }, back[2]]);
});

describe("a named distance over time", () => {
  async function twoDays() {
    const ada = await storage.people.add({ name: "Ada", heights: [{ cm: 170 }] });
    for (const [capturedAt, end] of [
      ["2026-03-02", 0.8],
      ["2026-03-09", 0.5],
    ]) {
      const work = await open(ada, { people }, { capturedAt });
      await markKnownLength(work, upright(0.1, 0.9), 100);
      await measureDistance(work, upright(0.4, end), { ownName: "Reach" });
    }
    return () => storage.measurements.withPhotos({ personId: ada.id });
  }

  test("is no change where its scales differ", async () => {
    const read = await twoDays();
    const verdict = async () => latestChanges(historyOf(await read())[0], 1).sinceFirst.verdict;
    expect(await verdict()).toBe("changed");
    await storage.media.update((await read())[0].photo.id, { knownLength: null });
    expect(await verdict()).toBe("otherMethod");
  });

  test("keeps its goal when the unit changes", async () => {
    const read = await twoDays();
    const latest = async () => historyOf(await read())[0].at(-1);
    const pins = withPin([], await latest(), aimOf({ size: "25.4", negative: false }, await latest()));
    await storage.settings.update({ lengthUnit: "in" });
    expect(goalText(pinOf(pins, await latest()), await latest())).toBe("at least 10\u00A0in");
  });

  test.each(["points", "angles"])("is in no column of degrees of the CSV by %s", async (layout) => {
    const ids = (await (await twoDays())()).map(({ measurement }) => measurement.id);
    const csv = await measurementsCsv(storage, ids, { layout, decimals: 1 });
    const { data: rows } = Papa.parse(csv, { header: true, skipEmptyLines: true });
    const degrees = rows.flatMap((row) =>
      Object.keys(row).flatMap((column) => (column.endsWith("_deg") ? row[column] : [])),
    );
    expect(new Set(degrees)).toEqual(new Set([""]));
    if (layout === "points") return;
    expect(rows[0]).toMatchObject({ length_name: "distance", length_unit: "cm", scale: "known length" });
    expect(Number(rows[0].change_length)).toBeCloseTo(rows[0].length - rows[1].length);
  });
});

test("a distance that becomes an angle is not called corrected for viewpoint", async () => {
  const work = await open(await storage.people.add({ name: "Kim", heights: withHeight([], { cm: 170 }) }), { people });
  work.chooseKind("distance");
  work.tap(...upright(0.3, 0.6));
  await work.finish();
  expect(work.current().viewpoint).toBeTruthy();
  work.chooseKind("angle");
  work.tap({ x: 0.7, y: 0.6 });
  expect(work.step().text).toBe("Drag a point to adjust it, then save");
  await work.press("save");
  expect((await work.read()).measurements).toMatchObject([{ kind: "angle", viewpoint: null }]);
});
