import { isSameDay } from "date-fns/isSameDay";
import { typedProblem } from "../bodyTests/typed";
import { valuesOf } from "../model/fields";
import { TYPED } from "../model/records";
import { UserError } from "../utils/errors";
import { cleanNew, cleanPatch } from "./records";
import { where, within } from "./sql";

// A reading in a visit stores neither person nor date, so it follows the visit wherever that is moved.
const WITH_VISITS = `
  SELECT t.id, t.visitId, t.test, t.testSide, t.degrees, t.createdAt, t.updatedAt,
    ifnull(v.personId, t.personId) AS personId, ifnull(v.startedAt, t.takenAt) AS takenAt
  FROM typed t LEFT JOIN visits v ON v.id = t.visitId`;

const THEIRS = "SELECT id FROM typed WHERE personId = ? OR visitId IN (SELECT id FROM visits WHERE personId = ?)";

/** Hands a visit's readings to its person, before the visit is deleted. */
export async function keepTypedOf(sql, stamps, visitId) {
  const { personId, startedAt } = (await sql.find("visits", visitId)) ?? {};
  const own = personId ? await sql.select("typed", [["visitId = ?", visitId]]) : [];
  await sql.put(
    "typed",
    own.map((one) => stamps.edited(one, { visitId: null, personId, takenAt: startedAt })),
  );
}

async function hasRival(sql, { id, visitId, personId, takenAt, test, testSide }) {
  const alike = await sql.select("typed", [
    ["id != ? AND visitId IS ? AND personId IS ?", id, visitId, personId],
    ["test = ? AND testSide IS ?", test, testSide],
  ]);
  return alike.some((one) => visitId || isSameDay(one.takenAt, takenAt));
}

/** Adds a reading to a visit or a person's day, or corrects the one with this `id`. Either holds one of a test. */
export async function putTyped(sql, stamps, { id, ...fields }) {
  const before = id && (await sql.require("typed", id));
  const { visitId } = before || fields;
  const own = visitId ? { ...fields, personId: null, takenAt: null } : fields;
  const created = stamps.created();
  const reading = before
    ? stamps.edited(before, cleanPatch(TYPED, own))
    : valuesOf(TYPED, { takenAt: created.createdAt, ...cleanNew(TYPED, own), ...created });
  const problem = typedProblem(reading);
  if (problem) throw new UserError(problem.message);
  await (visitId ? sql.require("visits", visitId) : sql.require("people", reading.personId));
  if (await hasRival(sql, reading)) {
    throw new UserError(
      `This test has a reading ${visitId ? "in this visit" : "on that day"} already. Correct that one.`,
    );
  }
  await sql.put("typed", [reading]);
  return reading;
}

/** Goniometer readings. */
export default function createTyped({ database, vault, stamps }) {
  return {
    /** Oldest first, each with its `personId` and `takenAt`. */
    list: ({ personId, visitId, ...span } = {}) =>
      database.read((sql) => {
        const { clause, params } = where([
          personId && [`id IN (${THEIRS})`, personId, personId],
          visitId && ["visitId = ?", visitId],
          ...within("takenAt", span),
        ]);
        return sql.all(`SELECT * FROM (${WITH_VISITS}) ${clause} ORDER BY takenAt, createdAt`, params);
      }),

    save: (fields) => database.write((sql) => putTyped(sql, stamps, fields)),

    remove: (id) => vault.remove((sql) => sql.remove("typed", ["id = ?", id])),
  };
}
