const twoDigits = (value) => String(value).padStart(2, "0");
const hundredthsIn = (timeMs) => Math.round(timeMs / 10);

/** Whole seconds: "1:05". */
export function formatDuration(timeMs) {
  const seconds = Math.floor(hundredthsIn(timeMs) / 100);
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

/** A place in a video, to the hundredth of a second: "1:05.20". */
export default function formatClock(timeMs) {
  return `${formatDuration(timeMs)}.${twoDigits(hundredthsIn(timeMs) % 100)}`;
}
