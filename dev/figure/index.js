import { disc } from "./brush";
import frontBody from "./frontBody";
import frontSkeleton from "./frontSkeleton";
import { completePose } from "./pose";
import { DOOR_EDGE, floorShadow, FURNITURE, ROOM, SHADOW_FILL } from "./room";
import sideBody from "./sideBody";
import sideSkeleton from "./sideSkeleton";
import { STICKER } from "./tones";
import { add, rigid } from "./warps";

export { squatPose } from "./pose";

const STATURE = 170;
const MIDDLE = [0, STATURE / 2];
const ENDS = { crown: [0, STATURE], left_sole: [0, 0], right_sole: [0, 0] };
const VIEWS = {
  front: { skeletonOf: frontSkeleton, bodyOf: frontBody, flip: 1 },
  back: { skeletonOf: frontSkeleton, bodyOf: frontBody, flip: -1 },
  right: { skeletonOf: sideSkeleton, bodyOf: sideBody, flip: 1 },
  left: { skeletonOf: sideSkeleton, bodyOf: sideBody, flip: -1 },
};

function namedJoints(skeleton) {
  const sided = ["left", "right"].flatMap((side) =>
    Object.entries(skeleton[side].joints).map(([name, at]) => [
      name === "mouth" ? `mouth_${side}` : `${side}_${name}`,
      at,
    ]),
  );
  return [...Object.entries(skeleton.joints), ...sided];
}

/**
 * Draws the figure in its room.
 *
 * - `view`: the side of the body that the camera sees. From "right", the figure faces the picture's right.
 * - `pose`: clinical angles, listed in pose.js.
 * - `x`, `y`, `scale`: the middle of the standing figure, and its height, as fractions of the picture.
 * - `rollDeg`, `camera`: the phone's roll, + clockwise as its screen is faced, and which (unmirrored) camera shoots.
 * - `turnDeg`: turns the body alone, clockwise; ±90 lays it down.
 * - `furniture`: a "couch" to lie on, or a "desk" with its chair.
 * - `stickers`: names of the points that wear one.
 * - `room`, `person`: false leaves that out. Without the room the ground is transparent.
 *
 * Returns the `svg`; the true `landmarks` as a detector lists them, with bony points added; the same by name in
 * `points`; the `ends` that the outline of the standing figure would add; and two points on the upright `doorFrame`.
 * All are fractions of the picture.
 */
export function drawFigure({
  view = "front",
  pose = {},
  width = 1200,
  height = 1600,
  x = 0.5,
  y = 0.52,
  scale = 0.78,
  rollDeg = 0,
  camera = "back",
  turnDeg = 0,
  furniture,
  stickers = [],
  room = true,
  person = true,
} = {}) {
  const { skeletonOf, bodyOf, flip } = VIEWS[view];
  const skeleton = skeletonOf(completePose(pose), view);
  const pixelsPerCm = (scale * height) / STATURE;
  const feet = [x * width, (y + scale / 2) * height];
  const centre = [width / 2, height / 2];
  const sceneDeg = camera === "front" ? rollDeg : -rollDeg;

  const roll = rigid(centre, centre, sceneDeg);
  const turn = rigid(MIDDLE, MIDDLE, -turnDeg);
  const inPicture = (at) => {
    const pixel = roll(add(feet, [at[0] * pixelsPerCm, -at[1] * pixelsPerCm]));
    return { x: pixel[0] / width, y: pixel[1] / height };
  };
  const joints = person ? namedJoints(skeleton) : [];
  const points = joints.map(([name, at]) => [name, inPicture(turn([at[0] * flip, at[1]]))]);

  const shadow = turnDeg ? "" : floorShadow(skeletonOf === sideSkeleton ? 5 : 0, 0.6, 27);
  const worn = joints.filter(([name]) => stickers.includes(name)).map(([, at]) => disc(at, 0.95, STICKER));
  const parts = [shadow, ...bodyOf(skeleton, view).flat(2), ...worn];
  const body = `<g transform="rotate(${-turnDeg} ${MIDDLE}) scale(${flip} 1)">${parts.join("")}</g>`;
  const furnished = furniture ? `<g transform="scale(${flip} 1)">${FURNITURE[furniture]}</g>` : "";
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
<g transform="rotate(${sceneDeg} ${centre}) translate(${feet}) scale(${pixelsPerCm} ${-pixelsPerCm})" stroke-linecap="round" stroke-linejoin="round">
${SHADOW_FILL}${room ? ROOM : ""}${furnished}${person ? body : ""}</g></svg>`;

  return {
    svg,
    width,
    height,
    landmarks: points.map(([landmark, point]) => ({ landmark, ...point, confidence: 1 })),
    points: Object.fromEntries(points),
    ends: Object.entries(ENDS).map(([landmark, at]) => ({ landmark, ...inPicture(turn(at)), confidence: 1 })),
    doorFrame: DOOR_EDGE.map(inPicture),
  };
}
