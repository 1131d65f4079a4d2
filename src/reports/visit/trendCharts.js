import { max } from "d3-array";
import { latestChanges } from "../../change/history";
import { shownChange } from "../../change/phrases";
import { SIDES } from "../../measure/named/views";
import { formatDate } from "../../utils/dates";
import { html } from "../html";
import { chart, swatch } from "../parts";

export const TRENDS = { across: 3, gap: 20, rowGap: 12, title: 22, plot: 112, key: 24 };
const MOST_TRENDS = 2 * TRENDS.across;
// Charts are drawn for a screen's 12-point type, which this brings down to that of the tables.
const SCALE = 0.74;

function figure({ title, signWords, unit, lines, series }, width, decimals) {
  function key(line) {
    const { value, sinceFirst } = latestChanges(line.values, decimals);
    const { verdict, verdictText, moveText, earlier } = shownChange(sinceFirst, decimals);
    return html`<p>
        ${swatch(line)} ${value.side && `${SIDES[value.side]}:`} <span class="${verdict}">${verdictText}</span>
      </p>
      <p class="muted since">${moveText} since ${formatDate(earlier.at)}</p>`;
  }
  return html`<figure style="width: ${width}px">
    <h3>${title}</h3>
    ${chart({ series, signWords, unit, width: width / SCALE, height: TRENDS.plot / SCALE })} ${lines.map(key)}
  </figure>`;
}

/** As many rows of the first charts as fit in `height`. Gives `{ markup, height }`. */
export default function trendCharts(trends, { width, height }, decimals) {
  const { across, gap, rowGap, title, plot, key } = TRENDS;
  let [count, used] = [0, 0];
  while (count < Math.min(trends.length, MOST_TRENDS)) {
    const keys = max(trends.slice(count, count + across), ({ lines }) => lines.length);
    const needed = used + (count > 0 ? rowGap : 0) + title + plot + keys * key;
    if (needed > height) break;
    [count, used] = [count + across, needed];
  }
  const each = Math.floor((width + gap) / across - gap);
  const figures = trends.slice(0, count).map((trend) => figure(trend, each, decimals));
  return { markup: count > 0 && html`<div class="trends">${figures}</div>`, height: used };
}
