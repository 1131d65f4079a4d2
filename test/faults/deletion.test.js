import range from "lodash/range";
import { LATEST_MS, PAUSE_MS } from "../../src/storage/compaction";
import createTestStorage, { createTestDevice, rightAngleOn } from "../createTestStorage";
import createPractice from "../storage/createPractice";
import { dumpStorage } from "../storage/inspectStorage";
import plainTrack from "../storage/plainTrack";
import freezeDevice from "./freezeDevice";
import withFaults from "./withFaults";

const databaseText = ({ database }) => Buffer.from(database.takeFile()).toString("latin1").toUpperCase();

test("a deleted record leaves no file, cached or temporary copy, track or text", async () => {
  const { device, storage, ana, photo, video, image, bensPhoto } = await createPractice();
  await storage.media.update([photo.id, video.id], { label: "Secret label", note: "Secret note. ".repeat(700) });
  await storage.images.update(image.id, { note: "Secret image" });
  await storage.people.update(ana.id, { name: "Secret name" });
  await storage.tracks.save(video.id, { frames: Array(2000).fill("secret track") });
  await device.files.copyToTemporary(photo.uri, "shared.jpg");
  const clearCache = jest.spyOn(device.resizer, "clearCache");

  await storage.people.remove(ana.id, { keepRecords: false });

  expect([...device.files.disk.entries.keys()].sort()).toEqual([bensPhoto.uri, bensPhoto.thumbnailUri].sort());
  expect(clearCache).toHaveBeenCalled();
  const text = databaseText(device);
  const found = ["secret", photo.id, video.id, ana.id, bensPhoto.id].filter((one) => text.includes(one.toUpperCase()));
  expect(found).toEqual([bensPhoto.id]);
});

describe("the copies of rows that have moved", () => {
  const leftIn = (device) => databaseText(device).match(/GONE\d+/)?.[0];

  beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));
  afterEach(() => jest.useRealTimers());

  async function start(real = createTestDevice()) {
    const { device, arm, steps } = withFaults(real);
    arm(Infinity);
    const { storage } = await createTestStorage(device);
    storage.compaction.watch();
    return {
      ...{ real, storage, arm, steps },
      rewrites: () => steps.filter((step) => step === "exec VACUUM").length,
      deleteOne: async () => storage.people.remove((await storage.people.add({ name: "Gone" })).id),
      async keepBusy(ms) {
        for (let passed = 0; passed < ms; passed += 1000) {
          await storage.people.count();
          await jest.advanceTimersByTimeAsync(1000);
        }
      },
    };
  }

  // Notes that grow make SQLite move rows between pages, and secure_delete never blanks the copies left behind.
  async function afterDeletions(step = 3) {
    const phone = await start();
    const { people } = phone.storage;
    const all = [];
    for (const index of range(40)) all.push(await people.add({ name: `${index % 3 ? "KEPT" : "GONE"}${index}` }));
    for (const [index, { id, name }] of all.entries()) {
      await people.update(id, { note: `${name} `.repeat(1 + ((index * step) % 41)) });
    }
    for (const { id, name } of all) if (name.startsWith("GONE")) await people.remove(id);
    return phone;
  }

  /** Phones that lost power with a deleted name still in the file. Which sizes of note leave one depends on the schema. */
  async function stoppedPhones() {
    const phones = [];
    for (const step of range(1, 20)) phones.push(freezeDevice((await afterDeletions(step)).real));
    jest.clearAllTimers();
    const withCopies = phones.filter((phone) => leftIn(phone()));
    expect(withCopies).not.toHaveLength(0);
    return withCopies;
  }

  test("go in one rewrite for many deletions, at the first pause", async () => {
    const { rewrites, real } = await afterDeletions();
    await jest.advanceTimersByTimeAsync(PAUSE_MS - 1);
    expect(rewrites()).toBe(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(rewrites()).toBe(1);
    await jest.advanceTimersByTimeAsync(5 * LATEST_MS);
    expect([rewrites(), leftIn(real)]).toEqual([1, undefined]);
  });

  test("go within a minute of the first deletion when there is no pause", async () => {
    const { rewrites, deleteOne, keepBusy } = await start();
    await keepBusy(2 * LATEST_MS);
    await deleteOne();
    await keepBusy(30000);
    await deleteOne();
    expect(rewrites()).toBe(0);
    await keepBusy(20000);
    expect(rewrites()).toBe(1);
  });

  test("wait while the camera is open, but still go within the minute", async () => {
    const { storage, rewrites, deleteOne } = await start();
    const release = storage.compaction.hold();
    await deleteOne();
    await jest.advanceTimersByTimeAsync(LATEST_MS - 1000);
    expect(rewrites()).toBe(0);
    await jest.advanceTimersByTimeAsync(1000);
    expect(rewrites()).toBe(1);

    await deleteOne();
    release();
    await jest.advanceTimersByTimeAsync(PAUSE_MS);
    expect(rewrites()).toBe(2);
  });

  test("go after the next start, which does not wait for it", async () => {
    for (const phone of await stoppedPhones()) {
      const { rewrites, real } = await start(phone());
      expect(rewrites()).toBe(0);
      await jest.advanceTimersByTimeAsync(PAUSE_MS);
      expect(leftIn(real)).toBeUndefined();
    }
  });

  test.each(["failure", "late failure", "stop"])("go after the next start, after a %s at any step", async (fault) => {
    const [phone] = await stoppedPhones();
    for (const at of range(3)) {
      const { storage, arm, steps, real } = await start(phone());
      const before = steps.length;
      arm(before + at, fault);
      await storage.compaction.run();
      expect(steps).toHaveLength(before + at + 1);
      jest.clearAllTimers();

      const next = await start(freezeDevice(real)());
      await jest.advanceTimersByTimeAsync(PAUSE_MS);
      expect([await next.storage.people.count(), leftIn(next.real)]).toEqual([26, undefined]);
    }
  });
});

