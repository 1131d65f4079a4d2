import { StyleSheet, View } from "react-native";
import { useHugeText } from "../../state/useTextScale";
import { colors, scaled, space } from "../../theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";

export const Chevron = () => <Icon name="chevron-forward" size={18} color={colors.muted} />;

/**
 * A line of a card: an icon (or `start`), words, and at its end the children or, if it can be pressed, a chevron.
 * Huge text takes the icon's room. A `picture` tells the row from the others, so it then moves over the words.
 */
export default function Row({ icon, color, start, picture, title, subtitle, onPress, style, children, ...rest }) {
  const wordsOnly = useHugeText();
  const Frame = onPress ? Touchable : View;
  const control = onPress && { label: title, accessibilityHint: subtitle || undefined, onPress };
  return (
    <Frame style={[styles.row, style, wordsOnly && styles.indented]} {...control} {...rest}>
      {!wordsOnly && (icon ? <IconTile icon={icon} color={color} size={34} /> : (picture ?? start))}
      <View style={styles.words}>
        {wordsOnly && picture}
        <Text variant="subtitle">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {children ?? (onPress && <Chevron />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: scaled(54),
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: scaled(10),
  },
  indented: { gap: space.xs, paddingLeft: space.l, paddingRight: space.s },
  words: { flex: 1 },
});
