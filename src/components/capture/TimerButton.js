import { StyleSheet } from "react-native";
import useSettings from "../../state/useSettings";
import { colors, TARGET } from "../../theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const NEXT_SECONDS = { 0: 3, 3: 10, 10: 0 };

/** Steps the self-timer through off, 3 s and 10 s. */
export default function TimerButton({ disabled }) {
  const { timerSeconds, update } = useSettings();
  const on = timerSeconds > 0;
  return (
    <Touchable
      label={on ? `Timer: ${timerSeconds} s` : "Timer: off"}
      disabled={disabled}
      onPress={() => update({ timerSeconds: NEXT_SECONDS[timerSeconds] })}
      style={[styles.disc, on && styles.on]}
    >
      <Icon name="timer-outline" size={on ? 16 : 22} color={on ? colors.ink : colors.white} />
      {on && (
        <Text variant="small" color={colors.ink} maxFontSizeMultiplier={1.2}>
          {timerSeconds} s
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.fillOnBlack,
  },
  on: { backgroundColor: colors.white },
});
