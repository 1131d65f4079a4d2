import { Children, cloneElement } from "react";
import { StyleSheet, View } from "react-native";
import useTextScale from "../../state/useTextScale";
import { scaled } from "../../theme";

/** Buttons of equal width, which wrap onto more rows when the text is large. */
export default function ActionRow({ style, children }) {
  const share = { flexGrow: 1, flexBasis: scaled(56) * useTextScale() };
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child) => cloneElement(child, { style: [share, child.props.style] }))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: scaled(6) },
});
