import { max, mode, sort, sum } from "d3-array";
import chunk from "lodash/chunk";
import { shownChange, shownCounted } from "../../change/phrases";
import { shiftFigures, shiftOf } from "../../measure/shifts";
import { clamp } from "../../utils/clamp";
import counted from "../../utils/counted";
import { formatDate } from "../../utils/dates";
import fitText from "../fitText";
import { html } from "../html";
import { CAPTION_HEIGHT } from "../parts";

const TABLE_GAP = 10;
const HEADER_HEIGHT = 21;
// A row that is compared has two lines, and so has one whose title is longer than this.
const SHORT_TITLE = 30;
const TITLE_ROOM = { width: 136, height: 28, sizes: [10, 8] };
const ROWS = { oneLine: { least: 13, easy: 16, most: 22 }, twoLines: { least: 21, easy: 26, most: 32 } };

export const TABLE_STYLES = `
.values { display: grid; gap: ${TABLE_GAP}px 20px; align-items: start; font-size: 10.5px; line-height: 1 }
.values.columns-2 { grid-template-columns: 1fr 1fr }
.values.columns-2, .values.tight { font-size: 10px }
.values > p { grid-column: 1 / -1; font-size: 10px }
.values table { table-layout: fixed }
.values td { height: var(--row); white-space: nowrap }
.values b { font-weight: 600 }
.values small { display: block; margin-top: 2px; font-size: 9px; color: var(--muted) }
.values small.crowded { font-size: 8px }
.values.tight small { margin-top: 1px; font-size: 8.5px }
.values small:empty { display: none }
.values td:first-child { padding-left: 20px }
.values .section { width: 168px; color: var(--ink) }
.values.columns-2 .section { width: 156px }
.values .slack { width: 34px }
.values .now { width: 164px }
.values .change { width: 208px }
.disc {
  float: left; width: 14px; height: 14px; margin: -2px 6px -2px -20px; border: 1.5px solid; border-radius: 50%;
  background: black; color: white; font-size: 8px; font-style: normal; font-weight: 700;
  display: flex; align-items: center; justify-content: center;
}
.tight .disc { height: 12px; margin: -1px 6px -1px -20px; border-radius: 6px }
.values .long { white-space: normal }`;

function titleCell(title) {
  if (title.length <= SHORT_TITLE) return title;
  const { text, size } = fitText(title, TITLE_ROOM);
  return html`<span class="long" style="font-size: ${size}px">${text}</span>`;
}

const dateOf = (change) => change && formatDate(change.earlier.at);

// A shift has no room beside its angle here, and stands under it.
const shownAngle = (value, decimals) => shownCounted({ ...value, arm: null }, decimals);
const under = (...parts) => html`<small>${parts.filter(Boolean).join(" · ")}</small>`;

function comparedCells({ value, change }, since, decimals) {
  const { text, plusMinusText } = shownAngle(value, decimals);
  const shown = change && shownChange(change, decimals);
  return html`<td class="muted">
      ${change ? shownAngle(change.earlier, decimals).text : "–"}${under(change && shiftFigures(change.earlier), dateOf(change) !== since && dateOf(change))}
    </td>
    <td>
      <b>${text}</b
      >${value.disagree ? under(`${plusMinusText}, the two views disagree`) : under(plusMinusText, shiftFigures(value))}
    </td>
    <td>
      ${shown && html`<span class="${shown.verdict}">${shown.verdictText}</span><small class="${shiftOf(value) && "crowded"}">${shown.detail}</small>`}
    </td>`;
}

function aloneCells({ value }, decimals) {
  const { text, plusMinusText } = shownAngle(value, decimals);
  return html`<td><b>${text}</b>${value.disagree && " *"}${under(shiftFigures(value))}</td>
    <td class="number muted">${plusMinusText}</td>`;
}

function tableOf({ title, rows }, compared, decimals) {
  const since = mode(rows, ({ change }) => dateOf(change));
  const line = ({ disc, ...row }) =>
    html`<tr>
      <td>
        ${disc && html`<i class="disc" style="border-color: ${disc.color}">${disc.number}</i>`}${titleCell(row.title)}
      </td>
      ${compared ? comparedCells(row, since, decimals) : aloneCells(row, decimals)}
    </tr>`;
  const headings = compared
    ? html`<th>${since ? `On ${since}` : "Before"}</th>
        <th class="now">This visit</th>
        <th class="change">Change</th>`
    : html`<th>Value</th>
        <th class="number slack">±</th>`;
  return html`<table>
    <tr>
      <th class="section">${title}</th>
      ${headings}
    </tr>
    ${rows.map(line)}
  </table>`;
}

/** The sections with only `count` rows between them. Named values stay longest, and the sections give way evenly. */
function keepRows(sections, count) {
  const ranked = sort(
    sections.flatMap(({ rows }) => rows.map((row, place) => ({ row, place }))),
    ({ row }) => !row.value.name,
    ({ place }) => place,
  );
  const kept = new Set(ranked.slice(0, count).map(({ row }) => row));
  return sections.map((section) => ({ ...section, rows: section.rows.filter((row) => kept.has(row)) }));
}

/** A visit's values. `height` is what they need to be read with ease, and `within(height)` gives their markup. */
export default function valueTables(sections, decimals) {
  const allRows = sections.flatMap(({ rows }) => rows);
  if (allRows.length === 0) {
    return { height: CAPTION_HEIGHT + 1, within: () => html`<p class="muted">No angles were measured.</p>` };
  }
  const compared = allRows.some(({ change }) => change);
  const { least, easy, most } =
    ROWS[
      compared || allRows.some(({ title, value }) => title.length > SHORT_TITLE || shiftOf(value))
        ? "twoLines"
        : "oneLine"
    ];
  // Without the earlier values, two tables fit side by side.
  const columns = compared || sections.length === 1 ? 1 : 2;
  const linesOf = (some) => sum(chunk(some, columns), (band) => max(band, ({ rows }) => rows.length));
  const rowCountOf = (some) => sum(some, ({ rows }) => rows.length);
  const frame = Math.ceil(sections.length / columns) * (HEADER_HEIGHT + TABLE_GAP) + CAPTION_HEIGHT;

  function within(height) {
    const mostLines = Math.floor((height - frame) / least);
    let shown = keepRows(sections, mostLines * columns);
    while (linesOf(shown) > mostLines) shown = keepRows(shown, rowCountOf(shown) - 1);
    const row = clamp(Math.floor((height - frame) / linesOf(shown)), least, most);
    const omitted = allRows.length - rowCountOf(shown);
    const remarks = [
      !compared && allRows.some(({ value }) => value.disagree) && "* The two views disagree.",
      omitted > 0 && html` <b>No room for ${counted(omitted, "more angle")}: see Export in the app.</b>`,
    ];
    return html`<div class="values columns-${columns} ${row < easy && "tight"}" style="--row: ${row}px">
      ${shown.map((section) => tableOf(section, compared, decimals))}
      <p class="muted">${remarks}</p>
    </div>`;
  }

  return { height: frame + linesOf(sections) * easy, within };
}
