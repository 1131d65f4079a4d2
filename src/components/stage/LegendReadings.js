import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shownReadings } from "../../measure/readings";
import { colors, space, textScales } from "../../theme";
import counted from "../../utils/counted";
import Text from "../ui/Text";

const Aside = memo(function Aside({ children }) {
  return (
    <Text variant="small" color={colors.mutedOnBlack} figures maxFontSizeMultiplier={textScales.bar}>
      {children}
    </Text>
  );
});

const Reading = memo(function Reading({ place, value, plusMinus, variant }) {
  return (
    <View style={styles.reading}>
      {place && <Aside>{place}</Aside>}
      <Text
        testID="reading"
        variant={variant}
        color={colors.white}
        figures
        maxFontSizeMultiplier={variant === "label" ? textScales.table : textScales.reading}
        style={styles.value}
      >
        {value}
      </Text>
      <Aside>{plusMinus}</Aside>
    </View>
  );
});

/** A measurement's angles with their ±. When `brief`, a named chain gives figures in place of its phrases. */
export default function LegendReadings({ measurement, photo, decimals, brief }) {
  const { name, points } = measurement;
  const readings = shownReadings(measurement, photo, decimals);
  const alone = readings.length === 1;
  const inWords = Boolean(name) && (alone || !brief);
  return (
    <View style={styles.readings}>
      {readings.length === 0 && (
        <Text variant="label" color={colors.white}>
          {points.length === 0 ? "No points yet" : `${counted(points.length, "point")} placed`}
        </Text>
      )}
      {readings.map(({ pointIndex, text, valueText, levelledText, plusMinusText }) => (
        <Reading
          key={pointIndex}
          place={alone || inWords ? null : `P${pointIndex + 1}`}
          value={name && !inWords ? valueText : text}
          plusMinus={plusMinusText}
          variant={alone && !name && !levelledText ? "subtitle" : "label"}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: "row", flexWrap: "wrap", columnGap: space.s },
  reading: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.xs },
  value: { flexShrink: 1 },
});
