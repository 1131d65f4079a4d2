// Where to look for a person, as rounds in order of promise. A round gives the regions of bodies whose `faces` the
// detector saw, best first, or `guesses` that need no detector.
import { sort } from "d3-array";
import { distance } from "../../measure/geometry";
import { findPeople } from "./findPeople";
import { withMannequin } from "./mannequin";
import { tiles, wholePhoto } from "./region";

const FACES_PER_ROUND = 3;
const QUARTER_TURNS = [Math.PI / 2, -Math.PI / 2];

// The hips' distance from the top and the torso's length, in photo heights, for usual framings without a head.
const NECK_DOWN = { hips: 0.38, torso: 0.31 };
const WAIST_DOWN = { hips: 0.18, torso: 0.42 };
const NECK_TO_THIGHS = { hips: 0.72, torso: 0.62 };

const facesIn = (scene, regions, rank) => async () => {
  // The guesses still work on a phone that cannot load the detector.
  const people = await Promise.all(regions.map((region) => findPeople(scene, region).catch(() => [])));
  return {
    faces: sort(people.flat(), rank)
      .slice(0, FACES_PER_ROUND)
      .map(({ region }) => region),
  };
};

const guessing = (guesses) => () => ({ guesses });

const byProminence = ({ score, region }) => -score * score * region.size;

export function startsAnywhere(scene, rank = byProminence) {
  const { photo } = scene;
  const whole = wholePhoto(photo);
  const lying = QUARTER_TURNS.map((turn) => ({ ...whole, turn }));
  const headless = ({ hips, torso }) =>
    withMannequin({ x: photo.width / 2, y: hips * photo.height, torso: torso * photo.height });

  return [
    facesIn(scene, [whole], rank),
    guessing([{ ...whole, size: 1.1 * photo.height }, headless(NECK_DOWN), headless(WAIST_DOWN)]),
    facesIn(scene, lying, rank),
    facesIn(scene, tiles(photo, 0.56 * whole.size), rank),
    guessing([headless(NECK_TO_THIGHS), ...lying]),
  ];
}

export function startsNear(scene, tap) {
  const byNearness = ({ region }) => distance(tap, region) / region.size;
  const around = [0.5, 0.25].map((share) => ({ ...tap, size: share * wholePhoto(scene.photo).size, turn: 0 }));
  const [first, ...rest] = startsAnywhere(scene, byNearness);
  return [first, facesIn(scene, around, byNearness), guessing(around), ...rest];
}
