import { distance } from "../measure/geometry";
import { findPeople } from "./findPeople";
import { lookAt } from "./lookAt";
import { wholePhoto } from "./region";
import { clarityOf } from "./sighting";

/** A quick sighting of the person to measure, or null. */
export async function locate(scene, near) {
  const { photo } = scene;
  const people = await findPeople(scene, wholePhoto(photo)).catch(() => []);
  const tap = near && { x: near.x * photo.width, y: near.y * photo.height };
  const rank = ({ score, region }) => (tap ? -distance(tap, region) : score * region.size);
  const starts = [...people.sort((a, b) => rank(b) - rank(a)).map(({ region }) => region), wholePhoto(photo)];

  for (const start of starts) {
    let sighting = await lookAt(scene, "full", start);
    if (clarityOf(sighting, photo) < 0.65) sighting = await lookAt(scene, "full", sighting.region);
    if (clarityOf(sighting, photo) >= 0.65) return sighting;
  }
  return null;
}
