import { StyleSheet, View } from "react-native";
import { radius, scaled, space } from "../../theme";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Glass from "../ui/Glass";

/** The Library's floating bar. `actions` are Button props; `onCover` is told how much of the list it hides. */
export default function ActionBar({ actions, onCover }) {
  return (
    <View style={styles.dock} onLayout={({ nativeEvent: { layout } }) => layout.height && onCover(layout.height)}>
      <Glass style={styles.bar}>
        <ActionRow style={styles.row}>
          {actions.map((action) => (
            <Button key={action.label} size="stacked" tone="plain" style={styles.button} {...action} />
          ))}
        </ActionRow>
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    padding: space.s,
    paddingBottom: space.l,
    pointerEvents: "box-none",
  },
  bar: { width: "100%", maxWidth: scaled(440), padding: scaled(6) },
  row: { gap: 0 },
  button: { minHeight: scaled(52), gap: 2, borderRadius: radius.tile },
});
