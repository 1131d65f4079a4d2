import { group, subset, union } from "d3-array";
import fc from "fast-check";
import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import { MEDIA } from "../../src/model/records";
import createTestStorage, { plainJpeg } from "../createTestStorage";
import { backUp, openZip, restoreZip } from "../storage/backupFiles";
import { dumpStorage, expectWhole } from "../storage/inspectStorage";
import { carry, shouldersOn } from "../storage/twoPhones";
import freezeDevice from "./freezeDevice";

// Two phones with wrong clocks edit one library and restore each other's backups, old and new. The model knows no
// time: only which actions each phone has `seen`, and for each field of one photo, which edits.

const PICTURE = "file:///elsewhere/picture.jpg";
const YEAR_MS = 365 * 24 * 3600 * 1000;
const VIEWS = ["front", "back"];

const VALUES = {
  label: (serial) => `<${serial}>`,
  note: (serial) => `[${serial}]`,
  levelDeg: (serial) => serial / 10,
};

const visitOf = async ({ storage }) => (await storage.visits.list())[0];

async function shoot(app, view) {
  const visit = await visitOf(app);
  const photo = await app.storage.media.addPhoto(
    { uri: PICTURE },
    { visitId: visit.id, view, capturedAt: visit.startedAt },
  );
  await app.storage.measurements.save([shouldersOn(photo, 0, { view })]);
}

const photoIn = async (app, n) => (await visitOf(app)).photos.find(({ view }) => view === VIEWS[n % 2]);

const ACTIONS = {
  async edit({ phone, world, n, serial }) {
    const key = Object.keys(VALUES)[n % 3];
    const value = n % 5 === 0 ? null : VALUES[key](serial);
    if (value === (await phone.storage.media.get(world.looseId))[key]) return;
    await phone.storage.media.update(world.looseId, { [key]: value });
    // Emptying a field on both phones is one and the same edit.
    const edit = value ?? `empty after ${[...phone.edits[key]].sort()}`;
    phone.edits = { ...phone.edits, [key]: union(phone.edits[key], [edit]) };
  },
  async retake({ phone, n }) {
    const old = await photoIn(phone, n);
    await shoot(phone, VIEWS[n % 2]);
    if (old && n % 3) await phone.storage.media.remove(old.id);
  },
  async takeFromLibrary({ phone, n }) {
    const loose = (await phone.storage.library.page({})).items.filter(({ view, visitId }) => view && !visitId);
    const { id: visitId, photos } = await visitOf(phone);
    if (loose.length === 0) return;
    const { id, view } = loose[n % loose.length];
    await phone.storage.media.update(id, { visitId });
    if (n % 3) await phone.storage.media.remove(photos.flatMap((old) => (old.view === view ? old.id : [])));
  },
  async measureAgain({ phone, n, serial }) {
    const photo = await photoIn(phone, n);
    if (!photo) return;
    const remove = (await phone.storage.measurements.forMedia(photo.id)).map(({ id }) => id);
    await phone.storage.measurements.revise(photo.id, { remove, save: [shouldersOn(photo, serial / 200, photo)] });
  },
  assign: async ({ phone, world, n }) =>
    phone.storage.visits.update((await visitOf(phone)).id, { personId: world.personIds[n % 2] }),
  async redate({ phone, serial }) {
    const [photo] = (await visitOf(phone)).photos;
    await phone.storage.media.update(photo.id, { capturedAt: new Date(2020, 0, 3 * serial, 12) });
  },
  restart: async ({ phone, n }) =>
    Object.assign(phone, await createTestStorage(freezeDevice(phone.device)()), { skew: ((n % 5) - 2) * YEAR_MS }),
  backUp: ({ phone, world }) => backUpInto(world, phone),
  restoreOld: ({ phone, world, n }) => restoreAndCheck(phone, world.backups[n % world.backups.length], world),
  restoreOther: async ({ phone, world }) =>
    restoreAndCheck(
      phone,
      await backUpInto(
        world,
        world.phones.find((other) => other !== phone),
      ),
      world,
    ),
};
const CHANGING_THE_VISIT = ["retake", "takeFromLibrary", "measureAgain", "assign", "redate"];

async function backUpInto(world, phone) {
  const { seen, edits } = phone;
  world.backups.push({ seen, edits, zip: (await backUp(phone))[0], dump: await dumpStorage(phone) });
  return world.backups.at(-1);
}

/** What the visit shows: whose it is, its day, and each view's photo and measurements. */
function shownVisit({ visits: [{ personId, startedAt }], media, measurements }) {
  const views = media.filter(({ visitId }) => visitId);
  const measuredOn = (photo) => measurements.filter(({ mediaId }) => mediaId === photo.id).map(({ id }) => id);
  return { personId, startedAt, views: views.map((photo) => [photo.view, photo.id, measuredOn(photo)]) };
}

