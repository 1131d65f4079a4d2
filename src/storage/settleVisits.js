import { greatest, group, min, sort } from "d3-array";
import { placeOf } from "../visits/places";
import { among, where } from "./sql";

// The longest calendar day. Times are compared, not dates, so that a library settles alike in every time zone.
const DAY_MS = 25 * 3600 * 1000;

const withinADay = (one, other) => Math.abs(Date.parse(one) - Date.parse(other)) < DAY_MS;

/** The visit's start, unless more of its photos are of another day. */
function startOf(visit, photos) {
  const times = sort(photos.map(({ capturedAt }) => capturedAt));
  const near = (start) => times.filter((time) => withinADay(time, start));
  const start = greatest([visit.startedAt, ...times], (time) => near(time).length);
  return start === visit.startedAt ? start : min(near(start));
}

/** What stays in a visit: its `startedAt`, and one of its person's `photos` of that day for each place. */
export function settled(visit, photos, preferred) {
  const theirs = photos.filter(({ view, personId }) => view && (personId === null || personId === visit.personId));
  const startedAt = startOf(visit, theirs);
  const bestLast = sort(
    theirs.filter(({ capturedAt }) => withinADay(capturedAt, startedAt)),
    ({ id }) => preferred.has(id),
    ({ measured }) => measured,
    ({ createdAt }) => createdAt,
  );
  return { startedAt, photos: [...new Map(bestLast.map((photo) => [placeOf(photo), photo])).values()] };
}

/**
 * Makes each visit one person on one day, with one photo a place. Call it inside the transaction that changed visits or
 * their photos; without `visitIds` it covers all. A photo that does not fit only leaves its visit. Of several in one
 * place, one whose id is `preferred` stays, or else a measured one, the newest first. Nothing is stamped as an edit.
 * Gives the ids of the photos that left.
 */
export default async function settleVisits(sql, { visitIds, preferred = [] } = {}) {
  const { clause, params } = where([visitIds ? among("visitId", visitIds) : ["visitId IS NOT NULL"]]);
  const rows = await sql.all(
    `SELECT id, visitId, personId, "view", position, test, testSide, capturedAt, createdAt,
       EXISTS (SELECT 1 FROM measurements WHERE mediaId = media.id) AS measured
     FROM media ${clause} ORDER BY id`,
    params,
  );
  const byVisit = group(rows, ({ visitId }) => visitId);
  const favoured = new Set(preferred);
  const set = (table, column, value, id) => sql.all(`UPDATE ${table} SET ${column} = ? WHERE id = ?`, [value, id]);

  const left = [];
  for (const visit of await sql.select("visits", [among("id", [...byVisit.keys()])])) {
    const { startedAt, photos } = settled(visit, byVisit.get(visit.id), favoured);
    if (startedAt !== visit.startedAt) await set("visits", "startedAt", startedAt, visit.id);
    for (const photo of byVisit.get(visit.id)) {
      if (!photos.includes(photo)) left.push(photo.id);
      else if (photo.personId !== visit.personId) await set("media", "personId", visit.personId, photo.id);
    }
  }
  for (const id of left) await set("media", "visitId", null, id);
  return left;
}
