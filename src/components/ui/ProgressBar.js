import { StyleSheet, View } from "react-native";
import { colors, scaled } from "../../theme";

/** `value` runs from 0 to 1. */
export default function ProgressBar({ label, value, style }) {
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: scaled(6), borderRadius: scaled(3), backgroundColor: colors.track, overflow: "hidden" },
  done: { height: "100%", backgroundColor: colors.action },
});
