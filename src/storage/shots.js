import { group } from "d3-array";
import { fileColumns, shotPath, SHOTS_FOLDER } from "./paths";

const notePath = ({ id }) => shotPath(`${id}.json`);

/** Cameras write photos as JPEG. */
export const shotTypeOf = (name) => (name.endsWith(".jpg") ? "photo" : "video");

/**
 * What the camera took, until it is a record. A shot is `{ id, type, fields, forVisit, path }`: its record takes that id
 * and those fields, and `path` is its file, once it has one. None of this needs the database, a decoder or much room.
 */
export default function createShots({ device: { files } }) {
  async function read(id, paths) {
    const path = paths.find((one) => one !== notePath({ id }));
    const unnoted = { id, type: path && shotTypeOf(path), fields: { undated: true }, path };
    try {
      return { ...JSON.parse(new TextDecoder().decode(await files.read(notePath({ id })))), path };
    } catch {
      // There was no room for the note, or a power cut emptied it. The picture is worth having without.
      return unnoted;
    }
  }

  return {
    async list() {
      const names = group(await files.list(SHOTS_FOLDER), (name) => name.split(".")[0]);
      return Promise.all([...names].map(([id, own]) => read(id, own.map(shotPath))));
    },

    async note({ path, ...shot }) {
      if (await files.sizeOf(notePath(shot))) return;
      await files.move(await files.writeTemporary("shot.json", JSON.stringify(shot)), notePath(shot));
    },

    /** Moves the camera's file out of the cache, which the system may empty, and gives its path. */
    async keep({ id, type }, uri) {
      // A video has its record's name already, so that the vault takes it over once the row is there.
      const path = shotPath(type === "video" ? fileColumns(id, type, uri).fileUri : `${id}.jpg`);
      if ((await files.sizeOf(path)) === null) await files.move(uri, path);
      return path;
    },

    /** Clears up after a shot that has its record. */
    async finish(shot) {
      if (shot.type === "photo" && shot.path) await files.remove(shot.path);
      await files.remove(notePath(shot));
    },

    async discard(shot) {
      if (shot.path) await files.remove(shot.path);
      await files.remove(notePath(shot));
    },
  };
}
