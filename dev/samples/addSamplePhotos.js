import { squatPose } from "../figure";
import { addShot, analyzed, morningOf, sideStickers, tapped } from "./addShot";

const LEG = ["right_hip", "right_knee", "right_ankle"];
const IMPORTED = { view: null, camera: null, deviceRollDeg: null, levelDeg: null, levelSource: null };
const SLOUCH = { forwardHead: 16, thoracicCurve: 38, pelvicTilt: 14, trunkLean: -2, kneeFlexion: -4, elbowFlexion: 10 };
const UNEVEN = { headTilt: -2.5, shoulderLevel: 3, hipLevel: -1.5, sideLean: 1, kneeValgus: { left: 2, right: 6 } };

const SHOTS = [
  {
    label: "Squat, before",
    daysAgo: 44,
    scene: { view: "right", pose: squatPose(84) },
    measures: [tapped("angle", LEG)],
  },
  {
    label: "Tilted camera",
    note: "Level this one on the door frame.",
    daysAgo: 20,
    scene: { view: "back", pose: UNEVEN, rollDeg: 4 },
    ...IMPORTED,
  },
  {
    label: "With stickers",
    note: "Turn on Stickers, then tap near one.",
    daysAgo: 12,
    scene: { view: "left", pose: SLOUCH, stickers: sideStickers("left") },
  },
  {
    label: "Knee lift",
    daysAgo: 9,
    scene: {
      view: "right",
      pose: {
        hipFlexion: { right: 82 },
        kneeFlexion: { left: 3, right: 95 },
        ankleFlexion: { right: -8 },
        shoulderFlexion: { left: 35, right: -30 },
        elbowFlexion: { left: 85, right: 35 },
      },
    },
    measures: [tapped("consecutive", ["right_shoulder", ...LEG])],
  },
  {
    label: "Standing, side",
    daysAgo: 6,
    scene: { view: "right", pose: SLOUCH },
    measures: [tapped("tilt", ["right_ankle", "right_hip", "right_shoulder", "right_ear"], "vertical")],
  },
  { label: "Standing, front", daysAgo: 5, scene: { view: "front", pose: UNEVEN, rollDeg: -1.2 }, measures: [analyzed] },
  {
    label: "Squat, after",
    daysAgo: 2,
    scene: { view: "right", pose: squatPose(112) },
    measures: [tapped("angle", LEG)],
  },
];

export default async function addSamplePhotos({ storage }) {
  for (const { daysAgo, ...shot } of SHOTS) await addShot(storage, { ...shot, capturedAt: morningOf(daysAgo) });
}
