import { cropMatrix } from "./region";

export const sigmoid = (logit) => 1 / (1 + Math.exp(-logit));

/** A region of the photo as a model takes it: RGB floats, `side` pixels square, with black at `low` and white at 1. */
export function inputTensor(photo, region, { side, low }) {
  const rgba = photo.read({ width: side, height: side, matrix: cropMatrix(region, side), backdrop: region.backdrop });
  // Without a JIT, copying each level's float as an integer's bits is much quicker than working it out.
  const levels = new Int32Array(Float32Array.from({ length: 256 }, (_, byte) => low + (byte * (1 - low)) / 255).buffer);
  const rgb = new Int32Array(side * side * 3);
  for (let from = 0, to = 0, end = rgb.length; to < end; from += 4, to += 3) {
    rgb[to] = levels[rgba[from]];
    rgb[to + 1] = levels[rgba[from + 1]];
    rgb[to + 2] = levels[rgba[from + 2]];
  }
  return new Float32Array(rgb.buffer);
}
