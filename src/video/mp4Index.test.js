import fs from "node:fs";
import fc from "fast-check";
import blankMp4 from "../../test/blankMp4";
import describeWithData from "../../test/describeWithData";
import { sharedData } from "../../test/sharedData";
import { readMp4Index } from "./mp4Index";

const asFile = (bytes) => ({
  size: bytes.length,
  read: jest.fn(async (offset, length) => bytes.subarray(offset, offset + length)),
});
const clipBytes = (name) => fs.readFileSync(sharedData("video", name));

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

test.each([
  ["2025-03-04T10:00:00.000Z", "2025-03-04T10:00:00.000Z"],
  ["1970-01-01T00:00:00.000Z", undefined],
  [new Date(Date.now() + 1e9).toISOString().slice(0, 10), undefined],
])("a file dated %s was recorded at %s", async (written, expected) => {
  const bytes = Buffer.from(blankMp4([40, 40]).bytes);
  bytes.writeUInt32BE((Date.parse(written) - Date.UTC(1904, 0)) / 1000, bytes.indexOf("mvhd") + 8);
  expect((await readMp4Index(asFile(bytes))).recordedAt).toBe(expected);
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
