import { valuesOf } from "../model/fields";
import { PHOTO_SETTINGS } from "../model/records";
import { among } from "./sql";

/** Photos with what else they are read and drawn by: their person's height, and the settings that bear on them. */
export default async function shownWith(sql, photos) {
  const [people, saved] = [
    await sql.select("people", [among("id", [...new Set(photos.map(({ personId }) => personId))])]),
    await sql.select("settings", [among("id", Object.keys(PHOTO_SETTINGS))]),
  ];
  const heights = new Map(people.map(({ id, heightCm }) => [id, heightCm]));
  const settings = valuesOf(PHOTO_SETTINGS, Object.fromEntries(saved.map(({ id, value }) => [id, value])));
  return photos.map((photo) => ({ ...photo, ...settings, heightCm: heights.get(photo.personId) ?? null }));
}
