import { extent } from "d3-array";
import { fitBox } from "../overlay/viewport";
import { clamp } from "../utils/clamp";

// Landmarks stop at the ears and wrists; the margin holds the rest of the head and the hands.
const MARGIN = 0.14;
const MAX_ZOOM = 2.5;
const WHOLE = { x: 0.5, y: 0.5, width: 1, height: 1 };

/** The part of the picture that the tracked person moves in: its centre and size, as fractions. */
export function reachOf({ samples }) {
  const points = samples.flatMap(({ joints }) => Object.values(joints ?? {}));
  const [[left, right], [top, bottom]] = [0, 1].map((axis) => extent(points, (point) => point[axis]));
  const padded = (size) => clamp(size * (1 + 2 * MARGIN), 1 / MAX_ZOOM, 1);
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: padded(right - left), height: padded(bottom - top) };
}

/** Where the picture lies when `reach` fills the `room`. It overhangs the room, and leaves no more black than it must. */
export function boxShowing(video, room, reach = WHOLE) {
  const shown = fitBox({ width: video.width * reach.width, height: video.height * reach.height }, room);
  const [width, height] = [shown.width / reach.width, shown.height / reach.height];
  const start = (space, size, centre) =>
    size <= space ? (space - size) / 2 : clamp(space / 2 - centre * size, space - size, 0);
  return { left: start(room.width, width, reach.x), top: start(room.height, height, reach.y), width, height };
}
