import mapValues from "lodash/mapValues";
import { POSITIONS, TESTS } from "../bodyTests/table";
import { TYPED_DEGREES } from "../bodyTests/typed";
import { KINDS, REFERENCES } from "../measure/kinds";
import { SIDES, VIEWS } from "../measure/named/views";
import { OWN_NAME_LENGTH } from "../measure/own";
import { HEIGHT_CM, KNOWN_LENGTH_CM } from "../measure/typedLength";
import { ROUND } from "../visits/places";
import { ANALYSIS, place } from "./analysis";
import { fieldsMarked } from "./fields";
import { POINT, VIEWPOINT } from "./point";
import { SETTINGS } from "./settings";
import { TRACK } from "./track";

// fields.js explains the keys. A new field is one line here and one column in storage/schema.js.

const keyOf = (table) => ({ type: "text", oneOf: Object.keys(table) });
const file = (means) => ({ type: "text", required: true, file: true, fixed: true, means });

const written = (max, separator, means) => ({ type: "text", max, separator, editable: true, means });

const id = { type: "id", required: true, fixed: true, means: "The same on every phone that holds the record" };
const label = written(200, " / ", "What the user calls it");
const note = written(10000, "\n\n— — —\n\n", "What the user wrote about it");
const personId = { type: "id", link: "people", editable: true, means: "Whose it is" };

const ofTrial = { editable: true, snapshot: true };

const history = {
  type: "map",
  of: { type: "list", of: { type: "id" } },
  fixed: true,
  means: "The versions that each edited field has had (history.js). Null if last saved in database 1",
};

const STAMPS = {
  id,
  createdAt: { type: "time", required: true, means: "When it was first saved" },
  updatedAt: { type: "time", required: true, fixed: true, means: "When it was last saved, on any phone" },
  history,
};

const PICTURE = {
  fileUri: file("The picture or video itself"),
  thumbnailFile: file("A small JPEG of it"),
  bytes: { type: "integer", min: 0, required: true, fixed: true, means: "The size of all its files" },
  width: { type: "integer", min: 1, required: true, snapshot: true, means: "In pixels" },
  height: { type: "integer", min: 1, required: true, snapshot: true, means: "In pixels" },
};

const PIN = {
  key: { type: "text", max: 1000, required: true, means: "The key of the values that it pins" },
  title: { type: "text", max: 1000, required: true, means: "What they were called, in case none is left" },
  goal: { type: "number", min: -1000, max: 1000, means: "The value that the user aims at" },
  unitCm: { type: "number", min: 0.1, means: "For a length, the centimetres in the unit of its goal" },
  rising: { type: "boolean", means: "Whether the goal is met from below" },
};

const HEIGHT = {
  cm: { type: "number", ...HEIGHT_CM, required: true, means: "In centimetres" },
  from: { type: "time", means: "When it starts to hold. Null for a first one" },
};

export const PERSON = {
  ...STAMPS,
  name: { ...label, required: true, means: "Any name. Two people may share one" },
  recordNumber: written(40, " / ", "The number of their record in a clinic's own system"),
  byNumber: { type: "boolean", default: false, editable: true, means: "Shared files leave the name out" },
  consentAt: { type: "time", editable: true, means: "When they agreed to being photographed" },
  heights: {
    type: "list",
    of: { type: "object", fields: HEIGHT },
    default: [],
    editable: true,
    means: "How tall they were, oldest first, which scales their photos",
  },
  pins: {
    type: "list",
    of: { type: "object", fields: PIN },
    max: 3,
    default: [],
    editable: true,
    means: "The measurements that lead their summary",
  },
  reportNote: { ...note, means: "What their progress report says. The other note is never printed" },
  note,
};

export const VISIT = {
  ...STAMPS,
  personId,
  note,
  plan: { type: "list", of: place(), default: ROUND, editable: true, means: "The places to take, in order" },
  skipped: { type: "list", of: place(), default: [], editable: true, means: "The places left out on purpose" },
  startedAt: { type: "time", required: true, editable: true, means: "The visit's date" },
  finishedAt: { type: "time", editable: true, means: "Null while the visit can be resumed" },
  former: { type: "map", of: { type: "boolean" }, fixed: true, means: "The photos that have left it, by formerKey" },
};

