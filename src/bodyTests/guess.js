import { greatest, max } from "d3-array";
import uniqBy from "lodash/uniqBy";
import { isSure, landmarksByName, oppositeOf, partOf } from "../body/landmarks";
import { jointsOf } from "../body/parts";
import { along, AXES, directionTo, distance, turnBetween, vector, vertexAngle, wrapTilt } from "../measure/geometry";
import { agreedView, bodyPointsOf } from "../measure/named/catalog";
import { viewOf } from "../measure/named/orientation";
import { NAMED } from "../measure/named/table";
import { SIDES, VIEWS } from "../measure/named/views";
import { levelled } from "../viewpoint/camera";
import { testsFor, trialKey, trialOf } from "./catalog";
import { STANDING_POSTURE, TESTS } from "./table";

// Each rule gives the tests that a pose may be: one if that is clear, and none if it is only a position. A point that
// is not known makes its angles NaN, which meets no condition.

const UNCLEAR = { test: null, testSide: null, position: null };
const NOWHERE = { x: NaN, y: NaN };
// A knee or elbow between these may be one that hardly bends, or one that is far from straightening.
const [STRAIGHT, BENT] = [30, 45];
// From upright: a lying leg this far round is off the couch.
const LIFTED = 108;

// A turned face seems tipped when its chin is only lifted. It is turned with its nose this many of its widths aside.
const NECK_TIPPED = { square: 15, turned: 25, noseAside: 0.25 };

const bendAt = (a, b, c) => 180 - vertexAngle(a, b, c);

const levelledBody = (landmarks, photo) =>
  landmarksByName(landmarks.map((point) => ({ ...point, ...levelled(point, photo) })));

/** One side of a body in degrees: how far its segments are from how they stand or hang, and its joints from straight. */
function anglesOf(body, side, view) {
  const at = (part, own = side) => body[`${own}_${part}`] ?? body[`mid_${part}`] ?? NOWHERE;
  const [shoulder, elbow, wrist, hip, knee, ankle] = ["shoulder", "elbow", "wrist", "hip", "knee", "ankle"].map(
    (part) => at(part),
  );
  const forward = (low, high) => VIEWS[view].mirror * turnBetween(AXES.vertical, vector(low, high));
  const lean = (low, high) => Math.abs(forward(low, high));
  const other = (part) => at(part, oppositeOf(side));
  return {
    ...{ side, trunk: lean(hip, shoulder), thigh: lean(knee, hip), leg: lean(ankle, hip), arm: lean(elbow, shoulder) },
    ...{ knee: bendAt(hip, knee, ankle), elbow: bendAt(shoulder, elbow, wrist) },
    otherThigh: lean(other("knee"), other("hip")),
    stride: forward(other("ankle"), other("hip")) - forward(ankle, hip),
    shinForward: forward(ankle, knee),
    armBack: forward(elbow, shoulder),
    forearmDown: forward(elbow, wrist) - 90,
    gazeDown: lean(at("ear"), at("eye_outer")) - NAMED.neck_flexion.zero,
    armAlone: [at("ear"), hip, knee].every((point) => point === NOWHERE),
    thighInShins: distance(hip, knee) / distance(knee, ankle),
    armInForearms: distance(shoulder, elbow) / distance(elbow, wrist),
  };
}

function positionOf({ trunk, thigh, otherThigh, leg, thighInShins }) {
  if (leg > 65 ? !(trunk < 55) : trunk > 70 && thigh > 65 && Number.isNaN(leg)) return "lying";
  // A thigh that points at the camera is short.
  if ((thigh > 58 && !(otherThigh < 30)) || thighInShins < 0.55) return trunk > 50 ? "other" : "sitting";
  return thigh >= 0 || leg < 20 ? "standing" : null;
}

const endsFor = (bend, straight, bent) => [...(bend < BENT ? [straight] : []), ...(bend > STRAIGHT ? [bent] : [])];

function lyingTests({ thigh, leg, knee }) {
  if (Number.isNaN(knee)) return ["hip_flexion"];
  if (leg > LIFTED && knee < STRAIGHT) return ["straight_leg_raise"];
  if (leg > LIFTED && thigh > 110) return ["hip_flexion", "knee_flexion"];
  return endsFor(knee, "knee_extension", "knee_flexion");
}

/** Undefined where the arms and the head are at rest. */
function upperBodyTests({ arm, armBack, elbow, armInForearms, forearmDown, gazeDown }) {
  if (armInForearms < 0.55) return [forearmDown > 0 ? "shoulder_internal_rotation" : "shoulder_external_rotation"];
  if (arm > 48 && !(elbow > 50)) return armBack > 0 && armBack < 120 ? [] : ["shoulder_flexion"];
  return Math.abs(gazeDown) > 24 ? [gazeDown > 0 ? "neck_flexion" : "neck_extension"] : undefined;
}

