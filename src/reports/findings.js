import { max, sum } from "d3-array";
import { latestChanges } from "../change/history";
import { shownChange } from "../change/phrases";
import { goalText, hasGoal } from "../change/pins";
import { SIDES } from "../measure/named/views";
import { formatDate } from "../utils/dates";
import fitText from "./fitText";
import { html } from "./html";
import { CAPTION_HEIGHT, chart, NOTHING, paragraph, swatch } from "./parts";

// What a visit's report and a progress report both say about change. Each block gives `{ markup, height }`.

const HEADLINE_HEIGHT = 26;
// Details have one line of the usual size, or two of the next.
const LINE = { sentence: 20, details: 26, padding: 2 };
const CAUTION_PADDING = 8;
export const TRENDS = { across: 3, gap: 20, rowGap: 12, title: 22, plot: 112, key: 12 };
// Charts are drawn for a screen's 12-point type, which this brings down to that of the tables.
const CHART_SCALE = 0.74;

export const FINDINGS_STYLES = `
.changed, .held { color: var(--accent); font-weight: 700 }
.otherMethod { color: #92400E }
.summary h3 { height: ${HEADLINE_HEIGHT}px; font-size: 15px; white-space: nowrap; color: var(--accent) }
.summary h3 .muted { margin-left: 8px; font-size: 11px }
.summary > div { padding: ${LINE.padding}px 0; border-top: 1px solid var(--rule) }
.summary p:first-child { font-weight: 700 }
.summary p + p { color: var(--muted) }
.cautions { padding: ${CAUTION_PADDING}px; border-radius: 6px; background: #FEF3C7 }
.cautions * { color: #92400E }
.trends { display: flex; flex-wrap: wrap; gap: ${TRENDS.rowGap}px ${TRENDS.gap}px }
.trends figcaption { height: ${TRENDS.title}px; padding-top: 4px; border-top: 1px solid var(--ink); font-weight: 700 }
.trends figure > p { height: ${TRENDS.key}px; display: flex; align-items: center; gap: 3px; font-size: 8.5px; white-space: nowrap }
.trends .since { padding-left: 21px }`;

/** A `summaryOf`: its headline, with any `remark` beside it, over its lines. */
export function summaryBlock(summary, width, remark) {
  if (!summary) return NOTHING;
  const lines = summary.lines.map(({ sentence, fromTo, verdict, verdictText, figures, dates, asides, pin, value }) => {
    const details = [
      fromTo,
      [verdictText, figures].filter(Boolean).join(verdict ? ": " : ", "),
      ...[!summary.isDated && dates, ...asides, hasGoal(pin) && `Goal: ${goalText(pin, value)}`],
    ].filter(Boolean);
    return [
      fitText(sentence, { width: 0.94 * width, height: LINE.sentence, sizes: [14, 12, 10, 8] }),
      fitText(details.join(" · "), { width, height: LINE.details, sizes: [10.5, 9, 7.5] }),
    ];
  });
  return {
    markup: html`<div class="summary">
      <h3>${summary.headline} <span class="muted">${[summary.period, remark].filter(Boolean).join(" · ")}</span></h3>
      ${lines.map((line) => html`<div>${line.map(paragraph)}</div>`)}
    </div>`,
    height: HEADLINE_HEIGHT + sum(lines, (line) => sum(line, ({ height }) => height) + 2 * LINE.padding + 1),
  };
}

/** The doubts that nobody had answered when the report was made. Their text takes at most `height`. */
export function cautionsBlock(cautions, { width, height }) {
  if (cautions.length === 0) return NOTHING;
  const fitted = fitText(cautions.join("\n"), { width: width - 2 * CAUTION_PADDING, height, sizes: [10, 8] });
  return {
    markup: html`<div class="cautions">
      <h2>Still to check</h2>
      ${paragraph(fitted)}
    </div>`,
    height: CAPTION_HEIGHT + fitted.height + 2 * CAUTION_PADDING,
  };
}

const sidesKey = ({ lines }) => [
  html`<p>${lines.map((line) => line.values[0].side && html`${swatch(line)} ${SIDES[line.values[0].side]} `)}</p>`,
];

/** A key for `trendCharts` that gives each line's verdict since its first value. */
export const verdictsKey =
  (decimals) =>
  ({ lines }) =>
    lines.flatMap((line) => {
      const { value, sinceFirst } = latestChanges(line.values, decimals);
      const side = html`${swatch(line)} ${value.side && `${SIDES[value.side]}:`}`;
      if (!sinceFirst) return html`<p>${side} First value</p>`;
      const { verdict, verdictText, moveText, earlier } = shownChange(sinceFirst, decimals);
      return [
        html`<p>${side} <span class="${verdict}">${verdictText}</span></p>`,
        html`<p class="muted since">${moveText} since ${formatDate(earlier.at)}</p>`,
      ];
    });

/** As many rows of the first of `progressCharts` as fit in `height`. `keyOf(chart)` gives the lines under each. */
export function trendCharts(trends, { width, height, across = TRENDS.across, plot = TRENDS.plot }, keyOf = sidesKey) {
  const { gap, rowGap, title, key } = TRENDS;
  let [count, used] = [0, 0];
  while (count < trends.length) {
    const keys = max(trends.slice(count, count + across), (trend) => keyOf(trend).length);
    const needed = used + (count > 0 ? rowGap : 0) + title + plot + keys * key;
    if (needed > height) break;
    [count, used] = [count + across, needed];
  }
  const each = Math.floor((width + gap) / across - gap);
  const figure = (trend) =>
    html`<figure style="width: ${each}px">
      <figcaption>${paragraph(fitText(trend.title, { width: 0.94 * each, height: 16, sizes: [11, 9] }))}</figcaption>
      ${chart({ ...trend, width: each / CHART_SCALE, height: plot / CHART_SCALE })} ${keyOf(trend)}
    </figure>`;
  return { markup: count > 0 && html`<div class="trends">${trends.slice(0, count).map(figure)}</div>`, height: used };
}
