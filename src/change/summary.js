import { max, sort } from "d3-array";
import { otherSideOf, rangesAmong, rangeText, sideGapText } from "../bodyTests/ranges";
import { RANGES } from "../bodyTests/table";
import { withOutlineNote } from "../measure/disclaimer";
import { formOf } from "../measure/kinds";
import { isLevelled } from "../measure/level";
import { isEstimated, isTyped } from "../measure/method";
import { NAMED } from "../measure/named/table";
import { capitalise, midSentence } from "../utils/capitalise";
import { formatDate } from "../utils/dates";
import { fold } from "../utils/fold";
import { doubtFinding, doubtsOf } from "../visits/doubts";
import { answerOf } from "./answer";
import { hasChanged } from "./changeBetween";
import { hasTwoChanges, latestChanges } from "./history";
import { CHANGE_NOTE, disagreementOf, methodText, moveText, shownChange, shownCounted } from "./phrases";
import { goalGapText, goalText, hasGoal, pinOf } from "./pins";

// The answer in a few plain lines, worded here alone for the review, the person's page, copied text and reports.

export const MOST_LINES = 5;
const LINES_WITHOUT_NEWS = 3;
const SAME_VALUE = 0.01;
// A hand-held camera is seldom tilted by more.
const LIKELY_ROLL_DEG = 10;
export const NOT_LEVELLED = "Without a level on both photos, a tilted camera could make this change.";
const SINCE = { sinceFirst: "Since the first values", sincePrevious: "Since the previous values" };

/** The range that a value leads, if its other end was measured on the same occasion. */
const rangeLedBy = (value, latest) =>
  value.isResult &&
  rangesAmong(latest.filter(({ occasion }) => occasion === value.occasion)).find(({ to }) => to === value);

/** Whether a part of a chain says just what a measurement of its own says. */
function isRepeat(values, history) {
  const [{ name, index }] = values;
  const repeated = NAMED[name]?.parts?.[index].repeats;
  const agrees = (one, at) => one.name === repeated && Math.abs(one.value - values[at].value) < SAME_VALUE;
  return Boolean(repeated) && history.some((other) => other.length === values.length && other.every(agrees));
}

/** Each thing's latest value: the pinned first, then the changed, then what was measured on purpose, then the rest. */
function rankedEntries(history, { pins, since, decimals }) {
  const all = history
    .filter((values) => pinOf(pins, values[0]) || !isRepeat(values, history))
    .map((values) => ({ values, ...latestChanges(values, decimals) }));
  const answer = answerOf(all.map((one) => one[since]));
  const ranked = answer ? [...answer.changed, ...answer.tooSmall, ...answer.otherMethod] : [];
  const latest = all.map(({ value }) => value);
  const entries = all.map(({ values, value, [since]: change }) => ({
    ...{ values, value, change, pin: pinOf(pins, value), range: rangeLedBy(value, latest) },
    isNews: Boolean(pinOf(pins, value) || answer?.changed.includes(change)),
    isAsked: value.isResult || !value.name,
  }));
  return {
    answer,
    hasChoice: all.some(hasTwoChanges),
    entries: sort(
      entries,
      ({ pin }) => (pin ? pins.findIndex(({ key }) => key === pin.key) : pins.length),
      ({ isNews }) => !isNews,
      ({ isAsked }) => !isAsked,
      ({ value }) => -new Date(value.at).setHours(0, 0, 0, 0),
      ({ change }) => (ranked.includes(change) ? ranked.indexOf(change) : ranked.length),
      ({ value }) => Math.abs(value.value) <= value.plusMinus,
    ),
  };
}

function subjectText({ value, range }, decimals) {
  if (range) return `${range.title} ${rangeText(range, decimals)}`;
  const { text, direction, sense, sizeText } = shownCounted(value, decimals);
  // An estimate's title says that it is one.
  if (!direction) return `${value.title} ${isEstimated(value) ? sizeText : text}`;
  if (sense === "unclear") return `${value.title}: ${sizeText}, no clear direction`;
  if (fold(value.title).includes(fold(direction))) return `${value.title} ${sizeText}`;
  return fold(direction).includes(fold(value.title)) ? text : `${value.title}: ${midSentence(text)}`;
}

