import { Children, cloneElement } from "react";
import { StyleSheet, View } from "react-native";
import useTextScale from "../../state/useTextScale";
import { scaled } from "../../theme";

/**
 * Buttons of equal width. Under large text each is as wide as its words: stacked ones keep to one row, where a label of
 * several words gives way by taking two lines, and the others wrap onto more rows.
 */
export default function ActionRow({ style, children }) {
  const enlarged = useTextScale() > 1;
  const buttons = Children.toArray(children);
  const oneRow = enlarged && buttons.every(({ props }) => props.size === "stacked");
  const shareOf = ({ label }) => (enlarged ? [styles.fitted, label.includes(" ") && styles.yielding] : styles.equal);
  return (
    <View style={[styles.row, !oneRow && styles.wrapping, style]}>
      {buttons.map((button) =>
        cloneElement(button, { style: [shareOf(button.props), oneRow && styles.snug, button.props.style] }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: scaled(6) },
  wrapping: { flexWrap: "wrap" },
  equal: { flexGrow: 1, flexBasis: scaled(56) },
  fitted: { flexGrow: 1, maxWidth: "100%" },
  snug: { paddingHorizontal: 2 },
  yielding: { flexShrink: 1 },
});
