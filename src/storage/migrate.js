import { UserError } from "../utils/errors";
import { noteCleaningDue } from "./cleanVideos";
import { MEDIA_FOLDER, parseFileName, PENDING_FOLDER } from "./paths";
import { MIGRATIONS } from "./schema";
import { foldMarksAgain } from "./search";
import settleVisits from "./settleVisits";

const holdsMedia = async (files) =>
  [...(await files.list(MEDIA_FOLDER)), ...(await files.list(PENDING_FOLDER))].some((name) => parseFileName(name).id);

/** Call inside a transaction. */
export async function migrateFrom(version, sql) {
  await sql.exec(`${MIGRATIONS.slice(version).join(";")}; PRAGMA user_version = ${MIGRATIONS.length}`);
  if (version === 1) {
    // Database 1 let a visit hold several people, days and photos of one view.
    await settleVisits(sql);
    await foldMarksAgain(sql);
    await noteCleaningDue(sql);
  }
}

/** Brings the database to this app's schema. Refuses one that cannot be trusted to say which files are in use. */
export default async function migrate(database, files) {
  const { user_version: version } = await database.read((sql) => sql.first("PRAGMA user_version"));
  if (version > MIGRATIONS.length) {
    throw new UserError("Your records were saved by a newer version of Stanceline.", { code: "databaseNewer" });
  }
  if (version === 0 && (await holdsMedia(files))) {
    throw new UserError("The list of your records is missing.", { code: "databaseMissing" });
  }
  if (version < MIGRATIONS.length) await database.write((sql) => migrateFrom(version, sql));
}
