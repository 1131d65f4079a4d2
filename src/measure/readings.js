import { capitalise } from "../utils/capitalise";
import { computeAngles } from "./angles";
import { formatAngle, formatPlusMinus, formatSigned, shownValue } from "./format";
import { toPixels } from "./geometry";
import { angleSpans, KINDS, needsReference } from "./kinds";
import { isLevelled, levelledTilt } from "./level";
import { namedTitle } from "./named/catalog";
import { namedReading } from "./named/signed";
import { plusMinusOf } from "./precision";

const LABELS = {
  vertex: ([, vertex]) => `At point ${vertex + 1}`,
  tilt: ([from, to]) => `Points ${from + 1}–${to + 1}`,
  between: () => "Between the lines",
};

export function titleOf({ kind, reference, name, side }) {
  if (name) return namedTitle({ name, side });
  return needsReference(kind) ? `${KINDS[kind].title} from ${reference}` : KINDS[kind].title;
}

function plainReading(geometric, isTilt, photo, decimals) {
  const tiltText = (tilt) => formatSigned(shownValue(tilt, decimals, true), decimals);
  const valueText = isTilt ? tiltText(geometric) : formatAngle(geometric, decimals);
  if (!isTilt || !isLevelled(photo)) return { value: geometric, valueText, text: valueText };
  const levelled = levelledTilt(geometric, photo);
  const levelledText = tiltText(levelled);
  return { value: geometric, valueText, text: `${valueText} (levelled ${levelledText})`, levelled, levelledText };
}

/**
 * The numbers and words for each angle of a measurement, finished or not. Every screen and export uses these.
 * `value` is what is shown and compared, at full precision; `geometric` is the plain angle in the picture.
 */
export function readingsOf(measurement, photo, decimals) {
  const { form } = KINDS[measurement.kind];
  const angles = computeAngles(measurement, photo);
  const plusMinus = plusMinusOf(measurement, photo);
  const pixelsOf = (span) => span.map((index) => toPixels(measurement.points[index], photo));
  return angleSpans(measurement).map((span, index) => ({
    label: LABELS[form](span),
    pointIndex: form === "vertex" ? span[1] : span[0],
    geometric: angles[index],
    levelled: null,
    levelledText: null,
    plusMinus: plusMinus[index],
    plusMinusText: formatPlusMinus(plusMinus[index], decimals),
    wraps: form === "tilt",
    ...(measurement.name
      ? namedReading(measurement, index, pixelsOf(span), photo, decimals)
      : plainReading(angles[index], form === "tilt", photo, decimals)),
  }));
}

/** What a named reading's sign means: its text without the number. */
export const wordsOf = ({ text }) => capitalise(text.replace(/\s?[\d.]+°/, "").trim());
