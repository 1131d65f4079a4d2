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
  const standing = item({ view, scale: 1 });
  const sizeAt = (scale) => scale * alignmentOf(standing, item({ view, scale, pose: squatPose(70) })).box.height;
  expect(sizeAt(1)).toBeCloseTo(1, 6);
  // From a camera that has moved, there are only the bones to go by.
  expect(Math.abs(sizeAt(0.7) - 1)).toBeLessThan(0.1);
});

/** The item with each landmark moved by `change`, which is also given the left ankle. */
function moved(original, change) {
  const ankle = original.points.left_ankle;
  return { ...original, landmarks: original.landmarks.map((point) => ({ ...point, ...change(point, ankle) })) };
}

test("someone who bows toward a camera that has not moved keeps their size, though most bones look shorter", () => {
  const standing = item({ view: "front" });
  const bowing = moved(standing, ({ y }, ankle) => y < ankle.y && { y: ankle.y + 0.85 * (y - ankle.y) });
  expect(alignmentOf(standing, bowing).box.height).toBe(1);
});

test("a foot that pivots on its toes still shows that the camera has not moved", () => {
  const standing = item({ view: "front" });
  const reaching = moved(
    standing,
    ({ landmark, x, y }, ankle) => landmark !== "left_foot_index" && { x: x + 0.05, y: ankle.y + 0.85 * (y - ankle.y) },
  );
  expect(alignmentOf(standing, reaching).box.height).toBe(1);
});

test("feet in the same place do not hide a camera that has stepped back", () => {
  const near = item({ view: "front" });
  const far = moved(near, ({ x, y }, ankle) => ({
    x: ankle.x + 0.95 * (x - ankle.x),
    y: ankle.y + 0.95 * (y - ankle.y),
  }));
  expect(alignmentOf(near, far).box.height).toBeCloseTo(1 / 0.95, 6);
});

test("the user's size grows the right photo about the ankles", () => {
  const [left, right] = [item({ view: "front" }), item({ view: "front", x: 0.4, scale: 0.8 })];
  const [found, resized] = [1, 1.1].map((size) => alignmentOf(left, right, { size }).box);
  const ankles = midpoint(right.points.left_ankle, right.points.right_ankle);
  expect(resized.height / found.height).toBeCloseTo(1.1, 9);
  expect(distance(toOutput(ankles, found), toOutput(ankles, resized))).toBeCloseTo(0, 9);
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
  expect(caution).toMatch(/^No body was found.*lined up by their edges/);
  const timedOut = { ...item({}), landmarks: [], cause: "Detection took too long." };
  expect(alignmentOf(item({}), timedOut).caution).toMatch(/^Detection took too long.*lined up by their edges/);
});

test("it says when the camera was tilted differently", () => {
  expect(alignmentOf(item({}, -1.5), item({}, 1), { decimals: 1 }).caution).toMatch(/differs by 2\.5°/);
  expect(alignmentOf(item({}, -1.5), item({}, 1), { decimals: 0 }).caution).toMatch(/differs by 3°/);
  expect(alignmentOf(item({}, 0.9), item({}, 1)).caution).toBeNull();
});
