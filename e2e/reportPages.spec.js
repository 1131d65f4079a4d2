import measuredFigure, { head, kneeCheck, shoulders } from "../test/measuredFigure";
import { measurementAt } from "../test/measurements";
import { everyNamedOn, notesOf } from "../test/reportContents";
import { historyOf } from "../src/change/history";
import measurementReport from "../src/reports/measurementReport";
import { A4, LETTER } from "../src/reports/paper";
import progressReport, { progressOf } from "../src/reports/progressReport";
import { contentsOf } from "../src/reports/visit/readContents";
import visitReport from "../src/reports/visit/visitReport";
import { expect, test } from "./support/fixtures";
import { plainPhoto } from "./support/pictures";
import { printed } from "./support/reports";

const DATES = ["2026-10-01T12:00:00.000Z", "2026-12-03T12:00:00.000Z"];
const SHAPES = [
  { width: 1200, height: 1600 },
  { width: 1600, height: 1200 },
  { width: 4000, height: 800 },
  { width: 600, height: 2400 },
];
// The widest letter that every machine has. Without a font for it, "名" is drawn as a narrow box.
const LONGEST_NAME = "W".repeat(200);

const greyPicture = async () =>
  `data:image/jpeg;base64,${(await plainPhoto([150, 150, 150])).buffer.toString("base64")}`;
const withoutSpace = (text) => text.replace(/[\s¶]/g, "");

async function printMeasurements(page, paper, photos, personName) {
  // The plumb chain has the longest table and the most points.
  const chain = { ...everyNamedOn("right").find(({ name }) => name === "plumb_chain"), updatedAt: DATES[1] };
  const entries = photos.map((photo) => ({
    measurement: chain,
    photo: { capturedAt: DATES[0], ...photo },
    person: { name: personName },
  }));
  const sources = Array(entries.length).fill(await greyPicture());
  return printed(page, measurementReport(entries, { sources, paper, decimals: 1 }));
}

/** The last of `visits` four-view visits that hold every named measurement and `plain` others on each photo. */
async function printVisit(page, paper, { visits, plain = 0, views = ["front", "right", "back", "left"], ...rest }) {
  const angle = measurementAt([
    [500, 400],
    [500, 900],
    [800, 900],
  ]);
  const measured = DATES.slice(0, visits).flatMap((capturedAt, index) =>
    views.flatMap((view) => {
      const analysis = rest.doubted && { doubts: [{ code: "rough" }, { code: "notUpright" }] };
      const photo = { id: view + index, visitId: capturedAt, view, capturedAt, analysis, ...(rest.shape ?? SHAPES[0]) };
      const named = everyNamedOn(view, { ankleFlexion: -60 * index, forwardHead: 20 * index });
      return [...named, ...Array(plain).fill(angle)].map((one, nth) => ({
        measurement: { ...one, id: `${photo.id}-${nth}` },
        photo,
      }));
    }),
  );
  const startedAt = DATES[visits - 1];
  const photos = measured.map(({ photo }) => photo).filter(({ visitId }) => visitId === startedAt);
  const subject = {
    visit: { id: startedAt, startedAt, photos, plan: [], note: rest.note },
    person: { name: rest.name ?? "Ada" },
  };
  const sources = Array(views.length).fill(await greyPicture());
  return printed(page, visitReport(contentsOf(subject, measured, 1), { sources, paper, decimals: 1 }));
}

/** Both knees and three posture values on each of so many days, all of them changing. */
const checksOn = (days, fields) =>
  Array.from({ length: days }, (_, index) => [index + 1, (40 * index) / days]).flatMap(([day, gain]) =>
    [
      ...["left", "right"].flatMap((side) => kneeCheck(day, 3, 70 + gain, side)),
      ...[head(day, "left", 40 - gain), shoulders(day, "front", gain / 2)],
      measuredFigure(day, { name: "trunk_lean", view: "left" }, { trunkLean: gain / 2 }),
    ].map(({ measurement, photo }) => ({ measurement, photo: { ...photo, ...fields } })),
  );

