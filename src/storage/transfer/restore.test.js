import createTestStorage, { rightAngleOn } from "../../../test/createTestStorage";
import freezeDevice from "../../../test/faults/freezeDevice";
import { backUp, openZip, restoreZip } from "../../../test/storage/backupFiles";
import createPractice from "../../../test/storage/createPractice";
import { expectWhole } from "../../../test/storage/inspectStorage";
import plainTrack from "../../../test/storage/plainTrack";
import twoPhones, { carry, shouldersOn } from "../../../test/storage/twoPhones";
import rebuildStorage from "../rebuildStorage";

const YEAR_MS = 365 * 24 * 3600 * 1000;
const idsOf = (records) => records.map(({ id }) => id);
const viewsOf = async ({ storage }, visit) => idsOf((await storage.visits.get(visit.id)).photos);
const namedOn = async ({ storage }, photo) =>
  (await storage.measurements.forMedia(photo.id)).filter(({ name }) => name);

async function retake(app, { id, visitId, view }) {
  const photo = await app.addPhoto({ visitId, view });
  await app.storage.media.remove(id);
  return photo;
}

async function measureAgain({ storage }, old, measurement) {
  await storage.measurements.remove(old.id);
  return (await storage.measurements.save([measurement]))[0];
}

async function rebuilt(app) {
  const device = freezeDevice(app.device)();
  await rebuildStorage(device);
  return createTestStorage(device);
}

afterEach(() => jest.restoreAllMocks());

describe("a view that was retaken", () => {
  let first, second, older, back, again;
  beforeEach(async () => {
    [first, second] = await twoPhones();
    back = await first.addPhoto({ visitId: first.visit.id, view: "back" });
    await first.storage.measurements.save([shouldersOn(back, 0.1, { view: "back" })]);
    [older] = await backUp(first);
    await restoreZip(second, older);
    again = await retake(first, back);
  });

  test("does not return with an older backup, unless its view is empty again", async () => {
    expect(await openZip(first, older)).toMatchObject({ hasEffect: false, changes: { leftOut: 1 } });

    await first.storage.media.remove(again.id);
    await restoreZip(first, older);

    expect(await viewsOf(first, first.visit)).toContain(back.id);
    expect(await namedOn(first, back)).toHaveLength(1);
  });

  test("gives way on another phone, and stays in its Library", async () => {
    await carry(first, second);
    await restoreZip(second, older);

    expect((await viewsOf(second, first.visit)).sort()).toEqual([first.photo.id, again.id].sort());
    expect(await second.storage.media.get(back.id)).toMatchObject({ visitId: null, personId: first.ana.id });
  });

  test("on both phones keeps both photos, this phone's in the visit", async () => {
    const theirs = await retake(second, back);

    await carry(second, first);

    expect(await viewsOf(first, first.visit)).toContain(again.id);
    expect(await first.storage.media.get(theirs.id)).toMatchObject({ visitId: null });
  });

  test("returns to the Library if it has a label, as the person to whom its visit has gone", async () => {
    const front = await retake(first, first.photo);
    await first.storage.visits.update(first.visit.id, { personId: first.ben.id });

    await restoreZip(first, older);

    expect((await viewsOf(first, first.visit)).sort()).toEqual([front.id, again.id].sort());
    expect(await first.storage.media.get(first.photo.id)).toMatchObject({ visitId: null, personId: first.ben.id });
  });
});

