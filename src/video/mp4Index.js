import { sum } from "d3-array";
import memoize from "lodash/memoize";
import { dataViewOf, readBoxes } from "../utils/binaryFile";
import { parseTagDate, usableDate } from "../utils/fileDates";

const FIRST_BOXES = ["ftyp", "moov", "mdat", "wide", "free"];
// Over an hour at 60 frames a second. More take too long to list on a phone.
const MAX_FRAMES = 250000;
const MAX_TABLE_BYTES = 16 * MAX_FRAMES;
const MAX_TAG_BYTES = 256;

const APPLE_DATE_KEY = "com.apple.quicktime.creationdate";
const CLOCK_START_MS = Date.UTC(1904, 0);
// Some cameras count from 1970 where the format counts from 1904, which puts their videos 66 years back.
const EARLIEST_DATE_MS = Date.UTC(1990, 0);

class DamagedTableError extends Error {}

/**
 * Finds boxes by their path and parses them one by one. Given a whole index, mp4box would make an object for each sample
 * of each track, however many the file claims: 48,000 a second for uncompressed sound.
 */
function createBoxReader(file) {
  // The library is large, so it is kept off the start-up path.
  const { createFile, MP4BoxBuffer } = require("mp4box");
  const inside = memoize((box, skip = 0) =>
    box ? readBoxes(file, { ...box, contentStart: box.contentStart + skip }) : [],
  );
  const all = async (box, type) => (await inside(box)).filter((child) => child.type === type);
  const content = (box, length) => file.read(box.contentStart, Math.min(length, box.end - box.contentStart));

  async function find(box, type, ...path) {
    return type ? find((await all(box, type))[0], ...path) : box;
  }

  async function parse(...path) {
    const box = await find(...path);
    if (!box) return undefined;
    const { buffer } = new Uint8Array(await file.read(box.start, Math.min(box.end - box.start, MAX_TABLE_BYTES)));
    const parser = createFile();
    parser.appendBuffer(MP4BoxBuffer.fromArrayBuffer(buffer, 0));
    return parser.boxes[0];
  }

  return {
    inside,
    all,
    find,
    parse,
    text: async (box) => box && String.fromCharCode(...(await content(box, MAX_TAG_BYTES))),
    number: async (box, offset) => dataViewOf(await content(box, offset + 4)).getUint32(offset),
  };
}

/** A table lists runs of frames that share a value. Gives a value a frame. */
function unpackRuns(lengths, values, frameCount) {
  const unpacked = new Float64Array(frameCount);
  let frame = 0;
  lengths.forEach((length, run) => unpacked.fill(values[run], frame, (frame += length)));
  return unpacked;
}

/** The frames that the track's own tables list, as `{ lengths, delays }` in its ticks. Null if there are too many. */
async function listedFrames(boxes, track, fileSize) {
  const tables = await boxes.find(track, "mdia", "minf", "stbl");
  const sizes = (await boxes.find(tables, "stsz")) ?? (await boxes.find(tables, "stz2"));
  const stated = await boxes.number(sizes, 8);
  if (stated > fileSize) throw new DamagedTableError();
  if (stated > MAX_FRAMES) return null;

  const [times, delays] = [await boxes.parse(tables, "stts"), await boxes.parse(tables, "ctts")];
  const count = Math.min(stated, sum(times.sample_counts));
  return {
    lengths: unpackRuns(times.sample_counts, times.sample_deltas, count),
    delays: delays ? unpackRuns(delays.sample_counts, delays.sample_offsets, count) : [],
  };
}

/** When each stored frame starts, in the track's ticks. A screen recorder lists them in fragments, as it goes. */
async function storedStarts(boxes, { movie, track, fragments, fileSize }) {
  const starts = [];
  let clock = 0;
  const append = ({ lengths, delays }) =>
    lengths.forEach((length, frame) => {
      starts.push(clock + (delays[frame] ?? 0));
      clock += length;
    });

  const listed = await listedFrames(boxes, track, fileSize);
  if (!listed) return [];
  append(listed);

  const { track_id: id } = await boxes.parse(track, "tkhd");
  const defaults = await boxes.parse(movie, "mvex");
  const usualLength = defaults?.trexs.find(({ track_id }) => track_id === id)?.default_sample_duration;
  for (const fragment of fragments) {
    for (const part of await boxes.all(fragment, "traf")) {
      const header = await boxes.parse(part, "tfhd");
      if (header.track_id !== id) continue;
      clock = (await boxes.parse(part, "tfdt"))?.baseMediaDecodeTime ?? clock;
      for (const table of await boxes.all(part, "trun")) {
        const count = await boxes.number(table, 4);
        if (count > fileSize) throw new DamagedTableError();
        if (starts.length + count > MAX_FRAMES) return [];
        const run = await boxes.parse(table);
        const lengthOf = (_, frame) => run.sample_duration[frame] ?? (header.default_sample_duration || usualLength);
        append({ lengths: Array.from({ length: count }, lengthOf), delays: run.sample_composition_time_offset });
      }
    }
  }
  return starts;
}

