import { median, quantile } from "d3-array";
import fc from "fast-check";
import { between } from "../../test/measurements";
import stickBody, { handHeld } from "../../test/stickBody";
import { landmarksByName } from "../body/landmarks";
import { changeBetween } from "../change/changeBetween";
import { shownChange } from "../change/phrases";
import { goalGapText } from "../change/pins";
import { differencesOf } from "../compare/differences";
import { plumbLineOf, plumbStrokes } from "../overlay/plumbLine";
import { CSV_LAYOUTS } from "../reports/csvLayouts";
import { viewpointOf } from "../viewpoint/viewpointOf";
import { distanceToSegment, toPixels } from "./geometry";
import { namedMeasurement } from "./named/catalog";
import { landmarkNamesOf } from "./named/proposals";
import { readingsOf, shownReading } from "./readings";
import { shiftChangeOf, shiftOf } from "./shifts";
import { cmOf, fieldsFor, HEIGHT_CM, heightText, lengthProblem, textsOf } from "./typedLength";

const TALL_CM = 170;
const tan = (degrees) => Math.tan((degrees * Math.PI) / 180);
const plain = (text) => text.replaceAll("\u00A0", " ");

/** A stick body of a known height, with stickers `on` any of its joints. */
function shotOf(view, posture, held, fields) {
  const { landmarks, photo } = stickBody(view, { ...posture, outlined: true }, held);
  const on = (names) =>
    names
      .map((name) => landmarksByName(landmarks)[name])
      .map(({ x, y }) => ({ x, y, source: "manual", sticker: true }));
  return { on, viewpoint: viewpointOf(landmarks, photo, view), photo: { ...photo, heightCm: TALL_CM, ...fields } };
}

function read(name, view, ...rest) {
  const { on, viewpoint, photo } = shotOf(view, ...rest);
  const points = on(landmarkNamesOf({ name, view }));
  return readingsOf({ ...namedMeasurement({ name, view }), points, viewpoint }, photo)[0];
}

const head = (headDeg, held, fields) => read("head_position", "right", { headDeg }, held, fields);

describe("a shift", () => {
  test.each([
    ["head_position", "right", { headDeg: 15 }, 0.115 * tan(15)],
    ["head_position", "left", { headDeg: -8 }, 0.115 * tan(-8)],
    ["trunk_lean", "left", { trunkDeg: 5 }, 0.3125 * tan(5)],
    ["shoulder_level", "front", { shoulderDeg: 3 }, 0.21 * tan(3)],
    ["shoulder_level", "back", { shoulderDeg: 3 }, 0.21 * tan(3)],
  ])("of %s from the %s is true within its ±, wherever the phone is held", (name, view, posture, statures) => {
    fc.assert(
      fc.property(handHeld, (held) => {
        const { value, noise } = shiftOf(read(name, view, posture, held));
        expect(Math.abs(value - statures * TALL_CM)).toBeLessThan(Math.min(noise, 1));
      }),
    );
  });

  test("stands beside its angle, in the chosen unit", () => {
    expect(plain(shownReading(head(15), 0).text)).toMatch(/^Head forward 1[456]° \(5\.\d cm\)$/);
    const [cm, inches] = ["cm", "in"].map((lengthUnit) => shiftOf(head(15, {}, { lengthUnit })));
    expect(inches).toMatchObject({ value: expect.closeTo(cm.value / 2.54), unit: { id: "in" } });
  });

  test("is absent without a height, and where the test moves the top of the body", () => {
    expect(shownReading(head(15, {}, { heightCm: null }), 0).text).toMatch(/°$/);
    expect(shiftOf(head(15, {}, { test: "neck_flexion" }))).toBeNull();
  });

  test("never contradicts its angle's verdict", () => {
    fc.assert(
      fc.property(between(-10, 30), between(-10, 30), handHeld, handHeld, fc.nat(1), (a, b, then, now, decimals) => {
        const change = changeBetween(head(a, then), head(b, now), decimals);
        const shift = shiftChangeOf(change);
        if (change.verdict === "tooSmall") expect(Math.abs(shift.difference)).toBeLessThanOrEqual(shift.plusMinus);
        else if (shift) expect(shift.difference * Math.sign(change.difference)).toBeGreaterThan(shift.plusMinus);
        else expect(Math.abs(change.difference)).toBeLessThan(1.3 * change.plusMinus);
      }),
    );
  });

  test("has its own ± in a change, and no change between two scales", () => {
    const detailOf = (later) => plain(shownChange(changeBetween(head(25), later, 0), 0).detail);
    expect(detailOf(head(5))).toMatch(/^20° \(7\.\d cm\) further back \(±\d°, ±\d\.\d cm\)$/);
    expect(detailOf(head(5, {}, { heightCm: 190 }))).toMatch(/^20° further back \(±\d°\)$/);
  });
});

