import { LANDMARKS, oppositeOf } from "./landmarks";
import { regionAround, toPhoto } from "./region";
import { inputTensor, sigmoid } from "./tensors";

const INPUT = { side: 256, low: 0 };
const POINTS = 39;
const VALUES_PER_POINT = 5;
const HEATMAP_SIDE = 64;
const HEATMAP_REACH = 3;
// Two points after the named landmarks say where the model would rather have looked.
const [BODY_CENTRE, BODY_TOP] = [33, 34];
export const OPPOSITE = LANDMARKS.map((name) => LANDMARKS.indexOf(oppositeOf(name)));

/**
 * One pass of a landmark model ("full" or "heavy") over a region. The sighting that it gives has `points`
 * (`{ x, y, depth, visibility, heat }` in photo pixels, ordered as LANDMARKS), `presence` (the model's belief that a
 * person is there) and `region` (where to look next).
 */
export async function lookAt({ models, photo, signal }, model, region) {
  const [values, [presence], , heatmap] = await models.run(model, () => inputTensor(photo, region, INPUT), signal);

  function pointAt(index) {
    const at = (offset) => values[index * VALUES_PER_POINT + offset];
    const { u, v, heat } = settleOnHeatmap(heatmap, index, at(0) / INPUT.side, at(1) / INPUT.side);
    return { ...toPhoto(region, u, v), depth: (at(2) / INPUT.side) * region.size, visibility: sigmoid(at(3)), heat };
  }

  return {
    presence,
    points: LANDMARKS.map((_, index) => pointAt(region.mirrored ? OPPOSITE[index] : index)),
    region: regionAround(pointAt(BODY_CENTRE), pointAt(BODY_TOP)),
  };
}

// The regressed position is rough; where the heatmap has a clear peak beside it, the peak's centroid is better.
function settleOnHeatmap(heatmap, index, u, v) {
  const span = (fraction) => {
    const cell = Math.floor(fraction * HEATMAP_SIDE);
    return [Math.max(0, cell - HEATMAP_REACH), Math.min(HEATMAP_SIDE - 1, cell + HEATMAP_REACH)];
  };
  const [[left, right], [top, bottom]] = [span(u), span(v)];
  let [heat, total, columns, rows] = [0, 0, 0, 0];
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const weight = sigmoid(heatmap[(row * HEATMAP_SIDE + column) * POINTS + index]);
      if (weight > heat) heat = weight;
      total += weight;
      columns += weight * column;
      rows += weight * row;
    }
  }
  return heat >= 0.5 ? { u: columns / total / HEATMAP_SIDE, v: rows / total / HEATMAP_SIDE, heat } : { u, v, heat };
}
