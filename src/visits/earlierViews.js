import { photosOf, VISIT_VIEWS } from "./plan";

/** For each view, the `{ photo, measurements }` of the person's latest earlier visit that has it. */
export default async function earlierViews(storage, { personId, startedAt }) {
  if (!personId) return {};
  const visits = (await storage.visits.list({ personId })).filter((other) => !startedAt || other.startedAt < startedAt);
  const earlier = {};
  for (const view of VISIT_VIEWS) {
    const photo = visits.map((visit) => photosOf(visit, view).pop()).find(Boolean);
    if (!photo) continue;
    const measurements = await storage.measurements.forMedia(photo.id);
    earlier[view] = { photo, measurements: measurements.filter((one) => !one.view || one.view === view) };
  }
  return earlier;
}
