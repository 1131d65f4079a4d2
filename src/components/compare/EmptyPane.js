import { StyleSheet } from "react-native";
import { colors, radius, space, textScales } from "../../theme";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** The button that fills a slot of Compare: an empty one, or one whose record has a `problem`. */
export default function EmptyPane({ label, problem, onPress }) {
  return (
    <Touchable label={label} accessibilityHint={problem || undefined} onPress={onPress} style={styles.pane}>
      <IconTile round icon={problem ? "warning" : "add"} color={problem ? colors.amber : colors.white} />
      <Text variant="label" color={colors.white} centered maxFontSizeMultiplier={textScales.table}>
        {label}
      </Text>
      {problem ? (
        <Text variant="caption" color={colors.mutedOnBlack} centered maxFontSizeMultiplier={textScales.table}>
          {problem}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    marginHorizontal: space.xs,
    padding: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
});
