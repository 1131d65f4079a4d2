import { distance, toPixels } from "./geometry";
import { bySpan, contextOf, formOf, KINDS, needsReference, REFERENCES, segmentsOf } from "./kinds";
import { namingProblem } from "./named/catalog";

export const POINTS_OVERLAP = "Points overlap";
const MIN_SEPARATION_PX = 2;

/** The plain values in the picture, at full precision, for as many points as are placed. */
export function computeAngles(measurement, photo) {
  const pixels = measurement.points.map((point) => toPixels(point, photo));
  return bySpan(measurement, pixels).map((own) => formOf(measurement).plainOf(own, contextOf(measurement, photo)));
}

export function pointsOverlap(measurement, photo) {
  const pixels = measurement.points.map((point) => toPixels(point, photo));
  const touch = (a, b) => distance(a, b) < MIN_SEPARATION_PX;
  // Two separate lines may share an end.
  if (formOf(measurement).separateLines) {
    return segmentsOf(measurement).some(([from, to]) => touch(pixels[from], pixels[to]));
  }
  return pixels.some((a, index) => pixels.slice(index + 1).some((b) => touch(a, b)));
}

const isFraction = (value) => Number.isFinite(value) && value >= 0 && value <= 1;

/** Why the measurement cannot be saved, in words for the user, or null. */
export function saveProblem(measurement, photo) {
  const { kind, reference, points } = measurement;
  if (!Object.keys(KINDS).includes(kind)) return "Choose a kind of measurement";
  if (needsReference(kind) && !Object.keys(REFERENCES).includes(reference)) return "Choose Horizontal or Vertical";
  const misnamed = measurement.name && namingProblem(measurement);
  if (misnamed) return misnamed;
  const { minPoints, maxPoints } = KINDS[kind];
  const missing = minPoints - points.length;
  if (missing > 0) return `Place ${missing} more ${missing === 1 ? "point" : "points"}`;
  if (points.length > maxPoints) return `Use at most ${maxPoints} points`;
  if (!points.every(({ x, y }) => isFraction(x) && isFraction(y))) return "A point lies outside the photo";
  return pointsOverlap(measurement, photo) ? POINTS_OVERLAP : null;
}
