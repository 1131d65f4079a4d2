import { greatest, sum } from "d3-array";
import { formatAngle } from "../measure/format";
import { distance, toPixels } from "../measure/geometry";
import { isLevelled } from "../measure/level";
import { bodyOf, isSure, withMeasuredJoints } from "../body/landmarks";
import { SIZED_BONES } from "../body/parts";

const SAME_SCALE = 0.08;

// From the ground up: with the feet together, a lean or a shift of the body shows in full.
const ANCHORS = ["ankle", "knee", "hip", "shoulder"].flatMap((joint) =>
  ["mid", "left", "right"].map((side) => `${side}_${joint}`),
);

/** Of the bones' lengths in the two photos, those that agree on a scale. The rest point toward the camera in one. */
function agreeing(lengths) {
  const scaleOf = ([left, right]) => Math.log(left / right);
  const groups = lengths.map((bone) =>
    lengths.filter((other) => Math.abs(scaleOf(other) - scaleOf(bone)) <= SAME_SCALE),
  );
  return greatest(groups, (group) => sum(group, ([left, right]) => Math.sqrt(left * right)));
}

function byBody(items) {
  const bodies = items.map(({ landmarks = [], photo }) => bodyOf(landmarks, photo));
  const seen = (name) => bodies.every((body) => isSure(body[name]));
  // Bones keep their length as a person bends, where standing height would shrink and scale a slouch away.
  const lengths = SIZED_BONES.filter(({ ends }) => ends.every(seen)).map(({ ends: [a, b] }) =>
    bodies.map((body) => distance(body[a], body[b])),
  );
  const bones = agreeing(lengths);
  if (!bones?.length) return null;
  const anchor = ANCHORS.find(seen);
  return bodies.map((body, side) => ({ ...body[anchor], size: sum(bones, (bone) => bone[side]) }));
}

const byFrame = (items) => items.map(({ photo }) => ({ ...toPixels({ x: 0.5, y: 0.5 }, photo), size: photo.height }));

const NO_BODY = "No body was found to go by, so the photos are lined up by their edges.";
const VISIBLE_ROLL_DEG = 0.5;

function rollCaution(photos, decimals) {
  const roll = photos.every(isLevelled) ? Math.abs(photos[0].levelDeg - photos[1].levelDeg) : 0;
  return roll < VISIBLE_ROLL_DEG
    ? null
    : `The camera’s tilt differs by ${formatAngle(roll, decimals)} between these photos.`;
}

/**
 * Where the right photo goes, as a `box` in fractions of the left one, for the two bodies to coincide. It is only moved
 * and scaled: turning it would hide a change of lean. `caution` is a sentence for the user, or null.
 */
export function alignmentOf(left, right, decimals) {
  const found = byBody([left, right]) ?? byBody([left, right].map(withMeasuredJoints));
  const [target, source] = found ?? byFrame([left, right]);
  const scale = target.size / source.size;
  const box = {
    x: (target.x - source.x * scale) / left.photo.width,
    y: (target.y - source.y * scale) / left.photo.height,
    width: (right.photo.width * scale) / left.photo.width,
    height: (right.photo.height * scale) / left.photo.height,
  };
  return { box, caution: found ? rollCaution([left.photo, right.photo], decimals) : NO_BODY };
}
