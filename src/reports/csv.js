import Papa from "papaparse";
import { formatNumber } from "../measure/format";

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";

// The library's own `escapeFormulae` would also turn "-5.0" into text.
const disarm = (cell) => (typeof cell === "string" ? cell.replace(/^[=+\-@\t\r]/, "'$&") : cell);

/** Degrees with the chosen decimals, or an empty cell. It is no string, so a minus sign is not taken for a formula. */
export const degreesCell = (value, decimals) =>
  Number.isFinite(value) ? { toString: () => formatNumber(value, decimals) } : null;

/** Rows of cells as CSV lines. Strings stay text in a spreadsheet. */
export const csvLines = (rows) => (rows.length > 0 ? `${Papa.unparse(rows.map((row) => row.map(disarm)))}\r\n` : "");

export const csvText = (header, rows = []) => BYTE_ORDER_MARK + csvLines([header, ...rows]);
