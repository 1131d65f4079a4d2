import { distance, lineTilt, toPixels, wrap, wrapTilt } from "./geometry";

// A photo's `levelDeg` is what must be added to a tilt in the picture to give the tilt in the world.

export const NO_LEVEL = { levelDeg: null, levelSource: null };

// Shorter than this share of the photo's long side, a slip of the finger outweighs the correction.
const MIN_LEVEL_LINE = 0.1;

export const isLevelled = (photo) => Number.isFinite(photo.levelDeg);

export const levelledTilt = (tilt, photo) => wrapTilt(tilt + (photo.levelDeg ?? 0));

/**
 * A photo's level fields from the roll at its shutter; `deviceRollDeg` is null where the phone lay flat. Phones save
 * landscape shots upright, so only the turn from the nearest quarter counts. The front camera looks the other way.
 */
export function levelFromRoll({ deviceRollDeg, camera, sourceVideoId, sourceTimeMs }) {
  const isVideoFrame = Boolean(sourceVideoId) || Number.isFinite(sourceTimeMs);
  if (!Number.isFinite(deviceRollDeg) || isVideoFrame) return NO_LEVEL;
  return { levelDeg: wrap(camera === "front" ? -deviceRollDeg : deviceRollDeg, 90), levelSource: "sensor" };
}

/** A video's level fields: the phone's, unless a line has set them. */
export const levelOfVideo = (video) =>
  isLevelled(video) ? { levelDeg: video.levelDeg, levelSource: video.levelSource } : levelFromRoll(video);

/** A photo's level fields from two points on something truly upright or truly level, whichever is nearer. */
export function levelFromLine(points, photo) {
  const [a, b] = points.map((point) => toPixels(point, photo));
  return { levelDeg: wrap(-lineTilt(a, b, "vertical"), 90), levelSource: "line" };
}

/** A line with the ends that it lacks, upright. Nobody has aimed those, so it counts only once they have been moved. */
export function withBothEnds([first = { x: 0.5, y: 0.25, unmoved: true }]) {
  return [first, { x: first.x, y: (first.y + 0.5) % 1, unmoved: true }];
}

/** Why two points cannot level the photo, in words for the user, or null. */
export function levelLineProblem(points, photo) {
  if (points.some(({ unmoved }) => unmoved)) return "Move each end of the line into place";
  const [a, b] = points.map((point) => toPixels(point, photo));
  const tooShort = distance(a, b) < MIN_LEVEL_LINE * Math.max(photo.width, photo.height);
  return tooShort ? "Place the two points further apart" : null;
}
