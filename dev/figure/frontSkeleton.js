import { add, apex, blend, cos, limb, rigid, rotate } from "./warps";

// The figure's left is +x. Only that half is drawn; the right side's warps mirror it.
const [HEAD, CHEST, PELVIS] = [149, 136, 88.5].map((y) => [0, y]);
const [SHOULDER, ELBOW, WRIST] = [136, 107, 83].map((y) => [16, y]);
const [HIP, KNEE, ANKLE] = [88.5, 48, 7.5].map((y) => [8.8, y]);

/** The length that shows of a bone tipped toward the camera. Flesh keeps it from ever vanishing. */
const shown = (top, bottom, deg) => (top[1] - bottom[1]) * Math.max(0.35, cos(deg));

function poseLeg(pelvis, pelvisDeg, { kneeValgus, rearfootValgus }) {
  const hip = pelvis(HIP);
  const knee = apex(ANKLE, hip, kneeValgus);
  const chain = [
    { rest: HIP, posed: hip, soft: 10 },
    { rest: KNEE, posed: knee, soft: 6 },
    { rest: ANKLE, posed: ANKLE, soft: 3 },
  ];
  const warp = limb(chain, pelvisDeg, 0);
  const alongShank = limb(chain, pelvisDeg);
  const onHeel = (drop) => alongShank(add(ANKLE, rotate([0, -drop], rearfootValgus)));
  const joints = {
    hip,
    knee,
    ankle: ANKLE,
    heel: warp([8.6, 2.5]),
    foot_index: warp([9.6, 0]),
    asis: pelvis([11.2, 96]),
    psis: pelvis([4.5, 98.5]),
    patella: knee,
    tibial_tuberosity: warp([9.9, 41.5]),
    calf: warp([8.8, 26]),
    achilles: warp([8.8, 12]),
    heel_top: onHeel(1),
    heel_base: onHeel(6.5),
  };
  return { warp, joints };
}

function poseArm(chest, chestDeg, trunkLean, { shoulderAbduction, shoulderFlexion, elbowFlexion }) {
  const shoulder = chest(SHOULDER);
  const elbow = add(shoulder, rotate([0, -shown(SHOULDER, ELBOW, shoulderFlexion - trunkLean)], shoulderAbduction));
  // Bent elbows bring the hands together before the chest.
  const forearmDeg = shoulderAbduction - Math.min(150, elbowFlexion * 1.4);
  const wrist = add(elbow, rotate([0, -shown(ELBOW, WRIST, Math.min(55, elbowFlexion))], forearmDeg));
  const chain = [
    { rest: SHOULDER, posed: shoulder, soft: 3 },
    { rest: ELBOW, posed: elbow, soft: 4 },
    { rest: WRIST, posed: wrist, soft: 1 },
  ];
  const warp = limb(chain, chestDeg);
  const hand = { pinky: warp([17.2, 74]), index: warp([15.2, 73.5]), thumb: warp([12.8, 76]) };
  return { warp, joints: { shoulder, elbow, wrist, ...hand } };
}

/** The left half of a body. `sign` is −1 to build the right half as the left half of its mirror image. */
function poseHalf(pose, limbs, hipHeight, sign) {
  const [pelvisDeg, chestDeg] = [pose.hipLevel * sign, pose.shoulderLevel * sign];
  const pelvis = rigid(PELVIS, [0, hipHeight], pelvisDeg);
  const chestAt = add([0, hipHeight], rotate([0, shown(CHEST, PELVIS, pose.trunkLean)], pose.sideLean * sign));
  const chest = rigid(CHEST, chestAt, chestDeg);
  const neck = rotate([0, shown(HEAD, CHEST, pose.forwardHead)], ((pose.sideLean + pose.headTilt) / 2) * sign);
  const head = rigid(HEAD, add(chestAt, neck), pose.headTilt * sign);
  const leg = poseLeg(pelvis, pelvisDeg, limbs);
  const arm = poseArm(chest, chestDeg, pose.trunkLean, limbs);
  const torso = blend(blend(pelvis, chest, 90, 136), head, 140, 152);
  const joints = {
    ...leg.joints,
    ...arm.joints,
    ear: head([7.3, 157.5]),
    eye_inner: head([1.7, 159]),
    eye: head([3.1, 159]),
    eye_outer: head([4.5, 159]),
    mouth: head([2.2, 151.9]),
  };

  const mirror = ([x, y]) => [x * sign, y];
  const mirrored = (warp) => (point) => mirror(warp(point));
  return {
    head: mirrored(head),
    torso: mirrored(torso),
    leg: mirrored(leg.warp),
    arm: mirrored(arm.warp),
    joints: Object.fromEntries(Object.entries(joints).map(([name, point]) => [name, mirror(point)])),
  };
}

/** The joints and warps of the figure seen from the front. The back view is its mirror image. */
export default function frontSkeleton(pose) {
  const legLength = ({ hipFlexion, kneeFlexion }) =>
    shown(HIP, KNEE, hipFlexion - pose.trunkLean) + shown(KNEE, ANKLE, hipFlexion - pose.trunkLean - kneeFlexion);
  const hipHeight = ANKLE[1] + Math.max(legLength(pose.left), legLength(pose.right));
  const left = poseHalf(pose, pose.left, hipHeight, 1);
  const right = poseHalf(pose, pose.right, hipHeight, -1);
  return { head: left.head, left, right, joints: { nose: left.head([0, 155.4]), c7: left.torso([0, 144.5]) } };
}
