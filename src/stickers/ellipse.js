const TERMS = 5;

/** Gauss-Jordan on normal equations, which need no pivoting. Each row ends with its right-hand side. */
function solve(rows) {
  for (let pivot = 0; pivot < TERMS; pivot++) {
    for (let row = 0; row < TERMS; row++) {
      if (row === pivot) continue;
      const factor = rows[row][pivot] / rows[pivot][pivot];
      for (let column = pivot; column <= TERMS; column++) rows[row][column] -= factor * rows[pivot][column];
    }
  }
  return rows.map((row, index) => row[TERMS] / row[index]);
}

/**
 * The least-squares ellipse through points that surround `inside`, or null if they make none. About its centre
 * (x, y) it is xx·dx² + xy·dx·dy + yy·dy² = 1.
 */
export function fitEllipse(points, inside) {
  if (points.length <= TERMS) return null;
  const rows = Array.from({ length: TERMS }, () => Array(TERMS + 1).fill(0));
  for (const point of points) {
    const dx = point.x - inside.x;
    const dy = point.y - inside.y;
    const terms = [dx * dx, dx * dy, dy * dy, dx, dy, 1];
    for (let row = 0; row < TERMS; row++) {
      for (let column = 0; column <= TERMS; column++) rows[row][column] += terms[row] * terms[column];
    }
  }

  const [a, b, c, d, e] = solve(rows);
  const determinant = 4 * a * c - b * b;
  if (!(determinant > 0 && a > 0)) return null;
  const dx = (b * e - 2 * c * d) / determinant;
  const dy = (b * d - 2 * a * e) / determinant;
  const [xx, xy, yy] = [a, b, c].map((term) => term / (1 - (d * dx + e * dy) / 2));
  const spread = Math.hypot(xx - yy, xy);
  const [major, minor] = [-spread, spread].map((part) => Math.sqrt(2 / (xx + yy + part)));
  return { x: inside.x + dx, y: inside.y + dy, xx, xy, yy, major, minor };
}

/** How far out (dx, dy) lies from the ellipse's centre: 0 there and 1 on the rim. */
export const depthOf = ({ xx, xy, yy }, dx, dy) => Math.sqrt(xx * dx * dx + xy * dx * dy + yy * dy * dy);

/** Pixels from the point to the rim, along the line through the centre. */
export function distanceToRim(ellipse, point) {
  const dx = point.x - ellipse.x;
  const dy = point.y - ellipse.y;
  return Math.sqrt(dx * dx + dy * dy) * Math.abs(1 - 1 / depthOf(ellipse, dx, dy));
}
