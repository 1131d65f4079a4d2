import { useMemo, useState } from "react";
import { createStore, useStore } from "zustand";
import useStored from "../useStored";

const createLibraryStore = () =>
  createStore((set) => ({
    chosen: { type: "photo", personId: undefined, search: "" },
    /** Records by id while the user is selecting, otherwise null. */
    selection: null,
    // Nothing that a filter hides may stay selected, where it could be deleted unseen.
    setFilter: (patch) =>
      set(({ chosen, selection }) => ({ chosen: { ...chosen, ...patch }, selection: selection && new Map() })),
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
export default function useLibrary() {
  const [store] = useState(createLibraryStore);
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
  return { ...library, filter, person, listIsEmpty };
}
