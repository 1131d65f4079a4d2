import { least, maxIndex, median, mode, range, sort, sum } from "d3-array";
import { torsoLength } from "../body/landmarks";
import { AXES, distance, toDegrees, turnBetween, vector, wrap } from "../measure/geometry";
import { viewsOf } from "../measure/named/orientation";
import { bearingOf, focalPxOf } from "../viewpoint/camera";
import { viewpointOf } from "../viewpoint/viewpointOf";
import { bodyIn, TORSO_METRES, VIDEO_FOV_DEG } from "./estimate";
import { LIMBS, runsOf, toLandmarks, withSidesSwapped } from "./joints";
import { steadySides } from "./sides";

// A body's yaw is 0° as it faces the camera, 90° from its right side and −90° from its left.
const YAWS = range(-180, 180, 15);
// In degree-seconds: a quarter turn is believed after half a second, or a whole one if the person then turns back.
const TURN_COST = 45;
// The model's yaw swings this far through a squat.
const SWAY_DEG = 12;
const SQUARE_DEG = { sagittal: 16, frontal: 10, lying: 22 };
const NEARLY_FACE_ON_DEG = 20;
const STANDING_LOOKS = 15;
// From behind there is no nose, and the heels hide the toes.
const SEEN_TURN_SHARE = { front: 0.8, back: 0.5 };
const MID_TURN_DEG = 47;

/** The model sometimes takes a front for a back. Nobody turns round without showing their side on the way. */
function steadyFront(run, video) {
  const looks = run.map((sample) => ({ sample, ...viewsOf(toLandmarks(sample.joints), video) }));
  const mistaken = runsOf(looks, ({ plane }) => plane === "frontal").flatMap((stretch) => {
    const usual = mode(stretch, ({ frontal }) => frontal);
    return stretch.filter(({ frontal }) => frontal !== usual).map(({ sample }) => sample);
  });
  const turned = (sample) => ({ ...sample, joints: withSidesSwapped(sample.joints, LIMBS.flat()) });
  return run.map((sample) => (mistaken.includes(sample) ? turned(sample) : sample));
}

function yawOf(joints, video) {
  const landmarks = toLandmarks(joints);
  const body = bodyIn(joints, video);
  const up = vector(body.mid_hip, body.mid_shoulder);
  const length = distance(body.mid_hip, body.mid_shoulder) || 1;
  const girdles = ["shoulder", "hip"];
  const across = sum(girdles, (part) => {
    const { x, y } = vector(body[`right_${part}`], body[`left_${part}`]);
    return (TORSO_METRES * (up.x * y - up.y * x)) / length / torsoLength(body);
  });
  const deep = sum(girdles, (part) => Math.abs(joints[`left_${part}`][3] - joints[`right_${part}`][3]));
  const way = viewsOf(landmarks, video).sagittal === "right" ? 1 : -1;
  // Someone who walks across the picture is seen ever more from behind, yet their angles in it stay true.
  const aside = Math.atan2(body.mid_hip.x - video.width / 2, focalPxOf(video, VIDEO_FOV_DEG));
  return wrap(toDegrees(way * Math.atan2(deep, across) + (up.y / length) * aside), 360);
}

/** For each `{ timeMs, yawDeg }`, the yaw that the body holds: the cheapest way through, by Viterbi's algorithm. */
function heldYaws(looks) {
  let paths = YAWS.map(() => ({ cost: 0 }));
  looks.forEach(({ timeMs, yawDeg }, index) => {
    const seconds = Math.min(0.2, (timeMs - (looks[index - 1]?.timeMs ?? -Infinity)) / 1000);
    const best = least(paths, ({ cost }) => cost);
    paths = YAWS.map((held, at) => {
      const off = Math.max(0, Math.abs(wrap(yawDeg - held, 360)) - SWAY_DEG);
      const turns = best.cost + TURN_COST < paths[at].cost;
      return {
        held,
        before: turns ? best : paths[at],
        cost: Math.min(best.cost + TURN_COST, paths[at].cost) + seconds * Math.min(off, 90),
      };
    });
  });
  const held = [];
  for (let path = least(paths, ({ cost }) => cost); path.before; path = path.before) held.push(path.held);
  return held.reverse();
}

