import { overlayMarkup } from "../overlay/markup";
import { overlayShapes } from "../overlay/shapes";
import { html, trusted } from "./html";

/**
 * A photo under its measurements, which stay sharp at any zoom. `source` is its data URI, or null for a lost file.
 * Without a `box` the whole photo fills `frame`; with one, the photo lies there and is cropped.
 */
export default function annotatedPicture({ source, photo, entries, frame, box, ...options }) {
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
