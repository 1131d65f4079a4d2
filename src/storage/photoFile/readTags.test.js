import "../../../test/phone/runtime";
import fs from "node:fs";
import sharp from "sharp";
import describeWithData from "../../../test/describeWithData";
import inTimeZone from "../../../test/inTimeZone";
import { sharedData } from "../../../test/sharedData";
import readTags from "./readTags";

const FORMATS = ["jpeg", "png", "webp", "avif"];
const HOUR = 3600e3;

const asFile = (bytes) => ({
  size: bytes.length,
  read: jest.fn(async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length))),
});
const tagsOf = async (picture) => readTags(asFile(await picture.toBuffer()));
const grey = (width = 40, height = 30) => sharp({ create: { width, height, channels: 3, background: "gray" } });
const withExif = (IFD2, IFD0 = {}) => grey().withExif({ IFD0, IFD2 }).jpeg();

const xmpOf = (attributes) => `<?xpacket begin="" id="W5M0MpCehiHzreSzNTczkc9d"?>
  <x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmlns:exif="http://ns.adobe.com/exif/1.0/"
      xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" xmp:Label="Zoë 膝" ${attributes}/>
  </rdf:RDF></x:xmpmeta><?xpacket end="w"?>`;

describe.each([
  ["UTC", "2026-03-04T09:30:00.000Z"],
  ["America/New_York", "2026-03-04T14:30:00.000Z"],
  ["Asia/Kathmandu", "2026-03-04T03:45:00.000Z"],
  ["Pacific/Kiritimati", "2026-03-03T19:30:00.000Z"],
])("in %s", (zone, localMorning) => {
  inTimeZone(zone);
  const inParis = "2026-03-04T08:30:00.000Z";
  const localNoon = new Date(Date.parse(localMorning) + 2.5 * HOUR).toISOString();

  test.each([
    [{ DateTimeOriginal: "2026:03:04 09:30:00" }, localMorning],
    [{ DateTimeOriginal: "2026:03:04 09:30:00", OffsetTimeOriginal: "+01:00" }, inParis],
    [{ DateTimeOriginal: "2026:03:04 09:30:00", OffsetTimeOriginal: "   :  " }, localMorning],
    [{ DateTimeOriginal: "2026-03-04 09:30" }, localMorning],
    [{ DateTimeDigitized: "2026:03:04 09:30:00" }, localMorning],
    [{ DateTimeDigitized: "2026:03:04 09:30:00", OffsetTimeDigitized: "+01:00" }, inParis],
    [{ DateTimeOriginal: "2026:03:04 09:30:00", DateTimeDigitized: "2026:05:01 12:00:00" }, localMorning],
    [{ DateTimeOriginal: "0000:00:00 00:00:00", DateTimeDigitized: "2026:03:04 09:30:00" }, localMorning],
    [{ DateTimeOriginal: "    :  :     :  :  " }, null],
    [{ DateTimeOriginal: "2026:02:30 09:30:00" }, null],
    [{ DateTimeOriginal: "2137:03:04 09:30:00" }, null],
    [{ DateTimeOriginal: "9999:12:31 23:59:59" }, null],
    [{ DateTimeOriginal: "0001:01:01 00:00:00" }, null],
    [{ DateTimeOriginal: "1970:01:01 00:00:00" }, null],
    [{ DateTimeOriginal: "2000:01:01 00:02:11" }, null],
  ])("EXIF %j is %s", async (tags, takenAt) => {
    expect(await tagsOf(withExif(tags))).toMatchObject({ takenAt });
  });

  test.each([
    ['photoshop:DateCreated="2026-03-04T09:30:00"', localMorning],
    ['photoshop:DateCreated="2026-03-04"', localNoon],
    ['xmp:CreateDate="2026-03-04T09:30:00.00+01:00"', inParis],
    ['exif:DateTimeOriginal="2026-03-04T08:30Z" xmp:CreateDate="2026-05-01T12:00:00"', inParis],
    ['xmp:ModifyDate="2026-03-04T09:30:00"', null],
    ['photoshop:DateCreated="2026"', null],
    ['photoshop:DateCreated="2026-03-04 <', null],
  ])("XMP %s is %s", async (attributes, takenAt) => {
    expect(await tagsOf(grey().withXmp(xmpOf(attributes)).png())).toMatchObject({ takenAt });
  });

  describeWithData("files as people bring them", () => {
    test.each([
      ["meta-last.heic", { takenAt: localMorning, width: 128, height: 192 }],
      ["screenshot-xmp.png", { takenAt: localMorning }],
      ["future-date.jpg", { takenAt: null }],
      ["exif-9999.jpg", { takenAt: null }],
    ])("%s", async (name, expected) => {
      expect(await readTags(asFile(fs.readFileSync(sharedData("cases", name))))).toMatchObject(expected);
    });
  });
});

