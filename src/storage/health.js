import { TABLES } from "../model/records";
import { UserError } from "../utils/errors";
import { PENDING_FOLDER, pendingPath } from "./paths";

const DAMAGED = /disk image is malformed|malformed database|not a database|no such table/i;
const NOTICE = pendingPath("damage-seen");

// Reads one path through every table, which takes the same time however many records there are.
const PROBE = `SELECT ${Object.keys(TABLES).map((table) => `(SELECT max(rowid) FROM ${table}) AS ${table}`)}`;

const damaged = (cause) =>
  new UserError("The list of your records is damaged. Close Stanceline and open it again to save your files.", {
    code: "databaseDamaged",
    cause,
  });

/** Checks lightly at every start, and in full before the database is trusted to settle pending files. */
export async function checkHealth(sql, files) {
  await sql.all(PROBE);
  if ((await files.list(PENDING_FOLDER)).length === 0) return;
  const { integrity_check: result } = await sql.first("PRAGMA integrity_check(1)");
  if (result !== "ok") throw damaged(new Error(result));
}

/** Puts damage in the user's words, and leaves a pending file so that the next start checks in full. */
export async function explainIfDamaged(error, files) {
  if (!DAMAGED.test(error.message)) return error;
  try {
    await files.move(await files.writeTemporary("notice", ""), NOTICE);
  } catch {
    // It is there already, or there is no room; the next failure tries again.
  }
  return damaged(error);
}
