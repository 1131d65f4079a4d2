// expo-image-manipulator, for native references.
import { Platform } from "react-native";
import { cacheFile } from "./expoFileSystem";
import { bitmapOf, held, reference } from "./expoImage";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

/** With `diskFills`, iOS fails and Android leaves half a file without a word. */
export const encoder = { diskFills: false };

async function save({ width, height, open }, { format, compress = 1 }) {
  // A JPEG is black where the picture was transparent.
  const encoded =
    format === SaveFormat.PNG
      ? open().png()
      : open()
          .flatten()
          .jpeg({ quality: Math.round(compress * 100) });
  const bytes = await encoded.toBuffer();
  if (encoder.diskFills && Platform.OS === "ios") throw new Error("The volume is out of space.");
  const written = encoder.diskFills ? bytes.subarray(0, bytes.length / 2) : bytes;
  return { uri: cacheFile("ImageManipulator", "jpg", written), width, height };
}

export const ImageManipulator = {
  manipulate(source) {
    if (!held.has(source)) throw new Error("Cannot use shared object that was already released");
    if (source.animated && Platform.OS === "android") throw new Error("The drawable cannot be converted to a bitmap");
    let bitmap = Promise.resolve(source);
    const context = reference({
      resize({ width, height }) {
        bitmap = bitmap.then(({ open }) => bitmapOf(open().resize(width, height)));
        return context;
      },
      rotate(clockwiseDeg) {
        bitmap = bitmap.then(({ open }) => bitmapOf(open().rotate(clockwiseDeg)));
        return context;
      },
      async renderAsync() {
        const rendered = await bitmap;
        return reference({ ...rendered, saveAsync: (options) => save(rendered, options) });
      },
    });
    return context;
  },
};
