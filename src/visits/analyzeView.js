import isEqual from "lodash/isEqual";
import { detectAgain } from "../change/detectAgain";
import { identityOf, isDetectable } from "../measure/named/catalog";
import inView from "../measure/named/inView";
import { isUpright, viewOf } from "../measure/named/orientation";
import { analyzePosture } from "../measure/named/proposals";
import { photoDoubts } from "../viewpoint/photoDoubts";
import { doubtsOf, isViewInDoubt } from "./doubts";
import { followUp, hasHandWork } from "./followUp";
import judgeView from "./judgeView";

const keyOf = (measurement) => (measurement.name ? `${identityOf(measurement)}:${measurement.view}` : "plain");

/**
 * A photo's measurements if it shows `view`; those that were made in another pass through `renew`. Hand work that has
 * no meaning in that view is kept as it is.
 */
const turnedTo = (view, measurements, renew = (one) => one) =>
  measurements.flatMap((one) => {
    if (!one.name || one.view === view) return [one];
    const turned = inView(one, view);
    if (hasHandWork(one)) return [turned ? renew(turned) : one];
    return turned && isDetectable(one.name, view) ? [renew(turned)] : [];
  });

/** What a photo holds, and those of the `detected` measurements that it has not been given before. */
function merged({ photo, measurements }, posture, detected) {
  const renew = (one) => detectAgain(one, { ...posture, viewpoint: one.viewpoint && posture.viewpoint }, photo) ?? one;
  const isLike = (one) => (other) => keyOf(one) === keyOf(other);
  const wasRough = doubtsOf(photo).some(({ code }) => code === "rough");
  function updated(one) {
    if (wasRough && one.view === posture.view) return renew(one);
    // Stored values do not move, except that untouched points follow the method of a person assigned since.
    const fresh = one.name && detected.find(isLike(one));
    return isEqual(fresh?.points, one.points) ? { ...one, viewpoint: fresh.viewpoint } : one;
  }
  const present = turnedTo(posture.view, measurements, renew).map(updated);
  const wasDeleted = (one) => present.length > 0 && photo.analysis?.given?.includes(keyOf(one));
  return [...present, ...detected.filter((one) => !present.some(isLike(one)) && !wasDeleted(one))];
}

const withoutPose = ({ outcome, cause }, { photo, measurements }) => ({
  view: photo.view,
  analysis: { ...photo.analysis, outcome, cause, doubts: doubtsOf(photo) },
  measurements: isViewInDoubt(photo) ? measurements : turnedTo(photo.view, measurements),
});

function withPose({ outcome, landmarks, rough }, { photo, measurements }, { others, earlier }) {
  const seen = viewOf(landmarks, photo);
  const { view, doubt } = photo.analysis?.viewConfirmed ? photo : judgeView(photo.view, seen, others);
  const analysis = { ...photo.analysis, outcome, cause: null, seen, viewpoint: null, incomplete: [] };
  if (doubt?.code === "otherView") return { view, analysis: { ...analysis, doubts: [doubt] }, measurements };

  const posture = analyzePosture(landmarks, photo, { view, standing: true });
  const detected = followUp(posture, photo, earlier);
  const doubts = [
    doubt,
    ...(isUpright(landmarks, photo) ? photoDoubts(posture.landmarks, photo, view) : [{ code: "notUpright" }]),
    rough && { code: "rough" },
  ].filter(Boolean);
  const incomplete = detected.incomplete.map(({ measurement: { name, side, points }, askIndex }) => ({
    ...{ name, side, view, points, askIndex },
  }));
  return {
    view,
    analysis: {
      ...analysis,
      viewpoint: posture.viewpoint,
      doubts,
      incomplete,
      given: detected.measurements.map(keyOf),
    },
    measurements: merged({ photo, measurements }, posture, detected.measurements),
  };
}

/**
 * What a `detection` makes of one of a visit's `{ photo, measurements }`: its `view`, its `analysis`, and all of its
 * `measurements`. The visit's `others` have the same shape, and `earlier` is what `earlierViews` gives.
 */
export default function analyzeView(detection, current, { others = [], earlier = {} } = {}) {
  const analyzed = detection.outcome === "found" ? withPose : withoutPose;
  const { view, analysis, measurements } = analyzed(detection, current, { others, earlier });
  const doubts = analysis.doubts.filter(({ code }) => !analysis.accepted?.includes(code));
  return { view, measurements, analysis: { asked: current.photo.view, ...analysis, measuredAs: view, doubts } };
}
