import { sum } from "d3-array";
import { formatAngle } from "../format";
import { distance, toPixels } from "../geometry";
import { isLevelled } from "../level";
import { bodyOf, isSure } from "../named/body";

// Bones keep their length as a person bends, where standing height would shrink and scale a slouch away.
const BONES = [
  ["mid_hip", "mid_shoulder"],
  ...["left", "right"].flatMap((side) => [
    [`${side}_hip`, `${side}_knee`],
    [`${side}_knee`, `${side}_ankle`],
  ]),
];
const UPPER_BONES = ["left", "right"].flatMap((side) => [
  [`${side}_shoulder`, `${side}_elbow`],
  [`${side}_shoulder`, `${side}_ear`],
]);

// From the ground up: with the feet together, a lean or a shift of the body shows in full.
const ANCHORS = ["ankle", "knee", "hip", "shoulder"].flatMap((joint) =>
  ["mid", "left", "right"].map((side) => `${side}_${joint}`),
);

function byBody(items) {
  const bodies = items.map(({ landmarks = [], photo }) => bodyOf(landmarks, photo));
  const seen = (name) => bodies.every((body) => isSure(body[name]));
  const bones = [BONES, UPPER_BONES]
    .map((list) => list.filter((ends) => ends.every(seen)))
    .find(({ length }) => length);
  if (!bones) return null;
  const anchor = ANCHORS.find(seen);
  return bodies.map((body) => ({ ...body[anchor], size: sum(bones, ([a, b]) => distance(body[a], body[b])) }));
}

const byFrame = (items) => items.map(({ photo }) => ({ ...toPixels({ x: 0.5, y: 0.5 }, photo), size: photo.height }));

const NO_BODY = "No body was found in both photos, so they are lined up by their frames.";
const VISIBLE_ROLL_DEG = 0.5;

function rollCaution(...photos) {
  const roll = photos.every(isLevelled) ? Math.abs(photos[0].levelDeg - photos[1].levelDeg) : 0;
  return roll < VISIBLE_ROLL_DEG ? null : `The camera’s tilt differs by ${formatAngle(roll, 1)} between these photos.`;
}

/**
 * Where the right photo goes, as a `box` in fractions of the left one, for the two bodies to coincide. It is only moved
 * and scaled: turning it would hide a change of lean. `caution` is a sentence for the user, or null.
 */
export function alignmentOf(left, right) {
  const found = byBody([left, right]);
  const [target, source] = found ?? byFrame([left, right]);
  const scale = target.size / source.size;
  const box = {
    x: (target.x - source.x * scale) / left.photo.width,
    y: (target.y - source.y * scale) / left.photo.height,
    width: (right.photo.width * scale) / left.photo.width,
    height: (right.photo.height * scale) / left.photo.height,
  };
  return { box, caution: found ? rollCaution(left.photo, right.photo) : NO_BODY };
}
