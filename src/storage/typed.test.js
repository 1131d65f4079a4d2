import createTestStorage from "../../test/createTestStorage";
import { backUp, restoreZip } from "../../test/storage/backupFiles";
import createPractice from "../../test/storage/createPractice";
import { carry } from "../../test/storage/twoPhones";

const KNEE = { test: "knee_flexion", testSide: "right", degrees: 112 };
const MARCH = "2026-03-02T10:00:00.000Z";

test("a visit's reading follows it to another person and day, keeps it alive, and outlives it", async () => {
  const { storage, visit, photo, ben } = await createPractice();
  await storage.typed.save({ ...KNEE, visitId: visit.id });
  await storage.visits.update(visit.id, { personId: ben.id, startedAt: MARCH });
  await storage.media.update(photo.id, { visitId: null });
  const bens = () => storage.typed.list({ personId: ben.id });
  expect(await bens()).toMatchObject([{ ...KNEE, visitId: visit.id, takenAt: MARCH }]);

  await storage.visits.remove(visit.id);
  expect(await bens()).toMatchObject([{ ...KNEE, visitId: null, takenAt: MARCH }]);
  expect(await storage.people.contents(ben.id)).toMatchObject({ typedCount: 1 });
  await storage.people.remove(ben.id);
  expect(await storage.typed.list()).toEqual([]);
});

test("a reading that is incomplete, too large or a day's second is refused, and the first can be corrected", async () => {
  const { storage } = await createTestStorage();
  const fields = { ...KNEE, personId: (await storage.people.add({ name: "Ana" })).id, takenAt: MARCH };
  const { id } = await storage.typed.save(fields);
  await expect(storage.typed.save({ ...fields, testSide: null })).rejects.toThrow("Choose left or right");
  await expect(storage.typed.save({ ...fields, degrees: NaN })).rejects.toThrow("Type the angle");
  await expect(storage.typed.save({ id, degrees: 1120 })).rejects.toThrow();
  await expect(storage.typed.save({ ...fields, degrees: 90 })).rejects.toThrow("on that day already");
  await storage.typed.save({ id, degrees: 114 });
  expect(await storage.typed.list()).toMatchObject([{ ...fields, id, degrees: 114 }]);
});

test("readings travel in their person's backup, and a correction on another phone merges back", async () => {
  const [first, second] = [await createPractice(), await createTestStorage()];
  const { id } = await first.storage.typed.save({ ...KNEE, visitId: first.visit.id });
  await first.storage.typed.save({ ...KNEE, personId: first.ana.id, takenAt: MARCH, degrees: 70 });
  await first.storage.typed.save({ ...KNEE, personId: first.ben.id });
  await restoreZip(second, (await backUp(first, { personId: first.ana.id }))[0]);
  expect(await second.storage.typed.list()).toEqual(await first.storage.typed.list({ personId: first.ana.id }));

  await second.storage.typed.save({ id, degrees: 115 });
  await carry(second, first);
  expect(await first.storage.typed.list({ personId: first.ana.id })).toMatchObject([{ degrees: 70 }, { degrees: 115 }]);
});
