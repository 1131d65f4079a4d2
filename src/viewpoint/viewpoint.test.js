import { mean } from "d3-array";
import fc from "fast-check";
import { between } from "../../test/measurements";
import stickBody from "../../test/stickBody";
import { landmarksByName } from "../body/landmarks";
import { namedMeasurement } from "../measure/named/catalog";
import { landmarkNamesOf } from "../measure/named/proposals";
import { readingsOf } from "../measure/readings";
import { adviceFor, photoDoubts } from "./photoDoubts";
import { viewpointOf } from "./viewpointOf";

const POSTURE = { headDeg: 15, trunkDeg: 3, shoulderDeg: 2 };
const CASES = [
  ["head_position", "right", 15],
  ["head_position", "left", 15],
  ["trunk_lean", "left", 3],
  ["shoulder_level", "front", 2],
  ["shoulder_level", "back", 2],
];
const handHeld = fc.record({
  turnDeg: between(-10, 10),
  distance: between(2, 3),
  lift: between(1, 1.5),
  aside: between(-0.3, 0.3),
  pitchDeg: between(-12, -4),
  rollDeg: between(-3, 3),
});

/** The reading of stickers that lie exactly on the joints. */
function read(name, view, { landmarks, photo }, viewpoint = viewpointOf(landmarks, photo, view)) {
  const joints = landmarkNamesOf({ name, view }).map((landmark) => landmarksByName(landmarks)[landmark]);
  const points = joints.map(({ x, y }) => ({ x, y, source: "manual", sticker: true }));
  return readingsOf({ ...namedMeasurement({ name, view }), points, viewpoint }, photo)[0];
}

const levelShoulders = (name) => (name === "shoulder_level" ? POSTURE : { ...POSTURE, shoulderDeg: 0 });

test.each(CASES)("%s from the %s does not depend on where the phone is held", (name, view, truth) => {
  fc.assert(
    fc.property(handHeld, (held) => {
      const { value, noise } = read(name, view, stickBody(view, levelShoulders(name), held));
      expect(Math.abs(value - truth)).toBeLessThan(Math.min(noise, 2));
    }),
  );
});

test("a turn of 10° moves head position by 5° in the picture, and by about 1° once corrected", () => {
  const errors = ["right", "left"].map((view) => {
    const shot = stickBody(view, { headDeg: 15 }, { turnDeg: view === "right" ? 10 : -10 });
    return [null, undefined].map((viewpoint) => Math.abs(read("head_position", view, shot, viewpoint).value - 15));
  });
  expect(mean(errors, ([plain]) => plain)).toBeGreaterThan(5);
  expect(mean(errors, ([, corrected]) => corrected)).toBeLessThan(1.5);
});

test.each(CASES)(
  "without a correction, or with an unknown camera, the ± of %s from the %s still holds",
  (name, view, truth) => {
    const covered = fc.sample(handHeld, 100).flatMap((held) => {
      const shot = stickBody(view, levelShoulders(name), held);
      const imported = { ...shot, photo: { width: shot.photo.width, height: shot.photo.height } };
      return [read(name, view, shot, null), read(name, view, imported)].map(
        ({ value, noise }) => Math.abs(value - truth) <= noise,
      );
    });
    expect(mean(covered)).toBeGreaterThan(0.9);
  },
);

test("a plain angle is read in the picture, whatever the camera did", () => {
  const { landmarks, photo } = stickBody("right", POSTURE, { turnDeg: 10, pitchDeg: -12 });
  const points = [
    [0.25, 0.25],
    [0.25, 0.75],
    [0.75, 0.75],
  ].map(([x, y]) => ({ x, y, source: "manual" }));
  const [{ value }] = readingsOf({ kind: "angle", points, viewpoint: viewpointOf(landmarks, photo, "right") }, photo);
  expect(value).toBeCloseTo(90, 9);
});

describe("a poor photo", () => {
  const adviceOn = (view, held) => {
    const { landmarks, photo } = stickBody(view, {}, held);
    return photoDoubts(landmarks, photo, view).map(adviceFor);
  };

  test.each(["right", "left"])("of the %s side says which way to turn", (view) => {
    expect(adviceOn(view, { turnDeg: 8 })).toEqual([]);
    expect(adviceOn(view, { turnDeg: 22 })).toEqual([expect.stringContaining("toward the left hand")]);
    expect(adviceOn(view, { turnDeg: -22 })).toEqual([expect.stringContaining("toward the right hand")]);
  });

  test.each([
    [{ distance: 6 }, "Too small"],
    [{ pitchDeg: 12 }, "The feet are cut off"],
    [{ pitchDeg: -28 }, "The head is cut off"],
  ])("taken with %j says %s", (held, words) => {
    expect(adviceOn("right", held)).toEqual([expect.stringContaining(words)]);
  });
});
