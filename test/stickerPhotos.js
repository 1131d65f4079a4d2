import sharp from "sharp";

/** A photo as `device.pixels.open` gives it, over RGBA pixels in memory. */
export function photoOf({ data, width, height }) {
  function readRect(rect) {
    const pixels = new Uint8Array(rect.width * rect.height * 4);
    const [left, right] = [Math.max(0, rect.x), Math.min(width, rect.x + rect.width)];
    for (let y = Math.max(0, rect.y); y < Math.min(height, rect.y + rect.height) && left < right; y++) {
      const row = data.subarray((y * width + left) * 4, (y * width + right) * 4);
      pixels.set(row, ((y - rect.y) * rect.width + left - rect.x) * 4);
    }
    return pixels;
  }
  return { width, height, readRect };
}

export async function decodePhoto(file) {
  const { data, info } = await sharp(file)
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return photoOf({ data, ...info });
}

const SHADE =
  '<linearGradient id="shade"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.22"/></linearGradient>';

function stickerMarkup({ x, y, radius, colour, aspect = 1, turnDeg = 0 }) {
  const shape = `rx="${radius}" ry="${radius * aspect}" transform="translate(${x} ${y}) rotate(${turnDeg})"`;
  return `<ellipse ${shape} fill="${colour}"/><ellipse ${shape} fill="url(#shade)"/>`;
}

/** Draws shaded stickers on an image, softens it as a lens would, and passes it through JPEG. */
export async function withStickers(image, stickers, { quality = 85, blur = false } = {}) {
  const { width, height } = await sharp(image).metadata();
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${SHADE}${stickers.map(stickerMarkup).join("")}</svg>`;
  const { data, info } = await sharp(image)
    .composite([{ input: Buffer.from(svg) }])
    .raw()
    .toBuffer({ resolveWithObject: true });
  return decodePhoto(await sharp(data, { raw: info }).blur(blur).jpeg({ quality }).toBuffer());
}
