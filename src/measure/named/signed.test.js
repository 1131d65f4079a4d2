import fc from "fast-check";
import { drawFigure } from "../../../dev/figure";
import { placedOnFigure } from "../../../test/figureMeasurements";
import { between, measurementAt, PHOTO, separatePixels, turned } from "../../../test/measurements";
import { levelFromLine, levelFromRoll } from "../level";
import { shownReadings } from "../readings";
import { bodyPointsOf, namingsFor, namedMeasurement } from "./catalog";
import { signWordsOf } from "./signed";
import { NAMED } from "./table";
import { VIEWS } from "./views";

const NAMINGS = Object.keys(VIEWS).flatMap(namingsFor);
const TILTS = NAMINGS.filter(({ name }) => NAMED[name].reference);
const JOINTS = NAMINGS.filter(({ name }) => !NAMED[name].reference);

const valuesOf = (measurement, photo) => shownReadings(measurement, photo, 1).map(({ value }) => value);
const close = (values) => values.map((value) => expect.closeTo(value, 5));

describe("on the drawn figure, in every view and on either limb", () => {
  test.each([
    ["head_tilt", { headTilt: 4 }, "Head tilted right 4.0°"],
    ["head_tilt", { headTilt: -4 }, "Head tilted left 4.0°"],
    ["shoulder_level", { shoulderLevel: 2.1 }, "Right shoulder lower 2.1°"],
    ["shoulder_level", { shoulderLevel: -2.1 }, "Left shoulder lower 2.1°"],
    ["shoulder_level", { shoulderLevel: -0.04 }, "Shoulders level 0.0°"],
    ["hip_level", { hipLevel: 3 }, "Right hip lower 3.0°"],
    ["pelvic_level", { hipLevel: -3 }, "Left pelvis lower 3.0°"],
    ["trunk_side_lean", { sideLean: 5 }, "Trunk leans right 5.0°"],
    ["knee_alignment", { kneeValgus: 8 }, "Knee valgus 8.0°"],
    ["knee_alignment", { kneeValgus: -6 }, "Knee varus 6.0°"],
    ["rearfoot_angle", { rearfootValgus: 7 }, "Rearfoot valgus 7.0°"],
    ["q_angle", {}, expect.stringMatching(/^Q angle 12\.\d°$/)],
    ["head_position", { forwardHead: 14 }, "Head forward 14.0°"],
    ["trunk_lean", { trunkLean: -6 }, "Trunk leans back 6.0°"],
    ["trunk_lean", { trunkLean: 110 }, "Trunk leans forward 110.0°"],
    ["knee_angle", { kneeFlexion: 118 }, "Knee flexion 118.0°"],
    ["knee_angle", { kneeFlexion: 5 }, "Knee flexion 5.0°"],
    ["knee_angle", { kneeFlexion: -5 }, "Knee hyperextension 5.0°"],
    ["hip_angle", { hipFlexion: 95 }, "Hip flexion 95.0°"],
    ["hip_angle", { hipFlexion: -15 }, "Hip extension 15.0°"],
    ["shoulder_angle", { shoulderFlexion: 185 }, "Shoulder flexion 185.0°"],
    ["shoulder_angle", { shoulderFlexion: -40 }, "Shoulder extension 40.0°"],
    ["elbow_angle", { elbowFlexion: 140 }, "Elbow flexion 140.0°"],
    ["elbow_angle", { elbowFlexion: -10 }, "Elbow hyperextension 10.0°"],
    ["elbow_angle", { elbowFlexion: -90 }, "Elbow flexion 90.0°"],
    ["ankle_angle", { ankleFlexion: 15 }, "Ankle dorsiflexion 15.0°"],
    ["ankle_angle", { ankleFlexion: -40 }, "Ankle plantar flexion 40.0°"],
    ["craniovertebral_angle", { forwardHead: 15 }, expect.stringMatching(/^Craniovertebral angle [45]\d\.\d°$/)],
    ["thoracic_curve", { thoracicCurve: 35 }, "Thoracic curve 35.0°"],
    ["pelvic_tilt", { pelvicTilt: 12 }, "Anterior pelvic tilt 12.0°"],
    ["pelvic_tilt", { pelvicTilt: -4 }, "Posterior pelvic tilt 4.0°"],
  ])("%s of %j", (name, pose, text) => {
    expect.hasAssertions();
    for (const naming of NAMINGS.filter((each) => each.name === name)) {
      const figure = drawFigure({ view: naming.view, pose });
      const [reading] = shownReadings(placedOnFigure(naming, figure), figure, 1);
      expect({ ...naming, text: reading.text }).toEqual({ ...naming, text });
    }
  });

  test.each(["left", "right"])("the plumb chain from the %s", (view) => {
    const figure = drawFigure({ view, pose: { kneeFlexion: 6, trunkLean: 2, forwardHead: 11 } });
    const readings = shownReadings(placedOnFigure({ name: "plumb_chain", view }, figure), figure, 0);
    expect(readings.map(({ text }) => text)).toEqual([
      "Knee ahead of ankle 3°",
      "Hip behind knee 3°",
      "Shoulder ahead of hip 2°",
      "Ear ahead of shoulder 11°",
    ]);
  });
});

