import { StyleSheet, View } from "react-native";
import { spokenReadings } from "../../overlay/spoken";
import { titleOf } from "../../measure/readings";
import { colors, radius, space, TARGET, textScales } from "../../theme";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import Touchable from "../ui/Touchable";
import LegendReadings from "./LegendReadings";
import NumberDisc from "./NumberDisc";

/** One of `annotationsOf`: its number, title and angles. `children` are controls at its end. */
export default function LegendRow({
  entry,
  photo,
  decimals,
  note,
  brief,
  selected,
  onPress,
  Readings = LegendReadings,
  children,
}) {
  const { measurement, number, color } = entry;
  const Frame = onPress ? Touchable : View;
  const label = [`${number}. ${spokenReadings(measurement, photo, decimals)}`, note].filter(Boolean).join(", ");
  return (
    <View testID="legend-row" style={[styles.row, selected && styles.selected]}>
      <Frame style={[styles.main, brief && styles.untouchable]} {...(onPress && { label, selected, onPress })}>
        <NumberDisc number={number} color={color} />
        <View style={styles.words}>
          <TextScaleLimit most={textScales.bar}>
            <Text variant="small" color={colors.mutedOnBlack}>
              {titleOf(measurement)}
              {note ? <Text variant="small" color={colors.amber}>{` · ${note}`}</Text> : null}
            </Text>
          </TextScaleLimit>
          <Readings measurement={measurement} photo={photo} decimals={decimals} brief={brief} />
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
  words: { flex: 1, paddingRight: space.xs },
});
