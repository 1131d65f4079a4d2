import fc from "fast-check";
import { measurementAt, PHOTO, separatePixels } from "../../test/measurements";
import { toRadians } from "../measure/geometry";
import { differencesOf } from "./differences";
import { matchItems } from "./pairs";

const along = (degrees, length) => [
  600 + length * Math.cos(toRadians(degrees)),
  800 + length * Math.sin(toRadians(degrees)),
];
const angle = (degrees) => measurementAt([along(0, 400), along(0, 0), along(degrees, 400)]);
const tilt = (degrees) =>
  measurementAt(
    [-400, 0, 400].map((length) => along(degrees, length)),
    { kind: "tilt", reference: "horizontal" },
  );
const levelled = (levelDeg) => ({ ...PHOTO, levelDeg });
const first = (left, right, decimals = 1, photos = [PHOTO, PHOTO]) =>
  differencesOf({ left, right }, ...photos, decimals)[0];

test("a difference is right − left of the values as shown", () => {
  expect(first(angle(90), angle(75.5)).difference.text).toBe("-14.5°");
  expect(first(angle(10.04), angle(10.06)).difference.text).toBe("+0.1°");
  expect(first(angle(10.4), angle(10.6), 0).difference.text).toBe("+1°");
});

test("tilts take the short way round, and angles do not", () => {
  expect(first(tilt(89), tilt(-89)).difference.text).toBe("+2.0°");
  expect(first(angle(5), angle(175)).difference.text).toBe("+170.0°");
});

test("a plain Tilt keeps the picture's difference, with the levelled one beside it", () => {
  const both = first(tilt(5), tilt(-1), 1, [levelled(-3), levelled(3)]);
  expect([both.difference.text, both.levelledDifference.text]).toEqual(["-6.0°", "0.0°"]);
  const one = first(tilt(5), tilt(-1), 1, [levelled(-3), PHOTO]);
  expect([one.left.levelledText, one.levelledDifference]).toEqual(["+2.0°", null]);
});

test("a difference is marked while point placement could explain it", () => {
  const { left, right } = first(angle(90), angle(90));
  const combined = Math.hypot(left.plusMinus, right.plusMinus);
  expect(first(angle(90), angle(90 + combined * 0.9)).difference.withinPlusMinus).toBe(true);
  expect(first(angle(90), angle(90 + combined * 1.1)).difference.withinPlusMinus).toBe(false);
});

test("a line does not differ from itself tapped in reverse", () => {
  const shapes = fc.constantFrom({ kind: "consecutive" }, { kind: "tilt", reference: "vertical" });
  fc.assert(
    fc.property(fc.integer({ min: 4, max: 5 }).chain(separatePixels), shapes, (pixels, shape) => {
      const [left, right] = [pixels, [...pixels].reverse()].map((points) => ({
        photo: PHOTO,
        measurements: [measurementAt(points, { id: "line", ...shape })],
      }));
      const [pair] = matchItems(left, right).pairs;
      expect(new Set(differencesOf(pair, PHOTO, PHOTO, 1).map((row) => row.difference.text))).toEqual(
        new Set(["0.0°"]),
      );
    }),
  );
});
