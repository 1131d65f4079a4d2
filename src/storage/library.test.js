import fc from "fast-check";
import createTestStorage, { rightAngleOn } from "../../test/createTestStorage";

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
