import fc from "fast-check";
import { boxShowing, columnAround } from "./framing";

test("a pane that closes in on a body still shows every point and the photo's full height", () => {
  const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const size = fc.record({ width: fc.integer({ min: 100, max: 900 }), height: fc.integer({ min: 100, max: 900 }) });
  fc.assert(
    fc.property(size, size, share, share, (photo, pane, earX, ankleX) => {
      const frame = { x: 0, y: 0, ...pane };
      const points = [
        { x: earX, y: 0.1, landmark: "left_ear" },
        { x: ankleX, y: 0.9, landmark: "left_ankle" },
      ];
      const box = boxShowing(photo, frame, columnAround([{ points }], photo));
      for (const { x } of points)
        expect(Math.abs(box.x + x * box.width - pane.width / 2)).toBeLessThan(pane.width / 2 + 0.01);
      expect(box.y).toBeGreaterThan(-0.01);
      expect(box.y + box.height).toBeLessThan(pane.height + 0.01);
    }),
  );
});

test("closing in on a person keeps the picture's shape and all of them in view", () => {
  const box = boxShowing(
    { width: 720, height: 1280 },
    { width: 360, height: 200 },
    { x: 0.3, y: 0.7, width: 0.5, height: 0.5 },
  );
  expect(box).toEqual({ x: 67.5, y: -180, width: 225, height: 400 });
});
