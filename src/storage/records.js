import cleanValue from "../model/cleanValue";
import { fieldsMarked } from "../model/fields";
import { withEdit } from "../model/history";

function clean(fields, values) {
  const given = Object.keys(fields).filter((key) => values[key] !== undefined);
  return Object.fromEntries(given.map((key) => [key, cleanValue(values[key], key, fields[key])]));
}

/** What a caller may say about a new record of the model's table `fields`. */
export const cleanNew = (fields, values) => clean(fieldsMarked(fields, "given", "editable"), values);

/** What a caller may change about one. */
export const cleanPatch = (fields, values) => clean(fieldsMarked(fields, "editable"), values);

/** Gives records their ids, times and history. Times always advance, since lists are ordered by them. */
export function createStamps(ids) {
  let latest = 0;
  const tick = () => (latest = Math.max(Date.now(), latest + 1));
  return {
    created(id) {
      const now = new Date(tick()).toISOString();
      return { id: id ?? ids.create(), createdAt: now, updatedAt: now, history: {} };
    },
    /** An edit is newer than what it replaces, also on a phone whose clock is behind. */
    edited: (record, patch) => ({
      ...withEdit(record, patch),
      updatedAt: new Date(Math.max(tick(), Date.parse(record.updatedAt) + 1)).toISOString(),
    }),
  };
}