/** The quarter turn that would stand the person up: 0° unless they lie. */
function lyingDegOf(samples, video) {
  const leanOf = ({ mid_ankle: low, mid_shoulder: high }) => turnBetween(vector(low, high), AXES.vertical);
  const lean = median(samples, ({ joints }) => leanOf(bodyIn(joints, video)));
  return Math.abs(lean) > 60 ? 90 * Math.sign(lean) : 0;
}

/**
 * Nearly face on, the nose and toes of someone who stands tall tell their turn better than the model's depth. One photo
 * is drawn toward square to quieten it. Many frames need no such help, and what it leaves would pass for valgus.
 */
function withTurnSeen(yawDeg, samples, video) {
  const view = Math.abs(yawDeg) > 90 ? "back" : "front";
  const camera = { ...video, fovDeg: VIDEO_FOV_DEG };
  const heightOf = ({ joints }) => joints.nose[1] - joints.left_ankle[1];
  const tallest = sort(samples, heightOf).slice(0, Math.min(STANDING_LOOKS, Math.ceil(samples.length / 4)));
  const bearing = median(tallest, ({ joints }) => {
    const viewpoint = viewpointOf(toLandmarks(joints), camera, view, { stanceSdDeg: Infinity });
    return viewpoint && bearingOf(camera, viewpoint);
  });
  return wrap(yawDeg + (SEEN_TURN_SHARE[view] * wrap(bearing - yawDeg, 180) || 0), 360);
}

/** How the person stands through samples that each lie `off` the yaw that is `held`. */
function bearingIn(samples, video) {
  const usual = wrap(samples[0].held + median(samples, ({ off }) => off), 360);
  const offSide = (yaw) => Math.abs(Math.abs(yaw) - 90);
  const yawDeg = offSide(usual) > 90 - NEARLY_FACE_ON_DEG ? withTurnSeen(usual, samples, video) : usual;
  const facing = { frontal: Math.abs(yawDeg) > 90 ? "back" : "front", sagittal: yawDeg < 0 ? "left" : "right" };
  const [plane, off] = offSide(yawDeg) < 45 ? ["sagittal", offSide(yawDeg)] : ["frontal", 90 - offSide(yawDeg)];
  const lyingDeg = lyingDegOf(samples, video);
  const square = off <= (lyingDeg ? SQUARE_DEG.lying : SQUARE_DEG[plane]);
  return { yawDeg: Math.round(10 * yawDeg) / 10 + 0, view: facing[plane], facing, square, lyingDeg };
}

/**
 * Gives raw samples steady sides, and divides them into `stints` wherever the person turns. Someone who is not `square`
 * to the camera shows a little of both planes, so a stint's `facing` has a view for each. The track takes those of its
 * longest stint. Samples in mid-turn become a gap. Null until somebody has been seen twice.
 */
export default function settle(raw, video) {
  const unbroken = runsOf(raw, ({ joints }) => Boolean(joints));
  const looks = unbroken.flatMap((run) =>
    steadyFront(run, video).map((sample) => ({ ...sample, run, yawDeg: yawOf(sample.joints, video) })),
  );
  const held = heldYaws(looks);
  const kept = looks
    .map((look, index) => ({ ...look, held: held[index], off: wrap(look.yawDeg - held[index], 360) }))
    .filter(({ off }) => Math.abs(off) <= MID_TURN_DEG);
  if (kept.length < 2) return null;

  const parts = runsOf(kept, (look) => String(look.held));
  const steady = parts.flatMap((part) => runsOf(part, ({ run }) => run)).flatMap((run) => steadySides(run, video));
  const jointsByTime = new Map(steady.map(({ timeMs, joints }) => [timeMs, joints]));
  const bearings = parts.map((part) => bearingIn(part, video));
  return {
    ...bearings[maxIndex(parts, (part) => part.at(-1).timeMs - part[0].timeMs)],
    stints: parts.map(([{ timeMs }], index) => ({ fromMs: timeMs, ...bearings[index] })),
    samples: raw.map(({ timeMs }) => ({ timeMs, joints: jointsByTime.get(timeMs) ?? null })),
  };
}
