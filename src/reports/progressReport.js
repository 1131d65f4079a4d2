import { extent, greatest, groups, min, sort } from "d3-array";
import uniqBy from "lodash/uniqBy";
import zip from "lodash/zip";
import { photoTitle, trialKey } from "../bodyTests/catalog";
import { CHANGE_NOTE, methodText, shownCounted, signWordsFor } from "../change/phrases";
import { summaryCharts, thenAndNow } from "../change/progressCharts";
import { summaryOf } from "../change/summary";
import { isSameMethod } from "../measure/method";
import { withOutlineNote } from "../measure/disclaimer";
import { PRECISION_NOTE } from "../measure/precision";
import { annotationsOf } from "../overlay/annotations";
import { clamp } from "../utils/clamp";
import counted from "../utils/counted";
import { formatDate, formatDateTime } from "../utils/dates";
import { cautionsBlock, FINDINGS_STYLES, summaryBlock, trendCharts, TRENDS } from "./findings";
import fitText from "./fitText";
import { html } from "./html";
import { sharedHistory, sharedText, subjectOf } from "./identity";
import { GAP, roomOn } from "./paper";
import { heading, note, NOTHING, paragraph, roomLeft } from "./parts";
import { photoStrip } from "./pictures";
import reportHtml from "./reportHtml";

const MOST_PAIRS = 2;
const MOST_COLUMNS = 6;
const TABLE = { dates: 104, padding: 8, title: 26, sign: 12, row: 18, remark: 26, leastRows: 3, easyRows: 7 };
const STRIP_HEIGHT = { easy: 150, most: 280 };
const NOTE_HEIGHT = { least: 28, most: 200 };
const TALLEST_PLOT = 190;

const STYLES = `${FINDINGS_STYLES}
.dated table { table-layout: fixed; font-size: 10.5px; line-height: 1 }
.dated th { vertical-align: bottom; line-height: 1.4 }
.dated th:first-child { width: ${TABLE.dates}px }
.dated th + th { padding-left: ${TABLE.padding}px; text-align: right; text-transform: none; letter-spacing: 0 }
.dated th p:first-child { color: var(--ink) }
.dated th p + p { font-weight: 400 }
.dated td { height: ${TABLE.row}px }
.dated tr:last-child td { font-weight: 700 }
.dated > p { margin-top: 3px; color: var(--muted) }
.clinician { margin-top: auto }`;

/** Of photos with nothing to follow on them, the first and latest of the test and view that has the most. */
function unmeasuredPairs(photos) {
  const dated = sort(
    photos.filter(({ undated }) => !undated),
    ({ capturedAt }) => capturedAt,
  );
  const kinds = groups(dated, (photo) => `${trialKey(photo)} ${photo.view}`).map(([, alike]) => alike);
  const alike = greatest(kinds, ({ length }) => length);
  if (!alike) return [];
  const [first, latest] = [alike[0], alike.at(-1)];
  const title = first.position && first.view && photoTitle(first, first.view);
  return [{ title, first: { photo: first }, latest: { photo: latest } }];
}

/** Where a line gives a change between photos, it pictures only the values that are compared. */
const comparedOf = ({ values, value, change }) =>
  change && change.verdict !== "otherMethod" && value.sources.length > 0
    ? values.filter((one) => isSameMethod(one, value))
    : values;

/** A pair for each of the summary's lines in turn, before any line gets its opposite view. Lone photos come last. */
function pairsOf(lines) {
  const inTurn = zip(...lines.map((line) => thenAndNow([{ lines: [{ values: comparedOf(line) }] }]))).flat();
  return sort(uniqBy(inTurn.filter(Boolean), "key"), ({ first, latest }) => first.photo.id === latest.photo.id);
}

const picturedOf = ({ title, first, latest }) =>
  (first.photo.id === latest.photo.id ? [latest] : [first, latest]).map(({ photo, measurement }) => ({
    ...{ photo, title: formatDate(photo.capturedAt), remark: title },
    annotations: annotationsOf(measurement ? [measurement] : []),
  }));

/** What a person's progress report holds. Their `photos` are needed only where their `history` has none. */
export function progressOf({ person, history, photos = [] }, decimals) {
  const summary = summaryOf(sharedHistory(history, person), { pins: person.pins, decimals });
  const { lines = [], entries = [] } = summary ?? {};
  const charts = summary ? summaryCharts(summary).filter(({ leading }) => leading) : [];
  const pairs = pairsOf(lines);
  const tabled = new Set(lines.flatMap(({ value, range }) => (range ? [value, range.from] : [value])));
  const behind = lines.flatMap(({ value, change }) => [...value.sources, ...(change?.earlier.sources ?? [])]);
  return {
    ...{ person, summary },
    pictured: (pairs.length > 0 ? pairs : unmeasuredPairs(photos)).slice(0, MOST_PAIRS).flatMap(picturedOf),
    charts: charts.filter((chart) => chart.lines.some(({ values }) => values.length > 1) || chart.goals.length > 0),
    columns: [...tabled].slice(0, MOST_COLUMNS).map((value) => entries.find((entry) => entry.value === value).values),
    cautions: [...new Set(lines.flatMap(({ cautions }) => cautions))],
    mediaIds: behind.map(({ photo }) => photo.id),
  };
}

function methodsText(columns) {
  const methods = groups(
    columns.map((values) => values.at(-1)),
    methodText,
  );
  const titlesOf = (values) => (methods.length > 1 ? `: ${values.map(({ title }) => title).join(", ")}` : "");
  return methods.map(([method, values]) => `${method}${titlesOf(values)}.`).join(" ");
}

