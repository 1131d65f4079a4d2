import { createPose } from "../../src/pose/blazePose/createPose";
import { LANDMARKS } from "../../src/pose/blazePose/landmarks";
import { withTimeLimit } from "../../src/pose/detect";
import { drawFigure } from "../figure";
import { simulation } from "../simulation";
import { loadModel } from "./loadModel";
import { pixels } from "./pixels";

const UNSURE = ["left_elbow", "left_wrist"];
const SLOW_MS = 15000;

/** The drawn figure's joints from the front, with an unsure left arm. */
const fixedLandmarks = () =>
  drawFigure({ view: "front" })
    .landmarks.filter(({ landmark }) => LANDMARKS.includes(landmark))
    .map((point) => ({ ...point, confidence: UNSURE.includes(point.landmark) ? 0.3 : 0.95 }));

function fixedWithOutline(onOutline) {
  const { points, ends } = drawFigure({ view: "front" });
  const down = (side) => ["ear", "shoulder", "wrist", "hip", "heel"].map((part) => points[`${side}_${part}`]);
  onOutline([[ends[0], ...down("left"), ...down("right").reverse()]]);
  return [...fixedLandmarks(), ...ends];
}

const failToLoad = () => Promise.reject(new Error("the model did not load"));

const FAKES = {
  fixed: withTimeLimit(async (_, { onOutline }) => (onOutline ? fixedWithOutline(onOutline) : fixedLandmarks())),
  empty: withTimeLimit(async () => []),
  slow: withTimeLimit(() => new Promise((resolve) => setTimeout(() => resolve(fixedLandmarks()), SLOW_MS))),
  failing: withTimeLimit(failToLoad),
};

const chosenFake = () => FAKES[simulation.getState().detector];
const unlessFailing = (call) => (source, options) =>
  chosenFake() === FAKES.failing ? failToLoad() : call(source, options);
const real = createPose({ pixels, loadModel });

/** The real pose service, unless the dev drawer has chosen a fake detector. Browser tests give it more time. */
export const pose = {
  ...real,
  detectPose: (uri, options) =>
    chosenFake()?.(uri, options) ?? real.detectPose(uri, { limitMs: window.detectionLimitMs, ...options }),
  trackPose: unlessFailing(real.trackPose),
  detectFaces: unlessFailing(async (uri, options) => (chosenFake() ? [] : real.detectFaces(uri, options))),
};
