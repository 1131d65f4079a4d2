import { groups, sort } from "d3-array";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMethod, isTyped } from "../measure/method";
import { changeBetween } from "./changeBetween";
import { typedValues } from "./typedValues";
import { countedValues, inTableOrder } from "./values";

/** Where an occasion has a value by two methods, its last speaks for it: one that can be compared, or else the typed. */
function leadingLast(values) {
  const inOrder = [];
  for (const [, own] of groups(values, ({ occasion }) => occasion)) {
    inOrder.push(
      ...(own.length > 1 ? sort(own, (one) => inOrder.some((earlier) => isSameMethod(earlier, one)), isTyped) : own),
    );
  }
  return inOrder;
}

/** One person's `[{ measurement, photo }]` and `typed` readings as a list of values for each thing, oldest first. */
export function historyOf(measured, typed = []) {
  const all = inTableOrder([...countedValues(measured), ...typedValues(typed)]);
  return groups(all, ({ key }) => key).map(([, values]) => leadingLast(values));
}

/** Whether the last day before had shown the same change already, and nothing has gone back since. */
function hasHeld({ earlier, later, difference }, before, decimals) {
  const witness = before.findLast((one) => isSameMethod(one, later) && !isSameDay(one.at, later.at));
  const moves = (from, to, way) => {
    const change = changeBetween(from, to, decimals);
    return change.verdict === "changed" && Math.sign(change.difference) === way * Math.sign(difference);
  };
  return Boolean(witness) && moves(earlier, later, 1) && moves(earlier, witness, 1) && !moves(witness, later, -1);
}

/**
 * The `value` at `index` of one thing's values, with its change `sinceFirst` and `sincePrevious`; both are null for
 * the first. Values of another method are passed over, unless there is nothing else to set it beside.
 */
export function changesAt(values, index, decimals) {
  const value = values[index];
  const before = values.slice(0, index);
  const isAlike = (earlier) => isSameMethod(earlier, value);
  const since = (earlier = values[index - 1]) => (earlier ? changeBetween(earlier, value, decimals) : null);
  const sinceFirst = since(before.find(isAlike));
  return {
    value,
    sinceFirst: sinceFirst && hasHeld(sinceFirst, before, decimals) ? { ...sinceFirst, verdict: "held" } : sinceFirst,
    sincePrevious: since(before.findLast(isAlike)),
  };
}

export const latestChanges = (values, decimals) => changesAt(values, values.length - 1, decimals);

/** Whether what `changesAt` gives differs since the first value and since the previous one. */
export const hasTwoChanges = ({ sinceFirst, sincePrevious }) => sinceFirst?.earlier !== sincePrevious?.earlier;

/** A history as it stood at a visit: only the things that it measured, and nothing after it. */
export const historyUpTo = (history, visitId) =>
  history
    .map((values) => values.slice(0, values.findLastIndex((value) => value.visitId === visitId) + 1))
    .filter((values) => values.length > 0);

/** Each value of a visit with its changes, as `changesAt` gives them. `measured` and `typed` are its person's. */
export const visitChanges = (measured, visitId, decimals, typed) =>
  historyUpTo(historyOf(measured, typed), visitId).map((values) => latestChanges(values, decimals));
