import { groups } from "d3-array";
import { bodyOf, detectedPoint, isSure, torsoLength } from "../body/landmarks";
import { STANDING_POSTURE } from "../bodyTests/table";
import { saveProblem } from "../measure/angles";
import { distance, toPixels } from "../measure/geometry";
import { takesViewpoint } from "../measure/kinds";
import { HAND, placedBy } from "../measure/method";
import { wasGiven } from "../visits/analyzeView";
import { viewsBehind } from "./values";

// In torsos. A landmark that lands further than this from where it was is on another limb, or on someone else.
const SAME_JOINT = 0.25;

/**
 * A named measurement with a new analysis's `viewpoint` and, for its detected points, its `landmarks`. Points placed
 * by hand stay. Null where the analysis is not sure of the same joints.
 */
export function detectAgain(measurement, { landmarks, viewpoint }, photo) {
  const reach = SAME_JOINT * torsoLength(bodyOf(landmarks, photo));
  const points = measurement.points.map((point) => {
    if (placedBy(point) === HAND) return point;
    const found = detectedPoint(point.landmark, landmarks, photo);
    return isSure(found) && distance(toPixels(found, photo), toPixels(point, photo)) <= reach ? found : null;
  });
  const again = { ...measurement, points, viewpoint: takesViewpoint(measurement) ? viewpoint : null };
  return points.every(Boolean) && !saveProblem(again, photo) ? again : null;
}

/**
 * The back's curves among a new analysis's `measurements`, for a standing photo whose `stored` ones were detected
 * before there were any. One that a visit gave it and the user deleted does not come back.
 */
export function curvesToAdd(stored, { measurements }, photo) {
  const isDetected = stored.some(({ name, points }) => name && points.some((point) => placedBy(point) !== HAND));
  const isNew = (curve) => !stored.some(({ name }) => name === curve.name) && !wasGiven(curve, photo);
  return isDetected ? measurements.filter((one) => one.kind === "curve" && isNew(one)) : [];
}

// A height scales a photo through its viewpoint, which the first release did not store.
const lacksScale = ({ measurement, photo }) =>
  measurement.name && !measurement.viewpoint && photo.heightCm && photo.test === STANDING_POSTURE;

/** Of one thing's sources, those that an analysis by `pipeline` would make more like the others, or give lengths. */
function outdatedAmong(sources, pipeline) {
  const pipelinesOf = ({ reading }) => reading.method.placedBy.filter((way) => way !== HAND);
  const pipelinesDiffer = new Set(sources.flatMap(pipelinesOf)).size > 1;
  const corrected = sources.filter(({ reading }) => reading.method.corrected);
  const correctedByHand = corrected.some((source) => pipelinesOf(source).length === 0);
  return sources.filter((source) => {
    const own = pipelinesOf(source);
    const lacksViewpoint = corrected.length > 0 && !source.reading.method.corrected;
    // Outside visits, hand work is often on a close-up or on someone lying down, which give no viewpoint.
    if (own.length === 0) return lacksViewpoint && (correctedByHand || source.photo.visitId);
    return own.some((way) => way !== pipeline) && (pipelinesDiffer || lacksViewpoint || lacksScale(source));
  });
}

/** What stands between a `historyOf` and one method, as `[{ photo, measurements }]`. */
export function outdatedPhotos(history, pipeline) {
  const outdated = history
    .flatMap((values) => outdatedAmong(values.flatMap(viewsBehind), pipeline))
    .filter(({ photo }) => photo.retriedBy !== pipeline);
  return groups(outdated, ({ photo }) => photo.id).map(([, own]) => ({
    photo: own[0].photo,
    measurements: [...new Set(own.map(({ measurement }) => measurement))],
  }));
}
