import createBackups from "./backups";
import { createVideoCleaning } from "./cleanVideos";
import clientParts from "./clientParts";
import createCompaction from "./compaction";
import createDatabase from "./createDatabase";
import createVault from "./createVault";
import { checkHealth } from "./health";
import createImages from "./images";
import createLibrary from "./library";
import createMeasurements from "./measurements";
import createMedia, { createTracks } from "./media";
import migrate from "./migrate";
import createPeople from "./people";
import { createStamps } from "./records";
import createShots from "./shots";
import createIncoming from "./transfer/incoming";
import createOutgoing from "./transfer/outgoing";
import createTyped from "./typed";
import createVisits from "./visits";

function createSettings({ database }) {
  return {
    /** Only the keys that were saved; defaults belong to the caller. */
    all: () =>
      database.read(async (sql) =>
        Object.fromEntries((await sql.select("settings")).map(({ id, value }) => [id, value])),
      ),

    update(patch) {
      const rows = Object.entries(patch).map(([id, value]) => ({ id, value }));
      return database.write((sql) => sql.put("settings", rows));
    },
  };
}

// The rollback journal is kept on purpose: a write-ahead log would hold on to deleted text.
const PRAGMAS = "PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA synchronous = EXTRA";

const storageOn = (parts) => ({
  media: createMedia(parts),
  shots: createShots(parts),
  library: createLibrary(parts),
  measurements: createMeasurements(parts),
  images: createImages(parts),
  people: createPeople(parts),
  visits: createVisits(parts),
  typed: createTyped(parts),
  tracks: createTracks(parts),
  settings: createSettings(parts),
  backups: createBackups(parts),
  outgoing: createOutgoing(parts),
  incoming: createIncoming(parts),
  cleanOlderVideos: createVideoCleaning(parts),
  subscribe: parts.database.subscribe,
  close: parts.database.close,
});

/**
 * Opens the records on this device and finishes what a crash interrupted. Rejects, having changed nothing, with the
 * code "databaseMissing", "databaseDamaged" or "databaseNewer" when the database cannot be trusted.
 */
export default async function openStorage(device) {
  const connection = await device.database.open();
  const database = createDatabase(connection, device.files);
  try {
    await database.read((sql) => sql.exec(PRAGMAS));
    await migrate(database, device.files);
    await database.read((sql) => checkHealth(sql, device.files));
  } catch (error) {
    await database.close();
    throw error;
  }
  const compaction = createCompaction(database);
  const vault = createVault(device, database, compaction);
  await vault.tidy();

  const parts = { device, database, vault, stamps: createStamps(device.ids) };
  return {
    ...storageOn(parts),
    compaction,
    /** The same storage with only this person in it, and nothing that can be changed. */
    forClient: (personId) => storageOn(clientParts(parts, connection, personId)),
  };
}
