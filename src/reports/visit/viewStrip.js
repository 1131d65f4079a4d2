import { extent, sum } from "d3-array";
import { formatSigned } from "../../measure/format";
import { isLevelled } from "../../measure/level";
import { clamp } from "../../utils/clamp";
import annotatedPicture from "../annotatedPicture";
import { html } from "../html";
import { CAPTION_HEIGHT } from "../parts";

export const STRIP_GAP = 8;
// Of the photo's height, kept on either side of the outermost points.
const ELBOW_ROOM = 0.09;
// With more than this on a small photo, the values would hide the body, so the numbers alone lead to the table.
const MOST_BADGES = 2;

/** The photo as tall as the frame allows. Its empty sides are cropped, but never a measured point. */
function boxIn(frame, { photo, annotations }) {
  const aspect = photo.width / photo.height;
  const [left = 0, right = 1] = extent(annotations.flatMap(({ measurement }) => measurement.points.map(({ x }) => x)));
  const keptShare = Math.min(1, right - left + (2 * ELBOW_ROOM) / aspect);
  const width = Math.min(frame.height * aspect, frame.width / keptShare);
  const x = clamp(frame.width / 2 - (width * (left + right)) / 2, Math.min(0, frame.width - width), 0);
  return { x, y: 0, width, height: width / aspect };
}

/** The annotated views side by side, in at most `height`. Each has its `source`. Gives `{ markup, height }`. */
export default function viewStrip(views, { width, height }, decimals) {
  const cell = { width: (width + STRIP_GAP) / views.length - STRIP_GAP, height: height - CAPTION_HEIGHT };
  const boxes = views.map((view) => boxIn(cell, view));

  function figure({ title, photo, annotations, source }, index) {
    const quiet = sum(annotations, ({ valueCount }) => valueCount) > MOST_BADGES;
    const box = boxes[index];
    const picture = annotatedPicture({
      ...{ source, photo, box, decimals, scale: 0.72, pointNumbers: false },
      entries: annotations.map((annotation) => ({ ...annotation, quiet })),
      frame: { width: Math.min(cell.width, box.width), height: box.height },
    });
    const level = isLevelled(photo) && `levelled ${formatSigned(photo.levelDeg, decimals)}`;
    return html`<div>
      <h2>${title} <span class="muted">${level}</span></h2>
      ${picture}
    </div>`;
  }

  return {
    markup: html`<div class="views">${views.map(figure)}</div>`,
    height: CAPTION_HEIGHT + Math.max(0, ...boxes.map((box) => box.height)),
  };
}
