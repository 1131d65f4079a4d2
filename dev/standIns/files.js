import { simulation } from "../simulation";
import createBlobStore from "./blobStore";

const TYPES = { jpg: "image/jpeg", mp4: "video/mp4", webm: "video/webm" };

// A browser reports a quota that says little about the disk; past the real one, IndexedDB fails by itself.
const FREE_BYTES = 64e9;

// A phone's URI costs nothing to keep, but a blob URL does, so those asked for longest ago are given up.
const MOST_URLS = 1200;

const store = createBlobStore();
// Made when a file is first shown, so that start-up does not depend on how many there are.
const urlsByPath = new Map();
const blobsByUrl = new Map();
const temporaries = new Set();

const isUri = (place) => /^(\w+:|\/)/.test(place);

function urlFor(blob, name) {
  // A fragment makes the URL end in the file's name, as a phone's URI does.
  const url = `${URL.createObjectURL(blob)}${name ? `#/${encodeURIComponent(name)}` : ""}`;
  blobsByUrl.set(url, blob);
  return url;
}

// A screen may draw a file once more before it hears of its deletion. A phone shows nothing, but Chromium logs an error.
const REVOKE_AFTER_MS = 10000;

function release(url) {
  setTimeout(() => URL.revokeObjectURL(url.split("#")[0]), REVOKE_AFTER_MS);
  blobsByUrl.delete(url);
  temporaries.delete(url);
}

function forgetUrl(path) {
  if (urlsByPath.has(path)) release(urlsByPath.get(path));
  urlsByPath.delete(path);
}

export function temporaryUri(blob, name) {
  const url = urlFor(blob, name);
  temporaries.add(url);
  return url;
}

async function findBlob(place) {
  if (!isUri(place)) return store.get(place);
  if (blobsByUrl.has(place)) return blobsByUrl.get(place);
  const blob = await (await fetch(place)).blob();
  // Each fetch copies the whole file, and a picked video is read in many small pieces before it is moved or removed.
  if (blob.type.startsWith("video/")) blobsByUrl.set(place, blob);
  return blob;
}

export async function blobAt(place) {
  const blob = await findBlob(place);
  if (!blob) throw new Error(`No such file: ${place}`);
  return blob;
}

function needRoom() {
  if (simulation.getState().storageFull) throw new Error("ENOSPC (No space left on device)");
}

async function add(place, path) {
  const blob = await blobAt(place);
  await store.add(path, new Blob([blob], { type: blob.type || TYPES[path.split(".").pop()] }));
}

async function remove(place) {
  if (isUri(place)) return release(place);
  await store.remove(place);
  forgetUrl(place);
}

/** src/device/files.js for a browser: documents persist in IndexedDB, and temporary files are blob URLs. */
export const files = {
  remove,

  async copy(place, path) {
    needRoom();
    await add(place, path);
  },

  /** Only here, for benchmarks: thousands of files that take the room of one. */
  link: async (place, paths) => store.link(paths, await blobAt(place)),

  async uriOf(path) {
    const blob = urlsByPath.has(path) ? null : await store.get(path);
    const url = urlsByPath.get(path) ?? (blob && urlFor(blob));
    urlsByPath.delete(path);
    if (url) urlsByPath.set(path, url);
    if (urlsByPath.size > MOST_URLS) forgetUrl(urlsByPath.keys().next().value);
    return url ?? null;
  },

  sizeOf: async (place) => (await findBlob(place))?.size ?? null,
  list: async (folder) => (await store.list(`${folder}/`)).map((path) => path.slice(folder.length + 1)),

  async read(place, offset = 0, length) {
    const blob = await blobAt(place);
    return new Uint8Array(await blob.slice(offset, offset + (length ?? blob.size)).arrayBuffer());
  },

  async overwrite(path, writes) {
    const blob = await blobAt(path);
    const parts = [];
    let at = 0;
    for (const { offset, bytes } of writes.toSorted((a, b) => a.offset - b.offset)) {
      parts.push(blob.slice(at, offset), bytes);
      at = offset + bytes.length;
    }
    await store.replace(path, new Blob([...parts, blob.slice(at)], { type: blob.type }));
    forgetUrl(path);
  },

  async readBase64(place) {
    const reader = new FileReader();
    reader.readAsDataURL(await blobAt(place));
    await new Promise((onload, onerror) => Object.assign(reader, { onload, onerror }));
    return reader.result.split(",").pop();
  },

  // On a phone this is a rename, which needs no room.
  async move(place, path) {
    if (isUri(place)) return add(place, path).then(() => release(place));
    await store.rename(place, path);
    if (urlsByPath.has(place)) urlsByPath.set(path, urlsByPath.get(place));
    urlsByPath.delete(place);
  },

  freeBytes: async () => (simulation.getState().storageFull ? 0 : FREE_BYTES),

  async writeTemporary(name, contents) {
    // Where the camera's picture fitted, so did the note that is written before it.
    if (name !== "shot.json") needRoom();
    return temporaryUri(new Blob([contents]), name);
  },

  async copyToTemporary(place, name) {
    needRoom();
    return temporaryUri(await blobAt(place), name);
  },

  async openTemporary(name) {
    const parts = [];
    return {
      async write(bytes) {
        needRoom();
        parts.push(new Blob([bytes]));
      },
      close: async () => temporaryUri(new Blob(parts), name),
    };
  },

  clearTemporary: async () => temporaries.forEach(release),
};
