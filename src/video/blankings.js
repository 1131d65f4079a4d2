// Where a video file holds more than its picture and sound. Nothing is moved, so every offset in the file stays true.
// A blanking is `{ start, end }` for zeros, or `{ start, bytes }`. Made in order, they leave a file that plays at every
// step, and in which the rest of them are found again.
import { bisectRight, range, sort, sum } from "d3-array";
import once from "lodash/once";
import { dataViewOf, readBoxes } from "../utils/binaryFile";
import matroskaBlankings from "./matroskaBlankings";

// What playing needs. Makers keep inventing places for the rest: udta, meta, uuid (XMP), sefd, gps and more.
const NEEDED = {
  file: ["ftyp", "styp", "moov", "mdat", "moof", "mfra", "sidx", "ssix"],
  moov: ["mvhd", "iods", "trak", "mvex"],
  trak: ["tkhd", "tapt", "edts", "mdia"],
  mdia: ["mdhd", "hdlr", "elng", "minf"],
  minf: ["vmhd", "smhd", "nmhd", "gmhd", "sthd", "hmhd", "hdlr", "dinf", "stbl"],
  moof: ["mfhd", "traf"],
};
const PLAYED = ["vide", "soun"];
const FREE = new TextEncoder().encode("free");
const MAX_TABLE_BYTES = 16e6;

function createReader(file) {
  // A fragmented file has thousands of boxes at its top, and each costs a read.
  const topBoxes = once(() => readBoxes(file));
  const boxesIn = (box) => (box.type === "file" ? topBoxes() : readBoxes(file, box));
  const all = async (box, ...types) =>
    (box ? await boxesIn(box) : []).filter(({ type, cut }) => !cut && types.includes(type));
  const find = async (box, type, ...path) => (type ? find((await all(box, type))[0], ...path) : box);

  /** The content as 32-bit numbers. One past its end is NaN. */
  async function wordsOf(box) {
    const length = box ? Math.min(box.end - box.contentStart, MAX_TABLE_BYTES) : 0;
    const view = length && dataViewOf(await file.read(box.contentStart, length));
    return (index) => (4 * index + 4 <= length ? view.getUint32(4 * index) : NaN);
  }

  async function describe(box) {
    const header = await wordsOf(await find(box, "tkhd"));
    const handler = await find(box, "mdia", "hdlr");
    const kind = handler && String.fromCharCode(...(await file.read(handler.contentStart + 8, 4)));
    const tables = await find(box, "mdia", "minf", "stbl");
    return { box, kind, tables, id: header(header(0) >>> 24 ? 5 : 3), played: PLAYED.includes(kind) };
  }

  return { file, topBoxes, boxesIn, all, find, wordsOf, describe };
}

const longAt = (word, index) => word(index) * 2 ** 32 + word(index + 1);

/** Where a track's chunks lie. If its tables disagree, or count sound in samples and not bytes, none has an `end`. */
async function chunksOf({ find, wordsOf }, { tables, kind }) {
  const wide = await find(tables, "co64");
  const offsets = await wordsOf(wide ?? (await find(tables, "stco")));
  const [runs, sizes] = [await wordsOf(await find(tables, "stsc")), await wordsOf(await find(tables, "stsz"))];
  const startOf = (chunk) => (wide ? longAt(offsets, 2 + 2 * chunk) : offsets(2 + chunk));
  if (Number.isNaN(startOf(offsets(1) - 1))) return [{ start: NaN }];

  const [sameSize, samples] = [sizes(1), sizes(2)];
  let [run, sample] = [0, 0];
  const chunks = range(offsets(1)).map((chunk) => {
    while (run + 1 < runs(1) && runs(5 + 3 * run) <= chunk + 1) run++;
    const count = runs(3 + 3 * run);
    let length = sameSize * count;
    for (let next = 0; !sameSize && next < count && length >= 0; next++) length += sizes(3 + sample + next);
    sample += count;
    return { start: startOf(chunk), end: startOf(chunk) + length };
  });
  const isSure = sample === samples && !(kind === "soun" && sameSize) && chunks.every(({ end }) => end >= 0);
  return isSure ? chunks : chunks.map(({ start }) => ({ start }));
}

const wordsFor = (flags, bits) => bits.filter((bit) => flags & bit).length;

