import range from "lodash/range";
import createTestStorage from "../createTestStorage";
import createPractice from "../storage/createPractice";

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

// Notes that grow make SQLite move rows between pages, and secure_delete never blanks the copies left behind.
test.each([3, 8])("no deleted name is left in a large database whose rows have moved (%i)", async (step) => {
  const { device, storage, addVideo } = await createTestStorage();
  await storage.tracks.save((await addVideo()).id, { frames: "x".repeat(5e6) });
  const people = [];
  for (const index of range(40))
    people.push(await storage.people.add({ name: `${index % 3 ? "KEPT" : "GONE"}${index}` }));
  for (const [index, { id, name }] of people.entries()) {
    await storage.people.update(id, { note: `${name} `.repeat(1 + ((index * step) % 41)) });
  }

  for (const { id, name } of people) if (name.startsWith("GONE")) await storage.people.remove(id);

  expect(databaseText(device).match(/GONE\d+/)?.[0]).toBeUndefined();
});

test("a deleted measurement leaves no exported copy and no row", async () => {
  const { device, storage, measurement } = await createPractice();
  const exported = await device.files.writeTemporary("measurements.csv", measurement.id);

  await storage.measurements.remove(measurement.id);

  expect(await device.files.sizeOf(exported)).toBeNull();
  expect(databaseText(device).includes(measurement.id.toUpperCase())).toBe(false);
});
