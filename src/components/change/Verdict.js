import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import Chip from "../ui/Chip";
import Text from "../ui/Text";

// Blue and not green or red: whether a change is good is not for the app to say.
const LOOKS = {
  held: { tone: "action", icon: "checkmark-done" },
  changed: { tone: "tinted", icon: "swap-vertical" },
  tooSmall: { tone: "neutral" },
  otherMethod: { tone: "caution" },
  unrelated: { tone: "caution" },
};

/** The verdict on a change from `shownChange`, with the figures behind it. */
export default function Verdict({ change: { verdict, verdictText, detail } }) {
  return (
    <View style={styles.line}>
      <Chip testID="verdict" label={verdictText} {...LOOKS[verdict]} />
      <Text testID="change" variant="caption" figures style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.s, rowGap: 2 },
  detail: { flexShrink: 1 },
});
