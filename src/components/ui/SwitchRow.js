import { StyleSheet, Switch, View } from "react-native";
import { colors } from "../../theme";
import Row from "./Row";

/** The whole row is the switch, so the target is large and a screen reader meets one control. */
export default function SwitchRow({ value, onChange, ...rest }) {
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rest}>
      <View aria-hidden inert style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ false: colors.mutedOnBlack, true: colors.action }}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
          style={styles.switch}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: "none" },
  switch: { height: 28 },
});