test("a deleted measurement leaves no exported copy and no row", async () => {
  const { device, storage, measurement } = await createPractice();
  const exported = await device.files.writeTemporary("measurements.csv", measurement.id);

  await storage.measurements.remove(measurement.id);

  expect(await device.files.sizeOf(exported)).toBeNull();
  expect(databaseText(device).includes(measurement.id.toUpperCase())).toBe(false);
});

describe("a save that comes after the deletion", () => {
  const KNEE = { test: "knee_flexion", testSide: "right", degrees: 112 };
  const LATE_SAVES = {
    measurements: ({ measurement }) => [measurement, ({ measurements }) => measurements.save([measurement])],
    "measurements, as Measure saves them": ({ measurement, photo }) => [
      measurement,
      ({ measurements }) => measurements.revise(photo.id, { save: [measurement] }),
    ],
    media: ({ photo }) => [photo, ({ media }) => media.update(photo.id, { label: "Late" })],
    "media, of a measurement": ({ photo }) => [photo, ({ measurements }) => measurements.save([rightAngleOn(photo)])],
    "media, into a visit": ({ photo, visit }) => [photo, ({ visits }) => visits.place(visit, photo.id, "back")],
    "media, of a track": ({ video }) => [video, ({ tracks }) => tracks.save(video.id, plainTrack())],
    images: ({ image }) => [image, ({ images }) => images.update(image.id, { label: "Late" })],
    people: ({ ana }) => [ana, ({ people }) => people.update(ana.id, { note: "Late" })],
    "people, of a reading": ({ ana }) => [ana, ({ typed }) => typed.save({ ...KNEE, personId: ana.id })],
    visits: ({ visit }) => [visit, ({ visits }) => visits.update(visit.id, { note: "Late" })],
    "visits, of a reading": ({ visit }) => [visit, ({ visits }) => visits.saveReading(visit, KNEE)],
    typed: ({ reading }) => [reading, ({ typed }) => typed.save(reading)],
  };

  test.each(Object.keys(LATE_SAVES))("changes nothing: %s", async (name) => {
    const app = await createPractice();
    const reading = await app.storage.typed.save({ ...KNEE, personId: app.ben.id });
    const [record, save] = LATE_SAVES[name]({ ...app, reading });
    await app.storage[name.split(",")[0]].remove(record.id);
    const before = await dumpStorage(app);

    await save(app.storage).catch(({ code }) => expect(code).toBe("deleted"));

    expect(await dumpStorage(app)).toEqual(before);
  });
});
