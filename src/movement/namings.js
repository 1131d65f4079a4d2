import { greatest, max, mean, quantile } from "d3-array";
import { isOnOutline } from "../body/landmarks";
import { namingsFor, isDetectable, isFarLimb, namedTitle } from "../measure/named/catalog";
import { landmarkNamesOf } from "../measure/named/proposals";
import { signWordsOf } from "../measure/named/signed";
import { NAMED } from "../measure/named/table";
import { sightingsOf } from "./trace";

const ENOUGH_COVERAGE = 0.5;
const NEARLY_AS_MUCH = 0.5;
const WOBBLE_DEG = 10;
export const SAMPLES_TO_JUDGE_BY = 60;

/** Every angle that detection can follow in a view: the joints first, and each link of a chain by itself. */
const namingsFrom = (view) =>
  namingsFor(view)
    .filter(({ name }) => isDetectable(name, view))
    .filter((naming) => !landmarkNamesOf(naming).some(isOnOutline))
    .sort((a, b) => Boolean(b.side) - Boolean(a.side))
    .flatMap((naming) => (NAMED[naming.name].parts ?? [naming]).map((_, index) => ({ ...naming, index })));

/** The angles of both planes, the likelier first: someone filmed at a slant is usually showing a bend. */
export function namingsIn({ view, square, facing: { sagittal, frontal } }) {
  return (square && view === frontal ? [frontal, sagittal] : [sagittal, frontal]).flatMap(namingsFrom);
}

export const isSameNaming = (a, b) => ["name", "side", "index"].every((key) => a[key] === b[key]);

export function curveTitle(naming) {
  const part = NAMED[naming.name].parts?.[naming.index];
  return part ? `${namedTitle(naming)}: ${part.label.toLowerCase()}` : namedTitle(naming);
}

/** What a curve's positive values mean: "Knee flexion". */
export const axisTitle = ({ name, index }) => signWordsOf(name, index).positive;

export const otherSideOf = (naming) => naming.side && { ...naming, side: naming.side === "left" ? "right" : "left" };

/** Of a joint's left and right, the one that the model saw more surely. The near limb wins a close call. */
export function betterSeen(track, naming) {
  if (!naming.side) return naming;
  return greatest([naming, otherSideOf(naming)], (limb) => {
    const names = landmarkNamesOf(limb);
    const sureness = mean(track.samples, ({ joints }) =>
      joints ? Math.min(...names.map((name) => joints[name][2])) : 0,
    );
    return sureness * (isFarLimb(limb) ? 0.9 : 1);
  });
}

/** The angle that a clip is about: the first that moves nearly as much as any, so the knee in a squat. */
export function mainNaming(track, video) {
  const stride = Math.ceil(track.samples.length / SAMPLES_TO_JUDGE_BY);
  const samples = track.samples.filter(({ joints }) => joints).filter((_, index) => index % stride === 0);
  const namings = track.square ? namingsFrom(track.view) : namingsIn(track);
  const swings = namings.map((naming) => {
    const values = sightingsOf(samples, naming, video).flatMap((sighting) => sighting?.value ?? []);
    if (values.length <= ENOUGH_COVERAGE * samples.length) return 0;
    return Math.max(WOBBLE_DEG, quantile(values, 0.95) - quantile(values, 0.05));
  });
  const lively = namings.filter((_, index) => swings[index] >= NEARLY_AS_MUCH * max(swings));
  const bothSides = lively[1]?.name === lively[0].name;
  return bothSides ? betterSeen(track, lively[0]) : lively[0];
}

export const isWellSeen = ({ coverage }) => coverage > ENOUGH_COVERAGE;
