const FIRST_BOXES = ["ftyp", "moov", "mdat", "wide", "free"];
const INDEX_BOXES = ["ftyp", "moov", "moof"];
// About an hour of video. A larger index takes too long to unpack on a phone.
const MAX_INDEX_BYTES = 3 * 1024 * 1024;

const CLOCK_START_MS = Date.UTC(1904, 0);
// A file with no date has a zero there, counted from 1904 or from 1970.
const EARLIEST_DATE_MS = Date.UTC(1990, 0);

async function readBoxHeader(file, offset) {
  const bytes = await file.read(offset, Math.min(16, file.size - offset));
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const type = String.fromCharCode(...bytes.subarray(4, 8));
  const size = view.getUint32(0);
  if (size === 1 && bytes.length === 16) return { type, size: view.getUint32(8) * 2 ** 32 + view.getUint32(12) };
  return { type, size: size || file.size - offset };
}

/** Hops over the pictures, which may be gigabytes, and parses only the boxes that describe them. */
async function parseIndexBoxes(file) {
  // The library is large, so it is kept off the start-up path.
  const { createFile, MP4BoxBuffer } = require("mp4box");
  const movie = createFile();
  let damaged = false;
  movie.onError = () => (damaged = true);
  let parsed = 0;
  for (let offset = 0; offset + 8 <= file.size;) {
    const { type, size } = await readBoxHeader(file, offset);
    if (offset === 0 && !FIRST_BOXES.includes(type)) return null;
    if (size < 8 || offset + size > file.size) return { movie, damaged: true };
    if (INDEX_BOXES.includes(type)) {
      if (parsed + size > MAX_INDEX_BYTES) return null;
      const { buffer } = new Uint8Array(await file.read(offset, size));
      movie.appendBuffer(MP4BoxBuffer.fromArrayBuffer(buffer, parsed));
      parsed += size;
    }
    offset += size;
  }
  return { movie, damaged: damaged || !movie.moov };
}

/** The edit list says which stored frames are shown, and when: trimming a video on a phone changes only this list. */
function shownStarts(track, movieTimescale) {
  const toMs = (ticks) => (ticks * 1000) / track.mdia.mdhd.timescale;
  const stored = track.samples.map(({ cts }) => toMs(cts)).sort((a, b) => a - b);
  const edits = track.edts?.elst?.entries ?? [{ media_time: 0, segment_duration: 0 }];
  let editEnd = 0;
  return edits.flatMap((edit) => {
    const editStart = editEnd;
    const length = (edit.segment_duration * 1000) / movieTimescale;
    editEnd += length;
    if (edit.media_time < 0) return [];
    const from = toMs(edit.media_time);
    const until = from + (length || Infinity);
    // Decoders disagree on whether the frame that a cut falls in is shown, so it is left out.
    return stored.filter((start) => start >= from && start < until).map((start) => editStart + start - from);
  });
}

function recordedAt({ creation_time: seconds }) {
  const timeMs = CLOCK_START_MS + seconds * 1000;
  return timeMs > EARLIEST_DATE_MS && timeMs < Date.now() ? new Date(timeMs).toISOString() : undefined;
}

/**
 * What an MP4 or QuickTime file says of its picture: `{ damaged, codec, startsMs, recordedAt }`, the codec null where it
 * has none. Null for any other format. `file` is `{ size, read(offset, length) }`.
 */
export async function readMp4Index(file) {
  const parsed = await parseIndexBoxes(file);
  if (!parsed) return null;
  const { movie, damaged } = parsed;
  const track = movie.moov?.traks.find(({ mdia }) => mdia.hdlr.handler === "vide");
  if (!track) return { damaged, codec: null, startsMs: [] };
  const [{ type: codec }] = track.mdia.minf.stbl.stsd.entries;
  const { mvhd } = movie.moov;
  return { damaged, codec, startsMs: shownStarts(track, mvhd.timescale), recordedAt: recordedAt(mvhd) };
}
