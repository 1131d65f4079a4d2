import fc from "fast-check";
import { drawFigure, squatPose } from "../../dev/figure";
import trialScene from "../../dev/figure/trialScene";
import { heelSlide, placedOnFigure } from "../../test/figureMeasurements";
import { oppositeOf } from "../body/landmarks";
import { analyzePosture } from "../measure/named/proposals";
import { VIEWS } from "../measure/named/views";
import { readingsOf } from "../measure/readings";
import analyzeView from "../visits/analyzeView";
import { problemsOf } from "../visits/doubts";
import { namingsOf, testsFor, trialKey, trialOf, viewsOfTrial } from "./catalog";
import { guessTrial, trialOn } from "./guess";

// The figure's eye lies so much higher than a usual one.
const HIGH_EYE = 7;

// For each test: the least and most that a person may reach, and the figure's angles for a result.
const REACHES = {
  knee_flexion: [50, 145, heelSlide],
  knee_extension: [-10, 28, heelSlide],
  hip_flexion: [75, 130, (hipFlexion) => ({ hipFlexion, kneeFlexion: 100 })],
  straight_leg_raise: [22, 110, (hipFlexion) => ({ hipFlexion })],
  ankle_lunge: [20, 48, (lean) => ({ kneeFlexion: 36 + lean, ankleFlexion: lean })],
  shoulder_flexion: [55, 185, (shoulderFlexion) => ({ shoulderFlexion })],
  shoulder_abduction: [40, 185, (shoulderAbduction) => ({ shoulderAbduction })],
  shoulder_external_rotation: [5, 110, (shoulderRotation) => ({ shoulderRotation })],
  shoulder_internal_rotation: [5, 80, (inward) => ({ shoulderRotation: -inward })],
  elbow_flexion: [50, 150, (elbowFlexion) => ({ elbowFlexion })],
  elbow_extension: [-15, 28, (elbowFlexion) => ({ elbowFlexion })],
  neck_flexion: [35, 65, (down) => ({ neckFlexion: HIGH_EYE + down })],
  neck_extension: [35, 75, (back) => ({ neckFlexion: HIGH_EYE - back })],
  neck_side_flexion: [18, 50, (neckSideFlexion) => ({ neckSideFlexion })],
  forward_bend: [40, 130, (trunkLean) => ({ trunkLean, hipFlexion: trunkLean + 8 })],
};

const CASES = Object.keys(REACHES).flatMap((test) =>
  ["left", "right"].flatMap((side) => {
    const trial = trialOf(test, side);
    return (trial.testSide ? viewsOfTrial(trial) : [side]).map((view) => [trialKey(trial), view, trial]);
  }),
);

function posed(trial, view, result, rollDeg = 0) {
  const figure = drawFigure({
    ...trialScene({ ...trial, view }, REACHES[trial.test][2](result)),
    rollDeg,
    room: false,
  });
  return { ...figure, levelDeg: rollDeg };
}

const forEachReach = ({ test }, check) =>
  fc.assert(
    fc.property(fc.integer({ min: REACHES[test][0], max: REACHES[test][1] }), fc.integer({ min: -6, max: 6 }), check),
    { numRuns: 4 },
  );

const choicesOf = ({ choices }) => choices.map(trialKey);
const byHand = (figure, view, ...names) => names.map((name) => placedOnFigure({ name, side: view, view }, figure));

test("every test of a range is tried here", () => {
  const all = new Set(Object.keys(VIEWS).flatMap(testsFor));
  expect([...all].filter((test) => !REACHES[test])).toEqual(["standing_posture", "seated_desk"]);
});

test.each(CASES)("%s from the %s has its true size and sign, and is recognised", (key, view, trial) => {
  forEachReach(trial, (result, rollDeg) => {
    const figure = posed(trial, view, result, rollDeg);
    const placed = namingsOf(trial, view).map((naming) => placedOnFigure(naming, figure));
    expect(Math.abs(readingsOf(placed[0], figure)[0].value - result)).toBeLessThan(1);
    expect(choicesOf(guessTrial(figure.landmarks, figure, view))).toContain(key);
    expect(choicesOf(trialOn(figure, placed))).toContain(key);
  });
});

test.each(["knee_flexion", "straight_leg_raise", "forward_bend"])("%s is corrected alike at any reach", (test) => {
  const trial = trialOf(test, "left");
  forEachReach(trial, (result) => {
    const figure = posed(trial, "left", result);
    const [measurement] = analyzePosture(figure.landmarks, figure, { trial }).measurements;
    const [{ value, method }] = readingsOf(measurement, figure);
    expect(method.corrected).toBe(true);
    expect(Math.abs(value - result)).toBeLessThan(3);
  });
});

test("a raised leg that is taken for the far one is doubted, and measured once the user has named its side", () => {
  const trial = trialOf("straight_leg_raise", "right");
  const figure = posed(trial, "right", 60);
  const mistaken = figure.landmarks.map((point) =>
    /knee|ankle|heel|foot/.test(point.landmark) ? { ...point, landmark: oppositeOf(point.landmark) } : point,
  );
  expect(trialKey(guessTrial(mistaken, figure, "right"))).toBe("straight_leg_raise.left");
  const [measurement] = analyzePosture(mistaken, figure, { view: "right", trial }).measurements;
  expect(Math.abs(readingsOf(measurement, figure)[0].value - 60)).toBeLessThan(2);
});

