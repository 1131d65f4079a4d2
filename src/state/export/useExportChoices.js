import { useMemo, useState } from "react";
import { createStore, useStore } from "zustand";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useStored from "../useStored";

const LISTED_AT_FIRST = 500;
const ALL = Number.MAX_SAFE_INTEGER;

export const idsOf = (measurements) => measurements.map(({ id }) => id);

async function readList(storage, filter, limit) {
  const listed = await storage.measurements.outline({ ...filter, limit: limit < ALL ? limit : undefined });
  if (listed.length < limit) return { listed, total: listed.length };
  // The last photo may be cut short, and its row would then tick only some of its measurements.
  const whole = listed.filter(({ mediaId }) => mediaId !== listed.at(-1).mediaId);
  return whole.length > 0
    ? { listed: whole, total: await storage.measurements.count(filter) }
    : readList(storage, filter, ALL);
}

const createExportStore = ({ measurementIds, personId }) =>
  createStore((set) => ({
    filter: { ids: measurementIds, personId, search: "" },
    selected: new Set(measurementIds),
    limit: measurementIds ? ALL : LISTED_AT_FIRST,
    options: { format: "PDF", layout: "points", coverFaces: false },

    // What is selected already can lie anywhere in the new list.
    setFilter: (patch) =>
      set(({ filter, selected }) => ({
        filter: { ...filter, ...patch },
        limit: selected.size > 0 ? ALL : LISTED_AT_FIRST,
      })),
    listMore: () => set(({ limit }) => ({ limit: Math.min(ALL, 4 * limit) })),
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
 * hides is never `chosen`, so that no file holds a record that the user could not see. `listed` is the start of
 * a list of `total`, and grows with `listMore`.
 */
export default function useExportChoices(params = {}) {
  const [store] = useState(() => createExportStore(params));
  const state = useStore(store);
  const { filter, limit, selected, toggle } = state;
  const { storage } = useApp();
  const dialogs = useDialogs();
  const { data, error, loading } = useStored(
    async () => ({
      ...(await readList(storage, filter, limit)),
      person: filter.personId && (await storage.people.get(filter.personId)),
      listKey: JSON.stringify(filter),
    }),
    [filter, limit],
    { keepPrevious: true },
  );
  const chosen = useMemo(() => data?.listed.filter(({ id }) => selected.has(id)) ?? [], [data, selected]);

  async function toggleAll() {
    if (data.listed.length === data.total) return toggle(idsOf(data.listed));
    return dialogs.run({ busy: "Selecting", failure: "Could not read the measurements" }, async () => {
      toggle(idsOf(await storage.measurements.outline(filter)));
      store.setState({ limit: ALL });
    });
  }

  return { ...state, ...data, chosen, error, loading, toggleAll };
}
