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
  const counts = { photoCount: 1, videoCount: 1, imageCount: 1, visitCount: 1, measurementCount: 2 };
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

test("a photo given to another person leaves the visit and takes its saved images along", async () => {
  const { storage, visit, photo, image } = await withClient();
  const ben = await storage.people.add({ name: "Ben" });

  await storage.media.update([photo.id], { personId: ben.id });

  expect((await storage.visits.get(visit.id)).photos).toEqual([]);
  expect(await storage.images.get(image.id)).toMatchObject({ personId: ben.id, snapshot: image.snapshot });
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
