import zipObject from "lodash/zipObject";
import { trialKey } from "../bodyTests/catalog";
import { verdictTextOf } from "../change/phrases";
import { isLength, LENGTH_DECIMALS, shownPlusMinus, shownValue } from "../measure/format";
import { needsReference } from "../measure/kinds";
import { HAND, isTyped } from "../measure/method";
import { readingsOf, shownReading, shownReadings, titleOf } from "../measure/readings";
import { scaleOf } from "../measure/scale";
import { shiftChangeOf, shiftOf, SHIFTS } from "../measure/shifts";
import { doubtsOf } from "../visits/doubts";
import { degreesCell, takenCell } from "./csv";

const shownCell = (value, decimals, wraps) =>
  value === null ? null : degreesCell(shownValue(value, decimals, wraps), decimals);

const plusMinusCell = (value, decimals) => degreesCell(shownPlusMinus(value, decimals), decimals);

/** Equal for values that can be compared: "hand", "detected:1 corrected", or point by point "hand+detected:1". */
function methodCell(method) {
  const { placedBy, corrected } = method;
  if (isTyped({ method })) return "goniometer";
  const ways = placedBy.map((way) => (way === HAND ? "hand" : `detected:${way}`));
  return (new Set(ways).size === 1 ? ways[0] : ways.join("+")) + (corrected ? " corrected" : "");
}

function pointRows({ measurement, photo }, decimals) {
  const { id, kind, name, ownName, side, reference, points } = measurement;
  const what = [name ?? ownName ?? kind, side].filter(Boolean).join(".");
  const readings = readingsOf(measurement, photo).filter((reading) => !isLength(reading));
  return points.map(({ x, y }, index) => {
    const reading = readings.find(({ pointIndex }) => pointIndex === index);
    const angle = reading ? [reading.index + 1, shownCell(reading.value, decimals, reading.wraps)] : [null, null];
    return [id, photo.label, takenCell(photo), what, reference, index + 1, x, y, ...angle];
  });
}

const VISIT_COLUMNS = {
  visit_angle_deg: ({ value, wraps }, decimals) => shownCell(value, decimals, wraps),
  visit_plus_minus_deg: ({ plusMinus }, decimals) => plusMinusCell(plusMinus, decimals),
  visit_noise_deg: ({ noise }, decimals) => plusMinusCell(noise, decimals),
  visit_method: ({ method }) => methodCell(method),
  visit_views: ({ sources }) => sources.map(({ measurement }) => measurement.view).join("+"),
};

// The gap between two methods is not the person's change, so it gets no number.
const ifAlike = (cellOf) => (change, decimals) => (change.verdict === "otherMethod" ? null : cellOf(change, decimals));

const CHANGE_COLUMNS = {
  change_since: ({ earlier }) => new Date(earlier.at).toISOString(),
  change_deg: ifAlike(({ difference }, decimals) => degreesCell(difference, decimals)),
  change_plus_minus_deg: ifAlike(({ plusMinus }, decimals) => plusMinusCell(plusMinus, decimals)),
  change_verdict: verdictTextOf,
};

const cellsOf = (columns, subject, decimals) =>
  Object.values(columns).map((cellOf) => (subject ? cellOf(subject, decimals) : null));

const LENGTH_COLUMNS = [
  ...["length_name", "length_unit", "length", "length_plus_minus", "scale"],
  ...["visit_length", "change_length", "change_length_plus_minus"],
];

/** Those cells for a distance, or for an angle's shift. */
function lengthCells(reading, scale, { value, sincePrevious } = {}) {
  const compared = sincePrevious?.verdict !== "otherMethod" && sincePrevious;
  const [own, visits, change] = isLength(reading)
    ? [reading, value, compared]
    : [reading.shift, value && shiftOf(value), compared && shiftChangeOf(compared)];
  const pair = (one) =>
    one
      ? [degreesCell(one.difference ?? one.value, LENGTH_DECIMALS), plusMinusCell(one.plusMinus, LENGTH_DECIMALS)]
      : [null, null];
  if (!own && !visits) return LENGTH_COLUMNS.map(() => null);
  return [
    SHIFTS[reading.name] ?? reading.kind,
    (own ?? visits).unit.id,
    ...pair(own),
    own && scale.title,
    pair(visits)[0],
    ...pair(change),
  ];
}

