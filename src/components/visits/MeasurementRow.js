import { StyleSheet, View } from "react-native";
import { shownReadings, titleOf } from "../../measure/readings";
import { colors, space, TARGET } from "../../theme";
import changesOf from "../../visits/changesOf";
import NumberDisc from "../stage/NumberDisc";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A measurement's angles, and how each has changed since the earlier photo of the same view. */
export default function MeasurementRow({ entry: { measurement, number, color }, slot, decimals, onPress }) {
  const changes = changesOf(measurement, slot, decimals);
  return (
    <Touchable testID="visit-measurement" accessibilityHint="Adjust its points" onPress={onPress} style={styles.row}>
      <NumberDisc number={number} color={color} />
      <View style={styles.words}>
        <Text variant="caption">{titleOf(measurement)}</Text>
        {shownReadings(measurement, slot.photo, decimals).map(({ text, plusMinusText }, index) => {
          const change = changes[index]?.difference;
          return (
            <View key={index} style={styles.reading}>
              <Text variant="label" figures style={styles.words}>
                {text} <Text variant="caption">{plusMinusText}</Text>
              </Text>
              {change && (
                <Text
                  testID="change"
                  variant="label"
                  figures
                  color={change.withinPlusMinus ? colors.muted : colors.actionText}
                >
                  {change.withinPlusMinus ? `(${change.text})` : change.text}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
  reading: { flexDirection: "row", gap: space.s },
});
