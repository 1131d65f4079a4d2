import { least } from "d3-array";
import { isSameDay } from "date-fns/isSameDay";
import { trialOf, viewsOfTrial } from "../bodyTests/catalog";
import { isInRound, isSameTrial, placeOf, ROUND } from "./places";

// A visit may run past midnight.
const SITTING_MS = 2 * 3600 * 1000;

export const isOnDayOf = ({ startedAt }, time) =>
  isSameDay(startedAt, time) || Math.abs(new Date(time) - new Date(startedAt)) < SITTING_MS;

/** Whether all that is known of a visit's date is when its photos were imported. */
export const isUndated = ({ photos }) => photos.length > 0 && photos.every(({ undated }) => undated);

/** A visit has no id until its first photo, so that backing out of the camera leaves nothing behind. */
export const newVisit = (personId = null, plan = ROUND) => ({ personId, plan, photos: [], skipped: [] });

export const photoOf = (visit, place) => visit.photos.find((photo) => placeOf(photo) === place);

function placeOfReading({ test, testSide }) {
  const trial = trialOf(test, testSide);
  return placeOf({ ...trial, view: viewsOfTrial(trial)[0] });
}

/** The goniometer reading that a visit has for the test of a place. */
export const readingOf = ({ typed = [] }, place) => typed.find((one) => isSameTrial(placeOfReading(one), place));

/** A visit's planned places, then any others with a photo or reading. A test that needs one view may have had another. */
export function placesOf({ plan, photos, typed = [] }) {
  const taken = photos.map(placeOf);
  const asTaken = (place) =>
    isInRound(place) || taken.includes(place) ? place : (taken.find((other) => isSameTrial(place, other)) ?? place);
  const places = [...new Set([...plan.map(asTaken), ...taken])];
  return [...places, ...typed.map(placeOfReading).filter((one) => !places.some((other) => isSameTrial(one, other)))];
}

/** "taken", "typed", "skipped" or "open". */
export function progressOf(visit, place) {
  if (photoOf(visit, place)) return "taken";
  if (readingOf(visit, place)) return "typed";
  return visit.skipped.includes(place) ? "skipped" : "open";
}

export const openPlaces = (visit) => placesOf(visit).filter((place) => progressOf(visit, place) === "open");

export const isUnfinished = (visit) => !visit.finishedAt && openPlaces(visit).length > 0;

/** Whether the camera carries on with it unasked. */
export const isUnderWay = (visit) => isUnfinished(visit) && isOnDayOf(visit, Date.now());

/** What the next visit takes after this one, if there is one: all that was not left out on purpose. */
export function planAfter(visit) {
  const had = visit ? placesOf(visit).filter((place) => progressOf(visit, place) !== "skipped") : [];
  return had.length > 0 ? had : ROUND;
}

/** What opening the camera for a person does, given their latest visit. */
export const nextVisitLabel = (latest) => (!latest ? "Start visit" : isUnderWay(latest) ? "Resume visit" : "Repeat");

const leftTurns = (from, to) => (ROUND.indexOf(to) - ROUND.indexOf(from) + 4) % 4;

/** The fewest quarter turns from one place to another, where turning is all that there is to do. */
export const quarterTurns = (from, to) =>
  [from, to].every(isInRound) ? Math.min(leftTurns(from, to), leftTurns(to, from)) : 0;

/** The open place to take after `last`, or null. Of standing views it is the nearest, by choice to the person's left. */
export function nextPlace(visit, last) {
  const open = openPlaces(visit);
  const turns = isInRound(last) ? open.filter(isInRound) : [];
  return least(turns, (place) => 4 * quarterTurns(last, place) + leftTurns(last, place)) ?? open[0] ?? null;
}
