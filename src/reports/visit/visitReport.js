import { CHANGE_NOTE } from "../../change/phrases";
import { PRECISION_NOTE } from "../../measure/precision";
import { formatDateTime } from "../../utils/dates";
import { GAP, roomOn } from "../paper";
import { heading, note } from "../parts";
import reportHtml from "../reportHtml";
import { answersBlock, cautionsBlock } from "./findings";
import styles from "./styles";
import trendCharts, { TRENDS } from "./trendCharts";
import valueTables from "./valueTables";
import viewStrip from "./viewStrip";

const STRIP_HEIGHT = { least: 260, most: 420 };
const NOTE_HEIGHT = 320;

const notesOf = (visit, views) =>
  [visit.note, ...views.map(({ title, photo }) => photo.note && `${title}: ${photo.note}`)].filter(Boolean).join("\n");

/**
 * A visit on one page, or on two where its angles need their own. The note and the charts take the room that they
 * need first, and the photos get the rest. `sources` are those of its views, from `embedPhotos`.
 */
export default function visitReport(contents, { sources, paper, decimals }) {
  const { visit, person, views, sections, trends } = contents;
  const { width, height } = roomOn(paper);
  const roomAfter = (...blocks) => blocks.reduce((left, block) => left - (block.height && block.height + GAP), height);

  const subject = [person?.name, formatDateTime(visit.startedAt)].filter(Boolean).join(" · ");
  const top = [
    heading("Visit report", [subject], width),
    answersBlock(contents.answers),
    cautionsBlock(contents.cautions, width),
  ];
  const firstCharts = trendCharts(trends.slice(0, TRENDS.across), { width, height }, decimals);
  const remarks = note(notesOf(visit, views), {
    width,
    height: Math.min(NOTE_HEIGHT, roomAfter(...top, firstCharts) - GAP - STRIP_HEIGHT.least),
  });
  const values = valueTables(sections, decimals);
  const spareAfter = (...blocks) => roomAfter(...top, remarks, ...blocks) - STRIP_HEIGHT.least;
  const chartsAfter = (...blocks) => trendCharts(trends, { width, height: spareAfter(...blocks) - GAP }, decimals);
  // A second row of charts is not worth a second page.
  const onePage = spareAfter(values) >= 0 && (trends.length === 0 || chartsAfter(values).height > 0);
  const alsoFirst = onePage ? [values] : [];
  const charts = chartsAfter(...alsoFirst);

  const pictured = views.map((view, index) => ({ ...view, source: sources[index] }));
  const stripRoom = roomAfter(...top, remarks, charts, ...alsoFirst);
  const strip = viewStrip(pictured, { width, height: Math.min(STRIP_HEIGHT.most, stripRoom) }, decimals);

  const table = values.within(onePage ? roomAfter(...top, remarks, charts, strip) : height);
  const first = [...top.map(({ markup }) => markup), strip.markup, onePage && table, charts.markup, remarks.markup];
  const hasChanges = sections.some(({ rows }) => rows.some(({ change }) => change));
  return reportHtml({
    title: "Visit report",
    subject,
    pages: onePage ? [first] : [first, table],
    footnote: hasChanges ? `A value’s ± covers point placement. ${CHANGE_NOTE}` : PRECISION_NOTE,
    paper,
    styles,
  });
}
