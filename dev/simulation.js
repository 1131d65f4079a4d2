import { createStore } from "zustand";
import { kneeBend } from "./figure/trialScene";

/** What the stand-ins pretend about the phone. The dev drawer and the browser tests set it. */
export const simulation = createStore(() => ({
  textSize: "100%",
  notch: false,
  keyboard: false,
  rollDeg: 0,
  pitchDeg: 0,
  cameraPermission: "granted",
  cameraSource: "figure",
  // A JPEG Blob that the next shot gives at once, for a benchmark that must not time the drawing of the figure.
  readyShot: null,
  lens: "26 mm",
  figureView: "front",
  figurePose: { shoulderLevel: 2, hipLevel: -1, headTilt: 2, forwardHead: 8, trunkLean: 2 },
  // How far the figure goes in a test of the body, by test, and the scene of the one that it is doing.
  testAngles: { knee_flexion: kneeBend(110), knee_extension: kneeBend(3) },
  testScene: null,
  photoAccessDenied: false,
  storageFull: false,
  addPhotosPermission: "granted",
  sharingUnavailable: false,
  noPasscode: false,
  hiddenInSwitcher: false,
  photoLibrary: [],
  lastReport: null,
  detector: "real",
  buzzes: [],
  played: [],
  said: [],
  portraitLocked: false,
  keptAwake: false,
  drawerOpen: false,
}));
