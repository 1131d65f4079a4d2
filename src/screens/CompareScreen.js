import { useState } from "react";
import { useStore } from "zustand";
import CompareView from "../components/compare/CompareView";
import ErrorState from "../components/ui/ErrorState";
import IconButton from "../components/ui/IconButton";
import StagePage from "../components/ui/StagePage";
import { timeBetween } from "../compare/timeBetween";
import createCompareStore from "../state/compare/createCompareStore";
import useCompareItems from "../state/compare/useCompareItems";

/** Its params are the two slots: `left` and `right`, each `{ id, type: "photo" | "image" }` or absent. */
export default function CompareScreen({ navigation, route }) {
  const slots = route.params ?? {};
  const [store] = useState(createCompareStore);
  const overlaid = useStore(store, (state) => state.overlaid);
  const { items, error, detecting, lookAgain } = useCompareItems(slots, overlaid);
  const { left, right } = items ?? {};

  function swap() {
    store.getState().swap();
    navigation.setParams({ left: slots.right, right: slots.left });
  }

  function pick(side) {
    const other = side === "left" ? right : left;
    navigation.navigate("ComparePicker", { side, personId: other?.personId ?? undefined });
  }

  function preview() {
    const { pairings, blend, crops } = store.getState();
    navigation.navigate("ComparePreview", { items, pairings, ...(overlaid ? { blend } : { crops }) });
  }

  return (
    <StagePage
      title="Compare"
      subtitle={left && right && timeBetween(left.photo.capturedAt, right.photo.capturedAt)}
      actions={<IconButton tone="dark" label="Swap" icon="swap-horizontal" disabled={!left && !right} onPress={swap} />}
    >
      {error && <ErrorState onBlack title="Could not open the photos" error={error} />}
      {items && (
        <CompareView
          store={store}
          items={items}
          detecting={detecting}
          onPick={pick}
          onOverlay={lookAgain}
          onExport={preview}
        />
      )}
    </StagePage>
  );
}
