import Papa from "papaparse";

function inspectPages() {
  const overflows = (element) =>
    element.scrollHeight > element.clientHeight + 1 || element.scrollWidth > element.clientWidth + 1;
  const all = (selector) => [...document.querySelectorAll(selector)];
  return {
    texts: all(".page").map((one) => one.textContent.replace(/\s+/g, " ")),
    clipped: all("main, .fitted, td, dd, figure p")
      .filter(overflows)
      .map((element) => `${element.tagName} ${element.textContent.trim().slice(0, 40)}`),
    sources: all("img").map(({ src }) => src),
  };
}

/** Each page's `[width, height]` in points, for a PDF that Chromium wrote. */
export const pagesOf = (pdf) =>
  [...pdf.toString("latin1").matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map((box) =>
    box.slice(1).map(Math.round),
  );

/**
 * Prints a shared report's HTML with Chromium, as a phone's web view would. Gives the `pdf`, its `pageCount` and paper
 * `size`, each page's text in `texts`, its JPEG `pictures`, and whatever is `clipped`.
 */
export async function printed(page, bytes) {
  const view = await page.context().newPage();
  await view.emulateMedia({ media: "print" });
  await view.setContent(bytes.toString());
  const { sources, ...found } = await view.evaluate(inspectPages);
  const pdf = await view.pdf({ preferCSSPageSize: true });
  await view.close();

  return {
    ...found,
    pdf,
    pageCount: pagesOf(pdf).length,
    size: pagesOf(pdf)[0],
    pictures: sources.map((source) => Buffer.from(source.split(",")[1], "base64")),
  };
}

/** A shared CSV file's rows, as objects by column. */
export const csvRows = (bytes) => Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
