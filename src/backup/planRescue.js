import { MEDIA_FOLDER, parseFileName, PENDING_FOLDER, shotPath, SHOTS_FOLDER } from "../storage/paths";
import splitIntoParts, { partName } from "./splitIntoParts";
import { createMeter, createZipWriter } from "./zipFile";

/** Plans zips of the photos, videos and database file, for when the database cannot be opened. */
export default async function planRescue(device) {
  const { files, database } = device;
  const paths = [database.path, ...(await files.list(SHOTS_FOLDER)).map(shotPath)];
  for (const folder of [MEDIA_FOLDER, PENDING_FOLDER]) {
    for (const { name, id, role } of (await files.list(folder)).map(parseFileName)) {
      if (id && role !== "thumb") paths.push(`${folder}/${name}`);
    }
  }
  const items = [];
  for (const path of paths) {
    const bytes = await files.sizeOf(path);
    if (bytes) items.push({ id: path, family: path, bytes });
  }
  const parts = await splitIntoParts(files, items);
  const writeZip = createZipWriter(device, parts.length);
  const startedAt = new Date();

  async function write(index, { password, ...progress } = {}) {
    const name = partName({ words: ["Stanceline files"], time: startedAt, password }, index, parts.length);
    const uri = await writeZip({ name, password }, createMeter(parts[index].bytes, progress), async ({ addFile }) => {
      for (const { id: path, bytes } of parts[index].items) await addFile(path, { uri: path, size: bytes });
    });
    return { uri, name };
  }
  return { parts: parts.map((_, index) => (progress) => write(index, progress)) };
}
