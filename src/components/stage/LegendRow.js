import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { needsReference, spansOf } from "../../measure/kinds";
import { NO_SCALE, shownReadings, titleOf } from "../../measure/readings";
import { spokenReadings } from "../../overlay/spoken";
import { colors, radius, space, TARGET, textScales } from "../../theme";
import counted from "../../utils/counted";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import Touchable from "../ui/Touchable";
import NumberDisc from "./NumberDisc";

const Aside = memo(function Aside({ children }) {
  return (
    <Text variant="small" color={colors.mutedOnBlack} figures maxFontSizeMultiplier={textScales.bar}>
      {children}
    </Text>
  );
});

const Reading = memo(function Reading({ place, value, plusMinus, corrected, variant }) {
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
      <View style={styles.margin}>
        <Aside>{plusMinus}</Aside>
        {corrected && (
          <View accessible role="img" aria-label="Corrected for viewpoint">
            <Icon name="cube-outline" size={12} color={colors.mutedOnBlack} />
          </View>
        )}
      </View>
    </View>
  );
});

/** A measurement's angles with their ±. When `brief`, a named chain gives figures in place of its phrases. */
export function LegendReadings({ measurement, photo, decimals, brief }) {
  const { name, points, viewpoint } = measurement;
  const readings = shownReadings(measurement, photo, decimals);
  const placeOf = (index) => (needsReference(measurement.kind) ? `P${index + 1}–${index + 2}` : `P${index + 1}`);
  const alone = readings.length === 1;
  const inWords = Boolean(name) && (alone || !brief);
  return (
    <View style={styles.readings}>
      {readings.length === 0 && (
        <Text variant="label" color={colors.white} maxFontSizeMultiplier={textScales.bar}>
          {spansOf(measurement).length > 0
            ? NO_SCALE
            : points.length === 0
              ? "No points yet"
              : `${counted(points.length, "point")} placed`}
        </Text>
      )}
      {readings.map(({ pointIndex, text, valueText, levelledText, plusMinusText }) => (
        <Reading
          key={pointIndex}
          place={alone || inWords ? null : placeOf(pointIndex)}
          value={name && !inWords ? valueText : text}
          plusMinus={plusMinusText}
          corrected={Boolean(viewpoint)}
          variant={alone && !name && !levelledText ? "subtitle" : "label"}
        />
      ))}
    </View>
  );
}

/** One of `annotationsOf`: its number, title and angles. `children` are controls at its end. */
export default function LegendRow({
  entry,
  photo,
  decimals,
  note,
  spoken = spokenReadings(entry.measurement, photo, decimals),
  brief,
  selected,
  onPress,
  Readings = LegendReadings,
  children,
}) {
  const { measurement, number, color } = entry;
  const Frame = onPress ? Touchable : View;
  const label = [`${number}. ${spoken}`, note].filter(Boolean).join(", ");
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
  readings: { flexDirection: "row", flexWrap: "wrap", columnGap: space.s },
  reading: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.xs },
  value: { flexShrink: 1 },
  margin: { flexDirection: "row", alignItems: "center", gap: 3 },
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
