import { group, index, max, sum } from "d3-array";
import { format } from "date-fns/format";
import { roomLeft } from "../storage/space";
import { fileName } from "../utils/fileName";
import { requireRoomFor } from "./refusals";

// A part is small enough for a share target to take, and its manifest for a phone to parse.
const LIMITS = { bytes: 1e9, jsonBytes: 8e6 };

// A record's zip headers and checksums.
const OVERHEAD_BYTES = 1500;

const bytesOf = (items) => sum(items, ({ bytes, jsonBytes = 0 }) => jsonBytes + (bytes && bytes + OVERHEAD_BYTES));
const emptyPart = () => ({ held: new Set(), bytes: OVERHEAD_BYTES, jsonBytes: 0 });

function sizeWith(part, items) {
  const added = items.filter((item) => !part.held.has(item));
  return { bytes: part.bytes + bytesOf(added), jsonBytes: part.jsonBytes + sum(added, ({ jsonBytes }) => jsonBytes) };
}

/**
 * Packs `{ id, family, bytes, jsonBytes }` items into `{ items, bytes }` parts. A family stays together, and the items
 * that its `personId` and `visitId` name go with it, into as many parts as need them. Parts are written one at a time,
 * so a nearly full phone gets smaller ones; it is refused if one family cannot fit.
 */
export default async function splitIntoParts(files, items, limits = LIMITS) {
  // The last zip of an earlier backup may still be taking the room.
  if (sizeWith(emptyPart(), items).bytes > (await roomLeft(files))) await files.clearTemporary();
  const mostBytes = Math.min(limits.bytes, await roomLeft(files));
  const byId = index(items, ({ id }) => id);
  const parts = [emptyPart()];
  for (const family of group(items, (item) => item.family).values()) {
    const ids = new Set(family.flatMap(({ id, personId, visitId }) => [id, personId, visitId]));
    const needed = [...ids].flatMap((id) => byId.get(id) ?? []);
    function takes(part) {
      const { bytes, jsonBytes } = sizeWith(part, needed);
      return part.held.size === 0 || (bytes <= mostBytes && jsonBytes <= limits.jsonBytes);
    }
    if (parts.some(({ held }) => needed.every((item) => held.has(item)))) continue;
    if (!parts.some(takes)) parts.push(emptyPart());
    const part = parts.find(takes);
    Object.assign(part, sizeWith(part, needed));
    for (const item of needed) part.held.add(item);
  }
  await requireRoomFor(
    files,
    max(parts, ({ bytes }) => bytes),
  );
  return parts.map(({ held, bytes }) => ({ items: [...held], bytes }));
}

/** The parts of one backup share their name up to the number, and no two backups do. */
export const partName = ({ words, time, password }, number, total) =>
  fileName(
    [...words, format(time, "yyyy-MM-dd HH-mm-ss"), total > 1 ? `part ${number + 1} of ${total}` : null],
    password ? "zip.age" : "zip",
  );