/** A photo or a video. */
export const MEDIA = {
  ...STAMPS,
  ...PICTURE,
  type: { type: "text", oneOf: ["photo", "video"], required: true, fixed: true, means: "Which of the two it is" },
  label: { ...label, snapshot: true },
  note,
  personId,
  capturedAt: { type: "time", required: true, editable: true, snapshot: true, means: "When it was taken" },
  undated: {
    type: "boolean",
    default: false,
    given: true,
    snapshot: true,
    with: "capturedAt",
    means: "capturedAt is only the time of import. Setting a date clears it",
  },

  visitId: { type: "id", link: "visits", editable: true, means: "The visit in which it fills a place" },
  view: { ...keyOf(VIEWS), editable: true, means: "The side of the body that the camera sees" },
  analysis: {
    type: "object",
    fields: ANALYSIS,
    with: "view",
    editable: true,
    means: "How measuring it in a visit went",
  },
  position: { ...keyOf(POSITIONS), ...ofTrial, means: "How the body is placed. While null, its points tell the test" },
  test: { ...keyOf(TESTS), ...ofTrial, with: "position", means: "The test of the body that it shows, if any" },
  testSide: { ...keyOf(SIDES), ...ofTrial, with: "position", means: "The side that is tested. Null for both or none" },
  testBy: { type: "text", oneOf: ["user", "pose"], editable: true, with: "position", means: "Who set those three" },
  retriedBy: { type: "text", max: 100, editable: true, means: "The pipeline that analyzed it again in vain" },

  camera: { type: "text", oneOf: ["back", "front"], given: true, means: "Which camera took it. Null if imported" },
  deviceRollDeg: { type: "number", min: -180, max: 180, given: true, means: "The phone's roll at the shutter" },
  pitchDeg: {
    type: "number",
    min: -90,
    max: 90,
    given: true,
    snapshot: true,
    means: "That camera's pitch at the shutter. Negative looks down",
  },
  fovDeg: {
    type: "number",
    min: 0,
    max: 180,
    given: true,
    snapshot: true,
    means: "Field of view across the long side",
  },
  overlaysBaked: {
    type: "object",
    fields: { grid: { type: "boolean", required: true }, guide: { type: "boolean", required: true } },
    default: { grid: false, guide: false },
    given: true,
    means: "What the camera drew into the photo",
  },
  levelDeg: {
    type: "number",
    min: -45,
    max: 45,
    editable: true,
    snapshot: true,
    means: "Added to a tilt in the picture, gives the tilt in the world",
  },
  levelSource: {
    type: "text",
    oneOf: ["sensor", "line"],
    editable: true,
    snapshot: true,
    with: "levelDeg",
    means: "What gave levelDeg",
  },
  knownLength: {
    type: "object",
    fields: {
      from: { type: "object", fields: POINT, required: true },
      to: { type: "object", fields: POINT, required: true },
      cm: { type: "number", ...KNOWN_LENGTH_CM, required: true },
    },
    editable: true,
    snapshot: true,
    means: "Two points and how far apart they truly are. It scales the photo in place of a height",
  },

  durationMs: { type: "integer", min: 0, means: "A video's length" },
  turnDeg: {
    type: "integer",
    oneOf: [0, 90, 180, 270],
    default: 0,
    editable: true,
    means: "The clockwise turn that makes a video upright",
  },
  sourceVideoId: { type: "id", link: "media", given: true, means: "The video of which the photo is a frame" },
  sourceTimeMs: { type: "number", given: true, means: "When that frame starts" },

  rebuilt: { type: "boolean", default: false, means: "Rebuild made the record from the file alone" },
  former: { ...history, means: "Its deleted measurements by formerKey, each with the history of its points" },
};

