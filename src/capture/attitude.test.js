import fc from "fast-check";
import { gravityAt } from "../../dev/standIns/gravityAt";
import { attitudeOf, guideStatus, leanHint, smoothGravity, watchForLevel } from "./attitude";

const held = (rollDeg, pitchDeg = 0) => attitudeOf(gravityAt({ rollDeg, pitchDeg }));
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe("the upright guide", () => {
  test("reads 0° upright and positive clockwise", () => {
    expect(attitudeOf({ x: 0, y: -1, z: 0 }).rollDeg).toBe(0);
    expect(attitudeOf({ x: 0.087, y: -0.996, z: 0 }).rollDeg).toBeCloseTo(5, 1);
  });

  test("keeps roll and pitch apart", () => {
    fc.assert(
      fc.property(between(-179, 179), between(-30, 30), (roll, pitch) => {
        expect(held(roll, pitch).rollDeg).toBeCloseTo(roll, 6);
        expect(held(roll, pitch).pitchDeg).toBeCloseTo(pitch, 6);
      }),
    );
  });

  test.each([
    [2, 0, "level"],
    [3, 0, "level"],
    [-3.04, 0, "level"],
    [3.1, 0, "tilted"],
    [-45, 0, "tilted"],
    [46, 0, "notUpright"],
    [-90, 0, "notUpright"],
    [180, 0, "notUpright"],
    [0, 31, "notUpright"],
    [0, -90, "notUpright"],
  ])("roll %d° and pitch %d° is %s", (roll, pitch, status) => {
    expect(guideStatus(held(roll, pitch))).toBe(status);
  });

  test("has no roll when the phone lies flat", () => {
    expect(attitudeOf({ x: 0.001, y: -0.02, z: -0.999 }).rollDeg).toBeNull();
  });

  test("hints at a lean of more than 5°, with its direction", () => {
    expect(leanHint(held(0, 5))).toBeNull();
    expect(leanHint(held(0, 6))).toMatch(/forward/);
    expect(leanHint(held(0, -6))).toMatch(/back/);
    expect(leanHint(held(0, 80))).toBeNull();
  });

  test("signals once on turning green, even when the hand wavers at the limit", () => {
    const arrived = watchForLevel();
    const rolls = [0, 8, 2.9, 3.2, 2.8, 3.3, 1, 6, 2];
    expect(rolls.filter((roll) => arrived(held(roll)))).toEqual([2.9, 2]);
  });
});

describe("smoothing", () => {
  function smoothed(rolls, intervalMs = 33) {
    let estimate = null;
    return rolls.map((rollDeg, index) => {
      estimate = smoothGravity(estimate, { ...gravityAt({ rollDeg, pitchDeg: 0 }), timeMs: index * intervalMs });
      return attitudeOf(estimate).rollDeg;
    });
  }

  test("cuts a 9 Hz tremor of 0.6° to under a quarter", () => {
    const tremor = Array.from({ length: 120 }, (_, index) => 0.6 * Math.sin(2 * Math.PI * 9 * index * 0.033));
    expect(Math.max(...smoothed(tremor).map(Math.abs))).toBeLessThan(0.15);
  });

  test("follows a 10° turn within one sample", () => {
    expect(smoothed([0, 10])[1]).toBeGreaterThan(9.9);
  });

  test.each([33, 200])("settles within 0.1° in 0.6 s at one sample per %d ms, without overshoot", (intervalMs) => {
    fc.assert(
      fc.property(between(0, 40), (target) => {
        const rolls = smoothed([0, ...Array(Math.floor(600 / intervalMs)).fill(target)], intervalMs);
        expect(target - rolls.at(-1)).toBeLessThan(0.1);
        expect(Math.max(...rolls)).toBeLessThanOrEqual(target + 1e-9);
      }),
    );
  });

  test("does not swing through 0° when an upside-down phone crosses ±180°", () => {
    expect(Math.min(...smoothed([179.5, -179.5, 179.5, -179.5]).map(Math.abs))).toBeGreaterThan(179);
  });
});
