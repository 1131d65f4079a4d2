import { StyleSheet } from "react-native";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import { colors, radius, TARGET, textScales } from "../../theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A small control in the header or beside the photo: a word of `text` over an icon. Green when `on`. */
export default function RailButton({ icon, text, on, ...rest }) {
  const [fill, ink] = on ? [colors.level, colors.black] : [colors.fillOnBlack, colors.white];
  return (
    <Touchable style={[styles.button, { backgroundColor: fill }]} {...rest}>
      <Text variant="small" color={ink} maxFontSizeMultiplier={textScales.bar} figures>
        {text}
      </Text>
      <Icon name={icon} size={15} color={ink} />
    </Touchable>
  );
}

export function StickersSwitch() {
  const on = useSettings((settings) => settings.stickers);
  const update = useSettings((settings) => settings.update);
  const { toast } = useDialogs();
  function toggle() {
    update({ stickers: !on });
    toast(on ? "Points stay where you tap" : "Points snap to round stickers");
  }
  return (
    <RailButton
      role="switch"
      aria-checked={on}
      label="Stickers"
      text="Stickers"
      icon={on ? "radio-button-on" : "radio-button-off"}
      on={on}
      onPress={toggle}
    />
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
