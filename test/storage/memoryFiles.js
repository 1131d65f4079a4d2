const DOCUMENTS = "file:///documents/";
const CACHE = "file:///cache/";

/** The `files` service in memory. `disk.entries` maps URIs to bytes; lower `disk.capacity` to fill the disk. */
export default function createMemoryFiles(entries = new Map()) {
  const disk = { entries, capacity: 64e9 };
  const uriAt = (place) => (place.includes("://") ? place : DOCUMENTS + place);
  const freeBytes = () => [...entries.values()].reduce((free, bytes) => free - bytes.length, disk.capacity);
  let temporaries = 0;
  const temporaryUri = (name) => `${CACHE}${++temporaries}/${encodeURIComponent(name)}`;

  function bytesAt(place) {
    if (!entries.has(uriAt(place))) throw new Error(`No such file: ${place}`);
    return entries.get(uriAt(place));
  }

  function vacant(path) {
    if (entries.has(uriAt(path))) throw new Error(`File exists: ${path}`);
    return uriAt(path);
  }

  // As on a phone, a write that runs out of room leaves the part that fitted.
  function write(uri, contents) {
    entries.delete(uri);
    const bytes = new Uint8Array(Buffer.from(contents));
    const room = Math.max(0, freeBytes());
    entries.set(uri, bytes.subarray(0, room));
    if (bytes.length > room) throw new Error("ENOSPC (No space left on device)");
    return uri;
  }

  return {
    disk,
    uriOf: async (path) => (entries.has(uriAt(path)) ? uriAt(path) : null),
    sizeOf: async (place) => entries.get(uriAt(place))?.length ?? null,
    async list(folder) {
      const prefix = uriAt(`${folder}/`);
      return [...entries.keys()].filter((uri) => uri.startsWith(prefix)).map((uri) => uri.slice(prefix.length));
    },
    read: async (place, offset = 0, length = Infinity) => bytesAt(place).slice(offset, offset + length),
    async overwrite(path, writes) {
      const changed = new Uint8Array(bytesAt(path));
      for (const { offset, bytes } of writes) changed.set(bytes, offset);
      entries.set(uriAt(path), changed);
    },
    readBase64: async (place) => Buffer.from(bytesAt(place)).toString("base64"),
    async move(place, path) {
      entries.set(vacant(path), bytesAt(place));
      entries.delete(uriAt(place));
    },
    copy: async (place, path) => void write(vacant(path), bytesAt(place)),
    remove: async (place) => void entries.delete(uriAt(place)),
    freeBytes: async () => freeBytes(),
    writeTemporary: async (name, contents) => write(temporaryUri(name), contents),
    copyToTemporary: async (place, name) => write(temporaryUri(name), bytesAt(place)),
    async openTemporary(name) {
      const uri = write(temporaryUri(name), "");
      return { write: async (bytes) => void write(uri, Buffer.concat([bytesAt(uri), bytes])), close: async () => uri };
    },
    async clearTemporary() {
      for (const uri of [...entries.keys()]) if (uri.startsWith(CACHE)) entries.delete(uri);
    },
  };
}
