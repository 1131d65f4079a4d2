import { mode, sort } from "d3-array";
import { NAMED } from "../measure/named/table";
import counted from "../utils/counted";
import { hasChanged } from "./changeBetween";
import { verdictTextOf } from "./phrases";

/** How many times its ± a change is. One between two methods says nothing. */
export const clarityOf = (change) =>
  change && change.verdict !== "otherMethod" ? Math.abs(change.difference) / change.plusMinus : 0;

/**
 * Whether a person has changed, from `changes` of which some may be null: a `verdict` with its `headline`, the time
 * that most of them are `since`, and the changes by verdict, the clearest first. Null with nothing to compare.
 */
export function answerOf(changes) {
  const all = changes.filter(Boolean);
  const names = new Set(all.map(({ later }) => later.name));
  const distinct = all.filter(({ later: { name, index } }) => !names.has(NAMED[name]?.parts?.[index].repeats));
  if (distinct.length === 0) return null;

  const inOrder = sort(distinct, (change) => -clarityOf(change));
  const changed = inOrder.filter(hasChanged);
  const tooSmall = inOrder.filter(({ verdict }) => verdict === "tooSmall");
  const otherMethod = inOrder.filter(({ verdict }) => verdict === "otherMethod");
  const verdict = changed.length > 0 ? "changed" : tooSmall.length > 0 ? "tooSmall" : "otherMethod";
  const headlines = {
    changed:
      distinct.length > 1
        ? `Changed in ${changed.length} of ${counted(changed.length + tooSmall.length, "measurement")}`
        : "The measurement has changed",
    tooSmall: tooSmall.length > 0 && verdictTextOf(tooSmall[0]),
    otherMethod: "Cannot be compared yet",
  };
  return {
    ...{ verdict, changed, tooSmall, otherMethod },
    headline: headlines[verdict],
    since: mode(distinct, ({ earlier }) => earlier.at),
  };
}
