// expo-image. Its loader decodes for real, and keeps a copy in the disk cache as both systems do.
import { View } from "react-native";
import sharp from "sharp";
import { File } from "./expoFileSystem";

/** The native references that were not released. */
export const held = new Set();
export const diskCache = new Set();

export function reference(fields) {
  const made = { ...fields, release: () => held.delete(made) };
  held.add(made);
  return made;
}

export async function bitmapOf(picture) {
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, open: () => sharp(data, { raw: info }) };
}

export const Image = (props) => <View {...props} />;

Image.loadAsync = async ({ uri }, { maxWidth, maxHeight } = {}) => {
  const upright = sharp(Buffer.from(new File(uri).bytesSync())).autoOrient();
  const bitmap = await bitmapOf(upright.resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true }));
  diskCache.add(uri);
  return reference({ ...bitmap, animated: (await upright.metadata()).format === "gif" });
};
Image.clearMemoryCache = async () => true;
Image.clearDiskCache = async () => diskCache.clear();
