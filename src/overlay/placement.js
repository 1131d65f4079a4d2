import { clamp } from "../utils/clamp";
import { distance, distanceToSegment, midpoint } from "../measure/geometry";

// Twelfths of a turn away from the wanted heading, nearest first.
const TURNS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6].map((step) => (step * Math.PI) / 6);
const RINGS = [0, 14, 32, 56];
const COST = { turn: 6, point: 200, line: 45, reserved: 120 };
const QUIET_WEIGHT = 0.4;
const MARGIN = 2;
// How much nearer to its own line than to any other a label must be, to be read as that line's.
const OWN_LINE_SHARE = 0.7;

export const overlaps = (a, b, gap = 0) =>
  a.x < b.x + b.width + gap && b.x < a.x + a.width + gap && a.y < b.y + b.height + gap && b.y < a.y + a.height + gap;

export const covers = (rect, { x, y }, gap = 0) =>
  x >= rect.x - gap && x <= rect.x + rect.width + gap && y >= rect.y - gap && y <= rect.y + rect.height + gap;

function crosses(rect, [a, b]) {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const span = { x: Math.min(a.x, b.x), y: Math.min(a.y, b.y), width: Math.abs(dx), height: Math.abs(dy) };
  if (!overlaps(rect, span)) return false;
  const offCentre = dx * (rect.y + rect.height / 2 - a.y) - dy * (rect.x + rect.width / 2 - a.x);
  return Math.abs(offCentre) <= (span.width * rect.height + span.height * rect.width) / 2;
}

function isByOwnLine({ x, y, width, height }, { line, rivals = [] }) {
  const gapTo = (ends) => distanceToSegment({ x: x + width / 2, y: y + height / 2 }, ends);
  return rivals.every((rival) => gapTo(line) <= OWN_LINE_SHARE * gapTo(rival));
}

/**
 * Gives `place(size, wish)`, which finds a rectangle near the wish's `from`: always inside `bounds` and clear
 * of every earlier one, and off the `marks` ({ points, lines, quiet }) if it can be. Null when there is no room.
 */
export function createPlacer({ bounds, marks, scale, taken = [] }) {
  const margin = MARGIN * scale;
  const placed = [...taken];
  const isFree = (rect) => !placed.some((other) => overlaps(rect, other, margin));

  const rectAround = (x, y, { width, height }) => ({
    x: clamp(x - width / 2, bounds.x + margin, bounds.x + bounds.width - width - margin),
    y: clamp(y - height / 2, bounds.y + margin, bounds.y + bounds.height - height - margin),
    width,
    height,
  });

  function costOfHiding(rect) {
    let worst = 0;
    for (const { points, lines, quiet } of marks) {
      const hidesPoint = points.some((point) => covers(rect, point, 4 * scale));
      const cost = hidesPoint ? COST.point : lines.some((line) => crosses(rect, line)) ? COST.line : 0;
      worst = Math.max(worst, quiet ? cost * QUIET_WEIGHT : cost);
    }
    return worst;
  }

  function nearby(size, wish) {
    const { from, heading, reach, rivals = [] } = wish;
    // The middle of each line is left for its own label, which may have nowhere else to go.
    const reserved = rivals.map((ends) => midpoint(...ends)).map(({ x, y }) => rectAround(x, y, size));
    let best = { rect: null, cost: Infinity };
    for (const ring of RINGS) {
      for (const turn of TURNS) {
        let cost = ring + Math.abs(turn) * COST.turn;
        if (cost >= best.cost) break;
        const away = reach + ring * scale;
        const x = from.x + Math.cos(heading + turn) * (away + size.width / 2);
        const y = from.y + Math.sin(heading + turn) * (away + size.height / 2);
        const rect = rectAround(x, y, size);
        if (!isFree(rect) || !isByOwnLine(rect, wish)) continue;
        cost += costOfHiding(rect) + (reserved.some((spot) => overlaps(rect, spot, margin)) ? COST.reserved : 0);
        if (cost < best.cost) best = { rect, cost };
      }
    }
    return best.rect;
  }

  function anywhere(size, wish) {
    let best = { rect: null, cost: Infinity };
    for (let y = bounds.y; y <= bounds.y + bounds.height; y += size.height / 2) {
      for (let x = bounds.x; x <= bounds.x + bounds.width; x += size.width / 2) {
        const cost = distance({ x, y }, wish.from);
        const rect = cost < best.cost && rectAround(x, y, size);
        if (rect && isFree(rect) && isByOwnLine(rect, wish)) best = { rect, cost };
      }
    }
    return best.rect;
  }

  /** Between close lines, the one place that leaves no doubt is on the line itself. */
  function onLine(size, wish) {
    const rect = wish.line && rectAround(wish.from.x, wish.from.y, size);
    return rect && isFree(rect) && isByOwnLine(rect, wish) ? rect : null;
  }

  return function place(size, wish) {
    if (size.width + 2 * margin > bounds.width || size.height + 2 * margin > bounds.height) return null;
    const rect = nearby(size, wish) ?? onLine(size, wish) ?? anywhere(size, wish);
    // Lines that lie on one another still get their labels. One that only reaches into view can do without.
    if (!rect && wish.rivals && wish.line.every((end) => covers(bounds, end)))
      return place(size, { ...wish, rivals: undefined });
    if (rect) placed.push(rect);
    return rect;
  };
}
