/** The measurements that have these ids and still exist, as `{ measurement, photo, personName }`. */
export default async function readEntries(storage, ids, { uris } = {}) {
  const entries = await storage.measurements.withPhotos({ ids, uris });
  const names = new Map();
  for (const personId of new Set(entries.map(({ photo }) => photo.personId))) {
    names.set(personId, personId && (await storage.people.get(personId))?.name);
  }
  return entries.map((entry) => ({ ...entry, personName: names.get(entry.photo.personId) }));
}
