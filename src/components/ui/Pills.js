import { StyleSheet, View } from "react-native";
import { colors, radius, shadows, space, TARGET, textScales } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * One choice among a few. An option is `{ value, label, name?, icon?, glyph?, color?, disabled? }`: `name` is spoken
 * in place of a terse label, `glyph(ink)` draws in place of an icon, and `color` makes the chosen pill glow.
 *
 * The pills share out the width that they are offered, and wrap under large text. Beside something else they must be
 * `fitted` to their words, or a phone gives them the whole row. In a horizontal scroller they must keep to `oneRow`,
 * or rounding can wrap the last one.
 */
export default function Pills({ label, options, value, onChange, onBlack, disabled, fitted, oneRow = fitted, style }) {
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.track, !oneRow && styles.wrapping, onBlack && styles.trackOnBlack, style]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const ink = onBlack && !selected ? colors.white : colors.ink;
        const pictured = option.icon || option.glyph;
        const glyphInk = (selected && option.color) || ink;
        return (
          <Touchable
            key={String(option.value)}
            label={option.name ?? option.label}
            selected={selected}
            disabled={disabled || option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.pill, !fitted && styles.growing, option.glyph && styles.narrow]}
          >
            {selected && <View style={[styles.selection, option.color && { boxShadow: shadows.glow(option.color) }]} />}
            {option.glyph && <View>{option.glyph(glyphInk)}</View>}
            {option.icon && <Icon name={option.icon} color={glyphInk} />}
            <Text
              variant={pictured ? "small" : "label"}
              maxFontSizeMultiplier={pictured ? textScales.bar : textScales.table}
              color={ink}
              centered
              style={styles.words}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.pill, backgroundColor: colors.track },
  wrapping: { flexWrap: "wrap" },
  trackOnBlack: { backgroundColor: colors.fillOnBlack },
  pill: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
  growing: { flexGrow: 1 },
  narrow: { paddingHorizontal: space.xs + 2 },
  selection: {
    position: "absolute",
    inset: 2,
    borderRadius: radius.pill - 2,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
  words: { maxWidth: "100%" },
});
