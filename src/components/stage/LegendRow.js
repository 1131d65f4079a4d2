import { StyleSheet, View } from "react-native";
import { spokenReadings } from "../../measure/overlay/spoken";
import { readingsOf, titleOf } from "../../measure/readings";
import { colors, radius, space, TARGET } from "../../theme";
import counted from "../../utils/counted";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import NumberDisc from "./NumberDisc";

function Reading({ reading, named, alone, brief }) {
  // A named angle says in words where it is, unless those are cut for room.
  const inWords = named && (alone || !brief);
  return (
    <View style={styles.reading}>
      {!alone && !inWords && (
        <Text variant="small" color={colors.mutedOnBlack}>
          P{reading.pointIndex + 1}
        </Text>
      )}
      <Text
        testID="reading"
        variant={alone && !named && !reading.levelledText ? "subtitle" : "label"}
        color={colors.white}
        figures
        style={styles.value}
      >
        {named && !inWords ? reading.valueText : reading.text}
      </Text>
      <Text variant="small" color={colors.mutedOnBlack} figures>
        {reading.plusMinusText}
      </Text>
    </View>
  );
}

/** One of `overlayEntries`: its number, title and angles. `children` are controls at its end. */
export default function LegendRow({ entry, photo, decimals, note, brief, selected, onPress, children }) {
  const { measurement, number, color } = entry;
  const readings = readingsOf(measurement, photo, decimals);
  const placed = measurement.points.length;
  const Frame = onPress ? Touchable : View;
  const label = [`${number}. ${spokenReadings(measurement, photo, decimals)}`, note].filter(Boolean).join(", ");
  return (
    <View testID="legend-row" style={[styles.row, selected && styles.selected]}>
      <Frame style={[styles.main, brief && styles.untouchable]} {...(onPress && { label, selected, onPress })}>
        <NumberDisc number={number} color={color} />
        <View style={styles.words}>
          <Text variant="small" color={colors.mutedOnBlack}>
            {titleOf(measurement)}
            {note ? <Text variant="small" color={colors.amber}>{` · ${note}`}</Text> : null}
          </Text>
          <View style={styles.readings}>
            {readings.length === 0 && (
              <Text variant="label" color={colors.white}>
                {placed === 0 ? "No points yet" : `${counted(placed, "point")} placed`}
              </Text>
            )}
            {readings.map((reading) => (
              <Reading
                key={reading.pointIndex}
                reading={reading}
                named={Boolean(measurement.name)}
                alone={readings.length === 1}
                brief={brief}
              />
            ))}
          </View>
        </View>
      </Frame>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderRadius: radius.field, pointerEvents: "box-none" },
  // A long row reaches over the photo, which must still take taps there.
  untouchable: { pointerEvents: "none" },
  selected: { backgroundColor: colors.fillOnBlack },
  main: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingLeft: space.s,
    paddingVertical: 3,
  },
  words: { flex: 1 },
  readings: { flexDirection: "row", flexWrap: "wrap", columnGap: space.m },
  reading: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.xs },
  value: { flexShrink: 1 },
});
