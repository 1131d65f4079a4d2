import { greatest, max } from "d3-array";
import { isSure, landmarksByName } from "../body/landmarks";
import { AXES, distance, turnBetween, vector, vertexAngle, wrapTilt } from "../measure/geometry";
import { agreedView, bodyPointsOf } from "../measure/named/catalog";
import { viewOf } from "../measure/named/orientation";
import { NAMED } from "../measure/named/table";
import { SIDES, VIEWS } from "../measure/named/views";
import { levelled } from "../viewpoint/camera";
import { namingsOf, testsFor, trialOf } from "./catalog";
import { STANDING_POSTURE, TESTS } from "./table";

// A point that is not known makes its angles NaN, which meets no condition here.

const UNCLEAR = { test: null, testSide: null, position: null };
const NOWHERE = { x: NaN, y: NaN };

const fromUpright = (low, high) => Math.abs(turnBetween(AXES.vertical, vector(low, high)));
const bendAt = (a, b, c) => 180 - vertexAngle(a, b, c);

/** One side of a body in degrees: how far its segments are from upright, and how far its joints are bent. */
function anglesOf(body, side) {
  const at = (part) => body[`${side}_${part}`] ?? body[`mid_${part}`] ?? NOWHERE;
  const [shoulder, elbow, wrist, hip, knee, ankle] = ["shoulder", "elbow", "wrist", "hip", "knee", "ankle"].map(at);
  return {
    side,
    trunk: fromUpright(hip, shoulder),
    thigh: fromUpright(knee, hip),
    shin: fromUpright(ankle, knee),
    leg: fromUpright(ankle, hip),
    arm: fromUpright(elbow, shoulder),
    knee: bendAt(hip, knee, ankle),
    elbow: bendAt(shoulder, elbow, wrist),
    thighInShins: distance(hip, knee) / distance(knee, ankle),
    armInForearms: distance(shoulder, elbow) / distance(elbow, wrist),
    forearmRises: wrist.y < elbow.y,
    gaze: fromUpright(at("ear"), at("eye_outer")),
  };
}

function positionOf({ trunk, thigh, leg, thighInShins }) {
  if (leg > 65 && !(trunk < 55)) return "lying";
  if ((thigh > 58 || thighInShins < 0.55) && !(trunk > 50)) return "sitting";
  if (thigh > 58) return "other";
  return thigh <= 58 || leg < 20 ? "standing" : null;
}

function lyingTests({ thigh, leg, knee }) {
  if (knee < 35 && leg > 108) return ["straight_leg_raise"];
  if (knee < 30) return ["knee_extension"];
  if (knee < 45) return ["knee_extension", "knee_flexion"];
  if (thigh > 100 && leg > 112) return ["hip_flexion", "knee_flexion"];
  return knee >= 45 ? ["knee_flexion"] : [];
}

function upperBodyTests({ arm, elbow, armInForearms, forearmRises, gaze }) {
  if (armInForearms < 0.55) return [forearmRises ? "shoulder_external_rotation" : "shoulder_internal_rotation"];
  if (arm > 48 && !(elbow > 50)) return ["shoulder_flexion"];
  if (gaze > 112) return ["neck_flexion"];
  return gaze < 48 ? ["neck_extension"] : null;
}

function standingTests(angles) {
  const { trunk, thigh, shin, knee, arm, elbow } = angles;
  if (trunk > 35) return knee > 35 ? [] : ["forward_bend"];
  if (knee > 45 && thigh < 25 && shin > 45) return ["knee_flexion"];
  if (knee > 30) return [];
  return upperBodyTests(angles) ?? (elbow > 45 && arm < 48 ? ["elbow_flexion"] : [STANDING_POSTURE]);
}

function guessInProfile(body, view) {
  const angles = anglesOf(body, view);
  const position = positionOf(angles);
  const tests = {
    lying: lyingTests,
    standing: standingTests,
    sitting: () => (angles.knee < 30 ? ["knee_extension"] : (upperBodyTests(angles) ?? ["seated_desk"])),
    other: () => [],
  }[position]?.(angles);
  return { position, trials: (tests ?? upperBodyTests(angles))?.map((test) => trialOf(test, view)) };
}

