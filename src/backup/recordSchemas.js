import mapValues from "lodash/mapValues";
import * as z from "zod/mini";
import { fieldsMarked } from "../model/fields";
import { TABLES } from "../model/records";
import { SETTINGS } from "../model/settings";

const within = (schema, { min, max }, [atLeast, atMost]) =>
  schema.check(...[min !== undefined && atLeast(min), max !== undefined && atMost(max)].filter(Boolean));
const VALUE = [z.gte, z.lte];
const LENGTH = [z.minLength, z.maxLength];

const TYPES = {
  // Ids become file names.
  id: () => z.string().check(z.regex(/^[\w-]{1,64}$/)),
  text: (field) => within(z.string(), field, LENGTH),
  // Times are compared as text, so all are brought to one form.
  time: () =>
    z.pipe(
      z.iso.datetime({ offset: true }),
      z.transform((value) => new Date(value).toISOString()),
    ),
  number: (field) => within(z.number(), field, VALUE),
  integer: (field) => within(z.int(), field, VALUE),
  boolean: () => z.boolean(),
  json: () => z.record(z.string(), z.unknown()),
  list: (field) => within(z.array(schemaOf(field.of)), field, LENGTH),
  map: (field) => z.record(z.string(), schemaOf(field.of)),
  // Inside JSON nothing fills in a default, so a field that was absent stays absent.
  object: ({ fields }) =>
    z.looseObject(mapValues(fields, (field) => (field.required ? schemaOf(field) : z.nullish(schemaOf(field))))),
};

const schemaOf = (field) => (field.oneOf ? z.literal(field.oneOf) : TYPES[field.type](field));

function columnSchema(field) {
  if (field.required) return schemaOf(field);
  return "default" in field
    ? z._default(schemaOf(field), field.default)
    : z._default(z.nullable(schemaOf(field)), null);
}

const PORTABLE = fieldsMarked(SETTINGS, "portable");

export const isPortable = (setting) => setting.id in PORTABLE;

// A track is too large for the manifest, and has an entry of its own.
const { track, ...trackStamps } = TABLES.tracks;

/** One record of each list in a manifest. */
export const RECORDS = {
  ...mapValues({ ...TABLES, tracks: trackStamps }, (fields) => z.object(mapValues(fields, columnSchema))),
  settings: z.union(
    Object.entries(PORTABLE).map(([id, field]) => z.object({ id: z.literal(id), value: columnSchema(field) })),
  ),
};

const positive = z.int().check(z.positive());

export const HEADER = { createdAt: TYPES.time(), part: positive, parts: positive, missing: z.array(z.string()) };
