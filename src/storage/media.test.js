import createTestStorage, { rightAngleOn } from "../../test/createTestStorage";

const storedFiles = async ({ files }) => [...(await files.list("media")), ...(await files.list("pending"))];

test("a photo and its measurement are the same after a restart", async () => {
  const { device, storage, addPhoto } = await createTestStorage();
  const fields = { label: " O'Brien; DROP TABLE media ", camera: "front", deviceRollDeg: -1.25 };
  const photo = await addPhoto({ ...fields, overlaysBaked: { grid: true } });
  const saved = await storage.measurements.save([rightAngleOn(photo)]);

  const reopened = (await createTestStorage(device)).storage;
  expect(await reopened.media.get(photo.id)).toEqual(photo);
  expect(photo).toMatchObject({ ...fields, label: "O'Brien; DROP TABLE media", width: 300, height: 400 });
  expect(photo).toMatchObject({ type: "photo", overlaysBaked: { grid: true, guide: false }, missing: false });
  expect(photo.fileUri).toMatch(/^media\//);
  expect(await reopened.measurements.forMedia(photo.id)).toEqual(saved);
  expect(saved[0].angles).toEqual([90]);
});

test("deleting a photo takes its measurements and files, and leaves its saved image unchanged", async () => {
  const { device, storage, addPhoto, addImage } = await createTestStorage();
  const photo = await addPhoto({ label: "Before" });
  const [measurement] = await storage.measurements.save([rightAngleOn(photo)]);
  const image = await addImage(photo, measurement);
  const photoBytes = await device.files.read(photo.uri);
  expect(image).toMatchObject({ sourceMediaId: photo.id, sourceMeasurementId: measurement.id });
  expect(image.snapshot).toMatchObject({ angles: [90], label: "Before", width: 300, capturedAt: photo.capturedAt });

  await storage.media.remove(photo.id);

  expect(await storage.media.get(photo.id)).toBeNull();
  expect(await storage.measurements.forMedia(photo.id)).toEqual([]);
  expect(await storage.images.get(image.id)).toEqual({ ...image, sourceMediaId: null, sourceMeasurementId: null });
  expect(await device.files.read(image.cleanUri)).toEqual(photoBytes);
  await storage.images.remove(image.id);
  expect(device.files.disk.entries.size).toBe(0);
});

test("deleting a video takes its track and keeps the photos made from it", async () => {
  const { storage, addPhoto, addVideo } = await createTestStorage();
  const video = await addVideo();
  const frame = await addPhoto({ sourceVideoId: video.id, sourceTimeMs: 1200 });
  await storage.tracks.save(video.id, { frames: [1, 2] });
  expect(await storage.tracks.get(video.id)).toEqual({ frames: [1, 2] });

  await storage.media.remove([video.id]);

  expect(await storage.tracks.get(video.id)).toBeNull();
  expect(await storage.media.get(frame.id)).toEqual({ ...frame, sourceVideoId: null });
});

test("frames follow their video's level as it is marked and removed, unless they have their own", async () => {
  const { storage, addPhoto, addVideo } = await createTestStorage();
  const video = await addVideo({ deviceRollDeg: 3 });
  const frames = [
    await addPhoto({ sourceVideoId: video.id, levelDeg: 3, levelSource: "sensor" }),
    await addPhoto({ sourceVideoId: video.id, levelDeg: 1, levelSource: "line" }),
  ];
  const levels = () => Promise.all(frames.map(async ({ id }) => (await storage.media.get(id)).levelDeg));
  await storage.media.update(video.id, { levelDeg: -8, levelSource: "line" });
  expect(await levels()).toEqual([-8, 1]);
  await storage.media.update(video.id, { levelDeg: null, levelSource: null });
  expect(await levels()).toEqual([3, 1]);
});

test("a deletion rolls back when one of the files cannot be taken away", async () => {
  const { device, storage, addPhoto } = await createTestStorage();
  const photo = await addPhoto();
  const saved = await storage.measurements.save([rightAngleOn(photo)]);
  const { move } = device.files;
  device.files.move = (from, to) => (from === photo.thumbnailFile ? Promise.reject(new Error("busy")) : move(from, to));

  await expect(storage.media.remove(photo.id)).rejects.toThrow("busy");

  expect(await storage.media.get(photo.id)).toEqual(photo);
  expect(await storage.measurements.forMedia(photo.id)).toEqual(saved);
});

test("full storage gives a message and leaves no row or file", async () => {
  const { device, storage, pictureUri } = await createTestStorage();
  const uri = await pictureUri();
  device.files.disk.capacity = 5000;

  await expect(storage.media.addPhoto({ uri })).rejects.toThrow("Storage is full");

  expect(await storage.library.count({ type: "photo" })).toBe(0);
  expect(await storedFiles(device)).toEqual([]);
});

test("a record whose file is missing says so, and can be deleted", async () => {
  const { device, storage, addPhoto } = await createTestStorage();
  const photo = await addPhoto();
  await device.files.remove(photo.uri);
  expect(await storage.media.get(photo.id)).toMatchObject({ uri: null, missing: true });

  await storage.media.remove(photo.id);

  expect(await storage.media.get(photo.id)).toBeNull();
  expect(await storedFiles(device)).toEqual([]);
});

test("measurements are saved all or none, and listeners hear only of commits", async () => {
  const { storage, addPhoto } = await createTestStorage();
  const photo = await addPhoto();
  const good = rightAngleOn(photo);
  const listener = jest.fn();
  storage.subscribe(listener);

  const overlapping = { ...good, points: [good.points[0], good.points[0], good.points[2]] };
  await expect(storage.measurements.save([good, overlapping])).rejects.toThrow("Points overlap");
  expect(await storage.measurements.forMedia(photo.id)).toEqual([]);
  expect(listener).not.toHaveBeenCalled();

  const [saved] = await storage.measurements.save([{ ...good, angles: [12] }]);
  await storage.measurements.save([{ ...saved, kind: "tilt", reference: "vertical" }]);
  expect(saved.angles).toEqual([90]);
  expect(await storage.measurements.forMedia(photo.id)).toMatchObject([{ id: saved.id, angles: [0, 90] }]);
  expect(listener).toHaveBeenCalledTimes(2);
});
