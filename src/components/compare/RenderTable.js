import { StyleSheet, View } from "react-native";
import { COLUMNS, tableRowsOf, WITHIN_NOTE } from "../../compare/table";
import { colors } from "../../theme";
import { toPoints } from "../flatten/toPoints";
import RenderText from "../images/RenderText";

function Line({ line }) {
  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <View style={styles.name}>
          <View style={[styles.swatch, { backgroundColor: line.color }]} />
          <RenderText variant="value" style={styles.fill}>{`${line.number}. ${line.title}`}</RenderText>
        </View>
        <View style={styles.values}>
          {tableRowsOf(line).map(({ label, cells }, row) => (
            <View key={row} style={styles.row}>
              <RenderText variant="label" style={styles.label}>
                {label}
              </RenderText>
              {cells.map(({ text, note }, column) => (
                <View key={column} style={styles.fill}>
                  <RenderText variant="value">{text}</RenderText>
                  {note ? <RenderText variant="note">{note}</RenderText> : null}
                </View>
              ))}
            </View>
          ))}
        </View>
      </View>
      {line.cautions.length > 0 && <RenderText variant="caution">{line.cautions.join(" ")}</RenderText>}
    </View>
  );
}

/** The angle table of an exported comparison. */
export default function RenderTable({ lines }) {
  return (
    <View>
      <View style={[styles.line, styles.row]}>
        <RenderText variant="label" style={styles.name}>
          Measurement
        </RenderText>
        <View style={[styles.values, styles.row]}>
          <View style={styles.label} />
          {COLUMNS.map((column) => (
            <RenderText key={column} variant="label" style={styles.fill}>
              {column}
            </RenderText>
          ))}
        </View>
      </View>
      {lines.map((line) => (
        <Line key={line.number} line={line} />
      ))}
      <RenderText variant="note" style={styles.footnote}>
        {lines.some(({ pair }) => pair) ? WITHIN_NOTE : "No matching measurements."}
      </RenderText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: toPoints(8),
    paddingVertical: toPoints(16),
    borderBottomWidth: toPoints(2),
    borderBottomColor: colors.body,
  },
  row: { flexDirection: "row", gap: toPoints(20) },
  name: { width: toPoints(560), flexDirection: "row", gap: toPoints(18) },
  swatch: { width: toPoints(44), height: toPoints(14), marginTop: toPoints(18), borderRadius: toPoints(7) },
  values: { flex: 1, gap: toPoints(8) },
  label: { width: toPoints(270) },
  fill: { flex: 1 },
  footnote: { paddingTop: toPoints(24) },
});
