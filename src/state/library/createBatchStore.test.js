import fc from "fast-check";
import sharp from "sharp";
import { drawFigure } from "../../../dev/figure";
import createTestStorage, { plainJpeg, rightAngleOn } from "../../../test/createTestStorage";
import { expectWhole } from "../../../test/storage/inspectStorage";
import { countedValues } from "../../change/values";
import { identityOf } from "../../measure/named/catalog";
import { throwIfCancelled } from "../../utils/errors";
import createDialogStore from "../createDialogStore";
import createBatchStore from "./createBatchStore";
import createImporter from "./createImporter";

/** A photo that a test can tell by its width, shot on that `day` of March 2026 if one is given. */
async function photoFile(width, day) {
  const tags = day ? { IFD2: { DateTimeOriginal: `2026:03:0${day} 10:00:00`, OffsetTimeOriginal: "+00:00" } } : {};
  const bytes = await sharp(await plainJpeg({ width, height: 800 }))
    .withExif(tags)
    .toBuffer();
  return { name: `${width}.jpg`, bytes };
}
const TEXT_FILE = { name: "notes.jpg", bytes: "Not a picture at all." };

async function startApp() {
  const app = await createTestStorage();
  const { device, storage } = app;
  const dialogStore = createDialogStore();
  const dialogs = dialogStore.getState().actions;
  const person = await storage.people.add({ name: "Anna" });
  const shown = (kind) => dialogStore.getState().open.findLast((dialog) => dialog.kind === kind)?.props;
  const phone = { chosen: [], awake: 0, seen: () => [] };
  const copyOf = async ({ name, bytes }) => ({
    type: "photo",
    name,
    uri: await device.files.writeTemporary(name, bytes),
  });
  const photos = async () => (await storage.library.page({ limit: 200 })).items.sort((a, b) => a.width - b.width);

  device.picker = { pickMedia: async () => Promise.all((await phone.chosen).map(copyOf)) };
  device.haptics = { success() {} };
  device.screen = { keepAwake: () => (phone.awake++, () => phone.awake--) };
  device.pose = {
    detectPose: jest.fn(async (uri, { signal }) => {
      const landmarks = await phone.seen((await photos()).find((photo) => photo.uri === uri));
      throwIfCancelled(signal);
      return landmarks;
    }),
  };

  function openBatch(start = { personId: person.id }) {
    const importer = createImporter({ ...app, dialogs });
    const { getState } = createBatchStore({ ...app, dialogs, importer }, start);
    const choose = (chosen) => Object.assign(phone, { chosen }) && getState().choose();
    return { state: getState, choose };
  }

  /** Calls `act` as the nth photo from now is committed. */
  function afterStoring(count, act) {
    const stop = storage.subscribe(() => --count === 0 && (stop(), act()));
    return stop;
  }

  const copies = () => [...device.files.disk.entries.keys()].filter((uri) => uri.includes("/cache/"));
  return { ...app, person, phone, shown, photos, copies, openBatch, afterStoring };
}

