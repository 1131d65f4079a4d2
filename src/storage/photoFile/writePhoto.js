import { openFile } from "../../utils/binaryFile";
import { UserError } from "../../utils/errors";
import { pendingPath } from "../paths";
import { explainIfFull, requireRoom } from "../space";
import inspectPhoto, { isComplete } from "./inspectPhoto";

const PHOTO = { longSide: 3000, quality: 0.9 };
const THUMBNAIL = { longSide: 480, quality: 0.8 };
const OPAQUE_FORMATS = ["jpeg", "heic"];

async function writeJpeg({ files, resizer }, sourceUri, options, path) {
  const { uri, width, height } = await resizer.toJpeg(sourceUri, options);
  try {
    const file = await openFile(files, uri);
    // Android's encoder reports success even when the disk filled up under it.
    if (!(await isComplete("jpeg", file))) throw new Error("No space left for the whole JPEG");
    await files.move(uri, pendingPath(path));
    return { width, height, bytes: file.size };
  } catch (error) {
    await files.remove(uri);
    throw error;
  }
}

/** Writes a record's pending thumbnail and gives its size. */
export const writeThumbnail = (device, sourceUri, { thumbnailFile }) =>
  writeJpeg(device, sourceUri, THUMBNAIL, thumbnailFile);

const undecodable = (format, cause) =>
  new UserError(
    `This ${format.toUpperCase()} photo is damaged, or its format cannot be opened on this device. ` +
      "Save a copy as a JPEG and import that.",
    { code: "undecodable", cause },
  );

/** Writes a pending photo (upright, bounded, without metadata) and its thumbnail, and gives their columns. */
export default async function writePhoto(device, asset, columns) {
  await requireRoom(device.files);
  const { format, takenAt, fovDeg } = await inspectPhoto(device.files, asset);
  const { fileUri } = columns;
  const options = OPAQUE_FORMATS.includes(format) ? PHOTO : { ...PHOTO, background: "white" };
  const photo = await writeJpeg(device, asset.uri, options, fileUri).catch((error) => {
    throw error.code === "undecodable" ? undecodable(format, error) : explainIfFull(error);
  });
  const thumbnail = await writeThumbnail(device, await device.files.uriOf(pendingPath(fileUri)), columns);
  return { ...columns, ...photo, takenAt, fovDeg, bytes: photo.bytes + thumbnail.bytes };
}
