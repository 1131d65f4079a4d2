import { extent, pairs, range } from "d3-array";
import { TESTS } from "../bodyTests/table";
import { rotated, toRadians } from "../measure/geometry";
import { VIEWS } from "../measure/named/views";
import { clamp } from "../utils/clamp";
import { closedCurve, flipped, knots, straightLine, whole } from "./curves";
import { BACK, FRONT, HALF_TRUNK } from "./frontalBody";
import { SIDE } from "./sideBody";

// The standing drawing, bent at its joints. It is posed as seen from the right or the back, and mirrored last.

const ARM = `-4.8,36 -2.8,31.4 2.4,31.2 5,36.4 4.8,48 3.8,60 4.2,68 2.6,85 4,91 3,99 0,102 -2.2,97 -2.4,86 -4,70
  -3.9,62 -4.8,48`;
const [SHOULDER_Y, ELBOW_Y] = [35.4, 62];
const NECK = { pivot: [-1, 23], soft: 6, toward: -1 };
const HANGING_DEG = 9;
const KNOT_GAP = 3.7;

// What a photo with a position but no test is pictured as.
const RESTING = {
  standing: {},
  lying: {},
  sitting: { hipFlexion: 88, kneeFlexion: 88, shoulderFlexion: 5, elbowFlexion: 55 },
  other: { trunkLean: 38, hipFlexion: 112, kneeFlexion: 105, ankleFlexion: 31, shoulderFlexion: 110, neckFlexion: -25 },
};

function turned([x, y], [pivotX, pivotY], degrees) {
  const arm = rotated({ x: x - pivotX, y: y - pivotY }, degrees);
  return [pivotX + arm.x, pivotY + arm.y];
}

/** A closed shape with knots close enough together to go round a bent joint. */
const dense = (shape) =>
  pairs([...shape, shape[0]]).flatMap(([[x, y], [toX, toY]]) => {
    const steps = Math.max(1, Math.floor(Math.hypot(toX - x, toY - y) / KNOT_GAP));
    return range(steps).map((step) => [x + ((toX - x) * step) / steps, y + ((toY - y) * step) / steps]);
  });

/** Turns what lies beyond each joint clockwise, the outermost joint first. Knots that a crease swallows are dropped. */
const bent = (shape, joints) =>
  dense(shape).flatMap((rest) => {
    let knot = rest;
    for (const { pivot, degrees, soft, toward = 1 } of joints) {
      const [aside, beyond] = [rest[0] - pivot[0], toward * (rest[1] - pivot[1])];
      const isInside = aside * degrees * toward < 0;
      if (isInside && Math.abs(beyond) < Math.abs(aside * Math.tan(toRadians(degrees / 2)))) return [];
      knot = turned(knot, pivot, degrees * (isInside ? Number(beyond > 0) : clamp(0.5 + beyond / (2 * soft), 0, 1)));
    }
    return [knot];
  });

const legJoints = ({ hipFlexion = 0, kneeFlexion = 0, ankleFlexion = 0 }) => [
  { pivot: SIDE.spots.ankle, degrees: -ankleFlexion, soft: 3 },
  { pivot: SIDE.spots.knee, degrees: kneeFlexion, soft: 6 },
  { pivot: SIDE.spots.hip, degrees: -hipFlexion, soft: 10 },
];

function armInProfile({ shoulderFlexion = 0, elbowFlexion = 0, shoulderRotation }) {
  const shoulder = [0, SHOULDER_Y];
  if (shoulderRotation === undefined) {
    const arm = bent(knots(ARM), [{ pivot: [0, ELBOW_Y], degrees: -elbowFlexion, soft: 5 }]);
    return arm.map((knot) => turned(knot, shoulder, -shoulderFlexion));
  }
  // The upper arm points at the camera, so the forearm starts at the shoulder.
  return knots(ARM)
    .filter(([, y]) => y < SHOULDER_Y + 2 || y > ELBOW_Y + 4)
    .map(([x, y]) => turned([x, y > ELBOW_Y ? y - ELBOW_Y + SHOULDER_Y : y], shoulder, -90 - shoulderRotation));
}

