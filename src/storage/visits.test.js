import fc from "fast-check";
import createTestStorage, { rightAngleOn } from "../../test/createTestStorage";
import inTimeZone from "../../test/inTimeZone";
import expectVisitsWhole from "../../test/storage/expectVisitsWhole";
import { trialOf } from "../bodyTests/catalog";
import { trialFields } from "../bodyTests/guess";
import { placeOf, ROUND } from "../visits/places";
import { settled } from "./settleVisits";

const at = (month, minute = 0) => new Date(2025, month, 10, 9, minute).toISOString();

async function withVisit() {
  const app = await createTestStorage();
  const addPhoto = (fields) => app.addPhoto({ width: 30, height: 40, ...fields });
  const { people, visits } = app.storage;
  const [ana, ben] = [(await people.add({ name: "Ana" })).id, (await people.add({ name: "Ben" })).id];
  const { id } = await visits.add({ personId: ana, startedAt: at(6) });
  const front = await addPhoto({ visitId: id, view: "front", capturedAt: at(6) });
  const back = await addPhoto({ visitId: id, view: "back", capturedAt: at(6, 1) });
  return { ...app, addPhoto, ana, ben, id, front, back };
}

test("a photo takes its visit, and their saved images, along to another person", async () => {
  const { storage, addImage, ben, id, front, back } = await withVisit();
  const image = await addImage(back);
  await storage.media.update(front.id, { personId: ben });
  expect(await storage.visits.get(id)).toMatchObject({ personId: ben, photos: [{ personId: ben }, { personId: ben }] });
  expect(await storage.images.get(image.id)).toMatchObject({ personId: ben, snapshot: image.snapshot });
});

test("a photo that is taken out leaves the rest as it was, and the last one takes a visit without a note", async () => {
  const { storage, ben, id, front, back } = await withVisit();
  await storage.media.update(front.id, { personId: ben, visitId: null });
  expect((await storage.visits.get(id)).photos).toEqual([back]);
  await storage.media.update(back.id, { visitId: null });
  expect(await storage.visits.list()).toEqual([]);
});

test("a visit that has a note outlasts its last photo", async () => {
  const { storage, id, front, back } = await withVisit();
  await storage.visits.update(id, { note: "Sore after running" });
  await storage.media.remove([front.id, back.id]);
  expect(await storage.visits.list()).toMatchObject([{ id, photos: [] }]);
});

describe("across a change of clocks", () => {
  inTimeZone("Europe/Berlin");

  test.each(["photo", "visit"])("a corrected date of the %s moves both, and keeps the time of day", async (which) => {
    const { storage, id, back } = await withVisit();
    if (which === "photo") await storage.media.update(back.id, { capturedAt: at(0, 1) });
    else await storage.visits.update(id, { startedAt: at(0) });
    const photos = [{ capturedAt: at(0) }, { capturedAt: at(0, 1) }];
    expect(await storage.visits.get(id)).toMatchObject({ startedAt: at(0), photos });
  });
});

test("whatever is added or edited, visits stay whole and no photo or measurement is lost", async () => {
  const some = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
  const step = fc.record({
    way: fc.constantFrom("add", "update", "place", "visit", "video"),
    photos: fc.uniqueArray(fc.nat(9), { minLength: 1, maxLength: 3 }),
    person: some(fc.nat(2)),
    visit: some(fc.nat(3)),
    view: some(fc.constantFrom(...ROUND, null)),
    test: some(fc.constantFrom("standing_posture", "knee_flexion", "knee_extension")),
    month: some(fc.nat(7)),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 14 }), async (steps) => {
    const { storage, addPhoto, addVideo, ana, ben, id, front, back } = await withVisit();
    const video = await addVideo({ personId: ana, capturedAt: at(6) });
    const frame = await addPhoto({ visitId: id, view: "left", sourceVideoId: video.id, capturedAt: at(6) });
    const all = [front, back, frame];
    await storage.measurements.save(all.map((photo) => rightAngleOn(photo)));
    for (const { way, photos, person, view, month, ...chosen } of steps) {
      const visit = (await storage.visits.list())[chosen.visit];
      const ids = photos.map((index) => all[index % all.length].id);
      const personId = [ana, ben, null][person];
      const capturedAt = month === undefined ? undefined : at(month);
      const trial = chosen.test && trialFields(trialOf(chosen.test, "right"), "user");
      const fields = { ...trial, personId, view, capturedAt, visitId: chosen.visit === 3 ? null : visit?.id };
      if (way === "add") all.push(await addPhoto({ ...fields, undated: !capturedAt }));
      if (way === "update") await storage.media.update(ids, fields);
      if (way === "video") await storage.media.update(video.id, { personId, capturedAt });
      if (way === "visit" && visit) await storage.visits.update(visit.id, { personId, startedAt: capturedAt });
      if (way === "place")
        await storage.visits.place(visit ?? { personId }, ids[0], placeOf({ ...trial, view: view ?? "front" }), {
          datesVisit: month > 3,
        });
      await expectVisitsWhole(storage);
    }
    expect([await storage.library.count({}), await storage.measurements.count()]).toEqual([all.length, 3]);
  });
  await fc.assert(property, { numRuns: 25 });
});

describe("settling a visit that arrived whole", () => {
  const visit = { personId: "ana", startedAt: at(6) };
  const photo = (id, view, more) => ({
    id,
    view,
    personId: "ana",
    capturedAt: at(6),
    createdAt: id,
    measured: 1,
    ...more,
  });
  const staying = (photos, preferred) => settled(visit, photos, new Set(preferred)).photos.map(({ id }) => id);

  test("keeps the newest photo of a view, but a measured one before an empty room", () => {
    const fronts = [photo("1", "front"), photo("2", "front"), photo("3", "front", { measured: 0 })];
    expect([staying(fronts), staying(fronts, ["1"])]).toEqual([["2"], ["1"]]);
  });

  test("lets go of another person's photo and of another day's, in any time zone", () => {
    const others = [photo("2", "back", { personId: "ben" }), photo("3", "left", { capturedAt: at(7) })];
    expect(staying([photo("1", "front"), ...others, photo("4", "right", { capturedAt: at(6, 16 * 60) })])).toEqual([
      "1",
      "4",
    ]);
  });

  test("moves to the day of its photos", () => {
    const photos = [photo("1", "front", { capturedAt: at(7, 1) }), photo("2", "back", { capturedAt: at(7) })];
    expect(settled(visit, photos, new Set())).toEqual({ startedAt: at(7), photos });
  });
});
