import { least } from "d3-array";
import { toJoints } from "./joints";
import createPalette from "./createPalette";
import { isSamePerson, likenessOf, stepsBetween, updatedLikeness } from "./likeness";

const LOOK_BACK_MS = 1500;
const LEFT_THE_SPOT = 0.5;

/**
 * Stays on one person: the one at `near`, or else the most prominent in the first frame that shows anyone.
 * `follow` takes frames in any order, and gives their joints, or null while they are not seen. `pipeline()` names every
 * way in which it has read them.
 */
export default function createFollower(pose, { near, signal }) {
  const palette = createPalette();
  const known = [];
  const pipelines = new Set();
  const knownAt = (timeMs) => least(known, (found) => Math.abs(found.timeMs - timeMs));

  async function find(picture, timeMs, precise) {
    const last = knownAt(timeMs);

    async function attempt(start) {
      const sighting = await pose.trackPose(picture, { ...start, signal });
      if (!sighting) return null;
      const likeness = likenessOf(sighting.landmarks, picture, palette);
      if (!last) return { sighting, likeness };
      if (!isSamePerson(last.likeness, likeness, timeMs - last.timeMs)) return null;
      return { sighting, likeness: updatedLikeness(last.likeness, likeness) };
    }

    if (!last) return attempt({ near });
    if (precise) return attempt({ previous: last.sighting, precise });
    const { x, y } = last.likeness.hips;
    const found =
      (await attempt({ previous: last.sighting })) ??
      (await attempt({ near: { x: x / picture.width, y: y / picture.height } }));

    // A passer-by in the same kit can carry the model off. If the old spot is still taken, that is our person.
    const earlier = knownAt(timeMs - LOOK_BACK_MS);
    const travelled = found ? stepsBetween(earlier.likeness, found.likeness) : 0;
    if (travelled < LEFT_THE_SPOT) return found;
    const stayed = await attempt({ previous: earlier.sighting });
    return stayed && stepsBetween(earlier.likeness, stayed.likeness) < LEFT_THE_SPOT / 2 ? stayed : found;
  }

  async function follow(picture, timeMs, { precise } = {}) {
    const found = await find(picture, timeMs, precise);
    if (!found) return null;
    const { strange, covered } = found.likeness;
    palette.learn(found.likeness);
    if (strange.length > 1) return null;
    if (covered.length === 0) known.push({ ...found, timeMs });
    pipelines.add(found.sighting.landmarks[0].pipeline);
    const isCovered = ({ landmark }) => covered.includes(landmark);
    return toJoints(found.sighting.landmarks.map((point) => (isCovered(point) ? { ...point, confidence: 0 } : point)));
  }

  return { follow, pipeline: () => [...pipelines].sort().join("+") };
}
