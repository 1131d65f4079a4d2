import { openFile } from "../../utils/binaryFile";
import { UserError } from "../../utils/errors";
import isComplete from "./isComplete";

const MAX_MEGAPIXELS = 250;
const MAX_MEGABYTES = 200;

// Its libraries are large, so it is kept off the start-up path.
const readTags = (file) => require("./readTags").default(file);

const refuse = (code, message) => new UserError(message, { code });

/** Gives a photo file's `{ format, width, height, takenAt, fovDeg }` without decoding it, or refuses it with the cause. */
export default async function inspectPhoto(files, asset) {
  const file = await openFile(files, asset.uri);
  if (!file.size) throw refuse("empty", "This file is empty. Choose another photo.");
  if (file.size > MAX_MEGABYTES * 1e6) {
    throw refuse("tooLarge", `This file is too large. A photo can have at most ${MAX_MEGABYTES} MB.`);
  }

  const tags = await readTags(file);
  if (!tags) {
    throw refuse("notAPhoto", "This file is not a photo that can be opened. Choose a JPEG, HEIC, PNG or WebP image.");
  }
  const { format, width = asset.width, height = asset.height } = tags;
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels > MAX_MEGAPIXELS) {
    throw refuse(
      "tooLarge",
      `This photo is too large: it has ${megapixels} megapixels, and the limit is ${MAX_MEGAPIXELS}.`,
    );
  }

  if (!(await isComplete(format, file))) {
    throw refuse("cutOff", "This photo is cut off: the file is incomplete. Copy or download it again.");
  }
  return { ...tags, width, height };
}
