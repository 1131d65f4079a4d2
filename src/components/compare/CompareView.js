import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { alignmentOf } from "../../compare/alignment";
import { comparisonOf, lineHolds, linesAbout, SLOTS } from "../../compare/comparison";
import { headingsOf } from "../../compare/table";
import { workOn } from "../../state/compare/createCompareStore";
import useChoosePartner from "../../state/compare/useChoosePartner";
import useSettings from "../../state/useSettings";
import StageLayout from "../stage/StageLayout";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import BlendControls from "./BlendControls";
import CompareStage from "./CompareStage";
import MatchList from "./MatchList";

/** The Compare screen once its slots are loaded. */
export default function CompareView({ store, items, detection, onPick, onExport }) {
  const [matching, overlaid, about, { pairings, selected, size }] = useStore(
    store,
    useShallow((state) => [state.matching, state.overlaid, state.about, workOn(state, items)]),
  );
  const { toggleMatching, setOverlaid, select, showAll, resize } = store.getState();
  const decimals = useSettings((settings) => settings.decimals);
  const choosePartner = useChoosePartner(store, items, decimals);

  const ready = SLOTS.every((side) => items[side]?.photo.uri);
  const alignment = ready && overlaid ? alignmentOf(items.left, items.right, { decimals, size }) : null;
  const listing = ready && matching && !overlaid;
  const matches = useMemo(
    () => (listing ? comparisonOf(items, pairings, decimals).filter((line) => line.pair || line.pairable) : []),
    [listing, items, pairings, decimals],
  );
  const lines = linesAbout(matches, about);
  const lit = lines.find((line) => lineHolds(line, selected)) ?? lines.find(({ pair }) => pair);

  return (
    <StageLayout stage={<CompareStage {...{ store, items, lit, alignment, decimals, onPick }} />}>
      {alignment && <BlendControls {...{ store, alignment, size, detection }} onResize={(to) => resize(items, to)} />}
      {listing && (
        <MatchList
          {...{ lines, lit, detection }}
          total={matches.length}
          headings={headingsOf(items)}
          onSelect={(line) => select(items, [line.left.id])}
          onChange={choosePartner}
          onShowAll={() => showAll(items)}
        />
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
          onPress={() => setOverlaid(!alignment)}
        />
        <Button
          size="stacked"
          label="Export"
          icon="share-outline"
          tone={listing ? "action" : "neutral"}
          disabled={!ready}
          busy={detection.running}
          onPress={onExport}
        />
      </ActionRow>
    </StageLayout>
  );
}
