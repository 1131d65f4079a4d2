import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";
import { roomLeft } from "../storage/space";
import { fileName } from "../utils/fileName";
import { noRoom } from "./refusals";

// A part is small enough for a share target to take, and its manifest for a phone to parse.
const LIMITS = { bytes: 1e9, characters: 8e6 };

// A record's zip headers and checksums.
const OVERHEAD_BYTES = 1500;

const sizeOf = (items) => ({
  bytes: sumBy(items, ({ bytes, characters = 0 }) => bytes + characters + OVERHEAD_BYTES),
  characters: sumBy(items, ({ characters = 0 }) => characters),
});

/**
 * Packs `{ family, bytes, characters }` items into `{ items, bytes }` parts, keeping each family together. Parts are
 * written one at a time, so a nearly full phone gets smaller ones; it is refused if one family cannot fit.
 */
export default async function splitIntoParts(files, items, limits = LIMITS) {
  // The last zip of an earlier backup may still be taking the room.
  if (sizeOf(items).bytes + OVERHEAD_BYTES > (await roomLeft(files))) await files.clearTemporary();
  const room = await roomLeft(files);
  const parts = [{ items: [], bytes: OVERHEAD_BYTES, characters: 0 }];
  for (const family of Object.values(groupBy(items, "family"))) {
    const { bytes, characters } = sizeOf(family);
    const part = parts.at(-1);
    const fits =
      part.bytes + bytes <= Math.min(limits.bytes, room) && part.characters + characters <= limits.characters;
    if (fits || part.items.length === 0) {
      part.items.push(...family);
      part.bytes += bytes;
      part.characters += characters;
    } else {
      parts.push({ items: family, bytes, characters });
    }
  }
  const largest = Math.max(...parts.map(({ bytes }) => bytes));
  if (largest > room) throw noRoom(largest, room);
  return parts;
}

export const partName = (words, index, total) =>
  fileName([...words, new Date(), total > 1 ? `part ${index + 1} of ${total}` : null], "zip");
