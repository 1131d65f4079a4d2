import { bisectCenter, rollup } from "d3-array";
import { wrap } from "../measure/geometry";
import { landmarkNamesOf, proposeMeasurement } from "../measure/named/proposals";
import { signedValuesOf } from "../measure/named/signed";
import { NAMED } from "../measure/named/table";
import { VIEWS } from "../measure/named/views";
import correctionFrom from "./corrections";
import estimatorFor, { canEstimate, ESTIMATES } from "./estimate";
import { isFaceOn, runsOf, samplesIn, stintAt, stintsOf, toLandmarks } from "./joints";
import smoothAt, { widthFor } from "./smoothing";
import stanceOf from "./stance";

const SPIKE_DEG = 25;
// No extreme can hide in so short a gap.
export const BRIDGED_MS = 140;

const bothOf = (name) => (name.startsWith("mid_") ? ["left", "right"].map((side) => name.replace("mid", side)) : name);

/** The stored joints that a naming is read from. */
export const jointNamesOf = (naming) => landmarkNamesOf(naming).flatMap(bothOf);

/**
 * A curve's naming as one stint shows it: from that stint's view, and `estimated` unless that is square to the camera.
 * Null where it can be neither measured nor estimated.
 */
export function namingIn(stint, naming) {
  const { view, facing, square } = stint;
  const own = facing[VIEWS[naming.view].plane];
  const estimated = !square || view !== own;
  if (naming.name === "leg_raise" && !stint.lyingDeg) return null;
  if (estimated && !canEstimate(naming.name, stint)) return null;
  return { ...naming, view: own, side: naming.nearer ? own : naming.side, estimated };
}

function readerFor(track, stint, wanted, video) {
  const naming = namingIn(stint, wanted);
  if (!naming) return () => null;
  const names = jointNamesOf(naming);
  const own = samplesIn(track, stint);
  const estimator = naming.estimated && estimatorFor(stint, own, naming, video);
  const isAlignment = naming.name === "knee_alignment";
  const stance = isFaceOn(stint) && (isAlignment || naming.name === "knee_angle") && stanceOf(own, video);
  const times = stance && stance.map(({ timeMs }) => timeMs);
  const isStanding = (timeMs, value) =>
    stance[bisectCenter(times, timeMs)]?.[isAlignment ? "aligned" : "standing"].includes(naming.side) &&
    Math.abs(value) <= (NAMED[naming.name].proposedUpTo ?? Infinity);

  const valueOf = estimator ? estimator.valueOf : (measurement) => signedValuesOf(measurement, video)[naming.index];

  return ({ timeMs, joints }) => {
    const measurement = proposeMeasurement(naming, toLandmarks(joints, names), video);
    if (!measurement || (estimator && !estimator.canRead({ timeMs, joints }))) return null;
    const hint = estimator ? estimator.hintIn({ joints }) : 0;
    const value = valueOf(measurement, timeMs, hint);
    return stance && !isStanding(timeMs, value) ? null : { timeMs, naming, measurement, value, hint, valueAt: valueOf };
  };
}

/** Gives a function that reads a naming in any sample of the track, unsmoothed; null where the model was unsure. */
export function sightingsIn(track, naming, video) {
  const readers = new Map(stintsOf(track).map((stint) => [stint, readerFor(track, stint, naming, video)]));
  return (sample) => sample.joints && readers.get(stintAt(track, sample.timeMs))(sample);
}

/** One sample far from both neighbours, with no movement leading into or out of it, is the model's mistake. */
function isSpike(sightings, at) {
  const [a, b, value, d, e] = [-2, -1, 0, 1, 2].map((step) => sightings[at + step]?.value);
  const apart = (one, other = one) => Math.abs(wrap(one - other, 360));
  const jump = Math.min(apart(value, b), apart(value, d));
  return jump > SPIKE_DEG && jump > 3 * Math.max(apart(b, a), apart(d, b), apart(d, e));
}

/** An arm that goes on past overhead reads 190°, and after a whole circle 360°. */
const nearestTurn = (value, near = value) => value + 360 * Math.round((near - value) / 360);

const vectorOf = ({ measurement, value, hint }) => [value, hint, ...measurement.points.flatMap(({ x, y }) => [x, y])];

function runsAmong(sightings) {
  let last;
  const kept = sightings.flatMap((sighting, at) => {
    if (!sighting || isSpike(sightings, at)) return [];
    const follows =
      last?.naming === sighting.naming && (last.at === at - 1 || sighting.timeMs - last.timeMs <= BRIDGED_MS);
    last = { ...sighting, at, value: nearestTurn(sighting.value, last?.value), run: follows ? last.run : {} };
    return last;
  });
  return runsOf(kept, ({ run }) => run)
    .filter((run) => run.length > 1)
    .map((run) => ({
      ...run[0],
      times: run.map(({ timeMs }) => timeMs),
      vectors: run.map(vectorOf),
      width: widthFor(run),
    }));
}

/**
 * One angle followed through a track. Its `naming` is `{ name, side, view }` with an `index` among the angles of a
 * chain, and with `nearer` it is whichever limb faces the camera. Gives `at(timeMs)`: `{ measurement, value }` with
 * smoothed points, or null where the model was unsure.
 */
export default function traceOf(track, naming, video) {
  const read = sightingsIn(track, naming, video);
  const runs = runsAmong(track.samples.map(read));
  const runAt = (timeMs) => runs.find(({ times }) => times[0] <= timeMs && timeMs <= times.at(-1));

  // An estimate sets each look against the others, so all must come from one model.
  const anchors = track.anchors
    .map(read)
    .filter((anchor) => anchor && !anchor.naming.estimated && runAt(anchor.timeMs));
  function besideQuick({ timeMs, measurement, value }) {
    const quick = smoothAt(runAt(timeMs), timeMs);
    return { timeMs, quick, precise: vectorOf({ measurement, hint: 0, value: nearestTurn(value, quick[0]) }) };
  }
  const corrections = rollup(
    anchors,
    (own) => correctionFrom(own.map(besideQuick)),
    (anchor) => anchor.naming,
  );

  return function at(timeMs) {
    const run = runAt(timeMs);
    if (!run) return null;
    const smoothed = smoothAt(run, timeMs);
    const [roughly, hint, ...places] = corrections.get(run.naming)?.(smoothed, timeMs) ?? smoothed;
    const points = run.measurement.points.map((point, n) => ({ ...point, x: places[2 * n], y: places[2 * n + 1] }));
    const measurement = { ...run.measurement, points };
    const value = run.valueAt(measurement, timeMs, hint);
    if (value === null) return null;
    const estimate = run.naming.estimated && { value, ...ESTIMATES[naming.name] };
    return { measurement: estimate ? { ...measurement, estimate } : measurement, value: nearestTurn(value, roughly) };
  };
}
