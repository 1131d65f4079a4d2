import { TESTS } from "../bodyTests/table";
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
    of: { type: "list", of: { type: "number" }, min: 3, max: 4 },
    means:
      "[x, y, confidence, depth] by landmark: fractions of the unturned frame, and metres behind the hips (not in database 1). Null where nobody was seen",
  },
};
const samples = { type: "list", of: { type: "object", fields: SAMPLE }, required: true };

/** How the person stands to the camera. */
const BEARING = {
  lyingDeg: { type: "integer", oneOf: [-90, 0, 90, 180], means: "The clockwise turn that would stand them up" },
  yawDeg: { type: "number", min: -180, max: 180, means: "0° from the front, 90° from the right. Not in database 1" },
  view: { type: "text", oneOf: Object.keys(VIEWS), required: true, means: "The view in most frames" },
  facing: {
    type: "object",
    fields: { frontal: viewIn("frontal"), sagittal: viewIn("sagittal") },
    required: true,
    means: "The nearer view in each plane",
  },
  square: { type: "boolean", required: true, means: "The person is square to the camera" },
};

const SIDE_RESULT = {
  side: { type: "text", oneOf: Object.keys(SIDES) },
  range: { type: "number", min: 0, means: "In degrees. Null where an extreme was hidden" },
  noise: { type: "number", min: 0, required: true, means: "Its share of the ± of a change" },
  estimated: { type: "boolean", required: true, means: "It was not filmed side-on" },
  repetitions: { type: "integer", min: 0, required: true },
};

/** One person, followed through a stretch of a video. */
export const TRACK = {
  fromMs: { type: "number", min: 0, required: true, means: "Where the stretch starts" },
  toMs: { type: "number", min: 0, required: true, means: "Where it ends" },
  ...BEARING,
  stints: {
    type: "list",
    of: { type: "object", fields: { fromMs: { type: "number", min: 0, required: true }, ...BEARING } },
    min: 1,
    means: "The same for each part between two turns of the person. Not in database 1",
  },
  naming: {
    type: "object",
    fields: {
      name: { type: "text", oneOf: Object.keys(NAMED), required: true },
      side: { type: "text", oneOf: Object.keys(SIDES) },
      view: { type: "text", oneOf: Object.keys(VIEWS), required: true },
      index: { type: "integer", min: 0, required: true },
      nearer: { type: "boolean", means: "The side is whichever faces the camera" },
    },
    required: true,
    means: "The angle on show",
  },
  namingChosen: { type: "boolean", means: "The user chose it, so another analysis keeps it" },
  result: {
    type: "object",
    fields: {
      test: { type: "text", oneOf: Object.keys(TESTS), required: true },
      sides: { type: "list", of: { type: "object", fields: SIDE_RESULT }, max: 2, required: true },
    },
    means: "What the person's charts show of it. Null until it is filed under a test",
  },
  samples: { ...samples, means: "The quick looks, closer together where the movement is quicker" },
  anchors: { ...samples, means: "The precise model, where that angle turns" },
  pipeline: { type: "text", max: 100, means: "How it was detected. Tracks stored in database 1 have none" },
};
