const twoDigits = (value) => String(value).padStart(2, "0");

/** A place in a video, to the hundredth of a second: "1:05.20". */
export default function formatClock(timeMs) {
  const hundredths = Math.round(timeMs / 10);
  const seconds = Math.floor(hundredths / 100);
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}.${twoDigits(hundredths % 100)}`;
}
