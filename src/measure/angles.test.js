import fc from "fast-check";
import knownAngles from "../../test/knownAngles.json";
import { between, measurementAt, PHOTO, separatePixels, turned } from "../../test/measurements";
import { computeAngles, saveProblem } from "./angles";
import { wrapTilt } from "./geometry";

const anglesAt = (pixels, fields) => computeAngles(measurementAt(pixels, fields), PHOTO);
const turnedAngles = (measurement, degrees) =>
  computeAngles({ ...measurement, points: measurement.points.map((point) => turned(point, degrees)) }, PHOTO);
const references = fc.constantFrom("horizontal", "vertical");

describe("computeAngles", () => {
  test.each(knownAngles)("$kind $reference gives $angles", ({ kind, reference, pixels, angles, ...photo }) => {
    const computed = computeAngles(measurementAt(pixels, { kind, reference }, photo), photo);
    expect(computed).toEqual(angles.map((angle) => expect.closeTo(angle, 3)));
  });

  test("an angle is the arc cosine of the normalised dot product", () => {
    fc.assert(
      fc.property(separatePixels(3), ([a, b, c]) => {
        const [u, v] = [a, c].map(([x, y]) => [x - b[0], y - b[1]]);
        const cosine = (u[0] * v[0] + u[1] * v[1]) / (Math.hypot(...u) * Math.hypot(...v));
        const expected = (Math.acos(Math.max(-1, Math.min(1, cosine))) * 180) / Math.PI;
        expect(anglesAt([a, b, c])[0]).toBeCloseTo(expected, 4);
      }),
    );
  });

  test("angles between lines do not change when the picture turns", () => {
    fc.assert(
      fc.property(
        separatePixels(4),
        fc.constantFrom("consecutive", "twoLines"),
        between(-180, 180),
        (pixels, kind, turn) => {
          const expected = anglesAt(pixels, { kind }).map((angle) => expect.closeTo(angle, 6));
          expect(turnedAngles(measurementAt(pixels, { kind }), turn)).toEqual(expected);
        },
      ),
    );
  });

  test("a tilt lies in (−90°, 90°], whichever end came first", () => {
    fc.assert(
      fc.property(separatePixels(2), references, ([a, b], reference) => {
        const [tilt] = anglesAt([a, b], { kind: "line", reference });
        expect(tilt).toBeGreaterThan(-90);
        expect(tilt).toBeLessThanOrEqual(90);
        expect(anglesAt([b, a], { kind: "line", reference })[0]).toBeCloseTo(tilt, 9);
      }),
    );
  });

  test("a tilt grows by a clockwise turn", () => {
    fc.assert(
      fc.property(separatePixels(2), references, between(-180, 180), (pixels, reference, turn) => {
        const line = measurementAt(pixels, { kind: "line", reference });
        expect(wrapTilt(turnedAngles(line, turn)[0] - computeAngles(line, PHOTO)[0] - turn)).toBeCloseTo(0, 6);
      }),
    );
  });

  test("an unfinished measurement gives the angles that it has, and never NaN", () => {
    const same = (count) => Array(count).fill([10, 10]);
    expect(anglesAt(same(2))).toEqual([]);
    expect(anglesAt(same(3), { kind: "twoLines" })).toEqual([]);
    expect(anglesAt(same(3), { kind: "consecutive" })).toEqual([0]);
    expect(anglesAt(same(2), { kind: "tilt", reference: "horizontal" })).toEqual([0]);
  });
});

describe("saveProblem", () => {
  const row = (...xs) => xs.map((x) => [x, 100]);

  test.each([
    [row(0, 100, 200), {}, null],
    [row(0, 100, 102.1), {}, null],
    [row(0, 100, 101.9), {}, "Points overlap"],
    [row(100, 300, 101), {}, "Points overlap"],
    [row(0), {}, "Place 2 more points"],
    [row(0, 100, 200), { kind: "consecutive" }, "Place 1 more point"],
    [row(0, 100, 200, 300), {}, "Use at most 3 points"],
    [row(0, 100, 200), { kind: "tilt" }, "Choose Horizontal or Vertical"],
    [row(0, 100, 200), { kind: "constructor" }, "Choose a kind of measurement"],
    [row(0, 100, 1201), {}, "A point lies outside the photo"],
    [row(0, 100, NaN), {}, "A point lies outside the photo"],
    [row(0, 100, 100, 200), { kind: "twoLines" }, null],
    [row(0, 100, 200, 201), { kind: "twoLines" }, "Points overlap"],
  ])("%j %j: %s", (pixels, fields, problem) => {
    expect(saveProblem(measurementAt(pixels, fields), PHOTO)).toBe(problem);
  });
});
