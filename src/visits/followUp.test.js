import fc from "fast-check";
import { drawFigure } from "../../dev/figure";
import { placedOnFigure } from "../../test/figureMeasurements";
import { detectedPoints } from "../body/landmarks";
import { methodsOf } from "../measure/method";
import { identityOf, namingsFor } from "../measure/named/catalog";
import { analyzePosture, proposeMeasurement } from "../measure/named/proposals";
import analyzeView from "./analyzeView";
import { earlierViews, plainChanges, stillToPlace } from "./followUp";
import { ROUND } from "./places";

const photoFor = (view) => ({ width: 1200, height: 1600, view });
const withIds = (measurements) => measurements.map((one, id) => ({ id: `${id}`, ...one }));
const byHand = ({ x, y }) => ({ x, y, source: "manual" });
const identities = (measurements) => measurements.map(identityOf).sort();

/** What a new visit looks back to after visits that held these measurements, the latest first. */
function after(view, visits, analysis = { outcome: "found", doubts: [] }) {
  const measured = visits.flatMap((measurements, id) =>
    withIds(measurements).map((measurement) => ({
      measurement,
      photo: { ...photoFor(view), id, visitId: `v${id}`, analysis },
    })),
  );
  return earlierViews(measured, {});
}

function analyzed(landmarks, view, earlier, current = { photo: photoFor(view), measurements: [] }) {
  const { analysis, measurements } = analyzeView({ outcome: "found", landmarks }, current, { earlier });
  return { photo: { ...current.photo, analysis }, measurements: withIds(measurements) };
}

test.each(ROUND)("placing what a follow-up from the %s asks for gives each value its earlier method", (view) => {
  const figure = drawFigure({ view });
  const { viewpoint } = analyzePosture(figure.landmarks, photoFor(view), { view });
  const standing = identities(analyzed(figure.landmarks, view).measurements);
  const namings = fc.subarray(namingsFor(view), { minLength: 1 });
  const property = fc.property(namings, fc.func(fc.boolean()), fc.boolean(), (chosen, coin, assignedLate) => {
    const before = chosen.map((naming) => {
      const made = proposeMeasurement(naming, figure.landmarks, photoFor(view)) ?? placedOnFigure(naming, figure);
      const points = made.points.map((point, index) => (coin(naming, index) ? byHand(point) : point));
      return { ...made, points, viewpoint: coin(naming) ? viewpoint : null };
    });
    const earlier = after(view, [before]);
    const current = analyzed(
      figure.landmarks,
      view,
      earlier,
      assignedLate ? analyzed(figure.landmarks, view) : undefined,
    );

    for (let rounds = 0; rounds < 5; rounds += 1) {
      for (const { askIndex, ...asked } of stillToPlace(earlier, current).asBefore) {
        const placed = placedOnFigure(asked, figure).points;
        const points = askIndex === undefined ? placed : asked.points.with(askIndex, placed[askIndex]);
        const others = current.measurements.filter(({ id }) => id !== asked.id);
        current.measurements = [...others, { id: identityOf(asked), ...asked, points }];
      }
    }
    expect(identities(current.measurements)).toEqual([...new Set([...standing, ...identities(before)])].sort());
    for (const one of before) {
      expect(methodsOf(current.measurements.find((now) => identityOf(now) === identityOf(one)))).toEqual(
        methodsOf(one),
      );
    }
  });
  fc.assert(property, { numRuns: 25 });
});

test("a standing visit has the short list, also after a photo that was given every angle unasked", () => {
  const { landmarks } = drawFigure({ view: "right" });
  const earlier = after("right", [analyzePosture(landmarks, photoFor("right")).measurements], null);
  const current = analyzed(landmarks, "right", earlier);
  const names = current.measurements.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(["head_position", "trunk_lean", "knee_angle"]));
  for (const joint of ["elbow", "shoulder", "hip", "ankle"]) expect(names).not.toContain(`${joint}_angle`);
  expect(stillToPlace(earlier, current).asBefore).toEqual([]);
});

