import { createHash } from "node:crypto";
import { rollup } from "d3-array";
import mapValues from "lodash/mapValues";
import createSqlJsDatabase from "../../test/storage/sqlJsDatabase";
import { isJson } from "../model/fields";
import { TABLES } from "../model/records";
import { MIGRATIONS } from "./schema";
import { SEARCH_COLUMNS } from "./search";

const SQL_TYPES = { number: "REAL", integer: "INTEGER", boolean: "INTEGER" };

test("the database has exactly the tables and columns that the model declares", async () => {
  const connection = await createSqlJsDatabase().open();
  await connection.exec(MIGRATIONS.join(";"));

  const found = {};
  for (const { name: table } of await connection.all("SELECT name FROM sqlite_schema WHERE type = 'table'", [])) {
    const columns = await connection.all(`PRAGMA table_info(${table})`, []);
    const declared = columns.filter(({ name }) => !(name in SEARCH_COLUMNS));
    found[table] = Object.fromEntries(declared.map(({ name, type, notnull }) => [name, [type, Boolean(notnull)]]));
  }

  const columnOf = (field) => [SQL_TYPES[field.type] ?? "TEXT", Boolean(field.required) || "default" in field];
  expect(found).toEqual(mapValues(TABLES, (fields) => mapValues(fields, columnOf)));
});

test("a column's name has one type in every table, since rows are decoded by name", () => {
  const types = rollup(
    Object.values(TABLES).flatMap(Object.entries),
    (uses) => new Set(uses.map(([, field]) => (isJson(field) ? "json" : field.type))).size,
    ([name]) => name,
  );
  expect([...types].filter(([, count]) => count > 1)).toEqual([]);
});

test("released migrations are as they were released", () => {
  expect(createHash("sha1").update(MIGRATIONS[0]).digest("hex")).toBe("e22a6b64c741025c86d86f3d8ad80379527f1fa3");
});
