import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { COLUMNS, WITHIN_NOTE } from "../../compare/table";
import { space, textScales } from "../../theme";
import Hint from "../ui/Hint";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import MatchRow from "./MatchRow";

// How much of the window's height the list may take, under the photos and beside them.
const HEIGHT_SHARE = { under: 0.27, beside: 0.64 };

export default function MatchList({ lines, lit, detecting, onSelect, onChange }) {
  const { width, height } = useWindowDimensions();
  const maxHeight = height * (width > height ? HEIGHT_SHARE.beside : HEIGHT_SHARE.under);

  if (lines.length === 0) {
    return (
      <View style={styles.none}>
        <Text aria-live="polite" spokenAtOnce variant="subtitle" centered>
          No matching measurements
        </Text>
        <Text variant="caption" centered>
          Both photos need a measurement with the same kind, reference, number of points and name.
        </Text>
      </View>
    );
  }
  return (
    <TextScaleLimit most={textScales.table}>
      <View role="group" aria-label="Matches">
        <View aria-hidden style={styles.columns}>
          {COLUMNS.map((column) => (
            <Text key={column} variant="small" style={styles.column}>
              {column}
            </Text>
          ))}
        </View>
        <ScrollView nestedScrollEnabled persistentScrollbar bounces={false} style={{ maxHeight }}>
          {detecting && <Hint style={styles.checking}>Checking which body parts these are on…</Hint>}
          {lines.map((line) => (
            <MatchRow
              key={line.number}
              line={line}
              selected={line === lit}
              onSelect={() => onSelect(line.number)}
              onChange={() => {
                onSelect(line.number);
                onChange(line);
              }}
            />
          ))}
          {lines.some(({ rows }) => rows.some(({ difference }) => difference?.withinPlusMinus)) && (
            <Text variant="caption" style={styles.none}>
              {WITHIN_NOTE}
            </Text>
          )}
        </ScrollView>
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  none: { padding: space.s, gap: space.xs },
  columns: { flexDirection: "row", gap: space.s, paddingHorizontal: space.s + 1.5, paddingBottom: space.xs },
  column: { flex: 1 },
  checking: { marginBottom: space.xs },
});
