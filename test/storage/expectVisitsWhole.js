import { placeOf } from "../../src/visits/places";

const dayOf = (time) => new Date(time).toDateString();

/** Each visit is one person on one day, with at most one photo a place. Gives the visits. */
export default async function expectVisitsWhole(storage) {
  const visits = await storage.visits.list();
  for (const { personId, startedAt, photos } of visits) {
    for (const photo of photos) expect([photo.personId, dayOf(photo.capturedAt)]).toEqual([personId, dayOf(startedAt)]);
    expect(new Set(photos.map(placeOf).filter(Boolean)).size).toBe(photos.length);
  }
  return visits;
}
