import { problemsOf } from "../../visits/doubts";
import { earlierViews, stillToPlace } from "../../visits/followUp";
import { placeOf } from "../../visits/places";
import { placesOf, progressOf } from "../../visits/plan";

async function earlierAmong(storage, measured, visit) {
  const earlier = earlierViews(measured, visit);
  for (const one of Object.values(earlier)) one.photo = (await storage.media.get(one.photo.id)) ?? one.photo;
  return earlier;
}

const readPast = (storage, { personId }, filter) =>
  personId ? storage.measurements.withPhotos({ personId, uris: false, ...filter }) : [];

/** What a visit looks back to, as `earlierViews` gives it. */
export const readEarlier = async (storage, visit) =>
  earlierAmong(storage, await readPast(storage, visit, { lastBefore: visit }), visit);

/**
 * A visit as its review shows it: its `person`, its `places`, and their `measured` and `typed` past. Null once deleted.
 * Only the files of the places are looked for, so the `uri` of a photo of the past is undefined.
 */
export async function readReview(storage, visitId) {
  const visit = await storage.visits.get(visitId);
  if (!visit) return null;
  const measured = await readPast(storage, visit);
  const earlier = await earlierAmong(storage, measured, visit);
  const taken = await storage.visits.withMeasurements(visit.photos);
  const own = taken.flatMap(({ photo, measurements }) => measurements.map((measurement) => ({ measurement, photo })));

  const places = placesOf(visit).map((place) => {
    const current = taken.find(({ photo }) => placeOf(photo) === place);
    const details = current
      ? { ...current, problems: problemsOf(current), ...stillToPlace(earlier, current) }
      : { photo: null, measurements: [], problems: [], unsure: [], asBefore: [] };
    return { place, progress: progressOf(visit, place), earlier: earlier[place], ...details };
  });
  return {
    visit,
    places,
    person: visit.personId && (await storage.people.get(visit.personId)),
    measured: visit.personId ? measured : own,
    typed: await storage.typed.list(visit.personId ? { personId: visit.personId } : { visitId }),
  };
}
