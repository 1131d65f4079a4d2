// Decoders draw a cut-off photo with a grey lower part and report no error, so its ending is checked here.

const CHUNK_BYTES = 64 * 1024;
const JPEG_SCAN_START = 0xda;
const JPEG_END = [0xff, 0xd9];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const GIF_END = 0x3b;
const MEDIA_DATA_BOX = 0x6d646174;

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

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

async function heif({ read, size }) {
  for (let at = 0; at + 16 <= size;) {
    const box = viewOf(await read(at, 16));
    const length = box.getUint32(0) === 1 ? box.getUint32(8) * 2 ** 32 + box.getUint32(12) : box.getUint32(0);
    if (box.getUint32(4) === MEDIA_DATA_BOX) return at + length <= size;
    if (length < 8) break;
    at += length;
  }
  return false;
}

const CHECKS = {
  jpeg,
  heic: heif,
  avif: heif,
  png: (file) => hasMarker(file, PNG_END, 0),
  gif: async ({ read, size }) => (await read(size - 1, 1))[0] === GIF_END,
  webp: async ({ read, size }) => viewOf(await read(4, 4)).getUint32(0, true) + 8 <= size,
};

/** `file` is `{ size, read(offset, length) }`. A format with no marked ending counts as complete. */
export default async function isComplete(format, file) {
  return CHECKS[format]?.(file) ?? true;
}
