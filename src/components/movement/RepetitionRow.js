import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { turnText } from "../../movement/summary";
import useSettings from "../../state/useSettings";
import { colors, radius, scaled, space, TARGET } from "../../theme";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

function turnsOf({ repetitions, minimum, maximum }) {
  if (repetitions.length > 0) {
    return repetitions.map((turn, index) => ({ ...turn, title: `Rep ${index + 1}`, name: `Repetition ${index + 1}` }));
  }
  return Object.entries({ Minimum: minimum, Maximum: maximum }).map(([name, turn]) => ({ ...turn, title: name, name }));
}

/** One tap to each repetition's extreme, or to the curve's two extremes where nothing repeats. */
export default function RepetitionRow({ playback, curve }) {
  const decimals = useSettings((settings) => settings.decimals);
  const turns = turnsOf(curve);
  const current = useStore(playback.store, ({ frame }) => turns.findIndex((turn) => turn.frame === frame));

  return (
    <ScrollView horizontal contentContainerStyle={styles.row}>
      {turns.map((turn, index) => {
        const selected = index === current;
        const text = turnText(turn, decimals);
        return (
          <Touchable
            key={turn.name}
            label={`${turn.name}, ${text}`}
            selected={selected}
            onPress={() => playback.goTo(turn.frame)}
            style={[styles.turn, selected && styles.selected]}
          >
            <Text variant="small" color={selected ? colors.white : colors.body}>
              {turn.title}
            </Text>
            <Text variant="label" figures color={selected ? colors.white : colors.ink}>
              {text}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: scaled(6) },
  turn: {
    flexGrow: 1,
    minWidth: scaled(66),
    minHeight: TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.s,
    borderRadius: radius.button,
    backgroundColor: colors.white,
  },
  selected: { backgroundColor: colors.ink },
});
