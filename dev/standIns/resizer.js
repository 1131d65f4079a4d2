import { UserError } from "../../src/utils/errors";
import { blobAt, temporaryUri } from "./files";

// expo-image-manipulator's web build resamples in JavaScript and encodes a full-size PNG on the way, which takes
// many seconds for a phone's photo. A canvas does the same work natively, as a phone does.
export const resizer = {
  async toJpeg(uri, { longSide, quality }) {
    const bitmap = await createImageBitmap(await blobAt(uri)).catch((cause) => {
      throw new UserError("This picture could not be opened.", { code: "undecodable", cause });
    });
    const scale = Math.min(1, longSide / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.max(1, Math.round(side * scale)));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true });
    context.imageSmoothingQuality = "medium";
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return {
      uri: temporaryUri(await canvas.convertToBlob({ type: "image/jpeg", quality }), "photo.jpg"),
      width,
      height,
    };
  },

  async clearCache() {},
};
