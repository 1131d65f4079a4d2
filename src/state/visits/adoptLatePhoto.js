import { isOnDayOf, newVisit, photoOf } from "../../visits/plan";

/**
 * Puts a photo that could only be stored after its visit's camera had moved on into the place that it was taken for.
 * Nobody is there to ask, so it stays in the Library if the place has been filled or the visit is gone or of another day.
 */
export default async function adoptLatePhoto({ storage, stores }, { id }, { visitId, personId = null, plan, place }) {
  const photo = await storage.media.get(id);
  if (!photo || photo.visitId) return;
  const [latest] = visitId ? [await storage.visits.get(visitId)] : await storage.visits.list({ personId, limit: 1 });
  // Without an id, its visit can only be one that was begun after the shot.
  const isIts = latest && isOnDayOf(latest, photo.capturedAt) && (visitId || latest.createdAt >= photo.capturedAt);
  if (isIts ? photoOf(latest, place) : visitId) return;
  await storage.visits.place(isIts ? latest : newVisit(personId, plan), id, place);
  // If this fails, the photo is still due, and is measured when its visit is opened.
  stores.analysis
    .getState()
    .analyze(photo)
    .catch(() => {});
}
