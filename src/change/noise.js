// The ± of a change. An error that is the same at every visit, such as where a model sees a hip, drops out of a
// change, so this is far narrower than the ± of a value. The camera's place does not drop out, so it is in here.
import { extent, mean } from "d3-array";
import { bodyOf, torsoLength } from "../body/landmarks";
import { toRadians, wrapTilt } from "../measure/geometry";
import { formOf } from "../measure/kinds";
import { bodyPointsOf } from "../measure/named/catalog";
import { signedValuesOf } from "../measure/named/signed";
import { handSlackPx, isAimed, spreadOf, torsoPxOf } from "../measure/precision";
import { bearingOf, focalPxOf } from "../viewpoint/camera";
import { cameraFor, TORSOS_PER_STATURE } from "../viewpoint/viewpointOf";

// Every figure bounds 95% of errors, which is this many standard deviations.
const COVERAGE = 1.96;

// How far a point wanders between two photos of one posture, in torsos, as `npm run bench:change` shows it: because it
// lies a little `offPlane`, however it was placed, and further if it was `detected`. Clothes shift as a joint folds, so
// a detected value may also be off by a share `ofValue`.
const WANDER = {
  shoulder_angle: { offPlane: 0.006, detected: 0.019 },
  shoulder_abduction: { offPlane: 0.008, detected: 0.0185 },
  elbow_angle: { offPlane: 0.006, detected: 0.0135 },
  hip_angle: { offPlane: 0.012, detected: 0.028 },
  shin_lean: { offPlane: 0.008, detected: 0.025 },
  neck_flexion: { offPlane: 0.003, detected: 0.014 },
  neck_extension: { offPlane: 0.003, detected: 0.014 },
  neck_side_flexion: { offPlane: 0.002, detected: 0.0095 },
  head_tilt: { offPlane: 0.001, detected: 0.004 },
  shoulder_level: { offPlane: 0.003, detected: 0.016 },
  trunk_side_lean: { offPlane: 0.012, detected: 0.01 },
  knee_alignment: { offPlane: 0.006, detected: 0.012 },
  head_position: { offPlane: 0.005, detected: 0.014 },
  trunk_lean: { offPlane: 0.008, detected: 0.022 },
  hip_position: { offPlane: 0.012, detected: 0.022 },
  upper_back_curve: { offPlane: 0.0105, detected: 0.006 },
  lower_back_curve: { offPlane: 0.0105, detected: 0.006 },
  knee_angle: { offPlane: 0.003, detected: 0.013, ofValue: 0.025 },
};
const USUAL_WANDER = { offPlane: 0.012, detected: 0.035 };
// Nothing says how deep in the picture the points of a plain measurement lie.
const PLAIN_WANDER = { ...USUAL_WANDER, offPlane: 0.025 };
// A detected point wanders half as far again at this doubt (1 is as likely sure as not), or on a torso this short.
const UNCLEAR = { doubt: 0.55, torsoPx: 70 };

// So many times further on someone who rests against a couch or a chair.
const RESTING = { lying: 1.4, sitting: 1.4 };

// Seen at a slant, a joint that moves toward the camera seems to move aside, as a bent knee passes for a varus one.
// Between two stances a joint moves by this many torsos. `offPlane` allows for a slant up to this many degrees.
const SLANT = { torsos: 0.1, usualDeg: 10 };

const ROLL_DEG = { sensor: 0.4, line: 0.8, unknown: 3 };
// For a camera that the photo does not record, and for a turn that is not corrected for.
const ASSUMED = { pitchDeg: 12, stature: 1.4, turnSdDeg: 5.5 };

function slackPx(point, photo, { torsoPx, offPlane, detected }) {
  if (isAimed(point)) return Math.hypot(offPlane * torsoPx, handSlackPx(point, photo));
  const doubt = Math.sqrt(1 / Math.max(point.confidence ?? 1, 0.05) - 1);
  const unclear = Math.hypot(RESTING[photo.position] ?? 1, doubt / UNCLEAR.doubt, UNCLEAR.torsoPx / torsoPx);
  return torsoPx * Math.hypot(offPlane, detected * unclear);
}

/** In torsos. A level line does not turn when its ends move aside. */
function slantSlack({ viewpoint, reference }, photo) {
  if (!viewpoint || reference === "horizontal") return 0;
  return SLANT.torsos * Math.tan(toRadians(Math.max(0, Math.abs(bearingOf(photo, viewpoint)) - SLANT.usualDeg)));
}

