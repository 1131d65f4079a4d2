import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { colors, radius, shadows } from "../../theme";
import { OnGlassContext } from "./Text";

/** The frosted surface. Its fill alone carries it on Android, which has no blur. */
export default function Glass({ corner = radius.card, style, children, ...rest }) {
  const rounded = { borderRadius: corner };
  return (
    <View style={[styles.glass, rounded, style]} {...rest}>
      <BlurView intensity={35} tint="light" style={[styles.layer, rounded]} />
      <View style={[styles.layer, styles.fill, rounded]} />
      <OnGlassContext value>{children}</OnGlassContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Unisolated, a phone would sort the layers behind whatever the glass floats over.
  glass: { boxShadow: shadows.glass, isolation: "isolate" },
  layer: { position: "absolute", inset: 0, overflow: "hidden", zIndex: -1 },
  fill: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassBorder },
});
