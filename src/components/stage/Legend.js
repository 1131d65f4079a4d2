import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radius } from "../../theme";
import { clamp } from "../../utils/clamp";
import LegendRow from "./LegendRow";

/** The list of angles, on a dark card that scrolls to the selected one. `renderRow(entry)` replaces the plain rows. */
export default function Legend({ entries, photo, decimals, onSelect, renderRow, style }) {
  const list = useRef(null);
  const sizes = useRef({ rows: [], height: 0, offset: 0 });
  const selectedIndex = entries.findIndex(({ quiet }) => !quiet);

  function reveal() {
    const { rows, height, offset } = sizes.current;
    if (!height || !rows[selectedIndex]) return;
    const top = rows.slice(0, selectedIndex).reduce((sum, row) => sum + row, 0);
    list.current?.scrollTo({ y: clamp(offset, top + rows[selectedIndex] - height, top), animated: false });
  }
  useEffect(reveal, [selectedIndex]);

  function onRowLayout(index, { height }) {
    sizes.current.rows[index] = height;
    reveal();
  }
  function onListLayout({ nativeEvent }) {
    sizes.current.height = nativeEvent.layout.height;
    reveal();
  }
  function onScroll({ nativeEvent }) {
    sizes.current.offset = nativeEvent.contentOffset.y;
  }

  const plainRow = (entry) => (
    <LegendRow
      entry={entry}
      photo={photo}
      decimals={decimals}
      selected={onSelect && !entry.quiet}
      onPress={onSelect && (() => onSelect(entry.measurement.id))}
    />
  );
  return (
    <ScrollView
      ref={list}
      role="group"
      aria-label="Angles"
      tabIndex={0}
      bounces={false}
      scrollEventThrottle={50}
      onScroll={onScroll}
      onLayout={onListLayout}
      style={[styles.legend, style]}
    >
      {entries.map((entry, index) => (
        <View key={index} onLayout={({ nativeEvent }) => onRowLayout(index, nativeEvent.layout)}>
          {(renderRow ?? plainRow)(entry)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 0, borderRadius: radius.field, backgroundColor: colors.legend },
});
