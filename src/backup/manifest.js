import { typedProblem } from "../bodyTests/typed";
import { computeAngles, saveProblem } from "../measure/angles";
import { filesOf, LISTED } from "../model/records";
import { NEVER_SAVED } from "../storage/rebuildStorage";
import { MANIFEST_SCHEMA } from "./recordSchemas";
import { altered, foreign, newer, outside } from "./refusals";

/**
 * Each takes a manifest from one released version to the next; the first takes version 1. Fields that a version lacks
 * need nothing here, since they get their defaults. A manifest is checked only afterwards.
 */
const UPGRADES = [
  (manifest) => ({
    ...manifest,
    full: false,
    typed: [],
    media: manifest.media?.map?.((one) =>
      one?.updatedAt === NEVER_SAVED ? { ...one, rebuilt: true, undated: true } : one,
    ),
  }),
];

/** A track from a backup of that version. The first had other names for two of its keys. */
export const upgradeTrack = (track, version) =>
  version > 1
    ? track
    : JSON.parse(JSON.stringify(track).replaceAll('"body":', '"joints":').replace('"choice":', '"naming":'));

export const FORMAT = { format: "stanceline-backup", version: UPGRADES.length + 1 };
export const MANIFEST_ENTRY = "manifest.json";
export const CHECKSUMS_ENTRY = "checksums.json";
export const trackEntry = (id) => `tracks/${id}.json`;

/** A JSON entry is read whole, so its size is bounded. */
export const MAX_JSON_BYTES = 32e6;

const ANGLE_TOLERANCE = 1e-6;

export const pointsOutside = (name) => /^([/\\]|\w+:)|(^|[/\\])\.\.([/\\]|$)/.test(name);

export const mediaEntries = ({ media, images }) => [...media, ...images].flatMap(filesOf);

function measurementProblem(measurement, photo) {
  if (!photo || photo.type === "video") return "a measurement has no photo";
  const problem = saveProblem(measurement, photo);
  if (problem) return `a measurement is not valid (${problem})`;
  const angles = computeAngles(measurement, photo);
  const isNear = (angle, index) => Math.abs(angle - measurement.angles[index]) < ANGLE_TOLERANCE;
  const agree = angles.length === measurement.angles.length && angles.every(isNear);
  return agree ? null : "a measurement’s angles do not follow from its points";
}

function readingProblem(reading, { people, visits }) {
  const { visitId, personId, takenAt } = reading;
  const isPlaced = visitId
    ? visits.some(({ id }) => id === visitId)
    : takenAt && people.some(({ id }) => id === personId);
  return isPlaced && !typedProblem(reading) ? null : "a goniometer reading is not valid";
}

function contradictionIn(manifest) {
  const media = new Map(manifest.media.map((record) => [record.id, record]));
  const hasRepeats = (list) => new Set(list.map(({ id }) => id)).size < list.length;
  return [
    ...Object.keys(LISTED).map((list) => hasRepeats(manifest[list]) && `an id stands twice in its ${list}`),
    manifest.part > manifest.parts && "it is not one of its own parts",
    ...manifest.media.map(({ sourceVideoId }) => media.get(sourceVideoId)?.sourceVideoId && "a frame has no video"),
    ...manifest.tracks.map(({ id }) => media.get(id)?.type !== "video" && "a track has no video"),
    ...manifest.measurements.map((measurement) => measurementProblem(measurement, media.get(measurement.mediaId))),
    ...manifest.images.map(({ snapshot }) => measurementProblem(snapshot, snapshot)),
    ...manifest.typed.map((reading) => readingProblem(reading, manifest)),
  ].find(Boolean);
}

/** Gives a manifest whose records are safe to store, or refuses it with the cause. */
export function checkManifest(json) {
  if (json?.format !== FORMAT.format) throw foreign();
  if (json.version > FORMAT.version) throw newer();
  if (!Number.isInteger(json.version) || json.version < 1) throw altered("its version is not known");
  const upgraded = UPGRADES.slice(json.version - 1).reduce((manifest, upgrade) => upgrade(manifest), json);
  const { data: manifest, error } = MANIFEST_SCHEMA.safeParse(upgraded);
  if (error) throw altered(`${MANIFEST_ENTRY} has a wrong value at ${error.issues[0].path.join(".")}`, error);
  if (mediaEntries(manifest).some(pointsOutside)) throw outside();
  const contradiction = contradictionIn(manifest);
  if (contradiction) throw altered(contradiction);
  return { ...manifest, version: json.version };
}
