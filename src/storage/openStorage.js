import { UserError } from "../utils/errors";
import createDatabase from "./createDatabase";
import createVault from "./createVault";
import createImages from "./images";
import createLibrary from "./library";
import createMeasurements from "./measurements";
import createMedia from "./media";
import migrate from "./migrate";
import createPeople from "./people";
import { createStamps } from "./records";
import createSettings from "./settings";
import createTracks from "./tracks";
import createVisits from "./visits";

// The rollback journal is kept on purpose: a write-ahead log would hold on to deleted text.
const PRAGMAS = "PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA synchronous = EXTRA";

// Reads the first page of every table, which takes the same time however many records there are.
const PROBE = `SELECT ${["people", "visits", "media", "measurements", "images", "tracks", "settings"].map(
  (table) => `(SELECT max(rowid) FROM ${table}) AS ${table}`,
)}`;

const DAMAGED = /malformed|not a database|no such table|corrupt/i;

const explainIfDamaged = (error) =>
  DAMAGED.test(error.message)
    ? new UserError("The list of your records is damaged.", { code: "databaseDamaged", cause: error })
    : error;

/**
 * Opens the records on this device and finishes what a crash interrupted. Rejects, having changed nothing, with the
 * code "databaseMissing", "databaseDamaged" or "databaseNewer" when the database cannot be trusted.
 */
export default async function openStorage(device) {
  const database = createDatabase(await device.database.open());
  try {
    await database.read((sql) => sql.exec(PRAGMAS));
    await migrate(database, device.files);
    await database.read((sql) => sql.all(PROBE));
  } catch (error) {
    await database.close();
    throw explainIfDamaged(error);
  }
  const vault = createVault(device, database);
  await vault.tidy();

  const parts = { device, database, vault, stamps: createStamps(device.ids) };
  return {
    media: createMedia(parts),
    library: createLibrary(parts),
    measurements: createMeasurements(parts),
    images: createImages(parts),
    people: createPeople(parts),
    visits: createVisits(parts),
    tracks: createTracks(parts),
    settings: createSettings(parts),
    subscribe: database.subscribe,
    close: database.close,
  };
}
