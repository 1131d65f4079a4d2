// Every test of the body is one row.
//   title, icon    what users read, and its Ionicon
//   phrase         the title inside a sentence, or after Left or Right
//   region         the heading that it is listed under
//   position       the key of POSITIONS in which it is taught. A photo may show it in another
//   views          where it can be seen from. A limb's test in profile is seen from that limb's side
//   everyView      a visit takes a photo of each of them, and not of one
//   sided          whether there is a left and a right one
//   instruction    one sentence, to be read or heard. {side} is "left" or "right"
//   measures       its named measurements
//   posture        it is held as usual. The others go as far as they can, and their first measurement is the result
//   filmed         it is a movement, which only a video is filed under
//   pose           the outline's joint angles: of the tested limb, with the `other` one's where they differ
//   closeUp        how much of the outline's top a small picture shows, in centimetres

export const POSITIONS = {
  standing: { title: "Standing", phrase: "standing", icon: "man-outline" },
  sitting: { title: "Sitting", phrase: "sitting", icon: "cafe-outline" },
  lying: { title: "Lying", phrase: "lying", icon: "bed-outline" },
  other: { title: "Another position", phrase: "in another position", icon: "shapes-outline" },
};

export const STANDING_POSTURE = "standing_posture";

const PROFILE = ["right", "left"];
const LEG = { region: "Leg", position: "lying", views: PROFILE, sided: true };
const ARM = { region: "Arm", position: "standing", views: PROFILE, sided: true, closeUp: 95 };
const SPINE = { region: "Neck and back", position: "standing", views: PROFILE };
const NECK = { ...SPINE, closeUp: 45 };
const FILMED = { region: "Leg", position: "standing", views: PROFILE, measures: ["knee_angle"], filmed: true };

