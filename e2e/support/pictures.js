import { readFile } from "node:fs/promises";
import sharp from "sharp";

/** A JPEG of one colour, as a file to import: whatever else shows in an export was drawn by the app. */
export async function plainPhoto([r, g, b], { width = 900, height = 1200 } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: { r, g, b } } });
  return { name: "plain.jpg", mimeType: "image/jpeg", buffer: await image.jpeg().toBuffer() };
}

/** A test for pixels of about that colour, allowing for JPEG's errors. */
export const near =
  (color, slack = 24) =>
  (pixel) =>
    color.every((channel, index) => Math.abs(channel - pixel[index]) <= slack);

/** A decoded image: `at` gives the colour of a pixel, and `count` how many in a rectangle pass a test. */
export async function pixelsOf(bytes) {
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const at = (x, y) => {
    const start = 3 * (Math.floor(y) * info.width + Math.floor(x));
    return [data[start], data[start + 1], data[start + 2]];
  };
  function count(passes, { x = 0, y = 0, width = info.width - x, height = info.height - y } = {}) {
    let found = 0;
    for (let row = y; row < y + height; row += 1) {
      for (let column = x; column < x + width; column += 1) found += passes(at(column, row)) ? 1 : 0;
    }
    return found;
  }
  return { width: info.width, height: info.height, at, count };
}

export const bytesAt = async (page, uri) =>
  Buffer.from(await page.evaluate((place) => window.stanceline.device.files.readBase64(place), uri), "base64");

/** The stand-in photo library, as `{ name, url }`. */
export const photoLibrary = (page) => page.evaluate(() => window.stanceline.simulation.getState().photoLibrary);

/** Taps Export to Photos, and gives what arrived there. */
export async function exportedPhoto({ page, tap }) {
  const before = (await photoLibrary(page)).length;
  await tap("Export to Photos");
  await page.waitForFunction((count) => window.stanceline.simulation.getState().photoLibrary.length > count, before);
  const { name, url } = (await photoLibrary(page)).pop();
  return { name, bytes: await bytesAt(page, url) };
}

/** Taps a button, and gives the file that it hands to the share sheet. */
export async function sharedFile({ page, tap }, button = "Share") {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(button)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Every measurement image, newest first, with its file's `bytes`. */
export async function savedImages(page) {
  const { items } = await page.evaluate(() => window.stanceline.storage.library.page({ type: "image" }));
  return Promise.all(items.map(async (image) => ({ ...image, bytes: await bytesAt(page, image.uri) })));
}

/** Taps Save image in Measure, and gives the new image. */
export async function saveImage(app) {
  await app.tap("Save image");
  await app.text("Image saved in the app").waitFor();
  return (await savedImages(app.page))[0];
}
