import fc from "fast-check";
import measuredFigure, { head, knee, shoulders } from "../../test/measuredFigure";
import { between } from "../../test/measurements";
import { NAMED } from "../measure/named/table";
import { answerOf } from "./answer";
import { changeBetween } from "./changeBetween";
import { historyOf, latestChanges, visitChanges } from "./history";
import { shownChange, VERDICTS } from "./phrases";
import { countedValues } from "./values";

const [HEAD] = countedValues([head(1, "left", 20)]);
const valued = (value, noise, more) => ({ ...HEAD, value, noise, ...more });
const latestOf = (...measured) => latestChanges(historyOf(measured)[0], 1);

describe("a change", () => {
  test("is told from noise by the two shares of its ±", () => {
    const verdicts = [15, 14.9, 25, 25.1].map((later) => changeBetween(valued(20, 3), valued(later, 4), 1).verdict);
    expect(verdicts).toEqual(["tooSmall", "changed", "tooSmall", "changed"]);
  });

  test("is never made by a view that disagrees with its opposite, and that the other visit lacks", () => {
    const both = (day) => [head(day, "left", 12), head(day, "right", 40)];
    expect(latestOf(head(1, "left", 12), head(8, "left", 8)).sinceFirst.verdict).toBe("tooSmall");
    expect(latestOf(...both(1), head(8, "left", 8)).sinceFirst.verdict).toBe("tooSmall");
    expect(latestOf(head(1, "left", 8), ...both(8)).sinceFirst.verdict).toBe("tooSmall");
    expect(latestOf(...both(1), head(8, "left", -5)).sinceFirst.verdict).toBe("changed");
  });

  test("of a tilt takes the short way round", () => {
    const [earlier, later] = [89, -89].map((value) => valued(value, 3, { wraps: true }));
    expect(changeBetween(earlier, later, 1)).toMatchObject({ difference: 2, verdict: "tooSmall" });
  });

  test("agrees with its own figures as shown, is the same backward, and never comes from rounding", () => {
    const anyValue = fc.tuple(between(-8, 8), between(0, 4)).map(([value, noise]) => valued(value, noise));
    fc.assert(
      fc.property(anyValue, anyValue, fc.constantFrom(0, 1), (a, b, decimals) => {
        const shown = shownChange(changeBetween(a, b, decimals), decimals);
        const [earlier, later] = [shown.earlier, shown.later].map(({ valueText }) => parseFloat(valueText));
        const changed = shown.verdict === "changed";
        expect(parseFloat(shown.differenceText)).toBeCloseTo(later - earlier, 9);
        expect(Math.abs(shown.difference) > parseFloat(shown.plusMinusText.slice(1))).toBe(changed);
        expect(changed && Math.abs(a.value - b.value) <= Math.hypot(a.noise, b.noise)).toBe(false);
        expect(changeBetween(b, a, decimals).verdict).toBe(shown.verdict);
      }),
      { numRuns: 500 },
    );
  });

  test("is said in words, with the earlier value beside the new one", () => {
    const words = (earlier, later) => shownChange(changeBetween(valued(earlier, 3), valued(later, 4), 1), 1);
    expect(words(20, 6)).toMatchObject({
      verdictText: "Changed",
      fromTo: "Head forward 20.0° → 6.0°",
      detail: "14.0° further back (±5.0°)",
    });
    expect(words(-2, 2)).toMatchObject({
      verdictText: "Too small to tell from these photos",
      fromTo: "Head back 2.0° → Head forward 2.0°",
      detail: "4.0° apart, within ±5.0°",
      moveText: null,
    });
    expect(JSON.stringify([VERDICTS, NAMED])).not.toMatch(/stable|unchanged|no change|same|normal/i);
  });

  test("gives a value inside its own ± no direction, even where the change is clear", () => {
    const vague = (value) => valued(value, 3, { plusMinus: 8 });
    const fromTo = (earlier, later) => shownChange(changeBetween(vague(earlier), vague(later), 1), 1).fromTo;
    expect(fromTo(0.1, -2)).toBe("No clear head shift +0.1° → -2.0°");
    expect(fromTo(20, 6)).toBe("Head forward 20.0° → No clear head shift +6.0°");
    expect(fromTo(6, -6)).toBe("+6.0° → -6.0°");
  });

  test.each([
    ["hand", "new", "One was placed by hand and the other detected"],
    [["hand", "new"], "new", "Not the same points were placed by hand"],
    [["hand", "new"], ["new", "hand"], "Not the same points were placed by hand"],
    ["old", "new", "Detected by different versions of the app"],
  ])("between %s and %s has no number", (then, now, detail) => {
    const { sinceFirst } = latestOf(head(1, "left", 30, { by: then }), head(8, "left", 0, { by: now }));
    expect(shownChange(sinceFirst, 1)).toMatchObject({
      ...{ verdict: "otherMethod", detail },
      ...{ differenceText: null, moveText: null, plusMinusText: null },
    });
  });

  test("holds between two with the same point corrected", () => {
    const by = ["new", "hand"];
    expect(latestOf(head(1, "left", 40, { by }), head(8, "right", 0, { by })).sinceFirst.verdict).toBe("changed");
  });
});

