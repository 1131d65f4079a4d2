import fc from "fast-check";
import createTestStorage, { rightAngleOn } from "../../test/createTestStorage";
import { measurementAt, PHOTO } from "../../test/measurements";
import { historyOf } from "../change/history";
import fitText from "./fitText";
import { asShared } from "./identity";
import measurementReport from "./measurementReport";
import measurementsCsv from "./measurementsCsv";
import { A4 } from "./paper";
import progressReport, { progressOf } from "./progressReport";
import readMeasured from "./readMeasured";
import readContents, { contentsOf } from "./visit/readContents";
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

test("their name also goes from their own measurement's, in every report and CSV, and its goal stays", async () => {
  const { storage, addPhoto } = await createTestStorage();
  const { id: personId } = await storage.people.add({ name: "Zyxa Qvist", recordNumber: "A-12", byNumber: true });
  for (const at of ["2026-02-04T12:00:00.000Z", DATE]) {
    const visit = await storage.visits.add({ personId, startedAt: at });
    const photo = await addPhoto({ visitId: visit.id, view: "front", capturedAt: at });
    await storage.measurements.save([{ ...rightAngleOn(photo), ownName: "Zyxa’s wrist" }]);
  }
  const measured = await storage.measurements.withPhotos({ personId });
  const history = historyOf(measured);
  const [[{ key, title }]] = history;
  const person = await storage.people.update(personId, { pins: [{ key, title, goal: 120, rising: true }] });
  const ids = measured.map(({ measurement }) => measurement.id);
  const options = { sources: [null, null], paper: A4, decimals: 1, dialect: "comma" };

  const progress = progressReport(progressOf({ person, history }, 1), options);
  expect(progress).toContain("Goal 120°");
  for (const shared of [
    progress,
    visitReport(await readContents(storage, measured[0].photo.visitId, 1), options),
    measurementReport(await readMeasured(storage, ids), options),
    await measurementsCsv(storage, ids, { ...options, layout: "points" }),
    await measurementsCsv(storage, ids, { ...options, layout: "angles" }),
  ]) {
    expect(shared).toContain("A-12’s wrist");
    expect(shared).not.toMatch(/zyxa|qvist/i);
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
