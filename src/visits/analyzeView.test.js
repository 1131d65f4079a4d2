import fc from "fast-check";
import { drawFigure } from "../../dev/figure";
import { placedOnFigure } from "../../test/figureMeasurements";
import { detectedPoints } from "../body/landmarks";
import { namingsFor, identityOf, isDetectable } from "../measure/named/catalog";
import { proposeMeasurement } from "../measure/named/proposals";
import { shownReadings } from "../measure/readings";
import analyzeView from "./analyzeView";
import changesOf from "./changesOf";
import { stillToCheck, stillToPlace } from "./followUp";
import { quarterTurns, VISIT_VIEWS } from "./plan";

const photoFor = (view) => ({ width: 1200, height: 1600, view });
const viewWith = (list) => ({
  photo: photoFor(),
  measurements: list.map((one, id) => (one.id ? one : { ...one, id })),
});
const textsOf = ({ measurements }) => measurements.map((one) => shownReadings(one, photoFor(), 0)[0].text);

test("someone who turned the other way is measured as they stand, with the right sign", () => {
  const { landmarks } = drawFigure({ view: "left", pose: { trunkLean: 6 } });
  const finding = analyzeView(landmarks, photoFor("right"), {});
  expect(finding).toMatchObject({ view: "left", usable: true, warnings: [] });
  expect(textsOf(finding)).toContain("Trunk leans forward 6°");
});

test("someone who did not turn, and an empty room, get a reason and no angles", () => {
  const nothing = (warning) => ({
    view: "right",
    usable: false,
    measurements: [],
    warnings: [expect.stringContaining(warning)],
  });
  expect(analyzeView(drawFigure().landmarks, photoFor("right"), {})).toMatchObject(nothing("from the front"));
  expect(analyzeView([], photoFor("right"), {})).toMatchObject(nothing("No pose found"));
});

test.each(VISIT_VIEWS)("a follow-up from the %s repeats what was detected and asks for the rest", (view) => {
  const figure = drawFigure({ view });
  const photo = photoFor(view);
  const choices = fc.subarray(namingsFor(view), { minLength: 1 });
  fc.assert(
    fc.property(choices, fc.func(fc.boolean()), (chosen, coin) => {
      const detected = chosen.filter((choice) => isDetectable(choice.name) && coin(choice));
      const byHand = chosen.filter((choice) => !detected.includes(choice));
      const earlier = [
        ...detected.map((choice) => proposeMeasurement(choice, figure.landmarks, photo)),
        ...byHand.map((choice) => placedOnFigure(choice, figure)),
      ];
      const { measurements } = analyzeView(figure.landmarks, photo, { [view]: { measurements: earlier } });
      expect(measurements.map(identityOf)).toEqual(detected.map(identityOf));
      expect(stillToPlace(viewWith(earlier), viewWith(measurements))).toMatchObject(byHand);
    }),
    { numRuns: 25 },
  );
});

test("a measurement whose points are unsure this time is asked for, not guessed", () => {
  const { landmarks } = drawFigure();
  const { measurements: earlier } = analyzeView(landmarks, photoFor("front"), {});
  const earHidden = landmarks.map((point) => (point.landmark === "left_ear" ? { ...point, confidence: 0.2 } : point));
  const { measurements } = analyzeView(earHidden, photoFor("front"), { front: { measurements: earlier } });
  expect(stillToPlace(viewWith(earlier), viewWith(measurements))).toMatchObject([
    { name: "head_tilt", side: null, view: "front" },
  ]);
});

test("a plain angle on landmarks is repeated on the same landmarks", () => {
  const [names, photo] = [["left_hip", "left_shoulder", "left_elbow"], photoFor("front")];
  const plain = { kind: "angle", reference: null, points: detectedPoints(names, drawFigure().landmarks, photo) };
  const now = drawFigure({ pose: { shoulderAbduction: 40 } });
  const { measurements } = analyzeView(now.landmarks, photo, { front: { measurements: [plain] } });
  expect(measurements.at(-1).points).toMatchObject(names.map((name) => now.points[name]));
});

test("a back in the place of the front is measured as asked, with a warning", () => {
  const { view, warnings } = analyzeView(drawFigure({ view: "back" }).landmarks, photoFor("front"), {});
  expect([view, warnings]).toEqual(["front", [expect.stringContaining("from the back")]]);
});

test("plain angles placed by hand are asked for again, and each changes against the one on the same joint", () => {
  function anglesOn(pose) {
    const { points } = drawFigure({ view: "right", pose });
    const angle = (...parts) => ({
      id: parts[1],
      kind: "angle",
      reference: null,
      points: parts.map((part) => ({ ...points[`right_${part}`], source: "manual" })),
    });
    return [angle("shoulder", "elbow", "wrist"), angle("hip", "knee", "ankle")];
  }
  const earlier = viewWith(anglesOn({ kneeFlexion: 10 }));
  const [elbow, knee] = anglesOn({ kneeFlexion: 4 });

  expect(stillToPlace(earlier, viewWith([]))).toHaveLength(2);
  expect(stillToPlace(earlier, viewWith([knee]))).toMatchObject([
    { kind: "angle", points: [], earlier: { points: earlier.measurements[0].points } },
  ]);
  expect(stillToPlace(earlier, viewWith([knee, elbow]))).toEqual([]);
  expect(changesOf(knee, { ...viewWith([knee, elbow]), earlier }, 1)[0].difference.text).toBe("+6.0°");
});

test("a detected point that was corrected last time is named until it is corrected again", () => {
  const choice = { name: "knee_angle", side: "right", view: "right" };
  const detected = proposeMeasurement(choice, drawFigure(choice).landmarks, photoFor());
  const [hip, { x, y }, ankle] = detected.points;
  const corrected = viewWith([{ ...detected, points: [hip, { x, y, source: "manual" }, ankle] }]);
  expect(stillToCheck(corrected, viewWith([detected]))).toEqual(["Right knee"]);
  expect(stillToCheck(corrected, corrected)).toEqual([]);
});

test("turns are counted the short way round", () => {
  expect(VISIT_VIEWS.map((view) => quarterTurns("front", view))).toEqual([0, 1, 2, 1]);
});
