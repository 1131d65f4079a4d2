import sumBy from "lodash/sumBy";
import { roomLeft } from "../storage/space";
import { MANIFEST_ENTRY, trackEntry } from "./manifest";
import openArchive from "./openArchive";
import { noRoom } from "./refusals";
import { createMeter } from "./zipFile";

// Rows take about this many times their JSON, with their indexes and the journal.
const DATABASE_FACTOR = 3;

function contentsOf({ createdAt, part, parts, people, visits, media, measurements, images, tracks, settings }) {
  const videos = media.filter(({ type }) => type === "video").length;
  return {
    ...{ createdAt, part, parts, names: people.map(({ name }) => name), visits: visits.length },
    ...{ photos: media.length - videos, videos, measurements: measurements.length, images: images.length },
    ...{ tracks: tracks.length, settings: settings.length },
  };
}

/**
 * Checks a backup file and changes nothing. Gives its `contents`, the `changes` that it would make here, and
 * `restore({ signal, onProgress })`, which makes all of them or none.
 */
export default async function openBackup({ device, storage }, uri) {
  const { manifest, sizeOf, readJson, extract } = await openArchive(device.files, uri);

  async function requireRoomFor(names) {
    const json = [MANIFEST_ENTRY, ...manifest.tracks.map(({ id }) => trackEntry(id))];
    const needed = sumBy(names, sizeOf) + DATABASE_FACTOR * sumBy(json, sizeOf);
    const room = await roomLeft(device.files);
    if (needed > room) throw noRoom(needed, room);
  }

  function restore(progress) {
    let onBytes;
    return storage.incoming.merge(manifest, {
      async prepare(names) {
        await requireRoomFor(names);
        onBytes = createMeter(sumBy(names, sizeOf), progress);
      },
      extract: (name) => extract(name, onBytes),
      readTrack: (id) => onBytes(0).then(() => readJson(trackEntry(id))),
      finish: () => onBytes(0),
    });
  }

  const { files, added, updated, repaired } = await storage.incoming.plan(manifest);
  const names = files.map(({ from }) => from);
  await requireRoomFor(names);
  return {
    contents: contentsOf(manifest),
    changes: { added, updated, repaired, bytes: sumBy(names, sizeOf) },
    restore,
  };
}
