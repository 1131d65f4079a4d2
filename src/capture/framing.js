import { toRadians } from "../measure/geometry";

// Short side over long side of what the camera saves.
const SHAPES = { photo: 3 / 4, video: 9 / 16 };

/** The largest preview that fits the space and shows exactly what is saved. */
export function previewSize(mode, space, { landscape = false } = {}) {
  const aspect = landscape ? 1 / SHAPES[mode] : SHAPES[mode];
  const width = Math.min(space.width, space.height * aspect);
  return { width, height: width / aspect };
}

export function gridLines({ width, height }) {
  return [1 / 3, 2 / 3].flatMap((part) => [
    { x1: width * part, y1: 0, x2: width * part, y2: height },
    { x1: 0, y1: height * part, x2: width, y2: height * part },
  ]);
}

/** A cross through the centre that reaches every edge, turned clockwise by `turnDeg`. */
export function crossLines({ width, height }, turnDeg = 0) {
  const reach = Math.hypot(width, height) / 2;
  return [turnDeg, turnDeg + 90].map((degrees) => {
    const dx = reach * Math.cos(toRadians(degrees));
    const dy = reach * Math.sin(toRadians(degrees));
    return { x1: width / 2 - dx, y1: height / 2 - dy, x2: width / 2 + dx, y2: height / 2 + dy };
  });
}
