import { cross, groups, mean, min, sort } from "d3-array";
import { isResult, titleInTrial, trialKey } from "../bodyTests/catalog";
import { trialOn } from "../bodyTests/guess";
import { POSITIONS, TESTS } from "../bodyTests/table";
import { isSameMethod, shareByHand } from "../measure/method";
import { identityOf, isDetectable } from "../measure/named/catalog";
import { NAMED } from "../measure/named/table";
import { planeOf, VIEWS } from "../measure/named/views";
import { readingsOf } from "../measure/readings";
import { isViewInDoubt } from "../visits/doubts";
import { combineViews } from "./noise";

// The one rule for what counts. Something "measured" is a `{ measurement, photo }`.

const TRIAL_ORDER = Object.keys({ ...TESTS, ...POSITIONS });
const NAME_ORDER = Object.keys(NAMED);
const VIEW_ORDER = Object.keys(VIEWS);

// A photo without a date has no place in time, and a wrong view swaps left and right.
const canCount = ({ measurement, photo }) =>
  measurement.name && !photo.undated && !isViewInDoubt(photo) && (!photo.visitId || measurement.view === photo.view);

/** Each photo with its `measurements` and the `trial` that it shows. */
export const photoTrials = (measured) =>
  groups(measured, ({ photo }) => photo.id).map(([, own]) => {
    const [{ photo }] = own;
    const measurements = own.map(({ measurement }) => measurement);
    return { photo, measurements, trial: trialOn(photo, measurements) };
  });

/** What is measured on photos whose trial is clear, with that trial on each photo. */
const sorted = (measured) =>
  photoTrials(measured).flatMap(({ photo, measurements, trial: { test, testSide, position } }) => {
    const known = photo.position ? photo : { ...photo, test, testSide, position };
    return position ? measurements.map((measurement) => ({ measurement, photo: known })) : [];
  });

/** Where both limbs are tested on one photo, each counts for its own side. */
function trialBehind({ measurement, photo: { test = null, testSide, position } }) {
  return { test, testSide: (TESTS[test]?.sided && (testSide ?? measurement.side)) || null, position };
}

const thingOf = (one) => `${trialKey(trialBehind(one))}:${identityOf(one.measurement)}`;

const dayOf = ({ id, personId, capturedAt }) => (personId ? `${personId} ${new Date(capturedAt).toDateString()}` : id);

/** A photo's visit or, outside visits, its person's day. */
const occasionOf = (photo) => photo.visitId ?? dayOf(photo);

/** On the day of a visit, other photos add only what the visit lacks: one that it replaced is no second occasion. */
function besideVisits(measured) {
  const onDay = (one) => `${dayOf(one.photo)} ${thingOf(one)}`;
  const inVisits = new Set(measured.filter(({ photo }) => photo.visitId).map(onDay));
  return measured.filter((one) => one.photo.visitId || !inVisits.has(onDay(one)));
}

const lastOfEach = (list, keyOf) => [...new Map(list.map((one) => [keyOf(one), one])).values()];

/** Of one occasion: on a photo, the measurement saved last for its identity; and of a view, the latest photo with it. */
function latestAmong(measured) {
  const inOrder = sort(
    measured,
    ({ photo }) => photo.capturedAt,
    ({ photo }) => photo.id,
    ({ measurement }) => measurement.updatedAt,
    ({ measurement }) => measurement.createdAt,
    ({ measurement }) => measurement.id,
  );
  const onPhotos = new Set(lastOfEach(inOrder, ({ measurement, photo }) => `${identityOf(measurement)} ${photo.id}`));
  return lastOfEach(
    inOrder.filter((one) => onPhotos.has(one)),
    (one) => `${thingOf(one)} ${one.measurement.view}`,
  );
}

// The first release also proposed values in views where detection hardly follows the body.
const followsBody = ({ name, view, method }) => shareByHand(method) > 0 || isDetectable(name, view);

/** Views that were measured differently are not averaged. Hand work counts before detection, and then the newer. */
function combined(views) {
  const lead = sort(
    views,
    ({ reading }) => shareByHand(reading.method),
    ({ reading }) => followsBody(reading),
    ({ reading }) => reading.method.corrected,
    ({ measurement }) => measurement.updatedAt,
  ).at(-1).reading;
  const sources = views.filter(
    ({ reading }) => isSameMethod(reading, lead) && followsBody(reading) === followsBody(lead),
  );
  const readings = sources.map(({ reading }) => reading);
  const { kind, name, side, index, unit, wraps, method } = lead;
  const { value, noise, disagree } = combineViews(readings);
  const trial = trialBehind(sources[0]);
  return {
    ...trial,
    ...{ kind, name, side, index, unit, wraps, method, value, noise, disagree, sources },
    title: titleInTrial({ ...lead, ...trial }),
    isResult: isResult({ ...lead, ...trial }),
    plane: planeOf(lead),
    // Much of a value's own error is the same from either side, so a second view does not narrow it.
    plusMinus: Math.max(
      mean(readings, ({ plusMinus }) => plusMinus),
      disagree ? noise : 0,
    ),
    setAside: views.filter((view) => !sources.includes(view)),
  };
}

function valuesOn(occasion, measured) {
  const at = min(measured, ({ photo }) => Date.parse(photo.capturedAt));
  const visitId = measured[0].photo.visitId ?? null;
  const read = sort(latestAmong(measured), ({ measurement }) => VIEW_ORDER.indexOf(measurement.view)).flatMap(
    ({ measurement, photo }) => readingsOf(measurement, photo).map((reading) => ({ measurement, photo, reading })),
  );
  return groups(read, (one) => `${thingOf(one)}:${one.reading.index}`).map(([key, views]) => ({
    ...{ key, occasion, visitId, at },
    ...combined(views),
  }));
}

/**
 * One value for each named thing and occasion, in the table's order and then oldest first. It can be shown and compared
 * like a reading, and also has:
 *
 * - `key`, equal for values of the same thing in the same test, with its `title` and `plane`
 * - its trial's `test`, `testSide` and `position`, and whether it `isResult` of that test
 * - `occasion`, its `visitId` or null, and the time that it began `at`
 * - `sources`: the one or two `{ measurement, photo, reading }` behind it, and whether they `disagree`
 * - `setAside`: an opposite view that is left out, as it was measured by another method
 */
export function countedValues(measured) {
  const counting = besideVisits(sorted(measured).filter(canCount));
  return sort(
    groups(counting, ({ photo }) => occasionOf(photo)).flatMap(([occasion, own]) => valuesOn(occasion, own)),
    ({ test, position }) => TRIAL_ORDER.indexOf(test ?? position),
    ({ name }) => NAME_ORDER.indexOf(name),
    ({ key }) => key,
    ({ at }) => at,
    ({ occasion }) => occasion,
  );
}

/** Every `{ measurement, photo, reading }` that a value's occasion has of it, those that count first. */
export const viewsBehind = ({ sources, setAside }) => [...sources, ...setAside];

/** Those of two values as `[earlier, later]` pairs of one view. With no view in common, opposite ones are paired. */
export function photoPairs(earlier, later) {
  const pairs = cross(viewsBehind(earlier), viewsBehind(later));
  const alike = pairs.filter(([then, now]) => then.measurement.view === now.measurement.view);
  return alike.length > 0 ? alike : pairs;
}
