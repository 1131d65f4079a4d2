import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { entriesOn, SLOTS } from "../../compare/comparison";
import { annotationsOf } from "../../overlay/annotations";
import { space } from "../../theme";
import BlendStage from "./BlendStage";
import Pane from "./Pane";
import SlotButton from "./SlotButton";

// More badges than this would hide the body in half a phone's width.
const MOST_BRIGHT = 2;

function ownEntries(measurements = [], tappedId) {
  const tapped = measurements.some(({ id }) => id === tappedId);
  return annotationsOf(measurements, tapped || measurements.length > MOST_BRIGHT ? tappedId : undefined);
}

/** The two slots: side by side, showing the `lit` line if there is one, or overlaid by an `alignment`. */
export default function CompareStage({ store, items, lit, alignment, decimals, onPick }) {
  const [tapped, setTapped] = useState({ left: null, right: null });
  const entries = useMemo(
    () => SLOTS.map((side) => (lit ? entriesOn(side, [lit]) : ownEntries(items[side]?.measurements, tapped[side]))),
    [items, lit, tapped],
  );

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
        <BlendStage store={store} items={items} box={alignment.box} />
      ) : (
        <View style={styles.panes}>
          {SLOTS.map((side, index) => (
            <View key={side} testID={`${side}-pane`} style={styles.half}>
              <Pane
                side={side}
                decimals={decimals}
                item={items[side]}
                entries={entries[index]}
                onPick={() => onPick(side)}
                onTapLine={(id) => setTapped({ ...tapped, [side]: id })}
                onCrop={(crop) => store.getState().setCrop(side, crop)}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: "row", gap: space.s, paddingHorizontal: space.s, paddingBottom: space.s },
  panes: { flex: 1, flexDirection: "row", gap: 2 },
  half: { flex: 1 },
});