const ANGLE_HEADER = [
  ...["record_id", "person", "label", "captured_at", "title", "name", "side", "view"],
  ...["kind", "reference", "angle_index", "reading"],
  ...["angle_deg", "plus_minus_deg", "level_correction_deg", "levelled_deg", "geometric_deg"],
  ...["method", "doubts", "visit_id", ...Object.keys(VISIT_COLUMNS), ...Object.keys(CHANGE_COLUMNS), ...LENGTH_COLUMNS],
  "test",
];

const withoutDegrees = (row) => row.map((cell, column) => (ANGLE_HEADER[column].endsWith("_deg") ? null : cell));

function angleRows({ measurement, photo, personName, counted }, decimals) {
  const { id, kind, reference, name, ownName, side, view } = measurement;
  const rowOf = (reading, index) => [
    ...[id, personName, photo.label, takenCell(photo), titleOf(measurement), name ?? ownName, side, view ?? photo.view],
    ...[kind, reference, index + 1, reading.text],
    shownCell(reading.value, decimals, reading.wraps),
    plusMinusCell(reading.plusMinus, decimals),
    degreesCell(photo.levelDeg, decimals),
    shownCell(reading.levelled, decimals, true),
    shownCell(reading.geometric, decimals, needsReference(kind)),
    methodCell(reading.method),
    doubtsOf(photo)
      .map(({ code }) => code)
      .join("+"),
    photo.visitId,
    ...cellsOf(VISIT_COLUMNS, counted?.[index].value, decimals),
    ...cellsOf(CHANGE_COLUMNS, counted?.[index].sincePrevious, decimals),
    ...lengthCells(reading, scaleOf(photo, measurement.viewpoint), counted?.[index]),
    // An older photo stores no test, and is sorted by its points where it counts.
    trialKey(photo) ?? trialKey(counted?.[index].value ?? {}),
  ];
  return shownReadings(measurement, photo, decimals).map((reading, index) =>
    isLength(reading) ? withoutDegrees(rowOf(reading, index)) : rowOf(reading, index),
  );
}

const typedCells = ({ value }, decimals) => ({
  record_id: value.typed.id,
  captured_at: value.typed.takenAt,
  angle_index: 1,
  angle_deg: degreesCell(value.value, decimals),
});

const typedPointCells = (typed, decimals) => ({
  ...typedCells(typed, decimals),
  kind: `goniometer.${trialKey(typed.value)}`,
});

function typedAngleCells(typed, decimals) {
  const { value, sincePrevious, personName } = typed;
  const named = (columns, subject) => zipObject(Object.keys(columns), cellsOf(columns, subject, decimals));
  return {
    ...typedCells(typed, decimals),
    ...{ person: personName, title: value.title, name: value.name, side: value.side, visit_id: value.visitId },
    kind: "goniometer",
    test: trialKey(value),
    reading: shownReading(value, decimals).text,
    plus_minus_deg: plusMinusCell(value.plusMinus, decimals),
    method: methodCell(value.method),
    ...named(VISIT_COLUMNS, value),
    ...named(CHANGE_COLUMNS, sincePrevious),
  };
}

/**
 * `rowsOf({ measurement, photo, personName }, decimals)` gives a measurement's rows. One that `needsHistory` also takes
 * `counted`: for each angle, what `changesAt` gives for its visit. `typedCellsOf` gives a goniometer reading's one
 * row by column, from its `changesAt` and `personName`. docs/dev/formats.md has the columns.
 */
export const CSV_LAYOUTS = {
  points: {
    header: "record_id,label,captured_at,kind,reference,point_index,x,y,angle_index,angle_deg".split(","),
    rowsOf: pointRows,
    typedCellsOf: typedPointCells,
  },
  angles: {
    header: ANGLE_HEADER,
    rowsOf: angleRows,
    typedCellsOf: typedAngleCells,
    needsHistory: true,
  },
};
