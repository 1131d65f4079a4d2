import { curveCatmullRom, curveCatmullRomClosed, line } from "d3-shape";

// Bodies are drawn in centimetres: x from the midline, y down from the crown.
export const STATURE = 170;

/** "1,2 3,4" as `[[1, 2], [3, 4]]`. */
export const knots = (text) =>
  text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(",").map(Number));

export const flipped = (points) => points.map(([x, y]) => [-x, y]);

/** A symmetric shape from the half that starts and ends on the midline. */
export const whole = (half) => [...half, ...flipped(half.slice(1, -1)).reverse()];

export const straightLine = line().digits(1);
export const openCurve = line().curve(curveCatmullRom).digits(1);
export const closedCurve = line().curve(curveCatmullRomClosed).digits(1);
