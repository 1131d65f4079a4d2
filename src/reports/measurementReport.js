import { trialTitle } from "../bodyTests/catalog";
import { formatSigned } from "../measure/format";
import { needsReference, needsScale } from "../measure/kinds";
import { isLevelled } from "../measure/level";
import { promptsOf } from "../measure/named/catalog";
import { NAMED } from "../measure/named/table";
import { VIEWS } from "../measure/named/views";
import { annotationsOf } from "../overlay/annotations";
import { fitBox } from "../overlay/viewport";
import { PRECISION_NOTE } from "../measure/precision";
import { NO_SCALE, shownReadings, titleOf } from "../measure/readings";
import { clamp } from "../utils/clamp";
import { formatDateTime, formatTaken, formatTakenAt } from "../utils/dates";
import { doubtFinding, doubtsOf } from "../visits/doubts";
import { html } from "./html";
import { subjectOf } from "./identity";
import { GAP, roomOn } from "./paper";
import { facts, heading, note, table } from "./parts";
import { annotatedPicture } from "./pictures";
import reportHtml from "./reportHtml";

export const MOST_PAGES = 100;

const TABLE = { header: 21, row: 34 };
// The room that the facts need beside the photo, and under it.
const BESIDE = { width: 184, height: 270 };
const UNDER_HEIGHT = 104;
// On a smaller photo, lines and labels shrink too.
const FULL_SIZE_DIAGONAL = 720;

const STYLES = `
td { height: ${TABLE.row}px; font-size: 13px }
td b { font-size: 17px; letter-spacing: -0.01em }
td:last-child { width: 112px }
.exhibit { display: flex; gap: ${GAP}px 24px }
.exhibit .picture { flex: none }
.beside .facts { flex: 1; flex-flow: column nowrap }
.under { flex-direction: column }
.under .facts { flex-wrap: nowrap; white-space: nowrap }
dd b { margin-right: 4px }
dd p { white-space: nowrap }`;

const LEVEL_SOURCES = { sensor: "by the phone’s sensor", line: "by a line in the photo" };

const levelText = (photo, decimals) =>
  isLevelled(photo)
    ? `${formatSigned(photo.levelDeg, decimals)} ${LEVEL_SOURCES[photo.levelSource] ?? ""}`
    : "None: the photo’s own edges";

function pointList(measurement) {
  const names = measurement.name ? promptsOf(measurement) : [];
  return measurement.points.map(({ source, sticker }, index) => {
    const how = sticker ? "sticker" : source === "pose" ? "detected" : "by hand";
    return html`<p>
      <b>${index + 1}</b> ${names[index]?.label} <span class="muted">${measurement.name ? `(${how})` : how}</span>
    </p>`;
  });
}

const factsOf = (measurement, photo, decimals) =>
  facts([
    ["Captured", formatTakenAt(photo)],
    ["Measured", formatDateTime(measurement.updatedAt)],
    ["View", VIEWS[measurement.view ?? photo.view]?.title],
    ["Level correction", needsReference(measurement.kind) && levelText(photo, decimals)],
    ["Points", pointList(measurement)],
  ]);

function angleTable({ kind, name, viewpoint }, readings) {
  const rows = readings.map(({ label, text, plusMinusText }) => [
    name && readings.length === 1 ? NAMED[name].summary : label,
    html`<b>${text}</b>`,
    plusMinusText,
  ]);
  if (rows.length === 0) return html`<p class="muted">${NO_SCALE}</p>`;
  return table(
    [
      needsScale({ kind }) ? "Length" : "Angle",
      name && viewpoint ? "Value, in the body’s own plane" : "Value",
      "Precision",
    ],
    rows,
  );
}

/** The facts stand wherever they leave the photo larger. */
function arrange(photo, { width, height }) {
  const beside = fitBox(photo, { x: 0, y: 0, width: width - BESIDE.width - 24, height });
  const under = fitBox(photo, { x: 0, y: 0, width, height: height - UNDER_HEIGHT - GAP });
  return under.width > beside.width ? { layout: "under", frame: under } : { layout: "beside", frame: beside };
}

function measurementPage({ measurement, photo, person }, source, { width, height }, decimals) {
  const readings = shownReadings(measurement, photo, decimals);
  const top = heading(
    titleOf(measurement),
    [
      subjectOf(person),
      photo.test && trialTitle(photo),
      photo.label,
      formatTaken(photo),
      ...doubtsOf(photo).map(doubtFinding),
    ],
    width,
  );
  const free = height - top.height - TABLE.header - readings.length * TABLE.row - 3 * GAP;
  const bottom = note(photo.note, { width, height: free - BESIDE.height });
  const { layout, frame } = arrange(photo, { width, height: free - bottom.height });
  const scale = clamp(Math.hypot(frame.width, frame.height) / FULL_SIZE_DIAGONAL, 0.72, 1);
  const picture = annotatedPicture({ source, photo, entries: annotationsOf([measurement]), frame, scale, decimals });
  return [
    top.markup,
    angleTable(measurement, readings),
    html`<div class="exhibit ${layout}">${picture} ${factsOf(measurement, photo, decimals)}</div>`,
    bottom.markup,
  ];
}

/** One page for each of `readMeasured`. `sources` are their photos, from `embedPhotos`. */
export default function measurementReport(measured, { sources, paper, decimals }) {
  const pages = measured.map((one, index) => measurementPage(one, sources[index], roomOn(paper), decimals));
  return reportHtml({ title: "Measurement report", paper, pages, footnote: PRECISION_NOTE, styles: STYLES });
}
