import fc from "fast-check";
import { measurementAt, PHOTO, separatePixels } from "../../test/measurements";
import { computeAngles } from "./angles";
import { plusMinusOf } from "./precision";

function placed(pixels, fields, how) {
  const measurement = measurementAt(pixels, fields);
  return { ...measurement, points: measurement.points.map((point) => ({ ...point, ...how })) };
}
const ofLine = (length, how) =>
  plusMinusOf(
    placed(
      [
        [0, 0],
        [length, 0],
      ],
      { kind: "line", reference: "horizontal" },
      how,
    ),
    PHOTO,
  )[0];

test("stickers are surest, then a zoomed-in hand, then a zoomed-out one, then detection", () => {
  const ways = [{ sticker: true }, { zoom: 2 }, { zoom: 0.3 }, { source: "pose", landmark: "left_hip", torsoPx: 400 }];
  const values = ways.map((how) => ofLine(300, how));
  values.slice(1).forEach((value, index) => expect(value).toBeGreaterThan(values[index]));
});

test("a line twice as long halves the ±, unless the whole body is twice as large", () => {
  expect(ofLine(600, { zoom: 1 }) / ofLine(300, { zoom: 1 })).toBeCloseTo(0.5);
  expect(ofLine(600, { source: "pose", torsoPx: 800 })).toBeCloseTo(ofLine(300, { source: "pose", torsoPx: 400 }));
});

test("the ± of stickers is what moving each point by a pixel does to the angle", () => {
  fc.assert(
    fc.property(separatePixels(4), fc.constantFrom("consecutive", "tilt", "twoLines"), (pixels, kind) => {
      const measurement = placed(pixels, { kind, reference: "vertical" }, { sticker: true });
      const [angle] = computeAngles(measurement, PHOTO);
      fc.pre(Math.abs(angle) % 90 > 0.01 && Math.abs(angle) % 90 < 89.99);
      const slope = (index, axis, size) => {
        const points = measurement.points.map((point, at) =>
          at === index ? { ...point, [axis]: point[axis] + 1e-5 / size } : point,
        );
        return (computeAngles({ ...measurement, points }, PHOTO)[0] - angle) / 1e-5;
      };
      const slopes = pixels.flatMap((_, index) => [slope(index, "x", PHOTO.width), slope(index, "y", PHOTO.height)]);
      expect(plusMinusOf(measurement, PHOTO)[0] / Math.hypot(...slopes)).toBeCloseTo(1, 1);
    }),
  );
});
