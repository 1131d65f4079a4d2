import { extent, pairs, sum } from "d3-array";
import { distance, toPixels } from "../measure/geometry";
import { clamp } from "../utils/clamp";
import { fitBox } from "./viewport";

// Closing in on a body. A region is `{ x, y, width, height }` in fractions of a picture, with x and y at its middle.

const WHOLE = { x: 0.5, y: 0.5, width: 1, height: 1 };
// Of the photo's height, kept on either side of the outermost points.
const ELBOW_ROOM = 0.09;

/** The smallest region that holds the points, and the whole picture if there are none. */
export function regionAround(points) {
  const [[left = 0, right = 1], [top = 0, bottom = 1]] = ["x", "y"].map((axis) =>
    extent(points, (point) => point[axis]),
  );
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top };
}

/** The strip of a photo's full height that holds its measurements, and is at least `leastWidth` wide. */
export function columnAround(measurements, photo, leastWidth = 0) {
  const { x, width } = regionAround(measurements.flatMap(({ points }) => points));
  return { ...WHOLE, x, width: clamp(width + (2 * ELBOW_ROOM * photo.height) / photo.width, leastWidth, 1) };
}

/** A square around a line through the points. It goes by the line's length, so a bent limb is as large as a straight one. */
export function closeUpOf(points, photo) {
  const length = sum(pairs(points.map((point) => toPixels(point, photo))), (ends) => distance(...ends));
  const side = length + 2 * ELBOW_ROOM * photo.height;
  return { ...regionAround(points), width: Math.min(1, side / photo.width), height: Math.min(1, side / photo.height) };
}

/** Where a picture lies when a region of it fills the frame. It overhangs, and leaves no more empty than it must. */
export function boxShowing(picture, { x = 0, y = 0, ...frame }, region = WHOLE) {
  const shown = fitBox({ width: picture.width * region.width, height: picture.height * region.height }, frame);
  const [width, height] = [shown.width / region.width, shown.height / region.height];
  const start = (space, size, middle) =>
    size <= space ? (space - size) / 2 : clamp(space / 2 - middle * size, space - size, 0);
  return { x: x + start(frame.width, width, region.x), y: y + start(frame.height, height, region.y), width, height };
}