export const TESTS = {
  standing_posture: {
    title: "Standing posture",
    phrase: "standing posture",
    icon: "body-outline",
    region: "Posture",
    position: "standing",
    views: ["front", "right", "back", "left"],
    everyView: true,
    posture: true,
    instruction: "Stand as you usually do, with your arms hanging, and look straight ahead.",
    measures: [
      ...["head_tilt", "shoulder_level", "trunk_side_lean", "knee_alignment"],
      ...["head_position", "trunk_lean", "hip_position", "upper_back_curve", "lower_back_curve", "knee_angle"],
    ],
    pose: {},
  },
  seated_desk: {
    title: "Seated at a desk",
    phrase: "seated at a desk",
    icon: "desktop-outline",
    region: "Posture",
    position: "sitting",
    views: PROFILE,
    posture: true,
    instruction: "Sit as you do at work, side-on to the camera, and look at your screen.",
    measures: ["head_position", "trunk_lean", "hip_angle", "knee_angle", "elbow_angle"],
    pose: { hipFlexion: 88, kneeFlexion: 88, shoulderFlexion: 18, elbowFlexion: 72 },
  },

  knee_flexion: {
    ...LEG,
    title: "Knee flexion",
    phrase: "knee flexion",
    icon: "chevron-up-outline",
    instruction: "Lie on your back, {side} side to the camera, and bend your {side} knee as far as it goes.",
    measures: ["knee_angle"],
    pose: { hipFlexion: 55, kneeFlexion: 110, ankleFlexion: -32, other: {} },
  },
  knee_extension: {
    ...LEG,
    title: "Knee extension",
    phrase: "knee extension",
    icon: "remove-outline",
    instruction: "Lie on your back, {side} side to the camera, and straighten your {side} knee as far as it goes.",
    measures: ["knee_angle"],
    pose: { other: {} },
  },
  hip_flexion: {
    ...LEG,
    title: "Hip flexion",
    phrase: "hip flexion",
    icon: "return-up-back-outline",
    instruction: "Lie on your back, {side} side to the camera, and bring your {side} knee toward your chest.",
    measures: ["hip_angle"],
    pose: { hipFlexion: 112, kneeFlexion: 115, other: {} },
  },
  straight_leg_raise: {
    ...LEG,
    title: "Straight leg raise",
    phrase: "straight leg raise",
    icon: "trending-up-outline",
    instruction: "Lie on your back, {side} side to the camera, and lift your {side} leg with the knee straight.",
    measures: ["leg_raise"],
    pose: { hipFlexion: 60, other: {} },
  },
  ankle_lunge: {
    ...LEG,
    title: "Ankle lunge",
    phrase: "ankle lunge",
    icon: "footsteps-outline",
    position: "standing",
    instruction: "Step your {side} foot forward, side-on to the camera, and push the knee ahead with the heel down.",
    measures: ["shin_lean"],
    pose: {
      ...{ trunkLean: 8, hipFlexion: 44, kneeFlexion: 72, ankleFlexion: 36, shoulderFlexion: 45, elbowFlexion: 70 },
      other: { hipFlexion: -4, kneeFlexion: 52, ankleFlexion: 20 },
    },
  },

  shoulder_flexion: {
    ...ARM,
    title: "Shoulder flexion",
    phrase: "shoulder flexion",
    icon: "arrow-up-outline",
    instruction: "Stand with your {side} side to the camera, and raise that arm forward as high as it goes.",
    measures: ["shoulder_angle"],
    pose: { shoulderFlexion: 140, other: {} },
  },
  shoulder_abduction: {
    ...ARM,
    title: "Shoulder abduction",
    phrase: "shoulder abduction",
    icon: "accessibility-outline",
    views: ["front", "back"],
    instruction: "Face the camera, and raise your {side} arm out to the side as high as it goes.",
    measures: ["shoulder_abduction"],
    pose: { shoulderAbduction: 130, other: {} },
  },
  shoulder_external_rotation: {
    ...ARM,
    title: "Shoulder external rotation",
    phrase: "shoulder external rotation",
    icon: "arrow-undo-outline",
    instruction: "Stand side-on, point your bent {side} elbow at the camera, and turn the forearm up and back.",
    measures: ["shoulder_external_rotation"],
    pose: { shoulderAbduction: 90, elbowFlexion: 90, shoulderRotation: 55, other: {} },
  },
  shoulder_internal_rotation: {
    ...ARM,
    title: "Shoulder internal rotation",
    phrase: "shoulder internal rotation",
    icon: "arrow-redo-outline",
    instruction: "Stand side-on, point your bent {side} elbow at the camera, and turn the forearm down.",
    measures: ["shoulder_internal_rotation"],
    pose: { shoulderAbduction: 90, elbowFlexion: 90, shoulderRotation: -45, other: {} },
  },
  elbow_flexion: {
    ...ARM,
    title: "Elbow flexion",
    phrase: "elbow flexion",
    icon: "barbell-outline",
    instruction: "Stand with your {side} side to the camera, and bend that elbow as far as it goes.",
    measures: ["elbow_angle"],
    pose: { shoulderFlexion: 8, elbowFlexion: 125, other: {} },
  },
  elbow_extension: {
    ...ARM,
    title: "Elbow extension",
    phrase: "elbow extension",
    icon: "resize-outline",
    instruction: "Stand with your {side} side to the camera, hold that arm a little forward, and straighten it fully.",
    measures: ["elbow_angle"],
    pose: { shoulderFlexion: 35, other: {} },
  },

  neck_flexion: {
    ...NECK,
    title: "Neck flexion",
    phrase: "neck flexion",
    icon: "arrow-down-circle-outline",
    instruction: "Stand side-on to the camera with your back still, and lower your chin toward your chest.",
    measures: ["neck_flexion"],
    pose: { neckFlexion: 45 },
  },
  neck_extension: {
    ...NECK,
    title: "Neck extension",
    phrase: "neck extension",
    icon: "arrow-up-circle-outline",
    instruction: "Stand side-on to the camera with your back still, and tip your head back to look up.",
    measures: ["neck_extension"],
    pose: { neckFlexion: -45 },
  },
  neck_side_flexion: {
    ...NECK,
    title: "Neck side flexion",
    phrase: "neck side flexion",
    icon: "ear-outline",
    views: ["front"],
    sided: true,
    instruction: "Face the camera with your shoulders still, and tip your {side} ear toward your shoulder.",
    measures: ["neck_side_flexion"],
    pose: { neckSideFlexion: 32 },
  },
  forward_bend: {
    ...SPINE,
    title: "Forward bend",
    phrase: "forward bend",
    icon: "return-down-forward-outline",
    instruction: "Stand side-on to the camera with your knees straight, and reach down toward your toes.",
    measures: ["trunk_lean"],
    pose: { trunkLean: 100, hipFlexion: 108, ankleFlexion: -8, shoulderFlexion: 95, neckFlexion: 15 },
  },

  squat: {
    ...FILMED,
    title: "Squat",
    phrase: "squat",
    icon: "arrow-down-outline",
    instruction: "Squat as deep as is comfortable with your heels down, and stand up again.",
    pose: { trunkLean: 33, hipFlexion: 96, kneeFlexion: 90, shoulderFlexion: 70 },
  },
  step_down: {
    ...FILMED,
    title: "Step-down",
    phrase: "step-down",
    icon: "trending-down-outline",
    sided: true,
    instruction: "Stand on your {side} leg on a step, and lower the other heel to the floor.",
    pose: { trunkLean: 15, hipFlexion: 48, kneeFlexion: 60, other: { hipFlexion: 50 } },
  },
  chair_stand: {
    ...FILMED,
    title: "Chair stand",
    phrase: "chair stand",
    icon: "arrow-up-outline",
    instruction: "Stand up from the chair without using your hands, and sit down again.",
    pose: { trunkLean: 25, hipFlexion: 105, kneeFlexion: 95, elbowFlexion: 120 },
  },
};

/**
 * Two tests that are the ends of one movement. The result of the `from` test is `opposed` where it grows away from the
 * other end; a knee that is 3° short of straight is already 3° on its way.
 */
export const RANGES = {
  knee: { title: "Knee", phrase: "knee", from: "knee_extension", to: "knee_flexion", toWord: "flexion" },
  shoulder_rotation: {
    title: "Shoulder rotation",
    phrase: "shoulder rotation",
    from: "shoulder_external_rotation",
    to: "shoulder_internal_rotation",
    toWord: "internal rotation",
    opposed: true,
  },
  elbow: { title: "Elbow", phrase: "elbow", from: "elbow_extension", to: "elbow_flexion", toWord: "flexion" },
  neck: { title: "Neck", phrase: "neck", from: "neck_extension", to: "neck_flexion", toWord: "flexion", opposed: true },
};
