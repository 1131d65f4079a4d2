import fc from "fast-check";
import measuredFigure, { head, knee, shoulders } from "../../test/measuredFigure";
import stickBody, { handHeld } from "../../test/stickBody";
import { landmarksByName } from "../body/landmarks";
import { trialOf } from "../bodyTests/catalog";
import { countedValues } from "../change/values";
import { distance } from "../measure/geometry";
import { changesBetween, outlineDrawing, outlineViews, standingOutline } from "./outlines";

/** The line down a stick body's middle, as its outline. */
function spineOf(view, posture, held) {
  const { landmarks, photo } = stickBody(view, { ...posture, outlined: true }, held);
  const outline = [["crown", "mid_shoulder", "mid_hip", "mid_ankle"].map((name) => landmarksByName(landmarks)[name])];
  return standingOutline({ outline, landmarks }, photo, view)[0];
}

test.each(["right", "left", "front", "back"])(
  "from the %s, an outline is the same wherever the phone is held",
  (view) => {
    const truth = [1, 0.8175, 0.505, 0.045].map((up) => ({ x: 0, y: -up }));
    fc.assert(
      fc.property(handHeld, (held) => {
        spineOf(view, {}, held).forEach((point, index) => expect(distance(point, truth[index])).toBeLessThan(0.005));
      }),
    );
  },
);

test("a head that has moved forward is drawn that far forward", () => {
  const [crown, shoulder] = spineOf("right", { headDeg: 20 }, { rollDeg: 3, aside: 0.2 });
  expect(crown.x - shoulder.x).toBeCloseTo(0.115 * Math.tan((20 * Math.PI) / 180), 2);
});

test("there is none of nobody, or of someone whose feet are cut off", () => {
  const { landmarks, photo } = stickBody("right", { outlined: true }, { distance: 1.3, pitchDeg: 0 });
  expect(standingOutline({ outline: [landmarks], landmarks }, photo, "right")).toBeNull();
  expect(standingOutline({ landmarks: [] }, photo, "right")).toBeNull();
});

test("a drawing keeps a wide outline inside a narrow box", () => {
  const ring = [
    { x: -0.47, y: -1 },
    { x: 0.1, y: 0 },
  ];
  const { paths, stature } = outlineDrawing([[ring]], { width: 100, height: 400 }, "whole");
  expect([stature, paths[0]]).toEqual([100, "M3.0 147.0L60.0 247.0Z"]);
});

test("only a view with two standing occasions is offered, with the change that the review gives", () => {
  const measured = [
    ...[head(9, "right", 4), head(2, "right", 25), shoulders(2, "front", 3)],
    head(5, "right", 30, trialOf("seated_desk")),
    head(7, "right", 30, { uri: null }),
  ];
  const [{ view, shots }, ...others] = outlineViews(countedValues(measured));
  expect([view, shots.map(({ occasion }) => occasion), others]).toEqual(["right", ["visit 2", "visit 9"], []]);
  expect(changesBetween(...shots, 0)).toMatchObject([{ change: { verdict: "changed", difference: -21 } }]);
});

test("a value that no outline shows is listed where it has changed", () => {
  function titlesWith(kneeFlexion) {
    const measured = [head(2, "right", 4), knee(2, "right", 0), head(9, "right", 4), knee(9, "right", kneeFlexion)];
    return changesBetween(...outlineViews(countedValues(measured))[0].shots, 0).map(({ value }) => value.title);
  }
  expect([titlesWith(1), titlesWith(20)]).toEqual([["Head position"], ["Head position", "Right knee angle"]]);
});

test("a part of the plumb chain does not repeat the head's change", () => {
  const chain = (day, forwardHead) => measuredFigure(day, { name: "plumb_chain", view: "right" }, { forwardHead });
  const measured = [head(2, "right", 30), chain(2, 30), head(9, "right", 2), chain(9, 2)];
  const rows = changesBetween(...outlineViews(countedValues(measured))[0].shots, 0);
  expect(rows.map(({ value }) => value.title)).toEqual(["Head position"]);
});
