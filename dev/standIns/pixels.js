import { createPixels } from "../../src/device/pixels";

async function loadSkia() {
  const { LoadSkiaWeb } = require("@shopify/react-native-skia/lib/module/web");
  await LoadSkiaWeb({ locateFile: (name) => `/vendor/${name}` });
  // Skia binds to CanvasKit as it is imported.
  return require("@shopify/react-native-skia");
}

// The image manipulator's web build resizes in JavaScript; a browser's own decoder works off the page's thread.
async function readPhoto(uri, longSide = Infinity) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, longSide / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.max(1, Math.round(side * scale)));
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  context.imageSmoothingQuality = "medium";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { width, height, data: context.getImageData(0, 0, width, height).data };
}

export const pixels = createPixels({ loadSkia, readPhoto });
