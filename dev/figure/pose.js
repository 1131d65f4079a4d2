/** Degrees from neutral. A limb's angle is one number for both sides, or `{ left, right }`. */
const NEUTRAL = {
  // Exact from the side; from the front and back they only bend and shorten the limbs.
  trunkLean: 0, // hip to shoulder against vertical, + forward
  forwardHead: undefined, // shoulder to ear against vertical, + forward; unset, in line with the trunk
  neckFlexion: 0, // the head's nod, + chin down
  thoracicCurve: 28, // the bend of C7, apex, T12
  pelvicTilt: 10, // PSIS to ASIS against horizontal when upright, + anterior
  // Seen from the front and back only.
  sideLean: 0, // + toward the figure's right
  headTilt: 0, // + right side lower, as are the next two
  shoulderLevel: 0,
  hipLevel: 0,
};

const NEUTRAL_LIMBS = {
  // Exact from the side.
  hipFlexion: undefined, // unset, the ankle stays under the hip
  kneeFlexion: 0, // − is hyperextension
  ankleFlexion: undefined, // + dorsiflexion; unset, the foot stays flat
  shoulderFlexion: 0,
  elbowFlexion: 0,
  shoulderRotation: undefined, // the elbow points at the camera, and the forearm this far above level
  // Seen from the front and back only.
  shoulderAbduction: 9,
  kneeValgus: 0, // + knee inward
  rearfootValgus: 0, // + heel outward
};

/** Fills in the defaults and gathers each side's limb angles under `left` and `right`. */
export function completePose(pose) {
  const unknown = Object.keys(pose).find((name) => !(name in NEUTRAL || name in NEUTRAL_LIMBS));
  if (unknown) throw new Error(`The figure has no angle called ${unknown}`);

  const trunk = Object.fromEntries(Object.entries(NEUTRAL).map(([name, neutral]) => [name, pose[name] ?? neutral]));
  const limbsOf = (side) => {
    const given = (name) => (typeof pose[name] === "number" ? pose[name] : pose[name]?.[side]);
    const limbs = Object.fromEntries(Object.entries(NEUTRAL_LIMBS).map(([name, deg]) => [name, given(name) ?? deg]));
    limbs.hipFlexion ??= trunk.trunkLean + limbs.kneeFlexion / 2;
    limbs.ankleFlexion ??= trunk.trunkLean + limbs.kneeFlexion - limbs.hipFlexion;
    return limbs;
  };
  return {
    ...trunk,
    forwardHead: trunk.forwardHead ?? trunk.trunkLean,
    left: limbsOf("left"),
    right: limbsOf("right"),
  };
}

/** A balanced squat with flat feet, from standing at 0° of knee flexion to about 130°. */
export function squatPose(kneeFlexion) {
  const ankleFlexion = kneeFlexion * 0.3;
  const trunkLean = kneeFlexion * 0.37;
  return {
    kneeFlexion,
    ankleFlexion,
    trunkLean,
    hipFlexion: kneeFlexion - ankleFlexion + trunkLean,
    forwardHead: trunkLean * 0.75,
    shoulderFlexion: kneeFlexion * 0.7,
    elbowFlexion: 105 * Math.tanh(kneeFlexion / 55),
  };
}
