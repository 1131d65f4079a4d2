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
  if (code === "unsureView") return [confirming(photo.view), confirming(seen), RETAKE];
  // Another photo that shows that view well is not pushed out.
  const holder = photoOf(visit, seen);
  return [RETAKE, confirming(photo.view), ...(holder && !isViewInDoubt(holder) ? [] : [confirming(seen)])];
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
