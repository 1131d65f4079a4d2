import { extent } from "d3-array";

const LEAST_HEIGHT = 0.45;
const LEAST_WIDTH = 0.55;
const MARGIN = 0.12;

/** The upright strip of a photo that holds a whole measured body, or undefined where too little of one is measured. */
export default function bodyColumn(measurements) {
  const points = measurements.flatMap((measurement) => measurement.points);
  const [top, bottom] = extent(points, ({ y, landmark }) => (landmark ? y : undefined));
  if (!(bottom - top >= LEAST_HEIGHT)) return undefined;
  const [left, right] = extent(points, ({ x }) => x);
  return { x: (left + right) / 2, width: Math.max(LEAST_WIDTH, right - left + 2 * MARGIN) };
}
