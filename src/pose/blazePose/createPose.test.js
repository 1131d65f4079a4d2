/** @jest-environment @shopify/react-native-skia/jestEnv.js */
// The real models and Skia, on the drawn figure, whose joints are known.
import "@shopify/react-native-skia/jestSetup";
import * as skia from "@shopify/react-native-skia";
import { max } from "d3-array";
import sharp from "sharp";
import { loadModel } from "../../../dev/cli/node/loadModel";
import { readPhoto } from "../../../dev/cli/node/pixels";
import { drawFigure } from "../../../dev/figure";
import { squatPose } from "../../../dev/figure/pose";
import describeWithData from "../../../test/describeWithData";
import { sharedData } from "../../../test/sharedData";
import { changeBetween } from "../../change/changeBetween";
import { createPixels } from "../../device/pixels";
import { distance, toPixels, vertexAngle } from "../../measure/geometry";
import { analyzePosture } from "../../measure/named/proposals";
import { readingsOf } from "../../measure/readings";
import { isSure, landmarksByName } from "../../body/landmarks";
import { createPose } from "./createPose";
import { PIPELINES } from "./landmarks";

// A busy machine must not run into the 10 s limit.
jest.mock("../detect", () => ({
  withTimeLimit: (detect) => (uri, options) => detect(uri, { onFirst() {}, onBetter() {}, ...options }),
}));

const pixels = createPixels({ loadSkia: () => skia, readPhoto });
const runs = [];
async function loadCounted(name) {
  const model = await loadModel(name);
  return { run: (input) => runs.push(name) && model.run(input) };
}
const pose = createPose({ pixels, loadModel: loadCounted });
const LEGS = ["hip", "knee", "ankle"].flatMap((part) => [`left_${part}`, `right_${part}`]);

/** The figure's pixels, from just above the landmark `below`, and its true joints in those pixels. */
async function photograph(options, below) {
  const figure = drawFigure({ width: 600, height: 800, ...options });
  const top = below ? Math.round(figure.points[below].y * figure.height) - 40 : 0;
  const size = { width: figure.width, height: figure.height - top };
  const image = sharp(Buffer.from(figure.svg)).extract({ left: 0, top, ...size });
  const truth = (name) => ({ x: figure.points[name].x * figure.width, y: figure.points[name].y * figure.height - top });
  return { ...size, truth, data: await image.ensureAlpha().raw().toBuffer() };
}

const foundAt = (found, photo) => (name) => toPixels(landmarksByName(found)[name], photo);
const worstLegError = (found, photo) => max(LEGS, (name) => distance(foundAt(found, photo)(name), photo.truth(name)));

test("measures a bent knee from the side, after a quick first result", async () => {
  const photo = await photograph({ view: "right", pose: squatPose(80) });
  const onFirst = jest.fn();
  const found = await pose.detectPose(photo, { onFirst });

  const leg = ["right_hip", "right_knee", "right_ankle"];
  const [measured, truth] = [foundAt(found, photo), photo.truth].map((at) => vertexAngle(...leg.map(at)));
  expect(Math.abs(measured - truth)).toBeLessThan(6);
  expect(leg.map((name) => isSure(landmarksByName(found)[name]))).toEqual([true, true, true]);
  expect(onFirst).toHaveBeenCalledTimes(1);
  expect(onFirst.mock.calls[0][0]).toHaveLength(33);
});

test.each([
  ["a clear whole body", 2, {}, null],
  ["a small person", 4, { width: 270, height: 360 }, null],
  ["a body without its head", 4, {}, "left_shoulder"],
])("%s is refined with %i heavy looks", async (_, looks, size, below) => {
  runs.length = 0;
  const found = await pose.detectPose(await photograph({ view: "front", ...size }, below));
  expect(runs.filter((name) => name === "heavy")).toHaveLength(looks);
  expect(found[0].pipeline).toBe(PIPELINES.refined);
});

async function readingOn(name, options) {
  const photo = await photograph({ width: 768, height: 1024, ...options });
  const { measurements } = analyzePosture(await pose.detectPose(photo), photo);
  return readingsOf(
    measurements.find((one) => one.name === name),
    photo,
  )[0];
}

test.each([
  ["head_position", "right", "forwardHead", [24, 10]],
  ["head_tilt", "front", "headTilt", [4, -4]],
])("a true change of %s shows in full, and is called one", async (name, view, angle, [from, to]) => {
  const earlier = await readingOn(name, { view, pose: { [angle]: from } });
  const change = changeBetween(earlier, await readingOn(name, { view, pose: { [angle]: to } }), 1);
  expect(Math.abs(change.difference / (to - from) - 1)).toBeLessThan(0.2);
  expect(change.verdict).toBe("changed");
});

test.each([
  ["legs alone", "front", "left_hip"],
  ["a back without its head", "back", "left_shoulder"],
])("finds %s, and offers nothing outside the photo", async (_, view, below) => {
  const photo = await photograph({ view }, below);
  const found = await pose.detectPose(photo);
  expect(worstLegError(found, photo)).toBeLessThan(25);
  expect(found.filter(({ landmark }) => /nose|ear|eye/.test(landmark))).toEqual([]);
});

test("finds nobody in an empty room, not even at first", async () => {
  const onFirst = jest.fn();
  expect(await pose.detectPose(await photograph({ view: "front", person: false }), { onFirst })).toEqual([]);
  expect(onFirst).not.toHaveBeenCalled();
});

test("follows a person from one frame to the next", async () => {
  const previous = await pose.trackPose(await photograph({ view: "front" }));
  const frame = await photograph({ view: "front", x: 0.62 });
  expect(worstLegError((await pose.trackPose(frame, { previous })).landmarks, frame)).toBeLessThan(25);
});

test("still finds someone lying down on a phone that can load only one of the models", async () => {
  const onlyFull = (name) => (name === "full" ? loadModel(name) : Promise.reject(new Error("cannot load")));
  const photo = await photograph({ view: "front", turnDeg: 90, width: 800, height: 800 });
  const found = await createPose({ pixels, loadModel: onlyFull }).detectPose(photo);
  expect(worstLegError(found, photo)).toBeLessThan(25);
  expect(found[0].pipeline).toBe(PIPELINES.quick);
});

describeWithData("among bystanders", () => {
  const photo = sharedData("people", "lab-front.jpg");
  const [athlete, bystander] = [
    { x: 0.5, y: 0.43 },
    { x: 0.74, y: 0.355 },
  ];

  test.each([
    ["takes the most prominent person", undefined, athlete],
    ["takes the one who was tapped", { x: 0.74, y: 0.32 }, bystander],
  ])("%s", async (_, near, hips) => {
    expect(distance(landmarksByName(await pose.detectPose(photo, { near })).mid_hip, hips)).toBeLessThan(0.03);
  });

  test("finds the bystander's face too", async () => {
    const faces = await pose.detectFaces(photo);
    expect(faces.filter((face) => distance(face, { x: 0.74, y: 0.27 }) < 0.02)).toHaveLength(1);
  });
});