describe("a measurement that was placed again", () => {
  let first, second, photo, old, older;
  beforeEach(async () => {
    [first, second] = await twoPhones();
    photo = first.bensPhoto;
    [old] = await first.storage.measurements.save([shouldersOn(photo, 0.1, { source: "manual" })]);
    [older] = await backUp(first);
    await restoreZip(second, older);
  });

  test("is not doubled by an older backup, and replaces the old one on another phone", async () => {
    const fresh = await measureAgain(first, old, shouldersOn(photo, 0.02));

    await restoreZip(first, older);
    expect(await carry(first, second)).toMatchObject({ added: 1, replaced: 1 });
    await restoreZip(second, older);

    for (const app of [first, second]) expect(idsOf(await namedOn(app, photo))).toEqual([fresh.id]);
  });

  test("does not cost the other phone the points that it moved meanwhile", async () => {
    await second.storage.measurements.save([{ ...shouldersOn(photo, 0.2, { source: "manual" }), id: old.id }]);
    const fresh = await measureAgain(first, old, shouldersOn(photo, 0.02, { source: "manual" }));

    await carry(first, second);

    expect(idsOf(await namedOn(second, photo))).toEqual([old.id, fresh.id]);
  });

  test("in a corrected view does not return on the wrong side", async () => {
    const knee = (side) => rightAngleOn(first.frame, { name: "knee_angle", side, view: side });
    const [wrong] = await first.storage.measurements.save([knee("left")]);
    const [zip] = await backUp(first);
    await measureAgain(first, wrong, knee("right"));

    await restoreZip(first, zip);

    expect(await namedOn(first, first.frame)).toMatchObject([{ side: "right" }]);
  });

  test.each([
    [0.01, 1],
    [0.2, 2],
  ])("without a name is known by where it lies: moved by %f there are then %i", async (shift, count) => {
    const [plain] = await first.storage.measurements.save([rightAngleOn(first.frame)]);
    const [zip] = await backUp(first);
    const points = plain.points.map((point) => ({ ...point, x: point.x + shift }));
    await measureAgain(first, plain, rightAngleOn(first.frame, { points }));

    await restoreZip(first, zip);

    expect(await first.storage.measurements.forMedia(first.frame.id)).toHaveLength(count);
  });
});

test.each(["visitId", "personId"])("a reading that was typed again under its %s is not doubled", async (link) => {
  const practice = await createPractice();
  const { storage, ana, visit } = practice;
  const place = { [link]: { visitId: visit.id, personId: ana.id }[link], test: "knee_flexion", testSide: "left" };
  const mistyped = await storage.typed.save({ ...place, degrees: 19 });
  const [older] = await backUp(practice);
  await storage.typed.remove(mistyped.id);
  await storage.typed.save({ ...place, degrees: 91 });

  expect(await restoreZip(practice, older)).toMatchObject({ added: 0, leftOut: 1 });

  expect(await storage.typed.list({ personId: ana.id })).toMatchObject([{ degrees: 91 }]);
});

test.each([-YEAR_MS, YEAR_MS])("each field keeps its own edit when the other clock is off by %i ms", async (skew) => {
  const [first, second] = await twoPhones();
  const { photo, video, measurement } = first;
  await first.storage.media.update(photo.id, { note: "Sore" });
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + skew);
  await second.storage.media.update(photo.id, { label: "Renamed" });
  await second.storage.measurements.save([{ ...measurement, kind: "tilt", reference: "vertical" }]);
  await second.storage.tracks.save(video.id, plainTrack({ toMs: 500 }));
  await second.storage.settings.update({ decimals: 1 });
  clock.mockRestore();

  await carry(first, second);
  expect(await carry(second, first)).toMatchObject({ added: 0, updated: 3, joined: 0, overruled: 0 });

  for (const { storage } of [first, second]) {
    expect(await storage.media.get(photo.id)).toMatchObject({ label: "Renamed", note: "Sore" });
    expect(await storage.measurements.forMedia(photo.id)).toMatchObject([{ kind: "tilt" }, {}]);
    expect(await storage.tracks.get(video.id)).toMatchObject({ toMs: 500 });
  }
  expect(await second.storage.settings.all()).toMatchObject({ decimals: 1 });
});

