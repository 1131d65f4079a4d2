export function clamp(value, least, most) {
  "worklet";
  return Math.min(most, Math.max(least, value));
}
