import useStored from "../useStored";

/**
 * The records of a list that lie around position `focus`, so that memory stays the same however far one scrolls.
 * `step` must be more than a screenful.
 */
export default function useRecordWindow(filter, focus, step) {
  const offset = Math.max(0, Math.floor(focus / step) - 1) * step;
  const { data, error } = useStored(
    async (storage) => ({ ...(await storage.library.page({ ...filter, offset, limit: 3 * step })), filter, offset }),
    [filter, offset, step],
    { keepPrevious: true },
  );

  // Counting grows with the library, so it waits until the user scrolls.
  const wantsTotal = focus > 0;
  const { data: total } = useStored(
    (storage) => (wantsTotal ? storage.library.count(filter) : 0),
    [filter, wantsTotal],
  );

  const loadedTo = data ? data.offset + data.items.length : 0;
  return {
    error,
    /** The filter that the records answer, which is behind `filter` while they load; undefined at first. */
    shown: data?.filter,
    length: total || loadedTo,
    recordAt: (index) => data?.items[index - data.offset],
  };
}
