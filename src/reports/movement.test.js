import Papa from "papaparse";
import { THREE_SQUATS } from "../../dev/video/exercise";
import figureClip from "../../test/figureClip";
import { curvesOf } from "../movement/summary";
import trackMovement from "../movement/trackMovement";
import movementCsv from "./movementCsv";
import movementReport from "./movementReport";
import { LETTER } from "./paper";

let subject;

beforeAll(async () => {
  const source = figureClip(THREE_SQUATS, ({ second }) => (second > 1.9 && second < 2.3 ? null : {}));
  const track = await trackMovement(source.device, source.clip, source.video, { fromMs: 0, toMs: 6000 });
  const video = { label: "=<img src=x>", capturedAt: "2026-05-04T10:00:00.000Z" };
  subject = { video, track, curves: curvesOf(track, track.naming, source), decimals: 0 };
});

test("the CSV marks each side's extremes, leaves gaps empty and keeps the label as text", () => {
  const rows = Papa.parse(movementCsv(subject), { header: true, skipEmptyLines: true }).data;
  const deepest = { label: "'=<img src=x>", frame: "92", time_s: "3.033", angle_deg: "115", partial: "false" };
  expect(rows.filter(({ repetition }) => repetition === "2")).toMatchObject([
    { ...deepest, measurement: "Right knee angle" },
    { ...deepest, measurement: "Left knee angle" },
  ]);
  expect(rows.find((row) => row.time_s === "2").angle_deg).toBe("");
});

test("the report is one page with the label as text, and runs on for very many repetitions", () => {
  const report = movementReport(subject, LETTER);
  expect(report).toContain("Page 1 of 1");
  expect(report).not.toContain("<img");

  const many = { ...subject.curves[0], repetitions: Array(40).fill(subject.curves[0].maximum) };
  expect(movementReport({ ...subject, curves: [many] }, LETTER)).toMatch(/Page 1 of 3.*>40</s);
});