describe("importing", () => {
  test("each photo goes to the person with its own date, and a bad file stops no other", async () => {
    const app = await startApp();
    const batch = app.openBatch();
    const whole = await photoFile(603, 3);
    const cutOff = { name: "half.jpg", bytes: whole.bytes.subarray(0, -200) };

    await batch.choose([TEXT_FILE, await photoFile(601, 1), cutOff, await photoFile(602), whole]);

    const personId = app.person.id;
    expect(await app.photos()).toMatchObject([
      { personId, undated: false, capturedAt: "2026-03-01T10:00:00.000Z" },
      { personId, undated: true },
      { personId, undated: false, capturedAt: "2026-03-03T10:00:00.000Z" },
    ]);
    expect(batch.state()).toMatchObject({
      imported: 3,
      waiting: [],
      refused: [
        { name: "notes.jpg", cause: expect.stringContaining("not a photo") },
        { name: "half.jpg", cause: expect.stringContaining("cut off") },
      ],
    });
    expect([app.copies(), app.phone.awake, app.shown("question")]).toEqual([[], 0, undefined]);
  });

  test("a photo that the person has is not doubled, even after its date was set or corrected by hand", async () => {
    const app = await startApp();
    const files = [await photoFile(601, 1), await photoFile(602)];
    await app.openBatch().choose(files);
    for (const { id } of await app.photos()) await app.storage.media.update(id, { capturedAt: "2025-01-01T10:00:00Z" });
    const before = await app.photos();

    const again = app.openBatch();
    await again.choose([...files, ...files]);

    expect(await app.photos()).toEqual(before);
    expect(again.state()).toMatchObject({ imported: 0, repeats: 4, mediaIds: before.map(({ id }) => id) });
    await expectWhole(app);
  });

  test("the same picture is new with another date, for another person, or where its file went missing", async () => {
    const app = await startApp();
    const batch = app.openBatch();
    await batch.choose([await photoFile(601, 1)]);
    await app.device.files.remove((await app.photos())[0].fileUri);

    await batch.choose([await photoFile(601, 1), await photoFile(601, 2)]);
    await app.openBatch({}).choose([await photoFile(601, 2)]);

    expect(await app.photos()).toHaveLength(4);
  });

  test("full storage is said once, and the rest wait for room", async () => {
    const app = await startApp();
    const batch = app.openBatch();
    const { disk } = app.device.files;
    app.afterStoring(1, () => (disk.capacity = 1e6));

    await batch.choose([await photoFile(601), await photoFile(602), await photoFile(603)]);

    expect(app.shown("question").message).toContain("Storage is full");
    expect(batch.state()).toMatchObject({ imported: 1, refused: [], waiting: [{}, {}] });
    disk.capacity = 1e9;
    await batch.state().importWaiting();
    expect([(await app.photos()).length, app.copies()]).toEqual([3, []]);
  });

  test("more than the limit are refused before any is stored", async () => {
    const app = await startApp();
    await app.openBatch().choose(Array(101).fill(await photoFile(601)));
    expect(app.shown("question").message).toBe("You chose 101 photos. Choose at most 100 at a time.");
    expect([await app.photos(), app.copies()]).toEqual([[], []]);
  });

  test("photos that arrive after the screen was left are not stored", async () => {
    const app = await startApp();
    const batch = app.openBatch();
    await Promise.all([batch.choose(Promise.all([photoFile(601)])), batch.state().close()]);
    expect([await app.photos(), app.copies()]).toEqual([[], []]);
  });

  test("however often it is cancelled, left or doubly tapped, picking all again leaves each photo once", async () => {
    const files = [TEXT_FILE, ...(await Promise.all([1, 2, 3, 4].map((n) => photoFile(600 + n, n % 2))))];
    const run = fc.record({
      chosen: fc.array(fc.constantFrom(...files), { maxLength: 5 }),
      stopAfter: fc.integer({ min: 1, max: 5 }),
      how: fc.constantFrom("cancel", "resume", "leave"),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(run, { maxLength: 3 }), async (runs) => {
        const app = await startApp();
        for (const { chosen, stopAfter, how } of runs) {
          const { state, choose } = app.openBatch();
          const forget = app.afterStoring(stopAfter, () =>
            how === "leave" ? state().close() : app.shown("busy").onCancel(),
          );
          await Promise.all([choose(chosen), choose(chosen)]);
          forget();
          const handled = () => state().imported + state().repeats;
          expect(handled()).toBeLessThanOrEqual(stopAfter);
          if (how === "resume") await state().importWaiting();
          if (how !== "leave") expect(handled() + state().refused.length + state().waiting.length).toBe(chosen.length);
          await state().close();
          expect([app.copies(), app.phone.awake]).toEqual([[], 0]);
        }
        await app.openBatch().choose(files);
        expect((await app.photos()).map(({ width }) => width)).toEqual([601, 602, 603, 604]);
        await expectWhole(app);
      }),
      { numRuns: 10 },
    );
  });
});

