import measuredFigure, { head, knee, kneeCheck, shoulders } from "../../test/measuredFigure";
import { historyOf } from "./history";
import { progressCharts, thenAndNow } from "./progressCharts";

const chartsOf = (...measured) => progressCharts(historyOf(measured));
const outline = (...measured) =>
  chartsOf(...measured).map(({ title, series }) => [
    title,
    ...series.map(({ dashed, points }) => points.map(({ value }) => Math.round(value)).join(dashed ? " … " : " – ")),
  ]);

test("there is a chart for each measurement, with left and right together", () => {
  expect(
    outline(
      ...[knee(8, "left", 104), knee(1, "right", 130), knee(1, "left", 90)],
      measuredFigure(1, { name: "trunk_lean", view: "left" }, { trunkLean: 4 }),
      measuredFigure(1, { name: "trunk_side_lean", view: "front" }, { sideLean: -2 }),
      { ...knee(2, "left", 10), measurement: { kind: "angle", name: null } },
    ),
  ).toEqual([
    ["Trunk side lean", "-2"],
    ["Trunk lean", "4"],
    ["Knee angle", "90 – 104", "130"],
  ]);
});

test("opposite views share a line, with one point a visit", () => {
  const measured = [head(1, "left", 20), head(1, "right", 20), head(8, "right", 12), head(15, "left", 9)];
  expect(outline(...measured)).toEqual([["Head position", "20 – 12 – 9"]]);
});

test("no line joins two methods", () => {
  const measured = [25, 24, 15, 14].map((degrees, index) =>
    head(index + 1, "left", degrees, index < 2 ? { by: "old" } : {}),
  );
  expect(outline(...measured)).toEqual([["Head position", "25 … 24", "15 – 14"]]);
});

test("first and latest photos are paired within a view", () => {
  const charts = chartsOf(...[1, 8, 15].map((day) => shoulders(day, "front", 1)), shoulders(20, "back", 1));
  expect(thenAndNow(charts).map(({ title, first, latest }) => [title, first.photo.id, latest.photo.id])).toEqual([
    ["Front", "1 front", "15 front"],
    ["Back", "20 back", "20 back"],
  ]);
});

test("one joint in different tests has charts of different titles, and a goal is on its own chart", () => {
  const history = historyOf([knee(1, "right", 2), ...kneeCheck(1, 3, 72)]);
  const pins = [{ key: history.find(([{ title }]) => title === "Right knee flexion")[0].key, goal: 120 }];
  expect(progressCharts(history, pins).map(({ title, goals }) => [title, ...goals.map(({ text }) => text)])).toEqual([
    ["Knee angle"],
    ["Knee flexion", "Goal 120°"],
    ["Knee extension"],
  ]);
});
