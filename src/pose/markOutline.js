// Landmarks that no model gives, read from the body's outline. Lengths are in torsos.
import { cross, extent, greatest, mean, range } from "d3-array";
import { contours } from "d3-contour";
import { landmarksByName, SURE_CONFIDENCE, torsoLength } from "../body/landmarks";
import { along, distance, distanceToSegment, moved, rotated, vertexAngle } from "../measure/geometry";
import { VIEWS } from "../measure/named/views";
import { createRuler } from "./fitToOutline";

// How far each lies along the way from the shoulders to the hips.
const BACK = { sacrum: 0.95, lower_back: 0.65, upper_back: 0.25, neck_base: -0.08 };
const USUAL_NECK = 0.42;
// Above the shoulders a bare back falls in toward the neck by at least this much.
const NAPE = { rows: [-0.14, -0.2], depth: 0.085 };
// Below the neck it has no hollow, but hair or a hood leaves one where it ends, and blurs the outline just below.
const NOTCH = { rows: range(0, 0.5, 0.03), lowestOnBareNeck: 0.3, span: 0.08, depth: 0.012, blurs: 0.05 };
// A point is the mean of these rows, so that one fold of a shirt counts for little.
const AROUND = [-0.05, 0, 0.05];
// Where the body fades into the background over more than this, the model is guessing.
const SOFT_EDGE = { cover: 0.35, width: 0.065 };
// An arm's radius, and what its joints may be off by.
const ARM_REACH = 0.115;
// No back lies further behind the line from the shoulders to the hips.
const THICKEST = 0.42;
// With the shoulders further apart than this, the outline is of the flank.
const SIDE_ON = 0.3;
// The least angle at the hip and the knee of someone who does not sit, and of someone at their full height.
const [STANDING_DEG, STRAIGHT_DEG] = [135, 155];
const SIDES = ["left", "right"];

const standsStraight = ({ mid_shoulder: shoulder, mid_hip: hip, mid_knee: knee, mid_ankle: ankle }, leastDeg) =>
  Math.min(vertexAngle(shoulder, hip, knee), vertexAngle(hip, knee, ankle)) >= leastDeg;

/** Four points on the back in profile. One that something else makes, or may make, says what it is `hiddenBy`. */
function markBack(body, { torso, up, across, toEdge, widthOf }, coverAt, view) {
  const backward = rotated(across, VIEWS[view].mirror > 0 ? 180 : 0);
  // Shoulders shrug and the spine does not, so the ears have half the say in where it ends.
  const lift = (distance(body.mid_ear, body.mid_shoulder) / torso - USUAL_NECK) / 2;
  const onSpine = (row) => moved(body.mid_shoulder, up, (lift * (1 - row) - row) * torso);
  const reachAt = (row, cover = 0.5) =>
    coverAt(onSpine(row)) < cover ? 0 : toEdge(onSpine(row), backward, { furthest: THICKEST, cover }) || THICKEST;
  const meanReach = (rows) => mean(rows, (row) => reachAt(row));

  const hasNape = reachAt(BACK.upper_back) - meanReach(NAPE.rows) >= NAPE.depth;
  const notch = NOTCH.rows
    .filter((row) => !hasNape || row <= NOTCH.lowestOnBareNeck)
    .findLast((row) => meanReach([row - NOTCH.span, row + NOTCH.span]) - reachAt(row) > NOTCH.depth);
  const isUnderHair = (row) => (notch === undefined ? !hasNape && row < 0 : row < notch + NOTCH.blurs);
  const arms = SIDES.flatMap((side) =>
    ["shoulder", "wrist"].map((end) => [body[`${side}_elbow`], body[`${side}_${end}`]]),
  );

  function hiddenBy(row, point) {
    if (!standsStraight(body, STANDING_DEG)) return "chair";
    if (Math.abs(widthOf("shoulder")) > SIDE_ON) return "turn";
    if (isUnderHair(row)) return "hair";
    if (arms.some((bone) => distanceToSegment(point, bone) < ARM_REACH * torso)) return "arm";
    const softness = reachAt(row, 0.5 - SOFT_EDGE.cover) - reachAt(row, 0.5 + SOFT_EDGE.cover);
    return softness > SOFT_EDGE.width || [0, THICKEST].includes(reachAt(row)) ? "other" : null;
  }

  return Object.entries(BACK).map(([landmark, row]) => {
    const point = moved(onSpine(row), backward, torso * meanReach(AROUND.map((offset) => row + offset)));
    return { landmark, ...point, hiddenBy: hiddenBy(row, point), from: [`${view}_shoulder`, `${view}_hip`] };
  });
}

/** The top of the head, and the lowest point of each foot, of someone who stands straight. */
function markEnds(body, { torso, up, across, toEdge }) {
  if (!standsStraight(body, STRAIGHT_DEG)) return [];
  function furthest(start, direction) {
    const ends = range(-0.12, 0.13, 0.04).flatMap((aside) => {
      const from = moved(start, across, aside * torso);
      const reach = toEdge(from, direction);
      return Number.isNaN(reach) ? [] : moved(from, direction, reach * torso);
    });
    return greatest(ends, (end) => along(direction, start, end));
  }
  return [
    { landmark: "crown", ...furthest(body.mid_ear, up), from: ["nose"] },
    ...SIDES.map((side) => ({
      landmark: `${side}_sole`,
      ...furthest(body[`${side}_ankle`], rotated(up, 180)),
      from: [`${side}_ankle`],
    })),
  ].filter(({ x }) => x !== undefined);
}

/** More landmarks for a body's `landmarks` in pixels, seen from `view`. Each is as sure as the joints that lead to it. */
export default function markOutline(landmarks, coverAt, view) {
  const body = landmarksByName(landmarks);
  const ruler = createRuler(body, coverAt);
  const marks = [
    ...(VIEWS[view].plane === "sagittal" ? markBack(body, ruler, coverAt, view) : []),
    ...markEnds(body, ruler),
  ];
  return marks.map(({ from, hiddenBy, ...mark }) => ({
    ...mark,
    confidence: Math.min(hiddenBy ? SURE_CONFIDENCE / 2 : 1, ...from.map((joint) => body[joint].confidence)),
    ...(hiddenBy && { hiddenBy }),
  }));
}

const TRACED = { cell: 0.025, margin: 0.45 };

/** The whole outline as closed rings of points in fractions of the photo, to be filled by the even-odd rule. */
export function traceOutline(landmarks, coverAt, { width, height }) {
  const torso = torsoLength(landmarksByName(landmarks));
  const [cell, margin] = [TRACED.cell * torso, TRACED.margin * torso];
  const [columns, rows] = ["x", "y"].map((axis) => {
    const [low, high] = extent(landmarks, (point) => point[axis]);
    return range(low - margin, high + margin, cell);
  });
  const covers = cross(rows, columns, (y, x) => coverAt({ x, y }));
  const rings = contours().size([columns.length, rows.length]).contour(covers, 0.5).coordinates.flat();
  const toPhoto = ([column, row]) => ({
    x: (columns[0] + (column - 0.5) * cell) / width,
    y: (rows[0] + (row - 0.5) * cell) / height,
  });
  return rings.map((ring) => ring.map(toPhoto));
}
