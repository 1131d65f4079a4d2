// A model pulls joints toward the usual posture, so they show only about three quarters of a change. The body's outline
// has no such pull. Every correction here fades in and out, since a hard edge would make a point jump between photos.
import { mean, sum } from "d3-array";
import { landmarksByName } from "../body/landmarks";
import { along, directionTo, distance, moved, rotated, toRadians, vertexAngle } from "../measure/geometry";
import { clamp } from "../utils/clamp";
import { falling, rising } from "../utils/ramps";

// Lengths are in torsos.
const STEP = 0.015;
const FURTHEST_EDGE = 0.45;
// The buttocks, and a hand in front of the thigh, are in the outline too, so the hip goes only part of the way.
const HIP_SHARE = 0.5;
// The model tells the near hip from the far one poorly, so the near one also goes this far toward their middle.
const NEAR_HIP_SHARE = 0.4;
// The calf and the hamstrings lie behind the knee, so the joint is ahead of the leg's middle.
const KNEE_AHEAD = 0.019;
// Where the leg is read, as shares of the way from the knee to the hip, and to the ankle.
const LEG_ROWS = [0.05, 0.2];
// From upward toward outward: past the collar and the hair, to the cap that moves with the joint.
const SHOULDER_RAYS_DEG = [33, 43, 53];
// A sleeve drapes over the joint, and leaves out this share of how far one shoulder lies above the other.
const SHOULDER_PULL = 0.15;
// A larger correction comes from a bag, a skirt or hair, and not from the body.
const PLAUSIBLE = [0.06, 0.12];
// What the model leaves out of a knee's bend as a share of what it shows, up to this many torsos.
const KNEE_PULL = { upright: 0.1, lying: 0.25, most: 0.04 };
const SIDES = { left: -1, right: 1 };

/** Measures a body's outline, in torsos. */
export function createRuler(body, coverAt) {
  const torso = distance(body.mid_hip, body.mid_shoulder);
  const up = directionTo(body.mid_hip, body.mid_shoulder);
  const across = rotated(up, 90);

  /** How far it is from a point inside the outline to where the body's share falls to `cover`, or NaN. */
  function toEdge(from, direction, { furthest = FURTHEST_EDGE, cover = 0.5 } = {}) {
    let before = coverAt(from);
    for (let reach = STEP; before >= cover && reach < furthest; reach += STEP) {
      const here = coverAt(moved(from, direction, reach * torso));
      if (here < cover) return reach - (STEP * (cover - here)) / (before - here);
      before = here;
    }
    return NaN;
  }

  return {
    ...{ torso, up, across, toEdge },
    lying: falling(Math.abs(up.y), [0.35, 0.6]),
    toMiddle: (from) => (toEdge(from, across) - toEdge(from, rotated(across, 180))) / 2,
    widthOf: (part) => along(across, body[`left_${part}`], body[`right_${part}`]) / torso,
  };
}

const trusted = (shift, weight) => (Number.isNaN(shift) ? 0 : shift * weight * falling(Math.abs(shift), PLAUSIBLE));

