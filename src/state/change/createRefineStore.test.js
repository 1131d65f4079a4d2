import fc from "fast-check";
import { head, knee } from "../../../test/measuredFigure";
import { changeBetween } from "../../change/changeBetween";
import { plusMinusOn, refinablePairs, refinedChange } from "../../change/refining";
import { countedValues } from "../../change/values";
import createRefineStore, { stepOf, toSave } from "./createRefineStore";

const changeAmong = (measured) => changeBetween(...countedValues(measured), 1);
const visit = (day, degrees, by, views = ["right", "left"]) => views.map((view) => head(day, view, degrees, { by }));

function refining(measured) {
  const store = createRefineStore(changeAmong(measured));
  const { actions } = store.getState();
  function tap(side, findSticker) {
    const { pair, index } = stepOf(store.getState());
    const { x, y } = pair[side].measurement.points[index ?? 0];
    return actions.place(side, { x, y, source: "manual", zoom: 1 }, findSticker);
  }
  return { ...actions, tap, get: store.getState };
}

test("the ± shrinks with each point, and again with the second view", () => {
  const { get, tap, next } = refining([...visit(1, 20, "new"), ...visit(8, 16, "new")]);
  const { change } = get();
  const results = [change.plusMinus];
  for (const pair of refinablePairs(change)) {
    for (const side of [0, 1, 0, 1]) {
      const before = plusMinusOn(pair, get().placed);
      tap(side);
      expect(plusMinusOn(pair, get().placed)).toBeLessThan(before);
      next();
    }
    results.push(refinedChange(change, get().placed, 1).plusMinus);
    next();
  }
  expect(results[2]).toBeLessThanOrEqual(results[1]);
  expect(results[2]).toBeLessThan(results[0]);
  expect(toSave(get())).toHaveLength(4);
});

test("detected points that are only nudged keep their ±", () => {
  const { get, nudge, next } = refining([...visit(1, 20, "new", ["right"]), ...visit(8, 16, "new", ["right"])]);
  const { change } = get();
  for (const side of [0, 1, 0, 1]) {
    nudge(side, 1, 0);
    nudge(side, -1, 0);
    next();
  }
  const refined = refinedChange(change, get().placed, 1);
  expect(toSave(get())).toHaveLength(2);
  expect(refined.plusMinus).toBeCloseTo(change.plusMinus, 5);
  expect(refined.later.plusMinus).toBeCloseTo(change.later.plusMinus, 5);
});

test("a detected point cannot be passed as placed, and half a double tap is taken back", () => {
  const { get, tap, next, takeBack } = refining([...visit(1, 20, "hand"), ...visit(8, 16, "new")]);
  next();
  tap(1);
  takeBack();
  next();
  expect(get()).toMatchObject({ at: 0, placed: {} });
  tap(1);
  next();
  expect(get().at).toBe(1);
});

test("a sticker that is found late moves only a point that still lies where it was put", async () => {
  const { get, tap, nudge } = refining([...visit(1, 20, "new"), ...visit(8, 16, "new")]);
  const findSticker = async (point) => ({ ...point, sticker: true });
  const snaps = [tap(0, findSticker), tap(1, findSticker)];
  nudge(1, 1, 0);
  expect(await Promise.all(snaps)).toEqual([true, false]);
  expect(Object.values(get().placed).map((points) => points[0].sticker)).toEqual([true, undefined]);
});

test("photos that would still be measured differently, or whose file is gone, are not offered", () => {
  const corrected = head(8, "left", 10, { by: "new" });
  corrected.measurement.viewpoint = {
    pitchDeg: 0,
    fovDeg: 67,
    turnDeg: 0,
    turnSdDeg: 2,
    centre: { x: 0.5, y: 0.5 },
    stature: 1,
  };
  expect(refinablePairs(changeAmong([head(1, "left", 20), corrected]))).toEqual([]);
  expect(refinablePairs(changeAmong([head(1, "left", 20, { uri: null }), head(8, "left", 10)]))).toEqual([]);
});

test("wherever it is left, what is saved is one method, and the change that it showed", () => {
  const views = fc.subarray(["right", "left"], { minLength: 1 });
  const by = fc.tuple(fc.constantFrom("hand", "old", "new"), fc.constantFrom("hand", "new"));
  const moves = fc.array(fc.constantFrom("tap 0", "tap 1", "both", "both", "next", "previous", "takeBack"), {
    maxLength: 16,
    size: "max",
  });
  fc.assert(
    fc.property(views, views, by, by, moves, (thenViews, nowViews, thenBy, nowBy, list) => {
      const measured = [...visit(1, 20, thenBy, thenViews), ...visit(8, 20, nowBy, nowViews)];
      const { get, tap, ...actions } = refining(measured);
      const ways = {
        ...actions,
        "tap 0": () => tap(0),
        "tap 1": () => tap(1),
        both: () => [tap(0), tap(1), ways.next()],
      };
      list.forEach((move) => ways[move]());

      const saved = toSave(get());
      const stored = changeAmong(
        measured.map(({ measurement, photo }) => ({
          photo,
          measurement: saved.find(({ id }) => id === measurement.id) ?? measurement,
        })),
      );
      expect(stored).toEqual(refinedChange(get().change, get().placed, 1));
      expect(stored.verdict).toBe(saved.length > 0 ? "tooSmall" : get().change.verdict);
    }),
    { numRuns: 80 },
  );
});

test("estimates from videos cannot be refined, since their points do not make their values", () => {
  const knees = [60, 100].map((degrees, day) => knee(day + 1, "right", degrees, { by: "tracked" }));
  const estimates = knees.map(({ measurement, photo }) => ({
    photo,
    measurement: { ...measurement, estimate: { value: 80, plusMinus: 15 } },
  }));
  expect(refinablePairs(changeAmong(knees))).toHaveLength(1);
  expect(refinablePairs(changeAmong(estimates))).toEqual([]);
});
