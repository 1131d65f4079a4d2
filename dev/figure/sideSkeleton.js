import { add, apex, between, blend, limb, rigid, rotate, subtract } from "./warps";

// The figure faces +x.
const [EAR, SHOULDER, ELBOW, WRIST, HIP, KNEE, ANKLE] = [157.5, 136, 107, 83, 88.5, 48, 7.5].map((y) => [0, y]);
const HEEL = [-4.2, 1.6];
const TOE = [16.8, 1.6];
const [C7, MID_BACK, T12] = [
  [-6, 144.5],
  [-10.2, 129],
  [-7, 113],
];
// The far side peeps out, as it does through a lens. It moves as a whole, so its angles stay true.
const FAR_SHIFT = [2, 1];

const hang = (from, restFrom, restTo, deg) => add(from, rotate(subtract(restTo, restFrom), deg));

function poseLeg(hip, trunkLean, { hipFlexion, kneeFlexion, ankleFlexion }) {
  const thighDeg = hipFlexion - trunkLean;
  const footDeg = thighDeg - kneeFlexion + ankleFlexion;
  const knee = hang(hip, HIP, KNEE, thighDeg);
  const ankle = hang(knee, KNEE, ANKLE, thighDeg - kneeFlexion);
  const joints = [
    { rest: HIP, posed: hip, soft: 15, flatten: 0.45 },
    { rest: KNEE, posed: knee, soft: 6 },
    { rest: ANKLE, posed: ankle, soft: 3 },
  ];
  const warp = limb(joints, -trunkLean, footDeg);
  return { warp, joints: { hip, knee, ankle, heel: warp(HEEL), foot_index: warp(TOE) } };
}

function poseArm(shoulder, trunkLean, { shoulderFlexion, elbowFlexion, shoulderRotation }) {
  const isEndOn = shoulderRotation !== undefined;
  const armDeg = isEndOn ? 90 + shoulderRotation : shoulderFlexion - trunkLean;
  const elbow = between(shoulder, hang(shoulder, SHOULDER, ELBOW, armDeg), isEndOn ? 0.2 : 1);
  const wrist = hang(elbow, ELBOW, WRIST, isEndOn ? armDeg : armDeg + elbowFlexion);
  const joints = [
    { rest: SHOULDER, posed: shoulder, soft: 1 },
    { rest: ELBOW, posed: elbow, soft: 4 },
    { rest: WRIST, posed: wrist, soft: 1 },
  ];
  const warp = limb(joints, armDeg);
  const hand = { pinky: warp([-2.4, 74]), index: warp([2, 73.5]), thumb: warp([4.2, 76]) };
  return { warp, joints: { shoulder, elbow, wrist, ...hand } };
}

/** Where the hip must be for the lower foot to stand on the floor at x = 0. */
function plantedHip(pose) {
  const [left, right] = ["left", "right"].map((side) => {
    const { ankle, heel, foot_index } = poseLeg([0, 0], pose.trunkLean, pose[side]).joints;
    return [-ankle[0], HEEL[1] - Math.min(heel[1], foot_index[1])];
  });
  return left[1] > right[1] ? left : right;
}

/** The joints and warps of the figure seen from its `near` side. */
export default function sideSkeleton(pose, near) {
  const hip = plantedHip(pose);
  const trunk = rigid(HIP, hip, -pose.trunkLean);
  const shoulder = trunk(SHOULDER);
  // The gaze stays nearly level as the trunk leans.
  const head = rigid(EAR, hang(shoulder, SHOULDER, EAR, -pose.forwardHead), -pose.trunkLean * 0.35 - pose.neckFlexion);
  const neck = blend(trunk, head, 139, 156);

  const [c7, t12] = [neck(C7), trunk(T12)];
  const thoracicApex = apex(t12, c7, pose.thoracicCurve);
  const rounding = subtract(thoracicApex, trunk(MID_BACK));
  const torso = (point) => {
    const share = point[0] < 0 ? Math.max(0, 1 - ((point[1] - MID_BACK[1]) / 16) ** 2) : 0;
    return between(neck(point), add(neck(point), rounding), share);
  };
  const pelvicRim = (x) => trunk(add([0, 97], rotate([x, 0], -pose.pelvicTilt)));

  const sideOf = (side) => {
    const shift = (point) => (side === near ? point : add(point, FAR_SHIFT));
    const leg = poseLeg(shift(hip), pose.trunkLean, pose[side]);
    const arm = poseArm(shift(shoulder), pose.trunkLean, pose[side]);
    const onHead = (x, y) => shift(head([x, y]));
    const joints = {
      ...leg.joints,
      ...arm.joints,
      ear: onHead(...EAR),
      eye_inner: onHead(8.3, 159),
      eye: onHead(7.8, 159),
      eye_outer: onHead(6.6, 159),
      mouth: onHead(8, 151.9),
      asis: shift(pelvicRim(8.8)),
      psis: shift(pelvicRim(-8.2)),
    };
    return { leg: leg.warp, arm: arm.warp, joints };
  };

  const joints = { nose: head([11.2, 155.4]), c7, thoracic_apex: thoracicApex, t12 };
  return { head, torso, joints, left: sideOf("left"), right: sideOf("right") };
}
