import { cropMatrix } from "./region";

export const sigmoid = (logit) => 1 / (1 + Math.exp(-logit));

/** A region of the photo as a model takes it: RGB floats, `side` pixels square, with black at `low` and white at 1. */
export function inputTensor(photo, region, { side, low }) {
  const rgba = photo.read({ width: side, height: side, matrix: cropMatrix(region, side), backdrop: region.backdrop });
  const rgb = new Float32Array(side * side * 3);
  const step = (1 - low) / 255;
  for (let from = 0, to = 0, end = rgb.length; to < end; from += 4, to += 3) {
    rgb[to] = rgba[from] * step + low;
    rgb[to + 1] = rgba[from + 1] * step + low;
    rgb[to + 2] = rgba[from + 2] * step + low;
  }
  return rgb;
}
