// Flexion where the camera does not see it square-on. The model's own depth is not enough for it: face on, it can read a
// deep squat as a straight leg.
import { greatest, max, mean, median } from "d3-array";
import { bodyOf, isSure, landmarksByName, oppositeOf, torsoLength } from "../body/landmarks";
import { distance, midpoint, moved, toDegrees, toPixels, toRadians, vector, vertexAngle } from "../measure/geometry";
import { namedMeasurement } from "../measure/named/catalog";
import { signedValuesOf } from "../measure/named/signed";
import { SIDES } from "../measure/named/views";
import oncePerObject from "../utils/oncePerObject";
import { rising } from "../utils/ramps";
import { castOntoBody, focalPxOf } from "../viewpoint/camera";
import { toLandmarks } from "./joints";

/** The angles that can be estimated, each with the ± that held about nine in ten of its errors on rendered people. */
export const ESTIMATES = {
  knee_angle: { plusMinus: 15 },
  hip_angle: { plusMinus: 25 },
  elbow_angle: { plusMinus: 20 },
  trunk_lean: { plusMinus: 15 },
};

/** Across the long side of a phone's video. */
export const VIDEO_FOV_DEG = 65;
export const TORSO_METRES = 0.5;

// A foot is planted while it stays within this many torsos of one spot.
const PLANTED = { torsos: 0.2, ms: 900, strayMs: 450 };
// Under loose clothes, a standing leg's length wanders by a twentieth.
const STRAIGHT = { bendDeg: 25, trunks: 1.12, ofOtherLeg: 0.85, ofLongest: 0.935 };
// Of a squat's knee bend, the thigh makes this share and the shin the rest, which takes the hips back.
export const THIGH_SHARE = 0.67;
// Cues that show less than this share of the bend that the leg's length does have missed it.
const AGREEING_SHARE = [0.5, 0.7];
// Between rendered people, who read low, and real ones, who read high.
// From behind, the model also leaves the hips up to a twelfth of a leg too high.
const KNEE_GAIN = { usual: 1.02, behind: 0.05 };
// A leg that is bent by less is hardly shorter than its own wobble.
const HARDLY_BENT_DEG = [10, 40];
// Nearer to face on than this, the picture holds too little of a forward movement to stretch it out again.
const LEAST_SLANT_DEG = 33;
const MOST_SIDEWAYS = 0.7;
const SQUARE = { width: 1000, height: 1000 };

export const legOf = (body, side) => ["hip", "knee", "ankle"].map((part) => body[`${side}_${part}`]);
export const spanOf = ([hip, , ankle]) => distance(hip, ankle);
export const bendOf = (leg) => 180 - vertexAngle(...leg);

// Many angles are read from the same samples.
export const bodyIn = oncePerObject((joints, video) => bodyOf(toLandmarks(joints), video));

/**
 * The times through which a leg keeps its distance from the camera, because its foot is planted or the person lies,
 * each with the `length` that the leg has there when it is straight. A time in which it never is has none.
 */
export function straightLegs({ lyingDeg: lies }, samples, side, video) {
  const runs = [];
  let latest;
  for (const { timeMs, joints } of samples) {
    const body = bodyIn(joints, video);
    const leg = legOf(body, side);
    if (!leg.every(isSure)) continue;
    const isOpen = (run) => run === latest || timeMs - run.at(-1).timeMs < PLANTED.strayMs;
    const isHere = (run) => lies || distance(run[run.length >> 1].leg[2], leg[2]) < PLANTED.torsos * torsoLength(body);
    latest = runs.find((run) => isOpen(run) && isHere(run)) ?? [];
    if (latest.length === 0) runs.push(latest);
    latest.push({ timeMs, body, leg, span: spanOf(leg) });
  }
  return runs.flatMap((run) => {
    const { body, leg, span } = greatest(run, (one) => one.span);
    const isStraight =
      bendOf(leg) < STRAIGHT.bendDeg &&
      span > STRAIGHT.trunks * distance(body.mid_hip, body.mid_shoulder) &&
      span > STRAIGHT.ofOtherLeg * max(Object.keys(SIDES), (either) => spanOf(legOf(body, either)));
    if (!isStraight || run.at(-1).timeMs - run[0].timeMs < PLANTED.ms) return [];
    const straight = run.filter((one) => one.span >= STRAIGHT.ofLongest * span);
    // A leg also seems short as the body steps onto it or off it.
    const otherFootAt = (some, end) => some.at(end).body[oppositeOf(`${side}_ankle`)];
    const stays = (end) =>
      lies || distance(otherFootAt(run, end), otherFootAt(run, run.length >> 1)) < PLANTED.torsos * torsoLength(body);
    const [fromMs, toMs] = [0, -1].map(
      (end) => (run === (end ? latest : runs[0]) && stays(end) ? run : straight).at(end).timeMs,
    );
    const foot = lies ? null : { x: mean(straight, (one) => one.leg[2].x), y: mean(straight, (one) => one.leg[2].y) };
    return { fromMs, toMs, foot, length: median(straight, (one) => one.span) };
  });
}

export const during = (runs, timeMs) => runs.find(({ fromMs, toMs }) => fromMs <= timeMs && timeMs <= toMs);

