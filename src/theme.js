import { Dimensions } from "react-native";

const { width, height } = Dimensions.get("window");
export const isTablet = Math.min(width, height) >= 600;

/** A size in phone points, enlarged on tablets. */
export const scaled = (points) => Math.round(points * (isTablet ? 1.2 : 1));

export const colors = {
  ink: "#1C1C1E",
  body: "#3C3C43",
  muted: "#636366",
  action: "#0066FF",
  success: "#2E7D32",
  danger: "#DC2626",
  // Darker twins for words, which must also read on glass over a black photo.
  actionText: "#004FC7",
  dangerText: "#B01717",
  caution: "#92400E",
  page: "#F2F2F7",
  card: "#FFFFFF",
  hairline: "rgba(60,60,67,0.16)",
  track: "rgba(120,120,128,0.25)",
  fill: "rgba(120,120,128,0.14)",
  white: "#FFFFFF",
  black: "#000000",
  clear: "transparent",
  mutedOnBlack: "#AEAEB2",
  fillOnBlack: "rgba(44,44,46,0.88)",
  level: "#34C759",
  amber: "#FF9500",
  legend: "rgba(0,0,0,0.75)",
  toast: "rgba(0,0,0,0.85)",
  scrim: "rgba(0,0,0,0.4)",
  glass: "rgba(255,255,255,0.85)",
  glassBorder: "rgba(255,255,255,0.35)",
};

export const hintColors = {
  placing: { text: "#166534", fill: "#F0FDF4" },
  editing: { text: "#1E40AF", fill: "#EFF6FF" },
  caution: { text: colors.caution, fill: "#FEF3C7" },
};

/** A faint wash of a six-digit hex colour, for icon tiles and tinted cards. */
export const tint = (color) => `${color}1F`;

export const space = { xs: scaled(4), s: scaled(8), m: scaled(12), l: scaled(16), xl: scaled(20), xxl: scaled(24) };
export const radius = { chip: 6, hint: 8, pill: 9, button: 10, field: 12, tile: 14, card: 20, chooser: 32 };
export const TARGET = scaled(44);
export const READING_WIDTH = 720;
export const PANEL_WIDTH = scaled(480);
export const SHORT_SCREEN = 720;
export const FADE_MS = 180;

export const shadows = {
  glass: "0px 6px 20px rgba(0,0,0,0.25)",
  raised: "0px 1px 4px rgba(0,0,0,0.16)",
  glow: (color) => `0px 0px 8px ${color}`,
};

export const fonts = { medium: "Inter_500Medium", semibold: "Inter_600SemiBold", bold: "Inter_700Bold" };

/** How far words follow the system's text size on the smallest phone. TextRoom raises them on wider screens. */
export const textScales = { reading: 2, title: 1.5, table: 1.5, bar: 1.3 };

const textStyle = (fontFamily, size, color) => ({
  fontFamily,
  fontSize: scaled(size),
  lineHeight: scaled(size * 1.32),
  color,
});

export const type = {
  title: { ...textStyle(fonts.bold, 20, colors.ink), letterSpacing: -0.3 },
  subtitle: textStyle(fonts.semibold, 16, colors.ink),
  body: textStyle(fonts.medium, 15, colors.body),
  label: textStyle(fonts.semibold, 14, colors.ink),
  caption: textStyle(fonts.medium, 13, colors.muted),
  small: textStyle(fonts.semibold, 12, colors.body),
};
