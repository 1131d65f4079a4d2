import { StyleSheet, View } from "react-native";
import { colors } from "../../theme";
import { percentBox } from "../../utils/percentBox";

/** Lays its children, the right photo, over the left one at `box`: faded, or to the right of a wipe's edge. */
export default function BlendLayer({ box, blend: { style, amount }, children }) {
  const edge = style === "wipe" ? amount : 0;
  return (
    <View style={styles.clip}>
      <View style={[styles.window, percentBox({ x: edge }), style === "wipe" && styles.wiped]}>
        <View
          testID="aligned-photo"
          style={[percentBox({ ...box, x: box.x - edge }), style === "fade" && { opacity: amount }]}
        >
          {children}
        </View>
      </View>
      {style === "wipe" && <View style={[percentBox({ x: edge - 0.002, width: 0.004 }), styles.edge]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  window: { overflow: "hidden" },
  wiped: { backgroundColor: colors.black },
  edge: { backgroundColor: colors.white },
});
