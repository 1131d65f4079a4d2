import { max } from "d3-array";
import { distance } from "../../measure/geometry";
import { regionAround } from "./region";
import { isHeadless, middleOf, pairOf } from "./sighting";

// BlazePose anchors a body on its face. Where the photo cuts the head off, a crude upper body painted just outside
// the photo gives it that anchor. Nothing painted is ever offered, since it lies outside the photo.

const [SKIN, HAIR, LIPS, SHIRT] = ["#d7a587", "#322319", "#8c4646", "#787d87"];
const REGION_TORSOS = 4.6;
const TORSO_PER_LEG = 0.64;

/** In torsos (hips to shoulders), from the middle of the hips. `round` is 1 for an oval. */
const box = (color, across, up, width, height, round = 1) => ({
  color,
  rect: { x: across - width / 2, y: -up - height / 2, width, height },
  rx: (round * width) / 2,
  ry: (round * height) / 2,
});

const BACK = [box(SHIRT, 0, 0.38, 0.72, 1.5, 0.4), box(SKIN, 0, 1.19, 0.17, 0.29), box(HAIR, 0, 1.45, 0.38, 0.46)];
const FRONT = [
  ...BACK,
  box(SKIN, 0, 1.4, 0.32, 0.41),
  box(HAIR, -0.067, 1.44, 0.06, 0.04),
  box(HAIR, 0.067, 1.44, 0.06, 0.04),
  box(LIPS, 0, 1.3, 0.115, 0.04),
];

/** The region for a body with its hips at `x`, `y`, completed by the mannequin. `torso` is in photo pixels. */
export function withMannequin({ x, y, torso, turn = 0, fromBehind = false }) {
  const [cos, sin] = [torso * Math.cos(turn), torso * Math.sin(turn)];
  const backdrop = { matrix: [cos, -sin, x, sin, cos, y, 0, 0, 1], boxes: fromBehind ? BACK : FRONT };
  return { x, y, turn, size: REGION_TORSOS * torso, backdrop, fromBehind };
}

/** Where to look after a sighting: round its body, with the mannequin if its head is above the photo. */
export function nextRegion(sighting, fromBehind) {
  if (!isHeadless(sighting)) return sighting.region;
  const [hips, shoulders] = ["hip", "shoulder"].map((part) => middleOf(sighting, part));
  if (shoulders.y >= 0) {
    const { turn } = regionAround(hips, shoulders);
    return withMannequin({ ...hips, torso: distance(hips, shoulders), turn, fromBehind });
  }
  const [hip, knee, ankle] = ["hip", "knee", "ankle"].map((part) => pairOf(sighting, part));
  const leg = max([0, 1], (side) => distance(hip[side], knee[side]) + distance(knee[side], ankle[side]));
  // However short the legs look, the painted head has to clear the photo's top edge.
  return withMannequin({ ...hips, torso: Math.max(TORSO_PER_LEG * leg, 0.9 * hips.y), fromBehind });
}
