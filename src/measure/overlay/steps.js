// A path is a list of steps. Each takes the pen to a place on the photo (as fractions) and then draws `then`, which is
// relative and in output units. So a path follows any zoom while its dots and arcs keep their size.

export function toOutput({ x, y }, box) {
  "worklet";
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export function toFraction({ x, y }, box) {
  "worklet";
  return { x: (x - box.x) / box.width, y: (y - box.y) / box.height };
}

function pair(x, y) {
  "worklet";
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Where a step is drawn. `drag` ({ handle, x, y }) stands in for the point that is being moved. */
export function locate(step, box, drag) {
  "worklet";
  return toOutput(drag && drag.handle === step.handle ? drag : step, box);
}

/** SVG path data for a photo that fills `box`. */
export function pathData(steps, box, drag) {
  "worklet";
  let data = "";
  for (const step of steps) {
    const { x, y } = locate(step, box, drag);
    data += `${step.pen}${pair(x, y)}${step.then}`;
  }
  return data;
}

/** A measurement's points, each with a name by which a drag can take hold of it. */
export const handlesOf = ({ id, points }) =>
  points.map(({ x, y }, index) => ({ x, y, index, handle: `${id}/${index}` }));

export const moveTo = ({ x, y, handle }, then = "") => ({ pen: "M", x, y, handle, then });
export const lineTo = ({ x, y, handle }) => ({ pen: "L", x, y, handle, then: "" });

export function circle(radius) {
  const half = `a${pair(radius, radius)} 0 1 0 `;
  return `m${pair(-radius, 0)}${half}${pair(2 * radius, 0)}${half}${pair(-2 * radius, 0)}z`;
}

// Headings and turns are in radians, clockwise from the right.
export const ray = (heading, length) => `l${pair(Math.cos(heading) * length, Math.sin(heading) * length)}`;

export function arc(heading, turn, radius) {
  const [x, y] = [Math.cos(heading) * radius, Math.sin(heading) * radius];
  const end = pair(Math.cos(heading + turn) * radius - x, Math.sin(heading + turn) * radius - y);
  return `m${pair(x, y)}a${pair(radius, radius)} 0 0 ${turn > 0 ? 1 : 0} ${end}`;
}
