import fc from "fast-check";
import { drawFigure, squatPose } from "../../../dev/figure";
import { between } from "../../../test/measurements";
import { readingsOf, shownReading, titleOf } from "../readings";
import { viewOf } from "./orientation";
import { analyzePosture, NOT_SQUARE, NOT_UPRIGHT, proposeMeasurement } from "./proposals";
import { VIEWS } from "./views";

function analyze(options, change = (landmarks) => landmarks, correction) {
  const figure = drawFigure(options);
  const analysis = analyzePosture(change(figure.landmarks), figure, correction);
  // The figure's landmarks are its joints, and need none of the allowance for where a model sees them.
  const onJoints = (each) => ({ ...each, points: each.points.map(({ x, y }) => ({ x, y })) });
  const exactText = (each) => shownReading({ ...readingsOf(onJoints(each), figure)[0], plusMinus: 0 }, 0).text;
  const texts = analysis.measurements.map((each) => [titleOf(each), exactText(each)]);
  return { ...analysis, texts: Object.fromEntries(texts), titles: analysis.measurements.map(titleOf) };
}

/** The figure turned from the front toward showing its right side. */
function analyzeAtSlant(degrees, pose, correction) {
  const side = drawFigure({ view: "right", pose }).points;
  const [sin, cos] = [Math.sin, Math.cos].map((f) => f((degrees * Math.PI) / 180));
  const slant = (landmarks) =>
    landmarks
      .filter(({ landmark }) => side[landmark])
      .map((point) => ({ ...point, x: 0.5 + (point.x - 0.5) * cos + (side[point.landmark].x - 0.5) * sin }));
  return analyze({ view: "front", pose }, slant, correction);
}

const legsOnly = (landmarks) => landmarks.filter(({ landmark }) => /hip|knee|ankle|heel|foot/.test(landmark));

test("the view is found however the body is turned, also from the legs alone", () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(VIEWS)), between(-180, 180), between(0, 120), (view, turnDeg, depth) => {
      const figure = drawFigure({ view, turnDeg, pose: squatPose(depth), room: false });
      expect([viewOf(figure.landmarks, figure), viewOf(legsOnly(figure.landmarks), figure)]).toEqual([view, view]);
    }),
    { numRuns: 40 },
  );
});

test.each(["front", "back"])("from the %s it proposes the frontal measurements", (view) => {
  const pose = { headTilt: -3, shoulderLevel: 2, hipLevel: -1, sideLean: 2, kneeValgus: { left: 7, right: -4 } };
  const { texts, warnings, measurements } = analyze({ view, pose });
  expect(warnings).toEqual([]);
  expect(texts).toEqual({
    ...(view === "front" && { "Head tilt": "Head tilted left 3°" }),
    "Shoulder level": "Right shoulder lower 2°",
    "Trunk side lean": "Trunk leans right 2°",
    "Left knee alignment": "Knee valgus 7°",
    "Right knee alignment": "Knee varus 4°",
  });
  expect(measurements.at(-3).points).toMatchObject([
    { landmark: "mid_hip", source: "pose" },
    { landmark: "mid_shoulder" },
  ]);
});

test("from the side it proposes the sagittal ones, on the near limbs", () => {
  const { titles, warnings, measurements } = analyze({ view: "left" });
  expect(warnings).toEqual([]);
  const joints = ["knee", "hip", "shoulder", "elbow", "ankle"].map((joint) => `Left ${joint} angle`);
  expect(titles).toEqual(["Head position", "Trunk lean", "Plumb chain", ...joints]);
  expect(measurements.flatMap(({ points }) => points).every(({ landmark }) => landmark.startsWith("left_"))).toBe(true);
});

test.each([90, -90, 180])("someone turned by %d° gets joints but no tilts", (turnDeg) => {
  const { measurements, texts, warnings } = analyze({ view: "right", turnDeg, scale: 0.6, pose: { kneeFlexion: 118 } });
  expect(measurements.filter(({ reference }) => reference)).toEqual([]);
  // The drawing is flat, and is corrected as if it had depth.
  expect(texts["Right knee angle"]).toMatch(/^Knee flexion 11[89]°$/);
  expect(warnings).toEqual([NOT_UPRIGHT]);
});

test("an unsure or missing point leaves its measurements out", () => {
  const unsureHip = (landmarks) =>
    landmarks.map((point) => (point.landmark === "left_hip" ? { ...point, confidence: 0.49 } : point));
  expect(analyze({}, unsureHip).titles).toEqual(["Head tilt", "Shoulder level", "Right knee alignment"]);
  expect(analyze({}, legsOnly).titles).toEqual(["Left knee alignment", "Right knee alignment"]);
  expect(analyze({}, () => [])).toMatchObject({ measurements: [], warnings: [] });
});

test("a measurement with one unsure point asks for that point, and one with two is left out", () => {
  const unsure = (landmarks) =>
    landmarks.map((point) => (/hip|elbow/.test(point.landmark) ? { ...point, confidence: 0.2 } : point));
  const asked = analyze({ view: "right" }, unsure).incomplete.map(({ measurement, askIndex }) => [
    measurement.name,
    measurement.points[askIndex].landmark,
  ]);
  expect(Object.fromEntries(asked)).toEqual({
    trunk_lean: "right_hip",
    plumb_chain: "right_hip",
    knee_angle: "right_hip",
    hip_angle: "right_hip",
    elbow_angle: "right_elbow",
  });
});

test("a standing visit proposes nothing that repeats another value, and no arm, hip or ankle angle", () => {
  const { titles } = analyze({ view: "left" }, undefined, { standing: true });
  expect(titles).toEqual(["Head position", "Trunk lean", "Hip position", "Left knee angle"]);
});

test("a hand-placed measurement is not proposed, even where points of its names exist", () => {
  const figure = drawFigure({ view: "right" });
  expect(proposeMeasurement({ name: "pelvic_tilt", view: "right" }, figure.landmarks, figure)).toBeNull();
});

test("correcting front to back moves each finding to the other side", () => {
  const pose = { shoulderLevel: 3, kneeValgus: { left: 7 } };
  expect(analyze({ view: "front", pose }, undefined, { view: "back" })).toMatchObject({
    view: "back",
    detectedView: "front",
    texts: { "Shoulder level": "Left shoulder lower 3°", "Right knee alignment": "Knee valgus 7°" },
  });
});

test.each([
  [10, []],
  [20, [NOT_SQUARE]],
  [30, [NOT_SQUARE]],
  [45, [NOT_SQUARE]],
  [60, [NOT_SQUARE]],
  [80, []],
])("someone turned %d° from the front gets the warnings %j", (degrees, expected) => {
  expect(analyzeAtSlant(degrees).warnings).toEqual(expected);
});

test("a deep squat seen at a slant is measured as flexion, never as a knock knee", () => {
  expect(analyzeAtSlant(40, squatPose(110))).toMatchObject({ view: "right", warnings: [NOT_SQUARE] });
  expect(analyzeAtSlant(40, squatPose(110), { view: "front" }).titles.join()).not.toMatch(/alignment/);
});
