import mapValues from "lodash/mapValues";
import * as z from "zod/mini";
import { computeAngles, saveProblem } from "../measure/angles";
import { filesOf } from "../model/records";
import { HEADER, RECORDS } from "./recordSchemas";
import { altered, foreign, newer, outside } from "./refusals";

export const FORMAT = { format: "stanceline-backup", version: 1 };
export const MANIFEST_ENTRY = "manifest.json";
export const CHECKSUMS_ENTRY = "checksums.json";
export const trackEntry = (id) => `tracks/${id}.json`;

/** A JSON entry is read whole, so its size is bounded. */
export const MAX_JSON_BYTES = 32e6;

const ANGLE_TOLERANCE = 1e-6;
const SCHEMA = z.object({ ...HEADER, ...mapValues(RECORDS, (record) => z.array(record)) });

export const pointsOutside = (name) => /^([/\\]|\w+:)|(^|[/\\])\.\.([/\\]|$)/.test(name);

export const mediaEntries = ({ media, images }) => [...media, ...images].flatMap(filesOf);

function measurementProblem(measurement, photo) {
  if (!photo) return "a measurement has no photo";
  const problem = saveProblem(measurement, photo);
  if (problem) return `a measurement is not valid (${problem})`;
  const angles = computeAngles(measurement, photo);
  const agree = angles.every((angle, index) => Math.abs(angle - measurement.angles[index]) < ANGLE_TOLERANCE);
  return agree ? null : "a measurement’s angles do not follow from its points";
}

function contradictionIn(manifest) {
  const media = new Map(manifest.media.map((record) => [record.id, record]));
  const hasRepeats = (list) => new Set(list.map(({ id }) => id)).size < list.length;
  return [
    ...Object.keys(RECORDS).map((list) => hasRepeats(manifest[list]) && `an id stands twice in its ${list}`),
    ...manifest.tracks.map(({ id }) => !media.has(id) && "a track has no video"),
    ...manifest.measurements.map((measurement) => measurementProblem(measurement, media.get(measurement.mediaId))),
    ...manifest.images.map(({ snapshot }) => measurementProblem(snapshot, snapshot)),
  ].find(Boolean);
}

/** Gives a manifest whose records are safe to store, or refuses it with the cause. */
export function checkManifest(json) {
  if (json?.format !== FORMAT.format) throw foreign();
  if (json.version > FORMAT.version) throw newer();
  if (json.version !== FORMAT.version) throw altered("its version is not known");
  const { data: manifest, error } = SCHEMA.safeParse(json);
  if (error) throw altered(`${MANIFEST_ENTRY} has a wrong value at ${error.issues[0].path.join(".")}`, error);
  if (mediaEntries(manifest).some(pointsOutside)) throw outside();
  const contradiction = contradictionIn(manifest);
  if (contradiction) throw altered(contradiction);
  return manifest;
}
