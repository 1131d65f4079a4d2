import { StyleSheet, View } from "react-native";
import useTextScale from "../../state/useTextScale";
import { colors, scaled, space, textScales } from "../../theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import Touchable from "../ui/Touchable";

const MARKS = { true: "checkmark-circle", mixed: "remove-circle", false: "ellipse-outline" };

const subtitleLines = (textScale) => (textScale > 1 ? 2 : 1);

/** The lines are counted, so that a list can know its rows' height. */
export function useCheckRowHeight() {
  const textScale = useTextScale(textScales.table);
  return scaled(16 + 18 * (1 + subtitleLines(textScale)) * textScale);
}

/** `checked` is true, false or "mixed". */
export default function CheckRow({ start, title, subtitle, checked, onPress, style }) {
  const lines = subtitleLines(useTextScale());
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {start}
      <View style={styles.words}>
        <TextScaleLimit most={textScales.table}>
          <Text variant={start ? "subtitle" : "label"} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={lines}>
            {subtitle}
          </Text>
        </TextScaleLimit>
      </View>
      <Icon name={MARKS[checked]} size={26} color={checked ? colors.action : colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.m, marginHorizontal: space.l },
  words: { flex: 1 },
});
