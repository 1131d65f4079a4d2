// Errors of single frames that the rest of the clip lets us take out of its joints.
import { mean, median, min } from "d3-array";
import mapValues from "lodash/mapValues";
import { isSure, partOf, SURE_CONFIDENCE, torsoLength } from "../body/landmarks";
import { PARTS } from "../body/parts";
import { directionTo, distance, midpoint, moved, toRadians, vertexAngle } from "../measure/geometry";
import { SIDES, VIEWS } from "../measure/named/views";
import { falling, rising } from "../utils/ramps";
import { bendFromSpan, bendOf, bodyIn, during, legOf, spanOf, straightLegs, THIGH_SHARE } from "./estimate";
import { rounded, samplesIn, stintAt, stintsOf } from "./joints";

// A hip that slides along the thigh shortens it too, and that does no harm.
const MOST_GAIN = 1.15;
const FOLDED_DEG = 150;
const DEEP_BEND_DEG = [50, 80];
// In torsos.
const SAME_FOOT = 0.35;
const MOST_HIP_SHIFT = { lying: 0.025, squatting: 0.04 };
const SLIPPED = { torsos: 0.04, degrees: 10 };
// A back that rounds is truly shorter, so this much of a loss is left alone.
const ROUNDED_BACK = 0.05;
const BENT_DEG = [20, 40];
// How far the trunk usually tips forward for each degree of the knees' bend.
const TRUNK_SHARE = 0.35;

/** Side-on, the model cuts the corner of a deeply bent knee. This moves it out until the bones have their length. */
function withWholeBones(legs) {
  return legs.map(({ side, leg, straight }) => {
    const [hip, knee, ankle] = leg;
    const seen = distance(hip, knee) + distance(knee, ankle);
    const bendDeg = bendOf(leg);
    const heightFor = (bones) => Math.sqrt(Math.max(0, bones ** 2 - spanOf(leg) ** 2)) / 2;
    const most = (spanOf(leg) / 2) * Math.tan(toRadians(Math.min(MOST_GAIN * bendDeg, FOLDED_DEG)) / 2);
    const further = rising(bendDeg, DEEP_BEND_DEG) * (Math.min(most, heightFor(straight.length)) - heightFor(seen));
    return [
      `${side}_knee`,
      { ...knee, ...(further > 0 && moved(knee, directionTo(midpoint(hip, ankle), knee), further)) },
    ];
  });
}

const flankOf = (body, side) => ["shoulder", "hip", "knee"].map((part) => body[`${side}_${part}`]);

/** From shoulder to hip on each side, while that hip is straight. */
const trunkLengths = (samples, video) =>
  mapValues(SIDES, (_, side) => {
    const flanks = samples.map(({ joints }) => flankOf(bodyIn(joints, video), side));
    return median(flanks, (flank) => (bendOf(flank) < BENT_DEG[0] ? distance(flank[0], flank[1]) : undefined));
  });

/** Lying, it cuts the hip's corner as a straight leg lifts. This moves the hip out until the trunk has its length. */
const withWholeTrunk = (lengths) => (_, body) =>
  Object.entries(lengths).flatMap(([side, length]) => {
    const [shoulder, hip, knee] = flankOf(body, side);
    const bendDeg = bendOf([shoulder, hip, knee]);
    const lost = length - distance(hip, shoulder);
    if (!(lost > 0) || bendDeg <= BENT_DEG[0]) return [];
    const inside = midpoint(...[shoulder, knee].map((end) => moved(hip, directionTo(hip, end), 1)));
    const weight = rising(bendDeg, BENT_DEG) * falling(bendOf(legOf(body, side)), BENT_DEG);
    const further = Math.min(lost / Math.sin(toRadians(bendDeg / 2)), MOST_HIP_SHIFT.lying * length);
    return [[`${side}_hip`, { ...hip, ...moved(hip, directionTo(inside, hip), weight * further) }]];
  });

/** In a squat, it leaves the hip part of the way up the trunk. This moves the hip back down. */
const withHipSunk = (lengths) => (_, body) =>
  Object.entries(lengths).flatMap(([side, length]) => {
    const [shoulder, hip] = flankOf(body, side);
    const lost = Math.min((1 - ROUNDED_BACK) * length - distance(hip, shoulder), MOST_HIP_SHIFT.squatting * length);
    const further = rising(bendOf(legOf(body, side)), DEEP_BEND_DEG) * lost;
    return further > 0 ? [[`${side}_hip`, { ...hip, ...moved(hip, directionTo(shoulder, hip), further) }]] : [];
  });