test("the shoulder that is lower at the picture's left is the right one of someone facing the camera", () => {
  const pixels = [
    [400, 540],
    [800, 500],
  ];
  const textFrom = (view) =>
    shownReadings(
      measurementAt(pixels, { kind: "line", reference: "horizontal", name: "shoulder_level", view }),
      PHOTO,
      0,
    )[0].text;
  expect([textFrom("front"), textFrom("back")]).toEqual(["Right shoulder lower 6°", "Left shoulder lower 6°"]);
});

describe("for any points", () => {
  // The odd turn keeps the grid's exact right angles off the ends of a range.
  const anyMeasurement = (namings) =>
    fc.tuple(fc.constantFrom(...namings), separatePixels(5)).map(([naming, pixels]) => ({
      ...namedMeasurement(naming),
      points: bodyPointsOf(naming).map((_, index) => turned(measurementAt(pixels).points[index], 0.37 * index)),
    }));
  const moved = (measurement, move) => ({ ...measurement, points: measurement.points.map(move) });

  test("the opposite view, which is the mirror image, gives the same values", () => {
    fc.assert(
      fc.property(anyMeasurement(NAMINGS), (measurement) => {
        const mirrored = moved(measurement, (point) => ({ ...point, x: 1 - point.x }));
        const view = VIEWS[measurement.view].opposite;
        expect(valuesOf({ ...mirrored, view }, PHOTO)).toEqual(close(valuesOf(measurement, PHOTO)));
      }),
      { numRuns: 500 },
    );
  });

  test("a joint angle depends neither on the body's turn nor on the level", () => {
    fc.assert(
      fc.property(anyMeasurement(JOINTS), between(-180, 180), between(-45, 45), (measurement, turn, levelDeg) => {
        const lying = moved(measurement, (point) => turned(point, turn));
        expect(valuesOf(lying, { ...PHOTO, levelDeg })).toEqual(close(valuesOf(measurement, PHOTO)));
      }),
      { numRuns: 500 },
    );
  });

  test("the level undoes the picture's turn for a tilt", () => {
    fc.assert(
      fc.property(anyMeasurement(TILTS), between(-45, 45), (measurement, turn) => {
        const crooked = moved(measurement, (point) => turned(point, turn));
        expect(valuesOf(crooked, { ...PHOTO, levelDeg: -turn })).toEqual(close(valuesOf(measurement, PHOTO)));
      }),
      { numRuns: 500 },
    );
  });
});

describe.each(Object.keys(VIEWS))("levelled tilts from the %s", (view) => {
  const pose = { shoulderLevel: 2, hipLevel: -1, headTilt: 3, sideLean: 1, trunkLean: 4, forwardHead: 12 };
  const tiltsOf = (figure, level) =>
    TILTS.filter((naming) => naming.view === view).flatMap((naming) =>
      valuesOf(placedOnFigure(naming, figure), { ...figure, ...level }),
    );

  test.each(["back", "front"])("are the same at any roll of the %s camera", (camera) => {
    const truth = close(tiltsOf(drawFigure({ view, pose })));
    for (const rollDeg of [-3, 0, 3]) {
      const figure = drawFigure({ view, pose, rollDeg, camera });
      expect(tiltsOf(figure, levelFromRoll({ deviceRollDeg: rollDeg, camera }))).toEqual(truth);
      expect(tiltsOf(figure, levelFromLine(figure.doorFrame, figure))).toEqual(truth);
    }
  });
});

test("the signs have names for an axis", () => {
  expect(signWordsOf("knee_angle")).toMatchObject({ positive: "Knee flexion", negative: "Knee hyperextension" });
});
