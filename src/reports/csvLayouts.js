import { shownValue } from "../measure/format";
import { needsReference } from "../measure/kinds";
import { shownReadings, titleOf } from "../measure/readings";
import { degreesCell } from "./csv";

const shownCell = (value, decimals, wraps) =>
  value === null ? null : degreesCell(shownValue(value, decimals, wraps), decimals);

function pointRows({ measurement, photo }, decimals) {
  const { id, kind, reference, points } = measurement;
  const readings = shownReadings(measurement, photo, decimals);
  return points.map(({ x, y }, index) => {
    const at = readings.findIndex(({ pointIndex }) => pointIndex === index);
    const angle = at < 0 ? [null, null] : [at + 1, shownCell(readings[at].geometric, decimals, needsReference(kind))];
    return [id, photo.label, photo.capturedAt, kind, reference, index + 1, x, y, ...angle];
  });
}

function angleRows({ measurement, photo, personName }, decimals) {
  const { id, kind, reference, name, side, view } = measurement;
  return shownReadings(measurement, photo, decimals).map((reading, index) => [
    ...[id, personName, photo.label, photo.capturedAt, titleOf(measurement), name, side, view ?? photo.view],
    ...[kind, reference, index + 1, reading.text],
    shownCell(reading.value, decimals, reading.wraps),
    degreesCell(Math.max(reading.plusMinus, 10 ** -decimals), decimals),
    degreesCell(photo.levelDeg, decimals),
    shownCell(reading.levelled, decimals, true),
    shownCell(reading.geometric, decimals, needsReference(kind)),
  ]);
}

/** `rowsOf({ measurement, photo, personName }, decimals)` gives a measurement's rows. docs/export.md has the columns. */
export const CSV_LAYOUTS = {
  points: {
    header: "record_id,label,captured_at,kind,reference,point_index,x,y,angle_index,angle_deg".split(","),
    rowsOf: pointRows,
  },
  angles: {
    header: [
      ...["record_id", "person", "label", "captured_at", "title", "name", "side", "view"],
      ...["kind", "reference", "angle_index", "reading"],
      ...["angle_deg", "plus_minus_deg", "level_correction_deg", "levelled_deg", "geometric_deg"],
    ],
    rowsOf: angleRows,
  },
};
