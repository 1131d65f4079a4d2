import fc from "fast-check";
import { squatPose } from "../../dev/figure";
import { THREE_SQUATS } from "../../dev/video/exercise";
import figureClip, { analyze } from "../../test/figureClip";
import { oppositeOf } from "../body/landmarks";
import { CancelledError } from "../utils/errors";
import { turnedPoint, turnedSize } from "../video/turn";
import { turnedTrack } from "./joints";
import { namingsIn } from "./namings";
import curveOf from "./curve";
import { curvesOf, figuresOf, turnText } from "./summary";
import trackMovement, { NOBODY } from "./trackMovement";

function expectRepetitions(curve, { repetitions, frameRate }) {
  expect(curve.repetitions).toHaveLength(repetitions.length);
  repetitions.forEach(({ at, degrees }, index) => {
    expect(Math.abs(curve.repetitions[index].frame - at * frameRate)).toBeLessThan(2.01);
    expect(Math.abs(curve.repetitions[index].value - degrees)).toBeLessThan(1);
  });
}

const during =
  (from, to, changes) =>
  ({ second }) =>
    second >= from && second <= to ? changes : {};
const swapLegs = (point) =>
  /hip|knee|ankle|heel$|foot/.test(point.landmark) ? { ...point, landmark: oppositeOf(point.landmark) } : point;

test("any squats are found at their true frame and depth, from few frames, all released", async () => {
  const tenths = (min, max) => fc.integer({ min, max }).map((value) => value / 10);
  const squat = fc.record({ out: tenths(6, 12), back: tenths(6, 12), degrees: fc.integer({ min: 50, max: 125 }) });
  await fc.assert(
    fc.asyncProperty(
      fc.array(squat, { minLength: 1, maxLength: 3 }),
      fc.constantFrom("left", "right"),
      async (squats, view) => {
        let seconds = 0.3;
        const repetitions = squats.map((one) => ({ ...one, at: (seconds += one.out + one.back) - one.back }));
        const exercise = { ...THREE_SQUATS, view, seconds, repetitions };
        const { track, curve, frames } = await analyze(exercise);
        expect(track.naming).toMatchObject({ name: "knee_angle", side: view, view });
        expectRepetitions(curve, exercise);
        expect(frames.read).toBeLessThanOrEqual(10 * seconds);
        expect(frames.held).toBe(0);
      },
    ),
    { numRuns: 8 },
  );
});

test("the precise model's reading corrects the quick one's at the extremes", async () => {
  const shallow = ({ pose, options }) =>
    options.precise ? {} : { figure: { pose: squatPose(0.9 * pose.kneeFlexion) } };
  expectRepetitions((await analyze(THREE_SQUATS, shallow)).curve, THREE_SQUATS);
});

test("a stored track gives every other angle, and both sides", async () => {
  const result = await analyze(THREE_SQUATS);
  const curves = namingsIn(result.track)
    .filter(({ view }) => view === "right")
    .map((naming) => curveOf(result.track, naming, result));
  expect(curves.map(({ coverage }) => coverage)).toEqual(curves.map(() => 1));
  expect(curves.find(({ naming }) => naming.name === "trunk_lean").maximum.value).toBeCloseTo(115 * 0.37, 0);
  const both = curvesOf(result.track, result.track.naming, result);
  expect(both.map((curve) => [curve.naming.side, ...figuresOf(curve, 0)])).toEqual([
    ["right", "4°", "115°", "111°", "3"],
    ["left", "4°", "115°", "111°", "3"],
  ]);
});

test("an arm raise is about the shoulder", async () => {
  const { track } = await analyze({ ...THREE_SQUATS, move: "armRaise" });
  expect(track.naming).toMatchObject({ name: "shoulder_angle", side: "right" });
});

test.each([
  ["nobody", null],
  ["unsure joints", { edit: (point) => ({ ...point, confidence: 0.3 }) }],
  ["someone in other clothes", { red: 200, figure: { pose: {} } }],
  ["someone much nearer", { figure: { scale: 0.9, pose: {} } }],
  ["the person turned round", { figure: { view: "left" } }],
])("a stretch with %s is a gap, and its repetition only a bound", async (_, changes) => {
  const { curve } = await analyze(THREE_SQUATS, during(2.75, 3.3, changes));
  expect([2800, 3000, 3300].map(curve.at)).toEqual([null, null, null]);
  expect(curve.repetitions.map((turn) => turnText(turn, 0))).toEqual(["85°", expect.stringMatching(/^≥/), "100°"]);
});

test("a lone wild frame is no repetition", async () => {
  const standing = { ...THREE_SQUATS, repetitions: [] };
  const { curve } = await analyze(standing, during(3, 3, { figure: { pose: { kneeFlexion: 70 } } }));
  expect(curve.repetitions).toEqual([]);
  expect(curve.maximum.value).toBeCloseTo(4, 0);
});

