import sharp from "sharp";
import { createPixels } from "../../../src/device/pixels";

async function loadSkia() {
  await require("@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb").LoadSkiaWeb();
  const headless = require("@shopify/react-native-skia/lib/commonjs/headless");
  return { ...headless, ...headless.getSkiaExports() };
}

export async function readPhoto(file, longSide) {
  const { data, info } = await sharp(file)
    .autoOrient()
    .resize({ width: longSide, height: longSide, fit: "inside", withoutEnlargement: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

export const pixels = createPixels({ loadSkia, readPhoto });
