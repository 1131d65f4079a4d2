import { greatest, sort } from "d3-array";
import uniqBy from "lodash/uniqBy";
import { formatSigned, shownDifference } from "../measure/format";
import { isWithinPlusMinus } from "../measure/precision";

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

const sizeOf = ({ change }) => Math.abs(change.difference);

/** Each chart's largest change since its first value that the ± cannot explain, as `{ chart, series, change }`. */
export function largestChanges(charts, decimals) {
  const found = charts.flatMap((chart) => {
    const latest = (series) => ({
      chart,
      series,
      change: changesAt(series, series.points.length - 1, decimals).sinceFirst,
    });
    const beyond = chart.series.map(latest).filter(({ change }) => change && !change.within);
    return greatest(beyond, sizeOf) ?? [];
  });
  // Two links of the plumb chain are the very lines of other measurements.
  const distinct = uniqBy(found, ({ change: { from, to } }) => [from.value, to.value, to.plusMinus].join());
  return sort(distinct, (entry) => -sizeOf(entry));
}
