import fc from "fast-check";
import createTestStorage, { createTestDevice, rightAngleOn } from "../../test/createTestStorage";
import { trialOf } from "../bodyTests/catalog";
import { STANDING_POSTURE } from "../bodyTests/table";
import { MIGRATIONS } from "./schema";

const idsOf = (records) => records.map(({ id }) => id);
const day = (number) => `2026-03-0${number}T10:00:00+01:00`;

test("pages of any size give every record and measurement once, newest photo first", async () => {
  const { storage, addPhoto } = await createTestStorage();
  const photos = [];
  for (const number of [2, 1, 3, 2, 2, 1, 3]) {
    const photo = await addPhoto({ capturedAt: day(number) });
    const saved = await storage.measurements.save(Array(number).fill(rightAngleOn(photo)));
    photos.unshift({ ...photo, number, saved });
  }
  photos.sort((a, b) => b.number - a.number);

  for (const limit of [1, 2, 3, 7, 20]) {
    const items = [];
    for (let page; page?.length !== 0; items.push(...page)) {
      page = (await storage.library.page({ type: "photo", limit, offset: items.length })).items;
    }
    expect(items).toMatchObject(photos.map(({ id, number }) => ({ id, measurementCount: number })));
  }
  const measured = await storage.measurements.withPhotos();
  expect(measured.map(({ measurement }) => measurement)).toEqual(photos.flatMap(({ saved }) => saved));
});

test("search ignores case and accents, over labels, notes and people's names", async () => {
  const { storage, addPhoto, addImage } = await createTestStorage();
  const zoe = await storage.people.add({ name: "Zoë Søndergård" });
  const knee = await addPhoto({ label: "Genou opéré", personId: zoe.id });
  const foot = await addPhoto({ label: "100% Fuß", note: "左膝の痛み" });
  const image = await addImage(knee);
  const found = async (search, type = "photo") => idsOf((await storage.library.page({ type, search })).items);

  expect(await found("OPERE")).toEqual([knee.id]);
  expect(await found("sondergard genou")).toEqual([knee.id]);
  expect(await found("zoe", "image")).toEqual([image.id]);
  for (const search of ["fuss", "膝", "%"]) expect(await found(search)).toEqual([foot.id]);
  for (const search of ["zoe fuss", "_", "' OR 1=1 --"]) expect(await found(search)).toEqual([]);

  const [, measured] = await storage.measurements.save([rightAngleOn(foot), rightAngleOn(knee)]);
  expect(await storage.measurements.outline({ search: "zoe" })).toEqual([{ id: measured.id, mediaId: knee.id }]);

  await storage.people.update(zoe.id, { name: "Łucja" });
  expect(await found("zoe")).toEqual([]);
  expect(await storage.library.count({ type: "photo", search: "lucja" })).toBe(1);
});

test("search finds a photo by its caption's test, side and view", async () => {
  const { storage, addPhoto } = await createTestStorage();
  const knee = await addPhoto({ ...trialOf("knee_flexion", "right"), view: "right", label: "Week 2" });
  const front = await addPhoto({ ...trialOf(STANDING_POSTURE), view: "front" });
  await addPhoto();
  const found = async (search) => idsOf((await storage.library.page({ search })).items);

  for (const search of ["KNEE", "right flex", "knee week"]) expect(await found(search)).toEqual([knee.id]);
  expect(await found("front")).toEqual([front.id]);
  for (const search of ["left knee", "lexion"]) expect(await found(search)).toEqual([]);
  await storage.measurements.save([rightAngleOn(knee), rightAngleOn(front)]);
  expect(await storage.measurements.outline({ search: "front" })).toMatchObject([{ mediaId: front.id }]);
});

test.each([
  ["O'Brien", "O’Brien", "O‘Brien", "OʼBrien"],
  ['"Left" knee', "“Left” knee", "„Left“ knee"],
  ["L4-L5", "L4–L5", "L4‑L5"],
])("%s is found however a keyboard wrote its marks", async (...spellings) => {
  const { storage, addPhoto } = await createTestStorage();
  for (const text of spellings) {
    await addPhoto({ label: text });
    await addPhoto({ personId: (await storage.people.add({ name: text })).id });
  }
  await addPhoto({ label: "Brien, left knee, L4 L5" });
  for (const search of spellings) expect(await storage.library.count({ search })).toBe(2 * spellings.length);
});

test("what database 1 holds is found by plain marks, and its year 10000 becomes undated", async () => {
  const device = createTestDevice();
  const imported = "2026-03-04T10:00:00.000Z";
  const connection = await device.database.open();
  await connection.exec(`${MIGRATIONS[0]}; PRAGMA user_version = 1;
    INSERT INTO people VALUES ('p', 'O’Brien', NULL, 'O’BRIEN', 'O’BRIEN', '${imported}', '${imported}');
    INSERT INTO media (id, type, fileUri, thumbnailFile, bytes, width, height, overlaysBaked, personId, label, searchText,
      capturedAt, createdAt, updatedAt)
    VALUES ('m', 'photo', 'a', 'b', 1, 1, 1, '{}', 'p', 'L4–L5', 'L4–L5',
      '+010000-01-01T04:59:59.000Z', '${imported}', '${imported}')`);
  await connection.close();

  const { storage } = await createTestStorage(device);

  expect((await storage.library.page({ search: "o'brien l4-l5" })).items).toMatchObject([
    { personName: "O’Brien", label: "L4–L5", undated: true, capturedAt: imported, updatedAt: imported },
  ]);
});

test("undated records are listed until they are dated", async () => {
  const { storage, addPhoto, addVideo, addImage } = await createTestStorage();
  const [photo, video] = [await addPhoto({ undated: true }), await addVideo({ undated: true })];
  await addImage(await addPhoto());
  const undated = async (type) => idsOf((await storage.library.page({ type, undated: true })).items);
  expect([await undated("photo"), await undated("video"), await undated("image")]).toEqual([
    [photo.id],
    [video.id],
    [],
  ]);

  await storage.media.update(photo.id, { capturedAt: day(1) });

  expect([await undated("photo"), await undated("video")]).toEqual([[], [video.id]]);
});

test("any label is kept as typed and is found by itself", async () => {
  const { storage, addPhoto } = await createTestStorage();
  const { id } = await addPhoto();
  const labels = fc.string({ unit: "grapheme", minLength: 1 }).filter((label) => label === label.trim());
  await fc.assert(
    fc.asyncProperty(labels, async (label) => {
      await storage.media.update(id, { label });
      expect((await storage.library.page({ type: "photo", search: label })).items).toMatchObject([{ id, label }]);
    }),
  );
});

test("a corrected date moves the record, and a wrong one is refused", async () => {
  const { storage, addPhoto } = await createTestStorage();
  const photos = [await addPhoto({ capturedAt: day(1) }), await addPhoto({ capturedAt: day(2) })];

  await storage.media.update(photos[0].id, { capturedAt: new Date(day(3)) });

  expect(idsOf((await storage.library.page({ type: "photo" })).items)).toEqual(idsOf(photos));
  await expect(storage.media.update(photos[0].id, { capturedAt: "soon" })).rejects.toThrow("not a date");
});
