import { reverse } from "d3-array";
import chunk from "lodash/chunk";
import { changesAt, historyOf } from "../change/history";
import { typedValue } from "../change/typedValues";
import { viewsBehind } from "../change/values";
import { identityOf } from "../measure/named/catalog";
import { throwIfCancelled } from "../utils/errors";
import { csvLines, csvText } from "./csv";
import { CSV_LAYOUTS } from "./csvLayouts";
import { sharedName } from "./identity";
import readMeasured from "./readMeasured";

// Few enough for the progress bar and Cancel to get their turn.
const AT_A_TIME = 250;

/**
 * Gives a function that tells, for each angle of a measurement or typed reading that counts, its visit's value and
 * changes. They come from all that its person has, as on screen, and so do not depend on what is ticked.
 */
function createHistoryReader(storage, decimals) {
  const alreadyRead = new Set();
  const countedById = {};

  return async function countedOf(id, { personId, visitId }) {
    const ownerId = personId ?? visitId;
    if (ownerId && !alreadyRead.has(ownerId)) {
      alreadyRead.add(ownerId);
      const owner = personId ? { personId } : { visitId };
      const measured = await storage.measurements.withPhotos({ ...owner, uris: false });
      for (const values of historyOf(measured, await storage.typed.list(owner))) {
        values.forEach((value, position) => {
          const changes = changesAt(values, position, decimals);
          const records = value.typed ? [value.typed] : viewsBehind(value).map(({ measurement }) => measurement);
          for (const record of records) (countedById[record.id] ??= [])[value.index] = changes;
        });
      }
    }
    return countedById[id];
  };
}

async function typedRows(storage, typed, countedOf, { layout, decimals }) {
  const { header, typedCellsOf } = CSV_LAYOUTS[layout];
  const rows = [];
  for (const reading of reverse(typed)) {
    const [changes] = (await countedOf(reading.id, reading)) ?? [];
    const personName = sharedName(await storage.people.get(reading.personId));
    const cells = typedCellsOf({ ...changes, value: typedValue(reading), personName }, decimals);
    rows.push(header.map((column) => cells[column]));
  }
  return rows;
}

/** A CSV text of these measurements and then any `typed` readings, newest first. `layout` is a key of CSV_LAYOUTS. */
export default async function measurementsCsv(storage, ids, options) {
  const { layout, dialect, decimals, typed = [], signal, onProgress } = options;
  const { header, rowsOf, needsHistory } = CSV_LAYOUTS[layout];
  const countedOf = createHistoryReader(storage, decimals);
  const pieces = [csvText(header, [], dialect)];
  const inOrder = (await storage.measurements.outline({ ids })).map(({ id }) => id);
  for (const [index, some] of chunk(inOrder, AT_A_TIME).entries()) {
    onProgress?.((index * AT_A_TIME) / ids.length);
    const rows = [];
    for (const one of await readMeasured(storage, some, { uris: false })) {
      throwIfCancelled(signal);
      const mayCount = needsHistory && identityOf(one.measurement);
      rows.push(
        ...rowsOf(mayCount ? { ...one, counted: await countedOf(one.measurement.id, one.photo) } : one, decimals),
      );
    }
    pieces.push(csvLines(rows, dialect));
  }
  pieces.push(csvLines(await typedRows(storage, typed, countedOf, options), dialect));
  return pieces.join("");
}
