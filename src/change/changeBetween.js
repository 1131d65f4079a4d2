import { decimalsOf, shownDifference, shownPlusMinus } from "../measure/format";
import { wrapTilt } from "../measure/geometry";
import { isSameMethod } from "../measure/method";
import { noiseBetween } from "./noise";

/**
 * The change between two readings, or two of `countedValues`. Its `difference` is that of the two as they are shown,
 * and its `verdict` is "changed" if that exceeds its `plusMinus`, and otherwise "tooSmall". Where the two were made
 * differently it is "otherMethod", and the difference says nothing about the person.
 */
export function changeBetween(earlier, later, angleDecimals) {
  const decimals = decimalsOf(later, angleDecimals);
  const difference = shownDifference(earlier.value, later.value, decimals, later.wraps);
  const plusMinus = noiseBetween(earlier, later);
  const change = { earlier, later, difference, plusMinus };
  if (!isSameMethod(earlier, later)) return { ...change, verdict: "otherMethod" };

  // Rounding alone must not make a change: where it carries the difference past the ±, it counts toward the ±.
  const exact = later.wraps ? wrapTilt(later.value - earlier.value) : later.value - earlier.value;
  return Math.abs(exact) > plusMinus && Math.abs(difference) > shownPlusMinus(plusMinus, decimals)
    ? { ...change, verdict: "changed" }
    : { ...change, verdict: "tooSmall", plusMinus: Math.max(plusMinus, Math.abs(difference)) };
}

/** Whether the person has changed. "held" is a change that a further visit agrees with (./history.js). */
export const hasChanged = (change) => change?.verdict === "changed" || change?.verdict === "held";
