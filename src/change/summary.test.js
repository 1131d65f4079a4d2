import fc from "fast-check";
import measuredFigure, { head, kneeCheck, shoulders } from "../../test/measuredFigure";
import { historyOf } from "./history";
import { CHANGE_NOTE } from "./phrases";
import { aimOf, goalFormOf, goalGapText, goalText, withoutPin, withPin } from "./pins";
import { summaryOf, summaryText } from "./summary";

const latestOf = (history, title) => history.map((values) => values.at(-1)).find((value) => value.title === title);

/** `goals` are by title: what is typed as the goal, or null for a pin alone. */
function summarise(measured, { goals = {}, typed, ...options } = {}) {
  const history = historyOf(measured.flat(), typed);
  const pins = Object.entries(goals).reduce((earlier, [title, size]) => {
    const value = latestOf(history, title);
    return withPin(earlier, value, size && aimOf({ ...goalFormOf(null, value), size }, value));
  }, []);
  return summaryOf(history, { pins, decimals: 1, ...options });
}

const sentencesOf = (...given) => summarise(...given).lines.map(({ sentence }) => sentence);

const standing = (day, by) => [
  head(day, "left", 10 + 2 * by),
  shoulders(day, "front", by),
  ...[
    [{ name: "head_tilt", view: "front" }, { headTilt: 2 * by }],
    [{ name: "trunk_side_lean", view: "front" }, { sideLean: by }],
    [{ name: "trunk_lean", view: "left" }, { trunkLean: by }],
    [{ name: "knee_angle", side: "left", view: "left" }, { kneeFlexion: 2 * by }],
  ].map((what) => measuredFigure(day, ...what)),
];

test("a line says when the views of either of its visits disagree", () => {
  const views = (day, right) => [head(day, "left", 5), head(day, "right", right)];
  const cautionsOf = (then, now) => summarise([views(1, then), views(8, now)]).lines[0].cautions;
  expect(cautionsOf(5, 5)).toEqual([]);
  expect(cautionsOf(5, 35)).toEqual(["The two views disagree, which widens the ±."]);
  expect(cautionsOf(35, 5)).toEqual(["The two views of 1 Mar 2026 disagree, which widens the ±."]);
});

test("a knee reads as a range, with its gain and what is left to its goal", () => {
  const checks = [kneeCheck(1, 3, 72), kneeCheck(8, 3, 112)];
  const goals = { "Right knee flexion": "120" };
  expect(sentencesOf(checks, { goals })).toEqual(["Right knee 3–112°, up 40°, 8° to goal"]);
  expect(sentencesOf(checks)).toEqual(["Right knee 3–112°, up 40°"]);
  expect(summarise(checks).lines).toMatchObject([{ fromTo: "72.0° → 112.0°", figures: "by 40.0° ±7.5°" }]);
  expect(summaryText(summarise(checks, { goals })).split("\n")).toEqual([
    expect.stringMatching(
      /^Right knee 3–112°, up 40°, 8° to goal\. Changed: 72\.0° on 1 Mar 2026, 112\.0° on 8 Mar 2026, up 40\.0° \(±[\d.]+°\)\. Goal: at least 120°\. Points placed on stickers in a photo\.$/,
    ),
    CHANGE_NOTE,
  ]);
});

test("an abbreviation keeps its capitals inside a sentence", () => {
  const upright = measuredFigure(1, { name: "trunk_shift", view: "back" }, {}, { by: "hand" });
  expect(summaryText(summarise([upright]))).toMatch(/^Trunk shift: C7 over sacrum 0\.0°\. First value: C7 over/);
});

test("a knee that has lost its extension says so beside its gain in flexion", () => {
  expect(sentencesOf([kneeCheck(1, 0, 72), kneeCheck(8, 15, 112)]).sort()).toEqual([
    "Right knee 15–112°, flexion up 40°",
    "Right knee extension 15° short of straight, 15° less straight",
  ]);
});

