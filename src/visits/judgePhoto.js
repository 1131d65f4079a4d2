import { rangeOfTest } from "../bodyTests/ranges";
import { STANDING_POSTURE, TESTS } from "../bodyTests/table";
import { VIEWS } from "../measure/named/views";
import { isOfNearLimb, isSameTrial, placeOf, PLACES } from "./places";

const oppositeOf = (view) => VIEWS[view]?.opposite;
const isSide = (view) => VIEWS[view].plane === "sagittal";

/** The view that one of a visit's `{ photo, measurements }` appears to show, or null if nothing says. */
function lookOf({ photo: { view, analysis }, measurements }) {
  if (analysis?.viewConfirmed) return view;
  return analysis?.seen ?? (measurements.some((measurement) => measurement.view === view) ? view : null);
}

const showedOtherSide = ({ photo: { analysis } }) =>
  Boolean(analysis?.seen) && isSide(analysis.seen) && analysis.seen === oppositeOf(analysis.asked);

/**
 * The `view` in which a visit's photo belongs that was `seen` as another or the same, and any `doubt` about it. `rest`
 * are the visit's other `{ photo, measurements }`.
 *
 * The model is sure which way a profile points, but can take a back for a front. So a front or back moves only on two
 * signs: the photo half a turn away looks like the opposite, or the side that came next is the one that follows a back.
 */
export function judgeView(place, seen, rest) {
  const filed = PLACES[place].view;
  const others = rest.filter(({ photo }) => isSameTrial(placeOf(photo), place));
  const doubting = (code, shown = seen) => ({ view: filed, doubt: { code, seen: shown } });
  if (isSide(seen) !== isSide(filed) || (seen !== filed && isOfNearLimb(place))) return doubting("otherView");

  const across = others.find(({ photo }) => photo.view === oppositeOf(filed));
  const acrossLook = across ? lookOf(across) : null;
  const seenTwice = acrossLook === seen;
  if (isSide(seen)) return seen !== filed && seenTwice ? doubting("otherView") : { view: seen };

  // Sides out of order mean that the person turned the other way, or began the other way round.
  const outOfOrder = others.some(showedOtherSide);
  if (seen === filed) return seenTwice && outOfOrder ? doubting("unsureView", oppositeOf(seen)) : { view: filed };
  const isSettled = acrossLook === filed || (seen === "back" && outOfOrder && !seenTwice);
  return isSettled ? { view: seen } : doubting("unsureView");
}

// A neck that hardly moves, or an arm that is straight, looks like plain standing. These tests do not.
const UNLIKE_STANDING = ["shoulder_flexion", "shoulder_abduction", "elbow_flexion", "forward_bend"];

function rulesOut(guess, { test, testSide, position }) {
  if (!test || !guess.position) return false;
  if (TESTS[test].posture) return guess.position !== position;
  if (guess.test === test) return Boolean(guess.testSide && testSide) && guess.testSide !== testSide;
  if (guess.test === STANDING_POSTURE) return position === "lying" || UNLIKE_STANDING.includes(test);
  if (guess.test === "knee_extension" && position === "lying") return true;
  return Boolean(rangeOfTest(test)) && rangeOfTest(guess.test) === rangeOfTest(test);
}

/**
 * A doubt about a photo whose pose gave this `guess` at its trial and at its `posture`, or null. A test may be done in a
 * position of its own, so only what rules it out counts: the other limb, the other end of the range, or someone who has
 * not begun.
 */
export function judgeTest(place, guess, posture) {
  const asked = PLACES[place];
  const fallback = TESTS[asked.test]?.posture ? posture : guess.choices.find(({ test }) => test === asked.test);
  const likeliest = guess.position ? guess : (fallback ?? guess);
  return rulesOut(likeliest, asked) ? { code: "otherTest", shows: placeOf({ ...likeliest, view: asked.view }) } : null;
}
