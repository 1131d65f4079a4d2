import { wrapTilt } from "./geometry";

export const DEGREES = { id: "deg", suffix: "°", leastRange: 6, title: "Degrees" };

export const COUNT = { id: "count", suffix: "", leastRange: 4, decimals: 0 };

// Their space does not break, so that a number keeps its unit on its line.
export const LENGTH_UNITS = {
  cm: { id: "cm", suffix: "\u00A0cm", leastRange: 3, title: "Centimetres", cm: 1 },
  in: { id: "in", suffix: "\u00A0in", leastRange: 1.2, title: "Inches", cm: 2.54 },
};

export const isLength = ({ unit }) => unit.id in LENGTH_UNITS;

// Whole inches would hide most lengths, so these do not follow the setting for angles.
export const LENGTH_DECIMALS = 1;

export const decimalsOf = (value, angleDecimals) => (value.unit && isLength(value) ? LENGTH_DECIMALS : angleDecimals);

/** Rounds halves away from zero, so that mirrored values stay mirrored. Never −0. */
export function roundAngle(value, decimals) {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale)) / scale + 0;
}

/** The number as it is shown. A tilt that rounds to −90° is shown as the +90° that it equals. */
export const shownValue = (value, decimals, wraps) =>
  wraps ? roundAngle(wrapTilt(roundAngle(value, decimals)), decimals) : roundAngle(value, decimals);

/** Later − earlier of the values as shown, so that the sum works on screen. Tilts take the short way round. */
export const shownDifference = (earlier, later, decimals, wraps) =>
  shownValue(roundAngle(later, decimals) - roundAngle(earlier, decimals), decimals, wraps);

/** A ± as it is shown. Only that of a count is 0, which would otherwise claim more than is known. */
export const shownPlusMinus = (value, decimals) => value && roundAngle(Math.max(value, 10 ** -decimals), decimals);

/** "118.0", "-5.7": a plain number, as a spreadsheet reads it. */
export const formatNumber = (value, decimals) => roundAngle(value, decimals).toFixed(decimals);

/** "118.0°", "-5.7 cm" */
export const formatValue = (value, decimals, unit) => formatNumber(value, unit.decimals ?? decimals) + unit.suffix;

export const formatAngle = (value, decimals) => formatValue(value, decimals, DEGREES);

/** "+2.0°", "-2.0°", "0.0°": for tilts and differences. */
export const formatSigned = (value, decimals, unit = DEGREES) =>
  `${roundAngle(value, decimals) > 0 ? "+" : ""}${formatValue(value, decimals, unit)}`;

/** "±1.2°" */
export const formatPlusMinus = (value, decimals, unit = DEGREES) =>
  `±${formatValue(shownPlusMinus(value, decimals), decimals, unit)}`;
