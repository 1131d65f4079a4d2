import { StyleSheet, View } from "react-native";
import { colors, space } from "../../theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const MARKS = { true: "checkmark-circle", mixed: "remove-circle", false: "ellipse-outline" };

/** Two single lines of words, so that a list can know its rows' height. `checked` is true, false or "mixed". */
export default function CheckRow({ start, title, subtitle, checked, onPress, style }) {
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
        <Text variant={start ? "subtitle" : "label"} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <Icon name={MARKS[checked]} size={26} color={checked ? colors.action : colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.m, marginHorizontal: space.l },
  words: { flex: 1 },
});