test("two notes of full length are both kept, and can still be edited and backed up", async () => {
  const [first, second] = await twoPhones();
  const notes = ["a", "b"].map((letter) => letter.repeat(10000));
  await first.storage.people.update(first.ana.id, { note: notes[0] });
  await second.storage.people.update(first.ana.id, { note: notes[1] });

  expect(await carry(second, first)).toMatchObject({ joined: 1 });
  const { note } = await first.storage.people.get(first.ana.id);
  await first.storage.people.update(first.ana.id, { note: note.slice(1) });
  await carry(first, second);

  expect(notes.map((one) => note.includes(one))).toEqual([true, true]);
  expect((await second.storage.people.get(first.ana.id)).note).toBe(note.slice(1));
});

test("a photo that was renamed after its person was deleted gets back its person and visit", async () => {
  const practice = await createPractice();
  const { storage, photo, ana, visit } = practice;
  const [zip] = await backUp(practice);
  await storage.people.remove(ana.id, { keepRecords: true });
  await storage.media.update(photo.id, { label: "Whose?" });

  await restoreZip(practice, zip);

  expect(await storage.media.get(photo.id)).toMatchObject({ label: "Whose?", personId: ana.id, visitId: visit.id });
});

test("a photo that went to someone else after its person was deleted does not return to that visit", async () => {
  const practice = await createPractice();
  const { storage, photo, ana, ben } = practice;
  const [zip] = await backUp(practice);
  await storage.people.remove(ana.id, { keepRecords: true });
  await storage.media.update(photo.id, { personId: ben.id });

  await restoreZip(practice, zip);

  expect(await storage.media.get(photo.id)).toMatchObject({ personId: ben.id, visitId: null });
});

test("a visit that was emptied does not return, or stay on another phone, without its photos", async () => {
  const [first, second] = await twoPhones();
  await first.storage.media.update(first.photo.id, { visitId: null });

  await carry(second, first);
  await carry(first, second);

  for (const { storage } of [first, second]) expect(await storage.visits.list()).toEqual([]);
});

test("wrongly dated photos that were deleted do not take their visit back to that date", async () => {
  const app = await createTestStorage();
  const [wrong, right] = ["2019-01-01T12:00:00.000Z", "2026-01-01T12:00:00.000Z"];
  const { id: visitId } = await app.storage.visits.add({ startedAt: wrong, note: "Baseline" });
  const old = [await app.addPhoto({ visitId, view: "front" }), await app.addPhoto({ visitId, view: "back" })];
  await app.storage.visits.update(visitId, { startedAt: wrong });
  const [zip] = await backUp(app);
  await app.storage.media.remove(idsOf(old));
  await app.storage.visits.update(visitId, { startedAt: right });
  const { id } = await app.addPhoto({ visitId, view: "left", capturedAt: right });

  await restoreZip(app, zip);

  expect(await app.storage.visits.get(visitId)).toMatchObject({ startedAt: right, photos: [{ id }] });
  expect(await app.storage.media.get(old[0].id)).toMatchObject({ visitId: null, capturedAt: wrong });
});

