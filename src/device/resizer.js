import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { UserError } from "../utils/errors";
import { files } from "./files";
import { loadSkia } from "./loadLibrary";
import { jpegOver } from "./pixels";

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

// The manipulator cannot fill a background on a phone, and Android's JPEG encoder turns transparency black.
async function save(image, { quality, background }) {
  if (!background) return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  try {
    const jpeg = jpegOver(loadSkia(), await files.read(uri), { background, quality });
    return await files.writeTemporary("photo.jpg", jpeg);
  } finally {
    await files.remove(uri);
  }
}

export const resizer = {
  /**
   * A temporary JPEG of the picture: upright, without metadata, at most `longSide` long and never enlarged. A picture
   * that may be transparent needs a `background` colour.
   */
  async toJpeg(uri, { longSide, ...encoding }) {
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
      return { uri: await save(image, encoding), width: image.width, height: image.height };
    } finally {
      for (const reference of held.reverse()) reference.release();
    }
  },

  async clearCache() {
    await Image.clearMemoryCache();
    await Image.clearDiskCache();
  },
};
