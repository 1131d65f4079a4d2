import { max, sum } from "d3-array";
import chunk from "lodash/chunk";
import { boxShowing, columnAround } from "../overlay/framing";
import { overlayMarkup } from "../overlay/markup";
import { overlayShapes } from "../overlay/shapes";
import { html, trusted } from "./html";
import { STRIP_GAP } from "./paper";
import { CAPTION_HEIGHT, NOTHING } from "./parts";

const MOST_IN_ONE_ROW = 4;
// With more than this on a small photo, the values would hide the body, so the numbers alone lead to the table.
const MOST_BADGES = 2;

/**
 * A photo under its measurements, which stay sharp at any zoom. `source` is its data URI, or null for a lost file.
 * Without a `box` the whole photo fills `frame`; with one, the photo lies there and is cropped.
 */
export function annotatedPicture({ source, photo, entries, frame, box, ...options }) {
  const bounds = { x: 0, y: 0, width: frame.width, height: frame.height };
  const shapes = overlayShapes(entries, photo, { box: box ?? bounds, bounds, ...options });
  const place = box && `left: ${box.x}px; top: ${box.y}px; width: ${box.width}px; height: ${box.height}px`;
  const picture = source
    ? html`<img alt="The measured photo" style="${place}" src="${trusted(source)}" />`
    : html`<p class="muted">The photo’s file is missing or damaged.</p>`;
  return html`<div class="picture" style="width: ${frame.width}px; height: ${frame.height}px">
    ${picture}
    <svg viewBox="0 0 ${frame.width} ${frame.height}">${trusted(overlayMarkup(shapes))}</svg>
  </div>`;
}

/** The photo as tall as the frame allows. Its empty sides are cropped, but never a measured point. */
function boxIn(frame, { photo, annotations }) {
  const measurements = annotations.map(({ measurement }) => measurement);
  const box = boxShowing(photo, frame, columnAround(measurements, photo));
  // Its frame shrinks to a smaller photo, which therefore needs no centring.
  return { ...box, x: Math.min(0, box.x), y: 0 };
}

/** `[{ title, remark, photo, annotations, source }]` side by side, in at most `height`. Gives `{ markup, height }`. */
export function photoStrip(pictured, { width, height }, decimals) {
  if (pictured.length === 0) return NOTHING;
  const rowCount = pictured.length <= MOST_IN_ONE_ROW ? 1 : Math.ceil(Math.sqrt(pictured.length / 3));
  const rows = chunk(pictured, Math.ceil(pictured.length / rowCount));
  const cell = {
    width: (width + STRIP_GAP) / rows[0].length - STRIP_GAP,
    height: (height + STRIP_GAP) / rows.length - STRIP_GAP - CAPTION_HEIGHT,
  };

  function figure(one) {
    const { title, remark, photo, annotations, source } = one;
    const quiet = sum(annotations, ({ valueCount = 1 }) => valueCount) > MOST_BADGES;
    const box = boxIn(cell, one);
    const picture = annotatedPicture({
      ...{ source, photo, box, decimals, scale: 0.72, pointNumbers: false },
      entries: annotations.map((annotation) => ({ ...annotation, quiet })),
      frame: { width: Math.min(cell.width, box.width), height: box.height },
    });
    return html`<div style="max-width: ${cell.width}px">
      <h2>${title} <span class="muted">${remark}</span></h2>
      ${picture}
    </div>`;
  }

  const heightOf = (row) => CAPTION_HEIGHT + max(row, (one) => boxIn(cell, one).height) + STRIP_GAP;
  return {
    markup: html`<div class="strip">${rows.map((row) => html`<div>${row.map(figure)}</div>`)}</div>`,
    height: sum(rows, heightOf) - STRIP_GAP,
  };
}
