import { StyleSheet } from "react-native";
import useChangeLinks from "../../state/change/useChangeLinks";
import { colors, hintColors, radius, space, TARGET, tint } from "../../theme";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A change between two points, which opens their photos in Compare. One that the ± cannot explain stands out. */
export default function ChangeButton({ name, change: { from, to, text, within }, style }) {
  const { compare } = useChangeLinks();
  return (
    <Touchable
      label={`${name}: ${text}${within ? ", within ±" : ""}`}
      accessibilityHint="Compares the two photos"
      onPress={() => compare(from.photo, to.photo)}
      style={[styles.button, !within && styles.beyond, style]}
    >
      <Text variant="label" figures centered color={within ? colors.body : hintColors.editing.text}>
        {text}
      </Text>
      {within && (
        <Text variant="small" centered color={colors.muted}>
          within ±
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    justifyContent: "center",
    paddingVertical: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.page,
  },
  beyond: { backgroundColor: tint(colors.action) },
});
