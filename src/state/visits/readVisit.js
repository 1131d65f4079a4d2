import isEqual from "lodash/isEqual";
import uniqBy from "lodash/uniqBy";
import { historyOf } from "../../change/history";
import { isSameMethod } from "../../measure/method";
import oncePerObject from "../../utils/oncePerObject";
import { problemsOf } from "../../visits/doubts";
import { earlierViews, stillToPlace } from "../../visits/followUp";
import { placeOf } from "../../visits/places";
import { placesOf, progressOf } from "../../visits/plan";

// The longest day. A value is made from photos no further apart than this.
const DAY_MS = 25 * 3600e3;
const VISITS_AT_EACH_END = 2;

/** `historyOf` a review's `measured` and `typed`, worked out once: to see how much to read, and then to show it. */
export const historyIn = oncePerObject(historyOf);

const readMeasured = (storage, { personId }, filter) =>
  storage.measurements.withPhotos({ personId, uris: false, ...filter });

/** What a visit looks back to, as `earlierViews` gives it. */
export async function readEarlier(storage, visit) {
  if (!visit.personId) return {};
  const earlier = earlierViews(await readMeasured(storage, visit, { lastBefore: visit }), visit);
  const uris = await storage.media.urisOf(Object.values(earlier).map(({ photo }) => photo.id));
  for (const one of Object.values(earlier)) one.photo = { ...one.photo, ...uris[one.photo.id] };
  return earlier;
}

/** All that a person has `measured` and `typed` under any of these filters, with what is `known` already. */
async function readAny(storage, visit, filters, known = { measured: [], typed: [] }) {
  const [measured, typed] = await Promise.all([
    Promise.all(filters.map((filter) => readMeasured(storage, visit, filter))),
    Promise.all(filters.map(({ since, until }) => storage.typed.list({ personId: visit.personId, since, until }))),
  ]);
  return {
    measured: uniqBy(known.measured.concat(...measured), "measurement.id"),
    typed: uniqBy(known.typed.concat(...typed), "id"),
  };
}

/** The two ends of a person's past, which reach to `early` and from `late`. A short past is read whole, and has neither. */
async function readEnds(storage, visit) {
  const startedAt = Date.parse(visit.startedAt);
  const until = startedAt + 2 * DAY_MS;
  const daysBefore = { personId: visit.personId, startedAt: new Date(startedAt - DAY_MS).toISOString() };
  const { early, late } = (await storage.visits.nthBefore(daysBefore, VISITS_AT_EACH_END)) ?? {};
  if (!(early < late)) return readAny(storage, visit, [{ until }]);
  const ends = await readAny(storage, visit, [{ until: early + DAY_MS }, { since: late - DAY_MS, until }]);
  return { ...ends, reach: { early, late, until, wholeNames: [] } };
}

/**
 * As much of a person's past as gives a visit's values the same `changesAt` as all of it would. Those look only at the
 * first value of the same method, the last, and the last of another day, so the past's two ends nearly always do.
 */
async function withMiddles(storage, visit, past) {
  if (!past.reach) return past;
  const { early, late, until, wholeNames } = past.reach;
  function isAtBothEnds(value, values) {
    const alike = values.filter((other) => other.at < value.at - DAY_MS && isSameMethod(other, value));
    // The usual setting of a measurement of the user's own may first show anywhere.
    return value.name && alike[0]?.at <= early && alike.at(-1).at >= late;
  }
  const names = historyIn(past.measured, past.typed)
    .flatMap((values) => values.filter((value) => value.visitId === visit.id && !isAtBothEnds(value, values)))
    .map(({ name }) => name)
    .filter((name) => !wholeNames.includes(name));
  if (names.length === 0) return past;
  const reach = { ...past.reach, wholeNames: [...wholeNames, ...names] };
  return { ...(await readAny(storage, visit, [{ until, names }], past)), reach };
}

/** What a visit's review needs from outside the visit. */
async function readOutside(storage, visit) {
  const earlier = await readEarlier(storage, visit);
  if (!visit.personId) {
    return { earlier, person: null, measured: [], typed: await storage.typed.list({ visitId: visit.id }) };
  }
  return { earlier, person: await storage.people.get(visit.personId), ...(await readEnds(storage, visit)) };
}

/**
 * A visit as its review shows it: its `person`, its `places`, and what it needs of their `measured` and `typed` past.
 * Null once deleted. Only the files of the places are looked for, so the `uri` of a photo of the past is undefined.
 * A review from `before` spares reading the past, if only this visit's photos have been analyzed since.
 */
export async function readReview(storage, visitId, before) {
  const visit = await storage.visits.get(visitId);
  if (!visit) return null;
  // What has not changed keeps its objects, with which its readings are remembered.
  const asBefore = (one) => before?.taken.find((old) => isEqual(old, one)) ?? one;
  const taken = (await storage.visits.withMeasurements(visit.photos)).map(asBefore);
  const { earlier, person, typed, reach, ...outside } = before ?? (await readOutside(storage, visit));

  const places = placesOf(visit).map((place) => {
    const current = taken.find(({ photo }) => placeOf(photo) === place);
    const details = current
      ? { ...current, problems: problemsOf(current), ...stillToPlace(earlier, current) }
      : { photo: null, measurements: [], problems: [], unsure: [], asBefore: [] };
    return { place, progress: progressOf(visit, place), earlier: earlier[place], ...details };
  });
  const measured = [
    ...outside.measured.filter(({ photo }) => photo.visitId !== visitId),
    ...taken.flatMap(({ photo, measurements }) => measurements.map((measurement) => ({ measurement, photo }))),
  ];
  return { visit, places, taken, earlier, person, ...(await withMiddles(storage, visit, { measured, typed, reach })) };
}