describe("left and right", () => {
  const lunge = () => ({ hipFlexion: { left: -10, right: 60 }, kneeFlexion: { left: 10, right: 70 } });
  const stride = (perSecond) => (second) => {
    const swing = 25 * Math.sin(2 * Math.PI * perSecond * second + 0.4);
    return { hipFlexion: { left: -swing, right: swing } };
  };

  test.each([
    ["flipped for one frame of a lunge", lunge, [2, 2]],
    ["flipped for two seconds of a lunge", lunge, [2, 4]],
    ["flipped as a lunge begins", lunge, [0, 0.1]],
    ["flipped as a lunge ends", lunge, [5.9, 6]],
    ["flipped in mid-stride", stride(0.8), [1.4, 1.4]],
    ["crossing in a walk", stride(0.9), []],
    ["crossing in a run", stride(1.4), []],
  ])("stay true when %s", async (_, poseAt, [from, to]) => {
    const result = await analyze(THREE_SQUATS, ({ second }) => ({
      figure: { pose: poseAt(second) },
      edit: second >= from && second <= to ? swapLegs : undefined,
    }));
    const { at } = curveOf(result.track, { name: "hip_angle", side: "right", view: "right", index: 0 }, result);
    for (const { timeMs } of result.track.samples) {
      expect(Math.abs(at(timeMs).value - poseAt(timeMs / 1000).hipFlexion.right)).toBeLessThan(2);
    }
  });
});

test("a front that is taken for a back keeps its sides", async () => {
  const mirrored = (point) => ({ ...point, landmark: oppositeOf(point.landmark) });
  const result = await analyze({ ...THREE_SQUATS, view: "front" }, ({ second }) => ({
    figure: { pose: { shoulderLevel: 5 } },
    edit: second > 1 && second < 3.5 ? mirrored : undefined,
  }));
  const curve = curveOf(result.track, { name: "shoulder_level", side: null, view: "front", index: 0 }, result);
  expect([curve.coverage, ...figuresOf(curve, 0)]).toEqual([1, "5°", "5°", "0°", "0"]);
});

test("the near leg stays the sure one through the wobble of two legs that overlap", async () => {
  const { curve } = await analyze(THREE_SQUATS, ({ second }) => ({
    edit: (point, index) =>
      /left/.test(point.landmark)
        ? { ...point, x: point.x + 0.03 * Math.sin(index * second * 97), confidence: 0.2 }
        : point,
  }));
  expect(curve).toMatchObject({ naming: { side: "right" }, coverage: 1 });
});

test("a clip with nobody in it says so, and one past the limit is refused", async () => {
  await expect(analyze(THREE_SQUATS, () => null)).rejects.toThrow(NOBODY);
  await expect(analyze({ ...THREE_SQUATS, seconds: 61 })).rejects.toThrow("at most 60 seconds");
});

test.each([
  ["pose", "trackPose", "Failed to load the model"],
  ["pixels", "open", "Skia is not installed"],
])("a %s service that fails to load is named, and not taken for an empty clip", async (service, call, message) => {
  const { device, clip, video, frames } = figureClip(THREE_SQUATS);
  device[service][call] = () => Promise.reject(new Error(message));
  const tracking = trackMovement(device, clip, video, { fromMs: 0, toMs: 1000 });
  await expect(tracking).rejects.toMatchObject({ name: "UserError", message: `Detection could not run (${message}).` });
  expect(frames.held).toBe(0);
});

test("a track names the pipelines that made it", async () => {
  expect((await analyze(THREE_SQUATS)).track.pipeline).toBe("precise+quick");
});

test.each([90, 180, 270])("a track of a sideways clip gives the true tilt once rotated by %d°", async (turnDeg) => {
  const upright = await analyze(THREE_SQUATS);
  const { device, clip } = figureClip(THREE_SQUATS, () => ({
    edit: (point) => ({ ...point, ...turnedPoint(point, -turnDeg) }),
  }));
  const { open } = device.pixels;
  device.pixels.open = (frame) => open(frame).then((photo) => ({ ...photo, ...turnedSize(photo, turnDeg) }));
  const sideways = await trackMovement(device, clip, turnedSize(upright.video, turnDeg), { fromMs: 0, toMs: 6000 });
  const lean = { name: "trunk_lean", side: null, view: "right", index: 0 };
  const rotated = turnedTrack(sideways, turnDeg);
  expect(rotated.view).toBe("right");
  expect(curveOf(rotated, lean, upright).maximum.value).toBeCloseTo(115 * 0.37, 0);
  expect(turnedTrack(rotated, -turnDeg)).toEqual(sideways);
});

test("the track grows with the progress, and a cancel stops the reading", async () => {
  const { device, clip, video, frames } = figureClip(THREE_SQUATS);
  const controller = new AbortController();
  const sizes = [];
  const onProgress = (_, trackSoFar) => sizes.push(trackSoFar()?.samples.length) === 4 && controller.abort();
  const options = { fromMs: 1000, toMs: 6000, signal: controller.signal, onProgress };
  await expect(trackMovement(device, clip, video, options)).rejects.toThrow(CancelledError);
  expect(sizes).toEqual([undefined, 2, 3, 4]);
  expect(frames).toEqual({ read: 6, held: 0 });
});
