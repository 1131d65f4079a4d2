import Papa from "papaparse";
import { formatNumber } from "../measure/format";

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";

// Where decimals follow a comma, a spreadsheet splits at semicolons and takes 12.5 for the 12th of May.
const DIALECTS = {
  comma: { delimiter: ",", decimalMark: "." },
  semicolon: { delimiter: ";", decimalMark: "," },
};

// The library's own `escapeFormulae` would also turn "-5.0" into text.
const disarm = (text) => text.replace(/^[=+\-@\t\r]/, "'$&");

/** Degrees with the chosen decimals, or an empty cell. It is no string, so a minus sign is not taken for a formula. */
export const degreesCell = (value, decimals) =>
  Number.isFinite(value) ? { digits: formatNumber(value, decimals) } : null;

/** When a photo or video was taken, or an empty cell where that is not known. */
export const takenCell = ({ capturedAt, undated }) => (undated ? null : capturedAt);

/** Rows of cells as CSV lines. Strings stay text in a spreadsheet. */
export function csvLines(rows, dialect = "comma") {
  if (rows.length === 0) return "";
  const { delimiter, decimalMark } = DIALECTS[dialect];
  const written = (cell) =>
    typeof cell === "string" ? disarm(cell) : String(cell?.digits ?? cell ?? "").replace(".", decimalMark);
  return `${Papa.unparse(
    rows.map((row) => row.map(written)),
    { delimiter },
  )}\r\n`;
}

export const csvText = (header, rows, dialect) => BYTE_ORDER_MARK + csvLines([header, ...rows], dialect);
