import { sort } from "d3-array";
import { startOfDay } from "date-fns/startOfDay";

// A person's `heights` are `[{ cm, from }]`, oldest first. Each holds until the next, so that growing leaves the older
// photos' lengths as they were. One without a `from` holds from the beginning.

/** The one that holds for a photo, if any. An undated photo could be of any age. */
export const heightFor = (heights, { capturedAt, undated }) =>
  undated && heights.some(({ from }) => from) ? undefined : heights.findLast(({ from }) => !from || from <= capturedAt);

export const withoutHeight = (heights, { from }) => heights.filter((one) => (one.from ?? null) !== (from ?? null));

/** It holds for the whole of its first day, and takes the place of another of that day. */
export function withHeight(heights, { cm, from }) {
  const height = { cm, from: from ? startOfDay(from).toISOString() : null };
  return sort([...withoutHeight(heights, height), height], (one) => one.from ?? "");
}
