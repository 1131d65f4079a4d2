import { mean, min } from "d3-array";
import { bodyOf, oppositeOf, sideOf, torsoLength } from "../../body/landmarks";
import { BONES } from "../../body/parts";
import { distance, distanceToSegment, toPixels } from "../geometry";
import { bodyPointsOf } from "./catalog";
import { isUpright, viewOf } from "./orientation";
import { planeOf, VIEWS } from "./views";

// What a measurement's points say of their own about the person, the side and the view.

// In torsos from the skeleton. The furthest palpated points, on a rounded back, lie at about a third.
const BODY_REACH = 0.5;
// With the feet together, a point between the knees says nothing about its leg.
const CLEARLY_NEARER = 0.5;
// The sine of 10°: a line that is nearer to upright points neither way.
const CLEARLY_ASIDE = 0.17;
// Their second point lies ahead of their first.
const RUN_FORWARD = ["craniovertebral_angle", "pelvic_tilt"];

const linesOf = (bones, body) =>
  bones.map(({ ends }) => ends.map((name) => body[name])).filter((ends) => ends.every(Boolean));

const meanGap = ({ points }, lines, photo) =>
  mean(points, (point) => min(lines, (line) => distanceToSegment(toPixels(point, photo), line)));

/** Whether the points lie on the person whose landmarks these are. */
export function liesOn(measurement, landmarks, photo) {
  const body = bodyOf(landmarks, photo);
  const skeleton = [...linesOf(Object.values(BONES).flat(), body), ...Object.values(body).map((end) => [end, end])];
  return meanGap(measurement, skeleton, photo) <= BODY_REACH * torsoLength(body);
}

/** Whether a measurement of one leg lies on the other. From the side, the legs hide each other and cannot tell. */
export function liesOnOtherLeg(measurement, landmarks, photo) {
  if (!measurement.side || planeOf(measurement) !== "frontal") return false;
  const body = bodyOf(landmarks, photo);
  const legOf = (side) => [...BONES.thigh, ...BONES.shin].filter(({ ends }) => sideOf(ends[0]) === side);
  const gapTo = (side) => meanGap(measurement, linesOf(legOf(side), body), photo);
  return gapTo(oppositeOf(measurement.side)) < CLEARLY_NEARER * gapTo(measurement.side);
}

/** Of two views, the one that goes with the way that the first line runs across the picture, or null. */
function viewByHeading({ points }, photo, { rightward, leftward }) {
  const [a, b] = points.map((point) => toPixels(point, photo));
  if (Math.abs(b.x - a.x) <= CLEARLY_ASIDE * distance(a, b)) return null;
  return b.x > a.x ? rightward : leftward;
}

/**
 * Whether a finished named measurement seems to have been placed on a photo of the opposite view. `landmarks` are the
 * person's, if anyone was found. Once the view is `confirmed`, only the points can speak against it.
 */
export function seemsTurnedRound(measurement, photo, { landmarks, confirmed }) {
  const { opposite, plane } = VIEWS[measurement.view];
  const looksTurned = Boolean(landmarks) && viewOf(landmarks, photo) === opposite;
  if (plane === "frontal") {
    // Models take a back for a front and people take left for right, so it takes both.
    const [first, second] = bodyPointsOf(measurement);
    const shown = viewByHeading(measurement, photo, { rightward: "front", leftward: "back" });
    return looksTurned && first.part === second.part && shown === opposite;
  }
  const runsForward = RUN_FORWARD.includes(measurement.name) && (!landmarks || isUpright(landmarks, photo));
  const shown = runsForward && viewByHeading(measurement, photo, { rightward: "right", leftward: "left" });
  return shown ? shown === opposite : looksTurned && !confirmed;
}
