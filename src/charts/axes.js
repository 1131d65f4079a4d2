import { extent, sort } from "d3-array";
import { scaleLinear } from "d3-scale";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { formatDate } from "../utils/dates";
import { formatValue } from "../measure/format";

export const LETTER_WIDTH = 7.2;
const YEARLESS_MS = 330 * 24 * 60 * 60 * 1000;
const X_TICK_ROOM = 64;
const Y_TICK_ROOM = 26;

/** d3 may give more ticks than it is asked for, so it is asked for fewer until the labels fit. */
function ticksOf(scale, room, textOf) {
  const [start, end] = scale.range();
  const most = Math.max(2, Math.floor(Math.abs(end - start) / room));
  let count = most;
  while (count > 1 && scale.ticks(count).length > most + 1) count -= 0.5;
  return scale.ticks(count).map((value) => ({ value, at: scale(value), text: textOf(value) }));
}

function dateText(first, last) {
  if (first === last) return formatDate;
  const pattern = isSameDay(first, last) ? "d MMM, HH:mm" : last - first > YEARLESS_MS ? "MMM yyyy" : "d MMM";
  return (date) => format(date, pattern);
}

/** The points' own dates: the first, the last, and those between that have room. */
function dateTicks(scale, dates) {
  const textOf = dateText(...scale.domain());
  const end = scale(dates.at(-1));
  const ticks = [];
  for (const date of dates) {
    const [at, before] = [scale(date), ticks.at(-1)];
    const room = LETTER_WIDTH * (before?.text.length + 2);
    // The last label is pushed inward from the edge, so it needs more room.
    const fits = at - before?.at >= room && end - at >= 1.3 * room;
    if ((!before || at === end || fits) && textOf(date) !== before?.text) ticks.push({ at, text: textOf(date) });
  }
  return ticks;
}

/** `axis` is "date" (x in milliseconds) or "seconds". */
export function xAxis(axis, xs, range, domain = extent(xs)) {
  const scale = scaleLinear(domain, range);
  const ticks = axis === "date" ? dateTicks(scale, sort(new Set(xs))) : ticksOf(scale, X_TICK_ROOM, (x) => `${x} s`);
  return { scale, ticks };
}

/** It spans at least the unit's `leastRange`, as a narrower one would draw noise as a steep trend. */
export function valueAxis(values, range, unit) {
  const [low = 0, high = 0] = extent(values);
  const margin = Math.max(0.06 * (high - low), (unit.leastRange - (high - low)) / 2);
  const scale = scaleLinear([low - margin, high + margin], range);
  const textOf = (value) => formatValue(value, Number.isInteger(value) ? 0 : 1, unit);
  return { scale, ticks: ticksOf(scale, Y_TICK_ROOM, textOf) };
}
