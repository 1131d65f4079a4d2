import { cumsum, mean, sort } from "d3-array";
import { bodyOf, isSure, torsoLength, withMeasuredJoints } from "../body/landmarks";
import { BONES } from "../body/parts";
import { formatAngle } from "../measure/format";
import { distance, toPixels, turnBetween, vector } from "../measure/geometry";
import { isLevelled } from "../measure/level";

// From the ground up: with the feet together, a lean or a shift of the body shows in full.
const ANCHORS = ["ankle", "knee", "hip", "shoulder"].flatMap((joint) =>
  ["mid", "left", "right"].map((side) => `${side}_${joint}`),
);

// How far a bone seems to turn, and a foot to move (in torsos), between two detections of a body that kept still.
const STILL = { degrees: 5, torsos: 0.1 };
const FOOT = ["ankle", "heel", "foot_index"];
// A shorter bone is seen end-on, as the shoulders are from the side.
const LEAST_BONE_TORSOS = 0.05;

/**
 * Each bone's two lengths suggest a scale. Gives a function for the scale that a share of them, from 0 to 1, fall
 * short of; or null without bones. A bone that has swung in the picture has probably swung toward the camera too, and
 * looks shorter for it, so it counts for less.
 */
function scalesOfBones(bodies, seen) {
  const least = bodies.map((body) => LEAST_BONE_TORSOS * torsoLength(body));
  const suggestions = Object.values(BONES)
    .flat()
    .filter(({ ends }) => ends.every(seen))
    .flatMap(({ ends: [a, b] }) => {
      const [left, right] = bodies.map((body) => distance(body[a], body[b]));
      const swing = Math.abs(turnBetween(...bodies.map((body) => vector(body[a], body[b]))));
      return left > least[0] && right > least[1] ? { scale: left / right, weight: 1 / (STILL.degrees + swing) } : [];
    });
  if (suggestions.length === 0) return null;
  const inOrder = sort(suggestions, ({ scale }) => scale);
  const weights = cumsum(inOrder, ({ weight }) => weight);
  return (share) => inOrder[weights.findIndex((soFar) => soFar >= share * weights[weights.length - 1])].scale;
}

/** "left", "right" or "mid" for both: the foot that has at most pivoted between the two pictures, if there is one. */
function plantedFoot([left, right], seen, frameScale) {
  const stays = (name) =>
    seen(name) &&
    distance(left[name], { x: right[name].x * frameScale, y: right[name].y * frameScale }) <=
      STILL.torsos * torsoLength(left);
  const sides = ["left", "right"].filter((side) => FOOT.some((part) => stays(`${side}_${part}`)));
  return sides.length > 1 ? "mid" : sides[0];
}

/** The `scale` for the right photo, and the `anchors` that are to meet, one in each photo's pixels. */
function byBody(items, frameScale) {
  const bodies = items.map(({ landmarks = [], photo }) => bodyOf(landmarks, photo));
  const seen = (name) => bodies.every((body) => isSure(body[name]));
  const at = (name) => bodies.map((body) => body[name]);
  const [scaleAt, lowest] = [scalesOfBones(bodies, seen), ANCHORS.find(seen)];
  if (!scaleAt || !lowest) return null;

  // A foot that has not moved means a camera that has not, unless nearly all the bones say otherwise.
  const foot = plantedFoot(bodies, seen, frameScale);
  return foot && scaleAt(0.1) <= frameScale && frameScale <= scaleAt(0.9)
    ? { scale: frameScale, anchors: at(`${foot}_ankle`) }
    : { scale: mean([0.3, 0.4, 0.5, 0.6, 0.7], scaleAt), anchors: at(lowest) };
}

const VISIBLE_ROLL_DEG = 0.5;

function rollCaution(photos, decimals) {
  const roll = photos.every(isLevelled) ? Math.abs(photos[0].levelDeg - photos[1].levelDeg) : 0;
  return roll < VISIBLE_ROLL_DEG
    ? null
    : `The camera’s tilt differs by ${formatAngle(roll, decimals)} between these photos.`;
}

/**
 * Where the right photo goes, as a `box` in fractions of the left one, for the two bodies to coincide. It is only moved
 * and scaled: turning it would hide a change of lean. `size` is the user's own factor on that scale. `caution` is for
 * the user, or null; `byEdges` tells that there was no body to go by.
 */
export function alignmentOf(left, right, { decimals, size = 1 } = {}) {
  const photos = [left.photo, right.photo];
  const frameScale = left.photo.height / right.photo.height;
  const found = byBody([left, right], frameScale) ?? byBody([left, right].map(withMeasuredJoints), frameScale);
  const [target, source] = found?.anchors ?? photos.map((photo) => toPixels({ x: 0.5, y: 0.5 }, photo));
  const scale = (found?.scale ?? frameScale) * size;
  const box = {
    x: (target.x - source.x * scale) / left.photo.width,
    y: (target.y - source.y * scale) / left.photo.height,
    width: (right.photo.width * scale) / left.photo.width,
    height: (right.photo.height * scale) / left.photo.height,
  };
  const byEdges = `${left.cause ?? right.cause ?? "No body was found to go by."} The photos are lined up by their edges.`;
  return { box, byEdges: !found, caution: found ? rollCaution(photos, decimals) : byEdges };
}