function torsoPxUnder(measurement, photo) {
  const { name, points, viewpoint } = measurement;
  const detected = points.find(({ torsoPx }) => torsoPx);
  if (detected) return detected.torsoPx;
  if (viewpoint) return (viewpoint.stature * focalPxOf(photo, viewpoint.fovDeg)) / TORSOS_PER_STATURE;
  const parts = name ? bodyPointsOf(measurement).slice(0, points.length) : [];
  const joints = parts.map(({ part, side }, index) => ({ ...points[index], landmark: `${side}_${part}` }));
  return Math.max(torsoPxOf({}, photo), torsoLength(bodyOf(joints, photo)));
}

function assumedViewpoint({ points }, photo, torsoPx) {
  const centre = { x: mean(points, ({ x }) => x), y: mean(points, ({ y }) => y) };
  const camera = cameraFor(photo, { x: 0.5, y: 0.5 }, torsoPx);
  const stature = (TORSOS_PER_STATURE * torsoPx) / focalPxOf(photo, camera.fovDeg);
  return { ...camera, assumed: true, centre, stature, turnDeg: 0, turnSdDeg: ASSUMED.turnSdDeg };
}

/** For each value of a named measurement, how far it would move were the viewpoint as wrong as it may be. */
function viewpointNoiseOf(measurement, photo, torsoPx) {
  const viewpoint = measurement.viewpoint ?? assumedViewpoint(measurement, photo, torsoPx);
  const { turnDeg, turnSdDeg, pitchDeg, stature, assumed } = viewpoint;
  const errors = [
    { turnDeg: turnDeg + (turnDeg > 0 ? -COVERAGE : COVERAGE) * turnSdDeg },
    ...(assumed ? [{ pitchDeg: pitchDeg - ASSUMED.pitchDeg }, { stature: stature * ASSUMED.stature }] : []),
  ];
  // A detected point is corrected by less than its joint slides, but may slide as far.
  const points = measurement.points.map(({ x, y }) => ({ x, y }));
  const valuesWith = (error) =>
    signedValuesOf({ ...measurement, points, viewpoint: { ...viewpoint, ...error } }, photo);
  const others = errors.map(valuesWith);
  return valuesWith({}).map((value, index) => Math.hypot(...others.map((other) => wrapTilt(other[index] - value))));
}

/** For each value of a measurement, its share of the ± of a change. Two shares add in quadrature. */
export function noiseOf(measurement, photo) {
  const { name, points } = measurement;
  const torsoPx = torsoPxUnder(measurement, photo);
  const wander = { torsoPx, ...(name ? (WANDER[name] ?? USUAL_WANDER) : PLAIN_WANDER) };
  const slantPx = torsoPx * slantSlack(measurement, photo);
  const slacks = points.map((point) => Math.hypot(slackPx(point, photo, wander), slantPx));
  const fromViewpoint = name ? viewpointNoiseOf(measurement, photo, torsoPx) : [];
  const fromRoll = formOf(measurement).needsReference ? ROLL_DEG[photo.levelSource ?? "unknown"] : 0;
  const isDetected = !points.every(isAimed);
  const fromSize = wander.ofValue && isDetected ? wander.ofValue * signedValuesOf(measurement, photo)[0] : 0;
  return spreadOf(measurement, photo, slacks).map((spread, index) =>
    Math.hypot(spread, fromRoll, fromSize, fromViewpoint[index] ?? 0),
  );
}

// Opposite views differ by their ± one time in twenty, and by this many times it hardly ever.
const DISAGREEMENT = 1.5;

/** One value from the `{ value, noise }` of opposite views, and whether they `disagree` by more than they should. */
export function combineViews(readings) {
  const [low, high] = extent(readings, ({ value }) => value);
  const expectedGap = Math.hypot(...readings.map(({ noise }) => noise));
  // Equal weights, or a person whose two sides differ would seem to change whenever one photo is the clearer.
  return {
    value: mean(readings, ({ value }) => value),
    noise: Math.max(expectedGap, high - low) / readings.length,
    disagree: high - low > DISAGREEMENT * expectedGap,
  };
}

/**
 * The ± of the change between two values. Where one has views that disagree and the other a single view, half their gap
 * is in the difference for certain, so it comes on top of what two single views may differ by.
 */
export function noiseBetween(a, b) {
  const [disputed, other] = a.disagree ? [a, b] : [b, a];
  const isLopsided = disputed.disagree && other.viewCount === 1;
  return isLopsided ? disputed.noise + Math.SQRT2 * other.noise : Math.hypot(a.noise, b.noise);
}
