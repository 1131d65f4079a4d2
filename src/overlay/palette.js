// Kept apart from the theme because reports draw with these outside React Native.
export const ANGLE_COLORS = ["#10B981", "#6366F1", "#F43F5E", "#14B8A6", "#A855F7"];
export const LINE_COLORS = ["#3B82F6", "#8B5CF6", "#EC4899", "#F59E0B", "#06B6D4"];
export const BLACK = "#000000";
export const WHITE = "#FFFFFF";
