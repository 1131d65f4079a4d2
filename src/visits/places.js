import { cross, sort } from "d3-array";
import {
  instructionOf,
  photoTitle,
  testsFor,
  trialKey,
  trialOf,
  trialPhrase,
  viewsOfTrial,
} from "../bodyTests/catalog";
import { POSITIONS, STANDING_POSTURE, TESTS } from "../bodyTests/table";
import { VIEWS } from "../measure/named/views";
import { midSentence } from "../utils/capitalise";
import counted from "../utils/counted";

// A place holds one photo of a visit. It is a trial and a view in one word, "knee_flexion.right:right", and for
// standing posture just the view.

/** A photo whose position is not stored is from when every visit was of standing posture. */
export const placeOf = (photo) =>
  !photo.view || !photo.position || photo.test === STANDING_POSTURE ? photo.view : `${trialKey(photo)}:${photo.view}`;

/** The places of standing posture. Each is a quarter turn to the person's left from the one before. */
export const ROUND = Object.keys(VIEWS);

const RIGHT_FIRST = ["right", "left"];
const TRIALS = [
  ...cross(Object.keys(TESTS), [...RIGHT_FIRST, null], (test, testSide) => ({ ...trialOf(test), testSide })),
  ...Object.keys(POSITIONS).map((position) => ({ test: null, testSide: null, position })),
];

/** The `{ test, testSide, position, view }` of every place that a photo can have. */
export const PLACES = Object.fromEntries(
  cross(TRIALS, ROUND, (trial, view) => [placeOf({ ...trial, view }), { ...trial, view }]),
);

export const isInRound = (place) => ROUND.includes(place);

export const isSameTrial = (one, other) => trialKey(PLACES[one]) === trialKey(PLACES[other]);

/** "Front", "Right knee flexion" */
export const placeTitle = (place) => photoTitle(PLACES[place], PLACES[place].view);

/** The same as a screen's title, where "Back" alone would seem to name the arrow beside it. */
export const placeHeading = (place) => (isInRound(place) ? `${placeTitle(place)} view` : placeTitle(place));

/** What follows "the photo": "from the front", "for right knee flexion" */
export const placePhrase = (place) =>
  isInRound(place) ? VIEWS[place].phrase : `for ${midSentence(placeTitle(place))}`;

/** "2 photos: right knee flexion, right knee extension" */
export function planText(places) {
  const titles = [...new Set(places.map((place) => trialPhrase(PLACES[place])))];
  const tests = titles.length > 2 ? `${titles[0]} and ${titles.length - 1} more tests` : titles.join(", ");
  return `${counted(places.length, "photo")}: ${tests}`;
}

const TURNS = {
  front: "Face the camera, arms relaxed",
  right: "Right shoulder toward the camera",
  back: "Turn your back to the camera",
  left: "Left shoulder toward the camera",
};

export function placeInstruction(place) {
  if (isInRound(place)) return TURNS[place];
  return PLACES[place].test ? instructionOf(PLACES[place]) : placeTitle(place);
}

/** Whether a limb is tested from its own side, so that the other profile would show the other limb. */
export const isOfNearLimb = (place) => PLACES[place].testSide === PLACES[place].view;

/** The place of the same test in another view, or null if the test cannot be seen from there. */
export function seenFrom(place, view) {
  const { test, testSide, position } = PLACES[place];
  if (test && !TESTS[test].views.includes(view)) return null;
  return placeOf({ test, position, view, testSide: isOfNearLimb(place) ? view : testSide });
}

/** The patch that puts a photo in a place. One of that trial already keeps the position in which it was done. */
export function movedTo(photo, place) {
  const { view, ...trial } = PLACES[place];
  return photo.position && trialKey(photo) === trialKey(trial) ? { view } : { view, ...trial, testBy: "user" };
}

/** The tests that a visit can take. */
export const PHOTO_TESTS = Object.keys(TESTS).filter((test) => ROUND.some((view) => testsFor(view).includes(test)));

/** The places in which a visit can take a test: one for each side, or for each view of standing posture. */
export const placesOfTest = (test) =>
  (TESTS[test].sided ? RIGHT_FIRST : [null]).flatMap((side) => {
    const trial = trialOf(test, side);
    const views = viewsOfTrial(trial).slice(0, TESTS[test].everyView ? undefined : 1);
    return views.map((view) => placeOf({ ...trial, view }));
  });

/** So that a person lies down once, and turns as little as may be. */
export const inTakingOrder = (places) =>
  sort(
    places,
    (place) => !isInRound(place),
    (place) => Object.keys(POSITIONS).indexOf(PLACES[place].position),
    (place) => ROUND.indexOf(PLACES[place].view),
    (place) => Object.keys(TESTS).indexOf(PLACES[place].test),
  );
