import isEqual from "lodash/isEqual";
import pick from "lodash/pick";
import { FILE_FIELDS } from "../../model/records";
import { fileColumns } from "../paths";
import { among, where } from "../sql";

/** The tables in an order that satisfies their links, each with the tables that its columns point to. */
const LINKS = {
  people: {},
  visits: { personId: "people" },
  media: { personId: "people", visitId: "visits", sourceVideoId: "media" },
  measurements: {},
  images: { personId: "people", sourceMediaId: "media", sourceMeasurementId: "measurements" },
  tracks: {},
  settings: {},
};

// These describe files and parents that are already here, and no edit changes them.
const FIXED = [...FILE_FIELDS, "type", "bytes", "mediaId", "snapshot"];

async function byId(sql, table, ids, columns) {
  const { clause, params } = where([among("id", ids)]);
  return new Map((await sql.all(`SELECT ${columns} FROM ${table} ${clause}`, params)).map((row) => [row.id, row]));
}

const idsIn = (records, key = "id") => records.map((record) => record[key]);

// A backup of one person, or without videos, can point at records that are neither in it nor here.
async function withoutDeadLinks(sql, incoming, table) {
  const records = incoming[table].map((record) => ({ ...record }));
  for (const [column, target] of Object.entries(LINKS[table])) {
    const here = await byId(sql, target, idsIn(records, column), "id");
    const arriving = new Set(idsIn(incoming[target]));
    for (const record of records) if (!here.has(record[column]) && !arriving.has(record[column])) record[column] = null;
  }
  return records;
}

function merged(table, local, record) {
  if (record.updatedAt > local.updatedAt) return { ...record, ...pick(local, FIXED) };
  if (record.updatedAt < local.updatedAt) return local;
  // Deleting what a record links to is no edit of that record, so the link returns with its target.
  const emptied = Object.keys(LINKS[table]).filter((column) => local[column] === null);
  return { ...local, ...pick(record, emptied) };
}

/**
 * What merging `incoming` (records by table) would do: the `rows` to write by table, how many are `added` or `updated`,
 * and where each of its `files` belongs, as `{ from, to, known }` (`known` when its record is already here).
 */
export default async function planMerge(sql, incoming) {
  const plan = { rows: {}, files: [], added: 0, updated: 0 };
  const missing = new Set(incoming.missing);
  for (const table of Object.keys(LINKS)) {
    const rows = (plan.rows[table] = []);
    const here = await byId(sql, table, idsIn(incoming[table]), table === "tracks" ? "id, updatedAt" : "*");
    for (const record of await withoutDeadLinks(sql, incoming, table)) {
      const local = here.get(record.id);
      // File names are made here from the id, never taken from the backup.
      const paths = record.fileUri && fileColumns(record.id, record.type ?? "image", record.fileUri);
      const row = local ? merged(table, local, record) : { ...record, ...paths };
      if (!isEqual(row, local)) {
        rows.push(row);
        plan[local ? "updated" : "added"] += 1;
      }
      for (const column of FILE_FIELDS.filter((name) => record[name] && !missing.has(record[name]))) {
        plan.files.push({ from: record[column], to: row[column], known: Boolean(local) });
      }
    }
  }
  return plan;
}
