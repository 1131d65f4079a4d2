import { groups } from "d3-array";
import keyBy from "lodash/keyBy";
import { useMemo } from "react";
import readMeasured from "../../reports/readMeasured";
import useStored from "../useStored";

const rowsOf = (listed) =>
  groups(listed, ({ mediaId }) => mediaId).flatMap(([mediaId, own], photosAbove) => {
    const under = own.map((one) => ({
      key: one.id,
      ticks: [one],
      photosAbove: photosAbove + 1,
      last: one === own.at(-1),
    }));
    return [{ key: mediaId, ticks: own, photosAbove, isPhoto: true }, ...under];
  });

/**
 * A row for each photo and for each measurement under it. Only the records around row `focus` are read, so the list
 * costs the same however long it is. `step` must be more than a screenful.
 */
export default function useChecklist(listed, focus, step) {
  const rows = useMemo(() => rowsOf(listed).map((row, index) => ({ ...row, index })), [listed]);
  const start = Math.max(0, focus - step);
  const near = rows.slice(start, start + 3 * step).map(({ ticks }) => ticks[0].id);
  const { data, error } = useStored(
    async (storage) => keyBy(await readMeasured(storage, near), "measurement.id"),
    [near],
    { keepPrevious: true },
  );
  return { rows, error, measuredOf: ({ ticks }) => data?.[ticks[0].id] };
}