function inProfile(pose, region) {
  const neck = { ...NECK, degrees: pose.neckFlexion ?? 0 };
  const body = bent(knots(SIDE.outline), [...legJoints(pose.other ?? pose), neck]);
  const [ankle, knee, hip] = legJoints(pose);
  const leg = bent(knots(SIDE.leg), [ankle, knee]).map((knot) => turned(knot, hip.pivot, hip.degrees));
  const arm = armInProfile(pose);
  return {
    hair: knots(SIDE.hair).map((knot) => turned(knot, neck.pivot, neck.degrees)),
    still: region === "Arm" ? [body] : [body, arm],
    tested: { Leg: [leg], Arm: [arm] }[region] ?? [],
  };
}

function faceOn(pose, region, view, testSide) {
  const sides = { right: [1], left: [-1] }[testSide] ?? [1, -1];
  const neck = { ...NECK, pivot: [0, NECK.pivot[1]], soft: 4, degrees: sides[0] * (pose.neckSideFlexion ?? 0) };
  const isTested = (side) => region === "Arm" && sides.includes(side);
  const armOn = (side) =>
    knots(ARM)
      .map((knot) => turned(knot, [0, SHOULDER_Y], -(isTested(side) ? pose.shoulderAbduction : HANGING_DEG)))
      .map(([x, y]) => [side * (x + FRONT.spots.shoulder[0]), y]);
  return {
    hair: whole(knots((view === "front" ? FRONT : BACK).hair)).map((knot) => turned(knot, neck.pivot, neck.degrees)),
    still: [...[1, -1].filter((side) => !isTested(side)).map(armOn), bent(whole(knots(HALF_TRUNK)), [neck])],
    tested: sides.filter(isTested).map(armOn),
  };
}

/** The floor or couch under a body whose knots span `xs`, and a seat with its desk. */
function supportsFor({ test, position }, [left, right], floor) {
  const ground = `${Math.min(left, -18) - 5},${floor} ${Math.max(right, 18) + 5},${floor}`;
  const seat = `-15,55 -15,95.5 30,95.5|8,95.5 8,${floor}`;
  const desk = `34,67 66,67|62,67 62,${floor}`;
  const lines = [ground, position === "sitting" && seat, test === "seated_desk" && desk].filter(Boolean);
  return lines.flatMap((text) => text.split("|")).map(knots);
}

/**
 * A body that does a trial, as SVG paths in centimetres: its `still` parts from back to front, the `tested` limb over
 * them, and all of those as one `path`; its `hair`; the `supports` that it stands, sits or lies on; and their `box`.
 */
export default function trialOutline(trial, view) {
  const { position, pose, region } = TESTS[trial.test] ?? { ...trial, pose: RESTING[trial.position] };
  const { plane, mirror } = VIEWS[view];
  const { hair, still, tested } = (plane === "frontal" ? faceOn : inProfile)(pose, region, view, trial.testSide);
  const lean = position === "lying" ? -90 : plane === "frontal" ? 0 : (pose.trunkLean ?? 0);
  const leaning = (shape) => shape.map((knot) => turned(knot, SIDE.spots.hip, lean));
  const facing = (shape) => (mirror < 0 ? flipped(shape) : shape);
  const pathOf = (shape) => closedCurve(facing(leaning(shape)));

  const all = leaning([...still, ...tested].flat());
  const [top, floor] = extent(all, ([, y]) => y);
  const across = (shape) => extent(shape, ([x]) => x);
  const supports = supportsFor({ test: trial.test, position }, across(all), floor).map(facing);
  const [left, right] = across(supports.flat());
  const paths = { still: still.map(pathOf), tested: tested.map(pathOf).join("") };
  return {
    ...paths,
    path: paths.still.join("") + paths.tested,
    hair: pathOf(hair),
    supports: supports.map((shape) => straightLine(shape)).join(""),
    box: { x: left, y: top, width: right - left, height: floor - top },
  };
}

const MARGIN = 5;

/** The square of an outline that a small picture shows: all of it, or its top where the test has a `closeUp`. */
export function squareOn({ box }, test) {
  const { closeUp } = TESTS[test] ?? {};
  const side = Math.max(box.width, closeUp ?? box.height) + 2 * MARGIN;
  return { x: box.x + (box.width - side) / 2, y: box.y - (closeUp ? MARGIN : (side - box.height) / 2), side };
}
