import { Children, createContext, useContext } from "react";
import { Platform, StyleSheet, Text as NativeText } from "react-native";
import useTextScale from "../../state/useTextScale";
import { colors, textScales, type } from "../../theme";
import Announcement from "./Announcement";

/** Set by Glass: muted grey is too faint on glass over a black photo. */
export const OnGlassContext = createContext(false);

/**
 * `variant` is a key of the theme's `type`; `figures` keeps digits from shifting as an angle changes. It scales itself,
 * because Android's own scaling is not linear and a layout could not tell how much room to leave.
 */
export default function Text({
  variant = "body",
  color,
  centered,
  figures,
  allowFontScaling = true,
  maxFontSizeMultiplier = variant === "title" ? textScales.title : textScales.reading,
  style,
  ...rest
}) {
  const onGlass = useContext(OnGlassContext);
  const scale = useTextScale(allowFontScaling ? maxFontSizeMultiplier : 1);
  const look = type[variant];
  const wanted = color ?? look.color;
  const text = (
    <NativeText
      allowFontScaling={false}
      style={[
        look,
        scale > 1 && { fontSize: look.fontSize * scale, lineHeight: look.lineHeight * scale },
        { color: onGlass && wanted === colors.muted ? colors.body : wanted },
        centered && styles.centered,
        figures && styles.figures,
        style,
      ]}
      {...rest}
    />
  );
  const atOnce = rest.role === "alert" || rest.role === "status";
  if (Platform.OS !== "ios" || !(atOnce || rest["aria-live"])) return text;
  return (
    <>
      {text}
      <Announcement words={Children.toArray(rest.children).join("")} atOnce={atOnce} />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  figures: { fontVariant: ["tabular-nums"] },
});
