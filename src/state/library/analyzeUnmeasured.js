import { guessTrial, trialFields } from "../../bodyTests/guess";
import { TESTS } from "../../bodyTests/table";
import { analyzePosture } from "../../measure/named/proposals";
import { detectInFull } from "../../pose/detect";
import { adviceFor, photoDoubts } from "../../viewpoint/photoDoubts";

const NOBODY = "No pose found — place points manually";
const ROUGH = "Detection ran out of time before it was sure.";
const NO_SURE_POINTS = "Too little of the person shows clearly.";

// An old photo cannot be taken again, so these say what is wrong and not what to change.
const DOUBTS = {
  turned: "The person is turned, which distorts the angles.",
  small: "The person is too small for exact angles.",
};

/** A visit measures its own photos. */
export const isUnmeasured = (photo) => photo.measurementCount === 0 && !photo.visitId && !photo.missing;

async function unmeasuredPhoto(storage, id) {
  const { items } = await storage.library.page({ ids: [id] });
  return items.find(isUnmeasured);
}

/**
 * Gives an unmeasured photo its view, test and measurements. Nobody checks them before they are charted, so a doubtful
 * photo gets none. Gives `{ outcome, cause }`: "measured", "leftAlone", "nobody", "doubtful" or "failed".
 */
export default async function analyzeUnmeasured({ device, storage }, id, signal) {
  const before = await unmeasuredPhoto(storage, id);
  if (!before) return { outcome: "leftAlone" };

  const found = await detectInFull(device.pose, before.uri, { signal });
  if (found.outcome === "nobody") return { outcome: "nobody", cause: NOBODY };
  if (found.outcome !== "found" || found.rough) return { outcome: "failed", cause: found.cause ?? ROUGH };

  const photo = await unmeasuredPhoto(storage, id);
  if (!photo) return { outcome: "leftAlone" };
  const { view, landmarks } = analyzePosture(found.landmarks, photo, { view: photo.view });
  const trial = photo.position ? photo : guessTrial(landmarks, photo, view);
  // A posture gets every angle that suits it, and a range only its result.
  const asked = TESTS[trial.test]?.posture ? { view } : { view, trial };
  const { measurements } = analyzePosture(found.landmarks, photo, asked);

  // What shows of a cropped person is measured as well as ever.
  const doubts = photoDoubts(landmarks, photo, view).filter(({ code }) => code !== "cutOff");
  const causes = doubts.map((doubt) => DOUBTS[doubt.code] ?? adviceFor(doubt));
  if (causes.length > 0) return { outcome: "doubtful", cause: causes.join(" ") };
  if (measurements.length === 0) return { outcome: "doubtful", cause: NO_SURE_POINTS };

  await storage.media.update(id, { view, ...trialFields(trial, photo.testBy ?? "pose") });
  await storage.measurements.save(measurements.map((measurement) => ({ ...measurement, mediaId: id })));
  return { outcome: "measured" };
}
