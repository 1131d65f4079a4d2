import { knee } from "../../test/measuredFigure";
import { doubtFinding } from "../visits/doubts";
import measurementReport from "./measurementReport";
import { A4 } from "./paper";

function pageOf(fields) {
  const { measurement, photo } = knee(9, "left", 60.2, fields);
  const saved = { ...measurement, updatedAt: "2026-05-04T12:00:00Z" };
  return measurementReport([{ measurement: saved, photo }], { sources: [null], paper: A4, decimals: 1 });
}

test("a page has the angle as the screen has it, and a date only if the photo has one", () => {
  expect(pageOf()).toMatch(/9 Mar 2026.*Knee flexion 60\.2°/s);
  expect(pageOf({ undated: true })).toContain("No date");
  expect(pageOf({ undated: true })).not.toContain("9 Mar 2026");
});

test("a page names its test, since one angle serves two", () => {
  expect(pageOf({ test: "knee_extension", testSide: "left" })).toContain("Left knee extension");
});

test("a page that is shared despite a doubt says so", () => {
  const doubt = { code: "turned" };
  expect(pageOf({ analysis: { doubts: [doubt] } })).toContain(doubtFinding(doubt));
});