/** What a measurement says, apart from where and when it is stored. */
export const MEASURED = {
  kind: { ...keyOf(KINDS), required: true, means: "How its points make angles" },
  reference: { ...keyOf(REFERENCES), means: "What a tilt is measured against" },
  points: { type: "list", of: { type: "object", fields: POINT }, required: true, means: "In the order placed" },
  angles: { type: "list", of: { type: "number" }, required: true, means: "The plain angles in the picture" },
  name: { type: "text", max: 100, means: "Its key in the table of named measurements. Null for a plain one" },
  ownName: { type: "text", max: OWN_NAME_LENGTH, means: "What the user calls a plain one, to follow it over time" },
  side: { ...keyOf(SIDES), means: "The side of the body that one with either name is on" },
  view: { ...keyOf(VIEWS), means: "The view from which a named one takes its sign" },
  viewpoint: {
    type: "object",
    fields: VIEWPOINT,
    means: "Where the camera stood. Without it the measurement is read in the picture's plane",
  },
  estimate: {
    type: "object",
    fields: { value: { type: "number", required: true }, plusMinus: { type: "number", min: 0, required: true } },
    means: "Its value as worked out from a whole video that was not filmed side-on. Its points only show where",
  },
};

export const MEASUREMENT = {
  ...STAMPS,
  mediaId: { type: "id", link: "media", required: true, fixed: true, means: "The photo that it is on" },
  ...mapValues(MEASURED, (field) => ({ ...field, with: "points" })),
};

/** Storage adds these to a photo on reading, with its person's `heightCm`, so that all that shows it follows them. */
export const PHOTO_SETTINGS = { lengthUnit: SETTINGS.lengthUnit, plumbLine: SETTINGS.plumbLine };

/** What is needed of a photo to read the measurements on it. */
export const PHOTO_SNAPSHOT = {
  ...fieldsMarked(MEDIA, "snapshot"),
  ...PHOTO_SETTINGS,
  heightCm: { type: "number", ...HEIGHT_CM, means: "How tall its person was" },
};

/** Serves as both the measurement and its photo wherever src/measure asks for the two. */
export const SNAPSHOT = { ...MEASURED, ...PHOTO_SNAPSHOT };

/** A saved measurement image. */
export const IMAGE = {
  ...STAMPS,
  ...PICTURE,
  cleanFile: file("A copy of the photo, without lines"),
  label,
  note,
  personId,
  sourceMediaId: { type: "id", link: "media", means: "The photo that it was made from" },
  sourceMeasurementId: { type: "id", link: "measurements", means: "The measurement that it shows" },
  snapshot: {
    type: "object",
    fields: SNAPSHOT,
    required: true,
    fixed: true,
    means: "Both, as they were when it was saved. Only the label follows the image's own",
  },
};

/** A goniometer reading. It has either a visit, whose person and date are then its own, or those two. */
export const TYPED = {
  ...STAMPS,
  visitId: { type: "id", link: "visits", given: true, means: "The visit at which it was read" },
  personId: { ...personId, with: "visitId" },
  takenAt: { type: "time", editable: true, with: "visitId", means: "When it was read" },
  degrees: { type: "number", ...TYPED_DEGREES, required: true, editable: true, means: "The test's result" },
  test: { ...keyOf(TESTS), required: true, editable: true, with: "degrees", means: "What was tested" },
  testSide: { ...keyOf(SIDES), editable: true, with: "degrees", means: "On which side, where the test has two" },
};

const TRACK_STAMPS = {
  id: { ...id, link: "media", means: "The id of its video" },
  updatedAt: { type: "time", required: true, means: "When it was last saved. In a restore it stands for the track" },
  history,
};

/** The database's tables, each after those that it links to. */
export const TABLES = {
  people: PERSON,
  visits: VISIT,
  media: MEDIA,
  measurements: MEASUREMENT,
  images: IMAGE,
  typed: TYPED,
  tracks: {
    ...TRACK_STAMPS,
    track: { type: "object", fields: TRACK, required: true, means: "The movement in that video" },
  },
  settings: {
    id: { type: "id", required: true, means: "A key of settings.js" },
    value: { type: "json", means: "As declared there" },
  },
};

/** The tables as a backup lists them. A track is too large for that, and is read by itself. */
export const LISTED = { ...TABLES, tracks: TRACK_STAMPS };

export const FILE_FIELDS = Object.keys(fieldsMarked({ ...MEDIA, ...IMAGE }, "file"));

export const filesOf = (record) => FILE_FIELDS.map((key) => record[key]).filter(Boolean);
