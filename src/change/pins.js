import { TESTS } from "../bodyTests/table";
import { decimalsOf, formatValue, isLength, roundAngle, shownDifference } from "../measure/format";
import { PERSON } from "../model/records";
import { midSentence } from "../utils/capitalise";
import { UserError } from "../utils/errors";
import { signWordsFor } from "./phrases";

// A person's pins (model/records.js) and their goals. Only the user says which way is forward.

export const MOST_PINS = PERSON.pins.max;
const LARGEST_GOAL = 360;

export const hasGoal = (pin) => Number.isFinite(pin?.goal);

/** A value's pin, with its goal in the value's unit, whichever it was typed in. */
export function pinOf(pins, { key, unit }) {
  const pin = pins.find((one) => one.key === key);
  const ratio = hasGoal(pin) && pin.unitCm / unit?.cm;
  return ratio && ratio !== 1 ? { ...pin, goal: roundAngle(pin.goal * ratio, 1), unitCm: unit.cm } : pin;
}

export const withoutPin = (pins, value) => pins.filter(({ key }) => key !== value.key);

/** The pins with a value among them. `aim` is its new `{ goal, rising }`, if any. */
export function withPin(pins, { key, title }, aim) {
  if (pinOf(pins, { key })) return pins.map((pin) => (pin.key === key ? { ...pin, ...aim } : pin));
  if (pins.length >= MOST_PINS) throw new UserError(`At most ${MOST_PINS} can be pinned. Unpin another one first.`);
  return [...pins, { key, title, ...aim }];
}

/** A pin's goal as the user gives it: the `size` as typed, whether it is `negative`, and whether it is `atLeast` that. */
export function goalFormOf(pin, value) {
  if (!hasGoal(pin)) return { size: "", negative: Boolean(signWordsFor(value)) && value.value < 0 };
  const negative = pin.goal === 0 ? Boolean(signWordsFor(value) && pin.rising) : pin.goal < 0;
  return { size: String(Math.abs(pin.goal)), negative, atLeast: Boolean(pin.rising) !== negative };
}

const sizeOf = (typed) => (/^\d+([.,]\d)?$/.test(typed.trim()) ? Number(typed.replace(",", ".")) : NaN);

const isDeviation = (value) => Boolean(signWordsFor(value) && (value.isResult || TESTS[value.test]?.posture));

/** Until the user says otherwise, a goal bounds a tilt or a lack of straightness, and lies ahead of any other value. */
export const isAtLeast = ({ size, negative, atLeast }, value) =>
  atLeast ?? !(isDeviation(value) || sizeOf(size) < (negative ? -value.value : value.value));

/** The `{ goal, rising }` that a form says. Refuses what is not a number. */
export function aimOf(form, value) {
  const size = sizeOf(form.size);
  if (!(size <= LARGEST_GOAL)) throw new UserError(`Enter a number from 0 to ${LARGEST_GOAL}, such as 120 or 2.5.`);
  return {
    goal: form.negative ? 0 - size : size,
    rising: isAtLeast(form, value) !== form.negative,
    ...(isLength(value) && { unitCm: value.unit.cm }),
  };
}

export const goalNumber = (goal, unit) => formatValue(goal, Number.isInteger(goal) ? 0 : 1, unit);

/** "at least 120°", "at most 5° (head forward)", "0°" */
export function goalText(pin, value) {
  const size = goalNumber(Math.abs(pin.goal), value.unit);
  if (pin.goal === 0) return size;
  const { negative, atLeast } = goalFormOf(pin, value);
  const direction = signWordsFor(value)?.[negative ? "negative" : "positive"];
  return `${atLeast ? "at least" : "at most"} ${size}${direction ? ` (${midSentence(direction)})` : ""}`;
}

/** "8° to goal", "at goal", "3° past goal" */
export function goalGapText({ goal, rising }, value, angleDecimals) {
  const decimals = decimalsOf(value, angleDecimals);
  const ahead = (rising ? 1 : -1) * shownDifference(value.value, goal, decimals);
  if (ahead === 0) return "at goal";
  return `${formatValue(Math.abs(ahead), decimals, value.unit)} ${ahead > 0 ? "to" : "past"} goal`;
}
