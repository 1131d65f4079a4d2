import fc from "fast-check";
import { between } from "../../test/measurements";
import stickBody from "../../test/stickBody";
import { analyzePosture } from "../measure/named/proposals";
import { combineViews, noiseOf } from "./noise";

const { landmarks, photo } = stickBody("right", { headDeg: 15 });

function headNoise({ point, ...fields } = {}) {
  const taken = { ...photo, ...fields };
  const head = analyzePosture(landmarks, taken).measurements.find(({ name }) => name === "head_position");
  return noiseOf({ ...head, points: head.points.map((one) => ({ ...one, ...point })) }, taken)[0];
}

test.each([
  ["an unclear person", { point: { confidence: 0.6 } }],
  ["a small photo", { width: 216, height: 288 }],
  ["an unknown roll", { levelSource: null }],
  ["an unknown pitch and lens", { pitchDeg: null, fovDeg: null }],
])("%s widens the ± of a change", (_, worse) => {
  expect(headNoise(worse)).toBeGreaterThan(headNoise());
});

test("a finger narrows it once zoomed in, and a sticker narrows it further", () => {
  const finger = headNoise({ point: { source: "manual", zoom: 1 } });
  expect(finger).toBeLessThan(headNoise());
  expect(headNoise({ point: { source: "manual", sticker: true } })).toBeLessThan(finger);
  expect(headNoise({ point: { source: "manual", zoom: 0.3 } })).toBeGreaterThan(finger);
});

test("at a slant, the ± of knee alignment holds what 12° of knee flexion would add", () => {
  const noiseAt = (turnDeg) => {
    const turned = stickBody("front", {}, { turnDeg });
    const { measurements } = analyzePosture(turned.landmarks, turned.photo);
    return noiseOf(
      measurements.find(({ name }) => name === "knee_alignment"),
      turned.photo,
    )[0];
  };
  expect(noiseAt(5)).toBeLessThan(3);
  expect(Math.SQRT2 * noiseAt(28)).toBeGreaterThan(12 * Math.tan((28 * Math.PI) / 180));
});

test("two views that agree narrow the ±, and two that do not widen it and say so", () => {
  const apart = (gap) => combineViews([10, 10 + gap].map((value) => ({ value, noise: 4 })));
  expect(apart(2)).toEqual({ value: 11, noise: expect.closeTo(4 / Math.SQRT2), disagree: false });
  expect(apart(12)).toEqual({ value: 16, noise: 6, disagree: true });
});

test("the ± of a visit's value reaches both of its views", () => {
  const reading = fc.record({ value: between(-40, 40), noise: between(0.2, 8) });
  fc.assert(
    fc.property(fc.array(reading, { minLength: 1, maxLength: 2 }), (views) => {
      const { value, noise } = combineViews(views);
      for (const view of views) expect(Math.abs(view.value - value)).toBeLessThanOrEqual(noise + 1e-9);
    }),
  );
});
