import { sort } from "d3-array";
import { distance } from "../measure/geometry";
import { findPeople } from "./findPeople";
import { isInside, tiles, wholePhoto } from "./region";

// The detector sees 224 pixels, so a bystander's face shows only in a closer look.
const TILE_SHARES = [1, 0.56, 0.3];
const MIN_SCORE = 0.5;

/** Every face in the photo: its centre in fractions, and its `size` as a share of the long side. */
export async function findFaces(scene) {
  const { photo } = scene;
  const longSide = wholePhoto(photo).size;
  const regions = TILE_SHARES.flatMap((share) => tiles(photo, share * longSide));
  const seen = (await Promise.all(regions.map((region) => findPeople(scene, region)))).flat();

  const faces = [];
  for (const { score, face } of sort(seen, (person) => -person.score)) {
    const isKnown = faces.some((known) => distance(known, face) < Math.max(known.size, face.size) / 2);
    if (score >= MIN_SCORE && isInside(face, photo) && !isKnown) faces.push({ ...face, confidence: score });
  }
  return faces.map((face) => ({
    ...face,
    x: face.x / photo.width,
    y: face.y / photo.height,
    size: face.size / longSide,
  }));
}
