import { cross, range } from "d3-array";

// A region is the square that a model looks at: `{ x, y, size, turn, mirrored }`, centre and side in photo pixels,
// turned clockwise by `turn` radians.

// BlazePose was trained on squares that reach a quarter further than the body does from its hips.
const SIDE_PER_REACH = 2.5;
const TILE_STEP = 0.8;

/** The region for a body with its hips at `centre`, and `top` on the circle round it, straight past the head. */
export function regionAround(centre, top) {
  const [dx, dy] = [top.x - centre.x, top.y - centre.y];
  return { x: centre.x, y: centre.y, size: SIDE_PER_REACH * Math.hypot(dx, dy), turn: Math.atan2(dx, -dy) };
}

export const wholePhoto = ({ width, height }) => ({
  x: width / 2,
  y: height / 2,
  size: Math.max(width, height),
  turn: 0,
});

/** Where the point at fractions `u`, `v` of the region lies in the photo. */
export function toPhoto({ x, y, size, turn, mirrored }, u, v) {
  const across = (mirrored ? 0.5 - u : u - 0.5) * size;
  const down = (v - 0.5) * size;
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  return { x: x + across * cos - down * sin, y: y + across * sin + down * cos };
}

/** The row-major 3×3 matrix that draws the region of a photo onto a square of `side` pixels. */
export function cropMatrix({ x, y, size, turn, mirrored }, side) {
  const cos = (Math.cos(turn) * side) / size;
  const sin = (Math.sin(turn) * side) / size;
  const flip = mirrored ? -1 : 1;
  const row = (a, b) => [a, b, side / 2 - a * x - b * y];
  return [...row(flip * cos, flip * sin), ...row(-sin, cos), 0, 0, 1];
}

/** Overlapping upright squares of `size` that cover the photo. */
export function tiles({ width, height }, size) {
  function centres(length) {
    const steps = Math.ceil((length - size) / (TILE_STEP * size));
    return steps > 0 ? range(steps + 1).map((step) => size / 2 + (step * (length - size)) / steps) : [length / 2];
  }
  return cross(centres(width), centres(height), (x, y) => ({ x, y, size, turn: 0 }));
}