/**
 * Face on, knees and shoulders that go forward slide across the picture if the person is turned at all: 8° would make
 * 25° of valgus in a deep squat. This slides them back, by the turn that shows while the person stands.
 */
function withoutTurn(legs, body, { yawDeg }) {
  if (legs.length === 0) return [];
  const back = (point, ahead) => ({ ...point, x: point.x - ahead * Math.sin(toRadians(yawDeg)) });
  const bendIn = ({ bendDeg }) => toRadians(bendDeg * rising(bendDeg, BENT_DEG));
  const knees = legs.map((one) => {
    const [thigh, shin] = [THIGH_SHARE, 1 - THIGH_SHARE].map((share) => share * bendIn(one));
    const ahead = ((one.straight.length / 2) * Math.sin(thigh + shin)) / (Math.cos(thigh) + Math.cos(shin));
    return [`${one.side}_knee`, back(one.leg[1], ahead)];
  });
  const trunk = 0.6 * mean(legs, (one) => one.straight.length * Math.sin(TRUNK_SHARE * bendIn(one)));
  const upper = Object.keys(body).filter((name) => PARTS[partOf(name)].limb !== "leg");
  return [...knees, ...upper.map((name) => [name, back(body[name], trunk)])];
}

/**
 * An ankle that is unclear for a while, as at the frame's edge, is still where its foot was planted. So is one that
 * slips up its shin for a moment, which at a slant would pass for a bend.
 */
function withFeetKept(legs, body, { square }) {
  const offOf = ({ leg, straight: { foot } }) => (foot ? distance(leg[2], foot) / torsoLength(body) : Infinity);
  // What both feet have moved by is the phone's doing.
  const shake = legs.length > 1 ? min(legs, offOf) : 2 * SLIPPED.torsos;
  function isLost(one) {
    const [, knee, ankle] = one.leg;
    if (offOf(one) >= SAME_FOOT) return false;
    const isAlongShin = vertexAngle(ankle, knee, one.straight.foot) < SLIPPED.degrees;
    return !isSure(ankle) || (!square && isAlongShin && offOf(one) > shake + SLIPPED.torsos);
  }
  return legs
    .filter(isLost)
    .map(({ side, straight }) => [`${side}_ankle`, { ...straight.foot, confidence: SURE_CONFIDENCE }]);
}

function menderFor(stint, samples, video) {
  const runs = mapValues(SIDES, (_, side) => straightLegs(stint, samples, side, video));
  const withHipBack = stint.lyingDeg ? withWholeTrunk : withHipSunk;
  const sideOn = [withHipBack(trunkLengths(samples, video)), withWholeBones];
  const whenSquare = VIEWS[stint.view].plane === "sagittal" ? sideOn : [withoutTurn];
  const cures = stint.square ? [withFeetKept, ...whenSquare] : [withFeetKept];

  const cured = (timeMs) => (joints, cure) => {
    const body = bodyIn(joints, video);
    const planted = Object.keys(SIDES).flatMap((side) => {
      const [leg, straight] = [legOf(body, side), during(runs[side], timeMs)];
      return straight ? { side, leg, straight, bendDeg: bendFromSpan(leg, straight, stint.yawDeg, video) } : [];
    });
    const places = new Map(cure(planted, body, stint));
    const stored = ({ x, y, confidence }, depth) => [x / video.width, y / video.height, confidence, depth].map(rounded);
    return mapValues(joints, (joint, name) => (places.has(name) ? stored(places.get(name), joint[3]) : joint));
  };
  return ({ timeMs, joints }) => ({ timeMs, joints: joints && cures.reduce(cured(timeMs), joints) });
}

export default function mended(track, video) {
  const menders = new Map(stintsOf(track).map((stint) => [stint, menderFor(stint, samplesIn(track, stint), video)]));
  const mend = (sample) => menders.get(stintAt(track, sample.timeMs))(sample);
  return { ...track, samples: track.samples.map(mend), anchors: track.anchors.map(mend) };
}
