import { useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { alignmentOf } from "../compare/alignment";
import { comparisonOf, lineHolds, linesAbout, SLOTS } from "../compare/comparison";
import { headingsOf } from "../compare/table";
import { timeBetween } from "../compare/timeBetween";
import BlendControls from "../components/compare/BlendControls";
import CompareStage, { commonOwnerOf } from "../components/compare/CompareStage";
import MatchList, { NoMatches } from "../components/compare/MatchList";
import StageLayout from "../components/stage/StageLayout";
import ActionRow from "../components/ui/ActionRow";
import Button from "../components/ui/Button";
import ErrorState from "../components/ui/ErrorState";
import IconButton from "../components/ui/IconButton";
import StagePage from "../components/ui/StagePage";
import TwoVideos from "../components/video/TwoVideos";
import { useApp } from "../state/AppContext";
import createCompareStore, { useChoosePartner, workOn } from "../state/compare/createCompareStore";
import useCompareItems from "../state/compare/useCompareItems";
import useSettings from "../state/useSettings";
import useCompareTitle from "../state/compare/useCompareTitle";

/** The Compare screen once its slots are loaded. */
function CompareView({ store, items, loading, detection, measurable, onPick, onMeasure, onExport }) {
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
      {listing && lines.length === 0 && <NoMatches sides={measurable} onMeasure={onMeasure} />}
      {lines.length > 0 && (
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
          tone={listing || alignment ? "neutral" : "action"}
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
          tone={listing || alignment ? "action" : "neutral"}
          disabled={!ready}
          busy={loading || detection.running}
          onPress={onExport}
        />
      </ActionRow>
    </StageLayout>
  );
}

function TwoPhotos({ navigation, route }) {
  const slots = route.params ?? {};
  const { clientId } = useApp();
  const [store] = useState(() => createCompareStore(route.params));
  const overlaid = useStore(store, (state) => state.overlaid);
  const { items, error, loading, detection } = useCompareItems(slots, overlaid);
  const { left, right } = items ?? {};
  const ownerId = commonOwnerOf({ left, right });
  const title = useCompareTitle(ownerId);

  function swap() {
    store.getState().swap(items);
    navigation.setParams({ left: slots.right, right: slots.left });
  }

  function pick(side) {
    const other = side === "left" ? right : left;
    navigation.navigate("ComparePicker", {
      side,
      personId: other?.photo.personId ?? undefined,
      beside: other ? "photo" : undefined,
    });
  }

  function preview() {
    const { about, blend, crops } = store.getState();
    const { pairings, size } = workOn(store.getState(), items);
    navigation.navigate("ComparePreview", { items, pairings, about, ...(overlaid ? { blend, size } : { crops }) });
  }

  return (
    <StagePage
      title={title}
      subtitle={left && right && timeBetween(left.photo, right.photo)}
      actions={
        <IconButton
          tone="dark"
          label="Swap"
          icon="swap-horizontal"
          disabled={loading || (!left && !right)}
          onPress={swap}
        />
      }
    >
      {error && <ErrorState onBlack title="Could not open the photos" error={error} />}
      {items && (
        <CompareView
          {...{ store, items, loading, detection }}
          measurable={SLOTS.filter((side) => !clientId && slots[side]?.type === "photo")}
          onPick={pick}
          onMeasure={(side) => navigation.push("Measure", { mediaId: slots[side].id })}
          onExport={preview}
        />
      )}
    </StagePage>
  );
}

/**
 * Its params are the two slots, `left` and `right`, each `{ id, type: "photo" | "image" | "video" }` or absent. With
 * `measurementIds` it opens on the pair that holds one of them.
 */
export default function CompareScreen(props) {
  const { left, right } = props.route.params ?? {};
  return [left, right].some((slot) => slot?.type === "video") ? (
    <TwoVideos left={left} right={right} />
  ) : (
    <TwoPhotos {...props} />
  );
}
