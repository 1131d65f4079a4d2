import createTestStorage, { rightAngleOn } from "../../test/createTestStorage";

async function withClient() {
  const test = await createTestStorage();
  const person = await test.storage.people.add({ name: "Ana" });
  const visit = await test.storage.visits.add({ personId: person.id });
  const photo = await test.addPhoto({ visitId: visit.id, view: "front" });
  await test.storage.measurements.save([rightAngleOn(photo), rightAngleOn(photo)]);
  await test.addVideo({ personId: person.id });
  return { ...test, person, visit, photo, image: await test.addImage(photo), other: await test.addPhoto() };
}

test("people are listed by name with their counts, and need a name", async () => {
  const { storage } = await withClient();
  await storage.people.add({ name: "zed" });
  await storage.people.add({ name: "Émile", note: "Runner" });

  expect(await storage.people.list()).toMatchObject([
    { name: "Ana", photoCount: 1 },
    { name: "Émile" },
    { name: "zed" },
  ]);
  expect(await storage.people.list({ search: "RUN" })).toMatchObject([{ name: "Émile" }]);
  await expect(storage.people.add({ name: "  " })).rejects.toThrow("Enter a name");
});

test("deleting a person with their records takes exactly what was counted", async () => {
  const { device, storage, person, other } = await withClient();
  const counts = { photoCount: 1, videoCount: 1, imageCount: 1, visitCount: 1, measurementCount: 2, typedCount: 0 };
  expect(await storage.people.contents(person.id)).toEqual(counts);

  await storage.people.remove(person.id, { keepRecords: false });

  expect([...device.files.disk.entries.keys()].sort()).toEqual([other.uri, other.thumbnailUri].sort());
  expect(await storage.measurements.outline()).toEqual([]);
  expect(await storage.visits.list()).toEqual([]);
});

test("deleting only the person leaves their records with nobody", async () => {
  const { storage, person, photo, image } = await withClient();

  await storage.people.remove(person.id, { keepRecords: true });

  expect(await storage.media.get(photo.id)).toEqual({ ...photo, personId: null, visitId: null });
  expect(await storage.images.get(image.id)).toEqual({ ...image, personId: null });
  expect(await storage.measurements.outline()).toHaveLength(2);
});

test("a visit given to another person takes its photos along", async () => {
  const { storage, visit, photo } = await withClient();
  const ben = await storage.people.add({ name: "Ben" });

  await storage.visits.update(visit.id, { personId: ben.id, skipped: ["back"] });

  expect(await storage.visits.list({ personId: ben.id, unfinished: true })).toMatchObject([
    { id: visit.id, skipped: ["back"], photos: [{ id: photo.id, personId: ben.id, view: "front" }] },
  ]);
  expect(await storage.measurements.withPhotos({ personId: ben.id })).toHaveLength(2);
});

test("a visit goes along when all its photos are assigned, or any photo while it is nobody's", async () => {
  const { storage, addPhoto, person, visit, photo } = await withClient();
  const back = await addPhoto({ visitId: visit.id, view: "back" });
  const ownedBy = (personId) => ({ personId, photos: [{ personId }, { personId }] });

  await storage.media.update([photo.id, back.id], { personId: null });
  expect(await storage.visits.get(visit.id)).toMatchObject(ownedBy(null));

  await storage.media.update([back.id], { personId: person.id });
  expect(await storage.visits.get(visit.id)).toMatchObject(ownedBy(person.id));
});

test("a visit's note finds its photos", async () => {
  const { storage, visit, photo } = await withClient();
  await storage.visits.update(visit.id, { note: "Épaule gauche" });

  expect((await storage.library.page({ search: "ana epaule" })).items).toMatchObject([{ id: photo.id }]);
  expect(await storage.measurements.outline({ search: "epaule" })).toHaveLength(2);
  expect(await storage.library.count({ type: "image", search: "epaule" })).toBe(0);
});

test("frames follow their video to a person and a date, unless they have their own", async () => {
  const { storage, addPhoto, addVideo } = await createTestStorage();
  const [ana, ben] = [await storage.people.add({ name: "Ana" }), await storage.people.add({ name: "Ben" })];
  const { id: sourceVideoId, capturedAt } = await addVideo();
  const frame = await addPhoto({ sourceVideoId, capturedAt });
  const bensFrame = await addPhoto({ sourceVideoId, capturedAt, personId: ben.id });
  const lastYear = "2026-03-01T10:00:00.000Z";

  await storage.media.update(sourceVideoId, { personId: ana.id, capturedAt: lastYear });

  expect(await storage.media.get(frame.id)).toMatchObject({ personId: ana.id, capturedAt: lastYear });
  await storage.people.remove(ana.id, { keepRecords: false });
  expect(await storage.media.get(frame.id)).toBeNull();
  expect(await storage.media.get(bensFrame.id)).toMatchObject({ personId: ben.id, capturedAt: lastYear });
});
