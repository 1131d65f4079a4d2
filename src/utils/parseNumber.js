/** The number in "112", "112,5" or "112.5", or NaN. */
export function parseNumber(text) {
  const digits = text.trim().replace(",", ".");
  return /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : NaN;
}
