import { formatPlusMinus, formatSigned, shownDifference } from "../format";
import { needsReference } from "../kinds";
import { isLevelled } from "../level";
import { combinedPlusMinus, isWithinPlusMinus } from "../precision";
import { readingsOf } from "../readings";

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
  const rights = readingsOf(pair.right, rightPhoto, decimals);
  if (pair.reversed) rights.reverse();
  return readingsOf(pair.left, leftPhoto, decimals).map((left, index) => ({
    left,
    right: rights[index],
    difference: changeOf("value", left, rights[index], decimals),
    levelledDifference: changeOf("levelled", left, rights[index], decimals),
  }));
}

/** What a reader must know before trusting a pair's differences, as sentences. */
export function cautionsOf(pair, leftPhoto, rightPhoto) {
  const usesLevel = Boolean(pair.left.name) && needsReference(pair.left.kind);
  const [leftLevelled, rightLevelled] = [leftPhoto, rightPhoto].map(isLevelled);
  return [
    pair.doubtful && "These points seem to lie on different parts of the body.",
    pair.reversed && "Tapped in opposite orders, so the right one is read backward.",
    usesLevel && leftLevelled !== rightLevelled && `Only the ${leftLevelled ? "left" : "right"} photo is levelled.`,
  ].filter(Boolean);
}
