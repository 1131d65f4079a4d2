import { Text } from "react-native";
import { colors, fonts } from "../../theme";
import { toPoints } from "../flatten/toPoints";

export const MARGIN = toPoints(40);

const lettering = (fontFamily, size, color) => ({
  fontFamily,
  fontSize: toPoints(size),
  lineHeight: toPoints(size * 1.35),
  color,
});

const VARIANTS = {
  title: lettering(fonts.bold, 44, colors.white),
  value: lettering(fonts.semibold, 36, colors.white),
  label: lettering(fonts.medium, 32, colors.mutedOnBlack),
  note: lettering(fonts.medium, 26, colors.mutedOnBlack),
  caution: lettering(fonts.medium, 28, colors.amber),
};

/** Words on an exported image, which do not follow the device's text size. */
export default function RenderText({ variant, style, ...rest }) {
  return <Text allowFontScaling={false} style={[VARIANTS[variant], style]} {...rest} />;
}
