import fc from "fast-check";
import { sideBySide, visiblePart } from "./layout";

test("two photos fit side by side at one height, and neither is stretched", () => {
  const photo = fc.record({ width: fc.integer({ min: 200, max: 3000 }), height: fc.integer({ min: 200, max: 3000 }) });
  fc.assert(
    fc.property(photo, photo, (...photos) => {
      const sizes = sideBySide(photos, [], { longSide: 2000, gap: 8 });
      expect(sizes[0].height).toBe(sizes[1].height);
      expect(Math.max(sizes[0].width + 8 + sizes[1].width, sizes[0].height)).toBeLessThanOrEqual(2001);
      sizes.forEach(({ width, height }, side) => {
        expect(Math.abs(width - (height * photos[side].width) / photos[side].height)).toBeLessThan(0.51);
      });
    }),
  );
});

test("the visible part of a zoomed photo is given in its fractions", () => {
  const frame = { x: 0, y: 0, width: 200, height: 500 };
  expect(visiblePart({ x: 0, y: 100, width: 200, height: 300 }, frame)).toBeUndefined();
  const zoomed = { x: -200, y: -500, width: 800, height: 1000 };
  expect(visiblePart(zoomed, frame)).toEqual({ x: 0.25, y: 0.5, width: 0.25, height: 0.5 });
});
