import { Platform, Pressable, StyleSheet } from "react-native";
import { useApp } from "../../state/AppContext";
import { colors } from "../../theme";

/** The base of every control: a name, a pressed look and a haptic ("light", "medium", "heavy" or null). */
export default function Touchable({ label, selected, haptic = "light", disabled, onPress, style, ...rest }) {
  const { haptics } = useApp().device;
  const press = (event) => {
    if (haptic) haptics[haptic]();
    onPress?.(event);
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      // Browsers read the first, phones the second.
      aria-pressed={selected}
      // Android crashes on a null state, and enables a view again only when told `false`.
      accessibilityState={{ selected: selected ?? undefined }}
      disabled={Boolean(disabled)}
      onPress={press}
      style={({ pressed }) => [styles.solid, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // On Android, a touch on a view without a background also reaches the photo under it, and would place a point.
  solid: Platform.OS === "android" ? { backgroundColor: `${colors.black}01` } : {},
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
