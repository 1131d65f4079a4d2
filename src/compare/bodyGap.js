import { least, mean } from "d3-array";
import { distance, toPixels } from "../measure/geometry";
import { bodyOf, torsoLength } from "../body/landmarks";

// With no pose to go by, the body is taken to stand in the middle of the photo. The share is generous for a torso,
// since framing differs from day to day.
const ASSUMED_TORSO_SHARE = 0.36;

function frameOf({ photo, landmarks }) {
  const body = bodyOf(landmarks, photo);
  return { photo, anchors: body, torso: torsoLength(body) };
}

const assumedFrame = ({ photo }) => ({
  photo,
  anchors: { centre: toPixels({ x: 0.5, y: 0.5 }, photo) },
  torso: ASSUMED_TORSO_SHARE * photo.height,
});

function offsetFrom(anchor, point, { photo, anchors, torso }) {
  const { x, y } = toPixels(point, photo);
  return { x: (x - anchors[anchor].x) / torso, y: (y - anchors[anchor].y) / torso };
}

/**
 * For two items, a function that tells how far apart two lists of points lie on the body, in torso lengths. Each point
 * is located from the joint nearest to it, so a knee stays a knee wherever the person stands and however they bend.
 */
export function bodyGapBetween(left, right) {
  const found = (item) => (item.landmarks ?? []).map(({ landmark }) => landmark);
  const joints = found(left).filter((name) => found(right).includes(name));
  const frames = [left, right].map(joints.length > 0 ? frameOf : assumedFrame);
  const anchors = joints.length > 0 ? joints : ["centre"];

  const nearestAnchor = (point, frame) =>
    least(anchors, (anchor) => distance(toPixels(point, frame.photo), frame.anchors[anchor]));

  function pointGap(points) {
    if (points.every(({ landmark }) => landmark)) return points[0].landmark === points[1].landmark ? 0 : 1;
    const gapFrom = (anchor) => distance(...points.map((point, side) => offsetFrom(anchor, point, frames[side])));
    return mean(points, (point, side) => gapFrom(nearestAnchor(point, frames[side])));
  }

  // Squares, because then a shift of the whole line cannot change which point order fits better.
  return (leftPoints, rightPoints) =>
    Math.sqrt(mean(leftPoints, (point, index) => pointGap([point, rightPoints[index]]) ** 2));
}
