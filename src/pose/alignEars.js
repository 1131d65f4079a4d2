// The model sees a head about twenty pixels wide, and half guesses its tilt. The photo has more: the two eyes and
// their brows mirror each other across the face's own axis.
import { cross, greatest, range } from "d3-array";
import { landmarksByName, SURE_CONFIDENCE } from "../body/landmarks";
import { along, directionTo, distance, moved, rotated } from "../measure/geometry";

// The face is read at this many pixels from ear to ear, which is about what a whole-body photo has.
const FACE_PX = 40;
// In those pixels, from midway between the eyes: one eye with its brow, and how far off the model's axis may be.
const [COLUMNS, ROWS] = [range(2, 15), range(-8, 5)];
const FIRST_GUESSES = cross(range(-2.5, 3, 1.25), range(-12, 13, 3), (aside, degrees) => ({ aside, degrees }));
const FINER_STEPS = [1, 0.5, 0.25, 0.12].map((share) => ({ aside: 0.6 * share, degrees: 1.5 * share }));
// At the first of each the tilt is only just sure, and at the second wholly: how alike the two halves are, which a
// fringe over one eye spoils, and how far the nose lies aside, in the head's widths.
const [LIKENESS, NOSE_ASIDE] = [
  [0.58, 0.85],
  [0.45, 0.15],
];

const confidenceAt = (value, [justSure, whollySure]) =>
  SURE_CONFIDENCE * Math.max(0.5, 1 + (value - justSure) / (whollySure - justSure));

/** Gives the brightness around the eyes at any place, as a logarithm, so that light from one side matters little. */
function readFace(photo, centre, across, width) {
  const [cos, sin] = [across.x, across.y].map((part) => (part * FACE_PX) / width);
  const row = (a, b) => [a, b, FACE_PX / 2 - a * centre.x - b * centre.y];
  const rgba = photo.read({ width: FACE_PX, height: FACE_PX, matrix: [...row(cos, sin), ...row(-sin, cos), 0, 0, 1] });
  const light = range(0, rgba.length, 4).map((at) => Math.log(40 + rgba[at] + 2 * rgba[at + 1] + rgba[at + 2]));
  const middle = (FACE_PX - 1) / 2;

  return (x, y) => {
    const column = Math.floor(middle + x);
    const line = Math.floor(middle + y);
    const right = middle + x - column;
    const at = line * FACE_PX + column;
    const upper = light[at] + right * (light[at + 1] - light[at]);
    const lower = light[at + FACE_PX] + right * (light[at + FACE_PX + 1] - light[at + FACE_PX]);
    return upper + (middle + y - line) * (lower - upper);
  };
}

/** How well the level edges on one side of an axis match those on the other, from −1 to 1. */
function likenessAbout(lightAt, { aside, degrees }) {
  const { x: cos, y: sin } = rotated({ x: 1, y: 0 }, degrees);
  const columnAt = (x) => ROWS.map((y) => lightAt(aside + x * cos - y * sin, x * sin + y * cos));
  let [both, ofOne, ofOther] = [0, 0, 0];
  for (const x of COLUMNS) {
    const [one, other] = [columnAt(x), columnAt(-x)];
    for (let row = 2; row < ROWS.length; row++) {
      const edge = one[row] - one[row - 2];
      const otherEdge = other[row] - other[row - 2];
      both += edge * otherEdge;
      ofOne += edge * edge;
      ofOther += otherEdge * otherEdge;
    }
  }
  return both / Math.sqrt(ofOne * ofOther) || 0;
}

function axisOf(lightAt) {
  const judged = (axis) => ({ ...axis, likeness: likenessAbout(lightAt, axis) });
  const bestOf = (axes) => greatest(axes, ({ likeness }) => likeness);
  let best = bestOf(FIRST_GUESSES.map(judged));
  for (const [key, step] of FINER_STEPS.flatMap(Object.entries)) {
    const from = best;
    best = bestOf([from, ...[-step, step].map((by) => judged({ ...from, [key]: from[key] + by }))]);
  }
  return best;
}

/** The landmarks, in pixels, of someone who faces the camera, with the ears turned to the tilt that the eyes show. */
export default function alignEars(landmarks, photo) {
  const body = landmarksByName(landmarks);
  const [across, width] = [directionTo, distance].map((between) => between(body.right_ear, body.left_ear));
  const { degrees, likeness } = axisOf(readFace(photo, body.mid_eye, across, width));
  const aside = Math.abs(along(across, body.mid_ear, body.nose)) / width;
  const atMost = Math.min(confidenceAt(likeness, LIKENESS), confidenceAt(aside, NOSE_ASIDE));
  const toLeft = rotated(across, atMost < SURE_CONFIDENCE ? 0 : degrees);
  const reaches = { left_ear: width / 2, right_ear: -width / 2 };
  return landmarks.map((point) =>
    point.landmark in reaches
      ? {
          ...point,
          ...moved(body.mid_ear, toLeft, reaches[point.landmark]),
          confidence: Math.min(point.confidence, atMost),
        }
      : point,
  );
}