function expectOneOfEach({ visits: [visit], media, measurements }) {
  const photos = media.filter(({ visitId }) => visitId);
  expect(group(photos, ({ view }) => view).size).toBe(photos.length);
  for (const { personId, capturedAt } of photos) {
    expect([personId, capturedAt.slice(0, 10)]).toEqual([visit.personId, visit.startedAt.slice(0, 10)]);
  }
  expect(measurements.map(({ mediaId }) => mediaId).sort()).toEqual(
    media.flatMap(({ id, view }) => (view ? id : [])).sort(),
  );
}

function expectFieldMerged(key, [ours, theirs, merged], [ourEdits, theirEdits]) {
  const piecesOf = (value) => (typeof value === "string" ? value.split(MEDIA[key].separator) : []);
  if (subset(theirEdits, ourEdits) && ourEdits.size > theirEdits.size) expect(merged).toBe(ours);
  else if (subset(ourEdits, theirEdits) && theirEdits.size > ourEdits.size) expect(merged).toBe(theirs);
  else if (!MEDIA[key].separator) expect(merged).toBe(ours ?? theirs);
  else expect(piecesOf(merged)).toEqual([...union(piecesOf(ours), piecesOf(theirs))]);
}

async function restoreAndCheck(phone, backup, world) {
  const before = await dumpStorage(phone);
  const opened = await openZip(phone, backup.zip);
  expect(opened.changes).toMatchObject(await opened.restore());
  const after = await expectWhole(phone);

  expectOneOfEach(after);
  expect(after.media.map(({ id }) => id)).toEqual(expect.arrayContaining(before.media.map(({ id }) => id)));
  const copies = [before, backup.dump, after].map(({ media }) => media.find(({ id }) => id === world.looseId));
  for (const key in VALUES) {
    expectFieldMerged(
      key,
      copies.map((copy) => copy[key]),
      [phone.edits[key], backup.edits[key]],
    );
  }
  const [isOlder, isNewer] = [subset(backup.seen, phone.seen), subset(phone.seen, backup.seen)];
  if (isOlder) expect([shownVisit(after), opened.changes.replaced]).toEqual([shownVisit(before), 0]);
  else if (isNewer) expect(shownVisit(after)).toEqual(shownVisit(backup.dump));

  await restoreZip(phone, backup.zip);
  expect(await dumpStorage(phone)).toEqual(after);

  // Settling a conflict is an action of its own.
  const decided = isOlder || isNewer || isEqual(shownVisit(before), shownVisit(backup.dump)) ? [] : [Symbol("settled")];
  phone.seen = union(phone.seen, backup.seen, decided);
  phone.edits = mapValues(phone.edits, (edits, key) => union(edits, backup.edits[key]));
}

async function createWorld(picture) {
  const phones = [];
  for (const skew of [YEAR_MS, -YEAR_MS]) {
    const app = await createTestStorage();
    app.device.files.disk.entries.set(PICTURE, picture);
    phones.push({ ...app, skew, seen: new Set(), edits: mapValues(VALUES, () => new Set()) });
  }
  const { storage } = phones[0];
  const personIds = [(await storage.people.add({ name: "Ana" })).id, (await storage.people.add({ name: "Ben" })).id];
  await storage.visits.add({ personId: personIds[0], startedAt: new Date(2019, 0, 1, 12) });
  for (const view of VIEWS) await shoot(phones[0], view);
  const { id: looseId } = await storage.media.addPhoto({ uri: PICTURE }, { label: "<first>" });
  await carry(...phones);
  const world = { phones, personIds, looseId, backups: [] };
  await backUpInto(world, phones[0]);
  return world;
}

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), "edit", "edit", "restoreOther"),
  who: fc.nat(1),
  n: fc.nat(59),
});

afterEach(() => jest.restoreAllMocks());

test("restores between two phones with wrong clocks lose and double nothing, and twice is as once", async () => {
  const picture = new Uint8Array(await plainJpeg({ width: 30, height: 40 }));
  const trueNow = Date.now;
  let phone;
  jest.spyOn(Date, "now").mockImplementation(() => trueNow() + (phone?.skew ?? 0));

  const property = fc.asyncProperty(fc.noBias(fc.array(step, { maxLength: 30, size: "max" })), async (steps) => {
    const world = await createWorld(picture);
    for (const [index, { action, who, n }] of steps.entries()) {
      phone = world.phones[who];
      await ACTIONS[action]({ phone, world, n, serial: index + 1 });
      if (CHANGING_THE_VISIT.includes(action)) phone.seen = union(phone.seen, [index]);
    }
    for (const { storage } of world.phones) await storage.close();
  });
  await fc.assert(property, { numRuns: 25, endOnFailure: true });
});
