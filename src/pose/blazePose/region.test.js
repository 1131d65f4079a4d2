import fc from "fast-check";
import { cropMatrix, regionAround, tiles, toPhoto } from "./region";

const number = (min, max) => fc.double({ min, max, noNaN: true });
const point = fc.record({ x: number(-500, 3000), y: number(-500, 3000) });

test("a point of a crop is drawn from where toPhoto says that it lies", () => {
  const region = fc.record({ size: number(10, 4000), turn: number(-4, 4), mirrored: fc.boolean() });
  fc.assert(
    fc.property(point, region, number(0, 1), number(0, 1), (centre, shape, u, v) => {
      const { x, y } = toPhoto({ ...centre, ...shape }, u, v);
      const [a, b, c, d, e, f] = cropMatrix({ ...centre, ...shape }, 256);
      expect(a * x + b * y + c).toBeCloseTo(u * 256, 5);
      expect(d * x + e * y + f).toBeCloseTo(v * 256, 5);
    }),
  );
});

test("a body is upright in its region, however it lies in the photo", () => {
  fc.assert(
    fc.property(point, point, (hips, top) => {
      const { x, y } = toPhoto(regionAround(hips, top), 0.5, 0.1);
      expect(x).toBeCloseTo(top.x, 5);
      expect(y).toBeCloseTo(top.y, 5);
    }),
  );
});

test("tiles cover the whole photo", () => {
  const photo = fc.record({ width: number(1, 1024), height: number(1, 1024) });
  fc.assert(
    fc.property(photo, number(100, 1024), number(0, 1), number(0, 1), (size, side, u, v) => {
      const covers = ({ x, y }) =>
        Math.max(Math.abs(x - u * size.width), Math.abs(y - v * size.height)) <= side / 2 + 1e-6;
      expect(tiles(size, side).some(covers)).toBe(true);
    }),
  );
});
