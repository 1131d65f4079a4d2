import Ionicons from "@expo/vector-icons/Ionicons";
import { colors, scaled } from "../../theme";

/** An Ionicons glyph. It is decoration: the control around it carries the name. */
export default function Icon({ name, size = 20, color = colors.ink, style }) {
  return <Ionicons aria-hidden name={name} size={scaled(size)} color={color} style={style} />;
}
