import { LANDMARKS, OPPOSITE } from "./landmarks";
import { cropMatrix, regionAround, toPhoto } from "./region";
import { inputTensor, sigmoid } from "./tensors";

const INPUT = { side: 256, low: 0 };
const POINTS = 39;
const VALUES_PER_POINT = 5;
const HEATMAP_SIDE = 64;
const HEATMAP_REACH = 4.5;
// Most cells are colder than this, and weigh too little to be worth the arithmetic.
const COLD_LOGIT = -3;
// What the regressed position counts for; a clear peak weighs about a hundred times as much.
const REGRESSED_WEIGHT = 0.02;
// Two points after the named landmarks say where the model would rather have looked.
const [BODY_CENTRE, BODY_TOP] = [33, 34];

/**
 * One pass of a landmark model ("full" or "heavy") over a region. The sighting that it gives has `points`
 * (`{ x, y, visibility, heat }` in photo pixels, with a guess at their `depth` behind the hips in metres, ordered as
 * LANDMARKS), `presence` (the model's belief that a person is there),
 * `region` (where to look next) and `coverAt(point)`, which is 1 on the body and 0 beside it.
 */
export async function lookAt({ photo, run }, model, region) {
  const [values, [presence], mask, heatmap, world] = await run(model, () => inputTensor(photo, region, INPUT));

  function pointAt(index) {
    const at = (offset) => values[index * VALUES_PER_POINT + offset];
    const { u, v, heat } = settleOnHeatmap(heatmap, index, at(0) / INPUT.side, at(1) / INPUT.side);
    return { ...toPhoto(region, u, v), visibility: sigmoid(at(3)), heat, depth: world[3 * index + 2] };
  }

  return {
    presence,
    points: LANDMARKS.map((_, index) => pointAt(region.mirrored ? OPPOSITE[index] : index)),
    region: regionAround(pointAt(BODY_CENTRE), pointAt(BODY_TOP)),
    coverAt: readerOf(mask, region),
  };
}

function readerOf(mask, region) {
  const { side } = INPUT;
  const [a, b, left, c, d, top] = cropMatrix(region, side);
  return (point) => {
    const [x, y] = [a * point.x + b * point.y + left - 0.5, c * point.x + d * point.y + top - 0.5];
    if (!(Math.min(x, y) >= 0 && Math.max(x, y) < side - 1)) return 0;
    const at = Math.floor(y) * side + Math.floor(x);
    const [upper, lower] = [at, at + side].map((cell) => mask[cell] + (x % 1) * (mask[cell + 1] - mask[cell]));
    return sigmoid(upper + (y % 1) * (lower - upper));
  };
}

// The regressed position is rough, and the heatmap's peak beside it is better. The window fades out and has no
// threshold, since every hard edge would turn a small change in the photo into a jump of the point.
function settleOnHeatmap(heatmap, index, u, v) {
  const span = (centre) => [
    Math.max(0, Math.ceil(centre - HEATMAP_REACH)),
    Math.min(HEATMAP_SIDE - 1, Math.floor(centre + HEATMAP_REACH)),
  ];

  function centroidAround(from) {
    const [x, y] = [from.u * HEATMAP_SIDE, from.v * HEATMAP_SIDE];
    const [[left, right], [top, bottom]] = [span(x), span(y)];
    let [heat, total] = [0, REGRESSED_WEIGHT];
    let [columns, rows] = [total * u * HEATMAP_SIDE, total * v * HEATMAP_SIDE];
    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        const logit = heatmap[(row * HEATMAP_SIDE + column) * POINTS + index];
        if (logit < COLD_LOGIT) continue;
        const nearness = 1 - ((column - x) * (column - x) + (row - y) * (row - y)) / (HEATMAP_REACH * HEATMAP_REACH);
        if (nearness <= 0) continue;
        const cell = sigmoid(logit);
        const weight = cell * cell * cell * nearness;
        if (cell > heat) heat = cell;
        total += weight;
        columns += weight * column;
        rows += weight * row;
      }
    }
    return { u: columns / total / HEATMAP_SIDE, v: rows / total / HEATMAP_SIDE, heat };
  }

  return centroidAround(centroidAround({ u, v }));
}
