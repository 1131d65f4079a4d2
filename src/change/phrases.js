import { resultText, straightens } from "../bodyTests/ranges";
import {
  COUNT,
  decimalsOf,
  formatPlusMinus,
  formatSigned,
  formatValue,
  isLength,
  LENGTH_DECIMALS,
} from "../measure/format";
import { isTyped, methodGapOf, shareByHand } from "../measure/method";
import { signWordsOf } from "../measure/named/signed";
import { shownReading } from "../measure/readings";
import { shiftChangeOf, withShift, withShiftPlusMinus } from "../measure/shifts";
import { formatDate } from "../utils/dates";
import { hasChanged } from "./changeBetween";

// Photos can show a change, but never that there was none, so nothing here may read as "stable".
export const VERDICTS = {
  held: "Changed, and held",
  changed: "Changed",
  tooSmall: "Too small to tell from these photos",
  otherMethod: "Measured differently",
};

/** The words for a change's verdict. Goniometer readings and videos have no photos. */
export function verdictTextOf({ verdict, later }) {
  if (verdict !== "tooSmall") return VERDICTS[verdict];
  if (later.videoId) return later.unit === COUNT ? "The same number" : "Too small to tell from these videos";
  return isTyped(later) ? "Too small to tell with a goniometer" : VERDICTS.tooSmall;
}

export const CHANGE_NOTE =
  "The ± of a change assumes like clothing, and leaves out how a person’s stance varies from day to day.";

/** The caution for a value whose two views disagree, or whose `change` starts from such a one. Else null. */
export function disagreementOf(value, change) {
  const earlier = change?.verdict !== "otherMethod" && change?.earlier;
  if (!value.disagree && !earlier?.disagree) return null;
  return `The two views${value.disagree ? "" : ` of ${formatDate(earlier.at)}`} disagree, which widens the ±`;
}

const METHOD_GAPS = {
  typed: "One is a goniometer reading and the other is from a photo",
  setting: "The photos show different tests or views",
  scale: "The two photos do not take their scale from the same thing",
  hand: "One was placed by hand and the other detected",
  points: "Not the same points were placed by hand",
  pipeline: "Detected by different versions of the app",
  viewpoint: "Only one is corrected for where the camera stood",
};

const PLAIN_WORDS = {
  angle: { rise: "larger", fall: "smaller" },
  length: { rise: "longer", fall: "shorter" },
  tilt: { positive: "Clockwise", negative: "Anticlockwise", rise: "further clockwise", fall: "further anticlockwise" },
};
const STRAIGHTENING = {
  positive: "Short of straight",
  negative: "Past straight",
  rise: "less straight",
  fall: "straighter",
};

/** Null for a result that is simply more or less of its movement. */
function wordsOf(value) {
  const { words, isResult, name, index, wraps } = value;
  if (isResult) return straightens(value) ? STRAIGHTENING : null;
  return (
    words ?? (name ? signWordsOf(name, index) : PLAIN_WORDS[isLength(value) ? "length" : wraps ? "tilt" : "angle"])
  );
}

/** What a value's two signs mean, as `{ positive, negative }`, or undefined if it has only a size. */
export function signWordsFor(value) {
  const words = wordsOf(value);
  return words?.positive === words?.negative ? undefined : words;
}

const sizeOf = (change, decimals) =>
  withShift(
    formatValue(Math.abs(change.difference), decimalsOf(change.later, decimals), change.later.unit),
    shiftChangeOf(change),
  );

/** "14.0° (3.5 cm) further back", "up 40°" */
export function moveText(change, decimals) {
  const { later, difference } = change;
  const words = wordsOf(later);
  const size = sizeOf(change, decimals);
  return words ? `${size} ${difference > 0 ? words.rise : words.fall}` : `${difference > 0 ? "up" : "down"} ${size}`;
}

