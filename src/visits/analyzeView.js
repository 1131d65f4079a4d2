import isEqual from "lodash/isEqual";
import { guessPosture, guessTrial } from "../bodyTests/guess";
import { detectAgain } from "../change/detectAgain";
import { identityOf, isDetectable } from "../measure/named/catalog";
import inView from "../measure/named/inView";
import { isUpright, viewOf } from "../measure/named/orientation";
import { analyzePosture } from "../measure/named/proposals";
import { photoDoubts } from "../viewpoint/photoDoubts";
import { doubtsOf, isAboutTest, isViewInDoubt, withWordOn } from "./doubts";
import { followUp, hasHandWork } from "./followUp";
import { judgeTest, judgeView } from "./judgePhoto";
import { isInRound, isSameTrial, movedTo, placeOf } from "./places";

const keyOf = (measurement) => (measurement.name ? `${identityOf(measurement)}:${measurement.view}` : "plain");

/** Whether detection has given a visit's photo such a measurement, whatever has become of it since. */
export const wasGiven = (measurement, photo) => Boolean(photo.analysis?.given?.includes(keyOf(measurement)));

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
  const wasDeleted = (one) => present.length > 0 && wasGiven(one, photo);
  return [...present, ...detected.filter((one) => !present.some(isLike(one)) && !wasDeleted(one))];
}

const withoutPose = ({ outcome, cause }, { photo, measurements }) => ({
  view: photo.view,
  analysis: { ...photo.analysis, outcome, cause, doubts: doubtsOf(photo) },
  measurements: isViewInDoubt(photo) ? measurements : turnedTo(photo.view, measurements),
});

function flawsOf(place, { landmarks, view, measurements }, photo) {
  if (isInRound(place))
    return isUpright(landmarks, photo) ? photoDoubts(landmarks, photo, view) : [{ code: "notUpright" }];
  // Any other test needs only its own part of the body.
  return photoDoubts(landmarks, photo, view).filter(({ code }) => code !== "cutOff" || measurements.length === 0);
}

function withPose({ outcome, landmarks, rough }, { photo, measurements }, { others, earlier }) {
  const seen = viewOf(landmarks, photo);
  const { view, doubt } = photo.analysis?.viewConfirmed ? photo : judgeView(placeOf(photo), seen, others);
  const analysis = {
    ...photo.analysis,
    outcome,
    cause: null,
    seen,
    viewpoint: null,
    hiddenBy: null,
    tooUnsure: false,
    incomplete: [],
  };
  if (doubt?.code === "otherView") return { view, analysis: { ...analysis, doubts: [doubt] }, measurements };

  const place = placeOf({ ...photo, view });
  const posture = analyzePosture(
    landmarks,
    photo,
    isInRound(place) ? { view, standing: true } : { view, trial: photo },
  );
  const detected = followUp(posture, photo, earlier);
  // The posture's own landmarks already take the test's word for which leg is raised.
  const unprompted = analyzePosture(landmarks, photo, { view }).landmarks;
  const otherTest =
    !doubt && judgeTest(place, guessTrial(unprompted, photo, view), guessPosture(unprompted, photo, view));
  const doubts = [
    doubt,
    otherTest,
    ...flawsOf(place, posture, photo).filter(({ code }) => !(otherTest && code === "notUpright")),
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
      hiddenBy: posture.hiddenBy,
      tooUnsure: posture.measurements.length + posture.incomplete.length === 0,
      doubts,
      incomplete,
      given: detected.measurements.map(keyOf),
    },
    measurements: merged({ photo, measurements }, posture, detected.measurements),
  };
}

/** The patch by which the user says that a photo belongs in a place, and so also answers a doubt about its test. */
function toldTo(photo, place) {
  const patch = movedTo(photo, place);
  const testBy = doubtsOf(photo).some(isAboutTest) ? "user" : patch.testBy;
  return { ...patch, analysis: withWordOn(photo, { ...patch, testBy }) };
}

/** What detection gave a photo for another test goes, unless it has been worked on. */
function forItsTest({ photo, measurements }, { measuredAs, given } = {}) {
  if (!measuredAs || isSameTrial(measuredAs, placeOf(photo))) return { photo, measurements };
  return {
    photo: { ...photo, analysis: { ...photo.analysis, given: [] } },
    measurements: measurements.filter((one) => hasHandWork(one) || !one.name || !given?.includes(keyOf(one))),
  };
}

/**
 * What a `detection` makes of one of a visit's `{ photo, measurements }`: all of its `measurements`, and a patch for
 * the photo with its `view` and `analysis`. The visit's `others` have the same shape, `earlier` is what `earlierViews`
 * gives, and `place` is the user's word on what the photo shows.
 */
export default function analyzeView(detection, { photo, measurements }, { others = [], earlier = {}, place } = {}) {
  const told = place && toldTo(photo, place);
  const current = forItsTest({ photo: { ...photo, ...told }, measurements }, photo.analysis ?? undefined);
  const { analysis, ...made } = (detection.outcome === "found" ? withPose : withoutPose)(detection, current, {
    others,
    earlier,
  });
  const doubts = analysis.doubts.filter(({ code }) => !analysis.accepted?.includes(code));
  const measuredAs = placeOf({ ...current.photo, view: made.view });
  return { ...told, ...made, analysis: { asked: placeOf(photo), ...analysis, measuredAs, doubts } };
}
