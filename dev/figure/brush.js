import { add, subtract } from "./warps";

const format = ([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`;
const resize = ([x, y], length) => [x, y].map((part) => (part * length) / (Math.hypot(x, y) || 1));

/** Reads a contour, "x,y x,y! …", and warps it into the pose. The curve is smooth except at a "!". */
export const knots = (contour, warp = (point) => point) =>
  contour
    .trim()
    .split(/\s+/)
    .map((knot) => ({ at: warp(knot.split(",").map(parseFloat)), corner: knot.endsWith("!") }));

function curve(list, closed) {
  const knot = (index) => (closed ? list.at(index % list.length) : list[index]);
  const handle = (index, length) => {
    const [before, { at, corner }, after] = [knot(index - 1), knot(index), knot(index + 1)];
    if (corner || !before || !after) return at;
    return add(at, resize(add(resize(subtract(at, before.at), 1), resize(subtract(after.at, at), 1)), length));
  };
  const pieces = list.slice(closed ? 0 : 1).map((_, index) => {
    const end = knot(index + 1).at;
    const reach = Math.hypot(...subtract(end, knot(index).at)) * 0.35;
    return `C${format(handle(index, reach))} ${format(handle(index + 1, -reach))} ${format(end)}`;
  });
  return `M${format(list[0].at)}${pieces.join("")}${closed ? "Z" : ""}`;
}

export const patch = (list, colour, opacity = 1) =>
  `<path d="${curve(list, true)}" fill="${colour}" fill-opacity="${opacity}"/>`;

export const line = (list, colour, width = 0.2, opacity = 1) =>
  `<path d="${curve(list, false)}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;

export const disc = ([x, y], radius, colour, opacity = 1) =>
  `<circle cx="${x.toFixed(2)}" cy="${y.toFixed(2)}" r="${radius}" fill="${colour}" fill-opacity="${opacity}"/>`;

const LIGHT_STEPS = [0.2, 0.36, 0.52, 0.68, 0.84, 1];

/**
 * A rounded, outlined body part with `details` clipped to it. Its shading is its own shape, laid over itself in steps
 * toward the light across `depth` centimetres, which rasterises far quicker than a blur.
 */
export function solid(id, list, tone, depth, details = []) {
  const lit = LIGHT_STEPS.map((step) => `<use href="#${id}" x="${(step * depth).toFixed(2)}"/>`);
  return `<defs><path id="${id}" d="${curve(list, true)}"/></defs>
<clipPath id="in-${id}"><use href="#${id}"/></clipPath>
<use href="#${id}" fill="${tone.line}" stroke="${tone.line}" stroke-width="0.32"/><use href="#${id}" fill="${tone.shade}"/>
<g clip-path="url(#in-${id})"><g fill="${tone.light}" fill-opacity="0.34">${lit.join("")}</g>${details.flat().join("")}</g>`;
}
