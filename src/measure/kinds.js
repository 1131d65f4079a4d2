import FORMS from "./forms";
import { NAMED } from "./named/table";

/** The shapes that a measurement can have, each with its `form`. */
export const KINDS = Object.fromEntries(
  FORMS.flatMap((form) => Object.entries(form.kinds).map(([kind, fields]) => [kind, { ...fields, form }])),
);

export const REFERENCES = { horizontal: "Horizontal", vertical: "Vertical" };

export const formOf = ({ kind }) => KINDS[kind].form;

export const needsReference = (kind) => Boolean(KINDS[kind].form.needsReference);

export const needsScale = (measurement) => Boolean(formOf(measurement).lengthOf);

/** Any other is read in the picture's plane, wherever the camera stood. */
export const takesViewpoint = (measurement) => Boolean(measurement.name) || needsScale(measurement);

/** What a form's functions take beside their points. */
export const contextOf = (measurement, photo) => ({ measurement, photo, row: NAMED[measurement.name] });

function runs(count, length, step = 1) {
  const found = [];
  for (let start = 0; start + length <= count; start += step) {
    found.push(Array.from({ length }, (_, offset) => start + offset));
  }
  return found;
}

/** For each value that the points placed so far give, the indices of the points that make it. */
export const spansOf = (measurement) => runs(measurement.points.length, formOf(measurement).pointsPerValue);

/** For each of those values, its own share of `places`, which stand for the measurement's points. */
export const bySpan = (measurement, places) => spansOf(measurement).map((span) => span.map((index) => places[index]));

/** The index pairs that are joined by a line. */
export const segmentsOf = (measurement) =>
  runs(measurement.points.length, 2, formOf(measurement).separateLines ? 2 : 1);
