import { useEffect, useMemo, useState } from "react";
import { createStore, useStore } from "zustand";
import useStored from "../useStored";

export const UNFILTERED = { personId: undefined, search: "", undated: false };

const createLibraryStore = (type) =>
  createStore((set, get) => ({
    chosen: { type, ...UNFILTERED },
    /** Records by id while the user is selecting, otherwise null. */
    selection: null,
    // Nothing that a filter hides may stay selected, where it could be deleted unseen.
    setFilter: (patch) =>
      set(({ chosen, selection }) => ({ chosen: { ...chosen, ...patch }, selection: selection && new Map() })),
    showList: (type) => type && type !== get().chosen.type && get().setFilter({ type, search: "", undated: false }),
    startSelecting: () => set({ selection: new Map() }),
    stopSelecting: () => set({ selection: null }),
    toggle: (record) =>
      set((state) => {
        const selection = new Map(state.selection);
        if (!selection.delete(record.id)) selection.set(record.id, record);
        return { selection };
      }),
  }));

/** The Library's filter and selection. */
export default function useLibrary(firstType = "photo") {
  const [store] = useState(() => createLibraryStore(firstType));
  const { chosen, ...library } = useStore(store);
  const { personId, type } = chosen;
  const { data: person, loading } = useStored((storage) => personId && storage.people.get(personId), [personId]);
  const { data: listIsEmpty } = useStored(
    async (storage) => (await storage.library.page({ type, limit: 1 })).items.length === 0,
    [type],
    { keepPrevious: true },
  );

  const personDeleted = Boolean(personId) && !loading && !person;
  const filter = useMemo(() => (personDeleted ? { ...chosen, personId: undefined } : chosen), [chosen, personDeleted]);

  const undated = useStored(
    (storage) => storage.library.count({ type, personId: filter.personId, undated: true }),
    [type, filter.personId, filter.undated],
    { keepPrevious: true },
  );
  const allDated = filter.undated && !undated.loading && undated.data === 0;
  useEffect(() => {
    if (allDated) store.getState().setFilter({ undated: false });
  }, [allDated, store]);

  return { ...library, filter, person, listIsEmpty, undatedCount: undated.data };
}

/**
 * The records of a list that lie around position `focus`, so that memory stays the same however far one scrolls.
 * `step` must be more than a screenful.
 */
export function useRecordWindow(filter, focus, step) {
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
