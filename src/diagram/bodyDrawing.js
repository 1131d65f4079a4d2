import { extent } from "d3-array";
import { bodyPointsOf } from "../measure/named/catalog";
import { VIEWS } from "../measure/named/views";
import { closedCurve, flipped, knots, openCurve, whole } from "./curves";
import { BACK, FRONT, HALF_OUTLINE } from "./frontalBody";
import { SIDE } from "./sideBody";

function frontalDrawing({ hair, lines }) {
  return {
    outline: closedCurve(whole(knots(HALF_OUTLINE))),
    hair: closedCurve(whole(knots(hair))),
    lines: lines.map((text) => openCurve(knots(text)) + openCurve(flipped(knots(text)))).join(""),
    arm: null,
  };
}

function sideDrawing(view) {
  const facing = (text) => (view === "right" ? knots(text) : flipped(knots(text)));
  return {
    outline: closedCurve(facing(SIDE.outline)),
    hair: closedCurve(facing(SIDE.hair)),
    lines: SIDE.lines.map((text) => openCurve(facing(text))).join(""),
    arm: closedCurve(facing(SIDE.arm)),
  };
}

const FRONTAL = { front: FRONT, back: BACK };

/** SVG paths of a standing body in a view: its `outline`, `hair`, inner `lines` and, from the side, an `arm`. */
export const bodyDrawing = (view) => (FRONTAL[view] ? frontalDrawing(FRONTAL[view]) : sideDrawing(view));

const ACROSS = { right: 1, mid: 0, left: -1 };

/** Where a named measurement's points lie on that drawing. */
export function spotsOf(choice) {
  const frontal = FRONTAL[choice.view];
  return bodyPointsOf(choice).map(({ part, side }) => {
    const [x, y] = (frontal ?? SIDE).spots[part];
    return { x: x * VIEWS[choice.view].mirror * (frontal ? ACROSS[side ?? "mid"] : 1), y };
  });
}

const MARGIN = 9;
const MIN_SIDE = 38;
const CLOSE_UP_SIDE = 54;

/** The square of the drawing that shows the spots or, where they lie far apart, the one at `index`. */
export function windowOn(spots, index) {
  const [[left, right], [top, bottom]] = [extent(spots, ({ x }) => x), extent(spots, ({ y }) => y)];
  const side = Math.max(MIN_SIDE, right - left + 2 * MARGIN, bottom - top + 2 * MARGIN);
  const spot = spots[index];
  if (spot && side > CLOSE_UP_SIDE) return { x: spot.x / 2, y: spot.y, side: CLOSE_UP_SIDE };
  return { x: (left + right) / 4, y: (top + bottom) / 2, side };
}