const clauses = (...parts) => parts.filter(Boolean).join(", ");

/** "Right knee 3–112°, up 40°, 8° to goal". Beside a range whose other end matters too, it says which end it means. */
function sentenceOf(entry, listed, settingsDecimals) {
  const { value, change, pin, range } = entry;
  // Clinicians write ranges in whole degrees.
  const decimals = value.isResult ? 0 : settingsDecimals;
  const move = hasChanged(change) && moveText(change, decimals);
  const gap = hasGoal(pin) && goalGapText(pin, value, decimals);
  // A posture's own direction beside that of its change would be two to tell apart.
  if (move && shownCounted(value, decimals).direction) return clauses(`${value.title}: ${move} than before`, gap);

  const news = clauses(move, gap);
  const isTwoEnded = range && (RANGES[range.range].opposed || listed.some((other) => other.value === range.from));
  const end = isTwoEnded ? `${RANGES[range.range].toWord} ` : "";
  return subjectText(entry, decimals) + (news && `, ${end}${news}`);
}

/** "18° less than the left", on the first line of a pair. */
function sideGapOf({ value }, earlierLines, latest) {
  const other = value.isResult && value.testSide && otherSideOf(value, latest);
  if (!other || earlierLines.some((line) => line.value === other)) return null;
  const date = formatDate(other.at);
  return sideGapText(value, other, 0) + (date === formatDate(value.at) ? "" : `’s value of ${date}`);
}

/** "118.0° by goniometer", where the line's occasion has its value by another method too. */
function secondValueOf({ values, value }, decimals) {
  const other = values.findLast((one) => one.occasion === value.occasion && isTyped(one) !== isTyped(value));
  return other && `${shownCounted(other, decimals).text} ${isTyped(other) ? "by goniometer" : "on the photo"}`;
}

const mayBeRoll = (change) =>
  hasChanged(change) &&
  Math.abs(change.difference) <= change.plusMinus + LIKELY_ROLL_DEG &&
  [change.earlier, change.later].some(({ sources }) =>
    sources.some(({ measurement, photo }) => formOf(measurement).needsReference && !isLevelled(photo)),
  );

/** What a reader must know before trusting a line, as sentences. */
function cautionsOf({ value, change }) {
  const values = change && change.verdict !== "otherMethod" ? [change.earlier, value] : [value];
  const doubts = values.flatMap(({ sources, at }) =>
    sources.flatMap(({ photo }) =>
      doubtsOf(photo).map((doubt) => `Photo of ${formatDate(at)}: ${doubtFinding(doubt)}`),
    ),
  );
  const disagreement = disagreementOf(value, change);
  return [...new Set(doubts), disagreement && `${disagreement}.`, mayBeRoll(change) && NOT_LEVELLED].filter(Boolean);
}

const datesOf = ({ value, change }) =>
  [...new Set([change?.earlier, value].filter(Boolean).map(({ at }) => formatDate(at)))].join(" to ");

/**
 * The numbers behind a sentence: the two values as `fromTo`, the `figures` that go with the verdict, and `dated`, which
 * can stand alone. A ± always follows the number that it belongs to.
 */
function evidenceOf({ value, change }, decimals) {
  const { text, plusMinusText } = shownCounted(value, decimals);
  const alone = [text, plusMinusText, "on", formatDate(value.at)].filter(Boolean).join(" ");
  if (!change) return { verdict: null, verdictText: "First value", figures: plusMinusText, dated: alone };

  const { verdict, verdictText, apart, fromTo, detail, byText } = shownChange(change, decimals);
  const since = formatDate(change.earlier.at);
  if (verdict === "otherMethod") {
    return { verdict, verdictText, figures: detail, dated: `${alone}, not compared with ${since}. ${detail}` };
  }
  return {
    ...{ verdict, verdictText, fromTo, figures: byText ?? detail },
    dated: `${apart[0]} on ${since}, ${midSentence(apart[1])} on ${formatDate(value.at)}, ${detail}`,
  };
}

