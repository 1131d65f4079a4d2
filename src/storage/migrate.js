import { UserError } from "../utils/errors";
import { MEDIA_FOLDER, PENDING_FOLDER } from "./paths";
import { MIGRATIONS } from "./schema";

const holdsMedia = async (files) =>
  (await files.list(MEDIA_FOLDER)).length + (await files.list(PENDING_FOLDER)).length > 0;

/** Brings the database to this app's schema. Refuses one that cannot be trusted to say which files are in use. */
export default async function migrate(database, files) {
  const { user_version: version } = await database.read((sql) => sql.first("PRAGMA user_version"));
  if (version > MIGRATIONS.length) {
    throw new UserError("Your records were saved by a newer version of Stanceline. Update the app to open them.", {
      code: "databaseNewer",
    });
  }
  if (version === 0 && (await holdsMedia(files))) {
    throw new UserError("The list of your records is missing from this device.", { code: "databaseMissing" });
  }
  for (let next = version; next < MIGRATIONS.length; next++) {
    await database.write((sql) => sql.exec(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`));
  }
}
