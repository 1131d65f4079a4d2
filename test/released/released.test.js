import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import measurementsCsv from "../../src/reports/measurementsCsv";
import { readingsOf } from "../../src/measure/readings";
import createTestStorage from "../createTestStorage";
import describeWithData from "../describeWithData";
import { sharedData } from "../sharedData";
import { openZip, restoreZip } from "../storage/backupFiles";
import { expectWhole } from "../storage/inspectStorage";
import plainTrack from "../storage/plainTrack";
import { carry } from "../storage/twoPhones";
import releasedDevice, { read, VERSION_1 } from "./releasedDevice";

const fromDatabase = async (folder) => createTestStorage(await releasedDevice(folder));

async function fromBackup(folder) {
  const app = await createTestStorage();
  await restoreZip(app, read(folder, "backup.zip"));
  return app;
}

async function throughNewBackup(folder) {
  const app = await createTestStorage();
  await carry(await fromDatabase(folder), app);
  return app;
}

const WAYS = [
  ["as a database", fromDatabase],
  ["as a backup", fromBackup],
  ["as a database that is then backed up", throughNewBackup],
];

/** Every value that the release's own manifest lists is here, but for the keys that an upgrade may correct. */
async function expectAllOf(folder, app, corrected = []) {
  const entries = unzipSync(read(folder, "backup.zip"));
  const jsonOf = (name) =>
    JSON.parse(strFromU8(entries[name]), (key, value) => (corrected.includes(key) ? undefined : value));
  const [manifest, dump] = [jsonOf("manifest.json"), await expectWhole(app)];
  for (const table of ["people", "visits", "media", "measurements", "images", "tracks"]) {
    expect(dump[table]).toMatchObject(manifest[table].sort((a, b) => a.id.localeCompare(b.id)));
  }
  for (const { id, track } of dump.tracks) {
    const { choice, samples, anchors, ...rest } = jsonOf(`tracks/${id}.json`);
    const renamed = ({ timeMs, body }) => ({ timeMs, joints: body });
    expect(track).toEqual({ ...rest, naming: choice, samples: samples.map(renamed), anchors: anchors.map(renamed) });
  }
  expect(dump.settings).toEqual(expect.arrayContaining(manifest.settings));
  expect(await openZip(app, read(folder, "backup.zip"))).toMatchObject({ hasEffect: false, changes: { overruled: 0 } });
  return dump;
}

test.each(WAYS)(
  "version 1 opens %s with nothing lost, and photos that do not fit leave their visit",
  async (_, open) => {
    const app = await open(VERSION_1);

    const { media, images, tracks } = await expectAllOf(VERSION_1, app, ["visitId", "snapshot"]);

    const inVisits = media.filter(({ visitId }) => visitId).map(({ label }) => label);
    expect(inVisits.sort()).toEqual(["Nobody", "Right", "Second Front"]);
    expect(images).toMatchObject([{ snapshot: { label: "Renamed image", angles: [90] } }]);
    expect(tracks[0].track).toEqual(plainTrack());
    const measured = await app.storage.measurements.withPhotos();
    expect(measured.map(({ measurement, photo }) => [photo.label, readingsOf(measurement, photo)[0].value])).toEqual([
      ["Right", expect.closeTo(90, 9)],
      ["Second Front", expect.closeTo(1.5528825148, 9)],
      ["First Front", expect.closeTo(7.5946433686, 9)],
    ]);
  },
);

test("database 1 keeps the date of its last full backup", async () => {
  const { storage } = await fromDatabase(VERSION_1);
  expect(await storage.backups.status()).toMatchObject({ full: { at: "2026-03-04T10:00:00.000Z" }, partial: null });
});

test("a version 1 backup undoes no edit that was made after the upgrade", async () => {
  const app = await fromDatabase(VERSION_1);
  const { people, visits, images, media } = await expectWhole(app);
  for (const { id } of people) await app.storage.people.update(id, { name: `New ${id}`, note: null });
  for (const { id } of visits) await app.storage.visits.update(id, { note: "Rewritten" });
  await app.storage.images.update(images[0].id, { label: null });
  await app.storage.media.update(
    media.map(({ id }) => id),
    { label: null, levelDeg: null, levelSource: null },
  );

  expect((await openZip(app, read(VERSION_1, "backup.zip"))).hasEffect).toBe(false);
});

describeWithData("a practice's library from the first release", () => {
  const folder = sharedData("../releases/b7d1615");
  const anglesIn = (csv) =>
    Papa.parse(csv, { header: true, skipEmptyLines: true })
      .data.map((row) => [row.record_id, row.angle_index, row.angle_deg, row.geometric_deg].join())
      .sort();

  test.each(WAYS)("opens whole %s, with every angle as it was", async (_, open) => {
    const app = await open(folder);

    const { measurements } = await expectAllOf(folder, app);

    const ids = measurements.map(({ id }) => id);
    const csv = await measurementsCsv(app.storage, ids, { layout: "angles", decimals: 0 });
    expect(ids).toHaveLength(274);
    expect(anglesIn(csv)).toEqual(anglesIn(strFromU8(read(folder, "angles.csv"))));
  });

  test("a backup with a track that cannot be shown is restored without it", async () => {
    const app = await createTestStorage();
    const backup = await openZip(app, read(sharedData("cases/bad-track.zip")));

    await backup.restore();

    expect(backup.changes).toMatchObject({ added: 1, badTracks: 1 });
    expect(await expectWhole(app)).toMatchObject({ media: [{ label: "BadTrack" }], tracks: [] });
  });
});
