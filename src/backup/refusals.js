import { withReserve } from "../storage/space";
import { UserError } from "../utils/errors";
import formatBytes from "../utils/formatBytes";

const refusal = (code, message) => (cause) => new UserError(message, { code, cause });

export const foreign = refusal("foreign", "This file is not a Stanceline backup.");
export const newer = refusal("newer", "This backup is from a newer version of Stanceline. Update the app to open it.");
export const cutOff = refusal("cutOff", "This backup is cut off: the file is incomplete. Copy or download it again.");
export const outside = refusal("outside", "This file has entries that point outside its own folder.");
export const endsBadly = refusal("cutOff", "This backup is cut off, or damaged at its end. Copy or download it again.");
export const otherwiseProtected = refusal(
  "otherwiseProtected",
  "This file is protected in a way that Stanceline cannot open. Choose the backup as it was made.",
);
export const wrongPassword = refusal("wrongPassword", "Wrong password. Check capitals and spaces, and try again.");

export function altered(problem, cause) {
  const detail = problem.slice(0, 200);
  return Object.assign(refusal("altered", `This backup has been altered or damaged: ${detail}.`)(cause), { detail });
}

/** Refuses, saying how much to free, unless these bytes fit. */
export async function requireRoomFor(files, bytes) {
  const [needed, free] = [withReserve(bytes), await files.freeBytes()];
  if (needed <= free) return;
  const sizes = `${formatBytes(needed)} is needed and ${formatBytes(Math.max(0, free))} is free`;
  throw new UserError(`There is not enough room on this device: ${sizes}.`, { code: "storageFull" });
}
