import { knee } from "../../test/measuredFigure";
import { trialOf } from "../bodyTests/catalog";
import { rangesAmong } from "../bodyTests/ranges";
import { TESTS } from "../bodyTests/table";
import { parseDegrees, TYPED_TESTS } from "../bodyTests/typed";
import { shownReading } from "../measure/readings";
import { historyOf, latestChanges, visitChanges } from "./history";
import { shownChange } from "./phrases";
import { progressCharts } from "./progressCharts";
import { typedValue } from "./typedValues";

const photo = (day, flexion) => knee(day, "right", flexion, trialOf("knee_flexion", "right"));
const typed = (day, degrees, test = "knee_flexion") => ({
  ...{ id: `${day} ${test}`, personId: "ada", visitId: `visit ${day}`, test, testSide: "right", degrees },
  takenAt: new Date(2026, 2, day, 11).toISOString(),
});
const latestOf = (measured, readings) => shownChange(latestChanges(historyOf(measured, readings)[0], 0).sinceFirst, 0);

test("two goniometer readings show a change only beyond the published 10°", () => {
  expect(latestOf([], [typed(1, 72), typed(8, 83)]).spoken).toMatch("Changed: up 11° (±10°)");
  expect(latestOf([], [typed(1, 72), typed(8, 82)]).verdictText).toBe("Too small to tell with a goniometer");
});

test("a reading shares its test's chart, is marked, and is never set against a photo", () => {
  const history = historyOf([photo(1, 70)], [typed(8, 112)]);
  expect(history.map((values) => values.map(({ title }) => title))).toEqual([
    ["Right knee flexion", "Right knee flexion (goniometer)"],
  ]);
  expect(progressCharts(history)).toMatchObject([{ title: "Knee flexion", series: [{}, {}] }]);
  expect(latestOf([photo(1, 70)], [typed(8, 112)])).toMatchObject({ verdict: "otherMethod", differenceText: null });
});

test("of a photo and a reading at one visit, the one with an earlier like it gives the change", () => {
  const differenceAt = (measured, readings) =>
    visitChanges([...measured, photo(8, 110)], "visit 8", 0, [...readings, typed(8, 115)])[0].sinceFirst.difference;
  expect(differenceAt([photo(1, 70)], [])).toBe(40);
  expect(differenceAt([], [typed(1, 80)])).toBe(35);
});

test("a range has both ends by one method", () => {
  const titlesOf = (...values) => rangesAmong(historyOf(...values).flat()).map(({ title }) => title);
  expect(titlesOf([photo(1, 110)], [typed(1, 3, "knee_extension")])).toEqual([]);
  expect(titlesOf([], [typed(1, 110), typed(1, 3, "knee_extension")])).toEqual(["Right knee (goniometer)"]);
});

test.each(TYPED_TESTS)("a small reading of %s keeps the direction that was typed", (test) => {
  const value = typedValue({ ...typed(1, 3, test), testSide: TESTS[test].sided ? "left" : null });
  expect(shownReading(value, 0)).toMatchObject({ sense: "positive", sizeText: "3°" });
});

test("degrees are read with either decimal mark, and nothing else passes for a number", () => {
  expect(["112", " 112,5 ", "112.5°", "0"].map(parseDegrees)).toEqual([112, 112.5, 112.5, 0]);
  expect(["", "1e2", "0x10", "3-112", "1,2,3", "."].map(parseDegrees).filter(Number.isFinite)).toEqual([]);
});
