import fc from "fast-check";
import { columnBox, fitBox } from "../overlay/viewport";
import bodyColumn from "./bodyColumn";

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
      const box = columnBox(fitBox(photo, frame), frame, bodyColumn([{ points }]));
      for (const { x } of points)
        expect(Math.abs(box.x + x * box.width - pane.width / 2)).toBeLessThan(pane.width / 2 + 0.01);
      expect(box.y).toBeGreaterThan(-0.01);
      expect(box.y + box.height).toBeLessThan(pane.height + 0.01);
    }),
  );
});

test("a lone joint, or nothing measured, is no reason to crop", () => {
  expect(bodyColumn([])).toBeUndefined();
  expect(bodyColumn([{ points: [0.5, 0.7, 0.9].map((y) => ({ x: 0.5, y, landmark: "left_knee" })) }])).toBeUndefined();
});
