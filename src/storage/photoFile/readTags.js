import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import { createReader } from "exifreader/core";
import { avif, gif, heic, jpeg, png, tiff, webp, xml } from "exifreader/formats";
import { exif, xmp } from "exifreader/groups";
import { strFromU8, unzlibSync } from "fflate";
import fieldOfView from "../../capture/fieldOfView";
import { dataViewOf } from "../../utils/binaryFile";
import { parseTagDate, usableDate } from "../../utils/fileDates";

const HEAD_BYTES = 256 * 1024;
// About what the decoded photo takes a moment later.
const MAX_READ_BYTES = 48e6;
const PACKED_XMP = "zTXtXML:com.adobe.xmp\0\0";

const formats = [jpeg, png, heic, avif, webp, gif, tiff];
const exifReader = createReader({ formats, groups: [exif] });
// Hermes has no XML parser of its own.
const xmpReader = createReader({
  formats: [...formats, xml],
  groups: [xmp],
  domParser: new DOMParser({ onError: onErrorStopParsing }),
});

const loadExif = (bytes) => exifReader.load(bytes, { includeOffsets: true }).catch(() => null);

/** A JPEG has its tags before the picture. Every other format may have them after it. */
async function findTags(file) {
  const head = await file.read(0, HEAD_BYTES);
  const tags = await loadExif(head);
  const sawAll = file.size <= HEAD_BYTES || (tags?.file.FileType.value === "jpeg" && tags.metadataRange?.complete);
  if (!tags || sawAll) return { bytes: head, tags };
  const bytes = await file.read(0, Math.min(file.size, MAX_READ_BYTES));
  return { bytes, tags: await loadExif(bytes) };
}

// A WebP without tags or transparency states its size only in the picture's own header, which the library does not read.
function plainWebpSize(bytes) {
  if (bytes.length < 30) return {};
  const lossless = String.fromCharCode(bytes[15]) === "L";
  const packed = dataViewOf(bytes).getUint32(lossless ? 21 : 26, true);
  const side = (shift) => ((packed >>> shift) & 0x3fff) + (lossless ? 1 : 0);
  return { width: side(0), height: side(lossless ? 14 : 16) };
}

function sizeOf(tags, bytes) {
  if (tags.riff) return { width: tags.riff.ImageWidth.value, height: tags.riff.ImageHeight.value };
  if (tags.file.FileType.value === "webp") return plainWebpSize(bytes);
  const sides = { ...tags.gif, ...tags.png, ...tags.file };
  return {
    width: (sides["Image Width"] ?? tags.exif?.ImageWidth)?.value,
    height: (sides["Image Height"] ?? tags.exif?.ImageLength)?.value,
  };
}

// Some converters compress a PNG's XMP into an ordinary text chunk, where the library does not look for it.
function packedXmp(tags, bytes) {
  const chunk = tags.metadataRange?.blocks
    .map(({ start, end }) => bytes.subarray(start + 4, end - 4))
    .find((content) => strFromU8(content.subarray(0, PACKED_XMP.length), true) === PACKED_XMP);
  return chunk && unzlibSync(chunk.subarray(PACKED_XMP.length), { out: new Uint8Array(HEAD_BYTES) });
}

const loadXmp = async (tags, bytes) => (await xmpReader.load(packedXmp(tags, bytes) ?? bytes)).xmp;

// EXIF gives local time, and only newer cameras add the zone.
const dateIn = (time, zone) => parseTagDate(`${time?.description}${zone?.description ?? ""}`);

/** From the tags that mean the moment of the shot, and then from those that mean the making of the file. Never an edit's. */
async function dateOf(tags, bytes) {
  const { DateTimeOriginal, OffsetTimeOriginal, DateTimeDigitized, OffsetTimeDigitized } = tags.exif ?? {};
  const shot = dateIn(DateTimeOriginal, OffsetTimeOriginal);
  if (shot) return shot;
  // Only when needed, since a portrait's XMP can hold megabytes of depth map.
  const written = (await loadXmp(tags, bytes).catch(() => null)) ?? {};
  return (
    dateIn(written.DateTimeOriginal) ??
    dateIn(written.DateCreated) ??
    dateIn(DateTimeDigitized, OffsetTimeDigitized) ??
    dateIn(written.CreateDate) ??
    dateIn(tags.png?.["Creation Time"])
  );
}

function fieldOfViewOf({ FocalLengthIn35mmFilm, DigitalZoomRatio, PixelXDimension, PixelYDimension } = {}, size) {
  // A picture of another size than its tags state may be a part of the one that they describe.
  const statedLongSide = Math.max(PixelXDimension?.value, PixelYDimension?.value);
  if (statedLongSide > 0 && statedLongSide !== Math.max(size.width, size.height)) return null;
  const [zoom, divisor] = [DigitalZoomRatio?.value].flat();
  return fieldOfView({ equivalentMm: FocalLengthIn35mmFilm?.value, digitalZoom: zoom / divisor, ...size });
}

/** What a photo file says of itself: `{ format, width, height, takenAt, fovDeg }`. Null if it is no photo. */
export default async function readTags(file) {
  const { tags, bytes } = await findTags(file);
  if (!tags) return null;
  const size = sizeOf(tags, bytes);
  return {
    format: tags.file.FileType.value,
    ...size,
    takenAt: usableDate(await dateOf(tags, bytes)),
    fovDeg: fieldOfViewOf(tags.exif, size),
  };
}
