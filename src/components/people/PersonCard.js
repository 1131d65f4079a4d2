import { View } from "react-native";
import { personSummary } from "../../state/people/wording";
import { colors } from "../../theme";
import ChooserCard from "../ui/ChooserCard";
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

export default function PersonCard({ person, ...card }) {
  const avatar = (
    <View aria-hidden>
      <IconTile round size={44}>
        <Text variant="subtitle" color={colors.actionText} allowFontScaling={false} numberOfLines={1}>
          {initialsOf(person.name)}
        </Text>
      </IconTile>
    </View>
  );
  return <ChooserCard start={avatar} title={person.name} subtitle={personSummary(person)} {...card} />;
}
