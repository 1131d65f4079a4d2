import { chartMarkup } from "../charts/chartMarkup";
import { chartShapes, swatchMarks } from "../charts/chartShapes";
import fitText from "./fitText";
import { html, trusted } from "./html";
import { GAP } from "./paper";

const TITLE_HEIGHT = 34;
export const CAPTION_HEIGHT = 16;
// A longer note is set smaller, which leaves the photo more of the page.
const LONG_NOTE = 700;

/** A block is `{ markup, height }`. */
export const NOTHING = { markup: null, height: 0 };

/** What is left of a page's `height` for one more block. */
export const roomLeft = (height, blocks) =>
  blocks.reduce((left, block) => left - (block.height && block.height + GAP), height);

// The clamp ends the text with an ellipsis if a typeface is wider than was estimated.
export const paragraph = ({ text, size, lines }) =>
  html`<p class="fitted" dir="auto" style="font-size: ${size}px; -webkit-line-clamp: ${lines}">${text}</p>`;

/** A page's title over a line of `details`, of which the empty are left out. Gives `{ markup, height }`. */
export function heading(title, details, width) {
  const text = details.filter(Boolean).join(" · ");
  const fitted = fitText(text, { width, height: 64, sizes: [15, 11] });
  return {
    markup: html`<div>
      <h1>${title}</h1>
      ${paragraph(fitted)}
    </div>`,
    height: TITLE_HEIGHT + fitted.height,
  };
}

/** A user's note in at most `height`. One that is too long for it says so. Gives `{ markup, height }`. */
export function note(text, { width, height }) {
  if (!text) return NOTHING;
  const sizes = text.length > LONG_NOTE ? [10.5, 9, 8] : [12, 10.5, 9, 8];
  const fitted = fitText(text, { width, height: height - CAPTION_HEIGHT, sizes });
  const remark = fitted.shortened && html`<span class="muted">Shortened to fit. The whole note is in the app.</span>`;
  return {
    markup: html`<div class="note">
      <h2>Note ${remark}</h2>
      ${paragraph(fitted)}
    </div>`,
    height: CAPTION_HEIGHT + fitted.height,
  };
}

/** `[term, value]` pairs, of which those without a value are left out. */
export function facts(pairs) {
  const fact = ([term, value]) =>
    html`<div>
      <dt>${term}</dt>
      <dd>${value}</dd>
    </div>`;
  return html`<dl class="facts">${pairs.filter(([, value]) => value).map(fact)}</dl>`;
}

/** The first `wordColumns` columns stand to the left, and the rest, which hold numbers, to the right. */
export function table(header, rows, { wordColumns = 1 } = {}) {
  const kindAt = (column) => (column < wordColumns ? "words" : "number");
  const row = (cells) =>
    html`<tr>
      ${cells.map((cell, column) => html`<td class="${kindAt(column)}">${cell}</td>`)}
    </tr>`;
  return html`<table>
    <tr>
      ${header.map((cell, column) => html`<th class="${kindAt(column)}">${cell}</th>`)}
    </tr>
    ${rows.map(row)}
  </table>`;
}

/** Takes what `chartShapes` does, and is scaled to the width of its parent. */
export function chart(options) {
  const marks = trusted(chartMarkup(chartShapes(options).marks));
  return html`<svg class="chart" viewBox="0 0 ${options.width} ${options.height}">${marks}</svg>`;
}

export const swatch = (series) =>
  html`<svg class="swatch" viewBox="0 0 24 12">${trusted(chartMarkup(swatchMarks(series)))}</svg>`;
