import { wrapTilt } from "./geometry";

/** Rounds halves away from zero, so that mirrored values stay mirrored. Never −0. */
export function roundAngle(value, decimals) {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale)) / scale + 0;
}

/** The number as it is shown. A tilt that rounds to −90° is shown as the +90° that it equals. */
export const shownValue = (value, decimals, wraps) =>
  wraps ? roundAngle(wrapTilt(roundAngle(value, decimals)), decimals) : roundAngle(value, decimals);

/** "118.0", "-5.7": a plain number, as a spreadsheet reads it. */
export const formatNumber = (value, decimals) => roundAngle(value, decimals).toFixed(decimals);

/** "118.0°", "-5.7°" */
export const formatAngle = (value, decimals) => `${formatNumber(value, decimals)}°`;

/** "+2.0°", "-2.0°", "0.0°": for tilts and differences. */
export const formatSigned = (value, decimals) =>
  `${roundAngle(value, decimals) > 0 ? "+" : ""}${formatAngle(value, decimals)}`;

/** "±1.2°". Never "±0°", which would claim more than is known. */
export const formatPlusMinus = (value, decimals) => `±${formatAngle(Math.max(value, 10 ** -decimals), decimals)}`;

/** Right − left of the values as shown, so that the sum works on screen. Tilts take the short way round. */
export const shownDifference = (left, right, decimals, wraps) =>
  shownValue(roundAngle(right, decimals) - roundAngle(left, decimals), decimals, wraps);
