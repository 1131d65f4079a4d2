import { sharedName } from "../reports/identity";
import { throwIfCancelled, UserError } from "../utils/errors";
import {
  checkManifest,
  CHECKSUMS_ENTRY,
  FORMAT,
  MANIFEST_ENTRY,
  MAX_JSON_BYTES,
  mediaEntries,
  trackEntry,
} from "./manifest";
import { isPortable } from "./recordSchemas";
import splitIntoParts, { partName } from "./splitIntoParts";
import { createMeter, createZipWriter } from "./zipFile";

function requireRestorable(manifest) {
  const refusal = (detail, cause) =>
    new UserError(`No backup was written, because it could not be restored: ${detail}.`, { cause });
  if (new TextEncoder().encode(JSON.stringify(manifest)).length > MAX_JSON_BYTES) throw refusal("too much text");
  try {
    checkManifest(manifest);
  } catch (cause) {
    throw cause.detail ? refusal(cause.detail, cause) : cause;
  }
}

async function writePart({ device, storage }, writeZip, { name, password }, manifest, onBytes) {
  const sources = [];
  const missing = [];
  for (const entry of mediaEntries(manifest)) {
    const uri = await storage.outgoing.uriOf(entry);
    if (uri) sources.push({ entry, uri, size: await device.files.sizeOf(uri) });
    else missing.push(entry);
    await onBytes(0);
  }

  const uri = await writeZip({ name, password }, onBytes, async ({ addFile, addJson }) => {
    const checksums = { [MANIFEST_ENTRY]: await addJson(MANIFEST_ENTRY, { ...manifest, missing }) };
    for (const source of sources) checksums[source.entry] = await addFile(source.entry, source);
    for (const { id } of manifest.tracks) {
      checksums[trackEntry(id)] = await addJson(trackEntry(id), await storage.tracks.get(id));
    }
    await addJson(CHECKSUMS_ENTRY, checksums);
  });
  return { uri, name, missing: missing.length };
}

/**
 * Plans a backup of everyone or of one person, and refuses one that has no room or could not be restored. Each of the
 * `parts` is a function that takes `{ password, signal, onProgress }`, writes a temporary file and gives
 * `{ uri, name, missing }`.
 */
export default async function planBackup(app, { personId = null, videos = true, limits, signal } = {}) {
  const { device, storage } = app;
  if (videos) await storage.cleanOlderVideos();
  const createdAt = new Date().toISOString();
  const lacksVideos = !videos && (await storage.library.count({ type: "video", personId })) > 0;
  const full = !personId && !lacksVideos;
  const person = await storage.people.get(personId);
  const parts = await splitIntoParts(device.files, await storage.outgoing.outline({ personId, videos }), limits);

  // Read again for writing, so that only one part's records are in memory at a time.
  async function manifestOf(index) {
    const withSettings = index === 0 && !personId;
    const { settings, ...records } = await storage.outgoing.collect(
      parts[index].items.map(({ id }) => id),
      { withSettings },
    );
    const header = { ...FORMAT, createdAt, full, part: index + 1, parts: parts.length, missing: [] };
    return { ...header, ...records, settings: settings.filter(isPortable) };
  }

  for (const index of parts.keys()) {
    requireRestorable(await manifestOf(index));
    throwIfCancelled(signal);
  }

  const writeZip = createZipWriter(device, parts.length);
  async function write(index, { password, ...progress } = {}) {
    const whose = person && (password ? "of one person" : sharedName(person));
    const words = ["Stanceline backup", whose, lacksVideos ? "without videos" : null];
    const name = partName({ words, time: new Date(createdAt), password }, index, parts.length);
    return writePart(
      app,
      writeZip,
      { name, password },
      await manifestOf(index),
      createMeter(parts[index].bytes, progress),
    );
  }

  return {
    parts: parts.map((_, index) => (progress) => write(index, progress)),
    noteMade: () => storage.backups.noteMade({ at: createdAt, everyone: !personId, videos: !lacksVideos }),
  };
}
