// The figure is drawn standing straight, in centimetres with y up. A warp carries a point of that drawing into the pose.
// Nothing here comes from src/measure, so that tests can hold the two against each other.

export const sin = (deg) => Math.sin((deg * Math.PI) / 180);
export const cos = (deg) => Math.cos((deg * Math.PI) / 180);
export const add = (a, b) => [a[0] + b[0], a[1] + b[1]];
export const subtract = (a, b) => [a[0] - b[0], a[1] - b[1]];
export const between = (a, b, share) => [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
/** Anticlockwise. */
export const rotate = ([x, y], deg) => [x * cos(deg) - y * sin(deg), x * sin(deg) + y * cos(deg)];

const heading = ([x, y]) => (Math.atan2(y, x) * 180) / Math.PI;
const shortWay = (deg) => deg - 360 * Math.round(deg / 360);

function ease(value, from, to) {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

/** The point halfway along a → b, pushed to the left of that line until the path through it bends by `deg`. */
export function apex(a, b, deg) {
  const middle = between(a, b, 0.5);
  return between(middle, add(middle, rotate(subtract(b, middle), 90)), sin(deg / 2) / cos(deg / 2));
}

export const rigid = (rest, posed, deg) => (point) => add(posed, rotate(subtract(point, rest), deg));

/** Follows `lower` below the height `from` and `upper` above `to`. */
export const blend = (lower, upper, from, to) => (point) =>
  between(lower(point), upper(point), ease(point[1], from, to));

/**
 * Bends a limb through its joints, listed from the top as `{ rest, posed, soft }`. Flesh within `soft` centimetres of a
 * joint turns gradually, and `flatten` (0 to 1) draws its back in, like a taut muscle. `topDeg` and `endDeg` turn what
 * lies above the first joint and below the last.
 */
export function limb(joints, topDeg, endDeg) {
  const inner = joints.slice(1).map((joint, index) => {
    const [x, y] = subtract(joint.rest, joints[index].rest);
    const posed = subtract(joint.posed, joints[index].posed);
    const stretch = Math.sqrt(Math.hypot(...posed) ** 2 - x * x) / Math.abs(y);
    return { stretch, deg: heading(posed) - heading([x, y * stretch]) };
  });
  const bones = [{ stretch: 1, deg: topDeg }, ...inner, { stretch: 1, deg: endDeg ?? inner.at(-1).deg }];

  return (point) => {
    const gaps = joints.map((joint) => Math.abs(joint.rest[1] - point[1]));
    const nearest = gaps.indexOf(Math.min(...gaps));
    const { rest, posed, soft, flatten = 0 } = joints[nearest];
    const [above, below] = bones.slice(nearest);
    const [x, y] = subtract(point, rest);
    const flesh = [x, y * (y > 0 ? above : below).stretch];
    const share = ease(y, soft, -soft);
    const onArc = rotate(flesh, above.deg + shortWay(below.deg - above.deg) * share);
    const onChord = between(rotate(flesh, above.deg), rotate(flesh, below.deg), share);
    return add(posed, between(onArc, onChord, x < 0 ? flatten : 0));
  };
}
