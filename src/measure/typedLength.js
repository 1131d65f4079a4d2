import { parseNumber } from "../utils/parseNumber";
import { LENGTH_UNITS, roundAngle } from "./format";

// Lengths that the user types. They are stored in centimetres, whatever the unit on screen.

export const HEIGHT_CM = { min: 50, max: 250 };
export const KNOWN_LENGTH_CM = { min: 1, max: 1000 };

const INCH = LENGTH_UNITS.in.cm;
const FIELDS = {
  cm: { label: "Centimetres", short: "cm", cm: 1 },
  in: { label: "Inches", short: "in", cm: INCH },
  ft: { label: "Feet", short: "ft", cm: 12 * INCH },
};

/** The fields in which a length is typed. Only a person's height goes by feet. */
export const fieldsFor = (unitId, isHeight) => [...(unitId === "in" && isHeight ? [FIELDS.ft] : []), FIELDS[unitId]];

/** What those fields hold for a length. */
export function textsOf(cm, fields) {
  if (!cm) return fields.map(() => "");
  const size = roundAngle(cm / fields.at(-1).cm, 1);
  return (fields.length === 1 ? [size] : [Math.floor(size / 12), roundAngle(size % 12, 1)]).map(String);
}

/** The centimetres that they add up to, or NaN. One that is left empty counts as 0. */
export const cmOf = (texts, fields) =>
  roundAngle(
    fields.reduce((total, { cm }, index) => total + cm * (texts[index].trim() ? parseNumber(texts[index]) : 0), 0),
    2,
  );

/** "175 cm", "5 ft 8.9 in" */
export const typedText = (cm, fields) =>
  textsOf(cm, fields)
    .map((text, index) => `${text} ${fields[index].short}`)
    .join(" ");

export const heightText = (cm, unitId) => typedText(cm, fieldsFor(unitId, true));

/** Why a typed length cannot be saved, or null. */
export function lengthProblem(cm, { min, max }, fields) {
  if (!cm) return "Type a number.";
  return cm < min || cm > max ? `It must lie between ${typedText(min, fields)} and ${typedText(max, fields)}.` : null;
}
