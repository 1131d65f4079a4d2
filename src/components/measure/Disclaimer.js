import { StyleSheet } from "react-native";
import { DISCLAIMER } from "../../measure/disclaimer";
import { colors, fonts, space, textScales } from "../../theme";
import Text from "../ui/Text";

export default function Disclaimer() {
  return (
    <Text
      variant="small"
      color={colors.mutedOnBlack}
      centered
      maxFontSizeMultiplier={textScales.bar}
      style={styles.footer}
    >
      {DISCLAIMER}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Tracked in slightly, to stay on one line on a small phone.
  footer: { padding: space.xs, paddingTop: 2, fontFamily: fonts.medium, letterSpacing: -0.25 },
});
