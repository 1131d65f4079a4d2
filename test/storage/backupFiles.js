import openBackup from "../../src/backup/openBackup";
import planBackup from "../../src/backup/planBackup";

/** The bytes of each part of a backup. */
export async function backUp(app, { password, ...scope } = {}) {
  const zips = [];
  for (const write of (await planBackup(app, scope)).parts) {
    const { uri } = await write({ password });
    zips.push(await app.device.files.read(uri));
    await app.device.files.remove(uri);
  }
  return zips;
}

export const openZip = async (app, zip, password) =>
  openBackup(app, await app.device.files.writeTemporary("backup.zip", zip), {
    askPassword: (openWith) => openWith(password),
  });

export const restoreZip = async (app, zip, { password, ...progress } = {}) =>
  (await openZip(app, zip, password)).restore(progress);
