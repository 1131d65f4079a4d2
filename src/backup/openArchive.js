import {
  checkManifest,
  CHECKSUMS_ENTRY,
  MANIFEST_ENTRY,
  MAX_JSON_BYTES,
  mediaEntries,
  pointsOutside,
  trackEntry,
} from "./manifest";
import { altered, cutOff, foreign, otherwiseProtected, outside } from "./refusals";
import { fillTemporary, isZipError, readZip, streamTo } from "./zipFile";

// A zip's directory is at its end, so a cut-off one is known only by how it starts.
async function listEntries(file) {
  if (!file.size) throw cutOff();
  try {
    return await readZip(file);
  } catch (cause) {
    throw String.fromCharCode(...(await file.read(0, 2))) === "PK" ? cutOff(cause) : foreign(cause);
  }
}

// A backup that was unpacked and zipped again often sits in one more folder.
function entriesByName(entries) {
  const manifest = entries.find(({ filename }) => filename.replace(/^[^/]+\//, "") === MANIFEST_ENTRY);
  if (!manifest) throw foreign();
  if (manifest.encrypted) throw otherwiseProtected();
  const folder = manifest.filename.slice(0, -MANIFEST_ENTRY.length);
  const inside = entries.filter(({ filename, directory }) => !directory && filename.startsWith(folder));
  return new Map(inside.map((entry) => [entry.filename.slice(folder.length), entry]));
}

/** Opens a backup's zip and checks all that can be checked without reading its media. */
export default async function openArchive(files, zip) {
  const listed = await listEntries(zip);
  if (listed.some(({ filename }) => pointsOutside(filename))) throw outside();
  const entries = entriesByName(listed);

  function entryOf(name) {
    if (!entries.has(name)) throw altered(`${name} is missing`);
    return entries.get(name);
  }

  const sizeOf = (name) => entryOf(name).uncompressedSize;

  const pipe = (name, stream) =>
    entryOf(name)
      .getData(stream)
      .catch((error) => {
        throw isZipError(error) ? altered(`${name} does not match its checksum`, error) : error;
      });

  async function readJson(name) {
    if (sizeOf(name) > MAX_JSON_BYTES) throw altered(`${name} is too large`);
    const decoder = new TextDecoder();
    let text = "";
    const append = (bytes) => void (text += decoder.decode(bytes, { stream: true }));
    await streamTo(append, (stream) => pipe(name, stream));
    try {
      return JSON.parse(text);
    } catch (cause) {
      throw altered(`${name} cannot be read`, cause);
    }
  }

  const manifest = checkManifest(await readJson(MANIFEST_ENTRY));
  // The zip's own checksums catch damage; this list also catches an entry that was replaced with a zip tool.
  const checksums = await readJson(CHECKSUMS_ENTRY);
  const held = mediaEntries(manifest).filter((name) => !manifest.missing.includes(name));
  for (const name of [MANIFEST_ENTRY, ...held, ...manifest.tracks.map(({ id }) => trackEntry(id))]) {
    if (entryOf(name).signature !== checksums?.[name]) throw altered(`${name} is not as it was written`);
  }

  return {
    manifest,
    sizeOf,
    readJson,
    extract: (name, onBytes) =>
      fillTemporary(files, "restored", (append) =>
        streamTo(
          (bytes) => append(bytes).then(() => onBytes(bytes.length)),
          (stream) => pipe(name, stream),
        ),
      ),
  };
}
