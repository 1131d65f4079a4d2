import { mean } from "d3-array";
import { bySpan, contextOf, formOf, segmentsOf } from "../measure/kinds";
import { shownReadings } from "../measure/readings";
import { labelWishes } from "./labels";
import { covers, createPlacer } from "./placement";
import { plumbStrokes } from "./plumbLine";
import { handlesOf, pathData, toOutput } from "./steps";
import { strokesOf } from "./strokes";

// Labels are placed in this order, so the first get the best places.
const LABEL_ROLES = ["badge", "point", "number"];

const offset = (from, to) => ({ dx: Math.round(to.x - from.x), dy: Math.round(to.y - from.y) });

/**
 * What is drawn at each of a measurement's values. Its badge belongs to the point at its `tip`. A mark that has a side
 * from there `toward` a point is a wedge, with an arc to its other side, which runs `along` two points or on an `axis`.
 * Where no line of the measurement shows that side, the wedge is `guided` by a dashed one.
 */
const marksOf = (measurement, photo, points) =>
  bySpan(measurement, points).map((own) => formOf(measurement).markOf(own, contextOf(measurement, photo)));

const drawnIn = (box, strokes) => strokes.map((stroke) => ({ ...stroke, d: pathData(stroke.steps, box) }));

function sketch(annotation, photo, options) {
  const { measurement, quiet } = annotation;
  const { box, scale, decimals } = options;
  const points = handlesOf(measurement);
  const placed = points.map((point) => toOutput(point, box));
  const readings = quiet ? [] : shownReadings(measurement, photo, decimals);
  const marks = readings.length === 0 ? [] : marksOf(measurement, photo, points);
  return {
    id: measurement.id,
    quiet,
    points: placed,
    lines: segmentsOf(measurement).map((ends) => ends.map((index) => placed[index])),
    strokes: drawnIn(box, strokesOf(annotation, points, marks, scale)),
    labels: [],
    wishes: labelWishes(annotation, { points, placed, readings, marks }, options),
  };
}

/**
 * Turns `annotationsOf` into plain shapes: one { id, strokes, labels } for each measurement with points, quiet ones
 * first, after one for a plumb line. Draw every stroke (`d`, `paint`), then every label (`plates` and `texts`, moved to
 * its `x` and `y`).
 *
 * - `box`: the rectangle that the whole photo fills in the output
 * - `scale`: output units per point of line width and type size
 * - `bounds`: the part of `box` that labels must stay in
 */
export function overlayShapes(annotations, photo, options) {
  const { scale = 1, decimals = 1, pointNumbers = true } = options;
  const box = { x: 0, y: 0, ...options.box };
  const bounds = options.bounds ?? box;
  const middleX = mean(annotations.flatMap(({ measurement }) => measurement.points.map(({ x }) => x)));
  const sketches = [...annotations.filter(({ quiet }) => quiet), ...annotations.filter(({ quiet }) => !quiet)]
    .filter(({ measurement }) => measurement.points.length > 0)
    .map((annotation) => sketch(annotation, photo, { box, bounds, scale, decimals, pointNumbers, middleX }));

  const place = createPlacer({ bounds, marks: sketches, scale });
  for (const role of LABEL_ROLES) {
    for (const { wishes, labels } of sketches) {
      for (const wish of wishes) {
        const rect = wish.label.role === role && covers(bounds, wish.from, scale) && place(wish.label, wish);
        if (rect) labels.push({ ...wish.label, ...rect, ...offset(wish.from, rect) });
      }
    }
  }
  const plumb = plumbStrokes(
    annotations.map(({ measurement }) => measurement),
    photo,
    scale,
  );
  const underneath = { id: null, quiet: true, points: [], lines: [], labels: [], strokes: drawnIn(box, plumb) };
  return [...(plumb.length > 0 ? [underneath] : []), ...sketches.map(({ wishes, ...shape }) => shape)];
}
