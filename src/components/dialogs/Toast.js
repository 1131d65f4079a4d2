import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useApp } from "../../state/AppContext";
import useTextScale from "../../state/useTextScale";
import { colors, scaled, space, TARGET } from "../../theme";
import FadeIn from "../ui/FadeIn";
import Text from "../ui/Text";

const SHOWN_MS = 3000;

export default function Toast() {
  const { dialogs } = useApp().stores;
  const toast = useStore(dialogs, (state) => state.shownToast);
  // Under the header and the first row of a legend, whose angle must stay readable.
  const top = useSafeAreaInsets().top + scaled(68) + TARGET * useTextScale();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => dialogs.setState({ shownToast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dialogs, toast]);

  if (!toast) return null;
  return (
    <FadeIn role="status" style={[styles.toast, { top }]}>
      <Text variant="label" color={colors.white} centered>
        {toast.text}
      </Text>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "90%",
    paddingHorizontal: space.l,
    paddingVertical: scaled(10),
    borderRadius: scaled(20),
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.glassBorder,
    backgroundColor: colors.toast,
    pointerEvents: "none",
  },
});
