// Every named measurement is one row.
//   kind, reference  its shape (../kinds.js)
//   views            where it can be measured
//   points           keys of PARTS, in placing order. Without left_, right_ or mid_, the measured side is meant
//   sided            whether a body has a left and a right one
//   positive         the turn that counts as positive, on the right limb, seen from the back or from the right
//   zero             the clockwise turn from the first line to the second in the neutral position (0: in line)
//   from             the lowest value, where the range is not centred on zero
//   hingeLimit       the furthest that a hinge can bend backward; beyond it the limb is flexed and rotated
//   proposedUpTo     larger values are not proposed, as they come from a pose that the measurement is not meant for
//   words            for a positive, a negative and a zero value, which stands at the #
//   parts            label and words for each angle, where there are several

const FRONTAL = ["front", "back"];
const SAGITTAL = ["right", "left"];
const CLOCKWISE = 1;
const ANTICLOCKWISE = -1;

const LEVEL = { kind: "line", reference: "horizontal", views: FRONTAL, positive: CLOCKWISE };
const LEAN = { kind: "line", reference: "vertical", views: SAGITTAL, positive: CLOCKWISE };
const JOINT = { kind: "angle", reference: null, views: SAGITTAL, positive: ANTICLOCKWISE, sided: true };

export const NAMED = {
  head_tilt: {
    ...LEVEL,
    title: "Head tilt",
    summary: "Ear to ear, from horizontal",
    points: ["right_ear", "left_ear"],
    words: ["Head tilted right #", "Head tilted left #", "Head level #"],
  },
  shoulder_level: {
    ...LEVEL,
    title: "Shoulder level",
    summary: "Shoulder to shoulder, from horizontal",
    points: ["right_shoulder", "left_shoulder"],
    words: ["Right shoulder lower #", "Left shoulder lower #", "Shoulders level #"],
  },
  hip_level: {
    ...LEVEL,
    title: "Hip level",
    summary: "Hip joint to hip joint, from horizontal",
    points: ["right_hip", "left_hip"],
    words: ["Right hip lower #", "Left hip lower #", "Hips level #"],
  },
  trunk_side_lean: {
    ...LEAN,
    title: "Trunk lean",
    summary: "Mid-hips to mid-shoulders, from vertical",
    views: FRONTAL,
    points: ["mid_hip", "mid_shoulder"],
    words: ["Trunk leans right #", "Trunk leans left #", "Trunk upright #"],
  },
  knee_alignment: {
    ...JOINT,
    title: "Knee alignment",
    summary: "Knee inside (valgus) or outside (varus) the leg’s line",
    views: FRONTAL,
    points: ["hip", "knee", "ankle"],
    proposedUpTo: 45,
    words: ["Knee valgus #", "Knee varus #", "Knee in line #"],
  },
  head_position: {
    ...LEAN,
    title: "Head position",
    summary: "Shoulder to ear, from vertical",
    points: ["shoulder", "ear"],
    words: ["Head forward #", "Head back #", "Head over shoulder #"],
  },
  trunk_lean: {
    ...LEAN,
    title: "Trunk lean",
    summary: "Hip to shoulder, from vertical",
    points: ["hip", "shoulder"],
    words: ["Trunk leans forward #", "Trunk leans back #", "Trunk upright #"],
  },
  plumb_chain: {
    ...LEAN,
    kind: "tilt",
    title: "Plumb chain",
    summary: "Each link from ankle to ear, from vertical",
    points: ["ankle", "knee", "hip", "shoulder", "ear"],
    proposedUpTo: 50,
    parts: [
      { label: "Ankle to knee", words: ["Knee ahead of ankle #", "Knee behind ankle #", "Knee over ankle #"] },
      { label: "Knee to hip", words: ["Hip ahead of knee #", "Hip behind knee #", "Hip over knee #"] },
      { label: "Hip to shoulder", words: ["Shoulder ahead of hip #", "Shoulder behind hip #", "Shoulder over hip #"] },
      { label: "Shoulder to ear", words: ["Ear ahead of shoulder #", "Ear behind shoulder #", "Ear over shoulder #"] },
    ],
  },
  knee_angle: {
    ...JOINT,
    title: "Knee angle",
    summary: "Flexion or hyperextension",
    points: ["hip", "knee", "ankle"],
    positive: CLOCKWISE,
    hingeLimit: 45,
    words: ["Knee flexion #", "# hyperextension", "Knee straight #"],
  },
  hip_angle: {
    ...JOINT,
    title: "Hip angle",
    summary: "Flexion or extension of the thigh on the trunk",
    points: ["shoulder", "hip", "knee"],
    from: -150,
    words: ["Hip flexion #", "Hip extension #", "Hip neutral #"],
  },
  shoulder_angle: {
    ...JOINT,
    title: "Shoulder angle",
    summary: "Flexion or extension of the arm on the trunk",
    points: ["hip", "shoulder", "elbow"],
    zero: 180,
    from: -120,
    words: ["Shoulder flexion #", "Shoulder extension #", "Shoulder neutral #"],
  },
  elbow_angle: {
    ...JOINT,
    title: "Elbow angle",
    summary: "Flexion or hyperextension",
    points: ["shoulder", "elbow", "wrist"],
    hingeLimit: 30,
    words: ["Elbow flexion #", "# hyperextension", "Elbow straight #"],
  },
  ankle_angle: {
    ...JOINT,
    kind: "twoLines",
    title: "Ankle angle",
    summary: "Dorsiflexion or plantar flexion",
    points: ["knee", "ankle", "heel", "foot_index"],
    zero: -90,
    words: ["Ankle dorsiflexion #", "Ankle plantar flexion #", "Ankle neutral #"],
  },
  craniovertebral_angle: {
    ...LEVEL,
    title: "Craniovertebral angle",
    summary: "C7 to the ear, from horizontal",
    views: SAGITTAL,
    points: ["c7", "tragus"],
    positive: ANTICLOCKWISE,
    from: -45,
    words: ["Craniovertebral angle #", "Ear below C7 #", "Ear level with C7 #"],
  },
  thoracic_curve: {
    ...JOINT,
    title: "Thoracic curve",
    summary: "The bend of the upper back, from C7 to T12",
    points: ["c7", "thoracic_apex", "t12"],
    sided: false,
    words: ["Thoracic curve #", "Thoracic curve reversed #", "Upper back straight #"],
  },
  pelvic_tilt: {
    ...LEVEL,
    title: "Pelvic tilt",
    summary: "PSIS to ASIS, from horizontal",
    views: SAGITTAL,
    points: ["psis", "asis"],
    words: ["Anterior pelvic tilt #", "Posterior pelvic tilt #", "ASIS level with PSIS #"],
  },
  pelvic_level: {
    ...LEVEL,
    title: "Pelvic level",
    summary: "Both ASIS or both PSIS, from horizontal",
    points: { front: ["right_asis", "left_asis"], back: ["right_psis", "left_psis"] },
    words: ["Right pelvis lower #", "Left pelvis lower #", "Pelvis level #"],
  },
  q_angle: {
    ...JOINT,
    title: "Q angle",
    summary: "ASIS, kneecap and tibial tuberosity",
    views: ["front"],
    points: ["asis", "patella", "tibial_tuberosity"],
    words: ["Q angle #", "Q angle reversed #", "Q angle #"],
  },
  rearfoot_angle: {
    ...JOINT,
    kind: "twoLines",
    title: "Rearfoot angle",
    summary: "The heel’s midline against the calf’s",
    views: ["back"],
    points: ["calf", "achilles", "heel_top", "heel_base"],
    words: ["Rearfoot valgus #", "Rearfoot varus #", "Rearfoot in line #"],
  },
};
