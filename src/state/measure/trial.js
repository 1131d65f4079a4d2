import { oppositeOf } from "../../body/landmarks";
import { viewsOfTrial } from "../../bodyTests/catalog";
import { trialOn } from "../../bodyTests/guess";
import { TESTS } from "../../bodyTests/table";
import { VIEWS } from "../../measure/named/views";
import { isComplete } from "./draft";

// Which test or position the photo shows. A trial here also has `testBy`, which is null while only the points tell it.

/** The trial that was chosen or stored, with the `view` that the photo had then. Null if there is none. */
function statedTrial(draft, photo) {
  if (draft.trial) return { ...draft.trial, testBy: "user" };
  const { test, testSide, position, testBy, view } = photo;
  return position ? { test, testSide, position, testBy, view } : null;
}

/** A stated trial in a corrected view: on the side that its limb turns out to be, or null if it cannot be seen. */
function seenFrom(view, { view: before, ...trial }) {
  if (!trial.test || !view) return trial;
  if (!TESTS[trial.test].views.includes(view)) return null;
  // Whoever named the far limb in profile had the side right and the view wrong.
  const turns = VIEWS[view].opposite === before && trial.testSide && trial.testSide !== view;
  return turns ? { ...trial, testSide: oppositeOf(trial.testSide) } : trial;
}

/** The photo's trial. The user's word, and a visit's, count before a `guess` from the pose. */
export function trialFor(draft, photo, guess) {
  const stated = statedTrial(draft, photo);
  const held = stated && seenFrom(draft.view, stated);
  if (held && (held.testBy === "user" || photo.visitId)) return held;
  if (guess?.position && (stated || !photo.visitId)) return { ...guess, testBy: "pose" };
  if (stated && !(guess && draft.pose.tapped))
    return held ?? { test: null, testSide: null, position: stated.position, testBy: "pose" };
  const unsorted = { ...photo, position: null, view: draft.view };
  const byPoints = trialOn(unsorted, draft.measurements.filter(isComplete));
  return { ...(guess && !guess.position && !byPoints.position ? guess : byPoints), testBy: null };
}

/** The `detected` view, unless the test that the user chose cannot be seen from it. */
export function viewForTrial(detected, draft, photo) {
  const stated = statedTrial(draft, photo);
  return stated?.testBy === "user" && !seenFrom(detected, stated) ? viewsOfTrial(stated)[0] : detected;
}
