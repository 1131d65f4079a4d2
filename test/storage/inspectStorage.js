import { createHash } from "node:crypto";
import { filesOf } from "../../src/model/records";

const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

/** Every record by table, and a hash of every document by path. */
export async function dumpStorage({ device, storage }) {
  const ids = (await storage.outgoing.outline({ videos: true })).map(({ id }) => id);
  const tables = Object.entries(await storage.outgoing.collect(ids, { withSettings: true }));
  const dump = { ...Object.fromEntries(tables.map(([table, records]) => [table, byId(records)])), files: {} };
  for (const track of dump.tracks) track.track = await storage.tracks.get(track.id);
  for (const folder of ["media", "pending"]) {
    for (const name of (await device.files.list(folder)).sort()) {
      const path = `${folder}/${name}`;
      dump.files[path] = createHash("sha1")
        .update(await device.files.read(path))
        .digest("hex");
    }
  }
  return dump;
}

/** No row lacks its file, no file is orphaned, and every file has the size that was recorded. */
export async function expectWhole(app) {
  const dump = await dumpStorage(app);
  const records = [...dump.media, ...dump.images];
  expect(Object.keys(dump.files).sort()).toEqual(records.flatMap(filesOf).sort());
  for (const record of records) {
    const sizes = await Promise.all(filesOf(record).map((path) => app.device.files.sizeOf(path)));
    expect(sizes.reduce((sum, size) => sum + size)).toBe(record.bytes);
  }
  return dump;
}
