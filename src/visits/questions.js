import { trialPhrase } from "../bodyTests/catalog";
import { doubtText, isAboutTest, isAboutView, isViewInDoubt } from "./doubts";
import { isOfNearLimb, placeOf, PLACES, seenFrom } from "./places";
import { photoOf } from "./plan";

const CONFIRMATIONS = {
  front: "It is the front",
  right: "It is the right side",
  back: "It is the back",
  left: "It is the left side",
};

const RETAKE = { label: "Retake", action: "retake" };
const TRY_AGAIN = { label: "Try again", action: "analyze" };
const PLACE = { label: "Place points", action: "place" };

const confirmingTest = (place) => ({
  label: `It is ${trialPhrase(PLACES[place])}`,
  action: "confirm",
  place,
});
const confirmingView = (place) =>
  isOfNearLimb(place) ? confirmingTest(place) : { label: CONFIRMATIONS[PLACES[place].view], action: "confirm", place };
const accepting = (problems) => ({ label: "Keep it", action: "accept", codes: problems.map(({ code }) => code) });

function viewAnswers({ code, seen }, photo, visit) {
  // A photo that is known to show that view is not pushed out, or two of one view would push each other for ever.
  const [filed, shown] = [placeOf(photo), seenFrom(placeOf(photo), seen)];
  const holder = photoOf(visit, shown);
  const isHeld = code === "unsureView" ? holder?.analysis?.viewConfirmed : holder && !isViewInDoubt(holder);
  const views = (isHeld || !shown ? [filed] : [filed, shown]).map(confirmingView);
  return code === "unsureView" && !isHeld ? [...views, RETAKE] : [RETAKE, ...views];
}

function testAnswers({ shows }, photo, visit) {
  const holder = photoOf(visit, shows);
  const isFree = PLACES[shows].test && (!holder || isViewInDoubt(holder));
  return [RETAKE, ...(isFree ? [placeOf(photo), shows] : [placeOf(photo)]).map(confirmingTest)];
}

/**
 * What to ask about a visit's photo that has `problems`: the `text`, and `answers` with a `label` and an `action`.
 * Its view and test come first, since the rest depends on them.
 */
export default function questionAbout({ photo, problems }, visit) {
  const viewDoubt = problems.find(isAboutView);
  if (viewDoubt) return { text: doubtText(viewDoubt), answers: viewAnswers(viewDoubt, photo, visit) };
  const testDoubt = problems.find(isAboutTest);
  if (testDoubt) return { text: doubtText(testDoubt), answers: testAnswers(testDoubt, photo, visit) };
  const mends = { nobody: [RETAKE, PLACE], unsure: [RETAKE, PLACE], failed: [TRY_AGAIN, PLACE], rough: [TRY_AGAIN] }[
    problems[0].code
  ];
  return { text: problems.map(doubtText).join(" "), answers: [...(mends ?? [RETAKE]), accepting(problems)] };
}
