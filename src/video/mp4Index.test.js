import fs from "node:fs";
import fc from "fast-check";
import blankMp4 from "../../test/blankMp4";
import describeWithData from "../../test/describeWithData";
import inTimeZone from "../../test/inTimeZone";
import { sharedData } from "../../test/sharedData";
import { readMp4Index } from "./mp4Index";

const asFile = (bytes) => ({
  size: bytes.length,
  read: jest.fn(async (offset, length) => bytes.subarray(offset, offset + length)),
});
const clipBytes = (name) => fs.readFileSync(sharedData("video", name));
const caseBytes = (name) => fs.readFileSync(sharedData("cases", name));

const words = (...numbers) => Buffer.from(Uint32Array.from(numbers).buffer).swap32();

function box(...parts) {
  const bytes = Buffer.concat(parts.map((part) => Buffer.from(part, "latin1")));
  return Buffer.concat([words(bytes.length + 4), bytes]);
}

function withInIndex(video, ...boxes) {
  const bytes = Buffer.from(video);
  const start = bytes.indexOf("moov") - 4;
  const end = start + bytes.readUInt32BE(start);
  return Buffer.concat([bytes.subarray(0, start), box(bytes.subarray(start + 4, end), ...boxes), bytes.subarray(end)]);
}

test("frame times come back as they were written, however uneven", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: 4, max: 400 }), { minLength: 1 }), async (lengths) => {
      const { bytes, startsMs } = blankMp4(lengths);
      expect(await readMp4Index(asFile(bytes))).toEqual({ damaged: false, codec: "avc1", startsMs });
    }),
    { numRuns: 30 },
  );
});