describe("Analyze all", () => {
  const figure = (options) => drawFigure(options).landmarks;

  /** Imports one photo a day for each of the `scenes`, which give what the detector finds in it. */
  async function importScenes(scenes, { dated = true } = {}) {
    const app = await startApp();
    const batch = app.openBatch();
    await batch.choose(await Promise.all(scenes.map((_, index) => photoFile(600 + index, dated && index + 1))));
    app.phone.seen = (photo) => scenes[photo.width - 600](photo, app);
    const results = async () =>
      (await app.photos()).map((photo) => ({ ...photo, ...batch.state().findings[photo.id] }));
    return { ...app, results, analyze: batch.state().analyze };
  }

  test("gives each photo its view, and says why one has no angles", async () => {
    const views = ["front", "right", "back", "left"];
    const app = await importScenes([
      ...views.map((view) => () => figure({ view })),
      () => [],
      () => Promise.reject(new Error("the model did not load")),
      () => figure({ view: "left", scale: 0.2 }),
      () => figure().map((landmark) => ({ ...landmark, rough: true })),
    ]);

    await app.analyze();

    const without = (outcome, cause, view = null) => ({
      outcome,
      view,
      measurementCount: 0,
      cause: expect.stringContaining(cause),
    });
    expect(await app.results()).toMatchObject([
      ...views.map((view) => ({ outcome: "measured", view })),
      without("nobody", "No pose found"),
      without("failed", "the model did not load"),
      without("doubtful", "too small"),
      without("failed", "ran out of time"),
    ]);
    const measured = await app.storage.measurements.withPhotos();
    expect(new Set(measured.map(({ measurement, photo }) => `${measurement.view} ${photo.view}`))).toEqual(
      new Set(views.map((view) => `${view} ${view}`)),
    );
  });

  test("leaves hand work alone, also if it is saved during detection, and keeps a view that the user gave", async () => {
    const measureMeanwhile = (photo, { storage }) =>
      storage.measurements.save([rightAngleOn(photo)]).then(() => figure());
    const app = await importScenes([() => figure(), measureMeanwhile, () => figure({ view: "front" })]);
    const [byHand, , fromBehind] = await app.photos();
    await app.storage.measurements.save([rightAngleOn(byHand)]);
    await app.storage.media.update(fromBehind.id, { view: "back" });

    await app.analyze();

    const untouched = { measurementCount: 1, view: null };
    expect(await app.results()).toMatchObject([untouched, untouched, { outcome: "measured", view: "back" }]);
  });

  test("after Cancel or a failure it goes on with the rest, and measures nothing twice", async () => {
    const onceThenFound = (first) => jest.fn(() => figure()).mockImplementationOnce(first);
    const cancel = (_, app) => app.shown("busy").onCancel();
    const app = await importScenes([
      onceThenFound(cancel),
      onceThenFound(() => Promise.reject(new Error("busy"))),
      () => [],
      () => figure(),
    ]);

    await app.analyze();
    expect((await app.results()).map(({ outcome }) => outcome)).toEqual([undefined, "failed", "nobody", "measured"]);
    await Promise.all([app.analyze(), app.analyze()]);
    await app.analyze();

    expect((await app.results()).map(({ outcome }) => outcome)).toEqual(["measured", "measured", "nobody", "measured"]);
    expect(app.device.pose.detectPose).toHaveBeenCalledTimes(6);
    const keys = (await app.storage.measurements.withPhotos()).map(
      ({ measurement }) => measurement.mediaId + identityOf(measurement),
    );
    expect(new Set(keys).size).toBe(keys.length);
  });

  test("an undated photo's angles are charted only once it has a date", async () => {
    const app = await importScenes([() => figure()], { dated: false });
    await app.analyze();
    const chartedAt = async () =>
      new Set(countedValues(await app.storage.measurements.withPhotos()).map(({ at }) => at));
    expect(await chartedAt()).toEqual(new Set());

    await app.storage.media.update((await app.photos())[0].id, { capturedAt: "2025-01-01T10:00:00Z" });

    expect(await chartedAt()).toEqual(new Set([Date.parse("2025-01-01T10:00:00Z")]));
  });
});