/** A row for each occasion, of which `mostRows` keep the first and the latest ones. Gives `{ markup, height }`. */
function datedTable(columns, { width, mostRows }, decimals) {
  if (columns.length === 0) return NOTHING;
  const occasions = sort(
    groups(columns.flat(), ({ occasion }) => occasion).map(([, own]) => ({ own, at: min(own, ({ at }) => at) })),
    ({ at }) => at,
  );
  const omitted = occasions.length > mostRows ? occasions.length - mostRows + 1 : 0;
  const kept = [occasions[0], ...occasions.slice(1 + omitted)];
  const dateOf = new Set(kept.map(({ at }) => formatDate(at))).size < kept.length ? formatDateTime : formatDate;
  const cellsOf = ({ own }) =>
    columns.map((values) => {
      const value = own.findLast(({ key }) => key === values[0].key);
      return value
        ? `${isSameMethod(value, values.at(-1)) ? "" : "* "}${shownCounted(value, decimals).valueText}`
        : "–";
    });
  const rows = kept.map(
    (occasion) =>
      html`<tr>
        <td>${dateOf(occasion.at)}</td>
        ${cellsOf(occasion).map((cell) => html`<td class="number">${cell}</td>`)}
      </tr>`,
  );
  const gap = html`<tr>
    <td class="muted" colspan="${columns.length + 1}">${counted(omitted, "more date")} in between</td>
  </tr>`;

  const room = { width: 0.94 * ((width - TABLE.dates) / columns.length - TABLE.padding) };
  const headers = columns.map((values) => {
    const words = signWordsFor(values[0]);
    return [
      fitText(values.at(-1).title, { ...room, height: TABLE.title, sizes: [10.5, 9] }),
      fitText(words ? `+ ${words.positive}` : "\u00A0", { ...room, height: TABLE.sign, sizes: [8.5, 7] }),
    ];
  });
  const isMixed = kept.flatMap(cellsOf).some((cell) => cell.startsWith("*"));
  const remark = fitText(
    `${isMixed ? "* Another method than the latest, so not compared with it. " : ""}${methodsText(columns)}`,
    {
      ...{ width, height: TABLE.remark, sizes: [9, 8] },
    },
  );
  return {
    markup: html`<div class="dated">
      <table>
        <tr>
          <th>Date</th>
          ${headers.map((header) => html`<th>${header.map(paragraph)}</th>`)}
        </tr>
        ${rows[0]} ${omitted > 0 && gap} ${rows.slice(1)}
      </table>
      ${paragraph(remark)}
    </div>`,
    height: TABLE.title + TABLE.sign + Math.min(occasions.length, mostRows) * TABLE.row + remark.height + 5,
  };
}

function lineBlock(text, width, kind) {
  if (!text) return NOTHING;
  const fitted = fitText(text, { width, height: 24, sizes: [12, 10, 8] });
  return { markup: html`<div class="${kind}">${paragraph(fitted)}</div>`, height: fitted.height };
}

/**
 * A `progressOf` on one page. What is written takes its room first; then the photos, the table's further rows and the
 * charts' height share the rest. `sources` are those of its `pictured`, from `embedPhotos`.
 */
export default function progressReport(progress, { sources, paper, decimals, clinician }) {
  const { person, summary, columns } = progress;
  const { width, height } = roomOn(paper);
  const times = [
    ...columns.flat().map(({ at }) => at),
    ...progress.pictured.map(({ photo }) => Date.parse(photo.capturedAt)),
  ];
  const period = times.length > 0 && [...new Set(extent(times).map(formatDate))].join(" to ");
  const top = [
    heading("Progress report", [subjectOf(person), period], width),
    summary ? summaryBlock(summary, width) : lineBlock("No measurement is being followed yet.", width, "muted"),
    cautionsBlock(progress.cautions, { width, height: 28 }),
  ];
  const signed = lineBlock(clinician && `Clinician: ${clinician}`, width, "clinician");
  const roomBeside = (...blocks) => roomLeft(height, [...top, signed, ...blocks]);

  const trends = progress.charts.slice(0, TRENDS.across);
  const chartsOf = (plot) => trendCharts(trends, { width, height, across: trends.length, plot });
  const tableOf = (mostRows) => datedTable(columns, { width, mostRows }, decimals);
  const [leastCharts, leastTable] = [chartsOf(TRENDS.plot), tableOf(TABLE.leastRows)];

  const noteRoom = roomBeside(leastCharts, leastTable) - GAP - STRIP_HEIGHT.easy;
  const remarks = note(sharedText(person.reportNote, person), {
    width,
    height: clamp(noteRoom, NOTE_HEIGHT.least, NOTE_HEIGHT.most),
  });
  const stripHeight = Math.min(
    clamp(roomBeside(remarks, leastCharts, tableOf(TABLE.easyRows)), STRIP_HEIGHT.easy, STRIP_HEIGHT.most),
    roomBeside(remarks, leastCharts, leastTable),
  );
  const pictured = progress.pictured.map((one, index) => ({ ...one, source: sources[index] }));
  const strip = photoStrip(pictured, { width, height: stripHeight }, decimals);
  const spareBeside = (table) => Math.max(0, roomBeside(remarks, strip, leastCharts, table) + GAP);
  const table = tableOf(TABLE.leastRows + Math.floor(spareBeside(leastTable) / TABLE.row));
  const charts = chartsOf(Math.min(TALLEST_PLOT, TRENDS.plot + Math.floor(spareBeside(table))));

  return reportHtml({
    title: "Progress report",
    pages: [[...top, strip, charts, table, remarks, signed].map(({ markup }) => markup)],
    footnote: withOutlineNote(
      summary?.verdict ? CHANGE_NOTE : PRECISION_NOTE,
      summary?.lines.map(({ value }) => value) ?? [],
    ),
    paper,
    styles: STYLES,
  });
}
