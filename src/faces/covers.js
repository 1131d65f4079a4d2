import { least, max, mean } from "d3-array";
import { clamp } from "../utils/clamp";
import { distance, toPixels } from "../measure/geometry";
import { bodyOf, isOnFace, torsoLength } from "../body/landmarks";

// A cover is a disc `{ x, y, radius }`: its centre in fractions of the photo, its radius as a share of the long side.

// Radii that reach past the chin and the hairline: in torsos, in the reach of the face's landmarks, and in face boxes.
const HEAD = { torsos: 0.3, reaches: 1.7, faceBoxes: 0.45 };
// Below this confidence, a face on the measured person's own limb is a hand, a knee or a shoe.
const SURE_FACE = 0.7;
const RADIUS = { least: 0.01, usual: 0.07, most: 0.7 };

const longSide = (photo) => Math.max(photo.width, photo.height);
const apart = (a, b, photo) => distance(toPixels(a, photo), toPixels(b, photo)) / longSide(photo);
const onPhoto = (cover) => ({ ...cover, x: clamp(cover.x, 0, 1), y: clamp(cover.y, 0, 1) });

function headCover(landmarks, photo) {
  const face = landmarks.filter(({ landmark }) => isOnFace(landmark));
  if (face.length === 0) return null;
  const centre = { x: mean(face, ({ x }) => x), y: mean(face, ({ y }) => y) };
  const reach = max(face, (point) => apart(centre, point, photo));
  const torso = torsoLength(bodyOf(landmarks, photo)) / longSide(photo);
  return { ...centre, radius: Math.max(HEAD.torsos * torso, HEAD.reaches * reach) };
}

/** Covers for the head in a pose's `landmarks`, and for everyone else among the `faces` that the detector saw. */
export function proposeCovers({ landmarks, faces }, photo) {
  const head = headCover(landmarks, photo);
  const isOnLimb = (face) => landmarks.some((point) => apart(point, face, photo) <= face.size / 2);
  const found = faces
    .filter((face) => face.confidence >= SURE_FACE || !isOnLimb(face))
    .map(({ x, y, size }) => ({ x, y, radius: HEAD.faceBoxes * size }));
  // The detector sees the measured person too, less exactly. A second face beside that one is someone else's.
  const overHead = found.filter((cover) => head && apart(cover, head, photo) <= cover.radius);
  const sameHead = least(overHead, (cover) => apart(cover, head, photo));
  return [head, ...found].filter((cover) => cover && cover !== sameHead).map(onPhoto);
}

export const coverAt = ({ x, y }, radius = RADIUS.usual) => onPhoto({ x, y, radius });

/** The index of the topmost cover over a point, or −1. */
export const coverIndexAt = (covers, point, photo) =>
  covers.findLastIndex((cover) => apart(cover, point, photo) <= cover.radius);

/** The covers, and those of the `proposals` that are not under one of them. */
export const withProposals = (covers, proposals, photo) => [
  ...covers,
  ...proposals.filter((proposal) => coverIndexAt(covers, proposal, photo) < 0),
];

export const resized = (cover, factor) => ({
  ...cover,
  radius: clamp(cover.radius * factor, RADIUS.least, RADIUS.most),
});

/** The square around a cover, in fractions of the photo. */
export function coverBox({ x, y, radius }, photo) {
  const [width, height] = [photo.width, photo.height].map((side) => (2 * radius * longSide(photo)) / side);
  return { x: x - width / 2, y: y - height / 2, width, height };
}
