import { drawFigure } from "../../../dev/figure";
import { placedOnFigure } from "../../../test/figureMeasurements";
import { LANDMARKS } from "../../pose/blazePose/landmarks";
import { saveProblem } from "../angles";
import { titleOf } from "../readings";
import { partOf } from "../../body/landmarks";
import { PARTS } from "../../body/parts";
import { namingsFor, identityOf, isDetectable, promptsOf } from "./catalog";
import { NAMED } from "./table";
import { VIEWS } from "./views";

test.each(Object.keys(VIEWS))(
  "every naming from the %s can be placed by hand, with its own prompt for each point",
  (view) => {
    const figure = drawFigure({ view });
    for (const naming of namingsFor(view)) {
      const measurement = placedOnFigure(naming, figure);
      const texts = promptsOf(naming).map(({ text }) => text);
      expect(saveProblem(measurement, figure)).toBeNull();
      expect(new Set(texts).size).toBe(measurement.points.length);
      expect(texts.join()).not.toMatch(/undefined|null|object|(front|back) (ear|hip|shoulder)/);
    }
  },
);

test("bony points are never taken from the model", () => {
  expect(Object.keys(NAMED).filter((name) => !isDetectable(name))).toEqual([
    "hip_level",
    "craniovertebral_angle",
    "thoracic_curve",
    "pelvic_tilt",
    "pelvic_level",
    "waist_curve",
    "trunk_shift",
    "q_angle",
    "rearfoot_angle",
  ]);
  for (const [part, { detected = false, outline }] of Object.entries(PARTS)) {
    expect(LANDMARKS.map(partOf).includes(part)).toBe(detected && !outline);
  }
});

test("a measurement that does not fit its row cannot be saved", () => {
  const figure = drawFigure({ view: "left" });
  const chain = placedOnFigure({ name: "plumb_chain", view: "left" }, figure);
  const problem = (fields) => saveProblem({ ...chain, ...fields }, figure);
  expect(problem({ points: chain.points.slice(0, 4) })).toMatch(/^Tap the left ear/);
  expect(problem({ view: "front" })).toBe("Plumb chain cannot be measured in this view");
  expect(problem({ name: "toString" })).toMatch(/not known/);
  expect(problem({ name: "knee_angle" })).toBe("Choose left or right");
  expect(problem({ name: "trunk_lean" })).toBe("Trunk lean has another shape");
});

test("identity is name, side and plane", () => {
  const knee = { name: "knee_alignment", side: "left", view: "front" };
  expect(identityOf({ ...knee, view: "back" })).toBe(identityOf(knee));
  expect(identityOf({ ...knee, side: "right" })).not.toBe(identityOf(knee));
  expect(identityOf({ kind: "angle", name: null })).toBeNull();
});

test("titles carry the side", () => {
  expect(titleOf({ name: "knee_angle", side: "right" })).toBe("Right knee angle");
  expect(titleOf({ name: "q_angle", side: "left" })).toBe("Left Q angle");
});
