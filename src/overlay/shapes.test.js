import { minIndex } from "d3-array";
import fc from "fast-check";
import { distanceToSegment } from "../measure/geometry";
import { annotationsOf } from "./annotations";
import { measurementAt } from "./hit";
import { withFiguresOf } from "./labels";
import { overlayMarkup } from "./markup";
import { ANGLE_COLORS, LINE_COLORS } from "./palette";
import { overlaps } from "./placement";
import { overlayShapes } from "./shapes";
import { pathData } from "./steps";

const photo = { width: 1500, height: 2000, levelDeg: null };
const box = { x: 0, y: 0, width: 300, height: 400 };
const at = (x, y) => ({ x, y, source: "manual" });
const square = { id: "a", kind: "angle", points: [at(0.2, 0.2), at(0.2, 0.5), at(0.8, 0.5)] };
const strokeOf = (shape, role) => shape.strokes.find((stroke) => stroke.role === role);
const words = (shape) => shape.labels.map(({ texts }) => texts.map(({ text }) => text).join(" "));

const fraction = fc.integer({ min: 0, max: 20 }).map((step) => step / 20);
const anyMeasurement = fc
  .constantFrom(["angle", 3], ["consecutive", 5], ["tilt", 5], ["line", 2], ["twoLines", 4])
  .chain(([kind, count]) =>
    fc
      .array(fc.tuple(fraction, fraction), { minLength: count, maxLength: count })
      .map((places) => ({ kind, reference: "vertical", points: places.map(([x, y]) => at(x, y)) })),
  );

test("a bright measurement shows its value and numbers its points; a quiet one shows only its number", () => {
  const [quiet, bright] = overlayShapes(annotationsOf([square, { ...square, id: "b" }], "a"), photo, { box });
  expect(words(bright)).toEqual(["1 90.0°", "1", "2", "3"]);
  expect(strokeOf(bright, "line").d).toBe("M60 80L60 200L240 200");
  expect(strokeOf(bright, "arc").d).toBe("M60 200m0 -22a22 22 0 0 1 22 22");
  expect(words(quiet)).toEqual(["2"]);
  expect(quiet.strokes.map(({ role }) => role)).toEqual(["quiet", "quietDot"]);
});

test("every measurement keeps a label, inside the photo and clear of all others, at any output size", () => {
  const measurements = fc.array(anyMeasurement, { minLength: 1, maxLength: 20, size: "max" });
  fc.assert(
    fc.property(measurements, fc.constantFrom(1, 1.2, 5), (list, scale) => {
      const annotations = annotationsOf(
        list.map((one, id) => ({ ...one, id })),
        0,
      );
      const size = { width: 300 * scale, height: 400 * scale };
      const shapes = overlayShapes(annotations, photo, { box: size, scale });
      const labels = shapes.flatMap((shape) => shape.labels);
      const outside = ({ x, y, width, height }) => x < 0 || y < 0 || x + width > size.width || y + height > size.height;
      expect(shapes.filter((shape) => shape.labels.length === 0)).toEqual([]);
      expect(labels.filter(outside)).toEqual([]);
      expect(labels.filter((a, index) => labels.slice(index + 1).some((b) => overlaps(a, b)))).toEqual([]);
      expect(overlayMarkup(shapes)).not.toMatch(/NaN|undefined|null/);
    }),
  );
});

test("each value of a Tilt lies nearest to its own segment, also on a zigzag and when zoomed in", () => {
  // Upward in steps, so that no two segments cross.
  const zigzags = fc.array(fc.integer({ min: 3, max: 17 }), { minLength: 3, maxLength: 5 });
  fc.assert(
    fc.property(zigzags, fc.integer({ min: 8, max: 20 }), fc.constantFrom(1, 3), (columns, rise, zoom) => {
      const points = columns.map((column, index) => at(column / 20, 0.9 - (index * rise) / 100));
      const [width, height] = [box.width * zoom, box.height * zoom];
      const zoomed = { x: (box.width - width) * points[1].x, y: (box.height - height) * points[1].y, width, height };
      const tilt = annotationsOf([{ id: "a", kind: "tilt", reference: "vertical", points }]);
      const [{ labels, lines }] = overlayShapes(tilt, photo, { box: zoomed, bounds: box });
      const badges = labels.filter(({ role }) => role === "badge");
      const nearest = ({ x, y, width, height }) =>
        minIndex(lines, (line) => distanceToSegment({ x: x + width / 2, y: y + height / 2 }, line));
      expect(badges.length).toBeGreaterThanOrEqual(zoom === 1 ? lines.length : 2);
      expect(badges.map(nearest)).toEqual(badges.map(({ anchor }) => anchor.index));
    }),
    { numRuns: 300 },
  );
});

test("zooming moves dots without enlarging them, and a drag moves only its own point", () => {
  const [shape] = overlayShapes(annotationsOf([square]), photo, { box });
  const zoomed = { x: -100, y: -100, width: 3000, height: 4000 };
  expect(pathData(strokeOf(shape, "dot").steps, zoomed)).toMatch(/^M500 700m-4 0a4 4 /);
  const drag = { handle: "a/2", x: 1, y: 1 };
  expect(pathData(strokeOf(shape, "line").steps, box, drag)).toBe("M60 80L60 200L300 400");
});

test("in a drag, labels keep their places and badges take the new value", () => {
  const [annotation] = annotationsOf([square]);
  const [{ labels }] = overlayShapes([annotation], photo, { box });
  const measurement = { ...square, points: [...square.points.slice(0, 2), at(0.2, 0.9)] };
  const moved = withFiguresOf({ ...annotation, measurement }, labels, photo, { decimals: 1, scale: 1 });
  expect(words({ labels: moved })).toEqual(["1 180.0°", "1", "2", "3"]);
  expect(moved).toMatchObject(labels.map(({ key, anchor, dx, dy }) => ({ key, anchor, dx, dy })));
});

test("a tap finds the measurement whose line or label is under it", () => {
  const other = { id: "b", kind: "line", reference: "horizontal", points: [at(0.1, 0.9), at(0.6, 0.9)] };
  const shapes = overlayShapes(annotationsOf([square, other], "a"), photo, { box });
  const [number] = shapes[0].labels;
  expect(measurementAt(shapes, { x: 150, y: 206 })).toBe("a");
  expect(measurementAt(shapes, { x: number.x + number.width - 1, y: number.y + 1 })).toBe("b");
  expect(measurementAt(shapes, { x: 200, y: 60 })).toBeNull();
});

test("black figures pass AA on every colour", () => {
  const linear = (channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  for (const color of [...ANGLE_COLORS, ...LINE_COLORS]) {
    const [r, g, b] = color.match(/\w\w/g).map((hex) => linear(parseInt(hex, 16) / 255));
    expect((0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05) / 0.05).toBeGreaterThanOrEqual(4.5);
  }
});
