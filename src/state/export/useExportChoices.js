import { useMemo, useState } from "react";
import { createStore, useStore } from "zustand";
import useStored from "../useStored";

const createExportStore = ({ measurementIds, personId }) =>
  createStore((set) => ({
    filter: { ids: measurementIds, personId, search: "" },
    selected: new Set(measurementIds),
    options: { format: "PDF", layout: "points", coverFaces: false },

    setFilter: (patch) => set(({ filter }) => ({ filter: { ...filter, ...patch } })),
    setOptions: (patch) => set(({ options }) => ({ options: { ...options, ...patch } })),

    /** Selects all of them, or none where all were selected. */
    toggle: (ids) =>
      set((state) => {
        const selected = new Set(state.selected);
        const change = ids.every((id) => selected.has(id)) ? "delete" : "add";
        for (const id of ids) selected[change](id);
        return { selected };
      }),
  }));

/**
 * The Export screen's choices. `listed` and `chosen` are `{ id, mediaId }` in the order of the list; what the filter
 * hides is never `chosen`, so that no file holds a record that the user could not see.
 */
export default function useExportChoices(params = {}) {
  const [store] = useState(() => createExportStore(params));
  const state = useStore(store);
  const { filter, selected } = state;
  const { data, error, loading } = useStored(
    async (storage) => ({
      listed: await storage.measurements.outline(filter),
      person: filter.personId && (await storage.people.get(filter.personId)),
      listKey: JSON.stringify(filter),
    }),
    [filter],
    { keepPrevious: true },
  );
  const chosen = useMemo(() => data?.listed.filter(({ id }) => selected.has(id)) ?? [], [data, selected]);
  return { ...state, ...data, chosen, error, loading };
}
