import { asShared, sharedName } from "./identity";

/** The measurements that have these ids and still exist, as they may be shared: `{ measurement, photo, person, personName }`. */
export default async function readMeasured(storage, ids, { uris } = {}) {
  const measured = await storage.measurements.withPhotos({ ids, uris });
  const people = new Map();
  for (const personId of new Set(measured.map(({ photo }) => photo.personId))) {
    people.set(personId, personId && (await storage.people.get(personId)));
  }
  return measured.map(({ measurement, photo }) => {
    const person = people.get(photo.personId);
    const shared = { measurement: asShared(measurement, person), photo: asShared(photo, person) };
    return { ...shared, person, personName: sharedName(person) };
  });
}

/** The `person`, `personName` and `label` of what has been read, each where it is the same for all. */
export function inCommon(measured) {
  const shared = (read) => (new Set(measured.map(read)).size === 1 ? read(measured[0]) : null);
  return {
    person: shared(({ person }) => person),
    personName: shared(({ personName }) => personName),
    label: shared(({ photo }) => photo.label),
  };
}
