import { unzipSync } from "fflate";
import planRescue from "../../src/backup/planRescue";
import openStorage from "../../src/storage/openStorage";
import rebuildStorage from "../../src/storage/rebuildStorage";
import createTestStorage from "../createTestStorage";
import { backUp, restoreZip } from "../storage/backupFiles";
import createPractice from "../storage/createPractice";
import { expectWhole } from "../storage/inspectStorage";
import freezeDevice from "./freezeDevice";

const PAGE_BYTES = 4096;
const USER_VERSION_BYTE = 63;

let practice, backup, whole, phone, indexPage;

beforeAll(async () => {
  practice = await createPractice();
  [backup] = await backUp(practice);
  whole = await expectWhole(practice);
  await practice.device.files.clearTemporary();
  phone = freezeDevice(practice.device);
  const connection = await phone().database.open();
  [{ rootpage: indexPage }] = await connection.all("SELECT rootpage FROM sqlite_schema WHERE name = 'mediaList'", []);
});

const HARMS = {
  missing: () => undefined,
  empty: () => new Uint8Array(0),
  overwritten: (file) => file.map(() => 7),
  "cut off": (file) => file.slice(0, file.length / 2),
  "damaged inside": (file) => file.slice().fill(7, (indexPage - 1) * PAGE_BYTES, indexPage * PAGE_BYTES),
  newer: (file) => file.map((byte, at) => (at === USER_VERSION_BYTE ? 99 : byte)),
};

function phoneWhoseDatabaseIs(harm) {
  const device = phone();
  device.database.replaceFile(HARMS[harm](device.database.takeFile()));
  return device;
}

test.each([
  ["missing", "databaseMissing"],
  ["empty", "databaseMissing"],
  ["overwritten", "databaseDamaged"],
  ["cut off", "databaseDamaged"],
  ["damaged inside", "databaseDamaged"],
  ["newer", "databaseNewer"],
])("when the database is %s, no start deletes media, and the files can be saved out", async (harm, code) => {
  const device = phoneWhoseDatabaseIs(harm);
  const pending = practice.photo.fileUri.replace("media/", "pending/");
  await device.files.move(practice.photo.fileUri, pending);
  await device.files.copy(pending, "shots/unsaved.jpg");
  const before = [...device.files.disk.entries.keys()];

  await expect(openStorage(device)).rejects.toMatchObject({ code });
  await expect(openStorage(device)).rejects.toMatchObject({ code });

  expect([...device.files.disk.entries.keys()]).toEqual(expect.arrayContaining(before));
  const { uri } = await (await planRescue(device)).parts[0]();
  const saved = unzipSync(await device.files.read(uri));
  expect(Object.keys(saved)).toHaveLength(7);
  expect(saved[pending]).toEqual(await device.files.read(pending));
});

test("damage that shows only in use stops the next start", async () => {
  const device = phoneWhoseDatabaseIs("damaged inside");
  const storage = await openStorage(device);

  await expect(storage.library.page({ type: "photo" })).rejects.toThrow("damaged");

  await expect(openStorage(device)).rejects.toMatchObject({ code: "databaseDamaged" });
});

test("a rebuilt Library keeps every picture, and a backup then brings back the rest", async () => {
  const device = phoneWhoseDatabaseIs("overwritten");

  await rebuildStorage(device);

  const app = await createTestStorage(device);
  expect((await expectWhole(app)).media).toHaveLength(6);
  expect(await app.storage.media.get(practice.photo.id)).toMatchObject({ width: 300, height: 400, label: null });
  await restoreZip(app, backup);
  expect(await expectWhole(app)).toEqual({ ...whole, settings: expect.arrayContaining(whole.settings) });
});
