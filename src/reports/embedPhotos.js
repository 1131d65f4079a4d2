import { throwIfCancelled } from "../utils/errors";
import { MOST_CHARACTERS } from "./printReport";

// The photos share a budget, which keeps a report printable and bounds its memory whatever the photos are.
export const PHOTO_CHARACTERS = 0.85 * MOST_CHARACTERS;

const LONG_SIDE = 1400;
const QUALITY = 0.8;
// A first guess at a photo's characters, per square of its long side.
const USUAL_DENSITY = 0.13;

async function dataUriOf({ files }, makeJpeg, mostCharacters) {
  let longSide = Math.min(LONG_SIDE, Math.sqrt(mostCharacters / USUAL_DENSITY));
  for (;;) {
    const { uri, width, height } = await makeJpeg({ longSide: Math.floor(longSide), quality: QUALITY });
    const base64 = await files.readBase64(uri).finally(() => files.remove(uri));
    if (base64.length <= mostCharacters) return `data:image/jpeg;base64,${base64}`;
    longSide = Math.max(width, height) * 0.92 * Math.sqrt(mostCharacters / base64.length);
  }
}

/** Nothing is left in it of what the covers hide. */
function coveredJpeg(flatten, photo, covers, { longSide }) {
  const scale = Math.min(1, longSide / Math.max(photo.width, photo.height));
  const [width, height] = [photo.width, photo.height].map((side) => Math.round(side * scale));
  return flatten("photo", { photo, covers, width, height });
}

const nullIfDamaged = (error) => (error.code === "undecodable" ? null : Promise.reject(error));

/**
 * Each of `photos` as a data URI, since iOS prints no local files, or null where the file is lost. They are encoded
 * afresh, so nothing but pixels leaves. `flatten` draws those that have `covers`, by id.
 */
export default async function embedPhotos(device, photos, { covers, flatten, signal, onProgress }) {
  const sources = new Map();
  for (const [index, photo] of photos.entries()) {
    throwIfCancelled(signal);
    if (!photo.uri || sources.has(photo.uri)) continue;
    onProgress?.(index / photos.length, `Picture ${index + 1} of ${photos.length}`);
    const makeJpeg = (size) =>
      covers?.[photo.id]?.length > 0
        ? coveredJpeg(flatten, photo, covers[photo.id], size)
        : device.resizer.toJpeg(photo.uri, size);
    sources.set(photo.uri, await dataUriOf(device, makeJpeg, PHOTO_CHARACTERS / photos.length).catch(nullIfDamaged));
  }
  return photos.map(({ uri }) => sources.get(uri) ?? null);
}
