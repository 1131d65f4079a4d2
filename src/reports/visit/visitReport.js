import { CHANGE_NOTE } from "../../change/phrases";
import { withOutlineNote } from "../../measure/disclaimer";
import { formatSigned } from "../../measure/format";
import { isLevelled } from "../../measure/level";
import { PRECISION_NOTE } from "../../measure/precision";
import { midSentence } from "../../utils/capitalise";
import { clamp } from "../../utils/clamp";
import { formatDate, formatDateTime } from "../../utils/dates";
import { cautionsBlock, FINDINGS_STYLES, summaryBlock, trendCharts, TRENDS, verdictsKey } from "../findings";
import { sharedText, subjectOf } from "../identity";
import { GAP, roomOn } from "../paper";
import { heading, note, roomLeft } from "../parts";
import { photoStrip } from "../pictures";
import reportHtml from "../reportHtml";
import valueTables, { TABLE_STYLES } from "./valueTables";

const STRIP_HEIGHT = { least: 220, most: 420 };
const NOTE_HEIGHT = { least: 190, most: 320 };

const notesOf = (visit, views) =>
  [visit.note, ...views.map(({ title, photo }) => photo.note && `${title}: ${photo.note}`)].filter(Boolean).join("\n");

/**
 * A visit on one page, or on two where its angles need their own. The note and the charts take the room that they
 * need first, and the photos get the rest. `sources` are those of its views, from `embedPhotos`.
 */
export default function visitReport(contents, { sources, paper, decimals }) {
  const { visit, person, views, sections, summary, overall } = contents;
  const trends = contents.trends.slice(0, 2 * TRENDS.across);
  const across = clamp(trends.length, 2, TRENDS.across);
  const keyOf = verdictsKey(decimals);
  const { width, height } = roomOn(paper);
  const roomAfter = (...blocks) => roomLeft(height, blocks);

  const subject = [subjectOf(person), formatDateTime(visit.startedAt)].filter(Boolean).join(" · ");
  // The table repeats every value, so lines that only fill the summary up are not worth their room.
  const news = summary && { ...summary, lines: summary.lines.filter(({ isNews, isAsked }) => isNews || isAsked) };
  const top = [
    heading("Visit report", [subject], width),
    summaryBlock(news, width, overall && `Since ${formatDate(overall.since)}: ${midSentence(overall.headline)}`),
    cautionsBlock(contents.cautions, { width, height: 100 }),
  ];
  const firstCharts = trendCharts(trends.slice(0, TRENDS.across), { width, height }, keyOf);
  const noteRoom = (...blocks) => roomAfter(...top, ...blocks) - GAP - STRIP_HEIGHT.least;
  const remarks = note(sharedText(notesOf(visit, views), person), {
    width,
    height: Math.min(noteRoom(), clamp(noteRoom(firstCharts), NOTE_HEIGHT.least, NOTE_HEIGHT.most)),
  });
  const values = valueTables(sections, decimals);
  const spareAfter = (...blocks) => roomAfter(...top, remarks, ...blocks) - STRIP_HEIGHT.least;
  const chartsAfter = (...blocks) => trendCharts(trends, { width, across, height: spareAfter(...blocks) - GAP }, keyOf);
  // A second row of charts is not worth a second page.
  const onePage = spareAfter(values) >= 0 && (trends.length === 0 || chartsAfter(values).height > 0);
  const alsoFirst = onePage ? [values] : [];
  const charts = chartsAfter(...alsoFirst);

  const pictured = views.map((view, index) => ({
    ...view,
    source: sources[index],
    remark: isLevelled(view.photo) && `levelled ${formatSigned(view.photo.levelDeg, decimals)}`,
  }));
  const stripRoom = roomAfter(...top, remarks, charts, ...alsoFirst);
  const strip = photoStrip(pictured, { width, height: Math.min(STRIP_HEIGHT.most, stripRoom) }, decimals);

  const table = values.within(onePage ? roomAfter(...top, remarks, charts, strip) : height);
  const first = [...top.map(({ markup }) => markup), strip.markup, onePage && table, charts.markup, remarks.markup];
  const hasChanges = sections.some(({ rows }) => rows.some(({ change }) => change));
  return reportHtml({
    title: "Visit report",
    subject,
    pages: onePage ? [first] : [first, table],
    footnote: withOutlineNote(
      hasChanges ? `A value’s ± covers point placement. ${CHANGE_NOTE}` : PRECISION_NOTE,
      sections.flatMap(({ rows }) => rows.map(({ value }) => value)),
    ),
    paper,
    styles: FINDINGS_STYLES + TABLE_STYLES,
  });
}
