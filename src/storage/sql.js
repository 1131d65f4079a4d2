import chunk from "lodash/chunk";
import { isJson } from "../model/fields";
import { TABLES } from "../model/records";
import { UserError } from "../utils/errors";
import { SEARCH_COLUMNS } from "./search";

const ROWS_PER_STATEMENT = 100;

/** A condition for `where`: the column is one of the values, however many they are. */
export const among = (column, values) => [
  `${column} IN (SELECT value FROM json_each(?))`,
  JSON.stringify([values].flat()),
];

/** The same for a table's ids, of which there may be thousands. Ids are random, so the rows are read in the file's order. */
export function amongIds(table, ids, alias = table) {
  const [listed, json] = among("id", ids);
  return [`${alias}.rowid IN (SELECT rowid FROM ${table} WHERE ${listed})`, json];
}

/** A condition that holds if any of these does. */
export const anyOf = (conditions) => [
  conditions.map(([sql]) => sql).join(" OR "),
  ...conditions.flatMap(([, ...params]) => params),
];

/** The conditions that a column's time lies in a span, of which either end may be open. */
export const within = (column, { since, until }) => [
  since && [`${column} >= ?`, new Date(since).toISOString()],
  until && [`${column} <= ?`, new Date(until).toISOString()],
];

/** Joins `[sql, ...params]` conditions, skipping falsy ones. */
export function where(conditions) {
  const used = conditions.filter(Boolean);
  return {
    clause: used.length ? `WHERE ${used.map(([sql]) => `(${sql})`).join(" AND ")}` : "",
    params: used.flatMap(([, ...params]) => params),
  };
}

// A query's rows do not say which table a column is from, so a name has one type in all of them.
const FIELDS = Object.assign({}, ...Object.values(TABLES));
const columnsWhere = (test) => new Set(Object.keys(FIELDS).filter((column) => test(FIELDS[column])));
const JSON_COLUMNS = columnsWhere(isJson);
const BOOLEAN_COLUMNS = columnsWhere(({ type }) => type === "boolean");

function decode(row) {
  const record = {};
  for (const [column, value] of Object.entries(row)) {
    if (column in SEARCH_COLUMNS) continue;
    if (JSON_COLUMNS.has(column)) record[column] = JSON.parse(value);
    else record[column] = BOOLEAN_COLUMNS.has(column) ? Boolean(value) : value;
  }
  return record;
}

function encode(table, record, column) {
  if (column in SEARCH_COLUMNS) return SEARCH_COLUMNS[column](record);
  const value = record[column] ?? TABLES[table][column].default ?? null;
  if (BOOLEAN_COLUMNS.has(column)) return Number(value);
  return value !== null && JSON_COLUMNS.has(column) ? JSON.stringify(value) : value;
}

/** Reads and writes plain records on a connection. Values are always bound, never spliced into SQL. */
export function createSql(connection) {
  const columnsByTable = {};
  const all = async (text, params = []) => (await connection.all(text, params)).map(decode);
  const first = async (text, params) => (await all(text, params))[0] ?? null;
  const find = (table, id) => first(`SELECT * FROM ${table} WHERE id = ?`, [id ?? null]);

  async function columnsOf(table) {
    columnsByTable[table] ??= (await all(`PRAGMA table_info(${table})`)).map(({ name }) => name);
    return columnsByTable[table];
  }

  return {
    all,
    first,
    find,
    exec: (script) => connection.exec(script),

    async require(table, id) {
      const record = await find(table, id);
      if (!record) throw new UserError("This record has been deleted.", { code: "deleted" });
      return record;
    },

    select(table, conditions = [], ending = "") {
      const { clause, params } = where(conditions);
      return all(`SELECT * FROM ${table} ${clause} ${ending}`, params);
    },

    /** Inserts whole records, or updates those whose id exists. Keys that are no column are ignored. */
    async put(table, records) {
      const columns = await columnsOf(table);
      const marks = `(${columns.map(() => "?")})`;
      const updates = columns.filter((column) => column !== "id").map((column) => `"${column}" = excluded."${column}"`);
      for (const batch of chunk(records, ROWS_PER_STATEMENT)) {
        await connection.run(
          `INSERT INTO ${table} VALUES ${batch.map(() => marks)} ON CONFLICT (id) DO UPDATE SET ${updates}`,
          batch.flatMap((record) => columns.map((column) => encode(table, record, column))),
        );
      }
    },

    /** Deletes the matching records and gives them back. */
    remove(table, condition) {
      const { clause, params } = where([condition]);
      return all(`DELETE FROM ${table} ${clause} RETURNING *`, params);
    },
  };
}
