import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import mapKeys from "lodash/mapKeys";
import createTestStorage, { plainJpeg } from "../../test/createTestStorage";
import { backUp, restoreZip } from "../../test/storage/backupFiles";
import createPractice from "../../test/storage/createPractice";
import { dumpStorage } from "../../test/storage/inspectStorage";

let practice, zip, empty, restored;

beforeAll(async () => {
  practice = await createPractice();
  [zip] = await backUp(practice);
  const app = await createTestStorage();
  empty = await dumpStorage(app);
  await restoreZip(app, zip);
  restored = await dumpStorage(app);
});

function withEntries(change) {
  const entries = { ...unzipSync(zip) };
  change(entries);
  return zipSync(entries);
}

const withManifest = (change) =>
  withEntries((entries) => {
    const manifest = JSON.parse(strFromU8(entries["manifest.json"]));
    change(manifest);
    entries["manifest.json"] = strToU8(JSON.stringify(manifest));
  });

const flipped = (index) => zip.map((byte, at) => (at === index ? byte ^ 0x55 : byte));

async function outcomeOf(bytes) {
  const app = await createTestStorage();
  const error = await restoreZip(app, bytes).then(
    () => null,
    (reason) => reason,
  );
  expect(await dumpStorage(app)).toEqual(error ? empty : restored);
  return error;
}

test.each([
  ["half of a backup", "cut off", () => zip.slice(0, zip.length / 2)],
  ["an empty file", "cut off", () => ""],
  ["a photo", "not a Stanceline backup", () => plainJpeg()],
  ["another zip", "not a Stanceline backup", () => zipSync({ "a.txt": strToU8("a") })],
  ["another app's manifest", "not a Stanceline backup", () => zipSync({ "manifest.json": strToU8("null") })],
  ["a newer version", "newer version", () => withManifest((manifest) => (manifest.version += 1))],
  ["a changed byte in a video", "checksum", () => flipped(Buffer.from(zip).indexOf("a PK"))],
  ["a replaced photo", "not as it was", () => withEntries((all) => (all[practice.photo.fileUri] = strToU8("x")))],
  ["a removed photo", "is missing", () => withEntries((all) => delete all[practice.photo.fileUri])],
  ["an edited name", "not as it was", () => withManifest(({ people }) => (people[0].name = "Eve"))],
  ["a wrong type", "media.0.width", () => withManifest(({ media }) => (media[0].width = "300"))],
  ["a blank name", "people.0.name", () => withManifest(({ people }) => (people[0].name = " \0"))],
  ["a label too long", "media.0.label", () => withManifest(({ media }) => (media[0].label = "a".repeat(201)))],
  ["the year 1", "capturedAt", () => withManifest(({ media }) => (media[0].capturedAt = "0001-01-01T00:00:00Z"))],
  ["an impossible level", "levelDeg", () => withManifest(({ media }) => (media[0].levelDeg = 1e9))],
  ["an angle too many", "do not follow", () => withManifest(({ measurements }) => measurements[0].angles.push(5))],
  ["version 1 without its list", "media", () => withManifest((all) => Object.assign(all, { version: 1, media: 7 }))],
  ["a wrong angle", "do not follow", () => withManifest(({ measurements }) => (measurements[0].angles = [91]))],
  ["a repeated record", "twice", () => withManifest(({ media }) => media.push(media[0]))],
  ["an id that is a path", "media.0.id", () => withManifest(({ media }) => (media[0].id = "../SQLite/x"))],
  ["a path out of the folder", "outside", () => withManifest(({ media }) => (media[0].fileUri = "media/../../x"))],
  ...["../x.jpg", "/x.jpg", "media\\..\\..\\x.jpg", "C:/x.jpg"].map((name) => [
    `an entry ${name}`,
    "outside",
    () => withEntries((all) => (all[name] = strToU8("x"))),
  ]),
])("%s is refused with its cause and changes nothing", async (_, cause, make) => {
  expect(await outcomeOf(await make())).toMatchObject({ name: "UserError", message: expect.stringContaining(cause) });
});

test("any changed byte or cut is refused in the user's words, or makes no difference", async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(zip.length - 1)), fc.boolean(), async (index, cut) => {
      const error = await outcomeOf(cut ? zip.slice(0, index) : flipped(index));
      if (error) expect(error).toMatchObject({ name: "UserError" });
    }),
  );
});

test("damage in a backup that was zipped again, compressed, is refused in the user's words too", async () => {
  const compressed = withEntries(() => {});
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(compressed.length - 1)), async (index) => {
      const error = await outcomeOf(compressed.map((byte, at) => (at === index ? ~byte : byte)));
      if (error) expect(error).toMatchObject({ name: "UserError" });
    }),
    { numRuns: 60, endOnFailure: true },
  );
});

test("more data than there is room for is refused before any is written", async () => {
  const app = await createTestStorage();
  app.device.files.disk.capacity = 20e6 + zip.length + 5000;

  await expect(restoreZip(app, zip)).rejects.toThrow("not enough room");

  expect(await dumpStorage(app)).toEqual(empty);
});

test("a backup that was unpacked and zipped again, compressed and in a folder, restores the same", async () => {
  const entries = mapKeys(unzipSync(zip), (_, name) => `My backup/${name}`);

  expect(await outcomeOf(zipSync({ "__MACOSX/My backup/._manifest.json": strToU8("x"), ...entries }))).toBeNull();
});
