// The kinds of clip that people film, with perfect landmarks.
import { pairs } from "d3-array";
import fc from "fast-check";
import mapValues from "lodash/mapValues";
import omit from "lodash/omit";
import { squatPose } from "../../dev/figure";
import { paced, THREE_SQUATS } from "../../dev/video/exercise";
import { analyze } from "../../test/figureClip";
import { shownCounted } from "../change/phrases";
import { uprightVideo } from "../video/turn";
import curveOf from "./curve";
import { namingsIn, sameAngleIn } from "./namings";
import { clipHistory, resultOf } from "./results";
import { cautionFor, curvesOf, figuresOf, momentsOf, sidesText } from "./summary";
import { curvesFor, momentOf, openingNaming, overlayOf, peaksText, tableOf } from "./twoClips";

const valuesOf = ({ repetitions }) => repetitions.map(({ value }) => Math.round(value) + 0);
const curveFor = (clip, name, side = null) =>
  curveOf(clip.track, sameAngleIn(clip.track, { name, side, index: 0 }), clip);
const evenly = (pace) => ({ ...THREE_SQUATS, ...paced({ perMinute: 30, degrees: 100, ...pace }) });
const posed =
  (poseOf, more) =>
  ({ pose, second }) => ({ figure: { pose: poseOf(pose.kneeFlexion, second), ...more } });

test("every repetition is found at any pace and phase, and slow ones cost few frames", async () => {
  const pace = fc.record({ perMinute: fc.integer({ min: 10, max: 150 }), phase: fc.nat(19).map((n) => n / 20) });
  await fc.assert(
    fc.asyncProperty(pace, async ({ perMinute, phase }) => {
      const count = 2 + Math.round(perMinute / 50);
      const exercise = evenly({ perMinute, phase, count });
      const { curve, frames } = await analyze(exercise);
      expect(curve.repetitions).toHaveLength(count);
      for (const [index, { value }] of curve.repetitions.entries())
        expect(Math.abs(value - (curve.sign < 0 && perMinute < 60 ? 4 : 100))).toBeLessThan(index < count - 1 ? 4 : 5);
      expect(frames.read / exercise.seconds).toBeLessThanOrEqual(perMinute <= 30 ? 8 : 30);
    }),
    { numRuns: 5, examples: [0, 0.25, 0.5].map((phase) => [{ perMinute: 150, phase }]) },
  );
});

describe("at a slant", () => {
  test("feet that fade at the frame's edge do not move the deepest point", async () => {
    const { curve } = await analyze(THREE_SQUATS, ({ pose }) => ({
      yawDeg: 135,
      edit: (point) => (/ankle/.test(point.landmark) && pose.kneeFlexion > 50 ? { ...point, confidence: 0 } : point),
    }));
    expect(curve.repetitions.map(({ timeMs }) => timeMs)).toEqual(
      THREE_SQUATS.repetitions.map(({ at }) => expect.closeTo(1000 * at, -2)),
    );
  });

  test("an ankle that slips up its shin for a moment is no repetition", async () => {
    const exercise = { ...THREE_SQUATS, repetitions: THREE_SQUATS.repetitions.slice(0, 1) };
    const slipped = (point) => (point.landmark === "right_ankle" ? { ...point, y: point.y - 0.05 } : point);
    const { curve } = await analyze(exercise, ({ second }) => ({
      yawDeg: 25,
      edit: second > 3.9 && second < 4.25 && slipped,
    }));
    expect(curve.repetitions).toHaveLength(1);
  });

  test("a track of the first release, without depth or turns, is estimated too", async () => {
    const clip = await analyze(THREE_SQUATS, () => ({ yawDeg: 40 }));
    const flat = ({ timeMs, joints }) => ({ timeMs, joints: mapValues(joints, (joint) => joint.slice(0, 3)) });
    const track = { ...omit(clip.track, "stints", "yawDeg", "lyingDeg"), samples: clip.track.samples.map(flat) };
    expect(curveOf(track, track.naming, clip).maximum).toMatchObject({ value: expect.closeTo(115, -1), plusMinus: 15 });
  });

  test.each([30, -45, -150])("squats from %d° are estimates, and give no alignment", async (yawDeg) => {
    const { track, curve } = await analyze(THREE_SQUATS, () => ({ yawDeg }));
    expect(track.naming).toMatchObject({ name: "knee_angle", side: yawDeg < 0 ? "left" : "right" });
    const errors = THREE_SQUATS.repetitions.map(({ degrees }, index) => curve.repetitions[index].value - degrees);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(8);
    expect(figuresOf(curve, 1)[1]).toMatch(/^≈ 1\d\d°$/);
    expect(cautionFor(curve)).toMatch(/^Estimated to ±\d+°/);
    expect(namingsIn(track).map(({ name }) => name)).not.toEqual(
      expect.arrayContaining([expect.stringMatching(/alignment|level|ankle/)]),
    );
  });
});

