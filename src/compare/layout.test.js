import fc from "fast-check";
import { bodyColumnOf, sideBySide, visiblePart } from "./layout";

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

test("a pane closes in on a whole body, near or far, but not on a lone joint or on nothing", () => {
  const columnFor = (heights) =>
    bodyColumnOf({
      photo: { width: 1200, height: 1600 },
      measurements: [{ points: Object.entries(heights).map(([part, y]) => ({ x: 0.4, y, landmark: `left_${part}` })) }],
    });
  const column = { x: 0.4, y: 0.5, width: 0.55, height: 1 };
  expect([columnFor({ ear: 0.1, ankle: 0.9 }), columnFor({ shoulder: 0.35, ankle: 0.7 })]).toEqual([column, column]);
  expect([columnFor({ hip: 0.1, knee: 0.5, ankle: 0.9 }), columnFor({})]).toEqual([undefined, undefined]);
});
