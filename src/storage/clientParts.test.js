import createPractice from "../../test/storage/createPractice";
import { rightAngleOn } from "../../test/createTestStorage";
import { dumpStorage } from "../../test/storage/inspectStorage";
import plainTrack from "../../test/storage/plainTrack";
import { TABLES } from "../model/records";

const KNEE = { test: "knee_flexion", testSide: "right", degrees: 112 };

let app, theirs;

beforeAll(async () => {
  app = await createPractice();
  const { storage } = app;
  const person = await storage.people.add({ name: "Client" });
  const visit = await storage.visits.add({ personId: person.id });
  const photo = await app.addPhoto({ personId: person.id, visitId: visit.id, view: "front" });
  const older = await app.addPhoto({ personId: person.id, capturedAt: "2020-01-01T00:00:00.000Z" });
  const [measurement] = await storage.measurements.save([rightAngleOn(photo)]);
  const video = await app.addVideo({ personId: person.id });
  await storage.tracks.save(video.id, plainTrack());
  theirs = { person, visit, photo, older, measurement, video, image: await app.addImage(photo, measurement) };
  theirs.reading = await storage.typed.save({ ...KNEE, personId: person.id });
  theirs.visitReading = await storage.typed.save({ ...KNEE, visitId: visit.id });
  await storage.typed.save({ ...KNEE, personId: app.ben.id });
  await storage.typed.save({ ...KNEE, visitId: app.visit.id });

  const misfiled = await app.addPhoto({ personId: person.id });
  await app.addImage(misfiled);
  await storage.media.update(misfiled.id, { personId: (await storage.people.add({ name: "Stranger" })).id });
});

test("a client's storage gives their own records as the owner's does", async () => {
  const { person, photo, video, image } = theirs;
  const personId = person.id;
  const read = (storage) =>
    Promise.all([
      storage.people.get(personId),
      storage.people.contents(personId).then(({ typedCount }) => typedCount),
      storage.typed.list({ personId }),
      storage.library.page({ personId }),
      storage.visits.list({ personId }),
      storage.measurements.withPhotos({ personId }),
      storage.measurements.forMedia(photo.id),
      storage.tracks.get(video.id),
      storage.images.get(image.id),
    ]);
  const shown = app.storage.forClient(personId);

  expect(await read(shown)).toEqual(await read(app.storage));
  expect(await shown.library.page({})).toEqual(await app.storage.library.page({ personId }));
  await expect(shown.media.remove(photo.id)).rejects.toThrow("Nothing can be changed or deleted");
});

test("no call of it, with anybody's id or any filter, gives another person's record or changes anything", async () => {
  const before = await dumpStorage(app);
  const ids = Object.keys(TABLES).flatMap((table) => (table === "settings" ? [] : before[table].map(({ id }) => id)));
  const own = Object.values(theirs).map(({ id }) => id);
  const secrets = [...ids.filter((id) => !own.includes(id)), '"Ana"', '"Ben"', "Stranger", "Left knee"];
  const filtersOf = (id) => [
    { personId: id },
    { visitId: id },
    { ids: [id], mediaIds: [id] },
    { type: "image", ids: [id] },
  ];
  const firsts = [
    ...[undefined, {}, { type: "video" }, { type: "image" }, { search: "ana" }, { personId: null, videos: true }],
    ...ids.flatMap((id) => [id, [id], [{ id }], ...filtersOf(id)]),
  ];
  const { subscribe, ...shown } = app.storage.forClient(theirs.person.id);
  const calls = Object.values(shown).flatMap((part) => (typeof part === "function" ? part : Object.values(part)));

  let given = "";
  for (const call of calls) {
    for (const first of firsts) {
      const attempt = async () => call(first, { label: "Changed", name: "Changed", keepRecords: false });
      const withoutEcho = (key, value) => (key === "photo" && [first].flat().includes(value) ? null : value);
      given += JSON.stringify(await attempt().catch(() => null), withoutEcho);
    }
  }

  expect(own.filter((id) => !given.includes(id))).toEqual([]);
  expect(secrets.filter((secret) => given.includes(secret))).toEqual([]);
  expect(await dumpStorage(app)).toEqual(before);
});