describe("from the front", () => {
  const faceOn = { ...evenly({ count: 3, degrees: 60 }), view: "front" };

  test("squats are counted by the hips, with both knees and the trunk read at each bottom", async () => {
    const clip = await analyze(
      faceOn,
      posed((knee) => ({ ...squatPose(knee), kneeValgus: { left: knee / 5, right: -knee / 10 }, sideLean: knee / 12 })),
    );
    const curves = curvesOf(clip.track, clip.track.naming, clip);
    expect(
      curves.map(({ naming, repetitions }) => [naming.name, naming.side, repetitions.map(({ frame }) => frame)]),
    ).toEqual([
      ["knee_alignment", "left", [30, 90, 150]],
      ["knee_alignment", "right", [30, 90, 150]],
    ]);
    expect(curves.map((curve) => momentsOf(curve, 0)[1].lines)).toEqual([
      ["Knee valgus 12°", "Trunk leans right 5°"],
      ["Knee varus 6°", "Trunk leans right 5°"],
    ]);
  });

  test.each([7, -9, 174])("a turn to %d° does not pass for valgus", async (yawDeg) => {
    const clip = await analyze(evenly({ count: 1, degrees: 85 }), () => ({ yawDeg }));
    const knees = ["left", "right"].map((side) => curveFor(clip, "knee_alignment", side).repetitions[0].value);
    expect(knees).not.toContain(null);
    // In the picture, each knee is swung about 15° toward the turn.
    expect(Math.abs(knees[1] - knees[0]) / 2).toBeLessThan(2);
  });

  test("a squat so deep that the thighs point at the camera is counted, without an alignment", async () => {
    const clip = await analyze(evenly({ count: 1, degrees: 115 }), () => ({ yawDeg: 3 }));
    expect(momentsOf(curveFor(clip, "knee_alignment", "left"), 0).map(({ lines }) => lines[0])).toEqual([
      "Not clear at this depth",
    ]);
  });

  test.each([
    ["lowered from a step", 0.06],
    ["lifted", -0.1],
  ])("a leg that is %s has no alignment, and the other one leads", async (_, travel) => {
    const clip = await analyze(faceOn, ({ pose }) => ({
      edit: (point) =>
        /left_(ankle|heel|foot)/.test(point.landmark)
          ? { ...point, y: point.y + (travel * pose.kneeFlexion) / 60 }
          : point,
    }));
    expect(clip.curve).toMatchObject({ naming: { name: "knee_alignment", side: "right" }, repetitions: { length: 3 } });
    const free = curveFor(clip, "knee_alignment", "left");
    expect([free.at(3000), free.repetitions]).toEqual([null, []]);
  });
});

test("a hip that the model leaves up the trunk in a squat loses a third of its error or more", async () => {
  const { curve } = await analyze(evenly({ count: 1, degrees: 90 }), ({ pose: { kneeFlexion: bend } }) => ({
    edit: (point) =>
      /hip/.test(point.landmark) ? { ...point, x: point.x + bend / 5500, y: point.y - bend / 6500 } : point,
  }));
  // As seen, the knee is bent by 84°.
  expect(Math.abs(curve.maximum.value - 90)).toBeLessThan(4);
});

test("lying, a hip that the model draws after the lifted thigh is put back", async () => {
  const clip = await analyze(evenly({ count: 1, degrees: 60 }), ({ pose: { kneeFlexion: lift } }) => ({
    figure: { turnDeg: -90, scale: 0.5, pose: { hipFlexion: { left: 0, right: lift } } },
    edit: (point) =>
      point.landmark === "right_hip" ? { ...point, x: point.x - lift / 18000, y: point.y - lift / 18000 } : point,
  }));
  expect(valuesOf(curveFor(clip, "hip_angle", "right"))).toEqual([60]);
});

test("after turning round, the nearer knee carries on, and each side has its own curve", async () => {
  const clip = await analyze(THREE_SQUATS, ({ second }) => {
    const view = second > 4 ? "left" : "right";
    return {
      figure: { view },
      edit: (point) =>
        /knee/.test(point.landmark) && !point.landmark.includes(view) ? { ...point, confidence: 0.2 } : point,
    };
  });
  expect(valuesOf(clip.curve)).toEqual([85, 115, 100]);
  expect(cautionFor(clip.curve)).toBe("Gaps: the person turned.");
  expect(clip.curve.repetitions.map(({ side }) => side)).toEqual(["right", "right", "left"]);
  const sides = curvesOf(clip.track, curveFor(clip, "knee_angle", "right").naming, clip);
  expect(sides.map(valuesOf)).toEqual([[85, 115], [100]]);
});

test("arm circles are one unbroken curve, and each is a repetition", async () => {
  const { curve } = await analyze(
    THREE_SQUATS,
    posed((_, second) => ({ shoulderFlexion: { left: 0, right: 180 * second } })),
  );
  expect(Math.max(...pairs(curve.points, (a, b) => Math.abs(b.value - a.value)))).toBeLessThan(20);
  expect(figuresOf(curve, 0)).toEqual(["–", "–", "360°", "3"]);
  expect(curve.repetitions[1].durationMs).toBeCloseTo(2000, -2);
});

