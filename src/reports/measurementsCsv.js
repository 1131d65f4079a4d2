import chunk from "lodash/chunk";
import { changesAt, historyOf } from "../change/history";
import { throwIfCancelled } from "../utils/errors";
import { csvLines, csvText } from "./csv";
import { CSV_LAYOUTS } from "./csvLayouts";
import readMeasured from "./readMeasured";

// Few enough for the progress bar and Cancel to get their turn.
const AT_A_TIME = 250;

/**
 * Gives a function that tells, for each angle of a measurement that counts, its visit's value and changes. They come
 * from all that its person has, as on screen, and so do not depend on what is ticked.
 */
function createHistoryReader(storage, decimals) {
  const alreadyRead = new Set();
  const countedById = {};

  return async function countedOf({ measurement, photo: { personId, visitId } }) {
    const ownerId = personId ?? visitId;
    if (measurement.name && ownerId && !alreadyRead.has(ownerId)) {
      alreadyRead.add(ownerId);
      const measured = await storage.measurements.withPhotos({
        ...(personId ? { personId } : { visitId }),
        uris: false,
      });
      for (const values of historyOf(measured)) {
        values.forEach(({ index, sources, setAside }, position) => {
          const changes = changesAt(values, position, decimals);
          for (const view of [...sources, ...setAside]) (countedById[view.measurement.id] ??= [])[index] = changes;
        });
      }
    }
    return countedById[measurement.id];
  };
}

/** The text of a CSV file of these measurements, the newest photo first. `layout` is a key of CSV_LAYOUTS. */
export default async function measurementsCsv(storage, ids, { layout, dialect, decimals, signal, onProgress }) {
  const { header, rowsOf, needsHistory } = CSV_LAYOUTS[layout];
  const countedOf = createHistoryReader(storage, decimals);
  const pieces = [csvText(header, [], dialect)];
  const inOrder = (await storage.measurements.outline({ ids })).map(({ id }) => id);
  for (const [index, some] of chunk(inOrder, AT_A_TIME).entries()) {
    onProgress?.((index * AT_A_TIME) / ids.length);
    const rows = [];
    for (const one of await readMeasured(storage, some, { uris: false })) {
      throwIfCancelled(signal);
      rows.push(...rowsOf(needsHistory ? { ...one, counted: await countedOf(one) } : one, decimals));
    }
    pieces.push(csvLines(rows, dialect));
  }
  return pieces.join("");
}
