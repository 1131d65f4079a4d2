import fc from "fast-check";
import { crossLines, gridLines, previewSize } from "./framing";

const side = fc.integer({ min: 200, max: 1400 });

test.each([
  ["photo", false, 3 / 4],
  ["video", false, 9 / 16],
  ["photo", true, 4 / 3],
])("the %s preview (landscape: %s) has the saved shape and is as large as fits", (mode, landscape, aspect) => {
  fc.assert(
    fc.property(side, side, (width, height) => {
      const size = previewSize(mode, { width, height }, { landscape });
      expect(size.width / size.height).toBeCloseTo(aspect, 9);
      expect(Math.max(size.width / width, size.height / height)).toBeCloseTo(1, 9);
    }),
  );
});

test("the grid cuts the picture into nine equal parts", () => {
  expect(gridLines({ width: 300, height: 600 })).toEqual([
    { x1: 100, y1: 0, x2: 100, y2: 600 },
    { x1: 0, y1: 200, x2: 300, y2: 200 },
    { x1: 200, y1: 0, x2: 200, y2: 600 },
    { x1: 0, y1: 400, x2: 300, y2: 400 },
  ]);
});

test("the cross turns clockwise about the centre", () => {
  const [across, down] = crossLines({ width: 300, height: 400 }, 5);
  expect((across.x1 + across.x2) / 2).toBeCloseTo(150);
  expect((down.y1 + down.y2) / 2).toBeCloseTo(200);
  expect((across.y2 - across.y1) / (across.x2 - across.x1)).toBeCloseTo(0.0875, 4);
  expect((down.x2 - down.x1) / (down.y2 - down.y1)).toBeCloseTo(-0.0875, 4);
});
