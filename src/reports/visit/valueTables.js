import { max, sort, sum } from "d3-array";
import chunk from "lodash/chunk";
import { VIEWS } from "../../measure/named/views";
import { clamp } from "../../utils/clamp";
import counted from "../../utils/counted";
import { formatDate } from "../../utils/dates";
import { html } from "../html";
import { CAPTION_HEIGHT } from "../parts";
import changeText from "./changeText";

export const TABLE_GAP = 10;
const HEADER_HEIGHT = 21;
const ROW = { least: 13, easy: 16, most: 22 };
const SIGN_NOTE = "A + change is toward the right, forward, flexion or valgus, or else a larger angle.";

function tableOf({ title: viewTitle, rows, since }, compared) {
  const line = ({ number, color, title, reading, before, change }) =>
    html`<tr>
      <td>${title && html`<i class="disc" style="border-color: ${color}">${number}</i>`}${title}</td>
      <td><b>${reading.text}</b></td>
      <td class="number muted">${reading.plusMinusText}</td>
      ${compared && html`<td class="before muted">${before?.text ?? "–"}</td>`}
      ${compared && html`<td class="number">${change && changeText(change.text, change.withinPlusMinus)}</td>`}
    </tr>`;
  return html`<table>
    <tr>
      <th class="view">${viewTitle}</th>
      <th>${compared ? "This visit" : "Value"}</th>
      <th class="number slack">±</th>
      ${compared && html`<th class="before">${since ? `On ${formatDate(since)}` : "Before"}</th>`}
      ${compared && html`<th class="number change">Change</th>`}
    </tr>
    ${rows.map(line)}
  </table>`;
}

/** The views with only `count` rows between them. Named angles stay longest, and the views give way evenly. */
function keepRows(views, count) {
  const ranked = sort(
    views.flatMap(({ rows }) => rows.map((row, place) => ({ row, place }))),
    ({ row }) => !row.named,
    ({ place }) => place,
  );
  const kept = new Set(ranked.slice(0, count).map(({ row }) => row));
  return views.map((view) => ({ ...view, rows: view.rows.filter((row) => kept.has(row)) }));
}

/** Every view's angles. `height` is what they need to be read with ease, and `within(height)` gives their markup. */
export default function valueTables(allViews) {
  const views = allViews.filter(({ pictured, rows }) => pictured && rows.length > 0);
  const compared = views.some(({ since }) => since);
  // Without the earlier values, two tables fit side by side.
  const columns = compared || views.length === 1 ? 1 : 2;
  const inOrder = columns === 1 ? views : sort(views, ({ view }) => VIEWS[view].plane);
  const linesOf = (some) => sum(chunk(some, columns), (band) => max(band, ({ rows }) => rows.length));
  const rowCountOf = (some) => sum(some, ({ rows }) => rows.length);
  const frame = Math.ceil(views.length / columns) * (HEADER_HEIGHT + TABLE_GAP) + CAPTION_HEIGHT;

  function within(height) {
    const mostLines = Math.floor((height - frame) / ROW.least);
    let shown = keepRows(inOrder, mostLines * columns);
    while (linesOf(shown) > mostLines) shown = keepRows(shown, rowCountOf(shown) - 1);
    const row = clamp(Math.floor((height - frame) / linesOf(shown)), ROW.least, ROW.most);
    const omitted = rowCountOf(allViews) - rowCountOf(shown);
    const remarks = [
      compared && SIGN_NOTE,
      omitted > 0 && html` <b>No room for ${counted(omitted, "more angle")}: see Export in the app.</b>`,
    ];
    return html`<div class="values columns-${columns} ${row < ROW.easy && "tight"}" style="--row: ${row}px">
      ${shown.map((view) => tableOf(view, compared))}
      <p class="muted">${remarks}</p>
    </div>`;
  }

  if (views.length === 0) {
    return { height: CAPTION_HEIGHT + 1, within: () => html`<p class="muted">No angles were measured.</p>` };
  }
  return { height: frame + linesOf(inOrder) * ROW.easy, within };
}
