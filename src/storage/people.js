import { valuesOf } from "../model/fields";
import { PERSON } from "../model/records";
import { UserError } from "../utils/errors";
import { cleanNew, cleanPatch } from "./records";
import { SEARCH_COLUMNS, searchWords } from "./search";
import { where } from "./sql";

const COUNTS = `
  (SELECT count(*) FROM media WHERE personId = people.id AND type = 'photo') AS photoCount,
  (SELECT count(*) FROM media WHERE personId = people.id AND type = 'video') AS videoCount,
  (SELECT count(*) FROM images WHERE personId = people.id) AS imageCount,
  (SELECT count(*) FROM typed
   WHERE personId = people.id OR visitId IN (SELECT id FROM visits WHERE personId = people.id)) AS typedCount,
  (SELECT count(*) FROM visits WHERE personId = people.id) AS visitCount`;

const BY_NAME = "ORDER BY searchName, createdAt";

async function putPerson(sql, person) {
  if (!person.name) throw new UserError("Enter a name.", { code: "nameMissing" });
  await sql.put("people", [person]);
  return person;
}

export default function createPeople({ database, vault, stamps }) {
  return {
    get: (id) => database.read((sql) => sql.find("people", id)),

    count: () => database.read(async (sql) => (await sql.first("SELECT count(*) AS total FROM people")).total),

    /** By name, each with counts of their records. A `name` must match whole, though not in case or accents. */
    list: ({ search, name, limit = -1 } = {}) =>
      database.read((sql) => {
        const { clause, params } = where([
          ...searchWords(search).map((word) => ["instr(searchText, ?)", word]),
          name !== undefined && ["searchName = ?", SEARCH_COLUMNS.searchName({ name })],
        ]);
        return sql.all(
          `SELECT *, ${COUNTS}, (SELECT max(capturedAt) FROM media WHERE personId = people.id) AS lastRecordAt
           FROM (SELECT * FROM people ${clause} ${BY_NAME} LIMIT ?) people ${BY_NAME}`,
          [...params, limit],
        );
      }),

    add: (fields) =>
      database.write((sql) => putPerson(sql, valuesOf(PERSON, { ...cleanNew(PERSON, fields), ...stamps.created() }))),

    /** `patch` may be a function of the person as stored, so that two quick edits of a list both count. */
    update: (id, patch) =>
      database.write(async (sql) => {
        const person = await sql.require("people", id);
        const fields = cleanPatch(PERSON, typeof patch === "function" ? patch(person) : patch);
        return putPerson(sql, stamps.edited(person, fields));
      }),

    /** What deleting the person with their records would take. */
    contents: (id) =>
      database.read((sql) =>
        sql.first(
          `SELECT ${COUNTS},
             (SELECT count(*) FROM measurements WHERE mediaId IN (SELECT id FROM media WHERE personId = people.id))
             AS measurementCount
           FROM people WHERE id = ?`,
          [id],
        ),
      ),

    /** The person's visits always go. Records that are kept belong to nobody afterwards. */
    remove: (id, { keepRecords = true } = {}) =>
      vault.remove(async (sql) => {
        const theirs = ["personId = ?", id];
        const records = keepRecords ? [] : [await sql.remove("images", theirs), await sql.remove("media", theirs)];
        await sql.remove("people", ["id = ?", id]);
        return records.flat();
      }),
  };
}
