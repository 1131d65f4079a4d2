const dayOf = (time) => new Date(time).toDateString();

/** Each visit is one person on one day, with at most one photo a view. Gives the visits. */
export default async function expectVisitsWhole(storage) {
  const visits = await storage.visits.list();
  for (const { personId, startedAt, photos } of visits) {
    for (const photo of photos) expect([photo.personId, dayOf(photo.capturedAt)]).toEqual([personId, dayOf(startedAt)]);
    expect(new Set(photos.map(({ view }) => view).filter(Boolean)).size).toBe(photos.length);
  }
  return visits;
}
