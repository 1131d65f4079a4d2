import fc from "fast-check";
import { drawFigure } from "../../../dev/figure";
import { distance, toPixels } from "../../measure/geometry";
import { combine } from "./combine";
import { isSure, oppositeOf } from "../../body/landmarks";
import { LANDMARKS } from "./landmarks";

const figure = drawFigure({ look: "front" });
const truth = (name) => toPixels(figure.points[name], figure);
const KNEE = LANDMARKS.indexOf("left_knee");

const look = (change = () => ({}), weight = 1) => ({
  weight,
  presence: 1,
  points: LANDMARKS.map((name) => ({ ...truth(name), heat: 0.9, visibility: 0.99, ...change(name) })),
});
const kneeOffBy = (pixels, more, weight) =>
  look((name) => name === "left_knee" && { x: truth(name).x + pixels, ...more }, weight);

test("points are the weighted mean of the looks", () => {
  const { points } = combine([kneeOffBy(4, {}, 3), kneeOffBy(-4), look()]);
  expect(points[KNEE].x - truth("left_knee").x).toBeCloseTo(1.6);
  expect(points.every(isSure)).toBe(true);
});

test("a look that puts a knee between two legs, where it sees none, does not move it", () => {
  const knee = combine([look(), look(), look(), look(), kneeOffBy(120, { heat: 0 })]).points[KNEE];
  expect(distance(knee, truth("left_knee"))).toBeLessThan(0.2);
  expect(isSure(knee)).toBe(true);
});

test.each([
  ["the looks disagree on", [kneeOffBy(70), kneeOffBy(-70)]],
  ["has a weak peak", [kneeOffBy(10, { heat: 0.3 }), kneeOffBy(-10, { heat: 0.3 })]],
  ["is hidden", [kneeOffBy(0, { visibility: 0.2 })]],
])("only a point that %s is unsure", (_, looks) => {
  const unsure = combine(looks).points.filter((point) => !isSure(point));
  expect(unsure.map(({ landmark }) => landmark)).toEqual(["left_knee"]);
});

test.each([/hip|knee|ankle|heel|foot/, /./])(
  "a look that swaps the sides of %s does not pull them together",
  (parts) => {
    const swapped = look((name) => parts.test(name) && truth(oppositeOf(name)));
    for (const point of combine([swapped, look(), look()]).points) {
      expect(distance(point, truth(point.landmark))).toBeCloseTo(0);
    }
  },
);

test("confidence is always between 0 and 1", () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const point = fc.record({ x: fc.nat(500), y: fc.nat(500), heat: share, visibility: share });
  fc.assert(
    fc.property(fc.array(point, { minLength: 1, maxLength: 4 }), (points) => {
      const combined = combine(points.map((each) => look(() => each)));
      expect(combined.points.every(({ confidence }) => confidence >= 0 && confidence <= 1)).toBe(true);
    }),
  );
});
