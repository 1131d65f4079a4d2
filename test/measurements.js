import fc from "fast-check";

export const PHOTO = { width: 1200, height: 1600, levelDeg: null };

/** A hand-placed measurement from `[x, y]` pixel pairs. */
export const measurementAt = (pixels, fields, photo = PHOTO) => ({
  kind: "angle",
  reference: null,
  points: pixels.map(([x, y]) => ({ x: x / photo.width, y: y / photo.height, source: "manual" })),
  ...fields,
});

/** A point (in fractions) turned clockwise about the photo's centre. */
export function turned(point, degrees, photo = PHOTO) {
  const [sin, cos] = [Math.sin, Math.cos].map((f) => f((degrees * Math.PI) / 180));
  const [x, y] = [(point.x - 0.5) * photo.width, (point.y - 0.5) * photo.height];
  return { ...point, x: 0.5 + (x * cos - y * sin) / photo.width, y: 0.5 + (x * sin + y * cos) / photo.height };
}

export const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

/** `count` pixel pairs inside PHOTO, at least 10 px apart. */
export const separatePixels = (count) =>
  fc
    .uniqueArray(fc.tuple(fc.nat(120), fc.nat(160)), { minLength: count, maxLength: count, selector: String })
    .map((cells) => cells.map(([x, y]) => [x * 10, y * 10]));
