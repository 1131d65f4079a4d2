// Photos and videos are read in pieces, as a `file` of the shape `{ size, read(offset, length) }`.

// Headers lie close together, and each read opens the file anew.
const READ_AHEAD_BYTES = 4096;

export async function openFile(files, uri) {
  let last = { offset: 0, bytes: new Uint8Array(0) };
  async function read(offset, length) {
    if (length > READ_AHEAD_BYTES) return files.read(uri, offset, length);
    if (offset < last.offset || offset + length > last.offset + last.bytes.length) {
      last = { offset, bytes: await files.read(uri, offset, READ_AHEAD_BYTES) };
    }
    return last.bytes.subarray(offset - last.offset, offset - last.offset + length);
  }
  return { size: await files.sizeOf(uri), read };
}

export const dataViewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/**
 * The boxes of an MP4, QuickTime or HEIC file, or of one of its boxes, by their headers alone. A box is
 * `{ type, start, contentStart, end }`. One whose stated size does not fit is marked `cut` and ends the list.
 */
export async function readBoxes(file, { contentStart = 0, end = file.size } = {}) {
  const boxes = [];
  for (let start = contentStart; start + 8 <= end; start = boxes.at(-1).end) {
    const header = await file.read(start, Math.min(16, end - start));
    const numbers = dataViewOf(header);
    const headerSize = numbers.getUint32(0) === 1 && header.length === 16 ? 16 : 8;
    const stated = headerSize === 16 ? numbers.getUint32(8) * 2 ** 32 + numbers.getUint32(12) : numbers.getUint32(0);
    const size = stated || end - start;
    const cut = size < headerSize || start + size > end;
    const type = String.fromCharCode(...header.subarray(4, 8));
    boxes.push({ type, start, contentStart: start + headerSize, end: cut ? end : start + size, cut });
  }
  return boxes;
}
