import chunk from "lodash/chunk";
import { signWordsOf } from "../measure/named/signed";
import { SIDES, VIEWS } from "../measure/named/views";
import { curveTitle } from "../movement/namings";
import { cautionFor, chartOf, FIGURE_NAMES, figuresOf, turnText } from "../movement/summary";
import { formatTakenAt } from "../utils/dates";
import formatClock from "../video/formatClock";
import { html } from "./html";
import { subjectOf } from "./identity";
import { roomOn } from "./paper";
import { chart, facts, heading, note, swatch, table } from "./parts";
import reportHtml from "./reportHtml";

const CHART_HEIGHT = 250;
const NOTE_HEIGHT = 70;
const ROWS = 12;
const COLUMNS = 3;
const STYLES = `.repetitions { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; gap: 24px; align-items: start }`;

/** A table for every twelve repetitions. The other side's angle is taken at the same moment. */
function repetitionTables([curve, other], decimals) {
  const rows = curve.repetitions.map((turn, index) => {
    const beside = other?.at(turn.timeMs);
    const otherCell = other ? [beside ? turnText(beside, decimals) : "–"] : [];
    return [index + 1, formatClock(turn.timeMs), turnText(turn, decimals), ...otherCell];
  });
  const sides = other ? [curve, other].map(({ naming }) => SIDES[naming.side]) : ["Extreme"];
  return chunk(rows, ROWS).map((some) => table(["Rep", "Time", ...sides], some));
}

/** The curves of one angle on a page, with their figures. Past 36 repetitions the list runs on. */
export default function movementReport({ video, person, track, curves, decimals }, paper) {
  const { width } = roomOn(paper);
  const [{ naming, coverage }] = curves;
  const lists = chunk(repetitionTables(curves, decimals), COLUMNS).map(
    (tables) => html`<div class="repetitions">${tables}</div>`,
  );
  const figures = curves.map((curve) => [
    html`${swatch(curve)} ${curveTitle(curve.naming)}`,
    ...figuresOf(curve, decimals),
  ]);
  const first = [
    heading(curveTitle(naming), [subjectOf(person), video.label], width).markup,
    facts([
      ["Recorded", formatTakenAt(video)],
      ["View", VIEWS[naming.view].title],
      ["Stretch", `${formatClock(track.fromMs)} to ${formatClock(track.toMs)}`],
      ["Seen clearly", `${Math.round(coverage * 100)}% of it`],
    ]),
    chart({
      ...chartOf(track, curves),
      signWords: signWordsOf(naming.name, naming.index),
      width,
      height: CHART_HEIGHT,
    }),
    table(["Angle", ...FIGURE_NAMES], figures),
    lists[0],
    note(video.note, { width, height: NOTE_HEIGHT }).markup,
  ];
  return reportHtml({
    title: "Movement report",
    subject: subjectOf(person),
    paper,
    pages: [first, ...chunk(lists.slice(1), 2)],
    footnote: `Points were detected automatically. ${cautionFor(track, curves[0]) ?? ""}`,
    styles: STYLES,
  });
}
