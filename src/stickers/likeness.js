import { colourGap } from "./colourField";
import { depthOf } from "./ellipse";
import { colourAlong, RAYS } from "./rim";
import { clamp } from "../utils/clamp";

const SMALLEST_RADIUS = 2.6;
const FLATTEST = 0.45;

/** 1 for white and for vivid colours, which stickers have and skin, hair and shadows lack. */
function stickerColour([light, blue, red]) {
  const saturation = Math.hypot(blue, red);
  return saturation < 20 && light > 185 ? 1 : clamp(saturation / 60 - 1, 0, 1);
}

/** How much more the patch differs from its surroundings than within itself. */
function evenness(field, rim, middle) {
  let blotchiness = 0;
  const contrasts = RAYS.map((ray) => {
    const radius = 1 / depthOf(rim, ray.dx, ray.dy);
    const within = Math.max(radius * 0.5, radius * 0.9 - 2);
    const inside = colourAlong(field, rim, ray, within);
    // Averaging opposite sides cancels the shading that runs across a sticker.
    const light = (inside[0] + colourAlong(field, rim, ray, -within)[0]) / 2;
    blotchiness += Math.abs(light - middle[0]) / RAYS.length;
    return colourGap(inside, colourAlong(field, rim, ray, radius + 3));
  });
  // A low contrast is taken, because the corner of a garment is round on three sides too.
  return contrasts.sort((a, b) => a - b)[RAYS.length / 8] / (blotchiness + 1);
}

/** Above 0 for a sticker. The weights are rounded from a logistic fit on the tuning photos of bench:stickers. */
export function stickerLikeness(field, rim) {
  if (rim.minor < SMALLEST_RADIUS || rim.minor < rim.major * FLATTEST) return -Infinity;
  const middle = field.colourAt(rim.x, rim.y);
  const size = Math.log(Math.min(rim.minor, 10));
  return 5 * size + 3.7 * Math.log(evenness(field, rim, middle)) + 4.5 * stickerColour(middle) - 26 * rim.misfit - 10.5;
}
