import { intersection, least, sum } from "d3-array";
import { bodyOf, partOf, sideOf, torsoLength } from "../body/landmarks";
import { JOINTS } from "../body/parts";
import { distance, toPixels, vector } from "../measure/geometry";
import { isSquare, viewOf } from "../measure/named/orientation";
import { VIEWS } from "../measure/named/views";
import oncePerObject from "../utils/oncePerObject";

// Where on an item's body a measurement lies.

// In torso lengths: less than from one joint to the next, more than a slip of the finger.
export const SAME_PART_GAP = 0.3;
// From 0 midway between two limbs to 1 on one of them.
const ON_A_SIDE = 0.35;

// Every measurement of an item asks for these again.
const frameOf = oncePerObject(({ photo, landmarks }) => {
  const body = bodyOf(landmarks ?? [], photo);
  return { photo, anchors: body, torso: torsoLength(body) };
});

const isJoint = ({ landmark }) => landmark && JOINTS.includes(partOf(landmark));
const jointsOf = oncePerObject(({ landmarks = [] }) => landmarks.filter(isJoint));

/** The view that the user has given the photo, or its named measurements. */
export const statedViewOf = ({ photo, measurements }) => photo.view ?? measurements.find(({ view }) => view)?.view;

/** The same, or else the detected view where that is beyond doubt. */
export const knownViewOf = oncePerObject((item) => {
  const { landmarks, photo } = item;
  const detected = landmarks?.length > 0 && viewOf(landmarks, photo);
  return statedViewOf(item) ?? (detected && isSquare(landmarks, photo, detected) ? detected : undefined);
});

/** The key in PARTS of the main joint that a point is on or near, if any. */
export function jointNear(item, point) {
  const { photo, torso } = frameOf(item);
  const joints = isJoint(point) ? [point] : jointsOf(item);
  const away = (joint) => distance(toPixels(joint, photo), toPixels(point, photo));
  const nearest = least(joints, away);
  const isNear = nearest && away(nearest) <= SAME_PART_GAP * torso;
  return isNear ? partOf(nearest.landmark) : undefined;
}

/**
 * "left" or "right" where points run along one side of the body, and otherwise null. Which of two limbs is the nearer
 * counts, not how near, since two knees can touch. Where one limb hides the other, the visible one is meant.
 */
export function bodySideOf(item, points) {
  if (points.every(({ landmark }) => landmark)) {
    const sides = new Set(points.map(({ landmark }) => sideOf(landmark)));
    return sides.size === 1 ? [...sides][0] : null;
  }
  const { anchors: body, torso } = frameOf(item);
  const twins = JOINTS.map((joint) => [body[`left_${joint}`], body[`right_${joint}`]]).filter((both) =>
    both.every(Boolean),
  );
  const leanings =
    twins.length === 0
      ? []
      : points.map((point) => {
          const from = (joint) => distance(toPixels(point, item.photo), joint);
          const [left, right] = least(twins, (both) => Math.min(...both.map(from)));
          return { toLeft: from(right) - from(left), apart: distance(left, right) };
        });
  const apart = sum(leanings, (one) => one.apart);

  const view = knownViewOf(item);
  if (VIEWS[view]?.plane === "sagittal" && apart <= points.length * SAME_PART_GAP * torso) return view;
  const toLeft = sum(leanings, (one) => one.toLeft) / apart;
  return toLeft >= ON_A_SIDE ? "left" : toLeft <= -ON_A_SIDE ? "right" : null;
}

// With no pose to go by, the body is taken to stand in the middle of the photo. The share is generous for a torso,
// since framing differs from day to day.
const ASSUMED_TORSO_SHARE = 0.36;

const assumedFrame = ({ photo }) => ({
  photo,
  anchors: { centre: toPixels({ x: 0.5, y: 0.5 }, photo) },
  torso: ASSUMED_TORSO_SHARE * photo.height,
});

/**
 * For each of two items, a function that locates points on its body, for `gapBetween`. Each is located from the joint
 * nearest to it, so a knee stays a knee wherever the person stands and however they bend.
 */
export function bodyLocators(left, right) {
  const found = (item) => (item.landmarks ?? []).map(({ landmark }) => landmark);
  const joints = [...intersection(found(left), found(right))];
  const frames = [left, right].map(joints.length > 0 ? frameOf : assumedFrame);
  const inTorsos = ({ x, y }, { torso }) => ({ x: x / torso, y: y / torso });
  const anchors = (joints.length > 0 ? joints : ["centre"]).map((name) =>
    frames.map((frame) => inTorsos(frame.anchors[name], frame)),
  );

  return frames.map((frame, side) => (point) => {
    const { x, y } = inTorsos(toPixels(point, frame.photo), frame);
    const anchor = least(anchors, (both) => distance({ x, y }, both[side]));
    // `drift` is how far that joint lies from itself on the other photo.
    return { x, y, drift: vector(...anchor), landmark: point.landmark };
  });
}

const lengthOf = (x, y) => Math.sqrt(x * x + y * y);

function pointGap(a, b) {
  if (a.landmark && b.landmark) return a.landmark === b.landmark ? 0 : 1;
  const x = b.x - a.x;
  const y = b.y - a.y;
  return (lengthOf(x - a.drift.x, y - a.drift.y) + lengthOf(x - b.drift.x, y - b.drift.y)) / 2;
}

/** How far apart two lists of located points lie on the body, in torso lengths. It runs for every two that could pair. */
export function gapBetween(lefts, rights) {
  // Squares, because then a shift of the whole line cannot change which point order fits better.
  let squares = 0;
  for (let index = 0; index < lefts.length; index += 1) squares += pointGap(lefts[index], rights[index]) ** 2;
  return Math.sqrt(squares / lefts.length);
}
