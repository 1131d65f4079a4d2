import fc from "fast-check";
import { between } from "../../test/measurements";
import { formatAngle, formatPlusMinus, formatSigned, roundAngle, shownDifference, shownValue } from "./format";

const decimals = fc.constantFrom(0, 1);

test("formats with the chosen decimals and no negative zero", () => {
  expect([formatAngle(90, 1), formatAngle(89.5, 0), formatAngle(-0.04, 1)]).toEqual(["90.0°", "90°", "0.0°"]);
  expect([2, -2, 0.04].map((value) => formatSigned(value, 1))).toEqual(["+2.0°", "-2.0°", "0.0°"]);
});

test("a ± never reads zero", () => {
  expect([formatPlusMinus(0.01, 1), formatPlusMinus(0.3, 0)]).toEqual(["±0.1°", "±1°"]);
});

test("rounding is symmetric about zero", () => {
  expect([roundAngle(2.5, 0), roundAngle(-2.5, 0)]).toEqual([3, -3]);
  fc.assert(fc.property(between(0, 180), decimals, (value, n) => roundAngle(-value, n) + roundAngle(value, n) === 0));
});

test("a difference is that of the values as shown", () => {
  expect(shownDifference(10.04, 10.06, 1)).toBe(0.1);
  fc.assert(
    fc.property(between(-180, 180), between(-180, 180), decimals, (left, right, n) => {
      const [shownLeft, shownRight] = [left, right].map((value) => parseFloat(formatAngle(value, n)));
      expect(shownDifference(left, right, n)).toBeCloseTo(shownRight - shownLeft, 9);
    }),
  );
});

test("tilts and their differences wrap", () => {
  expect(shownDifference(89, -89, 1, true)).toBe(2);
  expect(shownDifference(-89.1, 89.2, 1, true)).toBe(-1.7);
  expect(shownValue(-89.97, 1, true)).toBe(90);
});