test("a hidden extreme makes the maximum and the range bounds, and keeps the range off the charts", async () => {
  const clip = await analyze(THREE_SQUATS, ({ second }) => (second > 2.75 && second < 3.3 ? null : {}));
  expect(figuresOf(clip.curve, 1)).toEqual([
    expect.stringMatching(/^\d\.\d°$/),
    "≥ 100°",
    expect.stringMatching(/^≥ 9\d°$/),
    "3",
  ]);
  expect(resultOf(clip.track, "squat", clip).sides[0]).toMatchObject({ range: null, repetitions: 3 });
});

test("a rolled phone does not make the person lean", async () => {
  const clip = await analyze(THREE_SQUATS, () => ({ figure: { rollDeg: 8 } }));
  const video = uprightVideo({ ...clip.video, turnDeg: 0, camera: "back", deviceRollDeg: 8 });
  expect(curveFor({ ...clip, video }, "trunk_lean").maximum.value).toBeCloseTo(115 * 0.37, 0);
});

test("the leg that moves leads, even if it is the far one, and left is set against right", async () => {
  const lift = (left, right) =>
    posed((knee) => ({ hipFlexion: 0, kneeFlexion: { left: left * knee, right: right * knee } }));
  expect((await analyze(THREE_SQUATS, lift(1, 0))).track.naming).toMatchObject({ name: "knee_angle", side: "left" });
  const clip = await analyze(evenly({ count: 2, degrees: 104 }), lift(0.8, 1));
  expect(sidesText(curvesOf(clip.track, clip.track.naming, clip), 0)).toBe("Left range is 20° less than right (80%)");
  const close = await analyze(evenly({ count: 2, degrees: 104 }), lift(0.9, 1));
  expect(sidesText(curvesOf(close.track, close.track.naming, close), 0)).toMatch(/^No clear left–right gap \(±1\d°\)$/);
});

test("each repetition has its duration, without the rest between them", async () => {
  const { curve } = await analyze(THREE_SQUATS);
  THREE_SQUATS.repetitions.forEach(({ out, back }, index) =>
    expect(Math.abs(curve.repetitions[index].durationMs - 1000 * (out + back))).toBeLessThan(100),
  );
});

test("a person's clips become one line for each side's range and one for the count, with the last of a day", async () => {
  const clip = await analyze(THREE_SQUATS);
  const result = resultOf(clip.track, "squat", clip);
  const on = (id, capturedAt, more) => ({ video: { id, capturedAt, ...more }, result });
  const history = clipHistory([
    on("later", "2027-02-01T12:00:00Z"),
    on("again", "2027-01-01T12:05:00Z"),
    on("first", "2027-01-01T12:00:00Z"),
    on("undated", "2027-03-01T12:00:00Z", { undated: true }),
  ]);
  expect(
    history.map((values) => [values[0].title, Math.round(values[0].value), ...values.map(({ videoId }) => videoId)]),
  ).toEqual([
    ["Right squat range", 111, "again", "later"],
    ["Left squat range", 111, "again", "later"],
    ["Squat repetitions", 3, "again", "later"],
  ]);
  expect(shownCounted(history[2][0], 1)).toMatchObject({ text: "3", plusMinusText: "" });
});

test("two clips are set side by side at a repetition each, and overlaid at one size, facing one way", async () => {
  const slower = { ...evenly({ perMinute: 24, count: 2, degrees: 95 }), view: "left" };
  const both = [await analyze(THREE_SQUATS), await analyze(slower, () => ({ figure: { scale: 0.4 } }))];
  const clips = both.map((source) => ({ track: source.track, source }));
  const curves = curvesFor(clips, openingNaming(clips));
  const moments = [momentOf(curves[0]), momentOf(curves[1], 1)];
  expect(tableOf(curves, moments, 0).map(({ cells }) => cells)).toEqual([
    ["115°", "111°", "1.9 s", "3"],
    ["95°", "91°", "2.5 s", "2"],
    ["-20°", "-20°", "+0.6 s", "-1"],
  ]);
  expect(overlayOf(clips, moments)).toMatchObject({ mirrored: true, height: expect.closeTo(1.5, 2) });
});

test("two clips open on whole repetitions, so that their times can be compared, and name the limb", async () => {
  const { curve } = await analyze({ ...THREE_SQUATS, seconds: 3.5 });
  expect(valuesOf(curve)).toEqual([85, 115]);
  const [row] = tableOf([curve, curve], [momentOf(curve), momentOf(curve)], 0);
  expect(row).toEqual({ title: "Right", cells: ["85°", "81°", "1.8 s", "2"] });
});

test("two peaks within their ± are not passed off as a difference", async () => {
  const curves = await Promise.all(
    [100, 102, 130].map(async (degrees) => (await analyze(evenly({ count: 1, degrees }))).curve),
  );
  const textOf = (...pair) => peaksText(pair, [momentOf(pair[0]), momentOf(pair[1])], 0);
  expect(textOf(curves[0], curves[1])).toMatch(/^No clear difference in peak \(±\d+°\)$/);
  expect(textOf(curves[0], curves[2])).toBeNull();
});
