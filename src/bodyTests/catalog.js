import { isEstimated } from "../measure/method";
import { valueTitle } from "../measure/named/catalog";
import { NAMED } from "../measure/named/table";
import { SIDES, VIEWS } from "../measure/named/views";
import { ownIdentityOf, ownTitle } from "../measure/own";
import { midSentence } from "../utils/capitalise";
import { POSITIONS, STANDING_POSTURE, TESTS } from "./table";

// A "trial" is `{ test, testSide, position }`: what a photo shows being done. A photo and a counted value are trials
// too. One with no `test` is only a position.

const BOTH_SIDES = Object.keys(SIDES);

/** A test as it is taught. */
export const trialOf = (test, testSide = null) => ({
  test,
  testSide: TESTS[test].sided ? testSide : null,
  position: TESTS[test].position,
});

/** Equal for trials whose values may be compared: "knee_flexion.right", "standing_posture", "lying". */
export const trialKey = ({ test, testSide, position }) =>
  test ? [test, testSide].filter(Boolean).join(".") : position;

export const withSide = ({ title, phrase }, side) => (side ? `${SIDES[side]} ${phrase}` : title);

/** "Right knee flexion", "Standing posture", "Lying" */
export const trialTitle = ({ test, testSide, position }) =>
  test ? withSide(TESTS[test], testSide) : POSITIONS[position].title;

/** The same inside a sentence: "right knee flexion" */
export const trialPhrase = ({ test, testSide, position }) =>
  test ? [testSide, TESTS[test].phrase].filter(Boolean).join(" ") : POSITIONS[position].phrase;

/** What a photo of a trial is called: "Right knee flexion", "Seated at a desk, left side", and for standing "Front". */
export function photoTitle(trial, view) {
  if (trial.test === STANDING_POSTURE) return VIEWS[view].title;
  const isUsual = trial.test && !TESTS[trial.test].posture && viewsOfTrial(trial)[0] === view;
  return isUsual ? trialTitle(trial) : `${trialTitle(trial)}, ${VIEWS[view].noun}`;
}

/** The same for any stored photo, as far as its test and view are known. */
export const captionOf = (photo) =>
  photo.test && photo.view ? photoTitle(photo, photo.view) : VIEWS[photo.view]?.title;

export const instructionOf = ({ test, testSide }) => TESTS[test].instruction.replaceAll("{side}", testSide);

/** The views that show a test, the usual one first. */
export function viewsOfTrial({ test, testSide }) {
  const { views } = TESTS[test];
  return views.includes(testSide) ? [testSide] : views;
}

/** The tests that a photo can show from a view. */
export const testsFor = (view) =>
  Object.keys(TESTS).filter((test) => !TESTS[test].filmed && TESTS[test].views.includes(view));

/** What a test measures in a view, as `{ name, side, view }`. A test of both limbs at once has no `testSide`. */
export function namingsOf({ test, testSide }, view) {
  const sides = testSide ? [testSide] : VIEWS[view].plane === "sagittal" ? [view] : BOTH_SIDES;
  return TESTS[test].measures
    .filter((name) => NAMED[name].views.includes(view))
    .flatMap((name) => (NAMED[name].sided ? sides : [null]).map((side) => ({ name, side, view })));
}

/** Whether a `{ name, side }` of a trial is the number that its test is done for. */
export function isResult({ test, testSide, name, side }) {
  const row = TESTS[test];
  return Boolean(row) && !row.posture && row.measures[0] === name && (side ?? null) === (testSide ?? null);
}

/** The title of a `{ name, side, index }` of a trial: "Right knee flexion", "Head position, seated at a desk". */
export function titleInTrial(value) {
  if (isEstimated(value)) return `${titleInTrial({ ...value, method: null })}, estimated`;
  const { test, position, ownName, partLabel } = value;
  if (ownName) return [ownTitle(value), partLabel && midSentence(partLabel)].filter(Boolean).join(", ");
  if (test === STANDING_POSTURE) return valueTitle(value);
  if (isResult(value)) return trialTitle(value);
  if (!test) return `${valueTitle(value)}, ${POSITIONS[position].phrase}`;
  return `${valueTitle(value)}, ${TESTS[test].posture ? "" : "in "}${trialPhrase(value)}`;
}

/** What a value has in common with its mirror image, the same thing on the other side: a `key` and a `title`. */
export function eitherSideOf(value) {
  const sideless = { ...value, side: null, testSide: value.side === value.testSide ? null : value.testSide };
  const thing = value.ownName ? ownIdentityOf(sideless) : `${trialKey(sideless)}:${value.name}`;
  return { key: `${thing}:${value.index}${isEstimated(value) ? ":estimated" : ""}`, title: titleInTrial(sideless) };
}
