import { addDays } from "date-fns/addDays";
import { strFromU8, unzipSync } from "fflate";
import createTestStorage from "../../test/createTestStorage";
import { backUp, openZip, restoreZip } from "../../test/storage/backupFiles";
import createPractice from "../../test/storage/createPractice";
import { dumpStorage, expectWhole } from "../../test/storage/inspectStorage";
import { CancelledError } from "../utils/errors";
import planBackup from "./planBackup";

const recordsOf = async (app) => ({ ...(await expectWhole(app)), settings: undefined });
const ONE_FAMILY = { bytes: 1, jsonBytes: Infinity };

function cancelledAtOnce() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}

test("a backup brings every record and byte to another phone, and restoring it again changes nothing", async () => {
  const [first, second] = [await createPractice(), await createTestStorage()];
  const [zip] = await backUp(first);

  expect((await openZip(second, zip)).contents).toMatchObject({ photos: 3, videos: 1, images: 1, measurements: 2 });
  await restoreZip(second, zip);

  expect(await recordsOf(second)).toEqual(await recordsOf(first));
  expect(await second.storage.settings.all()).toMatchObject({ decimals: 0 });
  expect(await second.storage.library.count({ type: "photo", search: "ana 膝" })).toBe(1);
  const restored = await dumpStorage(second);
  expect((await openZip(second, zip)).hasEffect).toBe(false);
  await restoreZip(second, zip);
  expect(await dumpStorage(second)).toEqual(restored);
});

test("another zip library finds the media in it, uncompressed", async () => {
  const practice = await createPractice();
  const [zip] = await backUp(practice);

  const stored = unzipSync(zip, { filter: ({ compression }) => compression === 0 });

  expect(stored[practice.photo.fileUri]).toEqual(await practice.device.files.read(practice.photo.uri));
  expect(JSON.parse(strFromU8(stored["manifest.json"]))).toMatchObject({ format: "stanceline-backup", version: 2 });
});

test("one person's backup without videos holds nothing else", async () => {
  const [practice, other] = [await createPractice(), await createTestStorage()];
  const [zip] = await backUp(practice, { personId: practice.ana.id, videos: false });

  await restoreZip(other, zip);

  const { people, media, tracks } = await expectWhole(other);
  expect(people).toEqual([practice.ana]);
  expect(media.map(({ id }) => id)).toEqual([practice.photo.id, practice.frame.id].sort());
  expect(tracks).toEqual([]);
  for (const secret of ['"Ben"', practice.bensPhoto.id]) expect(Buffer.from(zip).includes(secret)).toBe(false);
});

test("each part restores alone, and together in any order they give everything", async () => {
  const [practice, all] = [await createPractice(), await createTestStorage()];
  await practice.storage.people.add({ name: "No records yet" });
  const zips = await backUp(practice, { limits: ONE_FAMILY });
  expect(zips).toHaveLength(4);

  for (const zip of zips.reverse()) {
    const alone = await createTestStorage();
    await restoreZip(alone, zip);
    const { people, media } = await expectWhole(alone);
    expect(people).toHaveLength(1);
    expect(media.filter(({ personId }) => personId !== people[0].id)).toEqual([]);
    await restoreZip(all, zip);
  }

  expect(await recordsOf(all)).toEqual(await recordsOf(practice));
});

test("long notes of visits without photos go into further parts", async () => {
  const [practice, other] = [await createPractice(), await createTestStorage()];
  for (const letter of "一二三四五六")
    await practice.storage.visits.add({ personId: practice.ana.id, note: letter.repeat(10000) });

  const zips = await backUp(practice, { limits: { bytes: Infinity, jsonBytes: 70000 } });
  for (const zip of zips) await restoreZip(other, zip);

  expect(Math.max(...zips.map((zip) => unzipSync(zip)["manifest.json"].length))).toBeLessThan(70000);
  expect(await recordsOf(other)).toEqual(await recordsOf(practice));
});

test("the parts still to restore are known until the last is in, and only then is it the last full backup", async () => {
  const [practice, other] = [await createPractice(), await createTestStorage()];
  const zips = await backUp(practice, { limits: ONE_FAMILY });
  const { backups } = other.storage;

  await restoreZip(other, zips[1]);
  expect(await backups.status()).toMatchObject({ full: null, unfinished: [{ parts: 3, left: [1, 3] }] });
  expect((await openZip(other, zips[2])).partsLeft).toEqual([1]);
  for (const zip of [zips[2], zips[0], zips[1]]) await restoreZip(other, zip);
  expect(await backups.status()).toMatchObject({ full: { isCurrent: true }, unfinished: [] });

  await restoreZip(practice, zips[0]);
  await practice.storage.backups.forgetParts((await practice.storage.backups.status()).unfinished[0].createdAt);
  expect(await practice.storage.backups.status()).toMatchObject({ full: null, unfinished: [] });
});

test("a restore fits into exactly the space that it asks for", async () => {
  const [practice, other] = [await createPractice(), await createTestStorage()];
  const { files } = other.device;
  const { neededBytes, restore } = await openZip(other, (await backUp(practice))[0]);

  files.disk.capacity -= (await files.freeBytes()) - neededBytes + 1;
  await expect(restore()).rejects.toThrow("not enough room");
  files.disk.capacity += 1;
  expect((await restore()).added).toBeGreaterThan(0);
});

