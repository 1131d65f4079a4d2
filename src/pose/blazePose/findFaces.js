import { sort } from "d3-array";
import { distance, isInside } from "../../measure/geometry";
import { findPeople } from "./findPeople";
import { lookAt } from "./lookAt";
import { tiles, wholePhoto } from "./region";
import { middleOf } from "./sighting";

// The detector sees 224 pixels, so a bystander's face shows only in a closer look.
const TILE_SHARES = [1, 0.56, 0.3];
const [LIKELY, CERTAIN] = [0.5, 0.85];

// Up close the detector takes knees and lamps for faces; the landmark model finds no person behind those.
async function isConfirmed(scene, { face, region }) {
  const sighting = await lookAt(scene, "full", region);
  return sighting.presence >= LIKELY && distance(middleOf(sighting, "eye"), face) < face.size / 2;
}

/** Every face in the photo: its centre in fractions, and its `size` as a share of the long side. */
export async function findFaces(scene) {
  const { photo } = scene;
  const longSide = wholePhoto(photo).size;
  const regions = TILE_SHARES.flatMap((share) => tiles(photo, share * longSide));
  const seen = (await Promise.all(regions.map((region) => findPeople(scene, region)))).flat();

  const faces = [];
  for (const person of sort(seen, ({ score }) => -score)) {
    const { score, face } = person;
    const isKnown = faces.some((known) => distance(known, face) < Math.max(known.size, face.size) / 2);
    if (isKnown || score < LIKELY || !isInside(face, photo)) continue;
    if (score >= CERTAIN || (await isConfirmed(scene, person))) faces.push({ ...face, confidence: score });
  }
  return faces.map((face) => ({
    ...face,
    x: face.x / photo.width,
    y: face.y / photo.height,
    size: face.size / longSide,
  }));
}
