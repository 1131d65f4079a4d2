import { format } from "date-fns/format";

// File systems allow 255 bytes, and a receiving app may add to the name.
const MAX_BYTES = 200;
const MAX_PART = 48;

// Android finds a file's type only where its address has no ASCII punctuation beyond these. The ranges are control,
// invisible and direction-changing characters, which can disguise an extension.
const UNSAFE = /[^\w.()\-\u00A1-\uFFFC]|[\u200B-\u200F\u2028-\u202F\u2060-\u206F\uFEFF]/g;
const LONE_SURROGATE = /^[\uD800-\uDFFF]$/;

const tidy = (text) =>
  text
    .replace(/\s+/g, " ")
    .replace(/\.{2,}/g, ".")
    .replace(/^[\s.-]+|[\s.]+$/g, "");

function charactersOf(part) {
  const text = part instanceof Date ? format(part, "yyyy-MM-dd") : String(part ?? "");
  return [...tidy(text.replace(/['’]/g, "").replace(UNSAFE, " "))].filter((one) => !LONE_SURROGATE.test(one));
}

/**
 * A readable name that is safe on every system: `fileName(["Stanceline", label, new Date()], "pdf")` gives
 * "Stanceline Left knee 2027-01-07.pdf". Empty parts are left out, and the longest are shortened first.
 */
export function fileName(parts, extension) {
  const words = parts.map(charactersOf).filter((characters) => characters.length > 0);
  const cutTo = (length) => tidy(words.map((characters) => characters.slice(0, length).join("")).join(" "));

  let length = MAX_PART;
  while (new TextEncoder().encode(cutTo(length)).length > MAX_BYTES) length -= 1;
  return `${cutTo(length) || "Stanceline"}.${extension}`;
}
