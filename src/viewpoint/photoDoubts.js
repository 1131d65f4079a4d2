import { bodyOf, torsoLength } from "../body/landmarks";
import { isSquare } from "../measure/named/orientation";

// With a shorter torso, the models see the person blurred.
const LEAST_TORSO_PX = 100;

const ADVICE = {
  turned: "The person is turned. Have them stand square to the camera.",
  small: "The person is too small in the photo. Bring the camera closer.",
  cutOff: "The head or the feet are cut off. Move the camera back until all of the person shows.",
};

/** What makes a photo a poor one to measure change from, as `[{ code }]`. */
export function photoDoubts(landmarks, photo, view) {
  const body = bodyOf(landmarks, photo);
  const found = {
    cutOff: !body.mid_ear || !body.mid_ankle,
    small: torsoLength(body) < LEAST_TORSO_PX,
    turned: !isSquare(landmarks, photo, view),
  };
  return Object.keys(found).flatMap((code) => (found[code] ? [{ code }] : []));
}

/** What to change, as a sentence. */
export const adviceFor = ({ code }) => ADVICE[code];
