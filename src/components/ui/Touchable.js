import { Pressable, StyleSheet } from "react-native";
import { useApp } from "../../state/AppContext";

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
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
