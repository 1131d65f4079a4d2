import { createReader } from "exifreader/core";
import { webp } from "exifreader/formats";
import { exif } from "exifreader/groups";
import { UserError } from "../../src/utils/errors";
import { blobAt, temporaryUri } from "./files";

// EXIF orientations 1 to 8, as a clockwise turn and whether a mirroring follows it.
const ORIENTATIONS = [[0], [0, true], [180], [180, true], [90, true], [90], [270, true], [270]];

/** Chromium's decoder turns every format upright but WebP. */
async function turnLeftToDo(blob) {
  const isWebp = (await blob.slice(8, 12).text()) === "WEBP";
  const tags = isWebp ? await createReader({ formats: [webp], groups: [exif] }).load(blob) : {};
  return ORIENTATIONS[tags.exif?.Orientation?.value - 1] ?? ORIENTATIONS[0];
}

// expo-image-manipulator's web build resamples in JavaScript and encodes a full-size PNG on the way, which takes
// many seconds for a phone's photo. A canvas does the same work natively, as a phone does.
export const resizer = {
  async toJpeg(uri, { longSide, quality, background = "black" }) {
    const blob = await blobAt(uri);
    const bitmap = await createImageBitmap(blob).catch((cause) => {
      throw new UserError("This picture could not be opened.", { code: "undecodable", cause });
    });
    const [turnDeg, mirrored] = await turnLeftToDo(blob);
    const scale = Math.min(1, longSide / Math.max(bitmap.width, bitmap.height));
    const [across, down] = [bitmap.width, bitmap.height].map((side) => Math.max(1, Math.round(side * scale)));
    const [width, height] = turnDeg % 180 ? [down, across] : [across, down];
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true });
    context.fillStyle = background;
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = "medium";
    context.translate(width / 2, height / 2);
    context.scale(mirrored ? -1 : 1, 1);
    context.rotate((turnDeg * Math.PI) / 180);
    context.drawImage(bitmap, -across / 2, -down / 2, across, down);
    bitmap.close();
    return {
      uri: temporaryUri(await canvas.convertToBlob({ type: "image/jpeg", quality }), "photo.jpg"),
      width,
      height,
    };
  },

  async clearCache() {},
};