test("hand work that one visit left undone does not pass to detection at the next", () => {
  const figure = drawFigure();
  const shoulders = placedOnFigure({ name: "shoulder_level", view: "front" }, figure);
  const second = analyzed(figure.landmarks, "front", after("front", [[shoulders]])).measurements;
  const earlier = after("front", [second, [shoulders]]);
  const third = analyzed(figure.landmarks, "front", earlier);
  expect(identities(third.measurements)).not.toContain(identityOf(shoulders));
  expect(stillToPlace(earlier, third).asBefore).toMatchObject([{ name: "shoulder_level" }]);
});

test("a measurement with one unsure point is offered once, for that point, until it is placed", () => {
  const { landmarks } = drawFigure();
  const earlier = after("front", [analyzed(landmarks, "front").measurements]);
  const earHidden = landmarks.map((point) => (point.landmark === "left_ear" ? { ...point, confidence: 0.2 } : point));
  const current = analyzed(earHidden, "front", earlier);
  const { unsure, asBefore } = stillToPlace(earlier, current);
  expect(asBefore).toEqual([]);
  expect(unsure).toMatchObject([
    { name: "head_tilt", kind: "line", askIndex: 1, points: [{ landmark: "right_ear" }, {}] },
  ]);
  current.measurements.push({ ...unsure[0], id: "placed" });
  expect(stillToPlace(earlier, current).unsure).toEqual([]);
});

test("a measurement that was deleted stays away when its photo is measured again", () => {
  const { landmarks } = drawFigure();
  const { photo, measurements } = analyzed(landmarks, "front");
  const kept = measurements.slice(1);
  expect(analyzed(landmarks, "front", {}, { photo, measurements: kept }).measurements).toEqual(kept);
});

test("a plain angle on landmarks is repeated on the same landmarks", () => {
  const [names, photo] = [["left_hip", "left_shoulder", "left_elbow"], photoFor("front")];
  const plain = { kind: "angle", reference: null, points: detectedPoints(names, drawFigure().landmarks, photo) };
  const now = drawFigure({ pose: { shoulderAbduction: 40 } });
  const { measurements } = analyzed(now.landmarks, "front", after("front", [[plain]]));
  expect(measurements.at(-1).points).toMatchObject(names.map((name) => now.points[name]));
});

test("plain angles placed by hand are asked for again, and each changes against the one on the same joint", () => {
  function anglesOn(pose) {
    const { points } = drawFigure({ view: "right", pose });
    const angle = (...parts) => ({
      id: parts[1],
      kind: "angle",
      reference: null,
      points: parts.map((part) => byHand(points[`right_${part}`])),
    });
    return [angle("shoulder", "elbow", "wrist"), angle("hip", "knee", "ankle")];
  }
  const holding = (...measurements) => ({ photo: photoFor("right"), measurements });
  const earlier = after("right", [anglesOn({ kneeFlexion: 10 })]);
  const [elbow, knee] = anglesOn({ kneeFlexion: 4 });

  expect(stillToPlace(earlier, holding()).asBefore).toHaveLength(2);
  expect(stillToPlace(earlier, holding(knee)).asBefore).toMatchObject([
    { kind: "angle", points: [], earlier: { points: earlier.right.measurements[0].points } },
  ]);
  expect(stillToPlace(earlier, holding(knee, elbow)).asBefore).toEqual([]);
  expect(plainChanges(holding(knee, elbow), earlier.right, 1)(knee)).toMatchObject([{ difference: 6 }]);
});

test("a curve that was detected last time is not asked for while an arm hides it", () => {
  const withBack = (hiddenBy) => [
    ...drawFigure({ view: "left" }).landmarks,
    ...["neck_base", "upper_back", "lower_back", "sacrum"].map((landmark, row) => ({
      ...{ landmark, x: 0.54 + 0.02 * (row % 2), y: 0.25 + 0.08 * row, confidence: 1, hiddenBy },
    })),
  ];
  const first = analyzed(withBack(), "left").measurements;
  expect(first.filter(({ kind }) => kind === "curve")).toHaveLength(2);
  const earlier = after("left", [first]);
  expect(stillToPlace(earlier, analyzed(withBack("arm"), "left", earlier))).toEqual({ unsure: [], asBefore: [] });
});
