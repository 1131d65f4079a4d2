import { ActivityIndicator, StyleSheet } from "react-native";
import useTextScale, { useHugeText } from "../../state/useTextScale";
import { colors, radius, scaled, space, TARGET, textScales } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const TONES = {
  action: { fill: colors.action, ink: colors.white },
  success: { fill: colors.success, ink: colors.white },
  danger: { fill: colors.danger, ink: colors.white },
  dark: { fill: colors.fillOnBlack, ink: colors.white },
  neutral: { fill: colors.fill, ink: colors.ink },
  plain: { fill: colors.clear, ink: colors.actionText },
  plainDanger: { fill: colors.clear, ink: colors.dangerText },
};
const TEXT_VARIANTS = { large: "subtitle", compact: "label", stacked: "small" };

/** `size` is "large" on pages and dialogs, "compact" in panels, or "stacked" (icon over words) in crowded rows. */
export default function Button({ label, icon, tone = "action", size = "large", busy, disabled, style, ...rest }) {
  const { fill, ink } = TONES[tone];
  const most = size === "large" ? textScales.reading : textScales.bar;
  const held = useTextScale() > most;
  const huge = useHugeText();
  const pictured = icon && !{ large: huge, compact: held || huge }[size];
  return (
    <Touchable
      label={label}
      haptic={ink === colors.white ? "medium" : "light"}
      aria-busy={busy}
      accessibilityShowsLargeContentViewer={held}
      accessibilityLargeContentTitle={label}
      disabled={disabled || busy}
      style={[styles.button, styles[size], huge && size === "large" && styles.snug, { backgroundColor: fill }, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : pictured && <Icon name={icon} size={18} color={ink} />}
      <Text
        variant={TEXT_VARIANTS[size]}
        color={ink}
        centered
        maxFontSizeMultiplier={most}
        style={[styles.words, size === "stacked" && styles.tracked]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  large: { minHeight: scaled(50), gap: space.s, paddingHorizontal: space.l, borderRadius: radius.tile },
  compact: { gap: scaled(6), paddingHorizontal: scaled(10) },
  stacked: { flexDirection: "column", paddingHorizontal: space.xs },
  snug: { paddingHorizontal: space.s },
  tracked: { letterSpacing: -0.2 },
  words: { flexShrink: 1, maxWidth: "100%" },
});
