import { distance } from "../measure/geometry";
import { bodyOf, torsoLength } from "../body/landmarks";
import { ARMS, LEGS, swatchesOf, TRUNK } from "./createPalette";

const MAX_SIZE_RATIO = 1.35;
// In torsos: the model's wobble, and a sprinter's speed.
const MAX_JUMP = 0.5;
const MAX_SPEED_PER_SECOND = 12;
const SIZE_MEMORY = 0.8;

/**
 * What tells one person from another in an RGBA `picture`: place, size, and the swatches that are `strange` to the
 * palette. The joint at the end of a strange thigh or shin is `covered`: the model is sure of a passer-by's leg too.
 */
export function likenessOf(landmarks, picture, palette) {
  const body = bodyOf(landmarks, picture);
  const [arms, trunk, legs] = [ARMS, TRUNK, LEGS].map((segments) => swatchesOf(body, segments, picture));
  const judged = [...trunk, ...legs];
  const strange = judged.filter(palette.isStrange);
  return {
    hips: body.mid_hip,
    feet: body.mid_ankle,
    size: torsoLength(body),
    swatches: [...judged, ...arms],
    strange,
    isStranger: strange.length >= Math.max(2, judged.length / 2),
    covered: legs.filter((swatch) => strange.includes(swatch)).map(({ end }) => end),
  };
}

export function isSamePerson(known, seen, apartMs) {
  const reach = MAX_JUMP + (MAX_SPEED_PER_SECOND * Math.abs(apartMs)) / 1000;
  return (
    !seen.isStranger &&
    Math.max(seen.size / known.size, known.size / seen.size) <= MAX_SIZE_RATIO &&
    distance(known.hips, seen.hips) <= reach * known.size
  );
}

/** How far apart two sightings stand across the picture, in torsos. */
export const stepsBetween = (a, b) => Math.abs(a.feet.x - b.feet.x) / a.size;

/** Follows someone who walks nearer, but not someone larger who slides in front. */
export const updatedLikeness = (known, seen) => ({
  ...seen,
  size: SIZE_MEMORY * known.size + (1 - SIZE_MEMORY) * seen.size,
});
