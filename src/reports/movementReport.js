import { max, range, sort } from "d3-array";
import chunk from "lodash/chunk";
import uniqBy from "lodash/uniqBy";
import { signWordsOf } from "../measure/named/signed";
import { SIDES, VIEWS } from "../measure/named/views";
import { SIDE_LEAN } from "../movement/curve";
import { stintsOf } from "../movement/joints";
import { curveTitle } from "../movement/namings";
import {
  cautionFor,
  chartOf,
  durationText,
  FIGURE_NAMES,
  figuresOf,
  inWords,
  meanDurationOf,
  sidesText,
  turnText,
} from "../movement/summary";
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

/** Face on, the bottoms of both legs are listed together, each with its standing knees and the trunk's lean. */
function bottomRows(curves, decimals) {
  const bottoms = sort(
    uniqBy(
      curves.flatMap(({ repetitions }) => repetitions),
      "frame",
    ),
    ({ frame }) => frame,
  );
  const others = curves[0].naming.name === SIDE_LEAN.name ? [] : curves;
  const valueAt = (curve, frame) => curve.repetitions.find((turn) => turn.frame === frame)?.value ?? null;
  return [
    ["Rep", "Time", "Duration", ...others.map(({ naming }) => curveTitle(naming)), curveTitle(SIDE_LEAN)],
    ...bottoms.map(({ frame, timeMs, durationMs, lean }, index) => [
      ...[index + 1, formatClock(timeMs), durationText(durationMs)],
      ...others.map((curve) => inWords(curve.naming, valueAt(curve, frame), decimals)),
      inWords(SIDE_LEAN, lean, decimals),
    ]),
  ];
}

/** Each side's own repetitions, since the two may take turns. */
function swingRows(curves, decimals) {
  const moving = curves.filter(({ repetitions }) => repetitions.length > 0);
  const cellsOf = ({ naming }, turn) => [
    [turnText(turn, decimals), naming.nearer && turn.side].filter(Boolean).join(", "),
    formatClock(turn.timeMs),
    durationText(turn.durationMs),
  ];
  return [
    [
      "Rep",
      ...moving.flatMap(({ naming }) => [curves.length > 1 ? SIDES[naming.side] : "Extreme", "Time", "Duration"]),
    ],
    ...range(max(moving, ({ repetitions }) => repetitions.length) ?? 0).map((index) => [
      index + 1,
      ...moving.flatMap((curve) =>
        curve.repetitions[index] ? cellsOf(curve, curve.repetitions[index]) : ["", "", ""],
      ),
    ]),
  ];
}

function repetitionTables(curves, decimals) {
  const isFaceOn = curves.some(({ repetitions }) => repetitions[0]?.standing);
  const [header, ...rows] = (isFaceOn ? bottomRows : swingRows)(curves, decimals);
  return chunk(rows, ROWS).map((some) => table(header, some));
}

/** The curves of one angle on a page, with their figures. Past twelve repetitions the list runs on. */
export default function movementReport({ video, person, track, curves, decimals }, paper) {
  const { width } = roomOn(paper);
  const [{ naming, coverage }] = curves;
  const lists = repetitionTables(curves, decimals);
  const figures = curves.map((curve) => [
    html`${swatch(curve)} ${curveTitle(curve.naming)}`,
    ...figuresOf(curve, decimals),
    durationText(meanDurationOf(curve)),
  ]);
  const first = [
    heading(curveTitle(naming), [subjectOf(person), video.label], width).markup,
    facts([
      ["Recorded", formatTakenAt(video)],
      [
        "View",
        [...new Set(stintsOf(track).map(({ view, square }) => (square ? VIEWS[view].title : "At a slant")))].join(", "),
      ],
      ["Stretch", `${formatClock(track.fromMs)} to ${formatClock(track.toMs)}`],
      ["Seen clearly", `${Math.round(coverage * 100)}% of it`],
      ["Left against right", sidesText(curves, decimals)],
    ]),
    chart({
      ...chartOf(track, curves),
      signWords: signWordsOf(naming.name, naming.index),
      width,
      height: CHART_HEIGHT,
    }),
    table(["Angle", ...FIGURE_NAMES, "Mean duration"], figures),
    lists[0],
    note(video.note, { width, height: NOTE_HEIGHT }).markup,
  ];
  return reportHtml({
    title: "Movement report",
    subject: subjectOf(person),
    paper,
    pages: [first, ...chunk(lists.slice(1), 2)],
    footnote: `Points were detected automatically. ${cautionFor(curves[0]) ?? ""}`,
  });
}
