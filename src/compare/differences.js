import { formatPlusMinus, formatSigned, shownDifference } from "../measure/format";
import { combinedPlusMinus, isWithinPlusMinus } from "../measure/precision";
import { shownReadings } from "../measure/readings";

function changeOf(field, left, right, decimals) {
  if (left[field] === null || right[field] === null) return null;
  const value = shownDifference(left[field], right[field], decimals, left.wraps);
  return {
    value,
    text: formatSigned(value, decimals),
    withinPlusMinus: isWithinPlusMinus(value, left, right),
    plusMinusText: formatPlusMinus(combinedPlusMinus(left, right), decimals),
  };
}

/**
 * For each angle of a pair, its `left` and `right` readings and their `difference`: right − left of the values as
 * shown. A plain Tilt on two levelled photos has a `levelledDifference` as well.
 */
export function differencesOf(pair, leftPhoto, rightPhoto, decimals) {
  const rights = shownReadings(pair.right, rightPhoto, decimals);
  if (pair.reversed) rights.reverse();
  return shownReadings(pair.left, leftPhoto, decimals).map((left, index) => ({
    left,
    right: rights[index],
    difference: changeOf("value", left, rights[index], decimals),
    levelledDifference: changeOf("levelled", left, rights[index], decimals),
  }));
}
