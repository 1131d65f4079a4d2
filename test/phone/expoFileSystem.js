// expo-file-system in memory, with the habits of its iOS and Android sources.
import { Platform } from "react-native";

const ROOTS = {
  ios: { document: "file:///var/mobile/App/Documents", cache: "file:///var/mobile/App/Library/Caches" },
  android: { document: "file:///data/user/0/app/files", cache: "file:///data/user/0/app/cache" },
};

/**
 * `entries` maps URIs to bytes, `freeBytes` is what the system reports, `picked` is the document to pick, and
 * `pickedFolder` the folder. `duringCopy()` is awaited when a copy is half written.
 */
export const disk = {};

export function resetDisk() {
  const folders = new Set(Object.values(ROOTS).flatMap(Object.values));
  Object.assign(disk, {
    entries: new Map(),
    folders,
    freeBytes: 64e9,
    openHandles: 0,
    picked: null,
    pickedFolder: null,
    duringCopy: null,
  });
}
resetDisk();

export const FileMode = { ReadWrite: "rw", ReadOnly: "r", WriteOnly: "w", Append: "wa", Truncate: "wt" };

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));
const later = () => new Promise((resolve) => process.nextTick(resolve));

class Entry {
  constructor(first, ...rest) {
    this.place = [(first.uri ?? first).replace(/\/$/, ""), ...rest.map(encodeURI)].join("/");
    if (!/^(file|content):\/\//.test(this.place)) throw new Error("URI is not absolute");
  }
  get name() {
    return decodeURIComponent(this.place.split("/").pop());
  }
  get parentDirectory() {
    return new Directory(parentOf(this.place));
  }
  mustExist() {
    if (!this.exists) throw new Error(`path does not exist: ${this.place}`);
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    const code = Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";
    if (!disk.pickedFolder) throw Object.assign(new Error("cancelled by the user"), { code });
    disk.folders.add(disk.pickedFolder);
    return new Directory(disk.pickedFolder);
  }
  get uri() {
    return `${this.place}/`;
  }
  get exists() {
    return disk.folders.has(this.place);
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error("it already exists");
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    this.parentDirectory.mustExist();
    disk.folders.add(this.place);
  }
  list() {
    this.mustExist();
    const inside = (places) => [...places].filter((place) => parentOf(place) === this.place);
    const folders = inside(disk.folders).map((place) => new Directory(place));
    return [...folders, ...inside(disk.entries.keys()).map((place) => new File(place))];
  }
  delete() {
    this.list().forEach((entry) => entry.delete());
    disk.folders.delete(this.place);
  }
}

export class File extends Entry {
  // iOS hands over a copy; Android hands over the user's own document.
  static async pickFileAsync() {
    if (!disk.picked) return { result: null, canceled: true };
    const uri = Platform.OS === "ios" ? "file:///var/mobile/App/tmp/Inbox/picked" : "content://documents/document/7";
    disk.entries.set(uri, disk.picked);
    return { result: new File(uri), canceled: false };
  }
  get uri() {
    return this.place;
  }
  get exists() {
    return disk.entries.has(this.place);
  }
  get size() {
    return disk.entries.get(this.place)?.length ?? 0;
  }
  bytesSync() {
    this.mustExist();
    return disk.entries.get(this.place);
  }
  async bytes() {
    return this.bytesSync().slice();
  }
  async base64() {
    return Buffer.from(this.bytesSync()).toString("base64");
  }
  create() {
    if (this.exists) throw new Error("it already exists");
    this.write("");
  }
  write(contents) {
    this.parentDirectory.mustExist();
    disk.entries.set(this.place, new Uint8Array(Buffer.from(contents)));
  }
  delete() {
    this.mustExist();
    disk.entries.delete(this.place);
  }
  async copy(to, { overwrite } = {}) {
    await later();
    const bytes = this.bytesSync();
    if (to instanceof File && to.uri.startsWith("content:")) throw new Error("Missing file");
    const destination = to instanceof Directory ? new File(to, this.name) : to;
    if (overwrite && destination.exists) destination.delete();
    destination.create();
    destination.write(bytes.subarray(0, bytes.length / 2));
    await disk.duringCopy?.();
    destination.write(bytes);
  }
  async move(destination) {
    await this.copy(destination);
    this.delete();
    this.place = destination.place;
  }
  open(mode = FileMode.ReadWrite) {
    const file = this;
    if (mode === FileMode.Truncate) file.write("");
    const size = file.bytesSync().length;
    if (file.uri.startsWith("content:") && mode === FileMode.ReadWrite) throw new Error("Unsupported file mode");
    disk.openHandles += 1;
    return {
      size,
      offset: 0,
      readBytes(length) {
        if (!mode.includes("r")) throw new Error("File opened write-only");
        return file.bytesSync().slice(this.offset, (this.offset += length));
      },
      writeBytes(bytes) {
        if (!mode.includes("w")) throw new Error("File opened read-only");
        const before = file.bytesSync();
        file.write(
          Buffer.concat([before.subarray(0, this.offset), bytes, before.subarray(this.offset + bytes.length)]),
        );
        this.offset += bytes.length;
      },
      close: () => void (disk.openHandles -= 1),
    };
  }
}

export const Paths = {
  get document() {
    return new Directory(ROOTS[Platform.OS].document);
  },
  get cache() {
    return new Directory(ROOTS[Platform.OS].cache);
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};

let cached = 0;

/** Leaves a file in the cache as a native library does, and gives its URI. */
export function cacheFile(folder, extension, bytes) {
  const file = new File(Paths.cache, folder, `${++cached}.${extension}`);
  file.parentDirectory.create({ idempotent: true });
  file.write(bytes);
  return file.uri;
}
