import isEqual from "lodash/isEqual";
import isPlainObject from "lodash/isPlainObject";

// A record's `history` has, for each field that was edited, a fingerprint of every version that its value has replaced
// or is. A value that has all the fingerprints of another came after it, whatever the clocks said.

const withSortedKeys = (_, value) =>
  isPlainObject(value) ? Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)) : value;

// FNV-1a. Fingerprints are stored, so it must stay as it is.
function fingerprint(...values) {
  const text = JSON.stringify(values, withSortedKeys);
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(36);
}

/** The fingerprints of one field. A blank, or what Rebuild had to guess, has none: anything else comes after it. */
export function versionsOf(record, key) {
  const isUnknown = record.rebuilt || (record[key] ?? null) === null;
  return record.history?.[key] ?? (isUnknown ? [] : [fingerprint(key, record[key])]);
}

/** The record with a patch applied and noted. The same edit on two phones gives the same history. */
export function withEdit(record, patch) {
  const history = { ...record.history };
  for (const [key, value = null] of Object.entries(patch)) {
    if (isEqual(value, record[key] ?? null)) continue;
    const before = versionsOf(record, key);
    history[key] = [...before, fingerprint(key, value, before)].sort();
  }
  return { ...record, ...patch, history };
}

/** How a visit or photo names one that has left it, in its `former`. A whole id would be a trace of a deleted record. */
export const formerKey = ({ id }) => id.slice(-12);