/** A knee's bend from how much nearer the hip has come to the ankle, which shows from every side. */
export function bendFromSpan([hip, , ankle], { length, foot }, yawDeg, video) {
  const centre = { x: video.width / 2, y: video.height / 2 };
  const focalPx = focalPxOf(video, VIDEO_FOV_DEG);
  const toward = foot ? (Math.cos(toRadians(yawDeg)) * length) / 2 / focalPx : 0;
  const base = foot && distance(ankle, foot) < 0.12 * length ? midpoint(ankle, foot) : ankle;
  let bend = 0;
  // Hips that have gone back, away from the camera, lie further from the picture's middle than they seem.
  for (let round = 0; round < 8; round++) {
    const away = toward * (Math.sin(THIGH_SHARE * bend) - Math.sin((1 - THIGH_SHARE) * bend));
    const span = distance(moved(hip, vector(centre, hip), away), base);
    bend = 2 * Math.acos(Math.min(1, Math.hypot(span, away * focalPx) / length));
  }
  return toDegrees(bend);
}

/** A track of the first release does not say how far its person was turned. */
const yawIn = ({ yawDeg, square, facing }) => yawDeg ?? 90 + (facing.frontal === "front" ? -1 : 1) * (square ? 90 : 45);

const showsForward = ({ yawDeg = 0 }) => Math.abs(Math.abs(yawDeg) - 90) <= 90 - LEAST_SLANT_DEG;

export const canEstimate = (name, stint) => name === "knee_angle" || (name in ESTIMATES && showsForward(stint));

/** The share of a limb's first bone that points to the person's side, as far as the model's depth tells. */
function sidewaysShare(joints, names, yawDeg, video) {
  const body = bodyIn(joints, video);
  const { x, y } = vector(...names.map((name) => body[name]));
  const z = ((joints[names[1]][3] - joints[names[0]][3]) * torsoLength(body)) / TORSO_METRES;
  return Math.abs(x * Math.cos(toRadians(yawDeg)) + z * Math.sin(toRadians(yawDeg))) / Math.hypot(x, y, z);
}

/**
 * For a naming in one stint: whether it `canRead` a sample, and the `valueOf` a measurement at a time, given the
 * `hintIn` that sample. The points are cast onto the plane in which the person moves forward, and a planted leg
 * that is well bent is judged by its length.
 */
export default function estimatorFor(stint, samples, { name, side, view }, video) {
  const { lyingDeg = 0 } = stint;
  const yawDeg = yawIn(stint);
  const legs = name === "knee_angle" ? straightLegs(stint, samples, side, video) : [];
  const upright = { ...video, levelDeg: lyingDeg + (video.levelDeg ?? 0) };
  const camera = {
    pitchDeg: lyingDeg ? 0 : (video.pitchDeg ?? 0),
    fovDeg: VIDEO_FOV_DEG,
    turnDeg: 90 * Math.sign(yawDeg) - yawDeg,
  };
  const gain = KNEE_GAIN.usual + KNEE_GAIN.behind * Math.max(0, -Math.cos(toRadians(yawDeg)));
  const hasTrunk = ["hip_angle", "trunk_lean"].includes(name);
  const arm = name === "elbow_angle" && !lyingDeg && [`${side}_shoulder`, `${side}_elbow`];

  function inPlane(measurement) {
    const cast = castOntoBody(upright, { ...camera, centre: measurement.points[0], stature: 1 });
    return signedValuesOf({ ...measurement, points: measurement.points.map((point) => cast(point)) }, SQUARE)[0];
  }

  /** The knee's bend by the model's depth. A track of the first release has none. */
  function bendByDepth({ joints }) {
    const body = bodyIn(joints, video);
    const scale = torsoLength(body) / TORSO_METRES;
    const [hip, knee, ankle] = legOf(body, side).map(({ x, y, landmark }) => [x, y, scale * joints[landmark][3]]);
    const [thigh, shin, span] = [
      [hip, knee],
      [knee, ankle],
      [hip, ankle],
    ].map(([a, b]) => Math.hypot(...a.map((value, axis) => value - b[axis])));
    return toDegrees(Math.acos((span ** 2 - thigh ** 2 - shin ** 2) / (2 * thigh * shin))) || 0;
  }

  /** A shoulder lies further out than its hip, so the trunk's midline leans by this much more than its side. */
  function leanOfMidline({ joints }) {
    const body = landmarksByName(toLandmarks(joints));
    const leanOf = (which) =>
      inPlane({
        ...namedMeasurement({ name: "trunk_lean", view }),
        points: [body[`${which}_hip`], body[`${which}_shoulder`]],
      });
    return leanOf("mid") - leanOf(side ?? view);
  }

  function valueOf(measurement, timeMs, hint) {
    const straight = during(legs, timeMs);
    const seen = showsForward(stint) ? inPlane(measurement) : null;
    if (!straight) return hasTrunk ? seen + hint : seen;
    const bySpan = bendFromSpan(
      measurement.points.map((point) => toPixels(point, video)),
      straight,
      yawDeg,
      video,
    );
    // The model's hip slides along the thigh, which misleads the length but not the direction.
    const byDirection = Math.min(bySpan, Math.max(hint, seen));
    const bent = gain * (bySpan + ((byDirection - bySpan) * rising(byDirection / (bySpan || 1), AGREEING_SHARE)) / 2);
    const trust = rising(seen === null ? bySpan : Math.max(seen, bySpan - HARDLY_BENT_DEG[1] / 2), HARDLY_BENT_DEG);
    return trust * bent + (1 - trust) * (seen ?? 0);
  }

  const canRead = ({ timeMs, joints }) =>
    showsForward(stint) ? !arm || sidewaysShare(joints, arm, yawDeg, video) <= MOST_SIDEWAYS : during(legs, timeMs);
  return { canRead, valueOf, hintIn: hasTrunk ? leanOfMidline : legs.length > 0 ? bendByDepth : () => 0 };
}
