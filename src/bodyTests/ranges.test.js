import { drawFigure } from "../../dev/figure";
import trialScene from "../../dev/figure/trialScene";
import { heelSlide, placedOnFigure } from "../../test/figureMeasurements";
import { historyOf } from "../change/history";
import { progressCharts } from "../change/progressCharts";
import { unsortedPhotos } from "../change/unsorted";
import { countedValues } from "../change/values";
import { formatNumber } from "../measure/format";
import { trialOf } from "./catalog";
import { otherSideOf, rangesAmong, rangeText, resultText, sideGapText } from "./ranges";

/** A photo outside visits that stores no test, with hand-placed measurements. */
function stored(day, scene, namings, fields) {
  const figure = drawFigure(scene);
  const capturedAt = new Date(2026, 2, day, 12).toISOString();
  const id = JSON.stringify([day, scene]);
  const photo = { id, personId: "ada", width: figure.width, height: figure.height, capturedAt, ...fields };
  return namings.map((naming) => ({ photo, measurement: placedOnFigure({ ...naming, view: scene.view }, figure) }));
}

const knee = (day, side, degrees, fields) =>
  stored(
    day,
    trialScene({ ...trialOf("knee_flexion", side), view: side }, heelSlide(degrees)),
    [{ name: "knee_angle", side }],
    fields,
  );

const linesOf = (...photos) =>
  historyOf(photos.flat()).map(
    (values) => `${values[0].title} ${values.map(({ value }) => formatNumber(value, 1)).join(" → ")}`,
  );

test("a knee that gains 40° of flexion is not told as 72.1° → 3.3°", () => {
  const photos = [knee(1, "right", 72.1), knee(1, "right", 12), knee(22, "right", 112.1), knee(22, "right", 3.3)];
  expect(linesOf(...photos)).toEqual(["Right knee flexion 72.1 → 112.1", "Right knee extension 12.0 → 3.3"]);
});

test("seated photos stay out of standing charts", () => {
  const namings = [{ name: "head_position" }, { name: "trunk_lean" }, { name: "knee_angle", side: "left" }];
  const standing = (day, forwardHead) => stored(day, { view: "left", pose: { forwardHead } }, namings);
  const seated = stored(8, trialScene({ test: "seated_desk", view: "left" }), namings);
  expect(linesOf(standing(1, 20), seated, standing(15, 12))).toEqual([
    "Head position 20.0 → 12.0",
    "Trunk lean 0.0 → 0.0",
    "Left knee angle 0.0 → 0.0",
    "Head position, seated at a desk 0.0",
    "Trunk lean, seated at a desk 0.0",
    "Left knee angle, seated at a desk 88.0",
  ]);
});

test("an unclear photo waits outside the charts until it is answered", () => {
  const clear = knee(1, "right", 72);
  expect(linesOf(clear, knee(8, "right", 38))).toEqual(["Right knee flexion 72.0"]);
  expect(unsortedPhotos([...clear, ...knee(8, "right", 38), ...knee(9, "right", 38, { undated: true })])).toMatchObject(
    [{ titles: ["Right knee angle"], choices: [{ test: "knee_extension" }, { test: "knee_flexion" }] }],
  );
  expect(linesOf(clear, knee(8, "right", 38, trialOf("knee_flexion", "right")))).toEqual([
    "Right knee flexion 72.0 → 38.0",
  ]);
});

test("both arms raised count for each side, and an arm that only hangs beside the tested one for neither", () => {
  const arms = ["left", "right"].map((side) => ({ name: "shoulder_abduction", side }));
  const raised = (day, left, right, testSide) =>
    stored(
      day,
      { view: "front", pose: { shoulderAbduction: { left, right } } },
      arms,
      trialOf("shoulder_abduction", testSide),
    );
  const photos = [raised(1, 150, 90, null), raised(8, 9, 120, "right")];
  expect(linesOf(...photos)).toEqual([
    "Left shoulder abduction 150.0",
    "Left shoulder abduction, in right shoulder abduction 9.0",
    "Right shoulder abduction 90.0 → 120.0",
  ]);
  expect(progressCharts(historyOf(photos.flat())).map(({ lines }) => lines.length)).toEqual([2, 1]);
});

test("a day's results read as ranges, beside the other side's", () => {
  const values = countedValues(
    [knee(1, "right", 112), knee(1, "right", 3), knee(1, "left", 130), knee(1, "left", -5)].flat(),
  );
  const [left, right] = rangesAmong(values);
  expect([left, right].map((range) => `${range.title} ${rangeText(range, 0)}`)).toEqual([
    "Left knee 5–0–130°",
    "Right knee 3–112°",
  ]);
  expect([right.to, right.from, left.from].map((result) => resultText(result, 0))).toEqual([
    "112°",
    "3° short of straight",
    "5° past straight",
  ]);
  expect([right.to, right.from].map((result) => sideGapText(result, otherSideOf(result, values), 0))).toEqual([
    "18° less than the left",
    "8° less straight than the left",
  ]);
});

test("a gap between the sides that lies within its ± names no lesser side", () => {
  const [left, right] = countedValues([knee(1, "right", 129), knee(1, "left", 130)].flat());
  expect(sideGapText(right, left, 0)).toBe("no clear gap to the left");
});

test.each([
  ["knee", -0.4, 120, "0–120°"],
  ["neck", 45, 50, "45–0–50°"],
  ["shoulder_rotation", -10, 40, "10–40°"],
  ["shoulder_rotation", 70, -10, "70–10–0°"],
])("the %s from %d to %d reads %s", (range, from, to, text) => {
  expect(rangeText({ range, from: { value: from }, to: { value: to } }, 0)).toBe(text);
});
