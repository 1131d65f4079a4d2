// A path is a list of steps. Each takes the pen to a place on the photo (as fractions) and may then draw a mark there,
// in output units. So a path follows any zoom or drag, on the UI thread, while its dots and arcs keep their size.

const ARC_SHARE_OF_LINE = 0.6;
const GUIDE_OVERSHOOT = 1.35;

export function toOutput({ x, y }, box) {
  "worklet";
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export function toFraction({ x, y }, box) {
  "worklet";
  return { x: (x - box.x) / box.width, y: (y - box.y) / box.height };
}

/**
 * Where a place is drawn: at a point, or a `share` of the way from it `toward` another. `drag` ({ handle, x, y }) stands
 * in for the point that is being moved.
 */
export function locate(place, box, drag) {
  "worklet";
  const a = drag && drag.handle === place.handle ? drag : place;
  if (!place.toward) return toOutput(a, box);
  const b = drag && drag.handle === place.toward.handle ? drag : place.toward;
  return toOutput({ x: a.x + place.share * (b.x - a.x), y: a.y + place.share * (b.y - a.y) }, box);
}

function pair(x, y) {
  "worklet";
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

function wedgeMark({ tip, toward, along, axis, guided, mark, size }, box, drag) {
  "worklet";
  const side = (from, to) => {
    const a = locate(from, box, drag);
    const b = locate(to, box, drag);
    return { heading: Math.atan2(b.y - a.y, b.x - a.x), length: Math.hypot(b.x - a.x, b.y - a.y) };
  };
  const end = side(tip, toward);
  const start = along
    ? side(along[0], along[1])
    : { heading: Math.cos(end.heading - axis) >= 0 ? axis : axis + Math.PI };
  const radius = Math.min(size, ARC_SHARE_OF_LINE * Math.min(end.length, guided ? Infinity : start.length));
  const x = Math.cos(start.heading) * radius;
  const y = Math.sin(start.heading) * radius;
  if (mark === "guide") return `l${pair(x * GUIDE_OVERSHOOT, y * GUIDE_OVERSHOOT)}`;

  const clockwise = Math.sin(end.heading - start.heading) > 0 ? 1 : 0;
  const chord = pair(Math.cos(end.heading) * radius - x, Math.sin(end.heading) * radius - y);
  return `m${pair(x, y)}a${pair(radius, radius)} 0 0 ${clockwise} ${chord}`;
}

/** The control points of a Catmull-Rom curve between the middle two of four places. */
function controls(places, box, drag) {
  "worklet";
  const [a, b, c, d] = places.map((place) => locate(place, box, drag));
  return `${pair(b.x + (c.x - a.x) / 6, b.y + (c.y - a.y) / 6)} ${pair(c.x - (d.x - b.x) / 6, c.y - (d.y - b.y) / 6)} `;
}

/** SVG path data for a photo that fills `box`. */
export function pathData(steps, box, drag) {
  "worklet";
  let data = "";
  for (const step of steps) {
    const { x, y } = locate(step, box, drag);
    data += step.around ? `${step.pen}${controls(step.around, box, drag)}` : step.pen;
    data += `${pair(x, y)}${step.wedge ? wedgeMark(step.wedge, box, drag) : step.mark}`;
  }
  return data;
}

/** A measurement's points, each with a name by which a drag can take hold of it. */
export const handlesOf = ({ id, points }) =>
  points.map(({ x, y }, index) => ({ x, y, index, handle: `${id}/${index}` }));

export const moveTo = ({ x, y, handle }, mark = "") => ({ pen: "M", x, y, handle, mark });
export const lineTo = (place) => ({ ...moveTo(place), pen: "L" });
export const curveTo = (before, from, to, after) => ({ ...moveTo(to), pen: "C", around: [before, from, to, after] });

/** `mark` is "arc" or "guide"; `size` is the arc's radius where its lines are long enough. */
export const atWedge = (wedge, mark, size) => ({ ...moveTo(wedge.tip), wedge: { ...wedge, mark, size } });

export function circle(radius) {
  const half = `a${pair(radius, radius)} 0 1 0 `;
  return `m${pair(-radius, 0)}${half}${pair(2 * radius, 0)}${half}${pair(-2 * radius, 0)}z`;
}
