import { PHOTO_SETTINGS } from "../model/records";
import { among } from "./sql";

/** Photos with what else they are read and drawn by, where it is set: their person's height, and a few settings. */
export default async function shownWith(sql, photos) {
  const personIds = [...new Set(photos.map(({ personId }) => personId))];
  const people = await sql.select("people", [among("id", personIds), ["heightCm IS NOT NULL"]]);
  const saved = await sql.select("settings", [among("id", Object.keys(PHOTO_SETTINGS))]);
  const heights = new Map(people.map(({ id, heightCm }) => [id, { heightCm }]));
  const settings = Object.fromEntries(saved.map(({ id, value }) => [id, value]));
  return photos.map((photo) => ({ ...photo, ...settings, ...heights.get(photo.personId) }));
}