function headingOf(answer, lines, since) {
  const dates = new Set(lines.map(({ dates: own }) => own));
  if (!answer) {
    const date = formatDate(max(lines, ({ value }) => value.at));
    return { headline: "First values", period: dates.size === 1 ? date : `Up to ${date}`, isDated: dates.size === 1 };
  }
  const isDated =
    dates.size === 1 && lines[0].change && formatDate(lines[0].change.earlier.at) === formatDate(answer.since);
  return { headline: answer.headline, period: isDated ? lines[0].dates : SINCE[since], isDated: Boolean(isDated) };
}

/**
 * A `historyOf` summed up, `since` the first values or the previous ones. Null for an empty one.
 *
 * - `headline`, its `verdict` (null with nothing to compare) and `period`, which `isDated` if it holds for every line
 * - `lines`: at most five, each with its `sentence`, `fromTo`, `verdictText`, `figures`, `dates`, `asides`, `cautions`
 * - `everyLine`: those, and any further ones that have changed
 * - `entries`: all things in the same order, each with its `values`, latest `value`, `change` and `pin`, as lines have
 * - `uncompared`: how many of those the headline does not count
 * - `hasChoice`: whether the other `since` would say something else
 */
export function summaryOf(history, { pins = [], since = "sinceFirst", decimals }) {
  if (history.length === 0) return null;
  const { answer, entries, hasChoice } = rankedEntries(history, { pins, since, decimals });
  const latest = entries.map(({ value }) => value);
  const inRanges = new Set(entries.map(({ range }) => range?.from));
  const candidates = entries.filter(({ isNews, value }) => isNews || !inRanges.has(value));
  const newsCount = candidates.filter(({ isNews }) => isNews).length;
  const wanted = candidates.filter(({ isNews, isAsked }) => isNews || isAsked).length;
  const count = answer ? Math.min(MOST_LINES, wanted || LINES_WITHOUT_NEWS) : MOST_LINES;

  const listed = candidates.slice(0, Math.max(count, newsCount));
  const everyLine = listed.map((entry, index) => ({
    ...entry,
    ...evidenceOf(entry, decimals),
    sentence: sentenceOf(entry, listed, decimals),
    dates: datesOf(entry),
    asides: [secondValueOf(entry, decimals), sideGapOf(entry, listed.slice(0, index), latest)].filter(Boolean),
    cautions: cautionsOf(entry),
  }));
  const lines = everyLine.slice(0, count);
  const uncompared = answer ? entries.filter(({ change }) => !change || change.verdict === "otherMethod").length : 0;
  const verdict = answer?.verdict ?? null;
  return { ...headingOf(answer, lines, since), verdict, lines, everyLine, entries, uncompared, hasChoice };
}

/** All that there is to say after a line's sentence, with dates, method and ±. */
export const lineDetails = ({ value, pin, verdictText, dated, asides, cautions }) =>
  [
    `${verdictText}: ${midSentence(dated)}.`,
    ...asides.map((aside) => `${capitalise(aside)}.`),
    hasGoal(pin) && `Goal: ${goalText(pin, value)}.`,
    `${methodText(value)}.`,
    ...cautions,
  ]
    .filter(Boolean)
    .join(" ");

/** A summary for someone's notes. It names nobody, since other apps can read the clipboard. */
export const summaryText = ({ everyLine, verdict }) =>
  [
    ...everyLine.map((line) => `${line.sentence}. ${lineDetails(line)}`),
    withOutlineNote(
      ["changed", "tooSmall"].includes(verdict) && CHANGE_NOTE,
      everyLine.map(({ value }) => value),
    ),
  ]
    .filter(Boolean)
    .join("\n");
