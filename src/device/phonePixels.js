import { loadSkia } from "./loadLibrary";
import { createPixels } from "./pixels";

/** The pixel service on a phone, where the `resizer` service shrinks a photo off the JavaScript thread. */
export function createPhonePixels({ files, resizer }) {
  async function readPhoto(uri, longSide) {
    if (!longSide) return files.read(uri);
    const copy = await resizer.toJpeg(uri, { longSide, quality: 0.95 });
    try {
      return await files.read(copy.uri);
    } finally {
      await files.remove(copy.uri);
    }
  }

  return createPixels({ loadSkia, readPhoto });
}