test("6 GB of pictures before the index are never read", async () => {
  const { bytes, startsMs } = blankMp4([40, 40, 40]);
  const picturesSize = 6e9;
  const header = Buffer.from("\0\0\0\x01mdat12345678");
  header.writeBigUInt64BE(BigInt(picturesSize), 8);
  const rest = asFile(bytes);
  const read = jest.fn((offset, length) => (offset ? rest.read(offset - picturesSize, length) : header));

  expect((await readMp4Index({ size: picturesSize + bytes.length, read })).startsMs).toEqual(startsMs);
  expect(read.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(2000);
});

/** A two-frame video whose header is dated `written`, with `extra` boxes at the end of its index. */
function dated(written, ...extra) {
  const bytes = Buffer.from(blankMp4([40, 40]).bytes);
  bytes.writeUInt32BE((Date.parse(written) - Date.UTC(1904, 0)) / 1000, bytes.indexOf("mvhd") + 8);
  return withInIndex(bytes, ...extra);
}

function appleTags(date, version = "") {
  const keys = box(
    "keys",
    words(0, 2),
    ...["make", "creationdate"].map((key) => box("mdta", `com.apple.quicktime.${key}`)),
  );
  const tags = ["Apple", date].map((text, index) => box(words(index + 1), box("data", words(1, 0), text)));
  return box("meta", version, box("hdlr", words(0, 0), "mdta", words(0, 0, 0)), keys, box("ilst", ...tags));
}

describe.each(["UTC", "America/New_York", "Pacific/Kiritimati"])("in %s", (zone) => {
  inTimeZone(zone);
  const [shot, exported] = ["2025-06-26T12:14:20.000Z", "2025-12-20T10:00:00.000Z"];
  const tag = "2025-06-26T14:14:20+0200";

  test.each([
    ["its header", dated(shot), shot],
    ["Apple's tag", dated(exported, appleTags(tag)), shot],
    ["Apple's tag, converted to MP4", dated(exported, box("udta", appleTags(tag, words(0)))), shot],
    ["QuickTime's older tag", dated(exported, box("udta", box("©day", words(0x1855c4), tag))), shot],
    ["its header, where the tag has only a year", dated(shot, box("udta", box("©day", words(0x455c4), "2025"))), shot],
    ["nowhere, if its header has a zero", dated("1904-01-01T00:00:00Z"), undefined],
    ["nowhere, if its header counts from 1970", dated("1959-06-26T12:14:20Z"), undefined],
    ["nowhere, if its header is in the future", dated(new Date(Date.now() + 1e9)), undefined],
    ["nowhere, if its tag is in the future", dated(exported, appleTags("2137-06-26T14:14:20+0200")), undefined],
  ])("a video takes its date from %s", async (_, bytes, recordedAt) => {
    expect((await readMp4Index(asFile(bytes))).recordedAt).toBe(recordedAt);
  });
});

test("an hour of uncompressed sound is not unpacked", async () => {
  const { bytes, startsMs } = blankMp4([40, 40, 40]);
  const samples = 3600 * 48000;
  const tables = box("stbl", box("stts", words(0, 1, samples, 1)), box("stsz", words(0, 4, samples)));
  const sound = box("trak", box("mdia", box("hdlr", words(0, 0), "soun", words(0, 0, 0, 0)), box("minf", tables)));
  expect(await readMp4Index(asFile(withInIndex(bytes, sound)))).toEqual({ damaged: false, codec: "avc1", startsMs });
});

describe.each([
  ["stsz", 12],
  ["trun", 8],
])("the frame count in %s", (table, offset) => {
  function counting(frames) {
    const bytes = dated("2025-03-04T10:00:00Z");
    bytes.writeUInt32BE(frames, bytes.indexOf(table) + offset);
    return asFile(Buffer.concat([bytes, box("free", Buffer.alloc(300000))]));
  }

  test("marks the file as damaged if it cannot hold so many", async () => {
    expect(await readMp4Index(counting(0xffffff0a))).toEqual({ damaged: true, codec: null, startsMs: [] });
  });

  test("past the limit leaves the frames unlisted, and keeps the date", async () => {
    const recordedAt = "2025-03-04T10:00:00.000Z";
    expect(await readMp4Index(counting(250001))).toEqual({ damaged: false, codec: "avc1", startsMs: [], recordedAt });
  });
});

test("any cut is survived, and other formats are left to the phone", async () => {
  const { bytes } = blankMp4([40, 40, 40], { frameBytes: 500 });
  expect(await readMp4Index(asFile(bytes.subarray(0, 100)))).toMatchObject({ damaged: true, codec: null });
  expect(await readMp4Index(asFile(bytes.subarray(0, -100)))).toMatchObject({ damaged: true, codec: "avc1" });
  expect(await readMp4Index(asFile(Buffer.from("\x1aE\xdf\xa3 a WebM file")))).toBeNull();
});

describeWithData("files from an encoder", () => {
  test("a variable frame rate with reordered frames", async () => {
    const { startsMs } = await readMp4Index(asFile(clipBytes("counter-variable-rate.mp4")));
    expect(startsMs).toHaveLength(120);
    startsMs.forEach((start, frame) => expect(start).toBeCloseTo(frame < 60 ? frame / 0.06 : frame * 50 - 2000, 3));
  });

  test.each([
    ["exported-later.mov", { recordedAt: "2026-06-26T12:14:20.000Z" }],
    ["pcm-6s.mov", { damaged: false, startsMs: Array.from({ length: 30 }, (_, frame) => frame * 200) }],
    ["wrong-sample-count.mp4", { damaged: true, codec: null }],
  ])("%s", async (name, expected) => {
    expect(await readMp4Index(asFile(caseBytes(name)))).toMatchObject(expected);
  });

  test("whichever number of an index is damaged, no more frames are listed than there are", async () => {
    const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
    const whole = caseBytes("exported-later.mov");
    for (let offset = 20; offset < whole.indexOf("mdat"); offset++) {
      const bytes = Buffer.from(whole).fill(0x7f, offset, offset + 1);
      const index = await readMp4Index(asFile(bytes)).catch(() => null);
      expect(index?.startsMs.length ?? 0).toBeLessThanOrEqual(120);
    }
    quiet.mockRestore();
  });

  test("a trimmed video lists only the frames that it shows", async () => {
    const bytes = clipBytes("counter-30fps.mp4");
    const edit = bytes.indexOf("elst") + 12;
    bytes.writeUInt32BE(1000, edit);
    bytes.writeUInt32BE(bytes.readUInt32BE(edit + 4) + 512 * 10.5, edit + 4);

    const { startsMs } = await readMp4Index(asFile(bytes));
    expect(startsMs).toHaveLength(30);
    expect(startsMs.slice(0, 3).map(Math.round)).toEqual([17, 50, 83]);
  });
});
