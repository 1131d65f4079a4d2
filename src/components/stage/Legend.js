import { ScrollView, StyleSheet } from "react-native";
import { colors, radius } from "../../theme";
import LegendRow from "./LegendRow";

/** The list of angles, on a dark card that scrolls past its `maxHeight`. `renderRow(entry)` replaces the plain rows. */
export default function Legend({ entries, photo, decimals, onSelect, renderRow, style, ref }) {
  const plainRow = (entry) => (
    <LegendRow
      key={entry.number}
      entry={entry}
      photo={photo}
      decimals={decimals}
      selected={onSelect && !entry.quiet}
      onPress={onSelect && (() => onSelect(entry.measurement.id))}
    />
  );
  return (
    <ScrollView ref={ref} role="group" aria-label="Angles" tabIndex={0} bounces={false} style={[styles.legend, style]}>
      {entries.map(renderRow ?? plainRow)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 0, borderRadius: radius.field, backgroundColor: colors.legend },
});
