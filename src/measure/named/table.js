// Every named measurement is one row.
//   kind, reference  its shape (../kinds.js)
//   views            where it can be measured
//   points           keys of PARTS, in placing order. Without left_, right_ or mid_, the measured side is meant
//   sided            whether a body has a left and a right one, which then have their `titles`
//   positive         the turn that counts as positive, on the right limb, seen from the back or from the right
//   zero             the clockwise turn from the first line to the second in the neutral position (0: in line)
//   from             the lowest value, where the range is not centred on zero
//   hingeLimit       the furthest that a hinge can bend backward; beyond it the limb is flexed and rotated
//   detectedFrom     the views in which detected points show at least 80% of a true change, where that is not all
//   jointsAt         by part, where the joint lies from its detected point, in statures: `outward` from the front or
//                    back; in profile `down` the first line, or `behind` it
//   flatAt           the part in whose plane a model sees all the points
//   standingOnly     only standing posture proposes it
//   testOnly         only a test that has it proposes it (../../bodyTests)
//   proposedUpTo     larger values are not proposed, as they come from a pose that the measurement is not meant for
//   words            what stands before a value that is `positive`, `negative`, `zero`, or `unclear` as it lies inside
//                    its own ±; and what stands after the size of a change that is a `rise` or a `fall`
//   parts            label, title and words for each value, where there are several, and the name that it `repeats`

const FRONTAL = ["front", "back"];
const SAGITTAL = ["right", "left"];
const CLOCKWISE = 1;
const ANTICLOCKWISE = -1;

const LEVEL = { kind: "line", reference: "horizontal", views: FRONTAL, positive: CLOCKWISE };
const LEAN = { kind: "line", reference: "vertical", views: SAGITTAL, positive: CLOCKWISE };
const JOINT = { kind: "angle", reference: null, views: SAGITTAL, positive: ANTICLOCKWISE, sided: true };
const BACK_CURVE = {
  ...JOINT,
  kind: "curve",
  summary: "The outline of skin or clothing, not the spine or a Cobb angle",
  sided: false,
};

const CURVES = { rise: "more curved", fall: "less curved" };
const SIDEWAYS = { rise: "further right", fall: "further left" };
const DROPS = { rise: "lower on the right", fall: "lower on the left" };
const FORE_AND_AFT = { rise: "further forward", fall: "further back" };
const BENDS = { rise: "more flexed", fall: "more extended" };
const GROWS = { rise: "larger", fall: "smaller" };

const REACH = { ...JOINT, kind: "twoLines", testOnly: true };
const reaching = (positive, negative) => ({ positive, negative, zero: positive, unclear: positive, ...GROWS });
const sideTitles = (title) => ({ left: `Left ${title}`, right: `Right ${title}` });

// With a level gaze, the line from the ear to the eye's outer corner rises this far from square to the trunk.
const EYE_LINE_DEG = 6;

