import { StyleSheet, View } from "react-native";
import { colors, hintColors, scaled, TARGET, textScales, tint } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const TONES = {
  dark: { fill: colors.legend, text: colors.white },
  raised: { fill: colors.fillOnBlack, text: colors.white },
  neutral: { fill: colors.fill, text: colors.ink },
  tinted: { fill: tint(colors.action), text: colors.actionText },
  action: { fill: colors.action, text: colors.white },
  success: { fill: colors.success, text: colors.white },
  level: { fill: colors.level, text: colors.black },
  amber: { fill: colors.amber, text: colors.black },
  ...hintColors,
};

/** A small capsule of status. With `onPress` it sits inside a full-size target; a `live` one is spoken. */
export default function Chip({ label, icon, endIcon, tone = "dark", lines, live, onPress, style, ...rest }) {
  const { fill, text } = TONES[tone];
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={[styles.frame, onPress && styles.target, style]} {...(onPress && { label, onPress })} {...rest}>
      <View style={[styles.chip, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={13} color={text} />}
        <Text
          {...(live && { "aria-live": "polite", spokenAtOnce: true })}
          variant="small"
          color={text}
          figures
          numberOfLines={lines}
          maxFontSizeMultiplier={textScales.table}
          style={styles.words}
        >
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={13} color={text} />}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: "100%", alignItems: "flex-start" },
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: "center" },
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: scaled(4),
    paddingHorizontal: scaled(8),
    paddingVertical: scaled(4),
    borderRadius: scaled(12),
  },
  words: { flexShrink: 1 },
});