function guessFaceOn(body, view) {
  const sides = Object.keys(SIDES).map((side) => anglesOf(body, side));
  const position = positionOf(greatest(sides, ({ thigh }) => -thigh) ?? sides[0]);
  const across = (part) => vector(body[`right_${part}`] ?? NOWHERE, body[`left_${part}`] ?? NOWHERE);
  const neck = VIEWS[view].mirror * wrapTilt(turnBetween(across("shoulder"), across("ear")));
  const raised = sides.filter(({ arm, elbow }) => arm > 35 && !(elbow > 50));
  function trials() {
    if (position === "lying" || position === "other") return [];
    if (raised.length > 0) return [trialOf("shoulder_abduction", raised.length === 1 ? raised[0].side : null)];
    if (Math.abs(neck) > 15 && view === "front") return [trialOf("neck_side_flexion", neck > 0 ? "right" : "left")];
    const stands = position !== "sitting" && !(max(sides, ({ trunk }) => trunk) > 35);
    return stands ? [trialOf(STANDING_POSTURE)] : [];
  }
  return { position, trials: trials() };
}

/** The `position` of a body, or null, and the `trials` that it may show, or undefined where too little of it is known. */
function guessFrom(landmarks, photo, view) {
  const body = landmarksByName(landmarks.map((point) => ({ ...point, ...levelled(point, photo) })));
  return (VIEWS[view].plane === "frontal" ? guessFaceOn : guessInProfile)(body, view);
}

function settled(position, choices) {
  if (choices.length === 1) return { ...choices[0], position: position ?? choices[0].position, choices };
  return { ...UNCLEAR, position: choices.length === 0 ? position : null, choices };
}

const posturesIn = (view) => testsFor(view).flatMap((test) => (TESTS[test].posture ? trialOf(test) : []));

/**
 * The trial that a detected body shows. Its `position` is null where that is unclear, and `choices` are then the
 * likeliest trials.
 */
export function guessTrial(landmarks, photo, view = viewOf(landmarks, photo)) {
  const { position, trials = posturesIn(view) } = guessFrom(landmarks.filter(isSure), photo, view);
  return settled(position, trials);
}

const landmarksOf = (measurement) =>
  bodyPointsOf(measurement)
    .slice(0, measurement.points.length)
    .map(({ part, side }, index) => ({ ...measurement.points[index], landmark: side ? `${side}_${part}` : part }));

/** The same from the points of a photo's measurements, however they were placed. */
function guessFromPoints(photo, measurements) {
  const named = measurements.filter(({ name }) => NAMED[name]);
  const view = photo.view ?? agreedView(named) ?? named[0]?.view;
  if (!view) return { ...UNCLEAR, choices: [] };
  const { position, trials } = guessFrom(named.flatMap(landmarksOf), photo, view);
  if (trials) return settled(position, trials);
  if (photo.visitId) return settled(position, [trialOf(STANDING_POSTURE)]);
  const measuresIt = (trial) => namingsOf(trial, view).some(({ name }) => named.some((one) => one.name === name));
  const byName = testsFor(view)
    .map((test) => trialOf(test, view))
    .filter(measuresIt);
  return settled(position, byName.length > 0 ? byName : posturesIn(view));
}

/** A photo's trial: as it is stored, and otherwise as the points of its `measurements` tell it. */
export function trialOn(photo, measurements) {
  const { test = null, testSide = null, position } = photo;
  return position ? { test, testSide, position, choices: [] } : guessFromPoints(photo, measurements);
}

/** The fields that store a trial on a photo, as set by the "user" or by a guess from the "pose". */
export const trialFields = ({ test = null, testSide = null, position }, testBy) =>
  position ? { test, testSide, position, testBy } : { ...UNCLEAR, testBy: null };
