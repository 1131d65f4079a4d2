/**
 * All that is stored is declared in this folder, as tables of fields (docs/dev/data.md). A field has:
 *
 * - `type`: "id", "text", "time", "number", "integer" or "boolean"; or, kept as JSON, "object" (with `fields`), "list" or
 *   "map" (with the field `of` their values), or "json" for what its own module describes
 * - `means`: what it says
 * - `oneOf`, `min`, `max`: the values allowed. For a text or list, `min` and `max` are lengths
 * - `required`, or a `default`. With neither it may be null
 * - `given` when the record is added, or `editable` then and later. The others are worked out by storage
 * - `link`: the table whose id it holds
 * - `file`: it holds the relative path of a file that the record owns
 * - `snapshot`: a saved image keeps a copy of it
 * - `fixed`: a restore leaves it as it is here. The others are merged: each alone or `with` the field that it belongs
 *   to, and two texts that conflict are both kept, with the `separator` between them
 * - `portable`: a setting that travels in a backup
 */

export const isJson = ({ type }) => ["object", "list", "map", "json"].includes(type);

/** The part of a table whose fields have any of the `marks`. */
export const fieldsMarked = (fields, ...marks) =>
  Object.fromEntries(Object.entries(fields).filter(([, field]) => marks.some((mark) => field[mark])));

/** Exactly these fields of `values`, with the default or null for each that is absent. */
export const valuesOf = (fields, values = {}) =>
  Object.fromEntries(Object.entries(fields).map(([key, field]) => [key, values[key] ?? field.default ?? null]));
