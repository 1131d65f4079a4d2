import { distance } from "../measure/geometry";
import { colourField } from "./colourField";
import { depthOf } from "./ellipse";
import { stickerLikeness } from "./likeness";
import { traceRim } from "./rim";
import { findSpots, WIDEST_RING } from "./spots";

/** A tap snaps from this many pixels beyond a sticker's rim. */
const REACH = 22;
const SEARCH_RADIUS = 30;
const HALF_SIDE = SEARCH_RADIUS + WIDEST_RING;
const CERTAIN = 8;
// A close-up's stickers are too wide for the first search, so a second looks at the photo a third the size.
const SEARCHES = [
  { step: 1, smallest: 0, leastLikeness: 0 },
  { step: 3, smallest: 18, leastLikeness: 4 },
];

const isWithin = (photo, { x, y, radius }) => Math.min(x, y, photo.width - x, photo.height - y) > radius;

function stickersNear(photo, tap, step) {
  const side = (2 * HALF_SIDE + 1) * step;
  const left = Math.floor(tap.x) - HALF_SIDE * step;
  const top = Math.floor(tap.y) - HALF_SIDE * step;
  const field = colourField(photo.readRect({ x: left, y: top, width: side, height: side }), side, step);

  const rims = [];
  for (const spot of findSpots(field, { x: HALF_SIDE, y: HALF_SIDE }, SEARCH_RADIUS / step)) {
    if (rims.some((rim) => rim.likeness > CERTAIN && depthOf(rim, spot.x - rim.x, spot.y - rim.y) < 1)) continue;
    const rim = traceRim(field, spot);
    if (rim) rims.push({ ...rim, likeness: stickerLikeness(field, rim) });
  }
  return rims.map(({ x, y, major, likeness }) => ({
    x: left + x * step,
    y: top + y * step,
    radius: major * step,
    likeness,
  }));
}

/**
 * The centre and radius of the round sticker near a tap, or null. `photo` is what `device.pixels.open` gives, and all
 * numbers are its pixels.
 */
export default function snapToSticker(photo, tap) {
  const gapTo = (sticker) => distance(tap, sticker) - sticker.radius;
  // Of two certain stickers the nearer wins, but a doubtful mole beside the tap does not beat a certain sticker.
  const rank = (sticker) => Math.min(sticker.likeness, CERTAIN) - (2 * gapTo(sticker)) / REACH;

  for (const { step, smallest, leastLikeness } of SEARCHES) {
    const [best] = stickersNear(photo, tap, step)
      .filter((sticker) => sticker.likeness > leastLikeness && sticker.radius > smallest && gapTo(sticker) <= REACH)
      .filter((sticker) => isWithin(photo, sticker))
      .sort((a, b) => rank(b) - rank(a));
    if (best) return { x: best.x, y: best.y, radius: best.radius };
  }
  return null;
}
