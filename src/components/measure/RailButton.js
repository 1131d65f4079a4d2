import { StyleSheet } from "react-native";
import { colors, radius, TARGET } from "../../theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A small control in the header or beside the photo: a word of `text` over an icon. Green when `on`. */
export default function RailButton({ icon, text, on, ...rest }) {
  const [fill, ink] = on ? [colors.level, colors.black] : [colors.fillOnBlack, colors.white];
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
    paddingHorizontal: 3,
    borderRadius: radius.field,
  },
});
