import * as z from "zod/mini";
import { KINDS, REFERENCES } from "../measure/kinds";
import { SIDES, VIEWS } from "../measure/named/views";

const orNull = z.nullable;
const keyOf = (table) => z.enum(Object.keys(table));

const id = z.string().check(z.minLength(1));
// These ids become file names.
const fileId = z.string().check(z.regex(/^[a-z0-9-]{1,64}$/));
// Times are compared as text, so all are brought to one form.
const time = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((value) => new Date(value).toISOString()),
);
const text = orNull(z.string());
const count = z.int().check(z.nonnegative());
const positive = z.int().check(z.positive());
const view = orNull(keyOf(VIEWS));

const stamped = { id, createdAt: time, updatedAt: time };
const levelled = { levelDeg: orNull(z.number()), levelSource: orNull(z.enum(["sensor", "line"])) };

const filed = {
  ...{ ...stamped, id: fileId, fileUri: z.string(), thumbnailFile: z.string(), bytes: count },
  ...{ width: positive, height: positive, personId: orNull(id), label: text, note: text },
};

const measured = {
  kind: keyOf(KINDS),
  reference: orNull(keyOf(REFERENCES)),
  points: z.array(
    z.looseObject({
      ...{
        x: z.number(),
        y: z.number(),
        source: z.nullish(z.enum(["manual", "pose"])),
        landmark: z.nullish(z.string()),
      },
      ...{ confidence: z.nullish(z.number()), zoom: z.nullish(z.number()), torsoPx: z.nullish(z.number()) },
    }),
  ),
  angles: z.array(z.number()),
  name: text,
  side: orNull(keyOf(SIDES)),
  view,
};

const SWITCHES = ["gridShow", "gridSave", "guideShow", "guideSave", "stickers"];

/** The settings that travel. The others are about one phone. */
export const isPortable = (setting) => setting.id === "decimals" || SWITCHES.includes(setting.id);

/** One record of each list in a manifest. */
export const RECORDS = {
  people: z.object({ ...stamped, name: z.string().check(z.minLength(1)), note: text }),
  visits: z.object({
    ...{ ...stamped, personId: orNull(id), note: text },
    ...{ skipped: z.array(keyOf(VIEWS)), startedAt: time, finishedAt: orNull(time) },
  }),
  media: z.object({
    ...{ ...filed, ...levelled, type: z.enum(["photo", "video"]), capturedAt: time, visitId: orNull(id), view },
    ...{ durationMs: orNull(count), sourceVideoId: orNull(id), sourceTimeMs: orNull(z.number()) },
    ...{ camera: orNull(z.enum(["back", "front"])), deviceRollDeg: orNull(z.number()) },
    overlaysBaked: z.object({ grid: z.boolean(), guide: z.boolean() }),
  }),
  measurements: z.object({ ...stamped, mediaId: id, ...measured }),
  images: z.object({
    ...{ ...filed, cleanFile: z.string(), sourceMediaId: orNull(id), sourceMeasurementId: orNull(id) },
    snapshot: z.object({ ...measured, ...levelled, label: text, capturedAt: time, width: positive, height: positive }),
  }),
  tracks: z.object({ id: fileId, updatedAt: time }),
  settings: z.union([
    z.object({ id: z.enum(SWITCHES), value: z.boolean() }),
    z.object({ id: z.literal("decimals"), value: z.literal([0, 1]) }),
  ]),
};

export const HEADER = { createdAt: time, part: positive, parts: positive, missing: z.array(z.string()) };
