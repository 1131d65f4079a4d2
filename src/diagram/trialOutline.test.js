import { extent, mean } from "d3-array";
import { testsFor, trialOf, viewsOfTrial } from "../bodyTests/catalog";
import { POSITIONS } from "../bodyTests/table";
import { VIEWS } from "../measure/named/views";
import trialOutline from "./trialOutline";

const placesOn = (path) => [...path.matchAll(/(-?[\d.]+),(-?[\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));

const TRIALS = Object.keys(VIEWS).flatMap((view) => [
  ...testsFor(view).flatMap((test) => ["left", "right", null].map((side) => [trialOf(test, side), view])),
  ...Object.keys(POSITIONS).map((position) => [{ position }, view]),
]);

test("every outline is whole, and lies in its box", () => {
  for (const [trial, view] of TRIALS) {
    const { path, hair, supports, box } = trialOutline(trial, view);
    expect(path + hair + supports).not.toMatch(/NaN|null|undefined/);
    const [[left, right], [top, bottom]] = ["x", "y"].map((axis) => extent(placesOn(path), (place) => place[axis]));
    expect(Math.max(box.x - left, right - box.x - box.width, box.y - top, bottom - box.y - box.height)).toBeLessThan(2);
  }
});

test.each([
  ["knee_flexion", "right", "right"],
  ["knee_flexion", "left", "left"],
  ["shoulder_flexion", "left", "left"],
  ["shoulder_abduction", "right", "left"],
  ["shoulder_abduction", "left", "right"],
])("in %s the %s limb lies at the picture's %s", (test, side, at) => {
  const trial = trialOf(test, side);
  const { tested, hair } = trialOutline(trial, viewsOfTrial(trial)[0]);
  const [limb, head] = [tested, hair].map((path) => mean(placesOn(path), ({ x }) => x));
  expect(limb > head ? "right" : "left").toBe(at);
});
