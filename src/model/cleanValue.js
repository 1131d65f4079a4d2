import { UserError } from "../utils/errors";

function cleanText(value, key, { max, separator }) {
  // SQLite's text functions stop at a NUL.
  const text = value.replaceAll("\0", "").trim();
  // Texts that a restore has joined may each be of the full length.
  const pieces = separator ? text.split(separator) : [text];
  if (pieces.some(({ length }) => length > max)) throw new UserError(`A ${key} can have at most ${max} characters.`);
  return text || null;
}

// Times are sorted as text, which needs one time zone and four-digit years.
function cleanTime(value) {
  const date = new Date(value);
  if (!(date.getUTCFullYear() >= 1000 && date.getUTCFullYear() <= 9999)) throw new UserError("That is not a date.");
  return date.toISOString();
}

function cleanNumber(value, key, { min, max }) {
  if (value < min || value > max) throw new RangeError(`${key} cannot be ${value}`);
  return value;
}

const CLEANERS = { text: cleanText, time: cleanTime, number: cleanNumber, integer: cleanNumber };

/** A typed or restored value as it is stored: text trimmed (null when empty), times in UTC. Throws past a limit. */
export default function cleanValue(value, key, field) {
  return value !== null && field.type in CLEANERS ? CLEANERS[field.type](value, key, field) : value;
}
