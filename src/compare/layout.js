import { partOf } from "../body/landmarks";
import { columnAround } from "../overlay/framing";
import { toFraction } from "../overlay/steps";
import { intersection } from "../overlay/viewport";

const NEARLY_ALL = 0.98;
const LEAST_COLUMN_WIDTH = 0.55;
const BODY_ENDS = [
  ["ear", "shoulder"],
  ["knee", "ankle"],
];

const shapeOf = ({ width, height }, crop) => (width * (crop?.width ?? 1)) / (height * (crop?.height ?? 1));

/** Sizes in whole pixels that put two photos, or their crops, side by side at one height within a `longSide` square. */
export function sideBySide(photos, crops, { longSide, gap }) {
  const shapes = photos.map((photo, index) => shapeOf(photo, crops[index]));
  const height = Math.max(1, Math.min(longSide, Math.floor((longSide - gap) / (shapes[0] + shapes[1]))));
  return shapes.map((shape) => ({ width: Math.max(1, Math.round(shape * height)), height }));
}

/** The fractions of a photo, lying at `box`, that show in `frame`. Undefined where that is all of it. */
export function visiblePart(box, frame) {
  const shown = intersection(box, frame);
  const [width, height] = [shown.width / box.width, shown.height / box.height];
  if (width * height > NEARLY_ALL) return undefined;
  return { ...toFraction(shown, box), width, height };
}

/** The region that a pane opens on: the strip around a whole measured body, or undefined if less of one is measured. */
export function bodyColumnOf({ photo, measurements }) {
  const joints = measurements.flatMap(({ points }) => points.flatMap(({ landmark }) => landmark ?? []));
  const isWhole = BODY_ENDS.every((end) => joints.some((joint) => end.includes(partOf(joint))));
  return isWhole ? columnAround(measurements, photo, LEAST_COLUMN_WIDTH) : undefined;
}