test.each(FORMATS)("a %s with only XMP has its date", async (format) => {
  const picture = grey().withXmp(xmpOf('photoshop:DateCreated="2026-03-04T09:30:00Z"')).toFormat(format);
  expect(await tagsOf(picture)).toMatchObject({ format, takenAt: "2026-03-04T09:30:00.000Z" });
});

test("the time of an edit is not the time of the shot", async () => {
  expect(await tagsOf(withExif({}, { DateTime: "2026:03:04 09:30:00" }))).toMatchObject({ takenAt: null });
});

test("a photo from a clock some hours ahead was taken now", async () => {
  const before = Date.now();
  const { takenAt } = await tagsOf(withExif({ DateTimeOriginal: new Date(before + 9 * HOUR).toISOString() }));
  expect(Date.parse(takenAt)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(takenAt)).toBeLessThanOrEqual(Date.now());
});

describe("in a large file", () => {
  const tags = { IFD2: { DateTimeOriginal: "2026:03:04 09:30:00", OffsetTimeOriginal: "+00:00" } };
  const expected = { width: 800, height: 600, takenAt: "2026-03-04T09:30:00.000Z" };
  const noise = () =>
    sharp({ create: { width: 800, height: 600, channels: 3, noise: { type: "gaussian", mean: 128, sigma: 60 } } });

  test("tags after the picture are found", async () => {
    const bytes = await noise().withExif(tags).webp({ lossless: true, effort: 0 }).toBuffer();
    expect(bytes.indexOf("2026:03:04")).toBeGreaterThan(2 ** 20);
    expect(await readTags(asFile(bytes))).toMatchObject(expected);
  });

  test("a JPEG's picture is not read, and its size is found behind megabytes of notes", async () => {
    const bytes = await noise().withExif(tags).jpeg({ quality: 100 }).toBuffer();
    const file = asFile(bytes);
    expect(await readTags(file)).toMatchObject(expected);
    expect(file.read.mock.calls).toEqual([[0, 256 * 1024]]);

    const comment = Buffer.concat([Buffer.from("fffeffff", "hex"), Buffer.alloc(0xfffd)]);
    const padded = Buffer.concat([bytes.subarray(0, 2), ...Array(20).fill(comment), bytes.subarray(2)]);
    expect(await readTags(asFile(padded))).toMatchObject(expected);
  });

  test("no read takes more than 48 MB", async () => {
    const file = { ...asFile(await grey().png().toBuffer()), size: 199e6 };
    await readTags(file);
    expect(Math.max(...file.read.mock.calls.map(([, length]) => length))).toBe(48e6);
  });
});

test.each([
  ...[...FORMATS, "gif", "tiff"].map((format) => [format, grey(301, 203).toFormat(format)]),
  ["lossless webp", grey(301, 203).webp({ lossless: true })],
  ["transparent webp", grey(301, 203).ensureAlpha(0.5).webp()],
])("a %s states its size", async (_, picture) => {
  expect(await tagsOf(picture)).toMatchObject({ width: 301, height: 203 });
});

describe("the field of view", () => {
  test("comes from the equivalent focal length, unless the photo was zoomed", async () => {
    const fovOf = async (tags) => (await tagsOf(withExif(tags))).fovDeg;
    expect(await fovOf({ FocalLengthIn35mmFilm: "26" })).toBeCloseTo(67.3, 1);
    expect(await fovOf({ FocalLengthIn35mmFilm: "26", DigitalZoomRatio: "0/100" })).toBeCloseTo(67.3, 1);
    expect(await fovOf({ FocalLengthIn35mmFilm: "26", DigitalZoomRatio: "2/1" })).toBeNull();
    expect(await fovOf({ FocalLength: "57/10" })).toBeNull();
  });

  test("is unknown for a crop that kept the tags of the whole", async () => {
    const bytes = await withExif({ FocalLengthIn35mmFilm: "26" }).toBuffer();
    bytes.writeUInt32BE((15 << 16) + 20, bytes.lastIndexOf(Buffer.from("ffc0", "hex")) + 5);
    expect(await readTags(asFile(bytes))).toMatchObject({ width: 20, height: 15, fovDeg: null });
  });
});
