import { StyleSheet } from "react-native";
import usePersonActions from "../../state/people/usePersonActions";
import { colors, radius, space, TARGET } from "../../theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export default function PersonNote({ person }) {
  const [, noteOption] = usePersonActions().textOptions(person);
  if (!person.note) return null;
  return (
    <Touchable
      label={`Note: ${person.note}`}
      accessibilityHint="Edits the note"
      onPress={noteOption.value}
      style={styles.card}
    >
      <Text numberOfLines={3} style={styles.words}>
        {person.note}
      </Text>
      <Icon name="pencil" size={16} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
});
