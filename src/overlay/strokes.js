import { formOf, segmentsOf } from "../measure/kinds";
import { WHITE } from "./palette";
import { atWedge, circle, curveTo, lineTo, moveTo } from "./steps";

const ARC_RADIUS = 22;
const GUIDED_ARC_RADIUS = 36;

const paint = (stroke, strokeWidth, rest) => ({
  stroke,
  strokeWidth,
  fill: "none",
  strokeLinecap: "round",
  strokeLinejoin: "round",
  ...rest,
});

export const lineSteps = (measurement, points) =>
  segmentsOf(measurement).flatMap(([from, to], index, all) => [
    ...(all[index - 1]?.[1] === from ? [] : [moveTo(points[from])]),
    formOf(measurement).smooth
      ? curveTo(points[from - 1] ?? points[from], points[from], points[to], points[to + 1] ?? points[to])
      : lineTo(points[to]),
  ]);

function layersOf({ measurement, color, quiet }, points, marks, scale) {
  const lines = lineSteps(measurement, points);
  if (quiet) {
    const dots = points.map((point) => moveTo(point, circle(2.5 * scale)));
    return [
      { role: "quiet", steps: lines, paint: paint(color, 1.5 * scale, { strokeOpacity: 0.75 }) },
      { role: "quietDot", steps: dots, paint: { fill: color } },
    ];
  }

  const sizeOf = ({ guided }) => (guided ? GUIDED_ARC_RADIUS : ARC_RADIUS) * scale;
  const wedges = marks.filter(({ toward }) => toward);
  const arcs = wedges.map((wedge) => atWedge(wedge, "arc", sizeOf(wedge)));
  const guides = wedges.filter(({ guided }) => guided).map((wedge) => atWedge(wedge, "guide", sizeOf(wedge)));
  const vertices = formOf(measurement).onLine ? [] : marks.map(({ tip }) => tip.index);
  const dots = points.map((point, index) => moveTo(point, circle((vertices.includes(index) ? 5 : 4) * scale)));

  return [
    { role: "outerHalo", steps: lines, paint: paint(color, 12 * scale, { strokeOpacity: 0.15 }) },
    { role: "innerHalo", steps: lines, paint: paint(color, 8 * scale, { strokeOpacity: 0.25 }) },
    { role: "guide", steps: guides, paint: paint(color, 1.5 * scale, { strokeDasharray: [2 * scale, 4 * scale] }) },
    { role: "line", steps: lines, paint: paint(color, 2.5 * scale) },
    { role: "arc", steps: arcs, paint: paint(color, 2 * scale) },
    { role: "dot", steps: dots, paint: paint(WHITE, 1.5 * scale, { fill: color }) },
  ];
}

/** One measurement's paths, bottom first, as { key, role, steps, paint }. `paint` holds SVG attributes. */
export const strokesOf = (annotation, points, marks, scale) =>
  layersOf(annotation, points, marks, scale)
    .filter(({ steps }) => steps.length > 0)
    .map((stroke) => ({ ...stroke, key: `${annotation.number}/${stroke.role}` }));
