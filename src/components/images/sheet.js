import { colors, fonts } from "../../theme";
import { toPoints } from "../flatten/toPoints";

// Exported images are designed in their own pixels, so they look the same from every device.
export const SHEET_PIXELS = 2000;
export const MARGIN = toPoints(40);

const lettering = (fontFamily, size, color) => ({
  fontFamily,
  fontSize: toPoints(size),
  lineHeight: toPoints(size * 1.35),
  color,
});

export const sheetType = {
  title: lettering(fonts.bold, 44, colors.white),
  value: lettering(fonts.semibold, 36, colors.white),
  label: lettering(fonts.medium, 32, colors.mutedOnBlack),
  note: lettering(fonts.medium, 26, colors.mutedOnBlack),
  caution: lettering(fonts.medium, 28, colors.amber),
};
