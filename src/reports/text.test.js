import fc from "fast-check";
import { measurementAt, PHOTO } from "../../test/measurements";
import { historyOf } from "../change/history";
import fitText from "./fitText";
import { asShared } from "./identity";
import measurementReport from "./measurementReport";
import { A4 } from "./paper";
import progressReport, { progressOf } from "./progressReport";
import { contentsOf } from "./visit/readContents";
import visitReport from "./visit/visitReport";

const DATE = "2026-03-04T12:00:00.000Z";
const tagsIn = (document) => document.match(/<\/?\w+/g);

function reportsWith(text, fields) {
  const measurement = measurementAt(
    [100, 400, 900].map((y) => [y % 300, y]),
    { updatedAt: DATE, ownName: fields ? "Wrist" : text.slice(0, 20) },
  );
  const person = { name: text, recordNumber: text, reportNote: text, ...fields };
  const photo = { ...PHOTO, id: "photo", visitId: "visit", view: "front", capturedAt: DATE, label: text, note: text };
  const visit = { id: "visit", startedAt: DATE, note: text, plan: [], photos: [photo] };
  const options = { sources: [null], paper: A4, decimals: 1, clinician: fields ? null : text };
  return [
    measurementReport([{ measurement, photo: asShared(photo, person), person }], options),
    visitReport(contentsOf({ visit, person }, [{ measurement, photo }], 1), options),
    progressReport(progressOf({ person, history: historyOf([{ measurement, photo }]) }, 1), options),
  ];
}

test("no report names a person who goes by their record number", () => {
  for (const report of reportsWith("Zyxa Qvist", { recordNumber: "A-12", byNumber: true })) {
    expect(report).toContain("Record A-12");
    expect(report).not.toMatch(/zyxa|qvist/i);
  }
});

test("no name, label or note adds an element to a report, which may load nothing", () => {
  const plain = reportsWith("Ada");
  for (const report of plain) expect(report).toMatch(/Content-Security-Policy" content="default-src &#39;none&#39;;/);
  const pieces = fc.constantFrom("<script>", "</p>", "<img src=x>", "<!--", ...`"'&>a `);
  fc.assert(
    fc.property(fc.string({ unit: pieces, minLength: 1 }), (text) => {
      expect(reportsWith(text).map(tagsIn)).toEqual(plain.map(tagsIn));
    }),
  );
});

test("fitted text keeps to its box, and loses nothing without saying so", () => {
  const pieces = fc.constantFrom("knee ", "W".repeat(40), "\n", "\r\n", "\t", "膝が痛い。", "🦵", " ");
  const ink = (text) => text.replace(/[\s¶…]/g, "");
  fc.assert(
    fc.property(fc.string({ unit: pieces, maxLength: 200, size: "max" }), fc.nat(300), (text, extra) => {
      const fitted = fitText(text, { width: 300, height: 17 + extra, sizes: [12, 8] });
      expect(fitted.height).toBeLessThanOrEqual(17.001 + extra);
      expect(fitted.text.isWellFormed()).toBe(true);
      expect(ink(fitted.text)).toBe(fitted.shortened ? ink(text).slice(0, ink(fitted.text).length) : ink(text));
    }),
  );
});
