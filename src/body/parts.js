const ON_OUTLINE = { detected: true, outline: true, midline: true };

// The body's parts, whichever model finds them. A landmark is a part on a side: `left_knee`, `mid_hip`, or `nose`.
//   noun      what users read
//   midline   it has no left and right
//   detected  detection proposes it; the others are palpated and placed by hand
//   outline   detection finds it on a photo's outline, so a video does not track it
//   limb      for the main joints, the chain that they belong to, in order from the trunk
//   face      it is part of the face
//   out       how far it lies to the side of the midline, in statures, on someone who stands
//   where     how to find it, for the parts that named measurements use; it may differ by view or plane
export const PARTS = {
  nose: { noun: "nose", detected: true, midline: true, face: true },
  eye_inner: { noun: "inner eye", detected: true, face: true },
  eye: { noun: "eye", detected: true, face: true },
  eye_outer: { noun: "outer eye", out: 0.027, detected: true, face: true, where: "the corner nearest the ear" },
  ear: { noun: "ear", out: 0.04, detected: true, limb: "head", face: true, where: "level with its opening" },
  mouth: { noun: "mouth corner", detected: true, face: true },
  shoulder: {
    noun: "shoulder",
    out: 0.105,
    detected: true,
    limb: "arm",
    where: { frontal: "the joint’s centre, below the bony tip", sagittal: "the middle of its rounded cap" },
  },
  elbow: { noun: "elbow", detected: true, limb: "arm", where: "the bony knob on its side" },
  wrist: { noun: "wrist", detected: true, limb: "arm", where: "its middle, at the crease" },
  pinky: { noun: "little finger", detected: true },
  index: { noun: "index finger", detected: true },
  thumb: { noun: "thumb", detected: true },
  hip: {
    noun: "hip",
    out: 0.05,
    detected: true,
    limb: "leg",
    where: {
      front: "the middle of the groin crease",
      back: "the middle of the buttock",
      sagittal: "the bony knob at the top of the thigh",
    },
  },
  knee: {
    noun: "knee",
    out: 0.055,
    detected: true,
    limb: "leg",
    where: { frontal: "halfway across the joint", sagittal: "the knob just above the joint line" },
  },
  ankle: {
    noun: "ankle",
    out: 0.06,
    detected: true,
    limb: "leg",
    where: { frontal: "halfway between the ankle bones", sagittal: "the centre of the ankle bone" },
  },
  heel: { noun: "heel", out: 0.06, detected: true, limb: "leg", where: "its back, just above the sole" },
  foot_index: { noun: "toes", out: 0.07, detected: true, limb: "leg", where: "their tip, just above the sole" },

  sacrum: {
    ...ON_OUTLINE,
    noun: "sacrum",
    where: {
      sagittal: "on the outline, just above the hip joint’s height",
      back: "the middle of the flat bone that ends the spine",
    },
  },
  lower_back: { ...ON_OUTLINE, noun: "lower back", where: "on the outline, a third of the way from hip to shoulder" },
  upper_back: { ...ON_OUTLINE, noun: "upper back", where: "on the outline, at the middle of the shoulder blade" },
  neck_base: { ...ON_OUTLINE, noun: "base of the neck", where: "on the outline, level with the top of the shoulder" },
  crown: { ...ON_OUTLINE, noun: "top of the head" },
  sole: { ...ON_OUTLINE, noun: "sole", midline: false },

  ribs: { noun: "ribs", where: "on the outline, a hand’s width below the armpit" },
  waist: { noun: "waist", where: "on the outline, where it is narrowest" },
  flank: { noun: "side of the hip", where: "on the outline, at the hip joint’s height" },
  tragus: { noun: "tragus", out: 0.04, where: "the flap in front of the ear’s opening" },
  c7: { noun: "C7 vertebra", midline: true, where: "the bump at the base of the neck" },
  thoracic_apex: { noun: "curve’s apex", midline: true, where: "where the upper spine stands out most" },
  t12: { noun: "T12 vertebra", midline: true, where: "on the spine, where the lowest rib joins" },
  asis: { noun: "ASIS", out: 0.07, where: "the bony point at the front of the pelvis" },
  psis: { noun: "PSIS", out: 0.025, where: "the dimple at the back of the pelvis" },
  patella: { noun: "kneecap", where: "its centre" },
  tibial_tuberosity: { noun: "tibial tuberosity", where: "the bump below the kneecap" },
  calf: { noun: "calf", where: "its midline, just below the muscle" },
  achilles: { noun: "Achilles tendon", where: "its midline, above the ankle bones" },
  heel_top: { noun: "heel’s top", where: "its midline, where the tendon joins" },
  heel_base: { noun: "heel’s base", where: "its midline, just above the floor" },
};

/** The main joints, from head to toe. */
export const JOINTS = Object.keys(PARTS).filter((part) => PARTS[part].limb);

export const jointsOf = (limb) => JOINTS.filter((part) => PARTS[part].limb === limb);

const bone = (from, to, more) => ({ ends: [from, to], ...more });
const onBothSides = (from, to, more) => ["left", "right"].map((side) => bone(`${side}_${from}`, `${side}_${to}`, more));

/** What joins the landmarks: its two `ends`, and where that is steady, its usual adult length in `torsos`. */
export const BONES = {
  trunk: [bone("mid_shoulder", "mid_hip", { torsos: 1 })],
  shoulders: [bone("left_shoulder", "right_shoulder", { torsos: 0.8 })],
  pelvis: [bone("left_hip", "right_hip")],
  neck: onBothSides("shoulder", "ear", { torsos: 0.55 }),
  flank: onBothSides("shoulder", "hip"),
  upperArm: onBothSides("shoulder", "elbow", { torsos: 0.6 }),
  forearm: onBothSides("elbow", "wrist"),
  thigh: onBothSides("hip", "knee", { torsos: 0.85 }),
  shin: onBothSides("knee", "ankle", { torsos: 0.85 }),
  foot: [...onBothSides("ankle", "heel"), ...onBothSides("heel", "foot_index")],
};

/** The bones that tell a body's size. */
export const SIZED_BONES = Object.values(BONES)
  .flat()
  .filter(({ torsos }) => torsos);