/** The edit list says which stored frames are shown, and when: trimming a video on a phone changes only this list. */
function shownStarts(starts, { timescale, movieTimescale, edits = [{ media_time: 0, segment_duration: 0 }] }) {
  const toMs = (ticks) => (ticks * 1000) / timescale;
  const stored = starts.map(toMs).sort((a, b) => a - b);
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

/** The text of Apple's date tag. A tag's type is its place in the list of keys, counted from 1. */
async function appleDate(boxes, holder) {
  const meta = await boxes.find(holder, "meta");
  if (!meta) return undefined;
  // In an MP4 the box begins with a version of zero, and in a QuickTime file with its first child.
  const parts = await boxes.inside(meta, (await boxes.number(meta, 0)) === 0 ? 4 : 0);
  const [keys, tags] = ["keys", "ilst"].map((wanted) => parts.find(({ type }) => type === wanted));
  const names = await Promise.all((await boxes.inside(keys, 8)).map(boxes.text));
  const place = names.indexOf(APPLE_DATE_KEY) + 1;
  return place > 0 ? boxes.text(await boxes.find(tags, String.fromCharCode(0, 0, 0, place))) : undefined;
}

/** Exporting or trimming a video writes a new time in its header, and keeps the time of the shot in a tag. */
async function recordedAt(boxes, movie, header) {
  const userData = await boxes.find(movie, "udta");
  const tags = [
    await appleDate(boxes, movie),
    await appleDate(boxes, userData),
    await boxes.text(await boxes.find(userData, "©day")),
    await boxes.text(await boxes.find(userData, "date")),
  ];
  const writtenMs = CLOCK_START_MS + header.creation_time * 1000;
  const date = tags.map(parseTagDate).find(Boolean) ?? (writtenMs > EARLIEST_DATE_MS ? writtenMs : undefined);
  return usableDate(date) ?? undefined;
}

async function findPictureTrack(boxes, movie) {
  for (const track of await boxes.all(movie, "trak")) {
    const handler = await boxes.text(await boxes.find(track, "mdia", "hdlr"));
    if (handler?.startsWith("vide", 8)) return track;
  }
  return undefined;
}

/**
 * What an MP4 or QuickTime file says of its picture: `{ damaged, codec, startsMs, recordedAt }`. The codec is null where
 * there is no picture to play, and a very long video lists no starts. Null for any other format.
 */
export async function readMp4Index(file) {
  const top = await readBoxes(file);
  if (!FIRST_BOXES.includes(top[0]?.type)) return null;
  const boxes = createBoxReader(file);
  const whole = (wanted) => top.filter(({ type, cut }) => type === wanted && !cut);
  const [movie] = whole("moov");
  const damaged = !movie || top.at(-1).cut;
  const track = await findPictureTrack(boxes, movie);
  if (!track) return { damaged, codec: null, startsMs: [] };

  try {
    const starts = await storedStarts(boxes, { movie, track, fragments: whole("moof"), fileSize: file.size });
    const header = await boxes.parse(movie, "mvhd");
    const { timescale } = await boxes.parse(track, "mdia", "mdhd");
    const edits = (await boxes.parse(track, "edts", "elst"))?.entries;
    const [{ type: codec }] = await boxes.inside(await boxes.find(track, "mdia", "minf", "stbl", "stsd"), 8);
    const startsMs = shownStarts(starts, { timescale, movieTimescale: header.timescale, edits });
    return { damaged, codec, startsMs, recordedAt: await recordedAt(boxes, movie, header) };
  } catch (error) {
    if (error instanceof DamagedTableError) return { damaged: true, codec: null, startsMs: [] };
    throw error;
  }
}
