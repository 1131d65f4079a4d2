import { doubtText, isAboutView, isViewInDoubt } from "./doubts";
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

const confirming = (view) => ({ label: CONFIRMATIONS[view], action: "confirm", view });
const accepting = (problems) => ({ label: "Keep it", action: "accept", codes: problems.map(({ code }) => code) });

function viewAnswers({ code, seen }, photo, visit) {
  // A photo that is known to show that view is not pushed out, or two of one view would push each other for ever.
  const holder = photoOf(visit, seen);
  const isHeld = code === "unsureView" ? holder?.analysis?.viewConfirmed : holder && !isViewInDoubt(holder);
  const views = (isHeld ? [photo.view] : [photo.view, seen]).map(confirming);
  return code === "unsureView" && !isHeld ? [...views, RETAKE] : [RETAKE, ...views];
}

/**
 * What to ask about a visit's photo that has `problems`: the `text`, and `answers` with a `label` and an `action`.
 * Its view comes first, since the rest depends on it.
 */
export default function questionAbout({ photo, problems }, visit) {
  const viewDoubt = problems.find(isAboutView);
  if (viewDoubt) return { text: doubtText(viewDoubt), answers: viewAnswers(viewDoubt, photo, visit) };
  const mends = { nobody: [RETAKE, PLACE], failed: [TRY_AGAIN, PLACE], rough: [TRY_AGAIN] }[problems[0].code];
  return { text: problems.map(doubtText).join(" "), answers: [...(mends ?? [RETAKE]), accepting(problems)] };
}
