import partition from "lodash/partition";
import { heightFor } from "../measure/heights";
import { PHOTO_SETTINGS } from "../model/records";
import { among } from "./sql";

function heightFields(photo, heights = []) {
  const heightCm = heightFor(heights, photo)?.cm;
  return heightCm && { heightCm, heightsKey: heights.map(({ cm }) => cm).join() };
}

/** Photos with what else they are read and drawn by, where it is set: their person's height, and a few settings. */
export default async function shownWith(sql, photos) {
  const personIds = [...new Set(photos.map(({ personId }) => personId))];
  const [[theirs, ids], [wanted, keys]] = [among("id", personIds), among("id", Object.keys(PHOTO_SETTINGS))];
  // One query, since every read of a photo pays for it.
  const rows = await sql.all(
    `SELECT id, heights, NULL AS value FROM people WHERE ${theirs} AND heights <> '[]'
     UNION ALL SELECT id, NULL, value FROM settings WHERE ${wanted}`,
    [ids, keys],
  );
  const [people, saved] = partition(rows, "heights");
  const heights = new Map(people.map((person) => [person.id, person.heights]));
  const settings = Object.fromEntries(saved.map(({ id, value }) => [id, value]));
  return photos.map((photo) => ({ ...photo, ...settings, ...heightFields(photo, heights.get(photo.personId)) }));
}
