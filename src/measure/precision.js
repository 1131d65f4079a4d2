import { isOnFace } from "../body/landmarks";
import { distance, toDegrees, toPixels } from "./geometry";
import { angleSpans, KINDS } from "./kinds";
import { planeOf } from "./named/views";

export const PRECISION_NOTE = "± covers point placement, not viewpoint or day-to-day variation.";

// How far a point may lie from its mark, across the line.
const STICKER_PX = 1;
const FINGER_POINTS = 3;
// In torso lengths, as `npm run bench:precision` fits them. Points of a face err together, which barely turns a line.
export const DETECTED_SLACK = { face: 0.025, frontal: 0.036, sagittal: 0.064, unnamed: 0.042 };

/** The key of DETECTED_SLACK that holds for a measurement. */
export const slackClassOf = (measurement) =>
  measurement.points.every(({ source, landmark }) => source === "pose" && landmark && isOnFace(landmark))
    ? "face"
    : (planeOf(measurement) ?? "unnamed");

// For points that do not record them: the whole photo on a phone's screen, and a whole body in the photo.
const USUAL_PHOTO_POINTS = 500;
const USUAL_TORSO_SHARE = 0.25;

function slackPx(point, photo, detectedSlack) {
  const longSide = Math.max(photo.width, photo.height);
  if (point.sticker) return STICKER_PX;
  if (point.source === "pose") return detectedSlack * (point.torsoPx ?? USUAL_TORSO_SHARE * longSide);
  return Math.hypot(STICKER_PX, FINGER_POINTS / (point.zoom ?? USUAL_PHOTO_POINTS / longSide));
}

const length = (a, b) => Math.max(distance(a, b), 1);
const lineLeverage = (a, b) => [1 / length(a, b), 1 / length(a, b)];

// The radians that an angle turns by for each pixel that each of its points moves.
const LEVERAGE = {
  tilt: ([a, b]) => lineLeverage(a, b),
  vertex: ([a, b, c]) => [1 / length(a, b), distance(a, c) / (length(a, b) * length(b, c)), 1 / length(b, c)],
  between: ([a, b, c, d]) => [...lineLeverage(a, b), ...lineLeverage(c, d)],
};

/** Each angle's ± in degrees, from how its points were placed and how long its lines are. */
export function plusMinusOf(measurement, photo) {
  const leverageOf = LEVERAGE[KINDS[measurement.kind].form];
  const detectedSlack = DETECTED_SLACK[slackClassOf(measurement)];
  return angleSpans(measurement).map((span) => {
    const points = span.map((index) => measurement.points[index]);
    const leverage = leverageOf(points.map((point) => toPixels(point, photo)));
    const turns = points.map((point, index) => slackPx(point, photo, detectedSlack) * leverage[index]);
    return toDegrees(Math.atan(Math.hypot(...turns)));
  });
}

/** The ± of a difference between two readings, whose errors are independent. */
export const combinedPlusMinus = (a, b) => Math.hypot(a.plusMinus, b.plusMinus);

/** Whether point placement alone could explain the difference between two readings. */
export const isWithinPlusMinus = (difference, a, b) => Math.abs(difference) <= combinedPlusMinus(a, b);
