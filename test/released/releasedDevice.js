import fs from "node:fs";
import path from "node:path";
import { unzipSync } from "fflate";
import { createTestDevice } from "../createTestStorage";
import createSqlJsDatabase from "../storage/sqlJsDatabase";

export const VERSION_1 = path.join(__dirname, "1");

export const read = (...parts) => new Uint8Array(fs.readFileSync(path.join(...parts)));

/** A phone as a release left it: the folder's database, and the files that its backup holds. */
export default async function releasedDevice(folder) {
  const device = createTestDevice({ database: createSqlJsDatabase(read(folder, "stanceline.db")) });
  const media = unzipSync(read(folder, "backup.zip"), { filter: ({ name }) => name.startsWith("media/") });
  for (const name in media) await device.files.move(await device.files.writeTemporary("file", media[name]), name);
  return device;
}
