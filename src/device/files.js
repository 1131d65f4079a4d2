import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

const OWN_TEMPORARY = "Outgoing";

// What our libraries leave in the cache. The rest of it is in use (fonts, models) or not yet stored (the camera's files).
const TEMPORARY = new RegExp(
  `^(${OWN_TEMPORARY}|ImagePicker|ImageManipulator|VideoThumbnails|Print|ReactNative-snapshot-image.*)$`,
);

const fileAt = (place) => (place.includes("://") ? new File(place) : new File(Paths.document, place));

function withFolder(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

const temporaryFile = (name) => withFolder(new File(Paths.cache, OWN_TEMPORARY, randomUUID(), name));

/** A `path` is relative to the documents folder, whose location changes between updates. A `place` is a path or a URI. */
export const files = {
  async uriOf(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },

  async sizeOf(place) {
    const file = fileAt(place);
    return file.exists ? file.size : null;
  },

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async read(place, offset = 0, length) {
    const handle = fileAt(place).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length ?? handle.size - offset);
    } finally {
      handle.close();
    }
  },

  /** Writes each `{ offset, bytes }` over what is there, in order. */
  async overwrite(path, writes) {
    const handle = fileAt(path).open(FileMode.ReadWrite);
    try {
      for (const { offset, bytes } of writes) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      }
    } finally {
      handle.close();
    }
  },

  readBase64: async (place) => fileAt(place).base64(),
  move: async (place, path) => fileAt(place).move(withFolder(fileAt(path))),
  copy: async (place, path) => fileAt(place).copy(withFolder(fileAt(path))),

  async remove(place) {
    const file = fileAt(place);
    // Behind a content URI is the user's own file.
    if (file.uri.startsWith("file:") && file.exists) file.delete();
  },

  // iOS gives null when it cannot tell, which must not block every save.
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,

  async writeTemporary(name, contents) {
    const file = temporaryFile(name);
    file.create();
    file.write(contents);
    return file.uri;
  },

  async copyToTemporary(place, name) {
    const file = temporaryFile(name);
    await fileAt(place).copy(file);
    return file.uri;
  },

  /** For a file too large for memory. `close` gives its URI. */
  async openTemporary(name) {
    const file = temporaryFile(name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      async close() {
        handle.close();
        return file.uri;
      },
    };
  },

  async clearTemporary() {
    for (const entry of Paths.cache.list()) if (TEMPORARY.test(entry.name)) entry.delete();
  },
};
