import { toDegrees } from "../measure/geometry";

// A 35 mm equivalent is the lens that would show as much across the diagonal of a 36 × 24 mm frame.
const FILM_DIAGONAL_MM = Math.hypot(36, 24);
const SENSOR_SHAPES = [4 / 3, 3 / 2];
const SHAPE_SLACK = 0.02;
// Some phones write their real focal length, a few millimetres, where the equivalent belongs.
const SHORTEST_EQUIVALENT_MM = 12;

/**
 * Degrees across a photo's long side, from its EXIF FocalLengthIn35mmFilm and DigitalZoomRatio. Null where they do not
 * tell it: a cropped photo keeps the tags of the whole, and makers differ on whether the equivalent includes a zoom.
 */
export default function fieldOfView({ equivalentMm, digitalZoom, width, height }) {
  const [long, short] = [Math.max(width, height), Math.min(width, height)];
  const isWhole = SENSOR_SHAPES.some((shape) => Math.abs(long / short - shape) < SHAPE_SLACK);
  if (!isWhole || !(equivalentMm >= SHORTEST_EQUIVALENT_MM) || digitalZoom > 1.01) return null;
  const longSideMm = (FILM_DIAGONAL_MM * long) / Math.hypot(long, short);
  return toDegrees(2 * Math.atan(longSideMm / (2 * equivalentMm)));
}
