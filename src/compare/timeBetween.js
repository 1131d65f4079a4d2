import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatDuration } from "date-fns/formatDuration";
import { intervalToDuration } from "date-fns/intervalToDuration";
import { startOfDay } from "date-fns/startOfDay";

// Treatment is planned in weeks, so they are counted for half a year.
const DAYS_IN_WEEKS = { from: 14, to: 183 };

function spanOf(start, end) {
  const days = differenceInCalendarDays(end, start);
  if (days === 0) {
    const { hours, minutes } = intervalToDuration({ start, end });
    return { hours, minutes };
  }
  if (days < DAYS_IN_WEEKS.from) return { days };
  if (days < DAYS_IN_WEEKS.to) return { weeks: Math.floor(days / 7), days: days % 7 };
  const { years, months } = intervalToDuration({ start: startOfDay(start), end: startOfDay(end) });
  return { years, months };
}

/** When the second photo was taken, seen from the first: "6 weeks 2 days later", "20 minutes earlier". */
export function timeBetween(...photos) {
  if (photos.some(({ undated }) => undated)) return "Undated: read left to right";
  const [left, right] = photos.map(({ capturedAt }) => new Date(capturedAt));
  if (differenceInMinutes(right, left) === 0) return "Under a minute apart";
  return left < right
    ? `${formatDuration(spanOf(left, right))} later`
    : `${formatDuration(spanOf(right, left))} earlier`;
}
