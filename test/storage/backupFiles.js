import openBackup from "../../src/backup/openBackup";
import planBackup from "../../src/backup/planBackup";

/** The bytes of each part of a backup. */
export async function backUp(app, scope) {
  const zips = [];
  for (const write of (await planBackup(app, scope)).parts) {
    const { uri } = await write();
    zips.push(await app.device.files.read(uri));
    await app.device.files.remove(uri);
  }
  return zips;
}

export const openZip = async (app, zip) => openBackup(app, await app.device.files.writeTemporary("backup.zip", zip));

export const restoreZip = async (app, zip, progress) => (await openZip(app, zip)).restore(progress);
