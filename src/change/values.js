import { cross, groups, mean, min, sort } from "d3-array";
import { isResult, titleInTrial, trialKey } from "../bodyTests/catalog";
import { trialOn } from "../bodyTests/guess";
import { POSITIONS, TESTS } from "../bodyTests/table";
import { formOf } from "../measure/kinds";
import { isSameMethod, shareByHand } from "../measure/method";
import { identityOf, isDetectable } from "../measure/named/catalog";
import { NAMED } from "../measure/named/table";
import { planeOf, VIEWS } from "../measure/named/views";
import { readingsOf } from "../measure/readings";
import { combinedArm } from "../measure/shifts";
import { isViewInDoubt } from "../visits/doubts";
import oncePerObject from "../utils/oncePerObject";
import { combineViews } from "./noise";

// The one rule for what counts. Something "measured" is a `{ measurement, photo }`.

const TRIAL_ORDER = Object.keys({ ...TESTS, ...POSITIONS });
const NAME_ORDER = Object.keys(NAMED);
const VIEW_ORDER = Object.keys(VIEWS);

// A photo without a date has no place in time, and a wrong view swaps left and right.
export const canCount = ({ measurement, photo }) =>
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

// A name of the user's own says by itself what was done.
const thingOf = (one) =>
  [one.measurement.name && trialKey(trialBehind(one)), identityOf(one.measurement)].filter(Boolean).join(":");

/** The `key` of the value at `index` of something measured. */
export const valueKey = (one, index) => `${thingOf(one)}:${index}`;

const dayOf = ({ id, personId, capturedAt }) => (personId ? `${personId} ${new Date(capturedAt).toDateString()}` : id);

/** A photo's visit or, outside visits, its person's day. */
export const occasionOf = (photo) => photo.visitId ?? dayOf(photo);

/** On the day of a visit, other photos add only what the visit lacks: one that it replaced is no second occasion. */
function besideVisits(measured) {
  const onDay = (one) => `${dayOf(one.photo)} ${thingOf(one)}`;
  const inVisits = new Set(measured.filter(({ photo }) => photo.visitId).map(onDay));
  return measured.filter((one) => one.photo.visitId || !inVisits.has(onDay(one)));
}

const lastOfEach = (list, keyOf) => [...new Map(list.map((one) => [keyOf(one), one])).values()];

const oldestFirst = (measured) =>
  sort(
    measured,
    ({ photo }) => photo.capturedAt,
    // A video's frames all have its time.
    ({ photo }) => photo.createdAt,
    ({ photo }) => photo.id,
    ({ measurement }) => measurement.updatedAt,
    ({ measurement }) => measurement.createdAt,
    ({ measurement }) => measurement.id,
  );

/** Of one occasion: on a photo, the measurement saved last for its identity; and of a view, the latest photo with it. */
function latestAmong(measured) {
  const inOrder = oldestFirst(measured);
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
    viewCount: sources.length,
    title: titleInTrial({ ...lead, ...trial }),
    isResult: isResult({ ...lead, ...trial }),
    plane: planeOf(lead),
    arm: combinedArm(readings),
    // Much of a value's own error is the same from either side, so a second view does not narrow it.
    plusMinus: Math.max(
      mean(readings, ({ plusMinus }) => plusMinus),
      disagree ? noise : 0,
    ),
    setAside: views.filter((view) => !sources.includes(view)),
  };
}

// A review works out much the same past again as more of it is read, and as its last photo is measured.
const sourcesOn = oncePerObject((photo) =>
  oncePerObject((measurement) => readingsOf(measurement, photo).map((reading) => ({ measurement, photo, reading }))),
);

function valuesOn(occasion, measured) {
  const at = min(measured, ({ photo }) => Date.parse(photo.capturedAt));
  const visitId = measured[0].photo.visitId ?? null;
  const latest = sort(latestAmong(measured), ({ measurement }) => VIEW_ORDER.indexOf(measurement.view));
  const read = latest.flatMap(({ measurement, photo }) => sourcesOn(photo)(measurement));
  return groups(read, (one) => valueKey(one, one.reading.index)).map(([key, views]) => ({
    ...{ key, occasion, visitId, at },
    ...combined(views),
  }));
}

/**
 * What is measured under one name of the user's own, each with its `setting` if that is known to differ from the first.
 * An angle reads the same from the opposite view, but a tilt changes its sign.
 */
