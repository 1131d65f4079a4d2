import { NavigationContext } from "@react-navigation/native";
import { Children, createContext, useContext, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform, StyleSheet, Text as NativeText } from "react-native";
import useTextScale from "../../state/useTextScale";
import { colors, textScales, type } from "../../theme";

const LIVE_ROLES = { alert: "assertive", status: "polite" };

/** Set by Glass: muted grey is too faint on glass over a black photo. */
export const OnGlassContext = createContext(false);

const wordsOf = (children) =>
  Children.toArray(children)
    .map((child) => (child.props ? wordsOf(child.props.children) : child))
    .join("");

/** Says what a live region leaves unsaid: iOS has none, and Android's is silent about the words that it appears with. */
function Announcement({ words, urgent, atOnce }) {
  const screen = useContext(NavigationContext);
  const last = useRef(atOnce ? null : words);

  useEffect(() => {
    const unsaid = Platform.OS === "ios" ? words !== last.current : Platform.OS === "android" && last.current === null;
    last.current = words;
    if (!unsaid || !words || screen?.isFocused() === false) return;
    // Unqueued, a new hint would cut off the angle that changed with it.
    AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: !urgent });
  }, [words, urgent, screen]);

  return null;
}

/**
 * `variant` is a key of the theme's `type`; `figures` keeps digits from shifting as an angle changes. It scales itself,
 * because Android's own scaling is not linear and a layout could not tell how much room to leave.
 *
 * With `aria-live`, screen readers speak its words when they change, and with `spokenAtOnce` also as they appear. An
 * alert, a status and assertive words do both.
 */
export default function Text({
  variant = "body",
  color,
  centered,
  figures,
  allowFontScaling = true,
  maxFontSizeMultiplier = variant === "title" ? textScales.title : textScales.reading,
  role,
  "aria-live": live = LIVE_ROLES[role],
  spokenAtOnce = live === "assertive" || role in LIVE_ROLES,
  style,
  ...rest
}) {
  const onGlass = useContext(OnGlassContext);
  const scale = useTextScale(allowFontScaling ? maxFontSizeMultiplier : 1);
  const look = type[variant];
  const wanted = color ?? look.color;
  const text = (
    <NativeText
      role={role}
      // React Native's Text ignores `aria-live`.
      accessibilityLiveRegion={live}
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
  if (!live) return text;
  return (
    <>
      {text}
      <Announcement words={wordsOf(rest.children)} urgent={live === "assertive"} atOnce={spokenAtOnce} />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  figures: { fontVariant: ["tabular-nums"] },
});