test("the ends of a range come from one day, and the other side's gap has its date", () => {
  const { lines } = summarise([kneeCheck(1, 3, 72), kneeCheck(1, 0, 130, "left"), kneeCheck(8, 3, 112).slice(1)]);
  expect(lines[0]).toMatchObject({
    sentence: "Right knee flexion 112°, up 40°",
    asides: ["18° less than the left’s value of 1 Mar 2026"],
  });
  expect(lines.map(({ dates }) => dates)).toEqual(["1 Mar 2026 to 8 Mar 2026", "1 Mar 2026", "1 Mar 2026"]);
});

test("a first visit gives its tests and then the clearest of its posture", () => {
  const summary = summarise([standing(1, 0), kneeCheck(1, 10, 70)]);
  expect(summary).toMatchObject({ headline: "First values", period: "1 Mar 2026", verdict: null });
  expect(summary.lines).toHaveLength(5);
  expect(summary.lines.slice(0, 2).map(({ sentence }) => sentence)).toEqual([
    "Right knee 10–70°",
    "Head position: head forward 10.0°",
  ]);
  expect(summaryText(summary)).not.toContain(CHANGE_NOTE);
});

test("a value inside its ± is named once, and is no finding", () => {
  expect(sentencesOf([head(1, "left", -2, { by: "new" })])).toEqual(["Head position: -2.0°, no clear direction"]);
});

test("five lines are shown, with pins first, and the text has every change", () => {
  const summary = summarise([standing(1, 0), standing(8, 15)], { goals: { "Head tilt": null, "Trunk lean": "5" } });
  expect(summary.headline).toBe("Changed in 6 of 6 measurements");
  expect(summary.lines).toHaveLength(5);
  expect(summary.lines[0].value.title).toBe("Head tilt");
  expect(summary.lines[1].sentence).toBe("Trunk lean: 15.0° further forward than before, 10.0° to goal");
  expect(summaryText(summary).match(/ Changed: /g)).toHaveLength(6);
});

test("a goniometer reading is marked, and is no gain over a photo", () => {
  const reading = { id: "a", personId: "ada", test: "knee_flexion", testSide: "right", degrees: 100 };
  const typed = [{ ...reading, takenAt: new Date(2026, 2, 8, 12).toISOString() }];
  const summary = summarise([kneeCheck(1, 3, 72).slice(1)], { typed });
  expect(summary.lines[0]).toMatchObject({ sentence: "Right knee flexion (goniometer) 100°", verdict: "otherMethod" });
  expect(summaryText(summary)).toMatch(/not compared with 1 Mar 2026\. .* Goniometer reading, typed in\.$/);
});

test("a reading beside a photo of the same visit is given too", () => {
  const reading = {
    id: "a",
    personId: "ada",
    visitId: "visit 8",
    test: "knee_flexion",
    testSide: "right",
    degrees: 118,
  };
  const typed = [{ ...reading, takenAt: new Date(2026, 2, 8, 12).toISOString() }];
  const summary = summarise([kneeCheck(1, 3, 72), kneeCheck(8, 3, 112)], { typed });
  expect(summary.lines[0]).toMatchObject({ fromTo: "72.0° → 112.0°", asides: ["118.0° by goniometer"] });
  expect(summaryText(summary)).toContain(" 118.0° by goniometer. ");
});

test("a change that a tilted camera could make says so, until both photos have a level", () => {
  const levelled = { levelDeg: 0, levelSource: "line" };
  const cautionsOf = (by, ...levels) =>
    summarise([shoulders(1, "front", 0, levels[0]), shoulders(8, "front", by, levels[1])]).lines[0].cautions;
  const caution = ["Without a level on both photos, a tilted camera could make this change."];
  expect([cautionsOf(9), cautionsOf(9, levelled)]).toEqual([caution, caution]);
  expect([cautionsOf(9, levelled, levelled), cautionsOf(1), cautionsOf(25)]).toEqual([[], [], []]);
});

test("a change between two values that each have no clear direction does not deny itself", () => {
  const text = summaryText(summarise([head(1, "left", 7, { by: "model" }), head(8, "left", -7, { by: "model" })]));
  expect(text).toContain("Changed: +7.0° on 1 Mar 2026, -7.0° on 8 Mar 2026");
});

