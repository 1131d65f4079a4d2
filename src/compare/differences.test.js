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
const rowsOf = (left, right, decimals = 1, photos = [PHOTO, PHOTO]) =>
  differencesOf({ left, right }, { left: { photo: photos[0] }, right: { photo: photos[1] } }, decimals);
const first = (...all) => rowsOf(...all)[0];

test("a difference is right − left of the values as shown", () => {
  expect(first(angle(90), angle(75.5)).difference).toBe("-14.5°");
  expect(first(angle(10.04), angle(10.06)).difference).toBe("+0.1°");
  expect(first(angle(10.4), angle(10.6), 0).difference).toBe("+1°");
});

test("tilts take the short way round, and angles do not", () => {
  expect(first(tilt(89), tilt(-89)).difference).toBe("+2.0°");
  expect(first(angle(5), angle(175)).difference).toBe("+170.0°");
});

test("a plain Tilt keeps the picture's difference, but a tilted camera is no change", () => {
  expect(rowsOf(tilt(5), tilt(-1), 1, [levelled(-3), levelled(3)]).slice(0, 2)).toMatchObject([
    { label: "Points 1–2", difference: "-6.0°", verdict: null },
    { label: "Levelled", difference: "0.0°", verdict: { verdict: "tooSmall" } },
  ]);
  const [, one] = rowsOf(tilt(5), tilt(-1), 1, [levelled(-3), PHOTO]);
  expect([one.left.valueText, one.difference]).toEqual(["+2.0°", undefined]);
});

test("a difference is a change only beyond its ±", () => {
  const { plusMinus } = first(angle(90), angle(90)).verdict;
  const verdictAt = (share) => first(angle(90), angle(90 + share * plusMinus)).verdict.verdictText;
  expect([0.9, 1.1].map(verdictAt)).toEqual(["Too small to tell from these photos", "Changed"]);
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
      expect(new Set(differencesOf(pair, { left, right }, 1).map((row) => row.difference))).toEqual(new Set(["0.0°"]));
    }),
  );
});
