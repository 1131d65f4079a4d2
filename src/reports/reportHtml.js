import { DISCLAIMER } from "../measure/disclaimer";
import { formatDate } from "../utils/dates";
import { html, trusted } from "./html";
import { FOOTER_HEIGHT, GAP, MARGIN, MASTHEAD_HEIGHT, roomOn, STRIP_GAP } from "./paper";

/**
 * What every report shares. Margins are the page's own padding, since iOS and Android take page margins in different
 * ways, and a page has a fixed size, so that nothing on it can add another.
 */
function baseStyles(paper) {
  const { width, height } = roomOn(paper);
  return `
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0 }
:root { --ink: #1C1C1E; --muted: #636366; --accent: #004FC7; --rule: #D8D8DC; --plate: #F2F2F7 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body {
  font: 12px/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums; color: var(--ink); overflow-wrap: anywhere;
}
.page {
  width: ${width + 2 * MARGIN.side}px; padding: ${MARGIN.top}px ${MARGIN.side}px ${MARGIN.bottom}px;
  overflow: hidden; page-break-inside: avoid;
}
.page + .page { page-break-before: always }
.page > header, .page > footer { display: flex; justify-content: space-between; gap: 12px; color: var(--muted) }
.page > header { height: ${MASTHEAD_HEIGHT}px; padding-top: 6px; border-top: 2px solid var(--ink); font-size: 11px }
.page > header > :first-child { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
.page > header b { margin-right: 6px; color: var(--ink) }
.page > footer { height: ${FOOTER_HEIGHT}px; align-items: flex-end; font-size: 10px }
.page > footer b { display: block; font-weight: 600; color: var(--ink) }
main { height: ${height}px; display: flex; flex-direction: column; gap: ${GAP}px; overflow: hidden }
main > * { flex: none }

h1 { font-size: 28px; line-height: 34px; letter-spacing: -0.02em }
h2, th, dt {
  font-size: 9px; line-height: 16px; font-weight: 600; letter-spacing: 0.07em; text-transform: uppercase;
  color: var(--muted);
}
.muted { color: var(--muted); font-weight: 400 }
.fitted { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; white-space: pre-wrap }
h2 .muted { margin-left: 6px; letter-spacing: 0; text-transform: none; font-size: 10px }

table { width: 100%; border-collapse: collapse }
th { height: 20px; text-align: left; border-bottom: 1px solid var(--ink) }
td { height: 22px; border-bottom: 1px solid var(--rule) }
.number { text-align: right; white-space: nowrap }

.facts { display: flex; flex-wrap: wrap; gap: 8px 32px }
.picture { position: relative; overflow: hidden; background: var(--plate) }
.picture > * { position: absolute; left: 0; top: 0; width: 100%; height: 100% }
.picture p { display: flex; align-items: center; justify-content: center; padding: 12px; text-align: center }
.strip, .strip > div { display: flex; gap: ${STRIP_GAP}px }
.strip { flex-direction: column }
.strip h2 { height: 16px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; color: var(--ink) }
.chart { display: block; width: 100%; overflow: visible }
.swatch { flex: none; width: 18px; height: 9px }

@media screen { body { background: var(--rule) } .page { margin: 16px auto; background: white } }`;
}

// A live web view prints the report, so it is allowed no script and no address.
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

/**
 * A whole document, as a string. Each of `pages` is markup that fills at most `roomOn(paper)`, and gets the masthead,
 * the disclaimer with the `footnote` under it, and its number. `styles` is the report's own CSS, and a `subject`
 * tells whose the later pages are.
 */
export default function reportHtml({ title, subject, paper, pages, footnote, styles = "", date = new Date() }) {
  const page = (content, index) => html`
    <section class="page">
      <header>
        <span><b>Stanceline</b> ${title} ${index > 0 && subject && `· ${subject}`}</span>
        <span class="number">Exported ${formatDate(date)}</span>
      </header>
      <main>${content}</main>
      <footer>
        <span><b>${DISCLAIMER}</b> ${footnote}</span>
        <span class="number">Page ${index + 1} of ${pages.length}</span>
      </footer>
    </section>
  `;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${POLICY}" />
        <title>Stanceline: ${title}</title>
        ${trusted(`<style>${baseStyles(paper)}${styles}</style>`)}
      </head>
      <body>
        ${pages.map(page)}
      </body>
    </html>`.toString();
}
