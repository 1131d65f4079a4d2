import { least } from "d3-array";
import { toBody } from "./body";
import { isSamePerson, likenessOf, updatedLikeness } from "./likeness";

/**
 * Stays on one person: the one at `near`, or else the most prominent in the first frame that shows anyone.
 * The function that it gives takes frames in any order, and gives their body, or null while they are not seen.
 */
export default function createFollower(pose, { near, signal }) {
  const known = [];

  return async function follow(picture, timeMs, { precise } = {}) {
    const last = least(known, ({ likeness }) => Math.abs(likeness.timeMs - timeMs));
    const lastPlace = last && { x: last.likeness.hips.x / picture.width, y: last.likeness.hips.y / picture.height };
    const resume = last && { previous: last.sighting, precise };
    const attempts = !last ? [{ near }] : precise ? [resume] : [resume, { near: lastPlace }];

    for (const attempt of attempts) {
      const sighting = await pose.trackPose(picture, { ...attempt, signal });
      const likeness = sighting && likenessOf(sighting.landmarks, picture, timeMs);
      if (!sighting || (last && !isSamePerson(last.likeness, likeness))) continue;
      known.push({ sighting, likeness: last ? updatedLikeness(last.likeness, likeness) : likeness });
      return toBody(sighting.landmarks);
    }
    return null;
  };
}