describe("over several visits", () => {
  test.each([
    [[40, 10], "changed"],
    [[40, 10, 10], "held"],
    [[40, 20, 0], "held"],
    [[40, 40, 10], "changed"],
    [[40, 0, 20], "changed"],
    [[20, 40, 0], "changed"],
    [[40, 10, 40], "tooSmall"],
    [[40, 10, 40, 10], "changed"],
  ])("%j is %s since the first", (degrees, verdict) => {
    expect(latestOf(...degrees.map((each, index) => head(1 + index, "left", each))).sinceFirst.verdict).toBe(verdict);
  });

  test("a second visit on the same day does not show that a change held", () => {
    const again = { id: "again", visitId: "again", capturedAt: new Date(2026, 2, 8, 13).toISOString() };
    const { sinceFirst } = latestOf(head(1, "left", 40), head(8, "left", 10), head(8, "left", 10, again));
    expect(sinceFirst.verdict).toBe("changed");
  });

  test("values of another method are passed over", () => {
    const detected = (day) => head(day, "left", 0, { by: "new" });
    const { sinceFirst, sincePrevious } = latestOf(detected(1), head(2, "left", 30), detected(3), head(4, "left", 10));
    expect(sinceFirst).toMatchObject({ earlier: { visitId: "visit 2" }, difference: -20 });
    expect(sincePrevious).toEqual(sinceFirst);
  });

  test("a visit's changes hold what it measured, and nothing that came after it", () => {
    const measured = [head(1, "left", 30), head(8, "left", 10), head(15, "left", 10), shoulders(1, "front", 3)];
    expect(visitChanges(measured, "visit 8", 1)).toMatchObject([
      { sinceFirst: { verdict: "changed", difference: -20 } },
    ]);
    expect(visitChanges(measured, "visit 1", 1).map(({ sincePrevious }) => sincePrevious)).toEqual([null, null]);
  });
});

describe("the answer", () => {
  const answerTo = (...measured) => answerOf(historyOf(measured).map((values) => latestChanges(values, 0).sinceFirst));

  test("leads with the clearest change, and counts no line twice", () => {
    const visit = (day, pose) =>
      ["head_position", "trunk_lean", "plumb_chain"].map((name) => measuredFigure(day, { name, view: "left" }, pose));
    const answer = answerTo(
      ...[...visit(1, { forwardHead: 30 }), ...visit(8, { forwardHead: 10 })],
      ...[knee(1, "left", 90), knee(8, "left", 130)],
    );
    expect(answer.headline).toBe("Changed in 2 of 5 measurements");
    expect(answer.changed.map(({ later }) => later.title)).toEqual(["Left knee angle", "Head position"]);
  });

  test("does not count a single measurement", () => {
    expect(answerTo(knee(1, "left", 90), knee(8, "left", 130)).headline).toBe("The measurement has changed");
  });

  test("does not count what could not be compared as unchanged", () => {
    const heads = [head(1, "left", 40), head(8, "left", 0, { by: "new" })];
    const answer = answerTo(...heads, knee(1, "left", 90), knee(8, "left", 130));
    expect(answer.headline).toBe("Changed in 1 of 1 measurement");
  });

  test("says when there is too little to tell, or nothing to compare", () => {
    expect(answerTo(head(1, "left", 10), head(8, "left", 10)).headline).toBe("Too small to tell from these photos");
    expect(answerTo(head(1, "left", 40), head(8, "left", 0, { by: "new" })).headline).toBe("Cannot be compared yet");
    expect(answerTo(head(1, "left", 10), head(1, "right", 30))).toBeNull();
  });
});
