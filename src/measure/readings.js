import { noiseOf } from "../change/noise";
import { computeAngles } from "./angles";
import { COUNT, decimalsOf, formatPlusMinus, formatSigned, formatValue, shownValue } from "./format";
import { toPixels } from "./geometry";
import { bySpan, contextOf, formOf, KINDS, needsScale, spansOf } from "./kinds";
import { isLevelled, levelledTilt } from "./level";
import { isTyped, ESTIMATED_METHOD, isEstimated, methodsOf } from "./method";
import { namedTitle } from "./named/catalog";
import { signedValuesOf, signWordsOf } from "./named/signed";
import { NAMED } from "./named/table";
import { ownTitle } from "./own";
import { plusMinusOf } from "./precision";
import { lengthUnitOf, scaleOf } from "./scale";
import { armOf, shiftOf, withShift, withShiftPlusMinus } from "./shifts";

export const NO_SCALE = "No scale yet";

export function titleOf({ kind, reference, name, ownName, side }) {
  if (name) return namedTitle({ name, side });
  if (ownName) return ownTitle({ ownName, side });
  return KINDS[kind].titles?.[reference] ?? KINDS[kind].title;
}

/**
 * Each value of a measurement, finished or not, at full precision. Every screen and export starts from these.
 * A distance has none until its photo has a scale.
 *
 * - `kind`, `name` or `ownName`, `side`, `view`, `index`, `span`: what it is a value of; `pointIndex`: where it is listed
 * - `value`, in `unit`, is what is shown and compared. It `wraps` if half a turn more is the same
 * - `geometric`: the plain value in the picture; `levelled`: a plain tilt from the true level, or null. One with
 *   a name of either sort is followed over time, so its `value` is the levelled one
 * - `plusMinus`: its own ±; `noise`: its share of the ± of a change; `method`: see ./method.js
 * - `arm`: what turns a tilt into a length, where it has one (./shifts.js)
 */
export function readingsOf(measurement, photo) {
  const { kind, name = null, ownName = null, side = null, view = null, estimate } = measurement;
  const scale = needsScale(measurement) && scaleOf(photo, measurement.viewpoint);
  if (scale === null) return [];
  const form = formOf(measurement);
  const context = contextOf(measurement, photo);
  const geometric = computeAngles(measurement, photo);
  const levelled =
    !name && form.needsReference && isLevelled(photo) && geometric.map((tilt) => levelledTilt(tilt, photo));
  const lengths =
    scale &&
    bySpan(
      measurement,
      measurement.points.map((point) => toPixels(point, photo)),
    ).map((own) => form.lengthOf(own, context));
  const values = name ? signedValuesOf(measurement, photo) : lengths || (ownName && levelled) || geometric;
  const [plusMinus, noise, methods] = [plusMinusOf, noiseOf, methodsOf].map((of) => of(measurement, photo));
  const wraps = form.periodOf?.(context) === 180 && context.row?.from === undefined;
  const arm = armOf(measurement, photo);
  return spansOf(measurement).map((span, index) => ({
    kind,
    name,
    ownName,
    side,
    view,
    index,
    span,
    pointIndex: span[form.listedAt],
    value: values[index],
    unit: scale ? lengthUnitOf(photo) : form.unit,
    wraps,
    arm,
    geometric: geometric[index],
    levelled: levelled && !ownName ? levelled[index] : null,
    plusMinus: plusMinus[index],
    noise: noise[index],
    method: scale ? { ...methods[index], scale: scale.key } : methods[index],
    ...(estimate && { ...estimate, estimate, noise: estimate.plusMinus, method: ESTIMATED_METHOD, arm: null }),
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

/** An estimate is given in whole degrees, and marked. */
function estimatedTexts(reading) {
  const texts = (reading.name ? namedTexts : plainTexts)(reading, 0);
  const [sizeText, valueText] = [texts.sizeText, texts.valueText].map((text) => `≈ ${text}`);
  return {
    ...texts,
    sizeText,
    valueText,
    text: [texts.direction, sizeText, "(estimate)"].filter(Boolean).join(" "),
    plusMinusText: formatPlusMinus(reading.plusMinus, 0),
  };
}

function namedTexts(reading, decimals, shift) {
  const { name, index, value, plusMinus, unit, wraps } = reading;
  const shown = shownValue(value, decimals, wraps);
  // Inside its own ± a value may lie on either side, so it keeps its sign and is given no direction.
  const unclear = shown !== 0 && Math.abs(value) <= plusMinus && !isTyped(reading);
  const sense = unclear ? "unclear" : shown === 0 ? "zero" : shown > 0 ? "positive" : "negative";
  const direction = signWordsOf(name, index)[sense];
  const angleText = unclear ? formatSigned(shown, decimals, unit) : formatValue(Math.abs(shown), decimals, unit);
  const sizeText = withShift(angleText, shift, unclear || shown === 0);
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
 * `label` that tells it from its measurement's others. All but `valueText` also give its `shift`, if it has one.
 */
export function shownReading(reading, angleDecimals) {
  const decimals = decimalsOf(reading, angleDecimals);
  const shift = shiftOf(reading);
  return {
    ...reading,
    ...(reading.name ? namedTexts : plainTexts)(reading, decimals, shift),
    shift,
    plusMinusText: withShiftPlusMinus(formatPlusMinus(reading.plusMinus, decimals, reading.unit), shift),
    ...(reading.unit === COUNT && { plusMinusText: "" }),
    ...(isEstimated(reading) && estimatedTexts(reading)),
  };
}

export const shownReadings = (measurement, photo, decimals) =>
  readingsOf(measurement, photo).map((reading) => shownReading(reading, decimals));
