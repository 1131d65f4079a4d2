import { distance } from "../../measure/geometry";
import { locate } from "./locate";
import { lookAt } from "./lookAt";
import { nextRegion } from "./mannequin";
import { refine } from "./refine";
import { clarityOf, toLandmarks } from "./sighting";

// Lower than for finding someone: a moving body is blurred, and is known to be there.
const STILL_THERE = 0.4;
// Past this share of the region, the body was too far off-centre for an exact reading.
const MOVED = 0.08;

async function findAfresh(scene, near) {
  const sighting = await locate(scene, near);
  return sighting && (sighting.isPerson || (await refine(scene, sighting.region)).isPerson) ? sighting : null;
}

async function catchUp(scene, last) {
  const sighting = await lookAt(scene, "full", last);
  const next = nextRegion(sighting, last.fromBehind);
  const hasMoved = distance(next, last) + Math.abs(next.size - last.size) / 4 > MOVED * last.size;
  return hasMoved ? lookAt(scene, "full", next) : sighting;
}

/**
 * A quick look at a video frame: null, or `{ landmarks, region }` with all 33 landmarks. Given the result for a nearby
 * frame as `previous` it stays on that person, and `precise` then reads the frame as carefully as a photo.
 */
export async function track(scene, { previous, near, precise }) {
  const resume = precise ? refine : catchUp;
  const sighting = await (previous ? resume(scene, previous.region) : findAfresh(scene, near));
  if (!sighting || clarityOf(sighting, scene.photo) < STILL_THERE) return null;
  const region = previous ? nextRegion(sighting, previous.region.fromBehind) : sighting.region;
  return { landmarks: toLandmarks(sighting, scene.photo), region };
}
