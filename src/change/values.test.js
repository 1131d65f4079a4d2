import fc from "fast-check";
import measuredFigure, { head, knee, shoulders } from "../../test/measuredFigure";
import { methodKey } from "../measure/method";
import { countedValues } from "./values";

const numbersOf = (...measured) => countedValues(measured).map(({ value }) => Math.round(value * 10) / 10);
const LOOSE = { visitId: null };
const at = (hour) => ({ id: `at ${hour}`, capturedAt: new Date(2026, 2, 1, hour).toISOString() });

test("opposite views give one value, which is surer than either", () => {
  const [both] = countedValues([head(1, "right", 20.2), head(1, "left", 19.8)]);
  expect(both).toMatchObject({
    title: "Head position",
    value: expect.closeTo(20),
    disagree: false,
    visitId: "visit 1",
  });
  expect(both.sources.map(({ measurement }) => measurement.view)).toEqual(["right", "left"]);
  expect(both.noise).toBeLessThan(both.sources[0].reading.noise);
});

test("views that disagree say so, and widen the ±", () => {
  const [both] = countedValues([head(1, "right", 35), head(1, "left", 5)]);
  expect(both.disagree).toBe(true);
  expect(both.noise).toBeGreaterThan(both.sources[0].reading.noise);
});

test("of two on one photo, the one saved last counts", () => {
  expect(numbersOf(shoulders(1, "front", 4, { savedAt: 2 }), shoulders(1, "front", 9))).toEqual([4]);
});

test("views of different methods are not averaged, and hand work counts", () => {
  const detected = head(1, "right", 25, { by: "new", savedAt: 2 });
  expect(numbersOf(detected, head(1, "left", 15))).toEqual([15]);
  expect(numbersOf(detected, head(1, "left", 15, { by: ["new", "hand"] }))).toEqual([15]);
  expect(numbersOf(detected, head(1, "left", 15, { by: "old" }))).toEqual([25]);
});

test("a view in which detection does not follow the body gives way to one in which it does", () => {
  const tilt = (view, headTilt) => measuredFigure(1, { name: "head_tilt", view }, { headTilt }, { by: "old" });
  expect(numbersOf(tilt("front", 8), tilt("back", 2))).toEqual([8]);
});

test("outside visits a person's day has one value, from the latest photo of each view", () => {
  const [morning, evening] = [9, 18].map((hour) => head(1, "left", hour, { ...LOOSE, ...at(hour) }));
  expect(numbersOf(evening, morning)).toEqual([18]);
  expect(numbersOf(evening, head(1, "left", 5, { ...LOOSE, personId: "bea" }))).toEqual([5, 18]);
});

test("on the day of a visit, another photo adds only what the visit lacks", () => {
  const later = { ...LOOSE, ...at(15) };
  expect(numbersOf(head(1, "left", 10), head(1, "left", 30, later), knee(1, "left", 90, later))).toEqual([10, 90]);
});

test.each([
  ["has no date", { undated: true }],
  ["has its view in doubt", { analysis: { doubts: [{ code: "unsureView", seen: "back" }] } }],
  ["fills another view of its visit", { view: "right" }],
])("a photo that %s counts for nothing", (_, fields) => {
  expect(numbersOf(shoulders(1, "front", 9, fields), shoulders(1, "back", 2))).toEqual([2]);
});

test("in any order there is one value for each thing and occasion, of one method and between its sources", () => {
  const anyHead = fc
    .record({
      day: fc.integer({ min: 1, max: 3 }),
      view: fc.constantFrom("left", "right"),
      degrees: fc.integer({ min: 0, max: 30 }),
      by: fc.tuple(fc.constantFrom("hand", "new"), fc.constantFrom("hand", "new")),
      savedAt: fc.integer({ min: 1, max: 3 }),
    })
    .map(({ day, view, degrees, ...options }) => head(day, view, degrees, options));
  fc.assert(
    fc.property(fc.uniqueArray(anyHead, { selector: ({ measurement }) => measurement.id }), (measured) => {
      const values = countedValues(measured);
      expect(countedValues([...measured].reverse())).toEqual(values);
      const visits = [...new Set(measured.map(({ photo }) => photo.visitId))].sort();
      expect(values.map(({ visitId }) => visitId)).toEqual(visits);
      for (const { value, method, sources } of values) {
        const own = sources.map(({ reading }) => reading.value);
        expect(value).toBeGreaterThan(Math.min(...own) - 1e-9);
        expect(value).toBeLessThan(Math.max(...own) + 1e-9);
        expect(new Set(sources.map(({ reading }) => methodKey(reading.method)))).toEqual(new Set([methodKey(method)]));
      }
    }),
    { numRuns: 40 },
  );
});

test("of frames kept from one video, the last kept counts, whatever their ids", () => {
  const kept = (id, hour) => ({ ...LOOSE, ...at(9), id, createdAt: at(hour).capturedAt });
  expect(numbersOf(head(1, "left", 10, kept("b", 10)), head(1, "left", 30, kept("a", 11)))).toEqual([30]);
});
