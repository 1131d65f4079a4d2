import { head, kneeCheck, shoulders } from "../../test/measuredFigure";
import { wordsOf } from "../../test/reportContents";
import { historyOf } from "../change/history";
import { A4 } from "./paper";
import progressReport, { progressOf } from "./progressReport";

function reportOn(measured, { photos, clinician, ...fields } = {}) {
  const person = { name: "Ada King", pins: [], ...fields };
  const progress = progressOf({ person, history: historyOf(measured.flat()), photos }, 1);
  return { ...progress, words: wordsOf(progressReport(progress, { sources: [], paper: A4, decimals: 1, clinician })) };
}

test("it has the summary, first and latest photos of one test, the goal, and a row for each date", () => {
  const checks = [kneeCheck(1, 3, 72), kneeCheck(8, 3, 95), kneeCheck(15, 3, 112)];
  const pins = [{ key: "knee_flexion.right:knee_angle:right:sagittal:0", goal: 120, rising: true }];
  const fields = { pins, recordNumber: "A-12", note: "Private", reportNote: "Keep cycling", clinician: "Jo Park" };
  const { words, pictured } = reportOn([...checks, head(15, "left", 9)], fields);
  expect(words).toContain("Ada King · Record A-12 · 1 Mar 2026 to 15 Mar 2026");
  expect(words).toContain("Right knee 3–112°, up 40°, 8° to goal 72.0° → 112.0° · Changed, and held: by 40.0° ±7.5°");
  expect(words).toContain("1 Mar 2026 72.0° 3.0° 8 Mar 2026 95.0° 3.0° 15 Mar 2026 112.0° 3.0°");
  expect(words).toMatch(/Goal 120°.*Keep cycling Clinician: Jo Park/);
  expect(words).not.toContain("Private");
  expect(pictured.map(({ photo }) => photo.id)).toEqual(["1 knee_flexion right", "15 knee_flexion right"]);
});

test("of many dates it keeps the first and the latest, and counts the rest", () => {
  const { words } = reportOn(Array.from({ length: 50 }, (_, day) => head(day + 1, "left", 40 - day / 2)));
  const [, omitted, rest] = words.match(/1 Mar 2026 40\.0° (\d+) more dates in between (.*19 Apr 2026 15\.5°)/);
  expect(1 + Number(omitted) + rest.match(/2026/g).length).toBe(50);
});

test("another method's value is marked, and a doubt is printed", () => {
  const doubted = { analysis: { doubts: [{ code: "turned" }] } };
  const { words } = reportOn([shoulders(1, "front", 9, { by: "old" }), shoulders(8, "front", 2, doubted)]);
  expect(words).toMatch(/1 Mar 2026 \* 9\.0° 8 Mar 2026 2\.0° \* Another method/);
  expect(words).toContain("Still to check Photo of 8 Mar 2026: The person is not square to the camera.");
});

test("a person with unmeasured photos gets the first and latest of one view", () => {
  const photos = [
    head(1, "left", 0),
    shoulders(2, "front", 0),
    head(3, "left", 0),
    head(9, "left", 0, { undated: true }),
  ];
  const { words, pictured } = reportOn([], { photos: photos.map(({ photo }) => photo) });
  expect(pictured.map(({ photo }) => photo.id)).toEqual(["1 left", "3 left"]);
  expect(words).toContain("No measurement is being followed yet.");
});

test("its photos show two of its findings, and not one from both sides", () => {
  const visit = (day, by) => [shoulders(day, "front", by), shoulders(day, "back", by), head(day, "left", 2 * by)];
  const { pictured } = reportOn([...visit(1, 12), ...visit(8, 1)]);
  expect(pictured.map(({ annotations }) => annotations[0].measurement.name).sort()).toEqual([
    "head_position",
    "head_position",
    "shoulder_level",
    "shoulder_level",
  ]);
});

test("its photos are those of the values that it compares", () => {
  const { pictured } = reportOn([head(1, "left", 9, { by: "old" }), head(8, "left", 30), head(15, "left", 5)]);
  expect(pictured.map(({ photo }) => photo.id)).toEqual(["8 left", "15 left"]);
});
