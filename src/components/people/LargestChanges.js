import { StyleSheet, View } from "react-native";
import { formatAngle } from "../../measure/format";
import { largestChanges } from "../../change/changes";
import useSettings from "../../state/useSettings";
import { scaled, space } from "../../theme";
import Card from "../ui/Card";
import Text from "../ui/Text";
import ChangeButton from "./ChangeButton";

const MOST_SHOWN = 3;

const fromTo = ({ from, to }) => `${from.text} → ${from.direction === to.direction ? to.sizeText : to.text}`;

/** What has changed, before any chart is read. It says by how much, and never whether that is good. */
export default function LargestChanges({ charts }) {
  const decimals = useSettings((settings) => settings.decimals);
  if (!charts.some(({ series }) => series.some(({ points }) => points.length > 1))) return null;
  const changes = largestChanges(charts, decimals).slice(0, MOST_SHOWN);
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="subtitle">
        Largest changes so far
      </Text>
      {changes.length === 0 && <Text variant="caption">Every change since the first value is within its ±.</Text>}
      {changes.map(({ chart, series, change }) => {
        const title = [chart.fullTitle, series.label.toLowerCase()].filter(Boolean).join(", ");
        // The words beside it give the direction.
        const size = formatAngle(Math.abs(change.difference), decimals);
        return (
          <View key={chart.key} style={styles.row}>
            <View style={styles.words}>
              <Text variant="label">{title}</Text>
              <Text variant="caption" figures>
                {fromTo(change)}
              </Text>
            </View>
            <ChangeButton name={title} change={{ ...change, text: size }} style={styles.change} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
  row: { flexDirection: "row", alignItems: "center", gap: space.s },
  words: { flex: 1 },
  change: { minWidth: scaled(64), paddingHorizontal: space.xs },
});
