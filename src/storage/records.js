import { fieldsMarked } from "../model/fields";
import { UserError } from "../utils/errors";

function cleanText(value, key, { max }) {
  // SQLite's text functions stop at a NUL.
  const text = value.replaceAll("\0", "").trim();
  if (text.length > max) throw new UserError(`A ${key} can have at most ${max} characters.`);
  return text || null;
}

// Dates are sorted as text, which needs one time zone and four-digit years.
function cleanDate(value) {
  const date = new Date(value);
  if (!(date.getUTCFullYear() >= 1000 && date.getUTCFullYear() <= 9999)) throw new UserError("That is not a date.");
  return date.toISOString();
}

const CLEANERS = { text: cleanText, time: cleanDate };

/** Those of a caller's values that are among `fields`, as stored: text trimmed (null when empty) and dates in UTC. */
function clean(fields, values) {
  const cleaned = {};
  for (const [key, field] of Object.entries(fields)) {
    const value = values[key];
    if (value === undefined) continue;
    cleaned[key] = value !== null && field.type in CLEANERS ? CLEANERS[field.type](value, key, field) : value;
  }
  return cleaned;
}

/** What a caller may say about a new record of the model's table `fields`. */
export const cleanNew = (fields, values) => clean(fieldsMarked(fields, "given", "editable"), values);

/** What a caller may change about one. */
export const cleanPatch = (fields, values) => clean(fieldsMarked(fields, "editable"), values);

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
