import { colourGap } from "./colourField";
import { depthOf, distanceToRim, fitEllipse } from "./ellipse";

const RAY_COUNT = 24;
export const RAYS = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / RAY_COUNT;
  return { index, dx: Math.cos(angle), dy: Math.sin(angle) };
});
const FAINTEST_EDGE = 5;
const MOST_PASSES = 3;
const SETTLED = 0.15;
const HOPELESS = 0.6;
const ARC = RAY_COUNT / 3;

export const colourAlong = (field, from, ray, distance) =>
  field.colourAt(from.x + ray.dx * distance, from.y + ray.dy * distance);

/** Where the colour changes fastest along a ray, stopping at the first change of at least `enough`. */
function edgeAlong(field, from, ray, start, end, enough) {
  const colours = [];
  const steps = [];
  let edge = null;
  for (let distance = start - 2; distance <= end + 2; distance++) {
    const count = colours.push(colourAlong(field, from, ray, distance));
    if (count < 3 || steps.push(colourGap(colours[count - 1], colours[count - 3])) < 3) continue;
    const before = steps[count - 5];
    const step = steps[count - 4];
    const after = steps[count - 3];
    if (step < before || step <= after || step < (edge?.step ?? FAINTEST_EDGE)) continue;
    const peak = distance - 2 + (before - after) / (2 * (before - 2 * step + after));
    edge = { x: from.x + ray.dx * peak, y: from.y + ray.dy * peak, step, ray };
    if (step >= enough) break;
  }
  return edge;
}

const toleranceOf = (ellipse) => 0.6 + 0.05 * ellipse.minor;

/** From 0, when every ray's edge is on the rim, to 1, when none is near it. */
function misfitOf(ellipse, edges) {
  const tolerance = toleranceOf(ellipse);
  const support = edges.reduce((sum, edge) => sum + Math.max(0, 1 - distanceToRim(ellipse, edge) / tolerance), 0);
  return 1 - support / RAY_COUNT;
}

/** Where a sticker meets its own colour the edges stray for a whole arc, so each arc is left out in turn. */
function fitRim(edges, inside) {
  let best = null;
  for (let first = 0; first < RAY_COUNT; first += ARC / 2) {
    const kept = edges.filter((edge) => (edge.ray.index + first) % RAY_COUNT >= ARC);
    const ellipse = fitEllipse(kept, inside);
    const misfit = ellipse ? misfitOf(ellipse, edges) : 1;
    if (misfit < (best?.misfit ?? 0.75)) best = { ellipse, misfit };
  }
  if (!best) return null;
  const near = edges.filter((edge) => distanceToRim(best.ellipse, edge) < toleranceOf(best.ellipse));
  const ellipse = fitEllipse(near, best.ellipse);
  return ellipse && { ...ellipse, misfit: misfitOf(ellipse, edges) };
}

/** Takes out the slope of light across the spot, which on a faint sticker is as steep as its edge. */
function withoutShading(field, spot, span) {
  const lightAt = (dx, dy) => field.colourAt(spot.x + dx, spot.y + dy)[0];
  const across = (lightAt(span, 0) - lightAt(-span, 0)) / (2 * span);
  const down = (lightAt(0, span) - lightAt(0, -span)) / (2 * span);
  function colourAt(x, y) {
    const colour = field.colourAt(x, y);
    colour[0] -= across * x + down * y;
    return colour;
  }
  return { colourAt };
}

function refine(field, rim) {
  const unshaded = withoutShading(field, rim, rim.minor / 2);
  const edges = RAYS.map((ray) => {
    const radius = 1 / depthOf(rim, ray.dx, ray.dy);
    return edgeAlong(unshaded, rim, ray, radius - 2, radius + 3.5, Infinity);
  });
  return fitRim(edges.filter(Boolean), rim);
}

/** The ellipse that bounds a spot, with its `misfit`, or null. A round sticker on a curved body shows as an ellipse. */
export function traceRim(field, spot) {
  const unshaded = withoutShading(field, spot, spot.radius * 0.22);
  const firstEdges = RAYS.map((ray) => edgeAlong(unshaded, spot, ray, 2, spot.radius * 1.5, spot.contrast * 0.3));
  let rim = fitRim(firstEdges.filter(Boolean), spot);
  for (let pass = 0; rim && pass < MOST_PASSES; pass++) {
    const before = rim;
    rim = refine(field, before);
    if (rim && (rim.misfit > HOPELESS || Math.hypot(rim.x - before.x, rim.y - before.y) < SETTLED)) break;
  }
  return rim;
}
