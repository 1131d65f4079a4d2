import { DISCLAIMER } from "../measure/disclaimer";
import { formatDate } from "../utils/dates";
import { html, trusted } from "./html";
import { baseStyles } from "./styles";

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
        <title>Stanceline ${title.toLowerCase()}</title>
        ${trusted(`<style>${baseStyles(paper)}${styles}</style>`)}
      </head>
      <body>
        ${pages.map(page)}
      </body>
    </html>`.toString();
}
