import { parseISO } from "date-fns/parseISO";
import { UserError } from "../../utils/errors";
import isComplete from "./isComplete";

const MAX_MEGAPIXELS = 250;
const MAX_MEGABYTES = 200;
const HEADER_BYTES = 1024 * 1024;

// The library is large, so it is kept off the start-up path.
const readTags = (buffer) => require("./tagReader").default.load(buffer);

const refuse = (code, message) => new UserError(message, { code });

export async function openFile(files, uri) {
  return { size: await files.sizeOf(uri), read: (offset, length) => files.read(uri, offset, length) };
}

// EXIF gives local time, and only newer cameras add the zone; without it, this phone's zone is the best guess.
function takenAt({ DateTimeOriginal, OffsetTimeOriginal }) {
  const time = String(DateTimeOriginal?.description).replace(/^(\d{4}):(\d\d):(\d\d) /, "$1-$2-$3T");
  const date = parseISO(time + (/^[+-]\d\d:\d\d$/.exec(OffsetTimeOriginal?.description) ?? ""));
  return date.getFullYear() >= 1900 ? date.toISOString() : null;
}

/** Gives a photo file's format, stored size and date without decoding it, or refuses it with the cause. */
export default async function inspectPhoto(files, asset) {
  const file = await openFile(files, asset.uri);
  if (!file.size) throw refuse("empty", "This file is empty. Choose another photo.");
  if (file.size > MAX_MEGABYTES * 1e6) {
    throw refuse("tooLarge", `This file is too large. A photo can have at most ${MAX_MEGABYTES} MB.`);
  }

  const header = await file.read(0, HEADER_BYTES);
  const tags = await readTags(header.slice().buffer).catch(() => {
    throw refuse("notAPhoto", "This file is not a photo that can be opened. Choose a JPEG, HEIC, PNG or WebP image.");
  });
  const sides = { ...tags.gif, ...tags.png, ...tags.file };
  const width = sides["Image Width"]?.value ?? asset.width;
  const height = sides["Image Height"]?.value ?? asset.height;
  const pixels = width * height;
  if (pixels > MAX_MEGAPIXELS * 1e6) {
    const found = Math.ceil(pixels / 1e6);
    throw refuse(
      "tooLarge",
      `This photo is too large: it has ${found} megapixels, and the limit is ${MAX_MEGAPIXELS}.`,
    );
  }

  const format = tags.file.FileType.value;
  if (!(await isComplete(format, file))) {
    throw refuse("cutOff", "This photo is cut off: the file is incomplete. Copy or download it again.");
  }
  return { format, width, height, takenAt: takenAt(tags.exif ?? {}) };
}
