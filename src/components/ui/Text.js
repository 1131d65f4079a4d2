import { createContext, useContext } from "react";
import { StyleSheet, Text as NativeText } from "react-native";
import { colors, type } from "../../theme";

/** Set by Glass: muted grey is too faint on glass over a black photo. */
export const OnGlassContext = createContext(false);

/** `variant` is a key of the theme's `type`; `figures` keeps digits from shifting as an angle changes. */
export default function Text({ variant = "body", color, centered, figures, style, ...rest }) {
  const onGlass = useContext(OnGlassContext);
  const wanted = color ?? type[variant].color;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        type[variant],
        { color: onGlass && wanted === colors.muted ? colors.body : wanted },
        centered && styles.centered,
        figures && styles.figures,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  figures: { fontVariant: ["tabular-nums"] },
});
