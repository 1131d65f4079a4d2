import { greatest } from "d3-array";
import { distance, isInside, moved, rotated, turnBetween, vector } from "../../measure/geometry";
import { falling } from "../../utils/ramps";
import { locate } from "./locate";
import { lookAt } from "./lookAt";
import { nextRegion } from "./mannequin";
import { finish, refine } from "./refine";
import { clarityOf, middleOf, pairOf, toLandmarks } from "./sighting";

// Lower than for finding someone: a moving body is blurred, and is known to be there.
const STILL_THERE = 0.4;
// Past this share of the region, the body was too far off-centre for an exact reading.
const MOVED = 0.08;
// With one leg bent and one straight, the quick model puts both knees in between, and only a weak peak tells of it.
const CLEAR_KNEE = 0.62;
// A point with a peak as weak as this is as likely wrong as right.
const DOUBTFUL_HEAT = 0.33;
// Both in torsos.
const KNEES_APART = 0.25;
const STEADY_SPREAD = 0.08;
const IN_PROFILE = [0.3, 0.5];
// Side-on, the model leaves out this share of what a shoulder or an elbow bends beyond the usual.
const ARM_PULL = { share: 0.04, fromDeg: 80, fadeDeg: 30 };

async function findAfresh(scene, near) {
  const sighting = await locate(scene, near);
  return sighting && (sighting.isPerson || (await refine(scene, sighting.region)).isPerson) ? sighting : null;
}

function hasUnclearKnee(sighting, photo) {
  const knees = pairOf(sighting, "knee");
  const isLying = Math.cos(sighting.region.turn) < 0.3;
  const watched = isLying ? knees : [greatest(knees, ({ visibility }) => visibility)];
  return sighting.presence > STILL_THERE && watched.some((knee) => isInside(knee, photo) && knee.heat < CLEAR_KNEE);
}

async function catchUp(scene, last) {
  const sighting = await lookAt(scene, "full", last);
  const next = nextRegion(sighting, last.fromBehind);
  const hasMoved = distance(next, last) + Math.abs(next.size - last.size) / 4 > MOVED * last.size;
  const quick = hasMoved ? await lookAt(scene, "full", next) : sighting;
  if (!hasUnclearKnee(quick, scene.photo)) return quick;
  // A phone may have no memory for the heavy model.
  return lookAt(scene, "heavy", nextRegion(quick, last.fromBehind)).catch(() => quick);
}

const torsoOf = (sighting) => distance(middleOf(sighting, "hip"), middleOf(sighting, "shoulder"));

/** The model calls a far leg hidden out of habit. Where it stands clear of the near one, its peak tells better. */
function withConfidenceInMotion(sighting, photo) {
  const legsApart = distance(...pairOf(sighting, "knee")) > KNEES_APART * torsoOf(sighting);
  return toLandmarks({ ...sighting, marks: [] }, photo).map((point, index) => {
    const { heat, depth, spread = 0 } = sighting.points[index];
    const isClear = legsApart && /knee|ankle/.test(point.landmark) && heat >= CLEAR_KNEE && spread < STEADY_SPREAD;
    const confidence = isClear && point.confidence > 0 ? Math.max(point.confidence, CLEAR_KNEE) : point.confidence;
    return { ...point, depth, confidence: Math.min(confidence, heat / DOUBTFUL_HEAT / 2) };
  });
}

/** The turn that gives a bend back what was left out. It fades toward a half turn, where the two ways meet. */
function pullOn(bendDeg) {
  const { share, fromDeg, fadeDeg } = ARM_PULL;
  const size = Math.abs(bendDeg);
  return Math.sign(bendDeg) * share * Math.max(0, size - fromDeg) * Math.min(1, (180 - size) / fadeDeg);
}

function withoutArmPull(sighting) {
  const [hips, shoulders, elbows, wrists] = ["hip", "shoulder", "elbow", "wrist"].map((part) => pairOf(sighting, part));
  const weight = falling(distance(...shoulders) / torsoOf(sighting), IN_PROFILE);
  const places = new Map();
  shoulders.forEach((shoulder, side) => {
    const [upperArm, forearm] = [vector(shoulder, elbows[side]), vector(elbows[side], wrists[side])];
    const lift = weight * pullOn(turnBetween(vector(shoulder, hips[side]), upperArm));
    const fold = weight * pullOn(turnBetween(upperArm, forearm));
    const elbow = moved(shoulder, rotated(upperArm, lift), 1);
    places.set(elbows[side], elbow).set(wrists[side], moved(elbow, rotated(forearm, lift + fold), 1));
  });
  return { ...sighting, points: sighting.points.map((point) => ({ ...point, ...places.get(point) })) };
}

const readClosely = async (scene, region) => finish(scene, await refine(scene, region));

/**
 * A quick look at a video frame: null, or `{ landmarks, region }` with all 33 landmarks and their `depth`. Given the
 * result for a nearby frame as `previous` it stays on that person, and `precise` then reads it with
 * every look that a photo gets.
 */
export async function track(scene, { previous, near, precise }) {
  const resume = precise ? readClosely : catchUp;
  const sighting = await (previous ? resume(scene, previous.region) : findAfresh(scene, near));
  if (!sighting || clarityOf(sighting, scene.photo) < STILL_THERE) return null;
  const region = previous ? nextRegion(sighting, previous.region.fromBehind) : sighting.region;
  const landmarks = withConfidenceInMotion(withoutArmPull(sighting), scene.photo);
  return { landmarks, region };
}
