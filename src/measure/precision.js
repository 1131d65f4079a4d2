import { isOnFace, isOnOutline } from "../body/landmarks";
import { toPixels } from "./geometry";
import { bySpan, contextOf, formOf } from "./kinds";
import { planeOf } from "./named/views";

export const PRECISION_NOTE = "± covers point placement, not viewpoint or day-to-day variation.";

// How far a point may lie from its mark, across the line.
const STICKER_PX = 1;
const FINGER_POINTS = 3;
// In torso lengths, as `npm run bench:precision` fits them, and bench:change the outline's.
// Points of a face err together, which barely turns a line.
export const DETECTED_SLACK = { face: 0.025, outline: 0.013, frontal: 0.036, sagittal: 0.064, unnamed: 0.042 };

/** The key of DETECTED_SLACK that holds for a measurement. */
export function slackClassOf(measurement) {
  const { points } = measurement;
  if (points.some(({ landmark }) => landmark && isOnOutline(landmark))) return "outline";
  const isFace = points.every(({ source, landmark }) => source === "pose" && landmark && isOnFace(landmark));
  return isFace ? "face" : (planeOf(measurement) ?? "unnamed");
}

// For points that do not record them: the whole photo on a phone's screen, and a whole body in the photo.
const USUAL_PHOTO_POINTS = 500;
const USUAL_TORSO_SHARE = 0.25;

/** The length of the torso that a point lies on, in pixels. */
export const torsoPxOf = (point, photo) => point.torsoPx ?? USUAL_TORSO_SHARE * Math.max(photo.width, photo.height);

/** Whether a finger chose its place, which nudging a detected point does not. */
export const isAimed = ({ source, nudged }) => source !== "pose" && !nudged;

/** How far such a point may lie from its mark. */
export function handSlackPx({ sticker, zoom }, { width, height }) {
  const finger = FINGER_POINTS / (zoom ?? USUAL_PHOTO_POINTS / Math.max(width, height));
  return sticker ? STICKER_PX : Math.hypot(STICKER_PX, finger);
}

const slackPx = (point, photo, detectedSlack) =>
  isAimed(point) ? handSlackPx(point, photo) : detectedSlack * torsoPxOf(point, photo);

/** For each value, what it does to it that each point may be off by its `slacks`, in pixels. */
export function spreadOf(measurement, photo, slacks) {
  const form = formOf(measurement);
  const pixels = measurement.points.map((point, index) => ({ ...toPixels(point, photo), slack: slacks[index] }));
  return bySpan(measurement, pixels).map((own) => {
    const context = contextOf(measurement, photo);
    const leverage = form.leverageOf(own, context);
    return form.plusMinusOf(Math.hypot(...own.map(({ slack }, index) => slack * leverage[index])), own, context);
  });
}

/** Each value's ±, from how its points were placed and how long its lines are. */
export function plusMinusOf(measurement, photo) {
  const detectedSlack = DETECTED_SLACK[slackClassOf(measurement)];
  const slacks = measurement.points.map((point) => slackPx(point, photo, detectedSlack));
  return spreadOf(measurement, photo, slacks);
}
