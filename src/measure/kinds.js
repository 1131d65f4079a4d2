/** The shapes that a measurement can have. `form` says how its points make angles. */
export const KINDS = {
  angle: { title: "Angle", minPoints: 3, maxPoints: 3, form: "vertex" },
  consecutive: { title: "Consecutive", minPoints: 4, maxPoints: 5, form: "vertex" },
  tilt: { title: "Tilt", minPoints: 3, maxPoints: 5, form: "tilt" },
  line: { title: "Line", minPoints: 2, maxPoints: 2, form: "tilt" },
  twoLines: { title: "Two lines", minPoints: 4, maxPoints: 4, form: "between" },
};

export const REFERENCES = { horizontal: "Horizontal", vertical: "Vertical" };

export const needsReference = (kind) => KINDS[kind].form === "tilt";

const POINTS_PER_ANGLE = { tilt: 2, vertex: 3, between: 4 };

function runs(count, length, step = 1) {
  const found = [];
  for (let start = 0; start + length <= count; start += step) {
    found.push(Array.from({ length }, (_, offset) => start + offset));
  }
  return found;
}

/** For each angle that the points placed so far give, the indices of the points that make it. */
export const angleSpans = ({ kind, points }) => runs(points.length, POINTS_PER_ANGLE[KINDS[kind].form]);

/** The index pairs that are joined by a line. */
export const segmentsOf = ({ kind, points }) => runs(points.length, 2, KINDS[kind].form === "between" ? 2 : 1);
