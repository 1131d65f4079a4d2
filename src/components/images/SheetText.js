import { Text } from "react-native";
import { sheetType } from "./sheet";

/** Words on an exported image, which do not follow the device's text size. */
export default function SheetText({ variant, style, ...rest }) {
  return <Text allowFontScaling={false} style={[sheetType[variant], style]} {...rest} />;
}
