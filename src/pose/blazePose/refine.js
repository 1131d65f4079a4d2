import { median, sum } from "d3-array";
import { toRadians } from "../../measure/geometry";
import { throwIfCancelled } from "../../utils/errors";
import { combine } from "./combine";
import { PIPELINES } from "./landmarks";
import { lookAt } from "./lookAt";
import { clarityOf, evidenceOf, isHeadless, portraitOf } from "./sighting";

// A model's error changes with every crop, so the mean over many is steady. Each view is also taken mirrored, which
// makes a mirrored photo give mirrored points. The two models run side by side and finish at about the same time.
const VIEWS = [
  { model: "heavy", weight: 3, scale: 0.95, degrees: 8 },
  { model: "heavy", weight: 3, scale: 0.82, degrees: -5 },
  { model: "full", weight: 1, scale: 0.9, degrees: -8 },
  { model: "full", weight: 1, scale: 1.05, degrees: 4 },
  { model: "full", weight: 1, scale: 0.85, degrees: 16 },
  { model: "full", weight: 1, scale: 0.97, degrees: -20 },
].flatMap((view) => [view, { ...view, degrees: -view.degrees, mirrored: true }]);

const [LIKELY, CERTAIN] = [0.53, 0.73];
// Short of certain, a body with its head in the photo must have a fair face too, which a toy or a pet has not.
const FAIR_FACE = 0.48;

/** A body that the models only imagine has weak peaks, or moves with the crop. */
function conclude(views, photo) {
  const body = combine(views);
  const clarity = sum(views, (view) => view.weight * clarityOf(view, photo)) / sum(views, ({ weight }) => weight);
  const certainty = clarity - median(evidenceOf(body, photo).points, ({ spread }) => spread);
  const needed = isHeadless(body) || portraitOf(body, photo).heat >= FAIR_FACE ? LIKELY : CERTAIN;
  return { ...body, certainty, isPerson: certainty >= needed };
}

/**
 * A careful sighting of the body in a region, which says whether it `isPerson`. As views come in, `onProgress` is
 * given a function that makes the same from those so far.
 */
export async function refine(scene, region, onProgress) {
  const done = [];
  async function look({ model, weight, scale, degrees, mirrored }) {
    const crop = { ...region, size: scale * region.size, turn: region.turn + toRadians(degrees), mirrored };
    const view = { ...(await lookAt(scene, model, crop)), weight };
    done.push(view);
    onProgress?.(() => conclude(done, scene.photo));
    return view;
  }

  // A phone that has no memory for one model still gets the other's views.
  const outcomes = await Promise.allSettled(VIEWS.map(look));
  throwIfCancelled(scene.signal);
  if (done.length === 0) throw outcomes[0].reason;
  const views = outcomes.flatMap(({ value }) => value ?? []);
  return { ...conclude(views, scene.photo), ...(views.length === VIEWS.length && { pipeline: PIPELINES.refined }) };
}
