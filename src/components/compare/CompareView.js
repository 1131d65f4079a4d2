import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { alignmentOf } from "../../compare/alignment";
import { comparisonOf, SLOTS } from "../../compare/comparison";
import useChoosePartner from "../../state/compare/useChoosePartner";
import useSettings from "../../state/useSettings";
import StageLayout from "../stage/StageLayout";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import BlendControls from "./BlendControls";
import CompareStage from "./CompareStage";
import MatchList from "./MatchList";

/** The Compare screen once its slots are loaded. */
export default function CompareView({ store, items, detecting, onPick, onOverlay, onExport }) {
  const [matching, overlaid, pairings, selected] = useStore(
    store,
    useShallow((state) => [state.matching, state.overlaid, state.pairings, state.selected]),
  );
  const { toggleMatching, setOverlaid, select } = store.getState();
  const decimals = useSettings((settings) => settings.decimals);
  const choosePartner = useChoosePartner(store, items, decimals);

  const ready = SLOTS.every((side) => items[side]?.photo.uri);
  const alignment = ready && overlaid ? alignmentOf(items.left, items.right, decimals) : null;
  const listing = ready && matching && !overlaid;
  const matches = useMemo(
    () => (listing ? comparisonOf(items, pairings, decimals).filter((line) => line.pair || line.pairable) : []),
    [listing, items, pairings, decimals],
  );
  const lit = matches.find(({ number }) => number === selected) ?? matches.find(({ pair }) => pair);

  function toggleOverlay() {
    if (!alignment) onOverlay();
    setOverlaid(!alignment);
  }

  return (
    <StageLayout stage={<CompareStage {...{ store, items, lit, alignment, decimals, onPick }} />}>
      {alignment && <BlendControls store={store} caution={alignment.caution} detecting={detecting} />}
      {listing && (
        <MatchList lines={matches} lit={lit} detecting={detecting} onSelect={select} onChange={choosePartner} />
      )}
      <ActionRow>
        <Button
          size="stacked"
          label="Match"
          icon="git-compare"
          tone={listing ? "neutral" : "action"}
          aria-expanded={Boolean(listing)}
          disabled={!ready}
          onPress={toggleMatching}
        />
        <Button
          size="stacked"
          label={alignment ? "Side by side" : "Overlay"}
          icon={alignment ? "book-outline" : "layers-outline"}
          tone="neutral"
          disabled={!ready}
          onPress={toggleOverlay}
        />
        <Button
          size="stacked"
          label="Export"
          icon="share-outline"
          tone={listing ? "action" : "neutral"}
          disabled={!ready}
          busy={detecting}
          onPress={onExport}
        />
      </ActionRow>
    </StageLayout>
  );
}
