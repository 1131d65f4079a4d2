import { sum } from "d3-array";
import { formatSigned } from "../../measure/format";
import { isLevelled } from "../../measure/level";
import { boxShowing, columnAround } from "../../overlay/framing";
import annotatedPicture from "../annotatedPicture";
import { html } from "../html";
import { CAPTION_HEIGHT } from "../parts";

export const STRIP_GAP = 8;
// With more than this on a small photo, the values would hide the body, so the numbers alone lead to the table.
const MOST_BADGES = 2;

/** The photo as tall as the frame allows. Its empty sides are cropped, but never a measured point. */
function boxIn(frame, { photo, annotations }) {
  const box = boxShowing(
    photo,
    frame,
    columnAround(
      annotations.map(({ measurement }) => measurement),
      photo,
    ),
  );
  // Its frame shrinks to a smaller photo, which therefore needs no centring.
  return { ...box, x: Math.min(0, box.x), y: 0 };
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
