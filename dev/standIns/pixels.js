import { createPixels } from "../../src/device/pixels";
import createShrinker from "./pictures/createShrinker";

async function loadSkia() {
  const { LoadSkiaWeb } = require("@shopify/react-native-skia/lib/module/web");
  await LoadSkiaWeb({ locateFile: (name) => `/vendor/${name}` });
  // Skia binds to CanvasKit as it is imported.
  return require("@shopify/react-native-skia");
}

const shrink = createShrinker();
const readPhoto = async (uri, longSide) => shrink(await (await fetch(uri)).blob(), { longSide });

export const pixels = createPixels({ loadSkia, readPhoto });
