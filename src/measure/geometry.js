import { clamp } from "../utils/clamp";

// Plane geometry in photo pixels: x to the right, y downward, degrees, clockwise positive.

export const toDegrees = (radians) => (radians * 180) / Math.PI;
export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Points are stored as fractions of the photo, which bend angles unless the photo is square. */
export const toPixels = (point, photo) => ({ x: point.x * photo.width, y: point.y * photo.height });

export const isInside = ({ x, y }, { width, height }) => x >= 0 && x <= width && y >= 0 && y <= height;

export const distance = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);
export const midpoint = (a, b) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
export const vector = (from, to) => ({ x: to.x - from.x, y: to.y - from.y });

export function distanceToSegment(point, [a, b]) {
  const { x, y } = vector(a, b);
  const along = clamp(((point.x - a.x) * x + (point.y - a.y) * y) / (x * x + y * y || 1), 0, 1);
  return distance(point, { x: a.x + along * x, y: a.y + along * y });
}

/** The unit vector from one point toward another. */
export const directionTo = (from, to) => moved({ x: 0, y: 0 }, vector(from, to), 1 / distance(from, to));

/** How far `to` lies from `from` in a direction. */
export const along = (direction, from, to) => direction.x * (to.x - from.x) + direction.y * (to.y - from.y);

export const moved = (point, direction, by) => ({ x: point.x + by * direction.x, y: point.y + by * direction.y });

export function rotated({ x, y }, degrees) {
  const [cos, sin] = [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Into (−period/2, period/2], and never −0. */
export const wrap = (degrees, period) => degrees - period * Math.ceil(degrees / period - 0.5) + 0;

/** A line has no direction, so tilts half a turn apart are the same: (−90°, 90°]. */
export const wrapTilt = (degrees) => wrap(degrees, 180);

/** The clockwise turn from one vector to another, −180° to 180°. Unlike acos, atan2 is exact on straight limbs. */
export const turnBetween = (u, v) => toDegrees(Math.atan2(u.x * v.y - u.y * v.x, u.x * v.x + u.y * v.y));

/** The angle at `b`, 0° to 180°. */
export const vertexAngle = (a, b, c) => Math.abs(turnBetween(vector(b, a), vector(b, c)));

export const AXES = { horizontal: { x: 1, y: 0 }, vertical: { x: 0, y: -1 } };

/** The clockwise turn from the reference to the line, whichever end comes first. */
export const lineTilt = (a, b, reference) => wrapTilt(turnBetween(AXES[reference], vector(a, b)));
