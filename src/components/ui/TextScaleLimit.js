import { useWindowDimensions } from "react-native";
import useTextScale, { FontScaleContext, TextRoomContext } from "../../state/useTextScale";
import { scaled } from "../../theme";

const SMALLEST_PHONE = scaled(320);

/** Stops the words inside it from growing past `most`, one of the theme's `textScales`. */
export default function TextScaleLimit({ most, children }) {
  return <FontScaleContext value={useTextScale(most)}>{children}</FontScaleContext>;
}

/** Raises those limits with the window's width, of which the children use at most `widest`. */
export function TextRoom({ widest, children }) {
  const { width } = useWindowDimensions();
  return <TextRoomContext value={Math.max(1, Math.min(width, widest) / SMALLEST_PHONE)}>{children}</TextRoomContext>;
}
