import { noiseOf } from "../change/noise";
import { computeAngles } from "./angles";
import { formatPlusMinus, formatSigned, formatValue, shownValue } from "./format";
import { contextOf, formOf, KINDS, spansOf } from "./kinds";
import { isLevelled, levelledTilt } from "./level";
import { methodsOf } from "./method";
import { namedTitle } from "./named/catalog";
import { signedValuesOf, signWordsOf } from "./named/signed";
import { NAMED } from "./named/table";
import { plusMinusOf } from "./precision";

export function titleOf({ kind, reference, name, side }) {
  if (name) return namedTitle({ name, side });
  return KINDS[kind].titles?.[reference] ?? KINDS[kind].title;
}

/**
 * Each value of a measurement, finished or not, at full precision. Every screen and export starts from these.
 *
 * - `kind`, `name`, `side`, `view`, `index`, `span`: what it is a value of; `pointIndex`: the point it is listed at
 * - `value`, in `unit`, is what is shown and compared. It `wraps` if half a turn more is the same
 * - `geometric`: the plain value in the picture; `levelled`: a plain tilt from the true level, or null
 * - `plusMinus`: its own ±; `noise`: its share of the ± of a change; `method`: see ./method.js
 */
export function readingsOf(measurement, photo) {
  const { kind, name = null, side = null, view = null } = measurement;
  const form = formOf(measurement);
  const context = contextOf(measurement, photo);
  const geometric = computeAngles(measurement, photo);
  const values = name ? signedValuesOf(measurement, photo) : geometric;
  const [plusMinus, noise, methods] = [plusMinusOf, noiseOf, methodsOf].map((of) => of(measurement, photo));
  const wraps = form.periodOf?.(context) === 180 && context.row?.from === undefined;
  const hasLevelled = !name && form.needsReference && isLevelled(photo);
  return spansOf(measurement).map((span, index) => ({
    kind,
    name,
    side,
    view,
    index,
    span,
    pointIndex: span[form.listedAt],
    value: values[index],
    unit: form.unit,
    wraps,
    geometric: geometric[index],
    levelled: hasLevelled ? levelledTilt(geometric[index], photo) : null,
    plusMinus: plusMinus[index],
    noise: noise[index],
    method: methods[index],
  }));
}

function plainTexts(reading, decimals) {
  const { value, levelled, unit, wraps, span } = reading;
  const textOf = (number) => (wraps ? formatSigned : formatValue)(shownValue(number, decimals, wraps), decimals, unit);
  const valueText = textOf(value);
  const levelledText = levelled === null ? null : textOf(levelled);
  return {
    label: formOf(reading).labelOf(span.map((index) => index + 1)),
    direction: null,
    sizeText: valueText,
    valueText,
    levelledText,
    text: levelledText ? `${valueText} (levelled ${levelledText})` : valueText,
  };
}

function namedTexts(reading, decimals) {
  const { name, index, value, plusMinus, unit, wraps } = reading;
  const shown = shownValue(value, decimals, wraps);
  // Inside its own ± a value may lie on either side, so it keeps its sign and is given no direction.
  const unclear = shown !== 0 && Math.abs(value) <= plusMinus;
  const sense = unclear ? "unclear" : shown === 0 ? "zero" : shown > 0 ? "positive" : "negative";
  const direction = signWordsOf(name, index)[sense];
  const sizeText = unclear ? formatSigned(shown, decimals, unit) : formatValue(Math.abs(shown), decimals, unit);
  return {
    label: NAMED[name].parts?.[index].label ?? namedTitle(reading),
    sense,
    direction,
    sizeText,
    valueText: formatValue(shown, decimals, unit),
    levelledText: null,
    text: `${direction} ${sizeText}`,
  };
}

/**
 * A reading with its words: `text` ("Knee varus 8.0°"), which for a named one is its `direction` and `sizeText`;
 * the `sense` that picked those words from the table; `valueText` ("-8.0°"), `levelledText`, `plusMinusText`, and the
 * `label` that tells it from its measurement's others.
 */
export const shownReading = (reading, decimals) => ({
  ...reading,
  ...(reading.name ? namedTexts : plainTexts)(reading, decimals),
  plusMinusText: formatPlusMinus(reading.plusMinus, decimals, reading.unit),
});

export const shownReadings = (measurement, photo, decimals) =>
  readingsOf(measurement, photo).map((reading) => shownReading(reading, decimals));
