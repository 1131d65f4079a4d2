import { StyleSheet } from "react-native";
import { colors, radius, TARGET } from "../../theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A square control beside the photo, with a few characters of `text` over an icon. */
export default function RailButton({ icon, text, fill = colors.fillOnBlack, ink = colors.white, ...rest }) {
  return (
    <Touchable style={[styles.button, { backgroundColor: fill }]} {...rest}>
      <Text variant="small" color={ink} maxFontSizeMultiplier={1.3} figures>
        {text}
      </Text>
      <Icon name={icon} size={15} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
  },
});
