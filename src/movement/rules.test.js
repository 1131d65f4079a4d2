import { cumsum, range } from "d3-array";
import fc from "fast-check";
import createPalette from "./createPalette";
import findRepetitions from "./repetitions";
import smoothAt from "./smoothing";
import { endingAt, longestStretch, MAX_STRETCH_MS, startingAt } from "./stretch";

const number = (min, max) => fc.double({ min, max, noNaN: true });

test("smoothing leaves any cubic as it is, so it neither delays nor flattens", () => {
  const steps = fc.array(fc.integer({ min: 100, max: 300 }), { minLength: 5, maxLength: 12 });
  const terms = fc.array(number(-5, 5), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(steps, terms, number(0, 1), number(0.6, 2), (gaps, factors, share, width) => {
      const times = [...cumsum(gaps)];
      const cubic = (ms) => [factors.reduce((total, factor) => (total * ms) / 1000 + factor, 0)];
      const timeMs = times[0] + share * (times.at(-1) - times[0]);
      expect(smoothAt({ times, vectors: times.map(cubic), width }, timeMs)[0]).toBeCloseTo(cubic(timeMs)[0], 4);
    }),
  );
});

test("smoothing damps a flicker", () => {
  const times = range(0, 4000, 200);
  const flicker = times.map((_, index) => [index % 2 ? 1 : -1]);
  expect(Math.abs(smoothAt({ times, vectors: flicker, width: 1 }, 2000)[0])).toBeLessThan(0.5);
});

test.each(
  [
    ["squats, one shallow and one with a wobble", [0, 100, 94, 102, 3, 40, 0, 90, 5], [102, 40, 90]],
    ["a clip that starts and ends inside a squat", [85, 100, 0, 98, 2, 101, 60], [100, 98, 101]],
    ["a clip that stops just after the bottom", [0, 100, 0, 99, 85], [100, 99]],
    ["a clip that stops on the way down", [0, 100, 0, 70], [100], 70],
    ["a last one that is held", [0, 100, 0, 70, 70], [100, 70]],
    ["a single one that is held", [0, 80, 80], [80]],
    ["a fidget before the first squat", [5, 17, 4, 100, 3], [100]],
    ["standing up from a chair", [90, 90, 4, 88, 2, 91], [4, 2]],
    ["chair stands that end standing", [90, 4, 88, 2, 91, 3], [4, 2, 3]],
    ["extension", [0, -25, 1, -22, 0], [-25, -22]],
    ["standing still", [2, 6, 1, 7, 3], []],
  ].map(([title, values, extremes, unfinished]) => [title, { values, extremes, unfinished }]),
)("repetitions in %s", (_, { values, extremes, unfinished }) => {
  const found = findRepetitions(values.map((value, index) => ({ timeMs: 1000 * index, value })));
  expect([found.peaks.map(({ value }) => value), found.unfinished?.value]).toEqual([extremes, unfinished]);
});

test("whole cycles are counted exactly from any phase, through wobble, and each takes its period", () => {
  const pace = fc.record({ count: fc.integer({ min: 2, max: 6 }), periodMs: number(400, 6000), phase: fc.nat(99) });
  fc.assert(
    fc.property(pace, ({ count, periodMs, phase }) => {
      const points = range(40 * count).map((step) => ({
        timeMs: (step * periodMs) / 40,
        value: 50 - 50 * Math.cos(2 * Math.PI * (step / 40 + phase / 100)) + Math.sin(step * 0.37),
      }));
      const { peaks } = findRepetitions(points);
      expect(peaks).toHaveLength(count);
      for (const { value } of peaks) expect(Math.abs(value - 50)).toBeGreaterThan(43);
      for (const { durationMs } of peaks.slice(1, -1)) expect(Math.abs(durationMs / periodMs - 1)).toBeLessThan(0.06);
    }),
    { numRuns: 400 },
  );
});

test("a limb that turns into the shade keeps its owner, and one as dark that has not turned is a stranger's", () => {
  const shin = (colour, way) => ({ part: "ankle", light: 120, way, colours: Array(5).fill(colour) });
  const palette = createPalette();
  palette.learn({ swatches: [shin([120, 140, 170], { x: 1, y: 0 })], strange: [] });
  const seen = [
    shin([65, 75, 95], { x: 0.7, y: 0.7 }),
    shin([65, 75, 95], { x: 1, y: 0 }),
    shin([120, 60, 50], { x: 0.7, y: 0.7 }),
  ];
  expect(seen.map(palette.isStrange)).toEqual([false, true, true]);
});

test("however its ends are moved, a stretch stays inside the video and the limit", () => {
  const moves = fc.array(fc.tuple(fc.constantFrom(startingAt, endingAt), number(0, 1)));
  fc.assert(
    fc.property(number(100, 600000), number(0, 1), moves, (durationMs, opened, edits) => {
      const first = longestStretch(opened * durationMs, durationMs);
      const { fromMs, toMs } = edits.reduce((last, [move, at]) => move(last, at * durationMs, durationMs), first);
      expect([0 <= fromMs, fromMs < toMs, toMs <= durationMs, toMs - fromMs <= MAX_STRETCH_MS]).not.toContain(false);
    }),
  );
});
