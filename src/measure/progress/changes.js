import { formatSigned, shownDifference } from "../format";
import { isWithinPlusMinus } from "../precision";

function changeBetween(from, to, decimals) {
  const difference = shownDifference(from.value, to.value, decimals, to.wraps);
  return {
    from,
    to,
    difference,
    text: formatSigned(difference, decimals),
    within: isWithinPlusMinus(difference, from, to),
  };
}

/** How the point at `index` of a series differs from its first and from the one before. Both are null for the first. */
export function changesAt({ points }, index, decimals) {
  const since = (earlier) => (index > 0 ? changeBetween(points[earlier], points[index], decimals) : null);
  return { sinceFirst: since(0), sincePrevious: since(index - 1) };
}
