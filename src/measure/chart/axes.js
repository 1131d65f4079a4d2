import { extent } from "d3-array";
import { scaleLinear, scaleTime } from "d3-scale";
import { format } from "date-fns/format";
import { formatDate } from "../../utils/dates";
import { formatAngle } from "../format";

const DAY_MS = 24 * 60 * 60 * 1000;
const X_TICK_ROOM = 64;
const Y_TICK_ROOM = 30;
// A narrower range would draw noise as a steep trend.
const MIN_DEGREES = 6;

/** d3 treats a count as a wish, so every so many ticks are dropped until the labels fit. */
function ticksOf(scale, room, textOf) {
  const [start, end] = scale.range();
  const most = Math.max(2, Math.floor(Math.abs(end - start) / room));
  const ticks = scale.ticks(most).map((value) => ({ value, at: scale(value), text: textOf(value) }));
  const every = Math.ceil(ticks.length / (most + 1));
  return ticks.filter((tick, index) => index % every === 0 && tick.text !== ticks[index - every]?.text);
}

function dateText([first, last]) {
  const days = (last - first) / DAY_MS;
  if (days === 0) return formatDate;
  if (days > 300) return (date) => format(date, "MMM yyyy");
  return (date) => format(date, date.getHours() + date.getMinutes() === 0 ? "d MMM" : "HH:mm");
}

/** `axis` is "date" (x in milliseconds) or "seconds". */
export function xAxis(axis, domain, range) {
  const scale = (axis === "date" ? scaleTime : scaleLinear)(domain, range);
  return { scale, ticks: ticksOf(scale, X_TICK_ROOM, axis === "date" ? dateText(domain) : (value) => `${value} s`) };
}

export function degreeAxis(values, range) {
  const [low = 0, high = 0] = extent(values);
  const margin = Math.max(0.06 * (high - low), (MIN_DEGREES - (high - low)) / 2);
  const scale = scaleLinear([low - margin, high + margin], range);
  const textOf = (value) => formatAngle(value, Number.isInteger(value) ? 0 : 1);
  return { scale, ticks: ticksOf(scale, Y_TICK_ROOM, textOf) };
}
