import crypto from "node:crypto";
import sharp from "sharp";
import { cipherFrom } from "../src/device/cipher";
import openStorage from "../src/storage/openStorage";
import createMemoryFiles from "./storage/memoryFiles";
import createSharpResizer from "./storage/sharpResizer";
import createSqlJsDatabase from "./storage/sqlJsDatabase";

/** The services that storage needs: real SQLite, real JPEGs, and files in memory. */
export function createTestDevice({ files = createMemoryFiles(), database = createSqlJsDatabase() } = {}) {
  return {
    files,
    database,
    resizer: createSharpResizer(files),
    cipher: cipherFrom(() => crypto),
    ids: { create: crypto.randomUUID },
  };
}

export const plainJpeg = ({ width = 300, height = 400, background = "gray" } = {}) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** An unsaved 90° measurement. */
export const rightAngleOn = (photo, fields) => ({
  mediaId: photo.id,
  kind: "angle",
  points: [
    { x: 0.25, y: 0.25, source: "manual" },
    { x: 0.25, y: 0.75, source: "manual" },
    { x: 0.75, y: 0.75, source: "manual" },
  ],
  ...fields,
});

/** An open storage on `device`, with shortcuts that add plain grey records. */
export default async function createTestStorage(device = createTestDevice()) {
  const storage = await openStorage(device);
  const pictureUri = async (size) => device.files.writeTemporary("picture.jpg", await plainJpeg(size));
  return {
    device,
    storage,
    pictureUri,

    addPhoto: async ({ width, height, background, ...fields } = {}) =>
      storage.media.addPhoto({ uri: await pictureUri({ width, height, background }) }, fields),

    async addVideo({ contents = "video", ...fields } = {}) {
      const uri = await device.files.writeTemporary("clip.mp4", contents);
      const video = { uri, posterUri: await pictureUri(), width: 300, height: 400, durationMs: 4000 };
      return storage.media.addVideo(video, fields);
    },

    addImage: async (photo, measurement = rightAngleOn(photo)) =>
      storage.images.add({ renderUri: await pictureUri({ background: "teal" }), photo, measurement }),
  };
}
