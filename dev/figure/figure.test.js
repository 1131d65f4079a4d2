import fc from "fast-check";
import sharp from "sharp";
import { LANDMARKS } from "../../src/pose/blazePose/landmarks";
import { drawFigure, squatPose } from "./index";

const SQUARE = { width: 500, height: 500 };
const degrees = (min, max) => fc.integer({ min, max });
/** Of the line a → b from straight down, + toward the picture's right. */
const swing = (a, b) => (Math.atan2(b.x - a.x, b.y - a.y) * 180) / Math.PI;

test("from either side, the joints make the angles asked for", () => {
  const poses = fc.record({
    trunkLean: degrees(-10, 45),
    forwardHead: degrees(-10, 45),
    hipFlexion: degrees(-15, 110),
    kneeFlexion: degrees(-10, 115),
    ankleFlexion: degrees(-30, 30),
    shoulderFlexion: degrees(-30, 70),
    elbowFlexion: degrees(0, 95),
  });
  fc.assert(
    fc.property(poses, fc.constantFrom("left", "right"), (pose, view) => {
      const { points } = drawFigure({ ...SQUARE, view, pose });
      const forward = (a, b) => swing(points[`${view}_${a}`], points[`${view}_${b}`]) * (view === "right" ? 1 : -1);
      const [trunk, thigh, shank] = [forward("shoulder", "hip"), forward("hip", "knee"), forward("knee", "ankle")];
      expect(-trunk).toBeCloseTo(pose.trunkLean);
      expect(-forward("ear", "shoulder")).toBeCloseTo(pose.forwardHead);
      expect(thigh - trunk).toBeCloseTo(pose.hipFlexion);
      expect(thigh - shank).toBeCloseTo(pose.kneeFlexion);
      expect(((forward("heel", "foot_index") - shank + 360) % 360) - 90).toBeCloseTo(pose.ankleFlexion);
      expect(forward("shoulder", "elbow") - trunk).toBeCloseTo(pose.shoulderFlexion);
      expect(forward("elbow", "wrist") - forward("shoulder", "elbow")).toBeCloseTo(pose.elbowFlexion);
    }),
    { numRuns: 40 },
  );
});

test("from the front and the back, the joints make the angles asked for", () => {
  const small = degrees(-10, 10);
  const poses = fc.record({ headTilt: small, shoulderLevel: small, hipLevel: small, kneeValgus: small });
  fc.assert(
    fc.property(poses, fc.constantFrom("front", "back"), (pose, view) => {
      const { points } = drawFigure({ ...SQUARE, view, pose });
      const rightward = (a, b) => swing(points[a], points[b]) * (view === "back" ? 1 : -1);
      const rightLower = (part) => 90 - rightward(`left_${part}`, `right_${part}`);
      const bend = (side) => rightward(`${side}_hip`, `${side}_knee`) - rightward(`${side}_knee`, `${side}_ankle`);
      expect(rightLower("eye")).toBeCloseTo(pose.headTilt);
      expect(rightLower("shoulder")).toBeCloseTo(pose.shoulderLevel);
      expect(rightLower("hip")).toBeCloseTo(pose.hipLevel);
      expect(bend("left")).toBeCloseTo(pose.kneeValgus);
      expect(-bend("right")).toBeCloseTo(pose.kneeValgus);
    }),
    { numRuns: 40 },
  );
});

test("the feet stay planted through a squat", () => {
  const [standing, deep] = [0, 125].map((knee) => drawFigure({ view: "right", pose: squatPose(knee) }).points);
  for (const name of ["right_heel", "right_foot_index"]) {
    expect(deep[name]).toEqual({ x: expect.closeTo(standing[name].x, 6), y: expect.closeTo(standing[name].y, 6) });
  }
});

test("a clockwise roll turns the back camera's picture anticlockwise, and the front camera's clockwise", () => {
  const doorSwing = (options) => swing(...drawFigure({ ...SQUARE, ...options }).doorFrame);
  expect(doorSwing({})).toBeCloseTo(0);
  expect(doorSwing({ rollDeg: 3 })).toBeCloseTo(3);
  expect(doorSwing({ rollDeg: 3, camera: "front" })).toBeCloseTo(-3);
});

test.each(["front", "right", "back", "left"])("from the %s, the true joints lie on the drawn body", async (view) => {
  const options = { ...SQUARE, view, pose: squatPose(50), x: 0.45, scale: 0.7, rollDeg: 5, turnDeg: 20, room: false };
  const { svg, points } = drawFigure(options);
  const alpha = await sharp(Buffer.from(svg)).extractChannel("alpha").raw().toBuffer();
  const isBare = ({ x, y }) => alpha[Math.floor(y * SQUARE.height) * SQUARE.width + Math.floor(x * SQUARE.width)] === 0;
  // From the side, the far eye and corner of the mouth are not drawn.
  expect(LANDMARKS.filter((name) => isBare(points[name]) && !/eye|mouth/.test(name))).toEqual([]);
});

test("a misspelt angle is refused", () => {
  expect(() => drawFigure({ pose: { kneeFlexon: 90 } })).toThrow("kneeFlexon");
});
