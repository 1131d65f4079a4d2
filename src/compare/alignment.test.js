import fc from "fast-check";
import { drawFigure, squatPose } from "../../dev/figure";
import { between } from "../../test/measurements";
import { distance, lineTilt, midpoint, toPixels } from "../measure/geometry";
import { analyzePosture } from "../measure/named/proposals";
import { toOutput } from "../overlay/steps";
import { alignmentOf } from "./alignment";

function item(options, levelDeg = null) {
  const { width, height, landmarks, points } = drawFigure(options);
  return { photo: { width, height, levelDeg }, landmarks, points };
}

/** A joint of each photo, in the left one's pixels, once they are aligned. */
function overlaid(left, right, joint) {
  const { box } = alignmentOf(left, right);
  return [left.points[joint], toOutput(right.points[joint], box)].map((point) => toPixels(point, left.photo));
}

test("the same body coincides wherever it stood, however far off, and whatever the photo's shape", () => {
  const framing = fc.record({
    x: between(0.35, 0.65),
    scale: between(0.5, 1),
    width: fc.integer({ min: 900, max: 3000 }),
    height: fc.integer({ min: 900, max: 3000 }),
  });
  fc.assert(
    fc.property(fc.constantFrom("front", "right", "back", "left"), framing, framing, (view, ...framings) => {
      const [left, right] = framings.map((options) => item({ view, ...options }));
      for (const joint of ["nose", "left_wrist", "right_ankle"]) {
        expect(distance(...overlaid(left, right, joint))).toBeLessThan(0.5);
      }
    }),
    { numRuns: 30 },
  );
});

test("a lean is never turned away", () => {
  const [left, right] = [item({ view: "front" }), item({ view: "front", rollDeg: 6, scale: 0.7, width: 2000 })];
  const middle = (joint) => midpoint(...["left", "right"].map((side) => overlaid(left, right, `${side}_${joint}`)[1]));
  expect(Math.abs(lineTilt(middle("ankle"), middle("shoulder"), "vertical"))).toBeCloseTo(6, 1);
});

test.each(["right", "front"])("a squat seen from the %s is not enlarged to standing height", (view) => {
  const { box } = alignmentOf(item({ view }), item({ view, pose: squatPose(70) }));
  expect(Math.abs(box.height - 1)).toBeLessThan(0.1);
});

test("without a pose, the joints of saved measurements serve", () => {
  const posed = [item({ view: "right" }), item({ view: "right", x: 0.4, scale: 0.7 })];
  const measured = posed.map(({ photo, landmarks }) => ({
    photo,
    measurements: analyzePosture(landmarks, photo).measurements,
  }));
  const { box, caution } = alignmentOf(...measured);
  for (const [key, value] of Object.entries(alignmentOf(...posed).box)) expect(box[key]).toBeCloseTo(value, 3);
  expect(caution).toBeNull();
});

test("without a body the frames are lined up, and it says so", () => {
  const { box, caution } = alignmentOf(item({}), { photo: { width: 1500, height: 1000 }, landmarks: [] });
  expect(box).toEqual({ x: -0.5, y: 0, width: 2, height: 1 });
  expect(caution).toMatch(/lined up by their edges/);
});

test("it says when the camera was tilted differently", () => {
  expect(alignmentOf(item({}, -1.5), item({}, 1), 1).caution).toMatch(/differs by 2\.5°/);
  expect(alignmentOf(item({}, -1.5), item({}, 1), 0).caution).toMatch(/differs by 3°/);
  expect(alignmentOf(item({}, 0.9), item({}, 1)).caution).toBeNull();
});
