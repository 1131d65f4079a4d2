import fc from "fast-check";
import { QUICK_VACUUM_BYTES } from "../../src/storage/createVault";
import openStorage from "../../src/storage/openStorage";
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
  const clearCache = jest.spyOn(device.images, "clearCache");

  await storage.people.remove(ana.id, { keepRecords: false });

  expect([...device.files.disk.entries.keys()].sort()).toEqual([bensPhoto.uri, bensPhoto.thumbnailUri].sort());
  expect(clearCache).toHaveBeenCalled();
  const text = databaseText(device);
  const found = ["secret", photo.id, video.id, ana.id, bensPhoto.id].filter((one) => text.includes(one.toUpperCase()));
  expect(found).toEqual([bensPhoto.id]);
});

test("no deleted text is left, however often SQLite has moved the rows between pages", async () => {
  const client = fc.record({ first: fc.nat(30), later: fc.nat(60), deleted: fc.boolean() });
  const property = fc.asyncProperty(fc.array(client, { minLength: 150, maxLength: 200 }), async (clients) => {
    const { device, storage } = await createTestStorage();
    const people = [];
    for (const [index, one] of clients.entries()) {
      const name = `${one.deleted ? "GONE" : "KEPT"}${index} `;
      people.push({ ...one, ...(await storage.people.add({ name, note: name.repeat(one.first) })) });
    }
    for (const { id, name, later } of people) await storage.people.update(id, { note: name.repeat(later) });
    for (const { id, deleted } of people) if (deleted) await storage.people.remove(id);

    expect(databaseText(device).match(/GONE\d+/)?.[0]).toBeUndefined();
  });
  await fc.assert(property, { numRuns: 5, endOnFailure: true });
});

describe("a deletion in a large database", () => {
  async function deleteAna() {
    const { device, storage, ana, video } = await createPractice();
    await storage.people.update(ana.id, { name: "Secret name" });
    await storage.tracks.save(video.id, { frames: "secret".repeat(QUICK_VACUUM_BYTES / 5) });
    await storage.people.remove(ana.id, { keepRecords: false });
    return { device, storage };
  }

  test("blanks its rows without rewriting the file", async () => {
    const text = databaseText((await deleteAna()).device);
    expect(text.includes("SECRET")).toBe(false);
    expect(text.length).toBeGreaterThan(QUICK_VACUUM_BYTES);
  });

  test.each([
    ["on leaving the app", ({ storage }) => storage.scrub()],
    ["at the next start", ({ storage, device }) => storage.close().then(() => openStorage(device))],
  ])("has it rewritten %s", async (_, later) => {
    const practice = await deleteAna();
    await later(practice);
    expect(databaseText(practice.device).length).toBeLessThan(QUICK_VACUUM_BYTES / 10);
  });
});
