// Shading mostly changes brightness, while a white sticker on pale skin differs mostly in hue, so hue counts for more.
const HUE_WEIGHT = 1.15;
// JPEG smears hue across a small sticker, so uneven hue counts for little.
const UNEVEN_HUE_WEIGHT = 0.1;

export function colourGap(a, b) {
  const light = a[0] - b[0];
  const blue = a[1] - b[1];
  const red = a[2] - b[2];
  return Math.sqrt(light * light + blue * blue + red * red);
}

function lightAndHue(rgba, side, step) {
  const values = new Float32Array((side / step) ** 2 * 3);
  const share = 1 / (step * step);
  for (let top = 0, to = 0; top < side; top += step) {
    for (let left = 0; left < side; left += step, to += 3) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let y = top; y < top + step; y++) {
        for (let from = (y * side + left) * 4, end = from + step * 4; from < end; from += 4) {
          red += rgba[from];
          green += rgba[from + 1];
          blue += rgba[from + 2];
        }
      }
      const light = 0.299 * red + 0.587 * green + 0.114 * blue;
      values[to] = light * share;
      values[to + 1] = (blue - light) * share * HUE_WEIGHT;
      values[to + 2] = (red - light) * share * HUE_WEIGHT;
    }
  }
  return values;
}

/**
 * A square of RGBA pixels, shrunk by `step`, as brightness and two hue values. Pixel (0, 0) covers 0 to 1, so its
 * centre is at 0.5.
 */
export function colourField(rgba, side, step) {
  const width = side / step;
  const values = lightAndHue(rgba, side, step);

  /** The gap between two whole pixels, each given as y * width + x. */
  function pixelGap(a, b) {
    const light = values[a * 3] - values[b * 3];
    const blue = values[a * 3 + 1] - values[b * 3 + 1];
    const red = values[a * 3 + 2] - values[b * 3 + 2];
    return Math.sqrt(light * light + blue * blue + red * red);
  }

  /** How unevenly the colour runs through a pixel from `offset` on either side. A steady slope of light is even. */
  function bendAt(pixel, offset) {
    const before = (pixel - offset) * 3;
    const after = (pixel + offset) * 3;
    const at = pixel * 3;
    const light = Math.abs(values[before] + values[after] - 2 * values[at]);
    const blue = Math.abs(values[before + 1] - values[at + 1]) + Math.abs(values[after + 1] - values[at + 1]);
    const red = Math.abs(values[before + 2] - values[at + 2]) + Math.abs(values[after + 2] - values[at + 2]);
    return Math.sqrt(light * light + (blue * blue + red * red) * UNEVEN_HUE_WEIGHT) / 2;
  }

  function colourAt(x, y) {
    const across = Math.min(Math.max(x - 0.5, 0), width - 1.001);
    const down = Math.min(Math.max(y - 0.5, 0), width - 1.001);
    const right = across - (across | 0);
    const below = down - (down | 0);
    const colour = [0, 0, 0];
    for (let channel = 0, top = ((down | 0) * width + (across | 0)) * 3; channel < 3; channel++, top++) {
      const bottom = top + width * 3;
      const upper = values[top] + (values[top + 3] - values[top]) * right;
      const lower = values[bottom] + (values[bottom + 3] - values[bottom]) * right;
      colour[channel] = upper + (lower - upper) * below;
    }
    return colour;
  }

  return { width, pixelGap, bendAt, colourAt };
}