test("the size that is announced is near the file's", async () => {
  const practice = await createPractice();
  const [{ bytes }, [zip]] = [await practice.storage.outgoing.sizes(), await backUp(practice)];
  expect(bytes / zip.length).toBeCloseTo(1, 0.5);
});

test("a file's name tells whose backup it is, of when, and what it lacks", async () => {
  const practice = await createPractice();
  const nameOf = async (scope) => (await (await planBackup(practice, scope)).parts[0]()).name.replace(/\d/g, "0");

  expect(await nameOf({ videos: false })).toBe("Stanceline backup without videos 0000-00-00 00-00-00.zip");
  expect(await nameOf({ videos: false, personId: practice.ben.id })).toBe(
    "Stanceline backup Ben 0000-00-00 00-00-00.zip",
  );
  expect(await nameOf({ limits: ONE_FAMILY })).toBe("Stanceline backup 0000-00-00 00-00-00 part 0 of 0.zip");
});

test("a restore brings back deleted records with their links, and missing files", async () => {
  const practice = await createPractice();
  const before = await recordsOf(practice);
  const [zip] = await backUp(practice);
  await practice.storage.media.remove([practice.photo.id, practice.video.id]);
  await practice.storage.people.remove(practice.ana.id, { keepRecords: true });
  await practice.device.files.remove(practice.bensPhoto.uri);

  expect((await openZip(practice, zip)).changes.repaired).toBe(1);
  await restoreZip(practice, zip);

  expect(await recordsOf(practice)).toEqual(before);
});

test("a record whose file is missing is backed up with its measurements, and the gap is reported", async () => {
  const [practice, other] = [await createPractice(), await createTestStorage()];
  await practice.device.files.remove(practice.photo.uri);

  const { uri, missing } = await (await planBackup(practice)).parts[0]();
  await restoreZip(other, await practice.device.files.read(uri));

  expect(missing).toBe(1);
  expect(await other.storage.media.get(practice.photo.id)).toMatchObject({ missing: true });
  expect(await other.storage.measurements.forMedia(practice.photo.id)).toHaveLength(2);
});

test("cancelling a backup or a restore leaves nothing", async () => {
  const [practice, other] = [await createPractice(), await createTestStorage()];
  const opened = await openZip(other, (await backUp(practice))[0]);
  const disks = () => [practice, other].map(({ device }) => [...device.files.disk.entries.keys()]);
  const before = disks();

  await expect((await planBackup(practice)).parts[0](cancelledAtOnce())).rejects.toThrow(CancelledError);
  await expect(opened.restore(cancelledAtOnce())).rejects.toThrow(CancelledError);

  expect(disks()).toEqual(before);
  expect(await other.storage.people.list()).toEqual([]);
});

test("a restore that is cancelled while only rows are left to write changes nothing", async () => {
  const practice = await createPractice();
  const [zip] = await backUp(practice);
  await practice.storage.measurements.remove(practice.measurement.id);
  const before = await dumpStorage(practice);

  await expect(restoreZip(practice, zip, cancelledAtOnce())).rejects.toThrow(CancelledError);

  expect(await dumpStorage(practice)).toEqual(before);
});

test("the zip that one backup left behind does not take the room of the next", async () => {
  const practice = await createPractice();
  const { files } = practice.device;
  await (await planBackup(practice)).parts[0]();
  files.disk.capacity -= (await files.freeBytes()) - 20e6;

  expect(await backUp(practice)).not.toEqual([]);
});

test("a nearly full phone gets smaller parts, and a full one is refused before anything is written", async () => {
  const practice = await createPractice();
  const { files } = practice.device;
  files.disk.capacity -= (await files.freeBytes()) - 20e6 - 15000;
  expect((await backUp(practice)).length).toBeGreaterThan(1);

  files.disk.capacity -= 14000;
  await expect(planBackup(practice)).rejects.toThrow("not enough room");
});

test("a backup that could not be restored is refused before it is written", async () => {
  const practice = await createPractice();
  await practice.storage.visits.update(practice.visit.id, { skipped: ["above"] });

  await expect(planBackup(practice)).rejects.toThrow(/could not be restored.*visits\.0\.skipped/);
});

test("a backup is due once a record has gone a month without a backup of everyone", async () => {
  const practice = await createPractice();
  const { backups } = practice.storage;
  const dueIn = (days) => backups.isDue(addDays(new Date(), days));
  expect([await dueIn(27), await dueIn(35)]).toEqual([false, true]);

  await (await planBackup(practice, { personId: practice.ana.id })).noteMade();
  expect(await dueIn(35)).toBe(true);

  await (await planBackup(practice)).noteMade();
  expect(await dueIn(400)).toBe(false);
});

test("a partial backup does not hide or stand for the last full one", async () => {
  const practice = await createPractice();
  const statusAfter = async (scope) =>
    (await planBackup(practice, scope)).noteMade().then(practice.storage.backups.status);

  expect(await statusAfter({ videos: false })).toMatchObject({ full: null, partial: { videos: false } });
  const { full, partial } = await statusAfter();
  expect([full.isCurrent, partial]).toEqual([true, null]);

  await practice.storage.measurements.save([practice.measurement]);
  expect(await statusAfter({ personId: practice.ana.id })).toMatchObject({
    full: { at: full.at, isCurrent: false },
    partial: { everyone: false },
  });
});
