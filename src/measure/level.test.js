import fc from "fast-check";
import { between, measurementAt, PHOTO, turned } from "../../test/measurements";
import { levelFromLine, levelFromRoll, levelledTilt, levelLineProblem, NO_LEVEL } from "./level";
import { shownReadings } from "./readings";

const UPRIGHT = [
  { x: 0.3, y: 0.2 },
  { x: 0.3, y: 0.8 },
];
const ACROSS = [
  { x: 0.8, y: 0.6 },
  { x: 0.2, y: 0.6 },
];

test.each([
  [3, "back", 3],
  [3, "front", -3],
  [92, "back", 2],
  [-93, "back", -3],
  [179, "front", 1],
  [0, "front", 0],
])("a roll of %d° with the %s camera corrects by %d°", (deviceRollDeg, camera, levelDeg) => {
  expect(levelFromRoll({ deviceRollDeg, camera })).toEqual({ levelDeg, levelSource: "sensor" });
});

test("a photo without a roll, or from a video, is not levelled", () => {
  expect(levelFromRoll({ deviceRollDeg: null, camera: "back" })).toEqual(NO_LEVEL);
  expect(levelFromRoll({ deviceRollDeg: 2, sourceVideoId: "clip" })).toEqual(NO_LEVEL);
  expect(levelFromRoll({ deviceRollDeg: 2, sourceVideoId: null, sourceTimeMs: 0 })).toEqual(NO_LEVEL);
});

test("two points on a door frame or a shelf undo the picture's turn", () => {
  fc.assert(
    fc.property(fc.constantFrom(UPRIGHT, ACROSS), between(-44, 44), (line, turn) => {
      const points = line.map((point) => turned(point, turn));
      expect(levelFromLine(points, PHOTO)).toEqual({ levelDeg: expect.closeTo(-turn, 6), levelSource: "line" });
    }),
  );
});

test("a short line is refused", () => {
  expect(levelLineProblem(UPRIGHT, PHOTO)).toBeNull();
  expect(levelLineProblem([UPRIGHT[0], { x: 0.3, y: 0.22 }], PHOTO)).toMatch(/further apart/);
});

test("a levelled tilt is wrapped again", () => {
  expect(levelledTilt(89, { levelDeg: 3 })).toBe(-88);
});

test("a plain Tilt keeps its value, with the levelled one beside it", () => {
  const pixels = [200, 600, 1000].map((x) => [x, 480 + x / 10]);
  const tilt = measurementAt(pixels, { kind: "tilt", reference: "horizontal" });
  expect(shownReadings(tilt, PHOTO, 1)[0]).toMatchObject({ text: "+5.7°", levelled: null, wraps: true });
  expect(shownReadings(tilt, { ...PHOTO, levelDeg: -2 }, 1)[1]).toMatchObject({
    label: "Points 2–3",
    pointIndex: 1,
    value: expect.closeTo(5.71),
    levelled: expect.closeTo(3.71),
    text: "+5.7° (levelled +3.7°)",
  });
});
