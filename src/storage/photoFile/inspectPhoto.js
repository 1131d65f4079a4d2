import { dataViewOf, openFile, readBoxes } from "../../utils/binaryFile";
import { UserError } from "../../utils/errors";

const CHUNK_BYTES = 64 * 1024;
const JPEG_SCAN_START = 0xda;
const JPEG_END = [0xff, 0xd9];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const GIF_END = 0x3b;
const HEIF_PARTS = ["meta", "mdat"];

// From the end, since the marker is last unless the camera appended a motion clip or its own notes.
async function hasMarker({ read, size }, marker, from) {
  for (let end = size; end > from; end -= CHUNK_BYTES) {
    const start = Math.max(from, end - CHUNK_BYTES - marker.length);
    const bytes = await read(start, end - start);
    for (let at = bytes.length - marker.length; at >= 0; at--) {
      if (bytes[at] === marker[0] && marker.every((byte, offset) => bytes[at + offset] === byte)) return true;
    }
  }
  return false;
}

// The segments are skipped first, because an embedded thumbnail has an end marker of its own.
async function jpeg(file) {
  for (let at = 2; at + 4 <= file.size;) {
    const [lead, marker, high, low] = await file.read(at, 4);
    if (lead !== 0xff || marker === JPEG_SCAN_START) return hasMarker(file, JPEG_END, at);
    at += marker === 0xff ? 1 : 2 + high * 256 + low;
  }
  return false;
}

// Only these boxes must be whole: some phones append notes of their own that are no box at all.
async function heif(file) {
  const boxes = (await readBoxes(file)).filter(({ type }) => HEIF_PARTS.includes(type));
  return HEIF_PARTS.every((part) => boxes.some(({ type }) => type === part)) && !boxes.some(({ cut }) => cut);
}

// Decoders draw a cut-off photo with a grey lower part and report no error, so its ending is checked here.
const CHECKS = {
  jpeg,
  heic: heif,
  avif: heif,
  png: (file) => hasMarker(file, PNG_END, 0),
  gif: async ({ read, size }) => (await read(size - 1, 1))[0] === GIF_END,
  webp: async ({ read, size }) => dataViewOf(await read(4, 4)).getUint32(0, true) + 8 <= size,
};

/** A format with no marked ending counts as complete. */
export async function isComplete(format, file) {
  return CHECKS[format]?.(file) ?? true;
}

const MAX_MEGAPIXELS = 250;
const MAX_MEGABYTES = 200;

// Its libraries are large, so it is kept off the start-up path.
const readTags = (file) => require("./readTags").default(file);

const refuse = (code, message) => new UserError(message, { code });

/** Gives a photo file's `{ format, width, height, takenAt, fovDeg }` without decoding it, or refuses it with the cause. */
export default async function inspectPhoto(files, asset) {
  const file = await openFile(files, asset.uri);
  if (!file.size) throw refuse("empty", "This file is empty. Choose another photo.");
  if (file.size > MAX_MEGABYTES * 1e6) {
    throw refuse("tooLarge", `This file is too large. A photo can have at most ${MAX_MEGABYTES} MB.`);
  }

  const tags = await readTags(file);
  if (!tags) {
    throw refuse("notAPhoto", "This file is not a photo that can be opened. Choose a JPEG, HEIC, PNG or WebP image.");
  }
  const { format, width = asset.width, height = asset.height } = tags;
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels > MAX_MEGAPIXELS) {
    throw refuse(
      "tooLarge",
      `This photo is too large: it has ${megapixels} megapixels, and the limit is ${MAX_MEGAPIXELS}.`,
    );
  }

  if (!(await isComplete(format, file))) {
    throw refuse("cutOff", "This photo is cut off: the file is incomplete. Copy or download it again.");
  }
  return { ...tags, width, height };
}
