import { StyleSheet, View } from "react-native";
import { colors, scaled, tint } from "../../theme";
import Icon from "./Icon";

/** An icon, or a drawing as children, on a wash of its own colour. */
export default function IconTile({ icon, color = colors.action, size = 60, round, children }) {
  const side = scaled(size);
  const shape = { width: side, height: side, borderRadius: side * (round ? 0.5 : 0.28), backgroundColor: tint(color) };
  return <View style={[styles.tile, shape]}>{children ?? <Icon name={icon} size={size * 0.54} color={color} />}</View>;
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