function sittingTests(angles) {
  const { trunk, knee, shinForward } = angles;
  if (knee < STRAIGHT) return ["knee_extension"];
  if (Number.isNaN(trunk) || shinForward > 25) return ["knee_flexion", "seated_desk"];
  // People reach and look down at a desk too.
  return ["seated_desk", ...(upperBodyTests(angles) ?? [])];
}

function standingTests(angles) {
  const { trunk, thigh, shinForward, stride, knee, arm, armBack, elbow } = angles;
  if (trunk > 35) return knee > 35 ? [] : ["forward_bend"];
  if (knee > BENT && thigh < 25 && shinForward > 55) return ["knee_flexion"];
  if (knee > STRAIGHT || thigh > 40) return stride > 12 && shinForward > 12 ? ["ankle_lunge"] : [];
  const moved = upperBodyTests(angles);
  if (moved) return moved;
  if (armBack > 20) return elbow > STRAIGHT || armBack < 30 ? [STANDING_POSTURE] : [];
  // Arms are often folded or held forward, to leave the hips in sight.
  if (elbow > BENT) return elbow > 115 ? ["elbow_flexion"] : ["elbow_flexion", STANDING_POSTURE];
  return arm > 22 ? ["elbow_extension", "shoulder_flexion", STANDING_POSTURE] : [STANDING_POSTURE];
}

function leglessTests(angles) {
  const { trunk, elbow, armAlone } = angles;
  if (armAlone && elbow >= 0) return endsFor(elbow, "elbow_extension", "elbow_flexion");
  return trunk > 35 ? undefined : upperBodyTests(angles);
}

const TESTS_IN = { lying: lyingTests, sitting: sittingTests, standing: standingTests, other: () => [] };

// Without a seat, the trunk has to lean over knees that are so far forward.
const squats = ({ trunk, shinForward, knee }) => knee > 60 && trunk > 22 && trunk < 70 && shinForward > 18;

/** The side that does the work: the near one, unless only the far one is known or it has lifted its leg off the couch. */
function workingSide(body, view) {
  const [near, far] = [view, oppositeOf(view)].map((side) => anglesOf(body, side, view));
  const isKnown = ({ side }) => Object.keys(body).filter((name) => name.startsWith(side)).length >= 2;
  const liftsFarLeg = far.thigh > LIFTED && near.thigh < LIFTED && far.thigh - near.thigh > 15;
  return liftsFarLeg || (isKnown(far) && !isKnown(near)) ? far : near;
}

function guessInProfile(body, view) {
  const angles = workingSide(body, view);
  const position = squats(angles) && angles.leg < 45 ? "other" : positionOf(angles);
  const trials = (TESTS_IN[position] ?? leglessTests)(angles)?.map((test) => trialOf(test, angles.side));
  return { position: trials?.length === 0 && angles.knee > STRAIGHT ? "other" : position, trials };
}

const isFaceTurned = ({ nose = NOWHERE, left_ear: left = NOWHERE, right_ear: right = NOWHERE }) =>
  Math.abs(along(directionTo(left, right), left, nose) / distance(left, right) - 0.5) > NECK_TIPPED.noseAside;

function guessFaceOn(body, view) {
  const sides = Object.keys(SIDES).map((side) => anglesOf(body, side, view));
  const straighter = greatest(sides, ({ thighInShins }) => thighInShins) ?? sides[0];
  const halfDown = straighter.thighInShins >= 0.55 && straighter.thighInShins < 0.76;
  const position = halfDown ? "other" : positionOf(straighter);
  const across = (part) => vector(body[`right_${part}`] ?? NOWHERE, body[`left_${part}`] ?? NOWHERE);
  const neck = VIEWS[view].mirror * wrapTilt(turnBetween(across("shoulder"), across("ear")));
  const isTipped = Math.abs(neck) > NECK_TIPPED[isFaceTurned(body) ? "turned" : "square"];
  const isOutward = ({ side, arm, armBack }) => arm > 150 || armBack > 0 === (side === "left");
  const raised = sides.filter((one) => one.arm > 35 && !(one.elbow > 50) && isOutward(one));
  function trials() {
    if (halfDown || position === "lying" || max(sides, ({ trunk }) => trunk) > 35) return [];
    if (raised.length > 0) return [trialOf("shoulder_abduction", raised.length === 1 ? raised[0].side : null)];
    if (isTipped && view === "front") return [trialOf("neck_side_flexion", neck > 0 ? "right" : "left")];
    return (position ?? "standing") === "standing" ? [trialOf(STANDING_POSTURE)] : [];
  }
  return { position, trials: trials() };
}

