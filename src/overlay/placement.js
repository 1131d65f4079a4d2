import { groups, range, sort } from "d3-array";
import memoize from "lodash/memoize";
import { clamp } from "../utils/clamp";
import { distanceToSegment, midpoint } from "../measure/geometry";

// Twelfths of a turn away from the wanted heading, nearest first.
const TURNS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6].map((step) => (step * Math.PI) / 6);
const RINGS = [0, 14, 32, 56];
const COST = { turn: 6, point: 200, line: 45, reserved: 120 };
const QUIET_WEIGHT = 0.4;
const MARGIN = 2;
const POINT_GAP = 4;
// About a label's height.
const CELL = 24;
// How much nearer to its own line than to any other a label must be, to be read as that line's.
const OWN_LINE_SHARE = 0.7;

const meet = (a, lengthOfA, b, lengthOfB, gap) => a < b + lengthOfB + gap && b < a + lengthOfA + gap;

export const overlaps = (a, b, gap = 0) =>
  meet(a.x, a.width, b.x, b.width, gap) && meet(a.y, a.height, b.y, b.height, gap);

export const covers = (rect, { x, y }, gap = 0) =>
  x >= rect.x - gap && x <= rect.x + rect.width + gap && y >= rect.y - gap && y <= rect.y + rect.height + gap;

/** The rectangle of which a line is a diagonal. `run` is negative for the one that rises to the right. */
function spanOf([a, b = a]) {
  const [width, height] = [Math.abs(b.x - a.x), Math.abs(b.y - a.y)];
  const rises = (b.x - a.x) * (b.y - a.y) < 0;
  return { x: Math.min(a.x, b.x), y: Math.min(a.y, b.y), width, height, run: rises ? -width : width };
}

function crosses(rect, span) {
  if (!overlaps(rect, span)) return false;
  const across = rect.x + rect.width / 2 - span.x - span.width / 2;
  const down = rect.y + rect.height / 2 - span.y - span.height / 2;
  return Math.abs(span.run * down - span.height * across) <= (span.width * rect.height + span.height * rect.width) / 2;
}

function isByOwnLine({ x, y, width, height }, { line, rivals }) {
  if (!rivals) return true;
  const gapTo = (ends) => distanceToSegment({ x: x + width / 2, y: y + height / 2 }, ends);
  return rivals.every((rival) => gapTo(line) <= OWN_LINE_SHARE * gapTo(rival));
}

/**
 * Rectangles, filed by the cells of `bounds` that they come within `gap` of, so that `isHit(rect, obstacle, gap)` is asked
 * only of those nearby.
 */
function createObstacles(bounds, cell, isHit, gap) {
  const [columns, rows] = [bounds.width, bounds.height].map((side) => Math.floor(side / cell) + 1);
  const [all, cells] = [[], new Array(columns * rows)];

  function someCell(rect, reach, visit) {
    const [x, y] = [rect.x - bounds.x, rect.y - bounds.y];
    const lastColumn = Math.min(columns - 1, (x + rect.width + reach) / cell);
    const lastRow = Math.min(rows - 1, (y + rect.height + reach) / cell);
    for (let row = Math.max(0, Math.floor((y - reach) / cell)); row <= lastRow; row += 1) {
      for (let column = Math.max(0, Math.floor((x - reach) / cell)); column <= lastColumn; column += 1) {
        if (visit(row * columns + column, rect)) return true;
      }
    }
    return false;
  }
  const file = (index, obstacle) => void (cells[index] ??= []).push(obstacle);
  const holdsHit = (index, rect) => cells[index]?.some((obstacle) => isHit(rect, obstacle, gap));

  return {
    all,
    hit: (rect) => someCell(rect, 0, holdsHit),
    add(obstacle) {
      all.push(obstacle);
      someCell(obstacle, gap, file);
    },
  };
}

