import { StyleSheet } from "react-native";
import { colors, scaled } from "../../theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const TONES = {
  light: { fill: colors.card, ink: colors.ink },
  dark: { fill: colors.fillOnBlack, ink: colors.white },
  neutral: { fill: colors.fill, ink: colors.ink },
  action: { fill: colors.action, ink: colors.white },
  plain: { fill: colors.clear, ink: colors.ink },
};

/** A round button whose `label` is spoken but not shown. */
export default function IconButton({ icon, tone = "light", color, size = 44, style, ...rest }) {
  const { fill, ink } = TONES[tone];
  const side = scaled(size);
  return (
    <Touchable
      style={[styles.disc, { width: side, height: side, borderRadius: side / 2, backgroundColor: fill }, style]}
      {...rest}
    >
      <Icon name={icon} size={size / 2} color={color ?? ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center" },
});
