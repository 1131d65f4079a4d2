import { UserError } from "../utils/errors";

const TEXT_LIMITS = { name: 200, label: 200, note: 10000 };
const DATES = ["capturedAt", "startedAt", "finishedAt"];

function cleanText(key, value) {
  // SQLite's text functions stop at a NUL.
  const text = value.replaceAll("\0", "").trim();
  if (text.length > TEXT_LIMITS[key]) throw new UserError(`A ${key} can have at most ${TEXT_LIMITS[key]} characters.`);
  return text || null;
}

// Dates are sorted as text, which needs one time zone and four-digit years.
function cleanDate(value) {
  const date = new Date(value);
  if (!(date.getUTCFullYear() >= 1000 && date.getUTCFullYear() <= 9999)) throw new UserError("That is not a date.");
  return date.toISOString();
}

/** The given `keys` of a caller's fields, as they are stored: text trimmed (null when empty) and dates in UTC. */
export function cleanFields(fields, keys) {
  const clean = {};
  for (const key of keys) {
    const value = fields[key];
    if (value === undefined) continue;
    if (value !== null && key in TEXT_LIMITS) clean[key] = cleanText(key, value);
    else if (value !== null && DATES.includes(key)) clean[key] = cleanDate(value);
    else clean[key] = value;
  }
  return clean;
}

/** Gives records their ids and times. Times always advance, since lists and restores are ordered by them. */
export function createStamps(ids) {
  let latest = 0;
  const tick = () => (latest = Math.max(Date.now(), latest + 1));
  return {
    created(id) {
      const now = new Date(tick()).toISOString();
      return { id: id ?? ids.create(), createdAt: now, updatedAt: now };
    },
    /** An edit is newer than what it replaces, also on a phone whose clock is behind. */
    edited: (record, patch) => ({
      ...record,
      ...patch,
      updatedAt: new Date(Math.max(tick(), Date.parse(record.updatedAt) + 1)).toISOString(),
    }),
  };
}
