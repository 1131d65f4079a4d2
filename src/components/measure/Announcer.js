import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { spokenReadings } from "../../measure/overlay/spoken";
import { useMeasure } from "../../state/measure/MeasureContext";
import nextStep from "../../state/measure/nextStep";
import { selected } from "../../state/measure/selectors";
import { isComplete } from "../../state/measure/sheet";
import useSettings from "../../state/useSettings";
import { colors } from "../../theme";
import Text from "../ui/Text";

/** Speaks the selected measurement's angles each time they settle. */
export default function Announcer() {
  const measurement = useMeasure(selected);
  const photo = useMeasure((state) => state.photo);
  const hint = useMeasure((state) => nextStep(state).tone !== "editing" && nextStep(state).text);
  const decimals = useSettings((settings) => settings.decimals);
  const words = isComplete(measurement) ? spokenReadings(measurement, photo, decimals) : "";

  // iOS has no live regions, neither this one nor the hint's.
  useEffect(() => {
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility([words, hint].filter(Boolean).join(". "));
  }, [words, hint]);

  return (
    <Text testID="announcement" aria-live="polite" color={colors.white} style={styles.unseen}>
      {words}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