test("a visit doubts hip flexion that has not begun, or that is the other leg's", () => {
  const asked = trialOf("hip_flexion", "left");
  const shown = [
    posed(trialOf("knee_extension", "left"), "left", 0),
    posed(trialOf("hip_flexion", "right"), "left", 110),
  ].map((figure) => {
    const current = { photo: { ...figure, ...asked, view: "left" }, measurements: [] };
    return analyzeView({ outcome: "found", landmarks: figure.landmarks }, current).analysis.doubts[0]?.shows;
  });
  expect(shown).toEqual(["knee_extension.left:left", "hip_flexion.right:left"]);
});

test("a visit asks for one unsure point of a test, and says so when there are more", () => {
  const trial = trialOf("hip_flexion", "left");
  const photo = { ...posed(trial, "left", 110), ...trial, view: "left" };
  function analyzed(unsure) {
    const landmarks = photo.landmarks.map((point) => ({ ...point, confidence: unsure.test(point.landmark) ? 0.2 : 1 }));
    const { analysis, measurements } = analyzeView({ outcome: "found", landmarks }, { photo, measurements: [] });
    return { photo: { ...photo, analysis }, measurements };
  }
  const codesOf = (current) => problemsOf(current).map(({ code }) => code);
  const [one, two] = [/knee/, /knee|hip/].map(analyzed);
  expect([codesOf(one), one.photo.analysis.incomplete]).toMatchObject([[], [{ askIndex: 2 }]]);
  expect(codesOf(two)).toEqual(["unsure"]);
  expect(codesOf({ ...two, measurements: byHand(photo, "left", "hip_angle") })).toEqual([]);
});

test.each(["left", "right"])("standing, sitting and a squat are told apart from the %s", (view) => {
  const guessed = (scene) => {
    const figure = drawFigure({ view, ...scene });
    const stored = trialOn(figure, analyzePosture(figure.landmarks, figure).measurements);
    return [guessTrial(figure.landmarks, figure), stored].map(trialKey);
  };
  expect(guessed({ pose: { forwardHead: 25, kneeFlexion: 8 } })).toEqual(["standing_posture", "standing_posture"]);
  const handsOnHips = { shoulderFlexion: -35, elbowFlexion: 80 };
  expect(guessed({ pose: handsOnHips })).toEqual(["standing_posture", "standing_posture"]);
  expect(guessed(trialScene({ test: "seated_desk", view }))).toEqual(["seated_desk", "seated_desk"]);
  for (const depth of [40, 70, 100, 130]) expect(guessed({ pose: squatPose(depth) })).toEqual(["other", "other"]);
});

test("from the front, thighs that point at the camera are no standing posture", () => {
  const figure = drawFigure({ view: "front" });
  const { left_hip: hip, left_knee: knee } = figure.points;
  const sunkBy = (thighs) =>
    figure.landmarks.map((point) =>
      point.y < knee.y - 0.01 ? { ...point, y: point.y + thighs * (knee.y - hip.y) } : point,
    );
  const guessed = [0.1, 0.35, 0.8].map((thighs) => trialKey(guessTrial(sunkBy(thighs), figure)));
  expect(guessed).toEqual(["standing_posture", "other", "sitting"]);
});

test("points that fit two tests leave it open, unless the photo is a visit's or the user has said", () => {
  const halfBent = posed(trialOf("knee_flexion", "left"), "left", 38);
  const knee = trialOn(halfBent, byHand(halfBent, "left", "knee_angle"));
  expect([knee.position, ...choicesOf(knee)]).toEqual([null, "knee_extension.left", "knee_flexion.left"]);

  const figure = drawFigure({ view: "left" });
  const neck = byHand(figure, "left", "craniovertebral_angle");
  expect(choicesOf(trialOn(figure, neck))).toEqual(["standing_posture", "seated_desk"]);
  expect(trialOn({ ...figure, visitId: "first" }, neck).test).toBe("standing_posture");
  expect(trialOn({ ...figure, ...trialOf("seated_desk") }, neck).test).toBe("seated_desk");
});

test("a bent elbow is no test of it on someone whose hip is hidden by a chair", () => {
  const figure = drawFigure(trialScene({ test: "seated_desk", view: "right" }));
  const hipless = figure.landmarks.filter(({ landmark }) => !landmark.endsWith("hip"));
  expect(choicesOf(guessTrial(hipless, figure, "right"))).toEqual(["standing_posture", "seated_desk"]);
});

test("a visit from before there were tests stays standing posture with the arms folded or held forward", () => {
  for (const pose of [{ elbowFlexion: 130 }, { shoulderFlexion: 80 }]) {
    const figure = { ...drawFigure({ view: "right", pose }), visitId: "first" };
    expect(trialOn(figure, analyzePosture(figure.landmarks, figure).measurements).test).toBe("standing_posture");
  }
});

test("any few landmarks give a trial or a question with answers", () => {
  const figure = drawFigure({ view: "right", pose: squatPose(50) });
  fc.assert(
    fc.property(fc.subarray(figure.landmarks), fc.constantFrom(...Object.keys(VIEWS)), (landmarks, view) => {
      const { position, choices } = guessTrial(landmarks, figure, view);
      expect(Boolean(position)).toBe(choices.length < 2);
      expect(testsFor(view)).toEqual(expect.arrayContaining(choices.map(({ test }) => test)));
    }),
  );
});

test.each([
  [18, "standing_posture"],
  [32, "neck_side_flexion"],
])("a turned face whose ears slope by %i° is taken for %s", (neckSideFlexion, expected) => {
  const figure = posed(trialOf("neck_side_flexion", "left"), "front", neckSideFlexion);
  const { x, y } = figure.points.left_ear;
  const turned = figure.landmarks.map((point) => (point.landmark === "nose" ? { ...point, x, y } : point));
  expect(guessTrial(turned, figure, "front").test).toBe(expected);
});
