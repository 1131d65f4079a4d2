import fc from "fast-check";
import { drawFigure } from "../../../dev/figure";
import { between, PHOTO } from "../../../test/measurements";
import { coverAt, coverBox, coverIndexAt, proposeCovers, resized } from "./covers";

test("one cover hides the face and spares the hips, in any view, size and turn", () => {
  const options = fc.record({
    view: fc.constantFrom("front", "right", "back", "left"),
    scale: between(0.3, 0.7),
    turnDeg: fc.constantFrom(0, 90),
    width: fc.integer({ min: 1200, max: 3000 }),
  });
  fc.assert(
    fc.property(options, (drawn) => {
      const { landmarks, points, ...photo } = drawFigure(drawn);
      const covers = proposeCovers({ landmarks, faces: [] }, photo);
      const hidden = (name) => coverIndexAt(covers, points[name], photo) === 0;
      expect(["nose", "left_eye", "right_eye", "mouth_left", "left_ear", "right_ear"].every(hidden)).toBe(true);
      expect(["left_hip", "right_elbow"].some(hidden)).toBe(false);
    }),
    { numRuns: 40 },
  );
});

test("a bystander gets a cover, and the person measured does not get a second one", () => {
  const { landmarks, points } = drawFigure({ view: "front" });
  const faces = [points.nose, { x: 0.9, y: 0.3 }].map(({ x, y }) => ({ x, y, size: 0.07 }));
  expect(proposeCovers({ landmarks, faces }, PHOTO)).toMatchObject([{}, { x: 0.9, y: 0.3 }]);
});

test("nothing is proposed where no head is seen", () => {
  const legs = drawFigure({}).landmarks.filter(({ landmark }) => /knee|ankle/.test(landmark));
  expect(proposeCovers({ landmarks: legs, faces: [] }, PHOTO)).toEqual([]);
});

test("a cover is round on any photo, stays on it, and cannot shrink to nothing", () => {
  const { width, height } = coverBox(coverAt({ x: 0.5, y: 0.5 }), PHOTO);
  expect(width * PHOTO.width).toBeCloseTo(height * PHOTO.height);
  expect(coverAt({ x: -1, y: 2 })).toMatchObject({ x: 0, y: 1 });
  expect(resized(coverAt({ x: 0, y: 0 }), 0).radius).toBeGreaterThan(0);
});
