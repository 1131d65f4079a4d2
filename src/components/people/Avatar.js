import { View } from "react-native";
import { colors } from "../../theme";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";

// Spreading takes whole code points, so an emoji is not cut in half.
const initialsOf = (name) =>
  name
    .split(/\s+/)
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();

export default function Avatar({ name }) {
  return (
    <View aria-hidden>
      <IconTile round size={44}>
        <Text variant="subtitle" color={colors.actionText} allowFontScaling={false} numberOfLines={1}>
          {initialsOf(name)}
        </Text>
      </IconTile>
    </View>
  );
}
