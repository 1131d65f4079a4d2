import { groups } from "d3-array";
import keyBy from "lodash/keyBy";
import { useMemo, useState } from "react";
import { createStore, useStore } from "zustand";
import readMeasured from "../../reports/readMeasured";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useStored from "../useStored";

const LISTED_AT_FIRST = 500;
const ALL = Number.MAX_SAFE_INTEGER;

async function readList(storage, filter, limit) {
  const listed = await storage.measurements.outline({ ...filter, limit: limit < ALL ? limit : undefined });
  if (listed.length < limit) return { listed, total: listed.length };
  // The last photo may be cut short, and its row would then tick only some of its measurements.
  const whole = listed.filter(({ mediaId }) => mediaId !== listed.at(-1).mediaId);
  return whole.length > 0
    ? { listed: whole, total: await storage.measurements.count(filter) }
    : readList(storage, filter, ALL);
}

function createExportStore({ measurementIds, personId, layout }, { device, stores }) {
  const { csvLayout, csvDialect, update: remember } = stores.settings.getState();
  return createStore((set) => ({
    filter: { ids: measurementIds, personId, search: "" },
    /** Each ticked measurement's id, with its photo's once the list has shown it. */
    ticked: new Map(measurementIds?.map((id) => [id, null])),
    limit: measurementIds ? ALL : LISTED_AT_FIRST,
    options: {
      format: layout ? "CSV" : "PDF",
      layout: layout ?? csvLayout,
      dialect: csvDialect,
      withTyped: Boolean(personId),
      offersDialect: csvDialect === "semicolon" || device.print.decimalSeparator() === ",",
    },

    // What is ticked already can lie anywhere in the new list.
    setFilter: (patch) =>
      set(({ filter, ticked, options }) => ({
        filter: { ...filter, ...patch },
        // Another person's readings go into the file only if they are asked for.
        options: "personId" in patch && patch.personId !== filter.personId ? { ...options, withTyped: false } : options,
        limit: ticked.size > 0 ? ALL : LISTED_AT_FIRST,
      })),
    listMore: () => set(({ limit }) => ({ limit: Math.min(ALL, 4 * limit) })),

    setOptions(patch) {
      set(({ options }) => ({ options: { ...options, ...patch } }));
      if (patch.layout) remember({ csvLayout: patch.layout });
      if (patch.dialect) remember({ csvDialect: patch.dialect });
    },

    /** Ticks all of these `{ id, mediaId }`, or none where all were ticked. */
    toggle: (measurements) =>
      set((state) => {
        const ticked = new Map(state.ticked);
        const change = measurements.every(({ id }) => ticked.has(id)) ? "delete" : "set";
        for (const { id, mediaId } of measurements) ticked[change](id, mediaId);
        return { ticked };
      }),
  }));
}

/**
 * The Export screen's choices. `listed` is the start of a list of `total`, as `{ id, mediaId }`, and grows with
 * `listMore`. All that is `ticked` is exported, including the `hiddenCount` that the filter keeps off the list.
 * `typed` are the goniometer readings of the person listed, or of everyone.
 */
export default function useExportChoices(params = {}) {
  const app = useApp();
  const { storage } = app;
  const [store] = useState(() => createExportStore(params, app));
  const state = useStore(store);
  const { filter, limit, ticked, toggle } = state;
  const dialogs = useDialogs();
  const { data, error, loading } = useStored(
    async () => ({
      ...(await readList(storage, filter, limit)),
      person: filter.personId && (await storage.people.get(filter.personId)),
      typed: filter.ids ? [] : await storage.typed.list({ personId: filter.personId }),
      listKey: JSON.stringify(filter),
    }),
    [filter, limit],
    { keepPrevious: true },
  );
  const shown = useMemo(() => data?.listed.filter(({ id }) => ticked.has(id)) ?? [], [data, ticked]);
  const isWhole = data && data.listed.length === data.total;

  async function toggleAll() {
    if (!filter.search && shown.length !== data?.total) state.setOptions({ withTyped: true });
    if (isWhole) return toggle(data.listed);
    return dialogs.run({ busy: "Selecting", failure: "Could not read the measurements" }, async () => {
      toggle(await storage.measurements.outline(filter));
      store.setState({ limit: ALL });
    });
  }

  return {
    ...{ ...state, ...data, error, loading, toggleAll },
    hiddenCount: isWhole ? ticked.size - shown.length : 0,
  };
}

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
export function useChecklist(listed, focus, step) {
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
