import { bodyOf, torsoLength } from "../body/landmarks";
import { isSquare } from "../measure/named/orientation";
import { bearingOf } from "./camera";
import { viewpointOf } from "./viewpointOf";

// Below this the face is too few pixels to read: a person about a third of the photo high.
const LEAST_TORSO = { px: 80, ofLongSide: 0.09 };
// Past this, the correction for the turn is less sure than the points are.
const MOST_TURN_DEG = 15;

/**
 * What makes a photo a poor one to measure change from: `[{ code, detail }]`. Someone "turned" has to turn to the
 * side in `detail`, and of someone "cutOff" it is the "head" or the "feet" that are missing.
 */
export function photoDoubts(landmarks, photo, view) {
  const body = bodyOf(landmarks, photo);
  const lacking = [!body.mid_ear && "head", !body.mid_ankle && "feet"].filter(Boolean);
  const leastTorso = Math.max(LEAST_TORSO.px, LEAST_TORSO.ofLongSide * Math.max(photo.width, photo.height));
  const viewpoint = viewpointOf(landmarks, photo, view);
  const toTheirLeft = viewpoint ? bearingOf(photo, viewpoint) : 0;
  const isTurned = Math.abs(toTheirLeft) > MOST_TURN_DEG;
  return [
    lacking.length > 0 && { code: "cutOff", ...(lacking.length === 1 && { detail: lacking[0] }) },
    torsoLength(body) < leastTorso && { code: "small" },
    isTurned && { code: "turned", detail: toTheirLeft > 0 ? "right" : "left" },
    !isTurned && !isSquare(landmarks, photo, view) && { code: "turned" },
  ].filter(Boolean);
}

const ADVICE = {
  turned: {
    any: "Not square to the camera. Line up the feet, hips and shoulders.",
    left: "Not square to the camera. Turn a little toward the left hand.",
    right: "Not square to the camera. Turn a little toward the right hand.",
  },
  small: { any: "Too small in the photo. Stand closer to the camera." },
  cutOff: {
    any: "The head and feet are cut off. Stand further from the camera.",
    head: "The head is cut off. Stand further back, or aim the camera higher.",
    feet: "The feet are cut off. Stand further back, or aim the camera lower.",
  },
};

/** What is wrong and what to change, in words for whoever holds the phone and for the person who hears them. */
export const adviceFor = ({ code, detail }) => ADVICE[code][detail] ?? ADVICE[code].any;
