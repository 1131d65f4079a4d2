import { useState } from "react";
import { useStore } from "zustand";
import { timeBetween } from "../compare/timeBetween";
import CompareView from "../components/compare/CompareView";
import ErrorState from "../components/ui/ErrorState";
import IconButton from "../components/ui/IconButton";
import StagePage from "../components/ui/StagePage";
import createCompareStore, { workOn } from "../state/compare/createCompareStore";
import useCompareItems from "../state/compare/useCompareItems";

/**
 * Its params are the two slots, `left` and `right`, each `{ id, type: "photo" | "image" }` or absent. With
 * `measurementIds` it opens on the pair that holds one of them.
 */
export default function CompareScreen({ navigation, route }) {
  const slots = route.params ?? {};
  const [store] = useState(() => createCompareStore(route.params));
  const overlaid = useStore(store, (state) => state.overlaid);
  const { items, error, detection } = useCompareItems(slots, overlaid);
  const { left, right } = items ?? {};

  function swap() {
    store.getState().swap(items);
    navigation.setParams({ left: slots.right, right: slots.left });
  }

  function pick(side) {
    const other = side === "left" ? right : left;
    navigation.navigate("ComparePicker", { side, personId: other?.photo.personId ?? undefined });
  }

  function preview() {
    const { about, blend, crops } = store.getState();
    const { pairings, size } = workOn(store.getState(), items);
    navigation.navigate("ComparePreview", { items, pairings, about, ...(overlaid ? { blend, size } : { crops }) });
  }

  return (
    <StagePage
      title="Compare"
      subtitle={left && right && timeBetween(left.photo, right.photo)}
      actions={<IconButton tone="dark" label="Swap" icon="swap-horizontal" disabled={!left && !right} onPress={swap} />}
    >
      {error && <ErrorState onBlack title="Could not open the photos" error={error} />}
      {items && <CompareView {...{ store, items, detection }} onPick={pick} onExport={preview} />}
    </StagePage>
  );
}
