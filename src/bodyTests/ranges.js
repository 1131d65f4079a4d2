import { changeBetween } from "../change/changeBetween";
import { formatAngle, formatNumber, roundAngle } from "../measure/format";
import { isTyped, markedTitle } from "../measure/method";
import { isResult, withSide } from "./catalog";
import { RANGES } from "./table";

// Ranges as clinicians write them. A "value" is one of `countedValues`.

/** The key in RANGES of the range that a test is an end of, if any. */
export const rangeOfTest = (test) =>
  Object.keys(RANGES).find((range) => [RANGES[range].from, RANGES[range].to].includes(test));

/** Whether a test's result is how far a joint is short of straight. */
export const straightens = ({ test }) => Object.values(RANGES).some(({ from, opposed }) => from === test && !opposed);

/** A test's result: "112°", or for a knee or elbow that straightens "3° short of straight", "5° past straight". */
export function resultText(result, decimals) {
  const shown = roundAngle(result.value, decimals);
  if (!straightens(result)) return formatAngle(shown, decimals);
  if (shown === 0) return `${formatAngle(0, decimals)}, straight`;
  return `${formatAngle(Math.abs(shown), decimals)} ${shown > 0 ? "short of" : "past"} straight`;
}

/** The results at a range's two ends: "3–112°", and "5–0–130°" where the joint passes through neutral. */
export function rangeText({ range, from, to }, decimals) {
  const start = roundAngle(RANGES[range].opposed ? -from.value : from.value, decimals);
  const end = roundAngle(to.value, decimals);
  const [first, last] = [start, end].map((value) => formatNumber(Math.abs(value), decimals));
  if (start < 0 && end < 0) return `${first}–${last}–0°`;
  return start < 0 ? `${first}–0–${last}°` : `${first}–${last}°`;
}

// A goniometer and a photo put a joint's zero in different places.
const isReadAlike = (a, b) => isTyped(a) === isTyped(b);

/** The ranges that have both ends among one occasion's values: `[{ range, side, title, from, to }]`. */
export function rangesAmong(values) {
  const results = values.filter(isResult);
  return Object.entries(RANGES).flatMap(([range, row]) =>
    results
      .filter(({ test }) => test === row.to)
      .flatMap((to) => {
        const from = results.find(
          (one) => one.test === row.from && one.testSide === to.testSide && isReadAlike(one, to),
        );
        const title = markedTitle(withSide(row, to.testSide), to);
        return from ? [{ range, side: to.testSide, title, from, to }] : [];
      }),
  );
}

/** The result of the same test on the other side, the last among `values`. */
export const otherSideOf = (result, values) =>
  values.findLast(
    (other) =>
      isResult(other) && other.test === result.test && other.testSide !== result.testSide && isReadAlike(other, result),
  );

/** A result beside the other side's: "18° less than the left", "4° less straight than the left". */
export function sideGapText(result, other, decimals) {
  const { difference: gap, verdict } = changeBetween(other, result, decimals);
  if (verdict === "otherMethod") return `measured differently from the ${other.testSide}`;
  if (verdict === "tooSmall") return `no clear gap to the ${other.testSide}`;
  const [more, less] = straightens(result) ? ["less straight", "straighter"] : ["more", "less"];
  return `${formatAngle(Math.abs(gap), decimals)} ${gap > 0 ? more : less} than the ${other.testSide}`;
}
