import { millisecondsInDay } from "date-fns/constants";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

// ISO 8601, or EXIF's form of it, which has colons in the day and a space before the time.
const WRITTEN_DATE = /(\d{4})[:-](\d\d)[:-](\d\d)(?:[ T](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)?)?/;
// Where the clock of a camera starts when nobody has set it.
const CLOCK_STARTS = [1904, 1970, 1980, 2000].map((year) => Date.UTC(year, 0));
const EARLIEST = Date.UTC(1900, 0);

/** The date in a photo's or video's tag, or undefined. Without a zone it is this phone's time; without a time, noon. */
export function parseTagDate(text) {
  const [found, year, month, day, time = "12:00", zone = ""] = WRITTEN_DATE.exec(text) ?? [];
  const date = found && parseISO(`${year}-${month}-${day}T${time}${zone}`);
  return isValid(date) ? date : undefined;
}

/** A file's date as it is stored, or null if the file cannot have been shot then. */
export function usableDate(date) {
  const now = Date.now();
  const neverSet = CLOCK_STARTS.some((start) => Math.abs(date - start) < millisecondsInDay);
  // A shot from today looks up to a day ahead if its camera's clock keeps another time zone.
  if (neverSet || !(date >= EARLIEST && date <= now + millisecondsInDay)) return null;
  return new Date(Math.min(date, now)).toISOString();
}