describe("after Rebuild", () => {
  let practice, real, zip, app;
  const drawnPhoto = async () => app.storage.media.get(`${practice.image.id}-drawn`);
  beforeEach(async () => {
    practice = await createPractice();
    [real] = await practice.storage.measurements.save([shouldersOn(practice.photo, 0.1)]);
    [zip] = await backUp(practice);
    app = await rebuilt(practice);
  });

  test("a renamed photo gets back its person, visit, date and level, and keeps both labels", async () => {
    const { id, label, personId, visitId, capturedAt, levelDeg } = practice.photo;
    const standIn = await app.storage.people.add({ name: "ANA" });
    await app.storage.media.update(id, { label: "Found", personId: standIn.id });

    expect(await restoreZip(app, zip)).toMatchObject({ namesakes: ["Ana"], replaced: 2 });

    expect(await app.storage.media.get(id)).toMatchObject({
      ...{ personId, visitId, capturedAt, levelDeg },
      ...{ undated: false, rebuilt: false, label: `Found / ${label}` },
    });
  });

  test("a guessed date, and the view and angles of Analyze, give way to the real ones; hand work stays", async () => {
    const { photo, visit } = practice;
    await app.storage.media.update(photo.id, { capturedAt: "2020-01-01T12:00:00Z", view: "back" });
    const [, byHand] = await app.storage.measurements.save([
      shouldersOn(photo, 0.2, { view: "back" }),
      rightAngleOn(photo),
    ]);

    await restoreZip(app, zip);

    const { view, capturedAt } = photo;
    expect(await app.storage.media.get(photo.id)).toMatchObject({ view, capturedAt, visitId: visit.id });
    expect((await app.storage.visits.get(visit.id)).startedAt).not.toContain("2020");
    expect(idsOf(await namedOn(app, photo))).toEqual([real.id]);
    expect(idsOf(await app.storage.measurements.forMedia(photo.id))).toContain(byHand.id);
    expect((await openZip(app, zip)).hasEffect).toBe(false);
  });

  test("a photo made of a saved image stays if it was worked on, and then goes with its person", async () => {
    await app.storage.measurements.save([rightAngleOn(await drawnPhoto())]);

    await restoreZip(app, zip);
    expect(await drawnPhoto()).toMatchObject({ personId: practice.ana.id });
    await app.storage.people.remove(practice.ana.id, { keepRecords: false });

    expect(idsOf((await expectWhole(app)).media)).toEqual([practice.bensPhoto.id]);
  });

  test("a backup of the rebuilt Library changes nothing on a phone that has the real records", async () => {
    const other = await createTestStorage();
    await restoreZip(other, zip);

    expect((await openZip(other, (await backUp(app))[0])).hasEffect).toBe(false);
  });
});

test("a frame and a saved image that one phone lacks follow the person and date that it corrected", async () => {
  const [first, second] = await twoPhones();
  const { video, ana, ben } = first;
  const frame = await second.addPhoto({ personId: ana.id, sourceVideoId: video.id, capturedAt: video.capturedAt });
  const image = await second.addImage(frame);
  const corrected = { personId: ben.id, capturedAt: "2025-05-05T10:00:00.000Z" };
  await first.storage.media.update(video.id, corrected);

  await carry(second, first);

  expect(await first.storage.media.get(frame.id)).toMatchObject(corrected);
  expect(await first.storage.images.get(image.id)).toMatchObject({ personId: ben.id });
});

test("a renamed image keeps its deleted photo's label nowhere, on either phone", async () => {
  const [first, second] = await twoPhones();
  await first.storage.media.remove(first.photo.id);
  await first.storage.images.update(first.image.id, { label: "Renamed" });

  await carry(first, second);

  expect(Buffer.from((await backUp(first))[0]).includes("膝")).toBe(false);
  expect((await second.storage.images.get(first.image.id)).snapshot.label).toBe("Renamed");
});

test.each([
  ["no anchors", { anchors: undefined }],
  ["nobody in it", { samples: [{ timeMs: 0, joints: null }] }],
  ["a missing joint", { anchors: [{ timeMs: 0, joints: { nose: [0, 0, 1] } }] }],
  ["times out of order", { samples: plainTrack().samples.reverse() }],
  ["an angle that does not exist", { naming: { ...plainTrack().naming, index: 1 } }],
  ["a knee of no side", { naming: { ...plainTrack().naming, side: null } }],
])("a track with %s is left out, and does not replace a good one", async (_, damage) => {
  const [first, second] = await twoPhones();
  await first.storage.tracks.save(first.video.id, plainTrack(damage));

  const backup = await openZip(second, (await backUp(first))[0]);
  await backup.restore();

  expect(backup).toMatchObject({ hasEffect: false, changes: { badTracks: 1 } });
  expect(await second.storage.tracks.get(first.video.id)).toEqual(plainTrack());
});
