import fc from "fast-check";
import { between } from "../../test/measurements";
import { chartMarkup } from "./chartMarkup";
import { chartShapes, dotNear, PLOT_INSETS } from "./chartShapes";

const SIZE = { width: 300, height: 160 };
const day = (number) => new Date(2026, 0, 1 + number).getTime();
const shapesOf = (points, options) => chartShapes({ series: [{ color: "#3B82F6", points }], ...SIZE, ...options });
const textsOf = ({ marks }) => marks.filter(({ tag }) => tag === "text").map(({ text }) => text);

test("points stand at their real dates, and higher values higher up", () => {
  const { dots } = shapesOf([0, 10, 40].map((number) => ({ x: day(number), value: number })));
  expect([dots[0].x, dots[2].x]).toEqual([PLOT_INSETS.left, SIZE.width - PLOT_INSETS.right]);
  expect((dots[1].x - dots[0].x) / (dots[2].x - dots[0].x)).toBeCloseTo(0.25);
  expect(dots[2].y).toBeLessThan(dots[0].y);
});

test("any series stays inside the plot and gives finite markup", () => {
  const point = fc.record({
    x: fc.nat(3000).map(day),
    value: fc.option(between(-180, 240)),
    plusMinus: between(0, 40),
  });
  fc.assert(
    fc.property(fc.array(point, { maxLength: 12 }), (points) => {
      const { dots, marks, plot } = shapesOf(points.sort((a, b) => a.x - b.x));
      expect(chartMarkup(marks)).not.toMatch(/NaN|undefined|Infinity|null/);
      expect(dots).toHaveLength(points.filter(({ value }) => value !== null).length);
      expect(dots.filter(({ x, y }) => x < plot.left || x > plot.right || y < plot.top || y > plot.bottom)).toEqual([]);
    }),
  );
});

test("a missing value breaks the line", () => {
  const points = [10, 20, null, 30, 40].map((value, x) => ({ x, value }));
  const shapes = shapesOf(points, { axis: "seconds", markers: [{ x: 4, value: 40, label: 1 }] });
  expect(shapes.marks.find(({ stroke }) => stroke === "#3B82F6").d.match(/M/g)).toHaveLength(2);
  expect(textsOf(shapes)).toEqual(expect.arrayContaining(["0 s", "4 s", "1"]));
});

test("a lone point has its date, and only the signs in view are explained", () => {
  const signWords = { positive: "Flexion", negative: "Extension" };
  const texts = textsOf(shapesOf([{ x: day(4), value: 50, plusMinus: 2 }], { signWords }));
  expect(texts).toEqual(expect.arrayContaining(["5 Jan 2026", "↑ Flexion (+)"]));
  expect(texts).not.toContain("↓ Extension (−)");
});

test("a touch finds the nearest dot within reach", () => {
  const dots = [10, 30].map((x) => ({ x, y: 0 }));
  expect(dotNear(dots, { x: 22, y: 5 }, 20)).toBe(dots[1]);
  expect(dotNear(dots, { x: 60, y: 0 }, 20)).toBeNull();
});

test("the date axis names the first and the last date, and those between that fit", () => {
  const points = [0, 1, 20, 39, 40].map((number) => ({ x: day(number), value: 0 }));
  expect(textsOf(shapesOf(points)).filter((text) => !text.endsWith("°"))).toEqual(["1 Jan", "21 Jan", "10 Feb"]);
});

test("values of one day still have their date on the axis", () => {
  const points = [9, 15].map((hour) => ({ x: new Date(2026, 0, 5, hour).getTime(), value: 0 }));
  expect(textsOf(shapesOf(points))).toEqual(expect.arrayContaining(["5 Jan, 09:00", "5 Jan, 15:00"]));
});

test("a goal far from the values is in view", () => {
  const goals = [{ value: 120, color: "#EC4899", text: "Goal 120°" }];
  const shapes = shapesOf([{ x: day(0), value: 40 }], { goals });
  const level = Number(shapes.marks.find(({ stroke }) => stroke === "#EC4899").d.match(/ (.+)H/)[1]);
  expect(level).toBeGreaterThan(shapes.plot.top);
  expect(level).toBeLessThan(shapes.dots[0].y);
  expect(textsOf(shapes)).toContain("Goal 120°");
});
