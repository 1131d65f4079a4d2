import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

// A phone that cannot buzz must not fail the tap that asked for it.
const ignore = () => {};
const impact = (style) => () => void impactAsync(style).catch(ignore);

export const haptics = {
  light: impact(ImpactFeedbackStyle.Light),
  medium: impact(ImpactFeedbackStyle.Medium),
  heavy: impact(ImpactFeedbackStyle.Heavy),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
