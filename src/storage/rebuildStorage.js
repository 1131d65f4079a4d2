import { sum } from "d3-array";
import { noteCleaningDue } from "./cleanVideos";
import createDatabase from "./createDatabase";
import { migrateFrom } from "./migrate";
import { fileColumns, MEDIA_FOLDER, mediaPath, parseFileName, PENDING_FOLDER, pendingPath } from "./paths";
import inspectPhoto from "./photoFile/inspectPhoto";
import { writeThumbnail } from "./photoFile/writePhoto";
import { requireRoom } from "./space";

/** The `updatedAt` of a rebuilt record, so that a restore brings back the true one. */
export const NEVER_SAVED = new Date(0).toISOString();

/** The ids of the plain photos that are made of a measurement image's files, by which a restore finds them again. */
export const rebuiltIdsOf = (imageId) => ({ fileUri: `${imageId}-drawn`, cleanFile: `${imageId}-clean` });
export const imageIdOf = (rebuiltId) => rebuiltId.replace(/-(drawn|clean)$/, "");

const ownFiles = async (files, folder) => (await files.list(folder)).map(parseFileName).filter(({ id }) => id);

// Without its snapshot, a measurement image and its clean copy can only be kept as plain photos.
async function gatherFiles({ files }) {
  for (const { name } of await ownFiles(files, PENDING_FOLDER)) {
    if (!(await files.uriOf(mediaPath(name)))) await files.move(pendingPath(name), mediaPath(name));
  }
  for (const { name, id, type, role } of await ownFiles(files, MEDIA_FOLDER)) {
    if (type !== "image") continue;
    const { fileUri } = fileColumns(rebuiltIdsOf(id)[role === "clean" ? "cleanFile" : "fileUri"], "photo");
    // An earlier Rebuild may have made that photo already.
    if (role === "thumb" || (await files.uriOf(fileUri))) await files.remove(mediaPath(name));
    else await files.move(mediaPath(name), fileUri);
  }
}

async function recordFor(device, { name, id, type }) {
  const { files } = device;
  const columns = fileColumns(id, type, name);
  const uri = await files.uriOf(type === "video" ? columns.thumbnailFile : columns.fileUri);
  // An unreadable file gets a record too, so that it is the user who deletes it.
  const { width = 1, height = 1 } = await inspectPhoto(files, { uri }).catch(() => ({}));
  if (uri && !(await files.uriOf(columns.thumbnailFile))) await writeThumbnail(device, uri, columns).catch(() => {});
  const sizes = [columns.fileUri, columns.thumbnailFile, pendingPath(columns.thumbnailFile)].map(files.sizeOf);
  const now = new Date().toISOString();
  return {
    ...{ id, type, ...columns, bytes: sum(await Promise.all(sizes)), width, height },
    ...{ capturedAt: now, undated: true, createdAt: now, updatedAt: NEVER_SAVED, history: {}, rebuilt: true },
  };
}

/** Replaces a missing or damaged database with one that lists every photo and video found on the device. */
export default async function rebuildStorage(device, { onProgress } = {}) {
  await requireRoom(device.files);
  await device.database.discard();
  await gatherFiles(device);
  const found = (await ownFiles(device.files, MEDIA_FOLDER)).filter(({ role }) => !role);
  const records = [];
  for (const file of found) {
    records.push(await recordFor(device, file));
    onProgress?.(records.length / found.length);
  }

  const database = createDatabase(await device.database.open(), device.files);
  try {
    await database.write(async (sql) => {
      await migrateFrom(0, sql);
      await sql.put("media", records);
      await noteCleaningDue(sql);
    });
  } finally {
    await database.close();
  }
}
