import fc from "fast-check";
import { drawFigure } from "../../dev/figure";
import { between, PHOTO } from "../../test/measurements";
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

test("bystanders get covers, even cheek to cheek, but the measured person's own face and shoe get no second one", () => {
  const { landmarks, points } = drawFigure({ view: "front" });
  const face = ({ x, y }, confidence) => ({ x, y, size: 0.2, confidence });
  const bystanders = [
    { x: 0.9, y: 0.3 },
    { x: points.nose.x + 0.1, y: points.nose.y },
  ];
  const faces = [
    face(bystanders[0], 0.55),
    face(bystanders[1], 0.9),
    face(points.nose, 0.9),
    face(points.left_heel, 0.6),
  ];
  expect(proposeCovers({ landmarks, faces }, PHOTO)).toMatchObject([{}, ...bystanders]);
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
