import fc from "fast-check";
import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";
import createTestStorage, { plainJpeg, rightAngleOn } from "../createTestStorage";
import { backUp, restoreZip } from "../storage/backupFiles";
import { expectWhole } from "../storage/inspectStorage";
import freezeDevice from "./freezeDevice";

const PICTURE = "file:///elsewhere/picture.jpg";
const KINDS = [{ kind: "angle" }, { kind: "tilt", reference: "vertical" }];

// The model is plain objects, changed in the order of the taps. Each action changes it and starts the real call.
// `photo` is any photo that ever existed, as a screen left open may still hold a deleted one.
const ROW_ACTIONS = {
  rename({ model, storage, photo, n }) {
    if (model.photos[photo.id]) model.photos[photo.id].label = `Label ${n}`;
    return storage.media.update(photo.id, { label: `Label ${n}` });
  },
  saveMeasurement({ model, storage, photo, n }) {
    const measurement = rightAngleOn(photo, { id: `${photo.id}-${n % 3}`, ...KINDS[n % 2] });
    const saving = storage.measurements.save([measurement]);
    if (!model.photos[photo.id]) return expect(saving).rejects.toThrow("deleted");
    model.measurements[measurement.id] = { mediaId: photo.id, kind: measurement.kind };
    return saving;
  },
  saveInvalid: ({ storage, photo }) =>
    expect(storage.measurements.save([rightAngleOn(photo), rightAngleOn(photo, { points: [] })])).rejects.toThrow(),
  deleteMeasurement({ model, storage, photo, n }) {
    delete model.measurements[`${photo.id}-${n % 3}`];
    return storage.measurements.remove(`${photo.id}-${n % 3}`);
  },
};

const FILE_ACTIONS = {
  async addPhoto({ model, storage, seen }) {
    const photo = await storage.media.addPhoto({ uri: PICTURE });
    model.photos[photo.id] = { label: null };
    seen.push(photo);
  },
  async saveImage({ model, storage, photo }) {
    const saving = storage.images.add({ renderUri: PICTURE, photo, measurement: rightAngleOn(photo) });
    if (model.photos[photo.id]) model.images[(await saving).id] = photo.id;
    else await expect(saving).rejects.toThrow("missing");
  },
  deleteImage({ model, storage, n }) {
    const ids = Object.keys(model.images);
    const id = ids[n % ids.length] ?? "none";
    delete model.images[id];
    return storage.images.remove(id);
  },
  deletePhoto({ model, storage, photo }) {
    delete model.photos[photo.id];
    model.measurements = pickBy(model.measurements, ({ mediaId }) => mediaId !== photo.id);
    return storage.media.remove(photo.id);
  },
};

const ACTIONS = { ...ROW_ACTIONS, ...FILE_ACTIONS };
const tap = fc.record({ action: fc.constantFrom(...Object.keys(ACTIONS)), n: fc.nat(99), double: fc.boolean() });
const bursts = fc.array(fc.record({ taps: fc.array(tap, { minLength: 1, maxLength: 5 }), restart: fc.boolean() }));

async function expectLike(model, app) {
  const { media, measurements, images } = await expectWhole(app);
  const byId = (records, describe) => Object.fromEntries(records.map((record) => [record.id, describe(record)]));
  expect({
    photos: byId(media, ({ label }) => ({ label })),
    measurements: byId(measurements, ({ mediaId, kind }) => ({ mediaId, kind })),
    images: byId(images, ({ sourceMediaId }) => sourceMediaId),
  }).toEqual({ ...model, images: mapValues(model.images, (id) => (model.photos[id] ? id : null)) });
}

test("overlapping and doubled operations, restarts and a backup agree with a simple model", async () => {
  const picture = new Uint8Array(await plainJpeg({ width: 30, height: 40 }));
  const property = fc.asyncProperty(bursts, async (sequence) => {
    const model = { photos: {}, measurements: {}, images: {} };
    const seen = [];
    let app = await createTestStorage();
    app.device.files.disk.entries.set(PICTURE, picture);
    await ACTIONS.addPhoto({ ...app, model, seen });

    for (const { taps, restart } of sequence) {
      // A deletion queues behind file work, so its turn among edits that were tapped after it is not defined.
      const ordered = [
        ...taps.filter(({ action }) => action !== "deletePhoto"),
        ...taps.filter(({ action }) => action === "deletePhoto"),
      ];
      const started = ordered
        .flatMap((one) => (one.double ? [one, one] : [one]))
        .map(({ action, n }) => ACTIONS[action]({ ...app, model, seen, n, photo: seen[n % seen.length] }));
      await Promise.all(started);
      if (restart) app = await createTestStorage(freezeDevice(app.device)());
      await expectLike(model, app);
    }

    const other = await createTestStorage();
    const [zip] = await backUp(app);
    await Promise.all([restoreZip(other, zip), restoreZip(other, zip)]);
    await expectLike(model, other);
  });
  await fc.assert(property, { numRuns: 25 });
});