/** Where a fragment's runs of samples lie, each with its track's `id`. Flags say which fields a box has. */
async function runsOf({ all, find, wordsOf, file }, fragment, usualSizes) {
  const runs = [];
  let end = fragment.start;
  for (const part of await all(fragment, "traf")) {
    const header = await wordsOf(await find(part, "tfhd"));
    const [flags, id] = [header(0), header(1)];
    const base = flags & 0x1 ? longAt(header, 2) : flags & 0x20000 ? fragment.start : end;
    const sameSize = flags & 0x10 ? header(2 + wordsFor(flags, [0x1, 0x1, 0x2, 0x8])) : usualSizes.get(id);
    end = base;
    for (const table of await all(part, "trun")) {
      const run = await wordsOf(table);
      const count = Math.min(run(1), file.size);
      const start = run(0) & 0x1 ? base + (run(2) | 0) : end;
      const [first, stride] = [2 + wordsFor(run(0), [0x1, 0x4, 0x100]), wordsFor(run(0), [0x100, 0x200, 0x400, 0x800])];
      const sizeOf = (sample) => run(first + sample * stride);
      const listed = () => (Number.isNaN(sizeOf(count - 1)) ? NaN : sum(range(count), sizeOf));
      end = start + (count && (run(0) & 0x200 ? listed() : count * sameSize));
      runs.push({ id, start, end });
    }
  }
  return runs;
}

/** The stretches that hold picture or sound, in order. Null if that cannot be told. */
async function playedSpans(reader, { tracks, extension, fragments }) {
  const lists = [];
  for (const track of tracks) lists.push((await chunksOf(reader, track)).map((chunk) => ({ ...chunk, id: track.id })));
  const usualSizes = new Map();
  for (const box of await reader.all(extension, "trex")) {
    const defaults = await reader.wordsOf(box);
    usualSizes.set(defaults(1), defaults(4));
  }
  for (const fragment of fragments) lists.push(await runsOf(reader, fragment, usualSizes));

  const chunks = sort(lists.flat(), ({ start }) => start);
  // A chunk of unknown length is kept up to the next one, or to the end of its box.
  const boxEnds = (await reader.topBoxes()).map(({ end }) => end);
  const edges = sort([...chunks.map(({ start }) => start), ...boxEnds].filter(Number.isFinite));
  const spans = chunks
    .filter(({ id }) => tracks.some((track) => track.played && Object.is(track.id, id)))
    .map(({ start, end }) => ({ start, end: end ?? edges[bisectRight(edges, start)] ?? start }));
  return spans.every(({ start, end }) => end >= start) ? spans : null;
}

/** Gives the function that lists what of a stretch lies outside these ordered spans. */
function outsideOf(spans) {
  let reached = 0;
  const reaches = spans.map(({ end }) => (reached = Math.max(reached, end)));
  return (start, end) => {
    const gaps = [];
    let at = start;
    for (let next = bisectRight(reaches, start); spans[next]?.start < end; at = reaches[next++]) {
      gaps.push({ start: at, end: spans[next].start });
    }
    return [...gaps, { start: at, end }].filter((gap) => gap.start < gap.end);
  };
}

async function mp4Blankings(file) {
  const reader = createReader(file);
  const whole = { type: "file", contentStart: 0, end: file.size };
  const movie = await reader.find(whole, "moov");
  const tracks = [];
  for (const box of await reader.all(movie, "trak")) tracks.push(await reader.describe(box));
  if (!tracks.some(({ kind }) => kind === "vide")) return null;

  const extension = await reader.find(movie, "mvex");
  const spans = await playedSpans(reader, { tracks, extension, fragments: await reader.all(whole, "moof") });
  if (!spans) return null;
  const outside = outsideOf(spans);
  // Fragments name their tracks, so there the emptied ones stay listed.
  const dropped = extension ? [] : tracks.filter(({ played }) => !played).map(({ box }) => box.start);

  async function within(parent) {
    const found = [];
    for (const box of await reader.boxesIn(parent)) {
      const { type, start, contentStart, end } = box;
      if (!NEEDED[parent.type].includes(type) || dropped.includes(start)) {
        const [clear] = outside(start + 4, start + 8);
        if (clear?.end - clear?.start === FREE.length) found.push({ start: start + 4, bytes: FREE });
        found.push(outside(contentStart, end));
      } else if (type in NEEDED) found.push(await within(box));
      // The maker, and a name such as "GoPro AVC".
      else if (type === "hdlr") found.push(outside(contentStart + 12, end));
    }
    return found.flat();
  }

  async function encoderNames({ tables }) {
    const list = await reader.find(tables, "stsd");
    const formats = list ? await readBoxes(file, { ...list, contentStart: list.contentStart + 8 }) : [];
    // The vendor and the compressor's name.
    return formats.flatMap(({ contentStart: at, end }) =>
      at + 74 <= end ? [...outside(at + 12, at + 16), ...outside(at + 42, at + 74)] : [],
    );
  }

  // Between the chunks lie timed GPS and motion data, and indexes that a recorder wrote as it went. They go before the
  // tracks that say where they are.
  const data = (await reader.topBoxes()).filter(({ type }) => type === "mdat");
  const found = [data.flatMap(({ contentStart, end }) => outside(contentStart, end)), await within(whole)];
  for (const track of tracks) if (track.kind === "vide") found.push(await encoderNames(track));
  return found.flat();
}

/** Null for a file that is not MP4, QuickTime, WebM or Matroska, or whose picture cannot be told from the rest. */
export default async function blankingsOf(file) {
  return (await matroskaBlankings(file)) ?? mp4Blankings(file);
}
