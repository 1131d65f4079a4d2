import pick from "lodash/pick";
import { isAimed } from "../../measure/precision";
import { clamp } from "../../utils/clamp";

const manual = (x, y, zoom) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1), source: "manual", ...(zoom && { zoom }) });

/** The point that a finger leaves at a place on the photo, which fills `box` on the screen. */
export const byHand = ({ x, y }, box, photo) => manual(x, y, box.width / photo.width);

/** A point moved by whole pixels. It is then the user's own, no longer a landmark or a sticker, and no surer than it was. */
export function nudged(point, dx, dy, photo) {
  const moved = manual(point.x + dx / photo.width, point.y + dy / photo.height, point.zoom);
  return isAimed(point) ? moved : { ...moved, ...pick(point, "torsoPx", "confidence"), nudged: true };
}
