import { StyleSheet, View } from "react-native";
import { hintColors, radius, scaled } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";

/** The next step, or a caution. `tone` is "placing", "editing" or "caution". */
export default function Hint({ tone = "editing", icon = tone === "caution" && "warning", style, children }) {
  const { text, fill } = hintColors[tone];
  return (
    <View style={[styles.hint, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={16} color={text} />}
      <Text
        aria-live="polite"
        spokenAtOnce={tone === "caution"}
        variant="caption"
        color={text}
        centered={!icon}
        style={styles.words}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: scaled(8),
    paddingHorizontal: scaled(10),
    paddingVertical: scaled(6),
    borderRadius: radius.hint,
  },
  words: { flexShrink: 1 },
});
