import { greatest, least, min, sort } from "d3-array";
import once from "lodash/once";
import { distance, midpoint, toPixels } from "../../measure/geometry";
import { lookAt } from "./lookAt";
import { nextRegion } from "./mannequin";
import { clarityOf, isHeadless, middleOf, pairOf } from "./sighting";
import { startsAnywhere, startsNear } from "./starts";

// The clarity at which a quick sighting is worth a second look, worth a careful one, and surely a person.
const [PROMISING, PLAUSIBLE, CLEAR] = [0.35, 0.54, 0.75];
const SECOND_LOOKS = 2;
// A body whose region is smaller than this share of the photo's height may be a bystander.
const PROMINENT = 0.65;
// How far from the trunk, head and legs a tap may land, as a share of the body's region.
const TAP_REACH = 0.12;

const clarity = (sighting) => sighting.clarity;
const isClear = (sighting) => sighting.clarity >= CLEAR;

async function glance(scene, region) {
  const sighting = await lookAt(scene, "full", region);
  return { ...sighting, clarity: clarityOf(sighting, scene.photo) };
}

function reachTo(tap, sighting) {
  const [ears, shoulders, hips] = ["ear", "shoulder", "hip"].map((part) => middleOf(sighting, part));
  const legs = ["knee", "ankle"].flatMap((part) => pairOf(sighting, part));
  const places = [ears, shoulders, midpoint(shoulders, hips), hips, ...legs];
  return min(places, (place) => distance(tap, place)) / sighting.region.size;
}

async function searchRound(scene, { faces = [], guesses = [] }, isWanted, isOver) {
  const seen = [];
  for (const region of faces) {
    const sighting = await glance(scene, region);
    if (isClear(sighting) && isWanted(sighting)) return [sighting];
    seen.push(sighting);
  }
  seen.push(...(await Promise.all(guesses.map((region) => glance(scene, region)))));
  if (isOver()) return seen;
  const promising = sort(seen, clarity)
    .slice(-SECOND_LOOKS)
    .filter((sighting) => sighting.clarity >= PROMISING);
  const again = await Promise.all(promising.map((sighting) => glance(scene, nextRegion(sighting))));
  return [...seen, ...again];
}

async function search(scene, tap) {
  const isWanted = (sighting) =>
    tap ? reachTo(tap, sighting) <= TAP_REACH : sighting.region.size >= PROMINENT * scene.photo.height;

  const seen = [];
  const isOver = () => seen.flat().some((sighting) => isClear(sighting) && isWanted(sighting));
  const rounds = (tap ? startsNear(scene, tap) : startsAnywhere(scene)).map(once);
  const searches = rounds.map((round) => once(async () => searchRound(scene, await round(), isWanted, isOver)));
  // Faces that are all too small will hardly end the search, so the next round runs beside them.
  if (!tap && !(await rounds[0]()).faces.some((region) => isWanted({ region }))) {
    Promise.allSettled([searches[0](), searches[1]()]);
  }

  for (const searchNext of searches) {
    const isFirstRound = seen.length === 0;
    seen.push(await searchNext());
    const clear = seen.flat().filter(isClear);
    if (isOver()) return greatest(clear.filter(isWanted), clarity);
    // Someone small will do once the guesses have found nobody larger whose face is out of the photo.
    if (!tap && !isFirstRound && clear.length > 0) return greatest(clear, ({ region }) => region.size);
  }

  const plausible = seen.flat().filter((sighting) => sighting.clarity >= PLAUSIBLE);
  if (!tap) return greatest(plausible, clarity);
  return greatest(plausible.filter(isWanted), clarity) ?? least(plausible.filter(isClear), (one) => reachTo(tap, one));
}

// The mannequin's face would make every body face the camera, and so swap the sides of one seen from behind.
async function withFacingSettled(scene, sighting) {
  const [front, back] = await Promise.all(
    [false, true].map(async (fromBehind) => {
      const region = nextRegion(sighting, fromBehind);
      return { ...(await glance(scene, region)), region };
    }),
  );
  const [leftHip, rightHip] = pairOf(back, "hip");
  return leftHip.x < rightHip.x && back.clarity >= front.clarity ? back : front;
}

/**
 * A quick sighting of the person at `near` (fractions of the photo), or else of the most prominent one; null if
 * nothing is worth a careful look. It says whether it surely `isPerson`, and its `region` is where to take that look.
 */
export async function locate(scene, near) {
  const found = await search(scene, near && toPixels(near, scene.photo));
  if (!found) return null;
  const sighting = isHeadless(found) ? await withFacingSettled(scene, found) : found;
  return { ...sighting, isPerson: isClear(sighting) };
}