function withSettings(measured) {
  const partsOf = ({ measurement, photo, trial }) => [
    trialKey(trial),
    measurement.reference ? photo.view : planeOf(photo),
  ];
  const known = sort(measured, ({ photo }) => photo.capturedAt).map(partsOf);
  const usual = known[0].map((_, at) => known.find((parts) => parts[at])?.[at]);
  return measured.map((one) => {
    const setting = partsOf(one)
      .map((part, at) => part ?? usual[at])
      .join();
    return setting === usual.join() ? one : { ...one, setting };
  });
}

function ownValuesOf({ measurement, photo, setting }) {
  const readings = readingsOf(measurement, photo);
  return readings.map((reading) => {
    const { kind, name, ownName, side, index, span, unit, wraps, value, noise, plusMinus } = reading;
    const partLabel = readings.length > 1 ? formOf(reading).labelOf(span.map((at) => at + 1)) : null;
    const what = { kind, reference: measurement.reference, name, ownName, side, index, span, partLabel };
    return {
      ...what,
      ...{ test: null, testSide: null, position: null, isResult: false, plane: null },
      ...{ unit, wraps, value, levelled: null, noise, plusMinus, disagree: false, setAside: [] },
      key: valueKey({ measurement, photo }, index),
      title: titleInTrial(what),
      occasion: occasionOf(photo),
      visitId: photo.visitId ?? null,
      at: Date.parse(photo.capturedAt),
      method: { ...reading.method, ...(setting && { setting }) },
      sources: [{ measurement, photo, reading }],
    };
  });
}

/** The user's own measurements need neither a view nor a test. The latest of an occasion counts. */
function ownValues(measured) {
  const photoIds = new Set(measured.filter(({ measurement }) => measurement.ownName).map(({ photo }) => photo.id));
  const own = photoTrials(measured.filter(({ photo }) => photoIds.has(photo.id) && !photo.undated)).flatMap(
    ({ measurements, ...rest }) =>
      measurements.filter(({ ownName }) => ownName).map((measurement) => ({ measurement, ...rest })),
  );
  const inSettings = groups(besideVisits(own), thingOf).flatMap(([, alike]) => withSettings(alike));
  const placeOf = (one) => `${occasionOf(one.photo)} ${one.setting} ${thingOf(one)}`;
  return lastOfEach(oldestFirst(inSettings), placeOf).flatMap(ownValuesOf);
}

/** In the order of the tables, with the user's own measurements last, and then oldest first. */
export const inTableOrder = (values) =>
  sort(
    values,
    ({ name }) => !name,
    ({ test, position }) => TRIAL_ORDER.indexOf(test ?? position),
    ({ name }) => NAME_ORDER.indexOf(name),
    ({ key }) => key,
    ({ at }) => at,
    ({ occasion }) => occasion,
  );

/**
 * One value for each named or own thing and occasion, `inTableOrder`. It can be shown and compared
 * like a reading, and also has:
 *
 * - `key`, equal for values of the same thing in the same test, with its `title` and `plane`
 * - its trial's `test`, `testSide` and `position`, and whether it `isResult` of that test
 * - `occasion`, its `visitId` or null, and the time that it began `at`
 * - `sources`: the one or two `{ measurement, photo, reading }` behind it, their `viewCount`, and whether they `disagree`
 * - `setAside`: an opposite view that is left out, as it was measured by another method
 */
export function countedValues(measured) {
  const counting = besideVisits(sorted(measured).filter(canCount));
  const occasions = groups(counting, ({ photo }) => occasionOf(photo));
  return inTableOrder([...occasions.flatMap(([occasion, own]) => valuesOn(occasion, own)), ...ownValues(measured)]);
}

/** Every `{ measurement, photo, reading }` that a value's occasion has of it, those that count first. */
export const viewsBehind = ({ sources, setAside }) => [...sources, ...setAside];

/** Those of two values as `[earlier, later]` pairs of one view. With no view in common, opposite ones are paired. */
export function photoPairs(earlier, later) {
  const pairs = cross(viewsBehind(earlier), viewsBehind(later));
  const alike = pairs.filter(([then, now]) => then.measurement.view === now.measurement.view);
  return alike.length > 0 ? alike : pairs;
}
