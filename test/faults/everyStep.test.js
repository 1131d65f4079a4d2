import openBackup from "../../src/backup/openBackup";
import planBackup from "../../src/backup/planBackup";
import openStorage from "../../src/storage/openStorage";
import rebuildStorage from "../../src/storage/rebuildStorage";
import createTestStorage, { createTestDevice, plainJpeg, rightAngleOn } from "../createTestStorage";
import releasedDevice, { VERSION_1 } from "../released/releasedDevice";
import { backUp } from "../storage/backupFiles";
import createPractice from "../storage/createPractice";
import { expectWhole } from "../storage/inspectStorage";
import freezeDevice from "./freezeDevice";
import withFaults from "./withFaults";

const PICTURE = "file:///elsewhere/picture.jpg";
const CLIP = "file:///elsewhere/clip.mov";
const BACKUP = "file:///elsewhere/backup.zip";

let known;
const phones = { fresh: createTestDevice };

beforeAll(async () => {
  known = await createPractice();
  const { entries } = known.device.files.disk;
  entries.set(PICTURE, new Uint8Array(await plainJpeg({ width: 30, height: 40 }))).set(CLIP, new Uint8Array(99));
  const before = freezeDevice(known.device);

  // The backup holds a newer edit, and records that this phone no longer has.
  const elsewhere = await createTestStorage(before());
  await elsewhere.storage.people.update(known.ana.id, { note: "Newer" });
  const here = await createTestStorage(before());
  here.device.files.disk.entries.set(BACKUP, (await backUp(elsewhere))[0]);
  await here.storage.media.remove(known.video.id);
  phones.used = freezeDevice(here.device);

  const crashed = phones.used();
  await crashed.files.move(known.photo.fileUri, known.photo.fileUri.replace("media/", "pending/"));
  await crashed.files.copy(PICTURE, "pending/unsaved.photo.jpg");
  phones.crashed = freezeDevice(crashed);

  // Here a restore also deletes files: the photos that Rebuild made of an image.
  const small = await createTestStorage();
  await small.storage.media.remove((await small.addImage(await small.addPhoto())).sourceMediaId);
  small.device.files.disk.entries.set(BACKUP, (await backUp(small))[0]);
  await rebuildStorage(small.device);
  phones.rebuilt = freezeDevice((await createTestStorage(small.device)).device);

  phones.released = freezeDevice(await releasedDevice(VERSION_1));
});

const VIDEO = { uri: CLIP, posterUri: PICTURE, width: 30, height: 40, durationMs: 900 };

const OPERATIONS = {
  "importing a photo": ({ storage }) => storage.media.addPhoto({ uri: PICTURE }),
  "capturing a photo for a visit": ({ storage }) =>
    storage.media.addPhoto({ uri: PICTURE }, { visitId: known.visit.id, view: "back", deviceRollDeg: 1 }),
  "capturing or importing a video": ({ storage }) => storage.media.addVideo(VIDEO),
  "saving measurements": ({ storage }) =>
    storage.measurements.save([
      { ...known.measurement, kind: "tilt", reference: "vertical" },
      rightAngleOn(known.frame),
    ]),
  "saving an image": ({ storage }) => storage.images.add({ ...known, renderUri: PICTURE }),
  "assigning records": ({ storage }) =>
    storage.media.update([known.photo.id, known.frame.id], { personId: known.ben.id }),
  "deleting photos": ({ storage }) => storage.media.remove([known.photo.id, known.frame.id]),
  "deleting an image": ({ storage }) => storage.images.remove(known.image.id),
  "deleting a person": ({ storage }) => storage.people.remove(known.ana.id, { keepRecords: false }),
  restoring: async (app) => (await openBackup(app, BACKUP)).restore(),
};

const STARTS = {
  "the first migration": { phone: "fresh", start: openStorage },
  "upgrading database 1": { phone: "released", start: openStorage },
  "cleaning up after a crash": { phone: "crashed", start: openStorage },
};

// Ids count up and times are left out, so that two runs of one operation can be compared.
function comparable(dump) {
  const isTime = (key) => /^(created|updated|captured)At$/.test(key);
  return JSON.stringify(dump, (key, value) => (isTime(key) ? undefined : value));
}

async function afterRestart(device) {
  const app = await createTestStorage(freezeDevice(device)());
  return comparable(await expectWhole(app).finally(app.storage.close));
}

async function attempt({ phone = "used", start, operation }, at, fault) {
  let count = 0;
  const real = { ...phones[phone](), ids: { create: () => `new-${++count}` } };
  const { device, arm, steps } = withFaults(real);
  const storage = operation && (await openStorage(device));
  arm(at, fault);
  const running = operation ? operation({ device, storage }) : start(device);
  const outcome = await running.then(() => "done").catch(() => "failed");
  return { outcome, steps, real };
}

// For these, failing after the work is the same as failing before it.
const ONLY_READS = /^(all (SELECT|PRAGMA)|read|list|sizeOf|uriOf|freeBytes) /;

const CASES = [
  ...Object.entries(OPERATIONS).map(([name, operation]) => [name, { operation }]),
  ["restoring after Rebuild", { phone: "rebuilt", operation: OPERATIONS.restoring }],
  ...Object.entries(STARTS),
];

describe.each(["failure", "late failure", "stop"])("a %s at any step", (fault) => {
  test.each(CASES)("of %s leaves all of it or none", async (_, scenario) => {
    const clean = await attempt(scenario, Infinity);
    const all = await afterRestart(clean.real);
    const none = await afterRestart(phones[scenario.phone ?? "used"]());
    expect([clean.outcome, all === none]).toEqual(["done", !scenario.operation]);
    expect(clean.steps.length).toBeGreaterThan(3);

    for (const [at, step] of clean.steps.entries()) {
      if (fault === "late failure" && ONLY_READS.test(step)) continue;
      const { outcome, real } = await attempt(scenario, at, fault);
      const state = await afterRestart(real);
      // What the user was told is true, unless the commit itself was reported wrongly.
      const unknown = fault === "stop" || (fault === "late failure" && step === "exec COMMIT");
      const allowed = unknown ? [all, none] : [outcome === "done" ? all : none];
      expect({ step, outcome, allowed: allowed.includes(state) }).toEqual({ step, outcome, allowed: true });
    }
  });
});

test("a failure at any step of a backup is reported, so that no broken file is handed over", async () => {
  const operation = async (app) => (await planBackup(app, { personId: known.ben.id })).parts[0]();
  const { steps, outcome } = await attempt({ operation }, Infinity);
  expect(outcome).toBe("done");

  for (const [at, step] of steps.entries()) {
    expect([step, (await attempt({ operation }, at, "failure")).outcome]).toEqual([step, "failed"]);
  }
});