/** Gives what it costs to lay a rectangle over the marks: the most for any one that it hides. */
function hidingCosts(marks, bounds, scale) {
  function obstacles(cost, spans, isHit, gap) {
    const { add, hit } = createObstacles(bounds, CELL * scale, isHit, gap);
    spans.forEach(add);
    return { cost, hit };
  }
  const kinds = groups(marks, ({ quiet }) => (quiet ? QUIET_WEIGHT : 1)).flatMap(([weight, alike]) => {
    const dots = alike.flatMap(({ points }) => points.map((point) => spanOf([point])));
    const spans = alike.flatMap(({ lines }) => lines.map(spanOf));
    return [
      obstacles(weight * COST.point, dots, covers, POINT_GAP * scale),
      obstacles(weight * COST.line, spans, crosses, 0),
    ];
  });
  const dearestFirst = sort(kinds, ({ cost }) => -cost);
  return (rect) => dearestFirst.find(({ hit }) => hit(rect))?.cost ?? 0;
}

/**
 * Gives `place(size, wish)`, which finds a rectangle near the wish's `from`: always inside `bounds` and clear
 * of every earlier one, and off the `marks` ({ points, lines, quiet }) if it can be. Null when there is no room.
 */
export function createPlacer({ bounds, marks, scale }) {
  const margin = MARGIN * scale;
  const costOfHiding = hidingCosts(marks, bounds, scale);
  const placed = createObstacles(bounds, CELL * scale, overlaps, margin);
  const isFree = (rect) => !placed.hit(rect);

  const rectAround = (x, y, { width, height }) => ({
    x: clamp(x - width / 2, bounds.x + margin, bounds.x + bounds.width - width - margin),
    y: clamp(y - height / 2, bounds.y + margin, bounds.y + bounds.height - height - margin),
    width,
    height,
  });

  function nearby(size, wish) {
    const { from, heading, reach, rivals = [] } = wish;
    // The middle of each line is left for its own label, which may have nowhere else to go.
    const reserved = rivals.map((ends) => midpoint(...ends)).map(({ x, y }) => rectAround(x, y, size));
    const costOfReserved = (rect) => (reserved.some((spot) => overlaps(rect, spot, margin)) ? COST.reserved : 0);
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
        cost += costOfHiding(rect) + costOfReserved(rect);
        if (cost < best.cost) best = { rect, cost };
      }
    }
    return best.rect;
  }

  /** Spots half a label apart all over the bounds, each a column and a row, and which of them are still `open`. */
  const latticeFor = memoize(
    (size) => {
      const stops = (start, length, side) =>
        range(Math.floor((2 * length) / side) + 1).map((nth) => start + (nth * side) / 2);
      const columns = stops(bounds.x, bounds.width, size.width).map((x) => ({ x, left: rectAround(x, 0, size).x }));
      const rows = stops(bounds.y, bounds.height, size.height).map((y) => ({
        y,
        top: rectAround(0, y, size).y,
        open: columns,
      }));
      return { rows, seen: 0 };
    },
    ({ width, height }) => `${width} ${height}`,
  );

  function openRows(size) {
    const lattice = latticeFor(size);
    for (const { x, y, width, height } of placed.all.slice(lattice.seen)) {
      for (const row of lattice.rows) {
        if (meet(row.top, size.height, y, height, margin)) {
          row.open = row.open.filter(({ left }) => !meet(left, size.width, x, width, margin));
        }
      }
    }
    lattice.seen = placed.all.length;
    return lattice.rows;
  }

  function anywhere(size, wish) {
    let best = { rect: null, cost: Infinity };
    const { from } = wish;
    const rows = openRows(size).filter(({ open }) => open.length > 0);
    for (const { y, open } of rows.sort((a, b) => Math.abs(a.y - from.y) - Math.abs(b.y - from.y))) {
      if ((y - from.y) ** 2 >= best.cost) break;
      for (const { x } of open) {
        const cost = (x - from.x) ** 2 + (y - from.y) ** 2;
        const rect = cost < best.cost && rectAround(x, y, size);
        if (rect && isByOwnLine(rect, wish)) best = { rect, cost };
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
    if (rect) placed.add(rect);
    return rect;
  };
}