/** Side-on, with straight legs that hide each other, both hips and both knees move toward the outline's middle. */
function legMoves(body, { across, lying, toMiddle, widthOf }) {
  const { mid_shoulder: shoulder, mid_hip: hip, mid_knee: knee, mid_ankle: ankle } = body;
  const weight = Math.min(
    ...["hip", "knee", "ankle"].map((part) => falling(Math.abs(widthOf(part)), [0.15, 0.25])),
    1 - lying,
    falling(180 - vertexAngle(shoulder, hip, knee), [25, 45]),
    falling(180 - vertexAngle(hip, knee, ankle), [25, 45]),
  );
  if (!(weight > 0)) return [];

  const hipShift = HIP_SHARE * trusted(toMiddle(hip), weight);
  const facing = Math.sign(along(across, body.mid_heel, body.mid_foot_index));
  const toFarHip = (-facing * weight * NEAR_HIP_SHARE * widthOf("hip")) / 2;
  // A move of the knee moves each row by its `share`; least squares gives the move that centres them all.
  const rowsToward = (end, endShift) =>
    LEG_ROWS.map((way) => ({
      share: 1 - way,
      off: toMiddle(moved(knee, directionTo(knee, end), way * distance(knee, end))) - way * endShift,
    }));
  const rows = [...rowsToward(hip, hipShift), ...rowsToward(ankle, 0)];
  const toCentre = sum(rows.map(({ share, off }) => share * off)) / sum(rows, ({ share }) => share * share);
  const kneeShift = rows.some(({ off }) => Number.isNaN(off)) ? 0 : trusted(toCentre + facing * KNEE_AHEAD, weight);
  return Object.keys(SIDES).flatMap((side) => [
    [`${side}_hip`, across, hipShift + toFarHip],
    [`${side}_knee`, across, kneeShift],
  ]);
}

/** A nearly straight knee loses what is left of the pull. Lying, the outline has taken none of it away. */
function kneeMoves(body, { torso, lying, widthOf }) {
  return Object.keys(SIDES).map((side) => {
    const [hip, knee, ankle] = ["hip", "knee", "ankle"].map((part) => body[`${side}_${part}`]);
    const aside = rotated(directionTo(hip, ankle), 90);
    const liesInProfile = Math.min(
      lying * falling(Math.abs(aside.x), [0.35, 0.6]),
      falling(Math.abs(widthOf("shoulder")), [0.35, 0.5]),
    );
    const share = KNEE_PULL.lying * liesInProfile + KNEE_PULL.upright * (1 - lying);
    const pull = clamp((share * along(aside, hip, knee)) / torso, -KNEE_PULL.most, KNEE_PULL.most);
    return [`${side}_knee`, aside, trusted(pull, falling(180 - vertexAngle(hip, knee, ankle), [20, 60]))];
  });
}

/** Square-on, with hanging arms, both shoulder joints lie equally deep under the outline. */
function shoulderMoves(body, { torso, up, toEdge, widthOf }) {
  const raised = (side) => vertexAngle(body[`${side}_elbow`], body[`${side}_shoulder`], body[`${side}_hip`]);
  const weight = Math.min(
    rising(Math.abs(widthOf("shoulder")), [0.4, 0.52]),
    ...Object.keys(SIDES).map((side) => falling(raised(side), [30, 45])),
  );
  if (!(weight > 0)) return [];

  const rightward = Math.sign(widthOf("shoulder"));
  function riseAlong(degrees) {
    const depthOf = (side) => toEdge(body[`${side}_shoulder`], rotated(up, SIDES[side] * rightward * degrees));
    return (depthOf("right") - depthOf("left")) / 2 / Math.cos(toRadians(degrees));
  }
  const rise = mean(SHOULDER_RAYS_DEG, (degrees) => trusted(riseAlong(degrees), weight));
  const pull = weight * SHOULDER_PULL * (rise + along(up, body.mid_shoulder, body.right_shoulder) / torso);
  return Object.entries(SIDES).map(([side, sign]) => [`${side}_shoulder`, up, sign * (rise + pull)]);
}

/** Landmarks in pixels, moved to agree with the outline. `coverAt(point)` is 1 on the body and 0 beside it. */
export default function fitToOutline(landmarks, coverAt) {
  return [legMoves, kneeMoves, shoulderMoves].reduce((points, movesOf) => {
    const body = landmarksByName(points);
    const ruler = createRuler(body, coverAt);
    const moves = movesOf(body, ruler).filter(([, , torsos]) => torsos);
    const places = new Map(moves.map(([name, way, torsos]) => [name, moved(body[name], way, torsos * ruler.torso)]));
    return points.map((point) => ({ ...point, ...places.get(point.landmark) }));
  }, landmarks);
}
