import { NAMED } from "../measure/named/table";
import { SIDES, VIEWS } from "../measure/named/views";

const viewIn = (plane) => ({
  type: "text",
  oneOf: Object.keys(VIEWS).filter((view) => VIEWS[view].plane === plane),
  required: true,
});

const SAMPLE = {
  timeMs: { type: "number", required: true, means: "When its frame starts" },
  joints: {
    type: "map",
    of: { type: "list", of: { type: "number" }, min: 3, max: 3 },
    means: "[x, y, confidence] by landmark, in fractions of the unturned frame. Null where nobody was seen",
  },
};
const samples = { type: "list", of: { type: "object", fields: SAMPLE }, required: true };

/** One person, followed through a stretch of a video. */
export const TRACK = {
  fromMs: { type: "number", min: 0, required: true, means: "Where the stretch starts" },
  toMs: { type: "number", min: 0, required: true, means: "Where it ends" },
  view: { type: "text", oneOf: Object.keys(VIEWS), required: true, means: "The view in most frames" },
  facing: {
    type: "object",
    fields: { frontal: viewIn("frontal"), sagittal: viewIn("sagittal") },
    required: true,
    means: "The nearer view in each plane",
  },
  square: { type: "boolean", required: true, means: "The person is square to the camera" },
  naming: {
    type: "object",
    fields: {
      name: { type: "text", oneOf: Object.keys(NAMED), required: true },
      side: { type: "text", oneOf: Object.keys(SIDES) },
      view: { type: "text", oneOf: Object.keys(VIEWS), required: true },
      index: { type: "integer", min: 0, required: true },
    },
    required: true,
    means: "The angle that the clip is about",
  },
  samples: { ...samples, means: "The quick model's sweep" },
  anchors: { ...samples, means: "The precise model, where that angle turns" },
  pipeline: { type: "text", max: 100, means: "How it was detected. Tracks stored in database 1 have none" },
};
