import { mean, median, sum } from "d3-array";
import { SURE_CONFIDENCE } from "../../body/landmarks";
import { isInside, toRadians } from "../../measure/geometry";
import { viewOf } from "../../measure/named/orientation";
import { throwIfCancelled } from "../../utils/errors";
import alignEars from "../alignEars";
import fitToOutline from "../fitToOutline";
import markOutline from "../markOutline";
import { combine } from "./combine";
import { PIPELINES } from "./landmarks";
import { lookAt } from "./lookAt";
import { clarityOf, evidenceOf, isHeadless, pairOf, portraitOf, toLandmarks } from "./sighting";

// A model's error changes with every crop, so the mean over many is steady. Each look is also taken mirrored, which
// makes a mirrored photo give mirrored points. In a round, the models run side by side and finish at about the same time.
const ROUNDS = [
  [
    { model: "heavy", weight: 3, scale: 0.95, degrees: 8 },
    { model: "full", weight: 1, scale: 0.9, degrees: -8 },
    { model: "full", weight: 1, scale: 0.85, degrees: 16 },
  ],
  [
    { model: "heavy", weight: 3, scale: 0.82, degrees: -5 },
    { model: "full", weight: 1, scale: 1.05, degrees: 4 },
    { model: "full", weight: 1, scale: 0.97, degrees: -20 },
  ],
].map((round) => round.flatMap((look) => [look, { ...look, degrees: -look.degrees, mirrored: true }]));

const WHOLE_BODY = ["ear", "shoulder", "elbow", "wrist", "hip", "knee", "ankle"];
// In torsos.
const AGREED_SPREAD = 0.05;
// Two pixels for each that the model sees. On smaller bodies, stopping early left angles an eighth less steady.
const SHARP_REGION_PX = 512;

const [LIKELY, CERTAIN] = [0.53, 0.73];
// Short of certain, a body with its head in the photo must have a fair face too, which a toy or a pet has not.
const FAIR_FACE = 0.52;

/** A body that the models only imagine has weak peaks, or moves with the crop. */
function conclude(looks, photo) {
  const body = combine(looks);
  const clarity = sum(looks, (look) => look.weight * clarityOf(look, photo)) / sum(looks, ({ weight }) => weight);
  const certainty = clarity - median(evidenceOf(body, photo).points, ({ spread }) => spread);
  const needed = isHeadless(body) || portraitOf(body, photo).heat >= FAIR_FACE ? LIKELY : CERTAIN;
  return { ...body, certainty, isPerson: certainty >= needed };
}

/** Whether more looks would add little: the body is large and whole, and they agree on every joint that shows. */
const isSettled = (sighting, photo) =>
  sighting.certainty >= CERTAIN &&
  sighting.region.size >= SHARP_REGION_PX &&
  WHOLE_BODY.flatMap((part) => pairOf(sighting, part)).every(
    (point) => isInside(point, photo) && (point.visibility < SURE_CONFIDENCE || point.spread <= AGREED_SPREAD),
  );

/**
 * A careful sighting of the body in a region, which says whether it `isPerson`. As looks come in, `onProgress` is
 * given a function that makes the same from those so far. Without `everyLook`, it stops once a round has settled the body.
 */
export async function refine(scene, region, { onProgress, everyLook = true } = {}) {
  const done = [];
  async function take({ model, weight, scale, degrees, mirrored }) {
    const crop = { ...region, size: scale * region.size, turn: region.turn + toRadians(degrees), mirrored };
    const look = { ...(await lookAt(scene, model, crop)), model, weight };
    done.push(look);
    onProgress?.(() => conclude(done, scene.photo));
    return look;
  }

  const outcomes = [];
  let sighting;
  for (const round of ROUNDS) {
    // A phone that has no memory for one model still gets the other's looks.
    outcomes.push(...(await Promise.allSettled(round.map(take))));
    throwIfCancelled(scene.signal);
    if (done.length === 0) throw outcomes[0].reason;
    const looks = outcomes.flatMap(({ value }) => value ?? []);
    sighting = { ...conclude(looks, scene.photo), looks, lacksLook: looks.length < outcomes.length };
    if (!everyLook && !sighting.lacksLook && isSettled(sighting, scene.photo)) break;
  }
  return sighting;
}

/**
 * A refined sighting with its points settled by the outline and the face, the `marks` on that outline, and its
 * `coverAt`. One that lacks a look stays as it is.
 */
export function finish({ photo }, sighting) {
  if (!sighting.isPerson || sighting.lacksLook) return sighting;
  const careful = sighting.looks.filter(({ model }) => model === "heavy");
  const coverAt = (point) => mean(careful, (look) => look.coverAt(point));
  const fitted = fitToOutline(sighting.points, coverAt);
  const view = isHeadless(sighting) ? null : viewOf(toLandmarks(sighting, photo), photo);
  return {
    ...sighting,
    points: view === "front" ? alignEars(fitted, photo) : fitted,
    marks: view ? markOutline(fitted, coverAt, view) : [],
    coverAt,
    pipeline: PIPELINES.refined,
  };
}
