import { max } from "d3-array";
import { changesAt } from "../../change/changes";
import { formatDate } from "../../utils/dates";
import { html } from "../html";
import { chart, swatch } from "../parts";
import changeText from "./changeText";

export const TRENDS = { across: 3, gap: 20, rowGap: 12, title: 22, plot: 124, key: 13 };
const MOST_TRENDS = 2 * TRENDS.across;
// Charts are drawn for a screen's 12-point type, which this brings down to that of the tables.
const SCALE = 0.74;

function figure({ fullTitle, signWords, series }, width, decimals) {
  function key(one) {
    const { text, within, from } = changesAt(one, one.points.length - 1, decimals).sinceFirst;
    return html`<p>
      ${swatch(one)} ${one.label && html`<span class="name">${one.label}</span>`} ${changeText(text, within)}
      <span class="muted">since ${formatDate(from.x)}</span>
    </p>`;
  }
  return html`<figure style="width: ${width}px">
    <h3>${fullTitle}</h3>
    ${chart({ series, signWords, width: width / SCALE, height: TRENDS.plot / SCALE })} ${series.map(key)}
  </figure>`;
}

/** As many rows of the first charts as fit in `height`. Gives `{ markup, height }`. */
export default function trendCharts(trends, { width, height }, decimals) {
  const { across, gap, rowGap, title, plot, key } = TRENDS;
  let [count, used] = [0, 0];
  while (count < Math.min(trends.length, MOST_TRENDS)) {
    const keys = max(trends.slice(count, count + across), ({ series }) => series.length);
    const needed = used + (count > 0 ? rowGap : 0) + title + plot + keys * key;
    if (needed > height) break;
    [count, used] = [count + across, needed];
  }
  const each = Math.floor((width + gap) / across - gap);
  const figures = trends.slice(0, count).map((trend) => figure(trend, each, decimals));
  return { markup: count > 0 && html`<div class="trends">${figures}</div>`, height: used };
}
