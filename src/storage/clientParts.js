import mapValues from "lodash/mapValues";
import { TABLES } from "../model/records";
import { UserError } from "../utils/errors";
import { createSql } from "./sql";

const ONLY_LOOKING = "Nothing can be changed or deleted while the records are shown to a client.";

export async function refuseForClient() {
  throw new UserError(ONLY_LOOKING, { code: "shownToClient" });
}

const ON_THEIR_MEDIA = "IN (SELECT id FROM main.media WHERE personId = ?1)";
const THEIRS = {
  people: "id = ?1",
  tracks: `id ${ON_THEIR_MEDIA}`,
  // An image keeps its person when its photo turns out to be somebody else's.
  images: "personId = ?1 AND NOT EXISTS (SELECT 1 FROM main.media WHERE id = sourceMediaId AND personId != ?1)",
  // A reading in a visit has no person of its own.
  typed: "personId = ?1 OR visitId IN (SELECT id FROM main.visits WHERE personId = ?1)",
  settings: "true",
};

/** A table that cannot say whose a row is shows none. */
const conditionFor = (table, { personId, mediaId }) =>
  THEIRS[table] ?? (personId ? "personId = ?1" : mediaId ? `mediaId ${ON_THEIR_MEDIA}` : "false");

// Within a query, each of these hides the table of the same name.
const NARROWED = Object.entries(TABLES).map(
  ([table, fields]) =>
    `${table} AS NOT MATERIALIZED (SELECT rowid AS rowid, * FROM main.${table} WHERE ${conditionFor(table, fields)})`,
);

const allowingOnly = (service, allowed) => ({ ...mapValues(service, () => refuseForClient), ...allowed });

/** Storage's parts for showing to a client: any query sees only this person's rows, and every write is refused. */
export default function clientParts({ device, database, vault, stamps }, connection, personId) {
  async function all(query, params) {
    const rows = await connection.all(`WITH ${NARROWED} SELECT * FROM (${query})`, [personId, ...params]);
    return rows.map(({ rowid, ...row }) => row);
  }
  const sql = createSql(allowingOnly(connection, { all }));
  return {
    stamps,
    device: { ...device, files: allowingOnly(device.files, { list: async () => [] }) },
    database: allowingOnly(database, { read: (work) => database.read(() => work(sql)), subscribe: database.subscribe }),
    vault: allowingOnly(vault, { uriOf: vault.uriOf, resolve: vault.resolve }),
  };
}