/** The `position` of a body, or null, and the `trials` that it may show, or undefined where too little of it is known. */
function guessFrom(landmarks, photo, view) {
  return (VIEWS[view].plane === "frontal" ? guessFaceOn : guessInProfile)(levelledBody(landmarks, photo), view);
}

function settled(position, choices) {
  if (choices.length === 1) return { ...choices[0], position: position ?? choices[0].position, choices };
  return { ...UNCLEAR, position: choices.length === 0 ? (position ?? "other") : null, choices };
}

const posturesIn = (view) => testsFor(view).flatMap((test) => (TESTS[test].posture ? trialOf(test) : []));

// An arm is never quite hidden, and one that is left out would pass for hanging.
const seenAmong = (landmarks) =>
  landmarks.filter((point) => isSure(point) || jointsOf("arm").includes(partOf(point.landmark)));

/**
 * The trial that a detected body shows. Its `position` is null where that is unclear, and `choices` are then the
 * likeliest trials.
 */
export function guessTrial(landmarks, photo, view = viewOf(landmarks, photo)) {
  const { position, trials = posturesIn(view) } = guessFrom(seenAmong(landmarks), photo, view);
  return settled(position, trials);
}

/**
 * The posture that a body seems to hold, whatever its arms and head do, as a trial, or null. A chair or desk hides the
 * very joints that tell sitting, so for that even unsure points count: this is only grounds for a question.
 */
export function guessPosture(landmarks, photo, view) {
  const positionBy = (points) => guessFrom(points, photo, view).position;
  const position = positionBy(seenAmong(landmarks)) ?? (positionBy(landmarks) === "sitting" ? "sitting" : null);
  return position && (posturesIn(view).find((one) => one.position === position) ?? { ...UNCLEAR, position });
}

/** Whether, in a test that lifts one leg off a couch, the landmarks have the other leg lifted. */
export function raisesOtherLeg(trial, landmarks, photo, view) {
  const { position, pose } = TESTS[trial?.test] ?? {};
  if (position !== "lying" || !pose?.hipFlexion || trial.testSide !== view) return false;
  return workingSide(levelledBody(landmarks, photo), view).side !== view;
}

const landmarksOf = (measurement) =>
  bodyPointsOf(measurement)
    .slice(0, measurement.points.length)
    .map(({ part, side }, index) => ({ ...measurement.points[index], landmark: side ? `${side}_${part}` : part }));

const trialsMeasuring = ({ name, side, view }) =>
  testsFor(view).flatMap((test) => (TESTS[test].measures.includes(name) ? trialOf(test, side ?? view) : []));

const isOfUpperBody = ({ test }) => TESTS[test].region === "Arm" || test.startsWith("neck_");

/** The same from the points of a photo's measurements, however they were placed, and from what they measure. */
function guessFromPoints(photo, measurements) {
  const named = measurements.filter(({ name }) => NAMED[name]);
  if (named.length === 0)
    return photo.visitId ? settled(null, [trialOf(STANDING_POSTURE)]) : { ...UNCLEAR, choices: [] };
  const view = agreedView(named) ?? photo.view ?? named[0].view;
  const { position, trials } = guessFrom(named.flatMap(landmarksOf), photo, view);
  const measuring = (some) => uniqBy(some.flatMap(trialsMeasuring), trialKey);
  const told = measuring(named.filter(({ name }) => NAMED[name].testOnly));
  if (told.length > 0) return settled(position, told);

  // A visit that stored no test asked for standing posture, whatever the arms and the head then did.
  if (photo.visitId && (!trials || (position !== "sitting" && trials.some(isOfUpperBody)))) {
    return settled(position, [trialOf(STANDING_POSTURE)]);
  }
  if (!trials) return settled(position, uniqBy([...posturesIn(view), ...measuring(named)], trialKey));
  const measured = trials.filter((trial) => measuring(named).some(({ test }) => test === trial.test));
  return settled(position, measured.length > 0 ? measured : trials);
}

/** A photo's trial: as it is stored, and otherwise as the points of its `measurements` tell it. */
export function trialOn(photo, measurements) {
  const { test = null, testSide = null, position } = photo;
  return position ? { test, testSide, position, choices: [] } : guessFromPoints(photo, measurements);
}

/** The fields that store a trial on a photo, as set by the "user" or by a guess from the "pose". */
export const trialFields = ({ test = null, testSide = null, position }, testBy) =>
  position ? { test, testSide, position, testBy } : { ...UNCLEAR, testBy: null };
