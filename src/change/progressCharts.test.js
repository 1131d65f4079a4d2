import fc from "fast-check";
import { drawFigure } from "../../dev/figure";
import { placedOnFigure } from "../../test/figureMeasurements";
import { changesAt, largestChanges } from "./changes";
import { progressCharts } from "./progressCharts";
import { thenAndNow } from "./thenAndNow";

function entry(day, choice, pose, { rollDeg = 0, updatedAt = "1" } = {}) {
  const figure = drawFigure({ view: choice.view, pose, rollDeg });
  const capturedAt = new Date(2026, 2, day, 12).toISOString();
  const photo = {
    id: `${day} ${choice.view}`,
    width: figure.width,
    height: figure.height,
    levelDeg: rollDeg,
    capturedAt,
  };
  return { photo, measurement: { ...placedOnFigure(choice, figure), updatedAt } };
}
const shoulders = (day, view, shoulderLevel, options) =>
  entry(day, { name: "shoulder_level", view }, { shoulderLevel }, options);
const knee = (day, side, kneeFlexion) => entry(day, { name: "knee_angle", side, view: side }, { kneeFlexion });

const outline = (entries) =>
  progressCharts(entries, 0).map(({ title, plane, series }) => [
    `${title}, ${plane}`,
    ...series.map(({ label, points }) => `${label}: ${points.map(({ valueText }) => valueText).join(" ")}`),
  ]);

test("there is a chart per measurement and plane, with left and right together, whatever the order", () => {
  const entries = [
    knee(1, "left", 90),
    knee(8, "left", 104),
    knee(1, "right", 130),
    entry(1, { name: "trunk_lean", view: "left" }, { trunkLean: 4 }),
    entry(1, { name: "trunk_side_lean", view: "front" }, { sideLean: -2 }),
    { ...knee(2, "left", 10), measurement: { kind: "angle", name: null } },
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(entries, { minLength: entries.length }), (shuffled) => {
      expect(outline(shuffled)).toEqual([
        ["Trunk lean, frontal", ": -2°"],
        ["Trunk lean, sagittal", ": 4°"],
        ["Knee angle, sagittal", "Left: 90° 104°", "Right: 130°"],
      ]);
    }),
  );
});

test("front and back photos of different days make one levelled line", () => {
  const entries = [shoulders(1, "front", 4), shoulders(8, "back", 3, { rollDeg: 3 }), shoulders(15, "front", -1)];
  expect(outline(entries)).toEqual([["Shoulder level, frontal", ": 4° 3° -1°"]]);
});

test("two views of one day are not taken for a change", () => {
  const entries = [shoulders(1, "back", 3), shoulders(1, "front", 4), shoulders(8, "front", 2)];
  expect(outline(entries)).toEqual([["Shoulder level, frontal", "From the front: 4° 2°", "From the back: 3°"]]);
});

test("of two on one photo, the one saved last stands", () => {
  expect(outline([shoulders(1, "front", 4, { updatedAt: "2" }), shoulders(1, "front", 9)])[0][1]).toBe(": 4°");
});

test("changes are differences of the shown values, marked when within the ±", () => {
  const [{ series }] = progressCharts([knee(1, "left", 90.04), knee(8, "left", 117.9), knee(9, "left", 118.06)], 1);
  expect(changesAt(series[0], 2, 1)).toMatchObject({
    sinceFirst: { text: "+28.1°", within: false, from: { photo: { id: "1 left" } } },
    sincePrevious: { text: "+0.2°", within: true },
  });
  expect(changesAt(series[0], 0, 1)).toEqual({ sinceFirst: null, sincePrevious: null });
});

test("the largest changes leave out what the ± explains and what another chart repeats", () => {
  const visit = (day, pose) =>
    ["head_position", "trunk_lean", "plumb_chain"].map((name) => entry(day, { name, view: "left" }, pose));
  const entries = [
    ...visit(1, { forwardHead: 30 }),
    ...visit(8, { forwardHead: 10, trunkLean: 0.1 }),
    knee(1, "left", 90),
    knee(8, "left", 130),
  ];
  const found = largestChanges(progressCharts(entries, 0), 0);
  expect(found.map(({ chart, change }) => `${chart.title} ${change.text}`)).toEqual([
    "Knee angle +40°",
    "Head position -20°",
  ]);
});

test("first and latest photos are paired within a view", () => {
  const charts = progressCharts(
    [1, 8, 15].map((day) => shoulders(day, "front", 1)).concat(shoulders(20, "back", 1)),
    0,
  );
  expect(thenAndNow(charts)).toMatchObject([{ view: "front", first: { id: "1 front" }, latest: { id: "15 front" } }]);
});
