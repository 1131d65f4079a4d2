/**
 * The points that named measurements use, and how to find each; `where` may differ by view or plane.
 * Only the `detected` ones are landmarks of the pose model. `midline` points have no left and right.
 */
export const BODY_POINTS = {
  ear: { noun: "ear", detected: true, where: "level with its opening" },
  shoulder: {
    noun: "shoulder",
    detected: true,
    where: { frontal: "the joint’s centre, below the bony tip", sagittal: "the middle of its rounded cap" },
  },
  elbow: { noun: "elbow", detected: true, where: "the bony knob on its side" },
  wrist: { noun: "wrist", detected: true, where: "its middle, at the crease" },
  hip: {
    noun: "hip",
    detected: true,
    where: {
      front: "the middle of the groin crease",
      back: "the middle of the buttock",
      sagittal: "the bony knob at the top of the thigh",
    },
  },
  knee: {
    noun: "knee",
    detected: true,
    where: { frontal: "halfway across the joint", sagittal: "the knob just above the joint line" },
  },
  ankle: {
    noun: "ankle",
    detected: true,
    where: { frontal: "halfway between the ankle bones", sagittal: "the centre of the ankle bone" },
  },
  heel: { noun: "heel", detected: true, where: "its back, just above the sole" },
  foot_index: { noun: "toes", detected: true, where: "their tip, just above the sole" },

  tragus: { noun: "tragus", where: "the flap in front of the ear’s opening" },
  c7: { noun: "C7 vertebra", midline: true, where: "the bump at the base of the neck" },
  thoracic_apex: { noun: "curve’s apex", midline: true, where: "where the upper spine stands out most" },
  t12: { noun: "T12 vertebra", midline: true, where: "on the spine, where the lowest rib joins" },
  asis: { noun: "ASIS", where: "the bony point at the front of the pelvis" },
  psis: { noun: "PSIS", where: "the dimple at the back of the pelvis" },
  patella: { noun: "kneecap", where: "its centre" },
  tibial_tuberosity: { noun: "tibial tuberosity", where: "the bump below the kneecap" },
  calf: { noun: "calf", where: "its midline, just below the muscle" },
  achilles: { noun: "Achilles tendon", where: "its midline, above the ankle bones" },
  heel_top: { noun: "heel’s top", where: "its midline, where the tendon joins" },
  heel_base: { noun: "heel’s base", where: "its midline, just above the floor" },
};
