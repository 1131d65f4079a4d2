import { levelOfVideo } from "../measure/level";
import { percentBox } from "../utils/percentBox";

// A video's file is never rewritten. Its `turnDeg`, clockwise, is applied wherever its pictures are shown or read.

/** Any multiple of 90° as 0, 90, 180 or 270. */
export const asTurn = (degrees) => ((degrees % 360) + 360) % 360;

export const turnedSize = ({ width, height }, turnDeg) =>
  turnDeg % 180 ? { width: height, height: width } : { width, height };

/** Where a point, in fractions of a picture, lies once that picture is turned. */
export function turnedPoint({ x, y }, turnDeg) {
  const places = { 0: [x, y], 90: [1 - y, x], 180: [1 - x, 1 - y], 270: [y, 1 - x] };
  const [across, down] = places[asTurn(turnDeg)];
  return { x: across, y: down };
}

/** A video's record with the size and the level of its frames as they are shown. */
export const uprightVideo = (video) => ({
  ...video,
  ...turnedSize(video, video.turnDeg),
  ...levelOfVideo(video),
});

/** The style of a layer that, once turned, fills a parent of the given shape. */
export function turnedFill(parent, turnDeg = 0) {
  const unturned = turnedSize(parent, turnDeg);
  const [width, height] = [unturned.width / parent.width, unturned.height / parent.height];
  const box = percentBox({ x: (1 - width) / 2, y: (1 - height) / 2, width, height });
  return { ...box, transform: [{ rotate: `${turnDeg}deg` }] };
}