async function printProgress(page, paper, { measured, clinician, ...fields }) {
  const history = historyOf(measured);
  const pins = history.slice(0, 3).map(([{ key }]) => ({ key, goal: 120, rising: true }));
  const progress = progressOf({ person: { name: "Ada", pins, ...fields }, history }, 1);
  const sources = Array(progress.pictured.length).fill(await greyPicture());
  return printed(page, progressReport(progress, { sources, paper, decimals: 1, clinician }));
}

for (const paper of [A4, LETTER]) {
  test(`on ${paper.name}, a progress report is one page however much or little it holds`, async ({ page }) => {
    const crowded = {
      ...{ name: LONGEST_NAME, recordNumber: "W".repeat(40), clinician: LONGEST_NAME },
      reportNote: notesOf(10000).prose,
    };
    const doubted = { analysis: { doubts: [{ code: "rough" }, { code: "turned" }] } };
    const ownNamed = checksOn(3).map(({ measurement, photo }, index) => ({
      measurement: { ...measurement, name: null, ownName: `${index % 7} ${"Wide Words ".repeat(8)}` },
      photo,
    }));
    const cases = [
      { measured: [] },
      { measured: kneeCheck(1, 3, 72), reportNote: notesOf(2000).prose },
      ...SHAPES.map((shape) => ({ measured: checksOn(3, shape), reportNote: notesOf(600).prose })),
      { measured: checksOn(50) },
      { measured: checksOn(50, doubted), ...crowded },
      { measured: ownNamed, ...crowded },
    ];
    for (const contents of cases) {
      const { pageCount, texts, clipped } = await printProgress(page, paper, contents);
      expect({ pageCount, clipped }).toEqual({ pageCount: 1, clipped: [] });
      expect(texts[0].includes("Shortened to fit")).toBe(contents.name === LONGEST_NAME);
    }
  });

  test(`on ${paper.name}, a 2,000-character note is printed whole beside any photo, on one page`, async ({ page }) => {
    const photos = SHAPES.flatMap((shape) => ["", ...Object.values(notesOf(2000))].map((note) => ({ ...shape, note })));
    const { pageCount, size, texts, clipped } = await printMeasurements(page, paper, photos);
    expect(clipped).toEqual([]);
    expect(pageCount).toBe(photos.length);
    expect(size).toEqual([paper.width, paper.height]);
    photos.forEach(({ note }, index) => expect(withoutSpace(texts[index])).toContain(withoutSpace(note)));
  });

  test(`on ${paper.name}, the longest name, label and note add no page`, async ({ page }) => {
    const photos = SHAPES.slice(0, 2).flatMap((shape) =>
      Object.values(notesOf(10000)).map((note) => ({ ...shape, note, label: LONGEST_NAME })),
    );
    const { pageCount, texts, clipped } = await printMeasurements(page, paper, photos, LONGEST_NAME);
    expect(clipped).toEqual([]);
    expect(pageCount).toBe(photos.length);
    for (const text of texts) expect(text).toContain("Shortened to fit");
  });

  test(`on ${paper.name}, a visit takes one or two pages however much it holds`, async ({ page }) => {
    const crowded = { note: notesOf(10000).prose, name: LONGEST_NAME, plain: 50, doubted: true };
    const cases = [
      [{ visits: 2, views: ["front"] }, 1, false],
      [{ visits: 1, views: ["front", "right"], shape: SHAPES[1] }, 1, false],
      [{ visits: 1, note: notesOf(2000).japanese }, 2, false],
      [{ visits: 2, note: notesOf(2000).prose }, 2, false],
      [{ visits: 1, ...crowded }, 2, true],
      [{ visits: 2, ...crowded }, 2, true],
    ];
    for (const [visit, pages, leavesOut] of cases) {
      const { pageCount, texts, clipped } = await printVisit(page, paper, visit);
      expect(clipped).toEqual([]);
      expect([pageCount, texts.length]).toEqual([pages, pages]);
      for (const remark of ["No room for", "Shortened to fit"]) expect(texts.join().includes(remark)).toBe(leavesOut);
      expect(texts.at(-1)).toContain("Right Q angle");
      expect(texts[0].includes("1 Oct 2026 to 3 Dec 2026")).toBe(visit.visits > 1);
    }
  });
}
