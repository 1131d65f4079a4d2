import { StyleSheet, View } from "react-native";
import { swatchMarks } from "../../charts/chartShapes";
import { changesAt } from "../../change/changes";
import useSettings from "../../state/useSettings";
import useTextScale from "../../state/useTextScale";
import { colors, scaled, space } from "../../theme";
import { formatDate } from "../../utils/dates";
import ChartMarks from "../chart/ChartMarks";
import Text from "../ui/Text";
import ChangeButton from "./ChangeButton";

const CHANGES = Object.entries({ sinceFirst: "Since first", sincePrevious: "Since previous" });

function SeriesRow({ title, series, columns }) {
  const decimals = useSettings((settings) => settings.decimals);
  const latest = series.points.at(-1);
  const changes = changesAt(series, series.points.length - 1, decimals);
  return (
    <View style={styles.row}>
      <View style={columns.latest}>
        <View style={styles.key}>
          <ChartMarks marks={swatchMarks(series)} width={24} height={12} />
          <Text variant="small" color={colors.muted} style={styles.words}>
            {series.label || formatDate(latest.x)}
          </Text>
        </View>
        <Text variant="label" figures>
          {latest.text} <Text variant="caption">{latest.plusMinusText}</Text>
        </Text>
      </View>
      {changes.sinceFirst && (
        <View style={styles.key}>
          {CHANGES.map(([key, words]) => (
            <ChangeButton
              key={key}
              name={[title, series.label, words].filter(Boolean).join(", ")}
              change={changes[key]}
              style={columns.change}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** A chart's legend: each line's latest value, and its change since the first and the previous one. */
export default function SeriesTable({ title, series }) {
  const textScale = useTextScale();
  const columns = {
    latest: { flexGrow: 1, flexBasis: scaled(110) * textScale },
    change: { width: scaled(64) * textScale },
  };
  const headings = series.some(({ points }) => points.length > 1) ? CHANGES : [];
  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.row, styles.headings]}>
        <Text variant="small" style={columns.latest}>
          Latest
        </Text>
        <View style={styles.key}>
          {headings.map(([key, words]) => (
            <Text key={key} variant="small" centered style={[columns.change, styles.heading]}>
              {words}
            </Text>
          ))}
        </View>
      </View>
      {series.map((one) => (
        <SeriesRow key={one.key} title={title} series={one} columns={columns} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.s },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.s },
  headings: { alignItems: "flex-end" },
  heading: { paddingHorizontal: space.xs },
  key: { flexDirection: "row", alignItems: "center", gap: space.xs },
  words: { flexShrink: 1 },
});
