import { KINDS } from "../../measure/kinds";

// A sheet is everything on a photo that Undo steps through: { measurements, selectedId, analysis, chosenView }.
// Sheets and their measurements are never changed in place, so a measurement is unsaved exactly when it is not the
// object that was saved.

export const selectedOf = ({ measurements, selectedId }) => measurements.find(({ id }) => id === selectedId);

export const hasRoom = ({ kind, points }) => points.length < KINDS[kind].maxPoints;
export const isComplete = ({ kind, points }) => points.length >= KINDS[kind].minPoints;

/** A measurement without points lasts only while it is selected. */
export const select = (sheet, selectedId) => ({
  ...sheet,
  selectedId,
  measurements: sheet.measurements.filter(({ id, points }) => points.length > 0 || id === selectedId),
});

export const add = (sheet, measurement) =>
  select({ ...sheet, measurements: [...sheet.measurements, measurement] }, measurement.id);

export const change = (sheet, id, patch) => ({
  ...sheet,
  measurements: sheet.measurements.map((one) => (one.id === id ? { ...one, ...patch } : one)),
});

export const withPoint = (measurement, index, point) => ({
  ...measurement,
  points: Object.assign([...measurement.points], { [index]: point }),
});

/** Something is always selected: the last measurement, or else a `blank()` one. */
export function withSelection(sheet, blank) {
  if (selectedOf(sheet)) return sheet;
  const last = sheet.measurements[sheet.measurements.length - 1];
  return last ? select(sheet, last.id) : add(sheet, blank());
}