describe("a distance", () => {
  const SPANS = [
    ["front", ["left_shoulder", "right_shoulder"], 0.21],
    ["front", ["left_foot_index", "right_foot_index"], 0.14],
    ["back", ["left_hip", "left_ankle"], 0.46],
    ["right", ["right_shoulder", "right_ankle"], 0.7725],
    ["left", ["left_shoulder", "left_ear"], 0.115],
    ["left", ["left_knee", "left_ankle"], 0.23],
  ];
  const SCALES = {
    "a height": ({ photo, viewpoint }) => ({ photo, viewpoint }),
    "a known length, with nobody detected": ({ photo, on }) => {
      const [from, to] = on(["mid_hip", "mid_ankle"]);
      return { photo: { ...photo, knownLength: { from, to, cm: 0.46 * TALL_CM } }, viewpoint: null };
    },
  };

  test.each(Object.keys(SCALES))(
    "scaled by %s has a ± that covers 19 in 20 of its errors, wherever its ends lie",
    (scale) => {
      const cases = fc
        .sample(fc.tuple(fc.constantFrom(...SPANS), handHeld), 600)
        .map(([[view, ends, statures], held]) => {
          const shot = shotOf(view, {}, held);
          const { photo, viewpoint } = SCALES[scale](shot);
          const [{ value, plusMinus }] = readingsOf({ kind: "distance", points: shot.on(ends), viewpoint }, photo);
          return { used: Math.abs(value - statures * TALL_CM) / plusMinus, share: plusMinus / value };
        });
      expect(quantile(cases, 0.95, ({ used }) => used)).toBeLessThan(1);
      expect(median(cases, ({ share }) => share)).toBeLessThan(0.15);
    },
  );

  test("keeps its tenths where angles are shown in whole degrees", () => {
    const at = (y) => ({ x: 0.5, y, source: "manual", sticker: true });
    const knownLength = { from: at(0.25), to: at(0.75), cm: 25.4 };
    const photo = { width: 1000, height: 1000, undated: true, lengthUnit: "in", knownLength };
    const [left, right] = [0.57, 0.52].map((y) => ({ kind: "distance", points: [at(0.5), at(y)] }));
    const [row] = differencesOf({ left, right }, { left: { photo }, right: { photo } }, 0);
    const texts = [row.left.text, row.right.text, row.difference, row.verdict.moveText];
    expect(texts.map(plain)).toEqual(["1.4 in", "0.4 in", "-1.0 in", "1.0 in shorter"]);
    expect(plain(row.verdict.plusMinusText)).toMatch(/^±0\.\d in$/);
    expect(plain(goalGapText({ goal: 0, rising: false }, row.right, 0))).toBe("0.4 in to goal");

    const csvWith = (decimals) => CSV_LAYOUTS.angles.rowsOf({ measurement: right, photo }, decimals);
    expect(csvWith(0)).toEqual(csvWith(1));
  });
});

describe("the plumb line", () => {
  function hipPosition(held, fields) {
    const { on, viewpoint, photo } = shotOf("right", {}, held, fields);
    const naming = namedMeasurement({ name: "hip_position", view: "right" });
    return [[{ ...naming, points: on(["right_ankle", "right_hip"]), viewpoint }], photo];
  }

  test("runs from between the feet to the crown of an upright body, however the phone is tilted", () => {
    fc.assert(
      fc.property(handHeld, (held) => {
        const { on, viewpoint, photo } = shotOf("front", {}, held);
        const naming = namedMeasurement({ name: "head_tilt", view: "front" });
        const ends = plumbLineOf([{ ...naming, viewpoint }], photo).map((end) => toPixels(end, photo));
        expect(distanceToSegment(toPixels(on(["crown"])[0], photo), ends)).toBeLessThan(1.5);
      }),
    );
  });

  test("follows an ankle that is moved by hand", () => {
    const [[hips], photo] = hipPosition({}, { pitchDeg: null });
    const moved = { ...hips, points: [{ x: 0.3, y: 0.8 }, hips.points[1]] };
    expect(plumbLineOf([moved], photo)).toEqual([0, 1].map((y) => ({ x: 0.3, y: expect.closeTo(y) })));
  });

  test.each([{ position: "sitting" }, { position: "standing", test: "neck_flexion" }, { plumbLine: false }])(
    "is left out with %j",
    (fields) => {
      expect(plumbStrokes(...hipPosition({}), 1)).toHaveLength(2);
      expect(plumbStrokes(...hipPosition({}, fields), 1)).toEqual([]);
    },
  );
});

describe("a typed length", () => {
  const feet = fieldsFor("in", true);

  test("is read from feet and inches, or with a decimal comma", () => {
    expect(cmOf(["5", "9"], feet)).toBe(175.26);
    expect(cmOf(["6", ""], feet)).toBe(182.88);
    expect(cmOf([" 172,5"], fieldsFor("cm", true))).toBe(172.5);
    expect(heightText(182.8, "in")).toBe("6 ft 0 in");
  });

  test("comes back as it was typed", () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 7 }), fc.nat(119), (whole, tenths) => {
        const texts = [whole, tenths / 10].map(String);
        expect(textsOf(cmOf(texts, feet), feet)).toEqual(texts);
      }),
    );
  });

  test.each(["", "tall", "-170", "1.75", "1750"])("of “%s” cm is no height", (text) => {
    const fields = fieldsFor("cm", true);
    expect(lengthProblem(cmOf([text], fields), HEIGHT_CM, fields)).toEqual(expect.any(String));
  });
});
