/** The measurements that have these ids and still exist, as `{ measurement, photo, personName }`. */
export default async function readMeasured(storage, ids, { uris } = {}) {
  const measured = await storage.measurements.withPhotos({ ids, uris });
  const names = new Map();
  for (const personId of new Set(measured.map(({ photo }) => photo.personId))) {
    names.set(personId, personId && (await storage.people.get(personId))?.name);
  }
  return measured.map((one) => ({ ...one, personName: names.get(one.photo.personId) }));
}
