import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { UserError } from "../utils/errors";

// expo-image scales while it decodes; the manipulator alone would hold 800 MB for a 200 MP photo.
async function decode(uri, longSide, hold) {
  try {
    const decoded = hold(await Image.loadAsync({ uri }, { maxWidth: longSide, maxHeight: longSide }));
    // On Android, this is what refuses a GIF.
    return hold(ImageManipulator.manipulate(decoded));
  } catch (cause) {
    throw new UserError("This picture could not be opened.", { code: "undecodable", cause });
  }
}

export const resizer = {
  /** A temporary JPEG of the picture: upright, without metadata, at most `longSide` long and never enlarged. */
  async toJpeg(uri, { longSide, quality }) {
    const held = [];
    const hold = (reference) => held[held.push(reference) - 1];
    try {
      const context = await decode(uri, longSide, hold);
      let image = hold(await context.renderAsync());
      // A decoder may treat the bound as a hint.
      if (Math.max(image.width, image.height) > longSide) {
        context.resize(image.width > image.height ? { width: longSide } : { height: longSide });
        image = hold(await context.renderAsync());
      }
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return { uri: saved.uri, width: saved.width, height: saved.height };
    } finally {
      for (const reference of held.reverse()) reference.release();
    }
  },

  async clearCache() {
    await Image.clearMemoryCache();
    await Image.clearDiskCache();
  },
};