test("the headline's count and those that it leaves out make up the list", () => {
  const summary = summarise([standing(1, 0).slice(0, 4), standing(8, 15)]);
  expect([summary.headline, summary.uncompared, summary.entries.length]).toEqual([
    "Changed in 4 of 4 measurements",
    2,
    6,
  ]);
});

test("a goal bounds a tilt and a knee's lack of straightness, also where they are within it already", () => {
  const goals = { "Shoulder level": "5", "Right knee extension": "5" };
  const { entries } = summarise([shoulders(1, "front", 2), kneeCheck(1, 3, 72)], { goals });
  expect(entries.slice(0, 2).map(({ pin, value }) => goalText(pin, value))).toEqual([
    expect.stringMatching(/^at most 5° /),
    "at most 5° (short of straight)",
  ]);
});

test("only a difference past its ± is ever up or down, and then the right way", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 800, max: 1000 }), { minLength: 2, maxLength: 4 }),
      fc.constantFrom("sinceFirst", "sincePrevious"),
      fc.constantFrom(0, 1),
      (tenths, since, decimals) => {
        const checks = tenths.map((flexion, day) => kneeCheck(day + 1, 3, flexion / 10));
        const summary = summarise(checks, { since, decimals });
        const [{ sentence, change }] = summary.lines;
        const gain = (tenths.at(-1) - tenths.at(since === "sinceFirst" ? 0 : -2)) / 10;
        if (Math.abs(gain) <= change.plusMinus) expect(summaryText(summary)).not.toMatch(/\b(up|down|Changed)\b/);
        if (Math.abs(gain) > change.plusMinus + 1.5) expect(sentence).toContain(gain > 0 ? ", up " : ", down ");
      },
    ),
    { numRuns: 40 },
  );
});

describe("a goal", () => {
  const shoulderAt = (degrees) => historyOf([shoulders(1, "front", degrees)])[0][0];
  const flexionAt = (degrees) => latestOf(historyOf(kneeCheck(1, 0, degrees)), "Right knee flexion");
  const aimed = (value, form) => aimOf({ ...goalFormOf(null, value), ...form }, value);

  test("keeps the direction that it was set in", () => {
    const pin = aimed(flexionAt(60), { size: "120" });
    expect([60, 120.4, 130].map((degrees) => goalGapText(pin, flexionAt(degrees), 0))).toEqual([
      "60° to goal",
      "at goal",
      "10° past goal",
    ]);
  });

  test("needs no minus sign, and takes a decimal comma", () => {
    const pin = aimed(shoulderAt(-8), { size: "2,5" });
    expect(goalText(pin, shoulderAt(-8))).toBe("at most 2.5° (left shoulder lower)");
    expect(goalGapText(pin, shoulderAt(-4), 1)).toBe("1.5° to goal");
  });

  test("is the same after its form is opened and saved", () => {
    const value = shoulderAt(3);
    fc.assert(
      fc.property(fc.integer({ min: -20, max: 20 }), fc.boolean(), (goal, rising) => {
        expect(aimOf(goalFormOf({ goal, rising }, value), value)).toEqual({ goal, rising });
      }),
    );
  });

  test.each(["", "abc", "-5", "1e2", "361", "1.2.3"])("refuses %p", (size) => {
    expect(() => aimed(flexionAt(60), { size })).toThrow("Enter a number from 0 to 360");
  });
});

test("a fourth pin is refused, and none is dropped for it", () => {
  const [extra, ...things] = [..."abcd"].map((key) => ({ key, title: key }));
  const pins = things.reduce((earlier, thing) => withPin(earlier, thing), []);
  expect(() => withPin(pins, extra)).toThrow("At most 3");
  expect(withPin(pins, things[1], { goal: 5 })).toEqual([things[0], { ...things[1], goal: 5 }, things[2]]);
  expect(withPin(withoutPin(pins, things[0]), extra)).toEqual([things[1], things[2], extra]);
});
