import { mean } from "d3-array";
import { noiseBetween } from "../change/noise";
import { planePointsOf } from "../viewpoint/planePoints";
import { formatPlusMinus, formatSigned, formatValue, LENGTH_DECIMALS, shownDifference, shownPlusMinus } from "./format";
import { distance, toRadians } from "./geometry";
import { lengthUnitOf, scaleOf } from "./scale";

// A shift is a tilt said as a length: how far one end of its line, its "arm", lies ahead of, beside or below the other.
// It is worked out from the angle and has no verdict of its own, so that the two never disagree.

/** The named tilts that have one, each with that length's name. */
export const SHIFTS = {
  head_position: "head_shift",
  trunk_lean: "shoulder_shift",
  hip_position: "hip_shift",
  shoulder_level: "shoulder_drop",
  pelvic_level: "pelvic_drop",
  trunk_side_lean: "shoulder_side_shift",
  trunk_shift: "c7_side_shift",
};

/** A finished tilt's line in the body's own plane, as `{ size, unit, scale }`. Null without a shift or a scale. */
export function armOf(measurement, photo) {
  const { name, points, viewpoint } = measurement;
  const scale = SHIFTS[name] && points.length === 2 && scaleOf(photo, viewpoint);
  if (!scale) return null;
  const unit = lengthUnitOf(photo);
  return { size: (distance(...planePointsOf(measurement, photo)) * scale.cm) / unit.cm, unit, scale };
}

/** One arm for opposite views. It is the same part of the body, so one view with a scale is enough. */
export function combinedArm(readings) {
  const arms = readings.flatMap(({ arm }) => arm ?? []);
  if (arms.length === 0) return null;
  const surest = arms.reduce((best, arm) => (arm.scale.drift < best.scale.drift ? arm : best));
  const alike = arms.filter(({ scale }) => scale.key === surest.scale.key);
  return { ...surest, size: mean(alike, ({ size }) => size) };
}

/** The `{ value, plusMinus, noise, unit }` of a reading's shift, with its angle's sign, or null. */
export function shiftOf({ arm, value: degrees, plusMinus, noise, isResult }) {
  if (!arm || isResult) return null;
  const value = arm.size * Math.sin(toRadians(degrees));
  const spread = (angle, share) => Math.hypot(arm.size * toRadians(angle), share * value);
  return {
    value,
    unit: arm.unit,
    plusMinus: spread(plusMinus, arm.scale.share),
    noise: spread(noise, arm.scale.drift),
  };
}

/**
 * The `{ difference, plusMinus, unit }` of a change's shift. Null between two scales, and where the angle has changed
 * but the length, which also depends on the scale, would seem to deny it.
 */
export function shiftChangeOf({ earlier, later, difference: degrees, verdict }) {
  const [then, now] = [earlier, later].map(shiftOf);
  if (!then || !now || verdict === "otherMethod") return null;
  if (earlier.arm.scale.key !== later.arm.scale.key || then.unit.id !== now.unit.id) return null;
  const difference = shownDifference(then.value, now.value, LENGTH_DECIMALS);
  const plusMinus = noiseBetween({ ...earlier, ...then }, { ...later, ...now });
  const change = { difference, plusMinus, unit: now.unit };
  if (verdict === "tooSmall") return { ...change, plusMinus: Math.max(plusMinus, Math.abs(difference)) };
  return difference * Math.sign(degrees) > shownPlusMinus(plusMinus, LENGTH_DECIMALS) ? change : null;
}

/** "3.2 cm", or with its sign, for a shift or its change. */
export function shiftText({ value, difference = value, unit }, signed) {
  return signed
    ? formatSigned(difference, LENGTH_DECIMALS, unit)
    : formatValue(Math.abs(difference), LENGTH_DECIMALS, unit);
}

/** "3.2 cm ±1.3 cm", for a reading that has a shift. Like its angle, it keeps its sign inside its own ±. */
export function shiftFigures(reading) {
  const shift = shiftOf(reading);
  const signed = Math.abs(reading.value) <= reading.plusMinus;
  return shift && `${shiftText(shift, signed)} ${formatPlusMinus(shift.plusMinus, LENGTH_DECIMALS, shift.unit)}`;
}

/** "12.0° (3.2 cm)" */
export const withShift = (text, shift, signed) => (shift ? `${text} (${shiftText(shift, signed)})` : text);

/** "±5.0°, ±1.3 cm" */
export const withShiftPlusMinus = (text, shift) =>
  shift ? `${text},\u00A0${formatPlusMinus(shift.plusMinus, LENGTH_DECIMALS, shift.unit)}` : text;
