import { NAMED } from "../measure/named/table";
import { parseNumber } from "../utils/parseNumber";
import { rangeOfTest, straightens } from "./ranges";
import { RANGES, TESTS } from "./table";

// A typed reading is a test's result as a goniometer gave it: `{ test, testSide, degrees }`, signed as a photo's is.

export const TYPED_DEGREES = { min: -90, max: 200 };

/** The tests that have one result, in degrees. */
export const TYPED_TESTS = Object.keys(TESTS).filter(
  (test) => !TESTS[test].posture && !TESTS[test].filmed && NAMED[TESTS[test].measures?.[0]],
);

/** The words for a reading above and below zero, for a test that can end on either side of it. Otherwise null. */
export function sidesOfZero(test) {
  if (straightens({ test })) return { above: "Short of straight", below: "Past straight" };
  return RANGES[rangeOfTest(test)]?.opposed ? { above: "Past neutral", below: "Short of neutral" } : null;
}

/** The number in "112", "112,5" or "112.5°", or NaN. */
export const parseDegrees = (text) => parseNumber(text.replace(/°\s*$/, ""));

/** Why a reading cannot be saved, as `{ field, message }`, or null. */
export function typedProblem({ test, testSide, degrees }) {
  if (!TYPED_TESTS.includes(test)) return { field: "test", message: "Choose a test." };
  if (Boolean(TESTS[test].sided) !== Boolean(testSide)) return { field: "test", message: "Choose left or right." };
  if (!Number.isFinite(degrees)) return { field: "degrees", message: "Type the angle in degrees, such as 45." };
  const most = Math.abs(TYPED_DEGREES[degrees < 0 ? "min" : "max"]);
  return Math.abs(degrees) > most ? { field: "degrees", message: `That is more than ${most}°.` } : null;
}
