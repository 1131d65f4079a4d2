import earlierViews from "./earlierViews";
import { stillToCheck, stillToPlace } from "./followUp";
import { photosOf, progressOf, VISIT_VIEWS } from "./plan";

/** A visit as its review shows it: a slot for each photo, and for each view that has none. Null once it is deleted. */
export default async function readReview(storage, visitId) {
  const visit = await storage.visits.get(visitId);
  if (!visit) return null;
  const earlier = await earlierViews(storage, visit);

  async function slotOf(view, photo) {
    const measurements = photo ? await storage.measurements.forMedia(photo.id) : [];
    const [toPlace, toCheck] = [stillToPlace, stillToCheck].map((list) =>
      photo && earlier[view] ? list(earlier[view], { photo, measurements }) : [],
    );
    return { view, photo, measurements, toPlace, toCheck, earlier: earlier[view], progress: progressOf(visit, view) };
  }

  const slots = VISIT_VIEWS.flatMap((view) => {
    const photos = photosOf(visit, view).reverse();
    return (photos.length > 0 ? photos : [null]).map(async (photo, index) => ({
      key: `${view} ${index}`,
      ...(await slotOf(view, photo)),
    }));
  });
  return {
    visit,
    slots: await Promise.all(slots),
    person: visit.personId && (await storage.people.get(visit.personId)),
  };
}
