import { sum } from "d3-array";
import { withReserve } from "../storage/space";
import { openFile } from "../utils/binaryFile";
import { CancelledError } from "../utils/errors";
import { ageOpenerOf } from "./ageFile";
import isUsableTrack from "./isUsableTrack";
import { MANIFEST_ENTRY, trackEntry, upgradeTrack } from "./manifest";
import openArchive from "./openArchive";
import { requireRoomFor } from "./refusals";
import { createMeter } from "./zipFile";

// Rows take about this many times their JSON, with their indexes and the journal.
const DATABASE_FACTOR = 3;

function contentsOf({ createdAt, part, parts, people, visits, media, measurements, images, typed, tracks, settings }) {
  const videos = media.filter(({ type }) => type === "video").length;
  return {
    ...{ createdAt, part, parts, names: people.map(({ name }) => name), visits: visits.length },
    ...{ photos: media.length - videos, videos, measurements: measurements.length, images: images.length },
    ...{ typed: typed.length, tracks: tracks.length, settings: settings.length },
  };
}

const readTrack = async ({ manifest, readJson }, id) => upgradeTrack(await readJson(trackEntry(id)), manifest.version);

/** A video can be analyzed again, so a track that cannot be shown is left out and the rest restored. */
async function planWithoutBadTracks(storage, archive, progress) {
  const { manifest } = archive;
  const plan = await storage.incoming.plan(manifest);
  const onChecked = createMeter(plan.tracks.length, progress);
  const bad = new Set();
  for (const { id } of plan.tracks) {
    if (!isUsableTrack(await readTrack(archive, id))) bad.add(id);
    await onChecked(1);
  }
  const usable = { ...manifest, tracks: manifest.tracks.filter(({ id }) => !bad.has(id)) };
  return { manifest: usable, badTracks: bad.size, ...(bad.size > 0 ? await storage.incoming.plan(usable) : plan) };
}

async function zipIn({ files, cipher }, uri, { askPassword, ...progress } = {}) {
  const file = await openFile(files, uri);
  const openWith = await ageOpenerOf(cipher, file);
  if (!openWith) return file;
  const zip = await askPassword(openWith);
  if (!zip) throw new CancelledError();
  await zip.check(createMeter(zip.size, progress));
  return zip;
}

/**
 * Checks a backup file and changes nothing. Gives its `contents`, the `changes` that it would make here, the
 * `neededBytes` of free space, the `partsLeft` after it, and `restore({ signal, onProgress })`, which makes all of the
 * changes or none. For a protected file, `checking.askPassword(openWith)` gives what `openWith(password)` gave, or
 * nothing to cancel.
 */
export default async function openBackup({ device, storage }, uri, checking) {
  const archive = await openArchive(device.files, await zipIn(device, uri, checking));
  const { sizeOf, extract } = archive;
  const { manifest, badTracks, files, tracks, changes } = await planWithoutBadTracks(storage, archive, checking);

  const rowBytes = DATABASE_FACTOR * sum([MANIFEST_ENTRY, ...tracks.map(({ id }) => trackEntry(id))], sizeOf);
  const bytes = rowBytes + sum(files, ({ from }) => sizeOf(from));
  await requireRoomFor(device.files, bytes);

  function restore(progress) {
    let onBytes;
    return storage.incoming.merge(manifest, {
      async prepare(names) {
        await requireRoomFor(device.files, rowBytes + sum(names, sizeOf));
        onBytes = createMeter(sum(names, sizeOf), progress);
      },
      extract: (name) => extract(name, onBytes),
      readTrack: (id) => onBytes(0).then(() => readTrack(archive, id)),
      finish: () => onBytes(0),
    });
  }

  return {
    contents: contentsOf(archive.manifest),
    changes: { ...changes, badTracks },
    hasEffect: changes.added + changes.updated + changes.replaced + changes.repaired > 0,
    neededBytes: withReserve(bytes),
    partsLeft: await storage.backups.partsAfter(manifest),
    restore,
  };
}