/** As `shownReading`, with a test's result as clinicians write it. */
export function shownCounted(value, decimals) {
  const shown = shownReading(value, decimals);
  const text = value.isResult && resultText(value, decimals);
  return text ? { ...shown, text, sizeText: text, direction: null, sense: null } : shown;
}

/** How a counted value was made: "Points detected in 2 photos, corrected for viewpoint". */
export function methodText(value) {
  const { method, sources, videoId } = value;
  if (isTyped(value)) return "Goniometer reading, typed in";
  if (videoId) return "Points detected in a video";
  const points = sources.flatMap(({ measurement, reading }) => reading.span.map((at) => measurement.points[at]));
  const byHand = points.every(({ sticker }) => sticker) ? "Points placed on stickers" : "Points placed by hand";
  const how =
    { 0: "Points detected", 1: byHand }[shareByHand(method)] ?? "Points partly detected and partly placed by hand";
  const photos = sources.length === 1 ? "a photo" : `${sources.length} photos and averaged`;
  return `${how} in ${photos}${method.corrected ? ", corrected for viewpoint" : ""}`;
}

/** "by 14.0° ±5.0° (3.5 cm ±1.3 cm)" */
function byText(change, decimals) {
  const sized = ({ difference, plusMinus }, places, unit) =>
    formatValue(Math.abs(difference), places, unit) + (plusMinus ? ` ${formatPlusMinus(plusMinus, places, unit)}` : "");
  const shift = shiftChangeOf(change);
  const length = shift ? ` (${sized(shift, LENGTH_DECIMALS, shift.unit)})` : "";
  return `by ${sized(change, decimals, change.later.unit)}${length}`;
}

/**
 * A change with its words, and with `earlier` and `later` as `shownCounted` gives them.
 *
 * - `verdictText`, and the `detail` behind it: "14.0° further back (±5.0°)", "1.2° apart, within ±5.0°"
 * - `fromTo`: "Head forward 20.0° → 6.0°", with its two `ends`, and the same where they stand `apart`
 * - `spoken`: all of that, for screen readers
 * - `differenceText` ("-14.0°") and `plusMinusText`; both are null between two methods
 * - `moveText` ("14.0° further back") and `byText` ("by 14.0° ±5.0°"); both are null unless the person has changed
 */
export function shownChange(change, angleDecimals) {
  const decimals = decimalsOf(change.later, angleDecimals);
  const { verdict, difference } = change;
  const [earlier, later] = [change.earlier, change.later].map((value) => shownCounted(value, decimals));
  const alike = verdict !== "otherMethod";
  const shift = shiftChangeOf(change);
  const plusMinusText = alike
    ? withShiftPlusMinus(formatPlusMinus(change.plusMinus, decimals, later.unit), shift)
    : null;
  const move = hasChanged(change) ? moveText(change, decimals) : null;
  const detail = !alike
    ? METHOD_GAPS[methodGapOf(earlier.method, later.method)]
    : later.unit === COUNT
      ? (move ?? "As many as before")
      : move
        ? `${move} (${plusMinusText})`
        : `${sizeOf(change, decimals)} apart, within ${plusMinusText}`;
  // A change can be clear where neither value is, and "No clear…" beside it would seem to deny it.
  const isBare = move && [earlier, later].every(({ sense }) => sense === "unclear");
  const apart = [earlier, later].map(({ text, sizeText }) => (isBare ? sizeText : text));
  const ends = later.name && earlier.sense === later.sense ? [apart[0], later.sizeText] : apart;
  return {
    ...change,
    ...{ earlier, later, ends, apart, detail, plusMinusText },
    verdictText: verdictTextOf(change),
    differenceText: alike ? formatSigned(difference, decimals, later.unit) : null,
    moveText: move,
    byText: move && byText(change, decimals),
    fromTo: ends.join(" → "),
    spoken: `${VERDICTS[verdict]}: ${detail}. ${alike ? `From ${earlier.text} to ${later.text}` : later.text}`,
  };
}
