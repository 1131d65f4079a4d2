const RING_RADII = [7, 11, 16, 23, 33];
export const WIDEST_RING = Math.max(...RING_RADII);
const MIN_CONTRAST = 9;
// Broad smooth patches are everywhere, so a wider spot needs more contrast to rank as high.
const noiseAt = (radius) => 1 + radius * 0.3;
const MOST_SPOTS = 10;

const ringOf = (radius, count, width) =>
  Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return Math.round(radius * Math.sin(angle)) * width + Math.round(radius * Math.cos(angle));
  });

/** The mean of the two smallest gaps to the ring, since a sticker may touch something of its own colour on one side. */
function contrastWith(ring, pixel, pixelGap) {
  let least = Infinity;
  let second = Infinity;
  for (let index = 0; index < ring.length && second >= MIN_CONTRAST; index++) {
    const gap = pixelGap(pixel, pixel + ring[index]);
    if (gap < second) second = gap < least ? least : gap;
    if (gap < least) least = gap;
  }
  return second < MIN_CONTRAST ? 0 : (least + second) / 2;
}

/** The few places within `reach` of a whole pixel that are most even in colour and most unlike all around them. */
export function findSpots({ width, pixelGap, bendAt }, centre, reach) {
  const found = [];
  for (const radius of RING_RADII) {
    const ring = ringOf(radius, 8, width);
    const core = ringOf(radius * 0.33, 8, width).slice(0, 4);
    const stride = Math.round(radius / 4.5);
    for (let y = centre.y - reach; y <= centre.y + reach; y += stride) {
      const span = Math.floor(Math.sqrt(reach ** 2 - (y - centre.y) ** 2));
      for (let x = centre.x - span; x <= centre.x + span; x += stride) {
        const pixel = y * width + x;
        const contrast = contrastWith(ring, pixel, pixelGap);
        if (contrast < MIN_CONTRAST) continue;
        let unevenness = 0;
        for (let index = 0; index < core.length; index++) unevenness += bendAt(pixel, core[index]) / core.length;
        const strength = contrast / (unevenness + noiseAt(radius));
        if (strength > 1) found.push({ x: x + 0.5, y: y + 0.5, radius, contrast, strength });
      }
    }
  }

  const spots = [];
  for (const spot of found.sort((a, b) => b.strength - a.strength)) {
    if (spots.every((other) => Math.hypot(other.x - spot.x, other.y - spot.y) > spot.radius * 0.7)) spots.push(spot);
    if (spots.length === MOST_SPOTS) break;
  }
  return spots;
}
