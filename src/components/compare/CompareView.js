import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { alignmentOf } from "../../measure/compare/alignment";
import { comparisonOf, entriesOn, SLOTS } from "../../measure/compare/comparison";
import { overlayEntries } from "../../measure/overlay/entries";
import useChoosePartner from "../../state/compare/useChoosePartner";
import useSettings from "../../state/useSettings";
import { space } from "../../theme";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import ToolPanel from "../ui/ToolPanel";
import BlendControls from "./BlendControls";
import BlendStage from "./BlendStage";
import MatchList from "./MatchList";
import Pane from "./Pane";
import SlotButton from "./SlotButton";

// More badges than this would hide the body in half a phone's width.
const MOST_BRIGHT = 2;

function ownEntries(measurements = [], tappedId) {
  const tapped = measurements.some(({ id }) => id === tappedId);
  return overlayEntries(measurements, tapped || measurements.length > MOST_BRIGHT ? tappedId : undefined);
}

/** The two slots, side by side or overlaid, and the panel under them. */
export default function CompareView({ store, items, detecting, onPick, onExport }) {
  const [matching, overlaid, choices, selected] = useStore(
    store,
    useShallow((state) => [state.matching, state.overlaid, state.choices, state.selected]),
  );
  const { toggleMatching, setOverlaid, select, setCrop } = store.getState();
  const decimals = useSettings((settings) => settings.decimals);
  const choosePartner = useChoosePartner(store, items, decimals);
  const [panelHeight, setPanelHeight] = useState(0);
  const [tapped, setTapped] = useState({ left: null, right: null });
  const bottom = panelHeight + space.s;

  const ready = SLOTS.every((side) => items[side]?.photo.uri);
  const alignment = ready && overlaid ? alignmentOf(items.left, items.right) : null;
  const listing = ready && matching && !overlaid;
  const { matches, lit, entries } = useMemo(() => {
    const matches = listing ? comparisonOf(items, choices, decimals).filter((line) => line.pair || line.pairable) : [];
    const lit = matches.find(({ number }) => number === selected) ?? matches.find(({ pair }) => pair);
    const entries = SLOTS.map((side) =>
      lit ? entriesOn(side, [lit]) : ownEntries(items[side]?.measurements, tapped[side]),
    );
    return { matches, lit, entries };
  }, [listing, items, choices, decimals, selected, tapped]);

  return (
    <>
      <View style={styles.slots}>
        {SLOTS.map((side) => (
          <View key={side} style={styles.half}>
            {items[side] && <SlotButton side={side} photo={items[side].photo} onPress={() => onPick(side)} />}
          </View>
        ))}
      </View>
      {alignment ? (
        <BlendStage store={store} items={items} box={alignment.box} bottom={bottom} />
      ) : (
        <View style={styles.panes}>
          {SLOTS.map((side, index) => (
            <View key={side} testID={`${side}-pane`} style={styles.half}>
              <Pane
                {...{ side, decimals, bottom }}
                item={items[side]}
                entries={entries[index]}
                onPick={() => onPick(side)}
                onTapLine={(id) => setTapped({ ...tapped, [side]: id })}
                onCrop={(crop) => setCrop(side, crop)}
              />
            </View>
          ))}
        </View>
      )}
      <ToolPanel onCover={setPanelHeight}>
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
            onPress={() => setOverlaid(!alignment)}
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
      </ToolPanel>
    </>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: "row", gap: space.s, paddingHorizontal: space.s, paddingBottom: space.s },
  panes: { flex: 1, flexDirection: "row", gap: 2 },
  half: { flex: 1 },
});