export const NAMED = {
  head_tilt: {
    ...LEVEL,
    title: "Head tilt",
    summary: "Ear to ear, from horizontal",
    points: ["right_ear", "left_ear"],
    detectedFrom: ["front"],
    words: {
      positive: "Head tilted right",
      negative: "Head tilted left",
      zero: "Head level",
      unclear: "No clear head tilt",
      ...SIDEWAYS,
    },
  },
  shoulder_level: {
    ...LEVEL,
    title: "Shoulder level",
    summary: "Shoulder to shoulder, from horizontal",
    points: ["right_shoulder", "left_shoulder"],
    words: {
      positive: "Right shoulder lower",
      negative: "Left shoulder lower",
      zero: "Shoulders level",
      unclear: "No clear shoulder drop",
      ...DROPS,
    },
  },
  hip_level: {
    ...LEVEL,
    title: "Hip level",
    summary: "Hip joint to hip joint, from horizontal",
    points: ["right_hip", "left_hip"],
    detectedFrom: [],
    words: {
      positive: "Right hip lower",
      negative: "Left hip lower",
      zero: "Hips level",
      unclear: "No clear hip drop",
      ...DROPS,
    },
  },
  trunk_side_lean: {
    ...LEAN,
    title: "Trunk side lean",
    summary: "Mid-hips to mid-shoulders, from vertical",
    views: FRONTAL,
    points: ["mid_hip", "mid_shoulder"],
    words: {
      positive: "Trunk leans right",
      negative: "Trunk leans left",
      zero: "Trunk upright",
      unclear: "No clear side lean",
      ...SIDEWAYS,
    },
  },
  knee_alignment: {
    ...JOINT,
    title: "Knee alignment",
    titles: { left: "Left knee alignment", right: "Right knee alignment" },
    summary: "Knee inside (valgus) or outside (varus) the leg’s line",
    views: FRONTAL,
    points: ["hip", "knee", "ankle"],
    proposedUpTo: 45,
    words: {
      positive: "Knee valgus",
      negative: "Knee varus",
      zero: "Knee in line",
      unclear: "No clear knee deviation",
      rise: "further inward",
      fall: "further outward",
    },
  },
  head_position: {
    ...LEAN,
    title: "Head position",
    summary: "Shoulder to ear, from vertical",
    points: ["shoulder", "ear"],
    words: {
      positive: "Head forward",
      negative: "Head back",
      zero: "Head over shoulder",
      unclear: "No clear head shift",
      ...FORE_AND_AFT,
    },
  },
  trunk_lean: {
    ...LEAN,
    title: "Trunk lean",
    summary: "Hip to shoulder, from vertical",
    points: ["hip", "shoulder"],
    words: {
      positive: "Trunk leans forward",
      negative: "Trunk leans back",
      zero: "Trunk upright",
      unclear: "No clear trunk lean",
      ...FORE_AND_AFT,
    },
  },
  hip_position: {
    ...LEAN,
    title: "Hip position",
    summary: "Ankle to hip, from vertical",
    points: ["ankle", "hip"],
    standingOnly: true,
    words: {
      positive: "Hips forward",
      negative: "Hips back",
      zero: "Hips over ankles",
      unclear: "No clear hip shift",
      ...FORE_AND_AFT,
    },
  },
  upper_back_curve: {
    ...BACK_CURVE,
    title: "Upper back curve",
    points: ["neck_base", "upper_back", "lower_back"],
    standingOnly: true,
    words: {
      positive: "Upper back curve",
      negative: "Upper back curve reversed",
      zero: "Upper back straight",
      unclear: "No clear upper back curve",
      ...CURVES,
    },
  },
  lower_back_curve: {
    ...BACK_CURVE,
    title: "Lower back curve",
    points: ["upper_back", "lower_back", "sacrum"],
    standingOnly: true,
    positive: CLOCKWISE,
    words: {
      positive: "Lower back curve",
      negative: "Lower back curve reversed",
      zero: "Lower back straight",
      unclear: "No clear lower back curve",
      ...CURVES,
    },
  },
  plumb_chain: {
    ...LEAN,
    kind: "tilt",
    title: "Plumb chain",
    summary: "Each link from ankle to ear, from vertical",
    points: ["ankle", "knee", "hip", "shoulder", "ear"],
    proposedUpTo: 50,
    parts: [
      {
        label: "Ankle to knee",
        title: "Plumb chain, ankle to knee",
        words: {
          positive: "Knee ahead of ankle",
          negative: "Knee behind ankle",
          zero: "Knee over ankle",
          unclear: "No clear knee shift",
          ...FORE_AND_AFT,
        },
      },
      {
        label: "Knee to hip",
        title: "Plumb chain, knee to hip",
        words: {
          positive: "Hip ahead of knee",
          negative: "Hip behind knee",
          zero: "Hip over knee",
          unclear: "No clear hip shift",
          ...FORE_AND_AFT,
        },
      },
      {
        label: "Hip to shoulder",
        title: "Plumb chain, hip to shoulder",
        repeats: "trunk_lean",
        words: {
          positive: "Shoulder ahead of hip",
          negative: "Shoulder behind hip",
          zero: "Shoulder over hip",
          unclear: "No clear shoulder shift",
          ...FORE_AND_AFT,
        },
      },
      {
        label: "Shoulder to ear",
        title: "Plumb chain, shoulder to ear",
        repeats: "head_position",
        words: {
          positive: "Ear ahead of shoulder",
          negative: "Ear behind shoulder",
          zero: "Ear over shoulder",
          unclear: "No clear ear shift",
          ...FORE_AND_AFT,
        },
      },
    ],
  },
  knee_angle: {
    ...JOINT,
    title: "Knee angle",
    titles: { left: "Left knee angle", right: "Right knee angle" },
    summary: "Flexion or hyperextension",
    points: ["hip", "knee", "ankle"],
    positive: CLOCKWISE,
    hingeLimit: 45,
    words: {
      positive: "Knee flexion",
      negative: "Knee hyperextension",
      zero: "Knee straight",
      unclear: "No clear knee bend",
      ...BENDS,
    },
  },
  hip_angle: {
    ...JOINT,
    title: "Hip angle",
    titles: { left: "Left hip angle", right: "Right hip angle" },
    summary: "Flexion or extension of the thigh on the trunk",
    points: ["shoulder", "hip", "knee"],
    from: -150,
    words: {
      positive: "Hip flexion",
      negative: "Hip extension",
      zero: "Hip neutral",
      unclear: "No clear hip bend",
      ...BENDS,
    },
  },
  shoulder_angle: {
    ...JOINT,
    title: "Shoulder angle",
    titles: { left: "Left shoulder angle", right: "Right shoulder angle" },
    summary: "Flexion or extension of the arm on the trunk",
    points: ["hip", "shoulder", "elbow"],
    // A raised arm turns about a point below the model's shoulder, against the line down the chest's side.
    jointsAt: { shoulder: { down: 0.008 }, hip: { behind: 0.015 } },
    flatAt: "shoulder",
    zero: 180,
    from: -120,
    words: {
      positive: "Shoulder flexion",
      negative: "Shoulder extension",
      zero: "Shoulder neutral",
      unclear: "No clear arm lift",
      ...BENDS,
    },
  },
  elbow_angle: {
    ...JOINT,
    title: "Elbow angle",
    titles: { left: "Left elbow angle", right: "Right elbow angle" },
    summary: "Flexion or hyperextension",
    points: ["shoulder", "elbow", "wrist"],
    hingeLimit: 30,
    words: {
      positive: "Elbow flexion",
      negative: "Elbow hyperextension",
      zero: "Elbow straight",
      unclear: "No clear elbow bend",
      ...BENDS,
    },
  },
  ankle_angle: {
    ...JOINT,
    kind: "twoLines",
    title: "Ankle angle",
    titles: { left: "Left ankle angle", right: "Right ankle angle" },
    summary: "Dorsiflexion or plantar flexion",
    points: ["knee", "ankle", "heel", "foot_index"],
    zero: -90,
    words: {
      positive: "Ankle dorsiflexion",
      negative: "Ankle plantar flexion",
      zero: "Ankle neutral",
      unclear: "No clear ankle bend",
      rise: "more dorsiflexed",
      fall: "more plantar flexed",
    },
  },
  craniovertebral_angle: {
    ...LEVEL,
    title: "Craniovertebral angle",
    summary: "C7 to the ear, from horizontal",
    views: SAGITTAL,
    points: ["c7", "tragus"],
    positive: ANTICLOCKWISE,
    from: -45,
    words: {
      positive: "Craniovertebral angle",
      negative: "Ear below C7",
      zero: "Ear level with C7",
      unclear: "Craniovertebral angle",
      ...GROWS,
    },
  },
  thoracic_curve: {
    ...JOINT,
    title: "Thoracic curve",
    summary: "The bend of the upper back, from C7 to T12",
    points: ["c7", "thoracic_apex", "t12"],
    sided: false,
    words: {
      positive: "Thoracic curve",
      negative: "Thoracic curve reversed",
      zero: "Upper back straight",
      unclear: "No clear thoracic curve",
      ...CURVES,
    },
  },
  pelvic_tilt: {
    ...LEVEL,
    title: "Pelvic tilt",
    summary: "PSIS to ASIS, from horizontal",
    views: SAGITTAL,
    points: ["psis", "asis"],
    words: {
      positive: "Anterior pelvic tilt",
      negative: "Posterior pelvic tilt",
      zero: "ASIS level with PSIS",
      unclear: "No clear pelvic tilt",
      rise: "more anterior",
      fall: "more posterior",
    },
  },
  pelvic_level: {
    ...LEVEL,
    title: "Pelvic level",
    summary: "Both ASIS or both PSIS, from horizontal",
    points: { front: ["right_asis", "left_asis"], back: ["right_psis", "left_psis"] },
    words: {
      positive: "Right pelvis lower",
      negative: "Left pelvis lower",
      zero: "Pelvis level",
      unclear: "No clear pelvic drop",
      ...DROPS,
    },
  },
  waist_curve: {
    ...BACK_CURVE,
    title: "Waist curve",
    titles: { left: "Left waist curve", right: "Right waist curve" },
    summary: "The waist’s outline, to set left against right",
    views: ["back"],
    points: ["ribs", "waist", "flank"],
    sided: true,
    words: {
      positive: "Waist curve",
      negative: "Waist curve reversed",
      zero: "Waist straight",
      unclear: "No clear waist curve",
      ...CURVES,
    },
  },
  trunk_shift: {
    ...LEAN,
    title: "Trunk shift",
    summary: "Sacrum to C7, from vertical",
    views: ["back"],
    points: ["sacrum", "c7"],
    words: {
      positive: "Trunk shifted right",
      negative: "Trunk shifted left",
      zero: "C7 over sacrum",
      unclear: "No clear trunk shift",
      ...SIDEWAYS,
    },
  },
  q_angle: {
    ...JOINT,
    title: "Q angle",
    titles: { left: "Left Q angle", right: "Right Q angle" },
    summary: "ASIS, kneecap and tibial tuberosity",
    views: ["front"],
    points: ["asis", "patella", "tibial_tuberosity"],
    words: { positive: "Q angle", negative: "Q angle reversed", zero: "Q angle", unclear: "Q angle", ...GROWS },
  },
  rearfoot_angle: {
    ...JOINT,
    kind: "twoLines",
    title: "Rearfoot angle",
    titles: { left: "Left rearfoot angle", right: "Right rearfoot angle" },
    summary: "The heel’s midline against the calf’s",
    views: ["back"],
    points: ["calf", "achilles", "heel_top", "heel_base"],
    words: {
      positive: "Rearfoot valgus",
      negative: "Rearfoot varus",
      zero: "Rearfoot in line",
      unclear: "No clear heel tilt",
      rise: "more everted",
      fall: "more inverted",
    },
  },
  leg_raise: {
    ...LEVEL,
    title: "Leg raise",
    titles: sideTitles("leg raise"),
    summary: "Hip to ankle, from horizontal, lying on the back",
    views: SAGITTAL,
    points: ["hip", "ankle"],
    sided: true,
    positive: ANTICLOCKWISE,
    from: -30,
    testOnly: true,
    words: { ...reaching("Leg raised", "Leg lowered"), rise: "higher", fall: "lower" },
  },
  shin_lean: {
    ...LEAN,
    title: "Shin lean",
    titles: sideTitles("shin lean"),
    summary: "Ankle to knee, from vertical, with the heel down",
    points: ["ankle", "knee"],
    sided: true,
    testOnly: true,
    words: { ...reaching("Shin forward", "Shin back"), ...FORE_AND_AFT },
  },
  shoulder_abduction: {
    ...REACH,
    title: "Shoulder abduction",
    titles: sideTitles("shoulder abduction"),
    summary: "The upper arm against the trunk’s midline",
    views: FRONTAL,
    points: ["mid_shoulder", "mid_hip", "shoulder", "elbow"],
    jointsAt: { shoulder: { outward: 0.015 } },
    from: -120,
    words: reaching("Shoulder abduction", "Shoulder adduction"),
  },
  shoulder_external_rotation: {
    ...REACH,
    title: "Shoulder external rotation",
    titles: sideTitles("shoulder external rotation"),
    summary: "The forearm turned up, with the elbow pointing at the camera",
    points: ["hip", "shoulder", "elbow", "wrist"],
    zero: 90,
    words: reaching("External rotation", "Internal rotation"),
  },
  shoulder_internal_rotation: {
    ...REACH,
    title: "Shoulder internal rotation",
    titles: sideTitles("shoulder internal rotation"),
    summary: "The forearm turned down, with the elbow pointing at the camera",
    points: ["hip", "shoulder", "elbow", "wrist"],
    zero: 90,
    positive: CLOCKWISE,
    words: reaching("Internal rotation", "External rotation"),
  },
  neck_flexion: {
    ...REACH,
    title: "Neck flexion",
    summary: "The head bent forward on the trunk, from a level gaze",
    points: ["hip", "shoulder", "ear", "eye_outer"],
    sided: false,
    zero: 90 - EYE_LINE_DEG,
    positive: CLOCKWISE,
    words: reaching("Neck flexion", "Neck extension"),
  },
  neck_extension: {
    ...REACH,
    title: "Neck extension",
    summary: "The head tipped back on the trunk, from a level gaze",
    points: ["hip", "shoulder", "ear", "eye_outer"],
    sided: false,
    zero: 90 - EYE_LINE_DEG,
    words: reaching("Neck extension", "Neck flexion"),
  },
  neck_side_flexion: {
    ...REACH,
    title: "Neck side flexion",
    titles: sideTitles("neck side flexion"),
    summary: "The line of the ears against that of the shoulders",
    views: ["front"],
    points: ["right_shoulder", "left_shoulder", "right_ear", "left_ear"],
    positive: CLOCKWISE,
    words: reaching("Neck side flexion", "Neck bent the other way"),
  },
};
