import attempt from "lodash/attempt";
import mapValues from "lodash/mapValues";
import * as z from "zod/mini";
import cleanValue from "../model/cleanValue";
import { fieldsMarked } from "../model/fields";
import { LISTED, TABLES } from "../model/records";
import { SETTINGS } from "../model/settings";

/** Passes a value through the rules that a typed one meets. */
const likeTyped = (schema) => (field) =>
  z.pipe(
    schema,
    z.transform((input, { issues }) => {
      const value = attempt(cleanValue, input, "value", field);
      if (value instanceof Error || (value === null && field.required)) issues.push({ code: "custom", input });
      return value;
    }),
  );

const TYPES = {
  // Ids become file names.
  id: () => z.string().check(z.regex(/^[a-z0-9_-]{1,64}$/)),
  text: likeTyped(z.string()),
  time: likeTyped(z.iso.datetime({ offset: true })),
  number: likeTyped(z.number()),
  integer: likeTyped(z.int()),
  boolean: () => z.boolean(),
  json: () => z.record(z.string(), z.unknown()),
  list: ({ of, min = 0, max = Infinity }) => z.array(schemaOf(of)).check(z.minLength(min), z.maxLength(max)),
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

const MOST_PARTS = 1e5;
const positive = z.int().check(z.positive(), z.lte(MOST_PARTS));

export const MANIFEST_SCHEMA = z.object({
  ...{ createdAt: TYPES.time({ type: "time" }), full: z.boolean(), part: positive, parts: positive },
  missing: z.array(z.string()),
  ...mapValues(LISTED, (fields) => z.array(z.object(mapValues(fields, columnSchema)))),
  settings: z.array(
    z.union(Object.entries(PORTABLE).map(([id, field]) => z.object({ id: z.literal(id), value: columnSchema(field) }))),
  ),
});

export const TRACK_SCHEMA = schemaOf(TABLES.tracks.track);
