import chunk from "lodash/chunk";
import { throwIfCancelled } from "../utils/errors";
import { csvLines, csvText } from "./csv";
import { CSV_LAYOUTS } from "./csvLayouts";
import readMeasured from "./readMeasured";

// Few enough for the progress bar and Cancel to get their turn.
const AT_A_TIME = 250;

/** The text of a CSV file of these measurements. `layout` is a key of CSV_LAYOUTS. */
export default async function measurementsCsv(storage, ids, { layout, decimals, signal, onProgress }) {
  const { header, rowsOf } = CSV_LAYOUTS[layout];
  const pieces = [csvText(header)];
  for (const [index, some] of chunk(ids, AT_A_TIME).entries()) {
    onProgress?.((index * AT_A_TIME) / ids.length);
    const measured = await readMeasured(storage, some, { uris: false });
    throwIfCancelled(signal);
    pieces.push(csvLines(measured.flatMap((one) => rowsOf(one, decimals))));
  }
  return pieces.join("");
}
