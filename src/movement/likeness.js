import { mean, median } from "d3-array";
import { distance } from "../measure/geometry";
import { bodyOf, torsoLength } from "../measure/named/body";
import { isInside } from "../pose/region";

// Left and right are pooled, since the model may swap them.
const PATCHES = [
  ["shoulder", "hip"],
  ["hip", "knee"],
  ["knee", "ankle"],
];
const STOPS = [0.15, 0.3, 0.45, 0.6, 0.75];
// An arm that swings off the trunk changes the colours by up to about 50 of 255.
const MAX_COLOUR_CHANGE = 60;
const MAX_SIZE_RATIO = 1.4;
// In torsos: the model's wobble, and a sprinter's speed.
const MAX_JUMP = 0.5;
const MAX_SPEED_PER_SECOND = 12;
const MEMORY = 0.9;

function colourAlong(body, [from, to], picture) {
  const offsets = ["left", "right"]
    .flatMap((side) => {
      const [a, b] = [body[`${side}_${from}`], body[`${side}_${to}`]];
      return STOPS.map((share) => ({ x: a.x + share * (b.x - a.x), y: a.y + share * (b.y - a.y) }));
    })
    .filter((point) => isInside(point, picture))
    .map(({ x, y }) => 4 * (Math.floor(y) * picture.width + Math.floor(x)));
  return [0, 1, 2].map((channel) => median(offsets, (offset) => picture.data[offset + channel]));
}

/** What tells one person from another in an RGBA `picture`: place, size and the colours of trunk, thigh and shin. */
export function likenessOf(landmarks, picture, timeMs) {
  const body = bodyOf(landmarks, picture);
  const colours = PATCHES.flatMap((patch) => colourAlong(body, patch, picture));
  return { timeMs, hips: body.mid_hip, feet: body.mid_ankle, size: torsoLength(body), colours };
}

export function isSamePerson(known, seen) {
  // A patch outside the picture has no colour, and the mean leaves it out.
  const colourChange = Math.sqrt(mean(seen.colours, (value, index) => (value - known.colours[index]) ** 2) ?? 0);
  const reach = MAX_JUMP + (MAX_SPEED_PER_SECOND * Math.abs(seen.timeMs - known.timeMs)) / 1000;
  const sizeChange = Math.log(seen.size / known.size) / Math.log(MAX_SIZE_RATIO);
  const looksAlike = Math.hypot(colourChange / MAX_COLOUR_CHANGE, sizeChange) <= 1;
  return looksAlike && distance(known.hips, seen.hips) <= reach * known.size;
}

/** How far apart two sightings stand across the picture, in torsos. */
export const stepsBetween = (a, b) => Math.abs(a.feet.x - b.feet.x) / a.size;

/** Follows slow changes of light and distance, but not someone who slides in front. */
export function updatedLikeness(known, seen) {
  const blend = (old, fresh) => MEMORY * old + (1 - MEMORY) * fresh || (fresh ?? old);
  const colours = seen.colours.map((value, index) => blend(known.colours[index], value));
  return { ...seen, size: blend(known.size, seen.size), colours };
}
