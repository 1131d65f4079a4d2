import { StyleSheet, View } from "react-native";
import { colors, space } from "../../theme";
import Hint from "./Hint";
import IconButton from "./IconButton";

/** A Hint beside the one button that answers it, which takes the other props. */
export default function HintWithAction({ tone, children, ...button }) {
  return (
    <View style={styles.row}>
      <Hint tone={tone} style={styles.hint}>
        {children}
      </Hint>
      <IconButton tone="plain" color={colors.actionText} {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  hint: { flex: 1 },
});
