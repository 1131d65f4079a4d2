import difference from "lodash/difference";
import { MEDIA_FOLDER, PENDING_FOLDER } from "../../src/storage/paths";

// How many of each call's first arguments may be paths. A call that is not listed here cannot be made.
const PATHS_TAKEN = {
  ...{
    move: 2,
    copy: 2,
    uriOf: 1,
    sizeOf: 1,
    list: 1,
    read: 1,
    overwrite: 1,
    readBase64: 1,
    remove: 1,
    copyToTemporary: 1,
  },
  ...{ freeBytes: 0, writeTemporary: 0, openTemporary: 0, clearTemporary: 0 },
};

/** The same services with a folder and a database of their own, so that no record of the app's can be reached. */
export default function sandbox(device, name) {
  const inside = (place) => (/^\w+:/.test(place) ? place : `${name}/${place}`);
  const confined = ([call, paths]) => [
    call,
    (...args) => device.files[call](...args.map((arg, index) => (index < paths ? inside(arg) : arg))),
  ];
  // What the camera wrote earlier is the app's to save.
  const appsShots = device.camera.listFiles();
  return {
    ...device,
    files: Object.fromEntries(Object.entries(PATHS_TAKEN).map(confined)),
    database: device.database.named(`${name}.db`),
    camera: { ...device.camera, listFiles: async () => difference(await device.camera.listFiles(), await appsShots) },
  };
}

export async function emptyFolder(files, folder) {
  for (const name of await files.list(folder)) await files.remove(`${folder}/${name}`);
}

/** A sandbox as a fresh install has it, whatever an interrupted run left there. */
export async function emptySandbox(device, name) {
  const apart = sandbox(device, name);
  for (const folder of [MEDIA_FOLDER, PENDING_FOLDER]) await emptyFolder(apart.files, folder);
  // Only a database that exists can be discarded.
  await (await apart.database.open()).close();
  await apart.database.discard();
  return apart;
}
